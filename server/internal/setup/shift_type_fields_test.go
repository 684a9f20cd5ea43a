package setup_test

import (
	"net/http"
	"testing"

	"github.com/oapi-codegen/nullable"
	"github.com/stretchr/testify/assert"

	"evenrota/dev/apitest"
	"evenrota/internal/model"
)

func listLabels(team *apitest.Team) []string {
	var labels []string
	for _, shiftType := range listShiftTypes(team) {
		labels = append(labels, shiftType.Label)
	}
	return labels
}

func newMiddleShiftType() model.ShiftTypeCreation {
	creation := apitest.Evening
	creation.Name = "Middle"
	return creation
}

func TestNewShiftTypeLeavesExistingLabelsUnchanged(t *testing.T) {
	team := apitest.NewServer(t).CreateTeam()
	team.AddShiftType(apitest.Morning)

	team.AddShiftType(newMiddleShiftType())

	assert.Equal(t, []string{"M", "Mi"}, listLabels(team))
}

func TestLabelsThatTheFirstReleaseDerivedSurviveARename(t *testing.T) {
	server := apitest.NewServer(t)
	team := server.CreateTeam()
	team.AddShiftType(apitest.Morning)
	middle := team.AddShiftType(newMiddleShiftType())
	server.Exec(`UPDATE shift_types SET label = DEFAULT`)

	team.Manager.Patch(team.Path("shift-types", middle.ID), model.ShiftTypeUpdate{Name: new("Late")}).RequireStatus(http.StatusOK)

	assert.Equal(t, []string{"Mo", "Mi"}, listLabels(team))
}

func TestLabelLengthDoesNotCountCombiningMarks(t *testing.T) {
	team, creation := apitest.NewServer(t).CreateTeam(), apitest.Night
	creation.Label = new("रात्रि")

	assert.Equal(t, "रात्रि", team.AddShiftType(creation).Label)
}

func TestInvalidLabelOrBreakIsRefusedAtItsField(t *testing.T) {
	team := apitest.NewServer(t).CreateTeam()
	path := team.Path("shift-types", team.AddShiftType(apitest.Morning).ID)
	for _, testCase := range []struct {
		update      model.ShiftTypeUpdate
		field, rule string
	}{
		{model.ShiftTypeUpdate{Label: new("Morn")}, "label", "max"},
		{model.ShiftTypeUpdate{BreakMinutes: new(480)}, "breakMinutes", "within_shift"},
		{model.ShiftTypeUpdate{BreakMinutes: new(60), BreakStart: nullable.NewNullableWithValue("14:00")}, "breakStart", "within_shift"},
	} {
		team.Manager.Patch(path, testCase.update).RequireFieldError(testCase.field, testCase.rule)
	}
}

func TestNullBreakStartJoinsASplitShiftType(t *testing.T) {
	team, creation := apitest.NewServer(t).CreateTeam(), apitest.Morning
	creation.BreakStart, creation.BreakMinutes = new("10:00"), new(120)
	expected := team.AddShiftType(creation)

	update := model.ShiftTypeUpdate{BreakStart: nullable.NewNullNullable[string]()}
	team.Manager.Patch(team.Path("shift-types", expected.ID), update).RequireStatus(http.StatusOK)

	expected.BreakStart = nil
	assert.Equal(t, []model.ShiftType{expected}, listShiftTypes(team))
}
