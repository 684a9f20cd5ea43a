package team

import (
	"context"

	"github.com/google/uuid"

	"evenrota/internal/civil"
	"evenrota/internal/model"
	"evenrota/internal/postgres"
)

// SpecialDateJSON is the SQL expression for the model.SpecialDate of a row d of special_dates.
const SpecialDateJSON = `json_build_object(
	'date', d.date, 'name', d.name, 'isPublicHoliday', d.is_public_holiday,
	'requiredCounts', ARRAY(
		SELECT json_build_object('shiftTypeId', shift_type_id, 'count', count)
		FROM special_date_counts WHERE team_id = d.team_id AND date = d.date ORDER BY shift_type_id
	)
)`

// ListSpecialDates returns the team's special dates in date order. A nil bound is open. It does not authorize.
func ListSpecialDates(ctx context.Context, db postgres.Querier, teamID uuid.UUID, startDate, endDate *civil.Date) ([]model.SpecialDate, error) {
	return postgres.QueryColumn[model.SpecialDate](ctx, db, `
		SELECT `+SpecialDateJSON+` FROM special_dates d
		WHERE d.team_id = $1 AND d.date BETWEEN COALESCE($2, date '-infinity') AND COALESCE($3, date 'infinity')
		ORDER BY d.date`, teamID, startDate, endDate)
}
