package shiftrequest

import (
	"encoding/json"
	"os"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evenrota/internal/civil"
	"evenrota/internal/model"
)

func TestCanWorkShiftMatchesTheSharedVectors(t *testing.T) {
	content, err := os.ReadFile("../../testdata/eligibility-vectors.json")
	require.NoError(t, err)
	var vectors []struct {
		Name      string
		Date      civil.Date
		Member    workProfile
		ShiftType model.ShiftType
		Expected  bool
	}
	require.NoError(t, json.Unmarshal(content, &vectors))
	require.NotEmpty(t, vectors)
	for _, vector := range vectors {
		t.Run(vector.Name, func(t *testing.T) {
			shift := transfer{ShiftSummary: model.ShiftSummary{ShiftTypeID: vector.ShiftType.ID}, date: vector.Date}

			assert.Equal(t, vector.Expected, vector.Member.canWorkShift(shift, []model.ShiftType{vector.ShiftType}))
		})
	}
}
