package storage_test

import (
	"crypto/rand"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"backsoon/server/dev/testserver"
	"backsoon/server/internal/api/contract"
	"backsoon/server/internal/application"
)

func TestMain(m *testing.M) { testserver.Main(m) }

// startCountedInstance returns a second instance without background tasks, and
// a function that counts the queries of a successful request to it.
func startCountedInstance(t *testing.T, server *testserver.Server) (*testserver.Server, func(send func() *testserver.Response) int64) {
	app, err := application.New(t.Context(), server.Config, server.Clock, slog.New(slog.DiscardHandler))
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, app.Close()) })
	queryCount := app.Store.CountQueries()
	listener := httptest.NewServer(app.Router.Echo)
	t.Cleanup(listener.Close)

	instance := *server
	instance.URL = listener.URL
	return &instance, func(send func() *testserver.Response) int64 {
		queryCount.Store(0)
		response := send()
		require.Less(t, response.Status, http.StatusMultipleChoices, "%s", response.Body)
		return queryCount.Load()
	}
}

// addRows adds a child with a dose, a live and an ended session with incidents, and an entry to the family's link.
func addRows(family *testserver.Family) {
	parent := family.Parent
	child := testserver.Decode[contract.Child](parent.Post("/v1/children", testserver.Object{
		"name": "Mia", "medicines": []testserver.Object{{"id": family.MedicineID, "name": "Ibuprofen"}},
	}).RequireStatus(http.StatusCreated))
	parent.Post("/v1/doses", testserver.Object{"childId": child.ID, "medicineId": family.MedicineID}).RequireStatus(http.StatusCreated)
	family.Link.ChildIds = append(family.Link.ChildIds, child.ID)
	parent.Put("/v1/share-links/"+family.Link.ID.String(), testserver.Object{"childIds": family.Link.ChildIds}).RequireStatus(http.StatusOK)
	family.Sitter.Post(family.CardPath+"/log", testserver.Object{"type": "note", "text": "Asleep"}).RequireStatus(http.StatusCreated)

	for _, isRevoked := range []bool{false, true} {
		link := testserver.Decode[contract.ShareLink](parent.Post("/v1/share-links", testserver.Object{
			"childIds": family.Link.ChildIds, "sitterId": family.IDs["/v1/sitters"],
		}).RequireStatus(http.StatusCreated))
		parent.Post("/c/"+link.Token+"/log", testserver.Object{"type": "incident", "text": "Fell", "childIds": link.ChildIds}).RequireStatus(http.StatusCreated)
		if isRevoked {
			parent.Post("/v1/share-links/"+link.ID.String()+"/revoke", nil).RequireStatus(http.StatusOK)
		}
	}
}

func TestQueryCountsDoNotGrowWithRows(t *testing.T) {
	server := testserver.Start(t)
	server.Clock.Freeze(time.Now())
	family := server.CreateFamily()
	instance, countQueries := startCountedInstance(t, server)
	parent, sitter := family.Parent.ConnectTo(instance), family.Sitter.ConnectTo(instance)
	sitter.Post(family.CardPath+"/pin", testserver.Object{"pin": testserver.FamilyPIN}).RequireStatus(http.StatusOK)

	countQueriesByPath := func() map[string]int64 {
		counts := map[string]int64{}
		for _, path := range []string{
			"/v1/guide", "/v1/children", "/v1/share-links", "/v1/live-status", "/v1/sessions", "/v1/sessions?state=ended",
			"/v1/sessions/" + family.IDs["/v1/sessions"] + "/entries", "/v1/sitters/" + family.IDs["/v1/sitters"] + "/timesheet",
			"/v1/account/export",
		} {
			counts[path] = countQueries(func() *testserver.Response { return parent.Get(path) })
		}
		counts["card"] = countQueries(func() *testserver.Response { return sitter.Get(family.CardPath) })
		counts["log"] = countQueries(func() *testserver.Response {
			return sitter.Post(family.CardPath+"/log", testserver.Object{"type": "note", "text": "Awake"})
		})
		// This edit changes the snapshot of every active link.
		counts["edit"] = countQueries(func() *testserver.Response {
			return parent.Put("/v1/profile", testserver.Object{"name": rand.Text()})
		})
		return counts
	}
	addRows(family)
	expectedCounts := countQueriesByPath()

	for range 5 {
		addRows(family)
	}

	require.Equal(t, expectedCounts, countQueriesByPath())
}

func TestACachedCardTakesOneQuery(t *testing.T) {
	server := testserver.Start(t)
	server.Clock.Freeze(time.Now())
	family := server.CreateFamily()
	instance, countQueries := startCountedInstance(t, server)
	sitter := family.Sitter.ConnectTo(instance)
	sitter.Post(family.CardPath+"/pin", testserver.Object{"pin": testserver.FamilyPIN}).RequireStatus(http.StatusOK)
	sitter.Get(family.CardPath).RequireStatus(http.StatusOK)

	actualCount := countQueries(func() *testserver.Response { return sitter.Get(family.CardPath) })

	require.EqualValues(t, 1, actualCount)
}
