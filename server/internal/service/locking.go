package service

import (
	"context"
	"time"

	"github.com/google/uuid"

	"backsoon/server/internal/model"
	"backsoon/server/internal/storage"
)

// runWithUserLock runs change in a transaction that holds the user's lock.
// now is read after the wait for that lock, so it never runs backwards between changes.
func (s *Service) runWithUserLock(ctx context.Context, userID uuid.UUID, change func(tx *storage.Store, now time.Time) error) error {
	return s.store.Transaction(ctx, func(tx *storage.Store) error {
		if _, err := tx.LockUser(ctx, userID); err != nil {
			return err
		}
		return change(tx, s.clock.Now())
	})
}

// linkChange edits a link that is locked together with its user and its live session.
type linkChange func(tx *storage.Store, link *model.ShareLink, now time.Time) error

// changeShareLink saves the link and its live session unless change returns an error.
func (s *Service) changeShareLink(ctx context.Context, userID, linkID uuid.UUID, change linkChange) (link model.ShareLink, err error) {
	err = s.runWithUserLock(ctx, userID, func(tx *storage.Store, now time.Time) error {
		if link, err = tx.LockShareLink(ctx, userID, linkID, now); err != nil {
			return err
		}
		if err := change(tx, &link, now); err != nil {
			return err
		}
		return tx.SaveShareLinks(ctx, link)
	})
	return link, err
}

// changeActiveLink is changeShareLink that returns inactiveError for an expired or revoked link.
func (s *Service) changeActiveLink(ctx context.Context, userID, linkID uuid.UUID, inactiveError error, change linkChange) (model.ShareLink, error) {
	return s.changeShareLink(ctx, userID, linkID, func(tx *storage.Store, link *model.ShareLink, now time.Time) error {
		if !link.IsActive(now) {
			return inactiveError
		}
		return change(tx, link, now)
	})
}

// changeCardLink is changeActiveLink on behalf of a caregiver.
func (s *Service) changeCardLink(ctx context.Context, access *CardAccess, change linkChange) (model.ShareLink, error) {
	return s.changeActiveLink(ctx, access.card.Link.UserID, access.card.Link.ID, model.ErrLinkInactive, change)
}
