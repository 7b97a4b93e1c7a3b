package api

import (
	"net/http"

	"github.com/labstack/echo/v5"

	"backsoon/server/internal/api/contract"
	"backsoon/server/internal/model"
)

func (h *handlers) getTimesheet(c *echo.Context) error {
	timesheet, err := h.service.GetTimesheet(c.Request().Context(), GetUserID(c), GetPathID(c))
	if err != nil {
		return err
	}
	return c.JSON(http.StatusOK, contract.Timesheet{Weeks: mapSlice(timesheet.GroupByWeek(), encodeTimesheetWeek)})
}

func (h *handlers) exportTimesheet(c *echo.Context) error {
	timesheet, err := h.service.GetTimesheet(c.Request().Context(), GetUserID(c), GetPathID(c))
	if err != nil {
		return err
	}
	document, err := encodeTimesheetCSV(timesheet)
	if err != nil {
		return err
	}
	c.Response().Header().Set(echo.HeaderContentDisposition, `attachment; filename="timesheet.csv"`)
	return c.Blob(http.StatusOK, "text/csv; charset=utf-8", document)
}

func encodeTimesheetWeek(week model.TimesheetWeek) contract.TimesheetWeek {
	return contract.TimesheetWeek{
		WeekStart:     week.WeekStart,
		Currency:      week.Currency,
		WorkedMinutes: week.WorkedMinutes,
		Pay:           model.ConvertToMajorUnits(week.Pay),
		UnpaidPay:     model.ConvertToMajorUnits(week.UnpaidPay),
		Sessions:      mapSlice(week.Sessions, encodeTimesheetSession),
	}
}

func encodeTimesheetSession(session model.CareSession) contract.TimesheetSession {
	endedAt := *session.EndedAt
	return contract.TimesheetSession{
		ID:            session.ID,
		StartedAt:     session.GetWorkStart(),
		EndedAt:       endedAt,
		WorkedMinutes: session.CalculateWorkedMinutes(endedAt),
		HourlyRate:    mapNullable(session.HourlyRateMinorUnits, model.ConvertToMajorUnits),
		Pay:           mapNullable(session.CalculatePay(endedAt), model.ConvertToMajorUnits),
		IsPaid:        session.IsPaid,
	}
}
