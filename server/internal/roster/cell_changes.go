package roster

import (
	"context"
	"fmt"
	"maps"
	"reflect"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"evenrota/internal/apperror"
	"evenrota/internal/civil"
	"evenrota/internal/model"
	"evenrota/internal/postgres"
	"evenrota/internal/team"
)

// grid is the state against which an edit's changes are checked. It has the cells of only their dates.
type grid struct {
	roster            rosterRow
	membersByID       map[uuid.UUID]model.Member
	shiftTypesByID    map[uuid.UUID]model.ShiftType
	assignmentsByCell map[Cell]model.Assignment
	leave             approvedLeave
}

func prepareCellChanges(ctx context.Context, tx pgx.Tx, access team.Access, roster rosterRow, edit model.RosterEdit) (editPart, error) {
	grid, err := loadGrid(ctx, tx, roster, edit.Changes)
	if err != nil {
		return editPart{}, err
	}
	if err := grid.validateChanges(edit.Changes); err != nil {
		return editPart{}, err
	}
	if err := validateDetails(ctx, tx, access, roster, edit); err != nil {
		return editPart{}, err
	}
	if edit.RemovedLeave != nil {
		grid.leave.deleteEntry(edit.RemovedLeave.MembershipID, edit.RemovedLeave.ID)
	}
	return editPart{
		isInPlace: grid.hasAllValues(edit.Changes),
		conflict:  grid.checkConflicts(edit.Changes, model.GetOrDefault(edit.AllowArchivedShiftTypes, false)),
		write:     func() error { return writeChanges(ctx, tx, roster, edit.Changes) },
	}, nil
}

func loadGrid(ctx context.Context, tx pgx.Tx, roster rosterRow, changes []model.AssignmentChange) (grid, error) {
	members, err := postgres.QueryAll[model.Member](ctx, tx,
		`SELECT id, display_name, active FROM memberships WHERE team_id = $1`, roster.TeamID)
	if err != nil {
		return grid{}, fmt.Errorf("list members of team %s: %w", roster.TeamID, err)
	}
	shiftTypes, err := postgres.QueryAll[model.ShiftType](ctx, tx, `SELECT id, archived FROM shift_types WHERE team_id = $1`, roster.TeamID)
	if err != nil {
		return grid{}, fmt.Errorf("list shift types of team %s: %w", roster.TeamID, err)
	}
	isChangedDate := map[civil.Date]bool{}
	for _, change := range changes {
		isChangedDate[change.Date] = true
	}
	assignments, err := postgres.QueryAll[model.Assignment](ctx, tx,
		selectAssignments+` WHERE roster_id = $1 AND date = ANY($2)`, roster.ID, slices.Collect(maps.Keys(isChangedDate)))
	if err != nil {
		return grid{}, fmt.Errorf("list assignments of roster %s: %w", roster.ID, err)
	}
	leave, err := loadApprovedLeave(ctx, tx, roster.TeamID, roster.StartDate, roster.EndDate)
	if err != nil {
		return grid{}, err
	}

	result := grid{
		roster:            roster,
		membersByID:       make(map[uuid.UUID]model.Member, len(members)),
		shiftTypesByID:    make(map[uuid.UUID]model.ShiftType, len(shiftTypes)),
		assignmentsByCell: make(map[Cell]model.Assignment, len(assignments)),
		leave:             leave,
	}
	for _, member := range members {
		result.membersByID[member.ID] = member
	}
	for _, shiftType := range shiftTypes {
		result.shiftTypesByID[shiftType.ID] = shiftType
	}
	for _, assignment := range assignments {
		result.assignmentsByCell[Cell{assignment.MembershipID, assignment.Date}] = assignment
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
		case g.isUnknownShiftType(change.ShiftTypeID):
			return newInvalidChange(index, "shiftTypeId", "unknown_id")
		case g.isUnknownShiftType(change.ExpectedShiftTypeID):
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

func (g grid) isUnknownShiftType(shiftTypeID *uuid.UUID) bool {
	if shiftTypeID == nil {
		return false
	}
	_, isKnown := g.shiftTypesByID[*shiftTypeID]
	return !isKnown
}

func newInvalidChange(index int, field, rule string) error {
	return apperror.NewInvalidField(fmt.Sprintf("changes[%d].%s", index, field), rule, "")
}

// hasShiftType reports whether cell holds shiftTypeID, where nil is an empty cell.
func (g grid) hasShiftType(cell Cell, shiftTypeID *uuid.UUID) bool {
	assignment, isFilled := g.assignmentsByCell[cell]
	if shiftTypeID == nil {
		return !isFilled
	}
	return isFilled && assignment.ShiftTypeID == *shiftTypeID
}

func (g grid) hasValue(cell Cell, shiftTypeID *uuid.UUID, details *model.ShiftDetails) bool {
	return g.hasShiftType(cell, shiftTypeID) &&
		(shiftTypeID == nil || reflect.DeepEqual(g.assignmentsByCell[cell].Details, normalizeDetails(details)))
}

func (g grid) hasExpectedValue(change model.AssignmentChange) bool {
	cell := Cell{change.MembershipID, change.Date}
	if !change.ExpectedDetails.IsSpecified() {
		return g.hasShiftType(cell, change.ExpectedShiftTypeID)
	}
	expectedDetails, _ := change.ExpectedDetails.Get()
	return g.hasValue(cell, change.ExpectedShiftTypeID, &expectedDetails)
}

// normalizeDetails returns nil for details without a field.
func normalizeDetails(details *model.ShiftDetails) *model.ShiftDetails {
	if details == nil || reflect.ValueOf(*details).IsZero() {
		return nil
	}
	return details
}

func (g grid) hasAllValues(changes []model.AssignmentChange) bool {
	for _, change := range changes {
		if !g.hasValue(Cell{change.MembershipID, change.Date}, change.ShiftTypeID, change.Details) {
			return false
		}
	}
	return true
}

// checkConflicts returns the code of the first conflicting change, with every cell that has that code.
func (g grid) checkConflicts(changes []model.AssignmentChange, allowArchivedShiftTypes bool) error {
	var (
		firstCode model.ErrorCode
		cells     []model.ConflictingCell
	)
	for _, change := range changes {
		code, hasConflict := g.findConflict(change, allowArchivedShiftTypes)
		if hasConflict && (len(cells) == 0 || code == firstCode) {
			firstCode = code
			cells = append(cells, model.ConflictingCell{
				MembershipID: change.MembershipID, DisplayName: g.membersByID[change.MembershipID].DisplayName, Date: change.Date,
			})
		}
	}
	return newCellsError(firstCode, cells)
}

func (g grid) findConflict(change model.AssignmentChange, allowArchivedShiftTypes bool) (model.ErrorCode, bool) {
	cell := Cell{change.MembershipID, change.Date}
	isAsExpected := g.hasExpectedValue(change)
	isClearing := change.ShiftTypeID == nil
	// Correcting the details of a shift assigns nothing, so it is allowed for a former member or an archived shift type.
	isAssigning := !isClearing && !g.hasShiftType(cell, change.ShiftTypeID)
	switch {
	case !isAsExpected && change.ExpectedShiftTypeID == nil:
		return model.ErrorCodeDoubleBooking, true
	case !isAsExpected:
		return model.ErrorCodeStaleAssignment, true
	case !isClearing && g.leave.includesCell(cell):
		return model.ErrorCodeLeaveConflict, true
	case isAssigning && !g.membersByID[change.MembershipID].Active:
		return model.ErrorCodeInactiveMember, true
	case isAssigning && !allowArchivedShiftTypes && g.shiftTypesByID[*change.ShiftTypeID].Archived:
		return model.ErrorCodeArchivedShiftType, true
	default:
		return "", false
	}
}

// newCellsError returns an error that lists cells, or nil if there are none.
func newCellsError(code model.ErrorCode, cells []model.ConflictingCell) error {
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
	shiftTypeIDs := make([]*uuid.UUID, len(changes))
	details := make([]*model.ShiftDetails, len(changes))
	isFilled := make([]bool, len(changes))
	for index, change := range changes {
		membershipIDs[index], dates[index], details[index] = change.MembershipID, change.Date, normalizeDetails(change.Details)
		shiftTypeIDs[index], isFilled[index] = change.ShiftTypeID, change.ExpectedShiftTypeID != nil
	}
	_, err := tx.Exec(ctx, `
		WITH changes (membership_id, date, shift_type_id, is_filled, details) AS (
			SELECT * FROM unnest($3::uuid[], $4::date[], $5::uuid[], $6::boolean[], $7::jsonb[])
		), cleared AS (
			DELETE FROM assignments a USING changes c
			WHERE c.shift_type_id IS NULL AND a.membership_id = c.membership_id AND a.date = c.date
		), replaced AS (
			UPDATE assignments a SET shift_type_id = c.shift_type_id, details = c.details FROM changes c
			WHERE c.is_filled AND c.shift_type_id IS NOT NULL AND a.membership_id = c.membership_id AND a.date = c.date
		)
		INSERT INTO assignments (team_id, roster_id, membership_id, date, shift_type_id, details)
		SELECT $1, $2, membership_id, date, shift_type_id, details FROM changes WHERE NOT is_filled AND shift_type_id IS NOT NULL`,
		roster.TeamID, roster.ID, membershipIDs, dates, shiftTypeIDs, isFilled, details)
	return err
}
