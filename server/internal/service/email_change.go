package service

import (
	"context"
	"errors"

	"backsoon/server/internal/mail"
	"backsoon/server/internal/model"
	"backsoon/server/internal/storage"
)

// RequestEmailChange mails a code to newEmail. Only the worker looks up whether
// that address has an account, so the request cannot reveal it.
func (s *Service) RequestEmailChange(ctx context.Context, user model.User, newEmail, password string) error {
	newEmail = model.NormalizeEmail(newEmail)
	problems := model.FieldErrors{}
	problems.CheckEmail("email", newEmail)
	if newEmail == user.Email {
		problems.Add("email", "That is already your e-mail address.")
	}
	if err := problems.ToError(); err != nil {
		return err
	}
	if err := s.confirmPassword(ctx, user, "password", password); err != nil {
		return err
	}
	return s.queueCodeMail(ctx, user.Email, model.MailEmailChange, newEmail, s.newEmailChangeLimit(user.ID))
}

// ConfirmEmailChange switches to the address that received code, and tells the old one.
func (s *Service) ConfirmEmailChange(ctx context.Context, user model.User, code, clientAddress string) (model.User, error) {
	codeMail, err := s.verifyMailedCode(ctx, user.Email, model.MailEmailChange, code, clientAddress)
	if err != nil {
		return model.User{}, err
	}
	err = s.commitWithMail(ctx, func(tx *storage.Store) error {
		if _, err := redeemMailedCode(ctx, tx, codeMail); err != nil {
			return err
		}
		// A reset code in the old mailbox must stop working.
		if err := tx.DeleteMailedCodes(ctx, user.ID); err != nil {
			return err
		}
		if err := s.queueMail(ctx, tx, user.ID, model.MailEmailChanged); err != nil {
			return err
		}
		return tx.SetEmail(ctx, user.ID, codeMail.Recipient)
	})
	user.Email = codeMail.Recipient
	return user, err
}

func (s *Service) composeEmailChangeMessage(ctx context.Context, claimedMail model.Mail) (mail.Message, error) {
	_, err := s.store.GetUserByEmail(ctx, claimedMail.Recipient)
	if errors.Is(err, model.ErrNotFound) {
		return s.composeCodeMessage(ctx, claimedMail, mail.NewEmailChangeMessage)
	}
	return mail.NewEmailTakenMessage(), err
}
