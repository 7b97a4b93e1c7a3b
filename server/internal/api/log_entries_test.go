package api_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"backsoon/server/dev/testserver"
	"backsoon/server/internal/api/contract"
	"backsoon/server/internal/model"
)

func TestPollerMissesNoneOf500EntriesFromConcurrentWriters(t *testing.T) {
	const writerCount, entriesPerWriter = 10, 50
	f := startFamily(t)
	link := f.shareChildren()
	instances := []*family{f, f.connectTo(f.server.StartSecondInstance())}
	writersDone := make(chan struct{})
	go func() {
		defer close(writersDone)
		runConcurrently(writerCount, func(index int) {
			for range entriesPerWriter {
				_, err := instances[index%len(instances)].tryLogEntry(link, model.SitterEntryInput{Type: model.EntryNap})
				assert.NoError(t, err)
			}
		})
	}()

	receivedIDs := map[uuid.UUID]bool{}
	var after time.Time
	for isLastPoll := false; !isLastPoll; {
		select {
		case <-writersDone:
			isLastPoll = true
		default:
		}
		for _, entry := range f.pollEntries(link, after) {
			assert.True(t, entry.UpdatedAt.After(after))
			receivedIDs[entry.ID], after = true, entry.UpdatedAt
		}
	}

	assert.Len(t, receivedIDs, writerCount*entriesPerWriter)
	assert.Equal(t, writerCount*entriesPerWriter, f.getSession(link).EntryCount)
}

func TestPollDeliversARetractionAgain(t *testing.T) {
	f := startFamily(t)
	link := f.shareChildren()
	nap := f.logNap(link)
	require.Empty(t, f.pollEntries(link, nap.UpdatedAt))

	require.NoError(t, f.retractSitterEntry(link, nap.ID))

	entries := f.pollEntries(link, nap.UpdatedAt)
	require.Len(t, entries, 1)
	assert.Equal(t, sharingStartTime, entries[0].RetractedAt.MustGet())
}

func TestPollWithAnEmptyTimeListsEveryEntry(t *testing.T) {
	f := startFamily(t)
	link := f.shareChildren()
	f.logNap(link)

	response := f.parent.Get(formatSessionPath(link) + "/entries?after=").RequireStatus(http.StatusOK)

	assert.Len(t, testserver.Decode[contract.LogEntryList](response).Items, 1)
}

func TestPollRefusesAMalformedTime(t *testing.T) {
	f := startFamily(t)

	f.parent.Get(formatSessionPath(f.shareChildren())+"/entries?after=yesterday").RequireError(http.StatusBadRequest, model.CodeInvalidRequest)
}

func TestSessionCarriesItsLastEntry(t *testing.T) {
	f := startFamily(t)
	childID := f.createChild("Leo")
	link := f.shareChildren(childID)
	f.logNap(link)

	f.logEntry(link, model.SitterEntryInput{Type: model.EntryMeal, Text: "Pasta", ChildIDs: []uuid.UUID{childID}})

	lastEntry := f.getLiveStatus().LiveSessions[0].LastEntry.MustGet()
	assert.Equal(t, "Pasta", lastEntry.Text)
	assert.Equal(t, f.listEntries(link)[1], lastEntry)
}

func TestParentNoteAppearsOnTheCardWithoutOpeningIt(t *testing.T) {
	f := startFamily(t)
	link := f.shareChildren()

	f.postNote(link, testserver.Object{"text": "On our way"})

	note := f.readCard(link).Entries[0]
	assert.Equal(t, "On our way", note.Text)
	assert.Equal(t, model.AuthorParent, note.Author)
	assert.True(t, f.getSession(link).OpenedAt.IsNull())
}

func TestBlankParentNoteIsRefused(t *testing.T) {
	f := startFamily(t)

	f.parent.Post(formatSessionPath(f.shareChildren())+"/entries", testserver.Object{"text": " "}).
		RequireError(http.StatusBadRequest, model.CodeInvalidRequest)
}

func TestEndedSessionTakesOnlyARepeatOfAParentNote(t *testing.T) {
	f := startFamily(t)
	link := f.shareChildren()
	fields := testserver.Object{"id": uuid.New(), "text": "On our way"}
	note := f.postNote(link, fields)
	f.endSession(link)

	assert.Equal(t, note, f.postNote(link, fields))
	f.parent.Post(formatSessionPath(link)+"/entries", testserver.Object{"text": "Thanks"}).
		RequireError(http.StatusConflict, model.CodeStateConflict)
}

func TestParentRetractsOnlyTheirOwnEntries(t *testing.T) {
	f := startFamily(t)
	link := f.shareChildren()
	note, nap := f.postNote(link, testserver.Object{"text": "On our way"}), f.logNap(link)

	retracted := testserver.Decode[contract.LogEntry](f.parent.Post("/v1/entries/"+note.ID.String()+"/retract", nil).RequireStatus(http.StatusOK))

	assert.False(t, retracted.RetractedAt.IsNull())
	f.parent.Post("/v1/entries/"+nap.ID.String()+"/retract", nil).RequireError(http.StatusForbidden, model.CodeForbidden)
}

func TestIncidentIsListedUntilAcknowledgedEvenAfterItsSession(t *testing.T) {
	f := startFamily(t)
	link := f.shareChildren()
	incident := f.logEntry(link, model.SitterEntryInput{Type: model.EntryIncident})
	f.revokeLink(link)
	require.Len(t, f.getLiveStatus().UnacknowledgedIncidents, 1)

	f.parent.Post("/v1/entries/"+incident.ID.String()+"/acknowledge", nil).RequireStatus(http.StatusOK)

	assert.Empty(t, f.getLiveStatus().UnacknowledgedIncidents)
}

func TestSitterSeesTheAcknowledgement(t *testing.T) {
	f := startFamily(t)
	link := f.shareChildren()
	incident := f.logEntry(link, model.SitterEntryInput{Type: model.EntryIncident})

	f.parent.Post("/v1/entries/"+incident.ID.String()+"/acknowledge", nil).RequireStatus(http.StatusOK)

	assert.Equal(t, &sharingStartTime, f.readCard(link).Entries[0].AcknowledgedAt)
}

func TestRetractedIncidentIsNotListed(t *testing.T) {
	f := startFamily(t)
	link := f.shareChildren()

	require.NoError(t, f.retractSitterEntry(link, f.logEntry(link, model.SitterEntryInput{Type: model.EntryIncident}).ID))

	assert.Empty(t, f.getLiveStatus().UnacknowledgedIncidents)
}

func TestOnlyAnIncidentCanBeAcknowledged(t *testing.T) {
	f := startFamily(t)
	nap := f.logNap(f.shareChildren())

	f.parent.Post("/v1/entries/"+nap.ID.String()+"/acknowledge", nil).RequireError(http.StatusBadRequest, model.CodeInvalidRequest)
}

func TestRepeatedIncidentIsMailedOnceWithoutItsText(t *testing.T) {
	f := startFamily(t)
	link := f.shareChildren()
	input := model.SitterEntryInput{ID: new(uuid.New()), Type: model.EntryIncident, Text: "Hives after dinner"}

	f.logEntry(link, input)
	f.logEntry(link, input)

	assert.NotContains(t, f.server.WaitForMail(f.parent.Email, "incident").Text, "Hives")
	assert.Equal(t, 1, f.countMail("incident"))
}
