package card

import (
	"slices"
	"strings"

	"backsoon/server/internal/model"
)

// emergencyView feeds the emergency block, the emergency view and the emergency sheet.
type emergencyView struct {
	Number             contactView
	Address            string
	AddressNote        string
	CareEpiPenLocation string
	Patients           []patientView
	// Contacts are the block's. AllContacts adds Poison Control, the venue and the pediatricians.
	Contacts    []contactView
	AllContacts []contactView
	Evacuation  []detailView
}

// patientView holds one child's medical facts.
type patientView struct {
	Name                string
	Summary             string
	Allergies           string
	HasNoKnownAllergies bool
	// Severity is the CSS class of the callout.
	Severity string
	EpiPen   []factView
	Facts    []factView
}

type factView struct {
	Label string
	Text  string
}

func buildEmergencyView(view model.CardView, formatter timeFormatter) emergencyView {
	snapshot := view.Snapshot
	emergency := emergencyView{
		Number:             buildEmergencyNumber(snapshot.EmergencyNumber),
		Address:            getApplicableText(snapshot.Address),
		CareEpiPenLocation: getApplicableText(snapshot.CareEpiPenLocation),
	}

	crossStreets := getApplicableText(snapshot.CrossStreets)
	emergency.AddressNote = labelText("Cross streets", crossStreets)
	if careAddress := getApplicableText(snapshot.CareAddress); careAddress != "" {
		emergency.AddressNote = labelText("At home", joinFilled(" · ", emergency.Address, crossStreets))
		emergency.Address = careAddress
	}

	for _, child := range snapshot.Children {
		emergency.Patients = append(emergency.Patients, buildPatient(child, snapshot, formatter))
	}

	parent := listContact(snapshot.ParentName, "Parent", snapshot.ParentPhone)
	backups := listBackupContacts(snapshot.EmergencyContacts)
	hospitals := listFacilities(snapshot.Hospitals, "Hospital", isCareElsewhere(snapshot))
	vets := listVets(snapshot.Pets)
	emergency.Contacts = slices.Concat(parent, backups, hospitals, vets)
	emergency.AllContacts = slices.Concat(
		listContact("", "Poison Control", snapshot.PoisonControlNumber), parent, listVenue(view.Outing),
		backups, listPediatricians(snapshot.Children), hospitals, vets)

	if safetyInfo := snapshot.SafetyInfo; safetyInfo != nil {
		emergency.Evacuation = listEvacuationDetails(*safetyInfo, isCareElsewhere(snapshot))
	}
	return emergency
}

func isCareElsewhere(snapshot model.CardSnapshot) bool {
	return getApplicableText(snapshot.CareAddress) != ""
}

// labelText returns "" for an empty text.
func labelText(label, text string) string {
	if text == "" {
		return ""
	}
	return label + ": " + text
}

// listFact returns no fact for a text that is blank or "None".
func listFact(label, text string) []factView {
	if text = getApplicableText(text); text == "" {
		return nil
	}
	return []factView{{Label: label, Text: text}}
}

func buildPatient(child model.SharedChild, snapshot model.CardSnapshot, formatter timeFormatter) patientView {
	patient := patientView{
		Name:      child.Name,
		Summary:   joinFilled(", ", child.Name, formatter.formatAge(child.BirthDate), formatWeight(child)),
		Allergies: strings.TrimSpace(child.Allergies),
		Severity:  "alert",
		EpiPen:    listEpiPen(child, snapshot),
	}
	patient.Facts = slices.Concat(listFact("Conditions", child.Conditions), patient.EpiPen)
	for _, medicine := range child.Medicines {
		if medicine.IsRescue {
			text := joinFilled(" · ", medicine.Name, medicine.Dose, describeMedicineLocation(medicine, snapshot))
			patient.Facts = append(patient.Facts, factView{Label: "Rescue medicine", Text: text})
		}
	}
	patient.Facts = append(patient.Facts, listFact("Emergency plan", child.EmergencyPlan)...)

	if patient.Allergies == "" {
		patient.Allergies, patient.Severity = "Not provided. Ask the parent.", "warning"
		if child.HasNoKnownAllergies {
			patient.Allergies, patient.Severity = "No known allergies", "neutral"
			patient.HasNoKnownAllergies = true
		}
	}
	return patient
}

func listEpiPen(child model.SharedChild, snapshot model.CardSnapshot) []factView {
	if isCareElsewhere(snapshot) || getApplicableText(snapshot.CareEpiPenLocation) != "" {
		return listFact("EpiPen at home", child.EpiPenLocation)
	}
	// For a child with allergies, "None" saves the sitter a search.
	if model.IsNone(child.EpiPenLocation) && !model.IsBlank(child.Allergies) {
		return []factView{{Label: "EpiPen", Text: "None"}}
	}
	return listFact("EpiPen", child.EpiPenLocation)
}
