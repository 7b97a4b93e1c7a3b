// Package mail writes the product's messages and sends them over SMTP.
package mail

import (
	"context"
	"errors"
	"fmt"
	netmail "net/mail"
	"strings"
	"time"

	"github.com/google/uuid"
	gomail "github.com/wneessen/go-mail"

	"backsoon/server/internal/config"
)

const smtpTimeout = 10 * time.Second

// ErrRecipientRejected reports a permanent refusal, which a retry would repeat.
var ErrRecipientRejected = errors.New("recipient rejected")

// Sender delivers messages to one SMTP server.
type Sender struct {
	client     *gomail.Client
	from       *netmail.Address
	fromDomain string
}

// NewSender returns a Sender without contacting the server.
func NewSender(settings config.SMTP) (*Sender, error) {
	from, err := netmail.ParseAddress(settings.From)
	if err != nil {
		return nil, fmt.Errorf("SMTP_FROM must be a mail address: %w", err)
	}
	options := []gomail.Option{gomail.WithPort(settings.Port), gomail.WithTimeout(smtpTimeout)}
	switch settings.Security {
	case "starttls":
		options = append(options, gomail.WithTLSPolicy(gomail.TLSMandatory))
	case "tls":
		options = append(options, gomail.WithSSL())
	case "none":
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
	default:
		return nil, fmt.Errorf("SMTP_SECURITY must be starttls, tls or none, got %q", settings.Security)
	}
	if settings.Username != "" {
		options = append(options,
			gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(settings.Username),
			gomail.WithPassword(settings.Password),
		)
	}
	client, err := gomail.NewClient(settings.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("create SMTP client: %w", err)
	}
	fromDomain := from.Address[strings.LastIndex(from.Address, "@")+1:]
	return &Sender{client: client, from: from, fromDomain: fromDomain}, nil
}

// Send delivers message to recipient. messageID becomes the Message-ID header,
// which lets a mail client drop a copy. The error never holds the recipient.
func (s *Sender) Send(ctx context.Context, messageID uuid.UUID, recipient string, message Message) error {
	envelope := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	if err := envelope.To(recipient); err != nil {
		return ErrRecipientRejected
	}
	envelope.FromMailAddress(s.from)
	envelope.SetMessageIDWithValue(messageID.String() + "@" + s.fromDomain)
	envelope.SetGenHeader("Auto-Submitted", "auto-generated")
	envelope.Subject(message.Subject)
	envelope.SetBodyString(gomail.TypeTextPlain, message.Text)

	err := s.client.DialAndSendWithContext(ctx, envelope)
	// An error after the server accepted the message must not cause a second copy.
	if envelope.IsDelivered() {
		return nil
	}
	return redactSendError(err)
}

// redactSendError drops the server's reply text, which usually repeats the recipient.
func redactSendError(err error) error {
	sendError, isSendError := errors.AsType[*gomail.SendError](err)
	if !isSendError {
		return err
	}
	if sendError.Reason == gomail.ErrSMTPRcptTo && sendError.ErrorCode() >= 500 {
		return fmt.Errorf("%w with SMTP status %d", ErrRecipientRejected, sendError.ErrorCode())
	}
	return fmt.Errorf("%s: SMTP status %d", sendError.Reason, sendError.ErrorCode())
}
