package shiftrequest_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"evenrota/dev/apitest"
	"evenrota/internal/model"
)

// setMondayDetails edits Ada's Night on Monday in the draft.
func (f fixture) setMondayDetails(details model.ShiftDetails) {
	f.Roster.SendChanges(model.AssignmentChange{
		MembershipID: f.Ada.MembershipID, Date: apitest.ParseDate(monday), ExpectedShiftTypeID: &f.Night, ShiftTypeID: &f.Night, Details: &details,
	}).RequireStatus(http.StatusOK)
}

func TestApprovalMovesAShiftWithItsDetails(t *testing.T) {
	for _, kind := range []string{"offer", "swap"} {
		t.Run(kind, func(t *testing.T) {
			ward := newFixture(t)
			expected := apitest.NewAssignment(ward.Ben.MembershipID, monday, ward.Night)
			expected.Details = &model.ShiftDetails{Start: new("23:00"), Note: "Side door"}
			ward.setMondayDetails(*expected.Details)
			ward.Roster.Publish()

			ward.runAction(ward.Manager, "approve", acceptedRequestCreatorsByKind[kind](ward))

			assert.Contains(t, ward.listPublishedAssignments(), expected)
			assert.Contains(t, ward.Roster.GetDetail().Assignments, expected)
		})
	}
}

func TestApprovalDoesNotDiscardUnpublishedDetails(t *testing.T) {
	ward := newFixture(t)
	offer := ward.createAcceptedOffer()
	ward.setMondayDetails(model.ShiftDetails{Note: "Side door"})

	ward.sendAction(ward.Manager, "approve", offer).RequireError(http.StatusConflict, model.ErrorCodeStaleAssignment)
}

func TestRequestStandsWithItsShiftsNewNote(t *testing.T) {
	ward := newFixture(t)
	offer := ward.createAcceptedOffer()
	ward.setMondayDetails(model.ShiftDetails{Note: "Side door"})
	ward.Roster.Publish()

	actual := ward.runAction(ward.Manager, "approve", offer)

	assert.Equal(t, &model.ShiftDetails{Note: "Side door"}, actual.Shift.Details)
}

func TestRequestLapsesWhenItsShiftsBreakChanges(t *testing.T) {
	ward := newFixture(t)
	offer := ward.createAcceptedOffer()
	ward.setMondayDetails(model.ShiftDetails{BreakMinutes: new(60)})

	ward.Roster.Publish()

	assert.Equal(t, new(model.LapseReasonShiftRetimed), ward.getRequest(offer).LapseReason)
}

func TestSwapOfTwoShiftsOfOneTypeAndDateExchangesTheirDetailsInTheDraft(t *testing.T) {
	ward := newFixture(t)
	expected := apitest.NewAssignment(ward.Ben.MembershipID, monday, ward.Night)
	expected.Details = &model.ShiftDetails{Start: new("23:00")}
	ward.setMondayDetails(*expected.Details)
	ward.Roster.Assign(ward.Ben.MembershipID, monday, ward.Night)
	ward.Roster.Publish()
	swap := ward.runAction(ward.Ben, "accept", ward.createRequest(ward.Ada, ward.buildSwap(ward.Ben.MembershipID, monday)))

	ward.runAction(ward.Manager, "approve", swap)

	assert.Contains(t, ward.Roster.GetDetail().Assignments, expected)
}
