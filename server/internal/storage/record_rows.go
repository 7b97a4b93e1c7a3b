package storage

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"backsoon/server/internal/model"
)

type recordRow struct {
	ID               uuid.UUID
	UserID           uuid.UUID
	Kind             model.RecordKind
	Version          int
	EncryptedContent []byte
	PhotoID          *uuid.UUID `gorm:"->"`
	CreatedAt        time.Time
	UpdatedAt        time.Time
}

func (recordRow) TableName() string { return "records" }

// CreateRecord inserts record. An id in use gives model.ErrNotFound.
func (s *Store) CreateRecord(ctx context.Context, userID uuid.UUID, record model.Record) error {
	row, err := s.encodeRecordRow(userID, record)
	if err != nil {
		return err
	}
	return translateIDInUse(s.db.WithContext(ctx).Create(&row).Error)
}

// UpdateRecord replaces the stored content and version with those of record.
func (s *Store) UpdateRecord(ctx context.Context, userID uuid.UUID, record model.Record) error {
	row, err := s.encodeRecordRow(userID, record)
	if err != nil {
		return err
	}
	return s.db.WithContext(ctx).Model(&recordRow{}).Where("id = ? AND user_id = ?", row.ID, userID).
		Updates(map[string]any{
			"version": row.Version, "encrypted_content": row.EncryptedContent, "updated_at": row.UpdatedAt,
		}).Error
}

func (s *Store) selectRecordRows(ctx context.Context, userID uuid.UUID) *gorm.DB {
	return s.db.WithContext(ctx).
		Select("records.id, kind, version, encrypted_content, created_at, updated_at, photos.id AS photo_id").
		Joins("LEFT JOIN photos ON photos.record_id = records.id").
		Where("user_id = ?", userID).
		Order("creation_order")
}

func findRecordRows(query *gorm.DB) (rows []recordRow, err error) {
	err = query.Find(&rows).Error
	return rows, err
}

func (s *Store) encodeRecordRow(userID uuid.UUID, record model.Record) (recordRow, error) {
	metadata := record.GetMetadata()
	encryptedContent, err := s.encryptJSON(metadata.ID, record)
	return recordRow{
		ID:               metadata.ID,
		UserID:           userID,
		Kind:             record.GetRecordKind(),
		Version:          metadata.Version,
		EncryptedContent: encryptedContent,
		CreatedAt:        metadata.CreatedAt,
		UpdatedAt:        metadata.UpdatedAt,
	}, err
}

// decodeRecordRow fills record. Its metadata comes from the columns, never from the document.
func (s *Store) decodeRecordRow(row recordRow, record model.Record) error {
	if err := s.decryptJSON(row.ID, row.EncryptedContent, record); err != nil {
		return err
	}
	*record.GetMetadata() = model.RecordMetadata{
		ID: row.ID, Version: row.Version, PhotoID: row.PhotoID, CreatedAt: row.CreatedAt, UpdatedAt: row.UpdatedAt,
	}
	return nil
}
