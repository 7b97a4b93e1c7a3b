package model

import (
	"crypto/rand"
	"math/big"
	"time"

	"github.com/google/uuid"
)

// MaximumActiveLinkCount is the most active links that one account may have.
const MaximumActiveLinkCount = 100

const (
	linkTokenLength = 22
	// Chat apps drop a trailing "-" or "_" from a link, so tokens are alphanumeric.
	linkTokenAlphabet = "ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789"
)

// Refusals for a link that has expired or was revoked.
var (
	// ErrLinkInactive is what a caregiver gets, for an unknown token too.
	ErrLinkInactive = NewError(CodeLinkInactive, "This link is no longer active.")
	// ErrLinkReadOnly is what a parent gets.
	ErrLinkReadOnly = NewError(CodeStateConflict, "This link is no longer active. Create a new one.")
)

// LinkStatus is derived from the clock and never stored.
type LinkStatus string

// The states of a link.
const (
	LinkActive  LinkStatus = "active"
	LinkExpired LinkStatus = "expired"
	LinkRevoked LinkStatus = "revoked"
)

// Outing holds the details of one sitting.
type Outing struct {
	ParentLocation string
	VenuePhone     string
	ExpectedReturn *time.Time
	Note           string
}

// ShareLink gives whoever holds its token a card.
type ShareLink struct {
	ID        uuid.UUID
	UserID    uuid.UUID
	Token     string
	Selection Selection
	// DurationHours and ExpiresAt are nil on a permanent link.
	DurationHours *int
	ExpiresAt     *time.Time
	RevokedAt     *time.Time
	PIN           PINGate
	// NextOuting and NextSitterID wait here while no session is live, and move into the next one.
	NextOuting   Outing
	NextSitterID *uuid.UUID
	// LiveSession is nil between sessions.
	LiveSession  *CareSession
	LastOpenedAt *time.Time
	// Revision grows whenever the link, its snapshot or its dose times change.
	Revision  int64
	CreatedAt time.Time
}

// GetStatus returns the link's state at now.
func (l ShareLink) GetStatus(now time.Time) LinkStatus {
	switch {
	case l.RevokedAt != nil:
		return LinkRevoked
	case l.ExpiresAt != nil && !now.Before(*l.ExpiresAt):
		return LinkExpired
	}
	return LinkActive
}

// IsActive reports whether the link serves its card at now.
func (l ShareLink) IsActive(now time.Time) bool {
	return l.GetStatus(now) == LinkActive
}

// GetOuting returns the live session's outing, or else the next one's.
func (l ShareLink) GetOuting() Outing {
	if l.LiveSession != nil {
		return l.LiveSession.Outing
	}
	return l.NextOuting
}

// GetSitterID returns the live session's sitter, or else the next one's.
func (l ShareLink) GetSitterID() *uuid.UUID {
	if l.LiveSession != nil {
		return l.LiveSession.SitterID
	}
	return l.NextSitterID
}

// StartSession makes a live session from the waiting outing and sitter.
func (l *ShareLink) StartSession(guide Guide, now time.Time) error {
	session := &CareSession{
		// Time-ordered ids keep sessions that start in the same millisecond in order.
		ID:             uuid.Must(uuid.NewV7()),
		UserID:         l.UserID,
		ShareLinkID:    l.ID,
		LinkExpiresAt:  l.ExpiresAt,
		StartedAt:      now,
		LastActivityAt: now,
		Subjects:       BuildSnapshot(guide, l.Selection).ListSubjects(),
		Outing:         l.NextOuting,
		Currency:       guide.Profile.Currency,
	}
	if err := session.AssignSitter(guide, l.NextSitterID); err != nil {
		return err
	}
	l.LiveSession, l.NextOuting, l.NextSitterID = session, Outing{}, nil
	return nil
}

// RefreshSnapshot builds the link's snapshot from guide, and brings the live session up to date with it.
func (l *ShareLink) RefreshSnapshot(guide Guide) CardSnapshot {
	snapshot := BuildSnapshot(guide, l.Selection)
	if l.LiveSession != nil {
		l.LiveSession.applyGuideChange(guide, snapshot)
	}
	return snapshot
}

// generateLinkToken returns about 131 random bits.
func generateLinkToken() (string, error) {
	token := make([]byte, linkTokenLength)
	for index := range token {
		alphabetIndex, err := rand.Int(rand.Reader, big.NewInt(int64(len(linkTokenAlphabet))))
		if err != nil {
			return "", err
		}
		token[index] = linkTokenAlphabet[alphabetIndex.Int64()]
	}
	return string(token), nil
}
