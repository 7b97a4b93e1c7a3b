// Package config reads the server's settings from environment variables.
package config

import (
	"errors"
	"fmt"
	"log/slog"
	"net/netip"
	"net/url"
	"strings"

	"github.com/caarlos0/env/v11"
	"golang.org/x/crypto/bcrypt"
)

const minimumSecretLength = 32

// Config holds every setting of the server.
type Config struct {
	Port int `env:"PORT" envDefault:"8080"`
	// MetricsPort is 0 to serve no metrics.
	MetricsPort int    `env:"METRICS_PORT" envDefault:"9090"`
	MetricsHost string `env:"METRICS_HOST" envDefault:"127.0.0.1"`
	// BaseURL is the public origin that links are built from, without a trailing slash.
	BaseURL string `env:"BASE_URL,notEmpty"`
	// TrustedProxies are the networks whose X-Forwarded-For header is believed.
	TrustedProxies []netip.Prefix `env:"TRUSTED_PROXIES"`
	LogLevel       slog.Level     `env:"LOG_LEVEL" envDefault:"info"`
	RedisURL       string         `env:"REDIS_URL,notEmpty"`

	Database    Database `envPrefix:"DATABASE_"`
	Secrets     Secrets
	SMTP        SMTP        `envPrefix:"SMTP_"`
	ObjectStore ObjectStore `envPrefix:"S3_"`
	Billing     Billing     `envPrefix:"BILLING_"`
	Rates       Rates       `envPrefix:"RATE_"`
}

// Database locates PostgreSQL.
type Database struct {
	URL      string `env:"URL,notEmpty"`
	PoolSize int    `env:"POOL_SIZE" envDefault:"20"`
}

// Secrets holds the keys that sign, hash and encrypt.
type Secrets struct {
	JWTSecret  string `env:"JWT_SECRET,notEmpty"`
	HashSecret string `env:"HASH_SECRET,notEmpty"`
	// EncryptionKeys are "id:base64" pairs. The first encrypts; all decrypt.
	EncryptionKeys []string `env:"ENCRYPTION_KEYS,notEmpty"`
	BcryptCost     int      `env:"BCRYPT_COST" envDefault:"12"`
}

// ObjectStore locates the S3 bucket that holds photos.
type ObjectStore struct {
	// Endpoint is empty for Amazon S3, and the URL of any other compatible store.
	Endpoint        string `env:"ENDPOINT"`
	Region          string `env:"REGION" envDefault:"us-east-1"`
	Bucket          string `env:"BUCKET,notEmpty"`
	AccessKeyID     string `env:"ACCESS_KEY_ID,notEmpty"`
	SecretAccessKey string `env:"SECRET_ACCESS_KEY,notEmpty"`
}

// Load parses and validates environment, a map of variable names to values.
func Load(environment map[string]string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	if err != nil {
		return Config{}, err
	}
	config.BaseURL = strings.TrimSuffix(config.BaseURL, "/")
	return config, config.validate()
}

// UsesHTTPS reports whether users reach the server over TLS.
func (c Config) UsesHTTPS() bool {
	return strings.HasPrefix(c.BaseURL, "https://")
}

func (c Config) validate() error {
	problems := []error{c.Billing.validate(), c.Rates.validate()}
	if !isHTTPOrigin(c.BaseURL) {
		problems = append(problems, fmt.Errorf("BASE_URL must be an origin such as https://example.com, got %q", c.BaseURL))
	}
	if len(c.Secrets.JWTSecret) < minimumSecretLength {
		problems = append(problems, fmt.Errorf("JWT_SECRET must have at least %d characters", minimumSecretLength))
	}
	if len(c.Secrets.HashSecret) < minimumSecretLength {
		problems = append(problems, fmt.Errorf("HASH_SECRET must have at least %d characters", minimumSecretLength))
	}
	if c.Secrets.BcryptCost < bcrypt.MinCost || c.Secrets.BcryptCost > bcrypt.MaxCost {
		problems = append(problems, fmt.Errorf("BCRYPT_COST must be from %d to %d, got %d", bcrypt.MinCost, bcrypt.MaxCost, c.Secrets.BcryptCost))
	}
	if c.Database.PoolSize < 1 {
		problems = append(problems, fmt.Errorf("DATABASE_POOL_SIZE must be at least 1, got %d", c.Database.PoolSize))
	}
	return errors.Join(problems...)
}

func isHTTPOrigin(text string) bool {
	parsed, err := url.Parse(text)
	return err == nil && parsed.Host != "" && (text == "http://"+parsed.Host || text == "https://"+parsed.Host)
}
