package storage

import (
	"time"

	"github.com/google/uuid"

	"backsoon/server/internal/model"
)

var careSessionColumns = []string{
	"id", "user_id", "share_link_id", "encrypted_content", "started_at", "ended_at", "opened_at",
	"last_activity_at", "checked_in_at", "allergies_confirmed_at", "sitter_id", "hourly_rate_minor_units",
	"currency", "corrected_minutes", "is_paid", "entry_count", "revision",
}

type careSessionRow struct {
	ID                   uuid.UUID
	UserID               uuid.UUID
	ShareLinkID          uuid.UUID
	EncryptedContent     []byte
	StartedAt            time.Time
	EndedAt              *time.Time
	OpenedAt             *time.Time
	LastActivityAt       time.Time
	CheckedInAt          *time.Time
	AllergiesConfirmedAt *time.Time
	SitterID             *uuid.UUID
	HourlyRateMinorUnits *int64
	Currency             string
	CorrectedMinutes     *int
	IsPaid               bool
	// Only AppendLogEntry writes EntryCount.
	EntryCount int `gorm:"->"`
	Revision   int64
}

func (careSessionRow) TableName() string { return "care_sessions" }

type careSessionContent struct {
	Subjects                    []model.Subject
	Outing                      model.Outing `json:",omitzero"`
	AssignedSitterName          string       `json:",omitzero"`
	CheckInName                 string       `json:",omitzero"`
	ConfirmedAllergyFingerprint string       `json:",omitzero"`
}

// encodeCareSession returns the session's next revision.
func (s *Store) encodeCareSession(session model.CareSession) (careSessionRow, error) {
	encryptedContent, err := s.encryptJSON(session.ID, careSessionContent{
		Subjects:                    session.Subjects,
		Outing:                      session.Outing,
		AssignedSitterName:          session.AssignedSitterName,
		CheckInName:                 session.CheckInName,
		ConfirmedAllergyFingerprint: session.ConfirmedAllergyFingerprint,
	})
	return careSessionRow{
		ID:                   session.ID,
		UserID:               session.UserID,
		ShareLinkID:          session.ShareLinkID,
		EncryptedContent:     encryptedContent,
		StartedAt:            session.StartedAt,
		EndedAt:              session.EndedAt,
		OpenedAt:             session.OpenedAt,
		LastActivityAt:       session.LastActivityAt,
		CheckedInAt:          session.CheckedInAt,
		AllergiesConfirmedAt: session.AllergiesConfirmedAt,
		SitterID:             session.SitterID,
		HourlyRateMinorUnits: session.HourlyRateMinorUnits,
		Currency:             session.Currency,
		CorrectedMinutes:     session.CorrectedMinutes,
		IsPaid:               session.IsPaid,
		Revision:             session.Revision + 1,
	}, err
}

// decodeCareSession returns the session as of now.
func (s *Store) decodeCareSession(row careSessionRow, linkExpiresAt *time.Time, now time.Time) (model.CareSession, error) {
	var content careSessionContent
	if err := s.decryptJSON(row.ID, row.EncryptedContent, &content); err != nil {
		return model.CareSession{}, err
	}
	session := model.CareSession{
		ID:                          row.ID,
		UserID:                      row.UserID,
		ShareLinkID:                 row.ShareLinkID,
		LinkExpiresAt:               linkExpiresAt,
		StartedAt:                   row.StartedAt,
		EndedAt:                     row.EndedAt,
		OpenedAt:                    row.OpenedAt,
		LastActivityAt:              row.LastActivityAt,
		Subjects:                    content.Subjects,
		Outing:                      content.Outing,
		SitterID:                    row.SitterID,
		AssignedSitterName:          content.AssignedSitterName,
		HourlyRateMinorUnits:        row.HourlyRateMinorUnits,
		Currency:                    row.Currency,
		CorrectedMinutes:            row.CorrectedMinutes,
		IsPaid:                      row.IsPaid,
		CheckInName:                 content.CheckInName,
		CheckedInAt:                 row.CheckedInAt,
		AllergiesConfirmedAt:        row.AllergiesConfirmedAt,
		ConfirmedAllergyFingerprint: content.ConfirmedAllergyFingerprint,
		EntryCount:                  row.EntryCount,
		Revision:                    row.Revision,
	}
	session.ApplyClock(now)
	return session, nil
}
