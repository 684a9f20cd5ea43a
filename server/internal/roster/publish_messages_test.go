package roster_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evenrota/dev/apitest"
	"evenrota/internal/model"
	"evenrota/internal/notification"
)

// publishAndGetMessage publishes and returns the one message that member receives.
func publishAndGetMessage(t *testing.T, ward *apitest.Ward, member *apitest.Member) notification.Message {
	t.Helper()
	earlierCount := len(ward.Server.Pushes.ListMessages(member.User.ID))
	ward.Roster.Publish()
	messages := ward.Server.Pushes.ListMessages(member.User.ID)[earlierCount:]
	require.Len(t, messages, 1)
	return messages[0]
}

func TestEditingSendsNoPush(t *testing.T) {
	ward := newPublishedWard(t)
	expected := ward.Server.Pushes.ListMessages(ward.Ada.User.ID)

	ward.Roster.Assign(ward.Ada.MembershipID, monday, ward.Morning)

	assert.Equal(t, expected, ward.Server.Pushes.ListMessages(ward.Ada.User.ID))
}

func TestFirstPushSummarizesThePersonsShifts(t *testing.T) {
	for expectedBody, dates := range map[string][]string{
		"You have no shifts in this roster.":                       {},
		"You have 1 shift, on Tue 2 Feb: Night 22:00–06:00":        {tuesday},
		"You have 2 shifts, starting Tue 2 Feb: Night 22:00–06:00": {sunday, tuesday},
	} {
		t.Run(expectedBody, func(t *testing.T) {
			ward := apitest.NewWard(t)
			ward.Roster.Assign(ward.Ben.MembershipID, monday, ward.Morning)
			for _, date := range dates {
				ward.Roster.Assign(ward.Ada.MembershipID, date, ward.Night)
			}

			actual := publishAndGetMessage(t, ward, ward.Ada)

			expected := notification.Message{
				UserID: ward.Ada.User.ID, TeamID: ward.ID, Kind: model.NotificationKindRosterPublished,
				Title: "New roster: 1–7 Feb", Body: expectedBody,
			}
			assert.Equal(t, expected, actual)
		})
	}
}

func TestRepublishNamesThreeChangesInOnePush(t *testing.T) {
	ward := apitest.NewWard(t)
	ward.Roster.Assign(ward.Ada.MembershipID, monday, ward.Evening)
	ward.Roster.Assign(ward.Ada.MembershipID, tuesday, ward.Evening)
	ward.Roster.Publish()
	ward.Roster.Assign(ward.Ada.MembershipID, monday, ward.Night)
	ward.Roster.Clear(ward.Ada.MembershipID, tuesday)
	ward.Roster.Assign(ward.Ada.MembershipID, wednesday, ward.Morning)

	actual := publishAndGetMessage(t, ward, ward.Ada)

	assert.Equal(t, "Roster updated: 1–7 Feb", actual.Title)
	assert.Equal(t, "Mon 1 Feb: Evening is now Night\nTue 2 Feb: Evening removed\nWed 3 Feb: Morning 07:00–15:00 added", actual.Body)
}

func TestRepublishTellsOthersThatTheirShiftsAreUnchanged(t *testing.T) {
	ward := newPublishedWard(t)
	ward.Roster.Assign(ward.Ben.MembershipID, tuesday, ward.Morning)

	assert.Equal(t, "Your shifts are unchanged.", publishAndGetMessage(t, ward, ward.Ada).Body)
}

func TestUnchangedShiftsAreNotEmailed(t *testing.T) {
	ward := newAcknowledgedWard(t)
	ward.Roster.Assign(ward.Ben.MembershipID, tuesday, ward.Morning)
	ward.Roster.Publish()

	ward.Server.Clock.Advance(time.Hour)
	require.NoError(t, ward.Server.Services.Notifications.EmailUnread(t.Context()))

	assert.Empty(t, ward.Server.Mailer.ListMessages(ward.Ada.User.Email))
	assert.Len(t, ward.Server.Mailer.ListMessages(ward.Ben.User.Email), 1)
}

func TestCorrectionOfAnEndedRosterNamesEveryChange(t *testing.T) {
	ward := apitest.NewWard(t)
	ward.Roster = ward.AddRoster("2027-01-04", 2)
	ward.Roster.AddManagerShift().Publish()
	for dayIndex := range 9 {
		ward.Roster.Assign(ward.Ada.MembershipID, apitest.ParseDate("2027-01-04").AddDays(dayIndex).String(), ward.Morning)
	}

	assert.Equal(t, 9, strings.Count(publishAndGetMessage(t, ward, ward.Ada).Body, " added"))
}

func TestReminderForAnEndedRosterListsTheChangesAndAsksForNoAcknowledgment(t *testing.T) {
	ward := newAcknowledgedWard(t)
	ward.SetTime("2027-02-10T09:00:00Z")
	ward.Roster.Assign(ward.Ada.MembershipID, monday, ward.Morning)
	ward.Roster.Publish()
	ward.Roster.Assign(ward.Ada.MembershipID, wednesday, ward.Morning)

	sendReminders(ward.Manager, ward.Roster.Publish().ID).RequireStatus(http.StatusOK)

	messages := ward.Server.Pushes.ListMessages(ward.Ada.User.ID)
	assert.Equal(t, "Mon 1 Feb: Night is now Morning\nWed 3 Feb: Morning 07:00–15:00 added", messages[len(messages)-1].Body)
}

func TestPushGivesTheNewTimesOfARetimedShift(t *testing.T) {
	ward := newPublishedWard(t)
	retimeNight(ward, "21:00", "07:00")

	assert.Equal(t, "Mon 1 Feb: Night is now 21:00–07:00", publishAndGetMessage(t, ward, ward.Ada).Body)
}

func TestPushGivesTheNewTimesOfARenamedAndRetimedShift(t *testing.T) {
	ward := newPublishedWard(t)
	updateShiftType(ward, ward.Night, model.ShiftTypeUpdate{Name: new("Long night"), Start: new("20:00")})

	assert.Equal(t, "Mon 1 Feb: Night is now Long night 20:00–06:00", publishAndGetMessage(t, ward, ward.Ada).Body)
}

func TestPushNamesANewTimeZone(t *testing.T) {
	ward := newPublishedWard(t)
	setTimeZone(ward, "America/New_York")

	assert.Equal(t, "Shift times are now in the America/New York time zone.", publishAndGetMessage(t, ward, ward.Ada).Body)
}

func TestPushNamesChangedNotesOnlyOnThePersonsWorkingDays(t *testing.T) {
	ward := newPublishedWard(t)
	ward.Roster.SetDayNote(monday, "Come 30 minutes early")
	ward.Roster.SetDayNote("2027-02-05", "Audit")

	assert.Equal(t, "Your shifts are unchanged.\nThe day's note has changed for Mon 1 Feb.", publishAndGetMessage(t, ward, ward.Ada).Body)
}

func TestPushCountsTheChangesAfterTheSeventh(t *testing.T) {
	ward := apitest.NewWard(t)
	ward.Roster = ward.AddRoster("2027-03-01", 2)
	ward.Roster.AddManagerShift().Publish()
	for dayIndex := range 9 {
		ward.Roster.Assign(ward.Ada.MembershipID, apitest.ParseDate("2027-03-01").AddDays(dayIndex).String(), ward.Morning)
	}

	actual := strings.Split(publishAndGetMessage(t, ward, ward.Ada).Body, "\n")

	assert.Equal(t, []string{"Sun 7 Mar: Morning 07:00–15:00 added", "And 2 more in My Shifts."}, actual[6:])
}

func TestLapsedShiftRequestIsReportedInThePublishPush(t *testing.T) {
	ward := newPublishedWard(t)
	offer := model.ShiftRequestCreation{Kind: model.ShiftRequestKindOffer, Date: apitest.ParseDate(monday), ShiftTypeID: ward.Night}
	ward.Ada.Post(ward.Path("shift-requests"), offer).RequireStatus(http.StatusCreated)
	ward.Roster.Clear(ward.Ada.MembershipID, monday)

	assert.Regexp(t, "^Mon 1 Feb: Night removed\n.*lapsed", publishAndGetMessage(t, ward, ward.Ada).Body)
}

func TestPushReachesAnotherManagerWhoHasAShift(t *testing.T) {
	ward := apitest.NewWard(t)
	deputy := ward.AddManager("Deputy")
	ward.Roster.Assign(deputy.MembershipID, monday, ward.Morning)

	assert.Contains(t, publishAndGetMessage(t, ward, deputy).Body, "Mon 1 Feb: Morning")
}

func TestPushSkipsThePublisherUnaffectedManagersAndRemovedStaff(t *testing.T) {
	ward := apitest.NewWard(t)
	deputy := ward.AddManager("Deputy")
	ward.RemoveMember(ward.Ben.MembershipID)
	ward.Server.Pushes.DeleteMessages(model.NotificationKindMemberRemoved)
	ward.Roster.Assign(ward.Manager.MembershipID, monday, ward.Morning)

	ward.Roster.Publish()

	for _, member := range []*apitest.Member{ward.Manager, deputy, ward.Ben} {
		assert.Empty(t, ward.Server.Pushes.ListMessages(member.User.ID), member.User.DisplayName)
	}
}
