package membership_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"evenrota/dev/apitest"
	"evenrota/internal/model"
)

// newWardWithNameOnlyEntry also returns the id of "A. Obi", the entry that the manager made for Ada.
func newWardWithNameOnlyEntry(t *testing.T) (*apitest.Ward, uuid.UUID) {
	t.Helper()
	ward := apitest.NewWard(t)
	return ward, ward.AddMembersByName("A. Obi")[0]
}

func sendLink(ward *apitest.Ward, nameOnlyID, joinedID uuid.UUID) *apitest.Response {
	return ward.Manager.Post(ward.Path("members", nameOnlyID, "link"), model.MemberLink{JoinedMembershipID: joinedID})
}

func linkAda(ward *apitest.Ward, nameOnlyID uuid.UUID) model.Member {
	return apitest.Decode[model.Member](sendLink(ward, nameOnlyID, ward.Ada.MembershipID), http.StatusOK)
}

func getPublishedSnapshot(ward *apitest.Ward) model.Snapshot {
	return ward.ListLatestPublications(ward.Ada)[0].Snapshot
}

func TestLinkGivesTheNameOnlyMembershipTheAccount(t *testing.T) {
	ward, nameOnlyID := newWardWithNameOnlyEntry(t)
	expected := ward.GetMember(ward.Ada.MembershipID)

	actual := linkAda(ward, nameOnlyID)

	expected.ID, expected.Linked = nameOnlyID, true
	assert.Equal(t, expected, actual)
	assert.Equal(t, nameOnlyID, getOwnTeam(ward, ward.Ada).MembershipID)
	assert.Len(t, ward.ListMembers(), 3)
}

func TestLinkNeedsNoRepublishForTheNameOnlyMembersShifts(t *testing.T) {
	ward, nameOnlyID := newWardWithNameOnlyEntry(t)
	ward.Roster.Assign(nameOnlyID, monday, ward.Morning)
	expected := ward.Roster.Publish().Snapshot

	linkAda(ward, nameOnlyID)

	expected.Members = []model.SnapshotMember{
		{ID: nameOnlyID, DisplayName: "Ada"}, {ID: ward.Ben.MembershipID, DisplayName: "Ben"}, {ID: ward.Manager.MembershipID, DisplayName: "Manager"},
	}
	assert.Equal(t, expected, getPublishedSnapshot(ward))
	assert.Equal(t, model.RosterStatusPublished, ward.Roster.GetDetail().Status)
}

func TestLinkNeedsNoRepublishForTheJoinersShifts(t *testing.T) {
	ward, nameOnlyID := newWardWithNameOnlyEntry(t)
	ward.Roster.Assign(nameOnlyID, monday, ward.Morning)
	ward.Roster.Assign(ward.Ada.MembershipID, tuesday, ward.Night)
	ward.Roster.Publish()

	linkAda(ward, nameOnlyID)

	expected := []model.Assignment{apitest.NewAssignment(nameOnlyID, monday, ward.Morning), apitest.NewAssignment(nameOnlyID, tuesday, ward.Night)}
	snapshot, detail := getPublishedSnapshot(ward), ward.Roster.GetDetail()
	assert.Equal(t, expected, snapshot.Assignments)
	assert.Len(t, snapshot.Members, 3)
	assert.Equal(t, expected, detail.Assignments)
	assert.Equal(t, model.RosterStatusPublished, detail.Status)
}

func TestLinkToAnEntryAddedAfterThePublishKeepsTheJoinersRow(t *testing.T) {
	ward := apitest.NewWard(t)
	ward.Roster.Assign(ward.Ada.MembershipID, monday, ward.Morning)
	ward.Roster.Publish()

	linked := linkAda(ward, ward.AddMembersByName("A. Obi")[0])

	assert.Contains(t, getPublishedSnapshot(ward).Members, model.SnapshotMember{ID: linked.ID, DisplayName: "Ada"})
}

func TestLinkOfPublishedShiftsInvalidatesColleaguesCaches(t *testing.T) {
	ward, nameOnlyID := newWardWithNameOnlyEntry(t)
	ward.Roster.Assign(ward.Ada.MembershipID, monday, ward.Morning)
	ward.Roster.Publish()
	revalidate := ward.CacheLatestPublications(ward.Ben)

	linkAda(ward, nameOnlyID)

	revalidate().RequireStatus(http.StatusOK)
}

func TestRepublishAfterALinkReportsNoChangeToTheJoiner(t *testing.T) {
	ward, nameOnlyID := newWardWithNameOnlyEntry(t)
	ward.Roster.Assign(ward.Ada.MembershipID, monday, ward.Morning)
	ward.Ada.Acknowledge(ward.Roster.Publish().ID)
	linkAda(ward, nameOnlyID)
	ward.Roster.SetDayNote("2027-02-05", "Inspection")

	ward.Roster.Publish()

	assert.Empty(t, ward.ListLatestPublications(ward.Ada)[0].OwnChanges)
	assert.Equal(t, "Your shifts are unchanged.", getLatestPushBody(ward, ward.Ada))
}

func TestLinkTellsTheJoinerAboutTheirUpcomingShifts(t *testing.T) {
	ward, nameOnlyID := newWardWithNameOnlyEntry(t)
	ward.Roster.Assign(nameOnlyID, monday, ward.Morning)
	ward.Roster.Assign(nameOnlyID, tuesday, ward.Night)
	ward.Roster.Publish()
	ward.SetTime("2027-02-02T09:00:00Z")

	linkAda(ward, nameOnlyID)

	assert.Equal(t, "You have 1 shift, on Tue 2 Feb: Night 22:00–06:00", getLatestPushBody(ward, ward.Ada))
}

func TestLinkSendsNoPushAboutDraftShifts(t *testing.T) {
	ward, nameOnlyID := newWardWithNameOnlyEntry(t)
	ward.Roster.Assign(nameOnlyID, monday, ward.Morning)

	linkAda(ward, nameOnlyID)

	assert.Empty(t, ward.Server.Pushes.ListMessages(ward.Ada.User.ID))
}

func TestLinkMovesAcknowledgments(t *testing.T) {
	ward, nameOnlyID := newWardWithNameOnlyEntry(t)
	ward.Ada.Acknowledge(ward.Roster.AddManagerShift().Publish().ID)

	linkAda(ward, nameOnlyID)

	assert.Equal(t, &apitest.StartTime, ward.ListLatestPublications(ward.Ada)[0].AcknowledgedAt)
}

func TestLinkThatAddsShiftsNeedsANewAcknowledgment(t *testing.T) {
	ward, nameOnlyID := newWardWithNameOnlyEntry(t)
	ward.Roster.Assign(nameOnlyID, monday, ward.Morning)
	ward.Ada.Acknowledge(ward.Roster.Publish().ID)

	linkAda(ward, nameOnlyID)

	assert.Nil(t, ward.ListLatestPublications(ward.Ada)[0].AcknowledgedAt)
}

func TestLinkMovesLeaveAndAvailability(t *testing.T) {
	ward, nameOnlyID := newWardWithNameOnlyEntry(t)
	ward.RecordLeave(ward.Ada.MembershipID, monday, monday, model.LeaveStatusRequested)
	addAvailability(ward, ward.Ada)

	linkAda(ward, nameOnlyID)

	assert.Len(t, listLeave(ward, ward.Ada), 1)
	assert.Len(t, listAvailability(ward, ward.Ada), 1)
}

func TestLinkKeepsTheJoinersShiftRequestOpen(t *testing.T) {
	ward, nameOnlyID := newWardWithNameOnlyEntry(t)
	ward.Roster.Assign(ward.Ada.MembershipID, monday, ward.Morning)
	ward.Roster.Publish()
	offerMorning(ward)

	linkAda(ward, nameOnlyID)

	actual := getLatestShiftRequest(ward)
	assert.Equal(t, model.ShiftRequestStatusOpen, actual.Status)
	assert.Equal(t, nameOnlyID, actual.Requester.ID)
}

func TestJoinersCalendarFeedShowsTheShiftsOfBothEntries(t *testing.T) {
	ward, nameOnlyID := newWardWithNameOnlyEntry(t)
	feedPath := createFeed(ward, ward.Ada)
	ward.Roster.Assign(ward.Ada.MembershipID, monday, ward.Evening)
	ward.Roster.Assign(nameOnlyID, tuesday, ward.Evening)
	ward.Roster.Publish()

	linkAda(ward, nameOnlyID)

	actual := string(ward.Server.NewClient().Get(feedPath).Body)
	assert.Contains(t, actual, "DTSTART:20270201T140000Z")
	assert.Contains(t, actual, "DTSTART:20270202T140000Z")
}

func TestManagerWhoLinksTheirOwnAccountStaysManager(t *testing.T) {
	ward, nameOnlyID := newWardWithNameOnlyEntry(t)

	sendLink(ward, nameOnlyID, ward.Manager.MembershipID).RequireStatus(http.StatusOK)

	assert.Equal(t, model.RoleManager, getOwnTeam(ward, ward.Manager).Role)
}

func TestLinkFillsOnlyUnsetWorkSettingsFromTheJoiner(t *testing.T) {
	ward, nameOnlyID := newWardWithNameOnlyEntry(t)
	for membershipID, update := range map[uuid.UUID]model.MemberUpdate{
		nameOnlyID:            {WeeklyHoursTarget: new(37.5)},
		ward.Ada.MembershipID: {WeeklyHoursTarget: new(20.0), FixedDays: []int{1, 2}},
	} {
		ward.Manager.Patch(ward.Path("members", membershipID), update).RequireStatus(http.StatusOK)
	}

	actual := linkAda(ward, nameOnlyID)

	assert.InDelta(t, 37.5, actual.WeeklyHoursTarget, 0)
	assert.Equal(t, []int{1, 2}, actual.FixedDays)
}

func TestRetriedLinkReturnsTheLinkedMember(t *testing.T) {
	ward, nameOnlyID := newWardWithNameOnlyEntry(t)
	expected := linkAda(ward, nameOnlyID)

	assert.Equal(t, expected, linkAda(ward, nameOnlyID))
}

// newWardWithCollision gives the name-only entry Morning and Ada Night, both on Monday.
func newWardWithCollision(t *testing.T) (*apitest.Ward, uuid.UUID) {
	t.Helper()
	ward, nameOnlyID := newWardWithNameOnlyEntry(t)
	ward.Roster.Assign(nameOnlyID, monday, ward.Morning)
	ward.Roster.Assign(ward.Ada.MembershipID, monday, ward.Night)
	return ward, nameOnlyID
}

func TestCollidingAssignmentsRefuseTheLinkByName(t *testing.T) {
	ward, nameOnlyID := newWardWithCollision(t)

	actual := sendLink(ward, nameOnlyID, ward.Ada.MembershipID).RequireError(http.StatusConflict, model.ErrorCodeLinkConflict)

	expected := []model.ConflictingCell{{MembershipID: ward.Ada.MembershipID, DisplayName: "Ada", Date: apitest.ParseDate(monday)}}
	assert.Equal(t, expected, actual.Cells)
}

func TestPublishedCollisionRefusesTheLinkUntilItsCorrectionIsPublished(t *testing.T) {
	ward, nameOnlyID := newWardWithCollision(t)
	ward.Roster.Publish()
	ward.Roster.Clear(nameOnlyID, monday)
	sendLink(ward, nameOnlyID, ward.Ada.MembershipID).RequireError(http.StatusConflict, model.ErrorCodeLinkConflict)

	ward.Roster.Publish()

	assert.True(t, linkAda(ward, nameOnlyID).Linked)
}

func TestPastPublishedCollisionKeepsBothRowsInTheSnapshot(t *testing.T) {
	ward, nameOnlyID := newWardWithCollision(t)
	expected := ward.Roster.Publish().Snapshot
	ward.Roster.Clear(ward.Ada.MembershipID, monday)
	ward.SetTime("2027-02-03T09:00:00Z")

	linkAda(ward, nameOnlyID)

	assert.Equal(t, expected.Assignments, getPublishedSnapshot(ward).Assignments)
	assert.Equal(t, []string{"Ada", "Ada", "Ben", "Manager"}, listPublishedNames(ward))
}

func TestLinkNeedsAnActiveNameOnlyMemberAndAnActiveUnlinkedAccount(t *testing.T) {
	ward, linkedID := newWardWithNameOnlyEntry(t)
	linkAda(ward, linkedID)
	ids := ward.AddMembersByName("Active", "Removed")
	nameOnlyID, removedID := ids[0], ids[1]
	ward.RemoveMember(removedID)
	ward.RemoveMember(ward.Ben.MembershipID)

	for _, link := range []struct{ targetID, joinedID uuid.UUID }{
		{linkedID, ward.Manager.MembershipID},
		{removedID, ward.Manager.MembershipID},
		{nameOnlyID, nameOnlyID},
		{nameOnlyID, ward.Ben.MembershipID},
		{nameOnlyID, linkedID},
	} {
		sendLink(ward, link.targetID, link.joinedID).RequireError(http.StatusConflict, model.ErrorCodeInvalidLink)
	}
}

func TestLinkRefusesAMemberOfAnotherTeam(t *testing.T) {
	ward, nameOnlyID := newWardWithNameOnlyEntry(t)

	response := sendLink(ward, nameOnlyID, ward.Server.CreateTeam().Manager.MembershipID)

	response.RequireFieldError("joinedMembershipId", "unknown_id")
}

func TestEntryOfADeletedAccountCanBeLinkedAgain(t *testing.T) {
	ward, nameOnlyID := newWardWithNameOnlyEntry(t)
	linkAda(ward, nameOnlyID)
	publication := ward.Roster.AddManagerShift().Publish()
	ward.Ada.Acknowledge(publication.ID)
	ward.Ben.Acknowledge(publication.ID)
	deleteAccount(ward.Ada)
	ward.Manager.Post(ward.Path("members", nameOnlyID, "restore"), nil).RequireStatus(http.StatusOK)

	actual := apitest.Decode[model.Member](sendLink(ward, nameOnlyID, ward.Ben.MembershipID), http.StatusOK)

	assert.Equal(t, &ward.Ben.User.ID, actual.UserID)
}
