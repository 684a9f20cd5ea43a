package billing_test

import (
	"crypto/ecdsa"
	"crypto/elliptic"
	"crypto/rand"
	"crypto/x509"
	"crypto/x509/pkix"
	"encoding/asn1"
	"net/http"
	"strings"
	"testing"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evenrota/dev/apitest"
	"evenrota/internal/model"
)

var (
	leafExtension         = pkix.Extension{Id: asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 11, 1}, Value: asn1.NullBytes}
	intermediateExtension = pkix.Extension{Id: asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 2, 1}, Value: asn1.NullBytes}
)

// signer is a certificate with its key. A root is its own issuer.
type signer struct {
	certificate *x509.Certificate
	key         *ecdsa.PrivateKey
	issuer      *signer
}

// issueCertificate returns a certificate that is valid until 1 April 2027, self-signed if issuer is nil.
func issueCertificate(t *testing.T, issuer *signer, extensions ...pkix.Extension) *signer {
	t.Helper()
	key, err := ecdsa.GenerateKey(elliptic.P256(), rand.Reader)
	require.NoError(t, err)
	subject := &signer{key: key, issuer: issuer, certificate: &x509.Certificate{
		Subject:               pkix.Name{CommonName: rand.Text()},
		NotBefore:             apitest.ParseTime("2027-01-01T00:00:00Z"),
		NotAfter:              apitest.ParseTime("2027-04-01T00:00:00Z"),
		BasicConstraintsValid: true,
		IsCA:                  issuer == nil || issuer.issuer == issuer,
		ExtraExtensions:       extensions,
	}}
	if issuer == nil {
		subject.issuer = subject
	}
	der, err := x509.CreateCertificate(rand.Reader, subject.certificate, subject.issuer.certificate, key.Public(), subject.issuer.key)
	require.NoError(t, err)
	subject.certificate, err = x509.ParseCertificate(der)
	require.NoError(t, err)
	return subject
}

func issueReceiptSigner(t *testing.T, root *signer) *signer {
	t.Helper()
	return issueCertificate(t, issueCertificate(t, root, intermediateExtension), leafExtension)
}

func (s *signer) buildToken(method jwt.SigningMethod, transaction jwt.MapClaims) *jwt.Token {
	token := jwt.NewWithClaims(method, transaction)
	token.Header["x5c"] = [][]byte{s.certificate.Raw, s.issuer.certificate.Raw, s.issuer.issuer.certificate.Raw}
	return token
}

func signToken(t *testing.T, token *jwt.Token, key any) model.Receipt {
	t.Helper()
	signedToken, err := token.SignedString(key)
	require.NoError(t, err)
	return model.Receipt{Store: model.StoreAppStore, Token: signedToken}
}

func (s *signer) signTransaction(t *testing.T, transaction jwt.MapClaims) model.Receipt {
	t.Helper()
	return signToken(t, s.buildToken(jwt.SigningMethodES256, transaction), s.key)
}

// buildTransaction returns the purchase of the month that ends at expiresAt, signed at apitest.StartTime.
func buildTransaction(expiresAt string) jwt.MapClaims {
	return jwt.MapClaims{
		"transactionId":         "transaction until " + expiresAt,
		"transactionReason":     "PURCHASE",
		"purchaseDate":          apitest.ParseTime(expiresAt).AddDate(0, -1, 0).UnixMilli(),
		"signedDate":            apitest.StartTime.UnixMilli(),
		"originalTransactionId": "2000000000000001",
		"bundleId":              "com.example.evenrota",
		"productId":             "pro_monthly",
		"environment":           "Production",
		"expiresDate":           apitest.ParseTime(expiresAt).UnixMilli(),
	}
}

func buildActiveTransaction() jwt.MapClaims { return buildTransaction("2027-02-25T09:00:00Z") }

func buildRenewal() jwt.MapClaims {
	transaction := buildTransaction(renewalExpiry)
	transaction["transactionReason"] = "RENEWAL"
	return transaction
}

// newAppStoreServer starts a server that trusts a new root, and returns a leaf under that root.
func newAppStoreServer(t *testing.T) (*apitest.Server, *signer) {
	t.Helper()
	root := issueCertificate(t, nil)
	server := newServerWithStores(t, map[string]string{
		"APP_STORE_BUNDLE_ID":             "com.example.evenrota",
		"APP_STORE_PRODUCT_ID":            "pro_monthly",
		"APP_STORE_ROOT_CERTIFICATE_FILE": writeTemporaryFile(t, root.certificate.Raw),
	})
	return server, issueReceiptSigner(t, root)
}

func TestSignedTransactionGrantsProUntilItsExpiry(t *testing.T) {
	server, leaf := newAppStoreServer(t)
	team := server.CreateTeam()

	submitReceipt(team, leaf.signTransaction(t, buildTransaction("2027-02-25T09:00:00Z"))).RequireStatus(http.StatusOK)

	assert.Equal(t, "2027-02-25", getProUntil(team))
}

func TestRenewalTransactionExtendsPro(t *testing.T) {
	server, leaf := newAppStoreServer(t)
	team := server.CreateTeam()
	submitReceipt(team, leaf.signTransaction(t, buildTransaction("2027-02-25T09:00:00Z"))).RequireStatus(http.StatusOK)

	submitReceipt(team, leaf.signTransaction(t, buildRenewal())).RequireStatus(http.StatusOK)

	assert.Equal(t, "2027-03-25", getProUntil(team))
}

func TestRenewalTransactionCannotCoverASecondTeam(t *testing.T) {
	server, leaf := newAppStoreServer(t)
	submitReceipt(server.CreateTeam(), leaf.signTransaction(t, buildTransaction("2027-02-25T09:00:00Z"))).RequireStatus(http.StatusOK)

	response := submitReceipt(server.CreateTeam(), leaf.signTransaction(t, buildRenewal()))

	response.RequireError(http.StatusConflict, model.ErrorCodeReceiptInUse)
}

func TestSubscriptionBoughtAgainAfterItsExpiryCanCoverAnotherTeam(t *testing.T) {
	server, leaf := newAppStoreServer(t)
	firstTeam, secondTeam := server.CreateTeam(), server.CreateTeam()
	submitReceipt(firstTeam, leaf.signTransaction(t, buildTransaction("2027-02-25T09:00:00Z"))).RequireStatus(http.StatusOK)
	server.Clock.Set(apitest.ParseTime("2027-03-10T09:00:00Z"))

	submitReceipt(secondTeam, leaf.signTransaction(t, buildTransaction("2027-04-10T09:00:00Z"))).RequireStatus(http.StatusOK)

	assert.Equal(t, "2027-02-25", getProUntil(firstTeam))
	assert.Equal(t, "2027-04-10", getProUntil(secondTeam))
}

func TestExpiredTransactionIsRefused(t *testing.T) {
	server, leaf := newAppStoreServer(t)

	response := submitReceipt(server.CreateTeam(), leaf.signTransaction(t, buildTransaction("2027-01-25T09:00:00Z")))

	response.RequireError(http.StatusUnprocessableEntity, model.ErrorCodeExpiredReceipt)
}

func TestTransactionWithAnUnexpectedFieldIsRefused(t *testing.T) {
	valuesByField := map[string]any{
		"bundleId":              "com.example.other",
		"productId":             "other_product",
		"environment":           "Sandbox",
		"revocationDate":        apitest.StartTime.UnixMilli(),
		"originalTransactionId": "",
		"transactionId":         "",
	}
	for field, value := range valuesByField {
		t.Run(field, func(t *testing.T) {
			server, leaf := newAppStoreServer(t)
			transaction := buildActiveTransaction()
			transaction[field] = value

			response := submitReceipt(server.CreateTeam(), leaf.signTransaction(t, transaction))

			response.RequireError(http.StatusUnprocessableEntity, model.ErrorCodeInvalidReceipt)
		})
	}
}

func TestReceiptWithoutTheAppStoresSignatureIsRefused(t *testing.T) {
	transaction := buildActiveTransaction()
	buildersByName := map[string]func(t *testing.T, leaf *signer) model.Receipt{
		"dev receipt": func(*testing.T, *signer) model.Receipt { return devReceipt },
		"chain to another root": func(t *testing.T, _ *signer) model.Receipt {
			return issueReceiptSigner(t, issueCertificate(t, nil)).signTransaction(t, transaction)
		},
		"leaf without its extension": func(t *testing.T, leaf *signer) model.Receipt {
			return issueCertificate(t, leaf.issuer).signTransaction(t, transaction)
		},
		"intermediate without its extension": func(t *testing.T, leaf *signer) model.Receipt {
			return issueCertificate(t, issueCertificate(t, leaf.issuer.issuer), leafExtension).signTransaction(t, transaction)
		},
		"leaf issued by the root": func(t *testing.T, leaf *signer) model.Receipt {
			directLeaf := issueCertificate(t, leaf.issuer.issuer, leafExtension)
			directLeaf.issuer = leaf.issuer
			return directLeaf.signTransaction(t, transaction)
		},
		"no chain": func(t *testing.T, leaf *signer) model.Receipt {
			return signToken(t, jwt.NewWithClaims(jwt.SigningMethodES256, transaction), leaf.key)
		},
		"no signature": func(t *testing.T, leaf *signer) model.Receipt {
			return signToken(t, leaf.buildToken(jwt.SigningMethodNone, transaction), jwt.UnsafeAllowNoneSignatureType)
		},
		"replaced payload": func(t *testing.T, leaf *signer) model.Receipt {
			segments := strings.Split(leaf.signTransaction(t, transaction).Token, ".")
			segments[1] = strings.Split(leaf.signTransaction(t, buildTransaction("2030-01-01T00:00:00Z")).Token, ".")[1]
			return model.Receipt{Store: model.StoreAppStore, Token: strings.Join(segments, ".")}
		},
	}
	for name, buildReceipt := range buildersByName {
		t.Run(name, func(t *testing.T) {
			server, leaf := newAppStoreServer(t)

			response := submitReceipt(server.CreateTeam(), buildReceipt(t, leaf))

			response.RequireError(http.StatusUnprocessableEntity, model.ErrorCodeInvalidReceipt)
		})
	}
}

func TestTransactionSignedAfterItsCertificatesExpiredIsRefused(t *testing.T) {
	server, leaf := newAppStoreServer(t)
	server.Clock.Set(apitest.ParseTime("2027-04-02T09:00:00Z"))
	transaction := buildTransaction("2027-05-02T09:00:00Z")
	transaction["signedDate"] = server.Clock.Now().UnixMilli()

	response := submitReceipt(server.CreateTeam(), leaf.signTransaction(t, transaction))

	response.RequireError(http.StatusUnprocessableEntity, model.ErrorCodeInvalidReceipt)
}

func TestTransactionOutlivesTheCertificatesThatSignedIt(t *testing.T) {
	server, leaf := newAppStoreServer(t)
	server.Clock.Set(apitest.ParseTime("2027-04-02T09:00:00Z"))
	team := server.CreateTeam()

	submitReceipt(team, leaf.signTransaction(t, buildTransaction("2027-04-25T09:00:00Z"))).RequireStatus(http.StatusOK)

	assert.Equal(t, "2027-04-25", getProUntil(team))
}
