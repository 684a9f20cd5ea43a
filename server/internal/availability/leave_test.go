package availability_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"evenrota/dev/apitest"
	"evenrota/internal/model"
)

// buildLeave returns annual leave from 10 to 12 February 2027.
func buildLeave(membershipID uuid.UUID) model.LeaveCreation {
	return model.LeaveCreation{
		ID:           new(uuid.New()),
		MembershipID: membershipID,
		StartDate:    apitest.ParseDate("2027-02-10"),
		EndDate:      apitest.ParseDate("2027-02-12"),
		Type:         model.LeaveTypeAnnual,
	}
}

func createLeave(team *apitest.Team, caller *apitest.Member, creation model.LeaveCreation) model.Leave {
	return apitest.Decode[model.Leave](caller.Post(team.Path("leave"), creation), http.StatusCreated)
}

func requestLeave(team *apitest.Team, member *apitest.Member) model.Leave {
	return createLeave(team, member, buildLeave(member.MembershipID))
}

func decideLeave(team *apitest.Team, leaveID uuid.UUID, status model.LeaveStatus) model.Leave {
	return apitest.Decode[model.Leave](team.Manager.Patch(team.Path("leave", leaveID), model.LeaveUpdate{Status: &status}), http.StatusOK)
}

func listLeave(team *apitest.Team, caller *apitest.Member) []model.Leave {
	return apitest.Decode[model.LeaveList](caller.Get(team.Path("leave")), http.StatusOK).Leave
}

func TestStaffLeaveStartsAsRequested(t *testing.T) {
	team := apitest.NewServer(t).CreateTeam()

	leave := requestLeave(team, team.AddStaff("A"))

	assert.Equal(t, model.LeaveStatusRequested, leave.Status)
	assert.Equal(t, []model.Leave{leave}, listLeave(team, team.Manager))
}

func TestManagersEntryIsApprovedByDefault(t *testing.T) {
	team := apitest.NewServer(t).CreateTeam()

	leave := createLeave(team, team.Manager, buildLeave(team.AddMembersByName("A")[0]))

	assert.Equal(t, model.LeaveStatusApproved, leave.Status)
}

func TestOneDayOfLeaveKeepsItsDateInAnyTimeZone(t *testing.T) {
	for _, timeZone := range []string{"America/Toronto", "Pacific/Auckland"} {
		t.Run(timeZone, func(t *testing.T) {
			team := apitest.NewServer(t).CreateTeamInZone(timeZone)
			creation := buildLeave(team.Manager.MembershipID)
			creation.EndDate = creation.StartDate

			createLeave(team, team.Manager, creation)

			actual := listLeave(team, team.Manager)[0]
			assert.Equal(t, "2027-02-10", actual.StartDate.String())
			assert.Equal(t, "2027-02-10", actual.EndDate.String())
		})
	}
}

func TestListLeaveOrdersByStartDate(t *testing.T) {
	team := apitest.NewServer(t).CreateTeam()
	earlierCreation := buildLeave(team.Manager.MembershipID)
	earlierCreation.StartDate, earlierCreation.EndDate = apitest.ParseDate("2027-02-01"), apitest.ParseDate("2027-02-02")

	later := createLeave(team, team.Manager, buildLeave(team.Manager.MembershipID))
	earlier := createLeave(team, team.Manager, earlierCreation)

	assert.Equal(t, []model.Leave{earlier, later}, listLeave(team, team.Manager))
}

func TestManagersDecisionChangesOnlyTheStatus(t *testing.T) {
	team := apitest.NewServer(t).CreateTeam()
	member := team.AddStaff("A")
	expected := requestLeave(team, member)
	expected.Status = model.LeaveStatusApproved

	decideLeave(team, expected.ID, model.LeaveStatusApproved)

	assert.Equal(t, []model.Leave{expected}, listLeave(team, member))
}

func TestStaffCannotCreateApprovedLeave(t *testing.T) {
	team := apitest.NewServer(t).CreateTeam()
	member := team.AddStaff("A")
	creation := buildLeave(member.MembershipID)
	creation.Status = new(model.LeaveStatusApproved)

	member.Post(team.Path("leave"), creation).RequireError(http.StatusForbidden, model.ErrorCodeForbidden)
}

func TestStaffCannotApproveTheirOwnRequest(t *testing.T) {
	team := apitest.NewServer(t).CreateTeam()
	member := team.AddStaff("A")
	leave := requestLeave(team, member)

	response := member.Patch(team.Path("leave", leave.ID), model.LeaveUpdate{Status: new(model.LeaveStatusApproved)})

	response.RequireError(http.StatusForbidden, model.ErrorCodeForbidden)
}

func TestStaffCannotRequestLeaveForAColleague(t *testing.T) {
	team := apitest.NewServer(t).CreateTeam()

	response := team.AddStaff("B").Post(team.Path("leave"), buildLeave(team.AddStaff("A").MembershipID))

	response.RequireError(http.StatusForbidden, model.ErrorCodeForbidden)
}

func TestStaffWithdrawAnUndecidedRequest(t *testing.T) {
	team := apitest.NewServer(t).CreateTeam()
	member := team.AddStaff("A")
	leave := requestLeave(team, member)

	member.Delete(team.Path("leave", leave.ID)).RequireStatus(http.StatusNoContent)

	assert.Empty(t, listLeave(team, team.Manager))
}

func TestOnlyAManagerDeletesApprovedLeave(t *testing.T) {
	team := apitest.NewServer(t).CreateTeam()
	member := team.AddStaff("A")
	path := team.Path("leave", createLeave(team, team.Manager, buildLeave(member.MembershipID)).ID)

	member.Delete(path).RequireError(http.StatusForbidden, model.ErrorCodeForbidden)
	team.Manager.Delete(path).RequireStatus(http.StatusNoContent)
}

func TestRepeatedRequestDoesNotUndoItsApproval(t *testing.T) {
	team := apitest.NewServer(t).CreateTeam()
	member := team.AddStaff("A")
	creation := buildLeave(member.MembershipID)
	approved := decideLeave(team, createLeave(team, member, creation).ID, model.LeaveStatusApproved)
	creation.EndDate = apitest.ParseDate("2027-03-31")

	createLeave(team, member, creation)

	assert.Equal(t, []model.Leave{approved}, listLeave(team, member))
}

func TestCreateLeaveCannotOverwriteAnotherTeamsEntryByID(t *testing.T) {
	server := apitest.NewServer(t)
	team, otherTeam := server.CreateTeam(), server.CreateTeam()
	otherLeave := requestLeave(otherTeam, otherTeam.AddStaff("A"))
	creation := buildLeave(team.Manager.MembershipID)
	creation.ID = &otherLeave.ID

	team.Manager.Post(team.Path("leave"), creation).RequireError(http.StatusConflict, model.ErrorCodeIDConflict)

	assert.Equal(t, []model.Leave{otherLeave}, listLeave(otherTeam, otherTeam.Manager))
}

func TestCreateLeaveRejectsARemovedMember(t *testing.T) {
	team := apitest.NewServer(t).CreateTeam()
	membershipID := team.AddMembersByName("A")[0]
	team.Manager.Delete(team.Path("members", membershipID)).RequireStatus(http.StatusNoContent)

	response := team.Manager.Post(team.Path("leave"), buildLeave(membershipID))

	response.RequireError(http.StatusConflict, model.ErrorCodeInactiveMember)
}

func TestUpdateLeaveRejectsAStartAfterTheStoredEnd(t *testing.T) {
	team := apitest.NewServer(t).CreateTeam()
	leave := createLeave(team, team.Manager, buildLeave(team.Manager.MembershipID))

	response := team.Manager.Patch(team.Path("leave", leave.ID), model.LeaveUpdate{StartDate: new(leave.EndDate.AddDays(1))})

	response.RequireFieldError("endDate", "not_before")
}

func TestLeaveSpansAtMost400Days(t *testing.T) {
	team := apitest.NewServer(t).CreateTeam()
	longest, tooLong := buildLeave(team.Manager.MembershipID), buildLeave(team.Manager.MembershipID)
	longest.EndDate = longest.StartDate.AddDays(399)
	tooLong.EndDate = tooLong.StartDate.AddDays(400)

	team.Manager.Post(team.Path("leave"), longest).RequireStatus(http.StatusCreated)
	team.Manager.Post(team.Path("leave"), tooLong).RequireLimitError(model.ExceededLimitNameLeaveDays, 400)
}

func TestDecisionFromAnOldCardDoesNotReplaceAnApproval(t *testing.T) {
	ward := apitest.NewWard(t)
	expected := decideLeave(ward.Team, requestLeave(ward.Team, ward.Ada).ID, model.LeaveStatusApproved)
	update := model.LeaveUpdate{Status: new(model.LeaveStatusDeclined), Expected: model.FieldValues{"status": "requested"}}

	ward.Manager.Patch(ward.Path("leave", expected.ID), update).RequireError(http.StatusConflict, model.ErrorCodeStaleRecord)

	assert.Equal(t, []model.Leave{expected}, listLeave(ward.Team, ward.Ada))
}
