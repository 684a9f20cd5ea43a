package roster_test

import (
	"encoding/json"
	"os"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evenrota/internal/civil"
	"evenrota/internal/model"
	"evenrota/internal/roster"
	"evenrota/internal/shifttype"
)

type resolvedTimes struct {
	shifttype.Times
	PaidMinutes, SpanMinutes int
	Intervals                []roster.Interval
}

func TestResolveMatchesTheSharedVectors(t *testing.T) {
	content, err := os.ReadFile("../../testdata/shift-vectors.json")
	require.NoError(t, err)
	var vectors []struct {
		Name        string
		Date        civil.Date
		ShiftType   model.ShiftType
		Details     *model.ShiftDetails
		FrozenShift *model.FrozenShift
		Expected    resolvedTimes
	}
	require.NoError(t, json.Unmarshal(content, &vectors))
	require.NotEmpty(t, vectors)
	for _, vector := range vectors {
		t.Run(vector.Name, func(t *testing.T) {
			snapshot := model.Snapshot{TimeZone: "Europe/London", ShiftTypes: []model.ShiftType{vector.ShiftType}}
			if vector.FrozenShift != nil {
				vector.FrozenShift.Date = vector.Date
				snapshot.FrozenShifts = []model.FrozenShift{*vector.FrozenShift}
			}

			shift := roster.NewShiftResolver(snapshot).Resolve(model.Assignment{Date: vector.Date, Details: vector.Details})

			intervals, err := shift.ListIntervals()
			require.NoError(t, err)
			assert.Equal(t, vector.Expected, resolvedTimes{shift.Times, shift.GetPaidMinutes(), shift.GetSpanMinutes(), intervals})
		})
	}
}
