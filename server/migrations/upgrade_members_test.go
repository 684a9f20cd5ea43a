package migrations_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"evenrota/dev/apitest"
	"evenrota/internal/model"
)

func TestUpgradeSetsWorksShiftsFromRoleAndTarget(t *testing.T) {
	t.Parallel()

	for name, member := range fetchMembersByName(apitest.NewUpgradedServer(t)) {
		assert.Equal(t, member.Role == model.RoleStaff || member.WeeklyHoursTarget > 0, member.WorksShifts, name)
	}
}

func TestLinkMadeBeforeTheUpgradeCanBeUndone(t *testing.T) {
	t.Parallel()
	server := apitest.NewUpgradedServer(t)

	server.ResumeSession("Amara").Delete(server.WardPath("members", server.Members["Jo"], "link")).RequireStatus(http.StatusOK)

	assert.Equal(t, server.Members["JoBeforeLink"], fetchBody[model.Team](server, "Jo", server.WardPath()).MembershipID)
}
