package api

import (
	"backsoon/server/internal/api/contract"
	"backsoon/server/internal/model"
)

func applyProfileInput(input contract.ProfileInput, profile *model.Profile) error {
	profile.Name = valueOrZero(input.Name)
	profile.Phone = valueOrZero(input.Phone)
	setIfPresent(&profile.TimeZone, input.TimeZone)
	setIfPresent(&profile.Currency, input.Currency)
	setIfPresent(&profile.EmergencyNumber, input.EmergencyNumber)
	setIfPresent(&profile.PoisonControlNumber, input.PoisonControlNumber)
	return nil
}

func encodeProfile(profile model.Profile) contract.Profile {
	return contract.Profile{
		ID:                  profile.ID,
		Version:             profile.Version,
		CreatedAt:           profile.CreatedAt,
		UpdatedAt:           profile.UpdatedAt,
		Name:                &profile.Name,
		Phone:               &profile.Phone,
		TimeZone:            &profile.TimeZone,
		Currency:            &profile.Currency,
		EmergencyNumber:     &profile.EmergencyNumber,
		PoisonControlNumber: &profile.PoisonControlNumber,
	}
}
