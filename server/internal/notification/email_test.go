package notification_test

import (
	"net/http"
	"strconv"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"evenrota/dev/apitest"
	"evenrota/dev/smtptest"
	"evenrota/internal/model"
	"evenrota/internal/notification"
)

// emailFixture is a team whose member has one unread message, and a real SMTP server.
type emailFixture struct {
	t      *testing.T
	server *apitest.Server
	smtp   *smtptest.Server
	team   *apitest.Team
	member *apitest.Member
}

func newEmailFixture(t *testing.T) emailFixture {
	t.Helper()
	server := apitest.NewServer(t)
	team := server.CreateTeam()
	member := team.AddStaff("A")
	sendMessages(t, server, buildMessage(team, member, "New roster"))
	return emailFixture{t, server, smtptest.NewServer(t), team, member}
}

func (f emailFixture) newService(server *apitest.Server) *notification.Service {
	return notification.NewService(server.Pool, server.Clock, server.Pushes, f.smtp.NewMailer(), server.URL)
}

func (f emailFixture) runJobAfter(delay time.Duration) error {
	f.server.Clock.Advance(delay)
	return f.newService(f.server).EmailUnread(f.t.Context())
}

func TestMessageUnreadFor10MinutesIsEmailed(t *testing.T) {
	fixture := newEmailFixture(t)

	require.NoError(t, fixture.runJobAfter(10*time.Minute))

	emails := fixture.smtp.ListMessages()
	require.Len(t, emails, 1)
	assert.Equal(t, []string{fixture.member.User.Email}, emails[0].Recipients)
	assert.Equal(t, "Ward 3: New roster", emails[0].Subject)
	assert.Contains(t, emails[0].Text, "Your shifts are unchanged.")
}

func TestMessageIsNotEmailedBefore10Minutes(t *testing.T) {
	fixture := newEmailFixture(t)

	require.NoError(t, fixture.runJobAfter(10*time.Minute-time.Second))

	assert.Empty(t, fixture.smtp.ListMessages())
}

func TestLaterRunDoesNotEmailAMessageAgain(t *testing.T) {
	fixture := newEmailFixture(t)
	require.NoError(t, fixture.runJobAfter(10*time.Minute))

	require.NoError(t, fixture.runJobAfter(24*time.Hour))

	assert.Len(t, fixture.smtp.ListMessages(), 1)
}

func TestOneEmailHoldsAllOfAPersonsUnreadMessages(t *testing.T) {
	fixture := newEmailFixture(t)
	fixture.server.Clock.Advance(9 * time.Minute)
	sendMessages(t, fixture.server, buildMessage(fixture.team, fixture.member, "Leave approved"))

	require.NoError(t, fixture.runJobAfter(time.Minute))
	require.NoError(t, fixture.runJobAfter(time.Hour))

	emails := fixture.smtp.ListMessages()
	require.Len(t, emails, 1)
	assert.Equal(t, "Ward 3: 2 unread messages", emails[0].Subject)
	assert.Regexp(t, `(?s)Ward 3: Leave approved.*Ward 3: New roster`, emails[0].Text)
	assert.Regexp(t, `(?s)>Leave approved<.*>New roster<`, emails[0].HTML)
}

func TestTeamsMailDoesNotWaitBehindAnotherTeams(t *testing.T) {
	fixture := newEmailFixture(t)
	for range 4 {
		sendMessages(t, fixture.server, buildMessage(fixture.team, fixture.team.AddStaff("B"), "New roster"))
	}
	otherTeam := fixture.server.CreateTeam()
	sendMessages(t, fixture.server, buildMessage(otherTeam, otherTeam.Manager, "Leave request"))

	require.NoError(t, fixture.runJobAfter(10*time.Minute))

	emails := fixture.smtp.ListMessages()
	require.Len(t, emails, 6)
	assert.Contains(t, []string{emails[0].Recipients[0], emails[1].Recipients[0]}, otherTeam.Manager.User.Email)
}

func TestRetractedMessageIsNeitherListedNorEmailed(t *testing.T) {
	fixture := newEmailFixture(t)
	offer := buildMessage(fixture.team, fixture.member, "Shift on offer")
	offer.SubjectID = new(uuid.New())
	sendMessages(t, fixture.server, offer)

	require.NoError(t, pgx.BeginFunc(t.Context(), fixture.server.Pool, func(tx pgx.Tx) error {
		return notification.Retract(t.Context(), tx, *offer.SubjectID)
	}))

	require.NoError(t, fixture.runJobAfter(10*time.Minute))
	assert.Equal(t, []string{"New roster"}, listTitles(fixture.member))
	require.Len(t, fixture.smtp.ListMessages(), 1)
	assert.NotContains(t, fixture.smtp.ListMessages()[0].Text, "Shift on offer")
}

func TestReadMessageIsNotEmailed(t *testing.T) {
	fixture := newEmailFixture(t)
	markRead(fixture.member, listNotifications(fixture.member)[0].ID)

	require.NoError(t, fixture.runJobAfter(10*time.Minute))

	assert.Empty(t, fixture.smtp.ListMessages())
}

func TestUserWhoTurnedEmailOffIsNotEmailed(t *testing.T) {
	fixture := newEmailFixture(t)
	fixture.member.Patch("/me", model.UserUpdate{EmailWhenUnread: new(false)}).RequireStatus(http.StatusOK)

	require.NoError(t, fixture.runJobAfter(10*time.Minute))

	assert.Empty(t, fixture.smtp.ListMessages())
}

func TestTurningEmailOnAgainSendsNoOldMessages(t *testing.T) {
	fixture := newEmailFixture(t)
	fixture.member.Patch("/me", model.UserUpdate{EmailWhenUnread: new(false)}).RequireStatus(http.StatusOK)
	require.NoError(t, fixture.runJobAfter(10*time.Minute))
	fixture.member.Patch("/me", model.UserUpdate{EmailWhenUnread: new(true)}).RequireStatus(http.StatusOK)

	require.NoError(t, fixture.runJobAfter(time.Hour))

	assert.Empty(t, fixture.smtp.ListMessages())
}

func TestRemovedMemberIsEmailedOnlyAboutTheRemoval(t *testing.T) {
	fixture := newEmailFixture(t)
	fixture.team.Manager.Delete(fixture.team.Path("members", fixture.member.MembershipID)).RequireStatus(http.StatusNoContent)

	require.NoError(t, fixture.runJobAfter(10*time.Minute))

	emails := fixture.smtp.ListMessages()
	require.Len(t, emails, 1)
	assert.Equal(t, "Ward 3: You were removed from Ward 3", emails[0].Subject)
}

func TestTwoReplicasEmailEachMessageOnce(t *testing.T) {
	fixture := newEmailFixture(t)
	expectedSubjects := []string{"Ward 3: New roster"}
	for index := range 15 {
		sendMessages(t, fixture.server, buildMessage(fixture.team, fixture.team.AddStaff("B"), strconv.Itoa(index)))
		expectedSubjects = append(expectedSubjects, "Ward 3: "+strconv.Itoa(index))
	}
	replicas := []*notification.Service{fixture.newService(fixture.server), fixture.newService(fixture.server.StartReplica())}
	fixture.server.Clock.Advance(10 * time.Minute)

	var group errgroup.Group
	for _, replica := range replicas {
		group.Go(func() error { return replica.EmailUnread(t.Context()) })
	}
	require.NoError(t, group.Wait())

	var actualSubjects []string
	for _, email := range fixture.smtp.ListMessages() {
		actualSubjects = append(actualSubjects, email.Subject)
	}
	assert.ElementsMatch(t, expectedSubjects, actualSubjects)
}

func TestEmailIsRetriedAMinuteAfterAnSMTPFailure(t *testing.T) {
	fixture := newEmailFixture(t)
	fixture.smtp.SetFailing(true)
	require.ErrorContains(t, fixture.runJobAfter(10*time.Minute), "451")
	fixture.smtp.SetFailing(false)

	require.NoError(t, fixture.runJobAfter(time.Minute))

	assert.Len(t, fixture.smtp.ListMessages(), 1)
}

func TestEmailIsAbandonedAfter12FailedAttempts(t *testing.T) {
	fixture := newEmailFixture(t)
	fixture.smtp.SetFailing(true)
	for range 12 {
		require.Error(t, fixture.runJobAfter(48*time.Hour))
	}
	fixture.smtp.SetFailing(false)

	require.NoError(t, fixture.runJobAfter(48*time.Hour))

	assert.Empty(t, fixture.smtp.ListMessages())
}

func TestRefusedAddressDoesNotBlockLaterEmails(t *testing.T) {
	fixture := newEmailFixture(t)
	fixture.smtp.RefuseRecipient(fixture.member.User.Email)
	sendMessages(t, fixture.server, buildMessage(fixture.team, fixture.team.Manager, "Leave request"))

	require.ErrorContains(t, fixture.runJobAfter(10*time.Minute), "550")

	emails := fixture.smtp.ListMessages()
	require.Len(t, emails, 1)
	assert.Equal(t, []string{fixture.team.Manager.User.Email}, emails[0].Recipients)
}

func TestTeamNameStaysTextInTheEmail(t *testing.T) {
	fixture := newEmailFixture(t)
	teamName := `<b>Zoë</b> "Zo", =1+1`
	fixture.team.Manager.Patch(fixture.team.Path(), model.TeamUpdate{Name: &teamName}).RequireStatus(http.StatusOK)

	require.NoError(t, fixture.runJobAfter(10*time.Minute))

	emails := fixture.smtp.ListMessages()
	require.Len(t, emails, 1)
	assert.Equal(t, teamName+": New roster", emails[0].Subject)
	assert.Contains(t, emails[0].HTML, "&lt;b&gt;Zoë&lt;/b&gt;")
	assert.NotContains(t, emails[0].HTML, "<b>Zoë")
}
