package api

import (
	"net/http"

	"github.com/labstack/echo/v5"

	"backsoon/server/internal/api/contract"
	"backsoon/server/internal/model"
)

func (h *handlers) createDose(c *echo.Context) error {
	input, err := DecodeBody[contract.DoseInput](c)
	if err != nil {
		return err
	}
	dose, err := h.service.CreateDose(c.Request().Context(), GetUserID(c), model.DoseInput{
		ID: input.ID, ChildID: input.ChildID, MedicineID: input.MedicineID, GivenAt: input.GivenAt,
	})
	if err != nil {
		return err
	}
	return c.JSON(http.StatusCreated, encodeDose(dose))
}

func (h *handlers) retractDose(c *echo.Context) error {
	dose, err := h.service.RetractDose(c.Request().Context(), GetUserID(c), GetPathID(c))
	if err != nil {
		return err
	}
	return c.JSON(http.StatusOK, encodeDose(dose))
}

func encodeDose(dose model.Dose) contract.Dose {
	return contract.Dose{
		ID:           dose.ID,
		ChildID:      dose.ChildID,
		MedicineID:   dose.MedicineID,
		MedicineName: dose.MedicineName,
		Amount:       dose.Amount,
		IsRescue:     dose.IsRescue,
		Author:       contract.Author(dose.Author),
		GivenAt:      dose.GivenAt,
		Flag:         contract.DoseFlag(dose.Flag),
		RetractedAt:  toNullable(dose.RetractedAt),
	}
}

func encodeDoseStatus(status model.DoseStatus) contract.DoseStatus {
	return contract.DoseStatus{
		ChildID:              status.ChildID,
		MedicineID:           status.MedicineID,
		LastDose:             encodeDose(status.LastDose),
		DoseCountLast24Hours: status.DoseCountLast24Hours,
		NextAllowedAt:        toNullable(status.NextAllowedAt),
		FlagIfGivenNow:       contract.DoseFlag(status.FlagIfGivenNow),
	}
}
