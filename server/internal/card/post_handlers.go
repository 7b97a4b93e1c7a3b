package card

import (
	"net/http"
	"time"

	"github.com/google/uuid"

	"backsoon/server/internal/api"
	"backsoon/server/internal/api/contract"
	"backsoon/server/internal/model"
)

// Browsers keep a cookie for at most this long.
const cookieLifetime = 400 * 24 * time.Hour

func (h *handlers) setLinkCookie(request linkRequest, name, value string) {
	request.SetCookie(&http.Cookie{
		Name:     name,
		Value:    value,
		Path:     request.getCardPath(),
		MaxAge:   int(cookieLifetime.Seconds()),
		HttpOnly: true,
		Secure:   h.config.UsesHTTPS(),
		SameSite: http.SameSiteLaxMode,
	})
}

// submitOpen is the button of the neutral page and of the "session ended" page.
func (h *handlers) submitOpen(request linkRequest) error {
	h.setLinkCookie(request, personCookieName, "true")
	if request.access.RequirePass() != nil && !request.expectsJSON() {
		return request.completePost("")
	}
	if _, err := h.service.OpenCard(request.getContext(), request.access); err != nil {
		return err
	}
	return request.completePost("/content")
}

func (h *handlers) submitPIN(request linkRequest) error {
	attempt := contract.PinAttempt{Pin: request.getForm().Get("pin")}
	if err := decodeJSONBody(request, &attempt); err != nil {
		return err
	}
	pass, err := h.service.SubmitPIN(request.getContext(), request.access, attempt.Pin)
	if err != nil {
		return err
	}
	if pass != "" {
		h.setLinkCookie(request, passCookieName, pass)
	}
	if request.expectsJSON() {
		return request.NoContent(http.StatusOK)
	}
	return request.completePost("")
}

func (h *handlers) submitCheckIn(request linkRequest) error {
	form := request.getForm()
	input := model.CheckInInput{Name: form.Get("name"), AllergyFingerprint: form.Get("allergyFingerprint")}
	if err := decodeJSONBody(request, &input); err != nil {
		return err
	}
	if err := h.service.CheckIn(request.getContext(), request.access, input); err != nil {
		return err
	}
	return request.completePost("/content")
}

func (h *handlers) submitRetraction(request linkRequest) error {
	// A malformed id parses to the nil UUID, which no entry has.
	entryID, _ := uuid.Parse(request.Param("entryId"))
	entry, err := h.service.RetractSitterEntry(request.getContext(), request.access, entryID)
	if err != nil {
		return err
	}
	return request.completePost("/content?session=" + entry.SessionID.String() + "#entries")
}

// decodeJSONBody replaces value by the request's body, if that is JSON rather than a form.
func decodeJSONBody[T any](request linkRequest, value *T) (err error) {
	if request.hasJSONBody() {
		*value, err = api.DecodeBody[T](request.Context)
	}
	return err
}
