package auth_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"evenrota/dev/apitest"
	"evenrota/internal/model"
)

func TestUpdateUserKeepsAbsentFields(t *testing.T) {
	client := apitest.NewServer(t).CreateUser("Amara Okafor")

	client.Patch("/me", model.UserUpdate{EmailWhenUnread: new(false)}).RequireStatus(http.StatusOK)

	expected := client.User
	expected.EmailWhenUnread = false
	assert.Equal(t, expected, apitest.Decode[model.User](client.Get("/me"), http.StatusOK))
}

func TestNewNameAppearsInTheUsersTeams(t *testing.T) {
	team := apitest.NewServer(t).CreateTeam()
	staff := team.AddStaff("Elena Rossi")

	staff.Patch("/me", model.UserUpdate{DisplayName: new("Elena Bianchi")}).RequireStatus(http.StatusOK)

	assert.Equal(t, "Elena Bianchi", team.GetMember(staff.MembershipID).DisplayName)
}
