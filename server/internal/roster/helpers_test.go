package roster_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"

	"evenrota/dev/apitest"
	"evenrota/internal/model"
)

// The dates of apitest.Ward's roster.
const (
	monday    = "2027-02-01"
	tuesday   = "2027-02-02"
	wednesday = "2027-02-03"
	sunday    = "2027-02-07"
)

func TestMain(m *testing.M) { apitest.RunTests(m) }

func newFreeWard(t *testing.T) *apitest.Ward {
	t.Helper()
	ward := apitest.NewWard(t)
	ward.Server.Exec(`UPDATE teams SET pro_until = NULL`)
	return ward
}

func newChange(member *apitest.Member, date string, expectedShiftTypeID, shiftTypeID *uuid.UUID) model.AssignmentChange {
	return model.AssignmentChange{
		MembershipID: member.MembershipID, Date: apitest.ParseDate(date), ExpectedShiftTypeID: expectedShiftTypeID, ShiftTypeID: shiftTypeID,
	}
}

func newConflictingCell(member *apitest.Member, date string) model.ConflictingCell {
	return model.ConflictingCell{MembershipID: member.MembershipID, DisplayName: member.User.DisplayName, Date: apitest.ParseDate(date)}
}

func setTimeZone(ward *apitest.Ward, timeZone string) {
	ward.Manager.Patch(ward.Path(), model.TeamUpdate{TimeZone: &timeZone}).RequireStatus(http.StatusOK)
}

func updateShiftType(ward *apitest.Ward, shiftTypeID uuid.UUID, update model.ShiftTypeUpdate) {
	ward.Manager.Patch(ward.Path("shift-types", shiftTypeID), update).RequireStatus(http.StatusOK)
}

func retimeNight(ward *apitest.Ward, start, end string) {
	updateShiftType(ward, ward.Night, model.ShiftTypeUpdate{Start: &start, End: &end})
}

func archiveShiftType(ward *apitest.Ward, shiftTypeID uuid.UUID) {
	ward.Manager.Delete(ward.Path("shift-types", shiftTypeID)).RequireStatus(http.StatusNoContent)
}

func getUsedPublishCount(ward *apitest.Ward) int {
	return apitest.Decode[model.TeamDetail](ward.Manager.Get(ward.Path()), http.StatusOK).Quota.UsedCount
}

// publishNextVersion makes an edit that changes nobody's shifts, and publishes it.
func publishNextVersion(ward *apitest.Ward) model.PublishResult {
	ward.Roster.SetDayNote(sunday, uuid.NewString())
	return ward.Roster.AddManagerShift().Publish()
}
