package team

import (
	"context"

	"github.com/google/uuid"

	"evenrota/internal/apperror"
	"evenrota/internal/model"
	"evenrota/internal/postgres"
)

const selectShiftTypes = `
	SELECT id, team_id, name, start_time AS start, end_time AS "end", colour, unpopular, category, required_counts, archived
	FROM shift_types WHERE team_id = $1`

// ListShiftTypes returns the team's shift types by start time, archived ones included. It does not authorize.
func ListShiftTypes(ctx context.Context, db postgres.Querier, teamID uuid.UUID) ([]model.ShiftType, error) {
	return postgres.QueryAll[model.ShiftType](ctx, db, selectShiftTypes+` ORDER BY start_time, end_time, name, id`, teamID)
}

// GetShiftType returns one of the team's shift types, or not_found. It does not authorize.
func GetShiftType(ctx context.Context, db postgres.Querier, teamID, shiftTypeID uuid.UUID) (model.ShiftType, error) {
	shiftType, err := postgres.QueryOne[model.ShiftType](ctx, db, selectShiftTypes+` AND id = $2`, teamID, shiftTypeID)
	return shiftType, postgres.MapNoRows(err, apperror.NewNotFound("shift type"))
}
