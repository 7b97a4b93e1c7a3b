package api_test

import (
	"maps"
	"net/http"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"backsoon/server/dev/testserver"
	"backsoon/server/internal/api/contract"
	"backsoon/server/internal/model"
)

type medicineKey struct{ childID, medicineID uuid.UUID }

// createChildWithMedicine lists one medicine, with a 6-hour interval unless overrides differ.
func (f *family) createChildWithMedicine(name string, overrides testserver.Object) medicineKey {
	f.t.Helper()
	medicine := testserver.Object{"id": uuid.New(), "name": "Ibuprofen", "dose": "5 mL", "minimumIntervalHours": 6}
	maps.Copy(medicine, overrides)
	childID := f.createRecord("/v1/children", testserver.Object{"name": name, "medicines": []testserver.Object{medicine}})
	return medicineKey{childID: childID, medicineID: medicine["id"].(uuid.UUID)}
}

func (k medicineKey) buildEntryInput() model.SitterEntryInput {
	return model.SitterEntryInput{Type: model.EntryMedication, ChildIDs: []uuid.UUID{k.childID}, MedicineID: &k.medicineID}
}

func (f *family) logDose(link contract.ShareLink, medicine medicineKey) model.LogEntry {
	f.t.Helper()
	return f.logEntry(link, medicine.buildEntryInput())
}

func (f *family) recordParentDose(medicine medicineKey, givenAt time.Time) contract.Dose {
	f.t.Helper()
	fields := testserver.Object{"childId": medicine.childID, "medicineId": medicine.medicineID, "givenAt": givenAt}
	return testserver.Decode[contract.Dose](f.parent.Post("/v1/doses", fields).RequireStatus(http.StatusCreated))
}

func TestDoseOnOneLinkWarnsOnAnother(t *testing.T) {
	f := startFamily(t)
	medicine := f.createChildWithMedicine("Leo", nil)
	firstLink, secondLink := f.shareChildren(medicine.childID), f.shareChildren(medicine.childID)
	require.Equal(t, model.DoseFlagNone, f.logDose(firstLink, medicine).Dose.Flag)
	f.server.Clock.Advance(2 * time.Hour)

	status := f.openCard(secondLink).FindDoseStatus(medicine.childID, medicine.medicineID)

	assert.Equal(t, "12:00AM", status.NextAllowedAt.Format(time.Kitchen))
	assert.Equal(t, model.DoseFlagEarly, status.FlagIfGivenNow)
	assert.Equal(t, model.DoseFlagEarly, f.logDose(secondLink, medicine).Dose.Flag)
}

func TestTwinsDosesAreIndependentEvenWithOneMedicineID(t *testing.T) {
	f := startFamily(t)
	sharedID := testserver.Object{"id": uuid.New()}
	first, second := f.createChildWithMedicine("Sam", sharedID), f.createChildWithMedicine("Sam", sharedID)
	link := f.shareChildren(first.childID, second.childID)
	f.logDose(link, first)

	dose := f.logDose(link, second).Dose

	assert.Equal(t, second.childID, dose.ChildID)
	assert.Equal(t, model.DoseFlagNone, dose.Flag)
}

func TestConcurrentDosesOnTwoLinksLeaveOneUnflagged(t *testing.T) {
	f := startFamily(t)
	medicine := f.createChildWithMedicine("Leo", nil)
	links := []contract.ShareLink{f.shareChildren(medicine.childID), f.shareChildren(medicine.childID)}
	var unflaggedCount atomic.Int32

	runConcurrently(10, func(index int) {
		entry, err := f.tryLogEntry(links[index%len(links)], medicine.buildEntryInput())
		if assert.NoError(t, err) && entry.Dose.Flag == model.DoseFlagNone {
			unflaggedCount.Add(1)
		}
	})

	assert.EqualValues(t, 1, unflaggedCount.Load())
}

func TestBackdatedDoseIsFlaggedAgainstALaterOne(t *testing.T) {
	f := startFamily(t)
	medicine := f.createChildWithMedicine("Leo", nil)
	f.logDose(f.shareChildren(medicine.childID), medicine)

	backdated := f.recordParentDose(medicine, sharingStartTime.Add(-2*time.Hour))

	assert.EqualValues(t, model.DoseFlagEarly, backdated.Flag)
	assert.Equal(t, sharingStartTime, f.getLiveStatus().DoseStatuses[0].LastDose.GivenAt)
}

func TestIntervalLongerThanADayStillWarns(t *testing.T) {
	f := startFamily(t)
	medicine := f.createChildWithMedicine("Leo", testserver.Object{"minimumIntervalHours": 168})
	monday := sharingStartTime.Add(-4 * time.Hour)
	f.recordParentDose(medicine, monday)

	f.server.Clock.Advance(3 * 24 * time.Hour)

	status := f.getLiveStatus().DoseStatuses[0]
	assert.Equal(t, monday, status.LastDose.GivenAt)
	assert.Zero(t, status.DoseCountLast24Hours)
	assert.Equal(t, monday.AddDate(0, 0, 7), status.NextAllowedAt.MustGet())
}

func TestDosePastTheDailyMaximumIsRecordedAndFlagged(t *testing.T) {
	f := startFamily(t)
	medicine := f.createChildWithMedicine("Leo", testserver.Object{"maximumDosesPerDay": 2})
	f.recordParentDose(medicine, sharingStartTime.Add(-20*time.Hour))
	f.recordParentDose(medicine, sharingStartTime.Add(-10*time.Hour))

	assert.EqualValues(t, model.DoseFlagExcess, f.recordParentDose(medicine, sharingStartTime).Flag)
	assert.Equal(t, 3, f.getLiveStatus().DoseStatuses[0].DoseCountLast24Hours)
}

func TestRescueDoseIsAnIncidentAndNeverFlagged(t *testing.T) {
	f := startFamily(t)
	medicine := f.createChildWithMedicine("Leo", testserver.Object{"isRescue": true, "maximumDosesPerDay": 1})
	link := f.shareChildren(medicine.childID)
	f.logDose(link, medicine)

	assert.Equal(t, model.DoseFlagNone, f.logDose(link, medicine).Dose.Flag)
	assert.True(t, f.getLiveStatus().DoseStatuses[0].NextAllowedAt.IsNull())
	assert.Len(t, f.getLiveStatus().UnacknowledgedIncidents, 2)
	assert.Equal(t, 2, f.countMail("incident"))
}

func TestRetractedDosesDoNotCount(t *testing.T) {
	f := startFamily(t)
	medicine := f.createChildWithMedicine("Leo", nil)
	link := f.shareChildren(medicine.childID)

	require.NoError(t, f.retractSitterEntry(link, f.logDose(link, medicine).ID))
	f.parent.Post("/v1/doses/"+f.recordParentDose(medicine, sharingStartTime).ID.String()+"/retract", nil).RequireStatus(http.StatusOK)

	assert.Empty(t, f.getLiveStatus().DoseStatuses)
	assert.False(t, f.listEntries(link)[0].Dose.MustGet().RetractedAt.IsNull())
}

func TestParentCannotRetractASittersDose(t *testing.T) {
	f := startFamily(t)
	medicine := f.createChildWithMedicine("Leo", nil)
	dose := f.logDose(f.shareChildren(medicine.childID), medicine).Dose

	f.parent.Post("/v1/doses/"+dose.ID.String()+"/retract", nil).RequireError(http.StatusForbidden, model.CodeForbidden)
}

func TestRepeatedDosesCountOnce(t *testing.T) {
	f := startFamily(t)
	medicine := f.createChildWithMedicine("Leo", nil)
	link := f.shareChildren(medicine.childID)
	parentDose := testserver.Object{"id": uuid.New(), "childId": medicine.childID, "medicineId": medicine.medicineID}
	sitterDose := medicine.buildEntryInput()
	sitterDose.ID = new(uuid.New())

	for range 2 {
		assert.Equal(t, "none", f.parent.Post("/v1/doses", parentDose).RequireStatus(http.StatusCreated).DecodeObject()["flag"])
		f.logEntry(link, sitterDose)
	}

	assert.Equal(t, 2, f.getLiveStatus().DoseStatuses[0].DoseCountLast24Hours)
}

func TestDoseOfARemovedMedicineDoesNotCountForATwin(t *testing.T) {
	f := startFamily(t)
	sharedID := testserver.Object{"id": uuid.New()}
	leo, ava := f.createChildWithMedicine("Leo", sharedID), f.createChildWithMedicine("Ava", sharedID)
	link := f.shareChildren(leo.childID, ava.childID)
	f.replaceRecord("/v1/children", leo.childID, testserver.Object{"name": "Leo"})

	entry := f.logDose(link, leo)

	assert.Equal(t, []uuid.UUID{leo.childID}, entry.ListSubjectIDs(model.SubjectChild))
	assert.Empty(t, f.readCard(link).DoseStatuses)
}

func TestMedicineResentWithoutItsIDKeepsItsDoses(t *testing.T) {
	f := startFamily(t)
	medicine := f.createChildWithMedicine("Leo", nil)
	f.recordParentDose(medicine, sharingStartTime)

	f.replaceRecord("/v1/children", medicine.childID, testserver.Object{
		"name": "Leo", "medicines": []testserver.Object{{"name": "Cetirizine"}, {"name": "ibuprofen ", "minimumIntervalHours": 6}},
	})

	statuses := f.getLiveStatus().DoseStatuses
	require.Len(t, statuses, 1)
	assert.EqualValues(t, model.DoseFlagEarly, statuses[0].FlagIfGivenNow)
}
