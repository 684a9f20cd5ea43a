package notification_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evenrota/dev/apitest"
	"evenrota/internal/model"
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

func TestTimesFollowTheReadersClockAndNamesStayAsTyped(t *testing.T) {
	for expected, uses12HourClock := range map[string]bool{"Late 14:00: 14:00–00:30": false, "Late 14:00: 2 pm–12:30 am": true} {
		t.Run(expected, func(t *testing.T) {
			fixture := newEmailFixture(t)
			fixture.member.Patch("/me", model.UserUpdate{Uses12HourClock: &uses12HourClock}).RequireStatus(http.StatusOK)
			title := "Late 14:00: " + notification.FormatTimeRange("14:00", "00:30")

			sendMessages(t, fixture.server, buildMessage(fixture.team, fixture.member, title))
			require.NoError(t, fixture.runJobAfter(10*time.Minute))

			assert.Equal(t, expected, fixture.server.Pushes.ListMessages(fixture.member.User.ID)[1].Title)
			assert.Equal(t, expected, listTitles(fixture.member)[0])
			assert.Contains(t, fixture.smtp.ListMessages()[0].Text, expected)
		})
	}
}
