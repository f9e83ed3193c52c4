// Package config reads and validates the server's environment variables.
package config

import (
	"errors"
	"fmt"
	"log/slog"
	"net/mail"
	"time"

	"github.com/caarlos0/env/v11"
)

const minSecretBytes = 32

// Config holds the server's settings. docs/deployment.md describes each one.
type Config struct {
	DatabaseURL           string        `env:"DATABASE_URL,notEmpty"`
	JWTSecret             string        `env:"JWT_SECRET,notEmpty"`
	Port                  uint16        `env:"PORT" envDefault:"8080"`
	AccessTokenTTL        time.Duration `env:"ACCESS_TOKEN_TTL" envDefault:"15m"`
	AuthRequestsPerMinute int           `env:"AUTH_REQUESTS_PER_MINUTE" envDefault:"300"`
	TrustedProxies        []string      `env:"TRUSTED_PROXIES"`
	LogLevel              slog.Level    `env:"LOG_LEVEL" envDefault:"info"`
	MediaDirectory        string        `env:"MEDIA_DIR" envDefault:"media"`
	MediaQuotaBytes       int64         `env:"MEDIA_QUOTA_BYTES" envDefault:"5368709120"`
	MediaRetention        time.Duration `env:"MEDIA_RETENTION" envDefault:"168h"`
	RedisURL              string        `env:"REDIS_URL" envDefault:"redis://localhost:6379"`
	SMTP                  SMTP          `envPrefix:"SMTP_"`
}

// SMTP holds the settings of the mail server.
type SMTP struct {
	Host     string `env:"HOST" envDefault:"localhost"`
	Port     uint16 `env:"PORT" envDefault:"587"`
	Username string `env:"USERNAME"`
	Password string `env:"PASSWORD"`
	From     string `env:"FROM" envDefault:"Ankura <no-reply@localhost>"`
}

// Parse builds a Config from environment variables.
func Parse(environment map[string]string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	if err != nil {
		return Config{}, err
	}
	if len(config.JWTSecret) < minSecretBytes {
		return Config{}, fmt.Errorf("JWT_SECRET has %d bytes, expected at least %d", len(config.JWTSecret), minSecretBytes)
	}
	if _, err := mail.ParseAddress(config.SMTP.From); err != nil {
		return Config{}, fmt.Errorf("SMTP_FROM is %q, expected a mail address", config.SMTP.From)
	}
	return config, errors.Join(
		requirePositive("ACCESS_TOKEN_TTL", config.AccessTokenTTL),
		requirePositive("AUTH_REQUESTS_PER_MINUTE", config.AuthRequestsPerMinute),
		requirePositive("MEDIA_QUOTA_BYTES", config.MediaQuotaBytes),
		requirePositive("MEDIA_RETENTION", config.MediaRetention),
	)
}

func requirePositive[Number ~int | ~int64](name string, value Number) error {
	if value <= 0 {
		return fmt.Errorf("%s is %v, expected a positive value", name, value)
	}
	return nil
}
