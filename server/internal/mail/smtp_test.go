package mail_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evenrota/dev/smtptest"
	"evenrota/internal/mail"
)

const recipient = "amara@example.com"

func sendAndReceive(t *testing.T, message mail.Message) smtptest.Message {
	t.Helper()
	server := smtptest.NewServer(t)
	message.To = recipient
	require.NoError(t, server.NewMailer().Send(t.Context(), message))
	require.Len(t, server.ListMessages(), 1)
	return server.ListMessages()[0]
}

func sendWithConfig(t *testing.T, config mail.SMTPConfig) error {
	t.Helper()
	mailer, err := mail.NewSMTPMailer(config)
	require.NoError(t, err)
	return mailer.Send(t.Context(), mail.Message{To: recipient, Subject: "Subject"})
}

func TestSendDeliversTextAndHTML(t *testing.T) {
	actual := sendAndReceive(t, mail.Message{
		Subject: "Café Šimek", Heading: "Heading", Paragraphs: []string{"Zoë", "李"}, Code: "004217", Footnote: "Footnote",
	})

	assert.Equal(t, []string{recipient}, actual.Recipients)
	assert.Equal(t, "Café Šimek", actual.Subject)
	assert.Regexp(t, `^Heading\s+Zoë\s+李\s+004217\s+Footnote\s+$`, actual.Text)
	assert.Regexp(t, `(?s)>Heading<.*>Zoë<.*>李<.*>004217<.*>Footnote<`, actual.HTML)
}

func TestEHLOAndMessageIDUseTheSendersDomain(t *testing.T) {
	actual := sendAndReceive(t, mail.Message{})

	assert.Equal(t, "example.com", actual.EHLODomain)
	assert.Regexp(t, `^<[\w-]+@example\.com>$`, actual.Header.Get("Message-ID"))
}

func TestMailIsMarkedAsAutomatic(t *testing.T) {
	actual := sendAndReceive(t, mail.Message{})

	assert.Equal(t, "auto-generated", actual.Header.Get("Auto-Submitted"))
}

func TestUnsubscribeURLIsOfferedForOneClickAndAsALink(t *testing.T) {
	const url = "https://roster.example.com/unsubscribe/token"

	actual := sendAndReceive(t, mail.Message{UnsubscribeURL: url})

	assert.Equal(t, "<"+url+">", actual.Header.Get("List-Unsubscribe"))
	assert.Equal(t, "List-Unsubscribe=One-Click", actual.Header.Get("List-Unsubscribe-Post"))
	assert.Contains(t, actual.Text, url)
	assert.Contains(t, actual.HTML, `href="`+url+`"`)
}

func TestMailWithoutAnUnsubscribeURLHasNoListHeader(t *testing.T) {
	actual := sendAndReceive(t, mail.Message{Code: "004217"})

	assert.NotContains(t, actual.Header, "List-Unsubscribe")
}

func TestMarkupInAParagraphStaysText(t *testing.T) {
	actual := sendAndReceive(t, mail.Message{Paragraphs: []string{`<b>Fish & "Chips"</b>`}})

	assert.Contains(t, actual.HTML, "&lt;b&gt;Fish &amp; &#34;Chips&#34;&lt;/b&gt;")
}

func TestLineBreakInTheSubjectAddsNoHeader(t *testing.T) {
	actual := sendAndReceive(t, mail.Message{Subject: "Ward 3\r\nBcc: other@example.com"})

	assert.Empty(t, actual.Header.Get("Bcc"))
}

func TestSendFailsWhenTheServerRefuses(t *testing.T) {
	server := smtptest.NewServer(t)
	server.SetFailing(true)

	assert.ErrorContains(t, sendWithConfig(t, server.Config), "451")
}

func TestSendTimesOutWhenTheServerNeverAnswers(t *testing.T) {
	_, config := smtptest.Listen(t)
	config.Timeout = 50 * time.Millisecond

	var timeoutError interface{ Timeout() bool }
	require.ErrorAs(t, sendWithConfig(t, config), &timeoutError)
	assert.True(t, timeoutError.Timeout())
}

func TestStartTLSNeverFallsBackToPlainText(t *testing.T) {
	server := smtptest.NewServer(t)
	server.Config.TLS = "starttls"

	assert.ErrorContains(t, sendWithConfig(t, server.Config), "STARTTLS")
	assert.Empty(t, server.ListMessages())
}

func runForEachTLSMode(t *testing.T, test func(*testing.T, *smtptest.Server)) {
	for _, mode := range []string{"starttls", "tls"} {
		t.Run(mode, func(t *testing.T) { test(t, smtptest.NewTLSServer(t, mode)) })
	}
}

func TestSendAuthenticatesOverTLS(t *testing.T) {
	runForEachTLSMode(t, func(t *testing.T, server *smtptest.Server) {
		require.NoError(t, sendWithConfig(t, server.Config))

		assert.Len(t, server.ListMessages(), 1)
	})
}

func TestWrongPasswordFailsWithoutAppearingInTheError(t *testing.T) {
	runForEachTLSMode(t, func(t *testing.T, server *smtptest.Server) {
		server.Config.Password = "mistyped"

		err := sendWithConfig(t, server.Config)

		require.ErrorContains(t, err, "535")
		assert.NotContains(t, err.Error(), "mistyped")
	})
}

func TestSendRefusesAnUntrustedCertificate(t *testing.T) {
	runForEachTLSMode(t, func(t *testing.T, server *smtptest.Server) {
		server.Config.RootCertificates = ""

		assert.ErrorContains(t, sendWithConfig(t, server.Config), "failed to verify certificate")
	})
}

func TestInvalidSettingIsNamed(t *testing.T) {
	for variable, invalidate := range map[string]func(*mail.SMTPConfig){
		"SMTP_TLS":                   func(config *mail.SMTPConfig) { config.TLS = "ssl" },
		"SMTP_ROOT_CERTIFICATE_FILE": func(config *mail.SMTPConfig) { config.RootCertificates = "text" },
		"SMTP_FROM":                  func(config *mail.SMTPConfig) { config.From = "Evenrota" },
		"SMTP_PORT":                  func(config *mail.SMTPConfig) { config.Port = 70_000 },
	} {
		_, config := smtptest.Listen(t)
		invalidate(&config)

		_, err := mail.NewSMTPMailer(config)

		assert.ErrorContains(t, err, variable)
	}
}
