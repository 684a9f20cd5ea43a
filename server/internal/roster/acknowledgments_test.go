package roster_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evenrota/dev/apitest"
	"evenrota/internal/model"
)

func getReport(ward *apitest.Ward, publicationID uuid.UUID) model.AcknowledgmentReport {
	response := ward.Manager.Get(apitest.JoinPath("publications", publicationID, "acknowledgments"))
	return apitest.Decode[model.AcknowledgmentReport](response, http.StatusOK)
}

func sendReminders(sender *apitest.Member, publicationID uuid.UUID) *apitest.Response {
	return sender.Post(apitest.JoinPath("publications", publicationID, "reminders"), nil)
}

func TestRepeatedAcknowledgmentKeepsTheFirstTime(t *testing.T) {
	ward := apitest.NewWard(t)
	publication := ward.Roster.AddManagerShift().Publish()
	ward.Ada.Acknowledge(publication.ID)
	ward.Server.Clock.Advance(time.Hour)

	actual := ward.Ada.Acknowledge(publication.ID)

	assert.Equal(t, apitest.StartTime, actual.AcknowledgedAt)
	assert.Equal(t, 1, ward.Roster.GetDetail().AcknowledgedCount)
}

func TestRepublishResetsAcknowledgments(t *testing.T) {
	ward := apitest.NewWard(t)
	ward.Ada.Acknowledge(ward.Roster.AddManagerShift().Publish().ID)

	publishNextVersion(ward)

	actual := listRosters(ward)[0]
	assert.Equal(t, 2, actual.Version)
	assert.Equal(t, 0, actual.AcknowledgedCount)
}

func TestOutdatedVersionCannotBeAcknowledged(t *testing.T) {
	ward := apitest.NewWard(t)
	outdated := ward.Roster.AddManagerShift().Publish()
	publishNextVersion(ward)

	response := ward.Ada.Post(apitest.JoinPath("publications", outdated.ID, "ack"), nil)

	response.RequireError(http.StatusConflict, model.ErrorCodeOutdatedPublication)
}

func TestDraftDoesNotOutdateAPublication(t *testing.T) {
	ward := apitest.NewWard(t)
	publication := ward.Roster.AddManagerShift().Publish()
	ward.Roster.Assign(ward.Ada.MembershipID, monday, ward.Morning)

	ward.Ada.Acknowledge(publication.ID)

	assert.Equal(t, 1, ward.Roster.GetDetail().AcknowledgedCount)
}

func TestEachRosterIsAcknowledgedSeparately(t *testing.T) {
	ward := apitest.NewWard(t)
	firstWeek := ward.Roster.AddManagerShift().Publish()
	ward.AddRoster("2027-02-08", 1).AddManagerShift().Publish()

	ward.Ada.Acknowledge(firstWeek.ID)

	actual := ward.ListLatestPublications(ward.Ada)
	assert.Equal(t, &apitest.StartTime, actual[0].AcknowledgedAt)
	assert.Nil(t, actual[1].AcknowledgedAt)
	assert.Nil(t, actual[1].AcknowledgedVersion)
}

func TestAcknowledgingMarksOnlyThatRostersMessagesAsRead(t *testing.T) {
	ward := apitest.NewWard(t)
	publication := ward.Roster.AddManagerShift().Publish()
	ward.AddRoster("2027-01-11", 1).AddManagerShift().Publish()

	ward.Ada.Acknowledge(publication.ID)

	for member, expectedReadAt := range map[*apitest.Member]*time.Time{ward.Ada: &apitest.StartTime, ward.Ben: nil} {
		actual := apitest.Decode[model.NotificationList](member.Get("/me/notifications"), http.StatusOK).Notifications
		assert.Equal(t, []*time.Time{nil, expectedReadAt}, []*time.Time{actual[0].ReadAt, actual[1].ReadAt})
	}
}

func TestCountsCoverOnlyActiveStaffWithAnAccount(t *testing.T) {
	ward := apitest.NewWard(t)
	ward.AddStaff("Cleo")
	ward.AddMembersByName("Dev")
	publication := ward.Roster.AddManagerShift().Publish()
	for _, member := range []*apitest.Member{ward.Manager, ward.Ada, ward.Ben} {
		member.Acknowledge(publication.ID)
	}

	ward.RemoveMember(ward.Ben.MembershipID)

	roster, report := listRosters(ward)[0], getReport(ward, publication.ID)
	assert.Equal(t, []int{1, 2}, []int{roster.AcknowledgedCount, roster.RecipientCount})
	assert.Equal(t, []int{1, 2}, []int{report.AcknowledgedCount, report.RecipientCount})
}

func TestReportListsAllActiveStaffByName(t *testing.T) {
	ward := apitest.NewWard(t)
	nameOnlyID := ward.AddMembersByName("alex")[0]
	publication := ward.Roster.AddManagerShift().Publish()

	ward.Ben.Acknowledge(publication.ID)

	expected := []model.MemberAcknowledgment{
		{MembershipID: ward.Ada.MembershipID, DisplayName: "Ada", HasAccount: true},
		{MembershipID: nameOnlyID, DisplayName: "alex"},
		{MembershipID: ward.Ben.MembershipID, DisplayName: "Ben", HasAccount: true, AcknowledgedAt: &apitest.StartTime},
	}
	assert.Equal(t, expected, getReport(ward, publication.ID).Members)
}

func TestStaffCannotReadTheReport(t *testing.T) {
	ward := apitest.NewWard(t)

	response := ward.Ada.Get(apitest.JoinPath("publications", ward.Roster.AddManagerShift().Publish().ID, "acknowledgments"))

	response.RequireError(http.StatusForbidden, model.ErrorCodeForbidden)
}

func TestStaffCannotSendReminders(t *testing.T) {
	ward := apitest.NewWard(t)

	sendReminders(ward.Ada, ward.Roster.AddManagerShift().Publish().ID).RequireError(http.StatusForbidden, model.ErrorCodeForbidden)
}

func TestRemindersReachOnlyPendingStaff(t *testing.T) {
	ward := apitest.NewWard(t)
	ward.AddMembersByName("Cleo")
	publication := ward.Roster.AddManagerShift().Publish()
	ward.Ada.Acknowledge(publication.ID)

	actual := apitest.Decode[model.ReminderResult](sendReminders(ward.Manager, publication.ID), http.StatusOK)

	assert.Equal(t, model.ReminderResult{RecipientCount: 1, NextReminderAt: new(apitest.StartTime.Add(10 * time.Minute))}, actual)
	assert.Len(t, ward.Server.Pushes.ListMessages(ward.Ada.User.ID), 1)
	messages := ward.Server.Pushes.ListMessages(ward.Ben.User.ID)
	require.Len(t, messages, 2)
	assert.Equal(t, model.NotificationKindAcknowledgmentReminder, messages[1].Kind)
}

func TestSecondReminderWithinTenMinutesIsRefused(t *testing.T) {
	ward := apitest.NewWard(t)
	publication := ward.Roster.AddManagerShift().Publish()
	sendReminders(ward.Manager, publication.ID).RequireStatus(http.StatusOK)
	ward.Server.Clock.Advance(10*time.Minute - time.Second)

	actual := sendReminders(ward.Manager, publication.ID).RequireError(http.StatusTooManyRequests, model.ErrorCodeRateLimited)

	assert.Equal(t, new(1), actual.RetryAfterSeconds)
	assert.Equal(t, new(apitest.StartTime.Add(10*time.Minute)), getReport(ward, publication.ID).NextReminderAt)
}

func TestReminderCanBeRepeatedAfterTenMinutes(t *testing.T) {
	ward := apitest.NewWard(t)
	publication := ward.Roster.AddManagerShift().Publish()
	sendReminders(ward.Manager, publication.ID).RequireStatus(http.StatusOK)

	ward.Server.Clock.Advance(10 * time.Minute)

	assert.Nil(t, getReport(ward, publication.ID).NextReminderAt)
	sendReminders(ward.Manager, publication.ID).RequireStatus(http.StatusOK)
}

func TestSimultaneousRemindersAreSentOnce(t *testing.T) {
	ward := apitest.NewWard(t)
	publication := ward.Roster.AddManagerShift().Publish()

	actual := apitest.SendConcurrently(4, func(int) *apitest.Response { return sendReminders(ward.Manager, publication.ID) })

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusTooManyRequests: 3}, actual)
}

func TestReminderIsStoredWhenThePushFails(t *testing.T) {
	ward := apitest.NewWard(t)
	publication := ward.Roster.AddManagerShift().Publish()
	ward.Server.Pushes.SetFailing(ward.ID, true)

	actual := apitest.Decode[model.ReminderResult](sendReminders(ward.Manager, publication.ID), http.StatusOK)

	expected := model.ReminderResult{RecipientCount: 2, PushFailed: true, NextReminderAt: new(apitest.StartTime.Add(10 * time.Minute))}
	assert.Equal(t, expected, actual)
	messages := apitest.Decode[model.NotificationList](ward.Ada.Get("/me/notifications"), http.StatusOK).Notifications
	assert.Equal(t, model.NotificationKindAcknowledgmentReminder, messages[0].Kind)
}

func TestReminderWithNobodyPendingStartsNoWait(t *testing.T) {
	team := apitest.NewServer(t).CreateTeam()
	publication := team.AddRoster(monday, 1).AddManagerShift().Publish()

	actual := apitest.Decode[model.ReminderResult](sendReminders(team.Manager, publication.ID), http.StatusOK)

	assert.Equal(t, model.ReminderResult{}, actual)
}

func TestOutdatedVersionGetsNoReminders(t *testing.T) {
	ward := apitest.NewWard(t)
	outdated := ward.Roster.AddManagerShift().Publish()
	publishNextVersion(ward)

	sendReminders(ward.Manager, outdated.ID).RequireError(http.StatusConflict, model.ErrorCodeOutdatedPublication)
}

func TestReportCountsTheShiftsThatChangedSinceEachMembersAcknowledgment(t *testing.T) {
	ward := newPublishedWard(t)
	ward.Roster.Clear(ward.Ada.MembershipID, monday)
	ward.Roster.Assign(ward.Ben.MembershipID, monday, ward.Night)
	ward.Ben.Acknowledge(ward.Roster.Publish().ID)

	members := getReport(ward, publishNextVersion(ward).ID).Members

	assert.Equal(t, []int{1, 0}, []int{members[0].ChangedShiftCount, members[1].ChangedShiftCount})
}

func TestReportComparesAMemberWithoutAnAccountWithThePreviousVersion(t *testing.T) {
	ward := newPublishedWard(t)
	cleoID := ward.AddMembersByName("Cleo")[0]
	ward.Roster.Assign(cleoID, monday, ward.Night)
	ward.Roster.Publish()
	ward.Roster.Assign(cleoID, tuesday, ward.Night)

	members := getReport(ward, ward.Roster.Publish().ID).Members

	assert.Equal(t, 1, members[2].ChangedShiftCount)
}
