package storage

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"backsoon/server/internal/model"
)

var sessionWithEntryColumns = formatColumns("s", "", careSessionColumns) +
	", l.expires_at AS link_expires_at, " + formatColumns("e", "latest_", logEntryColumns)

type sessionWithEntryRow struct {
	Session       careSessionRow `gorm:"embedded"`
	LinkExpiresAt *time.Time
	LastEntry     logEntryRow `gorm:"embedded;embeddedPrefix:latest_"`
}

// CareSessionFilter narrows ListCareSessions. The zero value lists every session.
type CareSessionFilter struct {
	// State is empty for both states.
	State    model.CareSessionState
	SitterID *uuid.UUID
	// OlderThanID is the last session of the previous page.
	OlderThanID *uuid.UUID
	Limit       int
}

// SaveCareSessions inserts new sessions, and writes back those that this transaction has locked.
func (s *Store) SaveCareSessions(ctx context.Context, sessions ...model.CareSession) error {
	return upsertAll(ctx, s, sessions, s.encodeCareSession)
}

// GetCareSession returns the user's session with sessionID, or model.ErrNotFound.
func (s *Store) GetCareSession(ctx context.Context, userID, sessionID uuid.UUID, now time.Time) (model.CareSession, error) {
	return getFirst(s.findCareSessions(s.selectCareSessions(ctx, userID).Where("s.id = ?", sessionID), now))
}

// LockCareSession is GetCareSession with the row locked. The caller has locked the user.
func (s *Store) LockCareSession(ctx context.Context, userID, sessionID uuid.UUID, now time.Time) (model.CareSession, error) {
	locking := clause.Locking{Strength: "NO KEY UPDATE", Table: clause.Table{Name: "s"}}
	return getFirst(s.findCareSessions(s.selectCareSessions(ctx, userID).Where("s.id = ?", sessionID).Clauses(locking), now))
}

// ListLiveCareSessions returns the sessions that are live at now, newest first.
func (s *Store) ListLiveCareSessions(ctx context.Context, userID uuid.UUID, now time.Time) ([]model.CareSession, error) {
	sessions, err := s.findCareSessions(s.selectCareSessions(ctx, userID).
		Where("l.user_id = @userID AND s.ended_at IS NULL AND "+activeLinkCondition, parameters{"userID": userID, "now": now}), now)
	return slices.DeleteFunc(sessions, func(session model.CareSession) bool { return session.EndedAt != nil }), err
}

// ListCareSessions returns the user's sessions that match filter, newest first.
func (s *Store) ListCareSessions(ctx context.Context, userID uuid.UUID, filter CareSessionFilter, now time.Time) ([]model.CareSession, error) {
	query := s.selectCareSessions(ctx, userID)
	if filter.State != "" {
		// The model decides which sessions have gone idle, so that SQL does not repeat the rule.
		liveSessions, err := s.ListLiveCareSessions(ctx, userID, now)
		if err != nil {
			return nil, err
		}
		// The nil id keeps the list from being empty, which SQL does not allow.
		liveIDs := []uuid.UUID{uuid.Nil}
		for _, session := range liveSessions {
			liveIDs = append(liveIDs, session.ID)
		}
		if filter.State == model.SessionLive {
			query = query.Where("s.id IN ?", liveIDs)
		} else {
			query = query.Where("s.id NOT IN ?", liveIDs)
		}
	}
	if filter.SitterID != nil {
		query = query.Where("s.sitter_id = ?", *filter.SitterID)
	}
	if filter.OlderThanID != nil {
		query = query.Where("(s.started_at, s.id) < (SELECT started_at, id FROM care_sessions WHERE id = ? AND user_id = ?)",
			*filter.OlderThanID, userID)
	}
	if filter.Limit > 0 {
		query = query.Limit(filter.Limit)
	}
	return s.findCareSessions(query, now)
}

func (s *Store) selectCareSessions(ctx context.Context, userID uuid.UUID) *gorm.DB {
	return s.db.WithContext(ctx).Table("care_sessions s").Select(sessionWithEntryColumns).
		Joins("JOIN share_links l ON l.id = s.share_link_id").
		Joins("LEFT JOIN log_entries e ON e.id = s.last_entry_id").
		Where("s.user_id = ?", userID).
		Order("s.started_at DESC, s.id DESC")
}

func (s *Store) findCareSessions(query *gorm.DB, now time.Time) ([]model.CareSession, error) {
	var rows []sessionWithEntryRow
	if err := query.Find(&rows).Error; err != nil {
		return nil, err
	}
	return convertAll(rows, func(row sessionWithEntryRow) (model.CareSession, error) {
		session, err := s.decodeCareSession(row.Session, row.LinkExpiresAt, now)
		if err != nil || row.LastEntry.ID == uuid.Nil {
			return session, err
		}
		lastEntry, err := s.decodeLogEntry(row.LastEntry)
		session.LastEntry = &lastEntry
		return session, err
	})
}
