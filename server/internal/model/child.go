package model

import (
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
)

// WeightUnit is the unit in which the parent gave a weight.
type WeightUnit string

// The weight units.
const (
	WeightUnitKilograms WeightUnit = "kg"
	WeightUnitPounds    WeightUnit = "lb"
)

const (
	minimumWeightKilograms = 0.3
	maximumWeightKilograms = 200
	kilogramsPerPound      = 0.45359237
	// The date in the easternmost time zone is this far ahead of UTC.
	maximumTimeZoneOffset = 14 * time.Hour
)

// Child holds one child's medical facts and routines.
type Child struct {
	RecordMetadata
	Name string `json:"name"`
	// BirthDate is YYYY-MM-DD, or empty.
	BirthDate           string     `json:"birthDate"`
	Weight              *float64   `json:"weight"`
	WeightUnit          WeightUnit `json:"weightUnit"`
	HasNoKnownAllergies bool       `json:"hasNoKnownAllergies"`
	Allergies           string     `json:"allergies"`
	EpiPenLocation      string     `json:"epiPenLocation"`
	EmergencyPlan       string     `json:"emergencyPlan"`
	Conditions          string     `json:"conditions"`
	Medications         string     `json:"medications"`
	Medicines           []Medicine `json:"medicines"`
	PediatricianName    string     `json:"pediatricianName"`
	PediatricianPhone   string     `json:"pediatricianPhone"`
	InsuranceInfo       string     `json:"insuranceInfo"`
	MealTimes           string     `json:"mealTimes"`
	NapSchedule         string     `json:"napSchedule"`
	BedtimeRoutine      string     `json:"bedtimeRoutine"`
	BathInstructions    string     `json:"bathInstructions"`
	CalmingTechniques   string     `json:"calmingTechniques"`
	ScreenTimeRules     string     `json:"screenTimeRules"`
}

// Medicine is one of a child's medicines, with the limits that the parent set.
type Medicine struct {
	ID                   uuid.UUID `json:"id"`
	Name                 string    `json:"name"`
	Dose                 string    `json:"dose"`
	Location             string    `json:"location"`
	MinimumIntervalHours *float64  `json:"minimumIntervalHours"`
	MaximumDosesPerDay   *int      `json:"maximumDosesPerDay"`
	IsRescue             bool      `json:"isRescue"`
}

// GetRecordKind implements Record.
func (*Child) GetRecordKind() RecordKind { return "child" }

// SetMedicines replaces the list. A medicine without an id takes that of the replaced
// one with its name, since a new id would lose its doses and so their warnings.
func (c *Child) SetMedicines(medicines []Medicine) {
	for _, replaced := range c.Medicines {
		isKept := slices.ContainsFunc(medicines, func(medicine Medicine) bool { return medicine.ID == replaced.ID })
		index := slices.IndexFunc(medicines, func(medicine Medicine) bool {
			return medicine.ID == uuid.Nil && strings.EqualFold(strings.TrimSpace(medicine.Name), strings.TrimSpace(replaced.Name))
		})
		if !isKept && index >= 0 {
			medicines[index].ID = replaced.ID
		}
	}
	c.Medicines = medicines
}

// Normalize implements Record.
func (c *Child) Normalize(now time.Time) error {
	if !IsBlank(c.Allergies) {
		c.HasNoKnownAllergies = false
	}

	problems := FieldErrors{}
	problems.CheckRequired("name", c.Name)
	problems.CheckPhone("pediatricianPhone", c.PediatricianPhone)
	problems.CheckDate("birthDate", c.BirthDate)
	if c.BirthDate > now.UTC().Add(maximumTimeZoneOffset).Format(time.DateOnly) {
		problems.Add("birthDate", "This date is in the future.")
	}
	c.checkWeight(problems)
	c.normalizeMedicines(problems)
	return problems.ToError()
}

func (c *Child) checkWeight(problems FieldErrors) {
	if c.Weight == nil {
		return
	}
	kilograms := *c.Weight
	if c.WeightUnit == WeightUnitPounds {
		kilograms *= kilogramsPerPound
	}
	switch {
	case c.WeightUnit == "":
		problems.Add("weightUnit", "Choose kg or lb.")
	case kilograms < minimumWeightKilograms || kilograms > maximumWeightKilograms:
		problems.Add("weight", fmt.Sprintf("Is %g %s right? Check the number and the unit.", *c.Weight, c.WeightUnit))
	}
}

// normalizeMedicines gives each medicine its own id, since doses refer to it.
func (c *Child) normalizeMedicines(problems FieldErrors) {
	usedIDs := map[uuid.UUID]bool{}
	for index := range c.Medicines {
		medicine := &c.Medicines[index]
		if medicine.ID == uuid.Nil {
			medicine.ID = uuid.New()
		}
		if usedIDs[medicine.ID] {
			problems.Add(fmt.Sprintf("medicines.%d.id", index), "This medicine is listed twice.")
		}
		usedIDs[medicine.ID] = true
		problems.CheckRequired(fmt.Sprintf("medicines.%d.name", index), medicine.Name)
	}
}
