package availability_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"evenrota/dev/apitest"
	"evenrota/internal/model"
)

func TestOverlapErrorNamesTheOtherEntry(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	expected := recordAnnualLeave(ward)

	response := sendLeave(ward, ward.Ada.MembershipID, model.LeaveTypeOther, "2027-03-05", "2027-03-08")

	assert.Equal(t, &expected, response.RequireError(http.StatusConflict, model.ErrorCodeLeaveOverlap).Leave)
	assert.Equal(t, 1, ward.Server.CountRows("leave_entries"))
}

func TestLeaveMayAdjoinOtherLeaveAndShareAColleaguesDates(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	recordAnnualLeave(ward)

	sendLeave(ward, ward.Ada.MembershipID, model.LeaveTypeAnnual, "2027-03-06", "2027-03-08").RequireStatus(http.StatusCreated)
	sendLeave(ward, ward.Ben.MembershipID, model.LeaveTypeAnnual, "2027-03-01", "2027-03-05").RequireStatus(http.StatusCreated)
}

func TestSickLeaveMayOverlapOnlyOtherTypes(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	recordAnnualLeave(ward)

	sendLeave(ward, ward.Ada.MembershipID, model.LeaveTypeSick, "2027-03-02", "2027-03-03").RequireStatus(http.StatusCreated)
	sendLeave(ward, ward.Ada.MembershipID, model.LeaveTypeSick, "2027-03-03", "2027-03-04").
		RequireError(http.StatusConflict, model.ErrorCodeLeaveOverlap)
}

func TestDeclinedLeaveCannotBeApprovedOverItsReplacement(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	declinedLeave := applyLeaveUpdate(ward, recordAnnualLeave(ward), model.LeaveUpdate{Status: new(model.LeaveStatusDeclined)})
	recordAnnualLeave(ward)

	response := ward.Manager.Patch(ward.Path("leave", declinedLeave.ID), model.LeaveUpdate{Status: new(model.LeaveStatusApproved)})

	response.RequireError(http.StatusConflict, model.ErrorCodeLeaveOverlap)
}

func TestRequestForSickLeaveDoesNotBlockASickCall(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	ward.RecordLeave(ward.Ada.MembershipID, "2027-02-06", "2027-02-06", model.LeaveStatusRequested)

	ward.Roster.SendEdit(model.RosterEdit{AddedLeave: buildSickLeave(ward)}).RequireStatus(http.StatusOK)
}

// Ben's annual leave is 18 to 22 and 21 to 25 January, and his request 25 to 27 January.
func TestOverlapStoredByTheReleaseCanBeEditedButNotWidened(t *testing.T) {
	t.Parallel()
	server := apitest.NewUpgradedServer(t)
	for _, step := range []struct {
		leaveName, field, value string
		expectedStatus          int
	}{
		{"OverlappingRequested", "status", "approved", http.StatusOK},
		{"OverlappingRequested", "endDate", "2027-01-29", http.StatusOK},
		{"OverlappingRequested", "status", "declined", http.StatusOK},
		{"OverlappingApproved", "startDate", "2027-01-22", http.StatusOK},
		{"OverlappingApproved", "startDate", "2027-01-21", http.StatusConflict},
	} {
		path := server.WardPath("leave", server.Leave[step.leaveName])

		response := server.ResumeSession("Amara").Patch(path, map[string]any{step.field: step.value})

		response.RequireStatus(step.expectedStatus)
	}
}
