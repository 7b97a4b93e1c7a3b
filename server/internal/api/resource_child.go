package api

import (
	"backsoon/server/internal/api/contract"
	"backsoon/server/internal/model"
)

func applyChildInput(input contract.ChildInput, child *model.Child) error {
	child.Name = input.Name
	child.Allergies = valueOrZero(input.Allergies)
	child.HasNoKnownAllergies = valueOrZero(input.HasNoKnownAllergies)
	child.EpiPenLocation = valueOrZero(input.EpiPenLocation)
	child.EmergencyPlan = valueOrZero(input.EmergencyPlan)
	child.Conditions = valueOrZero(input.Conditions)
	child.Medications = valueOrZero(input.Medications)
	child.PediatricianName = valueOrZero(input.PediatricianName)
	child.PediatricianPhone = valueOrZero(input.PediatricianPhone)
	child.InsuranceInfo = valueOrZero(input.InsuranceInfo)
	child.MealTimes = valueOrZero(input.MealTimes)
	child.NapSchedule = valueOrZero(input.NapSchedule)
	child.BedtimeRoutine = valueOrZero(input.BedtimeRoutine)
	child.BathInstructions = valueOrZero(input.BathInstructions)
	child.CalmingTechniques = valueOrZero(input.CalmingTechniques)
	child.ScreenTimeRules = valueOrZero(input.ScreenTimeRules)
	child.BirthDate = valueOrZero(fromNullable(input.BirthDate))
	child.Weight = fromNullable(input.Weight)
	child.WeightUnit = model.WeightUnit(valueOrZero(fromNullable(input.WeightUnit)))
	child.SetMedicines(mapSlice(valueOrZero(input.Medicines), decodeMedicine))
	return nil
}

func encodeChild(child model.Child) contract.Child {
	return contract.Child{
		ID:                  child.ID,
		Version:             child.Version,
		CreatedAt:           child.CreatedAt,
		UpdatedAt:           child.UpdatedAt,
		Name:                child.Name,
		Allergies:           &child.Allergies,
		HasNoKnownAllergies: &child.HasNoKnownAllergies,
		EpiPenLocation:      &child.EpiPenLocation,
		EmergencyPlan:       &child.EmergencyPlan,
		Conditions:          &child.Conditions,
		Medications:         &child.Medications,
		PediatricianName:    &child.PediatricianName,
		PediatricianPhone:   &child.PediatricianPhone,
		InsuranceInfo:       &child.InsuranceInfo,
		MealTimes:           &child.MealTimes,
		NapSchedule:         &child.NapSchedule,
		BedtimeRoutine:      &child.BedtimeRoutine,
		BathInstructions:    &child.BathInstructions,
		CalmingTechniques:   &child.CalmingTechniques,
		ScreenTimeRules:     &child.ScreenTimeRules,
		BirthDate:           toNullableText(child.BirthDate),
		Weight:              toNullable(child.Weight),
		WeightUnit:          toNullableText(contract.ChildWeightUnit(child.WeightUnit)),
		Medicines:           new(mapSlice(child.Medicines, encodeMedicine)),
		PhotoURL:            toNullableText(getPhotoPath(child)),
	}
}

// getPhotoPath includes the photo id, so that a client notices a replaced photo.
func getPhotoPath(child model.Child) string {
	if child.PhotoID == nil {
		return ""
	}
	return "/v1/children/" + child.ID.String() + "/photo?v=" + child.PhotoID.String()
}

func decodeMedicine(medicine contract.Medicine) model.Medicine {
	return model.Medicine{
		ID:                   valueOrZero(medicine.ID),
		Name:                 medicine.Name,
		Dose:                 valueOrZero(medicine.Dose),
		Location:             valueOrZero(medicine.Location),
		MinimumIntervalHours: fromNullable(medicine.MinimumIntervalHours),
		MaximumDosesPerDay:   fromNullable(medicine.MaximumDosesPerDay),
		IsRescue:             valueOrZero(medicine.IsRescue),
	}
}

func encodeMedicine(medicine model.Medicine) contract.Medicine {
	return contract.Medicine{
		ID:                   &medicine.ID,
		Name:                 medicine.Name,
		Dose:                 &medicine.Dose,
		Location:             &medicine.Location,
		MinimumIntervalHours: toNullable(medicine.MinimumIntervalHours),
		MaximumDosesPerDay:   toNullable(medicine.MaximumDosesPerDay),
		IsRescue:             &medicine.IsRescue,
	}
}
