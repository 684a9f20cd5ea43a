package setup_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"evenrota/dev/apitest"
	"evenrota/internal/model"
)

func TestRenamingATeamKeepsItsTimeZone(t *testing.T) {
	team := apitest.NewServer(t).CreateTeam()

	actual := apitest.Decode[model.TeamDetail](team.Manager.Patch(team.Path(), model.TeamUpdate{Name: new("Ward 4")}), http.StatusOK)

	assert.Equal(t, "Ward 4", actual.Name)
	assert.Equal(t, "Europe/London", actual.TimeZone)
}

func TestIANATimeZonesAreAccepted(t *testing.T) {
	team := apitest.NewServer(t).CreateTeam()
	for _, expected := range []string{"UTC", "Asia/Calcutta", "America/Argentina/Buenos_Aires", "America/Port-au-Prince", "Etc/GMT+5"} {
		response := team.Manager.Patch(team.Path(), model.TeamUpdate{TimeZone: &expected})

		assert.Equal(t, expected, apitest.Decode[model.TeamDetail](response, http.StatusOK).TimeZone)
	}
}

func TestTimeZonesThatPhonesDoNotKnowAreRejected(t *testing.T) {
	team := apitest.NewServer(t).CreateTeam()
	for _, timeZone := range []string{"", "Europe/Atlantis", "Local", "localtime", "Factory", "posix/UTC", "Europe//London"} {
		team.Manager.Patch(team.Path(), model.TeamUpdate{TimeZone: &timeZone}).RequireFieldError("timeZone", "timezone")
	}
}

func TestStaffCannotUpdateTheTeam(t *testing.T) {
	team := apitest.NewServer(t).CreateTeam()

	response := team.AddStaff("Ben").Patch(team.Path(), model.TeamUpdate{Name: new("Ben's ward")})

	response.RequireError(http.StatusForbidden, model.ErrorCodeForbidden)
}

func TestStaleTeamUpdateReturnsTheCurrentSettings(t *testing.T) {
	team := apitest.NewServer(t).CreateTeam()
	update := model.TeamUpdate{TimeZone: new("Asia/Tokyo"), Expected: model.FieldValues{"timeZone": "Europe/Paris"}}

	actual := team.Manager.Patch(team.Path(), update).RequireError(http.StatusConflict, model.ErrorCodeStaleRecord)

	assert.Subset(t, actual.Current, model.FieldValues{"id": team.ID.String(), "timeZone": "Europe/London"})
}
