package card

import (
	"net/http"
	"strconv"
	"strings"

	"github.com/google/uuid"
	"github.com/labstack/echo/v5"

	"backsoon/server/internal/model"
)

// recentEntryLimit is how many entries a card lists until the sitter asks for all.
const recentEntryLimit = 30

func (h *handlers) openCard(request linkRequest) error {
	access, err := h.service.OpenCard(request.getContext(), request.access)
	if err != nil {
		return err
	}
	request.access = access
	return h.respondWithCard(request, cardOptions{}, recentEntryLimit)
}

// getContent serves the card without starting a session. An unchanged card costs one query and no body.
func (h *handlers) getContent(request linkRequest) error {
	if err := request.access.RequirePass(); err != nil {
		return err
	}
	entityTag := strconv.Quote(request.access.GetContentVersion())
	header := request.Response().Header()
	header.Set("ETag", "W/"+entityTag)
	if strings.Contains(request.Request().Header.Get("If-None-Match"), entityTag) {
		header.Set(pageKindHeader, pageKindCard)
		return request.NoContent(http.StatusNotModified)
	}

	entryLimit := recentEntryLimit
	if request.QueryParam("entries") == "all" {
		entryLimit = model.MaximumEntriesPerSession
	}
	options := cardOptions{EndedSessionID: request.findEndedSessionID(request.QueryParam("session"))}
	// The "session ended" page has no list in which a form's entry would show.
	if options.EndedSessionID != "" && request.QueryParam("logged") != "" {
		options.Message = "Your entry was saved."
	}
	return h.respondWithCard(request, options, entryLimit)
}

// findEndedSessionID returns pageSessionID if it names a session other than the live one, else "".
func (r linkRequest) findEndedSessionID(pageSessionID string) string {
	sessionID, err := uuid.Parse(pageSessionID)
	if err != nil || r.access.IsLiveSession(sessionID) {
		return ""
	}
	return sessionID.String()
}

func (h *handlers) getOfflineCopy(request linkRequest) error {
	return h.respondWithCard(request, cardOptions{IsOfflineCopy: true}, 0)
}

// downloadEmergencySheet uses the offline allow-list, since the file outlives the link.
func (h *handlers) downloadEmergencySheet(request linkRequest) error {
	view, err := h.service.ReadOfflineCard(request.getContext(), request.access)
	if err != nil {
		return err
	}
	html, err := renderTemplate("paper", buildEmergencySheet(view))
	if err != nil {
		return err
	}
	header := request.Response().Header()
	header.Set(echo.HeaderContentDisposition, `attachment; filename="emergency-sheet.html"`)
	// A browser that shows the file instead of saving it applies this policy.
	header.Set(echo.HeaderContentSecurityPolicy, "default-src 'none'; frame-ancestors 'none'; style-src "+hashStylesheet(paperStylesheet))
	return request.HTMLBlob(http.StatusOK, html)
}

func (h *handlers) getPhoto(request linkRequest) error {
	// A malformed id parses to the nil UUID, which no child has.
	childID, _ := uuid.Parse(request.Param("childId"))
	photo, err := h.service.ReadCardPhoto(request.getContext(), request.access, childID)
	if err != nil {
		return err
	}
	return request.Blob(http.StatusOK, "image/jpeg", photo)
}

func redirectToCard(request linkRequest) error {
	return request.Redirect(http.StatusSeeOther, request.getCardPath()+"/content")
}
