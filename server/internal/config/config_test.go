package config_test

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evenrota/internal/config"
)

var requiredVariables = map[string]string{
	"DATABASE_URL": "postgres:///evenrota",
	"HTTP_ADDRESS": "127.0.0.1:8080",
	"PUBLIC_URL":   "https://roster.example.com",
	"JWT_SECRET":   strings.Repeat("s", 32),
	"SMTP_HOST":    "smtp.example.com",
	"SMTP_PORT":    "587",
	"SMTP_FROM":    "roster@example.com",
}

func loadWithVariable(t *testing.T, name, value string) (config.Server, error) {
	t.Helper()
	for requiredName, requiredValue := range requiredVariables {
		t.Setenv(requiredName, requiredValue)
	}
	t.Setenv(name, value)
	return config.LoadServer()
}

func TestMissingVariableIsNamed(t *testing.T) {
	for name := range requiredVariables {
		_, err := loadWithVariable(t, name, "")

		assert.ErrorContains(t, err, name)
	}
}

func TestInvalidVariableIsNamed(t *testing.T) {
	for name, value := range map[string]string{
		"JWT_SECRET":                 strings.Repeat("s", 31),
		"PUBLIC_URL":                 "roster.example.com",
		"SMTP_PORT":                  "abc",
		"SMTP_TIMEOUT":               "7",
		"SMTP_ROOT_CERTIFICATE_FILE": "missing.pem",
	} {
		t.Run(name, func(t *testing.T) {
			_, err := loadWithVariable(t, name, value)

			assert.ErrorContains(t, err, name)
		})
	}
}

func TestPublicURLLosesItsTrailingSlash(t *testing.T) {
	actual, err := loadWithVariable(t, "PUBLIC_URL", "https://example.com/api/")

	require.NoError(t, err)
	assert.Equal(t, "https://example.com/api", actual.PublicURL)
}

func TestListsAllowSpacesAfterCommas(t *testing.T) {
	actual, err := loadWithVariable(t, "TRUSTED_PROXIES", "10.0.0.0/8, 127.0.0.1")

	require.NoError(t, err)
	assert.Equal(t, []string{"10.0.0.0/8", "127.0.0.1"}, actual.TrustedProxies)
}

func TestSMTPDefaultsToStartTLS(t *testing.T) {
	actual, err := loadWithVariable(t, "SMTP_TLS", "")

	require.NoError(t, err)
	assert.Equal(t, "starttls", actual.SMTP.TLS)
}

func TestDefaultSMTPTimeoutIsBelowTheAppsTimeout(t *testing.T) {
	actual, err := loadWithVariable(t, "SMTP_TIMEOUT", "")

	require.NoError(t, err)
	assert.Positive(t, actual.SMTP.Timeout)
	assert.Less(t, actual.SMTP.Timeout, 10*time.Second)
}
