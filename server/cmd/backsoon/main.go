// Command backsoon is the release server, with the commands that operate it.
package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"

	"backsoon/server/internal/application"
	"backsoon/server/internal/config"
	"backsoon/server/internal/model"
)

var errUsage = errors.New(`expected one of these commands, with the settings in the environment:
  serve                            migrate, then serve until SIGTERM or SIGINT
  migrate                          apply pending migrations
  grant-subscription EMAIL [DATE]  entitle an account until DATE (YYYY-MM-DD, UTC), or without end
  end-subscription EMAIL           end an account's entitlement now
  reencrypt                        rewrite all encrypted data under the first of ENCRYPTION_KEYS`)

// invocation is what every command runs with, on a migrated database.
type invocation struct {
	app       *application.Application
	settings  config.Config
	logger    *slog.Logger
	arguments []string
}

type command struct {
	minimumArgumentCount int
	maximumArgumentCount int
	run                  func(context.Context, invocation) error
}

var commands = map[string]command{
	"serve":              {run: serveRequests},
	"migrate":            {run: reportMigration},
	"grant-subscription": {minimumArgumentCount: 1, maximumArgumentCount: 2, run: grantSubscription},
	"end-subscription":   {minimumArgumentCount: 1, maximumArgumentCount: 1, run: endSubscription},
	"reencrypt":          {run: reencryptColumns},
}

func main() {
	if err := runCommand(os.Args[1:]); err != nil {
		fmt.Fprintln(os.Stderr, "backsoon:", err)
		os.Exit(1)
	}
}

func runCommand(commandLine []string) error {
	if len(commandLine) == 0 {
		return errUsage
	}
	selected, isKnown := commands[commandLine[0]]
	arguments := commandLine[1:]
	if !isKnown || len(arguments) < selected.minimumArgumentCount || len(arguments) > selected.maximumArgumentCount {
		return errUsage
	}
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	settings, err := config.Load(env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	logger := slog.New(slog.NewJSONHandler(os.Stderr, &slog.HandlerOptions{Level: settings.LogLevel}))
	app, err := application.New(ctx, settings, model.SystemClock{}, logger)
	if err != nil {
		return err
	}
	defer app.Close()
	return selected.run(ctx, invocation{app: app, settings: settings, logger: logger, arguments: arguments})
}
