package shiftrequest_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"evenrota/dev/apitest"
	"evenrota/internal/model"
)

func TestRequestLapsesWhenTheTakerLeavesTheTeam(t *testing.T) {
	departuresByName := map[string]func(ward fixture) *apitest.Response{
		"removed": func(ward fixture) *apitest.Response {
			return ward.Manager.Delete(ward.Path("members", ward.Ben.MembershipID))
		},
		"left":            func(ward fixture) *apitest.Response { return ward.Ben.Delete(ward.Path("membership")) },
		"account deleted": func(ward fixture) *apitest.Response { return ward.Ben.Delete("/me") },
	}
	for name, sendDeparture := range departuresByName {
		t.Run(name, func(t *testing.T) {
			ward := newFixture(t)
			offer := ward.createAcceptedOffer()

			sendDeparture(ward).RequireStatus(http.StatusNoContent)

			actual := ward.getRequest(offer)
			assert.Equal(t, model.ShiftRequestStatusLapsed, actual.Status)
			assert.Equal(t, new(model.LapseReasonMemberLeft), actual.LapseReason)
			assert.Equal(t, "Ada", getName(actual.Holder))
			assert.Contains(t, ward.listMessages(ward.Ada),
				"Shift request lapsed: Your offer of Night on Mon 1 Feb has lapsed because Ben left the team.")
		})
	}
}

func TestRequestFollowsItsRequesterThroughALink(t *testing.T) {
	ward := newFixture(t)
	offer := ward.createAcceptedOffer()
	nameOnlyID := ward.AddMembersByName("Ada L")[0]

	ward.Manager.Post(ward.Path("members", nameOnlyID, "link"), model.MemberLink{JoinedMembershipID: ward.Ada.MembershipID}).
		RequireStatus(http.StatusOK)
	ward.runAction(ward.Manager, "approve", offer)

	assert.Equal(t, model.ShiftRequestStatusCompleted, ward.listRequests(ward.Ada)[0].Status)
}

func TestDeletingATeamDeletesItsRequests(t *testing.T) {
	ward := newFixture(t)
	ward.createAcceptedOffer()

	ward.Manager.Delete(ward.Path()).RequireStatus(http.StatusNoContent)

	assert.Zero(t, ward.Server.CountRows("shift_requests"))
}

func TestRestoreAfterAnApprovalPutsBackTheShiftsThatAreStillPublished(t *testing.T) {
	ward := newFixture(t)
	ward.RemoveMember(ward.Ada.MembershipID)
	ward.runAction(ward.Manager, "approve", ward.createClaim(ward.Cai))

	ward.Manager.Post(ward.Path("members", ward.Ada.MembershipID, "restore"), nil).RequireStatus(http.StatusOK)

	assert.Equal(t, ward.listPublishedAssignments(), ward.Roster.GetDetail().Assignments)
}
