package availability_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"evenrota/dev/apitest"
	"evenrota/internal/model"
)

func TestMain(m *testing.M) { apitest.RunTests(m) }

func buildRange(membershipID uuid.UUID) model.AvailabilityCreation {
	return model.AvailabilityCreation{
		ID: new(uuid.New()), MembershipID: membershipID, Weekday: 3, From: "09:00", To: "12:00", Kind: model.AvailabilityKindUnavailable,
	}
}

func createRange(team *apitest.Team, caller *apitest.Member, creation model.AvailabilityCreation) model.Availability {
	return apitest.Decode[model.Availability](caller.Post(team.Path("availability"), creation), http.StatusCreated)
}

func listRanges(team *apitest.Team, caller *apitest.Member) []model.Availability {
	return apitest.Decode[model.AvailabilityList](caller.Get(team.Path("availability")), http.StatusOK).Availability
}

func TestStaffMarkAWholeSundayUnavailable(t *testing.T) {
	team := apitest.NewServer(t).CreateTeam()
	member := team.AddStaff("A")
	creation := buildRange(member.MembershipID)
	creation.Weekday, creation.From, creation.To = 0, "00:00", "00:00"

	createRange(team, member, creation)

	expected := model.Availability{
		ID: *creation.ID, MembershipID: member.MembershipID, Weekday: 0, From: "00:00", To: "00:00", Kind: model.AvailabilityKindUnavailable,
	}
	assert.Equal(t, []model.Availability{expected}, listRanges(team, member))
}

func TestManagersListEveryRangeAndStaffOnlyTheirOwn(t *testing.T) {
	team := apitest.NewServer(t).CreateTeam()
	memberA, memberB := team.AddStaff("A"), team.AddStaff("B")

	rangeOfA := createRange(team, memberA, buildRange(memberA.MembershipID))
	rangeOfB := createRange(team, team.Manager, buildRange(memberB.MembershipID))

	assert.ElementsMatch(t, []model.Availability{rangeOfA, rangeOfB}, listRanges(team, team.Manager))
	assert.Equal(t, []model.Availability{rangeOfB}, listRanges(team, memberB))
}

func TestUpdateRangeChangesOnlyThePresentFields(t *testing.T) {
	team := apitest.NewServer(t).CreateTeam()
	member := team.AddStaff("A")
	expected := createRange(team, member, buildRange(member.MembershipID))
	expected.Weekday, expected.Kind = 0, model.AvailabilityKindPreferred

	team.Manager.Patch(team.Path("availability", expected.ID), model.AvailabilityUpdate{Weekday: new(0), Kind: &expected.Kind}).
		RequireStatus(http.StatusOK)

	assert.Equal(t, []model.Availability{expected}, listRanges(team, member))
}

func TestStaffDeleteTheirOwnRange(t *testing.T) {
	team := apitest.NewServer(t).CreateTeam()
	member := team.AddStaff("A")
	weeklyRange := createRange(team, member, buildRange(member.MembershipID))

	member.Delete(team.Path("availability", weeklyRange.ID)).RequireStatus(http.StatusNoContent)

	assert.Empty(t, listRanges(team, member))
}

func TestColleaguesRangeDoesNotExistForStaff(t *testing.T) {
	team := apitest.NewServer(t).CreateTeam()
	memberA, memberB := team.AddStaff("A"), team.AddStaff("B")
	path := team.Path("availability", createRange(team, memberA, buildRange(memberA.MembershipID)).ID)

	memberB.Patch(path, model.AvailabilityUpdate{}).RequireError(http.StatusNotFound, model.ErrorCodeNotFound)
	memberB.Delete(path).RequireError(http.StatusNotFound, model.ErrorCodeNotFound)
}

func TestStaffCannotCreateARangeForAColleague(t *testing.T) {
	team := apitest.NewServer(t).CreateTeam()
	memberA, memberB := team.AddStaff("A"), team.AddStaff("B")

	response := memberB.Post(team.Path("availability"), buildRange(memberA.MembershipID))

	response.RequireError(http.StatusForbidden, model.ErrorCodeForbidden)
}

func TestCreateRangeRejectsAMemberOfAnotherTeam(t *testing.T) {
	server := apitest.NewServer(t)
	team, otherTeam := server.CreateTeam(), server.CreateTeam()

	response := team.Manager.Post(team.Path("availability"), buildRange(otherTeam.Manager.MembershipID))

	response.RequireFieldError("membershipId", "unknown_id")
}

func TestRepeatedRangeCreationKeepsOneRange(t *testing.T) {
	team := apitest.NewServer(t).CreateTeam()
	creation := buildRange(team.Manager.MembershipID)
	expected := createRange(team, team.Manager, creation)

	createRange(team, team.Manager, creation)

	assert.Equal(t, []model.Availability{expected}, listRanges(team, team.Manager))
}

func TestCreateRangeCannotOverwriteAColleaguesRangeByID(t *testing.T) {
	team := apitest.NewServer(t).CreateTeam()
	memberA, memberB := team.AddStaff("A"), team.AddStaff("B")
	rangeOfA := createRange(team, memberA, buildRange(memberA.MembershipID))
	creation := buildRange(memberB.MembershipID)
	creation.ID, creation.Weekday = &rangeOfA.ID, 6

	memberB.Post(team.Path("availability"), creation).RequireError(http.StatusConflict, model.ErrorCodeIDConflict)

	assert.Equal(t, []model.Availability{rangeOfA}, listRanges(team, team.Manager))
}

func TestMemberHasAtMost50Ranges(t *testing.T) {
	team := apitest.NewServer(t).CreateTeam()
	for range 50 {
		createRange(team, team.Manager, buildRange(team.Manager.MembershipID))
	}

	response := team.Manager.Post(team.Path("availability"), buildRange(team.Manager.MembershipID))

	response.RequireLimitError(model.ExceededLimitNameAvailabilityRanges, 50)
	assert.Len(t, listRanges(team, team.Manager), 50)
}

func TestRangeBatchCreatesEachRange(t *testing.T) {
	ward := apitest.NewWard(t)
	creations := []model.AvailabilityCreation{buildRange(ward.Ada.MembershipID), buildRange(ward.Ada.MembershipID)}

	response := ward.Ada.Post(ward.Path("availability", "batch"), model.AvailabilityCreationBatch{Availability: creations})

	response.RequireStatus(http.StatusCreated)
	assert.Len(t, listRanges(ward.Team, ward.Ada), 2)
}

func TestRangeBatchWithAColleaguesRangeCreatesNothing(t *testing.T) {
	ward := apitest.NewWard(t)
	creations := []model.AvailabilityCreation{buildRange(ward.Ada.MembershipID), buildRange(ward.Ben.MembershipID)}

	response := ward.Ada.Post(ward.Path("availability", "batch"), model.AvailabilityCreationBatch{Availability: creations})

	response.RequireError(http.StatusForbidden, model.ErrorCodeForbidden)
	assert.Empty(t, listRanges(ward.Team, ward.Manager))
}

func TestStaleRangeUpdateIsNotSaved(t *testing.T) {
	ward := apitest.NewWard(t)
	expected := createRange(ward.Team, ward.Ada, buildRange(ward.Ada.MembershipID))
	update := model.AvailabilityUpdate{To: new("14:00"), Expected: model.FieldValues{"to": "13:00"}}

	ward.Manager.Patch(ward.Path("availability", expected.ID), update).RequireError(http.StatusConflict, model.ErrorCodeStaleRecord)

	assert.Equal(t, []model.Availability{expected}, listRanges(ward.Team, ward.Ada))
}

func createTermTimeRange(ward *apitest.Ward) model.Availability {
	return apitest.Decode[model.Availability](ward.Ada.Post(ward.Path("availability"), model.AvailabilityCreation{
		MembershipID: ward.Ada.MembershipID, Weekday: 1, From: "09:00", To: "15:00", Kind: model.AvailabilityKindUnavailable,
		StartDate: new(apitest.ParseDate("2027-04-12")), EndDate: new(apitest.ParseDate("2027-07-21")),
	}), http.StatusCreated)
}

func TestNullRemovesOneDateOfARange(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	expected := createTermTimeRange(ward)

	ward.Ada.Patch(ward.Path("availability", expected.ID), map[string]any{"endDate": nil}).RequireStatus(http.StatusOK)

	expected.EndDate = nil
	actual := apitest.Decode[model.AvailabilityList](ward.Ada.Get(ward.Path("availability")), http.StatusOK).Availability
	assert.Equal(t, []model.Availability{expected}, actual)
}

func TestRangeCannotEndBeforeItStarts(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)

	response := ward.Ada.Patch(ward.Path("availability", createTermTimeRange(ward).ID), map[string]any{"endDate": "2027-04-11"})

	response.RequireFieldError("endDate", "not_before")
}
