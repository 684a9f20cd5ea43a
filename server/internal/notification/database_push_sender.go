package notification

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"evenrota/internal/clock"
)

// DatabasePushSender is the production PushSender. It stores each message for the app to fetch.
type DatabasePushSender struct {
	pool  *pgxpool.Pool
	clock clock.Clock
}

// NewDatabasePushSender returns a PushSender that writes to pool.
func NewDatabasePushSender(pool *pgxpool.Pool, clock clock.Clock) *DatabasePushSender {
	return &DatabasePushSender{pool: pool, clock: clock}
}

// Register implements PushSender. The token replaces the session's previous one.
func (s *DatabasePushSender) Register(ctx context.Context, sessionID uuid.UUID, token string) error {
	_, err := s.pool.Exec(ctx, `
		WITH replaced AS (DELETE FROM push_tokens WHERE session_id = $1 AND token <> $2)
		INSERT INTO push_tokens (token, session_id)
		SELECT $2, id FROM sessions WHERE id = $1 FOR KEY SHARE
		ON CONFLICT (token) DO UPDATE SET session_id = excluded.session_id`, sessionID, token)
	if err != nil {
		return fmt.Errorf("store push token: %w", err)
	}
	return nil
}

// Send implements PushSender with one statement. It drops a message whose user is not in its team.
// The row locks also drop one whose user or team is being deleted, for which a foreign key would fail the whole batch.
func (s *DatabasePushSender) Send(ctx context.Context, messages []Message) error {
	now := s.clock.Now()
	_, err := s.pool.Exec(ctx, `
		INSERT INTO notifications (user_id, team_id, kind, title, body, subject_membership_id, created_at, email_due_at)
		SELECT "UserID", "TeamID", "Kind", "Title", "Body", "MembershipID", $2, $3
		FROM json_to_recordset($1)
			AS message ("UserID" uuid, "TeamID" uuid, "Kind" text, "Title" text, "Body" text, "MembershipID" uuid)
		WHERE EXISTS (
			SELECT FROM memberships m JOIN users u ON u.id = m.user_id JOIN teams t ON t.id = m.team_id
			WHERE m.team_id = "TeamID" AND m.user_id = "UserID" AND m.active FOR KEY SHARE OF u, t)`,
		messages, now, now.Add(emailDelay))
	if err != nil {
		return fmt.Errorf("store %d notifications: %w", len(messages), err)
	}
	return nil
}
