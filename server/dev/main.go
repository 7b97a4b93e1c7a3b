// Command dev is the development server: the release's server with stand-ins
// for everything but PostgreSQL, and the routes under /dev.
package main

import (
	"cmp"
	"context"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"path/filepath"
	"strings"
	"syscall"
	"time"

	"github.com/labstack/echo/v5/middleware"

	"backsoon/server/dev/standin"
	"backsoon/server/internal/application"
	"backsoon/server/internal/config"
)

const databaseConnectTimeout = 15 * time.Second

func main() {
	if err := runServer(); err != nil {
		// A driver's error can span several lines.
		fmt.Fprintln(os.Stderr, strings.Join(strings.Fields(err.Error()), " "))
		os.Exit(1)
	}
}

func runServer() error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	if err := prepareDatabase(ctx); err != nil {
		return err
	}
	standIns, err := startStandIns()
	if err != nil {
		return err
	}
	defer standIns.Close()
	settings, err := loadSettings(standIns)
	if err != nil {
		return err
	}

	logger := slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: settings.LogLevel}))
	app, err := application.New(ctx, settings, standIns.Clock, logger)
	if err != nil {
		return err
	}
	defer app.Close()
	// The app's browser preview runs on another port.
	app.Router.Echo.Pre(middleware.CORS("*"))
	registerDevRoutes(app, standIns)

	// All interfaces, so that a phone on the same network can connect.
	listener, err := net.Listen("tcp", fmt.Sprintf(":%d", settings.Port))
	if err != nil {
		return fmt.Errorf("cannot listen on port %d: stop the program that uses it, or set PORT (%w)", settings.Port, err)
	}
	fmt.Println("Backsoon development server:", settings.BaseURL)
	return app.Run(ctx, listener)
}

func prepareDatabase(ctx context.Context) error {
	ctx, cancel := context.WithTimeout(ctx, databaseConnectTimeout)
	defer cancel()
	if err := standin.CreateDatabaseIfMissing(ctx, standin.GetDatabaseURL()); err != nil {
		return fmt.Errorf("cannot reach PostgreSQL: start it, or set DATABASE_URL=postgres://user:password@localhost/backsoon_dev (%w)", err)
	}
	return nil
}

func startStandIns() (*standin.StandIns, error) {
	cacheDirectory, err := os.UserCacheDir()
	if err != nil {
		return nil, err
	}
	return standin.Start(filepath.Join(cacheDirectory, "backsoon", "objects"))
}

// loadSettings reads few variables, so that a shell set up for production cannot redirect a stand-in.
func loadSettings(standIns *standin.StandIns) (config.Config, error) {
	environment := standIns.GetEnvironment()
	environment["DATABASE_URL"] = standin.GetDatabaseURL()
	environment["DATABASE_POOL_SIZE"] = os.Getenv("DATABASE_POOL_SIZE")
	environment["PORT"] = cmp.Or(os.Getenv("PORT"), "8080")
	environment["BASE_URL"] = cmp.Or(os.Getenv("BASE_URL"), "http://localhost:"+environment["PORT"])
	environment["LOG_LEVEL"] = cmp.Or(os.Getenv("LOG_LEVEL"), "warn")
	return config.Load(environment)
}
