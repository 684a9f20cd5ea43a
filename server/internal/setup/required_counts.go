package setup

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"evenrota/internal/apperror"
	"evenrota/internal/model"
	"evenrota/internal/patch"
	"evenrota/internal/shifttype"
	"evenrota/internal/team"
)

// UpdateRequiredCounts sets the people needed for several shift types, all or none.
func (s *Service) UpdateRequiredCounts(ctx context.Context, userID, teamID uuid.UUID, update model.RequiredCountsUpdate) error {
	return team.ExecLocked(ctx, s.teams, userID, teamID, team.ManagersOnly, func(tx pgx.Tx, _ team.Access) error {
		storedCounts, err := getRequiredCountsByShiftType(ctx, tx, teamID)
		if err != nil {
			return err
		}
		changedCounts := map[uuid.UUID][]int{}
		for _, change := range update.Changes {
			changedCounts[change.ShiftTypeID] = change.RequiredCounts
		}
		if err := patch.CheckExpected(storedCounts, changedCounts, update.Expected); err != nil {
			return err
		}

		for index, change := range update.Changes {
			if _, isActive := storedCounts[change.ShiftTypeID]; !isActive {
				return apperror.NewInvalidField(fmt.Sprintf("changes[%d].shiftTypeId", index), "unknown_id", "")
			}
			_, err := tx.Exec(ctx, `UPDATE shift_types SET required_counts = $2 WHERE id = $1`, change.ShiftTypeID, change.RequiredCounts)
			if err != nil {
				return fmt.Errorf("update required counts of shift type %s: %w", change.ShiftTypeID, err)
			}
		}
		return nil
	})
}

// getRequiredCountsByShiftType leaves out archived shift types.
func getRequiredCountsByShiftType(ctx context.Context, tx pgx.Tx, teamID uuid.UUID) (map[uuid.UUID][]int, error) {
	shiftTypes, err := shifttype.List(ctx, tx, teamID)
	countsByID := map[uuid.UUID][]int{}
	for _, shiftType := range shiftTypes {
		if !shiftType.Archived {
			countsByID[shiftType.ID] = shiftType.RequiredCounts
		}
	}
	return countsByID, err
}
