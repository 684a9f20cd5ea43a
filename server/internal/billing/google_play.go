package billing

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"os"
	"slices"
	"time"

	"golang.org/x/oauth2"
	"golang.org/x/oauth2/google"

	"evenrota/internal/clock"
	"evenrota/internal/model"
)

const (
	googlePlayScope = "https://www.googleapis.com/auth/androidpublisher"
	// googlePlayTimeout lets the access token, the lookup and the acknowledgment fit in the app's 10 s timeout.
	googlePlayTimeout = 3 * time.Second
)

// entitledStates grant Pro until the line item's expiryTime.
var entitledStates = []string{
	"SUBSCRIPTION_STATE_ACTIVE",
	"SUBSCRIPTION_STATE_IN_GRACE_PERIOD",
	"SUBSCRIPTION_STATE_CANCELED",
}

// GooglePlayConfig identifies the subscription in Google Play.
type GooglePlayConfig struct {
	PackageName string `env:"GOOGLE_PLAY_PACKAGE_NAME"`
	ProductID   string `env:"GOOGLE_PLAY_PRODUCT_ID"`
	// CredentialsFile is the JSON key of a service account with access to the app's orders.
	CredentialsFile string `env:"GOOGLE_PLAY_CREDENTIALS_FILE"`
	BaseURL         string `env:"GOOGLE_PLAY_BASE_URL" envDefault:"https://androidpublisher.googleapis.com"`
}

func (c GooglePlayConfig) isEnabled() bool {
	return c.PackageName != "" || c.ProductID != "" || c.CredentialsFile != ""
}

// googlePlayClient calls the Google Play Developer API as a service account.
type googlePlayClient struct {
	config     GooglePlayConfig
	httpClient *http.Client
	clock      clock.Clock
}

type googlePlayPurchase struct {
	SubscriptionState    string               `json:"subscriptionState"`
	AcknowledgementState string               `json:"acknowledgementState"`
	LinkedPurchaseToken  string               `json:"linkedPurchaseToken"`
	LineItems            []googlePlayLineItem `json:"lineItems"`
}

type googlePlayLineItem struct {
	ProductID  string    `json:"productId"`
	ExpiryTime time.Time `json:"expiryTime"`
}

func newGooglePlayClient(config GooglePlayConfig, clock clock.Clock) (*googlePlayClient, error) {
	if config.PackageName == "" || config.ProductID == "" || config.CredentialsFile == "" {
		return nil, errors.New("GOOGLE_PLAY_PACKAGE_NAME, GOOGLE_PLAY_PRODUCT_ID and GOOGLE_PLAY_CREDENTIALS_FILE must be set together")
	}
	credentials, err := os.ReadFile(config.CredentialsFile)
	if err != nil {
		return nil, fmt.Errorf("read GOOGLE_PLAY_CREDENTIALS_FILE: %w", err)
	}
	serviceAccount, err := google.JWTConfigFromJSON(credentials, googlePlayScope)
	if err != nil {
		return nil, fmt.Errorf("parse GOOGLE_PLAY_CREDENTIALS_FILE: %w", err)
	}
	clientContext := context.WithValue(context.Background(), oauth2.HTTPClient, &http.Client{Timeout: googlePlayTimeout})
	return &googlePlayClient{config: config, httpClient: serviceAccount.Client(clientContext), clock: clock}, nil
}

func (c *googlePlayClient) getSubscription(ctx context.Context, purchaseToken string) (Subscription, error) {
	body, err := c.sendRequest(ctx, http.MethodGet, "/purchases/subscriptionsv2/tokens/"+url.PathEscape(purchaseToken))
	if err != nil {
		return Subscription{}, err
	}
	var purchase googlePlayPurchase
	if err := json.Unmarshal(body, &purchase); err != nil {
		return Subscription{}, newStoreUnavailableError(fmt.Errorf("decode Google Play's response: %w", err))
	}
	itemIndex := slices.IndexFunc(purchase.LineItems, func(item googlePlayLineItem) bool {
		return item.ProductID == c.config.ProductID
	})
	if itemIndex < 0 {
		return Subscription{}, newInvalidReceiptError(fmt.Errorf("no line item has productId %q", c.config.ProductID))
	}

	// The stored expiry has PostgreSQL's precision, and must compare equal to the same response.
	expiresAt := purchase.LineItems[itemIndex].ExpiryTime.Truncate(time.Microsecond)
	now := c.clock.Now()
	if expiresAt.After(now) && !slices.Contains(entitledStates, purchase.SubscriptionState) {
		expiresAt = now
	}
	return Subscription{
		Store:               model.StoreGooglePlay,
		ID:                  purchaseToken,
		ReplacedID:          purchase.LinkedPurchaseToken,
		ExpiresAt:           expiresAt,
		NeedsAcknowledgment: expiresAt.After(now) && purchase.AcknowledgementState == "ACKNOWLEDGEMENT_STATE_PENDING",
	}, nil
}

func (c *googlePlayClient) acknowledgePurchase(ctx context.Context, purchaseToken string) error {
	path := "/purchases/subscriptions/" + c.config.ProductID + "/tokens/" + url.PathEscape(purchaseToken) + ":acknowledge"
	_, err := c.sendRequest(ctx, http.MethodPost, path)
	return err
}

// sendRequest returns the body of a successful response. Its errors omit the URL, which holds the purchase token.
func (c *googlePlayClient) sendRequest(ctx context.Context, method, path string) ([]byte, error) {
	requestURL := c.config.BaseURL + "/androidpublisher/v3/applications/" + c.config.PackageName + path
	request, err := http.NewRequestWithContext(ctx, method, requestURL, http.NoBody)
	if err != nil {
		return nil, newStoreUnavailableError(errors.New("GOOGLE_PLAY_BASE_URL is not a valid URL"))
	}
	response, err := c.httpClient.Do(request)
	if err != nil {
		return nil, newStoreUnavailableError(fmt.Errorf("call Google Play: %w", errors.Unwrap(err)))
	}
	defer response.Body.Close()

	switch response.StatusCode {
	case http.StatusOK, http.StatusNoContent:
		body, err := io.ReadAll(response.Body)
		if err != nil {
			return nil, newStoreUnavailableError(fmt.Errorf("read Google Play's response: %w", err))
		}
		return body, nil
	case http.StatusBadRequest, http.StatusNotFound, http.StatusGone:
		return nil, newInvalidReceiptError(fmt.Errorf("status %d from Google Play", response.StatusCode))
	default:
		return nil, newStoreUnavailableError(fmt.Errorf("status %d from Google Play", response.StatusCode))
	}
}
