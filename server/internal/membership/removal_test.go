package membership_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"evenrota/dev/apitest"
	"evenrota/internal/model"
)

func sendRestore(ward *apitest.Ward, member *apitest.Member) *apitest.Response {
	return ward.Manager.Post(ward.Path("members", member.MembershipID, "restore"), nil)
}

func TestRemovalEndsAccessAtOnce(t *testing.T) {
	ward := apitest.NewWard(t)

	ward.RemoveMember(ward.Ada.MembershipID)

	ward.Ada.Get(ward.Path("publication", "latest")).RequireError(http.StatusNotFound, model.ErrorCodeNotFound)
}

func TestRemovalDeletesFutureAssignmentsFromEveryRoster(t *testing.T) {
	ward := apitest.NewWard(t)
	nextRoster := ward.AddRoster("2027-02-08", 1)
	nextRoster.Assign(ward.Ada.MembershipID, "2027-02-08", ward.Morning)
	ward.Roster.Assign(ward.Ada.MembershipID, monday, ward.Morning)
	ward.Roster.Assign(ward.Ben.MembershipID, monday, ward.Night)

	ward.RemoveMember(ward.Ada.MembershipID)

	assert.Equal(t, []model.Assignment{apitest.NewAssignment(ward.Ben.MembershipID, monday, ward.Night)}, ward.Roster.GetDetail().Assignments)
	assert.Empty(t, nextRoster.GetDetail().Assignments)
}

func TestRemovalKeepsAShiftOnceItHasStartedInTheTeamsZone(t *testing.T) {
	for instant, expectedCount := range map[string]int{
		"2027-02-01T21:59:59+13:00": 0,
		"2027-02-01T22:00:00+13:00": 1,
		"2027-02-02T03:00:00+13:00": 1,
	} {
		t.Run(instant, func(t *testing.T) {
			ward := apitest.NewWard(t)
			ward.Server.Exec(`UPDATE teams SET time_zone = 'Pacific/Auckland'`)
			ward.Roster.Assign(ward.Ada.MembershipID, monday, ward.Night)
			ward.SetTime(instant)

			ward.RemoveMember(ward.Ada.MembershipID)

			assert.Len(t, ward.Roster.GetDetail().Assignments, expectedCount)
		})
	}
}

func TestRemovalEditsTheWorkingCopyAndNotTheSnapshot(t *testing.T) {
	ward := apitest.NewWard(t)
	ward.Roster.Assign(ward.Ada.MembershipID, monday, ward.Morning)
	expected := ward.Roster.Publish().Snapshot

	ward.RemoveMember(ward.Ada.MembershipID)

	assert.Equal(t, model.RosterStatusDraft, ward.Roster.GetDetail().Status)
	assert.Equal(t, expected, ward.ListLatestPublications(ward.Ben)[0].Snapshot)
}

func TestRemovalOfAMemberWithoutShiftsIsNotAnEdit(t *testing.T) {
	ward := apitest.NewWard(t)

	ward.RemoveMember(ward.Ada.MembershipID)

	assert.Equal(t, 0, ward.Roster.GetDetail().Revision)
}

func TestRemovalLapsesTheMembersShiftRequests(t *testing.T) {
	ward := apitest.NewWard(t)
	ward.Roster.Assign(ward.Ada.MembershipID, monday, ward.Morning)
	ward.Roster.Publish()
	offerMorning(ward)

	ward.RemoveMember(ward.Ada.MembershipID)

	assert.Equal(t, model.ShiftRequestStatusLapsed, getLatestShiftRequest(ward).Status)
}

func TestCalendarFeedStaysRevokedAfterARestore(t *testing.T) {
	ward := apitest.NewWard(t)
	feedPath := createFeed(ward, ward.Ada)

	ward.RemoveMember(ward.Ada.MembershipID)
	sendRestore(ward, ward.Ada).RequireStatus(http.StatusOK)

	ward.Server.NewClient().Get(feedPath).RequireStatus(http.StatusNotFound)
}

func TestRetriedRemovalSucceeds(t *testing.T) {
	ward := apitest.NewWard(t)
	ward.RemoveMember(ward.Ada.MembershipID)

	ward.RemoveMember(ward.Ada.MembershipID)

	assert.False(t, ward.GetMember(ward.Ada.MembershipID).Active)
}

func TestMemberOfAnotherTeamCannotBeRemoved(t *testing.T) {
	ward := apitest.NewWard(t)
	otherTeam := ward.Server.CreateTeam()

	response := otherTeam.Manager.Delete(otherTeam.Path("members", ward.Ada.MembershipID))

	response.RequireError(http.StatusNotFound, model.ErrorCodeNotFound)
}

func TestLastManagerCannotLeaveByAnyRoute(t *testing.T) {
	ward := apitest.NewWard(t)
	for _, path := range []string{ward.Path("members", ward.Manager.MembershipID), ward.Path("membership"), "/me"} {
		ward.Manager.Delete(path).RequireError(http.StatusConflict, model.ErrorCodeLastManager)
	}
}

func TestOneOfTwoManagersLeavingAtOnceIsRefused(t *testing.T) {
	team := apitest.NewServer(t).CreateTeam()
	managers := []*apitest.Member{team.Manager, team.AddManager("Deputy")}

	actual := apitest.SendConcurrently(2, func(index int) *apitest.Response { return managers[index].Delete(team.Path("membership")) })

	assert.Equal(t, map[int]int{http.StatusNoContent: 1, http.StatusConflict: 1}, actual)
}

func TestRemovedMemberCannotRejoinByCode(t *testing.T) {
	ward := apitest.NewWard(t)
	ward.RemoveMember(ward.Ada.MembershipID)

	response := ward.Ada.Post("/teams/join", model.JoinRequest{Code: ward.InviteCode})

	response.RequireError(http.StatusForbidden, model.ErrorCodeRemovedFromTeam)
}

func TestLeavingDeletesFutureAssignments(t *testing.T) {
	ward := apitest.NewWard(t)
	ward.Roster.Assign(ward.Ada.MembershipID, monday, ward.Morning)

	ward.Ada.Delete(ward.Path("membership")).RequireStatus(http.StatusNoContent)

	assert.Empty(t, ward.Roster.GetDetail().Assignments)
}

func TestLeavingTellsOnlyManagersHowManyShiftsWereCleared(t *testing.T) {
	ward := apitest.NewWard(t)
	ward.Roster.Assign(ward.Ada.MembershipID, monday, ward.Morning)
	ward.Roster.Assign(ward.Ada.MembershipID, tuesday, ward.Morning)

	ward.Ada.Delete(ward.Path("membership")).RequireStatus(http.StatusNoContent)

	assert.Equal(t, "Their 2 upcoming shifts were cleared. Check the cover in Roster.", getLatestPushBody(ward, ward.Manager))
	assert.Empty(t, ward.Server.Pushes.ListMessages(ward.Ben.User.ID))
}

func TestManagerWhoLeftRejoinsAsStaff(t *testing.T) {
	ward := apitest.NewWard(t)
	deputy := ward.AddManager("Deputy")
	deputy.Delete(ward.Path("membership")).RequireStatus(http.StatusNoContent)

	rejoined := ward.Join(deputy.Client)

	assert.Equal(t, deputy.MembershipID, rejoined.MembershipID)
	assert.Equal(t, model.RoleStaff, getOwnTeam(ward, deputy).Role)
}

func TestRemovedManagerIsRestoredAsStaff(t *testing.T) {
	ward := apitest.NewWard(t)
	deputy := ward.AddManager("Deputy")
	ward.RemoveMember(deputy.MembershipID)

	sendRestore(ward, deputy).RequireStatus(http.StatusOK)

	assert.Equal(t, model.RoleStaff, getOwnTeam(ward, deputy).Role)
}

func TestRestoringAnActiveManagerChangesNothing(t *testing.T) {
	ward := apitest.NewWard(t)
	expected := ward.GetMember(ward.Manager.MembershipID)

	actual := apitest.Decode[model.Member](sendRestore(ward, ward.Manager), http.StatusOK)

	assert.Equal(t, expected, actual)
}

func TestRestoreRespectsTheMemberLimit(t *testing.T) {
	ward := apitest.NewWard(t)
	ward.RemoveMember(ward.Ada.MembershipID)
	fillToMemberLimit(ward)

	sendRestore(ward, ward.Ada).RequireLimitError(model.ExceededLimitNameMembers, 200)
}

func TestRestoreRespectsTheUsersTeamLimit(t *testing.T) {
	ward := apitest.NewWard(t)
	ward.RemoveMember(ward.Ada.MembershipID)
	for range 50 {
		ward.Ada.Post("/teams", model.TeamCreation{Name: "Cafe", TimeZone: "UTC"}).RequireStatus(http.StatusCreated)
	}

	sendRestore(ward, ward.Ada).RequireLimitError(model.ExceededLimitNameTeams, 50)
}
