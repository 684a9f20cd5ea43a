package shiftrequest_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evenrota/dev/apitest"
	"evenrota/internal/model"
)

func TestApprovalPublishesTheChangeAndCompletesTheRequest(t *testing.T) {
	for kind, createAcceptedRequest := range acceptedRequestCreatorsByKind {
		t.Run(kind, func(t *testing.T) {
			ward := newFixture(t)

			request := ward.runAction(ward.Manager, "approve", createAcceptedRequest(ward))

			roster := ward.Roster.GetDetail()
			assert.Equal(t, model.ShiftRequestStatusCompleted, request.Status)
			assert.Equal(t, 2, roster.Version)
			assert.Equal(t, model.RosterStatusPublished, roster.Status)
			assert.Equal(t, roster.Assignments, ward.listPublishedAssignments())
		})
	}
}

func TestApprovedOfferMovesTheShiftToItsTaker(t *testing.T) {
	ward := newFixture(t)

	offer := ward.createApprovedOffer()

	expected := []model.Assignment{
		apitest.NewAssignment(ward.Ben.MembershipID, monday, ward.Night),
		apitest.NewAssignment(ward.Ben.MembershipID, tuesday, ward.Morning),
	}
	assert.Equal(t, expected, ward.listPublishedAssignments())
	assert.Equal(t, "Ben", getName(offer.Holder))
}

func TestApprovedSwapExchangesTwoDays(t *testing.T) {
	ward := newFixture(t)

	swap := ward.runAction(ward.Manager, "approve", ward.createAcceptedSwap())

	expected := []model.Assignment{
		apitest.NewAssignment(ward.Ben.MembershipID, monday, ward.Night),
		apitest.NewAssignment(ward.Ada.MembershipID, tuesday, ward.Morning),
	}
	assert.Equal(t, expected, ward.listPublishedAssignments())
	assert.Equal(t, []string{"Ben", "Ada"}, []string{getName(swap.Holder), getName(swap.SwapHolder)})
}

func TestApprovalLeavesOtherDraftEditsUnpublished(t *testing.T) {
	ward := newFixture(t)
	claim := ward.createClaim(ward.Cai)
	expected := ward.ListLatestPublications(ward.Ada)[0].Snapshot
	expected.Assignments = append(expected.Assignments, apitest.NewAssignment(ward.Cai.MembershipID, wednesday, ward.Evening))
	ward.Roster.Assign(ward.Ada.MembershipID, friday, ward.Morning)
	ward.Roster.SetDayNote(monday, "Fire drill")
	ward.updateShiftType(ward.Night, model.ShiftTypeUpdate{End: new("08:00")})

	ward.runAction(ward.Manager, "approve", claim)

	assert.Equal(t, expected, ward.ListLatestPublications(ward.Ada)[0].Snapshot)
	assert.Equal(t, 3, ward.Roster.GetDetail().ChangeCount)
}

func TestDraftEditsCanBePublishedAfterAnApproval(t *testing.T) {
	ward := newFixture(t)
	ward.Roster.Assign(ward.Ada.MembershipID, friday, ward.Morning)
	ward.createApprovedOffer()

	ward.Roster.Publish()

	assert.Contains(t, ward.listPublishedAssignments(), apitest.NewAssignment(ward.Ada.MembershipID, friday, ward.Morning))
}

func TestApprovalAcceptsADraftThatAlreadyHasTheChange(t *testing.T) {
	ward := newFixture(t)
	claim := ward.createClaim(ward.Cai)
	ward.Roster.Assign(ward.Cai.MembershipID, wednesday, ward.Evening)

	ward.runAction(ward.Manager, "approve", claim)

	assert.Equal(t, model.RosterStatusPublished, ward.Roster.GetDetail().Status)
}

func TestApprovalListsATakerWhoJoinedAfterTheLastPublish(t *testing.T) {
	ward := newFixture(t)
	dee := ward.AddStaff("Dee")

	ward.runAction(ward.Manager, "approve", ward.createClaim(dee))

	assert.Contains(t, ward.ListLatestPublications(dee)[0].Snapshot.Members, model.SnapshotMember{ID: dee.MembershipID, DisplayName: "Dee"})
}

func TestShiftOfADeletedShiftTypeCanStillChangeHands(t *testing.T) {
	ward := newFixture(t)
	offer := ward.createAcceptedOffer()
	ward.deleteShiftType(ward.Night)

	ward.sendAction(ward.Manager, "approve", offer).RequireStatus(http.StatusOK)
}

func TestApprovalWithoutQuotaChangesNothing(t *testing.T) {
	ward := newFixture(t)
	ward.Server.Exec(`UPDATE teams SET pro_until = NULL`)
	swap := ward.createAcceptedSwap()
	expectedRoster := ward.Roster.GetDetail()

	ward.sendAction(ward.Manager, "approve", swap).RequireError(http.StatusPaymentRequired, model.ErrorCodeQuotaExceeded)

	assert.Equal(t, expectedRoster, ward.Roster.GetDetail())
	assert.Equal(t, swap, ward.getRequest(swap))
	assert.Equal(t, []string{"Ada", "Ben"}, []string{getName(swap.Holder), getName(swap.SwapHolder)})
}

func TestSeveralRequestsAreApprovedAsOneVersion(t *testing.T) {
	ward := newFixture(t)
	swap, claim := ward.createAcceptedSwap(), ward.createClaim(ward.Cai)

	ward.sendApprovals(swap, claim).RequireStatus(http.StatusOK)

	assert.Equal(t, 2, ward.Roster.GetDetail().Version)
	assert.Equal(t, model.ShiftRequestStatusCompleted, ward.getStatus(swap))
	assert.Equal(t, model.ShiftRequestStatusCompleted, ward.getStatus(claim))
}

func TestBatchWithTwoClaimsForOneGapChangesNothing(t *testing.T) {
	ward := newFixture(t)
	expected := ward.Roster.GetDetail()

	response := ward.sendApprovals(ward.createClaim(ward.Ben), ward.createClaim(ward.Cai))

	response.RequireError(http.StatusConflict, model.ErrorCodeShiftUnavailable)
	assert.Equal(t, expected, ward.Roster.GetDetail())
}

func TestBatchCannotSpanRosters(t *testing.T) {
	ward := newFixture(t)
	laterRoster := ward.AddRoster("2027-02-08", 1)
	laterRoster.Assign(ward.Ada.MembershipID, "2027-02-08", ward.Morning)
	laterRoster.Publish()
	laterClaim := ward.createRequest(ward.Cai, ward.buildClaim("2027-02-10"))

	response := ward.sendApprovals(ward.createClaim(ward.Cai), laterClaim)

	response.RequireError(http.StatusUnprocessableEntity, model.ErrorCodeValidationFailed)
}

func TestTwoClaimsCannotBothBeApprovedForOneGap(t *testing.T) {
	ward := newFixture(t)
	claims := []model.ShiftRequest{ward.createClaim(ward.Ben), ward.createClaim(ward.Cai)}

	countsByStatus := apitest.SendConcurrently(2, func(index int) *apitest.Response {
		return ward.sendAction(ward.Manager, "approve", claims[index])
	})

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 1}, countsByStatus)
	assert.Len(t, ward.listPublishedAssignments(), 3)
}

func TestRepeatedApprovalPublishesNothing(t *testing.T) {
	ward := newFixture(t)
	offer := ward.createApprovedOffer()
	ward.Roster.Clear(ward.Ben.MembershipID, monday)
	ward.Roster.Assign(ward.Ada.MembershipID, monday, ward.Night)
	expected := ward.Roster.GetDetail()

	ward.runAction(ward.Manager, "approve", offer)

	assert.Equal(t, expected, ward.Roster.GetDetail())
}

func TestAnswerMeantForAFormerTakerIsRejected(t *testing.T) {
	for _, action := range []string{"approve", "decline"} {
		t.Run(action, func(t *testing.T) {
			ward := newFixture(t)
			offer := ward.runAction(ward.Ben, "reopen", ward.createAcceptedOffer())
			ward.runAction(ward.Cai, "accept", offer)

			response := ward.sendAction(ward.Manager, action+"?expectedColleagueId="+ward.Ben.MembershipID.String(), offer)

			response.RequireError(http.StatusConflict, model.ErrorCodeShiftRequestClosed)
		})
	}
}

func TestApprovedSwapCannotBeDeclinedAfterADraftEdit(t *testing.T) {
	ward := newFixture(t)
	swap := ward.runAction(ward.Manager, "approve", ward.createAcceptedSwap())
	ward.Roster.Clear(ward.Ada.MembershipID, tuesday)

	ward.sendAction(ward.Manager, "decline", swap).RequireError(http.StatusConflict, model.ErrorCodeShiftRequestClosed)
}

func TestApprovalSendsEachPartyOnePublishMessage(t *testing.T) {
	ward := newFixture(t)
	offer := ward.createAcceptedOffer()
	earlierMessageCount := len(ward.Server.Pushes.ListMessages(ward.Ben.User.ID))

	ward.runAction(ward.Manager, "approve", offer)

	newMessages := ward.Server.Pushes.ListMessages(ward.Ben.User.ID)[earlierMessageCount:]
	require.Len(t, newMessages, 1)
	assert.Equal(t, model.NotificationKindRosterPublished, newMessages[0].Kind)
	assert.Contains(t, newMessages[0].Body, "Ada's offer of Night on Mon 1 Feb is approved.")
	assert.Contains(t, ward.getLastMessageBody(ward.Ada), "Your offer of Night on Mon 1 Feb is approved.")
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
	assert.Subset(t, ward.listPublishedAssignments(), expected)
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

func TestWithdrawnRequestCannotBeApproved(t *testing.T) {
	ward := newFixture(t)
	offer := ward.runAction(ward.Ada, "withdraw", ward.createAcceptedOffer())

	ward.sendAction(ward.Manager, "approve", offer).RequireError(http.StatusConflict, model.ErrorCodeShiftRequestClosed)
}
