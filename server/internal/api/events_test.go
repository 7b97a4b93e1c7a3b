package api_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"backsoon/server/dev/testserver"
	"backsoon/server/internal/api/contract"
	"backsoon/server/internal/model"
)

const socketTestTimeout = 30 * time.Second

// dialEvents returns a nil socket and the response's status if the server refuses.
func (f *family) dialEvents(subprotocols ...string) (socket *websocket.Conn, status int) {
	f.t.Helper()
	dialer := websocket.Dialer{Subprotocols: subprotocols}
	socket, response, err := dialer.Dial(strings.Replace(f.server.URL, "http", "ws", 1)+"/v1/events", nil)
	require.NotNil(f.t, response, "dial error: %v", err)
	defer response.Body.Close()
	if socket != nil {
		f.t.Cleanup(func() { _ = socket.Close() })
		require.NoError(f.t, socket.SetReadDeadline(time.Now().Add(socketTestTimeout)))
	}
	return socket, response.StatusCode
}

func (f *family) subscribeToEvents() *websocket.Conn {
	f.t.Helper()
	socket, status := f.dialEvents("backsoon", f.parent.Token)
	require.Equal(f.t, http.StatusSwitchingProtocols, status)
	return socket
}

// waitForHint skips the hints of other topics.
func waitForHint(t *testing.T, socket *websocket.Conn, expectedTopic model.HintTopic) (hint contract.RefetchHint) {
	t.Helper()
	for model.HintTopic(hint.Topic) != expectedTopic {
		require.NoError(t, socket.ReadJSON(&hint))
	}
	return hint
}

func waitForClose(t *testing.T, socket *websocket.Conn) {
	t.Helper()
	var err error
	for err == nil {
		_, _, err = socket.ReadMessage()
	}
	require.True(t, websocket.IsCloseError(err, websocket.CloseGoingAway), "read error: %v", err)
}

func TestEntryPostedToOneInstanceIsPushedByAnother(t *testing.T) {
	f := startFamily(t)
	link := f.shareChildren()
	socket := f.connectTo(f.server.StartSecondInstance()).subscribeToEvents()

	nap := f.logNap(link)

	assert.Equal(t, &nap.SessionID, waitForHint(t, socket, model.HintEntries).SessionID)
	assert.Len(t, f.listEntries(link), 1)
}

func TestEachKindOfChangeIsPushed(t *testing.T) {
	f := startFamily(t)
	socket := f.subscribeToEvents()

	f.createChild("Leo")
	waitForHint(t, socket, model.HintGuide)
	f.shareChildren()
	waitForHint(t, socket, model.HintLinks)
	waitForHint(t, socket, model.HintSessions)
}

func TestAnotherAccountsChangesAreNotPushed(t *testing.T) {
	f := startFamily(t)
	neighbor := f.addNeighbor()
	socket := f.subscribeToEvents()

	neighbor.logNap(neighbor.shareChildren())
	ownNap := f.logNap(f.shareChildren())

	assert.Equal(t, &ownNap.SessionID, waitForHint(t, socket, model.HintEntries).SessionID)
}

func TestSocketNeverEchoesTheToken(t *testing.T) {
	assert.Equal(t, "backsoon", startFamily(t).subscribeToEvents().Subprotocol())
}

func TestSocketNeedsAValidToken(t *testing.T) {
	f := startFamily(t)
	f.parent.Post("/auth/logout", nil).RequireStatus(http.StatusNoContent)

	for _, subprotocols := range [][]string{nil, {"backsoon"}, {"backsoon", "forged"}, {"backsoon", f.parent.Token}} {
		_, status := f.dialEvents(subprotocols...)
		assert.Equal(t, http.StatusUnauthorized, status)
	}
}

func TestEventsRefusesAPlainRequest(t *testing.T) {
	f := startFamily(t)
	f.parent.Header.Set("Sec-WebSocket-Protocol", "backsoon, "+f.parent.Token)

	f.parent.Get("/v1/events").RequireError(http.StatusBadRequest, model.CodeInvalidRequest)
}

func TestSignOutClosesOnlyThatDevicesSocket(t *testing.T) {
	f := startFamily(t)
	otherDevice := f.connectTo(f.server)
	credentials := testserver.Object{"email": f.parent.Email, "password": f.parent.Password}
	otherDevice.parent.Token = testserver.Decode[contract.Authentication](f.parent.Post("/auth/login", credentials)).Token
	socket, otherSocket := f.connectTo(f.server.StartSecondInstance()).subscribeToEvents(), otherDevice.subscribeToEvents()

	f.parent.Post("/auth/logout", nil).RequireStatus(http.StatusNoContent)

	waitForClose(t, socket)
	otherDevice.createChild("Leo")
	waitForHint(t, otherSocket, model.HintGuide)
}

func TestShutdownClosesSockets(t *testing.T) {
	f := startFamily(t)
	socket := f.subscribeToEvents()

	f.server.Stop()

	waitForClose(t, socket)
}

func TestSocketPastTheAccountsLimitClosesTheOldest(t *testing.T) {
	f := startFamily(t)
	oldestSocket := f.subscribeToEvents()

	for range 200 {
		f.subscribeToEvents()
	}

	waitForClose(t, oldestSocket)
}

func TestPushRecoversFromALostListenerConnection(t *testing.T) {
	f := startFamily(t, testserver.WithOwnDatabase())
	socket := f.subscribeToEvents()

	_, err := f.server.Database.Exec(`
		SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND query = 'LISTEN hints'`)
	require.NoError(t, err)
	waitForClose(t, socket)

	socket = f.subscribeToEvents()
	f.createChild("Leo")
	waitForHint(t, socket, model.HintGuide)
}
