package billing_test

import (
	"net/http"
	"os"
	"path/filepath"
	"testing"

	"github.com/caarlos0/env/v11"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evenrota/dev/apitest"
	"evenrota/internal/app"
	"evenrota/internal/billing"
	"evenrota/internal/clock"
	"evenrota/internal/model"
)

// devReceipt expires a month after its first use: on 25 February 2027 at 09:00 UTC.
var devReceipt = model.Receipt{Store: model.StoreAppStore, Token: "dev-receipt:1"}

func TestMain(m *testing.M) { apitest.RunTests(m) }

// newServerWithStores starts a server with the production verifier, configured by environment variables.
func newServerWithStores(t *testing.T, environment map[string]string) *apitest.Server {
	t.Helper()
	config, err := env.ParseAsWithOptions[billing.StoreConfig](env.Options{Environment: environment})
	require.NoError(t, err)
	return apitest.NewServer(t, func(dependencies *app.Dependencies) {
		dependencies.ReceiptVerifier, err = billing.NewStoreVerifier(config, dependencies.Clock)
		require.NoError(t, err)
	})
}

func writeTemporaryFile(t *testing.T, content []byte) string {
	t.Helper()
	path := filepath.Join(t.TempDir(), "file")
	require.NoError(t, os.WriteFile(path, content, 0o600))
	return path
}

func submitReceipt(team *apitest.Team, receipt model.Receipt) *apitest.Response {
	return team.Manager.Post(team.Path("receipts"), receipt)
}

// getProUntil returns the team's proUntil as YYYY-MM-DD, or "" if it has none.
func getProUntil(team *apitest.Team) string {
	if proUntil := apitest.Decode[model.TeamDetail](team.Manager.Get(team.Path()), http.StatusOK).ProUntil; proUntil != nil {
		return proUntil.String()
	}
	return ""
}

func TestReceiptMakesTheTeamProWithoutAPublishLimit(t *testing.T) {
	team := apitest.NewServer(t).CreateTeam()

	actual := apitest.Decode[model.TeamDetail](submitReceipt(team, devReceipt), http.StatusOK)

	assert.Equal(t, model.PlanPro, actual.Plan)
	assert.Nil(t, actual.Quota.Limit)
}

func TestProUntilIsTheExpiryDateInTheTeamsTimeZone(t *testing.T) {
	team := apitest.NewServer(t).CreateTeamInZone("Pacific/Honolulu")

	submitReceipt(team, devReceipt).RequireStatus(http.StatusOK)

	assert.Equal(t, "2027-02-24", getProUntil(team))
}

func TestRepeatedReceiptAddsNoTime(t *testing.T) {
	server := apitest.NewServer(t)
	team := server.CreateTeam()
	submitReceipt(team, devReceipt).RequireStatus(http.StatusOK)
	server.Clock.Set(apitest.ParseTime("2027-02-20T09:00:00Z"))

	submitReceipt(team, devReceipt).RequireStatus(http.StatusOK)

	assert.Equal(t, "2027-02-25", getProUntil(team))
}

func TestRepeatedReceiptAddsNoDayAfterATimeZoneChange(t *testing.T) {
	team := apitest.NewServer(t).CreateTeamInZone("Pacific/Honolulu")
	submitReceipt(team, devReceipt).RequireStatus(http.StatusOK)
	team.Manager.Patch(team.Path(), model.TeamUpdate{TimeZone: new("Pacific/Auckland")}).RequireStatus(http.StatusOK)

	submitReceipt(team, devReceipt).RequireStatus(http.StatusOK)

	assert.Equal(t, "2027-02-24", getProUntil(team))
}

func TestReceiptDoesNotShortenAnOperatorsGrant(t *testing.T) {
	team := apitest.NewServer(t).CreateTeam().GrantPro()

	submitReceipt(team, devReceipt).RequireStatus(http.StatusOK)

	assert.Equal(t, "2030-12-31", getProUntil(team))
}

func TestSubscriptionCoversOneTeam(t *testing.T) {
	server := apitest.NewServer(t)
	firstTeam, secondTeam := server.CreateTeam(), server.CreateTeam()
	submitReceipt(firstTeam, devReceipt).RequireStatus(http.StatusOK)

	submitReceipt(secondTeam, devReceipt).RequireError(http.StatusConflict, model.ErrorCodeReceiptInUse)

	assert.Empty(t, getProUntil(secondTeam))
}

func TestReceiptSentByFourTeamsAtOnceCoversOne(t *testing.T) {
	server := apitest.NewServer(t)
	teams := []*apitest.Team{server.CreateTeam(), server.CreateTeam(), server.CreateTeam(), server.CreateTeam()}

	countsByStatus := apitest.SendConcurrently(len(teams), func(index int) *apitest.Response {
		return submitReceipt(teams[index], devReceipt)
	})

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 3}, countsByStatus)
}

func TestSubscriptionOfADeletedTeamCanCoverAnother(t *testing.T) {
	server := apitest.NewServer(t)
	deletedTeam, nextTeam := server.CreateTeam(), server.CreateTeam()
	submitReceipt(deletedTeam, devReceipt).RequireStatus(http.StatusOK)
	deletedTeam.Manager.Delete(deletedTeam.Path()).RequireStatus(http.StatusNoContent)

	submitReceipt(nextTeam, devReceipt).RequireStatus(http.StatusOK)

	assert.Equal(t, "2027-02-25", getProUntil(nextTeam))
}

func TestStaffCannotSubmitAReceipt(t *testing.T) {
	team := apitest.NewServer(t).CreateTeam()

	response := team.AddStaff("A").Post(team.Path("receipts"), devReceipt)

	response.RequireError(http.StatusForbidden, model.ErrorCodeForbidden)
}

func TestStoreWithoutSettingsIsUnavailable(t *testing.T) {
	team := newServerWithStores(t, map[string]string{}).CreateTeam()

	submitReceipt(team, devReceipt).RequireError(http.StatusServiceUnavailable, model.ErrorCodeStoreUnavailable)

	assert.Empty(t, getProUntil(team))
}

func TestInvalidStoreSettingsNameTheVariable(t *testing.T) {
	unreadableFile := writeTemporaryFile(t, []byte("neither DER nor JSON"))
	configsByExpectedError := map[string]billing.StoreConfig{
		"APP_STORE_PRODUCT_ID":   {AppStore: billing.AppStoreConfig{BundleID: "app"}},
		"GOOGLE_PLAY_PRODUCT_ID": {GooglePlay: billing.GooglePlayConfig{PackageName: "app"}},
		"parse APP_STORE_ROOT_CERTIFICATE_FILE": {
			AppStore: billing.AppStoreConfig{BundleID: "app", ProductID: "pro", RootCertificateFile: unreadableFile},
		},
		"parse GOOGLE_PLAY_CREDENTIALS_FILE": {
			GooglePlay: billing.GooglePlayConfig{PackageName: "app", ProductID: "pro", CredentialsFile: unreadableFile},
		},
	}
	for expectedError, config := range configsByExpectedError {
		t.Run(expectedError, func(t *testing.T) {
			_, err := billing.NewStoreVerifier(config, clock.System{})

			assert.ErrorContains(t, err, expectedError)
		})
	}
}

func TestGrantProCanShortenThePlan(t *testing.T) {
	server := apitest.NewServer(t)
	team := server.CreateTeam().GrantPro()

	require.NoError(t, billing.GrantPro(t.Context(), server.Pool, team.ID, apitest.ParseDate("2027-01-24")))

	assert.Equal(t, "2027-01-24", getProUntil(team))
}

func TestGrantProNamesAnUnknownTeam(t *testing.T) {
	teamID := uuid.New()

	err := billing.GrantPro(t.Context(), apitest.NewServer(t).Pool, teamID, apitest.ParseDate("2027-12-31"))

	assert.ErrorContains(t, err, teamID.String())
}
