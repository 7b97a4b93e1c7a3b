package service

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"backsoon/server/internal/model"
	"backsoon/server/internal/storage"
)

const listedInactiveLinkCount = 20

var errTooManyLinks = model.NewError(model.CodeLimitExceeded,
	fmt.Sprintf("You can have at most %d active links. Revoke one first.", model.MaximumActiveLinkCount))

// ListShareLinks returns every active link and the newest inactive ones, newest first.
func (s *Service) ListShareLinks(ctx context.Context, userID uuid.UUID) ([]model.ShareLink, error) {
	return s.store.ListShareLinks(ctx, userID, listedInactiveLinkCount, s.clock.Now())
}

// GetShareLink returns one of the user's links.
func (s *Service) GetShareLink(ctx context.Context, userID, linkID uuid.UUID) (model.ShareLink, error) {
	return s.store.GetShareLink(ctx, userID, linkID, s.clock.Now())
}

// CreateShareLink makes a link and starts its first session. A repeat of an id returns the stored link.
func (s *Service) CreateShareLink(ctx context.Context, userID uuid.UUID, input model.ShareLinkInput) (link model.ShareLink, err error) {
	if err := input.Validate(); err != nil {
		return link, err
	}
	pinHash, err := s.hashPIN(input.PIN)
	if err != nil {
		return link, err
	}
	err = s.runWithUserLock(ctx, userID, func(tx *storage.Store, now time.Time) error {
		if input.ID != nil {
			if link, err = tx.GetShareLink(ctx, userID, *input.ID, now); !model.HasErrorCode(err, model.CodeNotFound) {
				return err
			}
		}
		if err := checkCanCreateLink(ctx, tx, userID, now); err != nil {
			return err
		}
		guide, err := tx.LoadGuide(ctx, userID)
		if err != nil {
			return err
		}
		if link, err = model.NewShareLink(userID, input, guide, now); err != nil {
			return err
		}
		link.PIN.SetHash(pinHash)
		if err := tx.CreateShareLink(ctx, link); err != nil {
			return err
		}
		return rebuildSnapshots(ctx, tx, guide, link)
	})
	if err == nil {
		s.publishHints(userID, model.HintLinks, model.HintSessions)
	}
	return link, err
}

// UpdateShareLink changes an active link and rebuilds its snapshot.
func (s *Service) UpdateShareLink(ctx context.Context, userID, linkID uuid.UUID, update model.ShareLinkUpdate) (link model.ShareLink, err error) {
	if err := update.Validate(s.clock.Now()); err != nil {
		return link, err
	}
	pinHash, err := s.hashPIN(update.PIN.Value)
	if err != nil {
		return link, err
	}
	link, err = s.changeActiveLink(ctx, userID, linkID, model.ErrLinkReadOnly, func(tx *storage.Store, link *model.ShareLink, _ time.Time) error {
		guide, err := tx.LoadGuide(ctx, userID)
		if err != nil {
			return err
		}
		if err := link.ApplyUpdate(update, guide); err != nil {
			return err
		}
		if update.PIN.IsSet {
			link.PIN.SetHash(pinHash)
		}
		return rebuildSnapshots(ctx, tx, guide, *link)
	})
	if err == nil {
		s.publishHints(userID, model.HintLinks, model.HintSessions)
	}
	return link, err
}

// RevokeShareLink ends a link and its live session. An inactive link stays as it is.
func (s *Service) RevokeShareLink(ctx context.Context, userID, linkID uuid.UUID) (model.ShareLink, error) {
	link, err := s.changeShareLink(ctx, userID, linkID, func(tx *storage.Store, link *model.ShareLink, now time.Time) error {
		if link.IsActive(now) {
			link.RevokedAt = &now
		}
		if session := link.LiveSession; session != nil {
			session.EndedAt, link.LiveSession = &now, nil
			if err := tx.SaveCareSessions(ctx, *session); err != nil {
				return err
			}
		}
		return tx.DeleteSnapshot(ctx, *link)
	})
	if err == nil {
		s.publishHints(userID, model.HintLinks, model.HintSessions)
	}
	return link, err
}

// UnlockShareLink ends a PIN lockout.
func (s *Service) UnlockShareLink(ctx context.Context, userID, linkID uuid.UUID) (model.ShareLink, error) {
	link, err := s.changeActiveLink(ctx, userID, linkID, model.ErrLinkReadOnly, func(_ *storage.Store, link *model.ShareLink, _ time.Time) error {
		link.PIN.Unlock()
		return nil
	})
	if err == nil {
		s.publishHints(userID, model.HintLinks)
	}
	return link, err
}

func checkCanCreateLink(ctx context.Context, tx *storage.Store, userID uuid.UUID, now time.Time) error {
	linkCount, err := tx.CountActiveShareLinks(ctx, userID, now)
	if err == nil && linkCount >= model.MaximumActiveLinkCount {
		return errTooManyLinks
	}
	return err
}
