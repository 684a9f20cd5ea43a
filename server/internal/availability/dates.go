package availability

import (
	"context"
	"fmt"
	"reflect"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"evenrota/internal/apperror"
	"evenrota/internal/civil"
	"evenrota/internal/model"
	"evenrota/internal/postgres"
	"evenrota/internal/team"
)

const (
	maximumFutureDatesPerMember = 400
	maximumListedDays           = 366

	// A link can give a member two rows for one date. The later one applies, and an unlink separates them again.
	selectDates = `SELECT DISTINCT ON (date, membership_id) membership_id, date, kind, shift_type_ids
		FROM date_availability` + whereVisibleToCaller
	orderByLatestRow = ` ORDER BY date, membership_id, sequence_number DESC`
)

// ListDates returns the date availability that the caller may see, by date.
func (s *Service) ListDates(ctx context.Context, userID, teamID uuid.UUID, filter model.ListDateAvailabilityParams) ([]model.DateAvailability, error) {
	access, err := s.authorizeMemberFilter(ctx, userID, teamID, filter.MembershipID)
	if err != nil {
		return nil, err
	}
	if err := apperror.CheckDateRange(filter.StartDate, filter.EndDate, maximumListedDays); err != nil {
		return nil, err
	}
	return postgres.QueryAll[model.DateAvailability](ctx, s.pool,
		selectDates+` AND ($4::uuid IS NULL OR membership_id = $4) AND date BETWEEN $5 AND $6`+orderByLatestRow,
		teamID, access.IsManager(), access.MembershipID, filter.MembershipID, filter.StartDate, filter.EndDate)
}

// UpdateDates gives all the dates of update its value, or clears them if it has none.
func (s *Service) UpdateDates(ctx context.Context, userID, teamID uuid.UUID, update model.DateAvailabilityUpdate) error {
	return team.ExecLocked(ctx, s.teams, userID, teamID, team.AnyMember, func(tx pgx.Tx, access team.Access) error {
		if err := checkOwner(ctx, tx, access, update.MembershipID); err != nil {
			return err
		}
		dates, err := listUpdatedDates(update, access.Today())
		if err != nil {
			return err
		}
		if err := checkExpectedValues(ctx, tx, access, update, dates); err != nil {
			return err
		}
		_, err = tx.Exec(ctx, `DELETE FROM date_availability WHERE membership_id = $1 AND date = ANY ($2)`, update.MembershipID, dates)
		if err != nil || update.Value == nil {
			return err
		}
		return insertDates(ctx, tx, access, update.MembershipID, dates, *update.Value)
	})
}

func listUpdatedDates(update model.DateAvailabilityUpdate, today civil.Date) ([]civil.Date, error) {
	dates := make([]civil.Date, 0, len(update.Dates))
	for index, change := range update.Dates {
		field := fmt.Sprintf("dates[%d].date", index)
		if change.Date.Before(today) {
			return nil, apperror.NewInvalidField(field, "not_before", today.String())
		}
		if slices.Contains(dates, change.Date) {
			return nil, apperror.NewInvalidField(field, "unique", "")
		}
		dates = append(dates, change.Date)
	}
	return dates, nil
}

func checkExpectedValues(ctx context.Context, tx pgx.Tx, access team.Access, update model.DateAvailabilityUpdate, dates []civil.Date) error {
	entries, err := postgres.QueryAll[model.DateAvailability](ctx, tx, selectDates+` AND membership_id = $4 AND date = ANY ($5)`+orderByLatestRow,
		access.TeamID, access.IsManager(), access.MembershipID, update.MembershipID, dates)
	if err != nil {
		return fmt.Errorf("list stored date availability of membership %s: %w", update.MembershipID, err)
	}
	valuesByDate := map[civil.Date]*model.DateAvailabilityValue{}
	for _, entry := range entries {
		valuesByDate[entry.Date] = &model.DateAvailabilityValue{Kind: entry.Kind, ShiftTypeIDs: entry.ShiftTypeIDs}
	}
	for _, change := range update.Dates {
		stored := valuesByDate[change.Date]
		if !reflect.DeepEqual(stored, change.ExpectedValue) && !reflect.DeepEqual(stored, update.Value) {
			return apperror.New(model.ErrorCodeStaleRecord, "the stored value of date %s differs from expectedValue", change.Date)
		}
	}
	return nil
}

func insertDates(ctx context.Context, tx pgx.Tx, access team.Access, membershipID uuid.UUID, dates []civil.Date, value model.DateAvailabilityValue) error {
	shiftTypeCount, err := postgres.QueryValue[int](ctx, tx,
		`SELECT count(*) FROM shift_types WHERE team_id = $1 AND id = ANY ($2) AND NOT archived`, access.TeamID, value.ShiftTypeIDs)
	if err != nil {
		return fmt.Errorf("count shift types of team %s: %w", access.TeamID, err)
	}
	if shiftTypeCount != len(value.ShiftTypeIDs) {
		return apperror.NewInvalidField("value.shiftTypeIds", "unknown_id", "")
	}
	recordIDs, err := postgres.QueryColumn[uuid.UUID](ctx, tx, `
		INSERT INTO date_availability (team_id, membership_id, date, kind, shift_type_ids)
		SELECT $1, $2, unnest($3::date[]), $4, $5 RETURNING id`, access.TeamID, membershipID, dates, value.Kind, value.ShiftTypeIDs)
	if err != nil {
		return fmt.Errorf("insert date availability of membership %s: %w", membershipID, err)
	}
	if err := trackLinkedAccountRecords(ctx, tx, access, membershipID, recordIDs...); err != nil {
		return err
	}
	return team.CheckLimit(ctx, tx, model.ExceededLimitNameAvailabilityDates, maximumFutureDatesPerMember,
		`SELECT count(DISTINCT date) FROM date_availability WHERE membership_id = $1 AND date >= $2`, membershipID, access.Today())
}
