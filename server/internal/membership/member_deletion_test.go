package membership_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"evenrota/dev/apitest"
	"evenrota/internal/model"
)

func sendMemberDeletion(ward *apitest.Ward, membershipID uuid.UUID) *apitest.Response {
	return ward.Manager.Delete(ward.Path("members", membershipID, "entry"))
}

func TestNeverPublishedEntryIsDeletedWithItsDraftShifts(t *testing.T) {
	ward, nameOnlyID := newWardWithNameOnlyEntry(t)
	ward.Roster.Assign(ward.Ben.MembershipID, monday, ward.Morning)
	ward.Roster.Publish()
	ward.Roster.Assign(nameOnlyID, monday, ward.Morning)

	sendMemberDeletion(ward, nameOnlyID).RequireStatus(http.StatusNoContent)

	assert.Len(t, ward.ListMembers(), 3)
	assert.Equal(t, model.RosterStatusPublished, ward.Roster.GetDetail().Status)
}

func TestRemovedEntryCanBeDeleted(t *testing.T) {
	ward, nameOnlyID := newWardWithNameOnlyEntry(t)
	ward.RemoveMember(nameOnlyID)

	sendMemberDeletion(ward, nameOnlyID).RequireStatus(http.StatusNoContent)

	assert.Len(t, ward.ListMembers(), 3)
}

func TestDeletedEntrysEmptyRowLeavesThePublishedRoster(t *testing.T) {
	ward, nameOnlyID := newWardWithNameOnlyEntry(t)
	ward.Roster.Assign(ward.Ben.MembershipID, monday, ward.Morning)
	ward.Roster.Publish()

	sendMemberDeletion(ward, nameOnlyID).RequireStatus(http.StatusNoContent)

	assert.Equal(t, []string{"Ada", "Ben", "Manager"}, listPublishedNames(ward))
}

func TestEntryWithAShiftInAnEarlierVersionCannotBeDeleted(t *testing.T) {
	ward, nameOnlyID := newWardWithNameOnlyEntry(t)
	ward.Roster.Assign(ward.Ben.MembershipID, monday, ward.Morning)
	ward.Roster.Assign(nameOnlyID, monday, ward.Morning)
	ward.Roster.Publish()
	ward.Roster.Clear(nameOnlyID, monday)
	ward.Roster.Publish()

	sendMemberDeletion(ward, nameOnlyID).RequireError(http.StatusConflict, model.ErrorCodeMemberInUse)
}

func TestMemberWithAnAccountCannotBeDeleted(t *testing.T) {
	ward := apitest.NewWard(t)

	sendMemberDeletion(ward, ward.Ada.MembershipID).RequireError(http.StatusConflict, model.ErrorCodeMemberInUse)
}
