package setup

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"evenrota/internal/apperror"
	"evenrota/internal/civil"
	"evenrota/internal/model"
	"evenrota/internal/patch"
	"evenrota/internal/shiftrequest"
	"evenrota/internal/team"
)

const maximumSpecialDatesPerTeam = 2000

// ListSpecialDates returns the special dates in date order, to any member.
func (s *Service) ListSpecialDates(ctx context.Context, userID, teamID uuid.UUID, filter model.ListSpecialDatesParams) ([]model.SpecialDate, error) {
	if _, err := s.teams.Authorize(ctx, userID, teamID, team.AnyMember); err != nil {
		return nil, err
	}
	return team.ListSpecialDates(ctx, s.pool, teamID, filter.StartDate, filter.EndDate)
}

// UpdateSpecialDate changes the fields that are present, and makes an ordinary date special.
func (s *Service) UpdateSpecialDate(ctx context.Context, userID, teamID uuid.UUID, date civil.Date, update model.SpecialDateUpdate) (model.SpecialDate, error) {
	// In the stored order, so that a retry is recognised as already in place.
	slices.SortFunc(update.RequiredCounts, func(a, b model.SpecialDateCount) int { return model.CompareIDs(a.ShiftTypeID, b.ShiftTypeID) })
	return team.RunLocked(ctx, s.teams, userID, teamID, team.ManagersOnly, func(tx pgx.Tx, access team.Access) (model.SpecialDate, error) {
		specialDate, err := getSpecialDate(ctx, tx, teamID, date)
		if err != nil {
			return model.SpecialDate{}, err
		}
		if specialDate, err = patch.Apply(specialDate, update); err != nil {
			return model.SpecialDate{}, err
		}
		if err := replaceSpecialDate(ctx, tx, teamID, specialDate); err != nil {
			return model.SpecialDate{}, err
		}
		return specialDate, shiftrequest.LapseUnneededClaims(ctx, tx, access)
	})
}

// DeleteSpecialDate makes a date ordinary. It succeeds for one that already is.
func (s *Service) DeleteSpecialDate(ctx context.Context, userID, teamID uuid.UUID, date civil.Date) error {
	return team.ExecLocked(ctx, s.teams, userID, teamID, team.ManagersOnly, func(tx pgx.Tx, access team.Access) error {
		if err := deleteSpecialDate(ctx, tx, teamID, date); err != nil {
			return err
		}
		return shiftrequest.LapseUnneededClaims(ctx, tx, access)
	})
}

// getSpecialDate returns an empty entry for an ordinary date.
func getSpecialDate(ctx context.Context, tx pgx.Tx, teamID uuid.UUID, date civil.Date) (model.SpecialDate, error) {
	specialDates, err := team.ListSpecialDates(ctx, tx, teamID, &date, &date)
	if len(specialDates) == 0 {
		return model.SpecialDate{Date: date, RequiredCounts: []model.SpecialDateCount{}}, err
	}
	return specialDates[0], nil
}

func deleteSpecialDate(ctx context.Context, tx pgx.Tx, teamID uuid.UUID, date civil.Date) error {
	if _, err := tx.Exec(ctx, `DELETE FROM special_dates WHERE team_id = $1 AND date = $2`, teamID, date); err != nil {
		return fmt.Errorf("delete special date %s: %w", date, err)
	}
	return nil
}

func replaceSpecialDate(ctx context.Context, tx pgx.Tx, teamID uuid.UUID, specialDate model.SpecialDate) error {
	if err := deleteSpecialDate(ctx, tx, teamID, specialDate.Date); err != nil {
		return err
	}
	_, err := tx.Exec(ctx, `INSERT INTO special_dates (team_id, date, name, is_public_holiday) VALUES ($1, $2, $3, $4)`,
		teamID, specialDate.Date, specialDate.Name, specialDate.IsPublicHoliday)
	if err != nil {
		return fmt.Errorf("insert special date %s: %w", specialDate.Date, err)
	}
	for _, requiredCount := range specialDate.RequiredCounts {
		result, err := tx.Exec(ctx, `
			INSERT INTO special_date_counts (team_id, date, shift_type_id, count)
			SELECT team_id, $2, id, $4 FROM shift_types WHERE team_id = $1 AND id = $3 AND NOT archived`,
			teamID, specialDate.Date, requiredCount.ShiftTypeID, requiredCount.Count)
		if err != nil {
			return fmt.Errorf("insert the count of shift type %s on %s: %w", requiredCount.ShiftTypeID, specialDate.Date, err)
		}
		if result.RowsAffected() == 0 {
			return apperror.NewInvalidField("requiredCounts", "unknown_id", requiredCount.ShiftTypeID.String())
		}
	}
	return team.CheckLimit(ctx, tx, model.ExceededLimitNameSpecialDates, maximumSpecialDatesPerTeam,
		`SELECT count(*) FROM special_dates WHERE team_id = $1`, teamID)
}

// extendClosures keeps a date closed when shift types are added: where each of the team's other shift
// types needs nobody, so do newShiftTypes.
func extendClosures(ctx context.Context, tx pgx.Tx, teamID uuid.UUID, newShiftTypes []model.ShiftType) error {
	var newIDs []uuid.UUID
	for _, shiftType := range newShiftTypes {
		newIDs = append(newIDs, shiftType.ID)
	}
	_, err := tx.Exec(ctx, `
		INSERT INTO special_date_counts (team_id, date, shift_type_id, count)
		SELECT $1, date, unnest($2::uuid[]), 0 FROM special_date_counts
		WHERE team_id = $1 AND count = 0 AND shift_type_id <> ALL ($2)
		GROUP BY date HAVING count(*) = (SELECT count(*) FROM shift_types WHERE team_id = $1 AND NOT archived AND id <> ALL ($2))
		ON CONFLICT DO NOTHING`, teamID, newIDs)
	if err != nil {
		return fmt.Errorf("extend the closed dates of team %s: %w", teamID, err)
	}
	return nil
}
