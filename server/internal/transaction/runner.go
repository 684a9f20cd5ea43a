// Package transaction runs a write as one database transaction, together with its Idempotency-Key and
// the messages that it causes.
package transaction

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgxpool"

	"evenrota/internal/apperror"
	"evenrota/internal/concurrency"
	"evenrota/internal/idempotency"
	"evenrota/internal/model"
	"evenrota/internal/notification"
)

// Runner runs write transactions.
type Runner struct {
	pool          *pgxpool.Pool
	notifications *notification.Service
	queues        *concurrency.Limiter[uuid.UUID]
	// lockTimeout limits the wait in a queue, and each wait for a row lock, which another replica may hold.
	lockTimeout time.Duration
}

// Outcome describes what followed a commit.
type Outcome struct {
	// PushFailed means that the messages are stored, and that a job will push them.
	PushFailed bool
}

// NewRunner returns a Runner that pushes messages through notifications.
func NewRunner(pool *pgxpool.Pool, notifications *notification.Service, lockTimeout time.Duration) *Runner {
	return &Runner{pool: pool, notifications: notifications, queues: concurrency.NewLimiter[uuid.UUID](1), lockTimeout: lockTimeout}
}

// Run claims the Idempotency-Key of ctx, runs operation and commits, or rolls back on an error. After the
// commit it pushes the messages that operation passed to notification.Store.
//
// queueID is the team whose row operation locks, or else the user, or uuid.Nil for a job. Transactions with
// one queueID run in turn and wait without a connection, so a stalled team cannot fill the pool. A wait
// longer than lockTimeout returns team_busy.
func (r *Runner) Run(ctx context.Context, queueID uuid.UUID, operation func(tx pgx.Tx) error) (Outcome, error) {
	pushes, err := r.commitInTurn(ctx, queueID, operation)
	if isLockFailure(err) {
		return Outcome{}, newBusyError(err)
	}
	if err != nil {
		return Outcome{}, err
	}
	if err := r.notifications.SendPushes(ctx, pushes); err != nil {
		slog.ErrorContext(ctx, "push failed", "error", err)
		return Outcome{PushFailed: true}, nil
	}
	return Outcome{}, nil
}

func (r *Runner) commitInTurn(ctx context.Context, queueID uuid.UUID, operation func(tx pgx.Tx) error) ([]notification.Push, error) {
	release, err := r.queues.Acquire(ctx, queueID, r.lockTimeout)
	if err != nil {
		return nil, err
	}
	defer release()

	var pushes []notification.Push
	options := pgx.TxOptions{BeginQuery: fmt.Sprintf("BEGIN; SET LOCAL lock_timeout = %d", r.lockTimeout.Milliseconds())}
	err = pgx.BeginTxFunc(ctx, r.pool, options, func(tx pgx.Tx) (err error) {
		if err := idempotency.ClaimKey(ctx, tx); err != nil {
			return err
		}
		if err := operation(tx); err != nil {
			return err
		}
		pushes, err = r.notifications.ClaimNewPushes(ctx, tx)
		return err
	})
	return pushes, err
}

func isLockFailure(err error) bool {
	if databaseError, ok := errors.AsType[*pgconn.PgError](err); ok {
		return databaseError.Code == pgerrcode.LockNotAvailable || databaseError.Code == pgerrcode.DeadlockDetected
	}
	return errors.Is(err, concurrency.ErrTimeout)
}

func newBusyError(cause error) error {
	err := apperror.Wrap(cause, model.ErrorCodeTeamBusy, "another write holds the team's lock: nothing was changed")
	err.RetryAfterSeconds = new(1)
	return err
}
