package model

import (
	"slices"

	"github.com/google/uuid"
)

// Section is an optional part of the guide.
type Section string

// The sections that a link can add to its card.
const (
	SectionHousehold  Section = "household"
	SectionSafety     Section = "safety"
	SectionContacts   Section = "contacts"
	SectionActivities Section = "activities"
)

// Selection is what a link shows in every one of its sessions.
type Selection struct {
	ChildIDs []uuid.UUID
	PetIDs   []uuid.UUID
	Sections []Section
	// CareAddress and CareEpiPenLocation are set when care is not at home.
	CareAddress        string
	CareEpiPenLocation string
}

// SelectWholeGuide includes every child, pet and section.
func SelectWholeGuide(guide Guide) Selection {
	selection := Selection{Sections: []Section{SectionHousehold, SectionSafety, SectionContacts, SectionActivities}}
	for _, child := range guide.Children {
		selection.ChildIDs = append(selection.ChildIDs, child.ID)
	}
	for _, pet := range guide.Pets {
		selection.PetIDs = append(selection.PetIDs, pet.ID)
	}
	return selection
}

// Normalize removes repeats, and refuses a child or pet that guide lacks.
// Dropping it silently would send a sitter a card without that child's allergies.
func (s *Selection) Normalize(guide Guide) error {
	s.ChildIDs = removeRepeats(s.ChildIDs)
	s.PetIDs = removeRepeats(s.PetIDs)
	s.Sections = removeRepeats(s.Sections)

	available := SelectWholeGuide(guide)
	if !containsAll(available.ChildIDs, s.ChildIDs) {
		return newMissingRecordError("childIds", "One of these children isn't in your guide. Check the list and try again.")
	}
	if !containsAll(available.PetIDs, s.PetIDs) {
		return newMissingRecordError("petIds", "One of these pets isn't in your guide. Check the list and try again.")
	}
	return nil
}

// FindSitter returns nil for a nil sitterID, and refuses one that the guide lacks.
func (g Guide) FindSitter(sitterID *uuid.UUID) (*Sitter, error) {
	if sitterID == nil {
		return nil, nil
	}
	index := slices.IndexFunc(g.Sitters, func(sitter Sitter) bool { return sitter.ID == *sitterID })
	if index < 0 {
		return nil, newMissingRecordError("sitterId", "This sitter isn't in your list. Choose another.")
	}
	return &g.Sitters[index], nil
}

func newMissingRecordError(field, message string) error {
	return &Error{Code: CodeNotFound, Message: message, Fields: map[string]string{field: message}}
}

func containsAll[T comparable](available, values []T) bool {
	return !slices.ContainsFunc(values, func(value T) bool { return !slices.Contains(available, value) })
}

// removeRepeats keeps the order of values and never returns nil.
func removeRepeats[T comparable](values []T) []T {
	unique := make([]T, 0, len(values))
	for _, value := range values {
		if !slices.Contains(unique, value) {
			unique = append(unique, value)
		}
	}
	return unique
}
