package service

import (
	"context"

	"github.com/google/uuid"

	"backsoon/server/internal/model"
	"backsoon/server/internal/storage"
)

// SharingHistory is every link, session, entry and dose of one account.
type SharingHistory struct {
	ShareLinks []model.ShareLink
	Sessions   []model.CareSession
	Entries    []model.LogEntry
	Doses      []model.Dose
}

// LoadSharingHistory returns all of the user's rows, for the account export.
func (s *Service) LoadSharingHistory(ctx context.Context, userID uuid.UUID) (history SharingHistory, err error) {
	now := s.clock.Now()
	if history.ShareLinks, err = s.store.ListAllShareLinks(ctx, userID, now); err != nil {
		return history, err
	}
	if history.Sessions, err = s.store.ListCareSessions(ctx, userID, storage.CareSessionFilter{}, now); err != nil {
		return history, err
	}
	if history.Entries, err = s.store.ListAllLogEntries(ctx, userID); err != nil {
		return history, err
	}
	history.Doses, err = s.store.ListAllDoses(ctx, userID)
	return history, err
}
