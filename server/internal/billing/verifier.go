// Package billing verifies store receipts and keeps each team's proUntil in step with its subscription.
package billing

import (
	"context"
	"fmt"
	"time"

	"evenrota/internal/apperror"
	"evenrota/internal/clock"
	"evenrota/internal/model"
)

// Subscription is what a store confirms about a receipt.
type Subscription struct {
	Store model.Store
	// ID stays the same across renewals.
	ID string
	// ReplacedID is the ID of an earlier subscription that this one continues, or empty.
	ReplacedID string
	// ExpiresAt is the end of the entitlement. It is not in the future if Google Play grants none now.
	ExpiresAt time.Time
	// PurchasedAt is set if the buyer paid for this period themselves, under an ID that an earlier purchase
	// may have had. It is nil for an automatic renewal, and on Google Play, where each purchase has its own ID.
	PurchasedAt *time.Time
	// Transaction is the App Store transaction for this period. It is nil on Google Play, whose answers are current.
	Transaction *SignedTransaction
	// NeedsAcknowledgment is true while the store would refund the purchase for lack of an acknowledgment.
	NeedsAcknowledgment bool
}

// ReceiptVerifier checks receipts with the stores.
type ReceiptVerifier interface {
	// Verify returns invalid_receipt or store_unavailable if it cannot confirm receipt.
	Verify(ctx context.Context, receipt model.Receipt) (Subscription, error)
	// VerifyNotification returns the unverified receipt in an App Store Server Notification, or nil if it
	// has none. Its errors are those of Verify.
	VerifyNotification(signedPayload string) (*model.Receipt, error)
	// Acknowledge tells the store that a subscription with NeedsAcknowledgment has been granted.
	Acknowledge(ctx context.Context, subscription Subscription) error
}

// StoreConfig holds the stores' environment variables. Each store is optional.
type StoreConfig struct {
	AppStore   AppStoreConfig
	GooglePlay GooglePlayConfig
}

// StoreVerifier is the production ReceiptVerifier. A store without settings counts as unavailable, so
// the app keeps a paid receipt until the operator has configured it.
type StoreVerifier struct {
	appStore   *appStoreVerifier
	googlePlay *googlePlayClient
}

// NewStoreVerifier reads the files that config names. Incomplete settings for a store are an error.
func NewStoreVerifier(config StoreConfig, clock clock.Clock) (*StoreVerifier, error) {
	var verifier StoreVerifier
	var err error
	if config.AppStore.isEnabled() {
		if verifier.appStore, err = newAppStoreVerifier(config.AppStore); err != nil {
			return nil, err
		}
	}
	if config.GooglePlay.isEnabled() {
		if verifier.googlePlay, err = newGooglePlayClient(config.GooglePlay, clock); err != nil {
			return nil, err
		}
	}
	return &verifier, nil
}

// Verify implements ReceiptVerifier.
func (v *StoreVerifier) Verify(ctx context.Context, receipt model.Receipt) (Subscription, error) {
	switch {
	case receipt.Store == model.StoreAppStore && v.appStore != nil:
		return v.appStore.verifyTransaction(receipt.Token)
	case receipt.Store == model.StoreGooglePlay && v.googlePlay != nil:
		return v.googlePlay.getSubscription(ctx, receipt.Token)
	default:
		return Subscription{}, newUnconfiguredStoreError(receipt.Store)
	}
}

// VerifyNotification implements ReceiptVerifier.
func (v *StoreVerifier) VerifyNotification(signedPayload string) (*model.Receipt, error) {
	if v.appStore == nil {
		return nil, newUnconfiguredStoreError(model.StoreAppStore)
	}
	return v.appStore.verifyNotification(signedPayload)
}

// Acknowledge implements ReceiptVerifier. Only Google Play asks for an acknowledgment.
func (v *StoreVerifier) Acknowledge(ctx context.Context, subscription Subscription) error {
	return v.googlePlay.acknowledgePurchase(ctx, subscription.ID)
}

func newInvalidReceiptError(cause error) error {
	return apperror.Wrap(cause, model.ErrorCodeInvalidReceipt, "the store does not confirm the receipt")
}

func newStoreUnavailableError(cause error) error {
	return apperror.Wrap(cause, model.ErrorCodeStoreUnavailable, "the receipt cannot be checked with the store now")
}

func newUnconfiguredStoreError(store model.Store) error {
	return newStoreUnavailableError(fmt.Errorf("store %s is not configured", store))
}
