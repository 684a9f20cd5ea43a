package shiftrequest_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"evenrota/dev/apitest"
	"evenrota/internal/model"
)

func TestSwapStartsOpenWithBothPublishedShifts(t *testing.T) {
	ward := newFixture(t)

	actual := ward.createSwap()

	expected := model.ShiftRequest{
		ID: actual.ID, TeamID: ward.ID, RosterID: ward.Roster.ID,
		Kind: model.ShiftRequestKindSwap, Status: model.ShiftRequestStatusOpen,
		Requester: model.SnapshotMember{ID: ward.Ada.MembershipID, DisplayName: "Ada"},
		Date:      apitest.ParseDate(monday),
		Shift:     model.ShiftSummary{ShiftTypeID: ward.Night, Name: "Night", Start: "22:00", End: "06:00"},
		Colleague: &model.SnapshotMember{ID: ward.Ben.MembershipID, DisplayName: "Ben"},
		SwapDate:  new(apitest.ParseDate(tuesday)),
		SwapShift: &model.ShiftSummary{ShiftTypeID: ward.Morning, Name: "Morning", Start: "07:00", End: "15:00"},
		Changes:   []model.AssignmentChange{},
		CreatedAt: apitest.StartTime, UpdatedAt: apitest.StartTime,
	}
	expected.Holder, expected.SwapHolder = &expected.Requester, expected.Colleague
	assert.Equal(t, expected, actual)
	assert.Equal(t, []model.ShiftRequest{expected}, ward.listRequests(ward.Ben))
}

func TestClaimStartsAcceptedWithItsBatch(t *testing.T) {
	ward := newFixture(t)

	claim := ward.createClaim(ward.Cai)

	expectedChange := model.AssignmentChange{MembershipID: ward.Cai.MembershipID, Date: apitest.ParseDate(wednesday), ShiftTypeID: &ward.Evening}
	assert.Equal(t, model.ShiftRequestStatusAccepted, claim.Status)
	assert.Equal(t, []model.AssignmentChange{expectedChange}, claim.Changes)
}

func TestOfferIgnoresTheFieldsOfASwap(t *testing.T) {
	ward := newFixture(t)
	creation := ward.buildSwap(ward.Ben.MembershipID, tuesday)
	creation.Kind = model.ShiftRequestKindOffer

	offer := ward.createRequest(ward.Ada, creation)

	assert.Nil(t, offer.Colleague)
	assert.Nil(t, offer.SwapDate)
}

func TestPublishedShiftCanBeOfferedAfterTheDraftClearsIt(t *testing.T) {
	ward := newFixture(t)
	ward.Roster.Clear(ward.Ada.MembershipID, monday)

	ward.sendCreation(ward.Ada, ward.buildOffer()).RequireStatus(http.StatusCreated)
}

func TestRequestForAShiftThatIsNotPublishedIsRefused(t *testing.T) {
	ward := newFixture(t)
	ward.Roster.Assign(ward.Ada.MembershipID, wednesday, ward.Night)
	nextRoster := ward.AddRoster("2027-02-08", 1)
	nextRoster.Assign(ward.Ben.MembershipID, "2027-02-08", ward.Morning)
	nextRoster.Publish()
	creationsByName := map[string]model.ShiftRequestCreation{
		"shift only in the draft":        buildCreation(model.ShiftRequestKindOffer, wednesday, ward.Night),
		"colleague's shift":              buildCreation(model.ShiftRequestKindOffer, tuesday, ward.Morning),
		"other shift type":               buildCreation(model.ShiftRequestKindOffer, monday, ward.Morning),
		"date without a roster":          ward.buildClaim("2027-02-17"),
		"claim without a gap":            ward.buildClaim("2027-02-04"),
		"swap for a colleague's day off": ward.buildSwap(ward.Ben.MembershipID, wednesday),
		"swap across rosters":            ward.buildSwap(ward.Ben.MembershipID, "2027-02-08"),
	}

	for name, creation := range creationsByName {
		t.Log(name)
		ward.sendCreation(ward.Ada, creation).RequireError(http.StatusConflict, model.ErrorCodeShiftUnavailable)
	}
}

func TestShiftCannotBeOfferedOnceItStarts(t *testing.T) {
	ward := newFixture(t)
	ward.Server.Clock.Set(apitest.ParseTime("2027-02-01T22:00:00Z"))

	ward.sendCreation(ward.Ada, ward.buildOffer()).RequireError(http.StatusConflict, model.ErrorCodeShiftUnavailable)
}

func TestClaimOnAWorkingDayIsADoubleBooking(t *testing.T) {
	ward := newFixture(t)

	ward.sendCreation(ward.Ben, ward.buildClaim(tuesday)).RequireError(http.StatusConflict, model.ErrorCodeDoubleBooking)
}

func TestSwapNamesTheColleagueWhomItWouldDoubleBook(t *testing.T) {
	ward := newFixture(t)
	ward.Roster.Assign(ward.Ben.MembershipID, monday, ward.Morning)
	ward.Roster.Publish()

	actual := ward.sendCreation(ward.Ada, ward.buildSwap(ward.Ben.MembershipID, tuesday)).
		RequireError(http.StatusConflict, model.ErrorCodeDoubleBooking)

	expectedCell := model.ConflictingCell{MembershipID: ward.Ben.MembershipID, DisplayName: "Ben", Date: apitest.ParseDate(monday)}
	assert.Equal(t, []model.ConflictingCell{expectedCell}, actual.Cells)
}

func TestSwapOfTheSameShiftOnTheSameDayIsRefused(t *testing.T) {
	ward := newFixture(t)
	ward.Roster.Assign(ward.Ben.MembershipID, monday, ward.Night)
	ward.Roster.Publish()

	ward.sendCreation(ward.Ada, ward.buildSwap(ward.Ben.MembershipID, monday)).RequireFieldError("swapDate", "different")
}

func TestSwapWithOneselfIsRefused(t *testing.T) {
	ward := newFixture(t)

	ward.sendCreation(ward.Ada, ward.buildSwap(ward.Ada.MembershipID, monday)).RequireFieldError("colleagueId", "unknown_id")
}

func TestSwapWithAMemberOfAnotherTeamIsRefused(t *testing.T) {
	ward := newFixture(t)
	strangerID := ward.Server.CreateTeam().Manager.MembershipID

	ward.sendCreation(ward.Ada, ward.buildSwap(strangerID, tuesday)).RequireFieldError("colleagueId", "unknown_id")
}

func TestSwapNeedsAColleagueWithAnAccount(t *testing.T) {
	ward := newFixture(t)
	nameOnlyID := ward.AddMembersByName("Dee")[0]
	ward.Roster.Assign(nameOnlyID, tuesday, ward.Morning)
	ward.Roster.Publish()

	ward.sendCreation(ward.Ada, ward.buildSwap(nameOnlyID, tuesday)).RequireError(http.StatusConflict, model.ErrorCodeAccountRequired)
}

func TestSwapNeedsAColleagueAndADate(t *testing.T) {
	ward := newFixture(t)

	actual := ward.sendCreation(ward.Ada, buildCreation(model.ShiftRequestKindSwap, monday, ward.Night)).
		RequireError(http.StatusUnprocessableEntity, model.ErrorCodeValidationFailed)

	assert.Contains(t, actual.Message, "colleagueId")
	assert.Contains(t, actual.Message, "swapDate")
}

func TestClaimDuringTheCallersLeaveIsRefused(t *testing.T) {
	ward := newFixture(t)
	ward.RecordLeave(ward.Cai.MembershipID, wednesday, wednesday, model.LeaveStatusApproved)

	ward.sendCreation(ward.Cai, ward.buildClaim(wednesday)).RequireError(http.StatusConflict, model.ErrorCodeLeaveConflict)
}

func TestSwapProposalDoesNotRevealTheColleaguesLeave(t *testing.T) {
	ward := newFixture(t)
	ward.RecordLeave(ward.Ben.MembershipID, monday, monday, model.LeaveStatusApproved)

	ward.sendCreation(ward.Ada, ward.buildSwap(ward.Ben.MembershipID, tuesday)).RequireStatus(http.StatusCreated)
}

func TestShiftHasOnePendingRequestFromItsOwner(t *testing.T) {
	ward := newFixture(t)
	ward.createSwap()

	ward.sendCreation(ward.Ada, ward.buildOffer()).RequireError(http.StatusConflict, model.ErrorCodeDuplicateShiftRequest)
}

func TestShiftCanBeOfferedAgainAfterAWithdrawal(t *testing.T) {
	ward := newFixture(t)
	ward.runAction(ward.Ada, "withdraw", ward.createOffer())

	ward.sendCreation(ward.Ada, ward.buildOffer()).RequireStatus(http.StatusCreated)
}

func TestUnansweredSwapDoesNotStopTheColleaguesOwnOffer(t *testing.T) {
	ward := newFixture(t)
	ward.createSwap()

	ward.sendCreation(ward.Ben, buildCreation(model.ShiftRequestKindOffer, tuesday, ward.Morning)).RequireStatus(http.StatusCreated)
}

func TestRepeatedCreationReturnsTheSameRequestWithoutANewMessage(t *testing.T) {
	ward := newFixture(t)
	creation := ward.buildOffer()
	expected := ward.createRequest(ward.Ada, creation)

	actual := ward.createRequest(ward.Ada, creation)

	assert.Equal(t, expected, actual)
	assert.Len(t, ward.listMessages(ward.Ben), 1)
}

func TestCreationDoesNotReturnAColleaguesRequestByID(t *testing.T) {
	ward := newFixture(t)
	creation := ward.buildClaim(wednesday)
	ward.createRequest(ward.Cai, creation)

	ward.sendCreation(ward.Ben, creation).RequireError(http.StatusConflict, model.ErrorCodeIDConflict)
}
