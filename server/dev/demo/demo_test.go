package demo_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evenrota/dev/apitest"
	"evenrota/dev/demo"
	"evenrota/internal/app"
	"evenrota/internal/model"
)

func TestMain(m *testing.M) { apitest.RunTests(m) }

func startServer(t *testing.T) (server *apitest.Server, seedDemo func() error) {
	t.Helper()
	var dependencies app.Dependencies
	server = apitest.NewServer(t, func(serverDependencies *app.Dependencies) { dependencies = *serverDependencies })
	return server, func() error { return demo.Seed(t.Context(), dependencies) }
}

// openDemoTeam signs in, and returns the path of the user's team with the given name.
func openDemoTeam(t *testing.T, server *apitest.Server, email, teamName string) (user *apitest.Client, teamPath string) {
	t.Helper()
	user = server.SignIn(email)
	teams := apitest.Decode[model.TeamList](user.Get("/teams"), http.StatusOK).Teams
	index := slices.IndexFunc(teams, func(team model.Team) bool { return team.Name == teamName })
	require.NotEqual(t, -1, index)
	return user, apitest.JoinPath("teams", teams[index].ID)
}

func TestSeedSucceedsAtCalendarBoundaries(t *testing.T) {
	for name, now := range map[string]time.Time{
		"first minute of a week and a month":        apitest.ParseTime("2027-03-01T00:00:00Z"),
		"last minute of a week with a clock change": apitest.ParseTime("2027-03-28T22:59:00Z"),
		"first day of a year":                       apitest.ParseTime("2028-01-01T12:00:00Z"),
	} {
		t.Run(name, func(t *testing.T) {
			server, seedDemo := startServer(t)
			server.Clock.Set(now)

			assert.NoError(t, seedDemo())
		})
	}
}

func TestSeedLeavesADatabaseInUseAlone(t *testing.T) {
	server, seedDemo := startServer(t)
	server.CreateUser("Developer")

	require.NoError(t, seedDemo())

	assert.Zero(t, server.CountRows("teams"))
}

// The subtests share one seeded server, because seeding is most of their time.
func TestDemoTeams(t *testing.T) {
	server, seedDemo := startServer(t)
	require.NoError(t, seedDemo())
	amara, wardPath := openDemoTeam(t, server, "amara@example.com", "Ward 3")
	marco, cafePath := openDemoTeam(t, server, "marco@example.com", "Harbour Cafe")
	nadia, careHomePath := openDemoTeam(t, server, "nadia@example.com", "Elm House")
	managersByTeamPath := map[string]*apitest.Client{wardPath: amara, cafePath: marco, careHomePath: nadia}

	t.Run("the ward has a draft over a partly acknowledged second version", func(t *testing.T) {
		rosters := apitest.Decode[model.RosterList](amara.Get(wardPath+"/rosters"), http.StatusOK).Rosters

		require.Len(t, rosters, 5)
		assert.Equal(t, model.RosterStatusDraft, rosters[3].Status)
		assert.Equal(t, 2, rosters[3].Version)
		assert.Equal(t, 4, rosters[3].AcknowledgedCount)
		assert.Equal(t, 6, rosters[3].RecipientCount)
	})

	t.Run("Elena has an unacknowledged change", func(t *testing.T) {
		elena := server.SignIn("elena@example.com")

		publications := apitest.Decode[model.PublicationList](elena.Get(wardPath+"/publication/latest"), http.StatusOK).Publications

		require.Len(t, publications, 1)
		assert.Nil(t, publications[0].AcknowledgedAt)
		assert.Len(t, publications[0].OwnChanges, 1)
	})

	t.Run("the cafe has its free publish left", func(t *testing.T) {
		cafe := apitest.Decode[model.TeamDetail](marco.Get(cafePath), http.StatusOK)

		assert.Equal(t, model.PlanFree, cafe.Plan)
		assert.Zero(t, cafe.Quota.UsedCount)
	})

	t.Run("each team ends with an empty roster", func(t *testing.T) {
		for teamPath, manager := range managersByTeamPath {
			rosters := apitest.Decode[model.RosterList](manager.Get(teamPath+"/rosters"), http.StatusOK).Rosters

			response := manager.Get(apitest.JoinPath("rosters", rosters[len(rosters)-1].ID))

			assert.Empty(t, apitest.Decode[model.RosterDetail](response, http.StatusOK).Assignments)
		}
	})

	t.Run("teams that use every feature can be deleted", func(t *testing.T) {
		for teamPath, manager := range managersByTeamPath {
			assert.Equal(t, http.StatusNoContent, manager.Delete(teamPath).Status)
		}
	})
}
