package availability

import (
	"context"
	"math"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"evenrota/internal/model"
	"evenrota/internal/postgres"
	"evenrota/internal/team"
)

// hoursPrecision is the unit to which the database rounds leave hours.
const hoursPrecision = 0.01

// ListOverlappingSickLeave returns the member's approved sick leave that shares a date with leave.
func ListOverlappingSickLeave(ctx context.Context, tx pgx.Tx, teamID uuid.UUID, leave model.SickLeave) ([]model.SickLeave, error) {
	return postgres.QueryAll[model.SickLeave](ctx, tx, `
		SELECT id, membership_id, start_date, end_date, coalesce(hours, 0) AS hours FROM leave_entries
		WHERE team_id = $1 AND membership_id = $2 AND type = 'sick' AND status = 'approved' AND end_date >= $3 AND start_date <= $4`,
		teamID, leave.MembershipID, leave.StartDate, leave.EndDate)
}

// ContainsSickLeave reports whether entries include leave. Its hours are compared only if it has them.
func ContainsSickLeave(entries []model.SickLeave, leave model.SickLeave) bool {
	return slices.ContainsFunc(entries, func(entry model.SickLeave) bool {
		return entry.ID == leave.ID && entry.StartDate == leave.StartDate && entry.EndDate == leave.EndDate &&
			(leave.Hours == nil || math.Abs(*entry.Hours-*leave.Hours) < hoursPrecision)
	})
}

// HasLeave reports whether the team has an entry with leaveID.
func HasLeave(ctx context.Context, tx pgx.Tx, teamID, leaveID uuid.UUID) (bool, error) {
	return postgres.QueryValue[bool](ctx, tx, `SELECT EXISTS (SELECT FROM leave_entries WHERE team_id = $1 AND id = $2)`, teamID, leaveID)
}

// AddSickLeave records approved sick leave, with its messages, inside a manager's roster edit.
// The member's own request for sick leave on those dates does not block it, and can still be answered.
func AddSickLeave(ctx context.Context, tx pgx.Tx, access team.Access, sickLeave model.SickLeave) error {
	leave := model.Leave{
		ID: sickLeave.ID, MembershipID: sickLeave.MembershipID, StartDate: sickLeave.StartDate, EndDate: sickLeave.EndDate,
		Type: model.LeaveTypeSick, Status: model.LeaveStatusApproved,
		Hours: model.GetOrDefault(sickLeave.Hours, 0), HasCustomHours: sickLeave.Hours != nil,
	}
	if err := checkOwner(ctx, tx, access, leave.MembershipID); err != nil {
		return err
	}
	if _, err := saveLeave(ctx, tx, access.TeamID, leaveChange{after: leave}); err != nil {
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
	return deleteLeave(ctx, tx, access, leave)
}
