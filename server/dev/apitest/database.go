// Package apitest runs the whole server for a test: real HTTP, a PostgreSQL database of the test's own,
// a settable clock and recording fakes. Every reply is validated against api/openapi.yaml.
package apitest

import (
	"context"
	"errors"
	"log"
	"testing"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"evenrota/dev/localdb"
	"evenrota/internal/postgres"
)

// These keep all packages, which `go test` runs in parallel, under PostgreSQL's default of 100 connections.
const (
	connectionsPerPool  = 4
	maximumPendingDrops = 3
)

var (
	// templateDatabase is migrated once for each test binary and cloned for each test.
	templateDatabase *pgxpool.Config
	// pendingDrops run beside the next tests, because DROP DATABASE waits for a checkpoint.
	pendingDrops errgroup.Group
)

// RunTests is the body of TestMain in a package that uses NewServer or NewDatabase.
func RunTests(m *testing.M) {
	if err := runWithTemplateDatabase(m); err != nil {
		log.Fatal(err)
	}
}

func runWithTemplateDatabase(m *testing.M) (err error) {
	ctx := context.Background()
	if templateDatabase, err = localdb.CreateTemporary(ctx); err != nil {
		return err
	}
	pendingDrops.SetLimit(maximumPendingDrops)
	defer func() { err = errors.Join(err, pendingDrops.Wait(), localdb.Drop(ctx, templateDatabase)) }()

	templateDatabase.MaxConns = connectionsPerPool
	templateDatabase.ConnConfig.RuntimeParams["synchronous_commit"] = "off"
	if err := postgres.Migrate(templateDatabase.ConnConfig); err != nil {
		return err
	}
	m.Run()
	return nil
}

// NewDatabase creates a migrated, empty database that is dropped when the test ends.
func NewDatabase(t testing.TB) *pgxpool.Config {
	t.Helper()
	require.NotNil(t, templateDatabase, "TestMain must call apitest.RunTests")
	database, err := localdb.Clone(t.Context(), templateDatabase)
	require.NoError(t, err)
	t.Cleanup(func() {
		pendingDrops.Go(func() error { return localdb.Drop(context.Background(), database) })
	})
	return database
}
