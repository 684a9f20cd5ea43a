package roster_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"evenrota/dev/apitest"
	"evenrota/internal/model"
)

func TestFreeTeamCannotRepublishInTheSameMonth(t *testing.T) {
	ward := newFreeWard(t)
	ward.Roster.AddManagerShift().Publish()
	state := ward.Roster.Assign(ward.Ada.MembershipID, monday, ward.Morning)

	ward.Roster.SendPublish(state.Revision).RequireError(http.StatusPaymentRequired, model.ErrorCodeQuotaExceeded)

	assert.Equal(t, 1, ward.Roster.GetDetail().Version)
	assert.Equal(t, 1, getUsedPublishCount(ward))
}

func TestProTeamPublishesWithoutLimit(t *testing.T) {
	ward := apitest.NewWard(t)

	for range 3 {
		publishNextVersion(ward)
	}

	assert.Equal(t, 3, getUsedPublishCount(ward))
}

func TestFreeTeamPublishingTwoRostersAtOnceGetsOneError(t *testing.T) {
	ward := newFreeWard(t)
	rosters := []*apitest.Roster{ward.Roster, ward.AddRoster("2027-02-08", 1)}
	revisions := []int{rosters[0].AddManagerShift().GetDetail().Revision, rosters[1].AddManagerShift().GetDetail().Revision}

	actual := apitest.SendConcurrently(2, func(index int) *apitest.Response { return rosters[index].SendPublish(revisions[index]) })

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusPaymentRequired: 1}, actual)
}

func TestQuotaResetsAtMidnightInTheTeamsZone(t *testing.T) {
	for timeZone, startOfApril := range map[string]string{
		"Europe/London":    "2027-03-31T23:00:00Z",
		"Australia/Sydney": "2027-03-31T13:00:00Z",
	} {
		t.Run(timeZone, func(t *testing.T) {
			server := apitest.NewServer(t)
			server.Clock.Set(apitest.ParseTime(startOfApril).Add(-time.Second))
			team := server.CreateTeamInZone(timeZone)
			team.AddRoster("2027-04-05", 1).AddManagerShift().Publish()
			secondRoster := team.AddRoster("2027-04-12", 1)
			revision := secondRoster.AddManagerShift().GetDetail().Revision
			secondRoster.SendPublish(revision).RequireStatus(http.StatusPaymentRequired)

			server.Clock.Advance(time.Second)

			secondRoster.SendPublish(revision).RequireStatus(http.StatusOK)
		})
	}
}

func TestQuotaAppliesAgainAfterTheLastDayOfPro(t *testing.T) {
	ward := apitest.NewWard(t)
	ward.Server.Exec(`UPDATE teams SET pro_until = '2027-04-15'`)
	ward.SetTime("2027-04-15T22:59:59Z")
	ward.Roster.AddManagerShift().Publish()
	publishNextVersion(ward)
	state := ward.Roster.Assign(ward.Ada.MembershipID, monday, ward.Morning)

	ward.Server.Clock.Advance(time.Second)

	ward.Roster.SendPublish(state.Revision).RequireError(http.StatusPaymentRequired, model.ErrorCodeQuotaExceeded)
}
