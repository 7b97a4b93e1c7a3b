package model

import "time"

// SafetyInfo says how to leave the house and where its safety equipment is.
type SafetyInfo struct {
	RecordMetadata
	EvacuationMeetingPlace string `json:"evacuationMeetingPlace"`
	ExitRoutes             string `json:"exitRoutes"`
	FirstAidLocation       string `json:"firstAidLocation"`
	ExtinguisherLocation   string `json:"extinguisherLocation"`
	FlashlightLocation     string `json:"flashlightLocation"`
	WaterShutoff           string `json:"waterShutoff"`
	GasShutoff             string `json:"gasShutoff"`
}

// GetRecordKind implements Record.
func (*SafetyInfo) GetRecordKind() RecordKind { return "safety_info" }

// Normalize implements Record. Every field is free text.
func (*SafetyInfo) Normalize(time.Time) error { return nil }
