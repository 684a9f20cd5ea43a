package membership_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evenrota/dev/apitest"
	"evenrota/internal/model"
)

type fields = map[string]any

func updateMember(ward *apitest.Ward, membershipID uuid.UUID, update fields) model.Member {
	return apitest.Decode[model.Member](ward.Manager.Patch(ward.Path("members", membershipID), update), http.StatusOK)
}

func endExpiredAt(t *testing.T, ward *apitest.Ward, instant string) {
	t.Helper()
	ward.SetTime(instant)
	require.NoError(t, ward.Server.Services.Memberships.EndExpired(t.Context()))
}

// newWardAfterAdasEndDate returns a ward on Tuesday, in which Ada's access ended after Monday.
func newWardAfterAdasEndDate(t *testing.T) *apitest.Ward {
	t.Helper()
	ward := apitest.NewWard(t)
	updateMember(ward, ward.Ada.MembershipID, fields{"endDate": monday})
	endExpiredAt(t, ward, "2027-02-02T00:00:00Z")
	return ward
}

func TestAccessLastsThroughTheEndDate(t *testing.T) {
	ward := apitest.NewWard(t)
	updateMember(ward, ward.Ada.MembershipID, fields{"endDate": monday})

	endExpiredAt(t, ward, "2027-02-01T23:59:00Z")

	ward.Ada.Get(ward.Path()).RequireStatus(http.StatusOK)
}

func TestAccessEndsAfterTheEndDateAndTheMemberIsTold(t *testing.T) {
	ward := newWardAfterAdasEndDate(t)

	ward.Ada.Get(ward.Path()).RequireStatus(http.StatusNotFound)
	ward.Ben.Get(ward.Path()).RequireStatus(http.StatusOK)
	assert.Equal(t, model.MemberStatusLeft, ward.GetMember(ward.Ada.MembershipID).Status)
	assert.Contains(t, getLatestPushBody(ward, ward.Ada), "Your last day has passed")
}

func TestEndDateIsInTheTeamsTimeZone(t *testing.T) {
	ward := apitest.NewWard(t)
	ward.Manager.Patch(ward.Path(), fields{"timeZone": "Pacific/Auckland"}).RequireStatus(http.StatusOK)
	updateMember(ward, ward.Ada.MembershipID, fields{"endDate": monday})

	endExpiredAt(t, ward, "2027-02-01T11:00:00Z")

	ward.Ada.Get(ward.Path()).RequireStatus(http.StatusNotFound)
}

func TestAccessEndsWithTheLastNightShift(t *testing.T) {
	ward := apitest.NewWard(t)
	ward.Roster.Assign(ward.Ada.MembershipID, monday, ward.Night)
	ward.Roster.Publish()
	updateMember(ward, ward.Ada.MembershipID, fields{"endDate": monday})

	endExpiredAt(t, ward, "2027-02-02T05:59:00Z")
	ward.Ada.Get(ward.Path()).RequireStatus(http.StatusOK)

	endExpiredAt(t, ward, "2027-02-02T06:00:00Z")
	ward.Ada.Get(ward.Path()).RequireStatus(http.StatusNotFound)
	assert.Len(t, ward.Roster.GetDetail().Assignments, 1)
}

func TestDraftShiftAfterTheEndDateIsClearedAndManagersAreTold(t *testing.T) {
	ward := apitest.NewWard(t)
	ward.Roster.Assign(ward.Ada.MembershipID, tuesday, ward.Morning)
	updateMember(ward, ward.Ada.MembershipID, fields{"endDate": monday})

	endExpiredAt(t, ward, "2027-02-02T00:00:00Z")

	assert.Empty(t, ward.Roster.GetDetail().Assignments)
	assert.Contains(t, ward.Server.Pushes.ListMessages(ward.Manager.User.ID)[0].Body, "1 upcoming shift was cleared")
}

func TestEndDatesOfAllManagersLeaveOneManager(t *testing.T) {
	ward := apitest.NewWard(t)
	otherManager := ward.AddManager("Zoe")
	updateMember(ward, otherManager.MembershipID, fields{"endDate": monday})
	updateMember(ward, ward.Manager.MembershipID, fields{"endDate": monday})

	endExpiredAt(t, ward, "2027-02-02T00:00:00Z")

	actual := []int{ward.Manager.Get(ward.Path("members")).Status, otherManager.Get(ward.Path("members")).Status}
	assert.ElementsMatch(t, []int{http.StatusOK, http.StatusNotFound}, actual)
}

func TestNewInviteCodeDoesNotReadmitAMemberAfterTheirEndDate(t *testing.T) {
	ward := newWardAfterAdasEndDate(t)
	inviteCode := apitest.Decode[model.TeamDetail](ward.Manager.Get(ward.Path()), http.StatusOK).InviteCode

	response := ward.Ada.Post("/teams/join", fields{"code": inviteCode})

	response.RequireError(http.StatusForbidden, model.ErrorCodeRemovedFromTeam)
}

func TestEndDateReplacesTheInviteCodeAndManagersAreTold(t *testing.T) {
	ward := newWardAfterAdasEndDate(t)

	response := ward.Server.CreateUser("Ada").Post("/teams/join", fields{"code": ward.InviteCode})

	response.RequireError(http.StatusNotFound, model.ErrorCodeInvalidInviteCode)
	assert.Contains(t, getLatestPushBody(ward, ward.Manager), "the old code no longer works")
}

func TestRestoreRemovesAPastEndDate(t *testing.T) {
	ward := newWardAfterAdasEndDate(t)

	actual := apitest.Decode[model.Member](ward.Manager.Post(ward.Path("members", ward.Ada.MembershipID, "restore"), nil), http.StatusOK)

	assert.Nil(t, actual.EndDate)
	assert.Nil(t, actual.LeftOn)
}
