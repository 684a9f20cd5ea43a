package main

import (
	"context"
	"encoding/json"
	"io"
	"net/http"
	"os/exec"
	"strconv"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evenrota/dev/localdb"
	"evenrota/dev/smtptest"
	"evenrota/internal/model"
)

// productionServer is `evenrota serve`, configured only through its environment.
type productionServer struct {
	t    *testing.T
	url  string
	smtp *smtptest.Server
}

func startProductionServer(t *testing.T) *productionServer {
	t.Helper()
	database, err := localdb.CreateTemporary(t.Context())
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, localdb.Drop(context.Background(), database)) })
	smtpServer := smtptest.NewServer(t)
	for name, value := range map[string]string{
		"DATABASE_URL": localdb.FormatURL(database),
		"HTTP_ADDRESS": "127.0.0.1:0",
		"PUBLIC_URL":   "https://roster.example.com",
		"JWT_SECRET":   strings.Repeat("s", 32),
		"SMTP_HOST":    smtpServer.Config.Host,
		"SMTP_PORT":    strconv.Itoa(smtpServer.Config.Port),
		"SMTP_FROM":    smtpServer.Config.From,
		"SMTP_TLS":     smtpServer.Config.TLS,
	} {
		t.Setenv(name, value)
	}

	logReader, logWriter := io.Pipe()
	go func() { logWriter.CloseWithError(runCommand(t.Context(), []string{"serve"}, logWriter)) }()
	var firstEntry struct{ Address string }
	require.NoError(t, json.NewDecoder(logReader).Decode(&firstEntry))
	exitError := make(chan error)
	go func() {
		_, err := io.Copy(io.Discard, logReader)
		exitError <- err
	}()
	t.Cleanup(func() { assert.NoError(t, <-exitError) })
	return &productionServer{t: t, url: "http://" + firstEntry.Address, smtp: smtpServer}
}

// sendRequest returns the response's status, and decodes its body into responseBody unless that is nil.
func (s *productionServer) sendRequest(method, path, token, body string, responseBody any) int {
	s.t.Helper()
	request, err := http.NewRequestWithContext(s.t.Context(), method, s.url+path, strings.NewReader(body))
	require.NoError(s.t, err)
	request.Header.Set("Authorization", "Bearer "+token)
	response, err := http.DefaultClient.Do(request)
	require.NoError(s.t, err)
	defer response.Body.Close()
	if responseBody != nil {
		require.NoError(s.t, json.NewDecoder(response.Body).Decode(responseBody))
	}
	return response.StatusCode
}

// signInAsDemoManager returns a session token for an address that has teams in the dev server.
func (s *productionServer) signInAsDemoManager() string {
	s.t.Helper()
	require.Equal(s.t, http.StatusNoContent, s.sendRequest(http.MethodPost, "/auth/request", "", `{"email": "amara@example.com"}`, nil))
	code := strings.Fields(s.smtp.ListMessages()[0].Subject)[0]
	var session model.Session
	s.sendRequest(http.MethodPost, "/auth/verify", "", `{"email": "amara@example.com", "code": "`+code+`"}`, &session)
	return session.Token
}

func TestBinaryLinksNoDevOrTestPackage(t *testing.T) {
	packageList, err := exec.CommandContext(t.Context(), "go", "list", "-deps", ".").Output()

	require.NoError(t, err)
	assert.Contains(t, string(packageList), "evenrota/internal/app")
	assert.NotRegexp(t, `(?m)^(evenrota/dev.*|testing|net/http/httptest|net/http/pprof)$`, string(packageList))
}

func TestServeHasNoDevRoute(t *testing.T) {
	server := startProductionServer(t)
	server.signInAsDemoManager()

	for path, method := range map[string]string{
		"/dev/mail?to=amara@example.com": http.MethodGet, "/dev/pushes": http.MethodGet, "/dev/push-failure": http.MethodPut,
	} {
		assert.Equal(t, http.StatusNotFound, server.sendRequest(method, path, "", "", nil), path)
	}
}

func TestServeSeedsNoDemoData(t *testing.T) {
	server := startProductionServer(t)
	var actual model.TeamList

	status := server.sendRequest(http.MethodGet, "/teams", server.signInAsDemoManager(), "", &actual)

	require.Equal(t, http.StatusOK, status)
	assert.Empty(t, actual.Teams)
}

func TestServeGrantsNoProForTheDevReceipt(t *testing.T) {
	server := startProductionServer(t)
	token := server.signInAsDemoManager()
	var team model.Team
	server.sendRequest(http.MethodPost, "/teams", token, `{"name": "Ward 3", "timeZone": "UTC"}`, &team)

	status := server.sendRequest(http.MethodPost, "/teams/"+team.ID.String()+"/receipts", token, `{"store": "app_store", "token": "dev-receipt:1"}`, nil)

	assert.Equal(t, http.StatusServiceUnavailable, status)
}
