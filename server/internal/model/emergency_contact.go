package model

import "time"

// EmergencyContact is someone to call when the parent does not answer.
type EmergencyContact struct {
	RecordMetadata
	Name         string `json:"name"`
	Phone        string `json:"phone"`
	Relationship string `json:"relationship"`
	Order        int    `json:"order"`
}

// GetRecordKind implements Record.
func (*EmergencyContact) GetRecordKind() RecordKind { return "emergency_contact" }

// GetSortOrder implements Record.
func (e *EmergencyContact) GetSortOrder() int { return e.Order }

// Normalize implements Record.
func (e *EmergencyContact) Normalize(time.Time) error {
	problems := FieldErrors{}
	problems.CheckRequired("name", e.Name)
	problems.checkRequiredDigits("phone", e.Phone, minimumPhoneDigitCount)
	return problems.ToError()
}
