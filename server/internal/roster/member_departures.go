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

// The fragments select the assignments a of the membership $1.
const (
	fromMemberAssignments = ` assignments a WHERE a.membership_id = $1`
	// fromRestorableAssignments omits those of a roster that has been published or deleted since they were cleared.
	fromRestorableAssignments = ` cleared_assignments c, jsonb_populate_record(NULL::assignments, c.assignment_row) a, rosters r
		WHERE c.membership_id = $1 AND r.id = a.roster_id AND r.version = c.roster_version`
)

// ClearUnstartedAssignments takes a member's assignments that start after access.Now out of every
// working copy, keeps them for RestoreClearedAssignments, and returns their number.
func ClearUnstartedAssignments(ctx context.Context, tx pgx.Tx, access team.Access, membershipID uuid.UUID) (int, error) {
	firstDate, err := findFirstUnstartedDate(ctx, tx, access, fromMemberAssignments, membershipID)
	if err != nil {
		return 0, err
	}
	rosterIDs, err := postgres.QueryColumn[uuid.UUID](ctx, tx, `
		WITH deleted AS (DELETE FROM assignments WHERE membership_id = $1 AND date >= $2 RETURNING *),
		saved AS (
			INSERT INTO cleared_assignments (membership_id, roster_version, assignment_row)
			SELECT $1, r.version, to_jsonb(deleted) FROM deleted JOIN rosters r ON r.id = deleted.roster_id
		)
		SELECT roster_id FROM deleted ORDER BY roster_id`, membershipID, firstDate)
	if err != nil {
		return 0, fmt.Errorf("clear assignments of membership %s: %w", membershipID, err)
	}
	return len(rosterIDs), recordEdits(ctx, tx, access, slices.Compact(rosterIDs))
}

// RestoreClearedAssignments puts back a returning member's unstarted assignments in each roster that has
// not been published without them, and returns their number. The member still sees those that were published.
func RestoreClearedAssignments(ctx context.Context, tx pgx.Tx, access team.Access, membershipID uuid.UUID) (int, error) {
	firstDate, err := findFirstUnstartedDate(ctx, tx, access, fromRestorableAssignments, membershipID)
	if err != nil {
		return 0, err
	}
	rosterIDs, err := postgres.QueryColumn[uuid.UUID](ctx, tx, `
		WITH deleted AS (DELETE FROM cleared_assignments WHERE membership_id = $1),
		restored AS (INSERT INTO assignments SELECT a.* FROM`+fromRestorableAssignments+` AND a.date >= $2 RETURNING roster_id)
		SELECT roster_id FROM restored ORDER BY roster_id`, membershipID, firstDate)
	if err != nil {
		return 0, fmt.Errorf("restore assignments of membership %s: %w", membershipID, err)
	}
	return len(rosterIDs), recordEdits(ctx, tx, access, slices.Compact(rosterIDs))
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

// findFirstUnstartedDate returns tomorrow if today's assignment in fromAssignments has started, and else today.
func findFirstUnstartedDate(ctx context.Context, tx pgx.Tx, access team.Access, fromAssignments string, membershipID uuid.UUID) (civil.Date, error) {
	today := access.Today()
	type rosterAssignment struct {
		model.Assignment
		RosterID uuid.UUID
	}
	assignment, err := postgres.QueryOne[rosterAssignment](ctx, tx,
		`SELECT a.roster_id, a.date, a.shift_type_id, a.details FROM`+fromAssignments+` AND a.date = $2`, membershipID, today)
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
