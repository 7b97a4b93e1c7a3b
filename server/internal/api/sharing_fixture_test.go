package api_test

import (
	"net/http"
	"net/url"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"backsoon/server/dev/testserver"
	"backsoon/server/internal/api/contract"
	"backsoon/server/internal/model"
	"backsoon/server/internal/service"
)

// sharingStartTime is a Monday at 18:00.
var sharingStartTime = time.Date(2027, time.October, 4, 18, 0, 0, 0, time.UTC)

// family is a subscriber on a server whose clock is frozen. Its methods act as the
// parent over HTTP, and as a sitter through the service calls behind the card.
type family struct {
	t       *testing.T
	server  *testserver.Server
	service *service.Service
	parent  *testserver.Client
}

func startFamily(t *testing.T, options ...testserver.Option) *family {
	t.Helper()
	server := testserver.Start(t, options...)
	server.Clock.Freeze(sharingStartTime)
	return &family{t: t, server: server, service: server.Application.Service, parent: server.CreateSubscriber()}
}

// addNeighbor returns another account on the same server.
func (f *family) addNeighbor() *family {
	neighbor := *f
	neighbor.parent = f.server.CreateSubscriber()
	return &neighbor
}

// connectTo returns the same family on another instance.
func (f *family) connectTo(server *testserver.Server) *family {
	return &family{t: f.t, server: server, service: server.Application.Service, parent: f.parent.ConnectTo(server)}
}

func (f *family) createRecord(path string, fields testserver.Object) uuid.UUID {
	f.t.Helper()
	return testserver.Decode[struct{ ID uuid.UUID }](f.parent.Post(path, fields).RequireStatus(http.StatusCreated)).ID
}

func (f *family) createChild(name string) uuid.UUID {
	f.t.Helper()
	return f.createRecord("/v1/children", testserver.Object{"name": name})
}

// replaceRecord overwrites the record's current version with fields.
func (f *family) replaceRecord(path string, id uuid.UUID, fields testserver.Object) {
	f.t.Helper()
	path += "/" + id.String()
	fields["version"] = f.parent.Get(path).RequireStatus(http.StatusOK).DecodeObject()["version"]
	f.parent.Put(path, fields).RequireStatus(http.StatusOK)
}

func (f *family) deleteRecord(path string, id uuid.UUID) {
	f.t.Helper()
	f.parent.Delete(path + "/" + id.String()).RequireStatus(http.StatusNoContent)
}

func (f *family) createLink(fields testserver.Object) contract.ShareLink {
	f.t.Helper()
	return testserver.Decode[contract.ShareLink](f.parent.Post("/v1/share-links", fields).RequireStatus(http.StatusCreated))
}

// shareChildren creates a permanent link.
func (f *family) shareChildren(childIDs ...uuid.UUID) contract.ShareLink {
	f.t.Helper()
	return f.createLink(testserver.Object{"childIds": append([]uuid.UUID{}, childIDs...)})
}

func (f *family) getLink(link contract.ShareLink) contract.ShareLink {
	f.t.Helper()
	return testserver.Decode[contract.ShareLink](f.parent.Get(formatLinkPath(link)).RequireStatus(http.StatusOK))
}

func (f *family) updateLink(link contract.ShareLink, fields testserver.Object) contract.ShareLink {
	f.t.Helper()
	return testserver.Decode[contract.ShareLink](f.parent.Put(formatLinkPath(link), fields).RequireStatus(http.StatusOK))
}

func (f *family) revokeLink(link contract.ShareLink) contract.ShareLink {
	f.t.Helper()
	return testserver.Decode[contract.ShareLink](f.parent.Post(formatLinkPath(link)+"/revoke", nil).RequireStatus(http.StatusOK))
}

// getSession returns the session that was live when link was read, as do the three methods below.
func (f *family) getSession(link contract.ShareLink) contract.CareSession {
	f.t.Helper()
	return testserver.Decode[contract.CareSession](f.parent.Get(formatSessionPath(link)).RequireStatus(http.StatusOK))
}

func (f *family) updateSession(link contract.ShareLink, fields testserver.Object) contract.CareSession {
	f.t.Helper()
	return testserver.Decode[contract.CareSession](f.parent.Put(formatSessionPath(link), fields).RequireStatus(http.StatusOK))
}

func (f *family) endSession(link contract.ShareLink) contract.CareSession {
	f.t.Helper()
	return testserver.Decode[contract.CareSession](f.parent.Post(formatSessionPath(link)+"/end", nil).RequireStatus(http.StatusOK))
}

func (f *family) pollEntries(link contract.ShareLink, after time.Time) []contract.LogEntry {
	f.t.Helper()
	path := formatSessionPath(link) + "/entries?after=" + url.QueryEscape(after.Format(time.RFC3339Nano))
	return testserver.Decode[contract.LogEntryList](f.parent.Get(path).RequireStatus(http.StatusOK)).Items
}

func (f *family) listEntries(link contract.ShareLink) []contract.LogEntry {
	f.t.Helper()
	return testserver.Decode[contract.LogEntryList](f.parent.Get(formatSessionPath(link) + "/entries").RequireStatus(http.StatusOK)).Items
}

func (f *family) postNote(link contract.ShareLink, fields testserver.Object) contract.LogEntry {
	f.t.Helper()
	return testserver.Decode[contract.LogEntry](f.parent.Post(formatSessionPath(link)+"/entries", fields).RequireStatus(http.StatusCreated))
}

func (f *family) listSessions(query string) contract.CareSessionPage {
	f.t.Helper()
	return testserver.Decode[contract.CareSessionPage](f.parent.Get("/v1/sessions?" + query).RequireStatus(http.StatusOK))
}

func (f *family) getLiveStatus() contract.LiveStatus {
	f.t.Helper()
	return testserver.Decode[contract.LiveStatus](f.parent.Get("/v1/live-status").RequireStatus(http.StatusOK))
}

func (f *family) resolveCard(link contract.ShareLink, pass string) *service.CardAccess {
	f.t.Helper()
	access, err := f.service.ResolveCard(f.t.Context(), link.Token, pass)
	require.NoError(f.t, err)
	return access
}

func (f *family) openCard(link contract.ShareLink) model.CardView {
	f.t.Helper()
	_, err := f.service.OpenCard(f.t.Context(), f.resolveCard(link, ""))
	require.NoError(f.t, err)
	return f.readCard(link)
}

func (f *family) readCard(link contract.ShareLink) model.CardView {
	f.t.Helper()
	view, err := f.service.ReadCard(f.t.Context(), f.resolveCard(link, ""), model.MaximumEntriesPerSession)
	require.NoError(f.t, err)
	return view
}

// tryLogEntry never stops the test, so goroutines may call it.
func (f *family) tryLogEntry(link contract.ShareLink, input model.SitterEntryInput) (model.LogEntry, error) {
	access, err := f.service.ResolveCard(f.t.Context(), link.Token, "")
	if err != nil {
		return model.LogEntry{}, err
	}
	return f.service.CreateSitterEntry(f.t.Context(), access, input)
}

func (f *family) logEntry(link contract.ShareLink, input model.SitterEntryInput) model.LogEntry {
	f.t.Helper()
	entry, err := f.tryLogEntry(link, input)
	require.NoError(f.t, err)
	return entry
}

func (f *family) logNap(link contract.ShareLink, childIDs ...uuid.UUID) model.LogEntry {
	f.t.Helper()
	return f.logEntry(link, model.SitterEntryInput{Type: model.EntryNap, ChildIDs: childIDs})
}

func (f *family) retractSitterEntry(link contract.ShareLink, entryID uuid.UUID) error {
	f.t.Helper()
	_, err := f.service.RetractSitterEntry(f.t.Context(), f.resolveCard(link, ""), entryID)
	return err
}

func (f *family) checkIn(link contract.ShareLink, name, allergyFingerprint string) error {
	f.t.Helper()
	return f.service.CheckIn(f.t.Context(), f.resolveCard(link, ""), model.CheckInInput{Name: name, AllergyFingerprint: allergyFingerprint})
}

func formatLinkPath(link contract.ShareLink) string {
	return "/v1/share-links/" + link.ID.String()
}

func formatSessionPath(link contract.ShareLink) string {
	return "/v1/sessions/" + link.LiveSessionID.MustGet().String()
}

func requireErrorCode(t *testing.T, expectedCode model.ErrorCode, err error) {
	t.Helper()
	require.Truef(t, model.HasErrorCode(err, expectedCode), "expected code %s, got error %v", expectedCode, err)
}

// runConcurrently starts callCount calls of run at the same moment, and waits for them all.
func runConcurrently(callCount int, run func(index int)) {
	var calls sync.WaitGroup
	start := make(chan struct{})
	for index := range callCount {
		calls.Go(func() {
			<-start
			run(index)
		})
	}
	close(start)
	calls.Wait()
}
