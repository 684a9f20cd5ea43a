package membership_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"evenrota/dev/apitest"
	"evenrota/internal/model"
)

func TestRemovedMemberCannotUseTheOldInviteCodeWithANewAccount(t *testing.T) {
	ward := apitest.NewWard(t)
	oldInviteCode := ward.InviteCode
	ward.RemoveMember(ward.Ada.MembershipID)
	deleteAccount(ward.Ada)

	response := sendJoin(ward.Server.SignIn(ward.Ada.User.Email), oldInviteCode)

	response.RequireError(http.StatusNotFound, model.ErrorCodeInvalidInviteCode)
}

func TestRetriedRemovalKeepsTheNewInviteCode(t *testing.T) {
	ward := apitest.NewWard(t)
	ward.RemoveMember(ward.Ada.MembershipID)
	expected := ward.InviteCode

	ward.RemoveMember(ward.Ada.MembershipID)

	assert.Equal(t, expected, ward.InviteCode)
}

func TestRemovedMemberIsToldOnce(t *testing.T) {
	ward := apitest.NewWard(t)

	ward.RemoveMember(ward.Ada.MembershipID)
	ward.RemoveMember(ward.Ada.MembershipID)

	assert.Equal(t, []string{"You were removed from Ward 3"}, listNotificationTitles(ward.Ada))
}

func TestMemberWhoLeavesIsListedAsLeft(t *testing.T) {
	ward := apitest.NewWard(t)

	leaveTeam(ward, ward.Ada)

	assert.Equal(t, model.MemberStatusLeft, ward.GetMember(ward.Ada.MembershipID).Status)
}

func TestMemberWhoLeftCanBeBarred(t *testing.T) {
	ward := apitest.NewWard(t)
	leaveTeam(ward, ward.Ada)

	ward.RemoveMember(ward.Ada.MembershipID)

	sendJoin(ward.Ada.Client, ward.InviteCode).RequireError(http.StatusForbidden, model.ErrorCodeRemovedFromTeam)
}

func TestOnlyARemovedPurchaserIsToldThatProRenews(t *testing.T) {
	ward := apitest.NewWard(t)
	deputy := ward.AddManager("Deputy")
	deputy.Post(ward.Path("receipts"), model.Receipt{Store: model.StoreAppStore, Token: "dev-receipt:1"}).RequireStatus(http.StatusOK)

	ward.RemoveMember(deputy.MembershipID)
	ward.RemoveMember(ward.Ada.MembershipID)

	assert.Contains(t, getLatestPushBody(ward, deputy), "renews until you cancel")
	assert.NotContains(t, getLatestPushBody(ward, ward.Ada), "renews")
}
