package billing

import (
	"crypto/x509"
	"crypto/x509/pkix"
	"encoding/asn1"
	"encoding/base64"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/golang-jwt/jwt/v5"
)

// certificateChainLength counts the leaf, the intermediate and the root.
const certificateChainLength = 3

// Apple's root also signs developers' certificates. These extensions mark the chain that signs receipts.
var (
	leafExtensionID         = asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 11, 1}
	intermediateExtensionID = asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 2, 1}
)

// signedPayload holds the claims that transactions and notifications share.
type signedPayload struct {
	jwt.RegisteredClaims

	// SignedDate is in Unix milliseconds.
	SignedDate int64 `json:"signedDate"`
}

func (p signedPayload) getSignedAt() time.Time { return time.UnixMilli(p.SignedDate).UTC() }

type signedClaims interface {
	jwt.Claims
	getSignedAt() time.Time
}

// verifySignature decodes a JWS into claims. Apple rotates its certificates while subscriptions run, so
// they must have been valid at the payload's signedDate and need not be valid now.
func (v *appStoreVerifier) verifySignature(signedText string, claims signedClaims) error {
	findKey := func(token *jwt.Token) (any, error) { return v.findSigningKey(token, claims.getSignedAt()) }
	_, err := jwt.ParseWithClaims(signedText, claims, findKey, jwt.WithValidMethods([]string{jwt.SigningMethodES256.Alg()}))
	return err
}

// findSigningKey returns the key of the token's leaf certificate if that chained to the configured root
// at signedAt. The root in the token is ignored.
func (v *appStoreVerifier) findSigningKey(token *jwt.Token, signedAt time.Time) (any, error) {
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
		CurrentTime:   signedAt,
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
