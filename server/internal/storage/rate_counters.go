package storage

import (
	"context"
	"time"
)

// RateCounter counts the attempts in a window that began with the first of them.
type RateCounter struct {
	AttemptCount int
	ExpiresAt    time.Time
}

// IncrementRateCounter adds one attempt, starting a new window if the last has expired.
func (s *Store) IncrementRateCounter(ctx context.Context, key []byte, now time.Time, window time.Duration) (RateCounter, error) {
	var counter RateCounter
	err := s.db.WithContext(ctx).Raw(`
		INSERT INTO rate_counters AS stored (attempt_count, key, expires_at) VALUES (1, ?, ?)
		ON CONFLICT (key) DO UPDATE SET
			attempt_count = CASE WHEN stored.expires_at > ? THEN stored.attempt_count + 1 ELSE 1 END,
			expires_at = CASE WHEN stored.expires_at > ? THEN stored.expires_at ELSE excluded.expires_at END
		RETURNING attempt_count, expires_at`,
		key, now.Add(window), now, now).Scan(&counter).Error
	return counter, err
}

// DecrementRateCounter takes back one attempt, and leaves no empty counter.
func (s *Store) DecrementRateCounter(ctx context.Context, key []byte) error {
	db := s.db.WithContext(ctx)
	if err := db.Exec(`UPDATE rate_counters SET attempt_count = attempt_count - 1 WHERE key = ?`, key).Error; err != nil {
		return err
	}
	return db.Exec(`DELETE FROM rate_counters WHERE key = ? AND attempt_count <= 0`, key).Error
}

// DeleteRateCounter forgets every attempt counted under key.
func (s *Store) DeleteRateCounter(ctx context.Context, key []byte) error {
	return s.db.WithContext(ctx).Exec(`DELETE FROM rate_counters WHERE key = ?`, key).Error
}

// DeleteExpiredRateCounters deletes the counters whose window has ended.
func (s *Store) DeleteExpiredRateCounters(ctx context.Context, now time.Time) error {
	return s.db.WithContext(ctx).Exec(`DELETE FROM rate_counters WHERE expires_at <= ?`, now).Error
}
