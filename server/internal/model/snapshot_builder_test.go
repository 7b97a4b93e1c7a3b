package model_test

import (
	"encoding/json"
	"reflect"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"backsoon/server/internal/model"
)

// fillTextFields sets every plain string field of record to "<prefix>.<field name>".
func fillTextFields[T any](prefix string, record T) T {
	for field, value := range reflect.ValueOf(&record).Elem().Fields() {
		if field.Type == reflect.TypeFor[string]() {
			value.SetString(prefix + "." + field.Name)
		}
	}
	return record
}

func buildFilledGuide() model.Guide {
	return model.Guide{
		Profile:    fillTextFields("profile", model.Profile{}),
		Household:  fillTextFields("household", model.Household{}),
		SafetyInfo: fillTextFields("safety", model.SafetyInfo{}),
		Children:   []model.Child{fillTextFields("child", model.Child{RecordMetadata: model.RecordMetadata{ID: uuid.New()}})},
		Pets:       []model.Pet{fillTextFields("pet", model.Pet{RecordMetadata: model.RecordMetadata{ID: uuid.New()}})},
		MedicalFacilities: []model.MedicalFacility{
			fillTextFields("hospital", model.MedicalFacility{Kind: model.FacilityHospital}),
			fillTextFields("urgentCare", model.MedicalFacility{Kind: model.FacilityUrgentCare}),
		},
		EmergencyContacts: []model.EmergencyContact{fillTextFields("contact", model.EmergencyContact{})},
		Activities:        []model.ApprovedActivity{fillTextFields("activity", model.ApprovedActivity{})},
		Sitters:           []model.Sitter{fillTextFields("sitter", model.Sitter{})},
	}
}

func encodeSnapshot(t *testing.T, snapshot model.CardSnapshot) string {
	t.Helper()
	encoded, err := json.Marshal(snapshot)
	require.NoError(t, err)
	return string(encoded)
}

func TestEmptySelectionSharesOnlyTheEmergencyFacts(t *testing.T) {
	snapshot := encodeSnapshot(t, model.BuildSnapshot(buildFilledGuide(), model.Selection{}))

	for _, expected := range []string{"profile.Phone", "household.Address", "household.CrossStreets", "contact.Phone", "hospital.Address"} {
		assert.Contains(t, snapshot, expected)
	}
	assert.NotRegexp(t, `(child|pet|safety|urgentCare|activity|sitter)\.|household\.(Wifi|\w+Code|HouseRules|DoorLock)`, snapshot)
}

func TestEachSectionAddsOnlyItsOwnFields(t *testing.T) {
	markers := map[model.Section]string{
		model.SectionHousehold:  "household.AlarmCode",
		model.SectionSafety:     "safety.GasShutoff",
		model.SectionContacts:   "urgentCare.Name",
		model.SectionActivities: "activity.Notes",
	}
	for selected := range markers {
		snapshot := encodeSnapshot(t, model.BuildSnapshot(buildFilledGuide(), model.Selection{Sections: []model.Section{selected}}))
		for section, marker := range markers {
			if section == selected {
				assert.Contains(t, snapshot, marker)
			} else {
				assert.NotContains(t, snapshot, marker)
			}
		}
	}
}

func TestSnapshotCopiesEachFieldToItsOwnName(t *testing.T) {
	guide := buildFilledGuide()

	snapshot := model.BuildSnapshot(guide, model.SelectWholeGuide(guide))

	assert.Equal(t, fillTextFields("child", model.SharedChild{ID: guide.Children[0].ID}), snapshot.Children[0])
	assert.Equal(t, fillTextFields("pet", model.SharedPet{ID: guide.Pets[0].ID}), snapshot.Pets[0])
	assert.Equal(t, fillTextFields("household", model.SharedHousehold{}), *snapshot.Household)
	assert.Equal(t, fillTextFields("safety", model.SharedSafetyInfo{}), *snapshot.SafetyInfo)
}

func TestOfflineSnapshotHoldsNoCodeOrInsurance(t *testing.T) {
	guide := buildFilledGuide()

	snapshot := encodeSnapshot(t, model.BuildOfflineSnapshot(model.BuildSnapshot(guide, model.SelectWholeGuide(guide))))

	assert.NotRegexp(t, `household\.(Wifi|\w+Code|DoorLock)|child\.InsuranceInfo`, snapshot)
	for _, expected := range []string{"child.Allergies", "child.BedtimeRoutine", "pet.VetPhone", "safety.ExitRoutes"} {
		assert.Contains(t, snapshot, expected)
	}
}

func TestPrintSnapshotHoldsCodesOnlyWhenChosen(t *testing.T) {
	guide := buildFilledGuide()

	assert.NotRegexp(t, `household\.(WifiPassword|\w+Code|DoorLock)`, encodeSnapshot(t, model.BuildPrintSnapshot(guide, false)))
	assert.Contains(t, encodeSnapshot(t, model.BuildPrintSnapshot(guide, true)), "household.AlarmCode")
}

func TestEntryAboutTwoChildrenLosesTheExcludedOneAndItsText(t *testing.T) {
	included := model.Subject{ID: uuid.New(), Kind: model.SubjectChild, Name: "Leo"}
	excluded := model.Subject{ID: uuid.New(), Kind: model.SubjectChild, Name: "Ava"}
	snapshot := model.CardSnapshot{Children: []model.SharedChild{{ID: included.ID}}}

	actual := snapshot.SelectVisibleEntries([]model.LogEntry{{Text: "Ava ate first", Subjects: []model.Subject{excluded, included}}})

	assert.Equal(t, []model.LogEntry{{Subjects: []model.Subject{included}}}, actual)
}
