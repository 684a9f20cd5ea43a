// Package apitest runs the whole server for a test: real HTTP, a PostgreSQL database of the test's own,
// a settable clock and recording fakes. Every response is validated against api/openapi.yaml.
package apitest

import (
	"context"
	"errors"
	"log"
	"sync"
	"testing"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/require"

	"evenrota/dev/localdb"
	"evenrota/internal/postgres"
)

// connectionsPerPool keeps all packages, which `go test` runs in parallel, under PostgreSQL's default of 100 connections.
const connectionsPerPool = 4

// idleDatabases are migrated, empty and not in use. Emptying a database takes milliseconds, whereas
// CREATE DATABASE copies some 300 files and DROP DATABASE waits for a checkpoint.
var idleDatabases struct {
	sync.Mutex
	configs []*pgxpool.Config
}

// RunTests is the body of TestMain in a package that uses NewServer. It drops the databases after the last test.
func RunTests(m *testing.M) {
	m.Run()
	for _, database := range idleDatabases.configs {
		if err := localdb.Drop(context.Background(), database); err != nil {
			log.Fatal(err)
		}
	}
}

// acquireDatabase returns a migrated, empty database that no other test uses until this one ends.
func acquireDatabase(t testing.TB) *pgxpool.Config {
	t.Helper()
	database, err := takeOrCreateDatabase(t.Context())
	require.NoError(t, err)
	t.Cleanup(func() {
		require.NoError(t, localdb.DeleteAllRows(context.Background(), database))
		idleDatabases.Lock()
		defer idleDatabases.Unlock()
		idleDatabases.configs = append(idleDatabases.configs, database)
	})
	return database
}

func takeOrCreateDatabase(ctx context.Context) (*pgxpool.Config, error) {
	idleDatabases.Lock()
	defer idleDatabases.Unlock()
	if len(idleDatabases.configs) > 0 {
		database := idleDatabases.configs[0]
		idleDatabases.configs = idleDatabases.configs[1:]
		return database, nil
	}

	database, err := localdb.CreateTemporary(ctx)
	if err != nil {
		return nil, err
	}
	database.MaxConns = connectionsPerPool
	database.ConnConfig.RuntimeParams["synchronous_commit"] = "off"
	if err := postgres.Migrate(database.ConnConfig); err != nil {
		return nil, errors.Join(err, localdb.Drop(ctx, database))
	}
	return database, nil
}
