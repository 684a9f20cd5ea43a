// Package roster holds the rosters' working copies, their publications and the acknowledgments.
//
// Methods of Service authorize the caller. Package-level functions run inside another feature's use
// case, which has authorized the caller and, for a write, holds the team's lock.
package roster

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"evenrota/internal/apperror"
	"evenrota/internal/civil"
	"evenrota/internal/model"
	"evenrota/internal/postgres"
	"evenrota/internal/team"
)

var errRosterNotFound = apperror.NewNotFound("roster")

// Service implements the use cases of rosters and publications.
type Service struct {
	pool        *pgxpool.Pool
	teams       *team.Service
	publishHook PublishHook
}

// NewService returns a Service that calls publishHook for each new version.
func NewService(pool *pgxpool.Pool, teams *team.Service, publishHook PublishHook) *Service {
	return &Service{pool: pool, teams: teams, publishHook: publishHook}
}

// rosterRow is a row of the rosters table.
type rosterRow struct {
	model.RosterState
	ID        uuid.UUID
	TeamID    uuid.UUID
	StartDate civil.Date
	EndDate   civil.Date
	Weeks     int
	Version   int
}

func (r rosterRow) includesDate(date civil.Date) bool {
	return !date.Before(r.StartDate) && !date.After(r.EndDate)
}

func getRosterRow(ctx context.Context, db postgres.Querier, rosterID uuid.UUID) (rosterRow, error) {
	roster, err := postgres.QueryOne[rosterRow](ctx, db, `
		SELECT id, team_id, start_date, end_date, weeks, version, revision, status, change_count
		FROM rosters WHERE id = $1`, rosterID)
	return roster, postgres.MapNoRows(err, errRosterNotFound)
}

// authorizeRoster starts a read by a manager of the roster's team. The revision is read before the
// content, so a concurrent edit can only make it too old, which Publish refuses.
func (s *Service) authorizeRoster(ctx context.Context, userID, rosterID uuid.UUID) (rosterRow, team.Access, error) {
	roster, err := getRosterRow(ctx, s.pool, rosterID)
	if err != nil {
		return rosterRow{}, team.Access{}, err
	}
	access, err := s.teams.Authorize(ctx, userID, roster.TeamID, team.ManagersOnly)
	return roster, access, err
}

// runRosterWrite is team.RunLocked for a manager of the roster's team.
func runRosterWrite[Result any](
	ctx context.Context, s *Service, userID, rosterID uuid.UUID,
	operation func(tx pgx.Tx, access team.Access) (Result, error),
) (Result, error) {
	roster, err := getRosterRow(ctx, s.pool, rosterID)
	if err != nil {
		return *new(Result), err
	}
	return team.RunLocked(ctx, s.teams, userID, roster.TeamID, team.ManagersOnly, operation)
}
