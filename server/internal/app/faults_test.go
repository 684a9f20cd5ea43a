package app_test

import (
	"net/http"
	"sync/atomic"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evenrota/dev/apitest"
	"evenrota/dev/smtptest"
	"evenrota/internal/app"
	"evenrota/internal/mail"
	"evenrota/internal/model"
)

func TestConnectionLostAtAnyStatementOfAPublishLeavesEverythingOrNothing(t *testing.T) {
	var statementsUntilFailure atomic.Int64
	server := apitest.NewServer(t, apitest.WithQueryHook(t, func(connection *pgx.Conn, _ pgx.TraceQueryStartData) {
		if statementsUntilFailure.Add(-1) == 0 {
			assert.NoError(t, connection.PgConn().Conn().Close())
		}
	}))
	team := server.CreateTeam()
	roster := team.AddRoster(monday, 1)
	revision := roster.Assign(team.AddStaff("Ada").MembershipID, monday, team.AddShiftType(apitest.Night).ID).Revision
	expectedRows := server.ListAllRows()
	publishWithFailureAt := func(statementNumber int64) *apitest.Response {
		statementsUntilFailure.Store(statementNumber)
		return roster.SendPublish(revision)
	}

	response := publishWithFailureAt(1)
	for statementNumber := int64(2); response.Status == http.StatusInternalServerError && statementNumber < 100; statementNumber++ {
		require.Equal(t, expectedRows, server.ListAllRows())
		response = publishWithFailureAt(statementNumber)
	}

	// The first failure that the publish survives is that of the push, which follows the commit.
	assert.True(t, apitest.Decode[model.PublishResult](response, http.StatusOK).PushFailed)
	assert.Equal(t, model.RosterStatusPublished, roster.GetDetail().Status)
	assert.Equal(t, 1, server.CountRows("publications"))
	assert.Equal(t, 1, apitest.Decode[model.TeamDetail](team.Manager.Get(team.Path()), http.StatusOK).Quota.UsedCount)
}

func TestServerReplacesConnectionsThatPostgreSQLTerminated(t *testing.T) {
	server := apitest.NewServer(t)
	user := server.CreateUser("Amara")
	connections := server.Pool.AcquireAllIdle(t.Context())
	require.NotEmpty(t, connections)
	replica := server.StartReplica()
	for _, connection := range connections {
		replica.Exec(`SELECT pg_terminate_backend($1)`, connection.Conn().PgConn().PID())
		connection.Release()
	}

	// Each terminated connection can fail one request.
	failureCount := 0
	for failureCount <= len(connections) && user.Get("/me").Status != http.StatusOK {
		failureCount++
	}

	assert.LessOrEqual(t, failureCount, len(connections))
}

func requestCodeBySMTP(t *testing.T, config mail.SMTPConfig) *apitest.Response {
	t.Helper()
	mailer, err := mail.NewSMTPMailer(config)
	require.NoError(t, err)
	server := apitest.NewServer(t, func(dependencies *app.Dependencies) { dependencies.Mailer = mailer })
	return server.NewClient().Post("/auth/request", model.SignInCodeRequest{Email: "amara@example.com"})
}

func TestSignInReportsMailUnavailableWhenSMTPDropsConnections(t *testing.T) {
	listener, config := smtptest.Listen(t)
	go func() {
		if connection, err := listener.Accept(); assert.NoError(t, err) {
			assert.NoError(t, connection.Close())
		}
	}()

	requestCodeBySMTP(t, config).RequireError(http.StatusServiceUnavailable, model.ErrorCodeMailUnavailable)
}

func TestSignInReportsMailUnavailableWhenSMTPHangs(t *testing.T) {
	_, config := smtptest.Listen(t)
	config.Timeout = 50 * time.Millisecond

	requestCodeBySMTP(t, config).RequireError(http.StatusServiceUnavailable, model.ErrorCodeMailUnavailable)
}
