package model

import (
	"slices"
	"time"

	"github.com/google/uuid"
)

// MaximumEntriesPerSession is the most entries that one session holds.
const MaximumEntriesPerSession = 5000

// ErrSessionFull refuses an entry past MaximumEntriesPerSession.
var ErrSessionFull = NewError(CodeLimitExceeded,
	"This session has reached its limit of 5,000 entries. End it and open the card again to keep logging.")

// LogEntryType says what happened.
type LogEntryType string

// The entry types.
const (
	EntryMeal       LogEntryType = "meal"
	EntryNap        LogEntryType = "nap"
	EntryDiaper     LogEntryType = "diaper"
	EntryMedication LogEntryType = "medication"
	EntryNote       LogEntryType = "note"
	EntryIncident   LogEntryType = "incident"
)

// Author says who recorded an entry or a dose.
type Author string

// The authors.
const (
	AuthorSitter Author = "sitter"
	AuthorParent Author = "parent"
)

// SubjectKind tells a child from a pet.
type SubjectKind string

// The subject kinds.
const (
	SubjectChild SubjectKind = "child"
	SubjectPet   SubjectKind = "pet"
)

// Subject is a child or pet, with the name that it had at the time.
type Subject struct {
	ID   uuid.UUID
	Kind SubjectKind
	Name string
}

// LogEntry is one row of a session's log.
type LogEntry struct {
	ID        uuid.UUID
	UserID    uuid.UUID
	SessionID uuid.UUID
	Type      LogEntryType
	Text      string
	Author    Author
	Subjects  []Subject
	Dose      *Dose
	// IsIncident is true for an incident and for a dose of a rescue medicine.
	IsIncident bool
	OccurredAt time.Time
	CreatedAt  time.Time
	// UpdatedAt strictly increases within a session, in whole milliseconds.
	UpdatedAt      time.Time
	RetractedAt    *time.Time
	AcknowledgedAt *time.Time
}

// NewParentNote validates text and returns the note without its server timestamps.
func NewParentNote(id *uuid.UUID, text string, now time.Time) (LogEntry, error) {
	problems := FieldErrors{}
	problems.CheckRequired("text", text)
	note := LogEntry{ID: getIDOrGenerate(id), Type: EntryNote, Text: text, Author: AuthorParent, OccurredAt: now}
	return note, problems.ToError()
}

// ListSubjectIDs returns the ids of the entry's children or pets. It never returns nil.
func (e LogEntry) ListSubjectIDs(kind SubjectKind) []uuid.UUID {
	ids := []uuid.UUID{}
	for _, subject := range e.Subjects {
		if subject.Kind == kind {
			ids = append(ids, subject.ID)
		}
	}
	return ids
}

// RedactEntry removes from entry whatever concerns a child or pet that the
// snapshot excludes. The text goes too, since it may describe them.
// isVisible is false if the entry concerns excluded ones alone.
func (s CardSnapshot) RedactEntry(entry LogEntry) (redacted LogEntry, isVisible bool) {
	if !slices.ContainsFunc(entry.Subjects, s.excludesSubject) {
		return entry, true
	}
	entry.Subjects = slices.DeleteFunc(slices.Clone(entry.Subjects), s.excludesSubject)
	entry.Text, entry.Dose, entry.IsIncident = "", nil, entry.Type == EntryIncident
	return entry, len(entry.Subjects) > 0
}

// SelectVisibleEntries returns what the card may show of entries, by descending OccurredAt.
func (s CardSnapshot) SelectVisibleEntries(entries []LogEntry) []LogEntry {
	visibleEntries := make([]LogEntry, 0, len(entries))
	for _, entry := range entries {
		if redacted, isVisible := s.RedactEntry(entry); isVisible {
			visibleEntries = append(visibleEntries, redacted)
		}
	}
	slices.SortStableFunc(visibleEntries, func(first, second LogEntry) int {
		return second.OccurredAt.Compare(first.OccurredAt)
	})
	return visibleEntries
}

func (s CardSnapshot) excludesSubject(subject Subject) bool {
	if subject.Kind == SubjectChild {
		return s.FindChild(subject.ID) == nil
	}
	return !slices.ContainsFunc(s.Pets, func(pet SharedPet) bool { return pet.ID == subject.ID })
}
