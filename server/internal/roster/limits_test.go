package roster_test

import (
	"net/http"
	"testing"

	"evenrota/dev/apitest"
	"evenrota/internal/model"
)

// planFiftySixWeeks returns a team with 14 rosters of four weeks, of which the first ends on 28 February 2027.
func planFiftySixWeeks(server *apitest.Server) *apitest.Team {
	team := server.CreateTeam()
	for index := range 14 {
		team.AddRoster(apitest.ParseDate(monday).AddDays(28*index).String(), 4)
	}
	return team
}

func createLaterWeek(team *apitest.Team) *apitest.Response {
	return team.Manager.Post(team.Path("rosters"), model.RosterCreation{StartDate: apitest.ParseDate("2029-01-01"), Weeks: 1})
}

func TestTeamPlansAtMost56Weeks(t *testing.T) {
	team := planFiftySixWeeks(apitest.NewServer(t))

	createLaterWeek(team).RequireLimitError(model.ExceededLimitNameRosterWeeks, 56)
}

func TestEndedRosterDoesNotCountAsPlannedWeeks(t *testing.T) {
	server := apitest.NewServer(t)
	team := planFiftySixWeeks(server)
	server.Clock.Set(apitest.ParseTime("2027-03-01T09:00:00Z"))

	createLaterWeek(team).RequireStatus(http.StatusCreated)
}
