// Package application wires the server together for both entry points and the tests.
package application

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"

	"github.com/klauspost/compress/gzhttp"
	"github.com/redis/go-redis/v9"
	"golang.org/x/sync/errgroup"

	"backsoon/server/internal/api"
	"backsoon/server/internal/card"
	"backsoon/server/internal/config"
	"backsoon/server/internal/encryption"
	"backsoon/server/internal/mail"
	"backsoon/server/internal/metrics"
	"backsoon/server/internal/model"
	"backsoon/server/internal/objectstore"
	"backsoon/server/internal/ratelimit"
	"backsoon/server/internal/service"
	"backsoon/server/internal/storage"
	"backsoon/server/internal/worker"
)

// Application is one instance of the server.
type Application struct {
	Router  *api.Router
	Service *service.Service
	Store   *storage.Store

	limiter *ratelimit.Limiter
	worker  *worker.Worker
	logger  *slog.Logger
}

// New connects to the database, migrates it and registers every route. It
// contacts no other service. The caller must call Close.
func New(ctx context.Context, settings config.Config, clock model.Clock, logger *slog.Logger) (*Application, error) {
	keyring, err := encryption.NewKeyring(settings.Secrets.EncryptionKeys, settings.Secrets.HashSecret)
	if err != nil {
		return nil, fmt.Errorf("ENCRYPTION_KEYS: %w", err)
	}
	mailSender, err := mail.NewSender(settings.SMTP)
	if err != nil {
		return nil, err
	}
	redisOptions, err := redis.ParseURL(settings.RedisURL)
	if err != nil {
		// The parser's error quotes the URL, with its password.
		return nil, errors.New("REDIS_URL must have the form redis://:password@host:6379/0")
	}
	store, err := storage.Open(ctx, settings.Database, keyring)
	if err != nil {
		return nil, err
	}

	app := &Application{Store: store, limiter: ratelimit.New(*redisOptions, logger), logger: logger}
	if err := store.Migrate(ctx); err != nil {
		return nil, errors.Join(err, app.Close())
	}
	app.Service = service.New(service.Dependencies{
		Config:     settings,
		Store:      store,
		Keyring:    keyring,
		Clock:      clock,
		Logger:     logger,
		Objects:    objectstore.New(settings.ObjectStore),
		MailSender: mailSender,
		Limiter:    app.limiter,
	})
	app.worker = worker.New(app.Service, *redisOptions, logger)
	if app.Router, err = api.NewRouter(app.Service, settings, logger); err != nil {
		return nil, errors.Join(err, app.Close())
	}
	card.RegisterRoutes(app.Router, app.Service, settings)
	return app, nil
}

// EnableMetrics starts to measure requests. Call it before Run, and run the function that it returns beside Run.
func (a *Application) EnableMetrics(listener net.Listener) (serveMetrics func(ctx context.Context) error) {
	collector := metrics.New(a.Store, a.limiter)
	a.Router.Echo.Pre(collector.MeasureRequests)
	return func(ctx context.Context) error { return serveHTTP(ctx, listener, collector.NewHandler(), a.logger) }
}

// Run serves on listener and runs the background tasks, until ctx ends or one of them fails.
func (a *Application) Run(ctx context.Context, listener net.Listener) error {
	// A zstd encoder keeps megabytes for each concurrent response, and gains little on small pages.
	compress, err := gzhttp.NewWrapper(gzhttp.EnableZstd(false))
	if err != nil {
		return err
	}
	var handler http.Handler = compress(a.Router.Echo)

	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return serveHTTP(ctx, listener, handler, a.logger) })
	group.Go(func() error { return a.Service.RunHintListener(ctx) })
	group.Go(func() error { return a.Service.RunPhotoCleanup(ctx) })
	group.Go(func() error { return a.Service.RunRowCleanup(ctx) })
	group.Go(func() error { return a.limiter.RunProbe(ctx) })
	group.Go(func() error { return a.worker.Run(ctx) })
	return group.Wait()
}

// Close releases the connections, after Run has returned.
func (a *Application) Close() error {
	return errors.Join(a.limiter.Close(), a.Store.Close())
}
