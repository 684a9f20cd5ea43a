package billing

import (
	"crypto/x509"
	"errors"
	"fmt"
	"os"
	"slices"
	"time"

	"evenrota/internal/model"
)

// AppStoreConfig identifies the subscription in the App Store.
type AppStoreConfig struct {
	BundleID  string `env:"APP_STORE_BUNDLE_ID"`
	ProductID string `env:"APP_STORE_PRODUCT_ID"`
	// RootCertificateFile is Apple Root CA - G3 in DER form, as Apple distributes it.
	RootCertificateFile string `env:"APP_STORE_ROOT_CERTIFICATE_FILE"`
	// Environments lists the accepted values of a transaction's environment.
	Environments []string `env:"APP_STORE_ENVIRONMENTS" envDefault:"Production"`
}

func (c AppStoreConfig) isEnabled() bool {
	return c.BundleID != "" || c.ProductID != "" || c.RootCertificateFile != ""
}

// appStoreVerifier checks signed transactions and notifications locally, without a request to Apple.
type appStoreVerifier struct {
	config AppStoreConfig
	roots  *x509.CertPool
}

// appStoreTransaction is the payload of a signed transaction. Its dates are Unix milliseconds.
type appStoreTransaction struct {
	signedPayload

	TransactionID         string `json:"transactionId"`
	TransactionReason     string `json:"transactionReason"`
	OriginalTransactionID string `json:"originalTransactionId"`
	BundleID              string `json:"bundleId"`
	ProductID             string `json:"productId"`
	Environment           string `json:"environment"`
	PurchaseDate          int64  `json:"purchaseDate"`
	ExpiresDate           int64  `json:"expiresDate"`
	RevocationDate        *int64 `json:"revocationDate"`
}

// appStoreNotification is the payload of an App Store Server Notification. Its transaction holds the
// outcome of the event, so notificationType is not read.
type appStoreNotification struct {
	signedPayload

	Data struct {
		SignedTransactionInfo string `json:"signedTransactionInfo"`
	} `json:"data"`
}

func newAppStoreVerifier(config AppStoreConfig) (*appStoreVerifier, error) {
	if config.BundleID == "" || config.ProductID == "" || config.RootCertificateFile == "" {
		return nil, errors.New("APP_STORE_BUNDLE_ID, APP_STORE_PRODUCT_ID and APP_STORE_ROOT_CERTIFICATE_FILE must be set together")
	}
	rootDER, err := os.ReadFile(config.RootCertificateFile)
	if err != nil {
		return nil, fmt.Errorf("read APP_STORE_ROOT_CERTIFICATE_FILE: %w", err)
	}
	root, err := x509.ParseCertificate(rootDER)
	if err != nil {
		return nil, fmt.Errorf("parse APP_STORE_ROOT_CERTIFICATE_FILE as DER: %w", err)
	}
	roots := x509.NewCertPool()
	roots.AddCert(root)
	return &appStoreVerifier{config: config, roots: roots}, nil
}

func (v *appStoreVerifier) verifyNotification(signedNotification string) (*model.Receipt, error) {
	var notification appStoreNotification
	if err := v.verifySignature(signedNotification, &notification); err != nil {
		return nil, newInvalidReceiptError(err)
	}
	if notification.Data.SignedTransactionInfo == "" {
		return nil, nil
	}
	return &model.Receipt{Store: model.StoreAppStore, Token: notification.Data.SignedTransactionInfo}, nil
}

func (v *appStoreVerifier) verifyTransaction(signedTransaction string) (Subscription, error) {
	var transaction appStoreTransaction
	err := v.verifySignature(signedTransaction, &transaction)
	if err == nil {
		err = v.checkTransaction(transaction)
	}
	if err != nil {
		return Subscription{}, newInvalidReceiptError(err)
	}
	subscription := Subscription{
		Store:     model.StoreAppStore,
		ID:        transaction.OriginalTransactionID,
		ExpiresAt: time.UnixMilli(transaction.ExpiresDate).UTC(),
		Transaction: &SignedTransaction{
			ID: transaction.TransactionID, SignedAt: transaction.getSignedAt(), IsRevoked: transaction.RevocationDate != nil,
		},
	}
	if transaction.TransactionReason != "RENEWAL" {
		subscription.PurchasedAt = new(time.UnixMilli(transaction.PurchaseDate).UTC())
	}
	return subscription, nil
}

func (v *appStoreVerifier) checkTransaction(transaction appStoreTransaction) error {
	switch {
	case transaction.BundleID != v.config.BundleID:
		return fmt.Errorf("unexpected bundleId %q", transaction.BundleID)
	case transaction.ProductID != v.config.ProductID:
		return fmt.Errorf("unexpected productId %q", transaction.ProductID)
	case !slices.Contains(v.config.Environments, transaction.Environment):
		return fmt.Errorf("unexpected environment %q", transaction.Environment)
	case transaction.TransactionID == "":
		return errors.New("transactionId is missing")
	case transaction.OriginalTransactionID == "":
		return errors.New("originalTransactionId is missing")
	default:
		return nil
	}
}
