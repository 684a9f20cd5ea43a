package roster_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evenrota/dev/apitest"
	"evenrota/internal/model"
)

func TestFirstPublishCreatesVersionOne(t *testing.T) {
	ward := apitest.NewWard(t)
	ward.Roster.Assign(ward.Ada.MembershipID, monday, ward.Morning)

	publication := ward.Roster.Publish()

	actual := ward.Roster.GetDetail()
	assert.Equal(t, model.RosterStatusPublished, actual.Status)
	assert.Equal(t, 1, actual.Version)
	assert.Equal(t, &publication.ID, actual.PublicationID)
	assert.Equal(t, &apitest.StartTime, actual.PublishedAt)
	assert.Equal(t, &ward.Manager.User.ID, publication.PublishedBy)
}

func TestSnapshotIsSelfContained(t *testing.T) {
	ward := apitest.NewWard(t)
	ward.Roster.Assign(ward.Ada.MembershipID, monday, ward.Morning)
	ward.Roster.SetDayNote(tuesday, `Fire drill <"10:00">`)

	actual := ward.Roster.Publish().Snapshot

	expected := model.Snapshot{
		StartDate: apitest.ParseDate(monday), EndDate: apitest.ParseDate(sunday), Weeks: 1, TimeZone: "Europe/London",
		Members: []model.SnapshotMember{
			{ID: ward.Ada.MembershipID, DisplayName: "Ada"},
			{ID: ward.Ben.MembershipID, DisplayName: "Ben"},
			{ID: ward.Manager.MembershipID, DisplayName: "Manager"},
		},
		ShiftTypes:  apitest.Decode[model.ShiftTypeList](ward.Manager.Get(ward.Path("shift-types")), http.StatusOK).ShiftTypes,
		Assignments: []model.Assignment{apitest.NewAssignment(ward.Ada.MembershipID, monday, ward.Morning)},
		DayNotes:    []model.DayNote{{Date: apitest.ParseDate(tuesday), Text: `Fire drill <"10:00">`}},
	}
	assert.Equal(t, expected, actual)
}

func TestSnapshotKeepsAnArchivedShiftTypeOnlyIfACellUsesIt(t *testing.T) {
	ward := apitest.NewWard(t)
	ward.Roster.Assign(ward.Ada.MembershipID, monday, ward.Night)
	archiveShiftType(ward, ward.Evening)
	archiveShiftType(ward, ward.Night)

	actual := ward.Roster.Publish().Snapshot.ShiftTypes

	require.Len(t, actual, 2)
	assert.Equal(t, []string{"Morning", "Night"}, []string{actual[0].Name, actual[1].Name})
}

func TestSnapshotKeepsARemovedMemberOnlyIfTheyHaveAShift(t *testing.T) {
	ward := apitest.NewWard(t)
	ward.Roster.Assign(ward.Ada.MembershipID, monday, ward.Morning)
	ward.SetTime("2027-02-03T09:00:00Z")
	ward.RemoveMember(ward.Ada.MembershipID)
	ward.RemoveMember(ward.Ben.MembershipID)

	actual := ward.Roster.Publish().Snapshot.Members

	expected := []model.SnapshotMember{{ID: ward.Ada.MembershipID, DisplayName: "Ada"}, {ID: ward.Manager.MembershipID, DisplayName: "Manager"}}
	assert.Equal(t, expected, actual)
}

func TestPublishRefusesAnOutdatedRevision(t *testing.T) {
	ward := newFreeWard(t)
	reviewed := ward.Roster.Assign(ward.Ada.MembershipID, monday, ward.Morning)
	ward.Roster.Assign(ward.Ben.MembershipID, monday, ward.Night)

	response := ward.Roster.SendPublish(reviewed.Revision)

	response.RequireError(http.StatusConflict, model.ErrorCodeStaleRevision)
	assert.Equal(t, 0, getUsedPublishCount(ward))
}

func TestPublishRefusesTheRevisionOfASupersededVersion(t *testing.T) {
	ward := apitest.NewWard(t)
	reviewed := ward.Roster.Assign(ward.Ada.MembershipID, monday, ward.Morning)
	ward.Roster.Publish()
	publishNextVersion(ward)

	response := ward.Roster.SendPublish(reviewed.Revision)

	response.RequireError(http.StatusConflict, model.ErrorCodeStaleRevision)
}

func TestEmptyRosterCannotBeTheFirstVersion(t *testing.T) {
	ward := newFreeWard(t)

	ward.Roster.SendPublish(0).RequireError(http.StatusConflict, model.ErrorCodeEmptyRoster)

	assert.Equal(t, 0, getUsedPublishCount(ward))
}

func TestLaterVersionCanRemoveEveryShift(t *testing.T) {
	ward := apitest.NewWard(t)
	ward.Roster.Assign(ward.Ada.MembershipID, monday, ward.Morning)
	ward.Roster.Publish()
	ward.Roster.Clear(ward.Ada.MembershipID, monday)

	assert.Empty(t, ward.Roster.Publish().Snapshot.Assignments)
}

func TestPublishRefusesShiftsDuringApprovedLeave(t *testing.T) {
	ward := newFreeWard(t)
	state := ward.Roster.Assign(ward.Ada.MembershipID, wednesday, ward.Morning)
	ward.RecordLeave(ward.Ada.MembershipID, wednesday, wednesday, model.LeaveStatusApproved)

	actual := ward.Roster.SendPublish(state.Revision).RequireError(http.StatusConflict, model.ErrorCodeLeaveConflict)

	assert.Equal(t, []model.ConflictingCell{newConflictingCell(ward.Ada, wednesday)}, actual.Cells)
	assert.Equal(t, 0, getUsedPublishCount(ward))
}

func TestPublishAllowsANightThatRunsIntoLeave(t *testing.T) {
	ward := apitest.NewWard(t)
	ward.RecordLeave(ward.Ada.MembershipID, wednesday, wednesday, model.LeaveStatusApproved)
	ward.Roster.Assign(ward.Ada.MembershipID, tuesday, ward.Night)

	assert.Equal(t, 1, ward.Roster.Publish().Version)
}

func TestRetryAfterALostResponseReturnsTheSamePublication(t *testing.T) {
	ward := newFreeWard(t)
	state := ward.Roster.Assign(ward.Ada.MembershipID, monday, ward.Morning)
	expected := ward.Roster.Publish()

	actual := apitest.Decode[model.PublishResult](ward.Roster.SendPublish(state.Revision), http.StatusOK)

	assert.Equal(t, expected, actual)
	assert.Equal(t, 1, getUsedPublishCount(ward))
	assert.Len(t, ward.Server.Pushes.ListMessages(ward.Ada.User.ID), 1)
}

func TestRetryDoesNotPublishALaterEdit(t *testing.T) {
	ward := apitest.NewWard(t)
	revision := ward.Roster.AddManagerShift().GetDetail().Revision
	expected := ward.Roster.Publish()
	ward.Roster.Assign(ward.Ada.MembershipID, monday, ward.Morning)

	actual := apitest.Decode[model.PublishResult](ward.Roster.SendPublish(revision), http.StatusOK)

	assert.Equal(t, expected, actual)
	assert.Equal(t, model.RosterStatusDraft, ward.Roster.GetDetail().Status)
}

func TestPublishAfterUndoCreatesNoVersion(t *testing.T) {
	ward := newFreeWard(t)
	expected := ward.Roster.AddManagerShift().Publish()
	ward.Roster.Assign(ward.Ada.MembershipID, monday, ward.Morning)
	ward.Roster.Clear(ward.Ada.MembershipID, monday)

	actual := ward.Roster.Publish()

	assert.Equal(t, expected.ID, actual.ID)
	assert.Len(t, ward.Server.Pushes.ListMessages(ward.Ben.User.ID), 1)
}

func TestSimultaneousPublishesOfOneRevisionCreateOneVersion(t *testing.T) {
	ward := newFreeWard(t)
	revision := ward.Roster.AddManagerShift().GetDetail().Revision

	actual := apitest.SendConcurrently(10, func(int) *apitest.Response { return ward.Roster.SendPublish(revision) })

	assert.Equal(t, map[int]int{http.StatusOK: 10}, actual)
	assert.Equal(t, 1, ward.Server.CountRows("publications"))
}

func TestPublishSucceedsWhenThePushFails(t *testing.T) {
	ward := apitest.NewWard(t)
	ward.Server.Pushes.SetFailing(ward.ID, true)

	actual := ward.Roster.AddManagerShift().Publish()

	assert.True(t, actual.PushFailed)
	assert.Len(t, ward.ListLatestPublications(ward.Ada), 1)
}
