package availability_test

import (
	"net/http"
	"testing"

	"evenrota/dev/apitest"
	"evenrota/internal/model"
)

// insertPastLeave gives Ada entryCount entries on 1 June 2026.
func insertPastLeave(ward *apitest.Ward, entryCount int) {
	ward.Server.Exec(`
		INSERT INTO leave_entries (id, team_id, membership_id, start_date, end_date, type, status)
		SELECT gen_random_uuid(), $1, $2, '2026-06-01', '2026-06-01', 'sick', 'approved' FROM generate_series(1, $3)`,
		ward.ID, ward.Ada.MembershipID, entryCount)
}

func TestMemberHasAtMost1000LeaveEntries(t *testing.T) {
	ward := apitest.NewWard(t)
	insertPastLeave(ward, 999)
	ward.RecordLeave(ward.Ada.MembershipID, "2027-02-01", "2027-02-01", model.LeaveStatusApproved)
	date := apitest.ParseDate("2027-02-02")

	response := ward.Ada.Post(ward.Path("leave"),
		model.LeaveCreation{MembershipID: ward.Ada.MembershipID, StartDate: date, EndDate: date, Type: model.LeaveTypeSick})

	response.RequireLimitError(model.ExceededLimitNameLeaveEntries, 1000)
}

func TestLeaveListOfOver10000EntriesNeedsANarrowerFilter(t *testing.T) {
	ward := apitest.NewWard(t)
	insertPastLeave(ward, 10_001)

	ward.Manager.Get(ward.Path("leave")).RequireLimitError(model.ExceededLimitNameListedLeaveEntries, 10_000)
	ward.Manager.Get(ward.Path("leave") + "?startDate=2027-01-01").RequireStatus(http.StatusOK)
}
