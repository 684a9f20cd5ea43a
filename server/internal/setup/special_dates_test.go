package setup_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"evenrota/dev/apitest"
	"evenrota/internal/model"
)

var publicHoliday = model.SpecialDateUpdate{Name: new("Holiday"), IsPublicHoliday: new(true)}

func listSpecialDates(team *apitest.Team, query string) []model.SpecialDate {
	return apitest.Decode[model.SpecialDateList](team.Manager.Get(team.Path("special-dates")+query), http.StatusOK).SpecialDates
}

func TestSpecialDatesAreListedInOrderWithinInclusiveBounds(t *testing.T) {
	team := apitest.NewServer(t).CreateTeam()
	team.SetSpecialDate("2027-02-04", publicHoliday)
	last, first := team.SetSpecialDate("2027-02-03", publicHoliday), team.SetSpecialDate("2027-02-02", publicHoliday)
	team.SetSpecialDate("2027-02-01", publicHoliday)

	actual := listSpecialDates(team, "?startDate=2027-02-02&endDate=2027-02-03")

	assert.Equal(t, []model.SpecialDate{first, last}, actual)
}

func TestSpecialDateKeepsTheFieldsThatAnUpdateOmits(t *testing.T) {
	ward := apitest.NewWard(t)
	counts := []model.SpecialDateCount{{ShiftTypeID: ward.Morning, Count: 0}}
	ward.SetSpecialDate("2027-02-02", model.SpecialDateUpdate{RequiredCounts: counts})

	ward.SetSpecialDate("2027-02-02", publicHoliday)

	expected := model.SpecialDate{Date: apitest.ParseDate("2027-02-02"), Name: "Holiday", IsPublicHoliday: true, RequiredCounts: counts}
	assert.Equal(t, []model.SpecialDate{expected}, listSpecialDates(ward.Team, ""))
}

func TestSecondManagersNewSpecialDateDoesNotReplaceTheFirst(t *testing.T) {
	team := apitest.NewServer(t).CreateTeam()
	team.SetSpecialDate("2027-02-02", publicHoliday)

	update := model.SpecialDateUpdate{Name: new("Open day"), Expected: model.FieldValues{"name": ""}}
	response := team.Manager.Patch(team.Path("special-dates", "2027-02-02"), update)

	assert.Equal(t, "Holiday", response.RequireError(http.StatusConflict, model.ErrorCodeStaleRecord).Current["name"])
}

func TestRetriedSpecialDateSucceedsWithItsCountsInAnyOrder(t *testing.T) {
	ward := apitest.NewWard(t)
	morning, night := model.SpecialDateCount{ShiftTypeID: ward.Morning, Count: 3}, model.SpecialDateCount{ShiftTypeID: ward.Night}
	expected := model.FieldValues{"requiredCounts": []any{}}
	stored := ward.SetSpecialDate("2027-02-02", model.SpecialDateUpdate{RequiredCounts: []model.SpecialDateCount{morning, night}, Expected: expected})

	retried := ward.SetSpecialDate("2027-02-02", model.SpecialDateUpdate{RequiredCounts: []model.SpecialDateCount{night, morning}, Expected: expected})

	assert.Equal(t, stored, retried)
}

func TestSpecialDateWithAnArchivedShiftTypeIsNotStored(t *testing.T) {
	ward := apitest.NewWard(t)
	archiveShiftType(ward.Team, ward.Night)

	update := model.SpecialDateUpdate{RequiredCounts: []model.SpecialDateCount{{ShiftTypeID: ward.Night, Count: 1}}}
	ward.Manager.Patch(ward.Path("special-dates", "2027-02-02"), update).RequireFieldError("requiredCounts", "unknown_id")

	assert.Empty(t, listSpecialDates(ward.Team, ""))
}

func TestSpecialDateOutsideTheSupportedYearsIsRejected(t *testing.T) {
	team := apitest.NewServer(t).CreateTeam()

	team.Manager.Patch(team.Path("special-dates", "0000-01-01"), publicHoliday).RequireFieldError("date", "not_before")
}

func TestDeletedSpecialDateIsNotListed(t *testing.T) {
	team := apitest.NewServer(t).CreateTeam()
	team.SetSpecialDate("2027-02-02", publicHoliday)

	team.Manager.Delete(team.Path("special-dates", "2027-02-02")).RequireStatus(http.StatusNoContent)

	assert.Empty(t, listSpecialDates(team, ""))
}

func TestPublishedRosterIsReadWithItsPresentSpecialDates(t *testing.T) {
	ward := apitest.NewWard(t)
	ward.Roster.AddManagerShift().Publish()
	revalidate := ward.CacheLatestPublications(ward.Ada)

	sunday := ward.SetSpecialDate("2027-02-07", publicHoliday)
	ward.SetSpecialDate("2027-02-08", publicHoliday)

	revalidate().RequireStatus(http.StatusOK)
	assert.Equal(t, []model.SpecialDate{sunday}, ward.ListLatestPublications(ward.Ada)[0].Snapshot.SpecialDates)
}

func TestNewShiftTypeNeedsNobodyOnlyOnAWhollyClosedDate(t *testing.T) {
	team := apitest.NewServer(t).CreateTeam()
	closures := []model.SpecialDateCount{{ShiftTypeID: team.AddShiftType(apitest.Morning).ID}, {ShiftTypeID: team.AddShiftType(apitest.Evening).ID}}
	team.SetSpecialDate("2027-02-02", model.SpecialDateUpdate{RequiredCounts: closures})
	team.SetSpecialDate("2027-02-03", model.SpecialDateUpdate{RequiredCounts: closures[:1]})

	nightID := team.AddShiftType(apitest.Night).ID

	actual := listSpecialDates(team, "")
	assert.Contains(t, actual[0].RequiredCounts, model.SpecialDateCount{ShiftTypeID: nightID})
	assert.Equal(t, closures[:1], actual[1].RequiredCounts)
}
