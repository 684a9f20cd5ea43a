package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"evenrota/dev/apitest"
	"evenrota/internal/model"
)

const monday = "2027-02-01"

func assignMorningWithKey(ward *apitest.Ward, client *apitest.Client, key string) *apitest.Response {
	change := model.AssignmentChange{MembershipID: ward.Ada.MembershipID, Date: apitest.ParseDate(monday), ShiftTypeID: &ward.Morning}
	return client.WithHeader("Idempotency-Key", key).
		Patch(ward.Roster.Path("assignments"), model.RosterEdit{Changes: []model.AssignmentChange{change}})
}

func TestRepeatedIdempotencyKeyKeepsALaterChange(t *testing.T) {
	ward := apitest.NewWard(t)
	assignMorningWithKey(ward, ward.Manager.Client, "edit:0").RequireStatus(http.StatusOK)
	ward.Roster.Clear(ward.Ada.MembershipID, monday)

	response := assignMorningWithKey(ward, ward.Manager.Client, "edit:0")

	response.RequireError(http.StatusConflict, model.ErrorCodeAlreadyApplied)
	assert.Empty(t, ward.Roster.GetDetail().Assignments)
}

func TestIdempotencyKeyOfARefusedRequestCanBeRepeated(t *testing.T) {
	ward := apitest.NewWard(t)
	ward.Roster.Assign(ward.Ada.MembershipID, monday, ward.Night)
	assignMorningWithKey(ward, ward.Manager.Client, "edit:0").RequireError(http.StatusConflict, model.ErrorCodeDoubleBooking)
	ward.Roster.Clear(ward.Ada.MembershipID, monday)

	assignMorningWithKey(ward, ward.Manager.Client, "edit:0").RequireStatus(http.StatusOK)
}

func TestIdempotencyKeyBelongsToOneSession(t *testing.T) {
	ward := apitest.NewWard(t)
	assignMorningWithKey(ward, ward.Manager.Client, "edit:0").RequireStatus(http.StatusOK)

	assignMorningWithKey(ward, ward.AddManager("Deputy").Client, "edit:0").RequireStatus(http.StatusOK)
}

func TestIdempotencyKeyHasAtMost64Characters(t *testing.T) {
	ward := apitest.NewWard(t)
	assignMorningWithKey(ward, ward.Manager.Client, strings.Repeat("k", 64)).RequireStatus(http.StatusOK)

	response := assignMorningWithKey(ward, ward.Manager.Client, strings.Repeat("k", 65))

	assert.Contains(t, response.RequireError(http.StatusBadRequest, model.ErrorCodeMalformedRequest).Message, "Idempotency-Key")
}
