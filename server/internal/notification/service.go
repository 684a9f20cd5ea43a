package notification

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"evenrota/internal/clock"
	"evenrota/internal/mail"
	"evenrota/internal/model"
	"evenrota/internal/postgres"
)

const (
	listLimit       = 100
	retentionPeriod = 90 * 24 * time.Hour

	// isVisible is the condition under which a user may read the notification n. A leave request is
	// hidden from someone who has since lost the manager role.
	isVisible = `(n.kind = 'member_removed' OR EXISTS (
		SELECT FROM memberships m
		WHERE m.user_id = n.user_id AND m.team_id = n.team_id AND m.active
			AND (n.kind <> 'leave_requested' OR m.role = 'manager')))`
)

// Service gives users access to their notifications, and runs the jobs on them.
type Service struct {
	pool       *pgxpool.Pool
	clock      clock.Clock
	pushSender PushSender
	mailer     mail.Mailer
	publicURL  string
}

// NewService returns a Service whose e-mails link to publicURL.
func NewService(pool *pgxpool.Pool, clock clock.Clock, pushSender PushSender, mailer mail.Mailer, publicURL string) *Service {
	return &Service{pool: pool, clock: clock, pushSender: pushSender, mailer: mailer, publicURL: publicURL}
}

// RegisterPushToken assigns a device token to the caller's session.
func (s *Service) RegisterPushToken(ctx context.Context, sessionID uuid.UUID, token string) error {
	return s.pushSender.Register(ctx, sessionID, token)
}

// List returns the user's latest notifications from the teams that they are in, newest first.
func (s *Service) List(ctx context.Context, userID uuid.UUID) ([]model.Notification, error) {
	uses12HourClock, err := postgres.QueryValue[bool](ctx, s.pool,
		`SELECT EXISTS (SELECT FROM users WHERE id = $1 AND uses_12_hour_clock)`, userID)
	if err != nil {
		return nil, fmt.Errorf("read the clock format of user %s: %w", userID, err)
	}
	messages, err := postgres.QueryAll[model.Notification](ctx, s.pool, `
		SELECT n.id, n.team_id, t.name AS team_name, n.kind, n.title, n.body,
			n.subject_membership_id AS membership_id, n.created_at, n.read_at
		FROM notifications n JOIN teams t ON t.id = n.team_id
		WHERE n.user_id = $1 AND `+isVisible+`
		ORDER BY n.created_at DESC, n.sequence_number DESC
		LIMIT $2`, userID, listLimit)
	reader := s.newReader(uses12HourClock)
	for index, message := range messages {
		messages[index].Title, messages[index].Body = reader.renderText(message.Title), reader.renderText(message.Body)
	}
	return messages, err
}

// MarkRead keeps the first read time of each notification, and ignores ids that are not the user's.
func (s *Service) MarkRead(ctx context.Context, userID uuid.UUID, notificationIDs []uuid.UUID) error {
	_, err := s.pool.Exec(ctx,
		`UPDATE notifications SET read_at = $3, email_due_at = NULL WHERE user_id = $1 AND id = ANY ($2) AND read_at IS NULL`,
		userID, notificationIDs, s.clock.Now())
	return err
}

// DeleteExpired deletes the notifications that are older than the retention period.
func (s *Service) DeleteExpired(ctx context.Context) error {
	_, err := s.pool.Exec(ctx,
		`DELETE FROM notifications WHERE id IN (SELECT id FROM notifications WHERE created_at < $1 FOR UPDATE SKIP LOCKED)`,
		s.clock.Now().Add(-retentionPeriod))
	return err
}

// DeleteAboutUser deletes the notifications that told managers about the user's leave.
func DeleteAboutUser(ctx context.Context, db postgres.Querier, userID uuid.UUID) error {
	_, err := db.Exec(ctx,
		`DELETE FROM notifications WHERE subject_membership_id IN (SELECT id FROM memberships WHERE user_id = $1)`, userID)
	if err != nil {
		return fmt.Errorf("delete notifications about user %s: %w", userID, err)
	}
	return nil
}

// MoveSubject points the notifications about one membership's leave at the membership that replaces it.
func MoveSubject(ctx context.Context, db postgres.Querier, fromMembershipID, toMembershipID uuid.UUID) error {
	_, err := db.Exec(ctx, `UPDATE notifications SET subject_membership_id = $2 WHERE subject_membership_id = $1`,
		fromMembershipID, toMembershipID)
	if err != nil {
		return fmt.Errorf("move notification subject from membership %s: %w", fromMembershipID, err)
	}
	return nil
}
