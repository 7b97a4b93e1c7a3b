package main

import (
	"context"
	"fmt"
	"net"
	"strconv"

	"github.com/redis/go-redis/v9/logging"
	"golang.org/x/sync/errgroup"
)

func serveRequests(ctx context.Context, call invocation) error {
	// go-redis prints a line that is not JSON for each failed dial. Its callers log the same errors.
	logging.Disable()

	listener, err := net.Listen("tcp", fmt.Sprintf(":%d", call.settings.Port))
	if err != nil {
		return fmt.Errorf("PORT: %w", err)
	}
	group, ctx := errgroup.WithContext(ctx)
	if call.settings.MetricsPort != 0 {
		metricsListener, err := net.Listen("tcp", net.JoinHostPort(call.settings.MetricsHost, strconv.Itoa(call.settings.MetricsPort)))
		if err != nil {
			return fmt.Errorf("METRICS_PORT: %w", err)
		}
		serveMetrics := call.app.EnableMetrics(metricsListener)
		group.Go(func() error { return serveMetrics(ctx) })
	}
	call.logger.Info("listening", "port", call.settings.Port, "metricsPort", call.settings.MetricsPort)
	group.Go(func() error { return call.app.Run(ctx, listener) })
	return group.Wait()
}
