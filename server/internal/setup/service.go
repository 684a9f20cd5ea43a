// Package setup edits what rosters are built from: the team's settings and working rules, shift types,
// duty patterns, skills and special dates.
// It is separate from package team because such an edit can return a published roster to draft.
package setup

import (
	"github.com/jackc/pgx/v5/pgxpool"

	"evenrota/internal/team"
)

// Service implements the Setup operations, all of which are for managers.
type Service struct {
	pool  *pgxpool.Pool
	teams *team.Service
}

// NewService returns a Service.
func NewService(pool *pgxpool.Pool, teams *team.Service) *Service {
	return &Service{pool: pool, teams: teams}
}
