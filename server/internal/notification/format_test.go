package notification_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"evenrota/dev/apitest"
	"evenrota/internal/notification"
)

func TestFormatDateRangeOmitsWhatBothDatesShare(t *testing.T) {
	testCases := []struct{ start, end, expected string }{
		{"2027-02-01", "2027-02-01", "Mon 1 Feb"},
		{"2027-02-01", "2027-02-07", "1–7 Feb"},
		{"2027-01-25", "2027-02-07", "25 Jan – 7 Feb"},
		{"2027-02-01", "2028-02-07", "1 Feb 2027 – 7 Feb 2028"},
	}
	for _, testCase := range testCases {
		t.Run(testCase.expected, func(t *testing.T) {
			actual := notification.FormatDateRange(apitest.ParseDate(testCase.start), apitest.ParseDate(testCase.end))

			assert.Equal(t, testCase.expected, actual)
		})
	}
}
