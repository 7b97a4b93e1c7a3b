package service

import (
	"context"
	"time"

	"github.com/google/uuid"

	"backsoon/server/internal/model"
	"backsoon/server/internal/storage"
)

// An open is written at most this often, which keeps reloading a card read-only.
const cardOpenResolution = time.Minute

// OpenCard records an open, starting a session if none is live, and returns the access that sees it.
func (s *Service) OpenCard(ctx context.Context, access *CardAccess) (*CardAccess, error) {
	if err := access.RequirePass(); err != nil {
		return nil, err
	}
	if isOpenRecorded(access.card.Link, access.now) {
		return access, nil
	}

	link, err := s.changeCardLink(ctx, access, func(tx *storage.Store, link *model.ShareLink, now time.Time) error {
		if err := ensureLiveSession(ctx, tx, link, now); err != nil {
			return err
		}
		link.LastOpenedAt = &now
		link.LiveSession.RecordActivity(now)
		return nil
	})
	if err != nil {
		return nil, err
	}
	s.publishHints(link.UserID, model.HintLinks, model.HintSessions)

	// The pass is for the PIN that this request passed, in case it has changed since.
	return s.ResolveCard(ctx, link.Token, s.createPass(access.card.Link))
}

// ReadCard returns the card with its live session's newest entryLimit entries. It writes nothing.
func (s *Service) ReadCard(ctx context.Context, access *CardAccess, entryLimit int) (model.CardView, error) {
	snapshot, err := access.readSnapshot()
	if err != nil {
		return model.CardView{}, err
	}
	view, err := s.loadLinkView(ctx, access, snapshot)
	session := access.card.Link.LiveSession
	if err != nil || session == nil || session.EntryCount == 0 {
		return view, err
	}
	view.HasOlderEntries = session.EntryCount > entryLimit
	entries, err := s.store.ListRecentLogEntries(ctx, session.UserID, session.ID, entryLimit)
	view.Entries = view.Snapshot.SelectVisibleEntries(entries)
	return view, err
}

// ReadOfflineCard returns the part of the card that a browser may store. It writes nothing.
func (s *Service) ReadOfflineCard(ctx context.Context, access *CardAccess) (model.CardView, error) {
	snapshot, err := access.readSnapshot()
	if err != nil {
		return model.CardView{}, err
	}
	return s.loadLinkView(ctx, access, model.BuildOfflineSnapshot(snapshot))
}

// ReadCardPhoto returns the JPEG of a child whom the link includes.
func (s *Service) ReadCardPhoto(ctx context.Context, access *CardAccess, childID uuid.UUID) ([]byte, error) {
	snapshot, err := access.readSnapshot()
	if err != nil {
		return nil, err
	}
	child := snapshot.FindChild(childID)
	if child == nil || child.PhotoID == nil {
		return nil, model.ErrNotFound
	}
	return s.ReadPhoto(ctx, *child.PhotoID)
}

// CheckIn records who the live session's sitter is, and that they read the allergies.
func (s *Service) CheckIn(ctx context.Context, access *CardAccess, input model.CheckInInput) error {
	if err := access.RequirePass(); err != nil {
		return err
	}
	link, err := s.changeCardLink(ctx, access, func(tx *storage.Store, link *model.ShareLink, now time.Time) error {
		if link.LiveSession == nil {
			return model.ErrSessionEnded
		}
		// The snapshot in access was read before the lock, and may have missed an edit.
		guide, err := tx.LoadGuide(ctx, link.UserID)
		if err != nil {
			return err
		}
		return link.LiveSession.CheckIn(input, model.BuildSnapshot(guide, link.Selection), now)
	})
	if err == nil {
		s.publishHints(link.UserID, model.HintSessions)
	}
	return err
}

func (s *Service) loadLinkView(ctx context.Context, access *CardAccess, snapshot model.CardSnapshot) (view model.CardView, err error) {
	view = model.NewCardView(access.card.Link, snapshot, access.now)
	view.ContentVersion = access.GetContentVersion()
	view.IsLapsed = !access.card.IsEntitled
	view.DoseStatuses, err = s.loadDoseStatuses(ctx, access.card.Link.UserID, snapshot.Children, access.now)
	return view, err
}

func isOpenRecorded(link model.ShareLink, now time.Time) bool {
	return link.LiveSession != nil && link.LiveSession.OpenedAt != nil &&
		link.LastOpenedAt != nil && now.Sub(*link.LastOpenedAt) < cardOpenResolution
}

// ensureLiveSession starts a session on a locked link that has none. The caller saves it.
func ensureLiveSession(ctx context.Context, tx *storage.Store, link *model.ShareLink, now time.Time) error {
	if link.LiveSession != nil {
		return nil
	}
	guide, err := tx.LoadGuide(ctx, link.UserID)
	if err != nil {
		return err
	}
	return link.StartSession(guide, now)
}
