package api_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"backsoon/server/dev/testserver"
	"backsoon/server/internal/config"
)

func countTableRows(t *testing.T, server *testserver.Server, table string) (rowCount int) {
	require.NoError(t, server.Database.QueryRow("SELECT count(*) FROM "+table).Scan(&rowCount))
	return rowCount
}

// startWithRedisProxy returns a server that reaches Redis only through the proxy.
func startWithRedisProxy(t *testing.T) (*testserver.Server, *testserver.Proxy) {
	var proxy *testserver.Proxy
	server := testserver.Start(t, testserver.WithOwnDatabase(), testserver.WithConfig(func(settings *config.Config) {
		proxy = testserver.StartProxy(t, "tcp", settings.RedisURL[len("redis://"):])
		settings.RedisURL = "redis://" + proxy.Address
	}))
	return server, proxy
}

func TestMailQueuedWhileRedisIsDownFollowsOnce(t *testing.T) {
	server, redisProxy := startWithRedisProxy(t)
	server.StartSecondInstance()
	parent := server.CreateUser()
	redisProxy.Cut()

	postResetRequest(server, parent.Email).RequireStatus(http.StatusAccepted)
	require.Empty(t, server.StandIns.Inbox.ListMail())
	redisProxy.Restore()

	require.Len(t, server.ListMail(parent.Email), 1)
}

func TestRepeatedTasksSendOneMail(t *testing.T) {
	server, redisProxy := startWithRedisProxy(t)
	parent := server.CreateUser()
	redisProxy.Cut()
	postResetRequest(server, parent.Email).RequireStatus(http.StatusAccepted)
	var mailID uuid.UUID
	require.NoError(t, server.Database.QueryRow("SELECT id FROM mail_outbox").Scan(&mailID))

	var group sync.WaitGroup
	for range 8 {
		group.Go(func() { assert.NoError(t, server.Application.Service.SendMail(t.Context(), mailID)) })
	}
	group.Wait()

	require.Len(t, server.ListMail(parent.Email), 1)
}

func TestRejectedMailIsNotRetried(t *testing.T) {
	server := testserver.Start(t)
	parent, rejectedEmail := server.CreateUser(), uuid.NewString()+"@example.invalid"

	postEmailChange(parent, rejectedEmail).RequireStatus(http.StatusAccepted)

	require.Empty(t, server.ListMail(rejectedEmail))
}

func TestCleanupDeletesRowsOnlyOnceTheyExpire(t *testing.T) {
	server := testserver.Start(t, testserver.WithOwnDatabase())
	requestResetCode(server, server.CreateUser().Email)
	countRowsAfter := func(duration time.Duration) []int {
		server.Clock.Advance(duration)
		require.NoError(t, server.Application.Service.DeleteExpiredRows(t.Context()))
		return []int{countTableRows(t, server, "rate_counters"), countTableRows(t, server, "mail_outbox"), countTableRows(t, server, "auth_sessions")}
	}

	require.Equal(t, []int{1, 1, 1}, countRowsAfter(0))
	require.Equal(t, []int{0, 1, 1}, countRowsAfter(2*time.Hour))
	require.Equal(t, []int{0, 0, 1}, countRowsAfter(7*24*time.Hour))
	require.Equal(t, []int{0, 0, 0}, countRowsAfter(83*24*time.Hour))
}
