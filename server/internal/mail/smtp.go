// Package mail composes and sends the server's mail.
package mail

import (
	"context"
	"crypto/tls"
	"fmt"
	"io"
	"net"
	"net/smtp"
	"strconv"
	"time"

	"gopkg.in/gomail.v2"

	"ankura/server/internal/config"
)

const (
	implicitTLSPort = 465
	sendTimeout     = 30 * time.Second
)

// Message is a plain-text mail.
type Message struct {
	To      string
	Subject string
	Body    string
}

// Mailer delivers messages.
type Mailer interface {
	SendMessage(ctx context.Context, message Message) error
}

// SMTPMailer delivers through an SMTP server, over TLS unless the host is loopback.
type SMTPMailer struct {
	Config config.SMTP
}

// SendMessage implements Mailer. It dials by itself, because gomail's dialer falls back to clear
// text when the server does not offer STARTTLS.
func (m SMTPMailer) SendMessage(ctx context.Context, message Message) error {
	ctx, cancel := context.WithTimeout(ctx, sendTimeout)
	defer cancel()
	connection, err := new(net.Dialer).DialContext(ctx, "tcp", net.JoinHostPort(m.Config.Host, strconv.Itoa(int(m.Config.Port))))
	if err != nil {
		return err
	}
	context.AfterFunc(ctx, func() { connection.Close() })
	client, err := m.startSession(connection)
	if err != nil {
		return err
	}

	composed := gomail.NewMessage()
	composed.SetHeaders(map[string][]string{"From": {m.Config.From}, "To": {message.To}, "Subject": {message.Subject}})
	composed.SetBody("text/plain", message.Body)
	return gomail.Send(session{client}, composed)
}

func (m SMTPMailer) startSession(connection net.Conn) (*smtp.Client, error) {
	host := m.Config.Host
	tlsConfig := &tls.Config{ServerName: host, MinVersion: tls.VersionTLS12}
	if m.Config.Port == implicitTLSPort {
		connection = tls.Client(connection, tlsConfig)
	}
	client, err := smtp.NewClient(connection, host)
	if err != nil {
		return nil, err
	}
	isLoopback := host == "localhost" || net.ParseIP(host).IsLoopback()
	if m.Config.Port != implicitTLSPort && !isLoopback {
		if err := client.StartTLS(tlsConfig); err != nil {
			return nil, fmt.Errorf("SMTP_HOST %s must support STARTTLS: %w", host, err)
		}
	}
	if m.Config.Username == "" {
		return client, nil
	}
	return client, client.Auth(smtp.PlainAuth("", m.Config.Username, m.Config.Password, host))
}

// session adapts an SMTP client to gomail.Sender.
type session struct {
	client *smtp.Client
}

func (s session) Send(from string, recipients []string, message io.WriterTo) error {
	if err := s.client.Mail(from); err != nil {
		return err
	}
	for _, recipient := range recipients {
		if err := s.client.Rcpt(recipient); err != nil {
			return err
		}
	}
	body, err := s.client.Data()
	if err != nil {
		return err
	}
	if _, err := message.WriteTo(body); err != nil {
		return err
	}
	return body.Close()
}
