package model

import (
	"slices"
	"time"

	"github.com/google/uuid"
)

// DoseWindow is the period that a medicine's MaximumDosesPerDay applies to.
const DoseWindow = 24 * time.Hour

// DoseFlag says which of the parent's limits a dose broke when it was recorded.
type DoseFlag string

// The dose flags. A dose that is both early and excess is excess.
const (
	DoseFlagNone   DoseFlag = "none"
	DoseFlagEarly  DoseFlag = "early"
	DoseFlagExcess DoseFlag = "excess"
)

// Dose is one medicine given to one child, with the name and amount listed at the time.
type Dose struct {
	ID           uuid.UUID
	ChildID      uuid.UUID
	MedicineID   uuid.UUID
	MedicineName string
	Amount       string
	IsRescue     bool
	Author       Author
	GivenAt      time.Time
	Flag         DoseFlag
	RetractedAt  *time.Time
}

// DoseInput is a dose that the parent gave.
type DoseInput struct {
	ID         *uuid.UUID
	ChildID    uuid.UUID
	MedicineID uuid.UUID
	GivenAt    *time.Time
}

// DoseStatus summarizes one child's doses of one medicine, across all links and sessions.
type DoseStatus struct {
	ChildID              uuid.UUID
	MedicineID           uuid.UUID
	LastDose             Dose
	DoseCountLast24Hours int
	// NextAllowedAt is nil when a dose now would not be flagged.
	NextAllowedAt  *time.Time
	FlagIfGivenNow DoseFlag
}

// ChildMedicine is the unit that the dose guard tracks. Twins on the same medicine are two.
type ChildMedicine struct {
	Child    Subject
	Medicine Medicine
}

// ListChildMedicines returns every medicine of every child.
func ListChildMedicines(children []SharedChild) []ChildMedicine {
	var childMedicines []ChildMedicine
	for _, child := range children {
		for _, medicine := range child.Medicines {
			childMedicines = append(childMedicines, ChildMedicine{
				Child:    Subject{ID: child.ID, Kind: SubjectChild, Name: child.Name},
				Medicine: medicine,
			})
		}
	}
	return childMedicines
}

// FindMedicine refuses a child or medicine that children lacks.
func (i DoseInput) FindMedicine(children []SharedChild) (ChildMedicine, error) {
	for _, candidate := range ListChildMedicines(children) {
		if candidate.Child.ID == i.ChildID && candidate.Medicine.ID == i.MedicineID {
			return candidate, nil
		}
	}
	return ChildMedicine{}, newMissingRecordError("medicineId", "This medicine isn't in this child's list.")
}

// GetLookbackPeriod returns how long before a dose another one can still flag it.
func (c ChildMedicine) GetLookbackPeriod() time.Duration {
	return max(DoseWindow, c.getMinimumInterval())
}

// NewDose returns a dose that has not been checked against the limits yet.
func (c ChildMedicine) NewDose(id *uuid.UUID, author Author, givenAt time.Time) Dose {
	return Dose{
		ID:           getIDOrGenerate(id),
		ChildID:      c.Child.ID,
		MedicineID:   c.Medicine.ID,
		MedicineName: c.Medicine.Name,
		Amount:       c.Medicine.Dose,
		IsRescue:     c.Medicine.IsRescue,
		Author:       author,
		GivenAt:      givenAt,
		Flag:         DoseFlagNone,
	}
}

// CalculateDoseStatuses returns a status for each of childMedicines that has a dose.
// doses must hold each medicine's last dose and all those in the DoseWindow before now.
func CalculateDoseStatuses(childMedicines []ChildMedicine, doses []Dose, now time.Time) []DoseStatus {
	var statuses []DoseStatus
	for _, childMedicine := range childMedicines {
		ownDoses := childMedicine.selectDoses(doses)
		if len(ownDoses) == 0 {
			continue
		}
		statuses = append(statuses, DoseStatus{
			ChildID:              childMedicine.Child.ID,
			MedicineID:           childMedicine.Medicine.ID,
			LastDose:             ownDoses[len(ownDoses)-1],
			DoseCountLast24Hours: countDosesInWindow(ownDoses, now),
			NextAllowedAt:        childMedicine.calculateNextAllowedAt(ownDoses, now),
			FlagIfGivenNow:       childMedicine.CalculateFlag(now, ownDoses),
		})
	}
	return statuses
}

// selectDoses returns the doses that count toward this medicine's limits, oldest first.
func (c ChildMedicine) selectDoses(doses []Dose) []Dose {
	var selected []Dose
	for _, dose := range doses {
		if dose.ChildID == c.Child.ID && dose.MedicineID == c.Medicine.ID && dose.RetractedAt == nil {
			selected = append(selected, dose)
		}
	}
	slices.SortFunc(selected, func(first, second Dose) int { return first.GivenAt.Compare(second.GivenAt) })
	return selected
}

// CalculateFlag checks a dose at givenAt against otherDoses, which may be earlier
// or, when it is backdated, later.
func (c ChildMedicine) CalculateFlag(givenAt time.Time, otherDoses []Dose) DoseFlag {
	doses := c.selectDoses(otherDoses)
	isTooClose := func(dose Dose) bool { return dose.GivenAt.Sub(givenAt).Abs() < c.getMinimumInterval() }
	switch {
	case c.Medicine.IsRescue:
		return DoseFlagNone
	case c.exceedsMaximum(givenAt, doses):
		return DoseFlagExcess
	case slices.ContainsFunc(doses, isTooClose):
		return DoseFlagEarly
	}
	return DoseFlagNone
}

// exceedsMaximum reports whether some DoseWindow that holds givenAt is already full.
// The fullest such window ends at givenAt or at a later dose.
func (c ChildMedicine) exceedsMaximum(givenAt time.Time, doses []Dose) bool {
	if c.Medicine.MaximumDosesPerDay == nil {
		return false
	}
	windowEnds := []time.Time{givenAt}
	for _, dose := range doses {
		if dose.GivenAt.After(givenAt) && dose.GivenAt.Sub(givenAt) < DoseWindow {
			windowEnds = append(windowEnds, dose.GivenAt)
		}
	}
	return slices.ContainsFunc(windowEnds, func(windowEnd time.Time) bool {
		return countDosesInWindow(doses, windowEnd) >= *c.Medicine.MaximumDosesPerDay
	})
}

func (c ChildMedicine) calculateNextAllowedAt(doses []Dose, now time.Time) *time.Time {
	nextAllowedAt := doses[len(doses)-1].GivenAt.Add(c.getMinimumInterval())
	if maximum := c.Medicine.MaximumDosesPerDay; maximum != nil && len(doses) >= *maximum {
		if windowEnd := doses[len(doses)-*maximum].GivenAt.Add(DoseWindow); windowEnd.After(nextAllowedAt) {
			nextAllowedAt = windowEnd
		}
	}
	if c.Medicine.IsRescue || !nextAllowedAt.After(now) {
		return nil
	}
	return &nextAllowedAt
}

func (c ChildMedicine) getMinimumInterval() time.Duration {
	if c.Medicine.MinimumIntervalHours == nil {
		return 0
	}
	return time.Duration(*c.Medicine.MinimumIntervalHours * float64(time.Hour)).Round(time.Second)
}

func countDosesInWindow(doses []Dose, windowEnd time.Time) int {
	doseCount := 0
	for _, dose := range doses {
		if age := windowEnd.Sub(dose.GivenAt); age >= 0 && age < DoseWindow {
			doseCount++
		}
	}
	return doseCount
}
