package model

import "time"

// FacilityKind tells a hospital from an urgent-care clinic.
type FacilityKind string

// The facility kinds.
const (
	FacilityHospital   FacilityKind = "hospital"
	FacilityUrgentCare FacilityKind = "urgentCare"
)

// MedicalFacility is the nearest hospital or urgent care.
type MedicalFacility struct {
	RecordMetadata
	Kind    FacilityKind `json:"kind"`
	Name    string       `json:"name"`
	Address string       `json:"address"`
	Phone   string       `json:"phone"`
}

// GetRecordKind implements Record.
func (*MedicalFacility) GetRecordKind() RecordKind { return "medical_facility" }

// Normalize implements Record.
func (m *MedicalFacility) Normalize(time.Time) error {
	problems := FieldErrors{}
	problems.CheckRequired("name", m.Name)
	problems.CheckPhone("phone", m.Phone)
	return problems.ToError()
}
