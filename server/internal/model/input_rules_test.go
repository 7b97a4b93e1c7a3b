package model_test

import (
	"regexp"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"backsoon/server/internal/model"
)

func TestEveryTwoDecimalRateConvertsExactly(t *testing.T) {
	for expected := range int64(100_000) {
		actual, isExact := model.ConvertToMinorUnits(model.ConvertToMajorUnits(expected))
		if !isExact || actual != expected {
			t.Fatalf("expected %d minor units, got %d with isExact=%t", expected, actual, isExact)
		}
	}
}

func TestGetDialStringHandlesShortAndMissingNumbers(t *testing.T) {
	for phone, expected := range map[string]string{"911": "911", "1-800-222-1222": "18002221222", "": "", "None": "", "+": ""} {
		assert.Equal(t, expected, model.GetDialString(phone), "phone %q", phone)
	}
}

func TestEntitlementFollowsStatusAndRenewalTime(t *testing.T) {
	now := time.Date(2027, time.March, 1, 12, 0, 0, 0, time.UTC)
	later := now.Add(time.Millisecond)
	for name, testCase := range map[string]struct {
		status   model.SubscriptionStatus
		renewsAt *time.Time
		expected bool
	}{
		"never bought":            {model.SubscriptionNone, nil, false},
		"active without renewal":  {model.SubscriptionActive, nil, true},
		"active before renewal":   {model.SubscriptionActive, &later, true},
		"active at renewal":       {model.SubscriptionActive, &now, false},
		"trialing before renewal": {model.SubscriptionTrialing, &later, true},
		"expired before renewal":  {model.SubscriptionExpired, &later, false},
	} {
		user := model.User{SubscriptionStatus: testCase.status, SubscriptionRenewsAt: testCase.renewsAt}
		assert.Equal(t, testCase.expected, user.IsEntitled(now), name)
	}
}

func TestBirthDateMayBeTodayInAnyTimeZone(t *testing.T) {
	morningInAuckland := time.Date(2027, time.February, 28, 20, 0, 0, 0, time.UTC)

	assert.NoError(t, (&model.Child{Name: "Mia", BirthDate: "2027-03-01"}).Normalize(morningInAuckland))
	assert.Error(t, (&model.Child{Name: "Mia", BirthDate: "2027-03-02"}).Normalize(morningInAuckland))
}

func FuzzAcceptedPhoneIsDialable(f *testing.F) {
	for _, phone := range []string{"(202) 555-0143", "+44 (0)20 7946 0958", "202-555-0143 ext 9", "None"} {
		f.Add(phone)
	}
	dialablePattern := regexp.MustCompile(`^\+?[0-9]{6,15}$`)
	f.Fuzz(func(t *testing.T, phone string) {
		problems := model.FieldErrors{}
		problems.CheckPhone("phone", phone)
		if len(problems) == 0 && !model.IsBlank(phone) && !model.IsNone(phone) {
			require.Regexp(t, dialablePattern, model.GetDialString(phone))
		}
	})
}

func FuzzAcceptedEmailIsSafeInAMailHeader(f *testing.F) {
	for _, email := range []string{"dana+kids@example.com", "Dana <dana@example.com>", "a@b.c\r\nBcc: d@e.f"} {
		f.Add(email)
	}
	f.Fuzz(func(t *testing.T, email string) {
		problems := model.FieldErrors{}
		problems.CheckEmail("email", email)
		if len(problems) == 0 {
			require.False(t, strings.ContainsAny(email, "\r\n\x00 <>,"), "email %q", email)
		}
	})
}
