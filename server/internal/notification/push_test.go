package notification_test

import (
	"context"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evenrota/dev/apitest"
	"evenrota/internal/model"
	"evenrota/internal/notification"
	"evenrota/internal/postgres"
)

func registerToken(client *apitest.Client, token string) {
	client.Put("/me/push-token", model.PushTokenUpdate{Token: token}).RequireStatus(http.StatusNoContent)
}

func listTokens(t *testing.T, server *apitest.Server, client *apitest.Client) []string {
	t.Helper()
	tokens, err := postgres.QueryColumn[string](t.Context(), server.Pool,
		`SELECT token FROM push_tokens JOIN sessions ON id = session_id WHERE user_id = $1 ORDER BY token`, client.User.ID)
	require.NoError(t, err)
	return tokens
}

func TestRegisteringATokenMovesItFromItsPreviousUser(t *testing.T) {
	server := apitest.NewServer(t)
	previousUser, nextUser := server.CreateUser("A"), server.CreateUser("B")
	registerToken(previousUser, "shared-phone")

	registerToken(nextUser, "shared-phone")

	assert.Empty(t, listTokens(t, server, previousUser))
	assert.Equal(t, []string{"shared-phone"}, listTokens(t, server, nextUser))
}

func TestRegisteringANewTokenReplacesTheSessionsPreviousOne(t *testing.T) {
	server := apitest.NewServer(t)
	user := server.CreateUser("A")
	registerToken(user, "old")

	registerToken(user, "new")

	assert.Equal(t, []string{"new"}, listTokens(t, server, user))
}

func TestSignOutRemovesOnlyThatSessionsToken(t *testing.T) {
	server := apitest.NewServer(t)
	phone, tablet := server.SignIn("a@example.com"), server.SignIn("a@example.com")
	registerToken(phone, "phone")
	registerToken(tablet, "tablet")

	phone.Post("/auth/sign-out", nil).RequireStatus(http.StatusNoContent)

	assert.Equal(t, []string{"tablet"}, listTokens(t, server, tablet))
}

func TestStoreGivesEachUserTheirOwnText(t *testing.T) {
	server := apitest.NewServer(t)
	team := server.CreateTeam()
	memberA, memberB := team.AddStaff("A"), team.AddStaff("B")

	sendMessages(t, server, buildMessage(team, memberA, "For A"), buildMessage(team, memberB, "For B"))

	assert.Equal(t, []string{"For A"}, listTitles(memberA))
	assert.Equal(t, []string{"For B"}, listTitles(memberB))
}

func TestStoreKeepsTheRestOfABatchThatNamesADeletedUser(t *testing.T) {
	server := apitest.NewServer(t)
	team := server.CreateTeam()
	orphanedMessage := buildMessage(team, team.Manager, "For a deleted user")
	orphanedMessage.UserID = uuid.New()

	sendMessages(t, server, orphanedMessage, buildMessage(team, team.Manager, "For the manager"))

	assert.Equal(t, []string{"For the manager"}, listTitles(team.Manager))
}

// waitUntilBlocked returns once another transaction waits for a row that tx has locked.
func waitUntilBlocked(t *testing.T, tx pgx.Tx) {
	t.Helper()
	require.Eventually(t, func() bool {
		isBlocked, err := postgres.QueryValue[bool](t.Context(), tx,
			`SELECT EXISTS (SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY (pg_blocking_pids(pid)))`)
		return err == nil && isBlocked
	}, time.Minute, 10*time.Millisecond)
}

func TestStoreKeepsTheRestOfABatchWhileOneAccountIsBeingDeleted(t *testing.T) {
	server := apitest.NewServer(t)
	team := server.CreateTeam()
	member := team.AddStaff("A")
	messages := []notification.Message{buildMessage(team, member, "For A"), buildMessage(team, team.Manager, "For the manager")}
	sendResult := make(chan error, 1)

	require.NoError(t, pgx.BeginFunc(t.Context(), server.Pool, func(tx pgx.Tx) error {
		_, err := tx.Exec(t.Context(), `DELETE FROM users WHERE id = $1`, member.User.ID)
		require.NoError(t, err)
		go func() {
			_, err := commitMessages(t.Context(), server, messages...)
			sendResult <- err
		}()
		waitUntilBlocked(t, tx)
		return nil
	}))

	require.NoError(t, <-sendResult)
	assert.Equal(t, []string{"For the manager"}, listTitles(team.Manager))
}

func TestSendPushesContinuesAfterTheRequestIsCancelled(t *testing.T) {
	server := apitest.NewServer(t)
	team := server.CreateTeam()
	expected := buildMessage(team, team.Manager, "New roster")
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	err := server.Services.Notifications.SendPushes(ctx, []notification.Push{{Message: expected, IsDeliverable: true}})

	require.NoError(t, err)
	assert.Equal(t, []notification.Message{expected}, server.Pushes.ListMessages(team.Manager.User.ID))
}

// newTeamWithFailedPush returns a team whose manager has one message, of which the first push failed.
func newTeamWithFailedPush(t *testing.T) (*apitest.Server, *apitest.Team) {
	t.Helper()
	server := apitest.NewServer(t)
	team := server.CreateTeam()
	server.Pushes.SetFailing(team.ID, true)
	outcome, err := commitMessages(t.Context(), server, buildMessage(team, team.Manager, "New roster"))
	require.NoError(t, err)
	require.True(t, outcome.PushFailed)
	server.Pushes.SetFailing(team.ID, false)
	return server, team
}

func retryPushesAfter(t *testing.T, server *apitest.Server, delay time.Duration) {
	t.Helper()
	server.Clock.Advance(delay)
	require.NoError(t, server.Services.Notifications.RetryPushes(t.Context()))
}

func TestMessageIsListedAlthoughItsPushFailed(t *testing.T) {
	_, team := newTeamWithFailedPush(t)

	assert.Equal(t, []string{"New roster"}, listTitles(team.Manager))
}

func TestFailedPushIsSentOnceByTheJob(t *testing.T) {
	server, team := newTeamWithFailedPush(t)

	retryPushesAfter(t, server, time.Minute)
	retryPushesAfter(t, server, time.Hour)

	assert.Len(t, server.Pushes.ListMessages(team.Manager.User.ID), 1)
}

func TestFailedPushIsNotRetriedOnceTheMessageIsRead(t *testing.T) {
	server, team := newTeamWithFailedPush(t)
	markRead(team.Manager, listNotifications(team.Manager)[0].ID)

	retryPushesAfter(t, server, time.Minute)

	assert.Empty(t, server.Pushes.ListMessages(team.Manager.User.ID))
}

func TestSuccessfulPushIsNotRepeatedByTheJob(t *testing.T) {
	server := apitest.NewServer(t)
	team := server.CreateTeam()
	sendMessages(t, server, buildMessage(team, team.Manager, "New roster"))

	retryPushesAfter(t, server, time.Hour)

	assert.Len(t, server.Pushes.ListMessages(team.Manager.User.ID), 1)
}
