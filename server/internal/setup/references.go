package setup

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"evenrota/internal/apperror"
	"evenrota/internal/model"
	"evenrota/internal/postgres"
)

// This file maintains the references to skills and shift types that no foreign key removes.

// checkSkillReferences returns a field error, under pathPrefix, for a skill of shiftType that its team lacks.
func checkSkillReferences(ctx context.Context, tx pgx.Tx, shiftType model.ShiftType, pathPrefix string) error {
	skillIDs, err := postgres.QueryColumn[uuid.UUID](ctx, tx, `SELECT id FROM skills WHERE team_id = $1`, shiftType.TeamID)
	if err != nil {
		return fmt.Errorf("list skill ids of team %s: %w", shiftType.TeamID, err)
	}
	if shiftType.RequiredSkillID != nil && !slices.Contains(skillIDs, *shiftType.RequiredSkillID) {
		return apperror.NewInvalidField(pathPrefix+"requiredSkillId", "unknown_id", "")
	}
	for index, minimum := range shiftType.SkillMinimums {
		if !slices.Contains(skillIDs, minimum.SkillID) {
			return apperror.NewInvalidField(fmt.Sprintf("%sskillMinimums[%d].skillId", pathPrefix, index), "unknown_id", "")
		}
	}
	return nil
}

func removeSkillReferences(ctx context.Context, tx pgx.Tx, teamID, skillID uuid.UUID) error {
	_, err := tx.Exec(ctx, `
		UPDATE shift_types SET
			required_skill_id = NULLIF(required_skill_id, $2),
			skill_minimums = jsonb_path_query_array(skill_minimums, '$[*] ? (@.skillId != $id)', jsonb_build_object('id', $2::uuid))
		WHERE team_id = $1`, teamID, skillID)
	if err != nil {
		return fmt.Errorf("remove references to skill %s: %w", skillID, err)
	}
	return nil
}

// shiftTypeReferenceRemovals take the team id as $1 and the shift type id as $2.
var shiftTypeReferenceRemovals = []string{
	`DELETE FROM special_date_counts WHERE team_id = $1 AND shift_type_id = $2`,
	`UPDATE memberships
	SET shift_limits = jsonb_path_query_array(shift_limits, '$[*] ? (@.shiftTypeId != $id)', jsonb_build_object('id', $2::uuid))
	WHERE team_id = $1`,
	// An empty list means any shift, so an entry for only this shift type is deleted instead.
	`DELETE FROM date_availability WHERE team_id = $1 AND $2 = ANY (shift_type_ids) AND $2 = ALL (shift_type_ids)`,
	`UPDATE date_availability SET shift_type_ids = array_remove(shift_type_ids, $2) WHERE team_id = $1 AND $2 = ANY (shift_type_ids)`,
}

func removeShiftTypeReferences(ctx context.Context, tx pgx.Tx, teamID, shiftTypeID uuid.UUID) error {
	for _, statement := range shiftTypeReferenceRemovals {
		if _, err := tx.Exec(ctx, statement, teamID, shiftTypeID); err != nil {
			return fmt.Errorf("remove references to shift type %s: %w", shiftTypeID, err)
		}
	}
	return nil
}
