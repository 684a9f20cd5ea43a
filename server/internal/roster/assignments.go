package roster

import (
	"context"

	"github.com/google/uuid"

	"evenrota/internal/apperror"
	"evenrota/internal/civil"
	"evenrota/internal/model"
	"evenrota/internal/postgres"
	"evenrota/internal/team"
)

const selectAssignments = `SELECT membership_id, date, shift_type_id, details FROM assignments`

// ListAssignments returns the assignments of a roster's working copy in date order.
func (s *Service) ListAssignments(ctx context.Context, userID, rosterID uuid.UUID) ([]model.Assignment, error) {
	roster, _, err := s.authorizeRoster(ctx, userID, rosterID)
	if err != nil {
		return nil, err
	}
	return listAssignments(ctx, s.pool, roster.ID)
}

// ListMemberAssignments returns a member's assignments in all working copies, from startDate to endDate inclusive.
func (s *Service) ListMemberAssignments(
	ctx context.Context, userID, teamID, membershipID uuid.UUID, startDate, endDate civil.Date,
) ([]model.Assignment, error) {
	access, err := s.teams.Authorize(ctx, userID, teamID, team.ManagersOnly)
	if err != nil {
		return nil, err
	}
	if endDate.Before(startDate) {
		return nil, apperror.NewInvalidField("endDate", "not_before", "startDate")
	}
	if _, err := team.GetMember(ctx, s.pool, access, membershipID); err != nil {
		return nil, err
	}
	return postgres.QueryAll[model.Assignment](ctx, s.pool,
		selectAssignments+` WHERE membership_id = $1 AND date BETWEEN $2 AND $3 ORDER BY date`,
		membershipID, startDate, endDate)
}

func listAssignments(ctx context.Context, db postgres.Querier, rosterID uuid.UUID) ([]model.Assignment, error) {
	return postgres.QueryAll[model.Assignment](ctx, db, selectAssignments+` WHERE roster_id = $1 ORDER BY date, membership_id`, rosterID)
}
