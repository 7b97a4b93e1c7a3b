package api

import (
	"context"
	"errors"
	"net/http"
	"time"

	"github.com/labstack/echo/v5"

	"backsoon/server/internal/model"
)

const readinessTimeout = 2 * time.Second

func registerHealthRoutes(router *Router, h *handlers) {
	router.Handle(http.MethodGet, "/healthz", getHealth)
	router.Handle(http.MethodGet, "/readyz", h.getReadiness)
}

func getHealth(c *echo.Context) error {
	return c.NoContent(http.StatusOK)
}

func (h *handlers) getReadiness(c *echo.Context) error {
	ctx, cancel := context.WithTimeout(c.Request().Context(), readinessTimeout)
	defer cancel()
	if err := h.service.CheckReadiness(ctx); err != nil {
		return errors.Join(model.ErrUnavailable, err)
	}
	return c.NoContent(http.StatusOK)
}
