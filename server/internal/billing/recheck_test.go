package billing_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"evenrota/dev/apitest"
	"evenrota/internal/model"
)

// createSubscribedTeam returns a team that is Pro until 25 February 2027 through Google Play.
func createSubscribedTeam(server *apitest.Server, store *googlePlayServer) (*apitest.Team, purchase) {
	team := server.CreateTeam()
	receipt := store.setPurchase(buildPurchase())
	submitReceipt(team, receipt).RequireStatus(http.StatusOK)
	return team, store.getPurchase(receipt.Token)
}

func runRecheckAt(t *testing.T, server *apitest.Server, now string) error {
	server.Clock.Set(apitest.ParseTime(now))
	return server.Services.Billing.RecheckSubscriptions(t.Context())
}

func TestRecheckFindsARenewalWithinAnHourOfTheExpiry(t *testing.T) {
	server, store := newGooglePlayServers(t)
	team, subscription := createSubscribedTeam(server, store)
	require.NoError(t, runRecheckAt(t, server, "2027-02-25T08:20:00Z"))
	subscription.expiryTime = "2027-03-25T09:00:00Z"
	store.setPurchase(subscription)

	require.NoError(t, runRecheckAt(t, server, "2027-02-25T09:20:00Z"))

	assert.Equal(t, "2027-03-25", getProUntil(team))
}

func TestRecheckWaitsADayWhenTheExpiryIsDistant(t *testing.T) {
	server, store := newGooglePlayServers(t)
	_, subscription := createSubscribedTeam(server, store)

	require.NoError(t, runRecheckAt(t, server, "2027-01-26T08:59:59Z"))

	assert.Equal(t, subscription.lookupCount, store.getPurchase(subscription.token).lookupCount)
}

func TestRecheckStops60DaysAfterTheExpiry(t *testing.T) {
	server, store := newGooglePlayServers(t)
	_, subscription := createSubscribedTeam(server, store)

	require.NoError(t, runRecheckAt(t, server, "2027-04-27T09:00:00Z"))

	assert.Equal(t, subscription.lookupCount, store.getPurchase(subscription.token).lookupCount)
}

func TestRecheckEndsARefundedSubscriptionToday(t *testing.T) {
	server, store := newGooglePlayServers(t)
	team, subscription := createSubscribedTeam(server, store)
	subscription.state, subscription.expiryTime = "SUBSCRIPTION_STATE_EXPIRED", "2027-02-01T08:00:00Z"
	store.setPurchase(subscription)

	require.NoError(t, runRecheckAt(t, server, "2027-02-01T09:00:00Z"))

	assert.Equal(t, "2027-02-01", getProUntil(team))
}

func TestRefundDoesNotShortenAnOperatorsGrant(t *testing.T) {
	server, store := newGooglePlayServers(t)
	team, subscription := createSubscribedTeam(server, store)
	team.GrantPro()
	subscription.state = "SUBSCRIPTION_STATE_EXPIRED"
	store.setPurchase(subscription)

	require.NoError(t, runRecheckAt(t, server, "2027-02-01T09:00:00Z"))

	assert.Equal(t, "2030-12-31", getProUntil(team))
}

func TestFailedRecheckKeepsThePlanAndDoesNotStopTheOthers(t *testing.T) {
	server, store := newGooglePlayServers(t)
	failingTeam, failingSubscription := createSubscribedTeam(server, store)
	renewedTeam, renewedSubscription := createSubscribedTeam(server, store)
	failingSubscription.lookupStatus = http.StatusServiceUnavailable
	renewedSubscription.expiryTime = "2027-03-25T09:00:00Z"
	store.setPurchase(failingSubscription)
	store.setPurchase(renewedSubscription)

	err := runRecheckAt(t, server, "2027-02-24T10:00:00Z")

	require.ErrorContains(t, err, failingTeam.ID.String())
	assert.Equal(t, "2027-02-25", getProUntil(failingTeam))
	assert.Equal(t, "2027-03-25", getProUntil(renewedTeam))
}

func TestRecheckErrorOmitsThePurchaseToken(t *testing.T) {
	server, store := newGooglePlayServers(t)
	_, subscription := createSubscribedTeam(server, store)
	store.Close()

	err := runRecheckAt(t, server, "2027-02-01T09:00:00Z")

	require.ErrorContains(t, err, "call Google Play")
	assert.NotContains(t, err.Error(), subscription.token)
}

func TestRecheckRepeatsAFailedAcknowledgment(t *testing.T) {
	server, store := newGooglePlayServers(t)
	subscription := buildPurchase()
	subscription.acknowledgeStatus = http.StatusInternalServerError
	submitReceipt(server.CreateTeam(), store.setPurchase(subscription)).
		RequireError(http.StatusServiceUnavailable, model.ErrorCodeStoreUnavailable)
	subscription.acknowledgeStatus = http.StatusNoContent
	store.setPurchase(subscription)

	require.NoError(t, runRecheckAt(t, server, "2027-01-26T09:00:00Z"))

	assert.Equal(t, acknowledgedState, store.getPurchase(subscription.token).acknowledgementState)
}

func TestTwoReplicasRecheckASubscriptionOnce(t *testing.T) {
	server, store := newGooglePlayServers(t)
	_, subscription := createSubscribedTeam(server, store)
	server.Clock.Set(apitest.ParseTime("2027-02-01T09:00:00Z"))

	var group errgroup.Group
	for _, replica := range []*apitest.Server{server, server.StartReplica()} {
		group.Go(func() error { return replica.Services.Billing.RecheckSubscriptions(t.Context()) })
	}
	require.NoError(t, group.Wait())

	assert.Equal(t, subscription.lookupCount+1, store.getPurchase(subscription.token).lookupCount)
}
