package availability_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"evenrota/dev/apitest"
	"evenrota/internal/civil"
	"evenrota/internal/model"
	"evenrota/internal/notification"
)

func TestLeaveRequestNotifiesEachManager(t *testing.T) {
	server := apitest.NewServer(t)
	team := server.CreateTeam()
	member, secondManager := team.AddStaff("Elena"), team.AddManager("Marco")

	requestLeave(team, member)

	for _, manager := range []*apitest.Member{team.Manager, secondManager} {
		expected := notification.Message{
			UserID: manager.User.ID, TeamID: team.ID, Kind: model.NotificationKindLeaveRequested,
			Title: "Leave request", Body: "Elena requested leave for 10–12 Feb.", MembershipID: &member.MembershipID,
		}
		assert.Equal(t, []notification.Message{expected}, server.Pushes.ListMessages(manager.User.ID))
	}
}

func TestDecisionNotifiesTheMember(t *testing.T) {
	testCases := []struct {
		status        model.LeaveStatus
		expectedTitle string
		expectedBody  string
	}{
		{model.LeaveStatusApproved, "Leave approved", "Manager approved your leave for 10–12 Feb."},
		{model.LeaveStatusDeclined, "Leave declined", "Manager declined your leave for 10–12 Feb."},
	}
	for _, testCase := range testCases {
		t.Run(string(testCase.status), func(t *testing.T) {
			server := apitest.NewServer(t)
			team := server.CreateTeam()
			member := team.AddStaff("A")

			decideLeave(team, requestLeave(team, member).ID, testCase.status)

			expected := notification.Message{
				UserID: member.User.ID, TeamID: team.ID, Kind: model.NotificationKindLeaveDecided,
				Title: testCase.expectedTitle, Body: testCase.expectedBody,
			}
			assert.Equal(t, []notification.Message{expected}, server.Pushes.ListMessages(member.User.ID))
		})
	}
}

func TestRepeatedRequestNotifiesOnce(t *testing.T) {
	server := apitest.NewServer(t)
	team := server.CreateTeam()
	member := team.AddStaff("A")
	creation := buildLeave(member.MembershipID)
	createLeave(team, member, creation)

	createLeave(team, member, creation)

	assert.Len(t, server.Pushes.ListMessages(team.Manager.User.ID), 1)
}

func TestRepeatedDecisionNotifiesOnce(t *testing.T) {
	server := apitest.NewServer(t)
	team := server.CreateTeam()
	member := team.AddStaff("A")
	leave := decideLeave(team, requestLeave(team, member).ID, model.LeaveStatusApproved)

	decideLeave(team, leave.ID, model.LeaveStatusApproved)

	assert.Len(t, server.Pushes.ListMessages(member.User.ID), 1)
}

func TestManagersOwnLeaveNotifiesNobody(t *testing.T) {
	server := apitest.NewServer(t)
	team := server.CreateTeam()
	team.AddManager("Marco")

	createLeave(team, team.Manager, buildLeave(team.Manager.MembershipID))

	assert.Zero(t, server.CountRows("notifications"))
}

func TestLeaveRequestIsSavedWhenThePushFails(t *testing.T) {
	server := apitest.NewServer(t)
	team := server.CreateTeam()
	server.Pushes.SetFailing(team.ID, true)

	leave := requestLeave(team, team.AddStaff("A"))

	assert.Equal(t, []model.Leave{leave}, listLeave(team, team.Manager))
}

func getLatestNotification(member *apitest.Member) model.Notification {
	return apitest.Decode[model.NotificationList](member.Get("/me/notifications"), http.StatusOK).Notifications[0]
}

func TestDeletingApprovedLeaveNotifiesTheMember(t *testing.T) {
	ward := apitest.NewWard(t)
	leave := decideLeave(ward.Team, requestLeave(ward.Team, ward.Ada).ID, model.LeaveStatusApproved)

	ward.Manager.Delete(ward.Path("leave", leave.ID)).RequireStatus(http.StatusNoContent)

	assert.Equal(t, "Manager cancelled your leave for 10–12 Feb.", getLatestNotification(ward.Ada).Body)
}

func TestWithdrawalMarksTheRequestReadAndNotifiesNobody(t *testing.T) {
	ward := apitest.NewWard(t)

	ward.Ada.Delete(ward.Path("leave", requestLeave(ward.Team, ward.Ada).ID)).RequireStatus(http.StatusNoContent)

	assert.NotNil(t, getLatestNotification(ward.Manager).ReadAt)
	assert.Empty(t, ward.Server.Pushes.ListMessages(ward.Ada.User.ID))
}

func TestRequestsAreReadOnceEachIsDecided(t *testing.T) {
	ward := apitest.NewWard(t)
	sickLeave := buildLeave(ward.Ada.MembershipID)
	sickLeave.Type = model.LeaveTypeSick
	first, second := requestLeave(ward.Team, ward.Ada), createLeave(ward.Team, ward.Ada, sickLeave)

	decideLeave(ward.Team, first.ID, model.LeaveStatusApproved)
	assert.Nil(t, getLatestNotification(ward.Manager).ReadAt)

	decideLeave(ward.Team, second.ID, model.LeaveStatusDeclined)
	assert.NotNil(t, getLatestNotification(ward.Manager).ReadAt)
}

func TestChangeToLeaveTellsTheMemberWhatWasTakenAway(t *testing.T) {
	parseFebruaryDay := func(day string) *civil.Date { return new(apitest.ParseDate("2027-02-" + day)) }
	const approved, requested = model.LeaveStatusApproved, model.LeaveStatusRequested
	for name, testCase := range map[string]struct {
		status        model.LeaveStatus
		update        model.LeaveUpdate
		expectedTitle string
		expectedBody  string
	}{
		"back to requested": {
			approved, model.LeaveUpdate{Status: new(requested)}, "Leave no longer approved",
			"Manager took back the approval of your leave for 10–12 Feb. It is a request again.",
		},
		"declined with new dates": {
			approved, model.LeaveUpdate{Status: new(model.LeaveStatusDeclined), EndDate: parseFebruaryDay("10")}, "Leave declined",
			"Manager declined your leave for 10–12 Feb.",
		},
		"shortened": {
			approved, model.LeaveUpdate{EndDate: parseFebruaryDay("11")}, "Leave changed",
			"Manager changed your leave to 10–11 Feb. It no longer includes Fri 12 Feb.",
		},
		"shortened at both ends": {
			approved, model.LeaveUpdate{StartDate: parseFebruaryDay("11"), EndDate: parseFebruaryDay("11")}, "Leave changed",
			"Manager changed your leave to Thu 11 Feb. It no longer includes Wed 10 Feb or Fri 12 Feb.",
		},
		"moved": {
			approved, model.LeaveUpdate{StartDate: parseFebruaryDay("17"), EndDate: parseFebruaryDay("19")}, "Leave changed",
			"Manager changed your leave to 17–19 Feb. It no longer includes 10–12 Feb.",
		},
		"extended": {
			approved, model.LeaveUpdate{EndDate: parseFebruaryDay("14")}, "Leave changed",
			"Manager changed your leave to 10–14 Feb.",
		},
		"approved in part": {
			requested, model.LeaveUpdate{Status: new(approved), StartDate: parseFebruaryDay("12")}, "Leave approved",
			"Manager approved your leave for Fri 12 Feb. It no longer includes 10–11 Feb.",
		},
		"request shortened": {
			requested, model.LeaveUpdate{EndDate: parseFebruaryDay("11")}, "Leave request changed",
			"Manager changed your leave to a request for 10–11 Feb. It no longer includes Fri 12 Feb.",
		},
	} {
		t.Run(name, func(t *testing.T) {
			ward := apitest.NewWard(t)
			leave := ward.RecordLeave(ward.Ada.MembershipID, "2027-02-10", "2027-02-12", testCase.status)

			ward.Manager.Patch(ward.Path("leave", leave.ID), testCase.update).RequireStatus(http.StatusOK)

			actual := getLatestNotification(ward.Ada)
			assert.Equal(t, testCase.expectedTitle, actual.Title)
			assert.Equal(t, testCase.expectedBody, actual.Body)
		})
	}
}
