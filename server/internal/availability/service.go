// Package availability holds weekly availability, date availability and leave. Managers reach every member's
// records, and staff only their own: to staff, a colleague's record does not exist.
package availability

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"evenrota/internal/apperror"
	"evenrota/internal/model"
	"evenrota/internal/postgres"
	"evenrota/internal/team"
)

// whereVisibleToCaller takes the team as $1, whether the caller is a manager as $2, and their membership as $3.
const whereVisibleToCaller = ` WHERE team_id = $1 AND ($2 OR membership_id = $3)`

// Service reads and writes availability and leave.
type Service struct {
	pool  *pgxpool.Pool
	teams *team.Service
}

// NewService returns a Service.
func NewService(pool *pgxpool.Pool, teams *team.Service) *Service {
	return &Service{pool: pool, teams: teams}
}

// checkOwner returns an error unless the caller may create a record for membershipID.
func checkOwner(ctx context.Context, tx pgx.Tx, access team.Access, membershipID uuid.UUID) error {
	if membershipID == access.MembershipID {
		return nil
	}
	if !access.IsManager() {
		return apperror.New(model.ErrorCodeForbidden, "membershipId must be the caller's own membership")
	}
	isActive, err := postgres.QueryValue[bool](ctx, tx,
		`SELECT active FROM memberships WHERE team_id = $1 AND id = $2`, access.TeamID, membershipID)
	if err != nil {
		return postgres.MapNoRows(err, apperror.NewInvalidField("membershipId", "unknown_id", ""))
	}
	if !isActive {
		return apperror.New(model.ErrorCodeInactiveMember, "membership %s is not active", membershipID)
	}
	return nil
}

// authorizeMemberFilter authorizes a list request. It returns not_found if membershipID is set and not in the team.
func (s *Service) authorizeMemberFilter(ctx context.Context, userID, teamID uuid.UUID, membershipID *uuid.UUID) (team.Access, error) {
	access, err := s.teams.Authorize(ctx, userID, teamID, team.AnyMember)
	if err == nil && membershipID != nil {
		_, err = team.GetMember(ctx, s.pool, access, *membershipID)
	}
	return access, err
}
