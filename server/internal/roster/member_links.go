package roster

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"evenrota/internal/civil"
	"evenrota/internal/model"
	"evenrota/internal/notification"
	"evenrota/internal/postgres"
	"evenrota/internal/team"
)

// ListAssignedDates returns the dates of a member's assignments in all working copies.
func ListAssignedDates(ctx context.Context, db postgres.Querier, membershipID uuid.UUID) ([]civil.Date, error) {
	return postgres.QueryColumn[civil.Date](ctx, db, `SELECT date FROM assignments WHERE membership_id = $1`, membershipID)
}

// CheckLinkCollisions returns link_conflict if both members have a shift on one date, in a working copy
// or in a latest version from yesterday on. Linking would hide one of the two shifts from the joiner.
func CheckLinkCollisions(ctx context.Context, tx pgx.Tx, access team.Access, nameOnlyID uuid.UUID, joiner model.Member) error {
	dates, err := postgres.QueryColumn[civil.Date](ctx, tx,
		`SELECT date FROM assignments WHERE membership_id IN ($1, $2) GROUP BY date HAVING count(*) > 1`, nameOnlyID, joiner.ID)
	if err != nil {
		return fmt.Errorf("list colliding assignments of membership %s: %w", joiner.ID, err)
	}
	yesterday := access.Today().AddDays(-1)
	versions, err := ListPublishedVersions(ctx, tx, access.TeamID, yesterday)
	if err != nil {
		return err
	}
	for _, version := range versions {
		isAssigned := indexAssignedDates(version.Snapshot, nameOnlyID)
		for date := range indexAssignedDates(version.Snapshot, joiner.ID) {
			if isAssigned[date] && !date.Before(yesterday) {
				dates = append(dates, date)
			}
		}
	}
	slices.SortFunc(dates, civil.Date.Compare)
	var cells []model.ConflictingCell
	for _, date := range slices.Compact(dates) {
		cells = append(cells, model.ConflictingCell{MembershipID: joiner.ID, DisplayName: joiner.DisplayName, Date: date})
	}
	return newCellsError(model.ErrorCodeLinkConflict, cells)
}

// DeleteAcknowledgmentsOfUnseenShifts precedes a link. It makes the joiner acknowledge again each
// version that has not ended and in which the name-only member has shifts.
func DeleteAcknowledgmentsOfUnseenShifts(ctx context.Context, tx pgx.Tx, access team.Access, nameOnlyID, joinedID uuid.UUID) error {
	_, err := tx.Exec(ctx, `
		DELETE FROM acknowledgments a USING publications p JOIN rosters r ON r.id = p.roster_id
		WHERE a.membership_id = $2 AND p.id = a.publication_id AND $1 = ANY(p.assigned_membership_ids) AND r.end_date >= $3`,
		nameOnlyID, joinedID, access.Today())
	if err != nil {
		return fmt.Errorf("delete acknowledgments of membership %s: %w", joinedID, err)
	}
	return nil
}

// AccountMove describes an account that a link or an unlink takes from one membership to another.
type AccountMove struct {
	SourceID      uuid.UUID
	DestinationID uuid.UUID
	// JoinedID is the membership that the account got by joining: the source of a link, and the
	// destination of an unlink.
	JoinedID        uuid.UUID
	AssignmentDates []civil.Date
}

// MoveRecords moves an account's acknowledgments and assignments. Call it after writing membership_links,
// so that a published roster still equals its snapshot.
func MoveRecords(ctx context.Context, tx pgx.Tx, access team.Access, move AccountMove) error {
	// Any acknowledgments of the destination were made by an account that has been deleted.
	if _, err := tx.Exec(ctx, `DELETE FROM acknowledgments WHERE membership_id = $1`, move.DestinationID); err != nil {
		return fmt.Errorf("delete acknowledgments of membership %s: %w", move.DestinationID, err)
	}
	_, err := tx.Exec(ctx, `UPDATE acknowledgments SET membership_id = $2 WHERE membership_id = $1`, move.SourceID, move.DestinationID)
	if err != nil {
		return fmt.Errorf("move acknowledgments of membership %s: %w", move.SourceID, err)
	}
	// The link also changes how the snapshots with shifts of JoinedID read, and so their rosters' status.
	rosterIDs, err := postgres.QueryColumn[uuid.UUID](ctx, tx, `
		WITH moved AS (
			UPDATE assignments SET membership_id = $3 WHERE membership_id = $2 AND date = ANY($4) RETURNING roster_id
		)
		SELECT roster_id FROM moved
		UNION SELECT r.id `+fromLatestVersions+` AND $5 = ANY(p.assigned_membership_ids)`,
		access.TeamID, move.SourceID, move.DestinationID, move.AssignmentDates, move.JoinedID)
	if err != nil {
		return fmt.Errorf("move assignments of membership %s: %w", move.SourceID, err)
	}
	return recordEdits(ctx, tx, access, rosterIDs)
}

// BuildLinkMessages tells a newly linked member about their published shifts from today on, if they
// have any. No publish follows a link, so nothing else would.
func BuildLinkMessages(ctx context.Context, db postgres.Querier, access team.Access, member model.Member) ([]notification.Message, error) {
	versions, err := ListPublishedVersions(ctx, db, access.TeamID, access.Today())
	if err != nil {
		return nil, err
	}
	var shifts []model.ShiftChange
	for _, version := range versions {
		shifts = append(shifts, compareShifts(model.Snapshot{}, FilterByMember(version.Snapshot, member.ID))...)
	}
	shifts = slices.DeleteFunc(shifts, func(shift model.ShiftChange) bool { return shift.Date.Before(access.Today()) })
	if len(shifts) == 0 {
		return nil, nil
	}
	return []notification.Message{{
		UserID: *member.UserID, TeamID: access.TeamID, Kind: model.NotificationKindRosterPublished,
		Title: "Your shifts are now in the app", Body: summarizeShifts(shifts),
	}}, nil
}
