package terms_test

import (
	"encoding/json"
	"os"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evenrota/internal/civil"
	"evenrota/internal/model"
	"evenrota/internal/terms"
)

func TestGetOnDateMatchesTheSharedVectors(t *testing.T) {
	content, err := os.ReadFile("../../testdata/terms-vectors.json")
	require.NoError(t, err)
	var vectors struct {
		Terms                 []model.Terms
		ExpectedTargetsByDate map[civil.Date]float64
	}
	require.NoError(t, json.Unmarshal(content, &vectors))
	require.NotEmpty(t, vectors.ExpectedTargetsByDate)

	for date, expected := range vectors.ExpectedTargetsByDate {
		assert.Equal(t, expected, terms.GetOnDate(vectors.Terms, date).WeeklyHoursTarget, date)
	}
}
