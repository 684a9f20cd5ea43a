package roster_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"evenrota/dev/apitest"
	"evenrota/internal/model"
)

func TestEditFillsReplacesAndClearsCells(t *testing.T) {
	ward := apitest.NewWard(t)
	ward.Roster.Assign(ward.Ada.MembershipID, tuesday, ward.Morning)
	ward.Roster.Assign(ward.Ada.MembershipID, sunday, ward.Morning)

	ward.Roster.SendChanges(
		newChange(ward.Ben, monday, nil, &ward.Evening),
		newChange(ward.Ada, tuesday, &ward.Morning, &ward.Night),
		newChange(ward.Ada, sunday, &ward.Morning, nil),
	).RequireStatus(http.StatusOK)

	expected := []model.Assignment{
		apitest.NewAssignment(ward.Ben.MembershipID, monday, ward.Evening),
		apitest.NewAssignment(ward.Ada.MembershipID, tuesday, ward.Night),
	}
	actual := apitest.Decode[model.AssignmentList](ward.Manager.Get(ward.Roster.Path("assignments")), http.StatusOK)
	assert.Equal(t, expected, actual.Assignments)
}

func TestEditReturnsTheRevisionsBeforeAndAfterIt(t *testing.T) {
	ward := apitest.NewWard(t)
	ward.Roster.Assign(ward.Ada.MembershipID, monday, ward.Morning)

	actual := apitest.Decode[model.EditResult](ward.Roster.SendChanges(newChange(ward.Ben, monday, nil, &ward.Night)), http.StatusOK)

	assert.Equal(t, 1, actual.PreviousRevision)
	assert.Equal(t, 2, actual.Revision)
}

func TestEditThatIsWhollyInPlaceChangesNothing(t *testing.T) {
	ward := apitest.NewWard(t)
	changes := []model.AssignmentChange{newChange(ward.Ada, monday, nil, &ward.Morning), newChange(ward.Ben, monday, nil, &ward.Night)}
	ward.Roster.SendChanges(changes...).RequireStatus(http.StatusOK)

	actual := apitest.Decode[model.EditResult](ward.Roster.SendChanges(changes...), http.StatusOK)

	expectedState := model.RosterState{Revision: 1, Status: model.RosterStatusDraft}
	assert.Equal(t, expectedState, actual.RosterState)
	assert.Equal(t, 1, actual.PreviousRevision)
}

func TestSecondManagerFillingTheSameCellGetsDoubleBooking(t *testing.T) {
	ward := apitest.NewWard(t)
	ward.Roster.Assign(ward.Ada.MembershipID, monday, ward.Morning)
	edit := model.RosterEdit{Changes: []model.AssignmentChange{newChange(ward.Ada, monday, nil, &ward.Evening)}}

	response := ward.AddManager("Deputy").Patch(ward.Roster.Path("assignments"), edit)

	actual := response.RequireError(http.StatusConflict, model.ErrorCodeDoubleBooking)
	assert.Equal(t, []model.ConflictingCell{newConflictingCell(ward.Ada, monday)}, actual.Cells)
	assert.Equal(t, ward.Morning, ward.Roster.GetDetail().Assignments[0].ShiftTypeID)
}

func TestCellThatHoldsAnotherShiftIsStale(t *testing.T) {
	ward := apitest.NewWard(t)
	ward.Roster.Assign(ward.Ada.MembershipID, monday, ward.Morning)

	response := ward.Roster.SendChanges(newChange(ward.Ada, monday, &ward.Evening, nil))

	response.RequireError(http.StatusConflict, model.ErrorCodeStaleAssignment)
}

func TestCellThatWasClearedIsStale(t *testing.T) {
	ward := apitest.NewWard(t)

	response := ward.Roster.SendChanges(newChange(ward.Ada, monday, &ward.Morning, &ward.Night))

	response.RequireError(http.StatusConflict, model.ErrorCodeStaleAssignment)
}

func TestRefusedEditChangesNothing(t *testing.T) {
	ward := apitest.NewWard(t)
	ward.RecordLeave(ward.Ada.MembershipID, wednesday, wednesday, model.LeaveStatusApproved)
	expected := ward.Roster.GetDetail()

	response := ward.Roster.SendChanges(newChange(ward.Ben, wednesday, nil, &ward.Night), newChange(ward.Ada, wednesday, nil, &ward.Morning))

	response.RequireError(http.StatusConflict, model.ErrorCodeLeaveConflict)
	assert.Equal(t, expected, ward.Roster.GetDetail())
}

func TestErrorListsEveryCellWithTheFirstConflictsCode(t *testing.T) {
	ward := apitest.NewWard(t)
	ward.RecordLeave(ward.Ada.MembershipID, monday, sunday, model.LeaveStatusApproved)

	response := ward.Roster.SendChanges(
		newChange(ward.Ada, monday, nil, &ward.Morning),
		newChange(ward.Ben, monday, &ward.Morning, &ward.Night),
		newChange(ward.Ada, tuesday, nil, &ward.Morning),
	)

	actual := response.RequireError(http.StatusConflict, model.ErrorCodeLeaveConflict)
	assert.Equal(t, []model.ConflictingCell{newConflictingCell(ward.Ada, monday), newConflictingCell(ward.Ada, tuesday)}, actual.Cells)
}

func TestCellDuringLeaveCanBeCleared(t *testing.T) {
	ward := apitest.NewWard(t)
	ward.Roster.Assign(ward.Ada.MembershipID, monday, ward.Morning)
	ward.RecordLeave(ward.Ada.MembershipID, monday, monday, model.LeaveStatusApproved)

	ward.Roster.Clear(ward.Ada.MembershipID, monday)

	assert.Empty(t, ward.Roster.GetDetail().Assignments)
}

func TestRemovedMemberCannotBeAssigned(t *testing.T) {
	ward := apitest.NewWard(t)
	ward.RemoveMember(ward.Ada.MembershipID)

	response := ward.Roster.SendChanges(newChange(ward.Ada, monday, nil, &ward.Morning))

	response.RequireError(http.StatusConflict, model.ErrorCodeInactiveMember)
}

func TestRemovedMembersPastCellCanBeCleared(t *testing.T) {
	ward := apitest.NewWard(t)
	ward.Roster.Assign(ward.Ada.MembershipID, monday, ward.Morning)
	ward.SetTime("2027-02-03T09:00:00Z")
	ward.RemoveMember(ward.Ada.MembershipID)

	actual := ward.Roster.Clear(ward.Ada.MembershipID, monday)

	assert.Equal(t, 2, actual.Revision)
	assert.Empty(t, ward.Roster.GetDetail().Assignments)
}

func TestUndoPutsAnArchivedShiftTypeBack(t *testing.T) {
	ward := apitest.NewWard(t)
	ward.Roster.Assign(ward.Ada.MembershipID, monday, ward.Night)
	ward.Roster.Publish()
	archiveShiftType(ward, ward.Night)
	ward.Roster.Clear(ward.Ada.MembershipID, monday)

	response := ward.Roster.SendEdit(model.RosterEdit{
		Changes: []model.AssignmentChange{newChange(ward.Ada, monday, nil, &ward.Night)}, AllowArchivedShiftTypes: new(true),
	})

	assert.Equal(t, model.RosterStatusPublished, apitest.Decode[model.EditResult](response, http.StatusOK).Status)
}

func TestArchivedShiftTypeCannotBeAssigned(t *testing.T) {
	ward := apitest.NewWard(t)
	archiveShiftType(ward, ward.Night)

	response := ward.Roster.SendChanges(newChange(ward.Ada, monday, nil, &ward.Night))

	response.RequireError(http.StatusConflict, model.ErrorCodeArchivedShiftType)
}

func TestEditCanLeaveAnEmptyCellEmpty(t *testing.T) {
	ward := apitest.NewWard(t)

	ward.Roster.SendChanges(newChange(ward.Ada, monday, nil, nil), newChange(ward.Ben, monday, nil, &ward.Night)).RequireStatus(http.StatusOK)

	assert.Len(t, ward.Roster.GetDetail().Assignments, 1)
}

func TestEditRefusesARepeatedCell(t *testing.T) {
	ward := apitest.NewWard(t)
	change := newChange(ward.Ada, monday, nil, &ward.Morning)

	ward.Roster.SendChanges(change, change).RequireFieldError("changes[1].date", "unique")
}

func TestEditRefusesADateOutsideTheRoster(t *testing.T) {
	ward := apitest.NewWard(t)
	for _, date := range []string{"2027-01-31", "2027-02-08"} {
		ward.Roster.SendChanges(newChange(ward.Ada, date, nil, &ward.Morning)).RequireFieldError("changes[0].date", "within_roster")
	}
}

func TestEditRefusesIDsOfAnotherTeam(t *testing.T) {
	ward := apitest.NewWard(t)
	otherTeam := ward.Server.CreateTeam()
	otherShiftTypeID := otherTeam.AddShiftType(apitest.Morning).ID

	for field, change := range map[string]model.AssignmentChange{
		"changes[0].membershipId":        newChange(otherTeam.Manager, monday, nil, &ward.Morning),
		"changes[0].shiftTypeId":         newChange(ward.Ada, monday, nil, &otherShiftTypeID),
		"changes[0].expectedShiftTypeId": newChange(ward.Ada, monday, &otherShiftTypeID, nil),
	} {
		ward.Roster.SendChanges(change).RequireFieldError(field, "unknown_id")
	}
}

func TestSimultaneousEditsOnDifferentCellsAreAllStored(t *testing.T) {
	ward := apitest.NewWard(t)

	countsByStatus := apitest.SendConcurrently(7, func(index int) *apitest.Response {
		return ward.Roster.SendChanges(newChange(ward.Ada, apitest.ParseDate(monday).AddDays(index).String(), nil, &ward.Morning))
	})

	actual := ward.Roster.GetDetail()
	assert.Equal(t, map[int]int{http.StatusOK: 7}, countsByStatus)
	assert.Len(t, actual.Assignments, 7)
	assert.Equal(t, 7, actual.Revision)
}

func TestOneEditFillsTheLargestRoster(t *testing.T) {
	server := apitest.NewServer(t)
	team := server.CreateTeam()
	morningID := team.AddShiftType(apitest.Morning).ID
	displayNames := make([]string, 199)
	for index := range displayNames {
		displayNames[index] = fmt.Sprint("Member ", index)
	}
	var changes []model.AssignmentChange
	for _, membershipID := range append(team.AddMembersByName(displayNames...), team.Manager.MembershipID) {
		for dayIndex := range 28 {
			date := apitest.ParseDate(monday).AddDays(dayIndex)
			changes = append(changes, model.AssignmentChange{MembershipID: membershipID, Date: date, ShiftTypeID: &morningID})
		}
	}

	team.AddRoster(monday, 4).SendChanges(changes...).RequireStatus(http.StatusOK)

	assert.Equal(t, 5600, server.CountRows("assignments"))
}
