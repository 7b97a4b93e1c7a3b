package api_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"backsoon/server/dev/testserver"
	"backsoon/server/internal/api/contract"
	"backsoon/server/internal/model"
)

func TestAllergyTextClearsTheNoKnownAllergiesFlag(t *testing.T) {
	parent := testserver.Start(t).CreateSubscriber()
	for allergies, expected := range map[string]bool{"peanut": false, "": true, " ": true} {
		response := parent.Post("/v1/children", testserver.Object{"name": "Mia", "allergies": allergies, "hasNoKnownAllergies": true})

		assert.Equal(t, expected, response.RequireStatus(http.StatusCreated).DecodeObject()["hasNoKnownAllergies"], "allergies %q", allergies)
	}
}

func TestMedicinesWithoutIDsGetDistinctOnes(t *testing.T) {
	parent := testserver.Start(t).CreateSubscriber()
	medicine := testserver.Object{"name": "Ibuprofen"}

	response := parent.Post("/v1/children", testserver.Object{"name": "Mia", "medicines": []any{medicine, medicine}})

	medicines := *testserver.Decode[contract.Child](response.RequireStatus(http.StatusCreated)).Medicines
	assert.NotEqual(t, *medicines[0].ID, *medicines[1].ID)
}

func TestInvalidListItemIsNamedByItsPath(t *testing.T) {
	parent := testserver.Start(t).CreateSubscriber()
	valid := testserver.Object{"id": uuid.NewString(), "name": "Valid"}
	for _, testCase := range []struct {
		path, list, expectedField string
		item                      testserver.Object
	}{
		{"/v1/pets", "vaccines", "vaccines.1.name", testserver.Object{"name": " "}},
		{"/v1/pets", "vaccines", "vaccines.1.name", testserver.Object{"name": "a\x00"}},
		{"/v1/pets", "vaccines", "vaccines.1.date", testserver.Object{"name": "Rabies", "date": "2026-02-30"}},
		{"/v1/children", "medicines", "medicines.1.name", testserver.Object{}},
		{"/v1/children", "medicines", "medicines.1.id", valid},
		{"/v1/children", "medicines", "medicines.1.minimumIntervalHours", testserver.Object{"name": "A", "minimumIntervalHours": 0}},
	} {
		response := parent.Post(testCase.path, testserver.Object{"name": "Sam", testCase.list: []any{valid, testCase.item}})

		assert.Contains(t, response.RequireError(http.StatusBadRequest, model.CodeInvalidRequest).Fields, testCase.expectedField)
	}
}

func TestOptionalPhoneAcceptsNone(t *testing.T) {
	parent := testserver.Start(t).CreateSubscriber()

	response := parent.Post("/v1/pets", testserver.Object{"name": "Goldfish", "vetPhone": "None"})

	assert.Equal(t, "None", response.RequireStatus(http.StatusCreated).DecodeObject()["vetPhone"])
}

func TestEmergencyContactsAreListedByOrderThenCreation(t *testing.T) {
	parent := testserver.Start(t).CreateSubscriber()
	createContact := func(name string, order int) testserver.Object {
		input := testserver.Object{"name": name, "phone": "202-555-0143", "order": order}
		return parent.Post("/v1/emergency-contacts", input).RequireStatus(http.StatusCreated).DecodeObject()
	}

	third, first, second := createContact("Ann", 5), createContact("Cy", 1), createContact("Bo", 1)

	assert.Equal(t, []testserver.Object{first, second, third}, listItems(parent, "/v1/emergency-contacts"))
	assert.Equal(t, []any{first, second, third}, parent.Get("/v1/guide").DecodeObject()["emergencyContacts"])
}

func TestProfileRefusesTimeZonesThatOnlyTheServerWouldKnow(t *testing.T) {
	parent := testserver.Start(t).CreateSubscriber()
	for _, timeZone := range []string{"", "Local", "./UTC", "localtime"} {
		response := parent.Put("/v1/profile", testserver.Object{"timeZone": timeZone})

		assert.Contains(t, response.RequireError(http.StatusBadRequest, model.CodeInvalidRequest).Fields, "timeZone")
	}
}

func TestEmptiedAlarmCodeIsGoneFromTheDatabase(t *testing.T) {
	server := testserver.Start(t)
	parent := server.CreateSubscriber()
	parent.Put("/v1/household", testserver.Object{"alarmCode": "4821"}).RequireStatus(http.StatusOK)

	parent.Put("/v1/household", testserver.Object{"alarmCode": ""}).RequireStatus(http.StatusOK)

	guide, err := server.Application.Store.LoadGuide(t.Context(), parent.UserID)
	require.NoError(t, err)
	assert.Empty(t, guide.Household.AlarmCode)
}
