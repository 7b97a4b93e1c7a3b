package main_test

import (
	"net"
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/require"

	"backsoon/server/dev/testserver"
	"backsoon/server/internal/api/contract"
)

// cluster is two instances under a write load, each service behind a proxy that a test can cut.
type cluster struct {
	t                                  *testing.T
	first, second                      *instance
	database, redis, smtp, objectStore *testserver.Proxy
	family                             *testserver.Family
	writers                            *writers
}

func startCluster(t *testing.T) *cluster {
	deployment := newDeployment(t)
	environment := deployment.environment
	c := &cluster{t: t}

	database, err := pgconn.ParseConfig(environment["DATABASE_URL"])
	require.NoError(t, err)
	databaseNetwork, databaseAddress := pgconn.NetworkAddress(database.Host, database.Port)
	c.database = testserver.StartProxy(t, databaseNetwork, databaseAddress)
	c.redis = testserver.StartProxy(t, "tcp", deployment.server.StandIns.Redis.Addr())
	c.smtp = testserver.StartProxy(t, "tcp", net.JoinHostPort(environment["SMTP_HOST"], environment["SMTP_PORT"]))
	c.objectStore = testserver.StartProxy(t, "tcp", strings.TrimPrefix(environment["S3_ENDPOINT"], "http://"))

	databaseURL := url.URL{Scheme: "postgres", User: url.UserPassword(database.User, database.Password), Host: c.database.Address, Path: database.Database}
	environment["DATABASE_URL"] = databaseURL.String()
	environment["REDIS_URL"] = "redis://" + c.redis.Address
	environment["S3_ENDPOINT"] = "http://" + c.objectStore.Address
	_, environment["SMTP_PORT"], _ = strings.Cut(c.smtp.Address, ":")

	c.first, c.second = deployment.startInstance(), deployment.startInstance()
	c.family = c.first.CreateFamily()
	c.requireMailCount(1)
	c.writers = startWriters(t, c.family, c.first, c.second)
	c.writers.waitForProgress()
	return c
}

func (c *cluster) logIncident() {
	c.family.Sitter.Post(c.family.CardPath+"/log", testserver.Object{"type": "incident"}).RequireStatus(http.StatusCreated)
}

// requireMailCount counts from the family's first incident.
func (c *cluster) requireMailCount(expectedCount int) {
	c.t.Helper()
	require.Len(c.t, c.first.ListMail(c.family.Parent.Email), expectedCount)
}

// requireCardWorks checks, during an outage, that the card opens and that no write has failed.
func (c *cluster) requireCardWorks() {
	c.t.Helper()
	c.writers.waitForProgress()
	card := c.family.Sitter.ConnectTo(c.second.Server).Get(c.family.CardPath).RequireStatus(http.StatusOK)
	require.Contains(c.t, string(card.Body), testserver.Marker+" allergy")
	_, failedWriteCount := c.writers.getCounts()
	require.Zero(c.t, failedWriteCount)
}

// requireEveryWriteExistsOnce lets the writers continue, stops them, and compares what was acknowledged with what is stored.
func (c *cluster) requireEveryWriteExistsOnce() {
	c.t.Helper()
	c.writers.waitForProgress()
	c.writers.stop()

	var actualEntryIDs []string
	entriesPath := "/v1/sessions/" + c.family.IDs["/v1/sessions"] + "/entries"
	for _, entry := range testserver.Decode[contract.LogEntryList](c.family.Parent.Get(entriesPath).RequireStatus(http.StatusOK)).Items {
		if entry.Type == "nap" {
			actualEntryIDs = append(actualEntryIDs, entry.ID.String())
		}
	}
	require.ElementsMatch(c.t, c.writers.entryIDs, actualEntryIDs)
	require.Equal(c.t, c.writers.lastHouseRules, c.family.Parent.Get("/v1/household").DecodeObject()["houseRules"])
	require.Contains(c.t, string(c.family.Sitter.Get(c.family.CardPath).Body), c.writers.lastHouseRules)
}

func TestKillingAnInstanceLosesNoWrite(t *testing.T) {
	cluster := startCluster(t)

	cluster.second.killProcess()
	cluster.writers.waitForFailures()

	cluster.requireEveryWriteExistsOnce()
}

func TestCuttingTheDatabaseLosesNoWrite(t *testing.T) {
	cluster := startCluster(t)

	cluster.database.Cut()
	cluster.writers.waitForFailures()
	cluster.first.waitForReadiness(t, http.StatusServiceUnavailable)
	cluster.database.Restore()

	cluster.first.waitForReadiness(t, http.StatusOK)
	cluster.second.waitForReadiness(t, http.StatusOK)
	cluster.requireEveryWriteExistsOnce()
	cluster.logIncident()
	cluster.requireMailCount(2)
}

func TestRedisOutageDelaysOnlyMail(t *testing.T) {
	cluster := startCluster(t)

	cluster.redis.Cut()
	cluster.logIncident()
	cluster.requireCardWorks()
	cluster.first.StandIns.Redis.FlushAll() // A restarted Redis has lost its data.
	cluster.redis.Restore()

	cluster.requireMailCount(2)
	cluster.requireEveryWriteExistsOnce()
}

func TestSMTPOutageDelaysOnlyMail(t *testing.T) {
	cluster := startCluster(t)

	cluster.smtp.Cut()
	cluster.logIncident()
	testserver.WaitUntil(t, "a second attempt follows the first", func() bool {
		var attemptCount int
		require.NoError(t, cluster.first.Database.QueryRow("SELECT max(attempt_count) FROM mail_outbox").Scan(&attemptCount))
		return attemptCount >= 2
	})
	cluster.requireCardWorks()
	cluster.smtp.Restore()

	cluster.requireMailCount(2)
	cluster.requireEveryWriteExistsOnce()
}

func TestObjectStoreOutageAffectsOnlyPhotos(t *testing.T) {
	cluster := startCluster(t)
	parent, childID := cluster.family.Parent, cluster.family.IDs["/v1/children"]

	cluster.objectStore.Cut()
	parent.UploadPhoto(childID, testserver.EncodeSmallPhoto()).RequireStatus(http.StatusServiceUnavailable)
	cluster.requireCardWorks()
	cluster.objectStore.Restore()

	parent.Get("/v1/children/" + childID + "/photo").RequireStatus(http.StatusOK)
	parent.UploadPhoto(childID, testserver.EncodeSmallPhoto()).RequireStatus(http.StatusOK)
	cluster.requireEveryWriteExistsOnce()
}
