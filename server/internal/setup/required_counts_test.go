package setup_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"evenrota/dev/apitest"
	"evenrota/internal/model"
)

var (
	zeroCounts     = []int{0, 0, 0, 0, 0, 0, 0}
	tuesdayCounts  = []int{0, 0, 2, 0, 0, 0, 0}
	saturdayCounts = []int{0, 0, 0, 0, 0, 0, 3}
)

// sendRequiredCounts saves a form that opened with zeroCounts.
func sendRequiredCounts(team *apitest.Team, counts []int, shiftTypeIDs ...uuid.UUID) *apitest.Response {
	update := model.RequiredCountsUpdate{Expected: model.FieldValues{}}
	for _, id := range shiftTypeIDs {
		update.Changes = append(update.Changes, model.RequiredCountsChange{ShiftTypeID: id, RequiredCounts: counts, SkillMinimums: []model.SkillMinimum{}})
		update.Expected[id.String()] = model.FieldValues{"requiredCounts": zeroCounts, "requiredSkillId": nil, "skillMinimums": []any{}}
	}
	return team.Manager.Patch(team.Path("required-counts"), update)
}

func listRequiredCounts(team *apitest.Team) [][]int {
	var counts [][]int
	for _, shiftType := range listShiftTypes(team) {
		counts = append(counts, shiftType.RequiredCounts)
	}
	return counts
}

func TestRequiredCountsOfSeveralShiftTypesChangeInOneRequest(t *testing.T) {
	ward := apitest.NewWard(t)

	sendRequiredCounts(ward.Team, tuesdayCounts, ward.Morning, ward.Night).RequireStatus(http.StatusNoContent)

	assert.Equal(t, [][]int{tuesdayCounts, zeroCounts, tuesdayCounts}, listRequiredCounts(ward.Team))
}

func TestStaleRequiredCountsChangeNoShiftType(t *testing.T) {
	ward := apitest.NewWard(t)
	sendRequiredCounts(ward.Team, saturdayCounts, ward.Night).RequireStatus(http.StatusNoContent)

	response := sendRequiredCounts(ward.Team, tuesdayCounts, ward.Morning, ward.Night)

	current := response.RequireError(http.StatusConflict, model.ErrorCodeStaleRecord).Current
	assert.InDeltaSlice(t, saturdayCounts, current[ward.Night.String()].(map[string]any)["requiredCounts"], 0)
	assert.Equal(t, [][]int{zeroCounts, zeroCounts, saturdayCounts}, listRequiredCounts(ward.Team))
}

func TestRepeatedRequiredCountsSucceed(t *testing.T) {
	ward := apitest.NewWard(t)
	sendRequiredCounts(ward.Team, tuesdayCounts, ward.Night).RequireStatus(http.StatusNoContent)

	sendRequiredCounts(ward.Team, tuesdayCounts, ward.Night).RequireStatus(http.StatusNoContent)
}

func TestArchivedShiftTypeTakesNoRequiredCounts(t *testing.T) {
	ward := apitest.NewWard(t)
	archiveShiftType(ward.Team, ward.Night)

	sendRequiredCounts(ward.Team, tuesdayCounts, ward.Night).RequireError(http.StatusConflict, model.ErrorCodeStaleRecord)
}
