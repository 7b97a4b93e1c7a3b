package api

import (
	"net/http"

	"github.com/labstack/echo/v5"

	"backsoon/server/internal/api/contract"
	"backsoon/server/internal/model"
	"backsoon/server/internal/service"
)

const defaultSessionPageSize = 20

func (h *handlers) getLiveStatus(c *echo.Context) error {
	status, err := h.service.GetLiveStatus(c.Request().Context(), GetUserID(c))
	if err != nil {
		return err
	}
	return c.JSON(http.StatusOK, contract.LiveStatus{
		LiveSessions:            mapSlice(status.LiveSessions, h.encodeCareSession),
		UnacknowledgedIncidents: mapSlice(status.UnacknowledgedIncidents, EncodeLogEntry),
		DoseStatuses:            mapSlice(status.DoseStatuses, encodeDoseStatus),
		ServerTime:              status.Now,
	})
}

func (h *handlers) listCareSessions(c *echo.Context) error {
	limit, err := echo.QueryParamOr(c, "limit", defaultSessionPageSize)
	if err != nil {
		return err
	}
	page, err := h.service.ListCareSessions(c.Request().Context(), GetUserID(c), service.CareSessionQuery{
		State:  model.CareSessionState(c.QueryParam("state")),
		Cursor: c.QueryParam("cursor"),
		Limit:  limit,
	})
	if err != nil {
		return err
	}
	return c.JSON(http.StatusOK, contract.CareSessionPage{
		Items:      mapSlice(page.Sessions, h.encodeCareSession),
		NextCursor: toNullableText(page.NextCursor),
	})
}

func (h *handlers) getCareSession(c *echo.Context) error {
	session, err := h.service.GetCareSession(c.Request().Context(), GetUserID(c), GetPathID(c))
	if err != nil {
		return err
	}
	return c.JSON(http.StatusOK, h.encodeCareSession(session))
}

func (h *handlers) updateCareSession(c *echo.Context) error {
	update, err := DecodeBody[contract.CareSessionUpdate](c)
	if err != nil {
		return err
	}
	session, err := h.service.UpdateCareSession(c.Request().Context(), GetUserID(c), GetPathID(c), model.CareSessionUpdate{
		SitterID:         toOptionalPointer(update.SitterID),
		CorrectedMinutes: toOptionalPointer(update.CorrectedMinutes),
		IsPaid:           toOptional(update.IsPaid),
	})
	if err != nil {
		return err
	}
	return c.JSON(http.StatusOK, h.encodeCareSession(session))
}

func (h *handlers) endCareSession(c *echo.Context) error {
	session, err := h.service.EndCareSession(c.Request().Context(), GetUserID(c), GetPathID(c))
	if err != nil {
		return err
	}
	return c.JSON(http.StatusOK, h.encodeCareSession(session))
}

func (h *handlers) encodeCareSession(session model.CareSession) contract.CareSession {
	now := h.service.Now()
	return contract.CareSession{
		ID:                   session.ID,
		ShareLinkID:          session.ShareLinkID,
		State:                contract.CareSessionState(session.GetState()),
		StartedAt:            session.StartedAt,
		EndedAt:              toNullable(session.EndedAt),
		OpenedAt:             toNullable(session.OpenedAt),
		Subjects:             mapSlice(session.Subjects, encodeSubject),
		SitterID:             toNullable(session.SitterID),
		SitterName:           session.GetSitterName(),
		CheckInName:          session.CheckInName,
		CheckedInAt:          toNullable(session.CheckedInAt),
		AllergiesConfirmedAt: toNullable(session.AllergiesConfirmedAt),
		ParentLocation:       session.Outing.ParentLocation,
		VenuePhone:           session.Outing.VenuePhone,
		ExpectedReturn:       toNullable(session.Outing.ExpectedReturn),
		Note:                 session.Outing.Note,
		EntryCount:           session.EntryCount,
		LastEntry:            mapNullable(session.LastEntry, EncodeLogEntry),
		WorkedMinutes:        session.CalculateWorkedMinutes(now),
		CorrectedMinutes:     toNullable(session.CorrectedMinutes),
		HourlyRate:           mapNullable(session.HourlyRateMinorUnits, model.ConvertToMajorUnits),
		Currency:             session.Currency,
		Pay:                  mapNullable(session.CalculatePay(now), model.ConvertToMajorUnits),
		IsPaid:               session.IsPaid,
	}
}
