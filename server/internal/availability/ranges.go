package availability

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"evenrota/internal/apperror"
	"evenrota/internal/model"
	"evenrota/internal/patch"
	"evenrota/internal/postgres"
	"evenrota/internal/team"
)

const (
	maximumRangesPerMember = 50

	selectRanges = `SELECT id, membership_id, weekday, from_time AS "from", to_time AS "to", kind, start_date, end_date
		FROM availability_ranges` + whereVisibleToCaller
)

// ListRanges returns the weekly ranges that the caller may see, by weekday and time.
func (s *Service) ListRanges(ctx context.Context, userID, teamID uuid.UUID) ([]model.Availability, error) {
	access, err := s.teams.Authorize(ctx, userID, teamID, team.AnyMember)
	if err != nil {
		return nil, err
	}
	return postgres.QueryAll[model.Availability](ctx, s.pool, selectRanges+` ORDER BY weekday, from_time, id`,
		teamID, access.IsManager(), access.MembershipID)
}

// CreateRanges adds weekly ranges, all or none. A repeat with the same id updates that range, so that a form
// which was edited after a lost response saves what it shows.
func (s *Service) CreateRanges(ctx context.Context, userID, teamID uuid.UUID, creations []model.AvailabilityCreation) ([]model.Availability, error) {
	return team.RunLocked(ctx, s.teams, userID, teamID, team.AnyMember, func(tx pgx.Tx, access team.Access) ([]model.Availability, error) {
		weeklyRanges := make([]model.Availability, len(creations))
		for index, creation := range creations {
			weeklyRanges[index] = buildRange(creation)
			if err := checkOwner(ctx, tx, access, creation.MembershipID); err != nil {
				return nil, err
			}
			if err := saveRange(ctx, tx, teamID, weeklyRanges[index]); err != nil {
				return nil, err
			}
			if err := trackLinkedAccountRecords(ctx, tx, access, creation.MembershipID, weeklyRanges[index].ID); err != nil {
				return nil, err
			}
			if err := checkRangeLimit(ctx, tx, creation.MembershipID); err != nil {
				return nil, err
			}
		}
		return weeklyRanges, nil
	})
}

// CreateRange is CreateRanges for one range.
func (s *Service) CreateRange(ctx context.Context, userID, teamID uuid.UUID, creation model.AvailabilityCreation) (model.Availability, error) {
	weeklyRanges, err := s.CreateRanges(ctx, userID, teamID, []model.AvailabilityCreation{creation})
	if err != nil {
		return model.Availability{}, err
	}
	return weeklyRanges[0], nil
}

// UpdateRange changes the fields that are present.
func (s *Service) UpdateRange(ctx context.Context, userID, teamID, rangeID uuid.UUID, update model.AvailabilityUpdate) (model.Availability, error) {
	return team.RunLocked(ctx, s.teams, userID, teamID, team.AnyMember, func(tx pgx.Tx, access team.Access) (model.Availability, error) {
		weeklyRange, err := getRange(ctx, tx, access, rangeID)
		if err != nil {
			return model.Availability{}, err
		}
		if weeklyRange, err = patch.Apply(weeklyRange, update); err != nil {
			return model.Availability{}, err
		}
		return weeklyRange, saveRange(ctx, tx, teamID, weeklyRange)
	})
}

// DeleteRange deletes a weekly range.
func (s *Service) DeleteRange(ctx context.Context, userID, teamID, rangeID uuid.UUID) error {
	return team.ExecLocked(ctx, s.teams, userID, teamID, team.AnyMember, func(tx pgx.Tx, access team.Access) error {
		if _, err := getRange(ctx, tx, access, rangeID); err != nil {
			return err
		}
		_, err := tx.Exec(ctx, `DELETE FROM availability_ranges WHERE id = $1`, rangeID)
		return err
	})
}

func buildRange(creation model.AvailabilityCreation) model.Availability {
	return model.Availability{
		ID:           model.GetOrDefault(creation.ID, uuid.New()),
		MembershipID: creation.MembershipID,
		Weekday:      creation.Weekday,
		From:         creation.From,
		To:           creation.To,
		Kind:         creation.Kind,
		StartDate:    creation.StartDate,
		EndDate:      creation.EndDate,
	}
}

func getRange(ctx context.Context, tx pgx.Tx, access team.Access, rangeID uuid.UUID) (model.Availability, error) {
	weeklyRange, err := postgres.QueryOne[model.Availability](ctx, tx, selectRanges+` AND id = $4`,
		access.TeamID, access.IsManager(), access.MembershipID, rangeID)
	return weeklyRange, postgres.MapNoRows(err, apperror.NewNotFound("availability range"))
}

// saveRange inserts or updates a range. It returns id_conflict if the id belongs to another member.
func saveRange(ctx context.Context, tx pgx.Tx, teamID uuid.UUID, weeklyRange model.Availability) error {
	if weeklyRange.StartDate != nil && weeklyRange.EndDate != nil && weeklyRange.EndDate.Before(*weeklyRange.StartDate) {
		return apperror.NewInvalidField("endDate", "not_before", "startDate")
	}
	_, err := postgres.QueryValue[uuid.UUID](ctx, tx, `
		INSERT INTO availability_ranges (id, team_id, membership_id, weekday, from_time, to_time, kind, start_date, end_date)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
		ON CONFLICT (id) DO UPDATE
		SET weekday = excluded.weekday, from_time = excluded.from_time, to_time = excluded.to_time, kind = excluded.kind,
			start_date = excluded.start_date, end_date = excluded.end_date
		WHERE availability_ranges.membership_id = excluded.membership_id
		RETURNING id`,
		weeklyRange.ID, teamID, weeklyRange.MembershipID, weeklyRange.Weekday, weeklyRange.From, weeklyRange.To, weeklyRange.Kind,
		weeklyRange.StartDate, weeklyRange.EndDate)
	return postgres.MapNoRows(err, apperror.NewIDConflict(weeklyRange.ID))
}

func checkRangeLimit(ctx context.Context, tx pgx.Tx, membershipID uuid.UUID) error {
	return team.CheckLimit(ctx, tx, model.ExceededLimitNameAvailabilityRanges, maximumRangesPerMember,
		`SELECT count(*) FROM availability_ranges WHERE membership_id = $1`, membershipID)
}
