// Package ratelimit counts requests per minute in Redis, for all instances together.
package ratelimit

import (
	"context"
	"fmt"
	"log/slog"
	"sync/atomic"
	"time"

	"github.com/redis/go-redis/v9"
)

const (
	// commandTimeout bounds the wait of the request that discovers an outage.
	commandTimeout = 250 * time.Millisecond
	probeInterval  = 250 * time.Millisecond
	// keyLifetime outlasts a key's minute even where instances' clocks differ.
	keyLifetime = 2 * time.Minute
	// A pipeline has under 1 KiB. The default buffers take 256 KiB for each connection.
	bufferByteCount = 4 << 10
)

// Limit allows MaximumCount requests for Key in each minute.
type Limit struct {
	Key          []byte
	MaximumCount int
}

// Limiter allows every request while Redis is down: a sitter must be able to log.
type Limiter struct {
	client      *redis.Client
	logger      *slog.Logger
	isRedisDown atomic.Bool
}

// New returns a Limiter without contacting Redis.
func New(options redis.Options, logger *slog.Logger) *Limiter {
	options.ContextTimeoutEnabled = true
	options.MaxRetries = -1
	options.DialerRetries = 1
	options.PipelineReadBufferSize, options.PipelineWriteBufferSize = bufferByteCount, bufferByteCount
	return &Limiter{client: redis.NewClient(&options), logger: logger}
}

// Allow counts one request against each limit in one round trip, and reports
// whether all of them hold for the minute that contains now.
func (l *Limiter) Allow(now time.Time, limits ...Limit) bool {
	if l.isRedisDown.Load() {
		return true
	}
	// The request's context is not used: a client that disconnects must not look like an outage.
	ctx, cancel := context.WithTimeout(context.Background(), commandTimeout)
	defer cancel()

	pipeline := l.client.Pipeline()
	counts := make([]*redis.IntCmd, len(limits))
	for index, limit := range limits {
		key := fmt.Sprintf("rate:%d:%x", now.Unix()/60, limit.Key)
		counts[index] = pipeline.Incr(ctx, key)
		pipeline.Expire(ctx, key, keyLifetime)
	}
	if _, err := pipeline.Exec(ctx); err != nil {
		if l.isRedisDown.CompareAndSwap(false, true) {
			l.logger.Warn("per-minute limits suspended", "error", err)
		}
		return true
	}
	for index, limit := range limits {
		if counts[index].Val() > int64(limit.MaximumCount) {
			return false
		}
	}
	return true
}

// IsSuspended reports whether limits are being skipped because Redis is down.
func (l *Limiter) IsSuspended() bool {
	return l.isRedisDown.Load()
}

// RunProbe ends each suspension once Redis answers, until ctx is done.
func (l *Limiter) RunProbe(ctx context.Context) error {
	ticker := time.NewTicker(probeInterval)
	defer ticker.Stop()
	for {
		select {
		case <-ctx.Done():
			return nil
		case <-ticker.C:
			if l.isRedisDown.Load() && l.pingRedis(ctx) == nil {
				l.isRedisDown.Store(false)
				l.logger.Info("per-minute limits resumed")
			}
		}
	}
}

func (l *Limiter) pingRedis(ctx context.Context) error {
	ctx, cancel := context.WithTimeout(ctx, commandTimeout)
	defer cancel()
	return l.client.Ping(ctx).Err()
}

// Close releases the connections to Redis.
func (l *Limiter) Close() error {
	return l.client.Close()
}
