package notification

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"evenrota/internal/apperror"
	"evenrota/internal/postgres"
)

const (
	emailDelay = 10 * time.Minute
	// The delay before a retry starts at a minute and doubles, so the attempts span about 34 hours.
	maximumEmailAttempts = 12
	// emailAttemptTimeout is below the shortest retry delay, so an attempt ends before its claim expires.
	emailAttemptTimeout = 30 * time.Second
)

// digest is a user with the unread messages that one replica has claimed for an e-mail attempt.
type digest struct {
	Address          string
	UnsubscribeToken uuid.UUID
	Uses12HourClock  bool
	// Messages are oldest first.
	Messages []digestMessage
}

type digestMessage struct {
	ID       uuid.UUID
	TeamName string
	Title    string
	Body     string
	// IsDeliverable is false if the attempts are used up, or the user has turned these e-mails off or may
	// no longer read the message.
	IsDeliverable bool
}

// EmailUnread sends one e-mail to each user with a message that has stayed unread for emailDelay. It holds
// all their unread messages that no earlier e-mail held. Teams take turns, one user each. A failed e-mail
// does not stop the others, and a later run retries it. Replicas can run this at the same time.
func (s *Service) EmailUnread(ctx context.Context) error {
	attemptedUserIDs := []uuid.UUID{}
	var failures []error
	for {
		userIDs, err := postgres.QueryColumn[uuid.UUID](ctx, s.pool, `
			SELECT DISTINCT ON (team_id) user_id FROM notifications WHERE email_due_at <= $1 AND user_id <> ALL ($2)
			ORDER BY team_id, email_due_at, sequence_number`, s.clock.Now(), attemptedUserIDs)
		if err != nil || len(userIDs) == 0 {
			return errors.Join(append(failures, err)...)
		}
		for _, userID := range userIDs {
			if err := s.emailUser(ctx, userID); err != nil {
				failures = append(failures, fmt.Errorf("e-mail user %s: %w", userID, err))
			}
		}
		attemptedUserIDs = append(attemptedUserIDs, userIDs...)
	}
}

func (s *Service) emailUser(ctx context.Context, userID uuid.UUID) error {
	claimed, err := s.claimDigest(ctx, userID)
	if err != nil {
		return postgres.MapNoRows(err, nil)
	}
	// A shutdown could otherwise leave a sent e-mail scheduled for a retry.
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), emailAttemptTimeout)
	defer cancel()

	var messageIDs []uuid.UUID
	for _, message := range claimed.Messages {
		messageIDs = append(messageIDs, message.ID)
	}
	claimed.Messages = slices.DeleteFunc(claimed.Messages, func(message digestMessage) bool { return !message.IsDeliverable })
	if len(claimed.Messages) > 0 {
		if err := s.mailer.Send(ctx, s.composeEmail(claimed)); err != nil {
			return err
		}
	}
	_, err = s.pool.Exec(ctx, `UPDATE notifications SET email_due_at = NULL WHERE id = ANY ($1)`, messageIDs)
	return err
}

// claimDigest takes a user's messages by scheduling their retry in advance. No lock or connection is held
// while SMTP runs, and an attempt that fails or is cut short needs no further write. It returns
// pgx.ErrNoRows if the user is deleted, or locked by another replica.
func (s *Service) claimDigest(ctx context.Context, userID uuid.UUID) (digest, error) {
	return postgres.RunTransaction(ctx, s.pool, func(tx pgx.Tx) (digest, error) {
		claimed, err := postgres.QueryOne[digest](ctx, tx, `
			SELECT email AS address, unsubscribe_token, uses_12_hour_clock
			FROM users WHERE id = $1 FOR NO KEY UPDATE SKIP LOCKED`, userID)
		if err != nil {
			return digest{}, err
		}
		claimed.Messages, err = postgres.QueryAll[digestMessage](ctx, tx, `
			WITH unsent AS (
				SELECT id, email_due_at FROM notifications WHERE user_id = $1 AND email_due_at IS NOT NULL FOR UPDATE SKIP LOCKED
			), n AS (
				UPDATE notifications
				SET email_due_at = $2::timestamptz + interval '1 minute' * 2 ^ email_attempt_count,
					email_attempt_count = email_attempt_count + 1
				WHERE id IN (SELECT id FROM unsent) AND EXISTS (SELECT FROM unsent WHERE unsent.email_due_at <= $2)
				RETURNING *
			)
			SELECT n.id, t.name AS team_name, n.title, n.body,
				u.email_when_unread AND n.email_attempt_count <= $3 AND `+isVisible+` AS is_deliverable
			FROM n JOIN users u ON u.id = n.user_id JOIN teams t ON t.id = n.team_id
			ORDER BY n.sequence_number`, userID, s.clock.Now(), maximumEmailAttempts)
		return claimed, err
	})
}

// Unsubscribe turns off the e-mails of the user whose unsubscribe link holds token.
func (s *Service) Unsubscribe(ctx context.Context, token uuid.UUID) error {
	_, err := postgres.QueryValue[uuid.UUID](ctx, s.pool,
		`UPDATE users SET email_when_unread = false WHERE unsubscribe_token = $1 RETURNING id`, token)
	return postgres.MapNoRows(err, apperror.NewNotFound("unsubscribe token"))
}
