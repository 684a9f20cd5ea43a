package setup

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"evenrota/internal/apperror"
	"evenrota/internal/model"
	"evenrota/internal/patch"
	"evenrota/internal/postgres"
	"evenrota/internal/team"
)

const (
	maximumPatternsPerTeam = 50
	selectPatterns         = `SELECT id, team_id, name, cycle, anchor_date FROM patterns WHERE team_id = $1`
)

// ListPatterns returns the duty patterns by name.
func (s *Service) ListPatterns(ctx context.Context, userID, teamID uuid.UUID) ([]model.Pattern, error) {
	if _, err := s.teams.Authorize(ctx, userID, teamID, team.ManagersOnly); err != nil {
		return nil, err
	}
	return postgres.QueryAll[model.Pattern](ctx, s.pool, selectPatterns+` ORDER BY lower(name), id`, teamID)
}

// CreatePattern adds a duty pattern. A repeat with the same id overwrites that pattern.
func (s *Service) CreatePattern(ctx context.Context, userID, teamID uuid.UUID, creation model.PatternCreation) (model.Pattern, error) {
	pattern := model.Pattern{
		ID:         model.GetOrDefault(creation.ID, uuid.New()),
		TeamID:     teamID,
		Name:       creation.Name,
		Cycle:      creation.Cycle,
		AnchorDate: creation.AnchorDate,
	}
	return pattern, team.ExecLocked(ctx, s.teams, userID, teamID, team.ManagersOnly, func(tx pgx.Tx, _ team.Access) error {
		if err := savePattern(ctx, tx, pattern); err != nil {
			return err
		}
		return team.CheckLimit(ctx, tx, model.ExceededLimitNamePatterns, maximumPatternsPerTeam,
			`SELECT count(*) FROM patterns WHERE team_id = $1`, teamID)
	})
}

// UpdatePattern changes the fields that are present. It changes no assignment.
func (s *Service) UpdatePattern(ctx context.Context, userID, teamID, patternID uuid.UUID, update model.PatternUpdate) (model.Pattern, error) {
	return team.RunLocked(ctx, s.teams, userID, teamID, team.ManagersOnly, func(tx pgx.Tx, _ team.Access) (model.Pattern, error) {
		pattern, err := getPattern(ctx, tx, teamID, patternID)
		if err != nil {
			return model.Pattern{}, err
		}
		if pattern, err = patch.Apply(pattern, update); err != nil {
			return model.Pattern{}, err
		}
		return pattern, savePattern(ctx, tx, pattern)
	})
}

// DeletePattern takes a duty pattern off its members and deletes it.
func (s *Service) DeletePattern(ctx context.Context, userID, teamID, patternID uuid.UUID) error {
	return team.ExecLocked(ctx, s.teams, userID, teamID, team.ManagersOnly, func(tx pgx.Tx, _ team.Access) error {
		if _, err := getPattern(ctx, tx, teamID, patternID); err != nil {
			return err
		}
		_, err := tx.Exec(ctx,
			`UPDATE memberships SET pattern_id = NULL, pattern_offset_days = 0 WHERE team_id = $1 AND pattern_id = $2`,
			teamID, patternID)
		if err != nil {
			return fmt.Errorf("unassign pattern %s: %w", patternID, err)
		}
		_, err = tx.Exec(ctx, `DELETE FROM patterns WHERE id = $1`, patternID)
		return err
	})
}

func getPattern(ctx context.Context, tx pgx.Tx, teamID, patternID uuid.UUID) (model.Pattern, error) {
	pattern, err := postgres.QueryOne[model.Pattern](ctx, tx, selectPatterns+` AND id = $2`, teamID, patternID)
	return pattern, postgres.MapNoRows(err, apperror.NewNotFound("pattern %s", patternID))
}

// savePattern checks the cycle, which no foreign key can cover, and inserts or updates the pattern.
func savePattern(ctx context.Context, tx pgx.Tx, pattern model.Pattern) error {
	usableIDs, err := postgres.QueryColumn[uuid.UUID](ctx, tx,
		`SELECT id FROM shift_types WHERE team_id = $1 AND NOT archived`, pattern.TeamID)
	if err != nil {
		return fmt.Errorf("list shift type ids of team %s: %w", pattern.TeamID, err)
	}
	for dayIndex, shiftTypeID := range pattern.Cycle {
		if shiftTypeID != nil && !slices.Contains(usableIDs, *shiftTypeID) {
			return apperror.NewInvalidField(fmt.Sprintf("cycle[%d]", dayIndex), "unknown_id", "")
		}
	}
	_, err = tx.Exec(ctx, `
		INSERT INTO patterns (id, team_id, name, cycle, anchor_date) VALUES ($1, $2, $3, $4, $5)
		ON CONFLICT (team_id, id) DO UPDATE SET name = excluded.name, cycle = excluded.cycle, anchor_date = excluded.anchor_date`,
		pattern.ID, pattern.TeamID, pattern.Name, pattern.Cycle, pattern.AnchorDate)
	return postgres.MapConstraint(err, map[string]error{"patterns_pkey": apperror.NewIDConflict(pattern.ID)})
}
