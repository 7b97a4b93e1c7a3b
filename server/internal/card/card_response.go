package card

import (
	"fmt"
	"html/template"
	"net/http"
	"strings"

	"github.com/labstack/echo/v5"

	"backsoon/server/internal/model"
)

func (h *handlers) respondWithCard(request linkRequest, view model.CardView, options cardOptions) error {
	if !strings.Contains(request.Request().Header.Get(echo.HeaderAcceptEncoding), "gzip") {
		return request.respondWithPage(http.StatusOK, pageKindCard, "card", request.buildCard(view, options))
	}
	options.Path = request.getCardPath()
	key := pageKey{options: options, contentVersion: view.ContentVersion, entryCount: len(view.Entries)}
	page, err := h.pages.getCompressedPage(key, view.Now, func() ([]byte, error) {
		return renderTemplate("card", request.buildCard(view, options))
	})
	if err != nil {
		return err
	}
	header := request.Response().Header()
	header.Set(pageKindHeader, pageKindCard)
	// The server's compression middleware passes an encoded body through.
	header.Set(echo.HeaderContentEncoding, "gzip")
	return request.HTMLBlob(http.StatusOK, page)
}

func (r linkRequest) buildCard(view model.CardView, options cardOptions) cardPage {
	options.Path = r.getCardPath()
	return buildCardPage(view, options, func(child model.SharedChild) template.URL {
		// The query changes with the photo, which makes an open page load the new one.
		return template.URL(fmt.Sprintf("%s/photos/%s?version=%s", options.Path, child.ID, child.PhotoID))
	})
}
