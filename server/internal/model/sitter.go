package model

import "time"

// Sitter is a caregiver on the parent's list.
type Sitter struct {
	RecordMetadata
	Name                 string `json:"name"`
	Phone                string `json:"phone"`
	Relationship         string `json:"relationship"`
	Notes                string `json:"notes"`
	HourlyRateMinorUnits *int64 `json:"hourlyRateMinorUnits"`
}

// GetRecordKind implements Record.
func (*Sitter) GetRecordKind() RecordKind { return "sitter" }

// SetHourlyRate stores amount, given in major units, or clears the rate if amount is nil.
func (s *Sitter) SetHourlyRate(amount *float64) error {
	if amount == nil {
		s.HourlyRateMinorUnits = nil
		return nil
	}
	minorUnits, isExact := ConvertToMinorUnits(*amount)
	if !isExact {
		return NewFieldError("hourlyRate", "Use at most two decimals, such as 18.50.")
	}
	s.HourlyRateMinorUnits = &minorUnits
	return nil
}

// Normalize implements Record.
func (s *Sitter) Normalize(time.Time) error {
	problems := FieldErrors{}
	problems.CheckRequired("name", s.Name)
	problems.CheckPhone("phone", s.Phone)
	return problems.ToError()
}
