package auth_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evenrota/dev/apitest"
	"evenrota/internal/model"
)

const sessionLifetime = 90 * 24 * time.Hour

func TestRequestWithoutATokenIsUnauthenticated(t *testing.T) {
	apitest.NewServer(t).NewClient().Get("/me").RequireError(http.StatusUnauthorized, model.ErrorCodeUnauthenticated)
}

func TestTokenWithoutTheServersSignatureIsUnauthenticated(t *testing.T) {
	server := apitest.NewServer(t)
	session := apitest.Decode[model.Session](verifyCode(server, receiveCode(server)), http.StatusOK)
	parsedToken, _, err := jwt.NewParser().ParseUnverified(session.Token, jwt.MapClaims{})
	require.NoError(t, err)

	for method, key := range map[jwt.SigningMethod]any{
		jwt.SigningMethodHS256: []byte("another secret"),
		jwt.SigningMethodNone:  jwt.UnsafeAllowNoneSignatureType,
	} {
		session.Token, err = jwt.NewWithClaims(method, parsedToken.Claims).SignedString(key)
		require.NoError(t, err)

		server.NewClient().WithSession(session).Get("/me").RequireError(http.StatusUnauthorized, model.ErrorCodeUnauthenticated)
	}
}

func TestSessionLasts90Days(t *testing.T) {
	server := apitest.NewServer(t)
	client := server.SignIn(address)

	server.Clock.Advance(sessionLifetime - time.Second)
	client.Get("/me").RequireStatus(http.StatusOK)

	server.Clock.Advance(time.Second)
	client.Get("/me").RequireError(http.StatusUnauthorized, model.ErrorCodeUnauthenticated)
}

func TestSignOutRevokesOnlyItsOwnSession(t *testing.T) {
	server := apitest.NewServer(t)
	phone, tablet := server.SignIn(address), server.SignIn(address)

	phone.Post("/auth/sign-out", nil).RequireStatus(http.StatusNoContent)

	phone.Get("/me").RequireError(http.StatusUnauthorized, model.ErrorCodeUnauthenticated)
	tablet.Get("/me").RequireStatus(http.StatusOK)
}

func TestDatabaseFailureIsNotReportedAsUnauthenticated(t *testing.T) {
	server := apitest.NewServer(t)
	client := server.SignIn(address)
	server.Pool.Close()

	client.Get("/me").RequireError(http.StatusInternalServerError, model.ErrorCodeInternalError)
}

func TestCleanupDeletesOnlyExpiredSessions(t *testing.T) {
	server := apitest.NewServer(t)
	server.SignIn(address)
	server.Clock.Advance(sessionLifetime)
	currentClient := server.SignIn(address)

	require.NoError(t, server.Services.Auth.DeleteExpired(t.Context()))

	assert.Equal(t, 1, server.CountRows("sessions"))
	currentClient.Get("/me").RequireStatus(http.StatusOK)
}
