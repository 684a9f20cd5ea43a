package notification

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"evenrota/internal/postgres"
)

// MarkRosterMessagesRead marks a user's publish messages and reminders as read, which cancels their
// e-mails. It leaves those about the team's other rosters.
func MarkRosterMessagesRead(ctx context.Context, db postgres.Querier, userID, teamID, rosterID uuid.UUID, now time.Time) error {
	_, err := db.Exec(ctx, `
		UPDATE notifications SET read_at = $3, email_due_at = NULL
		WHERE user_id = $1 AND team_id = $2 AND read_at IS NULL AND kind IN ('roster_published', 'acknowledgment_reminder')
			AND (subject_id = $4 OR subject_id IS NULL)`,
		userID, teamID, now, rosterID)
	if err != nil {
		return fmt.Errorf("mark the messages about roster %s as read: %w", rosterID, err)
	}
	return nil
}

// MarkLeaveRequestsRead marks every manager's messages about a member's leave requests as read.
func MarkLeaveRequestsRead(ctx context.Context, db postgres.Querier, membershipID uuid.UUID, now time.Time) error {
	_, err := db.Exec(ctx,
		`UPDATE notifications SET read_at = $2, email_due_at = NULL WHERE subject_membership_id = $1 AND read_at IS NULL`,
		membershipID, now)
	if err != nil {
		return fmt.Errorf("mark the leave requests of membership %s as read: %w", membershipID, err)
	}
	return nil
}
