package storage

import (
	"context"
	"time"

	"github.com/google/uuid"

	"backsoon/server/internal/model"
)

// stampSession takes an entry's next updated_at from its session's row. That row stays
// locked until the commit, so entries become visible in updated_at order and a poll misses none.
const stampSession = `revision = revision + 1,
	entries_updated_at = greatest(entries_updated_at + interval '1 millisecond', @now)`

var selectLogEntries = "SELECT " + formatColumns("e", "", logEntryColumns)

// AppendLogEntry adds entry to session in one statement, and returns it with its timestamps.
// It returns model.ErrSessionFull at the limit, and model.ErrNotFound for an id in use.
func (s *Store) AppendLogEntry(ctx context.Context, session model.CareSession, entry model.LogEntry, now time.Time) (model.LogEntry, error) {
	entry.UserID, entry.SessionID = session.UserID, session.ID
	encryptedContent, err := s.encryptJSON(entry.ID, logEntryContent{Text: entry.Text, Subjects: entry.Subjects, Dose: entry.Dose})
	if err != nil {
		return entry, err
	}
	// A late entry must not revive a session that has gone idle, or lengthen its hours.
	var activityAt, openedAt *time.Time
	if session.EndedAt == nil {
		activityAt = &now
	}
	if entry.Author == model.AuthorSitter {
		openedAt = activityAt
	}

	var stamps []time.Time
	err = s.db.WithContext(ctx).Raw(`
		WITH session AS (
			UPDATE care_sessions SET `+stampSession+`,
				entry_count = entry_count + 1, last_entry_id = @id,
				last_activity_at = greatest(last_activity_at, @activityAt), opened_at = coalesce(opened_at, @openedAt)
			WHERE id = @sessionID AND user_id = @userID AND entry_count < @entryLimit
			RETURNING id, user_id, last_entry_id, entries_updated_at
		)
		INSERT INTO log_entries (id, session_id, user_id, created_at, updated_at, type, author, is_incident, encrypted_content, occurred_at)
		SELECT last_entry_id, id, user_id, entries_updated_at, entries_updated_at, @type, @author, @isIncident, @content, @occurredAt
		FROM session
		RETURNING updated_at`,
		parameters{
			"now": now, "id": entry.ID, "activityAt": activityAt, "openedAt": openedAt,
			"sessionID": session.ID, "userID": session.UserID, "entryLimit": model.MaximumEntriesPerSession,
			"type": entry.Type, "author": entry.Author, "isIncident": entry.IsIncident,
			"content": encryptedContent, "occurredAt": entry.OccurredAt,
		}).Find(&stamps).Error
	if err != nil {
		return entry, translateIDInUse(err)
	}
	if len(stamps) == 0 {
		return entry, model.ErrSessionFull
	}
	entry.CreatedAt, entry.UpdatedAt = stamps[0], stamps[0]
	return entry, nil
}

// UpdateLogEntry stores entry's RetractedAt and AcknowledgedAt, and returns it with a new UpdatedAt.
func (s *Store) UpdateLogEntry(ctx context.Context, entry model.LogEntry, now time.Time) (model.LogEntry, error) {
	return getFirst(s.findLogEntries(ctx, `
		WITH session AS (
			UPDATE care_sessions SET `+stampSession+` WHERE id = @sessionID AND user_id = @userID
			RETURNING id, entries_updated_at
		)
		UPDATE log_entries e
		SET updated_at = session.entries_updated_at, retracted_at = @retractedAt, acknowledged_at = @acknowledgedAt
		FROM session WHERE e.id = @id AND e.session_id = session.id
		RETURNING `+formatColumns("e", "", logEntryColumns),
		parameters{
			"now": now, "sessionID": entry.SessionID, "userID": entry.UserID, "id": entry.ID,
			"retractedAt": entry.RetractedAt, "acknowledgedAt": entry.AcknowledgedAt,
		}))
}

// GetLogEntry returns the user's entry with entryID, or model.ErrNotFound.
func (s *Store) GetLogEntry(ctx context.Context, userID, entryID uuid.UUID) (model.LogEntry, error) {
	return getFirst(s.findLogEntries(ctx, selectLogEntries+" FROM log_entries e WHERE e.id = ? AND e.user_id = ?", entryID, userID))
}

// GetSitterEntry returns an entry that a sitter made through link, or model.ErrNotFound.
func (s *Store) GetSitterEntry(ctx context.Context, link model.ShareLink, entryID uuid.UUID) (model.LogEntry, error) {
	return getFirst(s.findLogEntries(ctx, selectLogEntries+`
		FROM log_entries e JOIN care_sessions s ON s.id = e.session_id
		WHERE e.id = ? AND e.user_id = ? AND e.author = ? AND s.share_link_id = ?`,
		entryID, link.UserID, model.AuthorSitter, link.ID))
}

// ListLogEntries returns the session's entries updated after the given time, oldest update
// first. The outer join tells a missing session from an empty one without a second query.
func (s *Store) ListLogEntries(ctx context.Context, userID, sessionID uuid.UUID, after time.Time) ([]model.LogEntry, error) {
	var rows []logEntryRow
	err := s.db.WithContext(ctx).Raw(selectLogEntries+`
		FROM care_sessions s LEFT JOIN log_entries e ON e.session_id = s.id AND e.updated_at > ?
		WHERE s.id = ? AND s.user_id = ?
		ORDER BY e.updated_at`, after, sessionID, userID).Find(&rows).Error
	if first, err := getFirst(rows, err); err != nil || first.ID == uuid.Nil {
		return nil, err
	}
	return convertAll(rows, s.decodeLogEntry)
}

// ListRecentLogEntries returns up to limit of the session's entries, latest update first.
func (s *Store) ListRecentLogEntries(ctx context.Context, userID, sessionID uuid.UUID, limit int) ([]model.LogEntry, error) {
	return s.findLogEntries(ctx, selectLogEntries+`
		FROM log_entries e WHERE e.session_id = ? AND e.user_id = ?
		ORDER BY e.updated_at DESC LIMIT ?`, sessionID, userID, limit)
}

// ListUnacknowledgedIncidents returns up to limit incidents, newest first.
func (s *Store) ListUnacknowledgedIncidents(ctx context.Context, userID uuid.UUID, limit int) ([]model.LogEntry, error) {
	return s.findLogEntries(ctx, selectLogEntries+`
		FROM log_entries e
		WHERE e.user_id = ? AND e.is_incident AND e.acknowledged_at IS NULL AND e.retracted_at IS NULL
		ORDER BY e.created_at DESC LIMIT ?`, userID, limit)
}

// ListAllLogEntries returns every entry of the user's sessions, oldest first.
func (s *Store) ListAllLogEntries(ctx context.Context, userID uuid.UUID) ([]model.LogEntry, error) {
	return s.findLogEntries(ctx, selectLogEntries+`
		FROM care_sessions s JOIN log_entries e ON e.session_id = s.id
		WHERE s.user_id = ? ORDER BY e.created_at`, userID)
}

func (s *Store) findLogEntries(ctx context.Context, statement string, values ...any) ([]model.LogEntry, error) {
	var rows []logEntryRow
	if err := s.db.WithContext(ctx).Raw(statement, values...).Find(&rows).Error; err != nil {
		return nil, err
	}
	return convertAll(rows, s.decodeLogEntry)
}
