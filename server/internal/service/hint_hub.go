package service

import (
	"context"
	"slices"
	"sync"

	"github.com/google/uuid"

	"backsoon/server/internal/model"
)

const (
	outgoingHintCapacity     = 4096
	subscriptionHintCapacity = 16
	// Past this count the oldest is closed, which is most likely a phone that lost its signal.
	maximumSubscriptionsPerUser = 200
)

// HintSubscription is one device's stream of hints.
type HintSubscription struct {
	hub           *hintHub
	userID        uuid.UUID
	authSessionID uuid.UUID
	hints         chan model.Hint
}

// GetHints returns a channel that is closed when the subscription ends.
func (s *HintSubscription) GetHints() <-chan model.Hint {
	return s.hints
}

// Close ends the subscription. It is safe to call more than once.
func (s *HintSubscription) Close() {
	s.hub.mutex.Lock()
	defer s.hub.mutex.Unlock()
	s.hub.closeSubscriptions(s.userID, func(other *HintSubscription) bool { return other == s })
}

// hintHub queues this instance's outgoing hints, and delivers incoming ones to its subscribers.
type hintHub struct {
	outgoing chan model.Hint

	mutex                 sync.Mutex
	subscriptionsByUserID map[uuid.UUID][]*HintSubscription
	isOpen                bool
	// opened is closed while isOpen, so that subscribe can wait for it.
	opened chan struct{}
}

func newHintHub() *hintHub {
	return &hintHub{
		outgoing:              make(chan model.Hint, outgoingHintCapacity),
		subscriptionsByUserID: map[uuid.UUID][]*HintSubscription{},
		opened:                make(chan struct{}),
	}
}

func (h *hintHub) enqueue(hint model.Hint) {
	sendOrDrop(h.outgoing, hint)
}

// open admits subscribers, once the listener is connected.
func (h *hintHub) open() {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.isOpen = true
	close(h.opened)
}

// close ends every subscription, and admits none until the next open.
func (h *hintHub) close() {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if h.isOpen {
		h.isOpen, h.opened = false, make(chan struct{})
	}
	for userID := range h.subscriptionsByUserID {
		h.closeSubscriptions(userID, func(*HintSubscription) bool { return true })
	}
}

// subscribe returns model.ErrUnavailable if the hub does not open before ctx ends.
func (h *hintHub) subscribe(ctx context.Context, principal model.Principal) (*HintSubscription, error) {
	h.mutex.Lock()
	opened := h.opened
	h.mutex.Unlock()
	select {
	case <-opened:
	case <-ctx.Done():
	}

	h.mutex.Lock()
	defer h.mutex.Unlock()
	if !h.isOpen {
		return nil, model.ErrUnavailable
	}
	userID := principal.User.ID
	if existing := h.subscriptionsByUserID[userID]; len(existing) >= maximumSubscriptionsPerUser {
		oldest := existing[0]
		h.closeSubscriptions(userID, func(other *HintSubscription) bool { return other == oldest })
	}
	subscription := &HintSubscription{
		hub: h, userID: userID, authSessionID: principal.AuthSessionID,
		hints: make(chan model.Hint, subscriptionHintCapacity),
	}
	h.subscriptionsByUserID[userID] = append(h.subscriptionsByUserID[userID], subscription)
	return subscription, nil
}

func (h *hintHub) deliver(hint model.Hint) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if hint.RevokedAuthSessionID != uuid.Nil {
		h.closeSubscriptions(hint.UserID, func(subscription *HintSubscription) bool {
			return subscription.authSessionID == hint.RevokedAuthSessionID
		})
		return
	}
	for _, subscription := range h.subscriptionsByUserID[hint.UserID] {
		sendOrDrop(subscription.hints, hint)
	}
}

// closeSubscriptions ends the user's subscriptions that match. The caller holds the mutex.
func (h *hintHub) closeSubscriptions(userID uuid.UUID, matches func(*HintSubscription) bool) {
	for _, subscription := range h.subscriptionsByUserID[userID] {
		if matches(subscription) {
			close(subscription.hints)
		}
	}
	h.subscriptionsByUserID[userID] = slices.DeleteFunc(h.subscriptionsByUserID[userID], matches)
	if len(h.subscriptionsByUserID[userID]) == 0 {
		delete(h.subscriptionsByUserID, userID)
	}
}

// sendOrDrop never waits for a slow receiver. The app's polling makes up for a dropped hint.
func sendOrDrop(destination chan<- model.Hint, hint model.Hint) {
	select {
	case destination <- hint:
	default:
	}
}
