//go:build services

package app_test

import (
	"cmp"
	"os"
	"testing"

	"github.com/stretchr/testify/require"

	"ankura/server/internal/app"
	"ankura/server/internal/mail"
	"ankura/server/internal/mail/mailtest"
)

func TestAResetMailTravelsThroughRedisAndSMTPInTheUsersLanguage(t *testing.T) {
	smtpAddress, bodies := mailtest.StartServer(t)
	redisURL := cmp.Or(os.Getenv("REDIS_URL"), "redis://localhost:6379/15")
	server := startServer(t, useRedis(t, redisURL), func(options *app.Options) {
		options.Config.SMTP.Port = uint16(smtpAddress.Port)
		options.Mailer = mail.SMTPMailer{Config: options.Config.SMTP}
	})
	server.registerAccount(testEmail)

	server.requestReset(testEmail, "ta")

	require.Regexp(t, `உங்கள் குறியீடு \d{8}`, receiveValue(t, bodies))
}
