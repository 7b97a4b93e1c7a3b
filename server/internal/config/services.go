package config

import "encoding/json"

// SMTP locates the mail server.
type SMTP struct {
	Host     string `env:"HOST,notEmpty"`
	Port     int    `env:"PORT" envDefault:"587"`
	Username string `env:"USERNAME"`
	Password string `env:"PASSWORD"`
	From     string `env:"FROM,notEmpty"`
	// Security is "starttls", "tls" or "none".
	Security string `env:"SECURITY" envDefault:"starttls"`
}

// Billing describes the plans on sale and the operator's checkout.
type Billing struct {
	Plans         Plans  `env:"PLANS"`
	CheckoutURL   string `env:"CHECKOUT_URL"`
	WebhookSecret string `env:"WEBHOOK_SECRET"`
}

// Plan is one subscription offer.
type Plan struct {
	ID              string `json:"id"`
	Name            string `json:"name"`
	Interval        string `json:"interval"`
	PriceMinorUnits int    `json:"priceMinorUnits"`
	Currency        string `json:"currency"`
}

// Plans is read from a JSON array.
type Plans []Plan

// UnmarshalText implements encoding.TextUnmarshaler.
func (p *Plans) UnmarshalText(text []byte) error {
	return json.Unmarshal(text, (*[]Plan)(p))
}

// Rates are the request limits that all instances share.
type Rates struct {
	// Failed sign-ins per 15 minutes.
	SignInFailuresPerAccount int `env:"SIGN_IN_FAILURES_PER_ACCOUNT" envDefault:"10"`
	SignInFailuresPerAddress int `env:"SIGN_IN_FAILURES_PER_ADDRESS" envDefault:"100"`
	// Password reset mails per hour.
	ResetMailsPerAccount int `env:"RESET_MAILS_PER_ACCOUNT" envDefault:"3"`
	// PIN and log posts per minute.
	CardPostsPerLink    int `env:"CARD_POSTS_PER_LINK" envDefault:"120"`
	CardPostsPerAddress int `env:"CARD_POSTS_PER_ADDRESS" envDefault:"600"`
}
