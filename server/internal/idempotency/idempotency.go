// Package idempotency makes a write take effect once, however often a client repeats its request.
package idempotency

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"evenrota/internal/apperror"
	"evenrota/internal/model"
	"evenrota/internal/postgres"
)

// Key is a request's Idempotency-Key header, which is unique within its session.
type Key struct {
	SessionID uuid.UUID
	Value     string
}

type contextKey struct{}

// WithKey returns a copy of ctx that carries key to ClaimKey.
func WithKey(ctx context.Context, key Key) context.Context {
	return context.WithValue(ctx, contextKey{}, key)
}

// ClaimKey records the key of ctx, if it has one, so that the key commits or rolls back with tx. It returns
// already_applied if another transaction has committed the key. A key is kept until its session ends.
func ClaimKey(ctx context.Context, tx pgx.Tx) error {
	key, hasKey := ctx.Value(contextKey{}).(Key)
	if !hasKey {
		return nil
	}
	_, err := tx.Exec(ctx, `INSERT INTO idempotency_keys (session_id, key) VALUES ($1, $2)`, key.SessionID, key.Value)
	if err != nil {
		return postgres.MapConstraint(fmt.Errorf("record Idempotency-Key %s: %w", key.Value, err), map[string]error{
			"idempotency_keys_pkey": apperror.New(model.ErrorCodeAlreadyApplied,
				"a request with Idempotency-Key %s has already succeeded", key.Value),
			"idempotency_keys_session_id_fkey": apperror.New(model.ErrorCodeUnauthenticated, "the session has ended"),
		})
	}
	return nil
}
