package team_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"evenrota/dev/apitest"
	"evenrota/internal/model"
)

func getListedTeam(member *apitest.Member) model.Team {
	return apitest.Decode[model.TeamList](member.Get("/teams"), http.StatusOK).Teams[0]
}

func buyOneMonthOfPro(team *apitest.Team) {
	team.Manager.Post(team.Path("receipts"), model.Receipt{Store: model.StoreAppStore, Token: "dev-receipt:1"}).RequireStatus(http.StatusOK)
}

func TestTeamTellsItsOnlyManagerSo(t *testing.T) {
	ward := apitest.NewWard(t)

	assert.True(t, getListedTeam(ward.Manager).OnlyManager)
	assert.False(t, getListedTeam(ward.Ada).OnlyManager)
}

func TestOneOfTwoManagersIsNotTheOnlyManager(t *testing.T) {
	team := apitest.NewServer(t).CreateTeam()

	team.AddManager("Deputy")

	assert.False(t, getListedTeam(team.Manager).OnlyManager)
}

func TestOnlyThePurchaserPaysForPro(t *testing.T) {
	team := apitest.NewServer(t).CreateTeam()
	deputy := team.AddManager("Deputy")

	buyOneMonthOfPro(team)

	assert.True(t, getListedTeam(team.Manager).PaysForPro)
	assert.False(t, getListedTeam(deputy).PaysForPro)
}

func TestNobodyPaysForAnExpiredSubscription(t *testing.T) {
	server := apitest.NewServer(t)
	team := server.CreateTeam()
	buyOneMonthOfPro(team)

	server.Clock.Set(apitest.ParseTime("2027-02-26T09:00:00Z"))

	assert.False(t, getListedTeam(team.Manager).PaysForPro)
}
