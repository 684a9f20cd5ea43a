// Package availability holds weekly availability and leave.
package availability

import (
	"github.com/jackc/pgx/v5/pgxpool"

	"evenrota/internal/notification"
	"evenrota/internal/team"
)

// Service implements the package's operations.
type Service struct {
	pool          *pgxpool.Pool
	teams         *team.Service
	notifications *notification.Service
}

// NewService returns a Service.
func NewService(pool *pgxpool.Pool, teams *team.Service, notifications *notification.Service) *Service {
	return &Service{pool: pool, teams: teams, notifications: notifications}
}
