package notification

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"
)

// DatabasePushSender is the production PushSender. It uses no push vendor: the app fetches the stored
// messages, in the background too, and shows them as local notifications.
type DatabasePushSender struct {
	pool *pgxpool.Pool
}

// NewDatabasePushSender returns a PushSender that writes to pool.
func NewDatabasePushSender(pool *pgxpool.Pool) *DatabasePushSender {
	return &DatabasePushSender{pool: pool}
}

// Register implements PushSender. The token replaces the session's previous one.
func (s *DatabasePushSender) Register(ctx context.Context, sessionID uuid.UUID, token string) error {
	_, err := s.pool.Exec(ctx, `
		WITH replaced AS (DELETE FROM push_tokens WHERE session_id = $1 AND token <> $2)
		INSERT INTO push_tokens (token, session_id)
		SELECT $2, id FROM sessions WHERE id = $1 FOR KEY SHARE
		ON CONFLICT (token) DO UPDATE SET session_id = excluded.session_id`, sessionID, token)
	if err != nil {
		return fmt.Errorf("store push token of session %s: %w", sessionID, err)
	}
	return nil
}

// Send implements PushSender. The messages are already stored, so there is nothing to transmit.
func (*DatabasePushSender) Send(context.Context, []Message) error {
	return nil
}
