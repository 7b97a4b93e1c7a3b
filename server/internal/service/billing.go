package service

import (
	"context"
	"errors"
	"net/url"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"

	"backsoon/server/internal/config"
	"backsoon/server/internal/model"
	"backsoon/server/internal/storage"
)

// maximumEventLead bounds a provider's clock error: an event dated in the future outranks every real one until then.
const maximumEventLead = 24 * time.Hour

// GetCheckoutURL returns the operator's checkout page for one user and plan.
func (s *Service) GetCheckoutURL(userID uuid.UUID, planID string) (string, error) {
	billing := s.config.Billing
	if !slices.ContainsFunc(billing.Plans, func(plan config.Plan) bool { return plan.ID == planID }) {
		return "", model.NewFieldError("planId", "That plan is no longer offered.")
	}
	if billing.CheckoutURL == "" {
		return "", model.NewError(model.CodeStateConflict, "Purchases aren't available right now.")
	}
	return strings.NewReplacer(
		config.UserIDPlaceholder, userID.String(),
		config.PlanIDPlaceholder, url.QueryEscape(planID),
	).Replace(billing.CheckoutURL), nil
}

// ApplyBillingEvent sets a subscription from an event whose signature was verified.
// A replayed or outdated event, or one for a deleted account, succeeds and changes nothing.
func (s *Service) ApplyBillingEvent(ctx context.Context, event model.BillingEvent) error {
	if event.OccurredAt.After(s.clock.Now().Add(maximumEventLead)) {
		return model.NewFieldError("timestamp", "timestamp must not be in the future.")
	}
	isApplied, err := s.applyBillingEvent(ctx, event)
	if err != nil && !errors.Is(err, model.ErrNotFound) {
		return err
	}
	s.logger.Info("billing event", "userId", event.UserID, "status", event.Status, "isApplied", isApplied)
	return nil
}

// SetSubscription changes a subscription on an operator's word. It is recorded
// as an event, so that an older event delivered late does not undo it.
func (s *Service) SetSubscription(ctx context.Context, email string, status model.SubscriptionStatus, renewsAt *time.Time) error {
	user, err := s.store.GetUserByEmail(ctx, model.NormalizeEmail(email))
	if err != nil {
		return err
	}
	event := model.BillingEvent{
		ID: "operator_" + uuid.NewString(), UserID: user.ID, OccurredAt: s.clock.Now(), Status: status, RenewsAt: renewsAt,
	}
	return s.store.Transaction(ctx, func(tx *storage.Store) error {
		if err := tx.SetSubscription(ctx, user.ID, status, renewsAt); err != nil {
			return err
		}
		_, err := tx.InsertBillingEvent(ctx, event)
		return err
	})
}

func (s *Service) applyBillingEvent(ctx context.Context, event model.BillingEvent) (isApplied bool, err error) {
	err = s.runWithUserLock(ctx, event.UserID, func(tx *storage.Store, _ time.Time) error {
		isApplied, err = tx.InsertBillingEvent(ctx, event)
		if err != nil || !isApplied {
			return err
		}
		return tx.SetSubscription(ctx, event.UserID, event.Status, event.RenewsAt)
	})
	return isApplied, err
}
