package roster_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"evenrota/dev/apitest"
	"evenrota/internal/model"
)

func TestSupersededPublicationStaysReadable(t *testing.T) {
	ward := apitest.NewWard(t)
	expected := ward.Roster.AddManagerShift().Publish().Publication
	publishNextVersion(ward)

	response := ward.Ada.Get(apitest.JoinPath("publications", expected.ID))

	assert.Equal(t, expected, apitest.Decode[model.Publication](response, http.StatusOK))
}

func TestPublicationIsNotFoundByANonMember(t *testing.T) {
	ward := apitest.NewWard(t)

	response := ward.Server.CreateTeam().Manager.Get(apitest.JoinPath("publications", ward.Roster.AddManagerShift().Publish().ID))

	response.RequireError(http.StatusNotFound, model.ErrorCodeNotFound)
}

func TestOwnChangesStartFromTheLastAcknowledgedVersion(t *testing.T) {
	ward := apitest.NewWard(t)
	ward.Roster.Assign(ward.Ada.MembershipID, monday, ward.Morning)
	ward.Ada.Acknowledge(ward.Roster.Publish().ID)
	ward.Roster.Assign(ward.Ada.MembershipID, monday, ward.Night)
	ward.Roster.Publish()
	ward.Roster.Assign(ward.Ben.MembershipID, monday, ward.Morning)
	ward.Roster.Publish()

	actual := ward.ListLatestPublications(ward.Ada)[0]

	expected := newShiftChange(model.ShiftChangeKindReplaced, ward.Ada, monday, newSummary(ward.Morning, apitest.Morning), newSummary(ward.Night, apitest.Night))
	assert.Equal(t, []model.ShiftChange{expected}, actual.OwnChanges)
	assert.Equal(t, new(1), actual.AcknowledgedVersion)
	assert.Nil(t, actual.AcknowledgedAt)
}

func TestNewTimeZoneIsReportedUntilItIsAcknowledged(t *testing.T) {
	ward := apitest.NewWard(t)
	ward.Ada.Acknowledge(ward.Roster.AddManagerShift().Publish().ID)
	setTimeZone(ward, "America/New_York")

	publicationID := ward.Roster.Publish().ID
	assert.True(t, ward.ListLatestPublications(ward.Ada)[0].TimeZoneChanged)

	ward.Ada.Acknowledge(publicationID)
	assert.False(t, ward.ListLatestPublications(ward.Ada)[0].TimeZoneChanged)
}

func TestAcknowledgingClearsOwnChanges(t *testing.T) {
	ward := apitest.NewWard(t)
	ward.Ada.Acknowledge(ward.Roster.AddManagerShift().Publish().ID)
	ward.Roster.Assign(ward.Ada.MembershipID, monday, ward.Night)

	ward.Ada.Acknowledge(ward.Roster.Publish().ID)

	assert.Empty(t, ward.ListLatestPublications(ward.Ada)[0].OwnChanges)
}
