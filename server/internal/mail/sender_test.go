package mail_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"backsoon/server/dev/standin"
	"backsoon/server/internal/config"
	"backsoon/server/internal/mail"
)

func startSender(t *testing.T, security string) (*mail.Sender, *standin.Inbox) {
	inbox, err := standin.StartInbox()
	require.NoError(t, err)
	t.Cleanup(inbox.Close)
	sender, err := mail.NewSender(config.SMTP{Host: "127.0.0.1", Port: inbox.GetPort(), From: "Backsoon <hello@example.com>", Security: security})
	require.NoError(t, err)
	return sender, inbox
}

func TestMessageArrivesAsWritten(t *testing.T) {
	sender, inbox := startSender(t, "none")
	message := mail.Message{Subject: "Оля <3", Text: "<b>hi</b> {{.}} =1+1\n.\nОля 🙂\n"}

	require.NoError(t, sender.Send(t.Context(), uuid.New(), "o'neil+care@example.com", message))

	require.Equal(t, []standin.Mail{{To: "o'neil+care@example.com", Subject: message.Subject, Text: message.Text}}, inbox.ListMail())
}

func TestRejectionIsPermanentAndOmitsTheRecipient(t *testing.T) {
	sender, _ := startSender(t, "none")

	err := sender.Send(t.Context(), uuid.New(), "parent@example.invalid", mail.NewPasswordResetMessage("123456"))

	require.ErrorIs(t, err, mail.ErrRecipientRejected)
	require.NotContains(t, err.Error(), "parent@")
}

func TestStartTLSNeverFallsBackToPlainText(t *testing.T) {
	sender, inbox := startSender(t, "starttls")

	err := sender.Send(t.Context(), uuid.New(), "parent@example.com", mail.NewPasswordResetMessage("123456"))

	require.ErrorContains(t, err, "STARTTLS")
	require.NotErrorIs(t, err, mail.ErrRecipientRejected)
	require.Empty(t, inbox.ListMail())
}

func TestUnknownSecurityIsRefused(t *testing.T) {
	_, err := mail.NewSender(config.SMTP{Host: "127.0.0.1", Port: 587, From: "hello@example.com", Security: "ssl"})

	require.ErrorContains(t, err, "SMTP_SECURITY")
}
