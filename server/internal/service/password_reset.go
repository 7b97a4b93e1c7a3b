package service

import (
	"context"
	"time"

	"github.com/google/uuid"

	"backsoon/server/internal/model"
	"backsoon/server/internal/storage"
)

// minimumResetDuration hides the extra millisecond that writing to an existing account takes.
const minimumResetDuration = 100 * time.Millisecond

// RequestPasswordReset mails a code if email has an account. The result and the
// duration are the same if it has none.
func (s *Service) RequestPasswordReset(ctx context.Context, email string) error {
	email = model.NormalizeEmail(email)
	problems := model.FieldErrors{}
	problems.CheckEmail("email", email)
	if err := problems.ToError(); err != nil {
		return err
	}
	defer waitUntil(time.Now().Add(minimumResetDuration))
	return s.queueCodeMail(ctx, email, model.MailPasswordReset, email, s.newResetMailLimit(email))
}

// ConfirmPasswordReset sets password, signs out every device and signs the caller in.
func (s *Service) ConfirmPasswordReset(ctx context.Context, email, code, password, clientAddress string) (Authentication, error) {
	email = model.NormalizeEmail(email)
	// Checked first, so that a short password does not cost a try of the code.
	problems := model.FieldErrors{}
	problems.CheckPassword("password", password)
	if err := problems.ToError(); err != nil {
		return Authentication{}, err
	}
	defer waitUntil(time.Now().Add(minimumResetDuration))
	codeMail, err := s.verifyMailedCode(ctx, email, model.MailPasswordReset, code, clientAddress)
	if err != nil {
		return Authentication{}, err
	}
	passwordHash, err := s.hashPassword(password)
	if err != nil {
		return Authentication{}, err
	}
	var authentication Authentication
	err = s.commitWithMail(ctx, func(tx *storage.Store) error {
		user, err := redeemMailedCode(ctx, tx, codeMail)
		if err != nil {
			return err
		}
		if err := s.replacePassword(ctx, tx, user, passwordHash, uuid.Nil); err != nil {
			return err
		}
		authentication, err = s.startAuthSession(ctx, tx, user)
		return err
	})
	return authentication, err
}

func waitUntil(deadline time.Time) {
	time.Sleep(time.Until(deadline))
}
