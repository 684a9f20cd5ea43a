package membership_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"
	"github.com/stretchr/testify/assert"

	"evenrota/dev/apitest"
	"evenrota/internal/model"
)

func sendUnlink(ward *apitest.Ward, membershipID uuid.UUID) *apitest.Response {
	return ward.Manager.Delete(ward.Path("members", membershipID, "link"))
}

func TestUnlinkRestoresBothMembers(t *testing.T) {
	ward, nameOnlyID := newWardWithNameOnlyEntry(t)
	expected := ward.ListMembers()
	sendLink(ward, nameOnlyID, ward.Manager.MembershipID).RequireStatus(http.StatusOK)

	actual := apitest.Decode[model.Member](sendUnlink(ward, nameOnlyID), http.StatusOK)

	assert.Equal(t, expected, ward.ListMembers())
	assert.Equal(t, ward.GetMember(nameOnlyID), actual)
}

func TestUnlinkGivesEachEntryItsOwnShiftsBack(t *testing.T) {
	ward, nameOnlyID := newWardWithNameOnlyEntry(t)
	ward.Roster.Assign(ward.Ada.MembershipID, monday, ward.Night)
	ward.Roster.Assign(nameOnlyID, tuesday, ward.Morning)
	expected := ward.Roster.Publish().Snapshot
	linkAda(ward, nameOnlyID)

	sendUnlink(ward, nameOnlyID).RequireStatus(http.StatusOK)

	assert.Equal(t, expected, getPublishedSnapshot(ward))
	assert.Equal(t, expected.Assignments, ward.Roster.GetDetail().Assignments)
	assert.Equal(t, model.RosterStatusPublished, ward.Roster.GetDetail().Status)
}

func TestUnlinkGivesTheAccountOnlyItsOwnLeaveBack(t *testing.T) {
	ward, nameOnlyID := newWardWithNameOnlyEntry(t)
	ward.RecordLeave(nameOnlyID, tuesday, tuesday, model.LeaveStatusApproved)
	expected := ward.RecordLeave(ward.Ada.MembershipID, monday, monday, model.LeaveStatusApproved)
	linkAda(ward, nameOnlyID)

	sendUnlink(ward, nameOnlyID).RequireStatus(http.StatusOK)

	assert.Equal(t, []model.Leave{expected}, listLeave(ward, ward.Ada))
}

func TestRecordsThatTheAccountEnteredWhileLinkedFollowIt(t *testing.T) {
	ward, nameOnlyID := newWardWithNameOnlyEntry(t)
	linkAda(ward, nameOnlyID)
	date := apitest.ParseDate(monday)
	creation := model.LeaveCreation{MembershipID: nameOnlyID, StartDate: date, EndDate: date, Type: model.LeaveTypeAnnual}
	ward.Ada.Post(ward.Path("leave"), creation).RequireStatus(http.StatusCreated)
	addAvailability(ward, &apitest.Member{Client: ward.Ada.Client, MembershipID: nameOnlyID})

	sendUnlink(ward, nameOnlyID).RequireStatus(http.StatusOK)
	sendLink(ward, nameOnlyID, ward.Ben.MembershipID).RequireStatus(http.StatusOK)

	assert.Len(t, listLeave(ward, ward.Ada), 1)
	assert.Len(t, listAvailability(ward, ward.Ada), 1)
	assert.Empty(t, listLeave(ward, ward.Ben))
	assert.Empty(t, listAvailability(ward, ward.Ben))
}

func TestLeaveThatAManagerEnteredWhileLinkedStaysWithTheEntry(t *testing.T) {
	ward, nameOnlyID := newWardWithNameOnlyEntry(t)
	linkAda(ward, nameOnlyID)
	expected := ward.RecordLeave(nameOnlyID, monday, monday, model.LeaveStatusApproved)

	sendUnlink(ward, nameOnlyID).RequireStatus(http.StatusOK)

	assert.Equal(t, []model.Leave{expected}, listLeave(ward, ward.Manager))
	assert.Empty(t, listLeave(ward, ward.Ada))
}

func TestUnlinkLeavesADeletedAccountsShiftRequestWithItsEntry(t *testing.T) {
	ward := newWardWithPublishedShifts(t)
	offerMorning(ward)
	deleteAccount(ward.Ada)
	sendRestore(ward, ward.Ada).RequireStatus(http.StatusOK)
	sendLink(ward, ward.Ada.MembershipID, ward.Ben.MembershipID).RequireStatus(http.StatusOK)

	sendUnlink(ward, ward.Ada.MembershipID).RequireStatus(http.StatusOK)

	assert.Equal(t, ward.Ada.MembershipID, getLatestShiftRequest(ward).Requester.ID)
}

// makeAdaPartTime sets each of Ada's work settings, and returns her pattern's id.
func makeAdaPartTime(ward *apitest.Ward) uuid.UUID {
	patternID := ward.AddPattern("Alternate days", &ward.Morning, nil).ID
	ward.Manager.Patch(ward.Path("members", ward.Ada.MembershipID), model.MemberUpdate{
		Contract: new(model.ContractPartTime), WeeklyHoursTarget: new(20.0), FixedDays: []int{1, 2},
		PatternID: nullable.NewNullableWithValue(patternID), PatternOffsetDays: new(1),
	}).RequireStatus(http.StatusOK)
	return patternID
}

func TestUnlinkGivesEachMemberTheirWorkSettingsBack(t *testing.T) {
	ward, nameOnlyID := newWardWithNameOnlyEntry(t)
	makeAdaPartTime(ward)
	expected := ward.ListMembers()
	linkAda(ward, nameOnlyID)

	sendUnlink(ward, nameOnlyID).RequireStatus(http.StatusOK)

	assert.Equal(t, expected, ward.ListMembers())
}

func TestUnlinkKeepsAWorkSettingChangedWhileLinked(t *testing.T) {
	ward, nameOnlyID := newWardWithNameOnlyEntry(t)
	makeAdaPartTime(ward)
	linkAda(ward, nameOnlyID)
	ward.Manager.Patch(ward.Path("members", nameOnlyID), model.MemberUpdate{WeeklyHoursTarget: new(30.0)}).RequireStatus(http.StatusOK)

	actual := apitest.Decode[model.Member](sendUnlink(ward, nameOnlyID), http.StatusOK)

	assert.InDelta(t, 30, actual.WeeklyHoursTarget, 0)
}

func TestUnlinkDoesNotRestoreADeletedPattern(t *testing.T) {
	ward, nameOnlyID := newWardWithNameOnlyEntry(t)
	patternID := makeAdaPartTime(ward)
	linkAda(ward, nameOnlyID)
	ward.Manager.Delete(ward.Path("patterns", patternID)).RequireStatus(http.StatusNoContent)

	sendUnlink(ward, nameOnlyID).RequireStatus(http.StatusOK)

	assert.Nil(t, ward.GetMember(ward.Ada.MembershipID).PatternID)
}

func TestUnlinkLapsesAnOfferOfTheNameOnlyMembersShift(t *testing.T) {
	ward, nameOnlyID := newWardWithNameOnlyEntry(t)
	ward.Roster.Assign(nameOnlyID, monday, ward.Morning)
	ward.Roster.Publish()
	linkAda(ward, nameOnlyID)
	offerMorning(ward)

	sendUnlink(ward, nameOnlyID).RequireStatus(http.StatusOK)

	assert.Equal(t, model.ShiftRequestStatusLapsed, getLatestShiftRequest(ward).Status)
}

func TestUnlinkedAccountCanBeLinkedToAnotherEntry(t *testing.T) {
	ward, wrongID := newWardWithNameOnlyEntry(t)
	linkAda(ward, wrongID)
	sendUnlink(ward, wrongID).RequireStatus(http.StatusOK)

	linked := linkAda(ward, ward.AddMembersByName("Ada King")[0])

	assert.Equal(t, linked.ID, getOwnTeam(ward, ward.Ada).MembershipID)
}

func TestUnlinkRefusesAMemberWhoWasNeverLinked(t *testing.T) {
	ward := apitest.NewWard(t)

	sendUnlink(ward, ward.Ada.MembershipID).RequireError(http.StatusConflict, model.ErrorCodeInvalidLink)
}

func TestUnlinkDoesNotReadmitARemovedMember(t *testing.T) {
	ward, nameOnlyID := newWardWithNameOnlyEntry(t)
	linkAda(ward, nameOnlyID)
	ward.RemoveMember(nameOnlyID)

	sendUnlink(ward, nameOnlyID).RequireError(http.StatusConflict, model.ErrorCodeInvalidLink)
}

func TestUnlinkRespectsTheMemberLimit(t *testing.T) {
	ward, nameOnlyID := newWardWithNameOnlyEntry(t)
	linkAda(ward, nameOnlyID)
	fillToMemberLimit(ward)

	sendUnlink(ward, nameOnlyID).RequireLimitError(model.ExceededLimitNameMembers, 200)
}
