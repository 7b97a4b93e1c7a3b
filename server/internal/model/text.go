package model

import (
	"fmt"
	"strings"
	"time"
	"unicode/utf8"
)

// Text limits, in Unicode code points.
const (
	MaximumNameLength    = 200
	MaximumLogTextLength = 500
)

// Messages that both the contract's validation and the rules here give.
const (
	RequiredMessage        = "Please fill this in."
	UnsupportedTextMessage = "This has a hidden character that can't be saved. Please type it again."
	InvalidDateMessage     = "Enter a real date, such as 2023-03-01."
)

// FormatTooLongMessage names the limit that a text exceeds.
func FormatTooLongMessage(maximumLength int) string {
	return fmt.Sprintf("Use at most %d characters.", maximumLength)
}

// IsBlank reports whether text is empty or all white space.
func IsBlank(text string) bool {
	return strings.TrimSpace(text) == ""
}

// IsNone reports whether text is the parent's answer "None", for a field that does not apply.
func IsNone(text string) bool {
	return strings.EqualFold(strings.TrimSpace(text), "None")
}

// IsStorableText reports whether PostgreSQL accepts text: valid UTF-8 without NUL.
func IsStorableText(text string) bool {
	return utf8.ValidString(text) && !strings.ContainsRune(text, 0)
}

// CheckRequired refuses blank text.
func (f FieldErrors) CheckRequired(field, text string) {
	if IsBlank(text) {
		f.Add(field, RequiredMessage)
	}
}

// CheckText refuses text that cannot be stored or has more than maximumLength code points.
func (f FieldErrors) CheckText(field, text string, maximumLength int) {
	if !IsStorableText(text) {
		f.Add(field, UnsupportedTextMessage)
	}
	if utf8.RuneCountInString(text) > maximumLength {
		f.Add(field, FormatTooLongMessage(maximumLength))
	}
}

// CheckDate refuses text that is neither empty nor a calendar date as YYYY-MM-DD.
func (f FieldErrors) CheckDate(field, text string) {
	if _, err := time.Parse(time.DateOnly, text); err != nil && text != "" {
		f.Add(field, InvalidDateMessage)
	}
}
