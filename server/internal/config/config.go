// Package config reads the production server's settings from environment variables.
package config

import (
	"errors"
	"fmt"
	"net/url"
	"reflect"
	"strings"

	"github.com/caarlos0/env/v11"

	"evenrota/internal/billing"
	"evenrota/internal/mail"
)

const minimumJWTSecretBytes = 32

// Database holds the one setting that every command needs.
type Database struct {
	URL string `env:"DATABASE_URL,notEmpty"`
}

// Server holds the settings of `evenrota serve`.
type Server struct {
	Database       Database
	HTTPAddress    string   `env:"HTTP_ADDRESS,notEmpty"`
	PublicURL      string   `env:"PUBLIC_URL,notEmpty"`
	JWTSecret      string   `env:"JWT_SECRET,notEmpty"`
	TrustedProxies []string `env:"TRUSTED_PROXIES"`
	CORSOrigins    []string `env:"CORS_ORIGINS"`
	SMTP           mail.SMTPConfig
	Stores         billing.StoreConfig
}

// LoadDatabase reads DATABASE_URL.
func LoadDatabase() (Database, error) {
	return env.ParseAs[Database]()
}

// LoadServer reads and checks the settings. Its error names each variable that is missing.
func LoadServer() (Server, error) {
	server, err := env.ParseAs[Server]()
	if parseError, ok := errors.AsType[env.ParseError](err); ok {
		// Package env names the Go field. Only SMTPConfig has fields that are not text.
		field, _ := reflect.TypeFor[mail.SMTPConfig]().FieldByName(parseError.Name)
		return Server{}, fmt.Errorf("%s: %w", strings.Split(field.Tag.Get("env"), ",")[0], parseError.Err)
	}
	if err != nil {
		return Server{}, err
	}
	if len(server.JWTSecret) < minimumJWTSecretBytes {
		return Server{}, fmt.Errorf("JWT_SECRET must have at least %d bytes", minimumJWTSecretBytes)
	}
	if !isHTTPURL(server.PublicURL) {
		return Server{}, errors.New("PUBLIC_URL must be an absolute http or https URL")
	}
	server.PublicURL = strings.TrimRight(server.PublicURL, "/")
	trimItems(server.TrustedProxies)
	trimItems(server.CORSOrigins)
	return server, nil
}

func isHTTPURL(text string) bool {
	parsedURL, err := url.Parse(text)
	return err == nil && parsedURL.Host != "" && (parsedURL.Scheme == "http" || parsedURL.Scheme == "https")
}

func trimItems(items []string) {
	for index, item := range items {
		items[index] = strings.TrimSpace(item)
	}
}
