package model

import "slices"

// BuildSnapshot copies from guide the emergency facts and whatever selection includes.
func BuildSnapshot(guide Guide, selection Selection) CardSnapshot {
	snapshot := CardSnapshot{
		ParentName:          guide.Profile.Name,
		ParentPhone:         guide.Profile.Phone,
		TimeZone:            guide.Profile.TimeZone,
		EmergencyNumber:     guide.Profile.EmergencyNumber,
		PoisonControlNumber: guide.Profile.PoisonControlNumber,
		Address:             guide.Household.Address,
		CrossStreets:        guide.Household.CrossStreets,
		CareAddress:         selection.CareAddress,
		CareEpiPenLocation:  selection.CareEpiPenLocation,
		Hospitals:           shareFacilities(guide.MedicalFacilities, FacilityHospital),
	}
	for _, contact := range guide.EmergencyContacts {
		snapshot.EmergencyContacts = append(snapshot.EmergencyContacts,
			SharedContact{Name: contact.Name, Phone: contact.Phone, Relationship: contact.Relationship})
	}
	for _, child := range guide.Children {
		if slices.Contains(selection.ChildIDs, child.ID) {
			snapshot.Children = append(snapshot.Children, ShareChild(child))
		}
	}
	for _, pet := range guide.Pets {
		if slices.Contains(selection.PetIDs, pet.ID) {
			snapshot.Pets = append(snapshot.Pets, sharePet(pet))
		}
	}
	for _, section := range selection.Sections {
		switch section {
		case SectionHousehold:
			snapshot.Household = shareHousehold(guide.Household)
		case SectionSafety:
			snapshot.SafetyInfo = shareSafetyInfo(guide.SafetyInfo)
		case SectionContacts:
			snapshot.UrgentCareCenters = shareFacilities(guide.MedicalFacilities, FacilityUrgentCare)
		case SectionActivities:
			snapshot.Activities = shareActivities(guide.Activities)
		}
	}
	return snapshot
}

// BuildPrintSnapshot returns the whole guide. Codes, the WiFi password and
// door-lock notes are left out unless includeCodes is set.
func BuildPrintSnapshot(guide Guide, includeCodes bool) CardSnapshot {
	snapshot := BuildSnapshot(guide, SelectWholeGuide(guide))
	if !includeCodes {
		snapshot.Household = &SharedHousehold{WifiName: guide.Household.WifiName, HouseRules: guide.Household.HouseRules}
	}
	return snapshot
}

// BuildOfflineSnapshot returns the part of snapshot that a browser may store.
func BuildOfflineSnapshot(snapshot CardSnapshot) CardSnapshot {
	children := slices.Clone(snapshot.Children)
	for index := range children {
		children[index].InsuranceInfo = ""
		children[index].PhotoID = nil
	}
	return CardSnapshot{
		ParentName:          snapshot.ParentName,
		ParentPhone:         snapshot.ParentPhone,
		TimeZone:            snapshot.TimeZone,
		EmergencyNumber:     snapshot.EmergencyNumber,
		PoisonControlNumber: snapshot.PoisonControlNumber,
		Address:             snapshot.Address,
		CrossStreets:        snapshot.CrossStreets,
		CareAddress:         snapshot.CareAddress,
		CareEpiPenLocation:  snapshot.CareEpiPenLocation,
		EmergencyContacts:   snapshot.EmergencyContacts,
		Hospitals:           snapshot.Hospitals,
		UrgentCareCenters:   snapshot.UrgentCareCenters,
		Children:            children,
		Pets:                snapshot.Pets,
		SafetyInfo:          snapshot.SafetyInfo,
	}
}

// ShareChild copies the fields of child that a card may show.
func ShareChild(child Child) SharedChild {
	return SharedChild{
		ID:                  child.ID,
		PhotoID:             child.PhotoID,
		Name:                child.Name,
		BirthDate:           child.BirthDate,
		Weight:              child.Weight,
		WeightUnit:          child.WeightUnit,
		HasNoKnownAllergies: child.HasNoKnownAllergies,
		Allergies:           child.Allergies,
		EpiPenLocation:      child.EpiPenLocation,
		EmergencyPlan:       child.EmergencyPlan,
		Conditions:          child.Conditions,
		Medications:         child.Medications,
		Medicines:           child.Medicines,
		PediatricianName:    child.PediatricianName,
		PediatricianPhone:   child.PediatricianPhone,
		InsuranceInfo:       child.InsuranceInfo,
		MealTimes:           child.MealTimes,
		NapSchedule:         child.NapSchedule,
		BedtimeRoutine:      child.BedtimeRoutine,
		BathInstructions:    child.BathInstructions,
		CalmingTechniques:   child.CalmingTechniques,
		ScreenTimeRules:     child.ScreenTimeRules,
	}
}

func sharePet(pet Pet) SharedPet {
	return SharedPet{
		ID:                    pet.ID,
		Name:                  pet.Name,
		Breed:                 pet.Breed,
		FeedingSchedule:       pet.FeedingSchedule,
		WalkSchedule:          pet.WalkSchedule,
		BehaviorWarnings:      pet.BehaviorWarnings,
		ChildInteractionRules: pet.ChildInteractionRules,
		VetName:               pet.VetName,
		VetPhone:              pet.VetPhone,
		Vaccines:              pet.Vaccines,
	}
}

func shareHousehold(household Household) *SharedHousehold {
	return &SharedHousehold{
		WifiName:      household.WifiName,
		WifiPassword:  household.WifiPassword,
		AlarmCode:     household.AlarmCode,
		GateCode:      household.GateCode,
		GarageCode:    household.GarageCode,
		HouseRules:    household.HouseRules,
		DoorLockNotes: household.DoorLockNotes,
	}
}

func shareSafetyInfo(safetyInfo SafetyInfo) *SharedSafetyInfo {
	return &SharedSafetyInfo{
		EvacuationMeetingPlace: safetyInfo.EvacuationMeetingPlace,
		ExitRoutes:             safetyInfo.ExitRoutes,
		FirstAidLocation:       safetyInfo.FirstAidLocation,
		ExtinguisherLocation:   safetyInfo.ExtinguisherLocation,
		FlashlightLocation:     safetyInfo.FlashlightLocation,
		WaterShutoff:           safetyInfo.WaterShutoff,
		GasShutoff:             safetyInfo.GasShutoff,
	}
}

func shareFacilities(facilities []MedicalFacility, kind FacilityKind) []SharedFacility {
	var shared []SharedFacility
	for _, facility := range facilities {
		if facility.Kind == kind {
			shared = append(shared, SharedFacility{Name: facility.Name, Address: facility.Address, Phone: facility.Phone})
		}
	}
	return shared
}

func shareActivities(activities []ApprovedActivity) []SharedActivity {
	var shared []SharedActivity
	for _, activity := range activities {
		shared = append(shared, SharedActivity{Title: activity.Title, Notes: activity.Notes})
	}
	return shared
}
