package config_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"ankura/server/internal/config"
)

func buildEnvironment() map[string]string {
	return map[string]string{"DATABASE_URL": "postgres://localhost/ankura", "JWT_SECRET": strings.Repeat("s", 32)}
}

func TestParseNeedsOnlyTheDatabaseAndTheSecret(t *testing.T) {
	_, err := config.Parse(buildEnvironment())
	require.NoError(t, err)
}

func TestParseNamesTheInvalidVariable(t *testing.T) {
	for _, assignment := range []string{
		"JWT_SECRET=", "JWT_SECRET=short", "DATABASE_URL=", "SMTP_FROM=nobody", "ACCESS_TOKEN_TTL=0s", "MEDIA_QUOTA_BYTES=-1",
	} {
		t.Run(assignment, func(t *testing.T) {
			name, value, _ := strings.Cut(assignment, "=")
			environment := buildEnvironment()
			environment[name] = value

			_, err := config.Parse(environment)

			require.ErrorContains(t, err, name)
		})
	}
}
