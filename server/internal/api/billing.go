package api

import (
	"net/http"

	"github.com/labstack/echo/v5"
	standardwebhooks "github.com/standard-webhooks/standard-webhooks/libraries/go"

	"backsoon/server/internal/api/contract"
	"backsoon/server/internal/config"
	"backsoon/server/internal/model"
)

const subscriptionEventType = "subscription.updated"

var errInvalidSignature = model.NewError(model.CodeUnauthenticated, "The webhook signature is missing, invalid or more than 5 minutes old.")

func (h *handlers) listPlans(c *echo.Context) error {
	return c.JSON(http.StatusOK, contract.PlanList{
		Items:               mapSlice(h.config.Billing.Plans, encodePlan),
		IsCheckoutAvailable: h.config.Billing.CheckoutURL != "",
	})
}

func (h *handlers) createCheckout(c *echo.Context) error {
	input, err := DecodeBody[contract.CheckoutRequest](c)
	if err != nil {
		return err
	}
	checkoutURL, err := h.service.GetCheckoutURL(GetUserID(c), input.PlanID)
	if err != nil {
		return err
	}
	return c.JSON(http.StatusOK, contract.Checkout{URL: checkoutURL})
}

func (h *handlers) receiveBillingEvent(c *echo.Context) error {
	header := c.Request().Header
	// NewWebhook fails only without a secret, since the settings were validated.
	webhook, err := standardwebhooks.NewWebhook(h.config.Billing.WebhookSecret)
	if err != nil || webhook.Verify(GetBody(c), header) != nil {
		return errInvalidSignature
	}
	input, err := DecodeBody[contract.BillingEvent](c)
	if err != nil {
		return err
	}
	if input.Type != subscriptionEventType {
		return c.NoContent(http.StatusNoContent)
	}
	change := valueOrZero(input.Data)
	if change.UserID == nil || change.Status == nil {
		return model.NewFieldError("data", "data needs userId and status.")
	}
	err = h.service.ApplyBillingEvent(c.Request().Context(), model.BillingEvent{
		ID:         header.Get(standardwebhooks.HeaderWebhookID),
		UserID:     *change.UserID,
		OccurredAt: input.Timestamp,
		Status:     model.SubscriptionStatus(*change.Status),
		RenewsAt:   fromNullable(change.RenewsAt),
	})
	if err != nil {
		return err
	}
	return c.NoContent(http.StatusNoContent)
}

func encodePlan(plan config.Plan) contract.Plan {
	return contract.Plan{ID: plan.ID, Interval: contract.PlanInterval(plan.Interval), Price: plan.Price, Currency: plan.Currency}
}
