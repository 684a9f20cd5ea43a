package roster_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"evenrota/dev/apitest"
	"evenrota/internal/model"
	"evenrota/internal/roster"
)

// newStartedWard has published Ada's Night on Monday, which has started, and Ben's on Wednesday, which has not.
func newStartedWard(t *testing.T) *apitest.Ward {
	t.Helper()
	ward := apitest.NewWard(t)
	ward.Roster.Assign(ward.Ada.MembershipID, monday, ward.Night)
	ward.Roster.Assign(ward.Ben.MembershipID, wednesday, ward.Night)
	ward.Roster.Publish()
	ward.SetTime("2027-02-01T22:00:00Z")
	return ward
}

// listPublishedShifts returns the shifts of the latest version in date order.
func listPublishedShifts(ward *apitest.Ward) []roster.Shift {
	snapshot := ward.ListLatestPublications(ward.Ada)[0].Snapshot
	var shifts []roster.Shift
	for _, assignment := range snapshot.Assignments {
		shifts = append(shifts, roster.NewShiftResolver(snapshot).Resolve(assignment))
	}
	return shifts
}

func TestSetupEditsChangeOnlyShiftsThatHaveNotStarted(t *testing.T) {
	ward := newStartedWard(t)
	expected := listPublishedShifts(ward)
	updateShiftType(ward, ward.Night, model.ShiftTypeUpdate{End: new("04:00"), BreakMinutes: new(30), Category: new(model.ShiftCategoryOther)})
	setTimeZone(ward, "Europe/Paris")

	ward.Roster.Publish()

	later := &expected[1]
	later.End, later.BreakMinutes, later.Category, later.TimeZone = "04:00", 30, model.ShiftCategoryOther, "Europe/Paris"
	assert.Equal(t, expected, listPublishedShifts(ward))
}

func TestStartedShiftIsNeitherCountedNorAnnouncedAsAChange(t *testing.T) {
	ward := newStartedWard(t)

	retimeNight(ward, "21:00", "07:00")

	assert.Equal(t, 1, getState(ward).ChangeCount)
	assert.Equal(t, "Your shifts are unchanged.", publishAndGetMessage(t, ward, ward.Ada).Body)
	assert.Empty(t, ward.ListLatestPublications(ward.Ada)[0].OwnChanges)
}

func TestWorkingCopyIsSentWithTheFrozenShiftsThatPublishStores(t *testing.T) {
	ward := newStartedWard(t)
	retimeNight(ward, "21:00", "07:00")

	actual := ward.Roster.GetDetail().FrozenShifts

	assert.Len(t, actual, 1)
	assert.Equal(t, ward.Roster.Publish().Snapshot.FrozenShifts, actual)
}

func TestRosterIsSentWithTheFrozenShiftsOfTheOneBeforeIt(t *testing.T) {
	ward := newStartedWard(t)
	retimeNight(ward, "21:00", "07:00")

	actual := ward.AddRoster("2027-02-08", 1).GetDetail().FrozenShifts

	assert.Len(t, actual, 1)
	assert.Equal(t, ward.Roster.GetDetail().FrozenShifts, actual)
}

func TestStartedShiftThatIsClearedAndPutBackKeepsItsTimes(t *testing.T) {
	ward := newStartedWard(t)
	expected := listPublishedShifts(ward)[0]
	ward.Roster.Clear(ward.Ada.MembershipID, monday)
	retimeNight(ward, "21:00", "07:00")

	ward.Roster.Assign(ward.Ada.MembershipID, monday, ward.Night)
	ward.Roster.Publish()

	assert.Equal(t, expected, listPublishedShifts(ward)[0])
}

func TestApprovedRequestKeepsTheFrozenShifts(t *testing.T) {
	ward := newStartedWard(t)
	expected := listPublishedShifts(ward)[0]
	retimeNight(ward, "21:00", "07:00")
	ward.Roster.Publish()
	offer := apitest.Decode[model.ShiftRequest](ward.Ben.Post(ward.Path("shift-requests"), model.ShiftRequestCreation{
		Kind: model.ShiftRequestKindOffer, Date: apitest.ParseDate(wednesday), ShiftTypeID: ward.Night,
	}), http.StatusCreated)
	ward.Ada.Post(ward.Path("shift-requests", offer.ID, "accept"), nil).RequireStatus(http.StatusOK)

	ward.Manager.Post(ward.Path("shift-requests", offer.ID, "approve"), nil).RequireStatus(http.StatusOK)

	assert.Equal(t, expected, listPublishedShifts(ward)[0])
}

func TestDetailsCorrectAFrozenShift(t *testing.T) {
	ward := newStartedWard(t)
	retimeNight(ward, "21:00", "07:00")

	ward.Roster.SetDetails(ward.Ada.MembershipID, monday, lateStart)

	assert.Equal(t, "Mon 1 Feb: Night is now 23:00–06:00", publishAndGetMessage(t, ward, ward.Ada).Body)
}

func TestSetupEditThatIsStillUnpublishedWhenItsShiftsStartChangesNothing(t *testing.T) {
	ward := newPublishedWard(t)
	retimeNight(ward, "21:00", "07:00")
	setTimeZone(ward, "Europe/Paris")

	ward.SetTime(afterEndOfRoster)

	listed := apitest.Decode[model.RosterList](ward.Manager.Get(ward.Path("rosters")), http.StatusOK).Rosters[0]
	assert.Equal(t, model.RosterStatusPublished, listed.Status)
	assert.Equal(t, model.RosterState{Revision: 3, Status: model.RosterStatusPublished}, getState(ward))
	assert.Equal(t, 1, ward.Roster.Publish().Version)
}
