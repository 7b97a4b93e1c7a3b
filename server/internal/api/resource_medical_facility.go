package api

import (
	"backsoon/server/internal/api/contract"
	"backsoon/server/internal/model"
)

func applyMedicalFacilityInput(input contract.MedicalFacilityInput, facility *model.MedicalFacility) error {
	facility.Name = input.Name
	facility.Address = valueOrZero(input.Address)
	facility.Phone = valueOrZero(input.Phone)
	facility.Kind = model.FacilityKind(input.Kind)
	return nil
}

func encodeMedicalFacility(facility model.MedicalFacility) contract.MedicalFacility {
	return contract.MedicalFacility{
		ID:        facility.ID,
		Version:   facility.Version,
		CreatedAt: facility.CreatedAt,
		UpdatedAt: facility.UpdatedAt,
		Name:      facility.Name,
		Address:   &facility.Address,
		Phone:     &facility.Phone,
		Kind:      contract.MedicalFacilityKind(facility.Kind),
	}
}
