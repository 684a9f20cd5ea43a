package roster

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"evenrota/internal/apperror"
	"evenrota/internal/model"
	"evenrota/internal/notification"
	"evenrota/internal/postgres"
	"evenrota/internal/team"
	"evenrota/internal/transaction"
)

// isRecipient holds for a membership m whose acknowledgment is counted.
const isRecipient = `m.active AND m.role = 'staff' AND m.user_id IS NOT NULL`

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
	_, err := s.commitPublicationWrite(ctx, userID, publicationID, team.AnyMember, func(tx pgx.Tx, access team.Access, status publicationStatus) (err error) {
		acknowledgment, err = postgres.QueryOne[model.Acknowledgment](ctx, tx, `
			INSERT INTO acknowledgments (team_id, publication_id, membership_id, acknowledged_at) VALUES ($1, $2, $3, $4)
			ON CONFLICT (publication_id, membership_id) DO UPDATE SET acknowledged_at = acknowledgments.acknowledged_at
			RETURNING publication_id, membership_id, acknowledged_at`,
			access.TeamID, publicationID, access.MembershipID, access.Now)
		if err != nil {
			return fmt.Errorf("insert acknowledgment of publication %s: %w", publicationID, err)
		}
		return notification.MarkRosterMessagesRead(ctx, tx, access.UserID, access.TeamID, status.RosterID, access.Now)
	})
	return acknowledgment, err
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
		return model.AcknowledgmentReport{}, fmt.Errorf("list acknowledgments of publication %s: %w", publicationID, err)
	}
	if err := addChangedShiftCounts(ctx, s.pool, status, members); err != nil {
		return model.AcknowledgmentReport{}, err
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

// knownVersion is an earlier version of a roster, with the members who last saw that one.
type knownVersion struct {
	Version       int
	MembershipIDs []uuid.UUID
}

// addChangedShiftCounts sets the ChangedShiftCount of members, for a version after the first.
func addChangedShiftCounts(ctx context.Context, db postgres.Querier, status publicationStatus, members []model.MemberAcknowledgment) error {
	if status.Version == 1 {
		return nil
	}
	knownVersions, err := postgres.QueryAll[knownVersion](ctx, db, `
		WITH acknowledged AS MATERIALIZED (
			SELECT membership_id, max(version) AS version FROM publications p JOIN acknowledgments ON publication_id = p.id
			WHERE roster_id = $2 AND version < $3 GROUP BY membership_id
		)
		SELECT version, array_agg(id) AS membership_ids FROM (
			SELECT m.id, CASE WHEN m.user_id IS NULL THEN $3 - 1 ELSE COALESCE(acknowledged.version, 1) END AS version
			FROM memberships m LEFT JOIN acknowledged ON acknowledged.membership_id = m.id
			WHERE m.team_id = $1 AND m.active AND m.role = 'staff'
		) known GROUP BY version`, status.TeamID, status.RosterID, status.Version)
	if err != nil {
		return fmt.Errorf("list the versions that members last saw: %w", err)
	}
	row, err := getPublicationRow(ctx, db, status.RosterID, status.Version)
	if err != nil {
		return err
	}
	current, err := row.loadSnapshot(ctx, db)
	if err != nil {
		return err
	}
	countsByMembershipID := map[uuid.UUID]int{}
	for _, known := range knownVersions {
		earlier, err := row.loadEarlierSnapshot(ctx, db, known.Version)
		if err != nil {
			return err
		}
		for _, change := range compareShifts(FilterByMember(earlier, known.MembershipIDs...), FilterByMember(current, known.MembershipIDs...)) {
			countsByMembershipID[change.MembershipID]++
		}
	}
	for index, member := range members {
		members[index].ChangedShiftCount = countsByMembershipID[member.MembershipID]
	}
	return nil
}
