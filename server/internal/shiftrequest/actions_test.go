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

func TestColleagueBacksOutOfASwapByDecliningIt(t *testing.T) {
	ward := newFixture(t)

	swap := ward.runAction(ward.Ben, "decline", ward.createAcceptedSwap())

	assert.Equal(t, model.ShiftRequestStatusDeclined, ward.getStatus(swap))
}

func TestOfferReopensWhenItsTakerBacksOut(t *testing.T) {
	ward := newFixture(t)
	expected := ward.createOffer()
	ward.runAction(ward.Ben, "accept", expected)

	ward.runAction(ward.Ben, "reopen", expected)

	assert.Equal(t, []model.ShiftRequest{expected}, ward.listRequests(ward.Cai))
}

func TestOnlyTheTakerCanReopenAnOffer(t *testing.T) {
	ward := newFixture(t)

	ward.sendAction(ward.Cai, "reopen", ward.createAcceptedOffer()).RequireError(http.StatusConflict, model.ErrorCodeShiftRequestClosed)
}

func TestTakerCannotBackOutAfterApproval(t *testing.T) {
	ward := newFixture(t)

	ward.sendAction(ward.Ben, "reopen", ward.createApprovedOffer()).RequireError(http.StatusConflict, model.ErrorCodeShiftRequestClosed)
}

func TestRequestCannotBeWithdrawnAfterApproval(t *testing.T) {
	ward := newFixture(t)

	ward.sendAction(ward.Ada, "withdraw", ward.createApprovedOffer()).RequireError(http.StatusConflict, model.ErrorCodeShiftRequestClosed)
}

func TestActionThatBelongsToSomeoneElseIsForbidden(t *testing.T) {
	ward := newFixture(t)
	offer := ward.createOffer()
	callersByAction := map[string]*apitest.Member{"accept": ward.Ada, "approve": ward.Ada, "reopen": ward.Ada, "decline": ward.Ben, "withdraw": ward.Manager}

	for action, caller := range callersByAction {
		assert.Equal(t, http.StatusForbidden, ward.sendAction(caller, action, offer).Status, action)
	}
}

func TestSwapDoesNotExistForAThirdColleague(t *testing.T) {
	ward := newFixture(t)

	ward.sendAction(ward.Cai, "accept", ward.createSwap()).RequireError(http.StatusNotFound, model.ErrorCodeNotFound)
}
