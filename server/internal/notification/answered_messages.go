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

// MarkLeaveRequestsRead marks every manager's messages about a member's leave requests as read.
func MarkLeaveRequestsRead(ctx context.Context, db postgres.Querier, membershipID uuid.UUID, now time.Time) error {
	_, err := db.Exec(ctx,
		`UPDATE notifications SET read_at = $2, email_due_at = NULL WHERE subject_membership_id = $1 AND read_at IS NULL`,
		membershipID, now)
	if err != nil {
		return fmt.Errorf("mark leave request notifications as read: %w", err)
	}
	return nil
}
