// Package team holds teams, their members, and the authorization that every team operation starts with.
package team

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5/pgxpool"

	"evenrota/internal/clock"
	"evenrota/internal/transaction"
)

// Service implements teams, joining and members.
type Service struct {
	pool               *pgxpool.Pool
	clock              clock.Clock
	transactions       *transaction.Runner
	failedJoinsPerHour int
}

// NewService returns a Service that allows each user failedJoinsPerHour wrong invite codes.
func NewService(pool *pgxpool.Pool, clock clock.Clock, transactions *transaction.Runner, failedJoinsPerHour int) *Service {
	return &Service{pool: pool, clock: clock, transactions: transactions, failedJoinsPerHour: failedJoinsPerHour}
}

// DeleteExpired deletes failed joins that the rate limit no longer counts, and the publish usage of
// months that have ended in every time zone.
func (s *Service) DeleteExpired(ctx context.Context) error {
	now := s.clock.Now()
	if _, err := s.pool.Exec(ctx, `DELETE FROM failed_joins WHERE attempted_at <= $1`, now.Add(-failedJoinWindow)); err != nil {
		return fmt.Errorf("delete failed joins: %w", err)
	}
	earliestCurrentMonth := now.UTC().AddDate(0, 0, -1).Format(monthLayout)
	if _, err := s.pool.Exec(ctx, `DELETE FROM publish_usage WHERE month < $1`, earliestCurrentMonth); err != nil {
		return fmt.Errorf("delete publish usage: %w", err)
	}
	return nil
}
