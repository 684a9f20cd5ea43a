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

// idlePools connect to databases that are migrated, empty and not in use. Tests reuse them, because creating
// a database, and preparing the statements of a new connection, each take longer than a typical test.
var idlePools struct {
	sync.Mutex
	pools []*pgxpool.Pool
}

// RunTests is the body of TestMain in a package that uses NewServer. It drops the databases after the last test.
func RunTests(m *testing.M) {
	m.Run()
	for _, pool := range idlePools.pools {
		pool.Close()
		if err := localdb.Drop(context.Background(), pool.Config()); err != nil {
			log.Fatal(err)
		}
	}
}

// acquirePool connects to a migrated, empty database that no other test uses until this one ends.
func acquirePool(t testing.TB) *pgxpool.Pool {
	t.Helper()
	pool, err := takeOrCreatePool()
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, releasePool(pool)) })
	return pool
}

func takeOrCreatePool() (*pgxpool.Pool, error) {
	idlePools.Lock()
	defer idlePools.Unlock()
	if len(idlePools.pools) > 0 {
		pool := idlePools.pools[0]
		idlePools.pools = idlePools.pools[1:]
		return pool, nil
	}

	ctx := context.Background()
	database, err := localdb.CreateTemporary(ctx)
	if err != nil {
		return nil, err
	}
	database.MaxConns = connectionsPerPool
	database.ConnConfig.RuntimeParams["synchronous_commit"] = "off"
	if err := postgres.Migrate(database.ConnConfig); err != nil {
		return nil, errors.Join(err, localdb.Drop(ctx, database))
	}
	return postgres.OpenPool(ctx, database)
}

// releasePool empties the database. It replaces a pool that does not hold exactly one working connection,
// as a test can close the pool, fill it or terminate its connections.
func releasePool(pool *pgxpool.Pool) (err error) {
	ctx := context.Background()
	if pool.Stat().TotalConns() != 1 || pool.Ping(ctx) != nil {
		pool.Close()
		if pool, err = postgres.OpenPool(ctx, pool.Config()); err != nil {
			return err
		}
	}
	if err := localdb.DeleteAllRows(ctx, pool); err != nil {
		return err
	}
	idlePools.Lock()
	defer idlePools.Unlock()
	idlePools.pools = append(idlePools.pools, pool)
	return nil
}
