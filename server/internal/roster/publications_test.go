package roster_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"evenrota/dev/apitest"
	"evenrota/internal/model"
)

func getHistory(ward *apitest.Ward) model.RosterHistory {
	return apitest.Decode[model.RosterHistory](ward.Manager.Get(ward.Roster.Path("history")), http.StatusOK)
}

func TestSupersededPublicationStaysReadable(t *testing.T) {
	ward := apitest.NewWard(t)
	expected := ward.Roster.AddManagerShift().Publish().Publication
	publishNextVersion(ward)

	response := ward.Ada.Get(apitest.JoinPath("publications", expected.ID))

	assert.Equal(t, expected, apitest.Decode[model.Publication](response, http.StatusOK))
}

func TestPublicationIsNotFoundByANonMember(t *testing.T) {
	ward := apitest.NewWard(t)

	response := ward.Server.CreateTeam().Manager.Get(apitest.JoinPath("publications", ward.Roster.AddManagerShift().Publish().ID))

	response.RequireError(http.StatusNotFound, model.ErrorCodeNotFound)
}

func TestOwnChangesStartFromTheLastAcknowledgedVersion(t *testing.T) {
	ward := apitest.NewWard(t)
	ward.Roster.Assign(ward.Ada.MembershipID, monday, ward.Morning)
	ward.Ada.Acknowledge(ward.Roster.Publish().ID)
	ward.Roster.Assign(ward.Ada.MembershipID, monday, ward.Night)
	ward.Roster.Publish()
	ward.Roster.Assign(ward.Ben.MembershipID, monday, ward.Morning)
	ward.Roster.Publish()

	actual := ward.ListLatestPublications(ward.Ada)[0]

	expected := newShiftChange(model.ShiftChangeKindReplaced, ward.Ada, monday, newSummary(ward.Morning, apitest.Morning), newSummary(ward.Night, apitest.Night))
	assert.Equal(t, []model.ShiftChange{expected}, actual.OwnChanges)
	assert.Equal(t, new(1), actual.AcknowledgedVersion)
	assert.Nil(t, actual.AcknowledgedAt)
}

func TestNewTimeZoneIsReportedUntilItIsAcknowledged(t *testing.T) {
	ward := apitest.NewWard(t)
	ward.Ada.Acknowledge(ward.Roster.AddManagerShift().Publish().ID)
	setTimeZone(ward, "America/New_York")

	publicationID := ward.Roster.Publish().ID
	assert.True(t, ward.ListLatestPublications(ward.Ada)[0].TimeZoneChanged)

	ward.Ada.Acknowledge(publicationID)
	assert.False(t, ward.ListLatestPublications(ward.Ada)[0].TimeZoneChanged)
}

func TestAcknowledgingClearsOwnChanges(t *testing.T) {
	ward := apitest.NewWard(t)
	ward.Ada.Acknowledge(ward.Roster.AddManagerShift().Publish().ID)
	ward.Roster.Assign(ward.Ada.MembershipID, monday, ward.Night)

	ward.Ada.Acknowledge(ward.Roster.Publish().ID)

	assert.Empty(t, ward.ListLatestPublications(ward.Ada)[0].OwnChanges)
}

func TestHistoryCoversTheTwelveWeeksBeforeTheRoster(t *testing.T) {
	ward := newPublishedWard(t)
	lastWeek := ward.AddRoster("2027-01-25", 1).AddManagerShift().Publish()
	endingOnFirstDay := ward.AddRoster("2026-11-03", 1).AddManagerShift().Publish()
	ward.AddRoster("2026-10-27", 1).AddManagerShift().Publish()
	ward.AddRoster("2027-02-08", 1).AddManagerShift().Publish()

	expected := model.RosterHistory{
		StartDate: apitest.ParseDate("2026-11-09"), EndDate: apitest.ParseDate("2027-01-31"),
		Snapshots: []model.Snapshot{endingOnFirstDay.Snapshot, lastWeek.Snapshot},
	}
	assert.Equal(t, expected, getHistory(ward))
}

func TestHistoryHoldsLatestVersionsAndNoDrafts(t *testing.T) {
	ward := apitest.NewWard(t)
	ward.AddRoster("2027-01-18", 1)
	lastWeek := ward.AddRoster("2027-01-25", 1)
	lastWeek.AddManagerShift().Publish()
	lastWeek.Assign(ward.Ada.MembershipID, "2027-01-30", ward.Night)
	expected := lastWeek.Publish().Snapshot
	lastWeek.Assign(ward.Ada.MembershipID, "2027-01-31", ward.Night)

	assert.Equal(t, []model.Snapshot{expected}, getHistory(ward).Snapshots)
}

func TestHistoryCountsTheHolidayShiftsOfTheLastYear(t *testing.T) {
	ward := apitest.NewWard(t)
	lastYear := ward.AddRoster("2026-01-31", 1)
	for _, date := range []string{"2026-01-31", "2026-02-01", "2026-02-02"} {
		ward.SetSpecialDate(date, model.SpecialDateUpdate{IsPublicHoliday: new(true)})
		lastYear.Assign(ward.Ada.MembershipID, date, ward.Night)
	}
	lastYear.Assign(ward.Ben.MembershipID, "2026-02-03", ward.Night)
	lastYear.Publish()

	expected := []model.HolidayCount{{MembershipID: ward.Ada.MembershipID, Count: 2}}
	assert.Equal(t, expected, getHistory(ward).HolidayCounts)
}
