package roster_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evenrota/dev/apitest"
	"evenrota/internal/model"
)

func getShiftsPath(ward *apitest.Ward, startDate, endDate string) string {
	return ward.Path("published-shifts") + "?startDate=" + startDate + "&endDate=" + endDate
}

func readShiftPage(ward *apitest.Ward, startDate, endDate string) model.PublishedShiftPage {
	return apitest.Decode[model.PublishedShiftPage](ward.Manager.Get(getShiftsPath(ward, startDate, endDate)), http.StatusOK)
}

func TestPublishedShiftsOmitTheDraftAndCountItsChangesInTheRange(t *testing.T) {
	ward := apitest.NewWard(t)
	ward.Roster.Assign(ward.Ada.MembershipID, "2027-02-07", ward.Morning)
	ward.Roster.Publish()
	ward.Roster.Assign(ward.Ben.MembershipID, "2027-02-06", ward.Morning)
	ward.Roster.Assign(ward.Ben.MembershipID, "2027-02-07", ward.Morning)
	draft := ward.AddRoster("2027-02-08", 1)
	draft.Assign(ward.Ben.MembershipID, "2027-02-08", ward.Night)

	page := readShiftPage(ward, "2027-02-07", "2027-02-08")

	require.Len(t, page.ShiftGroups, 1)
	assert.Equal(t, []uuid.UUID{ward.Ada.MembershipID}, page.ShiftGroups[0].MembershipIDs)
	sunday, monday := apitest.ParseDate("2027-02-07"), apitest.ParseDate("2027-02-08")
	assert.Equal(t, []model.RosterPeriod{
		{RosterID: ward.Roster.ID, StartDate: sunday, EndDate: sunday, IsPublished: true, UnpublishedChangeCount: 1},
		{RosterID: draft.ID, StartDate: monday, EndDate: monday, UnpublishedChangeCount: 1},
	}, page.RosterPeriods)
}

func TestSetupEditAndRepublishKeepPastPublishedShifts(t *testing.T) {
	ward := apitest.NewWard(t)
	ward.Roster.Assign(ward.Ada.MembershipID, "2027-02-01", ward.Morning)
	ward.Roster.Assign(ward.Ada.MembershipID, "2027-02-05", ward.Morning)
	ward.Roster.Publish()
	ward.SetTime("2027-02-03T12:00:00Z")
	expected := readShiftPage(ward, "2027-02-01", "2027-02-02")

	ward.Manager.Patch(ward.Path("shift-types", ward.Morning), map[string]any{"end": "13:00", "category": "night"}).RequireStatus(http.StatusOK)
	ward.Manager.Patch(ward.Path(), map[string]any{"timeZone": "Asia/Tokyo"}).RequireStatus(http.StatusOK)
	ward.Roster.Publish()

	assert.Equal(t, expected, readShiftPage(ward, "2027-02-01", "2027-02-02"))
}

func TestMarkingAPastHolidayCorrectsItsPublishedShifts(t *testing.T) {
	ward := apitest.NewWard(t)
	ward.Roster.Assign(ward.Ada.MembershipID, "2027-02-01", ward.Morning)
	ward.Roster.Publish()
	ward.SetTime("2027-02-10T12:00:00Z")

	for _, expected := range []bool{true, false} {
		ward.SetSpecialDate("2027-02-01", model.SpecialDateUpdate{IsPublicHoliday: &expected})

		assert.Equal(t, expected, readShiftPage(ward, "2027-02-01", "2027-02-01").ShiftGroups[0].IsPublicHoliday)
	}
}

func TestStaffReadOnlyTheirOwnPublishedShifts(t *testing.T) {
	ward := apitest.NewWard(t)
	ward.Roster.Assign(ward.Ada.MembershipID, "2027-02-01", ward.Morning)
	ward.Roster.Assign(ward.Ben.MembershipID, "2027-02-01", ward.Morning)
	ward.Roster.Publish()
	path := getShiftsPath(ward, "2027-02-01", "2027-02-28") + "&membershipId=" + ward.Ben.MembershipID.String()

	page := apitest.Decode[model.PublishedShiftPage](ward.Ben.Get(path), http.StatusOK)

	assert.Equal(t, []uuid.UUID{ward.Ben.MembershipID}, page.ShiftGroups[0].MembershipIDs)
	assert.Empty(t, page.RosterPeriods)
	ward.Ada.Get(path).RequireError(http.StatusForbidden, model.ErrorCodeForbidden)
}

func TestPublishedShiftRangeHasOneTo366Days(t *testing.T) {
	ward := apitest.NewWard(t)

	ward.Manager.Get(getShiftsPath(ward, "2028-01-01", "2028-12-31")).RequireStatus(http.StatusOK)
	ward.Manager.Get(getShiftsPath(ward, "2028-01-01", "2029-01-01")).RequireFieldError("endDate", "not_after")
	ward.Manager.Get(getShiftsPath(ward, "2028-01-01", "2027-12-31")).RequireFieldError("endDate", "not_before")
}

func TestPageOfPublishedShiftsEndsAfterALargeRoster(t *testing.T) {
	ward := apitest.NewWard(t)
	names := make([]string, 180)
	for index := range names {
		names[index] = fmt.Sprint("Person ", index)
	}
	var changes []model.AssignmentChange
	for _, membershipID := range ward.AddMembersByName(names...) {
		for dayIndex := range 28 {
			date := apitest.ParseDate("2027-03-01").AddDays(dayIndex)
			changes = append(changes, model.AssignmentChange{MembershipID: membershipID, Date: date, ShiftTypeID: &ward.Morning})
		}
	}
	roster := ward.AddRoster("2027-03-01", 4)
	roster.SendChanges(changes...).RequireStatus(http.StatusOK)
	roster.Publish()
	ward.AddRoster("2027-04-05", 1)

	page := readShiftPage(ward, "2027-03-01", "2027-04-30")

	assert.Len(t, page.ShiftGroups, 28)
	assert.Equal(t, new(apitest.ParseDate("2027-04-05")), page.NextStartDate)
}

func TestPublishedShiftsOfAnotherTeamsMemberAreNotFound(t *testing.T) {
	ward := apitest.NewWard(t)
	membershipID := ward.Server.CreateTeam().Manager.MembershipID

	response := ward.Manager.Get(getShiftsPath(ward, monday, sunday) + "&membershipId=" + membershipID.String())

	response.RequireError(http.StatusNotFound, model.ErrorCodeNotFound)
}
