package roster_test

import (
	"encoding/json"
	"net/http"
	"os"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evenrota/dev/apitest"
	"evenrota/internal/civil"
	"evenrota/internal/model"
	"evenrota/internal/roster"
)

// ruleVector has the fields of all rules in the file of vectors, from which the app also tests.
type ruleVector[Expected any] struct {
	Name          string
	Date          civil.Date
	Time          string
	TimeZone      string
	Leave         model.Leave
	ShiftType     model.ShiftType
	AssignedCount int
	Expected      Expected
}

func runVectors[Expected any](t *testing.T, ruleName string, check func(*testing.T, ruleVector[Expected])) {
	t.Helper()
	content, err := os.ReadFile("../../testdata/shared-rule-vectors.json")
	require.NoError(t, err)
	var vectorsByRuleName map[string]json.RawMessage
	require.NoError(t, json.Unmarshal(content, &vectorsByRuleName))
	var vectors []ruleVector[Expected]
	require.NoError(t, json.Unmarshal(vectorsByRuleName[ruleName], &vectors))
	require.NotEmpty(t, vectors)
	for _, vector := range vectors {
		t.Run(vector.Name, func(t *testing.T) { check(t, vector) })
	}
}

func TestResolveLocalTimeMatchesTheSharedVectors(t *testing.T) {
	runVectors(t, "resolveLocalTime", func(t *testing.T, vector ruleVector[time.Time]) {
		location, err := civil.LoadLocation(vector.TimeZone)
		require.NoError(t, err)

		actual := roster.ResolveLocalTime(vector.Date, vector.Time, location)

		assert.Equal(t, vector.Expected, actual)
	})
}

func TestCountGapsMatchesTheSharedVectors(t *testing.T) {
	runVectors(t, "countGaps", func(t *testing.T, vector ruleVector[int]) {
		vector.ShiftType.ID = uuid.New()
		onAnotherDate := model.Assignment{Date: vector.Date.AddDays(1), ShiftTypeID: vector.ShiftType.ID}
		ofAnotherType := model.Assignment{Date: vector.Date, ShiftTypeID: uuid.New()}
		snapshot := model.Snapshot{Assignments: []model.Assignment{onAnotherDate, ofAnotherType}}
		for range vector.AssignedCount {
			assignment := model.Assignment{MembershipID: uuid.New(), Date: vector.Date, ShiftTypeID: vector.ShiftType.ID}
			snapshot.Assignments = append(snapshot.Assignments, assignment)
		}

		actual := roster.CountFillableGaps(snapshot, vector.Date, vector.ShiftType, nil)

		assert.Equal(t, vector.Expected, actual)
	})
}

func TestLeaveCheckMatchesTheSharedVectors(t *testing.T) {
	runVectors(t, "isBlockedByLeave", func(t *testing.T, vector ruleVector[bool]) {
		ward := apitest.NewWard(t)
		ward.RecordLeave(ward.Ada.MembershipID, vector.Leave.StartDate.String(), vector.Leave.EndDate.String(), vector.Leave.Status)

		response := ward.Roster.SendChanges(newChange(ward.Ada, vector.Date.String(), nil, &ward.Night))

		if vector.Expected {
			response.RequireError(http.StatusConflict, model.ErrorCodeLeaveConflict)
		} else {
			response.RequireStatus(http.StatusOK)
		}
	})
}
