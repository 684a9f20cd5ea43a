package migrations_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"evenrota/dev/apitest"
	"evenrota/internal/model"
)

func TestUpgradeGivesLeaveItsDefaultHours(t *testing.T) {
	t.Parallel()
	server := apitest.NewUpgradedServer(t)

	actual := map[uuid.UUID][]float64{}
	for _, leave := range fetchBody[model.LeaveList](server, "Amara", server.WardPath("leave")).Leave {
		actual[leave.MembershipID] = append(actual[leave.MembershipID], leave.Hours)
	}

	assert.Equal(t, []float64{37.5, 7.5, 37.5, 22.5}, actual[server.Members["Ben"]])
	assert.Equal(t, []float64{6}, actual[server.Members["Elena"]], "one of four fixed days in a 24-hour week")
}
