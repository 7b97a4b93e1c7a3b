package model

import "time"

// Household holds the address, the codes and the house rules.
type Household struct {
	RecordMetadata
	Address       string `json:"address"`
	CrossStreets  string `json:"crossStreets"`
	WifiName      string `json:"wifiName"`
	WifiPassword  string `json:"wifiPassword"`
	AlarmCode     string `json:"alarmCode"`
	GateCode      string `json:"gateCode"`
	GarageCode    string `json:"garageCode"`
	HouseRules    string `json:"houseRules"`
	DoorLockNotes string `json:"doorLockNotes"`
}

// GetRecordKind implements Record.
func (*Household) GetRecordKind() RecordKind { return "household" }

// Normalize implements Record. Every field is free text.
func (*Household) Normalize(time.Time) error { return nil }
