package roster

import (
	"context"
	"fmt"
	"reflect"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"evenrota/internal/model"
	"evenrota/internal/postgres"
	"evenrota/internal/team"
)

// RecordShiftTypeEdit follows a change to a shift type's name, times or break, which is an edit of each roster
// that uses the shift type and has not ended.
func RecordShiftTypeEdit(ctx context.Context, tx pgx.Tx, access team.Access, shiftTypeID uuid.UUID) error {
	return recordSetupEdit(ctx, tx, access, &shiftTypeID)
}

// RecordTimeZoneEdit follows a change to the team's time zone, which is an edit of each roster that has not ended.
func RecordTimeZoneEdit(ctx context.Context, tx pgx.Tx, access team.Access, newTimeZone string) error {
	access.TimeZone = newTimeZone
	return recordSetupEdit(ctx, tx, access, nil)
}

func recordSetupEdit(ctx context.Context, tx pgx.Tx, access team.Access, shiftTypeID *uuid.UUID) error {
	rosterIDs, err := postgres.QueryColumn[uuid.UUID](ctx, tx, `
		SELECT id FROM rosters
		WHERE team_id = $1 AND end_date >= $2 AND ($3::uuid IS NULL OR EXISTS (
			SELECT FROM assignments WHERE roster_id = rosters.id AND shift_type_id = $3))`, access.TeamID, access.Today(), shiftTypeID)
	if err != nil {
		return fmt.Errorf("list rosters affected by a Setup edit of team %s: %w", access.TeamID, err)
	}
	return recordEdits(ctx, tx, access, rosterIDs)
}

func recordEdits(ctx context.Context, tx pgx.Tx, access team.Access, rosterIDs []uuid.UUID) error {
	for _, rosterID := range rosterIDs {
		roster, err := getRosterRow(ctx, tx, rosterID)
		if err != nil {
			return err
		}
		if _, err := recordEdit(ctx, tx, access, roster); err != nil {
			return err
		}
	}
	return nil
}

// workingCopyState is how a roster's working copy stands against its latest snapshot.
type workingCopyState struct {
	model.RosterState
	// hasSetupEdit means that ChangeCount can fall without a write, because a shift freezes when it starts.
	hasSetupEdit bool
}

// computeState decides the status: a roster is published exactly when its working copy equals its latest snapshot.
func computeState(ctx context.Context, db postgres.Querier, access team.Access, roster rosterRow) (workingCopyState, error) {
	state := model.RosterState{Revision: roster.Revision, Status: model.RosterStatusDraft}
	if roster.Version == 0 {
		return workingCopyState{RosterState: state}, nil
	}
	result, err := compareWithPublished(ctx, db, access, roster)
	if err != nil {
		return workingCopyState{}, err
	}
	if state.ChangeCount = countChanges(result.changes); state.ChangeCount == 0 {
		state.Status = model.RosterStatusPublished
	}
	return workingCopyState{state, result.changes.TimeZoneChanged || slices.ContainsFunc(result.changes.ShiftChanges, isCausedBySetup)}, nil
}

// isCausedBySetup reports whether the assignment of change is the same on both sides.
func isCausedBySetup(change model.ShiftChange) bool {
	return change.Before != nil && change.After != nil &&
		change.Before.ShiftTypeID == change.After.ShiftTypeID && reflect.DeepEqual(change.Before.Details, change.After.Details)
}

// recordEdit follows every edit. It increments the revision and stores the status.
func recordEdit(ctx context.Context, tx pgx.Tx, access team.Access, roster rosterRow) (model.RosterState, error) {
	state, err := computeState(ctx, tx, access, roster)
	if err != nil {
		return model.RosterState{}, err
	}
	state.Revision++
	_, err = tx.Exec(ctx, `UPDATE rosters SET revision = $2, status = $3, change_count = $4, has_setup_edit = $5 WHERE id = $1`,
		roster.ID, state.Revision, state.Status, state.ChangeCount, state.hasSetupEdit)
	if err != nil {
		return model.RosterState{}, fmt.Errorf("update state of roster %s: %w", roster.ID, err)
	}
	return state.RosterState, nil
}
