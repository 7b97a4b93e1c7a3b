package api

import (
	"backsoon/server/internal/api/contract"
	"backsoon/server/internal/model"
)

func applyPetInput(input contract.PetInput, pet *model.Pet) error {
	pet.Name = input.Name
	pet.Breed = valueOrZero(input.Breed)
	pet.FeedingSchedule = valueOrZero(input.FeedingSchedule)
	pet.WalkSchedule = valueOrZero(input.WalkSchedule)
	pet.BehaviorWarnings = valueOrZero(input.BehaviorWarnings)
	pet.ChildInteractionRules = valueOrZero(input.ChildInteractionRules)
	pet.VetName = valueOrZero(input.VetName)
	pet.VetPhone = valueOrZero(input.VetPhone)
	pet.Vaccines = mapSlice(valueOrZero(input.Vaccines), decodeVaccine)
	return nil
}

func encodePet(pet model.Pet) contract.Pet {
	return contract.Pet{
		ID:                    pet.ID,
		Version:               pet.Version,
		CreatedAt:             pet.CreatedAt,
		UpdatedAt:             pet.UpdatedAt,
		Name:                  pet.Name,
		Breed:                 &pet.Breed,
		FeedingSchedule:       &pet.FeedingSchedule,
		WalkSchedule:          &pet.WalkSchedule,
		BehaviorWarnings:      &pet.BehaviorWarnings,
		ChildInteractionRules: &pet.ChildInteractionRules,
		VetName:               &pet.VetName,
		VetPhone:              &pet.VetPhone,
		Vaccines:              new(mapSlice(pet.Vaccines, encodeVaccine)),
	}
}

func decodeVaccine(vaccine contract.Vaccine) model.Vaccine {
	return model.Vaccine{Name: vaccine.Name, Date: valueOrZero(fromNullable(vaccine.Date))}
}

func encodeVaccine(vaccine model.Vaccine) contract.Vaccine {
	return contract.Vaccine{Name: vaccine.Name, Date: toNullableText(vaccine.Date)}
}
