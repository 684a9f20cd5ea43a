package app_test

import (
	"fmt"
	"math/rand/v2"
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evenrota/dev/apitest"
	"evenrota/dev/contract"
	"evenrota/internal/model"
)

// roundCount repeats a race, so that both orders are likely to occur.
const roundCount = 7

// sendBothAtOnce returns the responses of two simultaneous requests.
func sendBothAtOnce(sendFirst, sendSecond func() *apitest.Response) (first, second *apitest.Response) {
	secondResult := make(chan *apitest.Response)
	go func() { secondResult <- sendSecond() }()
	return sendFirst(), <-secondResult
}

func TestFiftySimultaneousPublishesByAFreeTeamGiveOnePublication(t *testing.T) {
	server := apitest.NewServer(t)
	servers, team := []*apitest.Server{server, server.StartReplica()}, server.CreateTeam()
	shiftTypeID := team.AddShiftType(apitest.Morning).ID
	rosters, requests := make([]*apitest.Roster, 50), make([]model.PublishRequest, 50)
	for index := range rosters {
		startDate := apitest.ParseDate(monday).AddDays(7 * index).String()
		rosters[index] = team.AddRoster(startDate, 1)
		requests[index].ExpectedRevision = rosters[index].Assign(team.Manager.MembershipID, startDate, shiftTypeID).Revision
	}

	actual := apitest.SendConcurrently(len(rosters), func(index int) *apitest.Response {
		return team.Manager.WithServer(servers[index%2]).Post(rosters[index].Path("publish"), requests[index])
	})

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusPaymentRequired: 49}, actual)
	assert.Equal(t, 1, server.CountRows("publications"))
}

func TestOneCodeGivesOneSessionAcrossReplicas(t *testing.T) {
	const email = "amara@example.com"
	server := apitest.NewServer(t)
	servers := []*apitest.Server{server, server.StartReplica()}
	server.NewClient().Post("/auth/request", model.SignInCodeRequest{Email: email}).RequireStatus(http.StatusNoContent)
	verification := model.SignInVerification{Email: email, Code: server.Mailer.GetLatestCode(email)}

	actual := apitest.SendConcurrently(10, func(index int) *apitest.Response {
		return servers[index%2].NewClient().Post("/auth/verify", verification)
	})

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusUnauthorized: 9}, actual)
	assert.Equal(t, 1, server.CountRows("sessions"))
}

func TestAssignmentThatRacesALeaveApprovalIsNeverPublished(t *testing.T) {
	ward := apitest.NewWard(t)
	secondManager := ward.AddManager("Second manager").WithServer(ward.Server.StartReplica())
	for dayIndex := range roundCount {
		date := apitest.ParseDate(monday).AddDays(dayIndex)
		leave := ward.RecordLeave(ward.Ada.MembershipID, date.String(), date.String(), model.LeaveStatusRequested)

		approval, assignment := sendBothAtOnce(func() *apitest.Response {
			return secondManager.Patch(ward.Path("leave", leave.ID), model.LeaveUpdate{Status: new(model.LeaveStatusApproved)})
		}, func() *apitest.Response {
			return ward.Roster.SendChanges(model.AssignmentChange{MembershipID: ward.Ada.MembershipID, Date: date, ShiftTypeID: &ward.Night})
		})

		approval.RequireStatus(http.StatusOK)
		errorResponse := assignment
		if assignment.Status == http.StatusOK {
			errorResponse = ward.Roster.SendPublish(ward.Roster.GetDetail().Revision)
		}
		errorResponse.RequireError(http.StatusConflict, model.ErrorCodeLeaveConflict)
		ward.Roster.Clear(ward.Ada.MembershipID, date.String())
	}
}

func TestPublishThatRacesARemovalStoresOnlyTheReviewedRevision(t *testing.T) {
	ward := apitest.NewWard(t)
	secondManager := ward.AddManager("Second manager").WithServer(ward.Server.StartReplica())
	for range roundCount {
		membershipID := ward.AddMembersByName("Cy")[0]
		reviewedRevision := ward.Roster.Assign(membershipID, monday, ward.Night).Revision

		removal, publish := sendBothAtOnce(
			func() *apitest.Response { return secondManager.Delete(ward.Path("members", membershipID)) },
			func() *apitest.Response { return ward.Roster.SendPublish(reviewedRevision) },
		)

		removal.RequireStatus(http.StatusNoContent)
		if publish.Status == http.StatusOK {
			expected := []model.Assignment{apitest.NewAssignment(membershipID, monday, ward.Night)}
			require.Equal(t, expected, apitest.Decode[model.Publication](publish, http.StatusOK).Snapshot.Assignments)
		} else {
			publish.RequireError(http.StatusConflict, model.ErrorCodeStaleRevision)
		}
		require.Empty(t, ward.Roster.GetDetail().Assignments)
		require.Equal(t, model.RosterStatusDraft, ward.Roster.GetDetail().Status)
	}
}

func TestTwoManagersDemotingEachOtherLeaveOneManager(t *testing.T) {
	server := apitest.NewServer(t)
	replica := server.StartReplica()
	demotion := model.MemberUpdate{Role: new(model.RoleStaff)}
	for range roundCount {
		team := server.CreateTeam()
		secondManager := team.AddManager("Second manager")

		first, second := sendBothAtOnce(func() *apitest.Response {
			return team.Manager.Patch(team.Path("members", secondManager.MembershipID), demotion)
		}, func() *apitest.Response {
			return secondManager.WithServer(replica).Patch(team.Path("members", team.Manager.MembershipID), demotion)
		})

		require.ElementsMatch(t, []int{http.StatusOK, http.StatusForbidden}, []int{first.Status, second.Status})
		colleagues := apitest.Decode[model.ColleagueList](team.Manager.Get(team.Path("colleagues")), http.StatusOK).Colleagues
		require.Len(t, slices.DeleteFunc(colleagues, func(colleague model.Colleague) bool { return colleague.Role == model.RoleStaff }), 1)
	}
}

func TestEveryOperationSentAtOnceCausesNoServerError(t *testing.T) {
	for seed := range uint64(roundCount) {
		t.Run(fmt.Sprint("seed ", seed), func(t *testing.T) {
			f := newFixture(t)
			servers, operations := []*apitest.Server{f.Server, f.Server.StartReplica()}, listOperations()
			// Most operations stop early once the team or the caller is gone, so every second round keeps both.
			operations = slices.DeleteFunc(operations, func(operation contract.Operation) bool { return seed%2 == 0 && endsAccess[operation.ID] })
			order := rand.New(rand.NewPCG(seed, 0)).Perm(len(operations) * len(servers))

			actual := apitest.SendConcurrently(len(order), func(index int) *apitest.Response {
				operation, server := operations[order[index]/len(servers)], servers[order[index]%len(servers)]
				request := f.getExample(t, operation)
				return sendExample(f.getPermittedCaller(request.access).WithServer(server), operation, request)
			})

			assert.NotContains(t, actual, http.StatusInternalServerError)
		})
	}
}
