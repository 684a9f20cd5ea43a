// Package membership ends, restores and links memberships, which changes the records of several features at once.
package membership

import (
	"github.com/jackc/pgx/v5/pgxpool"

	"evenrota/internal/notification"
	"evenrota/internal/team"
)

// Service implements the use cases that end, restore or link a membership.
type Service struct {
	pool       *pgxpool.Pool
	teams      *team.Service
	pushSender notification.PushSender
}

// NewService returns a Service that sends its messages through pushSender.
func NewService(pool *pgxpool.Pool, teams *team.Service, pushSender notification.PushSender) *Service {
	return &Service{pool: pool, teams: teams, pushSender: pushSender}
}
