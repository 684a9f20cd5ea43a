package shiftrequest_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"evenrota/dev/apitest"
	"evenrota/internal/model"
)

var mondayNightStart = apitest.ParseTime("2027-02-01T22:00:00Z")

// swapEdits change, each in its own way, what the swap of Ada's Monday for Ben's Tuesday was about.
var swapEdits = []struct {
	name            string
	editDraft       func(ward fixture)
	expectedReason  model.LapseReason
	expectedMember  string
	expectedHolders []string
}{
	{"shift reassigned", fixture.reassignMondayToCai, model.LapseReasonShiftReassigned, "Cai", []string{"Cai", "Ben"}},
	{
		"requester's shift cleared", func(ward fixture) { ward.Roster.Clear(ward.Ada.MembershipID, monday) },
		model.LapseReasonShiftRemoved, "", []string{"", "Ben"},
	},
	{
		"colleague's shift replaced", func(ward fixture) { ward.Roster.Assign(ward.Ben.MembershipID, tuesday, ward.Evening) },
		model.LapseReasonShiftRemoved, "", []string{"Ada", ""},
	},
	{
		"colleague's day off filled", func(ward fixture) { ward.Roster.Assign(ward.Ben.MembershipID, monday, ward.Morning) },
		model.LapseReasonMemberDoubleBooked, "Ben", []string{"Ada", "Ben"},
	},
	{
		"shift retimed", func(ward fixture) { ward.updateShiftType(ward.Night, model.ShiftTypeUpdate{End: new("08:00")}) },
		model.LapseReasonShiftRetimed, "", []string{"Ada", "Ben"},
	},
	{
		"time zone changed", func(ward fixture) {
			ward.Manager.Patch(ward.Path(), model.TeamUpdate{TimeZone: new("Europe/Paris")}).RequireStatus(http.StatusOK)
		},
		model.LapseReasonShiftRetimed, "", []string{"Ada", "Ben"},
	},
}

func TestPublishCompletesARequestThatTheManagerEnteredInTheGrid(t *testing.T) {
	ward := newFixture(t)
	claim := ward.createClaim(ward.Cai)
	ward.Roster.Assign(ward.Cai.MembershipID, wednesday, ward.Evening)

	ward.Roster.Publish()

	assert.Equal(t, model.ShiftRequestStatusCompleted, ward.getStatus(claim))
}

func TestChangeLapsesARequestOnlyOnceItIsPublished(t *testing.T) {
	for _, testCase := range swapEdits {
		t.Run(testCase.name, func(t *testing.T) {
			ward := newFixture(t)
			swap := ward.createSwap()
			testCase.editDraft(ward)
			require.Equal(t, []model.ShiftRequest{swap}, ward.listRequests(ward.Ada))

			ward.Roster.Publish()

			actual := ward.getRequest(swap)
			assert.Equal(t, model.ShiftRequestStatusLapsed, actual.Status)
			assert.Equal(t, &testCase.expectedReason, actual.LapseReason)
			assert.Equal(t, testCase.expectedMember, getName(actual.LapseMember))
			assert.Equal(t, testCase.expectedHolders, []string{getName(actual.Holder), getName(actual.SwapHolder)})
		})
	}
}

func TestLapsingListsOnlyTheRequestsThatTheDraftWouldLapse(t *testing.T) {
	ward := newFixture(t)
	offer := ward.createOffer()
	ward.createClaim(ward.Ben)
	ward.reassignMondayToCai()

	actual := apitest.Decode[model.ShiftRequestList](ward.Manager.Get(apitest.JoinPath("rosters", offer.RosterID, "lapsing-shift-requests")), http.StatusOK).ShiftRequests

	require.Len(t, actual, 1)
	assert.Equal(t, offer.ID, actual[0].ID)
	assert.Equal(t, "Cai", getName(actual[0].LapseMember))
	assert.Equal(t, offer, ward.getRequest(offer))
}

func TestRequestStandsUnderItsShiftsNewName(t *testing.T) {
	ward := newFixture(t)
	expected := ward.createAcceptedSwap()
	expected.Shift.Name = "Waking night"
	ward.updateShiftType(ward.Night, model.ShiftTypeUpdate{Name: new("Waking night")})

	ward.Roster.Publish()

	assert.Equal(t, expected, ward.getRequest(expected))
}

func TestOpenShiftAndItsClaimsEndWhenSetupNoLongerNeedsIt(t *testing.T) {
	setupEditsByName := map[string]func(ward fixture){
		"shift type deleted": func(ward fixture) { ward.deleteShiftType(ward.Evening) },
		"nobody needed": func(ward fixture) {
			ward.updateShiftType(ward.Evening, model.ShiftTypeUpdate{RequiredCounts: make([]int, 7)})
		},
		"nobody needed, saved with other shift types": func(ward fixture) {
			changes := []model.RequiredCountsChange{{ShiftTypeID: ward.Evening, RequiredCounts: make([]int, 7), SkillMinimums: []model.SkillMinimum{}}}
			ward.Manager.Patch(ward.Path("required-counts"), model.RequiredCountsUpdate{Changes: changes}).RequireStatus(http.StatusNoContent)
		},
	}
	for name, editSetup := range setupEditsByName {
		t.Run(name, func(t *testing.T) {
			ward := newFixture(t)
			claim := ward.createClaim(ward.Ben)

			editSetup(ward)

			assert.Equal(t, new(model.LapseReasonShiftNotNeeded), ward.getRequest(claim).LapseReason)
			ward.sendCreation(ward.Cai, ward.buildClaim(wednesday)).RequireError(http.StatusConflict, model.ErrorCodeShiftUnavailable)
		})
	}
}

func TestPublishOfAnUnrelatedChangeKeepsRequestsPending(t *testing.T) {
	ward := newFixture(t)
	expected := []model.ShiftRequest{ward.createSwap(), ward.createClaim(ward.Cai)}
	ward.Roster.Assign(ward.Ada.MembershipID, "2027-02-05", ward.Morning)

	ward.Roster.Publish()

	assert.ElementsMatch(t, expected, ward.listRequests(ward.Manager))
}

func TestOfferWithoutATakerLapsesWhenItsShiftIsRemoved(t *testing.T) {
	ward := newFixture(t)
	offer := ward.createOffer()
	ward.Roster.Clear(ward.Ada.MembershipID, monday)

	ward.Roster.Publish()

	assert.Equal(t, model.ShiftRequestStatusLapsed, ward.getStatus(offer))
}

func TestApprovingAClaimTellsTheOtherClaimantWhoGotTheShift(t *testing.T) {
	ward := newFixture(t)
	unapprovedClaim := ward.createClaim(ward.Ben)

	ward.runAction(ward.Manager, "approve", ward.createClaim(ward.Cai))

	assert.Equal(t, model.ShiftRequestStatusLapsed, ward.getStatus(unapprovedClaim))
	assert.Contains(t, ward.getLastMessageBody(ward.Ben), "Your claim for Evening on Wed 3 Feb has lapsed because the shift went to Cai.")
}

func TestRequestLapsesAtTheStartOfItsShift(t *testing.T) {
	ward := newFixture(t)
	offer := ward.createAcceptedOffer()
	ward.Server.Clock.Set(mondayNightStart.Add(-time.Second))
	require.Equal(t, model.ShiftRequestStatusAccepted, ward.getStatus(offer))

	ward.Server.Clock.Set(mondayNightStart)

	assert.Equal(t, model.ShiftRequestStatusLapsed, ward.getStatus(offer))
	ward.sendAction(ward.Manager, "approve", offer).RequireError(http.StatusConflict, model.ErrorCodeShiftRequestClosed)
}

func TestSwapLapsesWhenTheColleaguesEarlierShiftStarts(t *testing.T) {
	ward := newFixture(t)
	creation := ward.buildSwap(ward.Ada.MembershipID, monday)
	creation.Date, creation.ShiftTypeID = apitest.ParseDate(tuesday), ward.Morning
	swap := ward.createRequest(ward.Ben, creation)

	ward.Server.Clock.Set(mondayNightStart)

	assert.Equal(t, model.ShiftRequestStatusLapsed, ward.getStatus(swap))
}

func TestReplicasTellTheRequesterOnceThatAStartedRequestLapsed(t *testing.T) {
	ward := newFixture(t)
	ward.createOffer()
	ward.Server.Clock.Set(mondayNightStart)

	var group errgroup.Group
	for _, replica := range []*apitest.Server{ward.Server, ward.Server.StartReplica(), ward.Server} {
		group.Go(func() error { return replica.Services.ShiftRequests.LapseStartedRequests(t.Context()) })
	}
	require.NoError(t, group.Wait())

	expected := "Shift request lapsed: Your offer of Night on Mon 1 Feb has lapsed because the shift has started."
	assert.Equal(t, []string{expected}, ward.listMessages(ward.Ada))
}

func TestJobLeavesARequestWhoseShiftHasNotStarted(t *testing.T) {
	ward := newFixture(t)
	offer := ward.createOffer()
	ward.Server.Clock.Set(mondayNightStart.Add(-time.Second))

	require.NoError(t, ward.Server.Services.ShiftRequests.LapseStartedRequests(t.Context()))

	assert.Equal(t, model.ShiftRequestStatusOpen, ward.getStatus(offer))
}
