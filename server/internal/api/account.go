package api

import (
	"net/http"

	"github.com/labstack/echo/v5"

	"backsoon/server/internal/api/contract"
)

func (h *handlers) requestPasswordReset(c *echo.Context) error {
	input, err := DecodeBody[contract.PasswordResetRequest](c)
	if err != nil {
		return err
	}
	if err := h.service.RequestPasswordReset(c.Request().Context(), input.Email); err != nil {
		return err
	}
	return c.NoContent(http.StatusAccepted)
}

func (h *handlers) confirmPasswordReset(c *echo.Context) error {
	input, err := DecodeBody[contract.PasswordResetConfirmation](c)
	if err != nil {
		return err
	}
	authentication, err := h.service.ConfirmPasswordReset(c.Request().Context(), input.Email, input.Code, input.Password, c.RealIP())
	if err != nil {
		return err
	}
	return c.JSON(http.StatusOK, h.encodeAuthentication(authentication))
}

func (h *handlers) changePassword(c *echo.Context) error {
	input, err := DecodeBody[contract.PasswordChange](c)
	if err != nil {
		return err
	}
	if err := h.service.ChangePassword(c.Request().Context(), GetPrincipal(c), input.CurrentPassword, input.NewPassword); err != nil {
		return err
	}
	return c.NoContent(http.StatusNoContent)
}

func (h *handlers) requestEmailChange(c *echo.Context) error {
	input, err := DecodeBody[contract.Credentials](c)
	if err != nil {
		return err
	}
	if err := h.service.RequestEmailChange(c.Request().Context(), GetPrincipal(c).User, input.Email, input.Password); err != nil {
		return err
	}
	return c.NoContent(http.StatusAccepted)
}

func (h *handlers) confirmEmailChange(c *echo.Context) error {
	input, err := DecodeBody[contract.EmailChangeConfirmation](c)
	if err != nil {
		return err
	}
	user, err := h.service.ConfirmEmailChange(c.Request().Context(), GetPrincipal(c).User, input.Code, c.RealIP())
	if err != nil {
		return err
	}
	return c.JSON(http.StatusOK, h.encodeUser(user))
}

func (h *handlers) deleteAccount(c *echo.Context) error {
	input, err := DecodeBody[contract.PasswordConfirmation](c)
	if err != nil {
		return err
	}
	if err := h.service.DeleteAccount(c.Request().Context(), GetPrincipal(c).User, input.Password); err != nil {
		return err
	}
	return c.NoContent(http.StatusNoContent)
}
