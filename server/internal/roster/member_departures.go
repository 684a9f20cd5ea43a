package roster

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"evenrota/internal/civil"
	"evenrota/internal/model"
	"evenrota/internal/postgres"
	"evenrota/internal/team"
)

const clearedAssignmentColumns = `membership_id, date, roster_id, shift_type_id, details`

// ClearUnstartedAssignments takes a member's assignments that start after access.Now out of every
// working copy, keeps them for RestoreClearedAssignments, and returns their number.
func ClearUnstartedAssignments(ctx context.Context, tx pgx.Tx, access team.Access, membershipID uuid.UUID) (int, error) {
	firstDate, err := findFirstUnstartedDate(ctx, tx, access, "assignments", membershipID)
	if err != nil {
		return 0, err
	}
	rosterIDs, err := postgres.QueryColumn[uuid.UUID](ctx, tx, `
		WITH deleted AS (DELETE FROM assignments WHERE membership_id = $1 AND date >= $2 RETURNING `+clearedAssignmentColumns+`),
		saved AS (INSERT INTO cleared_assignments (`+clearedAssignmentColumns+`) SELECT * FROM deleted)
		SELECT roster_id FROM deleted ORDER BY roster_id`, membershipID, firstDate)
	if err != nil {
		return 0, fmt.Errorf("clear assignments of membership %s: %w", membershipID, err)
	}
	return len(rosterIDs), recordEdits(ctx, tx, access, slices.Compact(rosterIDs))
}

// RestoreClearedAssignments puts back a returning member's unstarted assignments in each roster that has
// not been published without them, and returns their number. The member still sees those that were published.
func RestoreClearedAssignments(ctx context.Context, tx pgx.Tx, access team.Access, membershipID uuid.UUID) (int, error) {
	firstDate, err := findFirstUnstartedDate(ctx, tx, access, "cleared_assignments", membershipID)
	if err != nil {
		return 0, err
	}
	rosterIDs, err := postgres.QueryColumn[uuid.UUID](ctx, tx, `
		WITH deleted AS (DELETE FROM cleared_assignments WHERE membership_id = $1 RETURNING `+clearedAssignmentColumns+`),
		restored AS (
			INSERT INTO assignments (team_id, `+clearedAssignmentColumns+`) SELECT $3, * FROM deleted WHERE date >= $2 RETURNING roster_id
		)
		SELECT roster_id FROM restored ORDER BY roster_id`, membershipID, firstDate, access.TeamID)
	if err != nil {
		return 0, fmt.Errorf("restore assignments of membership %s: %w", membershipID, err)
	}
	return len(rosterIDs), recordEdits(ctx, tx, access, slices.Compact(rosterIDs))
}

// deleteClearedAssignments belongs to the publish of a working copy, which takes them from their members too.
func deleteClearedAssignments(ctx context.Context, tx pgx.Tx, rosterID uuid.UUID) error {
	if _, err := tx.Exec(ctx, `DELETE FROM cleared_assignments WHERE roster_id = $1`, rosterID); err != nil {
		return fmt.Errorf("delete cleared assignments of roster %s: %w", rosterID, err)
	}
	return nil
}

// DeleteMemberAssignments deletes all of a member's assignments from every working copy.
func DeleteMemberAssignments(ctx context.Context, tx pgx.Tx, access team.Access, membershipID uuid.UUID) error {
	rosterIDs, err := postgres.QueryColumn[uuid.UUID](ctx, tx, `
		WITH deleted AS (DELETE FROM assignments WHERE membership_id = $1 RETURNING roster_id)
		SELECT DISTINCT roster_id FROM deleted`, membershipID)
	if err != nil {
		return fmt.Errorf("delete assignments of membership %s: %w", membershipID, err)
	}
	return recordEdits(ctx, tx, access, rosterIDs)
}

// findFirstUnstartedDate returns tomorrow if the member's assignment for today in tableName has started, and else today.
func findFirstUnstartedDate(ctx context.Context, tx pgx.Tx, access team.Access, tableName string, membershipID uuid.UUID) (civil.Date, error) {
	today := access.Today()
	type rosterAssignment struct {
		model.Assignment
		RosterID uuid.UUID
	}
	assignment, err := postgres.QueryOne[rosterAssignment](ctx, tx,
		`SELECT roster_id, date, shift_type_id, details FROM `+tableName+` WHERE membership_id = $1 AND date = $2`, membershipID, today)
	if err != nil {
		return today, postgres.MapNoRows(err, nil)
	}
	roster, err := getRosterRow(ctx, tx, assignment.RosterID)
	if err != nil {
		return today, err
	}
	setup, err := loadRosterSetup(ctx, tx, access, roster)
	if err != nil {
		return today, err
	}
	startsAt, err := NewShiftResolver(setup).Resolve(assignment.Assignment).GetStartInstant()
	if err != nil || startsAt.After(access.Now) {
		return today, err
	}
	return today.AddDays(1), nil
}
