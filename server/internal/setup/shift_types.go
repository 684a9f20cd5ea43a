package setup

import (
	"context"
	"fmt"
	"slices"
	"strconv"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"evenrota/internal/apperror"
	"evenrota/internal/civil"
	"evenrota/internal/model"
	"evenrota/internal/patch"
	"evenrota/internal/postgres"
	"evenrota/internal/roster"
	"evenrota/internal/shiftrequest"
	"evenrota/internal/shifttype"
	"evenrota/internal/team"
)

const (
	maximumActiveShiftTypes = 30
	// maximumStoredShiftTypes includes archived ones, and so bounds the list.
	maximumStoredShiftTypes = 1000
)

// ListShiftTypes returns the shift types by start time, archived ones included.
func (s *Service) ListShiftTypes(ctx context.Context, userID, teamID uuid.UUID) ([]model.ShiftType, error) {
	if _, err := s.teams.Authorize(ctx, userID, teamID, team.ManagersOnly); err != nil {
		return nil, err
	}
	return shifttype.List(ctx, s.pool, teamID)
}

// CreateShiftTypes adds shift types, all or none. A repeat with the same id overwrites that shift type, so
// that a form which was edited after a lost response saves what it shows.
func (s *Service) CreateShiftTypes(ctx context.Context, userID, teamID uuid.UUID, creations []model.ShiftTypeCreation) ([]model.ShiftType, error) {
	return team.RunLocked(ctx, s.teams, userID, teamID, team.ManagersOnly, func(tx pgx.Tx, access team.Access) ([]model.ShiftType, error) {
		shiftTypes, err := buildShiftTypes(ctx, tx, teamID, creations)
		if err != nil {
			return nil, err
		}
		for _, shiftType := range shiftTypes {
			if err := saveShiftType(ctx, tx, access, shiftType); err != nil {
				return nil, err
			}
		}
		if err := extendClosures(ctx, tx, teamID, shiftTypes); err != nil {
			return nil, err
		}
		return shiftTypes, checkShiftTypeLimits(ctx, tx, teamID)
	})
}

// CreateShiftType is CreateShiftTypes for one shift type.
func (s *Service) CreateShiftType(ctx context.Context, userID, teamID uuid.UUID, creation model.ShiftTypeCreation) (model.ShiftType, error) {
	shiftTypes, err := s.CreateShiftTypes(ctx, userID, teamID, []model.ShiftTypeCreation{creation})
	if err != nil {
		return model.ShiftType{}, err
	}
	return shiftTypes[0], nil
}

// UpdateShiftType changes the fields that are present.
func (s *Service) UpdateShiftType(ctx context.Context, userID, teamID, shiftTypeID uuid.UUID, update model.ShiftTypeUpdate) (model.ShiftType, error) {
	return team.RunLocked(ctx, s.teams, userID, teamID, team.ManagersOnly, func(tx pgx.Tx, access team.Access) (model.ShiftType, error) {
		shiftType, err := getActiveShiftType(ctx, tx, teamID, shiftTypeID)
		if err != nil {
			return model.ShiftType{}, err
		}
		if shiftType, err = patch.Apply(shiftType, update); err != nil {
			return model.ShiftType{}, err
		}
		return shiftType, saveShiftType(ctx, tx, access, shiftType)
	})
}

// ArchiveShiftType takes a shift type out of the pickers, unless a pattern uses it. Existing assignments keep it.
func (s *Service) ArchiveShiftType(ctx context.Context, userID, teamID, shiftTypeID uuid.UUID) error {
	return team.ExecLocked(ctx, s.teams, userID, teamID, team.ManagersOnly, func(tx pgx.Tx, access team.Access) error {
		if _, err := shifttype.Get(ctx, tx, teamID, shiftTypeID); err != nil {
			return err
		}
		patternNames, err := postgres.QueryColumn[string](ctx, tx,
			`SELECT name FROM patterns WHERE team_id = $1 AND $2 = ANY(cycle) ORDER BY lower(name)`, teamID, shiftTypeID)
		if err != nil {
			return fmt.Errorf("list patterns that use shift type %s: %w", shiftTypeID, err)
		}
		if len(patternNames) > 0 {
			inUseError := apperror.New(model.ErrorCodeShiftTypeInUse, "shift type is used by the patterns %q", patternNames)
			inUseError.PatternNames = patternNames
			return inUseError
		}
		if err := storeLabels(ctx, tx, teamID); err != nil {
			return err
		}
		if _, err := tx.Exec(ctx, `UPDATE shift_types SET archived = true WHERE id = $1`, shiftTypeID); err != nil {
			return fmt.Errorf("archive shift type %s: %w", shiftTypeID, err)
		}
		if err := removeShiftTypeReferences(ctx, tx, teamID, shiftTypeID); err != nil {
			return err
		}
		return shiftrequest.LapseUnneededClaims(ctx, tx, access)
	})
}

// buildShiftTypes suggests a label for each creation that has none.
func buildShiftTypes(ctx context.Context, tx pgx.Tx, teamID uuid.UUID, creations []model.ShiftTypeCreation) ([]model.ShiftType, error) {
	shiftTypes, err := shifttype.List(ctx, tx, teamID)
	if err != nil {
		return nil, fmt.Errorf("list shift types of team %s: %w", teamID, err)
	}
	newShiftTypes := make([]model.ShiftType, len(creations))
	for index, creation := range creations {
		newShiftTypes[index] = buildShiftType(teamID, creation)
		shiftTypes = slices.DeleteFunc(shiftTypes, func(stored model.ShiftType) bool { return stored.ID == newShiftTypes[index].ID })
	}
	allShiftTypes := slices.Concat(shiftTypes, newShiftTypes)
	shifttype.FillLabels(allShiftTypes)
	return allShiftTypes[len(shiftTypes):], nil
}

// storeLabels precedes each write to a team's shift types. Those that version 1.0.0 stored have labels
// that are derived from all the names, which the write could change.
func storeLabels(ctx context.Context, tx pgx.Tx, teamID uuid.UUID) error {
	shiftTypes, err := shifttype.List(ctx, tx, teamID)
	if err != nil {
		return fmt.Errorf("list shift types of team %s: %w", teamID, err)
	}
	_, err = tx.Exec(ctx, `
		UPDATE shift_types s SET label = derived.label FROM jsonb_to_recordset($1) AS derived (id uuid, label text)
		WHERE s.id = derived.id AND s.label = ''`, shiftTypes)
	return err
}

func buildShiftType(teamID uuid.UUID, creation model.ShiftTypeCreation) model.ShiftType {
	if creation.RequiredCounts == nil {
		creation.RequiredCounts = make([]int, civil.DaysPerWeek)
	}
	return model.ShiftType{
		ID:              model.GetOrDefault(creation.ID, uuid.New()),
		TeamID:          teamID,
		Name:            creation.Name,
		Start:           creation.Start,
		End:             creation.End,
		Colour:          creation.Colour,
		Unpopular:       creation.Unpopular,
		Category:        creation.Category,
		RequiredCounts:  creation.RequiredCounts,
		Label:           model.GetOrDefault(creation.Label, ""),
		BreakMinutes:    model.GetOrDefault(creation.BreakMinutes, 0),
		BreakStart:      creation.BreakStart,
		RequiredSkillID: creation.RequiredSkillID,
		SkillMinimums:   append([]model.SkillMinimum{}, creation.SkillMinimums...),
	}
}

// getActiveShiftType returns not_found for an archived shift type, which users know as deleted.
func getActiveShiftType(ctx context.Context, tx pgx.Tx, teamID, shiftTypeID uuid.UUID) (model.ShiftType, error) {
	shiftType, err := shifttype.Get(ctx, tx, teamID, shiftTypeID)
	if shiftType.Archived {
		return model.ShiftType{}, newArchivedError(shiftTypeID)
	}
	return shiftType, err
}

func newArchivedError(shiftTypeID uuid.UUID) error {
	return apperror.New(model.ErrorCodeNotFound, "shift type %s is archived", shiftTypeID)
}

// saveShiftType inserts or updates a shift type. A new name, time or break is an edit of each roster that uses
// the shift type and has not ended.
func saveShiftType(ctx context.Context, tx pgx.Tx, access team.Access, shiftType model.ShiftType) error {
	previous, err := shifttype.Get(ctx, tx, access.TeamID, shiftType.ID)
	isNew := apperror.HasCode(err, model.ErrorCodeNotFound)
	if err != nil && !isNew {
		return err
	}
	if previous.Archived {
		return newArchivedError(shiftType.ID)
	}
	if err := validateShiftType(shiftType, previous); err != nil {
		return err
	}
	if err := checkSkillReferences(ctx, tx, shiftType, ""); err != nil {
		return err
	}
	if err := writeShiftType(ctx, tx, shiftType); err != nil {
		return err
	}
	if err := shiftrequest.LapseUnneededClaims(ctx, tx, access); err != nil {
		return err
	}
	if isNew || shiftType.Name == previous.Name && shifttype.GetTimes(shiftType) == shifttype.GetTimes(previous) {
		return nil
	}
	return roster.RecordShiftTypeEdit(ctx, tx, access, shiftType.ID)
}

func validateShiftType(shiftType, previous model.ShiftType) error {
	if shiftType.Label != previous.Label && shifttype.CountCharacters(shiftType.Label) > shifttype.MaximumLabelLength {
		return apperror.NewInvalidField("label", "max", strconv.Itoa(shifttype.MaximumLabelLength))
	}
	return shifttype.GetTimes(shiftType).Validate("")
}

func writeShiftType(ctx context.Context, tx pgx.Tx, shiftType model.ShiftType) error {
	if err := storeLabels(ctx, tx, shiftType.TeamID); err != nil {
		return err
	}
	_, err := tx.Exec(ctx, `
		INSERT INTO shift_types (
			id, team_id, name, start_time, end_time, colour, unpopular, category, required_counts,
			label, break_minutes, break_start, required_skill_id, skill_minimums
		) VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14)
		ON CONFLICT (team_id, id) DO UPDATE
		SET name = $3, start_time = $4, end_time = $5, colour = $6, unpopular = $7, category = $8, required_counts = $9,
			label = $10, break_minutes = $11, break_start = $12, required_skill_id = $13, skill_minimums = $14`,
		shiftType.ID, shiftType.TeamID, shiftType.Name, shiftType.Start, shiftType.End,
		shiftType.Colour, shiftType.Unpopular, shiftType.Category, shiftType.RequiredCounts,
		shiftType.Label, shiftType.BreakMinutes, shiftType.BreakStart, shiftType.RequiredSkillID, shiftType.SkillMinimums)
	return postgres.MapConstraint(err, map[string]error{
		"shift_types_pkey":     apperror.NewIDConflict(shiftType.ID),
		"shift_types_name_key": apperror.NewInvalidField("name", "unique", ""),
	})
}

func checkShiftTypeLimits(ctx context.Context, tx pgx.Tx, teamID uuid.UUID) error {
	const countShiftTypes = `SELECT count(*) FROM shift_types WHERE team_id = $1`
	err := team.CheckLimit(ctx, tx, model.ExceededLimitNameShiftTypes, maximumActiveShiftTypes, countShiftTypes+` AND NOT archived`, teamID)
	if err != nil {
		return err
	}
	return team.CheckLimit(ctx, tx, model.ExceededLimitNameShiftTypes, maximumStoredShiftTypes, countShiftTypes, teamID)
}
