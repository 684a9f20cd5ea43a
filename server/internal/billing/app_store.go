package billing

import (
	"crypto/x509"
	"crypto/x509/pkix"
	"encoding/asn1"
	"encoding/base64"
	"errors"
	"fmt"
	"os"
	"slices"
	"time"

	"github.com/golang-jwt/jwt/v5"

	"evenrota/internal/clock"
	"evenrota/internal/model"
)

// certificateChainLength counts the leaf, the intermediate and the root.
const certificateChainLength = 3

// Apple's root also signs developers' certificates. These extensions mark the chain that signs receipts.
var (
	leafExtensionID         = asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 11, 1}
	intermediateExtensionID = asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 2, 1}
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

// appStoreVerifier checks signed transactions locally, without a request to Apple.
type appStoreVerifier struct {
	config AppStoreConfig
	roots  *x509.CertPool
	clock  clock.Clock
}

// appStoreTransaction is the payload of a signed transaction. Its dates are Unix milliseconds.
type appStoreTransaction struct {
	jwt.RegisteredClaims

	OriginalTransactionID string `json:"originalTransactionId"`
	BundleID              string `json:"bundleId"`
	ProductID             string `json:"productId"`
	Environment           string `json:"environment"`
	ExpiresDate           int64  `json:"expiresDate"`
	RevocationDate        *int64 `json:"revocationDate"`
}

func newAppStoreVerifier(config AppStoreConfig, clock clock.Clock) (*appStoreVerifier, error) {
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
	return &appStoreVerifier{config: config, roots: roots, clock: clock}, nil
}

func (v *appStoreVerifier) verifyTransaction(signedTransaction string) (Subscription, error) {
	var transaction appStoreTransaction
	_, err := jwt.ParseWithClaims(signedTransaction, &transaction, v.findSigningKey,
		jwt.WithValidMethods([]string{jwt.SigningMethodES256.Alg()}))
	if err == nil {
		err = v.checkTransaction(transaction)
	}
	if err != nil {
		return Subscription{}, newInvalidReceiptError(err)
	}
	return Subscription{
		Store:     model.StoreAppStore,
		ID:        transaction.OriginalTransactionID,
		ExpiresAt: time.UnixMilli(transaction.ExpiresDate).UTC(),
	}, nil
}

func (v *appStoreVerifier) checkTransaction(transaction appStoreTransaction) error {
	switch {
	case transaction.BundleID != v.config.BundleID:
		return fmt.Errorf("unexpected bundleId %q", transaction.BundleID)
	case transaction.ProductID != v.config.ProductID:
		return fmt.Errorf("unexpected productId %q", transaction.ProductID)
	case !slices.Contains(v.config.Environments, transaction.Environment):
		return fmt.Errorf("unexpected environment %q", transaction.Environment)
	case transaction.RevocationDate != nil:
		return errors.New("revocationDate is set")
	case transaction.OriginalTransactionID == "":
		return errors.New("originalTransactionId is missing")
	default:
		return nil
	}
}

// findSigningKey returns the key of the token's leaf certificate if that chains to the configured root.
// The root in the token is ignored.
func (v *appStoreVerifier) findSigningKey(token *jwt.Token) (any, error) {
	certificates, err := parseCertificateChain(token.Header["x5c"])
	if err != nil {
		return nil, err
	}
	leaf := certificates[0]
	intermediates := x509.NewCertPool()
	intermediates.AddCert(certificates[1])

	chains, err := leaf.Verify(x509.VerifyOptions{
		Roots:         v.roots,
		Intermediates: intermediates,
		CurrentTime:   v.clock.Now(),
		KeyUsages:     []x509.ExtKeyUsage{x509.ExtKeyUsageAny},
	})
	if err != nil {
		return nil, fmt.Errorf("verify x5c: %w", err)
	}
	if !slices.ContainsFunc(chains, isReceiptSigningChain) {
		return nil, errors.New("x5c lacks the App Store's certificate extensions")
	}
	return leaf.PublicKey, nil
}

func parseCertificateChain(header any) ([]*x509.Certificate, error) {
	entries, _ := header.([]any)
	if len(entries) != certificateChainLength {
		return nil, fmt.Errorf("x5c has %d certificates, expected %d", len(entries), certificateChainLength)
	}
	certificates := make([]*x509.Certificate, len(entries))
	for index, entry := range entries {
		encoded, _ := entry.(string)
		der, err := base64.StdEncoding.DecodeString(encoded)
		if err != nil {
			return nil, fmt.Errorf("decode x5c[%d]: %w", index, err)
		}
		if certificates[index], err = x509.ParseCertificate(der); err != nil {
			return nil, fmt.Errorf("parse x5c[%d]: %w", index, err)
		}
	}
	return certificates, nil
}

func isReceiptSigningChain(chain []*x509.Certificate) bool {
	return len(chain) == certificateChainLength &&
		hasExtension(chain[0], leafExtensionID) &&
		hasExtension(chain[1], intermediateExtensionID)
}

func hasExtension(certificate *x509.Certificate, id asn1.ObjectIdentifier) bool {
	return slices.ContainsFunc(certificate.Extensions, func(extension pkix.Extension) bool {
		return extension.Id.Equal(id)
	})
}
