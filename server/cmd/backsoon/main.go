// Command backsoon is the release server.
package main

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"

	"backsoon/server/internal/application"
	"backsoon/server/internal/config"
	"backsoon/server/internal/model"
)

func main() {
	if err := runCommand(os.Args[1:]); err != nil {
		fmt.Fprintln(os.Stderr, "backsoon:", err)
		os.Exit(1)
	}
}

func runCommand(arguments []string) error {
	if len(arguments) != 1 || (arguments[0] != "serve" && arguments[0] != "migrate") {
		return fmt.Errorf("usage: backsoon serve | migrate")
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
	if arguments[0] == "migrate" {
		return nil
	}

	listener, err := net.Listen("tcp", fmt.Sprintf(":%d", settings.Port))
	if err != nil {
		return err
	}
	logger.Info("listening", "port", settings.Port)
	return app.Run(ctx, listener)
}
