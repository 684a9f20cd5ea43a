package roster

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"evenrota/internal/apperror"
	"evenrota/internal/model"
	"evenrota/internal/notification"
	"evenrota/internal/postgres"
	"evenrota/internal/team"
	"evenrota/internal/transaction"
)

const (
	reminderInterval = 10 * time.Minute
	// isRecipient holds for a membership m whose acknowledgment is counted.
	isRecipient = `m.active AND m.role = 'staff' AND m.user_id IS NOT NULL`
)

// getNextReminderTime returns nil if a reminder can be sent at now.
func (p publicationStatus) getNextReminderTime(now time.Time) *time.Time {
	if p.RemindedAt == nil || now.Sub(*p.RemindedAt) >= reminderInterval {
		return nil
	}
	return new(p.RemindedAt.Add(reminderInterval))
}

// commitPublicationWrite is team.CommitLocked for a publication's team. It refuses an outdated publication.
func (s *Service) commitPublicationWrite(
	ctx context.Context, userID, publicationID uuid.UUID, permission team.Permission,
	operation func(tx pgx.Tx, access team.Access, status publicationStatus) error,
) (transaction.Outcome, error) {
	statusBeforeLock, err := getPublicationStatus(ctx, s.pool, publicationID)
	if err != nil {
		return transaction.Outcome{}, err
	}
	return team.CommitLocked(ctx, s.teams, userID, statusBeforeLock.TeamID, permission, func(tx pgx.Tx, access team.Access) error {
		status, err := getPublicationStatus(ctx, tx, publicationID)
		if err != nil {
			return err
		}
		if status.Version < status.LatestVersion {
			return apperror.New(model.ErrorCodeOutdatedPublication, "version %d is superseded by version %d", status.Version, status.LatestVersion)
		}
		return operation(tx, access, status)
	})
}

// Acknowledge records that the caller has seen a roster's latest version. A repeat keeps the first time.
func (s *Service) Acknowledge(ctx context.Context, userID, publicationID uuid.UUID) (model.Acknowledgment, error) {
	var acknowledgment model.Acknowledgment
	_, err := s.commitPublicationWrite(ctx, userID, publicationID, team.AnyMember, func(tx pgx.Tx, access team.Access, _ publicationStatus) (err error) {
		acknowledgment, err = postgres.QueryOne[model.Acknowledgment](ctx, tx, `
			INSERT INTO acknowledgments (team_id, publication_id, membership_id, acknowledged_at) VALUES ($1, $2, $3, $4)
			ON CONFLICT (publication_id, membership_id) DO UPDATE SET acknowledged_at = acknowledgments.acknowledged_at
			RETURNING publication_id, membership_id, acknowledged_at`,
			access.TeamID, publicationID, access.MembershipID, access.Now)
		if err != nil {
			return fmt.Errorf("insert acknowledgment: %w", err)
		}
		return markAcknowledgedMessagesRead(ctx, tx, access)
	})
	return acknowledgment, err
}

// markAcknowledgedMessagesRead marks the caller's messages about rosters as read once they have
// acknowledged every current version.
func markAcknowledgedMessagesRead(ctx context.Context, tx pgx.Tx, access team.Access) error {
	rows, _, err := queryCurrentVersions(ctx, tx, access, selectCurrentMetadata)
	if err != nil || slices.ContainsFunc(rows, func(row publicationRow) bool { return row.AcknowledgedAt == nil }) {
		return err
	}
	return notification.MarkRosterMessagesRead(ctx, tx, access.UserID, access.TeamID, access.Now)
}

// GetAcknowledgmentReport lists the active staff by name, each with the time of their acknowledgment.
func (s *Service) GetAcknowledgmentReport(ctx context.Context, userID, publicationID uuid.UUID) (model.AcknowledgmentReport, error) {
	status, access, err := s.authorizePublication(ctx, userID, publicationID, team.ManagersOnly)
	if err != nil {
		return model.AcknowledgmentReport{}, err
	}
	members, err := postgres.QueryAll[model.MemberAcknowledgment](ctx, s.pool, `
		SELECT m.id AS membership_id, m.display_name, m.user_id IS NOT NULL AS has_account,
			(SELECT acknowledged_at FROM acknowledgments
				WHERE publication_id = $2 AND membership_id = m.id AND `+isRecipient+`)
		FROM memberships m WHERE m.team_id = $1 AND m.active AND m.role = 'staff'
		ORDER BY lower(m.display_name), m.id`, status.TeamID, publicationID)
	if err != nil {
		return model.AcknowledgmentReport{}, fmt.Errorf("list acknowledgments: %w", err)
	}
	report := model.AcknowledgmentReport{
		PublicationID: publicationID, RosterID: status.RosterID, Version: status.Version, PublishedAt: status.PublishedAt,
		StartDate: status.StartDate, EndDate: status.EndDate,
		NextReminderAt: status.getNextReminderTime(access.Now), Members: members,
	}
	for _, member := range members {
		if member.HasAccount {
			report.RecipientCount++
		}
		if member.AcknowledgedAt != nil {
			report.AcknowledgedCount++
		}
	}
	return report, nil
}

// SendReminders messages the staff who have not acknowledged. With nobody pending, it does not start reminderInterval.
func (s *Service) SendReminders(ctx context.Context, userID, publicationID uuid.UUID) (model.ReminderResult, error) {
	var result model.ReminderResult
	outcome, err := s.commitPublicationWrite(ctx, userID, publicationID, team.ManagersOnly, func(tx pgx.Tx, access team.Access, status publicationStatus) error {
		if nextReminderAt := status.getNextReminderTime(access.Now); nextReminderAt != nil {
			return apperror.NewRateLimited(nextReminderAt.Sub(access.Now))
		}
		messages, err := buildReminders(ctx, tx, publicationID, status)
		if err != nil || len(messages) == 0 {
			return err
		}
		if _, err := tx.Exec(ctx, `UPDATE publications SET reminded_at = $2 WHERE id = $1`, publicationID, access.Now); err != nil {
			return fmt.Errorf("record the reminder for publication %s: %w", publicationID, err)
		}
		result = model.ReminderResult{RecipientCount: len(messages), NextReminderAt: new(access.Now.UTC().Add(reminderInterval))}
		return notification.Store(ctx, tx, access.Now, messages)
	})
	result.PushFailed = outcome.PushFailed
	return result, err
}

func buildReminders(ctx context.Context, tx pgx.Tx, publicationID uuid.UUID, status publicationStatus) ([]notification.Message, error) {
	pendingUserIDs, err := postgres.QueryColumn[uuid.UUID](ctx, tx, `
		SELECT m.user_id FROM memberships m
		WHERE m.team_id = $1 AND `+isRecipient+`
			AND m.id NOT IN (SELECT membership_id FROM acknowledgments WHERE publication_id = $2)`,
		status.TeamID, publicationID)
	if err != nil {
		return nil, fmt.Errorf("list pending staff: %w", err)
	}
	period := notification.FormatDateRange(status.StartDate, status.EndDate)
	messages := make([]notification.Message, len(pendingUserIDs))
	for index, userID := range pendingUserIDs {
		messages[index] = notification.Message{
			UserID: userID, TeamID: status.TeamID, Kind: model.NotificationKindAcknowledgmentReminder,
			Title: "Have you seen the roster for " + period + "?",
			Body:  "Check your shifts and tap Acknowledge, so your manager knows.",
		}
	}
	return messages, nil
}
