package team_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evenrota/dev/apitest"
	"evenrota/internal/model"
)

func buildTeam(name string) model.TeamCreation {
	return model.TeamCreation{ID: new(uuid.New()), Name: name, TimeZone: "Europe/London"}
}

func listTeams(client *apitest.Client) []model.Team {
	return apitest.Decode[model.TeamList](client.Get("/teams"), http.StatusOK).Teams
}

func getTeamDetail(team *apitest.Team) model.TeamDetail {
	return apitest.Decode[model.TeamDetail](team.Manager.Get(team.Path()), http.StatusOK)
}

func createUserWithTeams(server *apitest.Server, teamCount int) *apitest.Client {
	user := server.CreateUser("Amara")
	for range teamCount {
		user.Post("/teams", buildTeam("Ward")).RequireStatus(http.StatusCreated)
	}
	return user
}

func TestCreatorManagesANewFreeTeam(t *testing.T) {
	user := apitest.NewServer(t).CreateUser("Amara")

	created := apitest.Decode[model.TeamDetail](user.Post("/teams", buildTeam("Ward 3")), http.StatusCreated)

	expected := model.Team{
		ID: created.ID, MembershipID: created.MembershipID, Name: "Ward 3", TimeZone: "Europe/London",
		Plan: model.PlanFree, Role: model.RoleManager, OnlyManager: true, MemberCount: 1, CreatedAt: apitest.StartTime,
		Rules: model.WorkingRules{
			MinRestHours: new(11.0), MinRestHoursAfterNights: new(46.0),
			MaxConsecutiveDays: new(6), MaxConsecutiveNights: new(4), MaxHoursInSevenDays: new(60.0),
		},
	}
	assert.Equal(t, expected, created.Team)
	assert.Equal(t, []model.Team{expected}, listTeams(user))
}

func TestRepeatedCreationMakesOneTeam(t *testing.T) {
	user, creation := apitest.NewServer(t).CreateUser("Amara"), buildTeam("Ward 3")

	countsByStatus := apitest.SendConcurrently(5, func(int) *apitest.Response { return user.Post("/teams", creation) })

	assert.Equal(t, map[int]int{http.StatusCreated: 5}, countsByStatus)
	assert.Len(t, listTeams(user), 1)
}

func TestRepeatedCreationStoresItsNewName(t *testing.T) {
	user, creation := apitest.NewServer(t).CreateUser("Amara"), buildTeam("Ward 3")
	user.Post("/teams", creation).RequireStatus(http.StatusCreated)
	creation.Name = "Ward 4"

	user.Post("/teams", creation).RequireStatus(http.StatusCreated)

	assert.Equal(t, "Ward 4", listTeams(user)[0].Name)
}

func TestCreationWithAnExistingTeamsIDDoesNotPromoteStaff(t *testing.T) {
	team := apitest.NewServer(t).CreateTeam()
	staff, creation := team.AddStaff("Ben"), buildTeam("Mine")
	creation.ID = &team.ID

	staff.Post("/teams", creation).RequireError(http.StatusConflict, model.ErrorCodeIDConflict)

	assert.Equal(t, model.RoleStaff, team.GetMember(staff.MembershipID).Role)
}

func TestTeamNameHas2To60Characters(t *testing.T) {
	user := apitest.NewServer(t).CreateUser("Amara")

	user.Post("/teams", buildTeam("病")).RequireFieldError("name", "min")
	user.Post("/teams", buildTeam("病棟")).RequireStatus(http.StatusCreated)
	user.Post("/teams", buildTeam(strings.Repeat("病", 60))).RequireStatus(http.StatusCreated)
	user.Post("/teams", buildTeam(strings.Repeat("病", 61))).RequireFieldError("name", "max")
}

func TestUserCreatesAtMost50Teams(t *testing.T) {
	server := apitest.NewServer(t)
	user := createUserWithTeams(server, 50)

	user.Post("/teams", buildTeam("Ward")).RequireLimitError(model.ExceededLimitNameTeams, 50)

	assert.Equal(t, 50, server.CountRows("teams"))
}

func TestListShowsTheRoleInEachTeam(t *testing.T) {
	staff := apitest.NewServer(t).CreateTeam().AddStaff("Marco")
	staff.Post("/teams", buildTeam("harbour cafe")).RequireStatus(http.StatusCreated)

	teams := listTeams(staff.Client)

	require.Len(t, teams, 2)
	assert.Equal(t, []model.Role{model.RoleManager, model.RoleStaff}, []model.Role{teams[0].Role, teams[1].Role})
}

func TestStaffReceiveNoInviteCodeOrQuota(t *testing.T) {
	team := apitest.NewServer(t).CreateTeam()

	actual := apitest.Decode[model.TeamDetail](team.AddStaff("Ben").Get(team.Path()), http.StatusOK)

	assert.Nil(t, actual.InviteCode)
	assert.Nil(t, actual.Quota)
}

func TestNonMemberCannotTellWhetherATeamExists(t *testing.T) {
	server := apitest.NewServer(t)
	team, nonMember := server.CreateTeam(), server.CreateUser("Sam")

	actual := nonMember.Get(team.Path()).RequireError(http.StatusNotFound, model.ErrorCodeNotFound)

	expected := nonMember.Get(apitest.JoinPath("teams", uuid.New())).RequireError(http.StatusNotFound, model.ErrorCodeNotFound)
	assert.Equal(t, expected, actual)
}

func TestStaffCannotDeleteTheTeam(t *testing.T) {
	team := apitest.NewServer(t).CreateTeam()

	team.AddStaff("Ben").Delete(team.Path()).RequireError(http.StatusForbidden, model.ErrorCodeForbidden)
}

func TestDeletedTeamDisappearsForItsStaff(t *testing.T) {
	team := apitest.NewServer(t).CreateTeam()
	staff := team.AddStaff("Ben")

	team.Manager.Delete(team.Path()).RequireStatus(http.StatusNoContent)

	assert.Empty(t, listTeams(staff.Client))
}
