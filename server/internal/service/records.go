package service

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"backsoon/server/internal/model"
	"backsoon/server/internal/storage"
)

var errTooManyRecords = model.NewError(model.CodeLimitExceeded,
	fmt.Sprintf("This list is full. It holds at most %d entries, so delete one first.", model.MaximumRecordCount))

// Records runs the use cases that all resources of the guide share.
type Records[T any, P model.RecordPointer[T]] struct {
	service *Service
}

// RecordChange is a client's write to one record.
type RecordChange[T any] struct {
	// BaseVersion is the version that the client edited. Nil replaces any version.
	BaseVersion *int
	// Apply sets the client's fields on the stored record, or on an empty one.
	Apply func(record *T) error
}

// NewRecords returns the use cases of the resource T.
func NewRecords[T any, P model.RecordPointer[T]](service *Service) Records[T, P] {
	return Records[T, P]{service: service}
}

// List returns the user's records in display order.
func (r Records[T, P]) List(ctx context.Context, userID uuid.UUID) ([]T, error) {
	return storage.NewRecords[T, P](r.service.store).List(ctx, userID)
}

// Get returns one record of a collection.
func (r Records[T, P]) Get(ctx context.Context, userID, id uuid.UUID) (T, error) {
	return storage.NewRecords[T, P](r.service.store).Get(ctx, userID, id)
}

// GetSingleton returns the user's only record of the resource.
func (r Records[T, P]) GetSingleton(ctx context.Context, userID uuid.UUID) (T, error) {
	return storage.NewRecords[T, P](r.service.store).GetSingleton(ctx, userID)
}

// Create adds a record, generating its id if id is uuid.Nil. A repeat of an id
// returns the stored record unchanged, or model.ErrNotFound once it is deleted.
func (r Records[T, P]) Create(ctx context.Context, userID, id uuid.UUID, change RecordChange[T]) (record T, err error) {
	if id == uuid.Nil {
		id = uuid.New()
	}
	err = r.service.editGuide(ctx, userID, func(tx *storage.Store) error {
		records := storage.NewRecords[T, P](tx)
		if record, err = records.Get(ctx, userID, id); !model.HasErrorCode(err, model.CodeNotFound) {
			return err
		}
		if err := checkCanCreate(ctx, records, userID, id); err != nil {
			return err
		}
		if err := r.applyChange(change, &record); err != nil {
			return err
		}
		*P(&record).GetMetadata() = model.NewRecordMetadata(id, r.service.clock.Now())
		return tx.CreateRecord(ctx, userID, P(&record))
	})
	return record, err
}

// Update replaces a record. A stale change gives a version conflict that carries the stored record.
func (r Records[T, P]) Update(ctx context.Context, userID, id uuid.UUID, change RecordChange[T]) (record T, err error) {
	err = r.service.editGuide(ctx, userID, func(tx *storage.Store) error {
		if record, err = storage.NewRecords[T, P](tx).Get(ctx, userID, id); err != nil {
			return err
		}
		metadata := P(&record).GetMetadata()
		if change.BaseVersion != nil && *change.BaseVersion != metadata.Version {
			return &model.Error{Code: model.CodeVersionConflict, Message: "This was changed on another device.", Current: P(&record)}
		}
		if err := r.applyChange(change, &record); err != nil {
			return err
		}
		metadata.Version++
		metadata.UpdatedAt = r.service.clock.Now()
		return tx.UpdateRecord(ctx, userID, P(&record))
	})
	return record, err
}

// UpdateSingleton replaces the user's only record of the resource.
func (r Records[T, P]) UpdateSingleton(ctx context.Context, userID uuid.UUID, change RecordChange[T]) (T, error) {
	record, err := r.GetSingleton(ctx, userID)
	if err != nil {
		return record, err
	}
	return r.Update(ctx, userID, P(&record).GetMetadata().ID, change)
}

// Delete removes a record and its photo. A repeat succeeds.
func (r Records[T, P]) Delete(ctx context.Context, userID, id uuid.UUID) error {
	var record T
	err := r.service.editGuide(ctx, userID, func(tx *storage.Store) error {
		records := storage.NewRecords[T, P](tx)
		wasDeleted, err := records.WasDeleted(ctx, userID, id)
		if err != nil || wasDeleted {
			return err
		}
		if record, err = records.Get(ctx, userID, id); err != nil {
			return err
		}
		return records.Delete(ctx, userID, id)
	})
	if err == nil && P(&record).GetMetadata().PhotoID != nil {
		r.service.deleteOrphanedPhotos(ctx)
	}
	return err
}

func (r Records[T, P]) applyChange(change RecordChange[T], record *T) error {
	if err := change.Apply(record); err != nil {
		return err
	}
	return P(record).Normalize(r.service.clock.Now())
}

func checkCanCreate[T any, P model.RecordPointer[T]](ctx context.Context, records storage.Records[T, P], userID, id uuid.UUID) error {
	wasDeleted, err := records.WasDeleted(ctx, userID, id)
	if err != nil {
		return err
	}
	if wasDeleted {
		return model.ErrNotFound
	}
	recordCount, err := records.Count(ctx, userID)
	if err == nil && recordCount >= model.MaximumRecordCount {
		return errTooManyRecords
	}
	return err
}
