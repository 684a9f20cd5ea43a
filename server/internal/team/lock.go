package team

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"evenrota/internal/postgres"
)

// ExecLockedWithoutCaller is ExecLocked for a job or a store's notification, which has no user to
// authorize. now is in the team's time zone.
func (s *Service) ExecLockedWithoutCaller(ctx context.Context, teamID uuid.UUID, operation func(tx pgx.Tx, now time.Time) error) error {
	_, err := s.transactions.Run(ctx, teamID, func(tx pgx.Tx) error {
		timeZone, err := postgres.QueryValue[string](ctx, tx, `SELECT time_zone FROM teams WHERE id = $1 FOR NO KEY UPDATE`, teamID)
		if err != nil {
			return postgres.MapNoRows(err, errTeamNotFound)
		}
		now, err := s.getLocalTime(timeZone)
		if err != nil {
			return err
		}
		return operation(tx, now)
	})
	return err
}
