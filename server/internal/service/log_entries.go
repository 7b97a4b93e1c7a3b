package service

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"

	"backsoon/server/internal/model"
	"backsoon/server/internal/storage"
)

var (
	errNotAuthor   = model.NewError(model.CodeForbidden, "Only the person who logged this can take it back.")
	errNotIncident = model.NewError(model.CodeInvalidRequest, "Only an incident can be marked as seen.")
)

// ListLogEntries returns the session's entries whose UpdatedAt is later than after, in that order.
func (s *Service) ListLogEntries(ctx context.Context, userID, sessionID uuid.UUID, after time.Time) ([]model.LogEntry, error) {
	return s.store.ListLogEntries(ctx, userID, sessionID, after)
}

// CreateParentNote posts a note to a live session's card. A repeat of noteID returns the stored note.
func (s *Service) CreateParentNote(ctx context.Context, userID, sessionID uuid.UUID, noteID *uuid.UUID, text string) (model.LogEntry, error) {
	now := s.clock.Now()
	note, err := model.NewParentNote(noteID, text, now)
	if err != nil {
		return note, err
	}
	session, err := s.store.GetCareSession(ctx, userID, sessionID, now)
	if err != nil {
		return note, err
	}
	if session.EndedAt != nil {
		err = model.ErrSessionEnded
	} else if note, err = s.store.AppendLogEntry(ctx, session, note, now); err == nil {
		s.publishEntryHint(note)
	}
	return resolveRepeat(note, err, noteID, func(entryID uuid.UUID) (model.LogEntry, error) {
		return s.store.GetLogEntry(ctx, userID, entryID)
	})
}

// RetractLogEntry strikes through an entry that author wrote. Its dose no longer counts.
func (s *Service) RetractLogEntry(ctx context.Context, userID, entryID uuid.UUID, author model.Author) (model.LogEntry, error) {
	return s.changeLogEntry(ctx, userID, entryID, func(tx *storage.Store, entry *model.LogEntry, now time.Time) error {
		if entry.Author != author {
			return errNotAuthor
		}
		if entry.RetractedAt != nil {
			return nil
		}
		entry.RetractedAt = &now
		if entry.Dose == nil {
			return nil
		}
		return retractDose(ctx, tx, userID, entry.Dose.ID, now)
	})
}

// AcknowledgeIncident shows the sitter that the parent has seen an incident.
func (s *Service) AcknowledgeIncident(ctx context.Context, userID, entryID uuid.UUID) (model.LogEntry, error) {
	return s.changeLogEntry(ctx, userID, entryID, func(_ *storage.Store, entry *model.LogEntry, now time.Time) error {
		if !entry.IsIncident {
			return errNotIncident
		}
		if entry.AcknowledgedAt == nil {
			entry.AcknowledgedAt = &now
		}
		return nil
	})
}

// changeLogEntry saves the entry with a new UpdatedAt, so that pollers receive it again.
func (s *Service) changeLogEntry(ctx context.Context, userID, entryID uuid.UUID, change func(tx *storage.Store, entry *model.LogEntry, now time.Time) error) (entry model.LogEntry, err error) {
	err = s.runWithUserLock(ctx, userID, func(tx *storage.Store, now time.Time) error {
		if entry, err = tx.GetLogEntry(ctx, userID, entryID); err != nil {
			return err
		}
		if err := change(tx, &entry, now); err != nil {
			return err
		}
		entry, err = tx.UpdateLogEntry(ctx, entry, now)
		return err
	})
	if err == nil {
		s.publishEntryHint(entry)
	}
	return entry, err
}

// resolveRepeat returns the stored value if a create was refused but id has been
// created before. Looking only after a refusal saves a query on every first attempt.
func resolveRepeat[T any](created T, createError error, id *uuid.UUID, getStored func(uuid.UUID) (T, error)) (T, error) {
	if _, isRefusal := errors.AsType[*model.Error](createError); !isRefusal || id == nil {
		return created, createError
	}
	stored, err := getStored(*id)
	if model.HasErrorCode(err, model.CodeNotFound) {
		return created, createError
	}
	return stored, err
}
