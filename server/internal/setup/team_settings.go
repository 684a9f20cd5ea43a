package setup

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"evenrota/internal/model"
	"evenrota/internal/patch"
	"evenrota/internal/postgres"
	"evenrota/internal/roster"
	"evenrota/internal/team"
)

// teamSettings is the record that a model.TeamUpdate changes.
type teamSettings struct {
	ID           uuid.UUID `json:"id"`
	Name         string    `json:"name"`
	TimeZone     string    `json:"timeZone"`
	Currency     *string   `json:"currency,omitempty"`
	WeeklyBudget *int      `json:"weeklyBudget,omitempty"`
}

// UpdateTeam changes the settings that are present in update, or returns stale_record.
func (s *Service) UpdateTeam(ctx context.Context, userID, teamID uuid.UUID, update model.TeamUpdate) (model.TeamDetail, error) {
	err := team.ExecLocked(ctx, s.teams, userID, teamID, team.ManagersOnly, func(tx pgx.Tx, access team.Access) error {
		stored, err := postgres.QueryOne[teamSettings](ctx, tx,
			`SELECT id, name, time_zone, currency, weekly_budget FROM teams WHERE id = $1`, teamID)
		if err != nil {
			return fmt.Errorf("read team %s: %w", teamID, err)
		}
		settings, err := patch.Apply(stored, update)
		if err != nil {
			return err
		}
		if stored.Currency != nil && *stored.Currency != *settings.Currency {
			if err := team.ConvertAmounts(ctx, tx, teamID, *stored.Currency, *settings.Currency); err != nil {
				return err
			}
		}
		_, err = tx.Exec(ctx, `
			UPDATE teams SET name = $2, time_zone = $3, currency = $4, weekly_budget = CASE WHEN $5 THEN $6 ELSE weekly_budget END
			WHERE id = $1`,
			teamID, settings.Name, settings.TimeZone, settings.Currency, update.WeeklyBudget.IsSpecified(), settings.WeeklyBudget)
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
