package service

import (
	"context"

	"github.com/google/uuid"

	"backsoon/server/internal/storage"
)

// syncLinksWithGuide runs inside a guide edit's transaction, after the write, with the user locked.
func (s *Service) syncLinksWithGuide(context.Context, *storage.Store, uuid.UUID) error {
	return nil
}
