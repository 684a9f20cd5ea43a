package team_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"evenrota/dev/apitest"
	"evenrota/internal/model"
)

func patchMember(ward *apitest.Ward, member *apitest.Member, update model.MemberUpdate) model.Member {
	ward.Manager.Patch(ward.Path("members", member.MembershipID), update).RequireStatus(http.StatusOK)
	return ward.GetMember(member.MembershipID)
}

func TestNewTeamsManagerHasARowAndWorksNoShifts(t *testing.T) {
	team := apitest.NewServer(t).CreateTeam()

	actual := team.GetMember(team.Manager.MembershipID)

	assert.False(t, actual.WorksShifts)
	assert.False(t, actual.RowHidden)
}

func TestStaffAlwaysWorkShifts(t *testing.T) {
	ward := apitest.NewWard(t)

	actual := patchMember(ward, ward.Ada, model.MemberUpdate{WorksShifts: new(false), RowHidden: new(true)})

	assert.True(t, actual.WorksShifts)
	assert.False(t, actual.RowHidden)
}

func TestManagerCanWorkShiftsWithoutATarget(t *testing.T) {
	ward := apitest.NewWard(t)

	assert.True(t, patchMember(ward, ward.Manager, model.MemberUpdate{WorksShifts: new(true)}).WorksShifts)
}

func TestHoursTargetPutsAHiddenManagerOnShifts(t *testing.T) {
	ward := apitest.NewWard(t)
	patchMember(ward, ward.Manager, model.MemberUpdate{RowHidden: new(true)})

	actual := patchMember(ward, ward.Manager, model.MemberUpdate{WeeklyHoursTarget: new(20.0)})

	assert.True(t, actual.WorksShifts)
	assert.False(t, actual.RowHidden)
}

func TestCoveringOneShiftDoesNotPutAManagerOnShifts(t *testing.T) {
	ward := apitest.NewWard(t)

	ward.Roster.Assign(ward.Manager.MembershipID, "2027-02-01", ward.Morning)

	assert.False(t, ward.GetMember(ward.Manager.MembershipID).WorksShifts)
}

func TestPromotedMemberWithShiftsStillWorksShifts(t *testing.T) {
	ward := apitest.NewWard(t)
	ward.Roster.Assign(ward.Ada.MembershipID, "2027-02-01", ward.Morning)

	assert.True(t, patchMember(ward, ward.Ada, model.MemberUpdate{Role: new(model.RoleManager)}).WorksShifts)
}

func TestPromotedMemberWithoutShiftsOrTargetWorksNoShifts(t *testing.T) {
	ward := apitest.NewWard(t)

	assert.False(t, patchMember(ward, ward.Ada, model.MemberUpdate{Role: new(model.RoleManager)}).WorksShifts)
}

func TestDemotedManagerWorksShifts(t *testing.T) {
	ward := apitest.NewWard(t)

	assert.True(t, patchMember(ward, ward.AddManager("Deputy"), model.MemberUpdate{Role: new(model.RoleStaff)}).WorksShifts)
}
