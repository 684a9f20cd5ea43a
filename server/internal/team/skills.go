package team

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"evenrota/internal/apperror"
	"evenrota/internal/model"
	"evenrota/internal/postgres"
)

const maximumSkillsPerTeam = 20

// ListSkills returns the team's skills in its order. It does not authorize.
func ListSkills(ctx context.Context, db postgres.Querier, teamID uuid.UUID) ([]model.Skill, error) {
	return postgres.QueryAll[model.Skill](ctx, db, `SELECT id, name FROM skills WHERE team_id = $1 ORDER BY position`, teamID)
}

// EnsureSkills returns the skill of each name, whatever its case, and adds those that the team lacks.
func EnsureSkills(ctx context.Context, tx pgx.Tx, teamID uuid.UUID, names []string) ([]model.Skill, error) {
	skills := make([]model.Skill, len(names))
	for index, name := range names {
		skill, err := postgres.QueryOne[model.Skill](ctx, tx, `SELECT id, name FROM skills WHERE team_id = $1 AND lower(name) = lower($2)`, teamID, name)
		if errors.Is(err, pgx.ErrNoRows) {
			skill = model.Skill{ID: uuid.New(), Name: name}
			err = SaveSkill(ctx, tx, teamID, skill)
		}
		if err != nil {
			return nil, err
		}
		skills[index] = skill
	}
	return skills, nil
}

// SaveSkill renames a skill, or inserts it last in the team's order.
func SaveSkill(ctx context.Context, tx pgx.Tx, teamID uuid.UUID, skill model.Skill) error {
	_, err := tx.Exec(ctx, `
		INSERT INTO skills (id, team_id, name, position)
		VALUES ($1, $2, $3, (SELECT COALESCE(max(position), 0) + 1 FROM skills WHERE team_id = $2))
		ON CONFLICT (team_id, id) DO UPDATE SET name = excluded.name`, skill.ID, teamID, skill.Name)
	if err != nil {
		return postgres.MapConstraint(err, map[string]error{
			"skills_pkey":     apperror.NewIDConflict(skill.ID),
			"skills_name_key": apperror.NewInvalidField("name", "unique", ""),
		})
	}
	return CheckLimit(ctx, tx, model.ExceededLimitNameSkills, maximumSkillsPerTeam, `SELECT count(*) FROM skills WHERE team_id = $1`, teamID)
}
