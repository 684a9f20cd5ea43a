package availability_test

import (
	"encoding/json"
	"net/http"
	"os"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evenrota/dev/apitest"
	"evenrota/internal/model"
)

func sendLeave(ward *apitest.Ward, membershipID uuid.UUID, leaveType model.LeaveType, startDate, endDate string) *apitest.Response {
	return ward.Manager.Post(ward.Path("leave"), model.LeaveCreation{
		MembershipID: membershipID, Type: leaveType, StartDate: apitest.ParseDate(startDate), EndDate: apitest.ParseDate(endDate),
	})
}

// recordAnnualLeave gives Ada the five days from Monday 1 March.
func recordAnnualLeave(ward *apitest.Ward) model.Leave {
	return apitest.Decode[model.Leave](sendLeave(ward, ward.Ada.MembershipID, model.LeaveTypeAnnual, "2027-03-01", "2027-03-05"), http.StatusCreated)
}

func applyLeaveUpdate(ward *apitest.Ward, leave model.Leave, update model.LeaveUpdate) model.Leave {
	return apitest.Decode[model.Leave](ward.Manager.Patch(ward.Path("leave", leave.ID), update), http.StatusOK)
}

func setHoursTarget(ward *apitest.Ward, membershipID uuid.UUID, hours float64) {
	ward.Manager.Patch(ward.Path("members", membershipID), map[string]any{"weeklyHoursTarget": hours}).RequireStatus(http.StatusOK)
}

func fetchFirstLeaveHours(ward *apitest.Ward) float64 {
	return apitest.Decode[model.LeaveList](ward.Manager.Get(ward.Path("leave")), http.StatusOK).Leave[0].Hours
}

func TestDefaultLeaveHoursMatchTheSharedVectors(t *testing.T) {
	t.Parallel()
	content, err := os.ReadFile("../../testdata/default-leave-hours.json")
	require.NoError(t, err)
	var vectors []struct {
		Name, StartDate, EndDate string
		Terms                    json.RawMessage
		Expected                 float64
	}
	require.NoError(t, json.Unmarshal(content, &vectors))
	require.NotEmpty(t, vectors)
	ward := apitest.NewWard(t)

	for _, vector := range vectors {
		membershipID := ward.AddMembersByName(vector.Name)[0]
		ward.Server.Exec(`UPDATE memberships SET terms = $2 WHERE id = $1`, membershipID, vector.Terms)

		actual := ward.RecordLeave(membershipID, vector.StartDate, vector.EndDate, model.LeaveStatusApproved)

		assert.Equal(t, vector.Expected, actual.Hours, vector.Name)
	}
}

func TestLeaveKeepsItsHoursAfterAContractChange(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	setHoursTarget(ward, ward.Ada.MembershipID, 40)
	leave := recordAnnualLeave(ward)

	setHoursTarget(ward, ward.Ada.MembershipID, 20)
	actual := applyLeaveUpdate(ward, leave, model.LeaveUpdate{Type: new(model.LeaveTypeOther)})

	assert.Equal(t, 40.0, actual.Hours)
}

func TestLeaveEnteredWithoutATargetGetsTheHoursOfTheFirstTarget(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	recordAnnualLeave(ward)

	setHoursTarget(ward, ward.Ada.MembershipID, 30)
	setHoursTarget(ward, ward.Ada.MembershipID, 40)

	assert.Equal(t, 30.0, fetchFirstLeaveHours(ward))
}

func TestJoinersLeaveGetsItsHoursAtTheLink(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	recordAnnualLeave(ward)
	nameOnlyID := ward.AddMembersByName("Ada L")[0]
	setHoursTarget(ward, nameOnlyID, 30)

	linkAda(ward, nameOnlyID)

	assert.Equal(t, 30.0, fetchFirstLeaveHours(ward))
}

func TestLeaveHoursAfterUpdates(t *testing.T) {
	t.Parallel()
	shortening := model.LeaveUpdate{EndDate: new(apitest.ParseDate("2027-03-01"))}
	for name, testCase := range map[string]struct {
		updates  []model.LeaveUpdate
		expected float64
	}{
		"default hours follow the dates": {[]model.LeaveUpdate{shortening}, 8},
		"custom hours stay":              {[]model.LeaveUpdate{{Hours: new(36.0)}, shortening}, 36},
		"custom hours can be 0":          {[]model.LeaveUpdate{{Hours: new(0.0)}}, 0},
		"the default can be restored":    {[]model.LeaveUpdate{{Hours: new(36.0)}, {HasCustomHours: new(false)}}, 40},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			ward := apitest.NewWard(t)
			setHoursTarget(ward, ward.Ada.MembershipID, 40)
			leave := recordAnnualLeave(ward)

			for _, update := range testCase.updates {
				leave = applyLeaveUpdate(ward, leave, update)
			}

			assert.Equal(t, testCase.expected, leave.Hours)
		})
	}
}

func TestLeaveHasAtMost24HoursADay(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	path := ward.Path("leave", recordAnnualLeave(ward).ID)

	ward.Manager.Patch(path, model.LeaveUpdate{Hours: new(120.0)}).RequireStatus(http.StatusOK)
	ward.Manager.Patch(path, model.LeaveUpdate{Hours: new(120.5)}).RequireFieldError("hours", "max")
}

func TestStaffCannotSetLeaveHours(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	date := apitest.ParseDate("2027-03-01")

	response := ward.Ada.Post(ward.Path("leave"), model.LeaveCreation{
		MembershipID: ward.Ada.MembershipID, Type: model.LeaveTypeAnnual, StartDate: date, EndDate: date, Hours: new(12.0),
	})

	response.RequireFieldError("hours", "read_only")
}

func buildSickLeave(ward *apitest.Ward) *model.SickLeave {
	return &model.SickLeave{
		ID: uuid.New(), MembershipID: ward.Ada.MembershipID, Hours: new(23.5),
		StartDate: apitest.ParseDate("2027-02-06"), EndDate: apitest.ParseDate("2027-02-09"),
	}
}

func TestSickLeaveOfARosterEditKeepsItsHours(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)

	ward.Roster.SendEdit(model.RosterEdit{AddedLeave: buildSickLeave(ward)}).RequireStatus(http.StatusOK)

	assert.Equal(t, 23.5, fetchFirstLeaveHours(ward))
}

func TestUndoDoesNotRemoveSickLeaveWhoseHoursWereChanged(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	sickLeave := buildSickLeave(ward)
	ward.Roster.SendEdit(model.RosterEdit{AddedLeave: sickLeave}).RequireStatus(http.StatusOK)
	applyLeaveUpdate(ward, model.Leave{ID: sickLeave.ID}, model.LeaveUpdate{Hours: new(20.0)})

	response := ward.Roster.SendEdit(model.RosterEdit{RemovedLeave: sickLeave})

	response.RequireError(http.StatusConflict, model.ErrorCodeStaleSickLeave)
}
