package service

import (
	"context"
	"fmt"
	"math"
	"net/netip"
	"time"

	"github.com/google/uuid"

	"backsoon/server/internal/model"
	"backsoon/server/internal/ratelimit"
	"backsoon/server/internal/storage"
)

const (
	signInWindow   = 15 * time.Minute
	codeMailWindow = time.Hour
	// One IPv6 subscriber controls a whole network of this size.
	ipv6PrefixLength = 64
)

// attemptLimit is counted in PostgreSQL, so that it holds while Redis is down.
type attemptLimit struct {
	key          []byte
	maximumCount int
	window       time.Duration
	// subject names what is counted, in the user's words.
	subject string
}

// Limits keyed by e-mail apply whether or not the address has an account, so a refusal reveals nothing.
func (s *Service) newSignInLimit(email string) attemptLimit {
	return attemptLimit{s.keyring.Hash("sign-in-limit", email), s.config.Rates.SignInFailuresPerAccount, signInWindow, "failed sign-ins for this e-mail address"}
}

func (s *Service) newResetMailLimit(email string) attemptLimit {
	return attemptLimit{s.keyring.Hash("reset-mail-limit", email), s.config.Rates.ResetMailsPerAccount, codeMailWindow, "reset codes for this e-mail address"}
}

func (s *Service) newNetworkLimit(clientAddress string) attemptLimit {
	return attemptLimit{s.keyring.Hash("network-limit", getNetwork(clientAddress)), s.config.Rates.SignInFailuresPerAddress, signInWindow, "failed sign-ins from your network"}
}

func (s *Service) newPasswordCheckLimit(userID uuid.UUID) attemptLimit {
	return attemptLimit{s.keyring.Hash("password-check-limit", userID.String()), s.config.Rates.SignInFailuresPerAccount, signInWindow, "wrong passwords"}
}

func (s *Service) newEmailChangeLimit(userID uuid.UUID) attemptLimit {
	return attemptLimit{s.keyring.Hash("email-change-limit", userID.String()), s.config.Rates.ResetMailsPerAccount, codeMailWindow, "confirmation codes"}
}

// countAttempt returns a rate_limited error past any of limits. Returning that
// error from tx rolls the counts back, so a refused attempt counts nowhere.
func (s *Service) countAttempt(ctx context.Context, tx *storage.Store, limits ...attemptLimit) error {
	now := s.clock.Now()
	for _, limit := range limits {
		counter, err := tx.IncrementRateCounter(ctx, limit.key, now, limit.window)
		if err != nil {
			return err
		}
		if counter.AttemptCount > limit.maximumCount {
			return model.NewError(model.CodeRateLimited, fmt.Sprintf("The limit is %d %s in %s. Try again in %s.",
				limit.maximumCount, limit.subject, formatMinutes(limit.window), formatMinutes(counter.ExpiresAt.Sub(now))))
		}
	}
	return nil
}

// limitFailures runs attempt, and keeps it counted only if it fails. Counting
// comes first, so that a burst of parallel guesses cannot pass a limit.
func (s *Service) limitFailures(ctx context.Context, attempt func() error, limits ...attemptLimit) error {
	err := s.store.Transaction(ctx, func(tx *storage.Store) error {
		return s.countAttempt(ctx, tx, limits...)
	})
	if err != nil {
		return err
	}
	if err := attempt(); err != nil {
		return err
	}
	for _, limit := range limits {
		if err := s.store.DecrementRateCounter(ctx, limit.key); err != nil {
			return err
		}
	}
	return nil
}

func clearAttempts(ctx context.Context, tx *storage.Store, limits ...attemptLimit) error {
	for _, limit := range limits {
		if err := tx.DeleteRateCounter(ctx, limit.key); err != nil {
			return err
		}
	}
	return nil
}

// CheckCardPostRate counts a post to the link with token, which need not exist.
func (s *Service) CheckCardPostRate(token, clientAddress string) error {
	isAllowed := s.limiter.Allow(s.clock.Now(),
		ratelimit.Limit{Key: s.keyring.Hash("link-post-limit", token), MaximumCount: s.config.Rates.CardPostsPerLink},
		ratelimit.Limit{Key: s.keyring.Hash("network-post-limit", getNetwork(clientAddress)), MaximumCount: s.config.Rates.CardPostsPerAddress},
	)
	if isAllowed {
		return nil
	}
	return model.NewError(model.CodeRateLimited, fmt.Sprintf(
		"Too much was sent at once: a link takes up to %d entries or PIN tries a minute. Wait a minute and try again.", s.config.Rates.CardPostsPerLink))
}

// getNetwork returns an IPv4 address as it is, and an IPv6 address's prefix.
func getNetwork(clientAddress string) string {
	address, err := netip.ParseAddr(clientAddress)
	if err != nil || address.Unmap().Is4() {
		return clientAddress
	}
	return netip.PrefixFrom(address, ipv6PrefixLength).Masked().String()
}

func formatMinutes(duration time.Duration) string {
	minuteCount := int(math.Ceil(duration.Minutes()))
	if minuteCount == 1 {
		return "1 minute"
	}
	return fmt.Sprintf("%d minutes", minuteCount)
}
