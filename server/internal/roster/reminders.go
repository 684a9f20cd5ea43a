package roster

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"evenrota/internal/apperror"
	"evenrota/internal/model"
	"evenrota/internal/notification"
	"evenrota/internal/postgres"
	"evenrota/internal/team"
)

const reminderInterval = 10 * time.Minute

// pendingMember has not acknowledged a roster's latest version.
type pendingMember struct {
	MembershipID        uuid.UUID
	UserID              uuid.UUID
	AcknowledgedVersion *int
}

// getNextReminderTime returns nil if a reminder can be sent at now.
func (p publicationStatus) getNextReminderTime(now time.Time) *time.Time {
	if p.RemindedAt == nil || now.Sub(*p.RemindedAt) >= reminderInterval {
		return nil
	}
	return new(p.RemindedAt.Add(reminderInterval))
}

// SendReminders messages the staff who have not acknowledged. With nobody pending, it does not start reminderInterval.
func (s *Service) SendReminders(ctx context.Context, userID, publicationID uuid.UUID) (model.ReminderResult, error) {
	var result model.ReminderResult
	outcome, err := s.commitPublicationWrite(ctx, userID, publicationID, team.ManagersOnly, func(tx pgx.Tx, access team.Access, status publicationStatus) error {
		if nextReminderAt := status.getNextReminderTime(access.Now); nextReminderAt != nil {
			return apperror.NewRateLimited(nextReminderAt.Sub(access.Now))
		}
		messages, err := buildReminders(ctx, tx, access, status)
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

// buildReminders returns a message for each pending member. My Shifts drops a roster that has ended, so its
// reminder holds the member's changes and asks for no acknowledgment.
func buildReminders(ctx context.Context, tx pgx.Tx, access team.Access, status publicationStatus) ([]notification.Message, error) {
	members, err := postgres.QueryAll[pendingMember](ctx, tx, `
		SELECT m.id AS membership_id, m.user_id, acknowledged_version
		FROM memberships m, LATERAL (
			SELECT max(p.version) AS acknowledged_version FROM publications p JOIN acknowledgments a ON a.publication_id = p.id
			WHERE p.roster_id = $2 AND a.membership_id = m.id) latest
		WHERE m.team_id = $1 AND `+isRecipient+` AND acknowledged_version IS DISTINCT FROM $3`,
		status.TeamID, status.RosterID, status.Version)
	if err != nil {
		return nil, fmt.Errorf("list the pending staff of roster %s: %w", status.RosterID, err)
	}

	period := notification.FormatDateRange(status.StartDate, status.EndDate)
	versions := versionCache{db: tx, rosterID: status.RosterID, snapshots: map[int]model.Snapshot{}}
	messages := make([]notification.Message, len(members))
	for index, member := range members {
		body := "Check your shifts and tap Acknowledge, so your manager knows."
		if status.EndDate.Before(access.Today()) {
			if body, err = describeEndedRoster(ctx, versions, member, status.Version); err != nil {
				return nil, err
			}
		}
		messages[index] = notification.Message{
			UserID: member.UserID, TeamID: status.TeamID, Kind: model.NotificationKindAcknowledgmentReminder,
			Title: "Have you seen the roster for " + period + "?", Body: body,
			SubjectID: &status.RosterID, SkipEmail: body == unchangedText,
		}
	}
	return messages, nil
}

func describeEndedRoster(ctx context.Context, versions versionCache, member pendingMember, version int) (string, error) {
	snapshots, err := versions.listOwnSnapshots(ctx, member.MembershipID,
		append([]int{version}, listComparedVersions(member.AcknowledgedVersion, version)...))
	if err != nil {
		return "", err
	}
	current, earlierSnapshots := snapshots[0], snapshots[1:]
	if version == 1 {
		return summarizeShifts(compareShifts(model.Snapshot{}, current)), nil
	}
	return describeOwnChanges(compareOwnSnapshots(earlierSnapshots, current), current.TimeZone, allChanges), nil
}

// versionCache reads each snapshot of one roster at most once.
type versionCache struct {
	db        postgres.Querier
	rosterID  uuid.UUID
	snapshots map[int]model.Snapshot
}

// listOwnSnapshots returns the snapshots of versions, each filtered to one member.
func (c versionCache) listOwnSnapshots(ctx context.Context, membershipID uuid.UUID, versions []int) ([]model.Snapshot, error) {
	var ownSnapshots []model.Snapshot
	for _, version := range versions {
		if _, isCached := c.snapshots[version]; !isCached {
			snapshot, err := loadSnapshot(ctx, c.db, c.rosterID, version)
			if err != nil {
				return nil, err
			}
			c.snapshots[version] = snapshot
		}
		ownSnapshots = append(ownSnapshots, FilterByMember(c.snapshots[version], membershipID))
	}
	return ownSnapshots, nil
}
