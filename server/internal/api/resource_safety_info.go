package api

import (
	"backsoon/server/internal/api/contract"
	"backsoon/server/internal/model"
)

func applySafetyInfoInput(input contract.SafetyInfoInput, safetyInfo *model.SafetyInfo) error {
	safetyInfo.EvacuationMeetingPlace = valueOrZero(input.EvacuationMeetingPlace)
	safetyInfo.ExitRoutes = valueOrZero(input.ExitRoutes)
	safetyInfo.FirstAidLocation = valueOrZero(input.FirstAidLocation)
	safetyInfo.ExtinguisherLocation = valueOrZero(input.ExtinguisherLocation)
	safetyInfo.FlashlightLocation = valueOrZero(input.FlashlightLocation)
	safetyInfo.WaterShutoff = valueOrZero(input.WaterShutoff)
	safetyInfo.GasShutoff = valueOrZero(input.GasShutoff)
	return nil
}

func encodeSafetyInfo(safetyInfo model.SafetyInfo) contract.SafetyInfo {
	return contract.SafetyInfo{
		ID:                     safetyInfo.ID,
		Version:                safetyInfo.Version,
		CreatedAt:              safetyInfo.CreatedAt,
		UpdatedAt:              safetyInfo.UpdatedAt,
		EvacuationMeetingPlace: &safetyInfo.EvacuationMeetingPlace,
		ExitRoutes:             &safetyInfo.ExitRoutes,
		FirstAidLocation:       &safetyInfo.FirstAidLocation,
		ExtinguisherLocation:   &safetyInfo.ExtinguisherLocation,
		FlashlightLocation:     &safetyInfo.FlashlightLocation,
		WaterShutoff:           &safetyInfo.WaterShutoff,
		GasShutoff:             &safetyInfo.GasShutoff,
	}
}
