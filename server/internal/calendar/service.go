// Package calendar serves each member's published shifts as an iCalendar feed.
package calendar

import (
	"github.com/jackc/pgx/v5/pgxpool"

	"evenrota/internal/clock"
	"evenrota/internal/team"
)

// Service implements the package's operations.
type Service struct {
	pool      *pgxpool.Pool
	clock     clock.Clock
	teams     *team.Service
	publicURL string
}

// NewService returns a Service.
func NewService(pool *pgxpool.Pool, clock clock.Clock, teams *team.Service, publicURL string) *Service {
	return &Service{pool: pool, clock: clock, teams: teams, publicURL: publicURL}
}
