package shiftrequest

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"evenrota/internal/clock"
	"evenrota/internal/model"
	"evenrota/internal/postgres"
	"evenrota/internal/team"
	"evenrota/internal/transaction"
)

// closedRequestVisibility is how long a request stays in the list after it closed.
const closedRequestVisibility = 14 * 24 * time.Hour

// Service creates, lists and advances shift requests.
type Service struct {
	pool         *pgxpool.Pool
	clock        clock.Clock
	teams        *team.Service
	transactions *transaction.Runner
}

// NewService returns a Service.
func NewService(pool *pgxpool.Pool, clock clock.Clock, teams *team.Service, transactions *transaction.Runner) *Service {
	return &Service{pool: pool, clock: clock, teams: teams, transactions: transactions}
}

// List returns pending and recently closed requests, newest first. Staff get those that involve them,
// and colleagues' open offers.
func (s *Service) List(ctx context.Context, userID, teamID uuid.UUID) ([]model.ShiftRequest, error) {
	access, err := s.teams.Authorize(ctx, userID, teamID, team.AnyMember)
	if err != nil {
		return nil, err
	}
	requests, err := postgres.QueryAll[shiftRequest](ctx, s.pool, selectRequests+`
		WHERE r.team_id = $1 AND (r.is_pending OR r.updated_at > $2)
			AND ($3 OR $4 IN (r.requester_id, r.colleague_id) OR (r.kind = 'offer' AND r.status = 'open' AND r.starts_at > $5))
		ORDER BY r.created_at DESC, r.id`,
		teamID, access.Now.Add(-closedRequestVisibility), access.IsManager(), access.MembershipID, access.Now)
	if err != nil {
		return nil, fmt.Errorf("list shift requests: %w", err)
	}
	results := make([]model.ShiftRequest, len(requests))
	for index, request := range requests {
		results[index] = request.toModel(access.Now)
	}
	return results, nil
}

// writeRequest runs operation under the team's lock, and returns the request as it then stands.
func (s *Service) writeRequest(
	ctx context.Context, userID, teamID uuid.UUID, permission team.Permission,
	operation func(tx pgx.Tx, access team.Access) (shiftRequest, error),
) (model.ShiftRequest, error) {
	request, err := team.RunLocked(ctx, s.teams, userID, teamID, permission, operation)
	if err != nil {
		return model.ShiftRequest{}, err
	}
	return request.toModel(s.clock.Now()), nil
}

// ListRequestIDs returns the ids of the requests to which a member is a party.
func ListRequestIDs(ctx context.Context, tx pgx.Tx, membershipID uuid.UUID) ([]uuid.UUID, error) {
	return postgres.QueryColumn[uuid.UUID](ctx, tx, `SELECT id FROM shift_requests WHERE $1 IN (requester_id, colleague_id)`, membershipID)
}

// MoveRequests gives a joiner's requests to the membership that they are linked to. A request between
// the two would have one person on both sides, and is deleted. The requests in excludedIDs do not move.
func MoveRequests(ctx context.Context, tx pgx.Tx, fromMembershipID, toMembershipID uuid.UUID, excludedIDs []uuid.UUID) error {
	const whereJoinerIsParty = ` WHERE team_id = (SELECT team_id FROM memberships WHERE id = $1) AND $1 IN (requester_id, colleague_id)`
	_, err := tx.Exec(ctx, `DELETE FROM shift_requests`+whereJoinerIsParty+` AND $2 IN (requester_id, colleague_id)`,
		fromMembershipID, toMembershipID)
	if err != nil {
		return fmt.Errorf("delete shift requests between linked memberships: %w", err)
	}
	_, err = tx.Exec(ctx, `
		UPDATE shift_requests
		SET requester_id = CASE requester_id WHEN $1 THEN $2 ELSE requester_id END,
			colleague_id = CASE colleague_id WHEN $1 THEN $2 ELSE colleague_id END`+whereJoinerIsParty+` AND id <> ALL ($3)`,
		fromMembershipID, toMembershipID, excludedIDs)
	if err != nil {
		return fmt.Errorf("move shift requests: %w", err)
	}
	return nil
}
