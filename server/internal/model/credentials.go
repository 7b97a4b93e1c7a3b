package model

import (
	"fmt"
	"net/mail"
	"strings"
	"unicode/utf8"
)

const (
	minimumPasswordLength = 8
	// bcrypt reads no further.
	maximumPasswordByteCount = 72
)

// NormalizeEmail returns the form in which an address is stored and compared.
func NormalizeEmail(email string) string {
	return strings.ToLower(strings.TrimSpace(email))
}

// CheckEmail refuses anything but a bare address whose domain has a dot.
func (f FieldErrors) CheckEmail(field, email string) {
	address, err := mail.ParseAddress(email)
	_, domain, _ := strings.Cut(email, "@")
	if err != nil || address.Address != email || !strings.Contains(domain, ".") {
		f.Add(field, "Enter an e-mail address, such as name@example.com.")
	}
}

// CheckPassword refuses a password that is too short, or too long for bcrypt.
func (f FieldErrors) CheckPassword(field, password string) {
	if utf8.RuneCountInString(password) < minimumPasswordLength {
		f.Add(field, fmt.Sprintf("Use at least %d characters.", minimumPasswordLength))
	}
	if len(password) > maximumPasswordByteCount {
		f.Add(field, fmt.Sprintf("Use at most %d characters, or fewer with accents or emoji.", maximumPasswordByteCount))
	}
}
