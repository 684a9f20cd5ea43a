package migrations_test

import (
	"io/fs"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evenrota/dev/apitest"
	"evenrota/internal/model"
	"evenrota/migrations"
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

func execMigrationFile(t *testing.T, server *apitest.Server, pattern string) {
	t.Helper()
	fileNames, err := fs.Glob(migrations.Files, pattern)
	require.NoError(t, err)
	require.Len(t, fileNames, 1)
	sql, err := fs.ReadFile(migrations.Files, fileNames[0])
	require.NoError(t, err)
	server.Exec(string(sql))
}

func TestMemberRemovedBeforeTheUpgradeIsRestoredWithTheirPublishedShifts(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	ward.Roster.Assign(ward.Ada.MembershipID, "2027-02-01", ward.Morning)
	expected := ward.Roster.Publish().Snapshot.Assignments
	ward.RemoveMember(ward.Ada.MembershipID)
	execMigrationFile(t, ward.Server, "*_cleared_assignments.down.sql")
	execMigrationFile(t, ward.Server, "*_cleared_assignments.up.sql")

	ward.Manager.Post(ward.Path("members", ward.Ada.MembershipID, "restore"), nil).RequireStatus(http.StatusOK)

	assert.Equal(t, expected, ward.Roster.GetDetail().Assignments)
}

func TestUpgradeGivesOnlyFormerMembersALastDay(t *testing.T) {
	t.Parallel()

	for name, member := range fetchMembersByName(apitest.NewUpgradedServer(t)) {
		assert.Equal(t, member.Active, member.LeftOn == nil, name)
	}
}
