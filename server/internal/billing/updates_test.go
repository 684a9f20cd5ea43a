package billing_test

import (
	"maps"
	"net/http"
	"testing"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"

	"evenrota/dev/apitest"
	"evenrota/internal/model"
)

const renewalExpiry = "2027-03-25T09:00:00Z"

// appStoreFixture is a team that bought buildActiveTransaction, on 1 February 2027.
type appStoreFixture struct {
	t      *testing.T
	server *apitest.Server
	leaf   *signer
	team   *apitest.Team
}

func newAppStoreFixture(t *testing.T) appStoreFixture {
	t.Helper()
	server, leaf := newAppStoreServer(t)
	team := server.CreateTeam()
	submitReceipt(team, leaf.signTransaction(t, buildActiveTransaction())).RequireStatus(http.StatusOK)
	server.Clock.Set(apitest.ParseTime("2027-02-01T09:00:00Z"))
	return appStoreFixture{t, server, leaf, team}
}

func (f appStoreFixture) sendNotification(leaf *signer, data jwt.MapClaims) *apitest.Response {
	payload := jwt.MapClaims{"version": "2.0", "signedDate": f.server.Clock.Now().UnixMilli(), "data": data}
	notification := model.AppStoreNotification{SignedPayload: leaf.signTransaction(f.t, payload).Token}
	return f.server.NewClient().Post("/app-store-notifications", notification)
}

func (f appStoreFixture) notifyTransaction(transaction jwt.MapClaims) {
	f.t.Helper()
	data := jwt.MapClaims{"signedTransactionInfo": f.leaf.signTransaction(f.t, transaction).Token}
	f.sendNotification(f.leaf, data).RequireStatus(http.StatusNoContent)
}

func (f appStoreFixture) expireFirstPeriod() {
	f.server.Clock.Set(apitest.ParseTime("2027-02-27T09:00:00Z"))
}

func copyWithSignedDate(transaction jwt.MapClaims, signedAt string) jwt.MapClaims {
	result := maps.Clone(transaction)
	result["signedDate"] = apitest.ParseTime(signedAt).UnixMilli()
	return result
}

func buildRefund(transaction jwt.MapClaims) jwt.MapClaims {
	refund := copyWithSignedDate(transaction, "2027-02-01T07:00:00Z")
	refund["revocationDate"] = refund["signedDate"]
	return refund
}

func buildRefundReversal(transaction jwt.MapClaims) jwt.MapClaims {
	return copyWithSignedDate(transaction, "2027-02-01T08:00:00Z")
}

func TestNotificationsGiveTheSamePlanWhenRepeatedOrLate(t *testing.T) {
	purchase, renewal := buildActiveTransaction(), buildRenewal()
	for name, testCase := range map[string]struct {
		transactions     []jwt.MapClaims
		expectedProUntil string
	}{
		"renewal":                                {[]jwt.MapClaims{renewal}, "2027-03-25"},
		"repeated renewal":                       {[]jwt.MapClaims{renewal, renewal}, "2027-03-25"},
		"purchase delivered after its renewal":   {[]jwt.MapClaims{renewal, purchase}, "2027-03-25"},
		"refund":                                 {[]jwt.MapClaims{buildRefund(purchase)}, "2027-02-01"},
		"renewal repeated after its refund":      {[]jwt.MapClaims{renewal, buildRefund(renewal), renewal}, "2027-02-01"},
		"refund of an earlier period":            {[]jwt.MapClaims{renewal, buildRefund(purchase)}, "2027-03-25"},
		"renewal delivered after another refund": {[]jwt.MapClaims{buildRefund(purchase), renewal}, "2027-03-25"},
		"reversed refund":                        {[]jwt.MapClaims{buildRefund(purchase), buildRefundReversal(purchase)}, "2027-02-25"},
		"refund delivered after its reversal":    {[]jwt.MapClaims{buildRefundReversal(purchase), buildRefund(purchase)}, "2027-02-25"},
	} {
		t.Run(name, func(t *testing.T) {
			f := newAppStoreFixture(t)

			for _, transaction := range testCase.transactions {
				f.notifyTransaction(transaction)
			}

			assert.Equal(t, testCase.expectedProUntil, getProUntil(f.team))
		})
	}
}

func TestReceiptSignedBeforeItsRefundIsRefused(t *testing.T) {
	f := newAppStoreFixture(t)
	f.notifyTransaction(buildRefund(buildActiveTransaction()))

	response := submitReceipt(f.team, f.leaf.signTransaction(t, buildActiveTransaction()))

	response.RequireError(http.StatusUnprocessableEntity, model.ErrorCodeInvalidReceipt)
}

func TestNotificationWithoutATransactionIsAccepted(t *testing.T) {
	f := newAppStoreFixture(t)

	f.sendNotification(f.leaf, jwt.MapClaims{}).RequireStatus(http.StatusNoContent)
}

func TestNotificationUnderAnotherRootIsRefused(t *testing.T) {
	f := newAppStoreFixture(t)

	response := f.sendNotification(issueReceiptSigner(t, issueCertificate(t, nil)), jwt.MapClaims{})

	response.RequireError(http.StatusUnprocessableEntity, model.ErrorCodeInvalidReceipt)
}

func TestNotificationOfANewPurchaseLeavesTheChoiceOfTeamToTheBuyer(t *testing.T) {
	f := newAppStoreFixture(t)
	f.expireFirstPeriod()
	purchase := buildTransaction("2027-03-27T09:00:00Z")
	f.notifyTransaction(purchase)

	submitReceipt(f.server.CreateTeam(), f.leaf.signTransaction(t, purchase)).RequireStatus(http.StatusOK)

	assert.Equal(t, "2027-02-25", getProUntil(f.team))
}

func TestRenewalSubmittedAfterTheExpiryCannotCoverAnotherTeam(t *testing.T) {
	f := newAppStoreFixture(t)
	f.expireFirstPeriod()

	response := submitReceipt(f.server.CreateTeam(), f.leaf.signTransaction(t, buildRenewal()))

	response.RequireError(http.StatusConflict, model.ErrorCodeReceiptInUse)
}

func TestRenewalFromTheAppExtendsTheTeamOfItsSubscription(t *testing.T) {
	f := newAppStoreFixture(t)
	f.expireFirstPeriod()

	f.team.Manager.Post("/subscription-renewals", f.leaf.signTransaction(t, buildRenewal())).RequireStatus(http.StatusNoContent)

	assert.Equal(t, "2027-03-25", getProUntil(f.team))
}

func TestRenewalOfAnUnknownSubscriptionCoversNoTeam(t *testing.T) {
	team := apitest.NewServer(t).CreateTeam()

	team.Manager.Post("/subscription-renewals", devReceipt).RequireStatus(http.StatusNoContent)

	assert.Empty(t, getProUntil(team))
}
