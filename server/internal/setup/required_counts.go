package setup

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"evenrota/internal/apperror"
	"evenrota/internal/model"
	"evenrota/internal/patch"
	"evenrota/internal/shiftrequest"
	"evenrota/internal/shifttype"
	"evenrota/internal/team"
)

// shiftTypeNeeds are the fields of a shift type that a model.RequiredCountsChange replaces.
type shiftTypeNeeds struct {
	RequiredCounts  []int                `json:"requiredCounts"`
	RequiredSkillID *uuid.UUID           `json:"requiredSkillId"`
	SkillMinimums   []model.SkillMinimum `json:"skillMinimums"`
}

// UpdateRequiredCounts sets the people and skills needed for several shift types, all or none.
func (s *Service) UpdateRequiredCounts(ctx context.Context, userID, teamID uuid.UUID, update model.RequiredCountsUpdate) error {
	return team.ExecLocked(ctx, s.teams, userID, teamID, team.ManagersOnly, func(tx pgx.Tx, access team.Access) error {
		storedNeeds, err := getNeedsByShiftType(ctx, tx, teamID)
		if err != nil {
			return err
		}
		changedNeeds := map[uuid.UUID]shiftTypeNeeds{}
		for _, change := range update.Changes {
			changedNeeds[change.ShiftTypeID] = shiftTypeNeeds{change.RequiredCounts, change.RequiredSkillID, change.SkillMinimums}
		}
		if err := patch.CheckExpected(storedNeeds, changedNeeds, update.Expected); err != nil {
			return err
		}

		for index, change := range update.Changes {
			pathPrefix := fmt.Sprintf("changes[%d].", index)
			if _, isActive := storedNeeds[change.ShiftTypeID]; !isActive {
				return apperror.NewInvalidField(pathPrefix+"shiftTypeId", "unknown_id", "")
			}
			if err := saveNeeds(ctx, tx, teamID, change, pathPrefix); err != nil {
				return err
			}
		}
		return shiftrequest.LapseUnneededClaims(ctx, tx, access)
	})
}

func saveNeeds(ctx context.Context, tx pgx.Tx, teamID uuid.UUID, change model.RequiredCountsChange, pathPrefix string) error {
	shiftType := model.ShiftType{TeamID: teamID, RequiredSkillID: change.RequiredSkillID, SkillMinimums: change.SkillMinimums}
	if err := checkSkillReferences(ctx, tx, shiftType, pathPrefix); err != nil {
		return err
	}
	_, err := tx.Exec(ctx, `UPDATE shift_types SET required_counts = $2, required_skill_id = $3, skill_minimums = $4 WHERE id = $1`,
		change.ShiftTypeID, change.RequiredCounts, change.RequiredSkillID, change.SkillMinimums)
	if err != nil {
		return fmt.Errorf("update the needs of shift type %s: %w", change.ShiftTypeID, err)
	}
	return nil
}

// getNeedsByShiftType leaves out archived shift types.
func getNeedsByShiftType(ctx context.Context, tx pgx.Tx, teamID uuid.UUID) (map[uuid.UUID]shiftTypeNeeds, error) {
	shiftTypes, err := shifttype.List(ctx, tx, teamID)
	needsByID := map[uuid.UUID]shiftTypeNeeds{}
	for _, shiftType := range shiftTypes {
		if !shiftType.Archived {
			needsByID[shiftType.ID] = shiftTypeNeeds{shiftType.RequiredCounts, shiftType.RequiredSkillID, shiftType.SkillMinimums}
		}
	}
	return needsByID, err
}
