// Package standin runs local replacements for the services that the release needs,
// for the development server and the tests. The server reaches them with its real clients.
package standin

import (
	"fmt"
	"strconv"

	"github.com/alicebob/miniredis/v2"
)

const raisedRate = "1000000"

// StandIns is one set of running replacements, all on loopback.
type StandIns struct {
	Clock       *Clock
	Inbox       *Inbox
	ObjectStore *ObjectStore
	Redis       *miniredis.Miniredis
}

// Start runs the stand-ins, keeping photos in objectDirectory. The caller must call Close.
func Start(objectDirectory string) (*StandIns, error) {
	objectStore, err := StartObjectStore(objectDirectory)
	if err != nil {
		return nil, fmt.Errorf("start the object store: %w", err)
	}
	redis, err := miniredis.Run()
	if err != nil {
		objectStore.Close()
		return nil, fmt.Errorf("start Redis: %w", err)
	}
	inbox, err := StartInbox()
	if err != nil {
		redis.Close()
		objectStore.Close()
		return nil, fmt.Errorf("start the inbox: %w", err)
	}
	return &StandIns{Clock: &Clock{}, Inbox: inbox, ObjectStore: objectStore, Redis: redis}, nil
}

// GetEnvironment returns every required setting except DATABASE_URL and BASE_URL.
// The secrets are fixed, so that development data stays readable after a restart.
func (s *StandIns) GetEnvironment() map[string]string {
	objectStore := s.ObjectStore.GetSettings()
	return map[string]string{
		"JWT_SECRET":      "development-only-jwt-secret-0123456789",
		"HASH_SECRET":     "development-only-hash-secret-0123456789",
		"ENCRYPTION_KEYS": "development:ZGV2ZWxvcG1lbnQtb25seS1lbmNyeXB0aW9uLWtleSE=",
		"BCRYPT_COST":     "4",
		"METRICS_PORT":    "0",
		"REDIS_URL":       "redis://" + s.Redis.Addr(),
		"SMTP_HOST":       "127.0.0.1",
		"SMTP_PORT":       strconv.Itoa(s.Inbox.GetPort()),
		"SMTP_SECURITY":   "none",
		"SMTP_FROM":       "Backsoon <hello@backsoon.test>",

		"BILLING_PLANS": `[{"id": "monthly", "interval": "month", "price": 4.99, "currency": "USD"},
			{"id": "yearly", "interval": "year", "price": 39.99, "currency": "USD"}]`,

		"S3_ENDPOINT":          objectStore.Endpoint,
		"S3_BUCKET":            objectStore.Bucket,
		"S3_ACCESS_KEY_ID":     objectStore.AccessKeyID,
		"S3_SECRET_ACCESS_KEY": objectStore.SecretAccessKey,

		"RATE_SIGN_IN_FAILURES_PER_ACCOUNT": raisedRate,
		"RATE_SIGN_IN_FAILURES_PER_ADDRESS": raisedRate,
		"RATE_RESET_MAILS_PER_ACCOUNT":      raisedRate,
		"RATE_CARD_POSTS_PER_LINK":          raisedRate,
		"RATE_CARD_POSTS_PER_ADDRESS":       raisedRate,
	}
}

// Close stops the stand-ins.
func (s *StandIns) Close() {
	s.Inbox.Close()
	s.Redis.Close()
	s.ObjectStore.Close()
}
