package service

import (
	"context"
	"crypto/subtle"
	"fmt"
	"time"

	"github.com/google/uuid"

	"backsoon/server/internal/model"
	"backsoon/server/internal/storage"
)

// CardAccess is an active link as one caregiver's request found it. Its fields
// are unexported, so that family data leaves only through calls that check the PIN.
type CardAccess struct {
	card      storage.Card
	hasPassed bool
	now       time.Time
}

// ResolveCard looks up token, and checks pass, which SubmitPIN issued or is empty.
// An unknown, expired or revoked token gives model.ErrLinkInactive.
func (s *Service) ResolveCard(ctx context.Context, token, pass string) (*CardAccess, error) {
	now := s.clock.Now()
	card, err := s.store.GetCard(ctx, token, now)
	if err != nil {
		return nil, err
	}
	hasPassed := !card.Link.PIN.IsEnabled() || subtle.ConstantTimeCompare([]byte(pass), []byte(s.createPass(card.Link))) == 1
	return &CardAccess{card: card, hasPassed: hasPassed, now: now}, nil
}

// RequirePass refuses a browser that has not passed the link's PIN.
// One that has passed is not affected by a lockout.
func (a *CardAccess) RequirePass() error {
	switch {
	case a.hasPassed:
		return nil
	case a.GetLockedUntil() != nil:
		return model.ErrPINLocked
	}
	return model.ErrPINRequired
}

// GetLinkID returns the id of the link.
func (a *CardAccess) GetLinkID() uuid.UUID {
	return a.card.Link.ID
}

// IsLiveSession reports whether sessionID names the link's live session.
func (a *CardAccess) IsLiveSession(sessionID uuid.UUID) bool {
	return a.card.Link.LiveSession != nil && a.card.Link.LiveSession.ID == sessionID
}

// GetEmergencyNumber returns the only part of the guide that is available before the PIN.
func (a *CardAccess) GetEmergencyNumber() (string, error) {
	snapshot, err := a.card.DecodeSnapshot()
	return snapshot.EmergencyNumber, err
}

// GetLockedUntil returns nil unless a lockout is in force.
func (a *CardAccess) GetLockedUntil() *time.Time {
	return a.card.Link.PIN.LockedUntil
}

// GetContentVersion changes with anything that the card shows, and needs no query.
// It also changes once a minute, since dose warnings and the expiry notice depend on the time.
func (a *CardAccess) GetContentVersion() string {
	// Starting a session saves the link, so a session's revision needs no id beside it.
	var sessionRevision int64
	if session := a.card.Link.LiveSession; session != nil {
		sessionRevision = session.Revision
	}
	// Minutes count from the link's creation. The clock's would make all open cards render at once.
	linkAgeMinutes := a.now.Sub(a.card.Link.CreatedAt) / time.Minute
	return fmt.Sprintf("%d-%d-%t-%d", a.card.Link.Revision, sessionRevision, a.card.IsEntitled, linkAgeMinutes)
}

// readSnapshot returns the link's copy of the guide to a browser that has passed the PIN.
func (a *CardAccess) readSnapshot() (model.CardSnapshot, error) {
	if err := a.RequirePass(); err != nil {
		return model.CardSnapshot{}, err
	}
	return a.card.DecodeSnapshot()
}

// readSubjects is readSnapshot with only the ids and names that log entries need.
func (a *CardAccess) readSubjects() (model.CardSnapshot, error) {
	if err := a.RequirePass(); err != nil {
		return model.CardSnapshot{}, err
	}
	return a.card.DecodeSubjects()
}
