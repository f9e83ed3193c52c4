package mail

import (
	"net"
	"testing"

	"github.com/stretchr/testify/require"

	"ankura/server/internal/config"
	"ankura/server/internal/mail/mailtest"
)

func TestARemoteHostMustOfferTLS(t *testing.T) {
	address, _ := mailtest.StartServer(t)
	connection, err := net.Dial("tcp", address.String())
	require.NoError(t, err)
	defer connection.Close()
	mailer := SMTPMailer{Config: config.SMTP{Host: "mail.example", Port: 587}}

	_, err = mailer.startSession(connection)

	require.ErrorContains(t, err, "must support STARTTLS")
}
