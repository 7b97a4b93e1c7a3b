package api

import (
	"backsoon/server/internal/api/contract"
	"backsoon/server/internal/model"
)

func applyHouseholdInput(input contract.HouseholdInput, household *model.Household) error {
	household.Address = valueOrZero(input.Address)
	household.CrossStreets = valueOrZero(input.CrossStreets)
	household.WifiName = valueOrZero(input.WifiName)
	household.WifiPassword = valueOrZero(input.WifiPassword)
	household.AlarmCode = valueOrZero(input.AlarmCode)
	household.GateCode = valueOrZero(input.GateCode)
	household.GarageCode = valueOrZero(input.GarageCode)
	household.HouseRules = valueOrZero(input.HouseRules)
	household.DoorLockNotes = valueOrZero(input.DoorLockNotes)
	return nil
}

func encodeHousehold(household model.Household) contract.Household {
	return contract.Household{
		ID:            household.ID,
		Version:       household.Version,
		CreatedAt:     household.CreatedAt,
		UpdatedAt:     household.UpdatedAt,
		Address:       &household.Address,
		CrossStreets:  &household.CrossStreets,
		WifiName:      &household.WifiName,
		WifiPassword:  &household.WifiPassword,
		AlarmCode:     &household.AlarmCode,
		GateCode:      &household.GateCode,
		GarageCode:    &household.GarageCode,
		HouseRules:    &household.HouseRules,
		DoorLockNotes: &household.DoorLockNotes,
	}
}
