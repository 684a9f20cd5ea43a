package team

import (
	"context"
	"fmt"

	"evenrota/internal/civil"
	"evenrota/internal/model"
	"evenrota/internal/postgres"
)

const (
	freePublishesPerMonth = 1
	monthLayout           = "2006-01"
)

// paysForProColumn is for a membership m, and takes its user as $1 and the current time as $2. A subscription
// with no recorded purchaser counts for every manager.
const paysForProColumn = `EXISTS (
	SELECT FROM subscriptions WHERE team_id = m.team_id AND expires_at > $2 AND COALESCE(purchaser_id = $1, m.role = 'manager')
) AS pays_for_pro`

// IsPayingForPro reports whether member, with the role that it holds, has a running subscription for the team.
func IsPayingForPro(ctx context.Context, db postgres.Querier, access Access, member model.Member) (bool, error) {
	return postgres.QueryValue[bool](ctx, db, `SELECT `+paysForProColumn+` FROM (VALUES ($3::uuid, $4)) m (team_id, role)`,
		member.UserID, access.Now, access.TeamID, member.Role)
}

// GetQuota returns the team's publishes in the current month of its time zone. Limit is nil on Pro.
func GetQuota(ctx context.Context, db postgres.Querier, access Access) (model.Quota, error) {
	quota := model.Quota{
		Month:    access.Now.Format(monthLayout),
		ResetsOn: civil.NewDate(access.Now.Year(), access.Now.Month()+1, 1),
	}
	if !access.IsPro() {
		quota.Limit = new(freePublishesPerMonth)
	}
	err := db.QueryRow(ctx, `SELECT COALESCE(sum(publish_count), 0) FROM publish_usage WHERE team_id = $1 AND month = $2`,
		access.TeamID, quota.Month).Scan(&quota.UsedCount)
	if err != nil {
		return model.Quota{}, fmt.Errorf("read publish usage of team %s: %w", access.TeamID, err)
	}
	return quota, nil
}

func getPlan(proUntil *civil.Date, today civil.Date) model.Plan {
	if proUntil == nil || proUntil.Before(today) {
		return model.PlanFree
	}
	return model.PlanPro
}
