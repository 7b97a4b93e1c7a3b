package model

import (
	"time"

	"github.com/google/uuid"
)

// SubscriptionStatus is the last status that billing reported.
type SubscriptionStatus string

// The subscription statuses.
const (
	SubscriptionNone     SubscriptionStatus = "none"
	SubscriptionTrialing SubscriptionStatus = "trialing"
	SubscriptionActive   SubscriptionStatus = "active"
	SubscriptionExpired  SubscriptionStatus = "expired"
)

// AuthSessionIdleTimeout is how long a device stays signed in without a request.
const AuthSessionIdleTimeout = 90 * 24 * time.Hour

// User is a parent's account.
type User struct {
	ID                 uuid.UUID
	Email              string
	PasswordHash       string
	SubscriptionStatus SubscriptionStatus
	// SubscriptionRenewsAt is nil for a subscription that never lapses.
	SubscriptionRenewsAt *time.Time
	CreatedAt            time.Time
}

// GetSubscriptionStatus returns the stored status, or expired once the renewal time has passed.
func (u User) GetSubscriptionStatus(now time.Time) SubscriptionStatus {
	hasLapsed := u.SubscriptionRenewsAt != nil && !now.Before(*u.SubscriptionRenewsAt)
	if hasLapsed && u.SubscriptionStatus != SubscriptionNone {
		return SubscriptionExpired
	}
	return u.SubscriptionStatus
}

// IsEntitled reports whether the user may edit the guide and create links.
func (u User) IsEntitled(now time.Time) bool {
	status := u.GetSubscriptionStatus(now)
	return status == SubscriptionTrialing || status == SubscriptionActive
}

// AuthSession is one signed-in device.
type AuthSession struct {
	ID         uuid.UUID
	UserID     uuid.UUID
	CreatedAt  time.Time
	LastUsedAt time.Time
}

// Principal is the user and the device behind an authenticated request.
type Principal struct {
	User          User
	AuthSessionID uuid.UUID
}
