// Package smtptest runs a real SMTP server on the loopback interface for one test.
package smtptest

import (
	"crypto/tls"
	"encoding/pem"
	"io"
	"log"
	"net"
	"net/http/httptest"
	"slices"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"

	"evenrota/internal/mail"
)

const username, password = "evenrota", "test password"

// Server records the messages that it accepts.
type Server struct {
	// Config reaches this server.
	Config mail.SMTPConfig

	t                 testing.TB
	isFailing         atomic.Bool
	refusedRecipients sync.Map
	mutex             sync.Mutex
	messages          []Message
}

// NewServer starts a server that stops when the test ends.
func NewServer(t testing.TB) *Server {
	t.Helper()
	listener, config := Listen(t)
	server := &Server{Config: config, t: t}
	server.startServing(listener, nil)
	return server
}

// NewTLSServer starts a server that accepts mail only over TLS and with Config's credentials. mode is
// a value of SMTP_TLS: "starttls" or "tls".
func NewTLSServer(t testing.TB, mode string) *Server {
	t.Helper()
	// Package httptest supplies a self-signed certificate for 127.0.0.1.
	certificateSource := httptest.NewTLSServer(nil)
	certificateSource.Close()
	tlsConfig := &tls.Config{Certificates: certificateSource.TLS.Certificates}

	listener, config := Listen(t)
	config.TLS, config.Username, config.Password = mode, username, password
	config.RootCertificates = string(pem.EncodeToMemory(&pem.Block{Type: "CERTIFICATE", Bytes: certificateSource.Certificate().Raw}))
	if mode == "tls" {
		listener = tls.NewListener(listener, tlsConfig)
	}
	server := &Server{Config: config, t: t}
	server.startServing(listener, tlsConfig)
	return server
}

func (s *Server) startServing(listener net.Listener, tlsConfig *tls.Config) {
	smtpServer := smtp.NewServer(smtp.BackendFunc(func(connection *smtp.Conn) (smtp.Session, error) {
		return &session{server: s, ehloDomain: connection.Hostname(), isAuthorized: tlsConfig == nil}, nil
	}))
	smtpServer.TLSConfig = tlsConfig
	smtpServer.ErrorLog = log.New(io.Discard, "", 0)
	// Serve returns when Listen's cleanup closes the listener.
	go func() { _ = smtpServer.Serve(listener) }()
}

// Listen opens a port that accepts connections and never answers, and returns the settings that reach it.
func Listen(t testing.TB) (net.Listener, mail.SMTPConfig) {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { _ = listener.Close() })
	return listener, mail.SMTPConfig{
		Host:    "127.0.0.1",
		Port:    listener.Addr().(*net.TCPAddr).Port,
		From:    "Evenrota <roster@example.com>",
		TLS:     "none",
		Timeout: 7 * time.Second,
	}
}

// NewMailer returns the production mailer, configured for this server.
func (s *Server) NewMailer() *mail.SMTPMailer {
	s.t.Helper()
	mailer, err := mail.NewSMTPMailer(s.Config)
	require.NoError(s.t, err)
	return mailer
}

// SetFailing makes the server refuse messages with a temporary error, or accept them again.
func (s *Server) SetFailing(isFailing bool) {
	s.isFailing.Store(isFailing)
}

// RefuseRecipient makes the server answer an address with a permanent error.
func (s *Server) RefuseRecipient(address string) {
	s.refusedRecipients.Store(address, true)
}

// ListMessages returns the accepted messages, oldest first.
func (s *Server) ListMessages() []Message {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.Clone(s.messages)
}

// session implements smtp.AuthSession.
type session struct {
	server       *Server
	ehloDomain   string
	isAuthorized bool
	recipients   []string
}

func (s *session) AuthMechanisms() []string { return []string{sasl.Plain} }

func (s *session) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, actualUsername, actualPassword string) error {
		if actualUsername != username || actualPassword != password {
			return smtp.ErrAuthFailed
		}
		s.isAuthorized = true
		return nil
	}), nil
}

func (s *session) Mail(string, *smtp.MailOptions) error {
	if !s.isAuthorized {
		return smtp.ErrAuthRequired
	}
	if s.server.isFailing.Load() {
		return &smtp.SMTPError{Code: 451, Message: "the test server is set to fail"}
	}
	return nil
}

func (s *session) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	if _, isRefused := s.server.refusedRecipients.Load(recipient); isRefused {
		return &smtp.SMTPError{Code: 550, Message: "no such mailbox"}
	}
	s.recipients = append(s.recipients, recipient)
	return nil
}

func (s *session) Data(content io.Reader) error {
	message, err := parseMessage(content)
	if err != nil {
		return err
	}
	message.EHLODomain, message.Recipients = s.ehloDomain, s.recipients
	s.server.mutex.Lock()
	defer s.server.mutex.Unlock()
	s.server.messages = append(s.server.messages, message)
	return nil
}

func (s *session) Reset() { s.recipients = nil }

func (s *session) Logout() error { return nil }
