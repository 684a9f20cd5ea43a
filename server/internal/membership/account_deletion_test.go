package membership_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"evenrota/dev/apitest"
	"evenrota/internal/model"
)

func deleteAccount(member *apitest.Member) {
	member.Delete("/me").RequireStatus(http.StatusNoContent)
}

func TestAccountDeletionEndsEverySession(t *testing.T) {
	ward := apitest.NewWard(t)
	secondSession := ward.Server.SignIn(ward.Ada.User.Email)

	deleteAccount(ward.Ada)

	secondSession.Get("/me").RequireError(http.StatusUnauthorized, model.ErrorCodeUnauthenticated)
}

func TestAccountDeletionLeavesEveryTeamAndKeepsTheName(t *testing.T) {
	ward := apitest.NewWard(t)
	cafe := ward.Server.CreateTeam()
	cafeMembershipID := cafe.Join(ward.Ada.Client).MembershipID

	deleteAccount(ward.Ada)

	for _, actual := range []model.Member{ward.GetMember(ward.Ada.MembershipID), cafe.GetMember(cafeMembershipID)} {
		assert.Equal(t, "Ada", actual.DisplayName)
		assert.False(t, actual.Active)
		assert.Nil(t, actual.UserID)
		assert.Nil(t, actual.Email)
	}
}

func TestAccountDeletionKeepsOnlyApprovedLeaveThatHasStarted(t *testing.T) {
	ward := apitest.NewWard(t)
	ward.RecordLeave(ward.Ada.MembershipID, "2027-01-31", "2027-01-31", model.LeaveStatusRequested)
	expected := ward.RecordLeave(ward.Ada.MembershipID, monday, monday, model.LeaveStatusApproved)
	ward.RecordLeave(ward.Ada.MembershipID, tuesday, tuesday, model.LeaveStatusApproved)
	ward.SetTime("2027-02-01T09:00:00Z")

	deleteAccount(ward.Ada)

	assert.Equal(t, []model.Leave{expected}, listLeave(ward, ward.Manager))
}

func TestAccountDeletionErasesFutureLeaveAndAvailabilityInAFormerTeam(t *testing.T) {
	ward := apitest.NewWard(t)
	ward.RecordLeave(ward.Ada.MembershipID, monday, monday, model.LeaveStatusApproved)
	addAvailability(ward, ward.Ada)
	ward.RemoveMember(ward.Ada.MembershipID)

	deleteAccount(ward.Ada)

	assert.Zero(t, ward.Server.CountRows("leave_entries"))
	assert.Zero(t, ward.Server.CountRows("availability_ranges"))
}

func TestAccountDeletionErasesNotificationsAboutTheUsersLeave(t *testing.T) {
	ward := apitest.NewWard(t)
	date := apitest.ParseDate(monday)
	creation := model.LeaveCreation{MembershipID: ward.Ada.MembershipID, StartDate: date, EndDate: date, Type: model.LeaveTypeSick}
	ward.Ada.Post(ward.Path("leave"), creation).RequireStatus(http.StatusCreated)

	deleteAccount(ward.Ada)

	assert.Zero(t, ward.Server.CountRows("notifications"))
}

func TestPublicationOutlivesItsPublishersAccount(t *testing.T) {
	ward := apitest.NewWard(t)
	ward.AddManager("Deputy")
	expected := ward.Roster.AddManagerShift().Publish().Publication

	deleteAccount(ward.Manager)

	expected.PublishedBy = nil
	assert.Equal(t, []model.Publication{expected}, ward.ListLatestPublications(ward.Ada))
}

func TestRefusedAccountDeletionLeavesNoTeam(t *testing.T) {
	ward := apitest.NewWard(t)
	cafe := ward.Server.CreateTeam()
	cafeMembershipID := cafe.Join(ward.Manager.Client).MembershipID

	ward.Manager.Delete("/me").RequireError(http.StatusConflict, model.ErrorCodeLastManager)

	assert.True(t, cafe.GetMember(cafeMembershipID).Active)
}
