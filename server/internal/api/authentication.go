package api

import (
	"net/http"

	"github.com/labstack/echo/v5"

	"backsoon/server/internal/api/contract"
	"backsoon/server/internal/model"
	"backsoon/server/internal/service"
)

func registerAuthenticationRoutes(router *Router, h *handlers) {
	router.Handle(http.MethodPost, "/auth/signup", h.signUp)
	router.Handle(http.MethodPost, "/auth/login", h.signIn)
	router.Handle(http.MethodPost, "/auth/logout", h.signOut)
	router.Handle(http.MethodGet, "/v1/me", h.getCurrentUser)
}

func (h *handlers) signUp(c *echo.Context) error {
	credentials, err := DecodeBody[contract.Credentials](c)
	if err != nil {
		return err
	}
	authentication, err := h.service.SignUp(c.Request().Context(), credentials.Email, credentials.Password)
	if err != nil {
		return err
	}
	return c.JSON(http.StatusCreated, h.encodeAuthentication(authentication))
}

func (h *handlers) signIn(c *echo.Context) error {
	credentials, err := DecodeBody[contract.Credentials](c)
	if err != nil {
		return err
	}
	authentication, err := h.service.SignIn(c.Request().Context(), credentials.Email, credentials.Password, c.RealIP())
	if err != nil {
		return err
	}
	return c.JSON(http.StatusOK, h.encodeAuthentication(authentication))
}

func (h *handlers) signOut(c *echo.Context) error {
	if err := h.service.SignOut(c.Request().Context(), GetPrincipal(c)); err != nil {
		return err
	}
	return c.NoContent(http.StatusNoContent)
}

func (h *handlers) getCurrentUser(c *echo.Context) error {
	return c.JSON(http.StatusOK, h.encodeUser(GetPrincipal(c).User))
}

func (h *handlers) encodeAuthentication(authentication service.Authentication) contract.Authentication {
	return contract.Authentication{Token: authentication.Token, User: h.encodeUser(authentication.User)}
}

func (h *handlers) encodeUser(user model.User) contract.User {
	now := h.service.Now()
	return contract.User{
		ID:                   user.ID,
		Email:                user.Email,
		CreatedAt:            user.CreatedAt,
		SubscriptionStatus:   contract.SubscriptionStatus(user.GetSubscriptionStatus(now)),
		SubscriptionRenewsAt: toNullable(user.SubscriptionRenewsAt),
		IsEntitled:           user.IsEntitled(now),
	}
}
