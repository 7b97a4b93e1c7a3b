package model

import (
	"time"

	"github.com/google/uuid"
)

// CardView is everything that one rendering of a card may show.
type CardView struct {
	Now time.Time
	// ContentVersion changes whenever the card would render differently.
	ContentVersion string
	Snapshot       CardSnapshot
	Outing         Outing
	// Session is nil between sessions, and on paper.
	Session *CardSession
	// Entries are Session's, newest first.
	Entries         []LogEntry
	HasOlderEntries bool
	DoseStatuses    []DoseStatus
	// IsLapsed is true while the parent has no subscription and so cannot update the guide.
	IsLapsed  bool
	ExpiresAt *time.Time
}

// CardSession is the part of a CareSession that its sitter sees.
type CardSession struct {
	ID                   uuid.UUID
	SitterName           string
	CheckInName          string
	CheckedInAt          *time.Time
	AllergiesConfirmedAt *time.Time
}

// NewCardView returns the view of link without entries and doses.
func NewCardView(link ShareLink, snapshot CardSnapshot, now time.Time) CardView {
	view := CardView{
		Now:       now,
		Snapshot:  snapshot,
		Outing:    link.GetOuting(),
		ExpiresAt: link.ExpiresAt,
	}
	if session := link.LiveSession; session != nil {
		view.Session = &CardSession{
			ID:                   session.ID,
			SitterName:           session.GetSitterName(),
			CheckInName:          session.CheckInName,
			CheckedInAt:          session.CheckedInAt,
			AllergiesConfirmedAt: session.AllergiesConfirmedAt,
		}
	}
	return view
}

// FindDoseStatus returns nil if the child has had no dose of the medicine.
func (v CardView) FindDoseStatus(childID, medicineID uuid.UUID) *DoseStatus {
	for index, status := range v.DoseStatuses {
		if status.ChildID == childID && status.MedicineID == medicineID {
			return &v.DoseStatuses[index]
		}
	}
	return nil
}
