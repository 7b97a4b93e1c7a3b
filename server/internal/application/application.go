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
	"golang.org/x/sync/errgroup"

	"backsoon/server/internal/api"
	"backsoon/server/internal/card"
	"backsoon/server/internal/config"
	"backsoon/server/internal/encryption"
	"backsoon/server/internal/model"
	"backsoon/server/internal/objectstore"
	"backsoon/server/internal/service"
	"backsoon/server/internal/storage"
)

// Application is one instance of the server.
type Application struct {
	Router  *api.Router
	Service *service.Service
	Store   *storage.Store

	logger *slog.Logger
}

// New connects to the database, migrates it and registers every route. The caller must call Close.
func New(ctx context.Context, settings config.Config, clock model.Clock, logger *slog.Logger) (*Application, error) {
	keyring, err := encryption.NewKeyring(settings.Secrets.EncryptionKeys, settings.Secrets.HashSecret)
	if err != nil {
		return nil, fmt.Errorf("ENCRYPTION_KEYS: %w", err)
	}
	store, err := storage.Open(ctx, settings.Database, keyring)
	if err != nil {
		return nil, err
	}
	if err := store.Migrate(ctx); err != nil {
		return nil, errors.Join(err, store.Close())
	}

	useCases := service.New(service.Dependencies{
		Config:  settings,
		Store:   store,
		Keyring: keyring,
		Clock:   clock,
		Logger:  logger,
		Objects: objectstore.New(settings.ObjectStore),
	})
	router, err := api.NewRouter(useCases, settings, logger)
	if err != nil {
		return nil, errors.Join(err, store.Close())
	}
	card.RegisterRoutes(router, useCases, settings)
	return &Application{Router: router, Service: useCases, Store: store, logger: logger}, nil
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
	return group.Wait()
}

// Close releases the connections, after Run has returned.
func (a *Application) Close() error {
	return a.Store.Close()
}
