package postgres

import (
	"context"
	"errors"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

// Querier runs statements. Both a pool and a transaction implement it.
type Querier interface {
	Exec(ctx context.Context, sql string, arguments ...any) (pgconn.CommandTag, error)
	Query(ctx context.Context, sql string, arguments ...any) (pgx.Rows, error)
	QueryRow(ctx context.Context, sql string, arguments ...any) pgx.Row
}

// QueryAll scans each row into a struct, matching the column team_id to the field TeamID.
// A field without a column keeps its zero value. The result is never nil, so it encodes as a JSON array.
func QueryAll[Row any](ctx context.Context, db Querier, sql string, arguments ...any) ([]Row, error) {
	rows, err := db.Query(ctx, sql, arguments...)
	if err != nil {
		return nil, err
	}
	return pgx.CollectRows(rows, pgx.RowToStructByNameLax[Row])
}

// QueryOne scans the first row as QueryAll does. It returns pgx.ErrNoRows if there is none.
func QueryOne[Row any](ctx context.Context, db Querier, sql string, arguments ...any) (Row, error) {
	rows, err := db.Query(ctx, sql, arguments...)
	if err != nil {
		return *new(Row), err
	}
	return pgx.CollectOneRow(rows, pgx.RowToStructByNameLax[Row])
}

// QueryColumn returns the only column of each row. The result is never nil.
func QueryColumn[Value any](ctx context.Context, db Querier, sql string, arguments ...any) ([]Value, error) {
	rows, err := db.Query(ctx, sql, arguments...)
	if err != nil {
		return nil, err
	}
	return pgx.CollectRows(rows, pgx.RowTo[Value])
}

// QueryValue returns the only column of the first row. It returns pgx.ErrNoRows if there is none.
func QueryValue[Value any](ctx context.Context, db Querier, sql string, arguments ...any) (Value, error) {
	var value Value
	err := db.QueryRow(ctx, sql, arguments...).Scan(&value)
	return value, err
}

// MapNoRows returns replacement if err is pgx.ErrNoRows, and err otherwise.
func MapNoRows(err, replacement error) error {
	if errors.Is(err, pgx.ErrNoRows) {
		return replacement
	}
	return err
}

// MapConstraint returns the error listed for the constraint that err violates, and err if there is none.
func MapConstraint(err error, errorsByConstraintName map[string]error) error {
	if databaseError, ok := errors.AsType[*pgconn.PgError](err); ok {
		if replacement, ok := errorsByConstraintName[databaseError.ConstraintName]; ok {
			return replacement
		}
	}
	return err
}
