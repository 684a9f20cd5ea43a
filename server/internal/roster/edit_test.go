package roster_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evenrota/dev/apitest"
	"evenrota/internal/model"
)

// newSickCall records Ada as sick on Monday, and gives her Night to replacement.
func newSickCall(ward *apitest.Ward, replacement *apitest.Member) model.RosterEdit {
	date := apitest.ParseDate(monday)
	return model.RosterEdit{
		Changes:    []model.AssignmentChange{newChange(ward.Ada, monday, &ward.Night, nil), newChange(replacement, monday, nil, &ward.Night)},
		AddedLeave: &model.SickLeave{ID: uuid.New(), MembershipID: ward.Ada.MembershipID, StartDate: date, EndDate: date},
	}
}

// newWardAfterSickCall returns a ward in which Ben has taken Ada's Night, and the edit that did it.
func newWardAfterSickCall(t *testing.T) (*apitest.Ward, model.RosterEdit) {
	t.Helper()
	ward := apitest.NewWard(t)
	ward.Roster.Assign(ward.Ada.MembershipID, monday, ward.Night)
	edit := newSickCall(ward, ward.Ben)
	ward.Roster.SendEdit(edit).RequireStatus(http.StatusOK)
	return ward, edit
}

func newSickCallUndo(ward *apitest.Ward, sickCall model.RosterEdit) model.RosterEdit {
	return model.RosterEdit{
		Changes:      []model.AssignmentChange{newChange(ward.Ada, monday, nil, &ward.Night), newChange(ward.Ben, monday, &ward.Night, nil)},
		RemovedLeave: sickCall.AddedLeave,
	}
}

func listTeamLeave(ward *apitest.Ward) []model.Leave {
	return apitest.Decode[model.LeaveList](ward.Manager.Get(ward.Path("leave")), http.StatusOK).Leave
}

func TestSickCallMovesTheShiftAndRecordsApprovedSickLeave(t *testing.T) {
	ward, _ := newWardAfterSickCall(t)

	actual := listTeamLeave(ward)

	require.Len(t, actual, 1)
	assert.Equal(t, model.LeaveTypeSick, actual[0].Type)
	assert.Equal(t, model.LeaveStatusApproved, actual[0].Status)
	assert.Equal(t, []model.Assignment{apitest.NewAssignment(ward.Ben.MembershipID, monday, ward.Night)}, ward.Roster.GetDetail().Assignments)
}

func TestSickCallTellsTheMemberAboutTheLeave(t *testing.T) {
	ward, _ := newWardAfterSickCall(t)

	actual := apitest.Decode[model.NotificationList](ward.Ada.Get("/me/notifications"), http.StatusOK).Notifications

	require.Len(t, actual, 1)
	assert.Equal(t, "Leave approved", actual[0].Title)
}

func TestSecondSickCallForOneShiftIsRefusedWhole(t *testing.T) {
	ward, _ := newWardAfterSickCall(t)
	expected := ward.Roster.GetDetail()

	response := ward.Roster.SendEdit(newSickCall(ward, ward.Manager))

	response.RequireError(http.StatusConflict, model.ErrorCodeStaleAssignment)
	assert.Equal(t, expected, ward.Roster.GetDetail())
	assert.Len(t, listTeamLeave(ward), 1)
}

func TestRepeatedSickCallChangesNothing(t *testing.T) {
	ward, edit := newWardAfterSickCall(t)

	actual := apitest.Decode[model.EditResult](ward.Roster.SendEdit(edit), http.StatusOK)

	assert.Equal(t, actual.PreviousRevision, actual.Revision)
	assert.Len(t, listTeamLeave(ward), 1)
}

func TestSickLeaveThatIsAlreadyRecordedRollsBackTheCells(t *testing.T) {
	ward := apitest.NewWard(t)
	ward.Roster.Assign(ward.Ada.MembershipID, monday, ward.Night)
	ward.Roster.SendEdit(model.RosterEdit{AddedLeave: newSickCall(ward, ward.Ben).AddedLeave}).RequireStatus(http.StatusOK)
	expected := ward.Roster.GetDetail()

	response := ward.Roster.SendEdit(newSickCall(ward, ward.Ben))

	response.RequireError(http.StatusConflict, model.ErrorCodeStaleSickLeave)
	assert.Equal(t, expected, ward.Roster.GetDetail())
}

func TestSickLeaveForAnotherTeamsMemberIsRefused(t *testing.T) {
	ward := apitest.NewWard(t)
	leave := newSickCall(ward, ward.Ben).AddedLeave
	leave.MembershipID = ward.Server.CreateTeam().Manager.MembershipID

	response := ward.Roster.SendEdit(model.RosterEdit{AddedLeave: leave})

	response.RequireFieldError("membershipId", "unknown_id")
}

func TestUndoOfASickCallRemovesTheLeaveThatWouldBlockIt(t *testing.T) {
	ward, edit := newWardAfterSickCall(t)

	ward.Roster.SendEdit(newSickCallUndo(ward, edit)).RequireStatus(http.StatusOK)

	assert.Empty(t, listTeamLeave(ward))
	assert.Equal(t, []model.Assignment{apitest.NewAssignment(ward.Ada.MembershipID, monday, ward.Night)}, ward.Roster.GetDetail().Assignments)
}

func TestRefusedUndoKeepsTheSickLeave(t *testing.T) {
	ward, edit := newWardAfterSickCall(t)
	ward.Roster.Assign(ward.Ben.MembershipID, monday, ward.Morning)

	response := ward.Roster.SendEdit(newSickCallUndo(ward, edit))

	response.RequireError(http.StatusConflict, model.ErrorCodeStaleAssignment)
	assert.Len(t, listTeamLeave(ward), 1)
}

func TestUndoIsRefusedOnceTheSickLeaveIsExtended(t *testing.T) {
	ward, edit := newWardAfterSickCall(t)
	ward.Server.Exec(`UPDATE leave_entries SET end_date = end_date + 1`)

	response := ward.Roster.SendEdit(newSickCallUndo(ward, edit))

	response.RequireError(http.StatusConflict, model.ErrorCodeStaleSickLeave)
}

func TestStaleNoteRollsBackTheCellsOfItsEdit(t *testing.T) {
	ward := apitest.NewWard(t)
	ward.Roster.SetDayNote(monday, "Inspection")

	response := ward.Roster.SendEdit(model.RosterEdit{
		Changes:     []model.AssignmentChange{newChange(ward.Ada, monday, nil, &ward.Night)},
		NoteChanges: []model.NoteChange{{Date: apitest.ParseDate(monday), Text: "Fire drill"}},
	})

	response.RequireError(http.StatusConflict, model.ErrorCodeStaleDayNote)
	assert.Empty(t, ward.Roster.GetDetail().Assignments)
}

func TestEditThatExpectsAnEarlierVersionIsRefused(t *testing.T) {
	ward := apitest.NewWard(t)
	ward.Roster.AddManagerShift().Publish()
	ward.Roster.Assign(ward.Ada.MembershipID, monday, ward.Night)
	ward.Roster.Publish()

	response := ward.Roster.SendEdit(model.RosterEdit{
		Changes: []model.AssignmentChange{newChange(ward.Ada, monday, &ward.Night, nil)}, ExpectedVersion: new(1),
	})

	response.RequireError(http.StatusConflict, model.ErrorCodeOutdatedPublication)
}

func TestEditCountsEveryoneOnTheShiftsThatItAssigns(t *testing.T) {
	ward := apitest.NewWard(t)
	ward.Roster.Assign(ward.Ada.MembershipID, monday, ward.Night)
	ward.Roster.Assign(ward.Ada.MembershipID, tuesday, ward.Night)

	actual := apitest.Decode[model.EditResult](ward.Roster.SendChanges(newChange(ward.Ben, monday, nil, &ward.Night)), http.StatusOK)

	assert.Equal(t, []model.ShiftCount{{Date: apitest.ParseDate(monday), ShiftTypeID: ward.Night, AssignedCount: 2}}, actual.ShiftCounts)
}

func TestEmptyEditIsRefused(t *testing.T) {
	ward := apitest.NewWard(t)

	ward.Roster.SendEdit(model.RosterEdit{}).RequireFieldError("changes", "required_if")
}
