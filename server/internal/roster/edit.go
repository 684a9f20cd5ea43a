package roster

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"evenrota/internal/apperror"
	"evenrota/internal/civil"
	"evenrota/internal/model"
	"evenrota/internal/postgres"
	"evenrota/internal/team"
)

// editPart is one kind of write in an edit, compared with what is stored.
type editPart struct {
	// isInPlace is true if write would change nothing.
	isInPlace bool
	// conflict is the error for an expected value that differs or a rule that blocks the write, or nil.
	conflict error
	write    func() error
}

// absentPart stands for a kind of write that an edit does not have.
var absentPart = editPart{isInPlace: true, write: func() error { return nil }}

// partPreparers is in the order in which conflicts are reported.
var partPreparers = []func(context.Context, pgx.Tx, team.Access, rosterRow, model.RosterEdit) (editPart, error){
	prepareLeaveRemoval, prepareCellChanges, prepareNoteChanges, prepareLeaveAddition,
}

// ApplyEdit applies all of edit to the working copy, or none of it.
func (s *Service) ApplyEdit(ctx context.Context, userID, rosterID uuid.UUID, edit model.RosterEdit) (model.EditResult, error) {
	return runRosterWrite(ctx, s, userID, rosterID, func(tx pgx.Tx, access team.Access) (model.EditResult, error) {
		if len(edit.Changes) == 0 && len(edit.NoteChanges) == 0 && edit.AddedLeave == nil && edit.RemovedLeave == nil {
			return model.EditResult{}, apperror.NewInvalidField("changes", "required_if", "")
		}
		return applyEdit(ctx, tx, access, rosterID, edit)
	})
}

// ApplyChanges applies changes to the working copy inside tx, as one edit that may move the shifts of
// archived shift types.
func ApplyChanges(ctx context.Context, tx pgx.Tx, access team.Access, rosterID uuid.UUID, changes []model.AssignmentChange) (model.EditResult, error) {
	return applyEdit(ctx, tx, access, rosterID, model.RosterEdit{Changes: changes, AllowArchivedShiftTypes: new(true)})
}

// applyEdit requires every expected value to match, unless the whole edit is already in place.
func applyEdit(ctx context.Context, tx pgx.Tx, access team.Access, rosterID uuid.UUID, edit model.RosterEdit) (model.EditResult, error) {
	roster, err := getRosterRow(ctx, tx, rosterID)
	if err != nil {
		return model.EditResult{}, err
	}
	if edit.ExpectedVersion != nil && *edit.ExpectedVersion != roster.Version {
		return model.EditResult{}, apperror.New(model.ErrorCodeOutdatedPublication,
			"expectedVersion is %d, but the roster's version is %d", *edit.ExpectedVersion, roster.Version)
	}
	parts := make([]editPart, len(partPreparers))
	for index, preparePart := range partPreparers {
		if parts[index], err = preparePart(ctx, tx, access, roster, edit); err != nil {
			return model.EditResult{}, err
		}
	}

	result := model.EditResult{RosterState: roster.RosterState, PreviousRevision: roster.Revision}
	if slices.ContainsFunc(parts, func(part editPart) bool { return !part.isInPlace }) {
		if err := writeParts(parts); err != nil {
			return model.EditResult{}, err
		}
		if result.RosterState, err = recordEdit(ctx, tx, access, roster); err != nil {
			return model.EditResult{}, err
		}
	}
	result.ShiftCounts, err = countAssignedShifts(ctx, tx, rosterID, edit.Changes)
	return result, err
}

// writeParts stops at the first conflict. Its error rolls back the parts that were written before it.
func writeParts(parts []editPart) error {
	for _, part := range parts {
		if part.conflict != nil {
			return part.conflict
		}
		if err := part.write(); err != nil {
			return fmt.Errorf("write edit: %w", err)
		}
	}
	return nil
}

// countAssignedShifts counts the people on each shift that changes assign.
func countAssignedShifts(ctx context.Context, tx pgx.Tx, rosterID uuid.UUID, changes []model.AssignmentChange) ([]model.ShiftCount, error) {
	dates := make([]civil.Date, len(changes))
	shiftTypeIDs := make([]*uuid.UUID, len(changes))
	for index, change := range changes {
		dates[index], shiftTypeIDs[index] = change.Date, change.ShiftTypeID
	}
	return postgres.QueryAll[model.ShiftCount](ctx, tx, `
		SELECT date, shift_type_id, count(*) AS assigned_count FROM assignments
		WHERE roster_id = $1 AND (date, shift_type_id) IN (SELECT DISTINCT * FROM unnest($2::date[], $3::uuid[]))
		GROUP BY date, shift_type_id ORDER BY date, shift_type_id`, rosterID, dates, shiftTypeIDs)
}
