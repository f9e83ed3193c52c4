// Package config reads and validates the server's environment variables.
package config

import (
	"fmt"
	"log/slog"
	"time"

	"github.com/caarlos0/env/v11"
)

const minSecretBytes = 32

// Config holds the server's settings.
type Config struct {
	DatabaseURL    string        `env:"DATABASE_URL,notEmpty"`
	JWTSecret      string        `env:"JWT_SECRET,notEmpty"`
	Port           uint16        `env:"PORT" envDefault:"8080"`
	AccessTokenTTL time.Duration `env:"ACCESS_TOKEN_TTL" envDefault:"15m"`
	TrustedProxies []string      `env:"TRUSTED_PROXIES"`
	LogLevel       slog.Level    `env:"LOG_LEVEL" envDefault:"info"`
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
	if config.AccessTokenTTL <= 0 {
		return Config{}, fmt.Errorf("ACCESS_TOKEN_TTL is %s, expected a positive duration", config.AccessTokenTTL)
	}
	return config, nil
}
