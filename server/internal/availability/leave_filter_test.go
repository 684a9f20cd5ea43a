package availability_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"evenrota/dev/apitest"
	"evenrota/internal/model"
)

func listFilteredLeave(ward *apitest.Ward, caller *apitest.Member, query string) []model.Leave {
	return apitest.Decode[model.LeaveList](caller.Get(ward.Path("leave")+"?"+query), http.StatusOK).Leave
}

func TestDatesSelectTheLeaveThatOverlapsThem(t *testing.T) {
	ward := apitest.NewWard(t)
	recordLeave := func(startDate, endDate string) model.Leave {
		return ward.RecordLeave(ward.Ada.MembershipID, startDate, endDate, model.LeaveStatusApproved)
	}
	recordLeave("2027-01-20", "2027-01-29")
	expected := []model.Leave{recordLeave("2027-01-30", "2027-02-01"), recordLeave("2027-02-07", "2027-02-07")}
	recordLeave("2027-02-08", "2027-02-09")

	actual := listFilteredLeave(ward, ward.Manager, "startDate=2027-02-01&endDate=2027-02-07")

	assert.Equal(t, expected, actual)
}

func TestUndecidedRequestIsListedOutsideTheDates(t *testing.T) {
	ward := apitest.NewWard(t)
	expected := requestLeave(ward.Team, ward.Ada)

	assert.Equal(t, []model.Leave{expected}, listFilteredLeave(ward, ward.Manager, "startDate=2027-06-01"))
}

func TestMembershipIDSelectsOneMembersLeave(t *testing.T) {
	ward := apitest.NewWard(t)
	requestLeave(ward.Team, ward.Ada)
	expected := requestLeave(ward.Team, ward.Ben)

	actual := listFilteredLeave(ward, ward.Manager, "membershipId="+ward.Ben.MembershipID.String())

	assert.Equal(t, []model.Leave{expected}, actual)
}

func TestStaffCannotSelectAColleaguesLeave(t *testing.T) {
	ward := apitest.NewWard(t)
	requestLeave(ward.Team, ward.Ben)

	assert.Empty(t, listFilteredLeave(ward, ward.Ada, "membershipId="+ward.Ben.MembershipID.String()))
}
