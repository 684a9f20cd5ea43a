package fakes

import (
	"context"
	"strings"
	"sync"
	"time"

	"evenrota/internal/apperror"
	"evenrota/internal/billing"
	"evenrota/internal/clock"
	"evenrota/internal/model"
)

const receiptPrefix = "dev-receipt:"

// ReceiptVerifier is a billing.ReceiptVerifier that accepts the tokens "dev-receipt:<any id>".
// Such a subscription expires one month after its first verification.
type ReceiptVerifier struct {
	Clock clock.Clock

	expiryTimesByToken sync.Map
}

// Verify implements billing.ReceiptVerifier.
func (v *ReceiptVerifier) Verify(_ context.Context, receipt model.Receipt) (billing.Subscription, error) {
	if !strings.HasPrefix(receipt.Token, receiptPrefix) {
		return billing.Subscription{}, apperror.New(model.ErrorCodeInvalidReceipt, "token does not start with %q", receiptPrefix)
	}
	expiresAt, _ := v.expiryTimesByToken.LoadOrStore(receipt.Token, v.Clock.Now().AddDate(0, 1, 0))
	return billing.Subscription{Store: receipt.Store, ID: receipt.Token, ExpiresAt: expiresAt.(time.Time)}, nil
}

// VerifyNotification implements billing.ReceiptVerifier. A fake notification is its receipt's token.
func (*ReceiptVerifier) VerifyNotification(signedPayload string) (*model.Receipt, error) {
	return &model.Receipt{Store: model.StoreAppStore, Token: signedPayload}, nil
}

// Acknowledge implements billing.ReceiptVerifier. A fake subscription needs no acknowledgment.
func (*ReceiptVerifier) Acknowledge(context.Context, billing.Subscription) error { return nil }
