package service

import (
	"context"
	"sync"
	"time"

	"github.com/google/uuid"

	"backsoon/server/internal/model"
)

const (
	// Under load, the hints of this period share one NOTIFY.
	hintBatchInterval = 20 * time.Millisecond
	hintNotifyTimeout = 5 * time.Second
	// SubscribeToHints waits this long for a listener that is still connecting.
	hintSubscribeTimeout   = 3 * time.Second
	listenerReconnectDelay = time.Second
)

// RunHintListener exchanges hints with every instance until ctx ends, and then closes all subscriptions.
func (s *Service) RunHintListener(ctx context.Context) error {
	var sender sync.WaitGroup
	defer sender.Wait()
	sender.Go(func() { s.sendHints(ctx) })

	for ctx.Err() == nil {
		err := s.store.ListenForHints(ctx, s.hints.open, s.hints.deliver)
		// Subscribers may miss a hint or a revocation now. They reconnect, authenticate and refetch.
		s.hints.close()
		if ctx.Err() == nil {
			s.logger.WarnContext(ctx, "hint listener disconnected", "error", err)
		}
		waitForDuration(ctx, listenerReconnectDelay)
	}
	return nil
}

// SubscribeToHints returns the hints for the user behind token. The subscription
// closes when the token is revoked. The caller must call its Close.
func (s *Service) SubscribeToHints(ctx context.Context, token string) (*HintSubscription, error) {
	authSessionID, err := s.ParseToken(token)
	if err != nil {
		return nil, err
	}
	principal, err := s.Authenticate(ctx, authSessionID)
	if err != nil {
		return nil, err
	}
	subscribeContext, cancel := context.WithTimeout(ctx, hintSubscribeTimeout)
	defer cancel()
	subscription, err := s.hints.subscribe(subscribeContext, principal)
	if err != nil {
		return nil, err
	}
	// A revocation between the first check and the subscription was delivered to no one.
	if _, err := s.Authenticate(ctx, authSessionID); err != nil {
		subscription.Close()
		return nil, err
	}
	return subscription, nil
}

// publishHints runs after a commit, and never blocks.
func (s *Service) publishHints(userID uuid.UUID, topics ...model.HintTopic) {
	for _, topic := range topics {
		s.hints.enqueue(model.Hint{UserID: userID, Topic: topic})
	}
}

func (s *Service) publishEntryHint(entry model.LogEntry) {
	s.hints.enqueue(model.Hint{UserID: entry.UserID, Topic: model.HintEntries, SessionID: entry.SessionID})
}

// sendHints keeps NOTIFY off the request path. A hint that fails is dropped, since the app also polls.
func (s *Service) sendHints(ctx context.Context) {
	for {
		select {
		case <-ctx.Done():
			return
		case firstHint := <-s.hints.outgoing:
			hints := []model.Hint{firstHint}
			for range len(s.hints.outgoing) {
				hints = append(hints, <-s.hints.outgoing)
			}
			notifyContext, cancel := context.WithTimeout(ctx, hintNotifyTimeout)
			err := s.store.NotifyHints(notifyContext, hints)
			cancel()
			if err != nil && ctx.Err() == nil {
				s.logger.WarnContext(ctx, "hints dropped", "hintCount", len(hints), "error", err)
			}
			waitForDuration(ctx, hintBatchInterval)
		}
	}
}
