package httpapi_test

import (
	"bytes"
	"context"
	"fmt"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"evenrota/dev/apitest"
	"evenrota/internal/app"
	"evenrota/internal/mail"
	"evenrota/internal/model"
)

type panickingMailer struct{}

func (panickingMailer) Send(context.Context, mail.Message) error { panic("internal detail") }

func allowOneSignInRequest(dependencies *app.Dependencies) {
	dependencies.RateLimits.SignInRequestsPerIPAddress = 1
}

func trustLoopbackProxy(dependencies *app.Dependencies) {
	dependencies.TrustedProxies = []string{"127.0.0.1"}
}

func requestCodeForwardedFor(server *apitest.Server, ipAddress string) *apitest.Response {
	return server.NewClient().WithHeader("X-Forwarded-For", ipAddress).
		Post("/auth/request", model.SignInCodeRequest{Email: uuid.NewString() + "@example.com"})
}

// serveRequest bypasses the HTTP client, which would decompress the response and return before the log is written.
func serveRequest(server *apitest.Server, method, path string, header http.Header) *httptest.ResponseRecorder {
	request, response := httptest.NewRequest(method, path, nil), httptest.NewRecorder()
	request.Header = header
	server.Handler.ServeHTTP(response, request)
	return response
}

func TestHealthCheckNeedsNoSession(t *testing.T) {
	apitest.NewServer(t).NewClient().Get("/healthz").RequireStatus(http.StatusOK)
}

func TestHealthCheckFailsWithoutTheDatabase(t *testing.T) {
	server := apitest.NewServer(t)
	server.Pool.Close()

	server.NewClient().Get("/healthz").RequireError(http.StatusInternalServerError, model.ErrorCodeInternalError)
}

func TestUnknownRouteGetsAJSONError(t *testing.T) {
	apitest.NewServer(t).NewClient().Get("/unknown").RequireError(http.StatusNotFound, model.ErrorCodeNotFound)
}

func TestMalformedPathParameterIsNamed(t *testing.T) {
	user := apitest.NewServer(t).CreateUser("Amara")

	actual := user.Get("/teams/ward-3").RequireError(http.StatusBadRequest, model.ErrorCodeMalformedRequest)

	assert.Equal(t, "Invalid format for parameter teamId", actual.Message)
}

func TestPanicBecomesAnInternalErrorWithoutItsText(t *testing.T) {
	server := apitest.NewServer(t, func(dependencies *app.Dependencies) { dependencies.Mailer = panickingMailer{} })

	response := server.NewClient().Post("/auth/request", model.SignInCodeRequest{Email: "amara@example.com"})

	response.RequireError(http.StatusInternalServerError, model.ErrorCodeInternalError)
	assert.NotContains(t, string(response.Body), "internal detail")
}

func TestLogRecordsTheRoutePatternAndNotTheRequest(t *testing.T) {
	var logOutput bytes.Buffer
	server := apitest.NewServer(t, func(dependencies *app.Dependencies) {
		dependencies.Logger = slog.New(slog.NewTextHandler(&logOutput, nil))
	})

	serveRequest(server, http.MethodGet, "/teams/secret?query=secret", http.Header{"Authorization": {"Bearer secret"}})

	assert.Contains(t, logOutput.String(), "method=GET route=/teams/:teamId status=401")
	assert.NotContains(t, logOutput.String(), "secret")
}

func TestLargeResponseIsCompressedOnRequest(t *testing.T) {
	ward := apitest.NewWard(t)
	for day := 1; day <= 7; day++ {
		ward.Roster.Assign(ward.Ada.MembershipID, fmt.Sprint("2027-02-0", day), ward.Night)
	}
	ward.Roster.Publish()
	feed := apitest.Decode[model.CalendarFeed](ward.Ada.Post(ward.Path("calendar-feed"), nil), http.StatusOK)

	response := serveRequest(ward.Server, http.MethodGet, feed.URL, http.Header{"Accept-Encoding": {"gzip"}})

	assert.Equal(t, "gzip", response.Header().Get("Content-Encoding"))
}

func TestResponsesAreNotStoredInHTTPCaches(t *testing.T) {
	response := apitest.NewServer(t).CreateUser("Amara").Get("/me")

	assert.Equal(t, "no-store", response.Header.Get("Cache-Control"))
}

func TestCORSAllowsOnlyConfiguredOrigins(t *testing.T) {
	const allowedOrigin = "https://app.example.com"
	server := apitest.NewServer(t, func(dependencies *app.Dependencies) { dependencies.CORSOrigins = []string{allowedOrigin} })

	for origin, expected := range map[string]string{allowedOrigin: allowedOrigin, "https://other.example.com": ""} {
		response := serveRequest(server, http.MethodOptions, "/auth/request", http.Header{"Origin": {origin}})

		assert.Equal(t, expected, response.Header().Get("Access-Control-Allow-Origin"))
	}
}

func TestSixtyPeopleSignInFromOneIPAddress(t *testing.T) {
	server := apitest.NewServer(t)

	actual := apitest.SendConcurrently(60, func(index int) *apitest.Response {
		client, email := server.NewClient(), fmt.Sprintf("nurse%d@example.com", index)
		client.Post("/auth/request", model.SignInCodeRequest{Email: email})
		client.Post("/auth/verify", model.SignInVerification{Email: email, Code: "mistyped"})
		return client.Post("/auth/verify", model.SignInVerification{Email: email, Code: server.Mailer.GetLatestCode(email)})
	})

	assert.Equal(t, map[int]int{http.StatusOK: 60}, actual)
}

func TestIPAddressGets300SignInRequests(t *testing.T) {
	client := apitest.NewServer(t).NewClient()
	for range 300 {
		client.Post("/auth/verify", model.SignInVerification{}).RequireStatus(http.StatusUnprocessableEntity)
	}

	response := client.Post("/auth/request", model.SignInCodeRequest{Email: "amara@example.com"})

	errorBody := response.RequireError(http.StatusTooManyRequests, model.ErrorCodeRateLimited)
	assert.Equal(t, fmt.Sprint(*errorBody.RetryAfterSeconds), response.Header.Get("Retry-After"))
	assert.InDelta(t, 400, *errorBody.RetryAfterSeconds, 200)
}

func TestClientCannotChooseItsIPAddress(t *testing.T) {
	server := apitest.NewServer(t, allowOneSignInRequest)
	requestCodeForwardedFor(server, "192.0.2.1").RequireStatus(http.StatusNoContent)

	requestCodeForwardedFor(server, "192.0.2.2").RequireStatus(http.StatusTooManyRequests)
}

func TestClientsBehindATrustedProxyAreLimitedSeparately(t *testing.T) {
	server := apitest.NewServer(t, allowOneSignInRequest, trustLoopbackProxy)
	requestCodeForwardedFor(server, "192.0.2.1").RequireStatus(http.StatusNoContent)

	requestCodeForwardedFor(server, "192.0.2.2").RequireStatus(http.StatusNoContent)
}

func TestOneIPv6SubnetSharesALimit(t *testing.T) {
	server := apitest.NewServer(t, allowOneSignInRequest, trustLoopbackProxy)
	requestCodeForwardedFor(server, "2001:db8::1").RequireStatus(http.StatusNoContent)

	requestCodeForwardedFor(server, "2001:db8::2").RequireStatus(http.StatusTooManyRequests)
}
