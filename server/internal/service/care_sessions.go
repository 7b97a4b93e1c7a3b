package service

import (
	"context"
	"time"

	"github.com/google/uuid"

	"backsoon/server/internal/model"
	"backsoon/server/internal/storage"
)

var errInvalidCursor = model.NewFieldError("cursor", "This list has changed. Refresh it and try again.")

// CareSessionQuery asks for one page of sessions.
type CareSessionQuery struct {
	// State is empty for both states.
	State model.CareSessionState
	// Cursor is the previous page's NextCursor, or empty.
	Cursor string
	Limit  int
}

// CareSessionPage holds sessions, newest first. NextCursor is empty on the last page.
type CareSessionPage struct {
	Sessions   []model.CareSession
	NextCursor string
}

// ListCareSessions returns one page of the user's sessions.
func (s *Service) ListCareSessions(ctx context.Context, userID uuid.UUID, query CareSessionQuery) (page CareSessionPage, err error) {
	// The extra row shows whether another page follows.
	filter := storage.CareSessionFilter{State: query.State, Limit: query.Limit + 1}
	if query.Cursor != "" {
		olderThanID, err := uuid.Parse(query.Cursor)
		if err != nil {
			return page, errInvalidCursor
		}
		filter.OlderThanID = &olderThanID
	}
	page.Sessions, err = s.store.ListCareSessions(ctx, userID, filter, s.clock.Now())
	if len(page.Sessions) > query.Limit {
		page.Sessions = page.Sessions[:query.Limit]
		page.NextCursor = page.Sessions[query.Limit-1].ID.String()
	}
	return page, err
}

// GetCareSession returns one of the user's sessions.
func (s *Service) GetCareSession(ctx context.Context, userID, sessionID uuid.UUID) (model.CareSession, error) {
	return s.store.GetCareSession(ctx, userID, sessionID, s.clock.Now())
}

// UpdateCareSession names the sitter, corrects the hours or sets the paid mark.
func (s *Service) UpdateCareSession(ctx context.Context, userID, sessionID uuid.UUID, update model.CareSessionUpdate) (model.CareSession, error) {
	return s.changeCareSession(ctx, userID, sessionID, func(tx *storage.Store, session *model.CareSession, _ time.Time) error {
		update.CorrectedMinutes.ApplyTo(&session.CorrectedMinutes)
		update.IsPaid.ApplyTo(&session.IsPaid)
		if !update.SitterID.IsSet {
			return nil
		}
		guide, err := tx.LoadGuide(ctx, userID)
		if err != nil {
			return err
		}
		return session.AssignSitter(guide, update.SitterID.Value)
	})
}

// EndCareSession ends a session and leaves its link active. An ended session stays as it is.
func (s *Service) EndCareSession(ctx context.Context, userID, sessionID uuid.UUID) (model.CareSession, error) {
	return s.changeCareSession(ctx, userID, sessionID, func(_ *storage.Store, session *model.CareSession, now time.Time) error {
		if session.EndedAt == nil {
			session.EndedAt = &now
		}
		return nil
	})
}

func (s *Service) changeCareSession(ctx context.Context, userID, sessionID uuid.UUID, change func(tx *storage.Store, session *model.CareSession, now time.Time) error) (session model.CareSession, err error) {
	err = s.runWithUserLock(ctx, userID, func(tx *storage.Store, now time.Time) error {
		if session, err = tx.LockCareSession(ctx, userID, sessionID, now); err != nil {
			return err
		}
		if err := change(tx, &session, now); err != nil {
			return err
		}
		return tx.SaveCareSessions(ctx, session)
	})
	if err == nil {
		s.publishHints(userID, model.HintSessions, model.HintLinks)
	}
	return session, err
}
