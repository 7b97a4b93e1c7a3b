package card_test

import (
	"html"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"backsoon/server/internal/model"
)

func TestCardFollowsTheSpecifiedOrder(t *testing.T) {
	page := createFullFamily(t).createLink(object{"parentLocation": "Luca’s"}).readHTML("")

	requireInOrder(t, page, `id="outing"`, `id="emergency-block"`, `id="child-`, `id="pet-`,
		`id="home"`, `id="safety"`, `id="activities"`, `id="entries"`)
}

func TestPhoneIsShownAsTypedAndDialsDigits(t *testing.T) {
	for typed, expectedURL := range map[string]string{
		"(202) 555-0143":         "tel:2025550143",
		"202.555.0143":           "tel:2025550143",
		"+44 20 7946 0958":       "tel:+442079460958",
		"202\u00a0555\u20110143": "tel:2025550143",
	} {
		t.Run(typed, func(t *testing.T) {
			f := createFamily(t)
			f.create("/v1/emergency-contacts", object{"name": "Ruth", "phone": typed})

			requireInOrder(t, html.UnescapeString(f.createLink(nil).readHTML("")), `href="`+expectedURL+`"`, "Ruth", typed)
		})
	}
}

func TestTextStaysLiteral(t *testing.T) {
	for _, text := range []string{"<b>hi</b>", "{{.}}", "=1+1", "O'Neil <3", "Оля", `"><script>x</script>`, "Bath\nBooks\nLights out"} {
		t.Run(text, func(t *testing.T) {
			f := createFamily(t)
			f.addChild(object{"name": text, "bedtimeRoutine": text})
			l := f.createLink(nil)
			l.logEntry(object{"type": "note", "text": "logged " + text})

			requireInOrder(t, l.readText(""), "Bedtime routine"+text, "logged "+text)
		})
	}
}

func TestAllergyWording(t *testing.T) {
	for name, testCase := range map[string]struct {
		child      object
		expected   string
		unexpected string
	}{
		"blank":         {object{"name": "Leo"}, "Not provided. Ask the parent.", "No known allergies"},
		"none known":    {object{"name": "Leo", "hasNoKnownAllergies": true}, "No known allergies", "Ask the parent."},
		"flag and text": {object{"name": "Leo", "hasNoKnownAllergies": true, "allergies": "peanut"}, "Leo’s allergies: peanut", "No known allergies"},
	} {
		t.Run(name, func(t *testing.T) {
			f := createFamily(t)
			f.addChild(testCase.child)

			text := f.createLink(nil).readText("")

			assert.Contains(t, text, testCase.expected)
			assert.NotContains(t, text, testCase.unexpected)
		})
	}
}

func TestBlankFieldsAreLeftOut(t *testing.T) {
	f := createFamily(t)
	f.addChild(object{"name": "Leo", "bedtimeRoutine": "  \n"})

	assert.NotContains(t, f.createLink(nil).readText(""), "Bedtime routine")
}

func TestClearedCodeLeavesTheCard(t *testing.T) {
	f := createFamily(t)
	l := f.createLink(nil)
	require.Contains(t, l.readText(""), "739104")

	f.save("/v1/household", object{"address": "418 Alder Street"})

	assert.NotContains(t, l.readText(""), "Alarm code")
}

func TestCareElsewhereLeadsTheEmergencyView(t *testing.T) {
	f := createFamily(t)
	f.addChild(object{"name": "Leo", "allergies": "peanut", "epiPenLocation": "back door"})

	text := f.createLink(object{"careAddress": "7 Orchard Lane", "careEpiPenLocation": "blue bag"}).readText("")

	requireInOrder(t, text, "Tell them where you are", "7 Orchard Lane", "At home: 418 Alder Street",
		"EpiPen here: blue bag", "EpiPen at home: back door")
}

func TestCareElsewhereMarksTheMedicinesAndHospitalOfHome(t *testing.T) {
	f := createFamily(t)
	f.addChildWithMedicine("Leo", object{"name": "Inhaler", "location": "kitchen drawer", "isRescue": true})
	f.create("/v1/medical-facilities", object{"kind": "hospital", "name": "Mercy", "address": "1 Main Street"})

	text := f.createLink(object{"careAddress": "7 Orchard Lane"}).readText("")

	assert.Contains(t, text, "Near home: 1 Main Street")
	assert.Contains(t, text, "Kept at home: kitchen drawer")
	assert.NotContains(t, text, "Kept: ")
}

func TestChildrenWithTheSameNameAreNumbered(t *testing.T) {
	f := createFamily(t)
	f.addChild(object{"name": "Sam"})
	f.addChild(object{"name": "Sam"})

	requireInOrder(t, f.createLink(nil).readText(""), "Who?", "Sam (1)", "Sam (2)")
}

func TestEntryNamesWhichOfTwoNamesakesItIsAbout(t *testing.T) {
	f := createFamily(t)
	f.addChild(object{"name": "Sam"})
	childID, medicineID := f.addChildWithMedicine("Sam", nil)
	l := f.createLink(nil)

	l.logEntry(object{"type": "medication", "childIds": []string{childID}, "medicineId": medicineID})

	assert.Contains(t, l.readText(""), "Medicine · Sam (2) · Ibuprofen")
}

func TestBirthDateIsTheSameInEveryZone(t *testing.T) {
	for _, timeZone := range []string{"Pacific/Honolulu", "Pacific/Auckland"} {
		t.Run(timeZone, func(t *testing.T) {
			f := createFamily(t)
			f.save("/v1/profile", object{"timeZone": timeZone})
			f.addChild(object{"name": "Leo", "birthDate": "2023-03-01"})

			assert.Contains(t, f.createLink(nil).readText(""), "March 1, 2023")
		})
	}
}

func TestAgeAndWeight(t *testing.T) {
	for birthDate, expectedAge := range map[string]string{
		"2027-10-03": "1 day old",
		"2027-09-04": "1 month old",
		"2025-10-05": "23 months old",
		"2025-10-04": "2 years old",
	} {
		t.Run(birthDate, func(t *testing.T) {
			f := createFamily(t)
			f.addChild(object{"name": "Leo", "birthDate": birthDate, "weight": 12.5, "weightUnit": "kg"})

			assert.Contains(t, f.createLink(nil).readText(""), "Leo, "+expectedAge+", 12.5 kg")
		})
	}
}

func TestEntryTimeIsInTheFamilyZoneWithItsLabel(t *testing.T) {
	f := createFamily(t)
	l := f.createLink(nil)
	f.server.Clock.Advance(time.Hour)
	l.logEntry(object{"type": "nap"})

	assert.Contains(t, l.readHTML(""), `<time>7:00 PM<span class="zone"> CDT</span></time>`)
}

func TestEntriesAcrossMidnightShowBothDates(t *testing.T) {
	f := createFamily(t)
	l := f.createLink(nil)
	f.server.Clock.Advance(2 * time.Hour)
	l.logEntry(object{"type": "meal"})
	f.server.Clock.Advance(10 * time.Hour)
	l.logEntry(object{"type": "diaper"})

	requireInOrder(t, l.readText(""), "Tue, Oct 5, 6:00 AM", "Mon, Oct 4, 8:00 PM")
}

func TestOlderEntriesAreListedOnRequest(t *testing.T) {
	f := createFamily(t)
	l := f.createLink(nil)
	l.logEntry(object{"type": "note", "text": "the first one"})
	f.server.Clock.Advance(time.Minute)
	for range 30 {
		l.logEntry(object{"type": "nap"})
	}
	require.NotContains(t, l.readText(""), "the first one")

	address := html.UnescapeString(findMatch(t, `href="([^"#]+)#entries">Show earlier entries`, l.readHTML("")))

	assert.Contains(t, l.readText(strings.TrimPrefix(address, l.Path)), "the first one")
}

func TestExpiryWarningStartsThirtyMinutesAhead(t *testing.T) {
	f := createFamily(t)
	l := f.createLink(object{"durationHours": 4})
	f.server.Clock.Advance(3*time.Hour + 29*time.Minute)
	require.NotContains(t, l.readText(""), "This link stops working")

	f.server.Clock.Advance(time.Minute)

	requireInOrder(t, l.readText(""), "This link stops working at 10:00 PM", "Text Dana", "Save the emergency sheet")
}

func TestLapsedGuideSaysToConfirmAllergies(t *testing.T) {
	f := createFamily(t)
	l := f.createLink(nil)
	require.NoError(t, f.server.Application.Store.SetSubscription(t.Context(), f.parent.UserID, model.SubscriptionExpired, nil))

	assert.Contains(t, l.readText(""), "This guide is not being updated. Confirm the allergies with the parent.")
}

func TestParentNoteAppearsAboveTheEmergencyBlock(t *testing.T) {
	f := createFamily(t)
	l := f.createLink(nil)
	f.create("/v1/sessions/"+l.SessionID+"/entries", object{"text": "Running late"})

	requireInOrder(t, l.readText(""), "Note from Dana", "Running late", "In an emergency")
}

func TestIncidentOffersACallUntilItIsSeen(t *testing.T) {
	f := createFamily(t)
	l := f.createLink(nil)
	incident := l.logEntry(object{"type": "incident"})
	requireInOrder(t, l.readText(""), "The parent hasn’t seen it yet.", "Call Dana", "In an emergency")

	f.parent.Post("/v1/entries/"+incident.ID.String()+"/acknowledge", nil).RequireStatus(http.StatusOK)

	text := l.readText("")
	assert.Contains(t, text, "Seen by Dana at 6:00 PM")
	assert.NotContains(t, text, "hasn’t seen it yet")
}
