package roster

import (
	"context"
	"fmt"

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
		UPDATE rosters SET has_setup_edit = true
		WHERE team_id = $1 AND end_date >= $2 AND ($3::uuid IS NULL OR EXISTS (
			SELECT FROM assignments WHERE roster_id = rosters.id AND shift_type_id = $3))
		RETURNING id`, access.TeamID, access.Today(), shiftTypeID)
	if err != nil {
		return fmt.Errorf("mark rosters affected by a setup edit: %w", err)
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

// computeState decides the status: a roster is published exactly when its working copy equals its latest snapshot.
func computeState(ctx context.Context, db postgres.Querier, access team.Access, roster rosterRow) (model.RosterState, error) {
	state := model.RosterState{Revision: roster.Revision, Status: model.RosterStatusDraft}
	if roster.Version == 0 {
		return state, nil
	}
	result, err := compareWithPublished(ctx, db, access, roster)
	if err != nil {
		return model.RosterState{}, err
	}
	if state.ChangeCount = countChanges(result.changes); state.ChangeCount == 0 {
		state.Status = model.RosterStatusPublished
	}
	return state, nil
}

// recordEdit follows every edit. It increments the revision and stores the status.
func recordEdit(ctx context.Context, tx pgx.Tx, access team.Access, roster rosterRow) (model.RosterState, error) {
	state, err := computeState(ctx, tx, access, roster)
	if err != nil {
		return model.RosterState{}, err
	}
	state.Revision++
	_, err = tx.Exec(ctx, `UPDATE rosters SET revision = $2, status = $3, change_count = $4, has_setup_edit = $5 WHERE id = $1`,
		roster.ID, state.Revision, state.Status, state.ChangeCount, roster.HasSetupEdit && state.ChangeCount > 0)
	if err != nil {
		return model.RosterState{}, fmt.Errorf("update roster state: %w", err)
	}
	return state, nil
}
