package notification

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"evenrota/internal/postgres"
)

// MarkRosterMessagesRead marks a user's publish messages and reminders in one team as read, which
// cancels their e-mails.
func MarkRosterMessagesRead(ctx context.Context, db postgres.Querier, userID, teamID uuid.UUID, now time.Time) error {
	_, err := db.Exec(ctx, `
		UPDATE notifications SET read_at = $3, email_due_at = NULL
		WHERE user_id = $1 AND team_id = $2 AND read_at IS NULL AND kind IN ('roster_published', 'acknowledgment_reminder')`,
		userID, teamID, now)
	if err != nil {
		return fmt.Errorf("mark roster notifications as read: %w", err)
	}
	return nil
}
