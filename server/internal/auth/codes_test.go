package auth_test

import (
	"net/http"
	"regexp"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"evenrota/dev/apitest"
	"evenrota/dev/smtptest"
	"evenrota/internal/app"
	"evenrota/internal/model"
)

const (
	address   = "member.a@example.com"
	wrongCode = "wrong"
)

func requestCode(server *apitest.Server, email string) *apitest.Response {
	return server.NewClient().Post("/auth/request", model.SignInCodeRequest{Email: email})
}

func verifyCode(server *apitest.Server, code string) *apitest.Response {
	return server.NewClient().Post("/auth/verify", model.SignInVerification{Email: address, Code: code})
}

// receiveCode requests a code for address and reads it from the e-mail.
func receiveCode(server *apitest.Server) string {
	requestCode(server, address).RequireStatus(http.StatusNoContent)
	return server.Mailer.GetLatestCode(address)
}

func setActiveCode(t *testing.T, server *apitest.Server, code string) {
	t.Helper()
	receiveCode(server)
	codeHash, err := bcrypt.GenerateFromPassword([]byte(code), bcrypt.MinCost)
	require.NoError(t, err)
	server.Exec(`UPDATE sign_in_codes SET code_hash = $1`, codeHash)
}

func sendIncorrectCodes(server *apitest.Server, attemptCount int) {
	for range attemptCount {
		verifyCode(server, wrongCode).RequireError(http.StatusUnauthorized, model.ErrorCodeInvalidCode)
	}
}

func TestFirstSignInCreatesAUserWithoutAName(t *testing.T) {
	server := apitest.NewServer(t)

	session := apitest.Decode[model.Session](verifyCode(server, receiveCode(server)), http.StatusOK)

	expected := model.User{ID: session.User.ID, Email: address, EmailWhenUnread: true, CreatedAt: apitest.StartTime}
	assert.Equal(t, expected, session.User)
}

func TestCodeSentBySMTPSignsIn(t *testing.T) {
	smtpServer := smtptest.NewServer(t)
	server := apitest.NewServer(t, func(dependencies *app.Dependencies) { dependencies.Mailer = smtpServer.NewMailer() })
	requestCode(server, address).RequireStatus(http.StatusNoContent)
	messages := smtpServer.ListMessages()
	require.Len(t, messages, 1)

	response := verifyCode(server, regexp.MustCompile(`\b\d{6}\b`).FindString(messages[0].Text))

	response.RequireStatus(http.StatusOK)
}

func TestAddressIsTrimmedAndLowerCased(t *testing.T) {
	server := apitest.NewServer(t)
	expected := server.SignIn(address).User
	requestCode(server, "Member.A@Example.COM ").RequireStatus(http.StatusNoContent)

	session := apitest.Decode[model.Session](verifyCode(server, server.Mailer.GetLatestCode(address)), http.StatusOK)

	assert.Equal(t, expected, session.User)
}

func TestInvalidAddressIsRejected(t *testing.T) {
	server := apitest.NewServer(t)
	for _, email := range []string{"amara", "a@example.com, b@example.com", "a@example.com\r\nBcc: b@example.com", "a\x00@example.com"} {
		requestCode(server, email).RequireFieldError("email", "email")
	}
}

func TestSpacesInAPastedCodeAreIgnored(t *testing.T) {
	server := apitest.NewServer(t)
	for _, pastedCode := range []string{" 004217", "004 217", "004\u00a0217\n"} {
		setActiveCode(t, server, "004217")

		verifyCode(server, pastedCode).RequireStatus(http.StatusOK)
	}
}

func TestLeadingZerosArePartOfTheCode(t *testing.T) {
	server := apitest.NewServer(t)
	setActiveCode(t, server, "004217")

	verifyCode(server, "4217").RequireError(http.StatusUnauthorized, model.ErrorCodeInvalidCode)
}

func TestCodeWorksOnce(t *testing.T) {
	server := apitest.NewServer(t)
	code := receiveCode(server)
	verifyCode(server, code).RequireStatus(http.StatusOK)

	verifyCode(server, code).RequireError(http.StatusUnauthorized, model.ErrorCodeInvalidCode)
}

func TestCodeOfAnotherAddressIsRejected(t *testing.T) {
	server := apitest.NewServer(t)
	requestCode(server, "other@example.com").RequireStatus(http.StatusNoContent)

	response := verifyCode(server, server.Mailer.GetLatestCode("other@example.com"))

	response.RequireError(http.StatusUnauthorized, model.ErrorCodeInvalidCode)
}

func TestCodeWorksOneSecondBefore10Minutes(t *testing.T) {
	server := apitest.NewServer(t)
	code := receiveCode(server)
	server.Clock.Advance(10*time.Minute - time.Second)

	verifyCode(server, code).RequireStatus(http.StatusOK)
}

func TestCodeExpiresAt10Minutes(t *testing.T) {
	server := apitest.NewServer(t)
	code := receiveCode(server)
	server.Clock.Advance(10 * time.Minute)

	verifyCode(server, code).RequireError(http.StatusUnauthorized, model.ErrorCodeInvalidCode)
}

func TestNewCodeReplacesThePreviousOne(t *testing.T) {
	server := apitest.NewServer(t)
	setActiveCode(t, server, "previous")
	server.Clock.Advance(time.Minute)
	receiveCode(server)

	verifyCode(server, "previous").RequireError(http.StatusUnauthorized, model.ErrorCodeInvalidCode)
}

func TestFailedSendDoesNotDelayTheNextRequest(t *testing.T) {
	server := apitest.NewServer(t)
	server.Mailer.SetFailing(true)
	requestCode(server, address).RequireError(http.StatusServiceUnavailable, model.ErrorCodeMailUnavailable)
	server.Mailer.SetFailing(false)

	requestCode(server, address).RequireStatus(http.StatusNoContent)
}

func TestFailedSendKeepsThePreviousCode(t *testing.T) {
	server := apitest.NewServer(t)
	code := receiveCode(server)
	server.Clock.Advance(time.Minute)
	server.Mailer.SetFailing(true)
	requestCode(server, address).RequireStatus(http.StatusServiceUnavailable)

	verifyCode(server, code).RequireStatus(http.StatusOK)
}
