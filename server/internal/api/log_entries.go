package api

import (
	"net/http"
	"time"

	"github.com/labstack/echo/v5"

	"backsoon/server/internal/api/contract"
	"backsoon/server/internal/model"
)

func (h *handlers) listLogEntries(c *echo.Context) error {
	after, err := echo.QueryParamOr(c, "after", time.Time{})
	if err != nil {
		return err
	}
	entries, err := h.service.ListLogEntries(c.Request().Context(), GetUserID(c), GetPathID(c), after)
	if err != nil {
		return err
	}
	return c.JSON(http.StatusOK, contract.LogEntryList{Items: mapSlice(entries, EncodeLogEntry)})
}

func (h *handlers) createParentNote(c *echo.Context) error {
	input, err := DecodeBody[contract.ParentNoteInput](c)
	if err != nil {
		return err
	}
	note, err := h.service.CreateParentNote(c.Request().Context(), GetUserID(c), GetPathID(c), input.ID, input.Text)
	if err != nil {
		return err
	}
	return c.JSON(http.StatusCreated, EncodeLogEntry(note))
}

func (h *handlers) retractLogEntry(c *echo.Context) error {
	entry, err := h.service.RetractLogEntry(c.Request().Context(), GetUserID(c), GetPathID(c), model.AuthorParent)
	if err != nil {
		return err
	}
	return c.JSON(http.StatusOK, EncodeLogEntry(entry))
}

func (h *handlers) acknowledgeIncident(c *echo.Context) error {
	entry, err := h.service.AcknowledgeIncident(c.Request().Context(), GetUserID(c), GetPathID(c))
	if err != nil {
		return err
	}
	return c.JSON(http.StatusOK, EncodeLogEntry(entry))
}

// EncodeLogEntry returns the JSON form that the parent's routes and the card share.
func EncodeLogEntry(entry model.LogEntry) contract.LogEntry {
	return contract.LogEntry{
		ID:             entry.ID,
		SessionID:      entry.SessionID,
		Type:           contract.LogEntryType(entry.Type),
		Text:           entry.Text,
		Author:         contract.Author(entry.Author),
		ChildIds:       entry.ListSubjectIDs(model.SubjectChild),
		PetIds:         entry.ListSubjectIDs(model.SubjectPet),
		Subjects:       mapSlice(entry.Subjects, encodeSubject),
		Dose:           mapNullable(entry.Dose, encodeDose),
		IsIncident:     entry.IsIncident,
		OccurredAt:     entry.OccurredAt,
		CreatedAt:      entry.CreatedAt,
		UpdatedAt:      entry.UpdatedAt,
		RetractedAt:    toNullable(entry.RetractedAt),
		AcknowledgedAt: toNullable(entry.AcknowledgedAt),
	}
}

func encodeSubject(subject model.Subject) contract.Subject {
	return contract.Subject{ID: subject.ID, Kind: contract.SubjectKind(subject.Kind), Name: subject.Name}
}
