package notification

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"evenrota/internal/postgres"
)

const (
	// pushTimeout keeps a response within the app's 10 s timeout when a PushSender hangs.
	pushTimeout = 3 * time.Second
	// The delay before a retry starts at a minute and doubles, so the attempts span about 2 hours.
	maximumPushAttempts = 8
)

// PushSender delivers stored messages to users' devices.
type PushSender interface {
	// Register assigns a device token to a session, and removes it from the session that held it.
	Register(ctx context.Context, sessionID uuid.UUID, token string) error
	// Send delivers a batch, in which each user can have a different text.
	Send(ctx context.Context, messages []Message) error
}

// Push is a stored message that one replica has claimed for a push attempt.
type Push struct {
	Message
	ID              uuid.UUID
	Uses12HourClock bool
	// IsDeliverable is false if the attempts are used up, or the user has read the message or may no longer read it.
	IsDeliverable bool
}

// ClaimNewPushes claims the first push attempt of the messages that tx has stored.
func (s *Service) ClaimNewPushes(ctx context.Context, tx pgx.Tx) ([]Push, error) {
	return s.claimPushes(ctx, tx, `push_attempt_count = 0 AND push_due_at IS NOT NULL`)
}

// SendPushes passes claimed messages to the PushSender. It continues if ctx is cancelled.
func (s *Service) SendPushes(ctx context.Context, pushes []Push) error {
	if len(pushes) == 0 {
		return nil
	}
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), pushTimeout)
	defer cancel()

	var ids []uuid.UUID
	var messages []Message
	for _, push := range pushes {
		ids = append(ids, push.ID)
		if push.IsDeliverable {
			reader := s.newReader(push.Uses12HourClock)
			push.Title, push.Body = reader.renderText(push.Title), reader.renderText(push.Body)
			messages = append(messages, push.Message)
		}
	}
	if len(messages) > 0 {
		if err := s.pushSender.Send(ctx, messages); err != nil {
			return fmt.Errorf("push %d messages: %w", len(messages), err)
		}
	}
	_, err := s.pool.Exec(ctx, `UPDATE notifications SET push_due_at = NULL WHERE id = ANY ($1)`, ids)
	return err
}

// RetryPushes repeats the pushes that failed or were cut short, in one batch for each team. A failed batch
// does not stop the others. Replicas can run this at the same time.
func (s *Service) RetryPushes(ctx context.Context) error {
	teamIDs, err := postgres.QueryColumn[uuid.UUID](ctx, s.pool,
		`SELECT DISTINCT team_id FROM notifications WHERE push_due_at <= $1`, s.clock.Now())
	failures := []error{err}
	for _, teamID := range teamIDs {
		pushes, err := s.claimPushes(ctx, s.pool, `push_due_at <= $1 AND team_id = $3`, teamID)
		failures = append(failures, err, s.SendPushes(ctx, pushes))
	}
	return errors.Join(failures...)
}

// claimPushes takes the messages that match condition by scheduling their retry in advance, so an attempt
// that fails needs no further write. In condition, $1 is the current time and arguments start at $3.
func (s *Service) claimPushes(ctx context.Context, db postgres.Querier, condition string, arguments ...any) ([]Push, error) {
	pushes, err := postgres.QueryAll[Push](ctx, db, `
		WITH n AS (
			UPDATE notifications
			SET push_due_at = $1::timestamptz + interval '1 minute' * 2 ^ push_attempt_count,
				push_attempt_count = push_attempt_count + 1
			WHERE id IN (SELECT id FROM notifications WHERE `+condition+` FOR UPDATE SKIP LOCKED)
			RETURNING *
		)
		SELECT n.id, n.user_id, n.team_id, n.kind, n.title, n.body, n.subject_membership_id AS membership_id,
			u.uses_12_hour_clock, n.push_attempt_count <= $2 AND n.read_at IS NULL AND `+isVisible+` AS is_deliverable
		FROM n JOIN users u ON u.id = n.user_id
		ORDER BY n.sequence_number`,
		append([]any{s.clock.Now(), maximumPushAttempts}, arguments...)...)
	if err != nil {
		return nil, fmt.Errorf("claim pushes: %w", err)
	}
	return pushes, nil
}
