package shiftrequest_test

import (
	"net/http"
	"testing"
	"time"

	"evenrota/internal/model"
)

func TestThirtyFirstRequestWaitsForAnHour(t *testing.T) {
	ward := newFixture(t)
	for range 30 {
		ward.runAction(ward.Ada, "withdraw", ward.createOffer())
	}
	ward.Server.Clock.Advance(time.Hour - time.Second)
	ward.sendCreation(ward.Ada, ward.buildOffer()).RequireError(http.StatusTooManyRequests, model.ErrorCodeRateLimited)

	ward.Server.Clock.Advance(time.Second)

	ward.sendCreation(ward.Ada, ward.buildOffer()).RequireStatus(http.StatusCreated)
}

func TestTakingAndBackingOutCountsTowardsTheRateLimit(t *testing.T) {
	ward := newFixture(t)
	offer := ward.createOffer()
	for range 30 {
		ward.runAction(ward.Ben, "reopen", ward.runAction(ward.Ben, "accept", offer))
	}

	ward.sendAction(ward.Ben, "accept", offer).RequireError(http.StatusTooManyRequests, model.ErrorCodeRateLimited)
}
