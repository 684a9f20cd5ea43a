package shiftrequest_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evenrota/dev/apitest"
	"evenrota/internal/model"
	"evenrota/internal/postgres"
)

func TestOfferNotifiesEachColleagueWhoIsFree(t *testing.T) {
	ward := newFixture(t)

	ward.createOffer()

	expected := []string{"Ada is offering a shift: Night on Mon 1 Feb, 22:00–06:00. Can you take it?"}
	assert.Equal(t, expected, ward.listMessages(ward.Ben))
	assert.Equal(t, expected, ward.listMessages(ward.Cai))
}

func TestOfferSkipsColleaguesWhoWorkOrAreOnLeave(t *testing.T) {
	ward := newFixture(t)
	ward.RecordLeave(ward.Cai.MembershipID, monday, monday, model.LeaveStatusApproved)
	ward.Roster.Assign(ward.Ben.MembershipID, monday, ward.Morning)
	ward.Roster.Publish()

	ward.createOffer()

	assert.Empty(t, ward.listMessages(ward.Ben))
	assert.Empty(t, ward.listMessages(ward.Cai))
}

func TestOfferNotifiesOnlyManagersWhoWorkShifts(t *testing.T) {
	ward := newFixture(t)
	workingManager := ward.AddManager("Dee")
	ward.Manager.Patch(ward.Path("members", workingManager.MembershipID), model.MemberUpdate{WorksShifts: new(true)}).RequireStatus(http.StatusOK)

	ward.createOffer()

	assert.Len(t, ward.listMessages(workingManager), 1)
	assert.Empty(t, ward.listMessages(ward.Manager))
}

func TestSwapProposalNotifiesOnlyTheColleague(t *testing.T) {
	ward := newFixture(t)

	ward.createSwap()

	expected := "Ada would like to swap: You would work Night on Mon 1 Feb instead of Morning on Tue 2 Feb."
	assert.Equal(t, []string{expected}, ward.listMessages(ward.Ben))
	assert.Empty(t, ward.listMessages(ward.Ada))
	assert.Empty(t, ward.listMessages(ward.Cai))
	assert.Empty(t, ward.listMessages(ward.Manager))
}

func TestAcceptanceTellsTheRequesterThatTheyStillHoldTheShift(t *testing.T) {
	ward := newFixture(t)

	ward.createAcceptedOffer()

	expected := "Ben can take your shift: Night on Mon 1 Feb is still yours until a manager approves the change."
	assert.Equal(t, []string{expected}, ward.listMessages(ward.Ada))
}

func TestAcceptedRequestAsksTheManagerForApproval(t *testing.T) {
	expectedBodiesByKind := map[string]string{
		"offer": "Ben would like to take Night on Mon 1 Feb from Ada.",
		"swap":  "Ada and Ben would like to swap Night on Mon 1 Feb for Morning on Tue 2 Feb.",
		"claim": "Cai would like to work the open Evening on Wed 3 Feb.",
	}
	for kind, createAcceptedRequest := range acceptedRequestCreatorsByKind {
		t.Run(kind, func(t *testing.T) {
			ward := newFixture(t)

			createAcceptedRequest(ward)

			assert.Equal(t, []string{"Shift request to approve: " + expectedBodiesByKind[kind]}, ward.listMessages(ward.Manager))
		})
	}
}

func TestOfferThatNobodyCanTakeSaysSoAndTellsTheManager(t *testing.T) {
	ward := newFixture(t)
	ward.RecordLeave(ward.Ben.MembershipID, monday, monday, model.LeaveStatusApproved)
	ward.RecordLeave(ward.Cai.MembershipID, monday, monday, model.LeaveStatusApproved)

	offer := ward.createOffer()

	assert.True(t, offer.IsNobodyFree)
	expected := "Ada needs cover: Night on Mon 1 Feb, 22:00–06:00. No colleague is free to take it."
	assert.Equal(t, []string{expected}, ward.listMessages(ward.Manager))
}

func TestBackingOutTellsTheOwnerAndAsksColleaguesAgain(t *testing.T) {
	ward := newFixture(t)

	ward.runAction(ward.Ben, "reopen", ward.createAcceptedOffer())

	expected := "Ben can no longer take your shift: Night on Mon 1 Feb is still yours. Your offer is open again."
	assert.Contains(t, ward.listMessages(ward.Ada), expected)
	assert.Len(t, ward.listMessages(ward.Cai), 2)
}

func TestClosingAnOfferRetractsItsUnreadMessages(t *testing.T) {
	closersByName := map[string]func(ward fixture, offer model.ShiftRequest){
		"withdrawn": func(ward fixture, offer model.ShiftRequest) { ward.runAction(ward.Ada, "withdraw", offer) },
		"lapsed": func(ward fixture, _ model.ShiftRequest) {
			ward.Ada.Delete(ward.Path("membership")).RequireStatus(http.StatusNoContent)
		},
	}
	for name, closeOffer := range closersByName {
		t.Run(name, func(t *testing.T) {
			ward := newFixture(t)
			expected := apitest.Decode[model.NotificationList](ward.Cai.Get("/me/notifications"), http.StatusOK)

			closeOffer(ward, ward.createOffer())

			assert.Equal(t, expected, apitest.Decode[model.NotificationList](ward.Cai.Get("/me/notifications"), http.StatusOK))
		})
	}
}

func TestWithdrawnRequestsAreNotEmailed(t *testing.T) {
	ward := newFixture(t)

	ward.runAction(ward.Ada, "withdraw", ward.createSwap())
	ward.runAction(ward.Ada, "withdraw", ward.createOffer())

	dueTitles, err := postgres.QueryColumn[string](t.Context(), ward.Server.Pool,
		`SELECT title FROM notifications WHERE kind = 'shift_request' AND email_due_at IS NOT NULL`)
	require.NoError(t, err)
	assert.Empty(t, dueTitles)
}

func TestDeclineNamesWhoDeclined(t *testing.T) {
	ward := newFixture(t)

	ward.runAction(ward.Manager, "decline", ward.createClaim(ward.Cai))

	expected := "Shift request declined: Your claim for Evening on Wed 3 Feb was declined by Manager. No shifts have changed."
	assert.Equal(t, []string{expected}, ward.listMessages(ward.Cai))
}

func TestWithdrawalNotifiesTheTaker(t *testing.T) {
	ward := newFixture(t)

	ward.runAction(ward.Ada, "withdraw", ward.createAcceptedOffer())

	expected := "Shift request withdrawn: Ada's offer of Night on Mon 1 Feb was withdrawn. No shifts have changed."
	assert.Contains(t, ward.listMessages(ward.Ben), expected)
}

func TestLapseByAPublishIsPartOfThePublishMessage(t *testing.T) {
	ward := newFixture(t)
	ward.createOffer()
	ward.Roster.Clear(ward.Ada.MembershipID, monday)
	earlierMessageCount := len(ward.Server.Pushes.ListMessages(ward.Ada.User.ID))

	ward.Roster.Publish()

	newMessages := ward.Server.Pushes.ListMessages(ward.Ada.User.ID)[earlierMessageCount:]
	require.Len(t, newMessages, 1)
	assert.Contains(t, newMessages[0].Body, "Your offer of Night on Mon 1 Feb has lapsed because the shift was taken off the roster.")
}

func TestRequestIsSavedWhenThePushFails(t *testing.T) {
	ward := newFixture(t)
	ward.Server.Pushes.SetFailing(ward.ID, true)

	offer := ward.createOffer()

	assert.Equal(t, model.ShiftRequestStatusOpen, ward.getStatus(offer))
}
