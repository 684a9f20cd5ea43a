package setup_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"evenrota/dev/apitest"
	"evenrota/internal/model"
)

func buildShiftType(name string) model.ShiftTypeCreation {
	creation := apitest.Morning
	creation.ID, creation.Name = new(uuid.New()), name
	return creation
}

func listShiftTypes(team *apitest.Team) []model.ShiftType {
	return apitest.Decode[model.ShiftTypeList](team.Manager.Get(team.Path("shift-types")), http.StatusOK).ShiftTypes
}

func addShiftTypes(team *apitest.Team, shiftTypeCount int) {
	for index := range shiftTypeCount {
		team.AddShiftType(buildShiftType(fmt.Sprint("Shift ", index)))
	}
}

func archiveShiftType(team *apitest.Team, shiftTypeID uuid.UUID) {
	team.Manager.Delete(team.Path("shift-types", shiftTypeID)).RequireStatus(http.StatusNoContent)
}

func TestOvernightShiftTypeIsStoredWithNoRequiredCover(t *testing.T) {
	team := apitest.NewServer(t).CreateTeam()

	created := team.AddShiftType(apitest.Night)

	expected := model.ShiftType{
		ID: created.ID, TeamID: team.ID, Name: "Night", Start: "22:00", End: "06:00", Colour: model.ShiftColourIndigo,
		Category: model.ShiftCategoryNight, Unpopular: true, RequiredCounts: []int{0, 0, 0, 0, 0, 0, 0},
		Label: "N", SkillMinimums: []model.SkillMinimum{},
	}
	assert.Equal(t, expected, created)
}

func TestShiftTypesAreListedByStartTime(t *testing.T) {
	team := apitest.NewServer(t).CreateTeam()
	evening, morning := team.AddShiftType(apitest.Evening), team.AddShiftType(apitest.Morning)

	assert.Equal(t, []model.ShiftType{morning, evening}, listShiftTypes(team))
}

func TestShiftTypeCannotEndWhenItStarts(t *testing.T) {
	team, creation := apitest.NewServer(t).CreateTeam(), apitest.Morning
	creation.End = creation.Start

	team.Manager.Post(team.Path("shift-types"), creation).RequireFieldError("end", "different")
}

func TestUpdateCannotMoveTheStartOntoTheStoredEnd(t *testing.T) {
	team := apitest.NewServer(t).CreateTeam()
	morning := team.AddShiftType(apitest.Morning)

	response := team.Manager.Patch(team.Path("shift-types", morning.ID), model.ShiftTypeUpdate{Start: &morning.End})

	response.RequireFieldError("end", "different")
}

func TestInvalidTimeIsRejected(t *testing.T) {
	team, creation := apitest.NewServer(t).CreateTeam(), apitest.Morning
	for _, start := range []string{"24:00", "7:00", "07:60", "07:00:00"} {
		creation.Start = start

		team.Manager.Post(team.Path("shift-types"), creation).RequireFieldError("start", "clocktime")
	}
}

func TestShiftTypeNameIsUniqueIgnoringCase(t *testing.T) {
	team := apitest.NewServer(t).CreateTeam()
	team.AddShiftType(apitest.Morning)

	team.Manager.Post(team.Path("shift-types"), buildShiftType(" MORNING")).RequireFieldError("name", "unique")
}

func TestArchivedShiftTypesNameCanBeReused(t *testing.T) {
	team := apitest.NewServer(t).CreateTeam()
	archiveShiftType(team, team.AddShiftType(apitest.Morning).ID)

	team.Manager.Post(team.Path("shift-types"), apitest.Morning).RequireStatus(http.StatusCreated)
}

func TestRepeatedShiftTypeCreationMakesOneShiftType(t *testing.T) {
	team, creation := apitest.NewServer(t).CreateTeam(), buildShiftType("Early")
	expected := team.AddShiftType(creation)

	team.AddShiftType(creation)

	assert.Equal(t, []model.ShiftType{expected}, listShiftTypes(team))
}

func TestCreateShiftTypeRejectsTheIDOfAnotherTeamsShiftType(t *testing.T) {
	server, creation := apitest.NewServer(t), buildShiftType("Early")
	server.CreateTeam().AddShiftType(creation)
	team := server.CreateTeam()

	team.Manager.Post(team.Path("shift-types"), creation).RequireError(http.StatusConflict, model.ErrorCodeIDConflict)
}

func TestTeamHasAtMost30ShiftTypes(t *testing.T) {
	team := apitest.NewServer(t).CreateTeam()
	addShiftTypes(team, 30)

	team.Manager.Post(team.Path("shift-types"), apitest.Night).RequireLimitError(model.ExceededLimitNameShiftTypes, 30)

	assert.Len(t, listShiftTypes(team), 30)
}

func TestArchivedShiftTypesDoNotCountTowardsTheLimit(t *testing.T) {
	team := apitest.NewServer(t).CreateTeam()
	addShiftTypes(team, 30)
	archiveShiftType(team, listShiftTypes(team)[0].ID)

	team.Manager.Post(team.Path("shift-types"), apitest.Night).RequireStatus(http.StatusCreated)
}

func TestUpdateShiftTypeKeepsAbsentFields(t *testing.T) {
	team := apitest.NewServer(t).CreateTeam()
	expected := team.AddShiftType(apitest.Night)
	expected.Unpopular, expected.RequiredCounts = false, []int{0, 1, 2, 3, 4, 5, 6}

	update := model.ShiftTypeUpdate{Unpopular: new(false), RequiredCounts: expected.RequiredCounts}
	team.Manager.Patch(team.Path("shift-types", expected.ID), update).RequireStatus(http.StatusOK)

	assert.Equal(t, []model.ShiftType{expected}, listShiftTypes(team))
}

func TestAnotherTeamsShiftTypeIsNotFound(t *testing.T) {
	server := apitest.NewServer(t)
	team := server.CreateTeam()
	path := team.Path("shift-types", server.CreateTeam().AddShiftType(apitest.Night).ID)

	team.Manager.Patch(path, model.ShiftTypeUpdate{Name: new("Mine")}).RequireError(http.StatusNotFound, model.ErrorCodeNotFound)
	team.Manager.Delete(path).RequireError(http.StatusNotFound, model.ErrorCodeNotFound)
}

func TestDeletedShiftTypeIsArchived(t *testing.T) {
	team := apitest.NewServer(t).CreateTeam()
	expected := team.AddShiftType(apitest.Night)

	archiveShiftType(team, expected.ID)

	expected.Archived = true
	assert.Equal(t, []model.ShiftType{expected}, listShiftTypes(team))
}

func TestDeletingAShiftTypeInUseNamesItsPatterns(t *testing.T) {
	team := apitest.NewServer(t).CreateTeam()
	morning, night := team.AddShiftType(apitest.Morning), team.AddShiftType(apitest.Night)
	team.AddPattern("Rotation", &morning.ID, nil, &night.ID)
	team.AddPattern("Mornings", &morning.ID, nil)

	actual := team.Manager.Delete(team.Path("shift-types", night.ID)).RequireError(http.StatusConflict, model.ErrorCodeShiftTypeInUse)

	assert.Equal(t, []string{"Rotation"}, actual.PatternNames)
}

func TestRepeatedShiftTypeCreationStoresItsNewValues(t *testing.T) {
	team, creation := apitest.NewServer(t).CreateTeam(), buildShiftType("Early")
	team.AddShiftType(creation)
	creation.Name = "Opening"

	expected := team.AddShiftType(creation)

	assert.Equal(t, "Opening", expected.Name)
	assert.Equal(t, []model.ShiftType{expected}, listShiftTypes(team))
}

func TestShiftTypeBatchCreatesEachShiftType(t *testing.T) {
	team := apitest.NewServer(t).CreateTeam()
	batch := model.ShiftTypeCreationBatch{ShiftTypes: []model.ShiftTypeCreation{apitest.Morning, apitest.Night}}

	team.Manager.Post(team.Path("shift-types", "batch"), batch).RequireStatus(http.StatusCreated)

	assert.Len(t, listShiftTypes(team), 2)
}

func TestShiftTypeBatchWithANameInUseCreatesNothing(t *testing.T) {
	team := apitest.NewServer(t).CreateTeam()
	night := team.AddShiftType(apitest.Night)
	batch := model.ShiftTypeCreationBatch{ShiftTypes: []model.ShiftTypeCreation{apitest.Morning, apitest.Night}}

	team.Manager.Post(team.Path("shift-types", "batch"), batch).RequireFieldError("name", "unique")

	assert.Equal(t, []model.ShiftType{night}, listShiftTypes(team))
}

func TestStaleShiftTypeUpdateReturnsTheCurrentValues(t *testing.T) {
	ward := apitest.NewWard(t)
	update := model.ShiftTypeUpdate{Start: new("21:00"), Expected: model.FieldValues{"start": "23:00"}}

	response := ward.Manager.Patch(ward.Path("shift-types", ward.Night), update)

	assert.Equal(t, "22:00", response.RequireError(http.StatusConflict, model.ErrorCodeStaleRecord).Current["start"])
}

func TestOneOfConcurrentUpdatesFromTheSameValueSucceeds(t *testing.T) {
	ward := apitest.NewWard(t)

	countsByStatus := apitest.SendConcurrently(3, func(index int) *apitest.Response {
		update := model.ShiftTypeUpdate{Name: new(fmt.Sprint("Night ", index)), Expected: model.FieldValues{"name": "Night"}}
		return ward.Manager.Patch(ward.Path("shift-types", ward.Night), update)
	})

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 2}, countsByStatus)
}

func TestDeletedShiftTypeCannotBeUpdated(t *testing.T) {
	ward := apitest.NewWard(t)
	archiveShiftType(ward.Team, ward.Night)

	response := ward.Manager.Patch(ward.Path("shift-types", ward.Night), model.ShiftTypeUpdate{Start: new("21:00")})

	response.RequireError(http.StatusNotFound, model.ErrorCodeNotFound)
}
