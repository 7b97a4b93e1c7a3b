package card

import (
	"fmt"
	"html/template"
	"net/http"
	"strings"

	"github.com/labstack/echo/v5"

	"backsoon/server/internal/model"
)

// respondWithCard reads the card's entries and doses only if its page is not cached.
func (h *handlers) respondWithCard(request linkRequest, options cardOptions, entryLimit int) error {
	// A cached page reaches no service call that would check the PIN.
	if err := request.access.RequirePass(); err != nil {
		return err
	}
	if !strings.Contains(request.Request().Header.Get(echo.HeaderAcceptEncoding), "gzip") {
		page, err := h.loadCardPage(request, options, entryLimit)
		if err != nil {
			return err
		}
		return request.respondWithPage(http.StatusOK, pageKindCard, "card", page)
	}
	key := pageKey{linkID: request.access.GetLinkID(), options: options, entryLimit: entryLimit}
	compressed, err := h.pages.getCompressedPage(key, request.access.GetContentVersion(), h.service.Now(), func() ([]byte, error) {
		page, err := h.loadCardPage(request, options, entryLimit)
		if err != nil {
			return nil, err
		}
		return renderTemplate("card", page)
	})
	if err != nil {
		return err
	}
	header := request.Response().Header()
	header.Set(pageKindHeader, pageKindCard)
	// The server's compression middleware passes an encoded body through.
	header.Set(echo.HeaderContentEncoding, "gzip")
	return request.HTMLBlob(http.StatusOK, compressed)
}

func (h *handlers) loadCardPage(request linkRequest, options cardOptions, entryLimit int) (page cardPage, err error) {
	var view model.CardView
	if options.IsOfflineCopy {
		view, err = h.service.ReadOfflineCard(request.getContext(), request.access)
	} else {
		view, err = h.service.ReadCard(request.getContext(), request.access, entryLimit)
	}
	if err != nil {
		return page, err
	}
	return request.buildCard(view, options), nil
}

func (r linkRequest) buildCard(view model.CardView, options cardOptions) cardPage {
	options.Path = r.getCardPath()
	return buildCardPage(view, options, func(child model.SharedChild) template.URL {
		// The query changes with the photo, which makes an open page load the new one.
		return template.URL(fmt.Sprintf("%s/photos/%s?version=%s", options.Path, child.ID, child.PhotoID))
	})
}
