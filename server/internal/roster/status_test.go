package roster_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"evenrota/dev/apitest"
	"evenrota/internal/model"
	"evenrota/internal/roster"
)

const (
	minuteBeforeShift = "2027-02-01T20:59:00Z"
	afterEndOfRoster  = "2027-02-08T00:00:00Z"
)

var firstPublishedState = model.RosterState{Revision: 1, Status: model.RosterStatusPublished}

// newPublishedWard publishes Ada's Night on Monday, which leaves the roster in firstPublishedState.
func newPublishedWard(t *testing.T) *apitest.Ward {
	t.Helper()
	ward := apitest.NewWard(t)
	ward.Roster.Assign(ward.Ada.MembershipID, monday, ward.Night)
	ward.Roster.Publish()
	return ward
}

func getState(ward *apitest.Ward) model.RosterState {
	return apitest.Decode[model.RosterState](ward.Manager.Get(ward.Roster.Path()), http.StatusOK)
}

// reversibleEdits has one edit of each kind for the roster of newPublishedWard.
var reversibleEdits = map[string]struct{ apply, revert func(*apitest.Ward) }{
	"assignment": {
		func(ward *apitest.Ward) { ward.Roster.Assign(ward.Ada.MembershipID, monday, ward.Evening) },
		func(ward *apitest.Ward) { ward.Roster.Assign(ward.Ada.MembershipID, monday, ward.Night) },
	},
	"day note": {
		func(ward *apitest.Ward) { ward.Roster.SetDayNote(monday, "Inspection") },
		func(ward *apitest.Ward) { ward.Roster.SetDayNote(monday, "") },
	},
	"shift type name": {
		func(ward *apitest.Ward) {
			updateShiftType(ward, ward.Night, model.ShiftTypeUpdate{Name: new("Waking night")})
		},
		func(ward *apitest.Ward) { updateShiftType(ward, ward.Night, model.ShiftTypeUpdate{Name: new("Night")}) },
	},
	"shift type times": {
		func(ward *apitest.Ward) { retimeNight(ward, "21:00", "07:00") },
		func(ward *apitest.Ward) { retimeNight(ward, "22:00", "06:00") },
	},
	"time zone": {
		func(ward *apitest.Ward) { setTimeZone(ward, "Europe/Paris") },
		func(ward *apitest.Ward) { setTimeZone(ward, "Europe/London") },
	},
}

func TestEditReturnsAPublishedRosterToDraft(t *testing.T) {
	for name, edit := range reversibleEdits {
		t.Run(name, func(t *testing.T) {
			ward := newPublishedWard(t)
			ward.SetTime(minuteBeforeShift)

			edit.apply(ward)

			assert.Equal(t, model.RosterState{Revision: 2, Status: model.RosterStatusDraft, ChangeCount: 1}, getState(ward))
		})
	}
}

func TestRevertedEditReadsPublishedAgain(t *testing.T) {
	for name, edit := range reversibleEdits {
		t.Run(name, func(t *testing.T) {
			ward := newPublishedWard(t)
			edit.apply(ward)

			edit.revert(ward)

			assert.Equal(t, model.RosterState{Revision: 3, Status: model.RosterStatusPublished}, getState(ward))
		})
	}
}

func TestEditDoesNotChangeWhatStaffSee(t *testing.T) {
	ward := newPublishedWard(t)
	expected := ward.ListLatestPublications(ward.Ada)

	for _, edit := range reversibleEdits {
		edit.apply(ward)
	}

	assert.Equal(t, expected, ward.ListLatestPublications(ward.Ada))
}

func TestShiftTypeColourIsNotAnEdit(t *testing.T) {
	ward := newPublishedWard(t)

	updateShiftType(ward, ward.Night, model.ShiftTypeUpdate{Colour: new(model.ShiftColourPink)})

	assert.Equal(t, firstPublishedState, getState(ward))
}

func TestRetimingAnUnusedShiftTypeIsNotAnEdit(t *testing.T) {
	ward := newPublishedWard(t)

	updateShiftType(ward, ward.Morning, model.ShiftTypeUpdate{Start: new("06:00")})

	assert.Equal(t, firstPublishedState, getState(ward))
}

func TestUndoReadsPublishedAfterSomeoneJoined(t *testing.T) {
	ward := newPublishedWard(t)
	ward.AddStaff("Cleo")
	ward.Roster.Clear(ward.Ada.MembershipID, monday)

	actual := ward.Roster.Assign(ward.Ada.MembershipID, monday, ward.Night)

	assert.Equal(t, model.RosterStatusPublished, actual.Status)
}

func TestSetupDoesNotEditAnEndedRoster(t *testing.T) {
	ward := newPublishedWard(t)
	ward.SetTime(afterEndOfRoster)

	retimeNight(ward, "21:00", "07:00")
	setTimeZone(ward, "Europe/Paris")

	assert.Equal(t, firstPublishedState, getState(ward))
}

func TestUndoInAnEndedRosterReadsPublishedDespiteLaterSetupEdits(t *testing.T) {
	ward := newPublishedWard(t)
	ward.SetTime(afterEndOfRoster)
	retimeNight(ward, "21:00", "07:00")
	ward.Roster.Assign(ward.Ben.MembershipID, tuesday, ward.Morning)

	actual := ward.Roster.Clear(ward.Ben.MembershipID, tuesday)

	assert.Equal(t, model.RosterStatusPublished, actual.Status)
}

func TestCorrectionOfAnEndedRosterKeepsItsPublishedSetup(t *testing.T) {
	ward := newPublishedWard(t)
	expected := ward.ListLatestPublications(ward.Ada)[0].Snapshot
	ward.SetTime(afterEndOfRoster)
	retimeNight(ward, "21:00", "07:00")
	setTimeZone(ward, "Europe/Paris")
	ward.Roster.Assign(ward.Ben.MembershipID, tuesday, ward.Night)

	actual := ward.Roster.Publish().Snapshot

	assert.Len(t, actual.Assignments, 2)
	for _, assignment := range actual.Assignments {
		assert.Equal(t, roster.NewShiftResolver(expected).Resolve(assignment), roster.NewShiftResolver(actual).Resolve(assignment))
	}
	assert.Equal(t, expected.TimeZone, actual.TimeZone)
}

func TestRetimedShiftThatIsPutBackStopsCountingAsAChangeWhenItStarts(t *testing.T) {
	ward := apitest.NewWard(t)
	ward.Roster.Assign(ward.Ada.MembershipID, monday, ward.Night)
	ward.Roster.Publish()
	ward.Roster.Clear(ward.Ada.MembershipID, monday)
	retimeNight(ward, "21:00", "07:00")
	ward.Roster.Assign(ward.Ada.MembershipID, monday, ward.Night)

	ward.SetTime("2027-02-01T22:00:00Z")

	assert.Equal(t, model.RosterStatusPublished, getState(ward).Status)
}
