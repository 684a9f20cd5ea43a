package migrations_test

import (
	"encoding/json"
	"os"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evenrota/dev/apitest"
)

type leaveWithoutIDs struct {
	StartDate, EndDate, Type, Status string
	Hours                            float64
}

func fetchLeave(server *apitest.UpgradedServer, firstName string) []leaveWithoutIDs {
	return fetchBody[struct{ Leave []leaveWithoutIDs }](server, firstName, server.WardPath("leave")).Leave
}

// The app's tests read the same file, and check that its overlapping dates count once.
func TestUpgradeGivesLeaveItsDefaultHours(t *testing.T) {
	t.Parallel()
	content, err := os.ReadFile("../testdata/upgraded-leave.json")
	require.NoError(t, err)
	var expected []leaveWithoutIDs
	require.NoError(t, json.Unmarshal(content, &expected))

	server := apitest.NewUpgradedServer(t)

	assert.Equal(t, expected, fetchLeave(server, "Ben"))
	assert.Equal(t, 6.0, fetchLeave(server, "Elena")[0].Hours, "one of four fixed days in a 24-hour week")
}
