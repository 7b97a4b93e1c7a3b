package storage

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"backsoon/server/internal/model"
)

type photoRow struct {
	ID             uuid.UUID
	RecordID       *uuid.UUID
	UploadDeadline *time.Time
}

func (photoRow) TableName() string { return "photos" }

// ReservePhoto notes an object before it is uploaded. Unless AttachPhoto follows,
// the photo becomes an orphan at uploadDeadline.
func (s *Store) ReservePhoto(ctx context.Context, photoID uuid.UUID, uploadDeadline time.Time) error {
	return s.db.WithContext(ctx).Create(&photoRow{ID: photoID, UploadDeadline: &uploadDeadline}).Error
}

// AttachPhoto gives a reserved photo to a record that has none, and that the caller
// has loaded for its owner in the same transaction.
func (s *Store) AttachPhoto(ctx context.Context, photoID, recordID uuid.UUID) error {
	result := s.selectPhoto(ctx, photoID).Updates(map[string]any{"record_id": recordID, "upload_deadline": nil})
	if result.Error == nil && result.RowsAffected == 0 {
		return model.ErrUnavailable // The upload outlasted its deadline.
	}
	return result.Error
}

// DetachPhoto makes a photo an orphan.
func (s *Store) DetachPhoto(ctx context.Context, photoID uuid.UUID) error {
	return s.selectPhoto(ctx, photoID).Update("record_id", nil).Error
}

// ListOrphanedPhotoIDs returns up to limit photos whose objects are due for deletion.
func (s *Store) ListOrphanedPhotoIDs(ctx context.Context, now time.Time, limit int) (photoIDs []uuid.UUID, err error) {
	err = s.db.WithContext(ctx).Model(&photoRow{}).
		Where("record_id IS NULL AND (upload_deadline IS NULL OR upload_deadline <= ?)", now).
		Limit(limit).Pluck("id", &photoIDs).Error
	return photoIDs, err
}

// DeletePhoto removes the row of a photo whose object is gone.
func (s *Store) DeletePhoto(ctx context.Context, photoID uuid.UUID) error {
	return s.selectPhoto(ctx, photoID).Delete(&photoRow{}).Error
}

func (s *Store) selectPhoto(ctx context.Context, photoID uuid.UUID) *gorm.DB {
	return s.db.WithContext(ctx).Model(&photoRow{}).Where("id = ?", photoID)
}
