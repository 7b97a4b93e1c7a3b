package ratelimit_test

import (
	"log/slog"
	"net"
	"testing"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/require"

	"backsoon/server/dev/testserver"
	"backsoon/server/internal/ratelimit"
)

var (
	now         = time.Date(2027, time.March, 1, 12, 0, 0, 0, time.UTC)
	twoAllowed  = ratelimit.Limit{Key: []byte("link"), MaximumCount: 2}
	noneAllowed = ratelimit.Limit{Key: []byte("blocked"), MaximumCount: 0}
)

func newLimiter(t *testing.T, redisAddress string) *ratelimit.Limiter {
	limiter := ratelimit.New(redis.Options{Addr: redisAddress}, slog.New(slog.DiscardHandler))
	t.Cleanup(func() { require.NoError(t, limiter.Close()) })
	return limiter
}

func TestInstancesShareOneCount(t *testing.T) {
	redisServer := miniredis.RunT(t)
	first, second := newLimiter(t, redisServer.Addr()), newLimiter(t, redisServer.Addr())

	actual := []bool{first.Allow(now, twoAllowed), second.Allow(now, twoAllowed), first.Allow(now, twoAllowed)}

	require.Equal(t, []bool{true, true, false}, actual)
}

func TestEachMinuteHasItsOwnCount(t *testing.T) {
	limiter := newLimiter(t, miniredis.RunT(t).Addr())
	limiter.Allow(now, twoAllowed)
	limiter.Allow(now, twoAllowed)

	require.False(t, limiter.Allow(now.Add(59*time.Second), twoAllowed))
	require.True(t, limiter.Allow(now.Add(time.Minute), twoAllowed))
}

func TestAnyExceededLimitRefuses(t *testing.T) {
	require.False(t, newLimiter(t, miniredis.RunT(t).Addr()).Allow(now, twoAllowed, noneAllowed))
}

func TestCountsExpire(t *testing.T) {
	redisServer := miniredis.RunT(t)
	newLimiter(t, redisServer.Addr()).Allow(now, twoAllowed)
	require.Len(t, redisServer.Keys(), 1)

	redisServer.FastForward(2 * time.Minute)

	require.Empty(t, redisServer.Keys())
}

func TestRedisThatNeverAnswersSuspendsTheLimits(t *testing.T) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	defer listener.Close()
	limiter := newLimiter(t, listener.Addr().String())

	require.True(t, limiter.Allow(now, noneAllowed))
	require.True(t, limiter.IsSuspended())
}

func TestRequestsSkipRedisUntilTheProbeReachesIt(t *testing.T) {
	redisServer := miniredis.RunT(t)
	proxy := testserver.StartProxy(t, "tcp", redisServer.Addr())
	limiter := newLimiter(t, proxy.Address)
	proxy.Cut()
	require.True(t, limiter.Allow(now, noneAllowed))
	proxy.Restore()

	require.True(t, limiter.Allow(now, noneAllowed))
	require.Zero(t, redisServer.CommandCount())

	go func() { _ = limiter.RunProbe(t.Context()) }()
	testserver.WaitUntil(t, "the limit holds again", func() bool { return !limiter.Allow(now, noneAllowed) })
}
