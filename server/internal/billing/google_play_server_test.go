package billing_test

import (
	"crypto/rand"
	"crypto/rsa"
	"crypto/x509"
	"encoding/json"
	"encoding/pem"
	"net/http"
	"net/http/httptest"
	"strings"
	"sync"
	"testing"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evenrota/dev/apitest"
	"evenrota/internal/model"
)

const (
	purchasesPath     = "/androidpublisher/v3/applications/com.example.evenrota/purchases"
	accessToken       = "test-access-token"
	acknowledgedState = "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED"
)

var generateServiceAccountKey = sync.OnceValues(func() (*rsa.PrivateKey, error) { return rsa.GenerateKey(rand.Reader, 2048) })

// purchase is a subscription in googlePlayServer.
type purchase struct {
	token                string
	state                string
	productID            string
	expiryTime           string
	linkedToken          string
	acknowledgementState string
	// lookupStatus and acknowledgeStatus are the HTTP statuses with which the two routes response.
	lookupStatus      int
	acknowledgeStatus int
	lookupCount       int
}

// buildPurchase returns an active, unacknowledged subscription that expires on 25 February 2027.
func buildPurchase() purchase {
	return purchase{
		token:                rand.Text(),
		state:                "SUBSCRIPTION_STATE_ACTIVE",
		productID:            "pro_monthly",
		expiryTime:           "2027-02-25T09:00:00.123Z",
		acknowledgementState: "ACKNOWLEDGEMENT_STATE_PENDING",
		lookupStatus:         http.StatusOK,
		acknowledgeStatus:    http.StatusNoContent,
	}
}

// googlePlayServer serves Google's OAuth token route and the two purchase routes on the loopback interface.
type googlePlayServer struct {
	*httptest.Server

	t                *testing.T
	key              *rsa.PrivateKey
	mutex            sync.Mutex
	purchasesByToken map[string]*purchase
}

// newGooglePlayServers starts a googlePlayServer, and a server whose production verifier calls it.
func newGooglePlayServers(t *testing.T) (*apitest.Server, *googlePlayServer) {
	t.Helper()
	key, err := generateServiceAccountKey()
	require.NoError(t, err)
	store := &googlePlayServer{t: t, key: key, purchasesByToken: map[string]*purchase{}}
	router := http.NewServeMux()
	router.HandleFunc("POST /token", store.issueAccessToken)
	router.HandleFunc("GET "+purchasesPath+"/subscriptionsv2/tokens/{token}", store.newPurchaseHandler("", store.writePurchase))
	router.HandleFunc("POST "+purchasesPath+"/subscriptions/pro_monthly/tokens/{token}", store.newPurchaseHandler(":acknowledge", acknowledgePurchase))
	store.Server = httptest.NewServer(router)
	t.Cleanup(store.Close)

	credentials, err := json.Marshal(map[string]string{
		"type":         "service_account",
		"client_email": "billing@example.com",
		"private_key":  string(pem.EncodeToMemory(&pem.Block{Type: "RSA PRIVATE KEY", Bytes: x509.MarshalPKCS1PrivateKey(key)})),
		"token_uri":    store.URL + "/token",
	})
	require.NoError(t, err)
	return newServerWithStores(t, map[string]string{
		"GOOGLE_PLAY_PACKAGE_NAME":     "com.example.evenrota",
		"GOOGLE_PLAY_PRODUCT_ID":       "pro_monthly",
		"GOOGLE_PLAY_CREDENTIALS_FILE": writeTemporaryFile(t, credentials),
		"GOOGLE_PLAY_BASE_URL":         store.URL,
	}), store
}

// setPurchase adds or replaces a subscription, and returns its receipt.
func (s *googlePlayServer) setPurchase(subscription purchase) model.Receipt {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.purchasesByToken[subscription.token] = &subscription
	return model.Receipt{Store: model.StoreGooglePlay, Token: subscription.token}
}

func (s *googlePlayServer) getPurchase(token string) purchase {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return *s.purchasesByToken[token]
}

func (s *googlePlayServer) issueAccessToken(writer http.ResponseWriter, request *http.Request) {
	claims := jwt.MapClaims{}
	_, err := jwt.ParseWithClaims(request.FormValue("assertion"), claims, func(*jwt.Token) (any, error) { return s.key.Public(), nil })
	if err != nil || claims["scope"] != "https://www.googleapis.com/auth/androidpublisher" {
		writer.WriteHeader(http.StatusUnauthorized)
		return
	}
	s.writeJSON(writer, http.StatusOK, map[string]any{"access_token": accessToken, "token_type": "Bearer", "expires_in": 3600})
}

func (s *googlePlayServer) newPurchaseHandler(pathSuffix string, handlePurchase func(http.ResponseWriter, *purchase)) http.HandlerFunc {
	return func(writer http.ResponseWriter, request *http.Request) {
		s.mutex.Lock()
		defer s.mutex.Unlock()
		token, hasSuffix := strings.CutSuffix(request.PathValue("token"), pathSuffix)
		switch subscription := s.purchasesByToken[token]; {
		case request.Header.Get("Authorization") != "Bearer "+accessToken:
			writer.WriteHeader(http.StatusUnauthorized)
		case subscription == nil || !hasSuffix:
			writer.WriteHeader(http.StatusBadRequest)
		default:
			handlePurchase(writer, subscription)
		}
	}
}

func (s *googlePlayServer) writePurchase(writer http.ResponseWriter, subscription *purchase) {
	subscription.lookupCount++
	s.writeJSON(writer, subscription.lookupStatus, map[string]any{
		"subscriptionState":    subscription.state,
		"acknowledgementState": subscription.acknowledgementState,
		"linkedPurchaseToken":  subscription.linkedToken,
		"lineItems":            []map[string]string{{"productId": subscription.productID, "expiryTime": subscription.expiryTime}},
	})
}

func acknowledgePurchase(writer http.ResponseWriter, subscription *purchase) {
	if subscription.acknowledgeStatus == http.StatusNoContent {
		subscription.acknowledgementState = acknowledgedState
	}
	writer.WriteHeader(subscription.acknowledgeStatus)
}

func (s *googlePlayServer) writeJSON(writer http.ResponseWriter, status int, body any) {
	writer.Header().Set("Content-Type", "application/json")
	writer.WriteHeader(status)
	assert.NoError(s.t, json.NewEncoder(writer).Encode(body))
}
