package service

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"

	"backsoon/server/internal/mail"
	"backsoon/server/internal/model"
	"backsoon/server/internal/storage"
)

const (
	// mailLeaseDuration is how long a mail waits if its worker dies during an attempt.
	mailLeaseDuration = time.Minute
	dueMailBatchSize  = 200
)

// queueMail adds a mail to the user's address to tx. Call dispatchMail after the commit.
func (s *Service) queueMail(ctx context.Context, tx *storage.Store, userID uuid.UUID, kind model.MailKind) error {
	return tx.InsertMail(ctx, userID, kind, s.clock.Now())
}

// dispatchMail wakes the worker ahead of its next sweep. It never blocks.
func (s *Service) dispatchMail() {
	select {
	case s.mailSignal <- struct{}{}:
	default:
	}
}

// commitWithMail runs a transaction that queues mail, then wakes the worker.
func (s *Service) commitWithMail(ctx context.Context, run func(tx *storage.Store) error) error {
	defer s.dispatchMail()
	return s.store.Transaction(ctx, run)
}

// GetMailSignal returns the channel that receives when this instance has queued mail.
func (s *Service) GetMailSignal() <-chan struct{} {
	return s.mailSignal
}

// ListDueMailIDs returns the next mails to pass to SendMail.
func (s *Service) ListDueMailIDs(ctx context.Context) ([]uuid.UUID, error) {
	return s.store.ListDueMailIDs(ctx, dueMailBatchSize)
}

// SendMail makes one attempt to deliver a mail, and schedules the next if it
// fails. It does nothing for a mail that is sent or that another worker holds.
func (s *Service) SendMail(ctx context.Context, mailID uuid.UUID) error {
	claimedMail, err := s.store.ClaimMail(ctx, mailID, mailLeaseDuration)
	if errors.Is(err, model.ErrNotFound) {
		return nil
	}
	if err != nil {
		return err
	}
	err = s.deliverMail(ctx, claimedMail)
	switch {
	case err == nil:
		return s.store.MarkMailSent(ctx, mailID, s.clock.Now())
	case errors.Is(err, mail.ErrRecipientRejected):
		return errors.Join(err, s.store.MarkMailRejected(ctx, mailID))
	default:
		return errors.Join(err, s.store.PostponeMail(ctx, mailID, claimedMail.GetRetryDelay()))
	}
}

func (s *Service) deliverMail(ctx context.Context, claimedMail model.Mail) error {
	message, err := s.composeMessage(ctx, claimedMail)
	if err != nil {
		return err
	}
	return s.mailSender.Send(ctx, claimedMail.ID, claimedMail.Recipient, message)
}

func (s *Service) composeMessage(ctx context.Context, claimedMail model.Mail) (mail.Message, error) {
	switch claimedMail.Kind {
	case model.MailPasswordReset:
		return s.composeCodeMessage(ctx, claimedMail, mail.NewPasswordResetMessage)
	case model.MailEmailChange:
		return s.composeEmailChangeMessage(ctx, claimedMail)
	case model.MailPasswordChanged:
		return s.composeEventMessage(ctx, claimedMail, mail.NewPasswordChangedMessage)
	case model.MailEmailChanged:
		return s.composeEventMessage(ctx, claimedMail, mail.NewEmailChangedMessage)
	case model.MailIncident:
		return s.composeEventMessage(ctx, claimedMail, mail.NewIncidentMessage)
	case model.MailPINLockout:
		return s.composeEventMessage(ctx, claimedMail, mail.NewPINLockoutMessage)
	default:
		return mail.Message{}, fmt.Errorf("unknown mail kind %q", claimedMail.Kind)
	}
}

// composeEventMessage passes the event's time in the family's time zone to newMessage.
func (s *Service) composeEventMessage(ctx context.Context, claimedMail model.Mail, newMessage func(time.Time) mail.Message) (mail.Message, error) {
	profile, err := storage.NewRecords[model.Profile](s.store).GetSingleton(ctx, claimedMail.UserID)
	if err != nil {
		return mail.Message{}, err
	}
	return newMessage(claimedMail.CreatedAt.In(profile.GetLocation())), nil
}
