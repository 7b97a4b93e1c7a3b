package api

import (
	"context"
	"errors"
	"log/slog"
	"net/http"
	"time"

	"github.com/labstack/echo/v5"

	"backsoon/server/internal/model"
)

// logRequests logs the route pattern, because a URL can hold a link token.
func logRequests(logger *slog.Logger) echo.MiddlewareFunc {
	return func(next echo.HandlerFunc) echo.HandlerFunc {
		return func(c *echo.Context) error {
			startedAt := time.Now()
			err := next(c)
			if err != nil {
				handleError(c, err)
			}
			_, status := echo.ResolveResponseStatus(c.Response(), nil)

			level := slog.LevelInfo
			attributes := []slog.Attr{
				slog.String("method", c.Request().Method),
				slog.String("route", c.Path()),
				slog.Int("status", status),
				slog.Int64("durationMs", time.Since(startedAt).Milliseconds()),
			}
			if principal, isAuthenticated := c.Get(principalKey).(model.Principal); isAuthenticated {
				attributes = append(attributes, slog.String("userId", principal.User.ID.String()))
			}
			// A refusal's text can quote the input, and a cancellation is the client's doing.
			if err != nil && status >= http.StatusInternalServerError && !errors.Is(err, context.Canceled) {
				level = slog.LevelError
				attributes = append(attributes, slog.String("error", err.Error()))
			}
			logger.LogAttrs(c.Request().Context(), level, "request", attributes...)
			return nil
		}
	}
}
