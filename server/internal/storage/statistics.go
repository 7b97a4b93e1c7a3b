package storage

import (
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
)

// NewPoolCollector reports the connection pool's size, use and waits.
func (s *Store) NewPoolCollector() prometheus.Collector {
	return collectors.NewDBStatsCollector(s.pool, "backsoon")
}
