// Package setup edits what rosters are built from: the team's settings, shift types and duty patterns.
// It is separate from package team because such an edit can return a published roster to draft.
package setup

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"evenrota/internal/model"
	"evenrota/internal/patch"
	"evenrota/internal/roster"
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

// teamSettings is the record that a model.TeamUpdate changes.
type teamSettings struct {
	ID       uuid.UUID `json:"id"`
	Name     string    `json:"name"`
	TimeZone string    `json:"timeZone"`
}

// UpdateTeam renames a team or changes its time zone.
func (s *Service) UpdateTeam(ctx context.Context, userID, teamID uuid.UUID, update model.TeamUpdate) (model.TeamDetail, error) {
	err := team.ExecLocked(ctx, s.teams, userID, teamID, team.ManagersOnly, func(tx pgx.Tx, access team.Access) error {
		settings, err := patch.Apply(teamSettings{ID: teamID, Name: access.TeamName, TimeZone: access.TimeZone}, update)
		if err != nil {
			return err
		}
		_, err = tx.Exec(ctx, `UPDATE teams SET name = $2, time_zone = $3 WHERE id = $1`, teamID, settings.Name, settings.TimeZone)
		if err != nil {
			return fmt.Errorf("update team %s: %w", teamID, err)
		}
		if settings.TimeZone == access.TimeZone {
			return nil
		}
		return roster.RecordTimeZoneEdit(ctx, tx, access, settings.TimeZone)
	})
	if err != nil {
		return model.TeamDetail{}, err
	}
	return s.teams.Get(ctx, userID, teamID)
}
