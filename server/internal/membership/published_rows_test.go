package membership_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evenrota/dev/apitest"
	"evenrota/internal/model"
	"evenrota/internal/postgres"
)

func listPublishedNames(ward *apitest.Ward) []string {
	var names []string
	for _, member := range getPublishedSnapshot(ward).Members {
		names = append(names, member.DisplayName)
	}
	return names
}

func renameAda(ward *apitest.Ward) {
	ward.Ada.Patch("/me", model.UserUpdate{DisplayName: new("Zada")}).RequireStatus(http.StatusOK)
}

func hideManagerRow(ward *apitest.Ward) {
	ward.Manager.Patch(ward.Path("members", ward.Manager.MembershipID), model.MemberUpdate{RowHidden: new(true)}).RequireStatus(http.StatusOK)
}

func TestLinkAfterAPublishLeavesOneRowForAJoinerWithoutShifts(t *testing.T) {
	ward, nameOnlyID := newWardWithNameOnlyEntry(t)
	ward.Roster.Assign(nameOnlyID, monday, ward.Morning)
	ward.Roster.Publish()

	linkAda(ward, nameOnlyID)

	assert.Equal(t, []string{"Ada", "Ben", "Manager"}, listPublishedNames(ward))
}

func TestPublishedRosterListsARenamedMemberByTheirPresentName(t *testing.T) {
	ward := newWardWithPublishedShifts(t)

	renameAda(ward)

	assert.Equal(t, []string{"Ben", "Manager", "Zada"}, listPublishedNames(ward))
}

func TestRenameLeavesTheStoredSnapshotUnchanged(t *testing.T) {
	ward := newWardWithPublishedShifts(t)

	renameAda(ward)

	actual, err := postgres.QueryValue[string](t.Context(), ward.Server.Pool, `SELECT snapshot::text FROM publications`)
	require.NoError(t, err)
	assert.Contains(t, actual, `"Ada"`)
}

func TestRenameInvalidatesColleaguesCaches(t *testing.T) {
	ward := newWardWithPublishedShifts(t)
	revalidate := ward.CacheLatestPublications(ward.Ben)

	renameAda(ward)

	revalidate().RequireStatus(http.StatusOK)
}

func TestHiddenRowLeavesThePublishedRoster(t *testing.T) {
	ward := newWardWithPublishedShifts(t)

	hideManagerRow(ward)

	assert.Equal(t, []string{"Ada", "Ben"}, listPublishedNames(ward))
}

func TestHiddenRowStaysInARosterWhereItHasAShift(t *testing.T) {
	ward := apitest.NewWard(t)
	hideManagerRow(ward)
	ward.Roster.Assign(ward.Manager.MembershipID, monday, ward.Morning)

	ward.Roster.Publish()

	assert.Contains(t, listPublishedNames(ward), "Manager")
}
