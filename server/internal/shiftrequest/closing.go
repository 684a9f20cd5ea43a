package shiftrequest

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"evenrota/internal/apperror"
	"evenrota/internal/model"
	"evenrota/internal/notification"
	"evenrota/internal/postgres"
	"evenrota/internal/team"
)

// ReconcileWithPublication is the roster.PublishHook. It completes or lapses the roster's pending requests.
func ReconcileWithPublication(
	ctx context.Context, tx pgx.Tx, rosterID uuid.UUID, snapshot model.Snapshot, changes []model.ShiftChange, now time.Time,
) ([]notification.Message, error) {
	requests, err := postgres.QueryAll[shiftRequest](ctx, tx,
		selectRequests+`WHERE r.roster_id = $1 AND r.is_pending AND r.starts_at > $2 ORDER BY r.starts_at FOR UPDATE OF r`, rosterID, now)
	if err != nil {
		return nil, fmt.Errorf("list shift requests of roster %s: %w", rosterID, err)
	}
	if len(requests) == 0 {
		return nil, nil
	}
	published, err := loadSchedule(ctx, tx, requests[0].TeamID, rosterID, snapshot)
	if err != nil {
		return nil, err
	}
	for index, request := range requests {
		requests[index] = reconcileRequest(request, published, changes)
	}
	return storeOutcomes(ctx, tx, requests, now)
}

// ListLapsing returns the requests that publishing a roster's working copy would lapse, as that publish would
// leave them.
func (s *Service) ListLapsing(ctx context.Context, userID, rosterID uuid.UUID) ([]model.ShiftRequest, error) {
	teamID, err := postgres.QueryValue[uuid.UUID](ctx, s.pool, `SELECT team_id FROM rosters WHERE id = $1`, rosterID)
	if err != nil {
		return nil, postgres.MapNoRows(err, apperror.NewNotFound("roster"))
	}
	access, err := s.teams.Authorize(ctx, userID, teamID, team.ManagersOnly)
	if err != nil {
		return nil, err
	}
	requests, err := postgres.QueryAll[shiftRequest](ctx, s.pool,
		selectPendingRequests+` AND r.roster_id = $3 ORDER BY r.starts_at, r.created_at LIMIT $4`, teamID, access.Now, rosterID, maximumListedRequests)
	if err != nil || len(requests) == 0 {
		return []model.ShiftRequest{}, err
	}
	changes, err := s.rosters.GetChanges(ctx, userID, rosterID)
	if err != nil {
		return nil, err
	}
	draft, err := loadDraftSchedule(ctx, s.pool, access, rosterID)
	if err != nil {
		return nil, err
	}
	for index, request := range requests {
		requests[index] = reconcileRequest(request, draft, changes.ShiftChanges)
	}
	requests = slices.DeleteFunc(requests, func(request shiftRequest) bool { return request.Status != model.ShiftRequestStatusLapsed })
	return toModels(requests, access.Now), nil
}

// LapseUnneededClaims follows a change to Setup. It lapses each claim whose shift no longer has a gap.
func LapseUnneededClaims(ctx context.Context, tx pgx.Tx, access team.Access) error {
	claims, err := postgres.QueryAll[shiftRequest](ctx, tx,
		selectPendingRequests+` AND r.kind = 'claim' FOR UPDATE OF r`, access.TeamID, access.Now)
	if err != nil {
		return fmt.Errorf("list pending claims of team %s: %w", access.TeamID, err)
	}
	for index, claim := range claims {
		published, err := loadPublishedSchedule(ctx, tx, access.TeamID, claim.Date)
		if err != nil {
			return err
		}
		claims[index] = reconcileRequest(claim, published, nil)
	}
	return storeAndAnnounceOutcomes(ctx, tx, claims, access.Now)
}

// LapseMemberRequests lapses the pending requests of a member who has just left or, if they are still active,
// is being unlinked. tx holds the team's lock.
func LapseMemberRequests(ctx context.Context, tx pgx.Tx, membershipID uuid.UUID, now time.Time) error {
	member, err := postgres.QueryOne[model.Member](ctx, tx, `SELECT team_id, active FROM memberships WHERE id = $1`, membershipID)
	if err != nil {
		return fmt.Errorf("read membership %s: %w", membershipID, err)
	}
	reason := model.LapseReasonMemberLeft
	if member.Active {
		reason = model.LapseReasonMemberUnlinked
	}
	requests, err := postgres.QueryAll[shiftRequest](ctx, tx,
		selectPendingRequests+` AND $3 IN (r.requester_id, r.colleague_id) FOR UPDATE OF r`, member.TeamID, now, membershipID)
	if err != nil {
		return fmt.Errorf("list shift requests of membership %s: %w", membershipID, err)
	}
	findRemainingHolder := func(shift transfer) *model.SnapshotMember {
		if !member.Active && shift.owner != nil && shift.owner.ID == membershipID {
			return nil
		}
		return shift.owner
	}
	for index, request := range requests {
		requests[index] = request.lapse(reason, request.getParty(membershipID)).withHolders(findRemainingHolder)
	}
	return storeAndAnnounceOutcomes(ctx, tx, requests, now)
}

// LapseStartedRequests stores the lapse of each request whose shift has started, and tells its parties.
// Replicas can run this at the same time.
func (s *Service) LapseStartedRequests(ctx context.Context) error {
	now := s.clock.Now()
	_, err := s.transactions.Run(ctx, uuid.Nil, func(tx pgx.Tx) error {
		requests, err := postgres.QueryAll[shiftRequest](ctx, tx,
			selectRequests+`WHERE r.is_pending AND r.starts_at <= $1 FOR UPDATE OF r SKIP LOCKED`, now)
		if err != nil {
			return fmt.Errorf("list started shift requests: %w", err)
		}
		for index, request := range requests {
			requests[index] = request.lapseIfStarted(now)
		}
		return storeAndAnnounceOutcomes(ctx, tx, requests, now)
	})
	return err
}

func storeAndAnnounceOutcomes(ctx context.Context, tx pgx.Tx, requests []shiftRequest, now time.Time) error {
	messages, err := storeOutcomes(ctx, tx, requests, now)
	if err != nil {
		return err
	}
	return notification.Store(ctx, tx, now, messages)
}

// storeOutcomes updates requests that were pending. For each that has closed, it retracts the earlier
// messages and returns one for each party.
func storeOutcomes(ctx context.Context, tx pgx.Tx, requests []shiftRequest, now time.Time) ([]notification.Message, error) {
	var messages []notification.Message
	for _, request := range requests {
		if !request.isPending() {
			if now.Before(request.StartsAt) {
				request.UpdatedAt = now
			}
			if err := notification.Retract(ctx, tx, request.ID); err != nil {
				return nil, err
			}
			outcomeMessages, err := composeOutcomeMessages(ctx, tx, request)
			if err != nil {
				return nil, err
			}
			messages = append(messages, outcomeMessages...)
		}
		if err := updateRequest(ctx, tx, request); err != nil {
			return nil, err
		}
	}
	return messages, nil
}
