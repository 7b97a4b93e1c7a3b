package api_test

import (
	"encoding/json"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"backsoon/server/dev/testserver"
	"backsoon/server/internal/model"
)

func TestCardShowsAnEditedAllergy(t *testing.T) {
	f := startFamily(t)
	childID := f.createChild("Leo")
	link := f.shareChildren(childID)

	f.replaceRecord("/v1/children", childID, testserver.Object{"name": "Leo", "allergies": "peanuts"})

	assert.Equal(t, "peanuts", f.readCard(link).Snapshot.Children[0].Allergies)
}

func TestConcurrentEditsBothReachTheCard(t *testing.T) {
	f := startFamily(t)
	childIDs := []uuid.UUID{f.createChild("Sam"), f.createChild("Sam")}
	link := f.shareChildren(childIDs...)

	for version := 1; version <= 10; version++ {
		expectedAllergies := uuid.NewString()
		runConcurrently(len(childIDs), func(index int) {
			f.parent.Put("/v1/children/"+childIDs[index].String(),
				testserver.Object{"version": version, "name": "Sam", "allergies": expectedAllergies})
		})
		for _, child := range f.readCard(link).Snapshot.Children {
			require.Equal(t, expectedAllergies, child.Allergies)
		}
	}
}

func TestClearedCodeLeavesEveryCard(t *testing.T) {
	f := startFamily(t)
	f.parent.Put("/v1/household", testserver.Object{"alarmCode": "7391"}).RequireStatus(http.StatusOK)
	fields := testserver.Object{"sections": []string{"household"}}
	firstLink, secondLink := f.createLink(fields), f.createLink(fields)
	require.Equal(t, "7391", f.readCard(firstLink).Snapshot.Household.AlarmCode)

	f.parent.Put("/v1/household", testserver.Object{"alarmCode": ""}).RequireStatus(http.StatusOK)

	assert.Empty(t, f.readCard(firstLink).Snapshot.Household.AlarmCode)
	assert.Empty(t, f.readCard(secondLink).Snapshot.Household.AlarmCode)
}

func TestInactiveLinksKeepNoCopyOfAClearedCode(t *testing.T) {
	f := startFamily(t)
	f.parent.Put("/v1/household", testserver.Object{"alarmCode": "7391"}).RequireStatus(http.StatusOK)
	expiredLink := f.createLink(testserver.Object{"sections": []string{"household"}, "durationHours": 4})
	revokedLink := f.revokeLink(f.createLink(testserver.Object{"sections": []string{"household"}}))
	f.server.Clock.Advance(4 * time.Hour)

	f.parent.Put("/v1/household", testserver.Object{"alarmCode": ""}).RequireStatus(http.StatusOK)

	var snapshotCount int
	require.NoError(t, f.server.Database.QueryRow("SELECT count(*) FROM card_snapshots WHERE id IN ($1, $2)",
		expiredLink.ID, revokedLink.ID).Scan(&snapshotCount))
	assert.Zero(t, snapshotCount)
}

func TestDeletedChildLeavesEveryLink(t *testing.T) {
	f := startFamily(t)
	deletedID, keptID := f.createChild("Leo"), f.createChild("Ava")
	activeLink, revokedLink := f.shareChildren(deletedID, keptID), f.revokeLink(f.shareChildren(deletedID))

	f.deleteRecord("/v1/children", deletedID)

	expectedSubjects := []model.Subject{{ID: keptID, Kind: model.SubjectChild, Name: "Ava"}}
	assert.Equal(t, expectedSubjects, f.readCard(activeLink).Snapshot.ListSubjects())
	assert.Len(t, f.getSession(activeLink).Subjects, 1)
	assert.Equal(t, []uuid.UUID{keptID}, f.getLink(activeLink).ChildIds)
	assert.Empty(t, f.getLink(revokedLink).ChildIds)
}

func TestNewBabyAppearsOnlyOnceTheLinkIncludesThem(t *testing.T) {
	f := startFamily(t)
	childID := f.createChild("Leo")
	link := f.shareChildren(childID)

	babyID := f.createChild("Ava")
	assert.Nil(t, f.readCard(link).Snapshot.FindChild(babyID))

	f.updateLink(link, testserver.Object{"childIds": []uuid.UUID{childID, babyID}})
	assert.NotNil(t, f.readCard(link).Snapshot.FindChild(babyID))
}

func TestCardOfALapsedSubscriberStillOpensAndSaysSo(t *testing.T) {
	f := startFamily(t)
	link := f.shareChildren()
	renewsAt := sharingStartTime.Add(time.Hour)
	require.NoError(t, f.server.Application.Store.SetSubscription(t.Context(), f.parent.UserID, model.SubscriptionActive, &renewsAt))
	assert.False(t, f.openCard(link).IsLapsed)

	f.server.Clock.Advance(time.Hour)

	assert.True(t, f.openCard(link).IsLapsed)
}

func TestContentVersionChangesWithEverythingThatTheCardShows(t *testing.T) {
	f := startFamily(t)
	medicine := f.createChildWithMedicine("Leo", testserver.Object{})
	link := f.shareChildren(medicine.childID)
	var incident model.LogEntry

	changes := []struct {
		name  string
		apply func()
	}{
		{"guide edit", func() { f.parent.Put("/v1/household", testserver.Object{"address": "418 Alder Street"}) }},
		{"outing edit", func() { f.updateLink(link, testserver.Object{"note": "Running late"}) }},
		{"check-in", func() { require.NoError(t, f.checkIn(link, "Maya", "")) }},
		{"entry", func() { incident = f.logEntry(link, model.SitterEntryInput{Type: model.EntryIncident}) }},
		{"acknowledgement", func() { f.parent.Post("/v1/entries/"+incident.ID.String()+"/acknowledge", nil) }},
		{"parent's note", func() { f.postNote(link, testserver.Object{"text": "On our way"}) }},
		{"parent's dose", func() { f.recordParentDose(medicine, sharingStartTime) }},
		{"time", func() { f.server.Clock.Advance(time.Minute) }},
		{"session end", func() { f.endSession(link) }},
		{"next session", func() { f.openCard(link) }},
	}
	seenVersions := []string{f.readCard(link).ContentVersion}
	for _, change := range changes {
		change.apply()
		version := f.resolveCard(link, "").GetContentVersion()
		assert.NotContains(t, seenVersions, version, change.name)
		seenVersions = append(seenVersions, version)
	}
}

func TestReopeningACardWithinAMinuteWritesNothing(t *testing.T) {
	f := startFamily(t)
	link := f.shareChildren()
	expectedVersion := f.openCard(link).ContentVersion

	f.server.Clock.Advance(59 * time.Second)

	assert.Equal(t, expectedVersion, f.openCard(link).ContentVersion)
	assert.Equal(t, sharingStartTime, f.getLink(link).LastOpenedAt.MustGet())
}

func TestPreviewMatchesTheCardAndStoresNothing(t *testing.T) {
	f := startFamily(t)
	childID := f.createChild("Leo")

	preview, err := f.service.PreviewCard(t.Context(), f.parent.UserID, model.ShareLinkInput{
		Selection: model.Selection{ChildIDs: []uuid.UUID{childID}}, Outing: model.Outing{Note: "Pizza"},
	})

	require.NoError(t, err)
	assert.Empty(t, f.listSessions("").Items)
	card := f.openCard(f.createLink(testserver.Object{"childIds": []uuid.UUID{childID}, "note": "Pizza"}))
	assert.Equal(t, encodeJSON(t, card.Snapshot), encodeJSON(t, preview.Snapshot))
	assert.Equal(t, card.Outing, preview.Outing)
}

func encodeJSON(t *testing.T, value any) string {
	t.Helper()
	encoded, err := json.Marshal(value)
	require.NoError(t, err)
	return string(encoded)
}
