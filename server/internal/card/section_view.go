package card

import (
	"html/template"
	"slices"
	"strings"

	"backsoon/server/internal/model"
)

// sectionView is one panel of the guide: a child, a pet or a part of the household.
type sectionView struct {
	ID       string
	Title    string
	Subtitle string
	Tone     string
	// The avatar shows PhotoURL, else Icon, else Initial.
	PhotoURL  template.URL
	Icon      string
	Initial   string
	Patient   *patientView
	Warnings  []factView
	Medicines []medicineView
	Details   []detailView
	Contacts  []contactView
}

type detailView struct {
	Icon string
	// A detail has either a field's Label or the parent's own Title.
	Label string
	Title string
	Text  string
	// SecretID, when set, masks Text until it is tapped.
	SecretID     string
	IsCopyable   bool
	IsScreenOnly bool
}

// photoURLGetter is called for each child that has a photo, and may return "".
type photoURLGetter func(child model.SharedChild) template.URL

// sectionBuilder builds the guide's panels for a card or for paper.
type sectionBuilder struct {
	view        model.CardView
	formatter   timeFormatter
	getPhotoURL photoURLGetter
	// masksCodes is false on paper, where nothing can be tapped.
	masksCodes bool
}

func (b sectionBuilder) buildSections() []sectionView {
	snapshot := b.view.Snapshot
	var sections []sectionView
	for _, child := range snapshot.Children {
		sections = append(sections, b.buildChildSection(child))
	}
	for _, pet := range snapshot.Pets {
		sections = append(sections, buildPetSection(pet))
	}
	householdSections := []sectionView{b.buildHomeSection(), b.buildSafetySection(), b.buildUrgentCareSection(), b.buildActivitiesSection()}
	isEmpty := func(section sectionView) bool { return len(section.Details)+len(section.Contacts) == 0 }
	return append(sections, slices.DeleteFunc(householdSections, isEmpty)...)
}

func (b sectionBuilder) buildChildSection(child model.SharedChild) sectionView {
	patient := buildPatient(child, b.view.Snapshot, b.formatter)
	if len(patient.EpiPen) > 0 || patient.Severity == "alert" {
		patient.Facts = append(listFact("EpiPen here", b.view.Snapshot.CareEpiPenLocation), patient.Facts...)
	}
	section := sectionView{
		ID:        "child-" + child.ID.String(),
		Title:     child.Name,
		Subtitle:  joinFilled(" · ", b.formatter.formatAge(child.BirthDate), formatWeight(child)),
		Tone:      "pink",
		Initial:   getInitial(child.Name),
		Patient:   &patient,
		Medicines: buildMedicines(child, b.view, b.formatter),
		Details: removeBlankDetails([]detailView{
			{Icon: "medication", Label: "Medications", Text: child.Medications},
			{Icon: "meal", Label: "Meals", Text: child.MealTimes},
			{Icon: "bed", Label: "Naps", Text: child.NapSchedule},
			{Icon: "water", Label: "Bath", Text: child.BathInstructions},
			{Icon: "nap", Label: "Bedtime routine", Text: child.BedtimeRoutine},
			{Icon: "heart", Label: "What calms " + child.Name, Text: child.CalmingTechniques},
			{Icon: "screen", Label: "Screen time", Text: child.ScreenTimeRules},
			{Icon: "clock", Label: "Date of birth", Text: formatDate(child.BirthDate)},
			{Icon: "shield", Label: "Insurance", Text: child.InsuranceInfo},
		}),
		Contacts: listContact(child.PediatricianName, "Pediatrician", child.PediatricianPhone),
	}
	if child.PhotoID != nil {
		section.PhotoURL = b.getPhotoURL(child)
	}
	return section
}

func buildPetSection(pet model.SharedPet) sectionView {
	var vaccineLines []string
	for _, vaccine := range pet.Vaccines {
		vaccineLines = append(vaccineLines, joinFilled(" · ", vaccine.Name, formatDate(vaccine.Date)))
	}
	return sectionView{
		ID:       "pet-" + pet.ID.String(),
		Title:    pet.Name,
		Subtitle: getApplicableText(pet.Breed),
		Tone:     "purple",
		Icon:     "pet",
		Warnings: listFact("Watch out", pet.BehaviorWarnings),
		Details: removeBlankDetails([]detailView{
			{Icon: "heart", Label: "Around children", Text: pet.ChildInteractionRules},
			{Icon: "meal", Label: "Feeding", Text: pet.FeedingSchedule},
			{Icon: "walk", Label: "Walks", Text: pet.WalkSchedule},
			{Icon: "shield", Label: "Vaccines", Text: strings.Join(vaccineLines, "\n")},
		}),
		Contacts: listContact(pet.VetName, "Vet", pet.VetPhone),
	}
}

// removeBlankDetails trims each text and drops the details that have none.
func removeBlankDetails(details []detailView) []detailView {
	for index := range details {
		details[index].Text = strings.TrimSpace(details[index].Text)
	}
	return slices.DeleteFunc(details, func(detail detailView) bool { return detail.Text == "" })
}

func getInitial(name string) string {
	for _, letter := range strings.TrimSpace(name) {
		return strings.ToUpper(string(letter))
	}
	return ""
}
