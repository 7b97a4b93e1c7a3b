package card

import (
	"context"
	"encoding/json"
	"net/http"
	"net/url"
	"strings"

	"github.com/labstack/echo/v5"

	"backsoon/server/internal/api"
	"backsoon/server/internal/model"
	"backsoon/server/internal/service"
)

const passCookieName = "card_pass"

var errCrossOrigin = model.NewError(model.CodeForbidden, "That came from another site, so nothing was saved. Open the card and try again.")

var contentSecurityPolicy = "default-src 'none'; style-src " + hashStylesheet(cardStylesheet) +
	"; script-src 'self'; worker-src 'self'; connect-src 'self'; img-src 'self'" +
	"; form-action 'self'; base-uri 'none'; frame-ancestors 'none'"

// linkRequest is one request under /c/<token>.
type linkRequest struct {
	*echo.Context
	// access is nil until the token has resolved to an active link.
	access *service.CardAccess
}

type linkHandler func(request linkRequest) error

// serveLink runs handler for an active link, and answers a browser's failure with a page.
func (h *handlers) serveLink(handler linkHandler) echo.HandlerFunc {
	return func(c *echo.Context) error {
		header := c.Response().Header()
		header.Set("Content-Security-Policy", contentSecurityPolicy)
		header.Set("Referrer-Policy", "same-origin")
		header.Set("X-Robots-Tag", "noindex, nofollow")

		request := linkRequest{Context: c}
		var err error
		if request.access, err = h.resolveLink(request); err == nil {
			err = handler(request)
		}
		if err != nil && !request.expectsJSON() {
			if renderErr := h.respondWithFailure(request, err); renderErr != nil {
				return renderErr
			}
		}
		// The router logs err, and writes it as JSON unless a page has been sent.
		return err
	}
}

func (h *handlers) resolveLink(request linkRequest) (*service.CardAccess, error) {
	token := request.Param("token")
	if request.Request().Method == http.MethodPost {
		if h.crossOrigin.Check(request.Request()) != nil {
			return nil, errCrossOrigin
		}
		if err := h.service.CheckCardPostRate(token, request.RealIP()); err != nil {
			return nil, err
		}
	}
	pass := ""
	if cookie, err := request.Cookie(passCookieName); err == nil {
		pass = cookie.Value
	}
	return h.service.ResolveCard(request.getContext(), token, pass)
}

func (r linkRequest) getContext() context.Context {
	return r.Request().Context()
}

func (r linkRequest) getCardPath() string {
	return "/c/" + url.PathEscape(r.Param("token"))
}

// hasJSONBody also accepts JSON under a wrong content type, as `curl -d` sends it.
func (r linkRequest) hasJSONBody() bool {
	contentType := r.Request().Header.Get(echo.HeaderContentType)
	return strings.HasPrefix(contentType, echo.MIMEApplicationJSON) || json.Valid(api.GetBody(r.Context))
}

// expectsJSON tells a script's post from a browser's own navigation.
func (r linkRequest) expectsJSON() bool {
	acceptsJSON := strings.HasPrefix(r.Request().Header.Get(echo.HeaderAccept), echo.MIMEApplicationJSON)
	return r.Request().Method == http.MethodPost && (acceptsJSON || r.hasJSONBody())
}

// getForm returns the fields of a form post, multipart or URL-encoded. A malformed pair is left out.
func (r linkRequest) getForm() url.Values {
	// The body is already within its limit, so no part of it goes to a temporary file.
	if multipartForm, err := r.MultipartForm(); err == nil {
		return multipartForm.Value
	}
	form, _ := url.ParseQuery(string(api.GetBody(r.Context)))
	return form
}

// respondWithPage names the kind of page in a header, for the script and the service worker.
func (r linkRequest) respondWithPage(status int, kind, templateName string, page any) error {
	html, err := renderTemplate(templateName, page)
	if err != nil {
		return err
	}
	r.Response().Header().Set(pageKindHeader, kind)
	return r.HTMLBlob(status, html)
}

// completePost answers a successful post: 204 for a script, else a redirect to the card's path plus suffix.
func (r linkRequest) completePost(suffix string) error {
	if r.expectsJSON() {
		return r.NoContent(http.StatusNoContent)
	}
	return r.Redirect(http.StatusSeeOther, r.getCardPath()+suffix)
}
