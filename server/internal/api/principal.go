package api

import (
	"github.com/google/uuid"
	echojwt "github.com/labstack/echo-jwt/v5"
	"github.com/labstack/echo/v5"

	"backsoon/server/internal/model"
)

const (
	authSessionIDKey = "authSessionID"
	principalKey     = "principal"
)

var errSubscriptionRequired = model.NewError(model.CodeSubscriptionRequired, "You need a subscription to make changes.")

// GetPrincipal returns who made the request. The operation must require a token.
func GetPrincipal(c *echo.Context) model.Principal {
	return c.Get(principalKey).(model.Principal)
}

// GetUserID returns the id of the signed-in user.
func GetUserID(c *echo.Context) uuid.UUID {
	return GetPrincipal(c).User.ID
}

// GetPathID returns the path's id. A malformed id gives uuid.Nil, which matches no row and so answers 404.
func GetPathID(c *echo.Context) uuid.UUID {
	id, err := uuid.Parse(c.Param("id"))
	if err != nil {
		return uuid.Nil
	}
	return id
}

// requireToken checks the bearer token's signature, and then its AuthSession.
func (h *handlers) requireToken() echo.MiddlewareFunc {
	return echojwt.WithConfig(echojwt.Config{
		ContextKey: authSessionIDKey,
		ParseTokenFunc: func(_ *echo.Context, token string) (any, error) {
			return h.service.ParseToken(token)
		},
		ErrorHandler: func(*echo.Context, error) error {
			return model.ErrUnauthenticated
		},
		SuccessHandler: func(c *echo.Context) error {
			principal, err := h.service.Authenticate(c.Request().Context(), c.Get(authSessionIDKey).(uuid.UUID))
			if err != nil {
				return err
			}
			c.Set(principalKey, principal)
			return nil
		},
	})
}

func (h *handlers) requireSubscription(next echo.HandlerFunc) echo.HandlerFunc {
	return func(c *echo.Context) error {
		if !GetPrincipal(c).User.IsEntitled(h.service.Now()) {
			return errSubscriptionRequired
		}
		return next(c)
	}
}
