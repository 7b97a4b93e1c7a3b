package api_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"backsoon/server/dev/testserver"
	"backsoon/server/internal/model"
)

type sharingIDs struct {
	medicine                                                       medicineKey
	petID, sitterID, linkID, sessionID, noteID, incidentID, doseID uuid.UUID
}

type sharingOperation struct {
	method, path      string
	body              any
	needsSubscription bool
}

func (f *family) createSharingRows() sharingIDs {
	f.t.Helper()
	medicine := f.createChildWithMedicine("Leo", nil)
	link := f.shareChildren(medicine.childID)
	return sharingIDs{
		medicine:   medicine,
		petID:      f.createRecord("/v1/pets", testserver.Object{"name": "Biscuit"}),
		sitterID:   f.createSitter("Maya", 18),
		linkID:     link.ID,
		sessionID:  link.LiveSessionID.MustGet(),
		noteID:     f.postNote(link, testserver.Object{"text": "Hi"}).ID,
		incidentID: f.logEntry(link, model.SitterEntryInput{Type: model.EntryIncident}).ID,
		doseID:     f.recordParentDose(medicine, sharingStartTime).ID,
	}
}

// listSharingOperations returns every operation that names a row, in an order in which all succeed.
func listSharingOperations(ids sharingIDs) []sharingOperation {
	linkPath, sessionPath := "/v1/share-links/"+ids.linkID.String(), "/v1/sessions/"+ids.sessionID.String()
	return []sharingOperation{
		{http.MethodPost, "/v1/share-links", testserver.Object{"childIds": []uuid.UUID{ids.medicine.childID}}, true},
		{http.MethodPost, "/v1/share-links", testserver.Object{"petIds": []uuid.UUID{ids.petID}}, true},
		{http.MethodPost, "/v1/share-links", testserver.Object{"sitterId": ids.sitterID}, true},
		{http.MethodGet, linkPath, nil, false},
		{http.MethodPut, linkPath, testserver.Object{"note": "Pizza"}, true},
		{http.MethodPost, linkPath + "/unlock", nil, false},
		{http.MethodGet, sessionPath, nil, false},
		{http.MethodPut, sessionPath, testserver.Object{"isPaid": true}, true},
		{http.MethodGet, sessionPath + "/entries", nil, false},
		{http.MethodPost, sessionPath + "/entries", testserver.Object{"text": "Hi"}, false},
		{http.MethodPost, "/v1/entries/" + ids.noteID.String() + "/retract", nil, false},
		{http.MethodPost, "/v1/entries/" + ids.incidentID.String() + "/acknowledge", nil, false},
		{http.MethodPost, "/v1/doses", testserver.Object{"childId": ids.medicine.childID, "medicineId": ids.medicine.medicineID}, false},
		{http.MethodPost, "/v1/doses/" + ids.doseID.String() + "/retract", nil, false},
		{http.MethodGet, "/v1/sitters/" + ids.sitterID.String() + "/timesheet", nil, false},
		{http.MethodGet, "/v1/sitters/" + ids.sitterID.String() + "/timesheet.csv", nil, false},
		{http.MethodPost, sessionPath + "/end", nil, false},
		{http.MethodPost, linkPath + "/revoke", nil, false},
	}
}

func (o sharingOperation) send(client *testserver.Client) *testserver.Response {
	return client.Send(o.method, o.path, o.body)
}

func TestSharingOperationsSucceedForTheOwner(t *testing.T) {
	f := startFamily(t)
	for _, operation := range listSharingOperations(f.createSharingRows()) {
		assert.Contains(t, []int{http.StatusOK, http.StatusCreated}, operation.send(f.parent).Status, "%v", operation)
	}
}

func TestSharingOperationsAnswerNotFoundForMissingRows(t *testing.T) {
	f := startFamily(t)
	id := uuid.New()
	for _, operation := range listSharingOperations(sharingIDs{medicineKey{id, id}, id, id, id, id, id, id, id}) {
		assert.Equal(t, http.StatusNotFound, operation.send(f.parent).Status, "%v", operation)
	}
}

func TestSharingOperationsAnswerNotFoundForAnotherAccountsRows(t *testing.T) {
	f := startFamily(t)
	for _, operation := range listSharingOperations(f.addNeighbor().createSharingRows()) {
		assert.Equal(t, http.StatusNotFound, operation.send(f.parent).Status, "%v", operation)
	}
}

func TestLapsedParentCanStillWatchEndAndRevoke(t *testing.T) {
	f := startFamily(t)
	ids := f.createSharingRows()
	require.NoError(t, f.server.Application.Store.SetSubscription(t.Context(), f.parent.UserID, model.SubscriptionExpired, nil))

	for _, operation := range listSharingOperations(ids) {
		status := operation.send(f.parent).Status
		if operation.needsSubscription {
			assert.Equal(t, http.StatusPaymentRequired, status, "%v", operation)
		} else {
			assert.Less(t, status, http.StatusMultipleChoices, "%v", operation)
		}
	}
}

func TestOwnRowsCannotReferToAnotherAccounts(t *testing.T) {
	f := startFamily(t)
	foreign := f.addNeighbor().createSharingRows()
	medicine, link := f.createChildWithMedicine("Ava", nil), f.shareChildren()

	for _, response := range []*testserver.Response{
		f.parent.Post("/v1/share-links", testserver.Object{"id": foreign.linkID}),
		f.parent.Put(formatLinkPath(link), testserver.Object{"childIds": []uuid.UUID{foreign.medicine.childID}}),
		f.parent.Put(formatLinkPath(link), testserver.Object{"sitterId": foreign.sitterID}),
		f.parent.Put(formatSessionPath(link), testserver.Object{"sitterId": foreign.sitterID}),
		f.parent.Post(formatSessionPath(link)+"/entries", testserver.Object{"id": foreign.noteID, "text": "Hi"}),
		f.parent.Post("/v1/doses", testserver.Object{"id": foreign.doseID, "childId": medicine.childID, "medicineId": medicine.medicineID}),
	} {
		response.RequireError(http.StatusNotFound, model.CodeNotFound)
	}
}

func TestSharingListsOmitAnotherAccountsRows(t *testing.T) {
	f := startFamily(t)
	f.addNeighbor().createSharingRows()

	status := f.getLiveStatus()

	assert.Empty(t, f.parent.Get("/v1/share-links").DecodeObject()["items"])
	assert.Empty(t, f.listSessions("").Items)
	assert.Empty(t, status.LiveSessions)
	assert.Empty(t, status.UnacknowledgedIncidents)
	assert.Empty(t, status.DoseStatuses)
}
