package storage

import (
	"context"
	"time"

	"github.com/google/uuid"

	"backsoon/server/internal/model"
)

// CreateAuthSession inserts session.
func (s *Store) CreateAuthSession(ctx context.Context, session model.AuthSession) error {
	return s.db.WithContext(ctx).Create(&session).Error
}

// GetAuthSessionUser returns the session's user and last use in one query, or model.ErrNotFound.
func (s *Store) GetAuthSessionUser(ctx context.Context, authSessionID uuid.UUID) (model.User, time.Time, error) {
	var row struct {
		model.User
		LastUsedAt time.Time
	}
	err := s.db.WithContext(ctx).Raw(`
		SELECT u.id, u.email, u.password_hash, u.subscription_status, u.subscription_renews_at,
		       u.created_at, s.last_used_at
		FROM auth_sessions s JOIN users u ON u.id = s.user_id
		WHERE s.id = ?`, authSessionID).Take(&row).Error
	return row.User, row.LastUsedAt, translateNotFound(err)
}

// MarkAuthSessionUsed postpones the session's expiry.
func (s *Store) MarkAuthSessionUsed(ctx context.Context, authSessionID uuid.UUID, now time.Time) error {
	return s.db.WithContext(ctx).Model(&model.AuthSession{}).Where("id = ?", authSessionID).
		Update("last_used_at", now).Error
}

// DeleteAuthSession signs out one of the user's devices.
func (s *Store) DeleteAuthSession(ctx context.Context, userID, authSessionID uuid.UUID) error {
	return s.db.WithContext(ctx).Where("id = ? AND user_id = ?", authSessionID, userID).
		Delete(&model.AuthSession{}).Error
}

// DeleteOtherAuthSessions signs out every device of the user but the one with keptAuthSessionID.
func (s *Store) DeleteOtherAuthSessions(ctx context.Context, userID, keptAuthSessionID uuid.UUID) error {
	return s.db.WithContext(ctx).Where("user_id = ? AND id <> ?", userID, keptAuthSessionID).
		Delete(&model.AuthSession{}).Error
}

// DeleteIdleAuthSessions deletes the sessions last used before cutoff.
func (s *Store) DeleteIdleAuthSessions(ctx context.Context, cutoff time.Time) error {
	return s.db.WithContext(ctx).Where("last_used_at < ?", cutoff).Delete(&model.AuthSession{}).Error
}
