package roster_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/oapi-codegen/nullable"
	"github.com/stretchr/testify/assert"

	"evenrota/dev/apitest"
	"evenrota/internal/model"
)

var lateStart = &model.ShiftDetails{Start: new("23:00")}

// newDetailsChange edits the shift of newPublishedWard.
func newDetailsChange(ward *apitest.Ward, details *model.ShiftDetails) model.AssignmentChange {
	change := newChange(ward.Ada, monday, &ward.Night, &ward.Night)
	change.Details = details
	return change
}

func getStoredDetails(ward *apitest.Ward) *model.ShiftDetails {
	return ward.Roster.GetDetail().Assignments[0].Details
}

func TestDetailsAreStoredAndPublishedAsSent(t *testing.T) {
	ward := newPublishedWard(t)
	expected := &model.ShiftDetails{End: new("05:00"), BreakMinutes: new(0), BreakStart: nullable.NewNullNullable[string](), Note: "Taxi"}

	ward.Roster.SetDetails(ward.Ada.MembershipID, monday, expected)

	assert.Equal(t, expected, getStoredDetails(ward))
	assert.Equal(t, expected, ward.Roster.Publish().Snapshot.Assignments[0].Details)
}

func TestEmptyDetailsAreNone(t *testing.T) {
	ward := newPublishedWard(t)

	actual := ward.Roster.SetDetails(ward.Ada.MembershipID, monday, &model.ShiftDetails{Note: "  "})

	assert.Equal(t, firstPublishedState, actual)
}

func TestChangeThatExpectsOtherDetailsIsRefused(t *testing.T) {
	ward := newPublishedWard(t)
	ward.Roster.SetDetails(ward.Ada.MembershipID, monday, lateStart)
	change := newDetailsChange(ward, &model.ShiftDetails{Note: "Taxi"})
	change.ExpectedDetails.SetNull()

	ward.Roster.SendChanges(change).RequireError(http.StatusConflict, model.ErrorCodeStaleAssignment)

	assert.Equal(t, lateStart, getStoredDetails(ward))
}

func TestRemovingTheExpectedDetailsReadsPublishedAgain(t *testing.T) {
	ward := newPublishedWard(t)
	ward.Roster.SetDetails(ward.Ada.MembershipID, monday, lateStart)
	change := newDetailsChange(ward, nil)
	change.ExpectedDetails.Set(*lateStart)

	ward.Roster.SendChanges(change).RequireStatus(http.StatusOK)

	assert.Equal(t, model.RosterStatusPublished, getState(ward).Status)
}

func TestInvalidDetailsAreRefusedAtTheirField(t *testing.T) {
	ward := newPublishedWard(t)
	for _, testCase := range []struct {
		details     *model.ShiftDetails
		field, rule string
	}{
		{&model.ShiftDetails{BreakMinutes: new(480)}, "breakMinutes", "within_shift"},
		{apitest.NewSplitDetails("05:00", 60), "breakStart", "within_shift"},
		{apitest.NewSplitDetails("02:00", 0), "breakStart", "within_shift"},
		{apitest.NewSplitDetails("2am", 60), "breakStart", "clocktime"},
		{&model.ShiftDetails{Start: new("06:00")}, "end", "different"},
		{&model.ShiftDetails{Note: strings.Repeat("é", 201)}, "note", "max"},
	} {
		response := ward.Roster.SendChanges(newDetailsChange(ward, testCase.details))

		response.RequireFieldError("changes[0].details."+testCase.field, testCase.rule)
	}
}

func TestMovedShiftKeepsABreakThatNoLongerFitsItsShiftType(t *testing.T) {
	ward := newPublishedWard(t)
	expected := apitest.NewSplitDetails("03:00", 60)
	ward.Roster.SetDetails(ward.Ada.MembershipID, monday, expected)
	retimeNight(ward, "22:00", "02:00")
	changes := []model.AssignmentChange{newChange(ward.Ada, monday, &ward.Night, nil), newChange(ward.Ben, monday, nil, &ward.Night)}
	changes[1].Details = expected

	ward.Roster.SendEdit(model.RosterEdit{Changes: changes, AllowArchivedShiftTypes: new(true)}).RequireStatus(http.StatusOK)

	assert.Equal(t, expected, getStoredDetails(ward))
}

func TestShiftOfAnArchivedShiftTypeCanBeCorrected(t *testing.T) {
	ward := newPublishedWard(t)
	archiveShiftType(ward, ward.Night)

	ward.Roster.SetDetails(ward.Ada.MembershipID, monday, lateStart)

	assert.Equal(t, lateStart, getStoredDetails(ward))
}

func TestWorkedShiftOfAFormerMemberCanBeCorrected(t *testing.T) {
	ward := newPublishedWard(t)
	ward.SetTime(afterEndOfRoster)
	ward.RemoveMember(ward.Ada.MembershipID)

	ward.Roster.SetDetails(ward.Ada.MembershipID, monday, lateStart)

	assert.Equal(t, lateStart, getStoredDetails(ward))
}

func TestRemovalClearsAShiftWhoseLateStartIsStillToCome(t *testing.T) {
	ward := newPublishedWard(t)
	ward.Roster.SetDetails(ward.Ada.MembershipID, monday, lateStart)
	ward.SetTime("2027-02-01T22:30:00Z")

	ward.RemoveMember(ward.Ada.MembershipID)

	assert.Empty(t, ward.Roster.GetDetail().Assignments)
}

func TestRestoredMembersShiftKeepsItsDetails(t *testing.T) {
	ward := newPublishedWard(t)
	ward.Roster.SetDetails(ward.Ada.MembershipID, monday, lateStart)
	ward.RemoveMember(ward.Ada.MembershipID)

	ward.Manager.Post(ward.Path("members", ward.Ada.MembershipID, "restore"), nil).RequireStatus(http.StatusOK)

	assert.Equal(t, lateStart, getStoredDetails(ward))
}

func TestMessageNamesWhatChangedInAShift(t *testing.T) {
	for expected, details := range map[string]*model.ShiftDetails{
		"Night is now 23:00–06:00":              lateStart,
		"Night is now 22:00–01:00, 03:00–06:00": apitest.NewSplitDetails("01:00", 120),
		"Night, unpaid break now 30 min":        {BreakMinutes: new(30)},
		"Night, note “Bring keys”":              {Note: "Bring keys"},
		"Night is now 22:00–05:00, note “Taxi”": {End: new("05:00"), Note: "Taxi"},
	} {
		t.Run(expected, func(t *testing.T) {
			ward := newPublishedWard(t)
			ward.Roster.SetDetails(ward.Ada.MembershipID, monday, details)

			actual := publishAndGetMessage(t, ward, ward.Ada)

			assert.Equal(t, "Mon 1 Feb: "+expected, actual.Body)
		})
	}
}
