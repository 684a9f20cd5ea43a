package setup_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"evenrota/dev/apitest"
	"evenrota/internal/model"
)

func buildDefaultRules() model.WorkingRules {
	return model.WorkingRules{
		MinRestHours: new(11.0), MinRestHoursAfterNights: new(46.0), MaxConsecutiveDays: new(6), MaxConsecutiveNights: new(4),
		MaxHoursInSevenDays: new(60.0),
	}
}

func getRules(team *apitest.Team) model.WorkingRules {
	return apitest.Decode[model.TeamDetail](team.Manager.Get(team.Path()), http.StatusOK).Rules
}

func sendRules(team *apitest.Team, rules, expected model.FieldValues) *apitest.Response {
	return team.Manager.Patch(team.Path("rules"), map[string]any{"rules": rules, "expected": expected})
}

func TestNewTeamHasTheDefaultRules(t *testing.T) {
	assert.Equal(t, buildDefaultRules(), getRules(apitest.NewServer(t).CreateTeam()))
}

func TestTeamOfTheFirstReleaseHasTheDefaultRules(t *testing.T) {
	server := apitest.NewUpgradedServer(t)

	team := apitest.Decode[model.TeamDetail](server.ResumeSession("Ben").Get(server.WardPath()), http.StatusOK)

	assert.Equal(t, buildDefaultRules(), team.Rules)
}

func TestOnlyTheRulesThatArePresentChange(t *testing.T) {
	team := apitest.NewServer(t).CreateTeam()

	sendRules(team, model.FieldValues{"maxShiftHours": 12.5, "maxWeekendsInFour": 0, "maxConsecutiveDays": nil}, nil).RequireStatus(http.StatusOK)

	expected := buildDefaultRules()
	expected.MaxShiftHours, expected.MaxWeekendsInFour, expected.MaxConsecutiveDays = new(12.5), new(0), nil
	assert.Equal(t, expected, getRules(team))
}

func TestStaleRuleDoesNotReplaceAnotherManagersValue(t *testing.T) {
	team := apitest.NewServer(t).CreateTeam()
	sendRules(team, model.FieldValues{"minRestHours": 12}, nil).RequireStatus(http.StatusOK)

	response := sendRules(team, model.FieldValues{"minRestHours": 9}, model.FieldValues{"minRestHours": 11})

	response.RequireError(http.StatusConflict, model.ErrorCodeStaleRecord)
	assert.Equal(t, new(12.0), getRules(team).MinRestHours)
}
