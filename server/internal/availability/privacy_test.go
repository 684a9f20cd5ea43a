package availability_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evenrota/dev/apitest"
	"evenrota/internal/model"
)

// readStaffRoutes returns the body of each read that is open to staff, by path.
func readStaffRoutes(ward *apitest.Ward, member *apitest.Member, publicationID uuid.UUID) map[string]string {
	feed := apitest.Decode[model.CalendarFeed](member.Post(ward.Path("calendar-feed"), nil), http.StatusOK)
	paths := []string{
		"/me", "/me/notifications", "/teams", ward.Path(), ward.Path("colleagues"), ward.Path("availability"), ward.Path("leave"),
		ward.Path("publication", "latest"), apitest.JoinPath("publications", publicationID), ward.Path("shift-requests"),
		feed.URL[len(ward.Server.URL):],
	}
	bodiesByPath := map[string]string{}
	for _, path := range paths {
		response := member.Get(path)
		response.RequireStatus(http.StatusOK)
		bodiesByPath[path] = string(response.Body)
	}
	return bodiesByPath
}

func TestColleaguesSickLeaveChangesNoResponseToStaff(t *testing.T) {
	ward := apitest.NewWard(t)
	ward.Roster.Assign(ward.Ada.MembershipID, "2027-02-03", ward.Morning)
	publicationID := ward.Roster.Publish().ID
	expected := readStaffRoutes(ward, ward.Ben, publicationID)

	ward.RecordLeave(ward.Ada.MembershipID, "2027-02-03", "2027-02-04", model.LeaveStatusApproved)
	requestLeave(ward.Team, ward.Ada)

	assert.Equal(t, expected, readStaffRoutes(ward, ward.Ben, publicationID))
}

func TestStaffGetTheSameErrorForAColleaguesLeaveAsForAnUnknownID(t *testing.T) {
	ward := apitest.NewWard(t)
	leave := requestLeave(ward.Team, ward.Ada)

	for _, method := range []string{http.MethodPatch, http.MethodDelete} {
		expected := ward.Ben.Send(method, ward.Path("leave", uuid.New()), model.LeaveUpdate{})
		actual := ward.Ben.Send(method, ward.Path("leave", leave.ID), model.LeaveUpdate{})

		assert.Equal(t, expected.Status, actual.Status, method)
		assert.Equal(t, string(expected.Body), string(actual.Body), method)
	}
}

func TestDemotedManagerNoLongerReadsLeaveRequestNotifications(t *testing.T) {
	ward := apitest.NewWard(t)
	formerManager := ward.AddManager("Marco")
	requestLeave(ward.Team, ward.Ada)
	require.Contains(t, string(formerManager.Get("/me/notifications").Body), "Ada")

	ward.Manager.Patch(ward.Path("members", formerManager.MembershipID), model.MemberUpdate{Role: new(model.RoleStaff)}).
		RequireStatus(http.StatusOK)

	assert.JSONEq(t, `{"notifications": []}`, string(formerManager.Get("/me/notifications").Body))
}

func TestDeletingAnAccountErasesOnlyItsAvailabilityLeaveAndLeaveNotifications(t *testing.T) {
	ward := apitest.NewWard(t)
	createRange(ward.Team, ward.Ada, buildRange(ward.Ada.MembershipID))
	requestLeave(ward.Team, ward.Ada)
	rangeOfBen := createRange(ward.Team, ward.Ben, buildRange(ward.Ben.MembershipID))
	leaveOfBen := requestLeave(ward.Team, ward.Ben)

	ward.Ada.Delete("/me").RequireStatus(http.StatusNoContent)

	assert.Equal(t, []model.Availability{rangeOfBen}, listRanges(ward.Team, ward.Manager))
	assert.Equal(t, []model.Leave{leaveOfBen}, listLeave(ward.Team, ward.Manager))
	assert.NotContains(t, string(ward.Manager.Get("/me/notifications").Body), "Ada")
}
