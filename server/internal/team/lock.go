package team

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"evenrota/internal/postgres"
)

// ExecLockedWithoutCaller is ExecLocked for a job or a store's notification, which has no user to
// authorize. Its access has only the team's fields and Now.
func (s *Service) ExecLockedWithoutCaller(ctx context.Context, teamID uuid.UUID, operation func(tx pgx.Tx, access Access) error) error {
	_, err := s.transactions.Run(ctx, teamID, func(tx pgx.Tx) error {
		access, err := postgres.QueryOne[Access](ctx, tx,
			`SELECT id AS team_id, name AS team_name, time_zone, pro_until FROM teams WHERE id = $1 FOR NO KEY UPDATE`, teamID)
		if err != nil {
			return postgres.MapNoRows(err, errTeamNotFound)
		}
		if access.Now, err = s.getLocalTime(access.TimeZone); err != nil {
			return err
		}
		return operation(tx, access)
	})
	return err
}
