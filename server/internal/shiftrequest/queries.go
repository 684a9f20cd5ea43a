package shiftrequest

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"evenrota/internal/apperror"
	"evenrota/internal/model"
	"evenrota/internal/postgres"
)

// selectRequests reads shiftRequest values. A write appends FOR UPDATE OF r, because the job that lapses
// started requests does not take the team's lock.
const selectRequests = `
	SELECT r.id, r.team_id, r.roster_id, r.kind, r.status, r.date, r.shift, r.swap_date, r.swap_shift,
		r.starts_at, r.created_at, r.updated_at,
		(SELECT json_build_object('id', id, 'displayName', display_name) FROM memberships WHERE id = r.requester_id) AS requester,
		(SELECT json_build_object('id', id, 'displayName', display_name) FROM memberships WHERE id = r.colleague_id) AS colleague
	FROM shift_requests r `

var errRequestNotFound = apperror.NewNotFound("shift request")

func lockRequest(ctx context.Context, tx pgx.Tx, teamID, requestID uuid.UUID) (shiftRequest, error) {
	request, err := postgres.QueryOne[shiftRequest](ctx, tx,
		selectRequests+`WHERE r.team_id = $1 AND r.id = $2 FOR UPDATE OF r`, teamID, requestID)
	return request, postgres.MapNoRows(err, errRequestNotFound)
}

func insertRequest(ctx context.Context, tx pgx.Tx, request shiftRequest) error {
	_, err := tx.Exec(ctx, `
		INSERT INTO shift_requests (id, team_id, roster_id, kind, status, requester_id, colleague_id,
			date, shift, swap_date, swap_shift, starts_at, created_at, updated_at)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14)`,
		request.ID, request.TeamID, request.RosterID, request.Kind, request.Status, request.Requester.ID, getColleagueID(request),
		request.Date, request.Shift, request.SwapDate, request.SwapShift, request.StartsAt, request.CreatedAt, request.UpdatedAt)
	return postgres.MapConstraint(err, map[string]error{"shift_requests_pkey": apperror.NewIDConflict()})
}

func updateRequest(ctx context.Context, tx pgx.Tx, request shiftRequest) error {
	_, err := tx.Exec(ctx, `UPDATE shift_requests SET status = $2, colleague_id = $3, updated_at = $4 WHERE id = $1`,
		request.ID, request.Status, getColleagueID(request), request.UpdatedAt)
	if err != nil {
		return fmt.Errorf("update shift request: %w", err)
	}
	return nil
}

func closeRequests(ctx context.Context, tx pgx.Tx, requests []shiftRequest, status model.ShiftRequestStatus, now time.Time) error {
	if len(requests) == 0 {
		return nil
	}
	requestIDs := make([]uuid.UUID, len(requests))
	for index, request := range requests {
		requestIDs[index] = request.ID
	}
	_, err := tx.Exec(ctx, `UPDATE shift_requests SET status = $2, updated_at = LEAST($3, starts_at) WHERE id = ANY ($1)`,
		requestIDs, status, now)
	if err != nil {
		return fmt.Errorf("set shift requests to %s: %w", status, err)
	}
	return nil
}

func getColleagueID(request shiftRequest) *uuid.UUID {
	if request.Colleague == nil {
		return nil
	}
	return &request.Colleague.ID
}
