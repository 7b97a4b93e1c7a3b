package service

import (
	"context"
	"errors"
	"io"
	"time"

	"github.com/google/uuid"

	"backsoon/server/internal/model"
	"backsoon/server/internal/objectstore"
	"backsoon/server/internal/photo"
	"backsoon/server/internal/storage"
)

// photoUploadTimeout is far longer than any request, so cleanup never takes an upload in progress.
const photoUploadTimeout = time.Hour

// ReplaceChildPhoto stores upload as the child's photo. On failure the old photo stays.
func (s *Service) ReplaceChildPhoto(ctx context.Context, userID, childID uuid.UUID, upload *io.SectionReader) (model.Child, error) {
	if _, err := storage.NewRecords[model.Child](s.store).Get(ctx, userID, childID); err != nil {
		return model.Child{}, err
	}
	content, err := photo.Reencode(ctx, upload)
	if err != nil {
		return model.Child{}, err
	}

	// The row comes before the object, so that a crash leaves no object that nothing knows of.
	photoID := uuid.New()
	if err := s.store.ReservePhoto(ctx, photoID, s.clock.Now().Add(photoUploadTimeout)); err != nil {
		return model.Child{}, err
	}
	if err := s.objects.Put(ctx, getPhotoObjectKey(photoID), photo.ContentType, content); err != nil {
		return model.Child{}, errors.Join(model.ErrUnavailable, err)
	}
	return s.setChildPhoto(ctx, userID, childID, &photoID)
}

// DeleteChildPhoto removes the child's photo, if there is one.
func (s *Service) DeleteChildPhoto(ctx context.Context, userID, childID uuid.UUID) (model.Child, error) {
	return s.setChildPhoto(ctx, userID, childID, nil)
}

// GetChildPhoto returns the JPEG of one of the user's children.
func (s *Service) GetChildPhoto(ctx context.Context, userID, childID uuid.UUID) ([]byte, error) {
	child, err := storage.NewRecords[model.Child](s.store).Get(ctx, userID, childID)
	if err != nil {
		return nil, err
	}
	if child.PhotoID == nil {
		return nil, model.ErrNotFound
	}
	return s.ReadPhoto(ctx, *child.PhotoID)
}

// ReadPhoto returns a JPEG. photoID must come from a record that the caller may see.
func (s *Service) ReadPhoto(ctx context.Context, photoID uuid.UUID) ([]byte, error) {
	content, err := s.objects.Get(ctx, getPhotoObjectKey(photoID))
	if errors.Is(err, objectstore.ErrNotFound) {
		return nil, model.ErrNotFound
	}
	if err != nil {
		return nil, errors.Join(model.ErrUnavailable, err)
	}
	return content, nil
}

func (s *Service) setChildPhoto(ctx context.Context, userID, childID uuid.UUID, photoID *uuid.UUID) (child model.Child, err error) {
	err = s.editGuide(ctx, userID, func(tx *storage.Store) error {
		if child, err = storage.NewRecords[model.Child](tx).Get(ctx, userID, childID); err != nil {
			return err
		}
		if child.PhotoID != nil {
			if err := tx.DetachPhoto(ctx, *child.PhotoID); err != nil {
				return err
			}
		}
		child.PhotoID = photoID
		if photoID == nil {
			return nil
		}
		return tx.AttachPhoto(ctx, *photoID, childID)
	})
	if err == nil {
		s.deleteOrphanedPhotos(ctx)
	}
	return child, err
}

func getPhotoObjectKey(photoID uuid.UUID) string {
	return "photos/" + photoID.String() + ".jpg"
}
