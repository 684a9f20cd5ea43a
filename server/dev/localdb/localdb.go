// Package localdb creates and drops the databases of the dev server and the tests, on the PostgreSQL
// server that DATABASE_URL names. Without it, that is the local socket and the current user.
package localdb

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"net/url"
	"os"
	"strings"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgxpool"
)

const (
	developmentDatabaseName = "evenrota_dev"
	maintenanceDatabaseName = "postgres"
)

// EnsureDevelopment returns the configuration of DATABASE_URL's database, or of evenrota_dev if it names
// none, after creating the database if it is missing.
func EnsureDevelopment(ctx context.Context) (*pgxpool.Config, error) {
	config, err := parseConfig()
	if err != nil {
		return nil, err
	}
	config.ConnConfig.Database = cmp.Or(config.ConnConfig.Database, developmentDatabaseName)
	connection, err := pgx.ConnectConfig(ctx, config.ConnConfig)
	if databaseError, ok := errors.AsType[*pgconn.PgError](err); ok && databaseError.Code == pgerrcode.InvalidCatalogName {
		return config, createEmptyDatabase(ctx, config)
	}
	if err != nil {
		return nil, wrapConnectionError(err)
	}
	return config, connection.Close(ctx)
}

// CreateTemporary creates an empty database with a random name. The caller drops it.
func CreateTemporary(ctx context.Context) (*pgxpool.Config, error) {
	config, err := parseConfig()
	if err != nil {
		return nil, err
	}
	config.ConnConfig.Database = generateName()
	return config, createEmptyDatabase(ctx, config)
}

// Drop deletes a database whose connections the caller has closed. WITH (FORCE) would fail during an
// autovacuum unless the role has pg_signal_backend, whereas a plain DROP stops the autovacuum worker.
func Drop(ctx context.Context, config *pgxpool.Config) error {
	return runMaintenance(ctx, config, "DROP DATABASE "+quoteName(config))
}

// FormatURL returns the address of config's database for another process.
func FormatURL(config *pgxpool.Config) string {
	connection := config.ConnConfig
	query := url.Values{"host": {connection.Host}, "port": {fmt.Sprint(connection.Port)}}
	address := url.URL{
		Scheme: "postgres", User: url.UserPassword(connection.User, connection.Password), Path: "/" + connection.Database, RawQuery: query.Encode(),
	}
	return address.String()
}

func parseConfig() (*pgxpool.Config, error) {
	config, err := pgxpool.ParseConfig(os.Getenv("DATABASE_URL"))
	if err != nil {
		return nil, wrapConnectionError(err)
	}
	return config, nil
}

// createEmptyDatabase names the encoding because a cluster that was initialized without a locale defaults to SQL_ASCII.
func createEmptyDatabase(ctx context.Context, config *pgxpool.Config) error {
	return runMaintenance(ctx, config, "CREATE DATABASE "+quoteName(config)+" TEMPLATE template0 ENCODING 'UTF8'")
}

func runMaintenance(ctx context.Context, config *pgxpool.Config, statement string) error {
	maintenanceConfig := config.ConnConfig.Copy()
	maintenanceConfig.Database = maintenanceDatabaseName
	connection, err := pgx.ConnectConfig(ctx, maintenanceConfig)
	if err != nil {
		return wrapConnectionError(err)
	}
	defer connection.Close(ctx)
	if _, err := connection.Exec(ctx, statement); err != nil {
		return wrapConnectionError(err)
	}
	return nil
}

func generateName() string {
	return "evenrota_temporary_" + strings.ToLower(rand.Text())
}

func quoteName(config *pgxpool.Config) string {
	return pgx.Identifier{config.ConnConfig.Database}.Sanitize()
}

// wrapConnectionError returns one line that says what to set.
func wrapConnectionError(err error) error {
	return fmt.Errorf("start PostgreSQL and set DATABASE_URL to a role that can create databases (%s)",
		strings.Join(strings.Fields(err.Error()), " "))
}
