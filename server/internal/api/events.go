package api

import (
	"net/http"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/labstack/echo/v5"

	"backsoon/server/internal/api/contract"
	"backsoon/server/internal/model"
	"backsoon/server/internal/service"
)

const (
	eventsSubprotocol  = "backsoon"
	socketPingInterval = 25 * time.Second
	socketPongTimeout  = 60 * time.Second
	socketWriteTimeout = 10 * time.Second
	// A hint has under 100 bytes, and a client sends only control frames.
	socketBufferByteCount = 256
)

var errNotWebSocket = model.NewError(model.CodeInvalidRequest, "This address takes only WebSocket connections.")

var eventsUpgrader = websocket.Upgrader{
	HandshakeTimeout: socketWriteTimeout,
	ReadBufferSize:   socketBufferByteCount,
	WriteBufferSize:  socketBufferByteCount,
	WriteBufferPool:  &sync.Pool{},
	Subprotocols:     []string{eventsSubprotocol},
	// The credential is a bearer token and no cookie, so another origin gains nothing.
	CheckOrigin: func(*http.Request) bool { return true },
	// The handler returns the error, so that it is written like any other.
	Error: func(http.ResponseWriter, *http.Request, int, error) {},
}

// subscribeToEvents takes the token as a subprotocol, since a browser's WebSocket
// cannot set headers and a URL would put the token in proxy logs.
func (h *handlers) subscribeToEvents(c *echo.Context) error {
	subprotocols := websocket.Subprotocols(c.Request())
	if len(subprotocols) != 2 || subprotocols[0] != eventsSubprotocol {
		return model.ErrUnauthenticated
	}
	subscription, err := h.service.SubscribeToHints(c.Request().Context(), subprotocols[1])
	if err != nil {
		return err
	}
	socket, err := eventsUpgrader.Upgrade(c.Response(), c.Request(), nil)
	if err != nil {
		subscription.Close()
		return errNotWebSocket
	}
	// Returning frees the request's buffers and its grown stack, which would dominate a socket's memory.
	go readControlFrames(socket, subscription)
	go writeHints(socket, subscription)
	return nil
}

// readControlFrames ends the subscription when the client closes, sends data or stops answering pings.
func readControlFrames(socket *websocket.Conn, subscription *service.HintSubscription) {
	defer subscription.Close()
	extendDeadline := func(string) error { return socket.SetReadDeadline(time.Now().Add(socketPongTimeout)) }
	socket.SetPongHandler(extendDeadline)
	if extendDeadline("") == nil {
		// NextReader handles control frames itself, and returns only for data or an error.
		_, _, _ = socket.NextReader()
	}
}

// writeHints is the socket's only writer. It closes the socket when the subscription ends.
func writeHints(socket *websocket.Conn, subscription *service.HintSubscription) {
	defer socket.Close()
	pings := time.NewTicker(socketPingInterval)
	defer pings.Stop()

	for err := error(nil); err == nil; {
		select {
		case <-pings.C:
			err = writeControlFrame(socket, websocket.PingMessage, nil)
		case hint, isOpen := <-subscription.GetHints():
			if !isOpen {
				_ = writeControlFrame(socket, websocket.CloseMessage, websocket.FormatCloseMessage(websocket.CloseGoingAway, ""))
				return
			}
			err = writeHint(socket, hint)
		}
	}
}

func writeControlFrame(socket *websocket.Conn, messageType int, payload []byte) error {
	return socket.WriteControl(messageType, payload, time.Now().Add(socketWriteTimeout))
}

func writeHint(socket *websocket.Conn, hint model.Hint) error {
	message := contract.RefetchHint{Topic: contract.RefetchHintTopic(hint.Topic)}
	if hint.SessionID != uuid.Nil {
		message.SessionID = &hint.SessionID
	}
	if err := socket.SetWriteDeadline(time.Now().Add(socketWriteTimeout)); err != nil {
		return err
	}
	return socket.WriteJSON(message)
}
