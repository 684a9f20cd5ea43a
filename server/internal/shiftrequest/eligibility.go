package shiftrequest

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"evenrota/internal/apperror"
	"evenrota/internal/civil"
	"evenrota/internal/model"
	"evenrota/internal/postgres"
	"evenrota/internal/team"
)

const selectWorkProfiles = `
	SELECT id, start_date, end_date, shift_limits, ARRAY(SELECT skill_id FROM member_skills WHERE membership_id = m.id) AS skill_ids
	FROM memberships m WHERE team_id = $1`

// workProfile holds what rules a shift out for a member. Every other rule only warns, which is left to the app.
type workProfile struct {
	ID                 uuid.UUID
	StartDate, EndDate *civil.Date
	ShiftLimits        []model.ShiftLimit
	SkillIDs           []uuid.UUID
}

func (p workProfile) isEmployedOn(date civil.Date) bool {
	return !date.Before(model.GetOrDefault(p.StartDate, date)) && !date.After(model.GetOrDefault(p.EndDate, date))
}

// listExcludedShiftTypes returns those that need a skill which the member lacks, or for which their limit is 0.
func (p workProfile) listExcludedShiftTypes(shiftTypes []model.ShiftType) []uuid.UUID {
	var shiftTypeIDs []uuid.UUID
	for _, shiftType := range shiftTypes {
		lacksSkill := shiftType.RequiredSkillID != nil && !slices.Contains(p.SkillIDs, *shiftType.RequiredSkillID)
		if lacksSkill || slices.Contains(p.ShiftLimits, model.ShiftLimit{ShiftTypeID: shiftType.ID, MaxCount: 0}) {
			shiftTypeIDs = append(shiftTypeIDs, shiftType.ID)
		}
	}
	return shiftTypeIDs
}

func (p workProfile) canWorkShift(shift transfer, shiftTypes []model.ShiftType) bool {
	return p.isEmployedOn(shift.date) && !slices.Contains(p.listExcludedShiftTypes(shiftTypes), shift.ShiftTypeID)
}

// checkCanWork rejects a request that gives the member a shift which they cannot work. Callers pass only
// their own id, because the error would reveal a colleague's private fields.
func (s schedule) checkCanWork(request shiftRequest, membershipID uuid.UUID) error {
	for _, shift := range request.listTransfers() {
		isRecipient := shift.recipient != nil && shift.recipient.ID == membershipID
		if isRecipient && !s.profilesByID[membershipID].canWorkShift(shift, s.currentCover.ShiftTypes) {
			return apperror.New(model.ErrorCodeShiftUnavailable,
				"membership %s cannot work shift type %s on %s", membershipID, shift.ShiftTypeID, shift.date)
		}
	}
	return nil
}

// listExcludedDates returns the dates of published rosters, from today on, that lie outside the member's employment.
func listExcludedDates(ctx context.Context, db postgres.Querier, access team.Access, profile workProfile) ([]civil.Date, error) {
	if profile.StartDate == nil && profile.EndDate == nil {
		return nil, nil
	}
	dates, err := postgres.QueryColumn[civil.Date](ctx, db, `
		SELECT start_date + day_index AS date FROM rosters, generate_series(0, end_date - start_date) AS day_index
		WHERE team_id = $1 AND version > 0 AND end_date >= $2 AND start_date + day_index >= $2 ORDER BY date LIMIT $3`,
		access.TeamID, access.Today(), maximumExcludedDates)
	if err != nil {
		return nil, fmt.Errorf("list published dates of team %s: %w", access.TeamID, err)
	}
	return slices.DeleteFunc(dates, profile.isEmployedOn), nil
}
