// Package membership removes, restores and links members, and deletes accounts.
package membership

import (
	"github.com/jackc/pgx/v5/pgxpool"

	"evenrota/internal/team"
)

// Service implements the package's operations.
type Service struct {
	pool  *pgxpool.Pool
	teams *team.Service
}

// NewService returns a Service.
func NewService(pool *pgxpool.Pool, teams *team.Service) *Service {
	return &Service{pool: pool, teams: teams}
}
