package shifttype_test

import (
	"encoding/json"
	"os"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evenrota/internal/model"
	"evenrota/internal/shifttype"
)

func TestFillLabelsMatchesTheSharedVectors(t *testing.T) {
	content, err := os.ReadFile("../../testdata/shift-label-vectors.json")
	require.NoError(t, err)
	var vectors []struct {
		Name       string
		ShiftTypes []model.ShiftType
		Expected   []string
	}
	require.NoError(t, json.Unmarshal(content, &vectors))
	require.NotEmpty(t, vectors)
	for _, vector := range vectors {
		t.Run(vector.Name, func(t *testing.T) {
			shifttype.FillLabels(vector.ShiftTypes)

			for index, shiftType := range vector.ShiftTypes {
				assert.Equal(t, vector.Expected[index], shiftType.Label)
			}
		})
	}
}
