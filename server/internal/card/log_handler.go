package card

import (
	"net/http"
	"net/url"
	"slices"
	"time"

	"github.com/google/uuid"

	"backsoon/server/internal/api"
	"backsoon/server/internal/model"
)

// Identical posts of one log sheet that are further apart than this are separate entries.
const repeatedPostWindow = 5 * time.Minute

var (
	errMedicineNotChosen = model.NewFieldError("medicine", "Choose the medicine.")
	errDoseNotConfirmed  = model.NewError(model.CodeStateConflict, "Not logged yet. Read the warning above, then log it again if it was given.")
)

func (h *handlers) submitEntry(request linkRequest) error {
	if err := request.access.RequirePass(); err != nil {
		return err
	}
	if !request.expectsJSON() {
		return h.submitLogForm(request)
	}
	input, err := h.decodeEntry(request)
	if err != nil {
		return err
	}
	entry, err := h.service.CreateSitterEntry(request.getContext(), request.access, input)
	if err != nil {
		return err
	}
	return request.JSON(http.StatusCreated, api.EncodeLogEntry(entry))
}

// submitLogForm takes the log sheet of a browser that runs no script.
func (h *handlers) submitLogForm(request linkRequest) error {
	entry, err := h.createEntryFromForm(request)
	if err == nil {
		return request.completePost("/content?logged=true&session=" + entry.SessionID.String() + "#entries")
	}
	status := api.GetErrorStatus(err)
	if status != http.StatusBadRequest && status != http.StatusConflict {
		return err
	}

	view, readErr := h.service.ReadCard(request.getContext(), request.access, recentEntryLimit)
	if readErr != nil {
		return readErr
	}
	form := request.getForm()
	page := request.buildCard(view, cardOptions{
		EndedSessionID: request.findEndedSessionID(form.Get("sessionId")),
		draft: &logDraft{
			Type:       form.Get("type"),
			Medicine:   form.Get("medicine"),
			SubjectIDs: slices.Concat(form["childIds"], form["petIds"]),
			Text:       form.Get("text"),
			MinutesAgo: form.Get("minutesAgo"),
			Problem:    api.ConvertError(err).Message,
		},
	})
	return request.respondWithPage(status, pageKindCard, "card", page)
}

func (h *handlers) createEntryFromForm(request linkRequest) (model.LogEntry, error) {
	input, err := h.decodeEntry(request)
	if err != nil {
		return model.LogEntry{}, err
	}
	for {
		if input.Type == model.EntryMedication {
			if err := h.checkDoseForm(request, input); err != nil {
				return model.LogEntry{}, err
			}
		}
		entry, err := h.service.CreateSitterEntry(request.getContext(), request.access, input)
		if err != nil || !hasDerivedID(request.getForm()) || h.service.Now().Sub(entry.CreatedAt) < repeatedPostWindow {
			return entry, err
		}
		// The id belongs to an earlier event that was logged from the same page. The next id
		// is derived too, so that a repeated tap on this post still gives one entry.
		input.ID = new(uuid.NewSHA1(entry.ID, nil))
	}
}

// checkDoseForm returns the form once if its dose breaks a limit that the page did not warn about.
// A page without a script never refreshes, so it can miss a dose given on another link.
func (h *handlers) checkDoseForm(request linkRequest, input model.SitterEntryInput) error {
	form := request.getForm()
	// Only the log sheet sends `version`. Other clients record a dose unasked, as with JSON.
	if !form.Has("version") {
		return nil
	}
	view, err := h.service.ReadCard(request.getContext(), request.access, recentEntryLimit)
	if err != nil {
		return err
	}
	key := form.Get("medicine")
	if key == "" && len(model.ListChildMedicines(view.Snapshot.Children)) > 0 {
		return errMedicineNotChosen
	}

	isRepeatedPost := slices.ContainsFunc(view.Entries, func(entry model.LogEntry) bool { return entry.ID == *input.ID })
	isFlagged := slices.ContainsFunc(view.DoseStatuses, func(status model.DoseStatus) bool {
		return formatMedicineKey(status.ChildID, status.MedicineID) == key && status.FlagIfGivenNow != model.DoseFlagNone
	})
	if isFlagged && !isRepeatedPost && !slices.Contains(form["warnedMedicines"], key) {
		return errDoseNotConfirmed
	}
	return nil
}

// describeUndeliveredForm returns a log form's entry as text, or "" for any other form.
func describeUndeliveredForm(form url.Values) string {
	entryType := findEntryType(model.LogEntryType(form.Get("type")))
	return joinFilled(": ", entryType.Label, form.Get("text"))
}
