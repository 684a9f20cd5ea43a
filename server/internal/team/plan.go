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
		return model.Quota{}, fmt.Errorf("read publish usage: %w", err)
	}
	return quota, nil
}

func getPlan(proUntil *civil.Date, today civil.Date) model.Plan {
	if proUntil == nil || proUntil.Before(today) {
		return model.PlanFree
	}
	return model.PlanPro
}
