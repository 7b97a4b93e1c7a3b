package api_test

import (
	"maps"
	"net/http"
	"testing"

	"github.com/google/uuid"

	"backsoon/server/dev/testserver"
)

// resourceCase describes one resource for the tests that all of them share.
type resourceCase struct {
	path         string
	guideKey     string
	inputSchema  string
	isCollection bool
	// required has the fields without which a write is refused; optional has every other input field.
	required, optional testserver.Object
	// keptWhenOmitted names the optional fields that an update does not clear.
	keptWhenOmitted []string
	// invalid has one refused value for each of several fields.
	invalid testserver.Object
}

var resourceCases = []resourceCase{
	{
		path: "/v1/profile", guideKey: "profile", inputSchema: "ProfileInput",
		optional: testserver.Object{
			"name": "Dana Reyes", "phone": "(202) 555-0143", "timeZone": "Europe/London", "currency": "GBP",
			"emergencyNumber": "999", "poisonControlNumber": "111",
		},
		keptWhenOmitted: []string{"timeZone", "currency", "emergencyNumber", "poisonControlNumber"},
		invalid: testserver.Object{
			"phone": "555", "timeZone": "Mars/Olympus", "currency": "dollars", "emergencyNumber": "", "poisonControlNumber": "1",
		},
	},
	{
		path: "/v1/household", guideKey: "household", inputSchema: "HouseholdInput",
		optional: testserver.Object{
			"address": "14 Elm Street", "crossStreets": "Elm and Third", "wifiName": "Reyes home", "wifiPassword": " spaces kept ",
			"alarmCode": "alarm-4821", "gateCode": "gate-1357", "garageCode": "garage-2468", "houseRules": "Shoes off",
			"doorLockNotes": "Lift the handle",
		},
		invalid: testserver.Object{"alarmCode": 4821, "address": "14\x00Elm"},
	},
	{
		path: "/v1/safety-info", guideKey: "safetyInfo", inputSchema: "SafetyInfoInput",
		optional: testserver.Object{
			"evacuationMeetingPlace": "The mailbox", "exitRoutes": "Back door", "firstAidLocation": "Hall closet",
			"extinguisherLocation": "Under the sink", "flashlightLocation": "Top drawer", "waterShutoff": "Basement", "gasShutoff": "North wall",
		},
		invalid: testserver.Object{"exitRoutes": []any{"Back door"}},
	},
	{
		path: "/v1/children", guideKey: "children", inputSchema: "ChildInput", isCollection: true,
		required: testserver.Object{"name": "Mia Reyes"},
		optional: testserver.Object{
			"birthDate": "2023-03-01", "weight": 12.5, "weightUnit": "kg", "allergies": "Peanuts", "hasNoKnownAllergies": false,
			"epiPenLocation": "Red bag", "emergencyPlan": "EpiPen, then call", "conditions": "Asthma", "medications": "Inhaler",
			"medicines": []any{testserver.Object{
				"id": uuid.NewString(), "name": "Albuterol", "dose": "2 puffs", "location": "Backpack",
				"minimumIntervalHours": 4.5, "maximumDosesPerDay": 4.0, "isRescue": true,
			}},
			"pediatricianName": "Dr. Chen", "pediatricianPhone": "202-555-0111", "insuranceInfo": "policy-98765",
			"mealTimes": "Noon and five", "napSchedule": "One to three", "bedtimeRoutine": "Two books", "bathInstructions": "Warm water",
			"calmingTechniques": "Hum a song", "screenTimeRules": "One show",
		},
		invalid: testserver.Object{"name": " ", "birthDate": "2999-01-01", "weightUnit": nil, "pediatricianPhone": "555-01"},
	},
	{
		path: "/v1/pets", guideKey: "pets", inputSchema: "PetInput", isCollection: true,
		required: testserver.Object{"name": "Biscuit"},
		optional: testserver.Object{
			"breed": "Beagle", "feedingSchedule": "One cup at six", "walkSchedule": "After dinner", "behaviorWarnings": "Bolts outside",
			"childInteractionRules": "Never alone", "vetName": "Dr. Okafor", "vetPhone": "202-555-0122",
			"vaccines": []any{testserver.Object{"name": "Rabies", "date": "2026-05-01"}, testserver.Object{"name": "Parvo", "date": nil}},
		},
		invalid: testserver.Object{"name": "", "vetPhone": "call the vet", "vaccines": "Rabies"},
	},
	{
		path: "/v1/emergency-contacts", guideKey: "emergencyContacts", inputSchema: "EmergencyContactInput", isCollection: true,
		required: testserver.Object{"name": "Rosa Reyes", "phone": "202-555-0133"},
		optional: testserver.Object{"relationship": "Grandmother", "order": 2.0},
		invalid:  testserver.Object{"name": " ", "phone": "None", "order": -1},
	},
	{
		path: "/v1/medical-facilities", guideKey: "medicalFacilities", inputSchema: "MedicalFacilityInput", isCollection: true,
		required: testserver.Object{"name": "Riverside Clinic", "kind": "urgentCare"},
		optional: testserver.Object{"address": "9 River Road", "phone": "202-555-0144"},
		invalid:  testserver.Object{"name": " ", "kind": "dentist", "phone": "555"},
	},
	{
		path: "/v1/activities", guideKey: "activities", inputSchema: "ApprovedActivityInput", isCollection: true,
		required: testserver.Object{"title": "Playground"},
		optional: testserver.Object{"notes": "Bring hats"},
		invalid:  testserver.Object{"title": "\n"},
	},
	{
		path: "/v1/sitters", guideKey: "sitters", inputSchema: "SitterInput", isCollection: true,
		required: testserver.Object{"name": "Priya Shah"},
		optional: testserver.Object{"phone": "202-555-0155", "relationship": "Neighbor", "hourlyRate": 18.5, "notes": "Knows CPR"},
		invalid:  testserver.Object{"name": " ", "phone": "555", "hourlyRate": "abc"},
	},
}

// resourceFixture is one subscriber with one completely filled record.
type resourceFixture struct {
	resourceCase
	server     *testserver.Server
	parent     *testserver.Client
	record     testserver.Object
	recordPath string
}

func mergeFields(objects ...testserver.Object) testserver.Object {
	merged := testserver.Object{}
	for _, object := range objects {
		maps.Copy(merged, object)
	}
	return merged
}

func runForEachResource(t *testing.T, test func(*testing.T, resourceFixture)) {
	runForResources(t, func(resourceCase) bool { return true }, test)
}

func runForEachCollection(t *testing.T, test func(*testing.T, resourceFixture)) {
	runForResources(t, func(resource resourceCase) bool { return resource.isCollection }, test)
}

func runForEachSingleton(t *testing.T, test func(*testing.T, resourceFixture)) {
	runForResources(t, func(resource resourceCase) bool { return !resource.isCollection }, test)
}

func runForResources(t *testing.T, isIncluded func(resourceCase) bool, test func(*testing.T, resourceFixture)) {
	for _, resource := range resourceCases {
		if isIncluded(resource) {
			t.Run(resource.guideKey, func(t *testing.T) { test(t, createResourceFixture(t, resource)) })
		}
	}
}

func createResourceFixture(t *testing.T, resource resourceCase) resourceFixture {
	server := testserver.Start(t)
	fixture := resourceFixture{resourceCase: resource, server: server, parent: server.CreateSubscriber(), recordPath: resource.path}
	input := mergeFields(resource.required, resource.optional)
	if resource.isCollection {
		fixture.record = fixture.parent.Post(resource.path, input).RequireStatus(http.StatusCreated).DecodeObject()
		fixture.recordPath += "/" + fixture.record["id"].(string)
	} else {
		fixture.record = fixture.parent.Put(resource.path, input).RequireStatus(http.StatusOK).DecodeObject()
	}
	return fixture
}

func (f resourceFixture) getStoredRecord() testserver.Object {
	return f.parent.Get(f.recordPath).RequireStatus(http.StatusOK).DecodeObject()
}

func listItems(client *testserver.Client, path string) []testserver.Object {
	return testserver.Decode[struct{ Items []testserver.Object }](client.Get(path).RequireStatus(http.StatusOK)).Items
}
