package api

import (
	"github.com/oapi-codegen/nullable"

	"backsoon/server/internal/model"
)

// valueOrZero reads an optional field, for which omitted means empty.
func valueOrZero[T any](pointer *T) (value T) {
	setIfPresent(&value, pointer)
	return value
}

// setIfPresent reads an optional field, for which omitted means unchanged.
func setIfPresent[T any](destination, source *T) {
	if source != nil {
		*destination = *source
	}
}

// fromNullable returns nil for a field that is null or omitted.
func fromNullable[T any](field nullable.Nullable[T]) *T {
	if !field.IsSpecified() || field.IsNull() {
		return nil
	}
	return new(field.MustGet())
}

// toOptional reads a field of a partial update that cannot be null.
func toOptional[T any](pointer *T) model.Optional[T] {
	return model.Optional[T]{IsSet: pointer != nil, Value: valueOrZero(pointer)}
}

// toOptionalPointer reads a field of a partial update that null clears.
func toOptionalPointer[T any](field nullable.Nullable[T]) model.Optional[*T] {
	return model.Optional[*T]{IsSet: field.IsSpecified(), Value: fromNullable(field)}
}

// toNullable encodes nil as null.
func toNullable[T any](pointer *T) nullable.Nullable[T] {
	if pointer == nil {
		return nullable.NewNullNullable[T]()
	}
	return nullable.NewNullableWithValue(*pointer)
}

// toNullableText encodes empty text as null.
func toNullableText[T ~string](text T) nullable.Nullable[T] {
	if text == "" {
		return nullable.NewNullNullable[T]()
	}
	return nullable.NewNullableWithValue(text)
}

// mapNullable encodes nil as null, and converts any other value.
func mapNullable[From, To any](pointer *From, convert func(From) To) nullable.Nullable[To] {
	if pointer == nil {
		return nullable.NewNullNullable[To]()
	}
	return nullable.NewNullableWithValue(convert(*pointer))
}

// mapSlice never returns nil, so that an empty list is encoded as [].
func mapSlice[From, To any](items []From, convert func(From) To) []To {
	converted := make([]To, len(items))
	for index, item := range items {
		converted[index] = convert(item)
	}
	return converted
}
