package migrations_test

import (
	"testing"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evenrota/dev/apitest"
	"evenrota/dev/localdb"
	"evenrota/internal/postgres"
)

// listSchemaObjects returns the definitions of all columns, constraints and indexes.
func listSchemaObjects(t *testing.T, pool *pgxpool.Pool) []string {
	t.Helper()
	definitions, err := postgres.QueryColumn[string](t.Context(), pool, `
		SELECT concat_ws(' ', table_name, column_name, udt_name, is_nullable, column_default, generation_expression)
		FROM information_schema.columns WHERE table_schema = 'public'
		UNION SELECT pg_get_constraintdef(oid) FROM pg_constraint WHERE connamespace = 'public'::regnamespace
		UNION SELECT indexdef FROM pg_indexes WHERE schemaname = 'public'`)
	require.NoError(t, err)
	return definitions
}

func listAllRows(t *testing.T, pool *pgxpool.Pool) []string {
	t.Helper()
	rows, err := localdb.ListAllRows(t.Context(), pool)
	require.NoError(t, err)
	return rows
}

func TestDownMigrationsRestoreTheReleasesSchemaAndData(t *testing.T) {
	t.Parallel()
	pool := apitest.NewReleaseDatabase(t)
	// The upgrade returns approved requests to accepted, which no down migration can tell apart.
	_, err := pool.Exec(t.Context(), `DELETE FROM shift_requests WHERE status = 'approved'`)
	require.NoError(t, err)
	expectedSchema, expectedRows := listSchemaObjects(t, pool), listAllRows(t, pool)
	require.NoError(t, postgres.Migrate(pool.Config().ConnConfig))

	apitest.MigrateToRelease(t, pool)

	assert.ElementsMatch(t, expectedSchema, listSchemaObjects(t, pool))
	assert.ElementsMatch(t, expectedRows, listAllRows(t, pool))
}
