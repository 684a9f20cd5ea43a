package availability

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"evenrota/internal/civil"
	"evenrota/internal/model"
	"evenrota/internal/notification"
	"evenrota/internal/postgres"
	"evenrota/internal/team"
)

// selectRecordIDs takes the membership as $1.
const selectRecordIDs = `SELECT id FROM availability_ranges WHERE membership_id = $1
	UNION ALL SELECT id FROM date_availability WHERE membership_id = $1
	UNION ALL SELECT id FROM leave_entries WHERE membership_id = $1`

// ListRecordIDs returns the ids of a member's availability and leave records.
func ListRecordIDs(ctx context.Context, tx pgx.Tx, membershipID uuid.UUID) ([]uuid.UUID, error) {
	return postgres.QueryColumn[uuid.UUID](ctx, tx, selectRecordIDs, membershipID)
}

// MoveRecords gives availability and leave records to another member of the same team.
func MoveRecords(ctx context.Context, tx pgx.Tx, recordIDs []uuid.UUID, toMembershipID uuid.UUID) error {
	for _, tableName := range []string{"availability_ranges", "date_availability", "leave_entries"} {
		_, err := tx.Exec(ctx,
			`UPDATE `+tableName+` SET membership_id = $2 WHERE id = ANY ($1) AND team_id = (SELECT team_id FROM memberships WHERE id = $2)`,
			recordIDs, toMembershipID)
		if err != nil {
			return fmt.Errorf("move %s: %w", tableName, err)
		}
	}
	return checkRangeLimit(ctx, tx, toMembershipID)
}

// DeleteRecords erases a user's availability and leave in every team, and the notifications about that leave.
// Approved leave that has started stays, because past timesheets count it. It must run while the memberships
// still have their user_id.
func DeleteRecords(ctx context.Context, tx pgx.Tx, userID uuid.UUID, now time.Time) error {
	teams, err := postgres.QueryAll[model.Team](ctx, tx,
		`SELECT m.id AS membership_id, t.time_zone FROM memberships m JOIN teams t ON t.id = m.team_id WHERE m.user_id = $1`, userID)
	if err != nil {
		return fmt.Errorf("list teams of user %s: %w", userID, err)
	}
	for _, ownTeam := range teams {
		location, err := civil.LoadLocation(ownTeam.TimeZone)
		if err != nil {
			return fmt.Errorf("load time zone %q: %w", ownTeam.TimeZone, err)
		}
		_, err = tx.Exec(ctx, `
			WITH deleted_ranges AS (DELETE FROM availability_ranges WHERE membership_id = $1),
			deleted_dates AS (DELETE FROM date_availability WHERE membership_id = $1)
			DELETE FROM leave_entries WHERE membership_id = $1 AND (status <> 'approved' OR start_date > $2)`,
			ownTeam.MembershipID, civil.DateOf(now.In(location)))
		if err != nil {
			return fmt.Errorf("delete availability and leave of membership %s: %w", ownTeam.MembershipID, err)
		}
	}
	return notification.DeleteAboutUser(ctx, tx, userID)
}

// trackLinkedAccountRecords follows the creation of records for membershipID. If a linked account entered
// them for itself, an unlink will move them with that account. The ids of deleted records are dropped.
func trackLinkedAccountRecords(ctx context.Context, tx pgx.Tx, access team.Access, membershipID uuid.UUID, recordIDs ...uuid.UUID) error {
	_, err := tx.Exec(ctx, `
		UPDATE membership_links SET account_record_ids = ARRAY(SELECT unnest(account_record_ids) INTERSECT (`+selectRecordIDs+`)) || $3::uuid[]
		WHERE membership_id = $1 AND user_id = $2`, membershipID, access.UserID, recordIDs)
	if err != nil {
		return fmt.Errorf("add records to the link of membership %s: %w", membershipID, err)
	}
	return nil
}
