package storage

import (
	"time"

	"github.com/google/uuid"

	"backsoon/server/internal/model"
)

// linkWithSessionColumns selects a linkWithSessionRow from share_links l and care_sessions s.
var linkWithSessionColumns = `l.id, l.user_id, l.encrypted_content, l.child_ids, l.pet_ids, l.sections,
	l.duration_hours, l.expires_at, l.revoked_at, l.pin_hash, l.pin_version, l.failed_pin_count,
	l.locked_until, l.lockout_count, l.lockout_mailed_at, l.next_sitter_id, l.last_opened_at,
	l.revision, l.created_at, ` + formatColumns("s", "session_", careSessionColumns)

type shareLinkRow struct {
	ID               uuid.UUID
	UserID           uuid.UUID
	TokenHash        []byte
	EncryptedContent []byte
	ChildIDs         []uuid.UUID     `gorm:"column:child_ids;serializer:json"`
	PetIDs           []uuid.UUID     `gorm:"column:pet_ids;serializer:json"`
	Sections         []model.Section `gorm:"serializer:json"`
	DurationHours    *int
	ExpiresAt        *time.Time
	RevokedAt        *time.Time
	PINHash          string `gorm:"column:pin_hash"`
	PINVersion       int    `gorm:"column:pin_version"`
	FailedPINCount   int    `gorm:"column:failed_pin_count"`
	LockedUntil      *time.Time
	LockoutCount     int
	LockoutMailedAt  *time.Time
	NextSitterID     *uuid.UUID
	LastOpenedAt     *time.Time
	Revision         int64
	CreatedAt        time.Time
}

func (shareLinkRow) TableName() string { return "share_links" }

type shareLinkContent struct {
	Token              string
	CareAddress        string       `json:",omitzero"`
	CareEpiPenLocation string       `json:",omitzero"`
	NextOuting         model.Outing `json:",omitzero"`
}

// linkWithSessionRow is a link and its session whose ended_at is null, if it has one.
type linkWithSessionRow struct {
	Link    shareLinkRow   `gorm:"embedded"`
	Session careSessionRow `gorm:"embedded;embeddedPrefix:session_"`
}

func (s *Store) hashLinkToken(token string) []byte {
	return s.keyring.Hash("link-token", token)
}

// encodeShareLink returns the link's next revision.
func (s *Store) encodeShareLink(link model.ShareLink) (shareLinkRow, error) {
	encryptedContent, err := s.encryptJSON(link.ID, shareLinkContent{
		Token:              link.Token,
		CareAddress:        link.Selection.CareAddress,
		CareEpiPenLocation: link.Selection.CareEpiPenLocation,
		NextOuting:         link.NextOuting,
	})
	return shareLinkRow{
		ID:               link.ID,
		UserID:           link.UserID,
		TokenHash:        s.hashLinkToken(link.Token),
		EncryptedContent: encryptedContent,
		ChildIDs:         link.Selection.ChildIDs,
		PetIDs:           link.Selection.PetIDs,
		Sections:         link.Selection.Sections,
		DurationHours:    link.DurationHours,
		ExpiresAt:        link.ExpiresAt,
		RevokedAt:        link.RevokedAt,
		PINHash:          link.PIN.Hash,
		PINVersion:       link.PIN.Version,
		FailedPINCount:   link.PIN.FailedCount,
		LockedUntil:      link.PIN.LockedUntil,
		LockoutCount:     link.PIN.LockoutCount,
		LockoutMailedAt:  link.PIN.LockoutMailedAt,
		NextSitterID:     link.NextSitterID,
		LastOpenedAt:     link.LastOpenedAt,
		Revision:         link.Revision + 1,
		CreatedAt:        link.CreatedAt,
	}, err
}

// decodeShareLink returns the link as of now. endedSession is the session that
// the clock has ended, while its row still says that it is live.
func (s *Store) decodeShareLink(joined linkWithSessionRow, now time.Time) (link model.ShareLink, endedSession *model.CareSession, err error) {
	row := joined.Link
	var content shareLinkContent
	if err := s.decryptJSON(row.ID, row.EncryptedContent, &content); err != nil {
		return link, nil, err
	}
	link = model.ShareLink{
		ID:     row.ID,
		UserID: row.UserID,
		Token:  content.Token,
		Selection: model.Selection{
			ChildIDs:           row.ChildIDs,
			PetIDs:             row.PetIDs,
			Sections:           row.Sections,
			CareAddress:        content.CareAddress,
			CareEpiPenLocation: content.CareEpiPenLocation,
		},
		DurationHours: row.DurationHours,
		ExpiresAt:     row.ExpiresAt,
		RevokedAt:     row.RevokedAt,
		PIN: model.PINGate{
			Hash:            row.PINHash,
			Version:         row.PINVersion,
			FailedCount:     row.FailedPINCount,
			LockedUntil:     row.LockedUntil,
			LockoutCount:    row.LockoutCount,
			LockoutMailedAt: row.LockoutMailedAt,
		},
		NextOuting:   content.NextOuting,
		NextSitterID: row.NextSitterID,
		LastOpenedAt: row.LastOpenedAt,
		Revision:     row.Revision,
		CreatedAt:    row.CreatedAt,
	}
	link.PIN.ApplyClock(now)
	if joined.Session.ID == uuid.Nil {
		return link, nil, nil
	}

	session, err := s.decodeCareSession(joined.Session, row.ExpiresAt, now)
	if session.EndedAt != nil {
		return link, &session, err
	}
	link.LiveSession = &session
	return link, nil, err
}
