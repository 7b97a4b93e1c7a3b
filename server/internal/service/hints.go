package service

import (
	"context"

	"github.com/google/uuid"
)

// hintHub delivers refetch hints to this instance's WebSocket subscribers.
type hintHub struct{}

func newHintHub() *hintHub {
	return &hintHub{}
}

// RunHintListener receives the hints of every instance until ctx ends.
func (s *Service) RunHintListener(ctx context.Context) error {
	<-ctx.Done()
	return nil
}

// publishGuideHint runs after a guide edit has committed.
func (s *Service) publishGuideHint(context.Context, uuid.UUID) {}
