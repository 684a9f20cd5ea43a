package money_test

import (
	"encoding/json"
	"os"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evenrota/internal/money"
)

func TestFractionDigitsMatchTheSharedVectors(t *testing.T) {
	content, err := os.ReadFile("../../testdata/currency-vectors.json")
	require.NoError(t, err)
	var vectors []struct {
		FractionDigitCount int      `json:"fractionDigitCount"`
		Currencies         []string `json:"currencies"`
	}
	require.NoError(t, json.Unmarshal(content, &vectors))
	require.NotEmpty(t, vectors)

	for _, vector := range vectors {
		for _, currency := range vector.Currencies {
			assert.Equal(t, vector.FractionDigitCount, money.CountFractionDigits(currency), currency)
		}
	}
}
