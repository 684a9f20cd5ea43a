package billing

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"

	"evenrota/internal/postgres"
)

// SignedTransaction is the state of one App Store payment when Apple signed it. A later copy may differ.
type SignedTransaction struct {
	ID        string
	SignedAt  time.Time
	IsRevoked bool
}

// recordTransaction stores the state of transaction, which may be nil, unless a later state is known.
func recordTransaction(ctx context.Context, db postgres.Querier, transaction *SignedTransaction) error {
	if transaction == nil {
		return nil
	}
	_, err := db.Exec(ctx, `
		INSERT INTO app_store_transactions AS stored (id, signed_at, revoked) VALUES ($1, $2, $3)
		ON CONFLICT (id) DO UPDATE SET signed_at = excluded.signed_at, revoked = excluded.revoked
		WHERE excluded.signed_at > stored.signed_at`, transaction.ID, transaction.SignedAt, transaction.IsRevoked)
	if err != nil {
		return fmt.Errorf("record App Store transaction %s: %w", transaction.ID, err)
	}
	return nil
}

// isTransactionRevoked reads the latest known state of a recorded transaction, which may be nil, and
// keeps it from changing until tx ends.
func isTransactionRevoked(ctx context.Context, tx pgx.Tx, transaction *SignedTransaction) (bool, error) {
	if transaction == nil {
		return false, nil
	}
	isRevoked, err := postgres.QueryValue[bool](ctx, tx, `SELECT revoked FROM app_store_transactions WHERE id = $1 FOR SHARE`, transaction.ID)
	if err != nil {
		return false, fmt.Errorf("read App Store transaction %s: %w", transaction.ID, err)
	}
	return isRevoked, nil
}
