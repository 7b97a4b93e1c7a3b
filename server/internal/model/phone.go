package model

import (
	"fmt"
	"regexp"
	"strings"
)

const (
	minimumPhoneDigitCount         = 7
	minimumServiceNumberDigitCount = 2
	maximumPhoneDigitCount         = 15
)

var (
	// Contacts apps add non-breaking spaces and dashes, and invisible direction marks (Cf).
	phoneSeparatorPattern = regexp.MustCompile(`[\s\p{Z}\p{Pd}\p{Cf}\x{2212}.()\[\]]`)
	dialStringPattern     = regexp.MustCompile(`^\+?[0-9]*$`)
	extensionPattern      = regexp.MustCompile(`(?i)[0-9],?(x|ext|extension|#)[0-9]+$`)
)

func removePhoneSeparators(phone string) string {
	return phoneSeparatorPattern.ReplaceAllString(phone, "")
}

// GetDialString returns the digits and leading + of phone for a tel: link,
// or "" if phone is not a number.
func GetDialString(phone string) string {
	if describePhoneProblem(phone, minimumServiceNumberDigitCount) != "" {
		return ""
	}
	dialString := removePhoneSeparators(phone)
	if strings.HasPrefix(dialString, "+") {
		// In "+44 (0)20 …" the trunk prefix is not dialled after the country code.
		return removePhoneSeparators(strings.Replace(phone, "(0)", "", 1))
	}
	return dialString
}

// describePhoneProblem returns the message for an invalid phone, or "".
func describePhoneProblem(phone string, minimumDigitCount int) string {
	dialString := removePhoneSeparators(phone)
	digitCount := len(strings.TrimPrefix(dialString, "+"))
	switch {
	case extensionPattern.MatchString(dialString):
		return "Leave out the extension, so the number can be dialed with one tap."
	case !dialStringPattern.MatchString(dialString):
		return "Use only digits, spaces, dashes, brackets and a leading +."
	case digitCount < minimumDigitCount:
		return fmt.Sprintf("This number is too short. It needs at least %d digits.", minimumDigitCount)
	case digitCount > maximumPhoneDigitCount:
		return fmt.Sprintf("This number is too long. It can have at most %d digits.", maximumPhoneDigitCount)
	}
	return ""
}

// CheckPhone refuses an optional phone that is not blank, "None" or a phone number.
func (f FieldErrors) CheckPhone(field, phone string) {
	f.checkOptionalDigits(field, phone, minimumPhoneDigitCount)
}

func (f FieldErrors) checkOptionalDigits(field, phone string, minimumDigitCount int) {
	if !IsBlank(phone) && !IsNone(phone) {
		f.checkRequiredDigits(field, phone, minimumDigitCount)
	}
}

func (f FieldErrors) checkRequiredDigits(field, phone string, minimumDigitCount int) {
	f.CheckRequired(field, phone)
	if message := describePhoneProblem(phone, minimumDigitCount); message != "" {
		f.Add(field, message)
	}
}
