package localdb

import (
	"context"

	"github.com/jackc/pgx/v5"
)

// QueryHook is a pgx.QueryTracer that runs before each statement, BEGIN and COMMIT included.
type QueryHook func(connection *pgx.Conn, query pgx.TraceQueryStartData)

// TraceQueryStart implements pgx.QueryTracer.
func (h QueryHook) TraceQueryStart(ctx context.Context, connection *pgx.Conn, query pgx.TraceQueryStartData) context.Context {
	h(connection, query)
	return ctx
}

// TraceQueryEnd implements pgx.QueryTracer.
func (QueryHook) TraceQueryEnd(context.Context, *pgx.Conn, pgx.TraceQueryEndData) {}
