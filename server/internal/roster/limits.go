package roster

import (
	"context"

	"github.com/jackc/pgx/v5"

	"evenrota/internal/model"
	"evenrota/internal/team"
)

// maximumPlannedWeeks bounds the latest publications and a calendar feed, which hold every roster that has not ended.
const maximumPlannedWeeks = 56

func checkPlannedWeekLimit(ctx context.Context, tx pgx.Tx, access team.Access) error {
	return team.CheckLimit(ctx, tx, model.ExceededLimitNameRosterWeeks, maximumPlannedWeeks,
		`SELECT coalesce(sum(weeks), 0) FROM rosters WHERE team_id = $1 AND end_date >= $2`, access.TeamID, access.Today())
}
