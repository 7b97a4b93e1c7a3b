package api

import (
	"github.com/oapi-codegen/nullable"

	"backsoon/server/internal/model"
)

// toOptional reads a field of a partial update that cannot be null.
func toOptional[T any](pointer *T) model.Optional[T] {
	return model.Optional[T]{IsSet: pointer != nil, Value: valueOrZero(pointer)}
}

// toOptionalPointer reads a field of a partial update that null clears.
func toOptionalPointer[T any](field nullable.Nullable[T]) model.Optional[*T] {
	return model.Optional[*T]{IsSet: field.IsSpecified(), Value: fromNullable(field)}
}

// mapNullable encodes nil as null, and converts any other value.
func mapNullable[From, To any](pointer *From, convert func(From) To) nullable.Nullable[To] {
	if pointer == nil {
		return nullable.NewNullNullable[To]()
	}
	return nullable.NewNullableWithValue(convert(*pointer))
}
