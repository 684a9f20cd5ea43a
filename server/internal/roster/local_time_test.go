package roster_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evenrota/dev/apitest"
	"evenrota/internal/civil"
	"evenrota/internal/roster"
)

func TestResolveShiftSpansTheElapsedTime(t *testing.T) {
	london, err := civil.LoadLocation("Europe/London")
	require.NoError(t, err)
	for name, testCase := range map[string]struct {
		date, start, end string
		expected         time.Duration
	}{
		"day shift":                 {"2027-02-01", "07:00", "15:00", 8 * time.Hour},
		"end at midnight":           {"2027-02-01", "16:00", "00:00", 8 * time.Hour},
		"night with a skipped hour": {"2027-03-27", "22:00", "06:00", 7 * time.Hour},
		"night with an extra hour":  {"2027-10-30", "22:00", "06:00", 9 * time.Hour},
	} {
		t.Run(name, func(t *testing.T) {
			startsAt, endsAt := roster.ResolveShift(apitest.ParseDate(testCase.date), testCase.start, testCase.end, london)

			assert.Equal(t, testCase.expected, endsAt.Sub(startsAt))
		})
	}
}
