package team

import (
	"context"

	"github.com/google/uuid"

	"evenrota/internal/model"
	"evenrota/internal/postgres"
)

// ListSkills returns the team's skills in its order. It does not authorize.
func ListSkills(ctx context.Context, db postgres.Querier, teamID uuid.UUID) ([]model.Skill, error) {
	return postgres.QueryAll[model.Skill](ctx, db, `SELECT id, name FROM skills WHERE team_id = $1 ORDER BY position`, teamID)
}
