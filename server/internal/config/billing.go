package config

import (
	"encoding/json"
	"errors"
	"fmt"
	"net/url"
	"regexp"
	"strings"

	standardwebhooks "github.com/standard-webhooks/standard-webhooks/libraries/go"
)

// The placeholders of Billing.CheckoutURL.
const (
	UserIDPlaceholder = "{userId}"
	PlanIDPlaceholder = "{planId}"
)

var currencyPattern = regexp.MustCompile(`^[A-Z]{3}$`)

// Billing describes the plans on sale and the operator's checkout.
type Billing struct {
	Plans       Plans  `env:"PLANS"`
	CheckoutURL string `env:"CHECKOUT_URL"`
	// WebhookSecret verifies billing events. Without it, every event is refused.
	WebhookSecret string `env:"WEBHOOK_SECRET"`
}

// Plan is one subscription offer. Its price is only shown: the checkout charges.
type Plan struct {
	ID       string  `json:"id"`
	Interval string  `json:"interval"`
	Price    float64 `json:"price"`
	Currency string  `json:"currency"`
}

// Plans is read from a JSON array.
type Plans []Plan

// UnmarshalText implements encoding.TextUnmarshaler.
func (p *Plans) UnmarshalText(text []byte) error {
	return json.Unmarshal(text, (*[]Plan)(p))
}

func (b Billing) validate() error {
	var problems []error
	for index, plan := range b.Plans {
		isIntervalValid := plan.Interval == "month" || plan.Interval == "year"
		if plan.ID == "" || !isIntervalValid || plan.Price <= 0 || !currencyPattern.MatchString(plan.Currency) {
			problems = append(problems, fmt.Errorf(
				"BILLING_PLANS[%d] needs an id, an interval of month or year, a positive price and an ISO 4217 currency", index))
		}
	}
	if b.CheckoutURL != "" {
		parsed, err := url.Parse(b.CheckoutURL)
		if err != nil || parsed.Host == "" || !strings.Contains(b.CheckoutURL, UserIDPlaceholder) {
			problems = append(problems, fmt.Errorf("BILLING_CHECKOUT_URL must be an absolute URL that contains %s", UserIDPlaceholder))
		}
		if len(b.Plans) == 0 || b.WebhookSecret == "" {
			problems = append(problems, errors.New("BILLING_CHECKOUT_URL needs BILLING_PLANS and BILLING_WEBHOOK_SECRET"))
		}
	}
	if b.WebhookSecret != "" {
		if _, err := standardwebhooks.NewWebhook(b.WebhookSecret); err != nil || len(b.WebhookSecret) < minimumSecretLength {
			problems = append(problems, fmt.Errorf("BILLING_WEBHOOK_SECRET must be at least %d characters of base64, with or without the whsec_ prefix", minimumSecretLength))
		}
	}
	return errors.Join(problems...)
}
