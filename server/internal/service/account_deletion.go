package service

import (
	"context"

	"backsoon/server/internal/model"
	"backsoon/server/internal/storage"
)

// DeleteAccount deletes every row and photo of user. If the object store is
// down, the photos are unreachable at once and deleted when it returns.
func (s *Service) DeleteAccount(ctx context.Context, user model.User, password string) error {
	if err := s.confirmPassword(ctx, user, "password", password); err != nil {
		return err
	}
	err := s.store.Transaction(ctx, func(tx *storage.Store) error {
		if err := lockUserWithSamePassword(ctx, tx, user); err != nil {
			return err
		}
		// Counters are keyed by hashes, so the cascade does not reach them.
		err := clearAttempts(ctx, tx, s.newSignInLimit(user.Email), s.newResetMailLimit(user.Email),
			s.newPasswordCheckLimit(user.ID), s.newEmailChangeLimit(user.ID))
		if err != nil {
			return err
		}
		return tx.DeleteUser(ctx, user.ID)
	})
	if err != nil {
		return err
	}
	s.deleteOrphanedPhotos(ctx)
	return nil
}
