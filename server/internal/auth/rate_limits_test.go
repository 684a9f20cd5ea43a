package auth_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evenrota/dev/apitest"
	"evenrota/internal/model"
	"evenrota/internal/postgres"
)

func getRetryAfter(response *apitest.Response) time.Duration {
	errorBody := response.RequireError(http.StatusTooManyRequests, model.ErrorCodeRateLimited)
	return time.Duration(*errorBody.RetryAfterSeconds) * time.Second
}

// failAttemptsAcrossCodes spends at most 4 attempts on each code, a minute apart, and returns the last code.
func failAttemptsAcrossCodes(server *apitest.Server, attemptCount int) (code string) {
	for ; attemptCount > 0; attemptCount -= 4 {
		code = receiveCode(server)
		sendIncorrectCodes(server, min(attemptCount, 4))
		server.Clock.Advance(time.Minute)
	}
	return code
}

func TestFifthAttemptOnACodeCanSucceed(t *testing.T) {
	server := apitest.NewServer(t)
	code := receiveCode(server)
	sendIncorrectCodes(server, 4)

	verifyCode(server, code).RequireStatus(http.StatusOK)
}

func TestSixthAttemptOnACodeIsRejected(t *testing.T) {
	server := apitest.NewServer(t)
	code := receiveCode(server)
	sendIncorrectCodes(server, 5)

	verifyCode(server, code).RequireError(http.StatusUnauthorized, model.ErrorCodeInvalidCode)
}

func TestConcurrentAttemptsGetOnlyFiveComparisons(t *testing.T) {
	server := apitest.NewServer(t)
	receiveCode(server)

	apitest.SendConcurrently(30, func(int) *apitest.Response { return verifyCode(server, wrongCode) })

	comparisonCount, err := postgres.QueryValue[int](t.Context(), server.Pool, `SELECT failed_attempt_count FROM sign_in_codes`)
	require.NoError(t, err)
	assert.Equal(t, 5, comparisonCount)
}

func TestUnusedCodeDelaysTheNextRequestBy30Seconds(t *testing.T) {
	server := apitest.NewServer(t)
	receiveCode(server)

	server.Clock.Advance(29 * time.Second)
	assert.Equal(t, time.Second, getRetryAfter(requestCode(server, address)))

	server.Clock.Advance(time.Second)
	requestCode(server, address).RequireStatus(http.StatusNoContent)
}

func TestUsedCodeDoesNotDelayTheNextRequest(t *testing.T) {
	server := apitest.NewServer(t)
	server.SignIn(address)

	requestCode(server, address).RequireStatus(http.StatusNoContent)
}

func TestConcurrentRequestsSendOneCode(t *testing.T) {
	server := apitest.NewServer(t)

	apitest.SendConcurrently(10, func(int) *apitest.Response { return requestCode(server, address) })

	assert.Len(t, server.Mailer.ListMessages(address), 1)
}

func TestAddressGets10CodesAnHour(t *testing.T) {
	server := apitest.NewServer(t)
	for range 10 {
		receiveCode(server)
		server.Clock.Advance(time.Minute)
	}

	assert.Equal(t, 50*time.Minute, getRetryAfter(requestCode(server, address)))

	server.Clock.Advance(50 * time.Minute)
	requestCode(server, address).RequireStatus(http.StatusNoContent)
}

func TestCodeWorksAfter19FailedAttemptsInADay(t *testing.T) {
	server := apitest.NewServer(t)
	code := failAttemptsAcrossCodes(server, 19)

	verifyCode(server, code).RequireStatus(http.StatusOK)
}

func TestSuccessfulAttemptDoesNotCountAsFailed(t *testing.T) {
	server := apitest.NewServer(t)
	verifyCode(server, failAttemptsAcrossCodes(server, 19)).RequireStatus(http.StatusOK)

	verifyCode(server, receiveCode(server)).RequireStatus(http.StatusOK)
}

func TestAddressIsLockedAfter20FailedAttemptsInADay(t *testing.T) {
	server := apitest.NewServer(t)
	code := failAttemptsAcrossCodes(server, 20)

	expected := apitest.StartTime.Add(24 * time.Hour).Sub(server.Clock.Now())
	assert.Equal(t, expected, getRetryAfter(verifyCode(server, code)))
	assert.Equal(t, expected, getRetryAfter(requestCode(server, address)))
}

func TestLockEndsADayAfterTheFirstFailedAttempts(t *testing.T) {
	server := apitest.NewServer(t)
	failAttemptsAcrossCodes(server, 20)
	server.Clock.Set(apitest.StartTime.Add(24 * time.Hour))

	verifyCode(server, receiveCode(server)).RequireStatus(http.StatusOK)
}

func TestCleanupDeletesOnlyCodesThatNoLimitCounts(t *testing.T) {
	server := apitest.NewServer(t)
	receiveCode(server)
	server.Clock.Advance(time.Hour)
	receiveCode(server)
	server.Clock.Advance(23 * time.Hour)

	require.NoError(t, server.Services.Auth.DeleteExpired(t.Context()))

	assert.Equal(t, 1, server.CountRows("sign_in_codes"))
}
