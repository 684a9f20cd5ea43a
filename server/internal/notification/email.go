package notification

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"evenrota/internal/mail"
	"evenrota/internal/postgres"
)

const (
	emailDelay = 10 * time.Minute
	// The delay before a retry starts at a minute and doubles, so the attempts span about 34 hours.
	maximumEmailAttempts = 12
	// emailAttemptTimeout is below the shortest retry delay, so an attempt ends before its claim expires.
	emailAttemptTimeout = 30 * time.Second
)

// dueEmail is an unread notification that one replica has claimed.
type dueEmail struct {
	NotificationID  uuid.UUID
	Address         string
	TeamName        string
	Title           string
	Body            string
	Uses12HourClock bool
	// IsDeliverable is false if the attempts are used up, or the user has turned these e-mails off or may
	// no longer read the notification.
	IsDeliverable bool
}

// EmailUnread e-mails each notification that has stayed unread for emailDelay. A failed e-mail does not
// stop the others, and a later run retries it. Replicas can run this at the same time.
func (s *Service) EmailUnread(ctx context.Context) error {
	startedAt := s.clock.Now()
	claimEmail := func() (dueEmail, error) { return s.claimDueEmail(ctx, startedAt) }
	return postgres.DrainQueue(claimEmail, func(email dueEmail) error {
		if err := s.sendEmail(ctx, email); err != nil {
			return fmt.Errorf("e-mail notification %s: %w", email.NotificationID, err)
		}
		return nil
	})
}

// claimDueEmail takes one notification by scheduling its retry in advance. No lock or connection is
// held while SMTP runs, and an attempt that fails or is cut short needs no further write.
func (s *Service) claimDueEmail(ctx context.Context, dueBy time.Time) (dueEmail, error) {
	return postgres.QueryOne[dueEmail](ctx, s.pool, `
		WITH due AS (
			SELECT id FROM notifications WHERE email_due_at <= $1
			ORDER BY email_due_at, sequence_number LIMIT 1 FOR UPDATE SKIP LOCKED
		)
		UPDATE notifications n
		SET email_due_at = $2::timestamptz + interval '1 minute' * 2 ^ n.email_attempt_count,
			email_attempt_count = n.email_attempt_count + 1
		FROM due, users u, teams t
		WHERE n.id = due.id AND u.id = n.user_id AND t.id = n.team_id
		RETURNING n.id AS notification_id, u.email AS address, t.name AS team_name, n.title, n.body, u.uses_12_hour_clock,
			u.email_when_unread AND n.email_attempt_count <= $3 AND `+isVisible+` AS is_deliverable`,
		dueBy, s.clock.Now(), maximumEmailAttempts)
}

// sendEmail continues through a shutdown, which could otherwise leave a sent e-mail scheduled for a retry.
func (s *Service) sendEmail(ctx context.Context, email dueEmail) error {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), emailAttemptTimeout)
	defer cancel()

	if email.IsDeliverable {
		reader := s.newReader(email.Uses12HourClock)
		email.Title, email.Body = reader.renderText(email.Title), reader.renderText(email.Body)
		if err := s.mailer.Send(ctx, composeEmail(email)); err != nil {
			return err
		}
	}
	_, err := s.pool.Exec(ctx, `UPDATE notifications SET email_due_at = NULL WHERE id = $1`, email.NotificationID)
	return err
}

func composeEmail(email dueEmail) mail.Message {
	return mail.Message{
		To:         email.Address,
		Subject:    email.TeamName + ": " + email.Title,
		Heading:    email.Title,
		Paragraphs: []string{email.Body, "Open Evenrota to see the latest for " + email.TeamName + "."},
		Footnote:   "You got this e-mail because the message is still unread in the app. You can turn these e-mails off under Account.",
	}
}
