package storage

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"backsoon/server/internal/model"
)

// ErrEmailTaken reports that another account has the address.
var ErrEmailTaken = &model.Error{
	Code:    model.CodeEmailTaken,
	Message: "This e-mail address already has an account.",
	Fields:  map[string]string{"email": "This e-mail address already has an account."},
}

// CreateUser inserts user, or returns ErrEmailTaken.
func (s *Store) CreateUser(ctx context.Context, user model.User) error {
	err := s.db.WithContext(ctx).Create(&user).Error
	if isUniqueViolation(err) {
		return ErrEmailTaken
	}
	return err
}

// GetUserByEmail returns the user with the normalized email, or model.ErrNotFound.
func (s *Store) GetUserByEmail(ctx context.Context, email string) (model.User, error) {
	var user model.User
	err := s.db.WithContext(ctx).Where("email = ?", email).Take(&user).Error
	return user, translateNotFound(err)
}

// LockUser serializes one account's edits until the transaction ends, without
// blocking inserts that refer to the user. Lock order is user, link, session.
func (s *Store) LockUser(ctx context.Context, userID uuid.UUID) (model.User, error) {
	var user model.User
	err := s.db.WithContext(ctx).Clauses(clause.Locking{Strength: "NO KEY UPDATE"}).
		Where("id = ?", userID).Take(&user).Error
	return user, translateNotFound(err)
}

// SetSubscription replaces the user's subscription status and renewal time.
func (s *Store) SetSubscription(ctx context.Context, userID uuid.UUID, status model.SubscriptionStatus, renewsAt *time.Time) error {
	return s.db.WithContext(ctx).Model(&model.User{}).Where("id = ?", userID).
		Updates(map[string]any{"subscription_status": status, "subscription_renews_at": renewsAt}).Error
}

// SetPasswordHash replaces the user's password.
func (s *Store) SetPasswordHash(ctx context.Context, userID uuid.UUID, passwordHash string) error {
	return s.db.WithContext(ctx).Model(&model.User{}).Where("id = ?", userID).Update("password_hash", passwordHash).Error
}

// SetEmail replaces the user's address, or returns ErrEmailTaken.
func (s *Store) SetEmail(ctx context.Context, userID uuid.UUID, email string) error {
	err := s.db.WithContext(ctx).Model(&model.User{}).Where("id = ?", userID).Update("email", email).Error
	if isUniqueViolation(err) {
		return ErrEmailTaken
	}
	return err
}

// DeleteUser deletes the user and, by cascade, every row that the user owns.
func (s *Store) DeleteUser(ctx context.Context, userID uuid.UUID) error {
	return s.db.WithContext(ctx).Where("id = ?", userID).Delete(&model.User{}).Error
}
