package card

import (
	"context"
	"encoding/base64"
	"html/template"
	"net/http"
	"time"

	"github.com/labstack/echo/v5"

	"backsoon/server/internal/api"
	"backsoon/server/internal/api/contract"
	"backsoon/server/internal/model"
)

// photoTimeout bounds the reading of all photos of one document.
const photoTimeout = 3 * time.Second

func (h *handlers) renderCardPreview(c *echo.Context) error {
	input, err := api.DecodeBody[contract.ShareLinkInput](c)
	if err != nil {
		return err
	}
	view, err := h.service.PreviewCard(c.Request().Context(), api.GetUserID(c), api.ConvertShareLinkInput(input))
	if err != nil {
		return err
	}
	page := buildCardPage(view, cardOptions{IsPreview: true}, h.newPhotoInliner(c.Request().Context()))
	return respondWithDocument(c, "card", page)
}

func (h *handlers) renderPrintDocument(c *echo.Context) error {
	input, err := api.DecodeBody[contract.PrintRequest](c)
	if err != nil {
		return err
	}
	includeCodes := input.IncludeCodes != nil && *input.IncludeCodes
	view, err := h.service.GetPrintView(c.Request().Context(), api.GetUserID(c), includeCodes)
	if err != nil {
		return err
	}
	if input.Kind == contract.PrintRequestKindEmergencySheet {
		return respondWithDocument(c, "paper", buildEmergencySheet(view))
	}
	return respondWithDocument(c, "paper", buildFullGuide(view, h.newPhotoInliner(c.Request().Context())))
}

// newPhotoInliner returns a function that embeds a child's photo, since a document may need no request.
func (h *handlers) newPhotoInliner(ctx context.Context) photoURLGetter {
	deadline := time.Now().Add(photoTimeout)
	return func(child model.SharedChild) template.URL {
		photoContext, cancel := context.WithDeadline(ctx, deadline)
		defer cancel()
		photo, err := h.service.ReadPhoto(photoContext, *child.PhotoID)
		if err != nil {
			// The document matters more than its photos. The avatar shows the child's initial instead.
			return ""
		}
		return template.URL("data:image/jpeg;base64," + base64.StdEncoding.EncodeToString(photo))
	}
}

func respondWithDocument(c *echo.Context, templateName string, page any) error {
	html, err := renderTemplate(templateName, page)
	if err != nil {
		return err
	}
	return c.JSON(http.StatusOK, contract.HTMLDocument{HTML: string(html)})
}
