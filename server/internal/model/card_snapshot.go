package model

import (
	"crypto/sha256"
	"encoding/hex"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
)

// CardSnapshot is everything from the guide that one link may serve. Its types
// are the allow-list: a field added to a record stays private until it is added here.
// Snapshots are stored as JSON, so renaming a field needs a data migration.
type CardSnapshot struct {
	ParentName          string
	ParentPhone         string
	TimeZone            string
	EmergencyNumber     string
	PoisonControlNumber string
	Address             string
	CrossStreets        string
	CareAddress         string
	CareEpiPenLocation  string
	EmergencyContacts   []SharedContact
	Hospitals           []SharedFacility
	UrgentCareCenters   []SharedFacility
	Children            []SharedChild
	Pets                []SharedPet
	// Household and SafetyInfo are nil unless the link includes their section.
	Household  *SharedHousehold
	SafetyInfo *SharedSafetyInfo
	Activities []SharedActivity
}

// SharedContact is the part of an EmergencyContact that a card shows.
type SharedContact struct {
	Name         string
	Phone        string
	Relationship string
}

// SharedFacility is the part of a MedicalFacility that a card shows.
type SharedFacility struct {
	Name    string
	Address string
	Phone   string
}

// SharedChild is the part of a Child that a card shows.
type SharedChild struct {
	ID                  uuid.UUID
	PhotoID             *uuid.UUID
	Name                string
	BirthDate           string
	Weight              *float64
	WeightUnit          WeightUnit
	HasNoKnownAllergies bool
	Allergies           string
	EpiPenLocation      string
	EmergencyPlan       string
	Conditions          string
	Medications         string
	Medicines           []Medicine
	PediatricianName    string
	PediatricianPhone   string
	InsuranceInfo       string
	MealTimes           string
	NapSchedule         string
	BedtimeRoutine      string
	BathInstructions    string
	CalmingTechniques   string
	ScreenTimeRules     string
}

// SharedPet is the part of a Pet that a card shows.
type SharedPet struct {
	ID                    uuid.UUID
	Name                  string
	Breed                 string
	FeedingSchedule       string
	WalkSchedule          string
	BehaviorWarnings      string
	ChildInteractionRules string
	VetName               string
	VetPhone              string
	Vaccines              []Vaccine
}

// SharedHousehold is what the household section adds to a card.
type SharedHousehold struct {
	WifiName      string
	WifiPassword  string
	AlarmCode     string
	GateCode      string
	GarageCode    string
	HouseRules    string
	DoorLockNotes string
}

// SharedSafetyInfo is what the safety section adds to a card.
type SharedSafetyInfo struct {
	EvacuationMeetingPlace string
	ExitRoutes             string
	FirstAidLocation       string
	ExtinguisherLocation   string
	FlashlightLocation     string
	WaterShutoff           string
	GasShutoff             string
}

// SharedActivity is the part of an ApprovedActivity that a card shows.
type SharedActivity struct {
	Title string
	Notes string
}

// GetLocation returns the family's time zone.
func (s CardSnapshot) GetLocation() *time.Location {
	location, _ := findLocation(s.TimeZone)
	return location
}

// GetAllergyFingerprint identifies the allergies that the card shows, so that a
// confirmation counts only for the text that was on the sitter's screen.
func (s CardSnapshot) GetAllergyFingerprint() string {
	hash := sha256.New()
	for _, child := range s.Children {
		fmt.Fprintf(hash, "%s %t %q\n", child.ID, child.HasNoKnownAllergies, child.Allergies)
	}
	return hex.EncodeToString(hash.Sum(nil)[:16])
}

// ListSubjects returns the included children, then the included pets.
func (s CardSnapshot) ListSubjects() []Subject {
	subjects := make([]Subject, 0, len(s.Children)+len(s.Pets))
	for _, child := range s.Children {
		subjects = append(subjects, Subject{ID: child.ID, Kind: SubjectChild, Name: child.Name})
	}
	for _, pet := range s.Pets {
		subjects = append(subjects, Subject{ID: pet.ID, Kind: SubjectPet, Name: pet.Name})
	}
	return subjects
}

// FindChild returns nil unless the snapshot includes childID.
func (s CardSnapshot) FindChild(childID uuid.UUID) *SharedChild {
	index := slices.IndexFunc(s.Children, func(child SharedChild) bool { return child.ID == childID })
	if index < 0 {
		return nil
	}
	return &s.Children[index]
}
