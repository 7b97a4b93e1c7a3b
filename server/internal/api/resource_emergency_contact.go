package api

import (
	"backsoon/server/internal/api/contract"
	"backsoon/server/internal/model"
)

func applyEmergencyContactInput(input contract.EmergencyContactInput, contact *model.EmergencyContact) error {
	contact.Name = input.Name
	contact.Phone = input.Phone
	contact.Relationship = valueOrZero(input.Relationship)
	contact.Order = valueOrZero(input.Order)
	return nil
}

func encodeEmergencyContact(contact model.EmergencyContact) contract.EmergencyContact {
	return contract.EmergencyContact{
		ID:           contact.ID,
		Version:      contact.Version,
		CreatedAt:    contact.CreatedAt,
		UpdatedAt:    contact.UpdatedAt,
		Name:         contact.Name,
		Phone:        contact.Phone,
		Relationship: &contact.Relationship,
		Order:        &contact.Order,
	}
}
