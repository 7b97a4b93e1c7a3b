package standin

import (
	"errors"
	"io"
	"mime"
	"mime/quotedprintable"
	"net"
	"net/mail"
	"regexp"
	"slices"
	"strings"
	"sync"

	"github.com/emersion/go-smtp"
)

// Mail is a message as its recipient reads it.
type Mail struct {
	To      string `json:"to"`
	Subject string `json:"subject"`
	Text    string `json:"text"`
}

var codePattern = regexp.MustCompile(`\b\d{6}\b`)

// GetCode returns the six-digit code in the message, or "" if it has none.
func (m Mail) GetCode() string {
	return codePattern.FindString(m.Text)
}

// Inbox is an SMTP server on loopback that keeps every message in memory. It
// refuses recipients under the reserved .invalid domain, as a real server would.
type Inbox struct {
	server   *smtp.Server
	listener net.Listener
	mutex    sync.Mutex
	mails    []Mail
}

// StartInbox listens on a free port.
func StartInbox() (*Inbox, error) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	if err != nil {
		return nil, err
	}
	inbox := &Inbox{listener: listener, mails: []Mail{}}
	inbox.server = smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &inboxSession{inbox: inbox}, nil
	}))
	go func() { _ = inbox.server.Serve(listener) }()
	return inbox, nil
}

// GetPort returns the port that accepts SMTP.
func (i *Inbox) GetPort() int {
	return i.listener.Addr().(*net.TCPAddr).Port
}

// ListMail returns every message, newest first.
func (i *Inbox) ListMail() []Mail {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	mails := slices.Clone(i.mails)
	slices.Reverse(mails)
	return mails
}

// Close stops the server.
func (i *Inbox) Close() {
	_ = i.server.Close()
	// Serve may not have registered the listener yet.
	_ = i.listener.Close()
}

type inboxSession struct {
	inbox     *Inbox
	recipient string
}

func (s *inboxSession) Mail(string, *smtp.MailOptions) error { return nil }
func (s *inboxSession) Reset()                               {}
func (s *inboxSession) Logout() error                        { return nil }

func (s *inboxSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	if strings.HasSuffix(recipient, ".invalid") {
		return &smtp.SMTPError{Code: 550, Message: "no mailbox " + recipient}
	}
	s.recipient = recipient
	return nil
}

func (s *inboxSession) Data(reader io.Reader) error {
	message, err := mail.ReadMessage(reader)
	if err != nil {
		return err
	}
	subject, subjectErr := new(mime.WordDecoder).DecodeHeader(message.Header.Get("Subject"))
	text, textErr := io.ReadAll(quotedprintable.NewReader(message.Body))
	if err := errors.Join(subjectErr, textErr); err != nil {
		return err
	}
	s.inbox.mutex.Lock()
	defer s.inbox.mutex.Unlock()
	s.inbox.mails = append(s.inbox.mails, Mail{To: s.recipient, Subject: subject, Text: strings.ReplaceAll(string(text), "\r\n", "\n")})
	return nil
}
