package roster_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"evenrota/dev/apitest"
	"evenrota/internal/model"
)

func listLatestIDs(ward *apitest.Ward) []uuid.UUID {
	var publicationIDs []uuid.UUID
	for _, publication := range ward.ListLatestPublications(ward.Ada) {
		publicationIDs = append(publicationIDs, publication.ID)
	}
	return publicationIDs
}

func TestLatestIsEmptyForATeamThatNeverPublished(t *testing.T) {
	ward := apitest.NewWard(t)
	ward.Roster.Assign(ward.Ada.MembershipID, monday, ward.Morning)

	assert.Empty(t, listLatestIDs(ward))
}

func TestLatestHasOnlyTheLastVersionOfARoster(t *testing.T) {
	ward := newPublishedWard(t)

	expected := publishNextVersion(ward).Publication

	assert.Equal(t, []model.Publication{expected}, ward.ListLatestPublications(ward.Ada))
}

func TestPublishingTheNextWeekDoesNotHideTheCurrentOne(t *testing.T) {
	ward := apitest.NewWard(t)
	ward.SetTime("2027-02-03T09:00:00Z")

	current, next := ward.Roster.AddManagerShift().Publish(), ward.AddRoster("2027-02-08", 1).AddManagerShift().Publish()

	assert.Equal(t, []uuid.UUID{current.ID, next.ID}, listLatestIDs(ward))
}

func TestLatestKeepsARosterThroughTheTeamsDayAfterItsEnd(t *testing.T) {
	ward := apitest.NewWard(t)
	setTimeZone(ward, "Pacific/Auckland")
	ended, current := ward.Roster.AddManagerShift().Publish(), ward.AddRoster("2027-02-08", 1).AddManagerShift().Publish()

	ward.SetTime("2027-02-08T23:59:59+13:00")
	assert.Equal(t, []uuid.UUID{ended.ID, current.ID}, listLatestIDs(ward))

	ward.SetTime("2027-02-09T00:00:00+13:00")
	assert.Equal(t, []uuid.UUID{current.ID}, listLatestIDs(ward))
}

func TestLatestFallsBackToTheLastPublishedRoster(t *testing.T) {
	ward := apitest.NewWard(t)
	expected := ward.AddRoster("2027-02-08", 1).AddManagerShift().Publish()
	ward.Roster.AddManagerShift().Publish()
	ward.AddRoster("2027-03-01", 1)

	ward.SetTime("2027-03-01T09:00:00Z")

	assert.Equal(t, []uuid.UUID{expected.ID}, listLatestIDs(ward))
}

func TestLatestRevealsNothingPrivate(t *testing.T) {
	ward := apitest.NewWard(t)
	ward.RecordLeave(ward.Ada.MembershipID, tuesday, tuesday, model.LeaveStatusApproved)
	ward.Roster.AddManagerShift().Publish()

	actual := string(ward.Ben.Get(ward.Path("publication", "latest")).Body)

	assert.Contains(t, actual, "Ada")
	assert.NotRegexp(t, `sick|leave|@example\.com|contract|`+tuesday, actual)
}

func TestLatestIsNotModifiedByADraftOrAColleaguesAcknowledgment(t *testing.T) {
	ward := apitest.NewWard(t)
	publication := ward.Roster.AddManagerShift().Publish()
	revalidate := ward.CacheLatestPublications(ward.Ada)
	ward.Roster.Assign(ward.Ada.MembershipID, monday, ward.Morning)
	ward.Ben.Acknowledge(publication.ID)

	response := revalidate()

	response.RequireStatus(http.StatusNotModified)
	assert.Empty(t, response.Body)
}

func TestLatestIsModifiedByANewVersion(t *testing.T) {
	ward := newPublishedWard(t)
	revalidate := ward.CacheLatestPublications(ward.Ada)

	publishNextVersion(ward)

	revalidate().RequireStatus(http.StatusOK)
}

func TestLatestIsModifiedByTheCallersAcknowledgment(t *testing.T) {
	ward := apitest.NewWard(t)
	publication := ward.Roster.AddManagerShift().Publish()
	revalidate := ward.CacheLatestPublications(ward.Ada)

	ward.Ada.Acknowledge(publication.ID)

	revalidate().RequireStatus(http.StatusOK)
}

func TestConcurrentReadersGetTheirOwnTeamsSnapshot(t *testing.T) {
	server := apitest.NewServer(t)
	teams := []*apitest.Team{server.CreateTeam(), server.CreateTeam()}
	var expectedBodies []string
	for _, team := range teams {
		team.AddRoster(monday, 1).AddManagerShift().Publish()
		expectedBodies = append(expectedBodies, string(team.Manager.Get(team.Path("publication", "latest")).Body))
	}

	apitest.SendConcurrently(40, func(index int) *apitest.Response {
		team := teams[index%len(teams)]
		response := team.Manager.Get(team.Path("publication", "latest"))
		assert.Equal(t, expectedBodies[index%len(teams)], string(response.Body))
		return response
	})
}
