package apitest

import (
	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"

	"evenrota/internal/model"
)

// SetDetails replaces the details of the shift in a filled cell.
func (r *Roster) SetDetails(membershipID uuid.UUID, date string, details *model.ShiftDetails) model.RosterState {
	r.team.server.t.Helper()
	change := model.AssignmentChange{MembershipID: membershipID, Date: ParseDate(date), Details: details}
	for _, assignment := range r.GetDetail().Assignments {
		if assignment.MembershipID == membershipID && assignment.Date == change.Date {
			change.ShiftTypeID = &assignment.ShiftTypeID
		}
	}
	return r.setCell(change)
}

// NewSplitDetails builds the details of a shift with an unpaid gap.
func NewSplitDetails(breakStart string, breakMinutes int) *model.ShiftDetails {
	return &model.ShiftDetails{BreakStart: nullable.NewNullableWithValue(breakStart), BreakMinutes: &breakMinutes}
}
