package storage

import (
	"context"
	"strings"

	"gorm.io/gorm/clause"

	"backsoon/server/internal/model"
)

// parameters holds the values of a statement's @names.
type parameters = map[string]any

// convertAll converts between rows and model values, and stops at the first error.
func convertAll[From, To any](values []From, convert func(From) (To, error)) ([]To, error) {
	converted := make([]To, len(values))
	for index, value := range values {
		var err error
		if converted[index], err = convert(value); err != nil {
			return nil, err
		}
	}
	return converted, nil
}

// getFirst turns the result of a query for one row into that row, or model.ErrNotFound.
func getFirst[T any](values []T, err error) (first T, _ error) {
	if err != nil {
		return first, err
	}
	if len(values) == 0 {
		return first, model.ErrNotFound
	}
	return values[0], nil
}

// upsertAll writes values in one statement. It replaces rows by id alone, so each
// value must have been locked for its user or have an id that the server made.
func upsertAll[Value, Row any](ctx context.Context, store *Store, values []Value, encode func(Value) (Row, error)) error {
	rows, err := convertAll(values, encode)
	if err != nil || len(rows) == 0 {
		return err
	}
	return store.db.WithContext(ctx).Clauses(clause.OnConflict{UpdateAll: true}).Create(&rows).Error
}

// formatColumns returns a select list such as "s.id AS session_id, s.revision AS session_revision".
func formatColumns(tableAlias, prefix string, columns []string) string {
	expressions := make([]string, len(columns))
	for index, column := range columns {
		expressions[index] = tableAlias + "." + column + " AS " + prefix + column
	}
	return strings.Join(expressions, ", ")
}

// translateIDInUse answers an id that is already taken like any other attempt
// to reach a row that is not the caller's.
func translateIDInUse(err error) error {
	if isUniqueViolation(err) {
		return model.ErrNotFound
	}
	return err
}
