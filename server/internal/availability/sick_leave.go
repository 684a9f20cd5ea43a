package availability

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"evenrota/internal/model"
	"evenrota/internal/postgres"
	"evenrota/internal/team"
)

// ListOverlappingSickLeave returns the member's approved sick leave that shares a date with leave.
func ListOverlappingSickLeave(ctx context.Context, tx pgx.Tx, teamID uuid.UUID, leave model.SickLeave) ([]model.SickLeave, error) {
	return postgres.QueryAll[model.SickLeave](ctx, tx, `
		SELECT id, membership_id, start_date, end_date FROM leave_entries
		WHERE team_id = $1 AND membership_id = $2 AND type = 'sick' AND status = 'approved' AND end_date >= $3 AND start_date <= $4`,
		teamID, leave.MembershipID, leave.StartDate, leave.EndDate)
}

// HasLeave reports whether the team has an entry with leaveID.
func HasLeave(ctx context.Context, tx pgx.Tx, teamID, leaveID uuid.UUID) (bool, error) {
	return postgres.QueryValue[bool](ctx, tx, `SELECT EXISTS (SELECT FROM leave_entries WHERE team_id = $1 AND id = $2)`, teamID, leaveID)
}

// AddSickLeave records approved sick leave, with its messages, inside a manager's roster edit.
func AddSickLeave(ctx context.Context, tx pgx.Tx, access team.Access, sickLeave model.SickLeave) error {
	leave := model.Leave{
		ID: sickLeave.ID, MembershipID: sickLeave.MembershipID, StartDate: sickLeave.StartDate, EndDate: sickLeave.EndDate,
		Type: model.LeaveTypeSick, Status: model.LeaveStatusApproved,
	}
	if err := checkOwner(ctx, tx, access, leave.MembershipID); err != nil {
		return err
	}
	if err := saveLeave(ctx, tx, access.TeamID, leave); err != nil {
		return err
	}
	return storeLeaveMessages(ctx, tx, access, leaveChange{after: leave})
}

// RemoveSickLeave reverses AddSickLeave.
func RemoveSickLeave(ctx context.Context, tx pgx.Tx, access team.Access, leaveID uuid.UUID) error {
	leave, err := getLeave(ctx, tx, access, leaveID)
	if err != nil {
		return err
	}
	if _, err := tx.Exec(ctx, `DELETE FROM leave_entries WHERE id = $1`, leaveID); err != nil {
		return err
	}
	return storeCancellationMessage(ctx, tx, access, leave)
}
