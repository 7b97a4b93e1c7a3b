package model

// FieldErrors collects one message for each invalid field of an input.
type FieldErrors map[string]string

// Add records message unless field already has one.
func (f FieldErrors) Add(field, message string) {
	if _, exists := f[field]; !exists {
		f[field] = message
	}
}

// ToError returns nil when every field is valid.
func (f FieldErrors) ToError() error {
	if len(f) > 1 {
		return &Error{Code: CodeInvalidRequest, Message: "Some details need another look.", Fields: f}
	}
	for field, message := range f {
		return NewFieldError(field, message)
	}
	return nil
}
