package roster_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evenrota/dev/apitest"
	"evenrota/internal/model"
)

func buildRosterCreation(startDate string, weeks int) model.RosterCreation {
	return model.RosterCreation{ID: new(uuid.New()), StartDate: apitest.ParseDate(startDate), Weeks: weeks}
}

func listRosters(ward *apitest.Ward) []model.Roster {
	return apitest.Decode[model.RosterList](ward.Manager.Get(ward.Path("rosters")), http.StatusOK).Rosters
}

func TestNewRosterIsAnUnpublishedDraft(t *testing.T) {
	ward := apitest.NewWard(t)
	creation := buildRosterCreation("2027-03-04", 4)

	actual := apitest.Decode[model.Roster](ward.Manager.Post(ward.Path("rosters"), creation), http.StatusCreated)

	expected := model.Roster{
		ID: *creation.ID, TeamID: ward.ID, StartDate: creation.StartDate, EndDate: apitest.ParseDate("2027-03-31"),
		Weeks: 4, Status: model.RosterStatusDraft, RecipientCount: 2,
	}
	assert.Equal(t, expected, actual)
}

func TestCreateRosterRefusesAnOverlap(t *testing.T) {
	ward := apitest.NewWard(t)
	for _, creation := range []model.RosterCreation{
		buildRosterCreation("2027-01-26", 1), buildRosterCreation(sunday, 1), buildRosterCreation("2027-01-25", 4),
	} {
		ward.Manager.Post(ward.Path("rosters"), creation).RequireError(http.StatusConflict, model.ErrorCodeRosterOverlap)
	}
}

func TestAnotherTeamMayUseTheSameDates(t *testing.T) {
	ward := apitest.NewWard(t)

	ward.Server.CreateTeam().AddRoster(monday, 1)

	assert.Len(t, listRosters(ward), 1)
}

func TestCreateRosterRefusesValuesOutOfRange(t *testing.T) {
	team := apitest.NewServer(t).CreateTeam()

	team.Manager.Post(team.Path("rosters"), buildRosterCreation(monday, 0)).RequireFieldError("weeks", "min")
	team.Manager.Post(team.Path("rosters"), buildRosterCreation(monday, 5)).RequireFieldError("weeks", "max")
	team.Manager.Post(team.Path("rosters"), buildRosterCreation("9999-12-31", 1)).RequireFieldError("startDate", "not_after")
}

func TestRetriedCreateAddsOneRoster(t *testing.T) {
	ward := apitest.NewWard(t)
	creation := buildRosterCreation("2027-02-08", 1)
	ward.Manager.Post(ward.Path("rosters"), creation).RequireStatus(http.StatusCreated)

	ward.Manager.Post(ward.Path("rosters"), creation).RequireStatus(http.StatusCreated)

	assert.Len(t, listRosters(ward), 2)
}

func TestCreateRosterRefusesTheIDOfAnotherTeamsRoster(t *testing.T) {
	ward := apitest.NewWard(t)
	otherTeam := ward.Server.CreateTeam()
	creation := model.RosterCreation{ID: &ward.Roster.ID, StartDate: apitest.ParseDate(monday), Weeks: 1}

	otherTeam.Manager.Post(otherTeam.Path("rosters"), creation).RequireError(http.StatusConflict, model.ErrorCodeIDConflict)
}

func TestRostersAreListedByStartDate(t *testing.T) {
	ward := apitest.NewWard(t)
	next, previous := ward.AddRoster("2027-02-08", 2), ward.AddRoster("2027-01-25", 1)

	actual := listRosters(ward)

	require.Len(t, actual, 3)
	assert.Equal(t, []uuid.UUID{previous.ID, ward.Roster.ID, next.ID}, []uuid.UUID{actual[0].ID, actual[1].ID, actual[2].ID})
}

func TestBoundaryAssignmentsCoverFourWeeksOnEachSide(t *testing.T) {
	ward := apitest.NewWard(t)
	previous, next := ward.AddRoster("2026-12-28", 2), ward.AddRoster("2027-03-01", 2)
	previous.Assign(ward.Ada.MembershipID, "2027-01-03", ward.Night)
	previous.Assign(ward.Ada.MembershipID, "2027-01-04", ward.Night)
	next.Assign(ward.Ada.MembershipID, "2027-03-07", ward.Morning)
	next.Assign(ward.Ada.MembershipID, "2027-03-08", ward.Morning)

	actual := ward.Roster.GetDetail()

	expected := []model.Assignment{
		apitest.NewAssignment(ward.Ada.MembershipID, "2027-01-04", ward.Night),
		apitest.NewAssignment(ward.Ada.MembershipID, "2027-03-07", ward.Morning),
	}
	assert.Equal(t, expected, actual.BoundaryAssignments)
	assert.Empty(t, actual.Assignments)
}

func TestDeleteRosterDeletesItsAssignments(t *testing.T) {
	ward := apitest.NewWard(t)
	ward.Roster.Assign(ward.Ada.MembershipID, monday, ward.Morning)

	ward.Manager.Delete(ward.Path("rosters", ward.Roster.ID)).RequireStatus(http.StatusNoContent)

	assert.Empty(t, ward.AddRoster(monday, 1).GetDetail().Assignments)
}

func TestDraftOfAPublishedRosterCannotBeDeleted(t *testing.T) {
	ward := apitest.NewWard(t)
	ward.Roster.AddManagerShift().Publish()
	ward.Roster.Assign(ward.Ada.MembershipID, monday, ward.Morning)

	response := ward.Manager.Delete(ward.Path("rosters", ward.Roster.ID))

	response.RequireError(http.StatusConflict, model.ErrorCodeRosterAlreadyPublished)
}

func TestRosterCannotBeDeletedThroughAnotherTeam(t *testing.T) {
	ward := apitest.NewWard(t)
	otherTeam := ward.Server.CreateTeam()

	response := otherTeam.Manager.Delete(otherTeam.Path("rosters", ward.Roster.ID))

	response.RequireError(http.StatusNotFound, model.ErrorCodeNotFound)
}

func TestDeleteTeamDeletesItsPublishedRosters(t *testing.T) {
	ward := apitest.NewWard(t)
	ward.Roster.Assign(ward.Ada.MembershipID, monday, ward.Morning)
	ward.Ada.Acknowledge(publishNextVersion(ward).ID)

	ward.Manager.Delete(ward.Path()).RequireStatus(http.StatusNoContent)

	for _, tableName := range []string{"rosters", "assignments", "day_notes", "publications", "acknowledgments"} {
		assert.Zero(t, ward.Server.CountRows(tableName), tableName)
	}
}

func TestStaffCannotReadDrafts(t *testing.T) {
	ward := apitest.NewWard(t)
	for _, path := range []string{
		ward.Path("rosters"), ward.Roster.Path(), ward.Roster.Path("assignments"), ward.Roster.Path("changes"),
		getMemberAssignmentsPath(ward, ward.Ada, monday, sunday),
	} {
		ward.Ada.Get(path).RequireError(http.StatusForbidden, model.ErrorCodeForbidden)
	}
}

func getMemberAssignmentsPath(ward *apitest.Ward, member *apitest.Member, startDate, endDate string) string {
	return ward.Path("members", member.MembershipID, "assignments") + "?startDate=" + startDate + "&endDate=" + endDate
}

func TestMemberAssignmentsSpanRostersWithinInclusiveDates(t *testing.T) {
	ward := apitest.NewWard(t)
	ward.Roster.Assign(ward.Ada.MembershipID, monday, ward.Morning)
	ward.Roster.Assign(ward.Ada.MembershipID, tuesday, ward.Morning)
	ward.Roster.Assign(ward.Ben.MembershipID, tuesday, ward.Evening)
	ward.AddRoster("2027-02-08", 1).Assign(ward.Ada.MembershipID, "2027-02-08", ward.Night)

	response := ward.Manager.Get(getMemberAssignmentsPath(ward, ward.Ada, tuesday, "2027-02-08"))

	expected := []model.Assignment{
		apitest.NewAssignment(ward.Ada.MembershipID, tuesday, ward.Morning),
		apitest.NewAssignment(ward.Ada.MembershipID, "2027-02-08", ward.Night),
	}
	assert.Equal(t, expected, apitest.Decode[model.AssignmentList](response, http.StatusOK).Assignments)
}

func TestMemberAssignmentsRefuseAReversedRange(t *testing.T) {
	ward := apitest.NewWard(t)

	ward.Manager.Get(getMemberAssignmentsPath(ward, ward.Ada, tuesday, monday)).RequireFieldError("endDate", "not_before")
}

func TestMemberAssignmentsOfAnotherTeamAreNotFound(t *testing.T) {
	ward := apitest.NewWard(t)
	otherTeam := ward.Server.CreateTeam()

	response := ward.Manager.Get(getMemberAssignmentsPath(ward, otherTeam.Manager, monday, sunday))

	response.RequireError(http.StatusNotFound, model.ErrorCodeNotFound)
}

func TestStartDateListsOnlyOneEarlierRoster(t *testing.T) {
	team := apitest.NewServer(t).CreateTeam()
	team.AddRoster("2026-01-05", 1)
	expected := []uuid.UUID{team.AddRoster("2026-06-01", 1).ID, team.AddRoster("2027-02-01", 1).ID, team.AddRoster("2027-02-08", 1).ID}

	list := apitest.Decode[model.RosterList](team.Manager.Get(team.Path("rosters")+"?startDate=2027-02-07"), http.StatusOK)

	var actual []uuid.UUID
	for _, listed := range list.Rosters {
		actual = append(actual, listed.ID)
	}
	assert.Equal(t, expected, actual)
}
