package roster_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"evenrota/dev/apitest"
	"evenrota/internal/model"
)

const timeAfterRosterEnd = "2027-02-10T09:00:00Z"

func TestEndedRosterIsSentWithTheSetupThatPublishStores(t *testing.T) {
	ward := apitest.NewWard(t)
	ward.Roster.Assign(ward.Ada.MembershipID, monday, ward.Night)
	ward.Roster.Publish()
	ward.SetTime(timeAfterRosterEnd)
	retimeNight(ward, "21:00", "07:00")
	setTimeZone(ward, "Europe/Paris")

	actual := ward.Roster.GetDetail().PublishedSetup

	snapshot := publishNextVersion(ward).Snapshot
	assert.Equal(t, &model.RosterSetup{TimeZone: snapshot.TimeZone, ShiftTypes: snapshot.ShiftTypes}, actual)
}

func TestRosterThatEndedWithAnUnpublishedSetupEditUsesTheTeamsSetup(t *testing.T) {
	ward := apitest.NewWard(t)
	ward.Roster.Assign(ward.Ada.MembershipID, monday, ward.Night)
	ward.Roster.Publish()
	retimeNight(ward, "21:00", "07:00")

	ward.SetTime(timeAfterRosterEnd)

	assert.Nil(t, ward.Roster.GetDetail().PublishedSetup)
}
