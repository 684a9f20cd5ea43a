package calendar_test

import (
	"log/slog"
	"net/http"
	"os"
	"path"
	"path/filepath"
	"regexp"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evenrota/dev/apitest"
	"evenrota/internal/app"
	"evenrota/internal/model"
)

func TestFeedAddressHasARandomTokenUnderThePublicURL(t *testing.T) {
	ward := apitest.NewWard(t)

	feedURL := createFeedURL(ward.Team, ward.Ada)

	assert.Regexp(t, "^"+regexp.QuoteMeta(ward.Server.URL)+`/calendar-feeds/[A-Z2-7]{26,}/shifts\.ics$`, feedURL)
	assert.NotEqual(t, feedURL, createFeedURL(ward.Team, ward.Ben))
}

func TestFeedAddressStaysTheSame(t *testing.T) {
	team := apitest.NewServer(t).CreateTeam()
	expected := createFeedURL(team, team.Manager)

	actual := createFeedURL(team, team.Manager)

	assert.Equal(t, expected, actual)
}

func TestRevokedAddressIsReplacedByANewOne(t *testing.T) {
	ward := apitest.NewWard(t)
	revokedURL := createFeedURL(ward.Team, ward.Ada)

	ward.Ada.Delete(ward.Path("calendar-feed")).RequireStatus(http.StatusNoContent)

	fetchFeed(t, ward.Server, createFeedURL(ward.Team, ward.Ada)).RequireStatus(http.StatusOK)
	fetchFeed(t, ward.Server, revokedURL).RequireError(http.StatusNotFound, model.ErrorCodeNotFound)
}

func TestLeavingTheTeamEndsTheFeed(t *testing.T) {
	ward := apitest.NewWard(t)
	feedURL := createFeedURL(ward.Team, ward.Ada)

	ward.Ada.Delete(ward.Path("membership")).RequireStatus(http.StatusNoContent)

	fetchFeed(t, ward.Server, feedURL).RequireError(http.StatusNotFound, model.ErrorCodeNotFound)
}

func TestRestoringARemovedMemberDoesNotRestoreTheirFeed(t *testing.T) {
	ward := apitest.NewWard(t)
	feedURL := createFeedURL(ward.Team, ward.Ada)
	ward.Manager.Delete(ward.Path("members", ward.Ada.MembershipID)).RequireStatus(http.StatusNoContent)

	ward.Manager.Post(ward.Path("members", ward.Ada.MembershipID, "restore"), nil).RequireStatus(http.StatusOK)

	fetchFeed(t, ward.Server, feedURL).RequireError(http.StatusNotFound, model.ErrorCodeNotFound)
}

func TestFeedKeepsItsAddressAndGainsTheShiftsOfALinkedEntry(t *testing.T) {
	ward := apitest.NewWard(t)
	nameOnlyID := ward.AddMembersByName("Ada L")[0]
	ward.Roster.Assign(nameOnlyID, monday, ward.Night)
	ward.Roster.Publish()
	feedURL := createFeedURL(ward.Team, ward.Ada)

	ward.Manager.Post(ward.Path("members", nameOnlyID, "link"), model.MemberLink{JoinedMembershipID: ward.Ada.MembershipID}).
		RequireStatus(http.StatusOK)

	assert.Contains(t, string(fetchFeed(t, ward.Server, feedURL).Body), "DTSTART:20270201T220000Z")
}

func TestTokenThatIsNotTextIsNotFound(t *testing.T) {
	response := apitest.NewServer(t).NewClient().Get("/calendar-feeds/%00%FF/shifts.ics")

	response.RequireError(http.StatusNotFound, model.ErrorCodeNotFound)
}

func TestLogOmitsTheFeedToken(t *testing.T) {
	logFile, err := os.Create(filepath.Join(t.TempDir(), "server.log"))
	require.NoError(t, err)
	defer logFile.Close()
	ward := apitest.NewWard(t, func(dependencies *app.Dependencies) {
		dependencies.Logger = slog.New(slog.NewTextHandler(logFile, nil))
	})
	feedURL := createFeedURL(ward.Team, ward.Ada)

	fetchFeed(t, ward.Server, feedURL).RequireStatus(http.StatusOK)

	logContent, err := os.ReadFile(logFile.Name())
	require.NoError(t, err)
	assert.Contains(t, string(logContent), "shifts.ics")
	assert.NotContains(t, string(logContent), path.Base(path.Dir(feedURL)))
}
