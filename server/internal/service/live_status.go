package service

import (
	"context"
	"time"

	"github.com/google/uuid"

	"backsoon/server/internal/model"
)

// Older incidents appear once these have been acknowledged.
const listedIncidentCount = 100

// LiveStatus is what the app keeps current on every tab.
type LiveStatus struct {
	LiveSessions            []model.CareSession
	UnacknowledgedIncidents []model.LogEntry
	DoseStatuses            []model.DoseStatus
	Now                     time.Time
}

// GetLiveStatus returns the user's live sessions, unseen incidents and dose times.
func (s *Service) GetLiveStatus(ctx context.Context, userID uuid.UUID) (status LiveStatus, err error) {
	status.Now = s.clock.Now()
	if status.LiveSessions, err = s.store.ListLiveCareSessions(ctx, userID, status.Now); err != nil {
		return status, err
	}
	if status.UnacknowledgedIncidents, err = s.store.ListUnacknowledgedIncidents(ctx, userID, listedIncidentCount); err != nil {
		return status, err
	}
	children, err := loadSharedChildren(ctx, s.store, userID)
	if err != nil {
		return status, err
	}
	status.DoseStatuses, err = s.loadDoseStatuses(ctx, userID, children, status.Now)
	return status, err
}
