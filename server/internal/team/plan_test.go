package team_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evenrota/dev/apitest"
	"evenrota/internal/model"
)

func TestFreeTeamHasOnePublishAMonth(t *testing.T) {
	team := apitest.NewServer(t).CreateTeam()

	expected := &model.Quota{Month: "2027-01", Limit: new(1), ResetsOn: apitest.ParseDate("2027-02-01")}
	assert.Equal(t, expected, getTeamDetail(team).Quota)
}

func TestProTeamHasNoPublishLimit(t *testing.T) {
	team := apitest.NewServer(t).CreateTeam().GrantPro()

	assert.Nil(t, getTeamDetail(team).Quota.Limit)
}

func TestQuotaMonthFollowsTheTeamsTimeZone(t *testing.T) {
	server := apitest.NewServer(t)
	for _, testCase := range []struct{ timeZone, instant, expected string }{
		{"Europe/London", "2027-03-31T22:59:59Z", "2027-03"},
		{"Europe/London", "2027-03-31T23:00:00Z", "2027-04"},
		{"Europe/London", "2027-10-31T23:30:00Z", "2027-10"},
		{"Europe/London", "2027-03-31T14:00:00Z", "2027-03"},
		{"Australia/Sydney", "2027-03-31T12:59:59Z", "2027-03"},
		{"Australia/Sydney", "2027-03-31T13:00:00Z", "2027-04"},
		{"Australia/Sydney", "2027-03-31T14:00:00Z", "2027-04"},
		{"Australia/Sydney", "2027-04-30T13:59:59Z", "2027-04"},
		{"Australia/Sydney", "2027-04-30T14:00:00Z", "2027-05"},
	} {
		server.Clock.Set(apitest.ParseTime(testCase.instant))

		actual := getTeamDetail(server.CreateTeamInZone(testCase.timeZone)).Quota.Month

		assert.Equal(t, testCase.expected, actual, testCase)
	}
}

func TestProEndsAtMidnightInTheTeamsTimeZone(t *testing.T) {
	server := apitest.NewServer(t)
	for _, testCase := range []struct {
		timeZone, instant string
		expected          model.Plan
	}{
		{"Europe/London", "2027-04-15T22:59:59Z", model.PlanPro},
		{"Europe/London", "2027-04-15T23:00:00Z", model.PlanFree},
		{"Australia/Sydney", "2027-04-15T13:59:59Z", model.PlanPro},
		{"Australia/Sydney", "2027-04-15T14:00:00Z", model.PlanFree},
	} {
		server.Clock.Set(apitest.ParseTime(testCase.instant))
		team := server.CreateTeamInZone(testCase.timeZone)
		server.Exec(`UPDATE teams SET pro_until = '2027-04-15'`)

		assert.Equal(t, testCase.expected, getTeamDetail(team).Plan, testCase)
		assert.Equal(t, testCase.expected, listTeams(team.Manager.Client)[0].Plan, testCase)
	}
}

func TestCleanupKeepsUsageUntilItsMonthHasEndedInEveryTimeZone(t *testing.T) {
	server := apitest.NewServer(t)
	team := server.CreateTeamInZone("Pacific/Honolulu")
	server.Exec(`INSERT INTO publish_usage VALUES ($1, '2026-12', 1), ($1, '2027-01', 1)`, team.ID)
	server.Clock.Set(apitest.ParseTime("2027-02-01T09:00:00Z"))

	require.NoError(t, server.Services.Teams.DeleteExpired(t.Context()))

	assert.Equal(t, 1, server.CountRows("publish_usage"))
	assert.Equal(t, 1, getTeamDetail(team).Quota.UsedCount)
}
