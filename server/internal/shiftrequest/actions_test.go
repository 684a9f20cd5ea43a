package shiftrequest_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"evenrota/dev/apitest"
	"evenrota/internal/model"
)

func TestAcceptingAnOfferMakesTheCallerItsTaker(t *testing.T) {
	ward := newFixture(t)

	offer := ward.runAction(ward.Cai, "accept", ward.createOffer())

	assert.Equal(t, model.ShiftRequestStatusAccepted, offer.Status)
	assert.Equal(t, &model.SnapshotMember{ID: ward.Cai.MembershipID, DisplayName: "Cai"}, offer.Colleague)
	assert.Equal(t, []model.ShiftRequest{offer}, ward.listRequests(ward.Ada))
}

func TestTwoColleaguesAcceptingAtOnceOnTwoReplicasYieldOneTaker(t *testing.T) {
	ward := newFixture(t)
	path := ward.Path("shift-requests", ward.createOffer().ID, "accept")
	colleagues := []*apitest.Client{ward.Ben.Client, ward.Cai.WithServer(ward.Server.StartReplica())}

	countsByStatus := apitest.SendConcurrently(2, func(index int) *apitest.Response { return colleagues[index].Post(path, nil) })

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 1}, countsByStatus)
	assert.Len(t, ward.listMessages(ward.Ada), 1)
}

func TestColleagueWhoWorksThatDayCannotAccept(t *testing.T) {
	ward := newFixture(t)
	ward.Roster.Assign(ward.Cai.MembershipID, monday, ward.Morning)
	ward.Roster.Publish()

	ward.sendAction(ward.Cai, "accept", ward.createOffer()).RequireError(http.StatusConflict, model.ErrorCodeDoubleBooking)
}

func TestAcceptingIgnoresTheTakersShiftInTheDraft(t *testing.T) {
	ward := newFixture(t)
	ward.Roster.Assign(ward.Cai.MembershipID, monday, ward.Morning)

	ward.sendAction(ward.Cai, "accept", ward.createOffer()).RequireStatus(http.StatusOK)
}

func TestColleagueOnLeaveCannotAccept(t *testing.T) {
	ward := newFixture(t)
	ward.RecordLeave(ward.Ben.MembershipID, monday, monday, model.LeaveStatusApproved)

	ward.sendAction(ward.Ben, "accept", ward.createSwap()).RequireError(http.StatusConflict, model.ErrorCodeLeaveConflict)
}

func TestColleagueCannotSwapAShiftThatTheyHaveOffered(t *testing.T) {
	ward := newFixture(t)
	ward.createRequest(ward.Ben, buildCreation(model.ShiftRequestKindOffer, tuesday, ward.Morning))

	ward.sendAction(ward.Ben, "accept", ward.createSwap()).RequireError(http.StatusConflict, model.ErrorCodeDuplicateShiftRequest)
}

func TestApprovedOfferMovesTheShiftInTheDraft(t *testing.T) {
	ward := newFixture(t)

	ward.createApprovedOffer()

	expected := []model.Assignment{
		apitest.NewAssignment(ward.Ben.MembershipID, monday, ward.Night),
		apitest.NewAssignment(ward.Ben.MembershipID, tuesday, ward.Morning),
	}
	actual := ward.Roster.GetDetail()
	assert.ElementsMatch(t, expected, actual.Assignments)
	assert.Equal(t, model.RosterStatusDraft, actual.Status)
}

func TestShiftStaysWithItsOwnerUntilAVersionIsPublished(t *testing.T) {
	ward := newFixture(t)
	expected := ward.listPublishedAssignments()

	offer := ward.createApprovedOffer()

	assert.Equal(t, model.ShiftRequestStatusApproved, offer.Status)
	assert.Equal(t, expected, ward.listPublishedAssignments())
}

func TestApprovedSwapExchangesTwoDays(t *testing.T) {
	ward := newFixture(t)

	ward.runAction(ward.Manager, "approve", ward.runAction(ward.Ben, "accept", ward.createSwap()))

	expected := []model.Assignment{
		apitest.NewAssignment(ward.Ben.MembershipID, monday, ward.Night),
		apitest.NewAssignment(ward.Ada.MembershipID, tuesday, ward.Morning),
	}
	assert.ElementsMatch(t, expected, ward.Roster.GetDetail().Assignments)
}

func TestApprovedSwapExchangesTwoShiftsOfOneDay(t *testing.T) {
	ward := newFixture(t)
	ward.Roster.Assign(ward.Cai.MembershipID, monday, ward.Morning)
	ward.Roster.Publish()
	swap := ward.createRequest(ward.Ada, ward.buildSwap(ward.Cai.MembershipID, monday))

	ward.runAction(ward.Manager, "approve", ward.runAction(ward.Cai, "accept", swap))

	expected := []model.Assignment{
		apitest.NewAssignment(ward.Ada.MembershipID, monday, ward.Morning),
		apitest.NewAssignment(ward.Cai.MembershipID, monday, ward.Night),
	}
	assert.Subset(t, ward.Roster.GetDetail().Assignments, expected)
}

func TestTwoClaimsCannotBothBeApprovedForOneOpenSlot(t *testing.T) {
	ward := newFixture(t)
	claims := []model.ShiftRequest{ward.createClaim(ward.Ben), ward.createClaim(ward.Cai)}

	countsByStatus := apitest.SendConcurrently(2, func(index int) *apitest.Response {
		return ward.sendAction(ward.Manager, "approve", claims[index])
	})

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 1}, countsByStatus)
	assert.Equal(t, 1, ward.Roster.GetDetail().ChangeCount)
}

func TestClaimThatTheDraftAlreadyHoldsCanBeApproved(t *testing.T) {
	ward := newFixture(t)
	claim := ward.createClaim(ward.Cai)
	expectedRevision := ward.Roster.Assign(ward.Cai.MembershipID, wednesday, ward.Evening).Revision

	ward.runAction(ward.Manager, "approve", claim)

	assert.Equal(t, expectedRevision, ward.Roster.GetDetail().Revision)
}

func TestApprovalThatConflictsWithTheDraftChangesNothing(t *testing.T) {
	editsByExpectedCode := map[model.ErrorCode]func(ward fixture){
		model.ErrorCodeDoubleBooking: func(ward fixture) { ward.Roster.Assign(ward.Ben.MembershipID, monday, ward.Morning) },
		model.ErrorCodeLeaveConflict: func(ward fixture) {
			ward.RecordLeave(ward.Ben.MembershipID, monday, monday, model.LeaveStatusApproved)
		},
		model.ErrorCodeStaleAssignment: func(ward fixture) {
			ward.Roster.Clear(ward.Ada.MembershipID, monday)
			ward.Roster.Assign(ward.Cai.MembershipID, monday, ward.Night)
		},
	}
	for expectedCode, editDraft := range editsByExpectedCode {
		t.Run(string(expectedCode), func(t *testing.T) {
			ward := newFixture(t)
			offer := ward.createAcceptedOffer()
			editDraft(ward)
			expectedDraft := ward.Roster.GetDetail()

			ward.sendAction(ward.Manager, "approve", offer).RequireError(http.StatusConflict, expectedCode)

			assert.Equal(t, model.ShiftRequestStatusAccepted, ward.getStatus(offer))
			assert.Equal(t, expectedDraft, ward.Roster.GetDetail())
		})
	}
}

func TestSwapCannotBeApprovedBeforeTheColleagueAccepts(t *testing.T) {
	ward := newFixture(t)

	ward.sendAction(ward.Manager, "approve", ward.createSwap()).RequireError(http.StatusConflict, model.ErrorCodeShiftRequestClosed)
}

func TestRepeatedApprovalDoesNotRedoAnUndoneChange(t *testing.T) {
	ward := newFixture(t)
	offer := ward.createApprovedOffer()
	ward.undoApprovedOffer()

	ward.runAction(ward.Manager, "approve", offer)

	assert.Equal(t, model.RosterStatusPublished, ward.Roster.GetDetail().Status)
}

func TestRepeatedAcceptanceReturnsTheRequestWithoutANewMessage(t *testing.T) {
	ward := newFixture(t)
	expected := ward.createAcceptedOffer()

	actual := ward.runAction(ward.Ben, "accept", expected)

	assert.Equal(t, expected, actual)
	assert.Len(t, ward.listMessages(ward.Ada), 1)
}

func TestColleagueDeclinesAnOpenSwap(t *testing.T) {
	ward := newFixture(t)

	swap := ward.runAction(ward.Ben, "decline", ward.createSwap())

	assert.Equal(t, model.ShiftRequestStatusDeclined, ward.getStatus(swap))
}

func TestColleagueCannotDeclineASwapThatTheyAccepted(t *testing.T) {
	ward := newFixture(t)
	swap := ward.runAction(ward.Ben, "accept", ward.createSwap())

	ward.sendAction(ward.Ben, "decline", swap).RequireError(http.StatusConflict, model.ErrorCodeShiftRequestClosed)
}

func TestManagerCannotDeclineWhileTheDraftHoldsTheApprovedChange(t *testing.T) {
	ward := newFixture(t)

	ward.sendAction(ward.Manager, "decline", ward.createApprovedOffer()).RequireError(http.StatusConflict, model.ErrorCodeShiftRequestClosed)
}

func TestManagerDeclinesAnApprovedRequestAfterUndoingItsChange(t *testing.T) {
	ward := newFixture(t)
	offer := ward.createApprovedOffer()
	ward.undoApprovedOffer()

	ward.runAction(ward.Manager, "decline", offer)

	assert.Equal(t, model.ShiftRequestStatusDeclined, ward.getStatus(offer))
}

func TestRequestCannotBeWithdrawnAfterApproval(t *testing.T) {
	ward := newFixture(t)

	ward.sendAction(ward.Ada, "withdraw", ward.createApprovedOffer()).RequireError(http.StatusConflict, model.ErrorCodeShiftRequestClosed)
}

func TestWithdrawnRequestCannotBeApproved(t *testing.T) {
	ward := newFixture(t)
	offer := ward.runAction(ward.Ada, "withdraw", ward.createAcceptedOffer())

	ward.sendAction(ward.Manager, "approve", offer).RequireError(http.StatusConflict, model.ErrorCodeShiftRequestClosed)
}

func TestActionThatBelongsToSomeoneElseIsForbidden(t *testing.T) {
	ward := newFixture(t)
	offer := ward.createOffer()
	callersByAction := map[string]*apitest.Member{"accept": ward.Ada, "approve": ward.Ada, "decline": ward.Ben, "withdraw": ward.Manager}

	for action, caller := range callersByAction {
		assert.Equal(t, http.StatusForbidden, ward.sendAction(caller, action, offer).Status, action)
	}
}

func TestSwapDoesNotExistForAThirdColleague(t *testing.T) {
	ward := newFixture(t)

	ward.sendAction(ward.Cai, "accept", ward.createSwap()).RequireError(http.StatusNotFound, model.ErrorCodeNotFound)
}
