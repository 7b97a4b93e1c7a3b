package config

import "errors"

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

// Rates are the request limits that all instances share.
type Rates struct {
	// Failed sign-ins per 15 minutes.
	SignInFailuresPerAccount int `env:"SIGN_IN_FAILURES_PER_ACCOUNT" envDefault:"10"`
	SignInFailuresPerAddress int `env:"SIGN_IN_FAILURES_PER_ADDRESS" envDefault:"100"`
	// Password reset mails, and e-mail change mails, per hour.
	ResetMailsPerAccount int `env:"RESET_MAILS_PER_ACCOUNT" envDefault:"3"`
	// PIN and log posts per minute.
	CardPostsPerLink    int `env:"CARD_POSTS_PER_LINK" envDefault:"120"`
	CardPostsPerAddress int `env:"CARD_POSTS_PER_ADDRESS" envDefault:"600"`
}

func (r Rates) validate() error {
	if min(r.SignInFailuresPerAccount, r.SignInFailuresPerAddress, r.ResetMailsPerAccount, r.CardPostsPerLink, r.CardPostsPerAddress) < 1 {
		return errors.New("every RATE_ variable must be at least 1")
	}
	return nil
}
