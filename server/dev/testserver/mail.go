package testserver

import (
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"backsoon/server/dev/standin"
)

const (
	waitTimeout  = time.Minute
	pollInterval = 10 * time.Millisecond
)

// WaitUntil polls isDone, and stops the test if it stays false. description completes "waiting until".
func WaitUntil(t testing.TB, description string, isDone func() bool) {
	t.Helper()
	deadline := time.Now().Add(waitTimeout)
	for !isDone() {
		require.True(t, time.Now().Before(deadline), "timeout waiting until %s", description)
		time.Sleep(pollInterval)
	}
}

// ListMail waits until the outbox is empty, then returns recipient's mail, newest first.
func (s *Server) ListMail(recipient string) []standin.Mail {
	s.t.Helper()
	WaitUntil(s.t, "the outbox has no mail to "+recipient, func() bool {
		var isPending bool
		require.NoError(s.t, s.Database.QueryRow(
			`SELECT EXISTS (SELECT FROM mail_outbox WHERE recipient = $1 AND next_attempt_at IS NOT NULL)`, recipient,
		).Scan(&isPending))
		return !isPending
	})
	return slices.DeleteFunc(s.StandIns.Inbox.ListMail(), func(mail standin.Mail) bool { return mail.To != recipient })
}

// WaitForMail returns recipient's newest mail whose subject contains subjectText, in any case.
func (s *Server) WaitForMail(recipient, subjectText string) standin.Mail {
	s.t.Helper()
	mails := s.ListMail(recipient)
	index := slices.IndexFunc(mails, func(mail standin.Mail) bool {
		return strings.Contains(strings.ToLower(mail.Subject), strings.ToLower(subjectText))
	})
	require.NotEqual(s.t, -1, index, "no subject contains %q in %v", subjectText, mails)
	return mails[index]
}
