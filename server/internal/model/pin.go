package model

import (
	"fmt"
	"regexp"
	"time"
)

const (
	pinLockoutDuration    = 15 * time.Minute
	maximumFailedPINCount = 5
	lockoutMailInterval   = 24 * time.Hour
	invalidPINMessage     = "A PIN has 4 to 6 digits."
)

var (
	pinPattern = regexp.MustCompile(`^[0-9]{4,6}$`)
	// Pasted text can hold non-breaking spaces and invisible direction marks (Cf).
	pinSeparatorPattern = regexp.MustCompile(`[\s\p{Z}\p{Cf}]`)
)

// Refusals at the PIN gate.
var (
	ErrPINRequired = NewError(CodePINRequired, "Enter the PIN to open this card.")
	ErrPINLocked   = NewError(CodePINLocked, "Too many wrong tries. This card is locked for 15 minutes.")
	ErrInvalidPIN  = NewFieldError("pin", invalidPINMessage)
)

// NormalizePIN removes spaces. isValid is true if 4 to 6 digits remain.
func NormalizePIN(text string) (pin string, isValid bool) {
	pin = pinSeparatorPattern.ReplaceAllString(text, "")
	return pin, pinPattern.MatchString(pin)
}

func (f FieldErrors) checkOptionalPIN(text string) {
	if pin, isValid := NormalizePIN(text); pin != "" && !isValid {
		f.Add("pin", invalidPINMessage)
	}
}

// PINGate is a link's PIN and the record of wrong attempts.
type PINGate struct {
	// Hash is empty when the link has no PIN.
	Hash string
	// Version is part of every pass, so a change of PIN ends them all.
	Version         int
	FailedCount     int
	LockedUntil     *time.Time
	LockoutCount    int
	LockoutMailedAt *time.Time
}

// IsEnabled reports whether the link has a PIN.
func (g PINGate) IsEnabled() bool {
	return g.Hash != ""
}

// SetHash replaces or removes the PIN, and forgets the attempts on the old one.
func (g *PINGate) SetHash(hash string) {
	if hash != g.Hash {
		*g = PINGate{Hash: hash, Version: g.Version + 1, LockoutMailedAt: g.LockoutMailedAt}
	}
}

// Unlock ends a lockout and restores all attempts.
func (g *PINGate) Unlock() {
	g.FailedCount, g.LockedUntil = 0, nil
}

// ApplyClock ends a lockout whose time is over, after which LockedUntil is nil.
func (g *PINGate) ApplyClock(now time.Time) {
	if g.LockedUntil != nil && !now.Before(*g.LockedUntil) {
		g.Unlock()
	}
}

// RecordFailure counts a wrong PIN and returns its refusal.
// isMailDue is true for at most one lockout a day.
func (g *PINGate) RecordFailure(now time.Time) (refusal *Error, isMailDue bool) {
	g.FailedCount++
	if triesLeft := maximumFailedPINCount - g.FailedCount; triesLeft > 0 {
		return newWrongPINError(triesLeft), false
	}
	g.LockedUntil = new(now.Add(pinLockoutDuration))
	g.LockoutCount++
	isMailDue = g.LockoutMailedAt == nil || now.Sub(*g.LockoutMailedAt) >= lockoutMailInterval
	if isMailDue {
		g.LockoutMailedAt = &now
	}
	return ErrPINLocked, isMailDue
}

func newWrongPINError(triesLeft int) *Error {
	message := fmt.Sprintf("That’s not it. %d tries left.", triesLeft)
	if triesLeft == 1 {
		message = "That’s not it. 1 try left."
	}
	return &Error{Code: CodeWrongPIN, Message: message, TriesLeft: &triesLeft}
}
