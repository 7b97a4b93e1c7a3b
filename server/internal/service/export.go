package service

import (
	"context"
	"errors"

	"github.com/google/uuid"

	"backsoon/server/internal/model"
)

// AccountExport is everything that an account stores, apart from password and PIN hashes.
type AccountExport struct {
	Guide   model.Guide
	Sharing SharingHistory
	Photos  []ExportedPhoto
}

// ExportedPhoto is one child's JPEG.
type ExportedPhoto struct {
	ChildID uuid.UUID
	Content []byte
}

// ExportAccount fails while the object store is down, so that nobody keeps a
// partial copy and then deletes the account.
func (s *Service) ExportAccount(ctx context.Context, userID uuid.UUID) (export AccountExport, err error) {
	if export.Guide, err = s.GetGuide(ctx, userID); err != nil {
		return export, err
	}
	if export.Sharing, err = s.LoadSharingHistory(ctx, userID); err != nil {
		return export, err
	}
	for _, child := range export.Guide.Children {
		if child.PhotoID == nil {
			continue
		}
		content, err := s.ReadPhoto(ctx, *child.PhotoID)
		if errors.Is(err, model.ErrNotFound) {
			continue // Replaced a moment ago, or missing from a restored bucket.
		}
		if err != nil {
			return export, err
		}
		export.Photos = append(export.Photos, ExportedPhoto{ChildID: child.ID, Content: content})
	}
	return export, nil
}
