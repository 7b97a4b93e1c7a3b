package api_test

import (
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"backsoon/server/dev/testserver"
	"backsoon/server/internal/model"
)

func TestRepeatedTapsGiveOneEntry(t *testing.T) {
	f := startFamily(t)
	link := f.shareChildren()
	input := model.SitterEntryInput{ID: new(uuid.New()), Type: model.EntryNap}

	runConcurrently(4, func(int) {
		entry, err := f.tryLogEntry(link, input)
		assert.NoError(t, err)
		assert.Equal(t, *input.ID, entry.ID)
	})

	assert.Len(t, f.listEntries(link), 1)
	assert.Equal(t, 1, f.getSession(link).EntryCount)
}

func TestRetryAfterTheSessionEndedStartsNoSession(t *testing.T) {
	f := startFamily(t)
	link := f.shareChildren()
	input := model.SitterEntryInput{ID: new(uuid.New()), Type: model.EntryNap}
	entry := f.logEntry(link, input)
	f.endSession(link)

	assert.Equal(t, entry, f.logEntry(link, input))
	assert.Len(t, f.listSessions("").Items, 1)
}

func TestEntryJoinsTheEndedSessionThatItNames(t *testing.T) {
	f := startFamily(t)
	link := f.shareChildren()
	endedSession := f.endSession(link)

	f.logEntry(link, model.SitterEntryInput{Type: model.EntryNap, SessionID: &endedSession.ID})

	assert.Len(t, f.listEntries(link), 1)
	assert.Empty(t, f.getLiveStatus().LiveSessions)
}

func TestLateEntryDoesNotReviveAnIdleSession(t *testing.T) {
	f := startFamily(t)
	link := f.shareChildren()
	sessionID := f.openCard(link).Session.ID
	f.server.Clock.Advance(20 * time.Hour)

	f.logEntry(link, model.SitterEntryInput{Type: model.EntryNap, SessionID: &sessionID})

	assert.Equal(t, sharingStartTime, f.getSession(link).EndedAt.MustGet())
}

func TestEntryWithoutASessionStartsOne(t *testing.T) {
	f := startFamily(t)
	link := f.shareChildren()
	f.endSession(link)

	nap := f.logNap(link)

	assert.Equal(t, f.getLink(link).LiveSessionID.MustGet(), nap.SessionID)
}

func TestEntryNamingAForeignSessionJoinsTheLiveOne(t *testing.T) {
	f := startFamily(t)
	link := f.shareChildren()
	foreignIDs := []uuid.UUID{uuid.New(), f.shareChildren().LiveSessionID.MustGet(), f.addNeighbor().shareChildren().LiveSessionID.MustGet()}

	for _, sessionID := range foreignIDs {
		f.logEntry(link, model.SitterEntryInput{Type: model.EntryNap, SessionID: &sessionID})
	}

	assert.Len(t, f.listEntries(link), len(foreignIDs))
}

func TestSitterCannotReachAnotherLinksEntryOrAParentNote(t *testing.T) {
	f := startFamily(t)
	link := f.shareChildren()

	for _, entryID := range []uuid.UUID{f.logNap(f.shareChildren()).ID, f.postNote(link, testserver.Object{"text": "Hi"}).ID} {
		_, err := f.tryLogEntry(link, model.SitterEntryInput{ID: &entryID, Type: model.EntryNap})
		requireErrorCode(t, model.CodeNotFound, err)
		requireErrorCode(t, model.CodeNotFound, f.retractSitterEntry(link, entryID))
	}
}

func TestEntryMadeOfflineKeepsItsTimeAndReachesThePoll(t *testing.T) {
	f := startFamily(t)
	link := f.shareChildren()
	f.server.Clock.Advance(35 * time.Minute)
	laterEntry := f.logNap(link)

	f.logEntry(link, model.SitterEntryInput{Type: model.EntryMeal, OccurredAt: &sharingStartTime})

	assert.Equal(t, sharingStartTime, f.pollEntries(link, laterEntry.UpdatedAt)[0].OccurredAt)
	assert.Equal(t, laterEntry.ID, f.readCard(link).Entries[0].ID)
}

func TestEntryAboutAnExcludedChildReachesOnlyTheParent(t *testing.T) {
	f := startFamily(t)
	medicine := f.createChildWithMedicine("Ava", testserver.Object{"name": "Ibuprofen"})
	link := f.shareChildren(medicine.childID)
	f.updateLink(link, testserver.Object{"childIds": []uuid.UUID{}})

	response := f.logDose(link, medicine)

	assert.NotRegexp(t, "Ava|Ibuprofen", encodeJSON(t, []any{response, f.readCard(link)}))
	stored := f.listEntries(link)[0]
	assert.Equal(t, "Ava", stored.Subjects[0].Name)
	assert.Equal(t, "Ibuprofen", stored.Dose.MustGet().MedicineName)
}

func TestEntryAboutADeletedChildAndMedicineIsKept(t *testing.T) {
	f := startFamily(t)
	medicine := f.createChildWithMedicine("Ava", testserver.Object{})
	link := f.shareChildren(medicine.childID)
	f.deleteRecord("/v1/children", medicine.childID)

	f.logDose(link, medicine)

	assert.Equal(t, "Removed child", f.listEntries(link)[0].Subjects[0].Name)
	assert.Empty(t, f.readCard(link).Entries)
}

func TestEntryLearnsNothingAboutAnotherAccountsChild(t *testing.T) {
	f := startFamily(t)
	neighbor := f.addNeighbor()
	link := f.shareChildren()

	f.logDose(link, neighbor.createChildWithMedicine("Ava", testserver.Object{"name": "Ibuprofen"}))

	assert.NotRegexp(t, "Ava|Ibuprofen", encodeJSON(t, f.listEntries(link)))
	assert.Empty(t, neighbor.getLiveStatus().DoseStatuses)
}

func TestEntryTextLimitCountsCodePoints(t *testing.T) {
	f := startFamily(t)
	link := f.shareChildren()

	f.logEntry(link, model.SitterEntryInput{Type: model.EntryNote, Text: strings.Repeat("😴", 500)})
	for _, text := range []string{strings.Repeat("😴", 501), "a\x00b"} {
		_, err := f.tryLogEntry(link, model.SitterEntryInput{Type: model.EntryNote, Text: text})
		requireErrorCode(t, model.CodeInvalidRequest, err)
	}
}

func TestFullSessionTakesOnlyRepeats(t *testing.T) {
	f := startFamily(t)
	link := f.shareChildren()
	_, err := f.server.Database.Exec("UPDATE care_sessions SET entry_count = $1 WHERE share_link_id = $2", model.MaximumEntriesPerSession-1, link.ID)
	require.NoError(t, err)
	lastInput := model.SitterEntryInput{ID: new(uuid.New()), Type: model.EntryNap}
	lastEntry := f.logEntry(link, lastInput)

	_, err = f.tryLogEntry(link, model.SitterEntryInput{Type: model.EntryNap})

	requireErrorCode(t, model.CodeLimitExceeded, err)
	assert.Equal(t, lastEntry, f.logEntry(link, lastInput))
}

func TestCardListsOnlyTheNewestEntries(t *testing.T) {
	f := startFamily(t)
	link := f.shareChildren()
	f.logNap(link)
	newestEntry := f.logNap(link)

	view, err := f.service.ReadCard(t.Context(), f.resolveCard(link, ""), 1)

	require.NoError(t, err)
	assert.Equal(t, []model.LogEntry{newestEntry}, view.Entries)
	assert.True(t, view.HasOlderEntries)
}
