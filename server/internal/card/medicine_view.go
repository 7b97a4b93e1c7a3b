package card

import (
	"fmt"

	"github.com/google/uuid"

	"backsoon/server/internal/model"
)

// medicineView is one child's medicine, in the child's section and in the log sheet.
type medicineView struct {
	// Key identifies the medicine in a form. It includes the child, since siblings can share an ID.
	Key          string
	ID           string
	ChildID      string
	Name         string
	Label        string
	Instructions string
	Location     string
	IsRescue     bool
	LastDose     *timeView
	// NextDose and Warning are set while a dose would break one of the parent's limits.
	NextDose *timeView
	Warning  string
}

var upcomingDoseWarnings = map[model.DoseFlag]string{
	model.DoseFlagEarly:  "It’s too soon for another dose.",
	model.DoseFlagExcess: "That would be too many doses in 24 hours.",
}

func formatMedicineKey(childID, medicineID uuid.UUID) string {
	return childID.String() + ":" + medicineID.String()
}

func buildMedicines(child model.SharedChild, view model.CardView, formatter timeFormatter) []medicineView {
	var medicines []medicineView
	for _, medicine := range child.Medicines {
		row := medicineView{
			Key:          formatMedicineKey(child.ID, medicine.ID),
			ID:           medicine.ID.String(),
			ChildID:      child.ID.String(),
			Name:         medicine.Name,
			Label:        child.Name + " · " + medicine.Name,
			Instructions: describeInstructions(medicine),
			Location:     describeMedicineLocation(medicine, view.Snapshot),
			IsRescue:     medicine.IsRescue,
		}
		if status := view.FindDoseStatus(child.ID, medicine.ID); status != nil {
			row.LastDose = formatter.formatTime(&status.LastDose.GivenAt)
			row.NextDose = formatter.formatTime(status.NextAllowedAt)
			row.Warning = upcomingDoseWarnings[status.FlagIfGivenNow]
		}
		medicines = append(medicines, row)
	}
	return medicines
}

// describeMedicineLocation returns "" when the parent gave no location.
func describeMedicineLocation(medicine model.Medicine, snapshot model.CardSnapshot) string {
	if isCareElsewhere(snapshot) {
		return labelText("Kept at home", getApplicableText(medicine.Location))
	}
	return labelText("Kept", getApplicableText(medicine.Location))
}

// describeInstructions repeats the parent's dose and limits.
func describeInstructions(medicine model.Medicine) string {
	var rescue, interval, maximum string
	if medicine.IsRescue {
		rescue = "rescue medicine"
	}
	if hours := medicine.MinimumIntervalHours; hours != nil {
		interval = fmt.Sprintf("at least %s apart", formatHours(*hours))
	}
	if count := medicine.MaximumDosesPerDay; count != nil {
		maximum = fmt.Sprintf("at most %d in 24 hours", *count)
	}
	return joinFilled(" · ", medicine.Dose, rescue, interval, maximum)
}
