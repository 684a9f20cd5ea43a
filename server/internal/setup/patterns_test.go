package setup_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"
	"github.com/stretchr/testify/assert"

	"evenrota/dev/apitest"
	"evenrota/internal/model"
)

func buildPattern(cycle ...*uuid.UUID) model.PatternCreation {
	return model.PatternCreation{ID: new(uuid.New()), Name: "Rotation", Cycle: cycle, AnchorDate: apitest.ParseDate("2027-02-01")}
}

func listPatterns(team *apitest.Team) []model.Pattern {
	return apitest.Decode[model.PatternList](team.Manager.Get(team.Path("patterns")), http.StatusOK).Patterns
}

func TestCreatePatternStoresShiftsAndDaysOff(t *testing.T) {
	team := apitest.NewServer(t).CreateTeam()
	morning, night := team.AddShiftType(apitest.Morning), team.AddShiftType(apitest.Night)
	creation := buildPattern(&morning.ID, &morning.ID, nil, &night.ID)

	team.Manager.Post(team.Path("patterns"), creation).RequireStatus(http.StatusCreated)

	expected := model.Pattern{ID: *creation.ID, TeamID: team.ID, Name: "Rotation", Cycle: creation.Cycle, AnchorDate: creation.AnchorDate}
	assert.Equal(t, []model.Pattern{expected}, listPatterns(team))
}

func TestRepeatedPatternCreationKeepsOnePatternWithTheLatestValues(t *testing.T) {
	team := apitest.NewServer(t).CreateTeam()
	creation := buildPattern(nil)
	team.Manager.Post(team.Path("patterns"), creation).RequireStatus(http.StatusCreated)
	creation.Name = "Corrected"

	repeated := apitest.Decode[model.Pattern](team.Manager.Post(team.Path("patterns"), creation), http.StatusCreated)

	assert.Equal(t, "Corrected", repeated.Name)
	assert.Equal(t, []model.Pattern{repeated}, listPatterns(team))
}

func TestCreatePatternRejectsTheIDOfAnotherTeamsPattern(t *testing.T) {
	server := apitest.NewServer(t)
	team, otherTeam := server.CreateTeam(), server.CreateTeam()
	otherPattern := otherTeam.AddPattern("Theirs", nil)
	creation := buildPattern(nil)
	creation.ID = &otherPattern.ID

	team.Manager.Post(team.Path("patterns"), creation).RequireError(http.StatusConflict, model.ErrorCodeIDConflict)

	assert.Equal(t, []model.Pattern{otherPattern}, listPatterns(otherTeam))
}

func TestCycleRejectsAnotherTeamsShiftType(t *testing.T) {
	server := apitest.NewServer(t)
	team, foreignShiftType := server.CreateTeam(), server.CreateTeam().AddShiftType(apitest.Morning)

	response := team.Manager.Post(team.Path("patterns"), buildPattern(nil, &foreignShiftType.ID))

	response.RequireFieldError("cycle[1]", "unknown_id")
}

func TestCycleRejectsAnArchivedShiftType(t *testing.T) {
	team := apitest.NewServer(t).CreateTeam()
	morning := team.AddShiftType(apitest.Morning)
	team.Manager.Delete(team.Path("shift-types", morning.ID)).RequireStatus(http.StatusNoContent)

	response := team.Manager.Post(team.Path("patterns"), buildPattern(&morning.ID))

	response.RequireFieldError("cycle[0]", "unknown_id")
}

func TestCycleHasAtMost84Days(t *testing.T) {
	team := apitest.NewServer(t).CreateTeam()

	team.Manager.Post(team.Path("patterns"), buildPattern(make([]*uuid.UUID, 84)...)).RequireStatus(http.StatusCreated)
	team.Manager.Post(team.Path("patterns"), buildPattern(make([]*uuid.UUID, 85)...)).RequireFieldError("cycle", "max")
}

func TestTeamHasAtMost50Patterns(t *testing.T) {
	team := apitest.NewServer(t).CreateTeam()
	for index := range 50 {
		team.AddPattern(fmt.Sprint("Pattern ", index), nil)
	}

	response := team.Manager.Post(team.Path("patterns"), buildPattern(nil))

	response.RequireLimitError(model.ExceededLimitNamePatterns, 50)
	assert.Len(t, listPatterns(team), 50)
}

func TestUpdatePatternKeepsAbsentFields(t *testing.T) {
	team := apitest.NewServer(t).CreateTeam()
	morning := team.AddShiftType(apitest.Morning)
	expected := team.AddPattern("Rotation", &morning.ID, nil)
	expected.AnchorDate = apitest.ParseDate("2027-03-01")

	team.Manager.Patch(team.Path("patterns", expected.ID), model.PatternUpdate{AnchorDate: &expected.AnchorDate}).
		RequireStatus(http.StatusOK)

	assert.Equal(t, []model.Pattern{expected}, listPatterns(team))
}

func TestUpdatePatternRejectsAnEmptyCycle(t *testing.T) {
	team := apitest.NewServer(t).CreateTeam()
	pattern := team.AddPattern("Rotation", nil)

	response := team.Manager.Patch(team.Path("patterns", pattern.ID), apitest.RawBody(`{"cycle": []}`))

	response.RequireFieldError("cycle", "min")
}

func TestAnotherTeamsPatternIsNotFound(t *testing.T) {
	server := apitest.NewServer(t)
	team := server.CreateTeam()
	path := team.Path("patterns", server.CreateTeam().AddPattern("Theirs", nil).ID)

	team.Manager.Patch(path, model.PatternUpdate{Name: new("Mine")}).RequireError(http.StatusNotFound, model.ErrorCodeNotFound)
	team.Manager.Delete(path).RequireError(http.StatusNotFound, model.ErrorCodeNotFound)
}

func TestDeletePatternUnassignsItsMembers(t *testing.T) {
	team := apitest.NewServer(t).CreateTeam()
	pattern, membershipID := team.AddPattern("Rotation", nil, nil), team.Manager.MembershipID
	update := model.MemberUpdate{PatternID: nullable.NewNullableWithValue(pattern.ID), PatternOffsetDays: new(1)}
	team.Manager.Patch(team.Path("members", membershipID), update).RequireStatus(http.StatusOK)

	team.Manager.Delete(team.Path("patterns", pattern.ID)).RequireStatus(http.StatusNoContent)

	assert.Empty(t, listPatterns(team))
	assert.Nil(t, team.GetMember(membershipID).PatternID)
	assert.Zero(t, team.GetMember(membershipID).PatternOffsetDays)
}

func TestStaleCycleIsNotSaved(t *testing.T) {
	ward := apitest.NewWard(t)
	pattern := ward.AddPattern("Rotation", &ward.Morning, nil)
	update := model.PatternUpdate{Cycle: []*uuid.UUID{&ward.Night}, Expected: model.FieldValues{"cycle": []any{ward.Morning}}}

	ward.Manager.Patch(ward.Path("patterns", pattern.ID), update).RequireError(http.StatusConflict, model.ErrorCodeStaleRecord)

	assert.Equal(t, []model.Pattern{pattern}, listPatterns(ward.Team))
}
