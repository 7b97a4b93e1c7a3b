package storage

import (
	"cmp"
	"context"

	"github.com/google/uuid"

	"backsoon/server/internal/model"
)

// LoadGuide returns all of the user's records from one query, and so from one moment.
func (s *Store) LoadGuide(ctx context.Context, userID uuid.UUID) (guide model.Guide, err error) {
	rows, err := findRecordRows(s.selectRecordRows(ctx, userID))
	if err != nil {
		return guide, err
	}
	err = cmp.Or(
		decodeSingleton(s, rows, &guide.Profile),
		decodeSingleton(s, rows, &guide.Household),
		decodeSingleton(s, rows, &guide.SafetyInfo),
		decodeCollection(s, rows, &guide.Children),
		decodeCollection(s, rows, &guide.Pets),
		decodeCollection(s, rows, &guide.EmergencyContacts),
		decodeCollection(s, rows, &guide.MedicalFacilities),
		decodeCollection(s, rows, &guide.Activities),
		decodeCollection(s, rows, &guide.Sitters),
	)
	return guide, err
}

func decodeSingleton[T any, P model.RecordPointer[T]](store *Store, rows []recordRow, destination *T) (err error) {
	*destination, err = NewRecords[T, P](store).decodeFirst(rows)
	return err
}

func decodeCollection[T any, P model.RecordPointer[T]](store *Store, rows []recordRow, destination *[]T) (err error) {
	*destination, err = NewRecords[T, P](store).decodeAll(rows)
	return err
}
