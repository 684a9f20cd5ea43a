package team_test

import (
	"fmt"
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evenrota/dev/apitest"
	"evenrota/internal/model"
)

func createMembers(team *apitest.Team, creations ...model.MemberCreation) *apitest.Response {
	return team.Manager.Post(team.Path("members"), model.MemberCreationBatch{Members: creations})
}

func updateMember(team *apitest.Team, membershipID uuid.UUID, update any) *apitest.Response {
	return team.Manager.Patch(team.Path("members", membershipID), update)
}

func removeMember(team *apitest.Team, membershipID uuid.UUID) {
	team.Manager.Delete(team.Path("members", membershipID)).RequireStatus(http.StatusNoContent)
}

func TestMemberAddedByNameIsStaffWithoutAnAccount(t *testing.T) {
	team, membershipID := apitest.NewServer(t).CreateTeam(), uuid.New()

	createMembers(team, model.MemberCreation{
		ID: &membershipID, DisplayName: "Hana", Contract: new(model.ContractPartTime), WeeklyHoursTarget: new(22.5),
	}).RequireStatus(http.StatusCreated)

	expected := model.Member{
		ID: membershipID, TeamID: team.ID, DisplayName: "Hana", Role: model.RoleStaff, Contract: model.ContractPartTime,
		WeeklyHoursTarget: 22.5, FixedDays: []int{}, WorksShifts: true,
		Terms: []model.Terms{{WeeklyHoursTarget: 22.5, FixedDays: []int{}}}, SkillIDs: []uuid.UUID{}, ShiftLimits: []model.ShiftLimit{},
		Status: model.MemberStatusActive, Active: true, Deletable: true, JoinedOn: apitest.ParseDate("2027-01-25"),
	}
	assert.Equal(t, expected, team.GetMember(membershipID))
}

func TestCreatedMembersKeepTheirOrderAndSpelling(t *testing.T) {
	team := apitest.NewServer(t).CreateTeam()
	creations := []model.MemberCreation{{DisplayName: `Zoë "Zo" Šimek, RN`}, {DisplayName: "NULL"}, {DisplayName: `{O'Brien}\`}}

	actual := apitest.Decode[model.MemberList](createMembers(team, creations...), http.StatusCreated).Members

	require.Len(t, actual, len(creations))
	for index, creation := range creations {
		assert.Equal(t, creation.DisplayName, actual[index].DisplayName)
	}
}

func TestRepeatedMemberCreationAddsNobodyTwice(t *testing.T) {
	team := apitest.NewServer(t).CreateTeam()
	creation := model.MemberCreation{ID: new(uuid.New()), DisplayName: "Hana"}
	createMembers(team, creation).RequireStatus(http.StatusCreated)

	createMembers(team, creation).RequireStatus(http.StatusCreated)

	assert.Len(t, team.ListMembers(), 2)
}

func TestMemberBatchRejectsARepeatedID(t *testing.T) {
	team := apitest.NewServer(t).CreateTeam()
	creation := model.MemberCreation{ID: new(uuid.New()), DisplayName: "Hana"}

	createMembers(team, creation, creation).RequireFieldError("members[1].id", "unique")
}

func TestMemberBatchWithAnotherTeamsIDAddsNobody(t *testing.T) {
	server := apitest.NewServer(t)
	team, foreignID := server.CreateTeam(), server.CreateTeam().Manager.MembershipID

	response := createMembers(team, model.MemberCreation{DisplayName: "Hana"}, model.MemberCreation{ID: &foreignID, DisplayName: "Kofi"})

	response.RequireError(http.StatusConflict, model.ErrorCodeIDConflict)
	assert.Len(t, team.ListMembers(), 1)
}

func TestTeamHasAtMost200ActiveMembers(t *testing.T) {
	team := apitest.NewServer(t).CreateTeam()
	team.AddMembersByName(slices.Repeat([]string{"Nurse"}, 199)...)

	createMembers(team, model.MemberCreation{DisplayName: "Hana"}).RequireLimitError(model.ExceededLimitNameMembers, 200)

	assert.Len(t, team.ListMembers(), 200)
}

func TestRemovedMembersDoNotCountTowardsTheLimit(t *testing.T) {
	team := apitest.NewServer(t).CreateTeam()
	removeMember(team, team.AddMembersByName(slices.Repeat([]string{"Nurse"}, 199)...)[0])

	createMembers(team, model.MemberCreation{DisplayName: "Hana"}).RequireStatus(http.StatusCreated)
}

func TestStaffCannotListMemberDetails(t *testing.T) {
	team := apitest.NewServer(t).CreateTeam()

	team.AddStaff("Ben").Get(team.Path("members")).RequireError(http.StatusForbidden, model.ErrorCodeForbidden)
}

func TestColleaguesShowOnlyTheNamesAndRolesOfActiveMembers(t *testing.T) {
	team := apitest.NewServer(t).CreateTeam()
	staff, membershipIDs := team.AddStaff("Ben"), team.AddMembersByName("hana", "Removed")
	removeMember(team, membershipIDs[1])

	response := staff.Get(team.Path("colleagues"))

	expected := fmt.Sprintf(`{"colleagues": [
		{"id": %q, "displayName": "Ben", "role": "staff", "hasAccount": true, "skillIds": []},
		{"id": %q, "displayName": "hana", "role": "staff", "hasAccount": false, "skillIds": []},
		{"id": %q, "displayName": "Manager", "role": "manager", "hasAccount": true, "skillIds": []}
	]}`, staff.MembershipID, membershipIDs[0], team.Manager.MembershipID)
	assert.JSONEq(t, expected, string(response.Body))
}

func TestUpdateMemberStoresEachField(t *testing.T) {
	team := apitest.NewServer(t).CreateTeam()
	expected, pattern := team.GetMember(team.AddMembersByName("Hanna")[0]), team.AddPattern("Rotation", nil, nil, nil)

	updateMember(team, expected.ID, model.MemberUpdate{
		DisplayName: new("Hana"), Contract: new(model.ContractCasual), WeeklyHoursTarget: new(37.5), FixedDays: []int{6, 0},
		PatternID: nullable.NewNullableWithValue(pattern.ID), PatternOffsetDays: new(2),
	}).RequireStatus(http.StatusOK)

	expected.DisplayName, expected.Contract, expected.WeeklyHoursTarget = "Hana", model.ContractCasual, 37.5
	expected.FixedDays, expected.PatternID, expected.PatternOffsetDays = []int{0, 6}, &pattern.ID, 2
	expected.Terms = []model.Terms{{WeeklyHoursTarget: 37.5, FixedDays: []int{0, 6}}}
	assert.Equal(t, expected, team.GetMember(expected.ID))
}

func addMemberWithPattern(team *apitest.Team) model.Member {
	return apitest.Decode[model.Member](updateMember(team, team.AddMembersByName("Hana")[0], model.MemberUpdate{
		WeeklyHoursTarget: new(40.0), FixedDays: []int{1},
		PatternID: nullable.NewNullableWithValue(team.AddPattern("Rotation", nil, nil).ID), PatternOffsetDays: new(1),
	}), http.StatusOK)
}

func TestUpdateMemberKeepsAbsentFields(t *testing.T) {
	team := apitest.NewServer(t).CreateTeam()
	expected := addMemberWithPattern(team)

	updateMember(team, expected.ID, apitest.RawBody(`{}`)).RequireStatus(http.StatusOK)

	assert.Equal(t, expected, team.GetMember(expected.ID))
}

func TestUpdateMemberClearsFieldsWithEmptyValues(t *testing.T) {
	team := apitest.NewServer(t).CreateTeam()
	expected := addMemberWithPattern(team)

	updateMember(team, expected.ID, apitest.RawBody(`{"patternId": null, "fixedDays": [], "weeklyHoursTarget": 0}`)).
		RequireStatus(http.StatusOK)

	expected.PatternID, expected.PatternOffsetDays, expected.FixedDays, expected.WeeklyHoursTarget = nil, 0, []int{}, 0
	expected.Terms = []model.Terms{{FixedDays: []int{}}}
	assert.Equal(t, expected, team.GetMember(expected.ID))
}

func TestUpdateMemberRejectsAnotherTeamsPattern(t *testing.T) {
	server := apitest.NewServer(t)
	team, foreignPattern := server.CreateTeam(), server.CreateTeam().AddPattern("Theirs", nil)

	response := updateMember(team, team.Manager.MembershipID, model.MemberUpdate{PatternID: nullable.NewNullableWithValue(foreignPattern.ID)})

	response.RequireFieldError("patternId", "unknown_id")
}

func TestAnotherTeamsMemberIsNotFound(t *testing.T) {
	server := apitest.NewServer(t)
	team, foreignID := server.CreateTeam(), server.CreateTeam().Manager.MembershipID

	response := updateMember(team, foreignID, model.MemberUpdate{WeeklyHoursTarget: new(1.0)})

	response.RequireError(http.StatusNotFound, model.ErrorCodeNotFound)
}

func TestManagerCannotRenameAMemberWhoHasAnAccount(t *testing.T) {
	team := apitest.NewServer(t).CreateTeam()

	response := updateMember(team, team.AddStaff("Ben").MembershipID, model.MemberUpdate{DisplayName: new("Benjamin")})

	response.RequireFieldError("displayName", "read_only")
}

func TestStaffCannotPromoteThemselves(t *testing.T) {
	team := apitest.NewServer(t).CreateTeam()
	staff := team.AddStaff("Ben")

	response := staff.Patch(team.Path("members", staff.MembershipID), model.MemberUpdate{Role: new(model.RoleManager)})

	response.RequireError(http.StatusForbidden, model.ErrorCodeForbidden)
}

func TestDemotionAppliesToTheNextRequest(t *testing.T) {
	team := apitest.NewServer(t).CreateTeam()
	deputy := team.AddManager("Ben")
	deputy.Get(team.Path("members")).RequireStatus(http.StatusOK)

	updateMember(team, deputy.MembershipID, model.MemberUpdate{Role: new(model.RoleStaff)}).RequireStatus(http.StatusOK)

	deputy.Get(team.Path("members")).RequireError(http.StatusForbidden, model.ErrorCodeForbidden)
}

func TestLastManagerCannotBeDemoted(t *testing.T) {
	team := apitest.NewServer(t).CreateTeam()

	response := updateMember(team, team.Manager.MembershipID, model.MemberUpdate{Role: new(model.RoleStaff)})

	response.RequireError(http.StatusConflict, model.ErrorCodeLastManager)
	assert.Equal(t, model.RoleManager, getTeamDetail(team).Role)
}

func TestMemberWithoutAnAccountCannotBePromoted(t *testing.T) {
	team := apitest.NewServer(t).CreateTeam()

	response := updateMember(team, team.AddMembersByName("Hana")[0], model.MemberUpdate{Role: new(model.RoleManager)})

	response.RequireError(http.StatusConflict, model.ErrorCodeAccountRequired)
}

func TestRemovedMemberCannotBePromoted(t *testing.T) {
	team := apitest.NewServer(t).CreateTeam()
	membershipID := team.AddStaff("Ben").MembershipID
	removeMember(team, membershipID)

	response := updateMember(team, membershipID, model.MemberUpdate{Role: new(model.RoleManager)})

	response.RequireError(http.StatusConflict, model.ErrorCodeInactiveMember)
}

func TestTeamHoldsAtMost2000PresentAndFormerMembers(t *testing.T) {
	server := apitest.NewServer(t)
	team := server.CreateTeam()
	server.Exec(`INSERT INTO memberships (team_id, display_name, status, joined_on)
		SELECT $1, 'Former', 'removed', '2027-01-01' FROM generate_series(1, 1999)`, team.ID)

	response := team.Manager.Post(team.Path("members"), model.MemberCreationBatch{Members: []model.MemberCreation{{DisplayName: "Hana"}}})

	response.RequireLimitError(model.ExceededLimitNameMembers, 2000)
}

func TestMemberUpdateFromAStaleFormIsRefused(t *testing.T) {
	ward := apitest.NewWard(t)
	patchMember(ward, ward.Ada, model.MemberUpdate{WeeklyHoursTarget: new(32.0)})

	update := model.MemberUpdate{WeeklyHoursTarget: new(20.0), Expected: model.FieldValues{"weeklyHoursTarget": 0}}
	response := ward.Manager.Patch(ward.Path("members", ward.Ada.MembershipID), update)

	response.RequireError(http.StatusConflict, model.ErrorCodeStaleRecord)
	assert.InDelta(t, 32, ward.GetMember(ward.Ada.MembershipID).WeeklyHoursTarget, 0)
}

func TestManagersOwnEntryGivesThemItsSettingsOnlyOnce(t *testing.T) {
	team := apitest.NewServer(t).CreateTeam()
	for _, hours := range []int{30, 10} {
		entry := fields{"id": team.Manager.MembershipID, "displayName": "Amara", "weeklyHoursTarget": hours}
		team.Manager.Post(team.Path("members"), fields{"members": []fields{entry}}).RequireStatus(http.StatusCreated)
	}

	actual := team.GetMember(team.Manager.MembershipID)

	assert.InDelta(t, 30, actual.WeeklyHoursTarget, 0)
	assert.True(t, actual.WorksShifts)
}
