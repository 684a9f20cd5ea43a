package postgres

import (
	"context"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
)

// RunTransaction is pgx.BeginFunc for an operation with a result: it commits if operation returns no
// error, and rolls back otherwise.
func RunTransaction[Result any](ctx context.Context, pool *pgxpool.Pool, operation func(pgx.Tx) (Result, error)) (Result, error) {
	var result Result
	err := pgx.BeginFunc(ctx, pool, func(tx pgx.Tx) (err error) {
		result, err = operation(tx)
		return err
	})
	return result, err
}
