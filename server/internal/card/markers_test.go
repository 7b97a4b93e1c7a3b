package card_test

import (
	"flag"
	"fmt"
	"maps"
	"net/http"
	"regexp"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"
)

// A marker's owner is the child, pet or section that a link must include to show it, or one of these.
const (
	alwaysShared = "always"
	neverShared  = "never"
)

var (
	markerPattern = regexp.MustCompile(`MARKER\d{3}|202-555-0\d{3}`)
	childOwners   = []string{"child1", "child2", "child3"}
	petOwners     = []string{"pet1", "pet2"}
)

type markerSource struct{ owner, field string }

// markedGuide has a unique marker in every text field and a unique number in every phone field.
type markedGuide struct {
	*family
	sourceByMarker map[string]markerSource
	idByOwner      map[string]string
}

// mark returns record with a new marker in each of the space-separated fields.
func (g markedGuide) mark(owner, fields string, record object) object {
	for field := range strings.FieldsSeq(fields) {
		format := "MARKER%03d"
		if strings.HasSuffix(strings.ToLower(field), "phone") {
			format = "202-555-0%03d"
		}
		marker := fmt.Sprintf(format, len(g.sourceByMarker))
		g.sourceByMarker[marker], record[field] = markerSource{owner, field}, marker
	}
	return record
}

func createMarkedGuide(t *testing.T) markedGuide {
	g := markedGuide{createFamily(t), map[string]markerSource{}, map[string]string{}}
	g.save("/v1/profile", g.mark(alwaysShared, "name phone", object{}))
	g.save("/v1/household", g.mark("household", "wifiName wifiPassword alarmCode gateCode garageCode houseRules doorLockNotes",
		g.mark(alwaysShared, "address crossStreets", object{})))
	g.save("/v1/safety-info", g.mark("safety",
		"evacuationMeetingPlace exitRoutes firstAidLocation extinguisherLocation flashlightLocation waterShutoff gasShutoff", object{}))
	g.create("/v1/emergency-contacts", g.mark(alwaysShared, "name phone relationship", object{}))
	g.create("/v1/medical-facilities", g.mark(alwaysShared, "name address phone", object{"kind": "hospital"}))
	g.create("/v1/medical-facilities", g.mark("contacts", "name address phone", object{"kind": "urgentCare"}))
	g.create("/v1/activities", g.mark("activities", "title notes", object{}))
	g.create("/v1/sitters", g.mark(neverShared, "name phone relationship notes", object{}))
	for _, owner := range childOwners {
		medicine := g.mark(owner, "name dose location", object{"id": uuid.NewString()})
		g.idByOwner[owner] = g.addChild(g.mark(owner,
			"name allergies epiPenLocation emergencyPlan conditions medications pediatricianName pediatricianPhone insuranceInfo "+
				"mealTimes napSchedule bedtimeRoutine bathInstructions calmingTechniques screenTimeRules",
			object{"medicines": []object{medicine}}))
		g.uploadPhoto(g.idByOwner[owner])
		// Another link's dose shows here as a time, without its text.
		g.createLink(g.mark(neverShared, "note", object{})).logEntry(g.mark(neverShared, "text",
			object{"type": "medication", "childIds": []string{g.idByOwner[owner]}, "medicineId": medicine["id"]}))
	}
	for _, owner := range petOwners {
		g.idByOwner[owner] = g.create("/v1/pets", g.mark(owner,
			"name breed feedingSchedule walkSchedule behaviorWarnings childInteractionRules vetName vetPhone",
			object{"vaccines": []object{g.mark(owner, "name", object{})}}))
	}
	return g
}

func (g markedGuide) listIDs(owners []string) []string {
	ids := []string{}
	for _, owner := range owners {
		ids = append(ids, g.idByOwner[owner])
	}
	return ids
}

func (g markedGuide) listMarkers(matches func(markerSource) bool) []string {
	return slices.DeleteFunc(slices.Sorted(maps.Keys(g.sourceByMarker)), func(marker string) bool {
		return !matches(g.sourceByMarker[marker])
	})
}

func findMarkers(body string) []string {
	return slices.Compact(slices.Sorted(slices.Values(markerPattern.FindAllString(body, -1))))
}

func drawSubset(t *rapid.T, values []string) []string {
	return slices.DeleteFunc(slices.Clone(values), func(value string) bool { return !rapid.Bool().Draw(t, value) })
}

func TestLinkServesExactlyTheSelectedMarkers(t *testing.T) {
	require.NoError(t, flag.Set("rapid.seed", "1"))
	require.NoError(t, flag.Set("rapid.checks", "40"))
	g := createMarkedGuide(t)
	outing := g.mark(alwaysShared, "parentLocation venuePhone note careAddress careEpiPenLocation", object{})

	rapid.Check(t, func(t *rapid.T) {
		children, pets, sections := drawSubset(t, childOwners), drawSubset(t, petOwners), drawSubset(t, allSections)
		selection := object{"childIds": g.listIDs(children), "petIds": g.listIDs(pets), "sections": sections}
		maps.Copy(selection, outing)
		l := g.createLink(selection)
		owners := slices.Concat(children, pets, sections, []string{alwaysShared})
		selected := g.listMarkers(func(source markerSource) bool { return slices.Contains(owners, source.owner) })
		storable := slices.DeleteFunc(slices.Clone(selected), func(marker string) bool {
			source := g.sourceByMarker[marker]
			return source.owner == "household" || source.owner == "activities" || source.field == "insuranceInfo"
		})

		// An entry about everybody must not bring an excluded name back, in its response or on the card.
		logged := l.sitter.Post(l.Path+"/log", object{"type": "nap", "childIds": g.listIDs(childOwners), "petIds": g.listIDs(petOwners)})
		require.Subset(t, selected, findMarkers(string(logged.Body)), "POST /log")
		require.Equal(t, selected, findMarkers(l.readHTML("")), "card")
		require.Equal(t, selected, findMarkers(l.readHTML("/content")), "/content")
		require.Equal(t, selected, findMarkers(g.renderDocument("card-preview", selection)), "preview")
		require.Equal(t, storable, findMarkers(l.readHTML("/offline")), "/offline")
		require.Subset(t, storable, findMarkers(l.readHTML("/emergency-sheet")), "/emergency-sheet")
		for _, owner := range childOwners {
			require.Equal(t, slices.Contains(children, owner), l.get("/photos/"+g.idByOwner[owner]).Status == http.StatusOK, "photo of %s", owner)
		}

		g.endSession(l)
		require.Subset(t, storable, findMarkers(l.readHTML("/content")), "ended page")
		g.revoke(l)
		require.Empty(t, findMarkers(string(l.get("").Body)), "inactive page")
	})
}
