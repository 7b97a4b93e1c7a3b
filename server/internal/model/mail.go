package model

import (
	"time"

	"github.com/google/uuid"
)

// MailKind selects the text of a mail.
type MailKind string

// The kinds of mail.
const (
	MailPasswordReset   MailKind = "password_reset"
	MailPasswordChanged MailKind = "password_changed"
	MailEmailChange     MailKind = "email_change"
	MailEmailChanged    MailKind = "email_changed"
	MailIncident        MailKind = "incident"
	MailPINLockout      MailKind = "pin_lockout"
)

// The limits of a code sent by mail.
const (
	MailedCodeLifetime     = 15 * time.Minute
	MaximumMailedCodeTries = 5
)

const (
	firstMailRetryDelay   = 2 * time.Second
	maximumMailRetryDelay = 2 * time.Minute
)

// Mail is a row of the outbox. Its text is written when it is sent.
type Mail struct {
	ID           uuid.UUID
	UserID       uuid.UUID
	Kind         MailKind
	Recipient    string
	CreatedAt    time.Time
	AttemptCount int
	CodeHash     []byte
}

// GetRetryDelay doubles with each failed attempt, up to a maximum.
func (m Mail) GetRetryDelay() time.Duration {
	delay := firstMailRetryDelay
	for attempt := 1; attempt < m.AttemptCount && delay < maximumMailRetryDelay; attempt++ {
		delay *= 2
	}
	return min(delay, maximumMailRetryDelay)
}
