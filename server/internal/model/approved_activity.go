package model

import "time"

// ApprovedActivity is an outing that the parent allows.
type ApprovedActivity struct {
	RecordMetadata
	Title string `json:"title"`
	Notes string `json:"notes"`
}

// GetRecordKind implements Record.
func (*ApprovedActivity) GetRecordKind() RecordKind { return "approved_activity" }

// Normalize implements Record.
func (a *ApprovedActivity) Normalize(time.Time) error {
	problems := FieldErrors{}
	problems.CheckRequired("title", a.Title)
	return problems.ToError()
}
