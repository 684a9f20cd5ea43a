package setup

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"evenrota/internal/model"
	"evenrota/internal/patch"
	"evenrota/internal/postgres"
	"evenrota/internal/team"
)

// UpdateWorkingRules changes the rules that are present, and returns all of them.
func (s *Service) UpdateWorkingRules(ctx context.Context, userID, teamID uuid.UUID, update model.WorkingRulesUpdate) (model.WorkingRules, error) {
	return team.RunLocked(ctx, s.teams, userID, teamID, team.ManagersOnly, func(tx pgx.Tx, _ team.Access) (model.WorkingRules, error) {
		rules, err := postgres.QueryValue[model.WorkingRules](ctx, tx, `SELECT rules FROM teams WHERE id = $1`, teamID)
		if err != nil {
			return model.WorkingRules{}, fmt.Errorf("read working rules of team %s: %w", teamID, err)
		}
		if err := patch.CheckExpected(rules, update.Rules, update.Expected); err != nil {
			return model.WorkingRules{}, err
		}
		if rules, err = patch.Apply(rules, update.Rules); err != nil {
			return model.WorkingRules{}, err
		}
		_, err = tx.Exec(ctx, `UPDATE teams SET rules = $2 WHERE id = $1`, teamID, rules)
		return rules, err
	})
}
