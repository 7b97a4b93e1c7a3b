package model

import (
	"time"

	"github.com/google/uuid"
)

// BillingEvent is one change of a subscription, from the billing provider or an operator.
type BillingEvent struct {
	// ID is the same in every delivery of the event.
	ID         string
	UserID     uuid.UUID
	OccurredAt time.Time
	Status     SubscriptionStatus
	RenewsAt   *time.Time
}
