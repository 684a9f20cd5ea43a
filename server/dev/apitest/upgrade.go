package apitest

import (
	"context"
	"encoding/json"
	"testing"
	"time"

	"github.com/golang-migrate/migrate/v4"
	migratepgx "github.com/golang-migrate/migrate/v4/database/pgx/v5"
	"github.com/golang-migrate/migrate/v4/source/iofs"
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/stretchr/testify/require"

	"evenrota/dev/localdb"
	"evenrota/internal/app"
	"evenrota/internal/postgres"
	"evenrota/migrations"
	"evenrota/testdata/release1"
)

// UpgradedServer is the current server on the database that release 1.0.0 wrote. The fields after
// Server come from testdata/release1/manifest.json, whose names the README beside it describes.
type UpgradedServer struct {
	*Server `json:"-"`

	CapturedAt       time.Time
	InviteCode       string
	CalendarFeedPath string
	SessionTokens    map[string]string

	Teams, Members, ShiftTypes, Rosters, Publications, ShiftRequests, Leave map[string]uuid.UUID
}

// NewUpgradedServer loads the release's data into the release's schema, applies the later migrations,
// and starts a server whose clock reads the time of the capture.
func NewUpgradedServer(t testing.TB) *UpgradedServer {
	t.Helper()
	pool := NewReleaseDatabase(t)
	require.NoError(t, postgres.Migrate(pool.Config().ConnConfig))

	server := &UpgradedServer{Server: startServer(t, pool, func(dependencies *app.Dependencies) {
		dependencies.JWTSecret = []byte(release1.JWTSecret)
	})}
	require.NoError(t, json.Unmarshal(release1.Manifest, server))
	server.Clock.Set(server.CapturedAt)
	return server
}

// WithTest returns a copy of the server that reports failures to the subtest t.
func (s *UpgradedServer) WithTest(t testing.TB) *UpgradedServer {
	server := *s
	server.Server = new(*s.Server)
	server.t = t
	return &server
}

// ResumeSession returns a client with the session that the release issued to the user with firstName.
func (s *UpgradedServer) ResumeSession(firstName string) *Client {
	s.t.Helper()
	require.Contains(s.t, s.SessionTokens, firstName)
	return s.NewClient().WithHeader("Authorization", "Bearer "+s.SessionTokens[firstName])
}

// WardPath returns /teams/{teamId} for Ward 3, followed by segments as in JoinPath.
func (s *UpgradedServer) WardPath(segments ...any) string {
	return JoinPath("teams", s.Teams["Ward"]) + JoinPath(segments...)
}

// NewReleaseDatabase returns a temporary database with the schema and data of release 1.0.0.
func NewReleaseDatabase(t testing.TB) *pgxpool.Pool {
	t.Helper()
	database, err := localdb.CreateTemporary(t.Context())
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, localdb.Drop(context.Background(), database)) })
	database.MaxConns = connectionsPerPool
	pool := openPool(t, database)
	MigrateToRelease(t, pool)
	_, err = pool.Exec(t.Context(), release1.DatabaseDump)
	require.NoError(t, err)
	// The dump changes the settings of its connection.
	pool.Reset()
	return pool
}

// MigrateToRelease migrates up or down to the schema of release 1.0.0.
func MigrateToRelease(t testing.TB, pool *pgxpool.Pool) {
	t.Helper()
	driver, err := migratepgx.WithInstance(stdlib.OpenDB(*pool.Config().ConnConfig), &migratepgx.Config{})
	require.NoError(t, err)
	defer driver.Close()
	source, err := iofs.New(migrations.Files, ".")
	require.NoError(t, err)
	migrator, err := migrate.NewWithInstance("iofs", source, "pgx5", driver)
	require.NoError(t, err)
	require.NoError(t, migrator.Migrate(release1.SchemaVersion))
}
