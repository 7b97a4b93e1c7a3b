package storage

import (
	"context"
	"time"

	"github.com/google/uuid"

	"backsoon/server/internal/model"
)

// InsertMail queues a mail to the user's current address.
func (s *Store) InsertMail(ctx context.Context, userID uuid.UUID, kind model.MailKind, now time.Time) error {
	return s.db.WithContext(ctx).Exec(`
		INSERT INTO mail_outbox (id, user_id, kind, recipient, created_at)
		SELECT ?, id, ?, email, ? FROM users WHERE id = ?`,
		uuid.New(), kind, now, userID).Error
}

// ListDueMailIDs returns up to limit mails that are ready for an attempt, the longest waiting first.
func (s *Store) ListDueMailIDs(ctx context.Context, limit int) ([]uuid.UUID, error) {
	var mailIDs []uuid.UUID
	err := s.db.WithContext(ctx).Table("mail_outbox").
		Where("next_attempt_at <= now()").Order("next_attempt_at").Limit(limit).Pluck("id", &mailIDs).Error
	return mailIDs, err
}

// ClaimMail hides a due mail from other workers for leaseDuration. It returns
// model.ErrNotFound if the mail is sent, claimed or deleted.
func (s *Store) ClaimMail(ctx context.Context, mailID uuid.UUID, leaseDuration time.Duration) (model.Mail, error) {
	var mail model.Mail
	err := s.db.WithContext(ctx).Raw(`
		UPDATE mail_outbox
		SET next_attempt_at = now() + make_interval(secs => ?), attempt_count = attempt_count + 1
		WHERE id = ? AND next_attempt_at <= now()
		RETURNING *`,
		leaseDuration.Seconds(), mailID).Take(&mail).Error
	return mail, translateNotFound(err)
}

// PostponeMail schedules the next attempt after delay.
func (s *Store) PostponeMail(ctx context.Context, mailID uuid.UUID, delay time.Duration) error {
	return s.db.WithContext(ctx).Exec(
		`UPDATE mail_outbox SET next_attempt_at = now() + make_interval(secs => ?) WHERE id = ?`,
		delay.Seconds(), mailID).Error
}

// MarkMailSent ends the attempts for a delivered mail.
func (s *Store) MarkMailSent(ctx context.Context, mailID uuid.UUID, now time.Time) error {
	return s.db.WithContext(ctx).Exec(
		`UPDATE mail_outbox SET next_attempt_at = NULL, sent_at = ? WHERE id = ?`, now, mailID).Error
}

// MarkMailRejected ends the attempts for a mail that cannot be delivered.
func (s *Store) MarkMailRejected(ctx context.Context, mailID uuid.UUID) error {
	return s.db.WithContext(ctx).Exec(`UPDATE mail_outbox SET next_attempt_at = NULL WHERE id = ?`, mailID).Error
}

// CountPendingMail counts the mails that are neither sent nor rejected.
func (s *Store) CountPendingMail(ctx context.Context) (int64, error) {
	var pendingCount int64
	err := s.db.WithContext(ctx).Table("mail_outbox").Where("next_attempt_at IS NOT NULL").Count(&pendingCount).Error
	return pendingCount, err
}

// DeleteFinishedMail deletes sent and rejected mails created before cutoff.
func (s *Store) DeleteFinishedMail(ctx context.Context, cutoff time.Time) error {
	return s.db.WithContext(ctx).Exec(
		`DELETE FROM mail_outbox WHERE next_attempt_at IS NULL AND created_at < ?`, cutoff).Error
}
