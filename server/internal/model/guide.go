package model

// Guide is every record of one account, with each collection in display order.
type Guide struct {
	Profile           Profile
	Household         Household
	SafetyInfo        SafetyInfo
	Children          []Child
	Pets              []Pet
	EmergencyContacts []EmergencyContact
	MedicalFacilities []MedicalFacility
	Activities        []ApprovedActivity
	Sitters           []Sitter
}

// NewSingletons returns the records that every account has from sign-up.
func NewSingletons() []Record {
	return []Record{newDefaultProfile(), &Household{}, &SafetyInfo{}}
}
