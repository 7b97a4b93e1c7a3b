package storage

import (
	"context"

	"github.com/google/uuid"

	"backsoon/server/internal/model"
)

// Records reads and deletes the records of one resource.
type Records[T any, P model.RecordPointer[T]] struct {
	store *Store
	kind  model.RecordKind
}

// NewRecords returns the resource T's view of store, as in NewRecords[model.Child](tx).
func NewRecords[T any, P model.RecordPointer[T]](store *Store) Records[T, P] {
	return Records[T, P]{store: store, kind: P(new(T)).GetRecordKind()}
}

// List returns the user's records in display order.
func (r Records[T, P]) List(ctx context.Context, userID uuid.UUID) ([]T, error) {
	rows, err := findRecordRows(r.store.selectRecordRows(ctx, userID).Where("kind = ?", r.kind))
	if err != nil {
		return nil, err
	}
	return r.decodeAll(rows)
}

// Get returns the user's record with id, or model.ErrNotFound.
func (r Records[T, P]) Get(ctx context.Context, userID, id uuid.UUID) (record T, err error) {
	rows, err := findRecordRows(r.store.selectRecordRows(ctx, userID).Where("records.id = ?", id))
	if err != nil {
		return record, err
	}
	return r.decodeFirst(rows)
}

// GetSingleton returns the user's only record of the resource.
func (r Records[T, P]) GetSingleton(ctx context.Context, userID uuid.UUID) (record T, err error) {
	rows, err := findRecordRows(r.store.selectRecordRows(ctx, userID).Where("kind = ?", r.kind))
	if err != nil {
		return record, err
	}
	return r.decodeFirst(rows)
}

// Count returns how many records the user has.
func (r Records[T, P]) Count(ctx context.Context, userID uuid.UUID) (recordCount int64, err error) {
	err = r.store.db.WithContext(ctx).Model(&recordRow{}).
		Where("user_id = ? AND kind = ?", userID, r.kind).Count(&recordCount).Error
	return recordCount, err
}

// Delete replaces the user's record with a tombstone.
func (r Records[T, P]) Delete(ctx context.Context, userID, id uuid.UUID) error {
	return r.store.db.WithContext(ctx).Exec(`
		WITH deleted AS (DELETE FROM records WHERE id = ? AND user_id = ? AND kind = ? RETURNING user_id, id, kind)
		INSERT INTO deleted_records (user_id, id, kind) SELECT * FROM deleted
		ON CONFLICT DO NOTHING`, id, userID, r.kind).Error
}

// WasDeleted reports whether the user once had, and deleted, a record with id.
func (r Records[T, P]) WasDeleted(ctx context.Context, userID, id uuid.UUID) (bool, error) {
	var tombstoneCount int64
	err := r.store.db.WithContext(ctx).Table("deleted_records").
		Where("user_id = ? AND id = ? AND kind = ?", userID, id, r.kind).Count(&tombstoneCount).Error
	return tombstoneCount > 0, err
}

// decodeAll decodes the rows that belong to the resource, and skips the others.
func (r Records[T, P]) decodeAll(rows []recordRow) ([]T, error) {
	records := []T{}
	for _, row := range rows {
		if row.Kind != r.kind {
			continue
		}
		var record T
		if err := r.store.decodeRecordRow(row, P(&record)); err != nil {
			return nil, err
		}
		records = append(records, record)
	}
	model.SortRecords[T, P](records)
	return records, nil
}

func (r Records[T, P]) decodeFirst(rows []recordRow) (T, error) {
	return getFirst(r.decodeAll(rows))
}
