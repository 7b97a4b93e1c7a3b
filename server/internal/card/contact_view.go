package card

import (
	"cmp"
	"slices"
	"strings"

	"backsoon/server/internal/model"
)

// contactView is a row that dials when tapped, unless DialString is empty.
type contactView struct {
	Name       string
	Detail     string
	Phone      string
	DialString string
}

func buildEmergencyNumber(number string) contactView {
	return contactView{Name: number, DialString: model.GetDialString(number)}
}

// buildParent names the parent for "Call …" and "Seen by …".
func buildParent(snapshot model.CardSnapshot) contactView {
	return contactView{
		Name:       cmp.Or(strings.TrimSpace(snapshot.ParentName), "the parent"),
		DialString: model.GetDialString(snapshot.ParentPhone),
	}
}

// listContact returns one row, or none when name and phone are both missing.
// role follows the phone's owner, or stands in for a missing name.
func listContact(name, role, phone string) []contactView {
	name, phone = getApplicableText(name), getApplicableText(phone)
	if name == "" && phone == "" {
		return nil
	}
	if name == "" {
		name, role = role, ""
	}
	return []contactView{{Name: name, Detail: role, Phone: phone, DialString: model.GetDialString(phone)}}
}

func listVenue(outing model.Outing) []contactView {
	if getApplicableText(outing.VenuePhone) == "" {
		return nil
	}
	return listContact(outing.ParentLocation, "Where the parent is", outing.VenuePhone)
}

func listBackupContacts(contacts []model.SharedContact) []contactView {
	var rows []contactView
	for _, contact := range contacts {
		rows = append(rows, listContact(contact.Name, getApplicableText(contact.Relationship), contact.Phone)...)
	}
	return rows
}

func listFacilities(facilities []model.SharedFacility, unnamedRole string, needsHomeLabel bool) []contactView {
	var rows []contactView
	for _, facility := range facilities {
		role := cmp.Or(getApplicableText(facility.Address), unnamedRole)
		if needsHomeLabel {
			role = labelText("Near home", role)
		}
		rows = append(rows, listContact(facility.Name, role, facility.Phone)...)
	}
	return rows
}

// clinician is a pediatrician or vet, with the name of one patient.
type clinician struct{ name, phone, patientName string }

func listPediatricians(children []model.SharedChild) []contactView {
	var clinicians []clinician
	for _, child := range children {
		clinicians = append(clinicians, clinician{child.PediatricianName, child.PediatricianPhone, child.Name})
	}
	return listClinicians(clinicians, "pediatrician")
}

func listVets(pets []model.SharedPet) []contactView {
	var clinicians []clinician
	for _, pet := range pets {
		clinicians = append(clinicians, clinician{pet.VetName, pet.VetPhone, pet.Name})
	}
	return listClinicians(clinicians, "vet")
}

// listClinicians returns one row for each distinct clinician, naming all of their patients.
func listClinicians(clinicians []clinician, profession string) []contactView {
	var rows []contactView
	for index, current := range clinicians {
		isSame := func(other clinician) bool { return other.name == current.name && other.phone == current.phone }
		if slices.ContainsFunc(clinicians[:index], isSame) {
			continue
		}
		var patientNames []string
		for _, other := range clinicians[index:] {
			if isSame(other) {
				patientNames = append(patientNames, other.patientName)
			}
		}
		rows = append(rows, listContact(current.name, joinNames(patientNames)+"’s "+profession, current.phone)...)
	}
	return rows
}
