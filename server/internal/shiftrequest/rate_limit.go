package shiftrequest

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"

	"evenrota/internal/apperror"
	"evenrota/internal/postgres"
	"evenrota/internal/team"
)

// A member can make or accept rateLimitCount requests in any rateLimitWindow. Each one can message the team.
const (
	rateLimitCount  = 30
	rateLimitWindow = time.Hour
)

// consumeRateLimit counts one action of the caller, or returns rate_limited.
func consumeRateLimit(ctx context.Context, tx pgx.Tx, access team.Access) error {
	windowStart := access.Now.Add(-rateLimitWindow)
	actionTimes, err := postgres.QueryColumn[time.Time](ctx, tx,
		`SELECT acted_at FROM shift_request_actions WHERE membership_id = $1 AND acted_at > $2 ORDER BY acted_at`,
		access.MembershipID, windowStart)
	if err != nil {
		return fmt.Errorf("list shift request actions of membership %s: %w", access.MembershipID, err)
	}
	if len(actionTimes) >= rateLimitCount {
		return apperror.NewRateLimited(actionTimes[0].Sub(windowStart))
	}
	_, err = tx.Exec(ctx, `
		WITH expired AS (DELETE FROM shift_request_actions WHERE membership_id = $1 AND acted_at <= $2)
		INSERT INTO shift_request_actions (membership_id, acted_at) VALUES ($1, $3)`,
		access.MembershipID, windowStart, access.Now)
	return err
}
