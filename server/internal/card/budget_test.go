package card_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
)

// One initial TCP congestion window, so that the card arrives in a single round trip.
const maximumCompressedByteCount = 14_000

// createFullFamily fills every field, for two children and a pet.
func createFullFamily(t testing.TB) *family {
	f := createFamily(t)
	f.save("/v1/household", object{
		"address": "418 Alder Street", "crossStreets": "Between 4th Ave and 5th Ave", "wifiName": "AlderHouse",
		"wifiPassword": "maple-otter-42", "alarmCode": "739104", "gateCode": "2468", "garageCode": "1357",
		"houseRules":    "Shoes off at the door. No visitors, please.\nHelp yourself to anything in the fridge.",
		"doorLockNotes": "The back door sticks: lift the handle, then turn the key.",
	})
	f.save("/v1/safety-info", object{
		"evacuationMeetingPlace": "The mailbox across the street", "exitRoutes": "Front door, or the kitchen door to the yard",
		"firstAidLocation": "Hall closet, top shelf", "extinguisherLocation": "Under the kitchen sink",
		"flashlightLocation": "Drawer left of the stove", "waterShutoff": "Basement, blue handle", "gasShutoff": "Outside by the meter",
	})
	f.addChild(object{
		"name": "Leo", "birthDate": "2023-03-01", "weight": 38, "weightUnit": "lb", "allergies": "Peanuts, tree nuts",
		"epiPenLocation": "Red pouch, hook by the back door", "conditions": "Mild asthma",
		"emergencyPlan": "Swelling or trouble breathing: EpiPen in the outer thigh, call 911, then call us.",
		"medications":   "Inhaler only if he wheezes",
		"medicines": []object{
			{"name": "Children’s ibuprofen", "dose": "5 mL", "location": "Bathroom cabinet", "minimumIntervalHours": 6, "maximumDosesPerDay": 4},
			{"name": "EpiPen Jr", "dose": "1 pen", "location": "Red pouch", "isRescue": true},
		},
		"pediatricianName": "Dr. Patel", "pediatricianPhone": "(202) 555-0163", "insuranceInfo": "Blue Shield, member XKQ448120",
		"mealTimes": "Dinner at 5:45. Nothing from the bakery box.", "napSchedule": "Quiet time from 1 to 2",
		"bedtimeRoutine": "Bath at 7\nTwo books\nHall light on, asleep by 7:45", "bathInstructions": "Hates water in his eyes; use the visor",
		"calmingTechniques": "Blue rabbit, and counting cars from the window", "screenTimeRules": "One episode, before bath",
	})
	f.addChild(object{
		"name": "Ava", "birthDate": "2026-08-02", "weight": 22, "weightUnit": "lb", "hasNoKnownAllergies": true,
		"epiPenLocation": "None", "conditions": "Eczema on both elbows", "medications": "Cream after the bath",
		"pediatricianName": "Dr. Patel", "pediatricianPhone": "(202) 555-0163", "insuranceInfo": "Blue Shield, member XKQ448121",
		"mealTimes": "Finger food at 5:30, cut small. Bottle at 6:45.", "napSchedule": "9:30 and 2:00, about an hour each",
		"bedtimeRoutine": "Sleep sack, white noise, one song", "bathInstructions": "Two inches of water. Never step away.",
		"calmingTechniques": "Walk her around the kitchen", "screenTimeRules": "No screens yet",
	})
	f.petIDs = []string{f.create("/v1/pets", object{
		"name": "Biscuit", "breed": "Beagle", "feedingSchedule": "One cup at 6", "walkSchedule": "Yard before bed",
		"behaviorWarnings": "Bolts through an open front door", "childInteractionRules": "Never alone with Ava",
		"vetName": "Elm Street Animal Clinic", "vetPhone": "(202) 555-0188", "vaccines": []object{{"name": "Rabies", "date": "2027-04-12"}},
	})}
	f.create("/v1/emergency-contacts", object{"name": "Ruth", "relationship": "Grandma", "phone": "(202) 555-0177"})
	f.create("/v1/emergency-contacts", object{"name": "Omar", "relationship": "Neighbor", "phone": "(202) 555-0151"})
	f.create("/v1/medical-facilities", object{"kind": "hospital", "name": "Children’s Hospital", "address": "900 Hill Road", "phone": "(202) 555-0100"})
	f.create("/v1/medical-facilities", object{"kind": "urgentCare", "name": "Northside Clinic", "address": "52 Market Street", "phone": "(202) 555-0110"})
	f.create("/v1/activities", object{"title": "Maple Park", "notes": "Before dark, and hold hands at the crossing"})
	return f
}

func TestFullCardFitsOneRoundTrip(t *testing.T) {
	l := createFullFamily(t).createLink(object{
		"durationHours": 8, "parentLocation": "Luca’s Trattoria", "venuePhone": "(202) 555-0119", "expectedReturn": "2027-10-05T03:30:00Z",
	})
	l.sitter.Header.Set("Accept-Encoding", "gzip")

	response := l.get("").RequireStatus(http.StatusOK)

	t.Logf("compressed card: %d bytes", len(response.Body))
	assert.Equal(t, "gzip", response.Header.Get("Content-Encoding"))
	assert.LessOrEqual(t, len(response.Body), maximumCompressedByteCount)
}

// BenchmarkOpenCard includes the queries, the compression and the client's own work.
func BenchmarkOpenCard(b *testing.B) {
	f := createFullFamily(b)
	l := f.createLink(nil)
	l.sitter.Header.Set("Accept-Encoding", "gzip")

	b.Run("cached", func(b *testing.B) {
		for b.Loop() {
			l.get("").RequireStatus(http.StatusOK)
		}
	})
	b.Run("rendered", func(b *testing.B) {
		for b.Loop() {
			// Each minute has a new content version. Going back keeps the session from timing out.
			f.server.Clock.Advance(-time.Minute)
			l.get("").RequireStatus(http.StatusOK)
		}
	})
	b.Run("not modified", func(b *testing.B) {
		l.sitter.Header.Set("If-None-Match", l.get("/content").Header.Get("ETag"))
		for b.Loop() {
			l.get("/content").RequireStatus(http.StatusNotModified)
		}
	})
}
