package card

import (
	"fmt"
	"html/template"
	"math"
	"net/http"

	"backsoon/server/internal/api"
	"backsoon/server/internal/model"
)

// pageKindHeader and the body's data-page attribute hold one of the page kinds.
const pageKindHeader = "Card-Page"

const (
	pageKindCard     = "card"
	pageKindPIN      = "pin"
	pageKindLocked   = "locked"
	pageKindInactive = "inactive"
	pageKindNeutral  = "neutral"
	pageKindError    = "error"
)

// gatePage is the data of the "gate" template, which shows no family data.
type gatePage struct {
	Head            template.HTML
	Kind            string
	Icon            string
	Title           string
	Message         string
	Path            string
	EmergencyNumber contactView
	PINProblem      string
	// UndeliveredText is the entry of a refused log form, for the sitter to copy.
	UndeliveredText string
}

func (r linkRequest) respondWithGate(status int, page gatePage) error {
	page.Head, page.Path = servedPageHead, r.getCardPath()
	return r.respondWithPage(status, page.Kind, "gate", page)
}

// respondWithFailure renders the page that explains err.
func (h *handlers) respondWithFailure(request linkRequest, err error) error {
	page := h.describeFailure(request, api.ConvertError(err))
	if request.access != nil {
		// The page is still needed when the failure is that the snapshot cannot be read.
		if number, readErr := request.access.GetEmergencyNumber(); readErr == nil {
			page.EmergencyNumber = buildEmergencyNumber(number)
		}
	}
	page.UndeliveredText = describeUndeliveredForm(request.getForm())

	status := api.GetErrorStatus(err)
	// The PIN form is the expected first page of a link, not a failed request.
	if page.Kind == pageKindPIN && request.Path() == "/c/:token" {
		status = http.StatusOK
	}
	return request.respondWithGate(status, page)
}

func (h *handlers) describeFailure(request linkRequest, refusal *model.Error) gatePage {
	pinForm := gatePage{Kind: pageKindPIN, Icon: "lock", Title: "Enter the PIN", Message: "The parent who sent this link has it."}
	switch {
	case refusal.Code == model.CodeLinkInactive:
		return gatePage{
			Kind: pageKindInactive, Icon: "clock", Title: "This link is no longer active.",
			Message: "Ask the parent to send you a new one.",
		}
	case refusal.Code == model.CodePINLocked:
		return gatePage{
			Kind: pageKindLocked, Icon: "lock", Title: "This card is locked",
			Message: fmt.Sprintf("Too many wrong PINs. Try again in %s, or ask the parent to unlock it.", h.describeLockout(request)),
		}
	case refusal.Code == model.CodePINRequired:
		return pinForm
	case refusal.TriesLeft != nil:
		pinForm.PINProblem = refusal.Message
		return pinForm
	case refusal.Fields["pin"] != "":
		pinForm.PINProblem = refusal.Fields["pin"]
		return pinForm
	}
	return gatePage{Kind: pageKindError, Icon: "incident", Title: "That didn’t work", Message: refusal.Message}
}

func (h *handlers) describeLockout(request linkRequest) string {
	// The request that starts a lockout resolved its link before that, so read the link again.
	access, err := h.service.ResolveCard(request.getContext(), request.Param("token"), "")
	if err != nil || access.GetLockedUntil() == nil {
		return "a few minutes"
	}
	remaining := access.GetLockedUntil().Sub(h.service.Now())
	return formatCount(int(math.Ceil(remaining.Minutes())), "minute", "minutes")
}
