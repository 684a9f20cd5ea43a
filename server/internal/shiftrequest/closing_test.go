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

// swapEditsByName change, each in its own way, what the swap of Ada's Monday for Ben's Tuesday was about.
var swapEditsByName = map[string]func(ward fixture){
	"requester's shift cleared":  func(ward fixture) { ward.Roster.Clear(ward.Ada.MembershipID, monday) },
	"colleague's shift replaced": func(ward fixture) { ward.Roster.Assign(ward.Ben.MembershipID, tuesday, ward.Evening) },
	"colleague's day off filled": func(ward fixture) { ward.Roster.Assign(ward.Ben.MembershipID, monday, ward.Morning) },
	"shift retimed": func(ward fixture) {
		ward.Manager.Patch(ward.Path("shift-types", ward.Night), model.ShiftTypeUpdate{End: new("08:00")}).RequireStatus(http.StatusOK)
	},
	"time zone changed": func(ward fixture) {
		ward.Manager.Patch(ward.Path(), model.TeamUpdate{TimeZone: new("Europe/Paris")}).RequireStatus(http.StatusOK)
	},
}

func TestPublishCompletesAnApprovedRequest(t *testing.T) {
	for kind, createAcceptedRequest := range acceptedRequestCreatorsByKind {
		t.Run(kind, func(t *testing.T) {
			ward := newFixture(t)
			request := ward.runAction(ward.Manager, "approve", createAcceptedRequest(ward))

			ward.Roster.Publish()

			assert.Equal(t, model.ShiftRequestStatusCompleted, ward.getStatus(request))
		})
	}
}

func TestPublishCompletesARequestThatTheManagerEnteredInTheGrid(t *testing.T) {
	ward := newFixture(t)
	claim := ward.createClaim(ward.Cai)
	ward.Roster.Assign(ward.Cai.MembershipID, wednesday, ward.Evening)

	ward.Roster.Publish()

	assert.Equal(t, model.ShiftRequestStatusCompleted, ward.getStatus(claim))
}

func TestChangeLapsesARequestOnlyOnceItIsPublished(t *testing.T) {
	for name, editDraft := range swapEditsByName {
		t.Run(name, func(t *testing.T) {
			ward := newFixture(t)
			swap := ward.createSwap()
			editDraft(ward)
			require.Equal(t, []model.ShiftRequest{swap}, ward.listRequests(ward.Ada))

			ward.Roster.Publish()

			assert.Equal(t, model.ShiftRequestStatusLapsed, ward.getStatus(swap))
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

func TestClaimLapsesWhenAnotherClaimFillsItsSlot(t *testing.T) {
	ward := newFixture(t)
	unapprovedClaim := ward.createClaim(ward.Ben)
	ward.runAction(ward.Manager, "approve", ward.createClaim(ward.Cai))

	ward.Roster.Publish()

	assert.Equal(t, model.ShiftRequestStatusLapsed, ward.getStatus(unapprovedClaim))
}

func TestApprovedRequestLapsesWhenTheNextVersionOmitsIt(t *testing.T) {
	ward := newFixture(t)
	offer := ward.createApprovedOffer()
	ward.undoApprovedOffer()
	ward.Roster.SetDayNote(monday, "Fire drill")

	ward.Roster.Publish()

	assert.Equal(t, model.ShiftRequestStatusLapsed, ward.getStatus(offer))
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
