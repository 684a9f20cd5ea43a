// Package availability holds weekly availability and leave. Managers reach every member's records, and
// staff only their own: to staff, a colleague's record does not exist.
package availability

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"evenrota/internal/apperror"
	"evenrota/internal/model"
	"evenrota/internal/notification"
	"evenrota/internal/postgres"
	"evenrota/internal/team"
)

// whereVisibleToCaller takes the team as $1, whether the caller is a manager as $2, and their membership as $3.
const whereVisibleToCaller = ` WHERE team_id = $1 AND ($2 OR membership_id = $3)`

// Service reads and writes availability ranges and leave.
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

// ListRecordIDs returns the ids of a member's availability ranges and leave entries.
func ListRecordIDs(ctx context.Context, tx pgx.Tx, membershipID uuid.UUID) ([]uuid.UUID, error) {
	return postgres.QueryColumn[uuid.UUID](ctx, tx, `
		SELECT id FROM availability_ranges WHERE membership_id = $1
		UNION ALL SELECT id FROM leave_entries WHERE membership_id = $1`, membershipID)
}

// MoveRecords gives availability ranges and leave entries to another member of the same team.
func MoveRecords(ctx context.Context, tx pgx.Tx, recordIDs []uuid.UUID, toMembershipID uuid.UUID) error {
	const assignment = ` SET membership_id = $2 WHERE id = ANY ($1) AND team_id = (SELECT team_id FROM memberships WHERE id = $2)`
	_, err := tx.Exec(ctx,
		`WITH moved_ranges AS (UPDATE availability_ranges`+assignment+`) UPDATE leave_entries`+assignment,
		recordIDs, toMembershipID)
	if err != nil {
		return fmt.Errorf("move availability and leave: %w", err)
	}
	return checkRangeLimit(ctx, tx, toMembershipID)
}

// DeleteRecords erases a user's availability and leave in every team, and the notifications about that
// leave. It must run while the memberships still have their user_id.
func DeleteRecords(ctx context.Context, tx pgx.Tx, userID uuid.UUID) error {
	const whereOwned = ` WHERE membership_id IN (SELECT id FROM memberships WHERE user_id = $1)`
	_, err := tx.Exec(ctx,
		`WITH deleted_ranges AS (DELETE FROM availability_ranges`+whereOwned+`) DELETE FROM leave_entries`+whereOwned, userID)
	if err != nil {
		return fmt.Errorf("delete availability and leave: %w", err)
	}
	return notification.DeleteAboutUser(ctx, tx, userID)
}
