package api

import "net/http"

func registerAccountRoutes(router *Router, h *handlers) {
	router.Handle(http.MethodPost, "/auth/password-reset", h.requestPasswordReset)
	router.Handle(http.MethodPost, "/auth/password-reset/confirm", h.confirmPasswordReset)
	router.Handle(http.MethodPut, "/v1/account/password", h.changePassword)
	router.Handle(http.MethodPost, "/v1/account/email-change", h.requestEmailChange)
	router.Handle(http.MethodPost, "/v1/account/email-change/confirm", h.confirmEmailChange)
	router.Handle(http.MethodGet, "/v1/account/export", h.exportAccount)
	router.Handle(http.MethodDelete, "/account", h.deleteAccount)

	router.Handle(http.MethodGet, "/v1/billing/plans", h.listPlans)
	router.Handle(http.MethodPost, "/v1/billing/checkout", h.createCheckout)
	router.Handle(http.MethodPost, "/billing/events", h.receiveBillingEvent)
}
