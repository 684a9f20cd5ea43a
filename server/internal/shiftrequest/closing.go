package shiftrequest

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"evenrota/internal/model"
	"evenrota/internal/notification"
	"evenrota/internal/postgres"
)

// ReconcileWithPublication is the roster.PublishHook. A pending request completes if the new version holds
// its outcome. It lapses if the version changes its shifts in another way, or omits its approved change.
func ReconcileWithPublication(ctx context.Context, tx pgx.Tx, rosterID uuid.UUID, snapshot model.Snapshot, _ []model.ShiftChange, now time.Time) ([]notification.Message, error) {
	requests, err := postgres.QueryAll[shiftRequest](ctx, tx,
		selectRequests+`WHERE r.roster_id = $1 AND r.is_pending AND r.starts_at > $2 ORDER BY r.starts_at FOR UPDATE OF r`, rosterID, now)
	if err != nil {
		return nil, fmt.Errorf("list the roster's shift requests: %w", err)
	}
	if len(requests) == 0 {
		return nil, nil
	}
	published, err := newSchedule(rosterID, snapshot)
	if err != nil {
		return nil, err
	}

	var completedRequests, lapsedRequests []shiftRequest
	for _, request := range requests {
		if published.hasOutcome(request) {
			completedRequests = append(completedRequests, request)
		} else if request.Status == model.ShiftRequestStatusApproved || !published.isApplicable(request) {
			lapsedRequests = append(lapsedRequests, request)
		}
	}
	// A completion needs no message of its own: the publish message names each member's changed shifts.
	if err := closeRequests(ctx, tx, completedRequests, model.ShiftRequestStatusCompleted, now); err != nil {
		return nil, err
	}
	return lapseRequests(ctx, tx, lapsedRequests, reasonPublication, now)
}

// LapseMemberRequests lapses the pending requests of a member who is leaving or losing their account.
// tx holds the team's lock.
func LapseMemberRequests(ctx context.Context, tx pgx.Tx, membershipID uuid.UUID, now time.Time) error {
	requests, err := postgres.QueryAll[shiftRequest](ctx, tx, selectRequests+`
		WHERE r.team_id = (SELECT team_id FROM memberships WHERE id = $1)
			AND $1 IN (r.requester_id, r.colleague_id) AND r.is_pending AND r.starts_at > $2
		FOR UPDATE OF r`, membershipID, now)
	if err != nil {
		return fmt.Errorf("list the member's shift requests: %w", err)
	}
	return lapseAndNotify(ctx, tx, requests, reasonMemberChanged, now)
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
		return lapseAndNotify(ctx, tx, requests, reasonShiftStarted, now)
	})
	return err
}

func lapseAndNotify(ctx context.Context, tx pgx.Tx, requests []shiftRequest, reason lapseReason, now time.Time) error {
	messages, err := lapseRequests(ctx, tx, requests, reason, now)
	if err != nil {
		return err
	}
	return notification.Store(ctx, tx, now, messages)
}

func lapseRequests(ctx context.Context, tx pgx.Tx, requests []shiftRequest, reason lapseReason, now time.Time) ([]notification.Message, error) {
	if err := closeRequests(ctx, tx, requests, model.ShiftRequestStatusLapsed, now); err != nil {
		return nil, err
	}
	return composeLapseMessages(ctx, tx, requests, reason)
}
