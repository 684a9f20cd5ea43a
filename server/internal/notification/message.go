// Package notification stores messages to users, pushes and lists them, and e-mails those that stay unread.
package notification

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"evenrota/internal/model"
)

// Message is what the server tells one user. Write the dates and times of Title and Body with FormatDate,
// FormatDateRange and FormatTimeRange.
type Message struct {
	UserID uuid.UUID
	TeamID uuid.UUID
	Kind   model.NotificationKind
	Title  string
	Body   string
	// MembershipID is the member whom a leave request is about.
	MembershipID *uuid.UUID
	// SubjectID is the record, such as a shift request, by which Retract finds the message.
	SubjectID *uuid.UUID
	// SkipEmail is for a message that gives its reader nothing to act on.
	SkipEmail bool
}

// Store inserts messages in the transaction that causes them. transaction.Runner pushes them after the commit.
// It drops a message whose user or team is deleted, for which a foreign key would fail the whole transaction.
func Store(ctx context.Context, tx pgx.Tx, now time.Time, messages []Message) error {
	if len(messages) == 0 {
		return nil
	}
	_, err := tx.Exec(ctx, `
		INSERT INTO notifications (user_id, team_id, kind, title, body, subject_membership_id, subject_id,
			created_at, push_due_at, email_due_at)
		SELECT "UserID", "TeamID", "Kind", "Title", "Body", "MembershipID", "SubjectID",
			$2, $2, CASE WHEN NOT "SkipEmail" THEN $3::timestamptz END
		FROM json_to_recordset($1) AS message ("UserID" uuid, "TeamID" uuid, "Kind" text, "Title" text, "Body" text,
			"MembershipID" uuid, "SubjectID" uuid, "SkipEmail" boolean)
		WHERE EXISTS (SELECT FROM users u, teams t WHERE u.id = "UserID" AND t.id = "TeamID" FOR KEY SHARE)`,
		messages, now, now.Add(emailDelay))
	if err != nil {
		return fmt.Errorf("store %d messages: %w", len(messages), err)
	}
	return nil
}

// Retract deletes the unread messages about subjectIDs, which cancels their pushes and e-mails.
func Retract(ctx context.Context, tx pgx.Tx, subjectIDs ...uuid.UUID) error {
	if _, err := tx.Exec(ctx, `DELETE FROM notifications WHERE subject_id = ANY ($1) AND read_at IS NULL`, subjectIDs); err != nil {
		return fmt.Errorf("retract messages about %v: %w", subjectIDs, err)
	}
	return nil
}
