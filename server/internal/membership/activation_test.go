package membership_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"evenrota/dev/apitest"
	"evenrota/internal/model"
)

func sendJoin(user *apitest.Client, inviteCode string) *apitest.Response {
	return user.Post("/teams/join", model.JoinRequest{Code: inviteCode})
}

func leaveTeam(ward *apitest.Ward, member *apitest.Member) {
	member.Delete(ward.Path("membership")).RequireStatus(http.StatusNoContent)
}

func listNotificationTitles(member *apitest.Member) []string {
	var titles []string
	for _, notification := range apitest.Decode[model.NotificationList](member.Get("/me/notifications"), http.StatusOK).Notifications {
		titles = append(titles, notification.Title)
	}
	return titles
}

// newWardWithPublishedShifts publishes Mornings for Ada on Monday and Tuesday.
func newWardWithPublishedShifts(t *testing.T) *apitest.Ward {
	t.Helper()
	ward := apitest.NewWard(t)
	ward.Roster.Assign(ward.Ada.MembershipID, monday, ward.Morning)
	ward.Roster.Assign(ward.Ada.MembershipID, tuesday, ward.Morning)
	ward.Roster.Publish()
	return ward
}

func TestRetriedJoinTellsEachManagerOnce(t *testing.T) {
	ward := apitest.NewWard(t)
	deputy, joiner := ward.AddManager("Deputy"), ward.Server.CreateUser("Cy")

	sendJoin(joiner, ward.InviteCode).RequireStatus(http.StatusOK)
	sendJoin(joiner, ward.InviteCode).RequireStatus(http.StatusOK)

	assert.Equal(t, []string{"Cy joined the team"}, listNotificationTitles(ward.Manager))
	assert.Equal(t, []string{"Cy joined the team"}, listNotificationTitles(deputy))
	assert.Empty(t, listNotificationTitles(ward.Ben))
}

func TestRestorePutsBackTheShiftsThatTheMemberStillSees(t *testing.T) {
	ward := newWardWithPublishedShifts(t)
	ward.RemoveMember(ward.Ada.MembershipID)

	sendRestore(ward, ward.Ada).RequireStatus(http.StatusOK)

	actual := ward.Roster.GetDetail()
	assert.Equal(t, getPublishedSnapshot(ward).Assignments, actual.Assignments)
	assert.Equal(t, model.RosterStatusPublished, actual.Status)
}

func TestRestorePutsBackUnpublishedShifts(t *testing.T) {
	ward := apitest.NewWard(t)
	ward.Roster.Assign(ward.Ada.MembershipID, monday, ward.Night)
	expected := ward.Roster.GetDetail().Assignments
	ward.RemoveMember(ward.Ada.MembershipID)

	sendRestore(ward, ward.Ada).RequireStatus(http.StatusOK)

	assert.Equal(t, expected, ward.Roster.GetDetail().Assignments)
}

func TestRejoiningPutsBackTheShiftsAndTellsManagers(t *testing.T) {
	ward := newWardWithPublishedShifts(t)
	leaveTeam(ward, ward.Ada)

	sendJoin(ward.Ada.Client, ward.InviteCode).RequireStatus(http.StatusOK)

	assert.Equal(t, getPublishedSnapshot(ward).Assignments, ward.Roster.GetDetail().Assignments)
	assert.Equal(t, "Their 2 upcoming shifts were put back. Check the cover in Roster.", getLatestPushBody(ward, ward.Manager))
}

func TestRestoreLeavesARosterThatWasPublishedWithoutTheMember(t *testing.T) {
	ward := newWardWithPublishedShifts(t)
	ward.RemoveMember(ward.Ada.MembershipID)
	ward.Roster.Assign(ward.Ben.MembershipID, monday, ward.Morning)
	expected := ward.Roster.Publish().Snapshot.Assignments

	sendRestore(ward, ward.Ada).RequireStatus(http.StatusOK)

	assert.Equal(t, expected, ward.Roster.GetDetail().Assignments)
}

func TestRestoreOmitsAShiftThatStartedWhileTheMemberWasRemoved(t *testing.T) {
	ward := newWardWithPublishedShifts(t)
	ward.RemoveMember(ward.Ada.MembershipID)
	ward.SetTime("2027-02-01T07:00:00Z")

	sendRestore(ward, ward.Ada).RequireStatus(http.StatusOK)

	assert.Equal(t, []model.Assignment{apitest.NewAssignment(ward.Ada.MembershipID, tuesday, ward.Morning)}, ward.Roster.GetDetail().Assignments)
}

func TestRestoreReplacesTheUnreadRemovalMessage(t *testing.T) {
	ward := apitest.NewWard(t)
	ward.RemoveMember(ward.Ada.MembershipID)

	sendRestore(ward, ward.Ada).RequireStatus(http.StatusOK)

	assert.Equal(t, []string{"You’re back in Ward 3"}, listNotificationTitles(ward.Ada))
}
