package notification_test

import (
	"context"
	"net/http"
	"strconv"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evenrota/dev/apitest"
	"evenrota/internal/model"
	"evenrota/internal/notification"
	"evenrota/internal/transaction"
)

func TestMain(m *testing.M) { apitest.RunTests(m) }

func buildMessage(team *apitest.Team, member *apitest.Member, title string) notification.Message {
	return notification.Message{
		UserID: member.User.ID, TeamID: team.ID, Kind: model.NotificationKindRosterPublished, Title: title, Body: "Your shifts are unchanged.",
	}
}

func sendMessages(t *testing.T, server *apitest.Server, messages ...notification.Message) {
	t.Helper()
	_, err := commitMessages(t.Context(), server, messages...)
	require.NoError(t, err)
}

func commitMessages(ctx context.Context, server *apitest.Server, messages ...notification.Message) (transaction.Outcome, error) {
	return transaction.NewRunner(server.Pool, server.Services.Notifications, time.Minute).Run(ctx, uuid.Nil, func(tx pgx.Tx) error {
		return notification.Store(ctx, tx, server.Clock.Now(), messages)
	})
}

func listNotifications(member *apitest.Member) []model.Notification {
	return apitest.Decode[model.NotificationList](member.Get("/me/notifications"), http.StatusOK).Notifications
}

func listTitles(member *apitest.Member) []string {
	var titles []string
	for _, item := range listNotifications(member) {
		titles = append(titles, item.Title)
	}
	return titles
}

func markRead(member *apitest.Member, notificationID uuid.UUID) {
	member.Post("/me/notifications/read", model.NotificationSelection{Ids: []uuid.UUID{notificationID}}).
		RequireStatus(http.StatusNoContent)
}

func TestListReturnsASentMessageWithItsTeam(t *testing.T) {
	server := apitest.NewServer(t)
	team := server.CreateTeam()
	sendMessages(t, server, buildMessage(team, team.Manager, `Zoë's "new" roster \ v2`))

	actual := listNotifications(team.Manager)

	require.Len(t, actual, 1)
	expected := model.Notification{
		ID: actual[0].ID, TeamID: team.ID, TeamName: "Ward 3", Kind: model.NotificationKindRosterPublished,
		Title: `Zoë's "new" roster \ v2`, Body: "Your shifts are unchanged.", CreatedAt: apitest.StartTime,
	}
	assert.Equal(t, expected, actual[0])
}

func TestListReturnsTheLatest100NewestFirst(t *testing.T) {
	server := apitest.NewServer(t)
	team := server.CreateTeam()
	for index := range 101 {
		sendMessages(t, server, buildMessage(team, team.Manager, strconv.Itoa(index)))
	}

	titles := listTitles(team.Manager)

	require.Len(t, titles, 100)
	assert.Equal(t, "100", titles[0])
	assert.Equal(t, "1", titles[99])
}

func TestListHidesTheMessagesOfATeamThatTheUserLeft(t *testing.T) {
	server := apitest.NewServer(t)
	leftTeam, currentTeam := server.CreateTeam(), server.CreateTeam()
	member := leftTeam.AddStaff("A")
	currentTeam.Join(member.Client)
	sendMessages(t, server, buildMessage(leftTeam, member, "Left"), buildMessage(currentTeam, member, "Current"))

	member.Delete(leftTeam.Path("membership")).RequireStatus(http.StatusNoContent)

	assert.Equal(t, []string{"Current"}, listTitles(member))
}

func TestMarkReadChangesOnlyTheSelectedNotifications(t *testing.T) {
	server := apitest.NewServer(t)
	team := server.CreateTeam()
	sendMessages(t, server, buildMessage(team, team.Manager, "Older"), buildMessage(team, team.Manager, "Newer"))

	markRead(team.Manager, listNotifications(team.Manager)[0].ID)

	actual := listNotifications(team.Manager)
	assert.Equal(t, &apitest.StartTime, actual[0].ReadAt)
	assert.Nil(t, actual[1].ReadAt)
}

func TestRepeatedMarkReadKeepsTheFirstTime(t *testing.T) {
	server := apitest.NewServer(t)
	team := server.CreateTeam()
	sendMessages(t, server, buildMessage(team, team.Manager, "New roster"))
	notificationID := listNotifications(team.Manager)[0].ID
	markRead(team.Manager, notificationID)
	server.Clock.Advance(time.Hour)

	markRead(team.Manager, notificationID)

	assert.Equal(t, &apitest.StartTime, listNotifications(team.Manager)[0].ReadAt)
}

func TestMarkReadIgnoresAnotherUsersNotification(t *testing.T) {
	server := apitest.NewServer(t)
	team := server.CreateTeam()
	member := team.AddStaff("A")
	sendMessages(t, server, buildMessage(team, member, "New roster"))

	markRead(team.Manager, listNotifications(member)[0].ID)

	assert.Nil(t, listNotifications(member)[0].ReadAt)
}

func TestDeleteExpiredKeepsNotificationsFor90Days(t *testing.T) {
	server := apitest.NewServer(t)
	team := server.CreateTeam()
	server.Clock.Set(apitest.StartTime.AddDate(0, 0, -90).Add(-time.Second))
	sendMessages(t, server, buildMessage(team, team.Manager, "Expired"))
	server.Clock.Advance(time.Second)
	sendMessages(t, server, buildMessage(team, team.Manager, "Kept"))
	server.Clock.Set(apitest.StartTime)

	require.NoError(t, server.Services.Notifications.DeleteExpired(t.Context()))

	assert.Equal(t, []string{"Kept"}, listTitles(team.Manager))
}
