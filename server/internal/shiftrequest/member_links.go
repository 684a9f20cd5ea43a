package shiftrequest

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"evenrota/internal/postgres"
)

// ListRequestIDs returns the ids of the requests that name a member as a party or a holder.
func ListRequestIDs(ctx context.Context, tx pgx.Tx, membershipID uuid.UUID) ([]uuid.UUID, error) {
	return postgres.QueryColumn[uuid.UUID](ctx, tx,
		`SELECT id FROM shift_requests WHERE $1 IN (requester_id, colleague_id, holder_id, swap_holder_id)`, membershipID)
}

// MoveRequests gives a joiner's requests to the membership that they are linked to. A request between
// the two would have one person on both sides, and is deleted. The requests in excludedIDs do not move.
func MoveRequests(ctx context.Context, tx pgx.Tx, fromMembershipID, toMembershipID uuid.UUID, excludedIDs []uuid.UUID) error {
	const whereSameTeam = ` WHERE team_id = (SELECT team_id FROM memberships WHERE id = $1)`
	_, err := tx.Exec(ctx, `DELETE FROM shift_requests`+whereSameTeam+` AND $1 IN (requester_id, colleague_id) AND $2 IN (requester_id, colleague_id)`,
		fromMembershipID, toMembershipID)
	if err != nil {
		return fmt.Errorf("delete shift requests between linked memberships: %w", err)
	}
	_, err = tx.Exec(ctx, `
		UPDATE shift_requests
		SET requester_id = CASE requester_id WHEN $1 THEN $2 ELSE requester_id END,
			colleague_id = CASE colleague_id WHEN $1 THEN $2 ELSE colleague_id END,
			holder_id = CASE holder_id WHEN $1 THEN $2 ELSE holder_id END,
			swap_holder_id = CASE swap_holder_id WHEN $1 THEN $2 ELSE swap_holder_id END,
			lapse_member_id = CASE lapse_member_id WHEN $1 THEN $2 ELSE lapse_member_id END`+
		whereSameTeam+` AND $1 IN (requester_id, colleague_id, holder_id, swap_holder_id) AND id <> ALL ($3)`,
		fromMembershipID, toMembershipID, excludedIDs)
	if err != nil {
		return fmt.Errorf("move shift requests of membership %s: %w", fromMembershipID, err)
	}
	return nil
}
