// Package membership updates, ends, restores and links memberships, which changes the records of several features at once.
package membership

import (
	"github.com/jackc/pgx/v5/pgxpool"

	"evenrota/internal/clock"
	"evenrota/internal/team"
	"evenrota/internal/transaction"
)

// Service implements the use cases that update, end, restore or link a membership.
type Service struct {
	pool         *pgxpool.Pool
	clock        clock.Clock
	teams        *team.Service
	transactions *transaction.Runner
}

// NewService returns a Service.
func NewService(pool *pgxpool.Pool, clock clock.Clock, teams *team.Service, transactions *transaction.Runner) *Service {
	return &Service{pool: pool, clock: clock, teams: teams, transactions: transactions}
}
