package storage

import (
	"context"
	"time"

	"github.com/google/uuid"

	"backsoon/server/internal/model"
)

// ReplaceCodeMail queues a mail that will carry a code, and deletes the
// account's earlier mail of that kind with its code. An accountEmail without an
// account runs the same statement and changes nothing.
func (s *Store) ReplaceCodeMail(ctx context.Context, accountEmail string, kind model.MailKind, recipient string, now time.Time) error {
	return s.db.WithContext(ctx).Exec(`
		WITH account AS (SELECT id FROM users WHERE email = ? FOR KEY SHARE),
		     replaced AS (DELETE FROM mail_outbox WHERE kind = ? AND user_id IN (SELECT id FROM account))
		INSERT INTO mail_outbox (id, user_id, kind, recipient, created_at)
		SELECT ?, id, ?, ?, ? FROM account`,
		accountEmail, kind, uuid.New(), kind, recipient, now).Error
}

// SetMailedCode stores the hash of the code that a mail is about to carry.
func (s *Store) SetMailedCode(ctx context.Context, mailID uuid.UUID, codeHash []byte, expiresAt time.Time) error {
	return s.db.WithContext(ctx).Exec(
		`UPDATE mail_outbox SET code_hash = ?, code_expires_at = ? WHERE id = ?`, codeHash, expiresAt, mailID).Error
}

// CountMailedCodeTry spends one try of the account's code and returns its mail.
// Without a usable code, the mail is the zero value, whose hash matches nothing.
func (s *Store) CountMailedCodeTry(ctx context.Context, accountEmail string, kind model.MailKind, now time.Time) (model.Mail, error) {
	var mail model.Mail
	err := s.db.WithContext(ctx).Raw(`
		UPDATE mail_outbox SET code_try_count = code_try_count + 1
		WHERE user_id = (SELECT id FROM users WHERE email = ?)
		  AND kind = ? AND code_expires_at > ? AND code_try_count < ?
		RETURNING *`,
		accountEmail, kind, now, model.MaximumMailedCodeTries).Scan(&mail).Error
	return mail, err
}

// DeleteMailedCode uses up a mail's code, and reports whether it was still unused.
func (s *Store) DeleteMailedCode(ctx context.Context, mailID uuid.UUID) (bool, error) {
	result := s.db.WithContext(ctx).Exec(`DELETE FROM mail_outbox WHERE id = ?`, mailID)
	return result.RowsAffected == 1, result.Error
}

// DeleteMailedCodes ends every code of the user, sent or not.
func (s *Store) DeleteMailedCodes(ctx context.Context, userID uuid.UUID) error {
	return s.db.WithContext(ctx).Exec(`DELETE FROM mail_outbox WHERE user_id = ? AND kind IN (?, ?)`,
		userID, model.MailPasswordReset, model.MailEmailChange).Error
}
