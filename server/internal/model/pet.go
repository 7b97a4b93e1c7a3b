package model

import (
	"fmt"
	"time"
)

// Pet holds one pet's routines, warnings and vet.
type Pet struct {
	RecordMetadata
	Name                  string    `json:"name"`
	Breed                 string    `json:"breed"`
	FeedingSchedule       string    `json:"feedingSchedule"`
	WalkSchedule          string    `json:"walkSchedule"`
	BehaviorWarnings      string    `json:"behaviorWarnings"`
	ChildInteractionRules string    `json:"childInteractionRules"`
	VetName               string    `json:"vetName"`
	VetPhone              string    `json:"vetPhone"`
	Vaccines              []Vaccine `json:"vaccines"`
}

// Vaccine is one row of a pet's vaccine records.
type Vaccine struct {
	Name string `json:"name"`
	// Date is YYYY-MM-DD, or empty.
	Date string `json:"date"`
}

// GetRecordKind implements Record.
func (*Pet) GetRecordKind() RecordKind { return "pet" }

// Normalize implements Record.
func (p *Pet) Normalize(time.Time) error {
	problems := FieldErrors{}
	problems.CheckRequired("name", p.Name)
	problems.CheckPhone("vetPhone", p.VetPhone)
	for index, vaccine := range p.Vaccines {
		problems.CheckRequired(fmt.Sprintf("vaccines.%d.name", index), vaccine.Name)
		problems.CheckDate(fmt.Sprintf("vaccines.%d.date", index), vaccine.Date)
	}
	return problems.ToError()
}
