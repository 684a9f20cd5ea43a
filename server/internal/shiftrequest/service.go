package shiftrequest

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"evenrota/internal/apperror"
	"evenrota/internal/clock"
	"evenrota/internal/model"
	"evenrota/internal/postgres"
	"evenrota/internal/roster"
	"evenrota/internal/shifttype"
	"evenrota/internal/team"
	"evenrota/internal/transaction"
)

// closedRequestVisibility is how long a request stays in the list after it closed.
const closedRequestVisibility = 14 * 24 * time.Hour

// The contract's maxItems.
const (
	maximumListedRequests = 2000
	maximumExcludedDates  = 1000
)

// Service creates, lists and advances shift requests.
type Service struct {
	pool         *pgxpool.Pool
	clock        clock.Clock
	transactions *transaction.Runner
	teams        *team.Service
	rosters      *roster.Service
}

// NewService returns a Service.
func NewService(pool *pgxpool.Pool, clock clock.Clock, teams *team.Service, transactions *transaction.Runner, rosters *roster.Service) *Service {
	return &Service{pool: pool, clock: clock, transactions: transactions, teams: teams, rosters: rosters}
}

// List returns pending and then recently closed requests, each newest first. Staff get those that involve
// them, and colleagues' open offers of shifts that they can work.
func (s *Service) List(ctx context.Context, userID, teamID uuid.UUID) (model.ShiftRequestOverview, error) {
	access, err := s.teams.Authorize(ctx, userID, teamID, team.AnyMember)
	if err != nil {
		return model.ShiftRequestOverview{}, err
	}
	requests, err := postgres.QueryAll[shiftRequest](ctx, s.pool, selectRequests+`
		WHERE r.team_id = $1 AND (r.is_pending OR r.updated_at > $2)
			AND ($3 OR $4 IN (r.requester_id, r.colleague_id) OR (r.kind = 'offer' AND r.status = 'open' AND r.starts_at > $5))
		ORDER BY r.is_pending DESC, r.created_at DESC, r.id LIMIT $6`,
		teamID, access.Now.Add(-closedRequestVisibility), access.IsManager(), access.MembershipID, access.Now, maximumListedRequests)
	if err != nil {
		return model.ShiftRequestOverview{}, fmt.Errorf("list shift requests of team %s: %w", teamID, err)
	}
	shiftTypes, err := shifttype.List(ctx, s.pool, teamID)
	if err != nil {
		return model.ShiftRequestOverview{}, err
	}
	profile, err := postgres.QueryOne[workProfile](ctx, s.pool, selectWorkProfiles+` AND id = $2`, teamID, access.MembershipID)
	if err != nil {
		return model.ShiftRequestOverview{}, postgres.MapNoRows(err, apperror.NewNotFound("member"))
	}
	requests = slices.DeleteFunc(requests, func(request shiftRequest) bool {
		return !access.IsManager() && !request.isParty(access.MembershipID) && !profile.canWorkShift(request.listTransfers()[0], shiftTypes)
	})
	excludedDates, err := listExcludedDates(ctx, s.pool, access, profile)
	return model.ShiftRequestOverview{
		ShiftRequests: toModels(requests, access.Now), ShiftTypes: shiftTypes, SkillIDs: profile.SkillIDs,
		ExcludedShiftTypeIDs: profile.listExcludedShiftTypes(shiftTypes), ExcludedDates: excludedDates,
	}, err
}
