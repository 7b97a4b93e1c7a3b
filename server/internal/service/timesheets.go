package service

import (
	"context"

	"github.com/google/uuid"

	"backsoon/server/internal/model"
	"backsoon/server/internal/storage"
)

// GetTimesheet returns the ended sessions of one of the user's sitters.
func (s *Service) GetTimesheet(ctx context.Context, userID, sitterID uuid.UUID) (model.Timesheet, error) {
	if _, err := storage.NewRecords[model.Sitter](s.store).Get(ctx, userID, sitterID); err != nil {
		return model.Timesheet{}, err
	}
	profile, err := storage.NewRecords[model.Profile](s.store).GetSingleton(ctx, userID)
	if err != nil {
		return model.Timesheet{}, err
	}
	sessions, err := s.store.ListCareSessions(ctx, userID, storage.CareSessionFilter{SitterID: &sitterID}, s.clock.Now())
	return model.NewTimesheet(sessions, profile.GetLocation()), err
}
