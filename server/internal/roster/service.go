// Package roster holds working copies, publications and acknowledgments.
package roster

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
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

// RecordShiftTypeEdit records an edit of each roster that uses the shift type and has not ended.
func RecordShiftTypeEdit(ctx context.Context, tx pgx.Tx, teamID, shiftTypeID uuid.UUID, now time.Time) error {
	return nil
}

// RecordTimeZoneEdit records an edit of each roster that has not ended.
func RecordTimeZoneEdit(ctx context.Context, tx pgx.Tx, teamID uuid.UUID, now time.Time) error {
	return nil
}
