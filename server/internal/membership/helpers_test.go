package membership_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"

	"evenrota/dev/apitest"
	"evenrota/internal/model"
)

// The dates of apitest.Ward's roster.
const (
	monday  = "2027-02-01"
	tuesday = "2027-02-02"
)

func TestMain(m *testing.M) { apitest.RunTests(m) }

func getOwnTeam(ward *apitest.Ward, member *apitest.Member) model.Team {
	return apitest.Decode[model.Team](member.Get(ward.Path()), http.StatusOK)
}

func getLatestPushBody(ward *apitest.Ward, member *apitest.Member) string {
	messages := ward.Server.Pushes.ListMessages(member.User.ID)
	return messages[len(messages)-1].Body
}

func listLeave(ward *apitest.Ward, member *apitest.Member) []model.Leave {
	return apitest.Decode[model.LeaveList](member.Get(ward.Path("leave")), http.StatusOK).Leave
}

func addAvailability(ward *apitest.Ward, member *apitest.Member) {
	creation := model.AvailabilityCreation{MembershipID: member.MembershipID, From: "09:00", To: "12:00", Kind: model.AvailabilityKindUnavailable}
	member.Post(ward.Path("availability"), creation).RequireStatus(http.StatusCreated)
}

func listAvailability(ward *apitest.Ward, member *apitest.Member) []model.Availability {
	return apitest.Decode[model.AvailabilityList](member.Get(ward.Path("availability")), http.StatusOK).Availability
}

// createFeed returns the path of the member's calendar feed.
func createFeed(ward *apitest.Ward, member *apitest.Member) string {
	feed := apitest.Decode[model.CalendarFeed](member.Post(ward.Path("calendar-feed"), nil), http.StatusOK)
	return strings.TrimPrefix(feed.URL, ward.Server.URL)
}

// offerMorning makes Ada offer her published Morning on Monday.
func offerMorning(ward *apitest.Ward) {
	creation := model.ShiftRequestCreation{Kind: model.ShiftRequestKindOffer, Date: apitest.ParseDate(monday), ShiftTypeID: ward.Morning}
	ward.Ada.Post(ward.Path("shift-requests"), creation).RequireStatus(http.StatusCreated)
}

func getLatestShiftRequest(ward *apitest.Ward) model.ShiftRequest {
	return apitest.Decode[model.ShiftRequestList](ward.Manager.Get(ward.Path("shift-requests")), http.StatusOK).ShiftRequests[0]
}

// fillToMemberLimit adds members by name until 200 are active.
func fillToMemberLimit(ward *apitest.Ward) {
	displayNames := make([]string, 200-getOwnTeam(ward, ward.Manager).MemberCount)
	for index := range displayNames {
		displayNames[index] = fmt.Sprint("Member ", index)
	}
	ward.AddMembersByName(displayNames...)
}
