package model

import (
	"cmp"
	"strings"
	"time"

	"github.com/google/uuid"
)

const (
	sessionIdleTimeout = 12 * time.Hour
	minutesPerHour     = 60
)

// ErrSessionEnded refuses what only a live session allows.
var ErrSessionEnded = NewError(CodeStateConflict, "This session has ended.")

// CareSessionState is derived from EndedAt.
type CareSessionState string

// The states of a session.
const (
	SessionLive  CareSessionState = "live"
	SessionEnded CareSessionState = "ended"
)

// CareSession is one sitting on one share link.
type CareSession struct {
	ID          uuid.UUID
	UserID      uuid.UUID
	ShareLinkID uuid.UUID
	// LinkExpiresAt is nil on a permanent link.
	LinkExpiresAt *time.Time
	StartedAt     time.Time
	EndedAt       *time.Time
	OpenedAt      *time.Time
	// LastActivityAt is the latest card open, check-in or entry.
	LastActivityAt time.Time
	Subjects       []Subject
	Outing         Outing

	// SitterID is cleared when the sitter is deleted. The name and the rate stay.
	SitterID             *uuid.UUID
	AssignedSitterName   string
	HourlyRateMinorUnits *int64
	Currency             string
	CorrectedMinutes     *int
	IsPaid               bool

	CheckInName                 string
	CheckedInAt                 *time.Time
	AllergiesConfirmedAt        *time.Time
	ConfirmedAllergyFingerprint string

	EntryCount int
	// LastEntry is loaded only for the parent's views.
	LastEntry *LogEntry
	// Revision grows whenever the session or one of its entries changes.
	Revision int64
}

// CareSessionUpdate holds the parent's corrections to a session.
type CareSessionUpdate struct {
	SitterID         Optional[*uuid.UUID]
	CorrectedMinutes Optional[*int]
	IsPaid           Optional[bool]
}

// CheckInInput is a sitter's check-in. AllergyFingerprint is empty unless the
// sitter confirmed the allergies.
type CheckInInput struct {
	Name               string
	AllergyFingerprint string
}

// GetState returns the state as of the last ApplyClock.
func (s CareSession) GetState() CareSessionState {
	if s.EndedAt == nil {
		return SessionLive
	}
	return SessionEnded
}

// ApplyClock sets EndedAt if the link has expired or the session has gone idle.
// Every read calls it, so no background job has to end sessions.
func (s *CareSession) ApplyClock(now time.Time) {
	switch {
	case s.EndedAt != nil:
	case s.LinkExpiresAt != nil && !now.Before(*s.LinkExpiresAt):
		s.EndedAt = s.LinkExpiresAt
	case s.LinkExpiresAt == nil && s.isIdle(now):
		s.EndedAt = new(s.LastActivityAt)
	}
}

func (s CareSession) isIdle(now time.Time) bool {
	isReturnAhead := s.Outing.ExpectedReturn != nil && now.Before(*s.Outing.ExpectedReturn)
	return s.OpenedAt != nil && !isReturnAhead && now.Sub(s.LastActivityAt) >= sessionIdleTimeout
}

// RecordActivity notes that a sitter used the card at now.
func (s *CareSession) RecordActivity(now time.Time) {
	s.OpenedAt = cmp.Or(s.OpenedAt, &now)
	s.LastActivityAt = now
}

// CheckIn records the sitter's name. It confirms the allergies only if the
// sitter saw the ones that snapshot shows.
func (s *CareSession) CheckIn(input CheckInInput, snapshot CardSnapshot, now time.Time) error {
	name := cmp.Or(strings.TrimSpace(input.Name), s.CheckInName)
	problems := FieldErrors{}
	problems.CheckRequired("name", name)
	problems.CheckText("name", name, MaximumNameLength)
	if err := problems.ToError(); err != nil {
		return err
	}

	s.RecordActivity(now)
	s.CheckInName = name
	s.CheckedInAt = cmp.Or(s.CheckedInAt, &now)
	if input.AllergyFingerprint == snapshot.GetAllergyFingerprint() {
		s.AllergiesConfirmedAt = cmp.Or(s.AllergiesConfirmedAt, &now)
		s.ConfirmedAllergyFingerprint = input.AllergyFingerprint
	}
	return nil
}

// AssignSitter freezes the sitter's name and rate. Naming the same sitter again
// keeps a frozen rate, and fills in one that was missing.
func (s *CareSession) AssignSitter(guide Guide, sitterID *uuid.UUID) error {
	// A deleted sitter's session has no id either, and must keep its name and rate.
	if sitterID == nil && s.SitterID == nil {
		return nil
	}
	sitter, err := guide.FindSitter(sitterID)
	if err != nil {
		return err
	}
	if sitter == nil {
		s.SitterID, s.AssignedSitterName, s.HourlyRateMinorUnits = nil, "", nil
		return nil
	}
	isSameSitter := s.SitterID != nil && *s.SitterID == sitter.ID
	if !isSameSitter || s.HourlyRateMinorUnits == nil {
		s.HourlyRateMinorUnits, s.Currency = sitter.HourlyRateMinorUnits, guide.Profile.Currency
	}
	s.SitterID, s.AssignedSitterName = &sitter.ID, sitter.Name
	return nil
}

// applyGuideChange updates a live session's names, and asks for the allergies
// to be confirmed again if they changed.
func (s *CareSession) applyGuideChange(guide Guide, snapshot CardSnapshot) {
	s.Subjects = snapshot.ListSubjects()
	if sitter, _ := guide.FindSitter(s.SitterID); sitter != nil {
		s.AssignedSitterName = sitter.Name
	}
	if s.ConfirmedAllergyFingerprint != snapshot.GetAllergyFingerprint() {
		s.AllergiesConfirmedAt, s.ConfirmedAllergyFingerprint = nil, ""
	}
}

// GetSitterName returns the assigned sitter's name, or else the one given at check-in.
func (s CareSession) GetSitterName() string {
	return cmp.Or(s.AssignedSitterName, s.CheckInName)
}

// GetWorkStart returns the check-in, or else the first open, or else the start.
func (s CareSession) GetWorkStart() time.Time {
	return *cmp.Or(s.CheckedInAt, s.OpenedAt, &s.StartedAt)
}

// CalculateWorkedMinutes counts a live session up to now.
func (s CareSession) CalculateWorkedMinutes(now time.Time) int {
	if s.CorrectedMinutes != nil {
		return *s.CorrectedMinutes
	}
	if s.OpenedAt == nil {
		return 0
	}
	worked := cmp.Or(s.EndedAt, &now).Sub(s.GetWorkStart())
	return max(0, int(worked.Round(time.Minute).Minutes()))
}

// CalculatePay returns minor units, rounded half up, or nil without a rate.
func (s CareSession) CalculatePay(now time.Time) *int64 {
	if s.HourlyRateMinorUnits == nil {
		return nil
	}
	workedMinutes := int64(s.CalculateWorkedMinutes(now))
	return new((*s.HourlyRateMinorUnits*workedMinutes + minutesPerHour/2) / minutesPerHour)
}
