package config_test

import (
	"os"
	"testing"

	"github.com/caarlos0/env/v11"
	"github.com/stretchr/testify/require"

	"backsoon/server/internal/config"
)

func newRequiredEnvironment() map[string]string {
	return map[string]string{
		"BASE_URL":             "https://care.example.com/",
		"DATABASE_URL":         "postgres:///backsoon",
		"REDIS_URL":            "redis://localhost",
		"JWT_SECRET":           "a-jwt-secret-of-at-least-32-characters",
		"HASH_SECRET":          "a-hash-secret-of-at-least-32-characters",
		"ENCRYPTION_KEYS":      "first:key",
		"SMTP_HOST":            "smtp.example.com",
		"SMTP_FROM":            "hello@example.com",
		"S3_BUCKET":            "photos",
		"S3_ACCESS_KEY_ID":     "id",
		"S3_SECRET_ACCESS_KEY": "secret",
	}
}

func TestDefaultsAreSafe(t *testing.T) {
	settings, err := config.Load(newRequiredEnvironment())

	require.NoError(t, err)
	require.Equal(t, config.Rates{
		SignInFailuresPerAccount: 10, SignInFailuresPerAddress: 100, ResetMailsPerAccount: 3, CardPostsPerLink: 120, CardPostsPerAddress: 600,
	}, settings.Rates)
	require.Equal(t, "starttls", settings.SMTP.Security)
	require.Equal(t, "127.0.0.1", settings.MetricsHost)
	require.Empty(t, settings.TrustedProxies)
}

func TestBaseURLLosesItsTrailingSlash(t *testing.T) {
	settings, err := config.Load(newRequiredEnvironment())

	require.NoError(t, err)
	require.Equal(t, "https://care.example.com", settings.BaseURL)
}

func TestEachMissingVariableIsNamed(t *testing.T) {
	for name := range newRequiredEnvironment() {
		environment := newRequiredEnvironment()
		delete(environment, name)

		_, err := config.Load(environment)

		require.ErrorContains(t, err, name)
	}
}

func TestEachInvalidVariableIsNamed(t *testing.T) {
	for name, value := range map[string]string{
		"BASE_URL":               "care.example.com/app",
		"JWT_SECRET":             "short",
		"HASH_SECRET":            "short",
		"BCRYPT_COST":            "40",
		"DATABASE_POOL_SIZE":     "0",
		"BILLING_PLANS":          `[{"id": "weekly", "interval": "week", "price": 1, "currency": "USD"}]`,
		"BILLING_CHECKOUT_URL":   "https://pay.example.com/without-the-user",
		"BILLING_WEBHOOK_SECRET": "not base64, although it is long enough",
	} {
		environment := newRequiredEnvironment()
		environment[name] = value

		_, err := config.Load(environment)

		require.ErrorContains(t, err, name)
	}
}

func TestEveryVariableIsDocumented(t *testing.T) {
	page, err := os.ReadFile("../../../docs/configuration.md")
	require.NoError(t, err)
	variables, err := env.GetFieldParams(&config.Config{})
	require.NoError(t, err)

	for _, variable := range variables {
		require.Contains(t, string(page), "`"+variable.Key+"`")
	}
}
