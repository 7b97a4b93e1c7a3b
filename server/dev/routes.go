package main

import (
	"net/http"
	"time"

	"github.com/labstack/echo/v5"

	"backsoon/server/dev/standin"
	"backsoon/server/internal/api"
	"backsoon/server/internal/api/contract"
	"backsoon/server/internal/application"
	"backsoon/server/internal/model"
)

type devHandlers struct {
	app      *application.Application
	standIns *standin.StandIns
}

func registerDevRoutes(app *application.Application, standIns *standin.StandIns) {
	h := devHandlers{app: app, standIns: standIns}
	app.Router.Echo.POST("/dev/clock", h.advanceClock)
	app.Router.Echo.POST("/dev/subscriptions", h.setSubscription)
	app.Router.Echo.GET("/dev/mail", h.listMail)
}

func (h devHandlers) advanceClock(c *echo.Context) error {
	input, err := api.DecodeBody[struct {
		AdvanceSeconds float64 `json:"advanceSeconds"`
	}](c)
	if err != nil {
		return err
	}
	h.standIns.Clock.Advance(time.Duration(input.AdvanceSeconds * float64(time.Second)))
	return c.JSON(http.StatusOK, map[string]time.Time{"now": h.standIns.Clock.Now()})
}

func (h devHandlers) setSubscription(c *echo.Context) error {
	input, err := api.DecodeBody[struct {
		Email    string                      `json:"email"`
		Status   contract.SubscriptionStatus `json:"status"`
		RenewsAt *time.Time                  `json:"renewsAt"`
	}](c)
	if err != nil {
		return err
	}
	if !input.Status.Valid() {
		return model.NewFieldError("status", "status must be none, trialing, active or expired")
	}

	err = h.app.Service.SetSubscription(c.Request().Context(), input.Email, model.SubscriptionStatus(input.Status), input.RenewsAt)
	if err != nil {
		return err
	}
	return c.JSON(http.StatusOK, input)
}

func (h devHandlers) listMail(c *echo.Context) error {
	return c.JSON(http.StatusOK, map[string][]standin.Mail{"items": h.standIns.Inbox.ListMail()})
}
