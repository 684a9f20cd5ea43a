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
		r.is_nobody_free, r.lapse_reason, r.starts_at, r.created_at, r.updated_at,
		(SELECT json_build_object('id', id, 'displayName', display_name) FROM memberships WHERE id = r.requester_id) AS requester,
		(SELECT json_build_object('id', id, 'displayName', display_name) FROM memberships WHERE id = r.colleague_id) AS colleague,
		(SELECT json_build_object('id', id, 'displayName', display_name) FROM memberships WHERE id = r.holder_id) AS holder,
		(SELECT json_build_object('id', id, 'displayName', display_name) FROM memberships WHERE id = r.swap_holder_id) AS swap_holder,
		(SELECT json_build_object('id', id, 'displayName', display_name) FROM memberships WHERE id = r.lapse_member_id) AS lapse_member
	FROM shift_requests r `

// selectPendingRequests takes the team id as $1 and the current time as $2.
const selectPendingRequests = selectRequests + `WHERE r.team_id = $1 AND r.is_pending AND r.starts_at > $2`

var errRequestNotFound = apperror.NewNotFound("shift request")

func lockRequest(ctx context.Context, tx pgx.Tx, teamID, requestID uuid.UUID) (shiftRequest, error) {
	request, err := postgres.QueryOne[shiftRequest](ctx, tx,
		selectRequests+`WHERE r.team_id = $1 AND r.id = $2 FOR UPDATE OF r`, teamID, requestID)
	return request, postgres.MapNoRows(err, errRequestNotFound)
}

func insertRequest(ctx context.Context, tx pgx.Tx, request shiftRequest) error {
	_, err := tx.Exec(ctx, `
		INSERT INTO shift_requests (id, team_id, roster_id, kind, status, requester_id, colleague_id,
			date, shift, swap_date, swap_shift, starts_at, created_at, updated_at, holder_id, swap_holder_id, is_nobody_free)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17)`,
		request.ID, request.TeamID, request.RosterID, request.Kind, request.Status, request.Requester.ID, getMemberID(request.Colleague),
		request.Date, request.Shift, request.SwapDate, request.SwapShift, request.StartsAt, request.CreatedAt, request.UpdatedAt,
		getMemberID(request.Holder), getMemberID(request.SwapHolder), request.IsNobodyFree)
	return postgres.MapConstraint(err, map[string]error{"shift_requests_pkey": apperror.NewIDConflict(request.ID)})
}

func updateRequest(ctx context.Context, tx pgx.Tx, request shiftRequest) error {
	_, err := tx.Exec(ctx, `
		UPDATE shift_requests
		SET status = $2, colleague_id = $3, updated_at = $4, shift = $5, swap_shift = $6, holder_id = $7, swap_holder_id = $8,
			is_nobody_free = $9, lapse_reason = $10, lapse_member_id = $11
		WHERE id = $1`,
		request.ID, request.Status, getMemberID(request.Colleague), request.UpdatedAt, request.Shift, request.SwapShift,
		getMemberID(request.Holder), getMemberID(request.SwapHolder), request.IsNobodyFree, request.LapseReason, getMemberID(request.LapseMember))
	if err != nil {
		return fmt.Errorf("update shift request %s: %w", request.ID, err)
	}
	return nil
}

// listCommittedMembers returns the ids of the members who have made or accepted a pending request on one of
// the dates of request.
func listCommittedMembers(ctx context.Context, tx pgx.Tx, request shiftRequest, now time.Time) ([]uuid.UUID, error) {
	membershipIDs, err := postgres.QueryColumn[uuid.UUID](ctx, tx, `
		SELECT party_id FROM shift_requests, unnest(ARRAY[requester_id, colleague_id]) AS party_id
		WHERE roster_id = $1 AND is_pending AND starts_at > $2
			AND (party_id = requester_id OR (party_id = colleague_id AND status = 'accepted'))
			AND (date = ANY ($3) OR swap_date = ANY ($3))`,
		request.RosterID, now, request.listDates())
	if err != nil {
		return nil, fmt.Errorf("list members with a shift request on %v: %w", request.listDates(), err)
	}
	return membershipIDs, nil
}

func getMemberID(member *model.SnapshotMember) *uuid.UUID {
	if member == nil {
		return nil
	}
	return &member.ID
}
