package model

import (
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
)

const (
	// A smaller difference between a phone's clock and the server's is taken for network delay.
	clockErrorTolerance = time.Minute
	// An older time can only come from a clock that was reset.
	maximumReportedAge = 180 * 24 * time.Hour
)

var logEntryTypes = []LogEntryType{EntryMeal, EntryNap, EntryDiaper, EntryMedication, EntryNote, EntryIncident}

// deletedSubjectNames label an entry that arrives after its child or pet was deleted.
var deletedSubjectNames = map[SubjectKind]string{SubjectChild: "Removed child", SubjectPet: "Removed pet"}

// SitterEntryInput is an entry as the card sends it.
type SitterEntryInput struct {
	ID        *uuid.UUID
	SessionID *uuid.UUID
	Type      LogEntryType
	Text      string
	ChildIDs  []uuid.UUID
	PetIDs    []uuid.UUID
	// MedicineID records a dose, and counts only with EntryMedication.
	MedicineID *uuid.UUID
	OccurredAt *time.Time
	// SentAt is the time of sending on the clock that gave OccurredAt.
	SentAt *time.Time
}

// Validate checks the whole input, since a form post bypasses openapi.yaml.
func (i SitterEntryInput) Validate() error {
	problems := FieldErrors{}
	if !slices.Contains(logEntryTypes, i.Type) {
		problems.Add("type", "Choose what happened.")
	}
	problems.CheckText("text", i.getText(), MaximumLogTextLength)
	for field, ids := range map[string][]uuid.UUID{"childIds": i.ChildIDs, "petIds": i.PetIDs} {
		if len(ids) > MaximumRecordCount {
			problems.Add(field, fmt.Sprintf("Choose at most %d.", MaximumRecordCount))
		}
	}
	return problems.ToError()
}

// getText counts a line break once, although a browser's form sends two characters.
func (i SitterEntryInput) getText() string {
	return strings.ReplaceAll(i.Text, "\r\n", "\n")
}

// HasDose reports whether the entry names a medicine that was given.
func (i SitterEntryInput) HasDose() bool {
	return i.Type == EntryMedication && i.MedicineID != nil
}

// BuildEntry names the entry's subjects from known. An id that known lacks keeps
// a placeholder name, so that an entry made offline is never refused.
func (i SitterEntryInput) BuildEntry(known []Subject, now time.Time) LogEntry {
	return LogEntry{
		ID:         getIDOrGenerate(i.ID),
		Type:       i.Type,
		Text:       i.getText(),
		Author:     AuthorSitter,
		Subjects:   append(nameSubjects(i.ChildIDs, SubjectChild, known), nameSubjects(i.PetIDs, SubjectPet, known)...),
		IsIncident: i.Type == EntryIncident,
		OccurredAt: CorrectClientTime(i.OccurredAt, i.SentAt, now),
	}
}

// IsCoveredBy reports whether snapshot includes every child and pet that the entry names.
func (i SitterEntryInput) IsCoveredBy(snapshot CardSnapshot) bool {
	subjects := append(nameSubjects(i.ChildIDs, SubjectChild, nil), nameSubjects(i.PetIDs, SubjectPet, nil)...)
	return !slices.ContainsFunc(subjects, snapshot.excludesSubject)
}

// FindMedicine returns the medicine that the entry names, or nil if it was deleted.
// Siblings can share a medicine id, so an entry that names children matches only theirs.
func (i SitterEntryInput) FindMedicine(children []SharedChild) (*ChildMedicine, error) {
	var candidates []ChildMedicine
	for _, candidate := range ListChildMedicines(children) {
		isChildNamed := len(i.ChildIDs) == 0 || slices.Contains(i.ChildIDs, candidate.Child.ID)
		if isChildNamed && candidate.Medicine.ID == *i.MedicineID {
			candidates = append(candidates, candidate)
		}
	}
	switch len(candidates) {
	case 0:
		return nil, nil
	case 1:
		return &candidates[0], nil
	}
	return nil, NewFieldError("childIds", "Log this medicine for one child at a time.")
}

func nameSubjects(ids []uuid.UUID, kind SubjectKind, known []Subject) []Subject {
	var subjects []Subject
	for _, id := range removeRepeats(ids) {
		subject := Subject{ID: id, Kind: kind, Name: deletedSubjectNames[kind]}
		if index := slices.IndexFunc(known, func(other Subject) bool { return other.ID == id && other.Kind == kind }); index >= 0 {
			subject = known[index]
		}
		subjects = append(subjects, subject)
	}
	return subjects
}

// CorrectClientTime converts reportedAt from a phone's clock to the server's,
// using sentAt to measure that clock's error. A missing, future or implausibly
// old time becomes now, so a wrong clock never causes a refusal.
func CorrectClientTime(reportedAt, sentAt *time.Time, now time.Time) time.Time {
	if reportedAt == nil {
		return now
	}
	clientNow := now
	if sentAt != nil && sentAt.Sub(now).Abs() > clockErrorTolerance {
		clientNow = *sentAt
	}
	age := clientNow.Sub(*reportedAt)
	if age < 0 || age > maximumReportedAge {
		return now
	}
	return now.Add(-age).Truncate(time.Millisecond)
}
