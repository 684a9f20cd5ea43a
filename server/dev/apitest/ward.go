package apitest

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"evenrota/internal/model"
)

// Ward is the usual start of a test about rosters: a Pro team in Europe/London with the staff Ada and
// Ben, three shift types, and an empty draft for Monday 1 to Sunday 7 February 2027.
type Ward struct {
	*Team
	Server                  *Server
	Ada, Ben                *Member
	Morning, Evening, Night uuid.UUID
	Roster                  *Roster
}

// NewWard starts a server and arranges a Ward on it.
func NewWard(t testing.TB, options ...Option) *Ward {
	t.Helper()
	server := NewServer(t, options...)
	team := server.CreateTeam().GrantPro()
	shiftTypes, err := server.Services.Setup.CreateShiftTypes(
		t.Context(), team.Manager.User.ID, team.ID, []model.ShiftTypeCreation{Morning, Evening, Night})
	require.NoError(t, err)
	return &Ward{
		Team:    team,
		Server:  server,
		Ada:     team.AddStaff("Ada"),
		Ben:     team.AddStaff("Ben"),
		Morning: shiftTypes[0].ID,
		Evening: shiftTypes[1].ID,
		Night:   shiftTypes[2].ID,
		Roster:  team.AddRoster("2027-02-01", 1),
	}
}

// RecordLeave records a member's sick leave as the manager.
func (w *Ward) RecordLeave(membershipID uuid.UUID, startDate, endDate string, status model.LeaveStatus) model.Leave {
	w.server.t.Helper()
	creation := model.LeaveCreation{
		MembershipID: membershipID, StartDate: ParseDate(startDate), EndDate: ParseDate(endDate), Type: model.LeaveTypeSick, Status: &status,
	}
	return Decode[model.Leave](w.Manager.Post(w.Path("leave"), creation), http.StatusCreated)
}

// SetTime sets the server's clock to an RFC 3339 literal.
func (w *Ward) SetTime(instant string) {
	w.Server.Clock.Set(ParseTime(instant).UTC())
}

// RemoveMember removes a member as the manager, and reads the new InviteCode.
func (w *Ward) RemoveMember(membershipID uuid.UUID) {
	w.server.t.Helper()
	w.Manager.Delete(w.Path("members", membershipID)).RequireStatus(http.StatusNoContent)
	w.InviteCode = *Decode[model.TeamDetail](w.Manager.Get(w.Path()), http.StatusOK).InviteCode
}

// NewAssignment builds an expected assignment.
func NewAssignment(membershipID uuid.UUID, date string, shiftTypeID uuid.UUID) model.Assignment {
	return model.Assignment{MembershipID: membershipID, Date: ParseDate(date), ShiftTypeID: shiftTypeID}
}
