package storage

import (
	"time"

	"github.com/google/uuid"

	"backsoon/server/internal/model"
)

var logEntryColumns = []string{
	"id", "session_id", "user_id", "type", "author", "is_incident", "encrypted_content",
	"occurred_at", "created_at", "updated_at", "retracted_at", "acknowledged_at",
}

type logEntryRow struct {
	ID               uuid.UUID
	SessionID        uuid.UUID
	UserID           uuid.UUID
	Type             model.LogEntryType
	Author           model.Author
	IsIncident       bool
	EncryptedContent []byte
	OccurredAt       time.Time
	CreatedAt        time.Time
	UpdatedAt        time.Time
	RetractedAt      *time.Time
	AcknowledgedAt   *time.Time
}

// logEntryContent holds a copy of the dose, so that the poll needs no join and
// the history outlives the child's record.
type logEntryContent struct {
	Text     string          `json:",omitzero"`
	Subjects []model.Subject `json:",omitzero"`
	Dose     *model.Dose     `json:",omitzero"`
}

func (s *Store) decodeLogEntry(row logEntryRow) (model.LogEntry, error) {
	var content logEntryContent
	if err := s.decryptJSON(row.ID, row.EncryptedContent, &content); err != nil {
		return model.LogEntry{}, err
	}
	if content.Dose != nil {
		content.Dose.RetractedAt = row.RetractedAt
	}
	return model.LogEntry{
		ID:             row.ID,
		UserID:         row.UserID,
		SessionID:      row.SessionID,
		Type:           row.Type,
		Text:           content.Text,
		Author:         row.Author,
		Subjects:       content.Subjects,
		Dose:           content.Dose,
		IsIncident:     row.IsIncident,
		OccurredAt:     row.OccurredAt,
		CreatedAt:      row.CreatedAt,
		UpdatedAt:      row.UpdatedAt,
		RetractedAt:    row.RetractedAt,
		AcknowledgedAt: row.AcknowledgedAt,
	}, nil
}
