package service

import (
	"context"
	"errors"
	"time"

	"backsoon/server/internal/model"
)

const (
	rowCleanupInterval = 15 * time.Minute
	// finishedMailRetention lets an operator look up whether a recent mail was sent.
	finishedMailRetention = 7 * 24 * time.Hour
)

// RunRowCleanup calls DeleteExpiredRows periodically, until ctx ends.
func (s *Service) RunRowCleanup(ctx context.Context) error {
	runPeriodically(ctx, rowCleanupInterval, func(ctx context.Context) {
		if err := s.DeleteExpiredRows(ctx); err != nil {
			s.logger.WarnContext(ctx, "row cleanup postponed", "error", err)
		}
	})
	return nil
}

// DeleteExpiredRows frees rows that no longer affect any answer. Instances can run it together.
func (s *Service) DeleteExpiredRows(ctx context.Context) error {
	now := s.clock.Now()
	return errors.Join(
		s.store.DeleteIdleAuthSessions(ctx, now.Add(-model.AuthSessionIdleTimeout)),
		s.store.DeleteExpiredRateCounters(ctx, now),
		s.store.DeleteFinishedMail(ctx, now.Add(-finishedMailRetention)),
	)
}
