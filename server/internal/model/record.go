package model

import (
	"cmp"
	"slices"
	"time"

	"github.com/google/uuid"
)

// MaximumRecordCount is the most records that one account keeps in one collection.
const MaximumRecordCount = 200

// RecordKind names a resource in storage.
type RecordKind string

// Record is what a resource supplies to the shared storage, service and handlers.
// Records are stored as JSON, so renaming a JSON field needs a data migration.
type Record interface {
	GetMetadata() *RecordMetadata
	GetRecordKind() RecordKind
	// GetSortOrder orders a collection; creation order breaks ties.
	GetSortOrder() int
	// Normalize applies the rules that openapi.yaml cannot express, and returns
	// an Error that names each invalid field.
	Normalize(now time.Time) error
}

// RecordPointer lets generic code allocate a T and use it as a Record.
type RecordPointer[T any] interface {
	*T
	Record
}

// RecordMetadata holds the fields that the server maintains for every record.
type RecordMetadata struct {
	ID        uuid.UUID  `json:"id,omitzero"`
	Version   int        `json:"version,omitzero"`
	PhotoID   *uuid.UUID `json:"photoId,omitzero"`
	CreatedAt time.Time  `json:"createdAt,omitzero"`
	UpdatedAt time.Time  `json:"updatedAt,omitzero"`
}

// NewRecordMetadata returns the metadata of a record created at now.
func NewRecordMetadata(id uuid.UUID, now time.Time) RecordMetadata {
	return RecordMetadata{ID: id, Version: 1, CreatedAt: now, UpdatedAt: now}
}

// GetMetadata implements Record.
func (m *RecordMetadata) GetMetadata() *RecordMetadata { return m }

// GetSortOrder implements Record for collections that are listed by creation.
func (m *RecordMetadata) GetSortOrder() int { return 0 }

// SortRecords puts records, given in creation order, into display order.
func SortRecords[T any, P RecordPointer[T]](records []T) {
	slices.SortStableFunc(records, func(first, second T) int {
		return cmp.Compare(P(&first).GetSortOrder(), P(&second).GetSortOrder())
	})
}
