package service

import (
	"context"
	"time"

	"github.com/google/uuid"

	"backsoon/server/internal/model"
	"backsoon/server/internal/storage"
)

// CreateSitterEntry logs an entry through a link. A repeat of an id returns the stored entry.
func (s *Service) CreateSitterEntry(ctx context.Context, access *CardAccess, input model.SitterEntryInput) (entry model.LogEntry, err error) {
	snapshot, err := access.readSubjects()
	if err != nil {
		return entry, err
	}
	if err := input.Validate(); err != nil {
		return entry, err
	}

	link := access.card.Link
	if isPlainEntry(input, link.LiveSession, snapshot) {
		entry, err = s.store.AppendLogEntry(ctx, *link.LiveSession, input.BuildEntry(snapshot.ListSubjects(), access.now), access.now)
	} else {
		entry, err = s.createSitterEntryWithLock(ctx, link, input)
	}
	if err == nil {
		s.publishEntryHint(entry)
		if entry.IsIncident {
			s.dispatchMail()
		}
	}

	entry, err = resolveRepeat(entry, err, input.ID, func(entryID uuid.UUID) (model.LogEntry, error) {
		return s.store.GetSitterEntry(ctx, link, entryID)
	})
	entry, _ = snapshot.RedactEntry(entry)
	return entry, err
}

// RetractSitterEntry strikes through an entry that a sitter made through this link.
func (s *Service) RetractSitterEntry(ctx context.Context, access *CardAccess, entryID uuid.UUID) (entry model.LogEntry, err error) {
	snapshot, err := access.readSubjects()
	if err != nil {
		return entry, err
	}
	link := access.card.Link
	if _, err := s.store.GetSitterEntry(ctx, link, entryID); err != nil {
		return entry, err
	}
	entry, err = s.RetractLogEntry(ctx, link.UserID, entryID, model.AuthorSitter)
	entry, _ = snapshot.RedactEntry(entry)
	return entry, err
}

// isPlainEntry reports whether input needs nothing but one row in the live
// session. Most entries do, and take one statement without a transaction.
func isPlainEntry(input model.SitterEntryInput, session *model.CareSession, snapshot model.CardSnapshot) bool {
	joinsLiveSession := session != nil && (input.SessionID == nil || *input.SessionID == session.ID)
	return joinsLiveSession && input.Type != model.EntryIncident && !input.HasDose() && input.IsCoveredBy(snapshot)
}

// createSitterEntryWithLock commits an entry together with its new session, dose or mail.
// The user's lock makes the dose guard see every dose, whichever link it came through.
func (s *Service) createSitterEntryWithLock(ctx context.Context, link model.ShareLink, input model.SitterEntryInput) (entry model.LogEntry, err error) {
	var isNewSession bool
	err = s.runWithUserLock(ctx, link.UserID, func(tx *storage.Store, now time.Time) error {
		var session model.CareSession
		if session, isNewSession, err = selectEntrySession(ctx, tx, link, input.SessionID, now); err != nil {
			return err
		}
		if entry, err = buildEntryFromGuide(ctx, tx, link.UserID, input, now); err != nil {
			return err
		}
		if entry, err = tx.AppendLogEntry(ctx, session, entry, now); err != nil || !entry.IsIncident {
			return err
		}
		return s.queueMail(ctx, tx, link.UserID, model.MailIncident)
	})
	if err == nil && (isNewSession || entry.Dose != nil) {
		s.publishHints(link.UserID, model.HintLinks, model.HintSessions)
	}
	return entry, err
}

// selectEntrySession returns the session that sessionID names if it is this
// link's, live or ended. Otherwise it returns the live one, starting it if needed.
func selectEntrySession(ctx context.Context, tx *storage.Store, link model.ShareLink, sessionID *uuid.UUID, now time.Time) (session model.CareSession, isNew bool, err error) {
	if link, err = tx.LockShareLink(ctx, link.UserID, link.ID, now); err != nil {
		return session, false, err
	}
	if !link.IsActive(now) {
		return session, false, model.ErrLinkInactive
	}
	if sessionID != nil {
		session, err = tx.GetCareSession(ctx, link.UserID, *sessionID, now)
		if session.ShareLinkID == link.ID || (err != nil && !model.HasErrorCode(err, model.CodeNotFound)) {
			return session, false, err
		}
	}
	if link.LiveSession != nil {
		return *link.LiveSession, false, nil
	}
	if err := ensureLiveSession(ctx, tx, &link, now); err != nil {
		return session, false, err
	}
	return *link.LiveSession, true, tx.SaveShareLinks(ctx, link)
}

// buildEntryFromGuide records the entry's dose, if any. It reads the whole guide, because an
// entry made offline can name a child whom the link has since dropped, and the parent still needs it.
func buildEntryFromGuide(ctx context.Context, tx *storage.Store, userID uuid.UUID, input model.SitterEntryInput, now time.Time) (model.LogEntry, error) {
	guide, err := tx.LoadGuide(ctx, userID)
	if err != nil {
		return model.LogEntry{}, err
	}
	wholeGuide := model.BuildSnapshot(guide, model.SelectWholeGuide(guide))
	entry := input.BuildEntry(wholeGuide.ListSubjects(), now)
	if !input.HasDose() {
		return entry, nil
	}
	childMedicine, err := input.FindMedicine(wholeGuide.Children)
	if err != nil || childMedicine == nil {
		return entry, err
	}
	dose := childMedicine.NewDose(nil, model.AuthorSitter, entry.OccurredAt)
	dose, err = recordDose(ctx, tx, userID, dose, *childMedicine, now)
	entry.Dose, entry.Subjects, entry.IsIncident = &dose, []model.Subject{childMedicine.Child}, dose.IsRescue
	return entry, err
}
