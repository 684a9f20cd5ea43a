package localdb

import (
	"context"

	"evenrota/internal/postgres"
)

const fromApplicationTables = ` FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'schema_migrations'`

// DeleteAllRows empties every table of a migrated database. TRUNCATE would create and sync a file for
// each table and index.
func DeleteAllRows(ctx context.Context, db postgres.Querier) error {
	// In one statement, foreign keys are checked only at the end, so the order of the tables does not matter.
	deletions, err := postgres.QueryValue[string](ctx, db,
		`SELECT string_agg(format('%I AS (DELETE FROM %I)', 'delete_' || tablename, tablename), ', ')`+fromApplicationTables)
	if err != nil {
		return err
	}
	_, err = db.Exec(ctx, `WITH `+deletions+` SELECT`)
	return err
}

// ListAllRows returns every row of every table as its name and JSON, sorted, from one snapshot of the database.
func ListAllRows(ctx context.Context, db postgres.Querier) ([]string, error) {
	query, err := postgres.QueryValue[string](ctx, db,
		`SELECT string_agg(format('SELECT %1$L || to_jsonb(r)::text FROM %1$I r', tablename), ' UNION ALL ')`+fromApplicationTables)
	if err != nil {
		return nil, err
	}
	return postgres.QueryColumn[string](ctx, db, query+` ORDER BY 1`)
}
