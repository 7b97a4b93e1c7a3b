package card_test

import (
	"html"
	"maps"
	"net/http"
	"regexp"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"backsoon/server/dev/testserver"
	"backsoon/server/internal/api/contract"
)

func TestMain(m *testing.M) { testserver.Main(m) }

type object = testserver.Object

var allSections = []string{"household", "safety", "contacts", "activities"}

// family is a subscriber in Chicago, where it is Monday, October 4, 2027, 6:00 PM.
type family struct {
	t      testing.TB
	server *testserver.Server
	parent *testserver.Client
	// childIDs and petIDs are what createLink includes by default.
	childIDs []string
	petIDs   []string
}

// link is a share link with one sitter's browser.
type link struct {
	ID        string
	Path      string
	SessionID string
	sitter    *testserver.Client
}

func createFamily(t testing.TB, options ...testserver.Option) *family {
	server := testserver.Start(t, options...)
	server.Clock.Freeze(time.Date(2027, 10, 4, 23, 0, 0, 0, time.UTC))
	f := &family{t: t, server: server, parent: server.CreateSubscriber(), childIDs: []string{}, petIDs: []string{}}
	f.save("/v1/profile", object{"name": "Dana", "phone": "(202) 555-0142", "timeZone": "America/Chicago"})
	f.save("/v1/household", object{"address": "418 Alder Street", "alarmCode": "739104"})
	return f
}

func (f *family) save(path string, body object) {
	f.parent.Put(path, body).RequireStatus(http.StatusOK)
}

func (f *family) create(path string, body object) string {
	return f.parent.Post(path, body).RequireStatus(http.StatusCreated).DecodeObject()["id"].(string)
}

func (f *family) addChild(child object) string {
	id := f.create("/v1/children", child)
	f.childIDs = append(f.childIDs, id)
	return id
}

func (f *family) updateChild(id string, changes object) {
	child := f.parent.Get("/v1/children/" + id).RequireStatus(http.StatusOK).DecodeObject()
	maps.Copy(child, changes)
	f.save("/v1/children/"+id, child)
}

// addChildWithMedicine gives the child a medicine with a six-hour interval, unless changes says otherwise.
func (f *family) addChildWithMedicine(name string, changes object) (childID, medicineID string) {
	medicine := object{"id": uuid.NewString(), "name": "Ibuprofen", "dose": "5 mL", "minimumIntervalHours": 6}
	maps.Copy(medicine, changes)
	return f.addChild(object{"name": name, "medicines": []object{medicine}}), medicine["id"].(string)
}

func (f *family) uploadPhoto(childID string) {
	f.parent.UploadPhoto(childID, testserver.EncodeSmallPhoto()).RequireStatus(http.StatusOK)
}

// createLink makes a permanent link to everything, unless changes says otherwise.
func (f *family) createLink(changes object) link {
	body := object{"childIds": f.childIDs, "petIds": f.petIDs, "sections": allSections}
	maps.Copy(body, changes)
	created := testserver.Decode[contract.ShareLink](f.parent.Post("/v1/share-links", body).RequireStatus(http.StatusCreated))
	return link{
		ID:        created.ID.String(),
		Path:      "/c/" + created.Token,
		SessionID: created.LiveSessionID.MustGet().String(),
		sitter:    f.server.NewClient(),
	}
}

func (f *family) endSession(l link) {
	f.parent.Post("/v1/sessions/"+l.SessionID+"/end", nil).RequireStatus(http.StatusOK)
}

func (f *family) revoke(l link) {
	f.parent.Post("/v1/share-links/"+l.ID+"/revoke", nil).RequireStatus(http.StatusOK)
}

func (f *family) listLiveSessions() []contract.CareSession {
	return testserver.Decode[contract.CareSessionPage](f.parent.Get("/v1/sessions?state=live").RequireStatus(http.StatusOK)).Items
}

func (f *family) listEntries(l link) []contract.LogEntry {
	response := f.parent.Get("/v1/sessions/" + l.SessionID + "/entries").RequireStatus(http.StatusOK)
	return testserver.Decode[contract.LogEntryList](response).Items
}

func (l link) get(suffix string) *testserver.Response {
	return l.sitter.Get(l.Path + suffix)
}

func (l link) readHTML(suffix string) string {
	return string(l.get(suffix).RequireStatus(http.StatusOK).Body)
}

func (l link) readText(suffix string) string {
	return extractText(l.get(suffix).RequireStatus(http.StatusOK))
}

func (l link) logEntry(entry object) contract.LogEntry {
	return testserver.Decode[contract.LogEntry](l.sitter.Post(l.Path+"/log", entry).RequireStatus(http.StatusCreated))
}

var (
	unrenderedPattern = regexp.MustCompile(`(?s)<head>.*?</head>|<template.*?</template>`)
	tagPattern        = regexp.MustCompile(`<[^>]*>`)
)

// extractText returns a page's text, hidden parts included.
func extractText(response *testserver.Response) string {
	return html.UnescapeString(tagPattern.ReplaceAllString(unrenderedPattern.ReplaceAllString(string(response.Body), ""), ""))
}

// findMatch returns the first group of pattern in text.
func findMatch(t testing.TB, pattern, text string) string {
	t.Helper()
	match := regexp.MustCompile(pattern).FindStringSubmatch(text)
	require.NotNil(t, match, "pattern %s", pattern)
	return match[1]
}

func requireInOrder(t *testing.T, text string, expectedParts ...string) {
	t.Helper()
	for _, part := range expectedParts {
		_, rest, isFound := strings.Cut(text, part)
		require.True(t, isFound, "%q is missing or out of order", part)
		text = rest
	}
}
