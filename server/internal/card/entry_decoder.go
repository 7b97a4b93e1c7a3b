package card

import (
	"net/url"
	"strconv"
	"strings"
	"time"

	"github.com/google/uuid"

	"backsoon/server/internal/api"
	"backsoon/server/internal/model"
)

const (
	unreadableFieldMessage = "We couldn’t read that. Reload the card and try again."
	maximumMinutesAgo      = 24 * 60
)

// entryBody is openapi.yaml's SitterEntryInput with every value as text,
// so that JSON and forms share one parser and a malformed value is refused by name.
type entryBody struct {
	ID         string   `json:"id"`
	SessionID  string   `json:"sessionId"`
	Type       string   `json:"type"`
	Text       string   `json:"text"`
	ChildIDs   []string `json:"childIds"`
	PetIDs     []string `json:"petIds"`
	MedicineID string   `json:"medicineId"`
	OccurredAt string   `json:"occurredAt"`
	SentAt     string   `json:"sentAt"`
}

func (h *handlers) decodeEntry(request linkRequest) (model.SitterEntryInput, error) {
	var body entryBody
	var err error
	if request.hasJSONBody() {
		body, err = api.DecodeBody[entryBody](request.Context)
	} else {
		body, err = readEntryForm(request.getForm(), request.access.GetLinkID(), h.service.Now())
	}
	if err != nil {
		return model.SitterEntryInput{}, err
	}
	return body.parseInput()
}

// readEntryForm also translates the log sheet's own fields: version, medicine and minutesAgo.
func readEntryForm(form url.Values, linkID uuid.UUID, now time.Time) (entryBody, error) {
	body := entryBody{
		ID:         form.Get("id"),
		SessionID:  form.Get("sessionId"),
		Type:       form.Get("type"),
		Text:       form.Get("text"),
		ChildIDs:   form["childIds"],
		PetIDs:     form["petIds"],
		MedicineID: form.Get("medicineId"),
		OccurredAt: form.Get("occurredAt"),
		SentAt:     form.Get("sentAt"),
	}
	if hasDerivedID(form) {
		body.ID = uuid.NewSHA1(linkID, []byte(form.Encode())).String()
	}
	if childID, medicineID, isListed := strings.Cut(form.Get("medicine"), ":"); isListed && body.Type == string(model.EntryMedication) {
		body.ChildIDs, body.PetIDs, body.MedicineID = []string{childID}, nil, medicineID
	}
	if form.Has("minutesAgo") {
		minuteCount, err := strconv.Atoi(form.Get("minutesAgo"))
		if err != nil || minuteCount < 0 || minuteCount > maximumMinutesAgo {
			return body, model.NewFieldError("minutesAgo", "Choose when it happened.")
		}
		body.OccurredAt = now.Add(-time.Duration(minuteCount) * time.Minute).Format(time.RFC3339Nano)
	}
	return body, nil
}

// hasDerivedID reports whether form is the log sheet, whose entry id comes from its answers and
// the page's version. An id in the form would drop a different entry sent after going back.
func hasDerivedID(form url.Values) bool {
	return form.Get("id") == "" && form.Has("version")
}

func (b entryBody) parseInput() (model.SitterEntryInput, error) {
	problems := model.FieldErrors{}
	input := model.SitterEntryInput{
		ID:         parseOptional(problems, "id", b.ID, uuid.Parse),
		SessionID:  parseOptional(problems, "sessionId", b.SessionID, uuid.Parse),
		Type:       model.LogEntryType(b.Type),
		Text:       b.Text,
		ChildIDs:   parseIDs(problems, "childIds", b.ChildIDs),
		PetIDs:     parseIDs(problems, "petIds", b.PetIDs),
		MedicineID: parseOptional(problems, "medicineId", b.MedicineID, uuid.Parse),
		OccurredAt: parseOptional(problems, "occurredAt", b.OccurredAt, parseTimestamp),
		SentAt:     parseOptional(problems, "sentAt", b.SentAt, parseTimestamp),
	}
	return input, problems.ToError()
}

// parseOptional returns nil for an empty text, and for a malformed one, which it adds to problems.
func parseOptional[T any](problems model.FieldErrors, field, text string, parse func(string) (T, error)) *T {
	if text == "" {
		return nil
	}
	value, err := parse(text)
	if err != nil {
		problems.Add(field, unreadableFieldMessage)
		return nil
	}
	return &value
}

func parseIDs(problems model.FieldErrors, field string, texts []string) []uuid.UUID {
	var ids []uuid.UUID
	for _, text := range texts {
		if id := parseOptional(problems, field, text, uuid.Parse); id != nil {
			ids = append(ids, *id)
		}
	}
	return ids
}

func parseTimestamp(text string) (time.Time, error) {
	return time.Parse(time.RFC3339, text)
}
