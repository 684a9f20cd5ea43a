package roster

import (
	"context"
	"fmt"
	"maps"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"

	"evenrota/internal/apperror"
	"evenrota/internal/civil"
	"evenrota/internal/model"
	"evenrota/internal/postgres"
	"evenrota/internal/team"
)

// UpdateAssignments applies a compare-and-set batch to the working copy: every change, or none.
func (s *Service) UpdateAssignments(ctx context.Context, userID, rosterID uuid.UUID, changes []model.AssignmentChange) (model.EditResult, error) {
	return runRosterWrite(ctx, s, userID, rosterID, func(tx pgx.Tx, access team.Access) (model.EditResult, error) {
		return ApplyChanges(ctx, tx, access, rosterID, changes)
	})
}

// ApplyChanges applies a compare-and-set batch inside tx. A batch whose cells already hold their new
// values is not an edit, so a retry is safe.
func ApplyChanges(ctx context.Context, tx pgx.Tx, access team.Access, rosterID uuid.UUID, changes []model.AssignmentChange) (model.EditResult, error) {
	roster, err := getRosterRow(ctx, tx, rosterID)
	if err != nil {
		return model.EditResult{}, err
	}
	grid, err := loadGrid(ctx, tx, roster, changes)
	if err != nil {
		return model.EditResult{}, err
	}
	if err := grid.validateChanges(changes); err != nil {
		return model.EditResult{}, err
	}
	changes = grid.dropAppliedChanges(changes)
	if len(changes) == 0 {
		return newEditResult(roster, roster.RosterState), nil
	}
	if err := grid.checkConflicts(changes); err != nil {
		return model.EditResult{}, err
	}
	if err := writeChanges(ctx, tx, roster, changes); err != nil {
		return model.EditResult{}, fmt.Errorf("write assignments: %w", err)
	}
	return recordEdit(ctx, tx, access, roster)
}

// grid is the state against which a batch is checked. It has the cells of only the batch's dates.
type grid struct {
	roster      rosterRow
	membersByID map[uuid.UUID]model.Member
	// isTeamShiftType includes archived shift types, which Undo and Discard put back in cells.
	isTeamShiftType    map[uuid.UUID]bool
	shiftTypeIDsByCell map[Cell]uuid.UUID
	leave              approvedLeave
}

func loadGrid(ctx context.Context, tx pgx.Tx, roster rosterRow, changes []model.AssignmentChange) (grid, error) {
	members, err := postgres.QueryAll[model.Member](ctx, tx,
		`SELECT id, display_name, active FROM memberships WHERE team_id = $1`, roster.TeamID)
	if err != nil {
		return grid{}, fmt.Errorf("list members: %w", err)
	}
	shiftTypeIDs, err := postgres.QueryColumn[uuid.UUID](ctx, tx, `SELECT id FROM shift_types WHERE team_id = $1`, roster.TeamID)
	if err != nil {
		return grid{}, fmt.Errorf("list shift type ids: %w", err)
	}
	isChangedDate := map[civil.Date]bool{}
	for _, change := range changes {
		isChangedDate[change.Date] = true
	}
	assignments, err := postgres.QueryAll[model.Assignment](ctx, tx,
		selectAssignments+` WHERE roster_id = $1 AND date = ANY($2)`, roster.ID, slices.Collect(maps.Keys(isChangedDate)))
	if err != nil {
		return grid{}, fmt.Errorf("list assignments: %w", err)
	}
	leave, err := loadApprovedLeave(ctx, tx, roster.TeamID, roster.StartDate, roster.EndDate)
	if err != nil {
		return grid{}, err
	}

	result := grid{
		roster:             roster,
		membersByID:        make(map[uuid.UUID]model.Member, len(members)),
		isTeamShiftType:    make(map[uuid.UUID]bool, len(shiftTypeIDs)),
		shiftTypeIDsByCell: make(map[Cell]uuid.UUID, len(assignments)),
		leave:              leave,
	}
	for _, member := range members {
		result.membersByID[member.ID] = member
	}
	for _, shiftTypeID := range shiftTypeIDs {
		result.isTeamShiftType[shiftTypeID] = true
	}
	for _, assignment := range assignments {
		result.shiftTypeIDsByCell[Cell{assignment.MembershipID, assignment.Date}] = assignment.ShiftTypeID
	}
	return result, nil
}

// validateChanges returns validation_failed for the first change that no state of the cells would allow.
func (g grid) validateChanges(changes []model.AssignmentChange) error {
	isSeen := make(map[Cell]bool, len(changes))
	for index, change := range changes {
		cell := Cell{change.MembershipID, change.Date}
		_, isTeamMember := g.membersByID[change.MembershipID]
		switch {
		case !isTeamMember:
			return newInvalidChange(index, "membershipId", "unknown_id")
		case change.ShiftTypeID != nil && !g.isTeamShiftType[*change.ShiftTypeID]:
			return newInvalidChange(index, "shiftTypeId", "unknown_id")
		case change.ExpectedShiftTypeID != nil && !g.isTeamShiftType[*change.ExpectedShiftTypeID]:
			return newInvalidChange(index, "expectedShiftTypeId", "unknown_id")
		case !g.roster.includesDate(change.Date):
			return newInvalidChange(index, "date", "within_roster")
		case isSeen[cell]:
			return newInvalidChange(index, "date", "unique")
		}
		isSeen[cell] = true
	}
	return nil
}

func newInvalidChange(index int, field, rule string) error {
	return apperror.NewInvalidField(fmt.Sprintf("changes[%d].%s", index, field), rule, "")
}

// hasValue reports whether cell holds shiftTypeID, where nil is an empty cell.
func (g grid) hasValue(cell Cell, shiftTypeID *uuid.UUID) bool {
	currentID, isFilled := g.shiftTypeIDsByCell[cell]
	if shiftTypeID == nil {
		return !isFilled
	}
	return isFilled && currentID == *shiftTypeID
}

func (g grid) dropAppliedChanges(changes []model.AssignmentChange) []model.AssignmentChange {
	var remaining []model.AssignmentChange
	for _, change := range changes {
		if !g.hasValue(Cell{change.MembershipID, change.Date}, change.ShiftTypeID) {
			remaining = append(remaining, change)
		}
	}
	return remaining
}

// checkConflicts returns the code of the first conflicting change, with every cell that has that code.
func (g grid) checkConflicts(changes []model.AssignmentChange) error {
	var (
		firstCode model.ErrorCode
		cells     []model.ConflictingCell
	)
	for _, change := range changes {
		code, hasConflict := g.findConflict(change)
		if hasConflict && (len(cells) == 0 || code == firstCode) {
			firstCode = code
			cells = append(cells, model.ConflictingCell{
				MembershipID: change.MembershipID, DisplayName: g.membersByID[change.MembershipID].DisplayName, Date: change.Date,
			})
		}
	}
	return refuseCells(firstCode, cells)
}

func (g grid) findConflict(change model.AssignmentChange) (model.ErrorCode, bool) {
	cell := Cell{change.MembershipID, change.Date}
	isAsExpected := g.hasValue(cell, change.ExpectedShiftTypeID)
	isClearing := change.ShiftTypeID == nil
	switch {
	case !isAsExpected && change.ExpectedShiftTypeID == nil:
		return model.ErrorCodeDoubleBooking, true
	case !isAsExpected:
		return model.ErrorCodeStaleAssignment, true
	case !isClearing && g.leave.includesCell(cell):
		return model.ErrorCodeLeaveConflict, true
	case !isClearing && !g.membersByID[change.MembershipID].Active:
		return model.ErrorCodeInactiveMember, true
	default:
		return "", false
	}
}

// refuseCells returns an error that lists cells, or nil if there are none.
func refuseCells(code model.ErrorCode, cells []model.ConflictingCell) error {
	if len(cells) == 0 {
		return nil
	}
	err := apperror.New(code, "%d conflicting cell(s), the first with membershipId %s and date %s",
		len(cells), cells[0].MembershipID, cells[0].Date)
	err.Cells = cells
	return err
}

// writeChanges requires that each cell holds its expected value.
func writeChanges(ctx context.Context, tx pgx.Tx, roster rosterRow, changes []model.AssignmentChange) error {
	membershipIDs := make([]uuid.UUID, len(changes))
	dates := make([]civil.Date, len(changes))
	shiftTypeIDs := make([]pgtype.UUID, len(changes))
	isFilled := make([]bool, len(changes))
	for index, change := range changes {
		membershipIDs[index], dates[index], isFilled[index] = change.MembershipID, change.Date, change.ExpectedShiftTypeID != nil
		if change.ShiftTypeID != nil {
			shiftTypeIDs[index] = pgtype.UUID{Bytes: *change.ShiftTypeID, Valid: true}
		}
	}
	_, err := tx.Exec(ctx, `
		WITH changes (membership_id, date, shift_type_id, is_filled) AS (
			SELECT * FROM unnest($3::uuid[], $4::date[], $5::uuid[], $6::boolean[])
		), cleared AS (
			DELETE FROM assignments a USING changes c
			WHERE c.shift_type_id IS NULL AND a.membership_id = c.membership_id AND a.date = c.date
		), replaced AS (
			UPDATE assignments a SET shift_type_id = c.shift_type_id FROM changes c
			WHERE c.is_filled AND c.shift_type_id IS NOT NULL AND a.membership_id = c.membership_id AND a.date = c.date
		)
		INSERT INTO assignments (team_id, roster_id, membership_id, date, shift_type_id)
		SELECT $1, $2, membership_id, date, shift_type_id FROM changes WHERE NOT is_filled`,
		roster.TeamID, roster.ID, membershipIDs, dates, shiftTypeIDs, isFilled)
	return err
}
