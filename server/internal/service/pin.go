package service

import (
	"context"
	"encoding/base64"
	"fmt"
	"time"

	"golang.org/x/crypto/bcrypt"

	"backsoon/server/internal/model"
	"backsoon/server/internal/storage"
)

// SubmitPIN checks text against the link's PIN, and returns a pass for ResolveCard.
// Attempts hold the link's lock, so a burst of guesses gets five comparisons.
func (s *Service) SubmitPIN(ctx context.Context, access *CardAccess, text string) (pass string, err error) {
	pin, isValid := model.NormalizePIN(text)
	switch {
	case !access.card.Link.PIN.IsEnabled():
		return "", nil
	case access.GetLockedUntil() != nil:
		return "", model.ErrPINLocked
	case !isValid:
		return "", model.ErrInvalidPIN
	}

	// Returning the refusal from the transaction would roll back its count.
	var refusal *model.Error
	var isMailDue bool
	link, err := s.changeCardLink(ctx, access, func(tx *storage.Store, link *model.ShareLink, now time.Time) error {
		if link.PIN.LockedUntil != nil {
			return model.ErrPINLocked
		}
		if !link.PIN.IsEnabled() || s.isPINCorrect(link.PIN.Hash, pin) {
			link.PIN.Unlock()
			return nil
		}
		if refusal, isMailDue = link.PIN.RecordFailure(now); isMailDue {
			return s.queueMail(ctx, tx, link.UserID, model.MailPINLockout)
		}
		return nil
	})
	if err != nil {
		return "", err
	}

	s.publishHints(link.UserID, model.HintLinks)
	if isMailDue {
		s.dispatchMail()
	}
	if refusal != nil {
		return "", refusal
	}
	return s.createPass(link), nil
}

// createPass returns a value that is valid for link until its PIN changes.
func (s *Service) createPass(link model.ShareLink) string {
	return base64.RawURLEncoding.EncodeToString(s.keyring.Hash("pin-pass", fmt.Sprintf("%s %d", link.ID, link.PIN.Version)))
}

// hashPIN returns "" for blank text, which means no PIN.
func (s *Service) hashPIN(text string) (string, error) {
	pin, _ := model.NormalizePIN(text)
	if pin == "" {
		return "", nil
	}
	// Comparisons run under the user's lock, so a PIN does not follow a raised password cost.
	pinHash, err := bcrypt.GenerateFromPassword(s.derivePINSecret(pin), min(s.config.Secrets.BcryptCost, bcrypt.DefaultCost))
	return string(pinHash), err
}

func (s *Service) isPINCorrect(pinHash, pin string) bool {
	return bcrypt.CompareHashAndPassword([]byte(pinHash), s.derivePINSecret(pin)) == nil
}

// derivePINSecret keys pin with the server's secret, since a copy of the database
// would otherwise give up six digits to brute force. Base64 keeps NUL out of bcrypt.
func (s *Service) derivePINSecret(pin string) []byte {
	return base64.RawStdEncoding.AppendEncode(nil, s.keyring.Hash("pin", pin))
}
