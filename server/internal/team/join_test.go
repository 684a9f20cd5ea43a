package team_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evenrota/dev/apitest"
	"evenrota/internal/model"
)

// unknownInviteCode is outside the alphabet, so no team has it.
const unknownInviteCode = "000000"

func joinTeam(user *apitest.Client, code string) *apitest.Response {
	return user.Post("/teams/join", model.JoinRequest{Code: code})
}

func failJoins(user *apitest.Client, attemptCount int) {
	for range attemptCount {
		joinTeam(user, unknownInviteCode).RequireError(http.StatusNotFound, model.ErrorCodeInvalidInviteCode)
	}
}

func regenerateInviteCode(team *apitest.Team) string {
	return *apitest.Decode[model.TeamDetail](team.Manager.Post(team.Path("invite-code"), nil), http.StatusOK).InviteCode
}

func TestJoinerBecomesStaffFromTheTeamsToday(t *testing.T) {
	team := apitest.NewServer(t).CreateTeamInZone("Pacific/Honolulu")

	staff := team.AddStaff("Ben Carter")

	expected := model.Member{
		ID: staff.MembershipID, TeamID: team.ID, UserID: &staff.User.ID, Email: &staff.User.Email,
		DisplayName: "Ben Carter", Role: model.RoleStaff, Contract: model.ContractFullTime,
		FixedDays: []int{}, WorksShifts: true,
		Terms: []model.Terms{{FixedDays: []int{}}}, SkillIDs: []uuid.UUID{}, ShiftLimits: []model.ShiftLimit{},
		Status: model.MemberStatusActive, Active: true, JoinedOn: apitest.ParseDate("2027-01-24"),
	}
	assert.Equal(t, expected, team.GetMember(staff.MembershipID))
}

func TestInviteCodeIgnoresCaseSpacesAndHyphens(t *testing.T) {
	server := apitest.NewServer(t)
	server.CreateTeam()
	server.Exec(`UPDATE teams SET invite_code = 'K7M4QX'`)

	for _, typedCode := range []string{"k7m4qx", " K7M 4QX ", "k7m-4qx", "K7M\u00a0–\u00a04QX"} {
		joinTeam(server.CreateUser("Ben"), typedCode).RequireStatus(http.StatusOK)
	}
}

func TestInviteCodesOmitCharactersThatLookAlike(t *testing.T) {
	team := apitest.NewServer(t).CreateTeam()

	for range 30 {
		assert.Regexp(t, `^[2-9A-HJKMNP-Z]{6}$`, regenerateInviteCode(team))
	}
}

func TestRegeneratedInviteCodeReplacesTheOldOne(t *testing.T) {
	server := apitest.NewServer(t)
	team, user := server.CreateTeam(), server.CreateUser("Ben")

	newCode := regenerateInviteCode(team)

	joinTeam(user, team.InviteCode).RequireError(http.StatusNotFound, model.ErrorCodeInvalidInviteCode)
	joinTeam(user, newCode).RequireStatus(http.StatusOK)
}

func TestManagerWhoEntersTheCodeStaysManager(t *testing.T) {
	team := apitest.NewServer(t).CreateTeam()
	expected := team.ListMembers()

	team.Join(team.Manager.Client)

	assert.Equal(t, expected, team.ListMembers())
}

func TestManagerWhoLeftRejoinsAsStaff(t *testing.T) {
	team := apitest.NewServer(t).CreateTeam()
	member := team.AddManager("Ben")
	member.Delete(team.Path("membership")).RequireStatus(http.StatusNoContent)

	actual := apitest.Decode[model.Team](joinTeam(member.Client, team.InviteCode), http.StatusOK)

	assert.Equal(t, member.MembershipID, actual.MembershipID)
	assert.Equal(t, model.RoleStaff, actual.Role)
}

func TestRemovedMemberCannotRejoin(t *testing.T) {
	ward := apitest.NewWard(t)
	ward.RemoveMember(ward.Ben.MembershipID)

	joinTeam(ward.Ben.Client, ward.InviteCode).RequireError(http.StatusForbidden, model.ErrorCodeRemovedFromTeam)
}

func TestUserCanJoinAfter9FailedAttempts(t *testing.T) {
	server := apitest.NewServer(t)
	team, user := server.CreateTeam(), server.CreateUser("Ben")
	failJoins(user, 9)

	joinTeam(user, team.InviteCode).RequireStatus(http.StatusOK)
}

func TestUserWaitsAnHourAfter10FailedAttempts(t *testing.T) {
	server := apitest.NewServer(t)
	team, user := server.CreateTeam(), server.CreateUser("Ben")
	failJoins(user, 10)

	server.Clock.Advance(59 * time.Minute)
	errorBody := joinTeam(user, team.InviteCode).RequireError(http.StatusTooManyRequests, model.ErrorCodeRateLimited)
	assert.Equal(t, new(60), errorBody.RetryAfterSeconds)

	server.Clock.Advance(time.Minute)
	joinTeam(user, team.InviteCode).RequireStatus(http.StatusOK)
}

func TestConcurrentAttemptsCannotPassTheFailedJoinLimit(t *testing.T) {
	user := apitest.NewServer(t).CreateUser("Ben")

	actual := apitest.SendConcurrently(25, func(int) *apitest.Response { return joinTeam(user, unknownInviteCode) })

	assert.Equal(t, map[int]int{http.StatusNotFound: 10, http.StatusTooManyRequests: 15}, actual)
}

func TestCleanupDeletesOnlyFailedJoinsOlderThanAnHour(t *testing.T) {
	server := apitest.NewServer(t)
	user := server.CreateUser("Ben")
	failJoins(user, 2)
	server.Clock.Advance(time.Hour)
	failJoins(user, 1)

	require.NoError(t, server.Services.Teams.DeleteExpired(t.Context()))

	assert.Equal(t, 1, server.CountRows("failed_joins"))
}

func TestJoinStopsAt200ActiveMembers(t *testing.T) {
	server := apitest.NewServer(t)
	team := server.CreateTeam()
	team.AddMembersByName(slices.Repeat([]string{"Nurse"}, 198)...)

	joinTeam(server.CreateUser("Member 200"), team.InviteCode).RequireStatus(http.StatusOK)
	joinTeam(server.CreateUser("Member 201"), team.InviteCode).RequireLimitError(model.ExceededLimitNameMembers, 200)
}

func TestJoinStopsAt50Teams(t *testing.T) {
	server := apitest.NewServer(t)
	user := createUserWithTeams(server, 49)

	joinTeam(user, server.CreateTeam().InviteCode).RequireStatus(http.StatusOK)
	joinTeam(user, server.CreateTeam().InviteCode).RequireLimitError(model.ExceededLimitNameTeams, 50)
}
