package roster_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"evenrota/dev/apitest"
	"evenrota/internal/model"
)

// newAcknowledgedWard returns a ward in which Ada has acknowledged version 1, with her Night on Monday.
func newAcknowledgedWard(t *testing.T) *apitest.Ward {
	t.Helper()
	ward := newPublishedWard(t)
	ward.Ada.Acknowledge(*ward.Roster.GetDetail().PublicationID)
	return ward
}

func TestOwnChangesStartFromTheFirstVersionWithoutAnAcknowledgment(t *testing.T) {
	ward := newPublishedWard(t)
	ward.Roster.Assign(ward.Ada.MembershipID, tuesday, ward.Morning)
	ward.Roster.Publish()

	actual := ward.ListLatestPublications(ward.Ada)[0]

	expected := newShiftChange(model.ShiftChangeKindAdded, ward.Ada, tuesday, nil, newSummary(ward.Morning, apitest.Morning))
	assert.Nil(t, actual.AcknowledgedVersion)
	assert.Equal(t, []model.ShiftChange{expected}, actual.OwnChanges)
}

func TestOwnChangesIncludeAShiftThatWasRemovedAndRestored(t *testing.T) {
	ward := newAcknowledgedWard(t)
	ward.Roster.Clear(ward.Ada.MembershipID, monday)
	ward.Roster.Publish()
	ward.Roster.Assign(ward.Ada.MembershipID, monday, ward.Night)
	ward.Roster.Publish()
	ward.Roster.Assign(ward.Ben.MembershipID, sunday, ward.Night)
	ward.Roster.Publish()

	actual := ward.ListLatestPublications(ward.Ada)[0].OwnChanges

	expected := newShiftChange(model.ShiftChangeKindAdded, ward.Ada, monday, nil, newSummary(ward.Night, apitest.Night))
	assert.Equal(t, []model.ShiftChange{expected}, actual)
}

func TestOwnChangeOutlastsAnyNumberOfLaterVersions(t *testing.T) {
	ward := newAcknowledgedWard(t)
	ward.Roster.Clear(ward.Ada.MembershipID, monday)
	for range 6 {
		publishNextVersion(ward)
	}

	assert.Len(t, ward.ListLatestPublications(ward.Ada)[0].OwnChanges, 1)
}

func TestOwnNoteChangesCoverOnlyWorkingDays(t *testing.T) {
	ward := newAcknowledgedWard(t)
	ward.Roster.SetDayNote(monday, "Come 30 minutes early")
	ward.Roster.SetDayNote(sunday, "Audit")
	ward.Roster.Publish()

	actual := ward.ListLatestPublications(ward.Ada)[0].OwnNoteChanges

	assert.Equal(t, []model.DayNoteChange{{Date: apitest.ParseDate(monday), After: "Come 30 minutes early"}}, actual)
}

func TestOwnLeaveIsTheCallersApprovedLeaveInTheRoster(t *testing.T) {
	ward := newPublishedWard(t)
	expected := ward.RecordLeave(ward.Ada.MembershipID, "2027-01-30", monday, model.LeaveStatusApproved)
	ward.RecordLeave(ward.Ada.MembershipID, tuesday, tuesday, model.LeaveStatusRequested)
	ward.RecordLeave(ward.Ada.MembershipID, "2027-02-08", "2027-02-09", model.LeaveStatusApproved)
	ward.RecordLeave(ward.Ben.MembershipID, wednesday, wednesday, model.LeaveStatusApproved)

	assert.Equal(t, []model.Leave{expected}, ward.ListLatestPublications(ward.Ada)[0].OwnLeave)
}

func TestLatestIsModifiedByTheCallersApprovedLeave(t *testing.T) {
	ward := newPublishedWard(t)
	revalidate := ward.CacheLatestPublications(ward.Ada)

	ward.RecordLeave(ward.Ada.MembershipID, monday, monday, model.LeaveStatusApproved)

	revalidate().RequireStatus(http.StatusOK)
}
