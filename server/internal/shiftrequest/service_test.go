package shiftrequest_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evenrota/internal/model"
)

func TestManagerListsEveryRequestNewestFirst(t *testing.T) {
	ward := newFixture(t)
	older := ward.createSwap()
	ward.Server.Clock.Advance(time.Minute)

	newer := ward.createClaim(ward.Cai)

	assert.Equal(t, []model.ShiftRequest{newer, older}, ward.listRequests(ward.Manager))
}

func TestStaffDoNotSeeColleaguesSwapsAndClaims(t *testing.T) {
	ward := newFixture(t)

	ward.createSwap()
	ward.createClaim(ward.Ben)

	assert.Empty(t, ward.listRequests(ward.Cai))
}

func TestStaffSeeAColleaguesOfferUntilSomeoneElseTakesIt(t *testing.T) {
	ward := newFixture(t)
	offer := ward.createOffer()
	require.Equal(t, []model.ShiftRequest{offer}, ward.listRequests(ward.Cai))

	ward.runAction(ward.Ben, "accept", offer)

	assert.Empty(t, ward.listRequests(ward.Cai))
}

func TestStaffDoNotSeeAColleaguesOfferOnceItsShiftStarts(t *testing.T) {
	ward := newFixture(t)
	ward.createOffer()

	ward.Server.Clock.Set(mondayNightStart)

	assert.Empty(t, ward.listRequests(ward.Cai))
}

func TestClosedRequestIsListedFor14Days(t *testing.T) {
	ward := newFixture(t)
	ward.runAction(ward.Ada, "withdraw", ward.createOffer())
	ward.Server.Clock.Advance(14*24*time.Hour - time.Second)
	require.Len(t, ward.listRequests(ward.Ada), 1)

	ward.Server.Clock.Advance(time.Second)

	assert.Empty(t, ward.listRequests(ward.Ada))
}
