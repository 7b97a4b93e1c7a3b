package storage

import (
	"context"
	"sync/atomic"
	"time"

	"gorm.io/gorm/logger"
)

type countingLogger struct {
	logger.Interface
	queryCount *atomic.Int64
}

func (l countingLogger) Trace(context.Context, time.Time, func() (string, int64), error) {
	l.queryCount.Add(1)
}

// CountQueries returns a counter of the store's statements. Call it before the store is in use.
func (s *Store) CountQueries() *atomic.Int64 {
	queryCount := &atomic.Int64{}
	s.db.Logger = countingLogger{Interface: logger.Discard, queryCount: queryCount}
	return queryCount
}
