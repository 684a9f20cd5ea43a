package notification_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"evenrota/dev/apitest"
	"evenrota/internal/notification"
)

func TestDateRangeOmitsWhatBothDatesShareAndTheCurrentYear(t *testing.T) {
	server := apitest.NewServer(t)
	team := server.CreateTeam()
	testCases := []struct{ start, end, expected string }{
		{"2027-02-01", "2027-02-01", "Mon 1 Feb"},
		{"2027-02-01", "2027-02-07", "1–7 Feb"},
		{"2027-01-25", "2027-02-07", "25 Jan – 7 Feb"},
		{"2027-02-01", "2028-02-07", "1 Feb 2027 – 7 Feb 2028"},
		{"2028-01-03", "2028-01-03", "Mon 3 Jan 2028"},
		{"2028-01-03", "2028-01-09", "3–9 Jan 2028"},
		{"2028-01-31", "2028-02-06", "31 Jan – 6 Feb 2028"},
	}
	for _, testCase := range testCases {
		t.Run(testCase.expected, func(t *testing.T) {
			title := notification.FormatDateRange(apitest.ParseDate(testCase.start), apitest.ParseDate(testCase.end))

			sendMessages(t, server, buildMessage(team, team.Manager, title))

			assert.Equal(t, testCase.expected, listTitles(team.Manager)[0])
		})
	}
}
