package billing_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"evenrota/internal/model"
)

func TestEntitledPurchaseGrantsProUntilItsExpiry(t *testing.T) {
	for _, state := range []string{"ACTIVE", "IN_GRACE_PERIOD", "CANCELED"} {
		t.Run(state, func(t *testing.T) {
			server, store := newGooglePlayServers(t)
			team := server.CreateTeam()
			subscription := buildPurchase()
			subscription.state = "SUBSCRIPTION_STATE_" + state

			submitReceipt(team, store.setPurchase(subscription)).RequireStatus(http.StatusOK)

			assert.Equal(t, "2027-02-25", getProUntil(team))
		})
	}
}

func TestPurchaseInAnyOtherStateIsRefused(t *testing.T) {
	for _, state := range []string{"PENDING", "ON_HOLD", "PAUSED", "EXPIRED"} {
		t.Run(state, func(t *testing.T) {
			server, store := newGooglePlayServers(t)
			subscription := buildPurchase()
			subscription.state = "SUBSCRIPTION_STATE_" + state

			response := submitReceipt(server.CreateTeam(), store.setPurchase(subscription))

			response.RequireError(http.StatusUnprocessableEntity, model.ErrorCodeExpiredReceipt)
		})
	}
}

func TestPurchaseOfAnotherProductIsRefused(t *testing.T) {
	server, store := newGooglePlayServers(t)
	subscription := buildPurchase()
	subscription.productID = "other_product"

	response := submitReceipt(server.CreateTeam(), store.setPurchase(subscription))

	response.RequireError(http.StatusUnprocessableEntity, model.ErrorCodeInvalidReceipt)
}

func TestTokenThatGooglePlayDoesNotKnowIsRefused(t *testing.T) {
	server, _ := newGooglePlayServers(t)

	response := submitReceipt(server.CreateTeam(), model.Receipt{Store: model.StoreGooglePlay, Token: devReceipt.Token})

	response.RequireError(http.StatusUnprocessableEntity, model.ErrorCodeInvalidReceipt)
}

func TestTokenWithAURLSuffixIsADifferentToken(t *testing.T) {
	server, store := newGooglePlayServers(t)
	receipt := store.setPurchase(buildPurchase())
	receipt.Token += "?copy=2"

	response := submitReceipt(server.CreateTeam(), receipt)

	response.RequireError(http.StatusUnprocessableEntity, model.ErrorCodeInvalidReceipt)
}

func TestGooglePlayOutageLeavesThePlanUnchanged(t *testing.T) {
	server, store := newGooglePlayServers(t)
	team := server.CreateTeam()
	subscription := buildPurchase()
	subscription.lookupStatus = http.StatusInternalServerError

	submitReceipt(team, store.setPurchase(subscription)).RequireError(http.StatusServiceUnavailable, model.ErrorCodeStoreUnavailable)

	assert.Empty(t, getProUntil(team))
}

func TestGrantedPurchaseIsAcknowledged(t *testing.T) {
	server, store := newGooglePlayServers(t)
	receipt := store.setPurchase(buildPurchase())

	submitReceipt(server.CreateTeam(), receipt).RequireStatus(http.StatusOK)

	assert.Equal(t, acknowledgedState, store.getPurchase(receipt.Token).acknowledgementState)
}

func TestPurchaseThatContinuesAnotherTeamsSubscriptionIsRefusedUnacknowledged(t *testing.T) {
	server, store := newGooglePlayServers(t)
	original, continuation := buildPurchase(), buildPurchase()
	continuation.linkedToken = original.token
	submitReceipt(server.CreateTeam(), store.setPurchase(original)).RequireStatus(http.StatusOK)

	response := submitReceipt(server.CreateTeam(), store.setPurchase(continuation))

	response.RequireError(http.StatusConflict, model.ErrorCodeReceiptInUse)
	assert.NotEqual(t, acknowledgedState, store.getPurchase(continuation.token).acknowledgementState)
}

func TestPurchaseThatContinuesTheTeamsSubscriptionExtendsPro(t *testing.T) {
	server, store := newGooglePlayServers(t)
	team := server.CreateTeam()
	original, continuation := buildPurchase(), buildPurchase()
	continuation.linkedToken, continuation.expiryTime = original.token, "2027-03-25T09:00:00Z"
	submitReceipt(team, store.setPurchase(original)).RequireStatus(http.StatusOK)

	submitReceipt(team, store.setPurchase(continuation)).RequireStatus(http.StatusOK)

	assert.Equal(t, "2027-03-25", getProUntil(team))
}
