package card

import (
	"slices"
	"strings"

	"backsoon/server/internal/model"
)

// entryTypeView is a tile of the log sheet. Value also names its icon.
type entryTypeView struct {
	Value string
	Label string
	Tone  string
}

var entryTypes = []entryTypeView{
	{string(model.EntryMeal), "Meal", "green"},
	{string(model.EntryNap), "Nap", "purple"},
	{string(model.EntryDiaper), "Diaper", "teal"},
	{string(model.EntryMedication), "Medicine", "pink"},
	{string(model.EntryNote), "Note", "blue"},
	{string(model.EntryIncident), "Incident", "orange"},
}

var recordedDoseWarnings = map[model.DoseFlag]string{
	model.DoseFlagEarly:  "This dose was early.",
	model.DoseFlagExcess: "This dose was over the 24-hour limit.",
}

type entryView struct {
	ID             string
	Type           entryTypeView
	Label          string
	Text           string
	Time           *timeView
	DoseWarning    string
	SeenAt         *timeView
	IsRetracted    bool
	CanRetract     bool
	IsParentNote   bool
	IsOpenIncident bool
}

// NeedsParent reports whether the entry offers to call or text the parent.
func (e entryView) NeedsParent() bool {
	return e.IsOpenIncident || e.DoseWarning != ""
}

func buildEntries(view model.CardView, formatter timeFormatter) []entryView {
	// A list that reaches back past midnight dates every entry, so that the days cannot be confused.
	formatter.includesDate = slices.ContainsFunc(view.Entries, func(entry model.LogEntry) bool {
		return !formatter.isToday(entry.OccurredAt)
	})
	entries := make([]entryView, len(view.Entries))
	for index, entry := range view.Entries {
		entries[index] = buildEntry(entry, view.Snapshot, formatter)
	}
	return entries
}

func buildEntry(entry model.LogEntry, snapshot model.CardSnapshot, formatter timeFormatter) entryView {
	entryType := findEntryType(entry.Type)
	row := entryView{
		ID:     entry.ID.String(),
		Type:   entryType,
		Label:  describeEntry(entry, entryType, snapshot),
		Text:   strings.TrimSpace(entry.Text),
		Time:   formatter.formatTime(&entry.OccurredAt),
		SeenAt: formatter.formatTime(entry.AcknowledgedAt),
	}
	if entry.Author == model.AuthorParent {
		row.Label = row.Label + " from " + buildParent(snapshot).Name
	}
	if entry.RetractedAt != nil {
		row.IsRetracted = true
		return row
	}
	row.CanRetract = entry.Author == model.AuthorSitter
	row.IsParentNote = entry.Author == model.AuthorParent && entry.Type == model.EntryNote
	row.IsOpenIncident = entry.IsIncident && entry.AcknowledgedAt == nil
	if entry.Dose != nil {
		row.DoseWarning = recordedDoseWarnings[entry.Dose.Flag]
	}
	return row
}

// findEntryType returns the zero value for an unknown type.
func findEntryType(value model.LogEntryType) entryTypeView {
	for _, entryType := range entryTypes {
		if entryType.Value == string(value) {
			return entryType
		}
	}
	return entryTypeView{}
}

// describeEntry returns, for example, "Nap · Leo, Ava" or "Medicine · Leo · Ibuprofen · 5 mL".
func describeEntry(entry model.LogEntry, entryType entryTypeView, snapshot model.CardSnapshot) string {
	var names []string
	for _, subject := range entry.Subjects {
		// The snapshot's name has the number that tells namesakes apart.
		if child := snapshot.FindChild(subject.ID); child != nil {
			subject.Name = child.Name
		}
		names = append(names, subject.Name)
	}
	parts := []string{entryType.Label, strings.Join(names, ", ")}
	if dose := entry.Dose; dose != nil {
		parts = append(parts, dose.MedicineName, dose.Amount)
	}
	return joinFilled(" · ", parts...)
}

// findEntry returns the newest entry that matches, or nil.
func findEntry(entries []entryView, matches func(entryView) bool) *entryView {
	if index := slices.IndexFunc(entries, matches); index >= 0 {
		return &entries[index]
	}
	return nil
}
