package mail

import (
	"context"
	"crypto/tls"
	"crypto/x509"
	"errors"
	"fmt"
	netmail "net/mail"
	"strings"
	"time"

	"github.com/google/uuid"
	gomail "github.com/wneessen/go-mail"
)

// SMTPConfig holds the SMTP_* settings.
type SMTPConfig struct {
	Host     string `env:"SMTP_HOST,notEmpty"`
	Port     int    `env:"SMTP_PORT,notEmpty"`
	From     string `env:"SMTP_FROM,notEmpty"`
	Username string `env:"SMTP_USERNAME"`
	Password string `env:"SMTP_PASSWORD"`
	TLS      string `env:"SMTP_TLS" envDefault:"starttls"`
	// RootCertificates is PEM text that replaces the system's roots, for a relay under a private authority.
	RootCertificates string `env:"SMTP_ROOT_CERTIFICATE_FILE,file"`
	// Timeout limits the whole delivery of one message. The default is below the app's 10 s request timeout.
	Timeout time.Duration `env:"SMTP_TIMEOUT" envDefault:"7s"`
}

var tlsOptionsByName = map[string]gomail.Option{
	"starttls": gomail.WithTLSPolicy(gomail.TLSMandatory),
	"tls":      gomail.WithSSL(),
	"none":     gomail.WithTLSPolicy(gomail.NoTLS),
}

// SMTPMailer opens a connection for each message, so concurrent sends do not wait for each other.
type SMTPMailer struct {
	config SMTPConfig
	// senderDomain goes into EHLO and Message-ID, where strict relays refuse a bare host name.
	senderDomain string
	// roots is nil for the system's roots.
	roots *x509.CertPool
}

// NewSMTPMailer checks config without connecting.
func NewSMTPMailer(config SMTPConfig) (*SMTPMailer, error) {
	if _, ok := tlsOptionsByName[config.TLS]; !ok {
		return nil, fmt.Errorf("SMTP_TLS must be starttls, tls or none, not %q", config.TLS)
	}
	sender, err := netmail.ParseAddress(config.From)
	if err != nil {
		return nil, fmt.Errorf("SMTP_FROM: %w", err)
	}
	mailer := &SMTPMailer{config: config, senderDomain: sender.Address[strings.LastIndex(sender.Address, "@")+1:]}
	if config.RootCertificates != "" {
		mailer.roots = x509.NewCertPool()
		if !mailer.roots.AppendCertsFromPEM([]byte(config.RootCertificates)) {
			return nil, errors.New("SMTP_ROOT_CERTIFICATE_FILE holds no PEM certificate")
		}
	}
	if _, err := mailer.newClient(); err != nil {
		return nil, fmt.Errorf("SMTP_HOST, SMTP_PORT or SMTP_TIMEOUT: %w", err)
	}
	return mailer, nil
}

// Send delivers message as text with an HTML alternative.
func (m *SMTPMailer) Send(ctx context.Context, message Message) error {
	ctx, cancel := context.WithTimeout(ctx, m.config.Timeout)
	defer cancel()

	// go-mail observes ctx only while it dials, and restarts its own timeout at each later stage.
	result := make(chan error, 1)
	go func() { result <- m.deliverMessage(ctx, message) }()
	select {
	case err := <-result:
		return err
	case <-ctx.Done():
		return fmt.Errorf("send mail: %w", ctx.Err())
	}
}

func (m *SMTPMailer) deliverMessage(ctx context.Context, message Message) error {
	mimeMessage := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	if err := mimeMessage.From(m.config.From); err != nil {
		return fmt.Errorf("set sender: %w", err)
	}
	if err := mimeMessage.To(message.To); err != nil {
		return fmt.Errorf("set recipient: %w", err)
	}
	mimeMessage.Subject(message.Subject)
	mimeMessage.SetMessageIDWithValue(uuid.NewString() + "@" + m.senderDomain)
	mimeMessage.SetGenHeader("Auto-Submitted", "auto-generated")
	if message.UnsubscribeURL != "" {
		mimeMessage.SetGenHeaderPreformatted(gomail.HeaderListUnsubscribe, "<"+message.UnsubscribeURL+">")
		mimeMessage.SetGenHeader(gomail.HeaderListUnsubscribePost, "List-Unsubscribe=One-Click")
	}
	mimeMessage.SetBodyString(gomail.TypeTextPlain, message.RenderText())
	if err := mimeMessage.AddAlternativeHTMLTemplate(htmlTemplate, message); err != nil {
		return fmt.Errorf("render HTML body: %w", err)
	}
	client, err := m.newClient()
	if err != nil {
		return fmt.Errorf("create SMTP client: %w", err)
	}
	// An error after the server accepted the message, as on QUIT, must not cause a second delivery.
	if err := client.DialAndSendWithContext(ctx, mimeMessage); err != nil && !mimeMessage.IsDelivered() {
		return fmt.Errorf("send mail: %w", err)
	}
	return nil
}

func (m *SMTPMailer) newClient() (*gomail.Client, error) {
	options := []gomail.Option{
		gomail.WithPort(m.config.Port),
		gomail.WithHELO(m.senderDomain),
		gomail.WithTimeout(m.config.Timeout),
		tlsOptionsByName[m.config.TLS],
		gomail.WithTLSConfig(&tls.Config{ServerName: m.config.Host, RootCAs: m.roots}),
	}
	if m.config.Username != "" {
		options = append(options,
			gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(m.config.Username),
			gomail.WithPassword(m.config.Password),
		)
	}
	return gomail.NewClient(m.config.Host, options...)
}
