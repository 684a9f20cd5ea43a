package shifttype

import (
	"context"

	"github.com/google/uuid"

	"evenrota/internal/apperror"
	"evenrota/internal/model"
	"evenrota/internal/postgres"
)

const selectShiftTypes = `
	SELECT id, team_id, name, label, start_time AS start, end_time AS "end", break_minutes, break_start,
		colour, unpopular, category, required_counts, required_skill_id, skill_minimums, archived
	FROM shift_types WHERE team_id = $1`

// List returns the team's shift types by start time, archived ones included. It does not authorize.
func List(ctx context.Context, db postgres.Querier, teamID uuid.UUID) ([]model.ShiftType, error) {
	shiftTypes, err := postgres.QueryAll[model.ShiftType](ctx, db, selectShiftTypes+` ORDER BY start_time, end_time, name, id`, teamID)
	FillLabels(shiftTypes)
	return shiftTypes, err
}

// Get returns one of the team's shift types, or not_found. It does not authorize.
func Get(ctx context.Context, db postgres.Querier, teamID, shiftTypeID uuid.UUID) (model.ShiftType, error) {
	shiftTypes, err := List(ctx, db, teamID)
	if err != nil {
		return model.ShiftType{}, err
	}
	for _, shiftType := range shiftTypes {
		if shiftType.ID == shiftTypeID {
			return shiftType, nil
		}
	}
	return model.ShiftType{}, apperror.NewNotFound("shift type %s", shiftTypeID)
}
