package api

import (
	"backsoon/server/internal/api/contract"
	"backsoon/server/internal/model"
)

func applySitterInput(input contract.SitterInput, sitter *model.Sitter) error {
	sitter.Name = input.Name
	sitter.Phone = valueOrZero(input.Phone)
	sitter.Relationship = valueOrZero(input.Relationship)
	sitter.Notes = valueOrZero(input.Notes)
	return sitter.SetHourlyRate(fromNullable(input.HourlyRate))
}

func encodeSitter(sitter model.Sitter) contract.Sitter {
	return contract.Sitter{
		ID:           sitter.ID,
		Version:      sitter.Version,
		CreatedAt:    sitter.CreatedAt,
		UpdatedAt:    sitter.UpdatedAt,
		Name:         sitter.Name,
		Phone:        &sitter.Phone,
		Relationship: &sitter.Relationship,
		Notes:        &sitter.Notes,
		HourlyRate:   mapNullable(sitter.HourlyRateMinorUnits, model.ConvertToMajorUnits),
	}
}
