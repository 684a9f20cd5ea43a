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

func TestHistoryIsNotModifiedByAPublishOfItsOwnRoster(t *testing.T) {
	ward := apitest.NewWard(t)
	ward.AddRoster("2027-01-25", 1).AddManagerShift().Publish()
	revalidate := ward.Manager.CacheResponse(ward.Roster.Path("history"))

	ward.Roster.AddManagerShift().Publish()

	assert.Equal(t, http.StatusNotModified, revalidate().Status)
}

func TestHistoryIsSentAgainAfterAChangeToIt(t *testing.T) {
	addHoliday := func(date string) func(*apitest.Ward, *apitest.Roster) {
		return func(ward *apitest.Ward, _ *apitest.Roster) {
			ward.SetSpecialDate(date, model.SpecialDateUpdate{IsPublicHoliday: new(true)})
		}
	}
	for name, applyChange := range map[string]func(ward *apitest.Ward, lastWeek *apitest.Roster){
		"new version": func(ward *apitest.Ward, lastWeek *apitest.Roster) {
			lastWeek.Assign(ward.Ada.MembershipID, "2027-01-30", ward.Night)
			lastWeek.Publish()
		},
		"holiday in the 12 weeks":     addHoliday("2027-01-30"),
		"worked holiday before those": addHoliday("2026-06-07"),
	} {
		t.Run(name, func(t *testing.T) {
			ward := apitest.NewWard(t)
			ward.AddRoster("2026-06-01", 1).AddManagerShift().Publish()
			lastWeek := ward.AddRoster("2027-01-25", 1).AddManagerShift()
			lastWeek.Publish()
			revalidate := ward.Manager.CacheResponse(ward.Roster.Path("history"))

			applyChange(ward, lastWeek)

			assert.Equal(t, http.StatusOK, revalidate().Status)
		})
	}
}
