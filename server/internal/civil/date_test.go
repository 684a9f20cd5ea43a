package civil_test

import (
	"encoding/json"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"evenrota/internal/civil"
)

func TestDateOfUsesTheLocationOfTheInstant(t *testing.T) {
	instant := time.Date(2027, time.February, 28, 23, 30, 0, 0, time.UTC)

	actual := civil.DateOf(instant.In(time.FixedZone("UTC+13", 13*60*60)))

	assert.Equal(t, "2027-03-01", actual.String())
}

func TestParseDateRejectsInvalidText(t *testing.T) {
	for _, text := range []string{"", "2027-02-29", "2027-2-1", "01/02/2027", "2027-02-01T00:00:00Z"} {
		_, err := civil.ParseDate(text)

		assert.Error(t, err, text)
	}
}

func TestAddDaysCountsALeapDay(t *testing.T) {
	assert.Equal(t, civil.NewDate(2028, time.March, 1), civil.NewDate(2028, time.February, 28).AddDays(2))
}

func TestDaysSinceIsNegativeForAnEarlierDate(t *testing.T) {
	assert.Equal(t, -31, civil.NewDate(2027, time.March, 1).DaysSince(civil.NewDate(2027, time.April, 1)))
}

func TestWeekdayOfSundayIsZero(t *testing.T) {
	assert.Zero(t, civil.NewDate(2027, time.February, 7).Weekday())
}

func TestDateSurvivesAJSONRoundTrip(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		expected := civil.NewDate(1900, time.January, 1).AddDays(rapid.IntRange(0, 400_000).Draw(t, "dayCount"))

		encoded, err := json.Marshal(expected)
		require.NoError(t, err)
		var actual civil.Date
		require.NoError(t, json.Unmarshal(encoded, &actual))

		assert.Equal(t, expected, actual)
	})
}
