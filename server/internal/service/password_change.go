package service

import (
	"context"

	"github.com/google/uuid"

	"backsoon/server/internal/model"
	"backsoon/server/internal/storage"
)

const wrongPasswordMessage = "That password isn't right."

// ChangePassword sets newPassword and signs out the user's other devices.
func (s *Service) ChangePassword(ctx context.Context, principal model.Principal, currentPassword, newPassword string) error {
	problems := model.FieldErrors{}
	problems.CheckPassword("newPassword", newPassword)
	if err := problems.ToError(); err != nil {
		return err
	}
	if err := s.confirmPassword(ctx, principal.User, "currentPassword", currentPassword); err != nil {
		return err
	}
	passwordHash, err := s.hashPassword(newPassword)
	if err != nil {
		return err
	}
	return s.commitWithMail(ctx, func(tx *storage.Store) error {
		if err := lockUserWithSamePassword(ctx, tx, principal.User); err != nil {
			return err
		}
		return s.replacePassword(ctx, tx, principal.User, passwordHash, principal.AuthSessionID)
	})
}

// replacePassword also ends what the old password allowed, and the lockouts that guessing it caused.
func (s *Service) replacePassword(ctx context.Context, tx *storage.Store, user model.User, passwordHash string, keptAuthSessionID uuid.UUID) error {
	if err := tx.SetPasswordHash(ctx, user.ID, passwordHash); err != nil {
		return err
	}
	if err := tx.DeleteOtherAuthSessions(ctx, user.ID, keptAuthSessionID); err != nil {
		return err
	}
	if err := tx.DeleteMailedCodes(ctx, user.ID); err != nil {
		return err
	}
	if err := clearAttempts(ctx, tx, s.newSignInLimit(user.Email), s.newPasswordCheckLimit(user.ID)); err != nil {
		return err
	}
	return s.queueMail(ctx, tx, user.ID, model.MailPasswordChanged)
}

// confirmPassword checks the password of a signed-in user. It is limited like
// a sign-in, so that a stolen token cannot be used to guess the password.
func (s *Service) confirmPassword(ctx context.Context, user model.User, field, password string) error {
	return s.limitFailures(ctx, func() error {
		if isPasswordCorrect(user.PasswordHash, password) {
			return nil
		}
		return &model.Error{
			Code:    model.CodeInvalidCredentials,
			Message: wrongPasswordMessage,
			Fields:  map[string]string{field: wrongPasswordMessage},
		}
	}, s.newPasswordCheckLimit(user.ID))
}

// lockUserWithSamePassword refuses a user whose password changed after it was
// checked. Otherwise a request in flight could outlive a password reset.
func lockUserWithSamePassword(ctx context.Context, tx *storage.Store, user model.User) error {
	lockedUser, err := tx.LockUser(ctx, user.ID)
	if err == nil && lockedUser.PasswordHash != user.PasswordHash {
		return model.ErrUnauthenticated
	}
	return err
}
