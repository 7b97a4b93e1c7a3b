package api_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"backsoon/server/dev/testserver"
	"backsoon/server/internal/model"
)

func TestExpiryEndsTheSessionAtExpiresAt(t *testing.T) {
	f := startFamily(t)
	link := f.createLink(testserver.Object{"durationHours": 4})

	f.server.Clock.Advance(30 * time.Hour)

	assert.Equal(t, link.ExpiresAt, f.getSession(link).EndedAt)
	assert.Len(t, f.listSessions("state=ended").Items, 1)
	assert.Empty(t, f.listSessions("state=live").Items)
	assert.Empty(t, f.getLiveStatus().LiveSessions)
}

func TestEndingASessionTwiceKeepsTheFirstEnd(t *testing.T) {
	f := startFamily(t)
	link := f.shareChildren()
	f.endSession(link)

	f.server.Clock.Advance(time.Hour)

	assert.Equal(t, sharingStartTime, f.endSession(link).EndedAt.MustGet())
}

func TestReadingACardStartsNoSession(t *testing.T) {
	f := startFamily(t)
	link := f.shareChildren()
	f.endSession(link)

	_, err := f.service.ReadOfflineCard(t.Context(), f.resolveCard(link, ""))

	require.NoError(t, err)
	assert.Nil(t, f.readCard(link).Session)
	assert.Len(t, f.listSessions("").Items, 1)
}

func TestFiftyParallelOpensMakeOneSession(t *testing.T) {
	f := startFamily(t)
	link := f.createLink(testserver.Object{"durationHours": 8})
	f.endSession(link)
	access := f.resolveCard(link, "")

	runConcurrently(50, func(int) {
		_, err := f.service.OpenCard(t.Context(), access)
		assert.NoError(t, err)
	})

	assert.Len(t, f.listSessions("").Items, 2)
	assert.Len(t, f.listSessions("state=live").Items, 1)
}

func TestDatabaseRefusesASecondLiveSession(t *testing.T) {
	f := startFamily(t)
	link := f.shareChildren()
	f.endSession(link)
	f.openCard(link)

	_, err := f.server.Database.Exec("UPDATE care_sessions SET ended_at = NULL WHERE share_link_id = $1", link.ID)

	assert.ErrorContains(t, err, "care_sessions_one_live_per_link")
}

func TestNextSessionInheritsOnlyTheCareAddress(t *testing.T) {
	f := startFamily(t)
	link := f.createLink(testserver.Object{
		"parentLocation": "Luca's", "careAddress": "9 Elm Street", "sitterId": f.createRecord("/v1/sitters", testserver.Object{"name": "Maya"}),
	})
	f.logNap(link)
	f.endSession(link)

	view := f.openCard(link)

	assert.Zero(t, view.Outing)
	assert.Empty(t, view.Entries)
	assert.Empty(t, view.Session.SitterName)
	assert.Equal(t, "9 Elm Street", view.Snapshot.CareAddress)
	assert.Equal(t, "Luca's", f.getSession(link).ParentLocation)
}

func TestDetailsSetBetweenSessionsMoveIntoTheNextOne(t *testing.T) {
	f := startFamily(t)
	link := f.shareChildren()
	f.endSession(link)

	f.updateLink(link, testserver.Object{"note": "Pizza", "sitterId": f.createRecord("/v1/sitters", testserver.Object{"name": "Maya"})})
	view := f.openCard(link)

	assert.Equal(t, "Pizza", view.Outing.Note)
	assert.Equal(t, "Maya", view.Session.SitterName)
	assert.Empty(t, f.getSession(link).Note)
}

func TestIdleSessionEndsAtItsLastActivity(t *testing.T) {
	f := startFamily(t)
	link := f.shareChildren()
	f.openCard(link)
	f.server.Clock.Advance(3 * time.Hour)
	f.logNap(link)

	f.server.Clock.Advance(12*time.Hour - time.Millisecond)
	require.NotNil(t, f.readCard(link).Session)
	f.server.Clock.Advance(time.Millisecond)

	assert.Equal(t, sharingStartTime.Add(3*time.Hour), f.getSession(link).EndedAt.MustGet())
	assert.Len(t, f.listSessions("state=ended").Items, 1)
	assert.Empty(t, f.getLiveStatus().LiveSessions)
}

func TestOpeningAfterAnIdleEndStartsANewSession(t *testing.T) {
	f := startFamily(t)
	link := f.shareChildren()
	firstSessionID := f.openCard(link).Session.ID

	f.server.Clock.Advance(7 * 24 * time.Hour)

	assert.NotEqual(t, firstSessionID, f.openCard(link).Session.ID)
	assert.Equal(t, sharingStartTime, f.getSession(link).EndedAt.MustGet())
}

func TestIdleEndSparesUnopenedSessionsAndTemporaryLinks(t *testing.T) {
	f := startFamily(t)
	f.shareChildren()
	f.openCard(f.createLink(testserver.Object{"durationHours": 24}))

	f.server.Clock.Advance(20 * time.Hour)

	assert.Len(t, f.getLiveStatus().LiveSessions, 2)
}

func TestOutingLastsThroughAThreeDayStay(t *testing.T) {
	f := startFamily(t)
	link := f.createLink(testserver.Object{"parentLocation": "Lisbon", "expectedReturn": sharingStartTime.AddDate(0, 0, 3)})
	f.openCard(link)

	f.server.Clock.Advance(71 * time.Hour)
	assert.Equal(t, "Lisbon", f.readCard(link).Outing.ParentLocation)
	f.server.Clock.Advance(time.Hour)
	assert.Zero(t, f.readCard(link).Outing)
}

func TestNewReturnTimeDoesNotReviveAnIdleSession(t *testing.T) {
	f := startFamily(t)
	link := f.shareChildren()
	f.openCard(link)
	f.server.Clock.Advance(24 * time.Hour)

	f.updateLink(link, testserver.Object{"expectedReturn": sharingStartTime.Add(28 * time.Hour)})

	assert.EqualValues(t, model.SessionEnded, f.getSession(link).State)
}

func TestSessionPagesListEachSessionOnceNewestFirst(t *testing.T) {
	f := startFamily(t)
	var expectedIDs, actualIDs []uuid.UUID
	for range 6 {
		expectedIDs = slices.Insert(expectedIDs, 0, f.shareChildren().LiveSessionID.MustGet())
	}

	for page := f.listSessions("limit=2"); ; page = f.listSessions("limit=2&cursor=" + page.NextCursor.MustGet()) {
		require.Len(t, page.Items, 2)
		actualIDs = append(actualIDs, page.Items[0].ID, page.Items[1].ID)
		if page.NextCursor.IsNull() {
			break
		}
	}

	assert.Equal(t, expectedIDs, actualIDs)
}

func TestSessionListRefusesInvalidParameters(t *testing.T) {
	f := startFamily(t)
	for _, query := range []string{"cursor=x", "limit=0", "limit=x", "state=paused"} {
		f.parent.Get("/v1/sessions?"+query).RequireError(http.StatusBadRequest, model.CodeInvalidRequest)
	}
}
