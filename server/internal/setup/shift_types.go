package setup

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"evenrota/internal/apperror"
	"evenrota/internal/civil"
	"evenrota/internal/model"
	"evenrota/internal/postgres"
	"evenrota/internal/roster"
	"evenrota/internal/team"
)

const maximumShiftTypesPerTeam = 30

// ListShiftTypes returns the shift types by start time, archived ones included.
func (s *Service) ListShiftTypes(ctx context.Context, userID, teamID uuid.UUID) ([]model.ShiftType, error) {
	if _, err := s.teams.Authorize(ctx, userID, teamID, team.ManagersOnly); err != nil {
		return nil, err
	}
	return team.ListShiftTypes(ctx, s.pool, teamID)
}

// CreateShiftType adds a shift type. A repeat with the same id returns that shift type.
func (s *Service) CreateShiftType(ctx context.Context, userID, teamID uuid.UUID, creation model.ShiftTypeCreation) (model.ShiftType, error) {
	shiftTypeID := model.GetOrDefault(creation.ID, uuid.New())
	if creation.RequiredCounts == nil {
		creation.RequiredCounts = make([]int, civil.DaysPerWeek)
	}
	return team.RunLocked(ctx, s.teams, userID, teamID, team.ManagersOnly, func(tx pgx.Tx, _ team.Access) (model.ShiftType, error) {
		_, err := tx.Exec(ctx, `
			INSERT INTO shift_types (id, team_id, name, start_time, end_time, colour, unpopular, category, required_counts)
			VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9) ON CONFLICT (team_id, id) DO NOTHING`,
			shiftTypeID, teamID, creation.Name, creation.Start, creation.End,
			creation.Colour, creation.Unpopular, creation.Category, creation.RequiredCounts)
		if err != nil {
			return model.ShiftType{}, mapShiftTypeConstraint(err)
		}
		err = team.CheckLimit(ctx, tx, model.ExceededLimitNameShiftTypes, maximumShiftTypesPerTeam,
			`SELECT count(*) FROM shift_types WHERE team_id = $1 AND NOT archived`, teamID)
		if err != nil {
			return model.ShiftType{}, err
		}
		return team.GetShiftType(ctx, tx, teamID, shiftTypeID)
	})
}

// UpdateShiftType changes the fields that are present. A new name or time is an edit of each roster
// that uses the shift type and has not ended.
func (s *Service) UpdateShiftType(ctx context.Context, userID, teamID, shiftTypeID uuid.UUID, update model.ShiftTypeUpdate) (model.ShiftType, error) {
	return team.RunLocked(ctx, s.teams, userID, teamID, team.ManagersOnly, func(tx pgx.Tx, access team.Access) (model.ShiftType, error) {
		previous, err := team.GetShiftType(ctx, tx, teamID, shiftTypeID)
		if err != nil {
			return model.ShiftType{}, err
		}
		updated := applyShiftTypeUpdate(previous, update)
		_, err = tx.Exec(ctx, `
		UPDATE shift_types
		SET name = $2, start_time = $3, end_time = $4, colour = $5, unpopular = $6, category = $7, required_counts = $8
		WHERE id = $1`,
			shiftTypeID, updated.Name, updated.Start, updated.End,
			updated.Colour, updated.Unpopular, updated.Category, updated.RequiredCounts)
		if err != nil {
			return model.ShiftType{}, mapShiftTypeConstraint(err)
		}
		if updated.Name == previous.Name && updated.Start == previous.Start && updated.End == previous.End {
			return updated, nil
		}
		return updated, roster.RecordShiftTypeEdit(ctx, tx, access, shiftTypeID)
	})
}

// ArchiveShiftType takes a shift type out of the pickers, unless a pattern uses it. Existing assignments keep it.
func (s *Service) ArchiveShiftType(ctx context.Context, userID, teamID, shiftTypeID uuid.UUID) error {
	return team.ExecLocked(ctx, s.teams, userID, teamID, team.ManagersOnly, func(tx pgx.Tx, _ team.Access) error {
		if _, err := team.GetShiftType(ctx, tx, teamID, shiftTypeID); err != nil {
			return err
		}
		patternNames, err := postgres.QueryColumn[string](ctx, tx,
			`SELECT name FROM patterns WHERE team_id = $1 AND $2 = ANY(cycle) ORDER BY lower(name)`, teamID, shiftTypeID)
		if err != nil {
			return fmt.Errorf("list patterns that use the shift type: %w", err)
		}
		if len(patternNames) > 0 {
			refusal := apperror.New(model.ErrorCodeShiftTypeInUse, "shift type is used by the patterns %q", patternNames)
			refusal.PatternNames = patternNames
			return refusal
		}
		_, err = tx.Exec(ctx, `UPDATE shift_types SET archived = true WHERE id = $1`, shiftTypeID)
		return err
	})
}

func applyShiftTypeUpdate(shiftType model.ShiftType, update model.ShiftTypeUpdate) model.ShiftType {
	shiftType.Name = model.GetOrDefault(update.Name, shiftType.Name)
	shiftType.Start = model.GetOrDefault(update.Start, shiftType.Start)
	shiftType.End = model.GetOrDefault(update.End, shiftType.End)
	shiftType.Colour = model.GetOrDefault(update.Colour, shiftType.Colour)
	shiftType.Unpopular = model.GetOrDefault(update.Unpopular, shiftType.Unpopular)
	shiftType.Category = model.GetOrDefault(update.Category, shiftType.Category)
	if update.RequiredCounts != nil {
		shiftType.RequiredCounts = update.RequiredCounts
	}
	return shiftType
}

func mapShiftTypeConstraint(err error) error {
	return postgres.MapConstraint(err, map[string]error{
		"shift_types_pkey":         apperror.NewIDConflict(),
		"shift_types_name_key":     apperror.NewInvalidField("name", "unique", ""),
		"shift_types_times_differ": apperror.NewInvalidField("end", "different", "start"),
	})
}
