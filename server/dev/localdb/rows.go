package localdb

import (
	"context"

	"evenrota/internal/postgres"
)

const fromApplicationTables = ` FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'schema_migrations'`

// DeleteAllRows empties every table of a migrated database. TRUNCATE would create and sync a file for
// each table and index.
func DeleteAllRows(ctx context.Context, db postgres.Querier) error {
	// Users are deleted last, because a constraint refuses a manager without an account.
	statements, err := postgres.QueryValue[string](ctx, db,
		`SELECT string_agg(format('DELETE FROM %I', tablename), ';' ORDER BY tablename = 'users')`+fromApplicationTables)
	if err != nil {
		return err
	}
	_, err = db.Exec(ctx, statements)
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
