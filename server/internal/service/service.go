// Package service holds the product's use cases, one to a file.
package service

import (
	"context"
	"log/slog"
	"time"

	"backsoon/server/internal/config"
	"backsoon/server/internal/encryption"
	"backsoon/server/internal/mail"
	"backsoon/server/internal/model"
	"backsoon/server/internal/objectstore"
	"backsoon/server/internal/ratelimit"
	"backsoon/server/internal/storage"
)

// Dependencies is everything that the use cases need.
type Dependencies struct {
	Config     config.Config
	Store      *storage.Store
	Keyring    *encryption.Keyring
	Clock      model.Clock
	Logger     *slog.Logger
	Objects    *objectstore.Store
	MailSender *mail.Sender
	Limiter    *ratelimit.Limiter
}

// Service runs the use cases. It is safe for concurrent use.
type Service struct {
	config     config.Config
	store      *storage.Store
	keyring    *encryption.Keyring
	clock      model.Clock
	logger     *slog.Logger
	objects    *objectstore.Store
	hints      *hintHub
	mailSender *mail.Sender
	mailSignal chan struct{}
	limiter    *ratelimit.Limiter
}

// New returns a Service that uses dependencies.
func New(dependencies Dependencies) *Service {
	return &Service{
		config:     dependencies.Config,
		store:      dependencies.Store,
		keyring:    dependencies.Keyring,
		clock:      dependencies.Clock,
		logger:     dependencies.Logger,
		objects:    dependencies.Objects,
		hints:      newHintHub(),
		mailSender: dependencies.MailSender,
		mailSignal: make(chan struct{}, 1),
		limiter:    dependencies.Limiter,
	}
}

// Now returns the injected clock's time.
func (s *Service) Now() time.Time {
	return s.clock.Now()
}

// CheckReadiness reports whether the database answers. Cards work without the other services.
func (s *Service) CheckReadiness(ctx context.Context) error {
	return s.store.Ping(ctx)
}
