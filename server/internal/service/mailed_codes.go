package service

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"fmt"
	"math/big"
	"strings"

	"github.com/google/uuid"

	"backsoon/server/internal/mail"
	"backsoon/server/internal/model"
	"backsoon/server/internal/storage"
)

const mailedCodeValueCount = 1_000_000

// One error for every cause, so that it says nothing about the account.
var errWrongMailedCode = model.NewFieldError("code", "That code is wrong or has expired. Check the newest message, or ask for a new code.")

// queueCodeMail counts against limit, and replaces the account's earlier code of that kind.
func (s *Service) queueCodeMail(ctx context.Context, accountEmail string, kind model.MailKind, recipient string, limit attemptLimit) error {
	return s.commitWithMail(ctx, func(tx *storage.Store) error {
		if err := s.countAttempt(ctx, tx, limit); err != nil {
			return err
		}
		return tx.ReplaceCodeMail(ctx, accountEmail, kind, recipient, s.clock.Now())
	})
}

// composeCodeMessage generates the code in the worker, so that it exists in plain text only in the mail.
func (s *Service) composeCodeMessage(ctx context.Context, claimedMail model.Mail, newMessage func(code string) mail.Message) (mail.Message, error) {
	number, err := rand.Int(rand.Reader, big.NewInt(mailedCodeValueCount))
	if err != nil {
		return mail.Message{}, err
	}
	code := fmt.Sprintf("%06d", number)
	expiresAt := s.clock.Now().Add(model.MailedCodeLifetime)
	return newMessage(code), s.store.SetMailedCode(ctx, claimedMail.ID, s.hashMailedCode(claimedMail.ID, code), expiresAt)
}

func (s *Service) hashMailedCode(mailID uuid.UUID, code string) []byte {
	return s.keyring.Hash("mailed-code", mailID.String()+strings.Join(strings.Fields(code), ""))
}

// verifyMailedCode spends one try, and returns the mail that carried code. A
// wrong code also counts against clientAddress, which limits guessing across accounts.
func (s *Service) verifyMailedCode(ctx context.Context, accountEmail string, kind model.MailKind, code, clientAddress string) (codeMail model.Mail, err error) {
	err = s.limitFailures(ctx, func() (err error) {
		codeMail, err = s.store.CountMailedCodeTry(ctx, accountEmail, kind, s.clock.Now())
		if err == nil && !hmac.Equal(codeMail.CodeHash, s.hashMailedCode(codeMail.ID, code)) {
			return errWrongMailedCode
		}
		return err
	}, s.newNetworkLimit(clientAddress))
	return codeMail, err
}

// redeemMailedCode locks the code's user and uses the code up. Of two parallel calls, one fails.
func redeemMailedCode(ctx context.Context, tx *storage.Store, codeMail model.Mail) (model.User, error) {
	user, err := tx.LockUser(ctx, codeMail.UserID)
	if err != nil {
		return model.User{}, err
	}
	wasUnused, err := tx.DeleteMailedCode(ctx, codeMail.ID)
	if err == nil && !wasUnused {
		err = errWrongMailedCode
	}
	return user, err
}
