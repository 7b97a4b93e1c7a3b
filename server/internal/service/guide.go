package service

import (
	"context"
	"time"

	"github.com/google/uuid"

	"backsoon/server/internal/model"
	"backsoon/server/internal/storage"
)

// GetGuide returns every record of the user.
func (s *Service) GetGuide(ctx context.Context, userID uuid.UUID) (model.Guide, error) {
	return s.store.LoadGuide(ctx, userID)
}

// editGuide is the only way to change a guide. It holds the user's lock while edit
// runs and the links are rebuilt, so concurrent edits cannot leave a stale card.
func (s *Service) editGuide(ctx context.Context, userID uuid.UUID, edit func(tx *storage.Store) error) error {
	err := s.runWithUserLock(ctx, userID, func(tx *storage.Store, now time.Time) error {
		if err := edit(tx); err != nil {
			return err
		}
		return syncLinksWithGuide(ctx, tx, userID, now)
	})
	if err == nil {
		s.publishHints(userID, model.HintGuide)
	}
	return err
}

func (s *Service) createSingletons(ctx context.Context, tx *storage.Store, userID uuid.UUID) error {
	for _, record := range model.NewSingletons() {
		*record.GetMetadata() = model.NewRecordMetadata(uuid.New(), s.clock.Now())
		if err := tx.CreateRecord(ctx, userID, record); err != nil {
			return err
		}
	}
	return nil
}
