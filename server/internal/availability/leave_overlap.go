package availability

import (
	"context"
	"fmt"
	"slices"

	"github.com/jackc/pgx/v5"

	"evenrota/internal/apperror"
	"evenrota/internal/model"
	"evenrota/internal/postgres"
	"evenrota/internal/team"
)

// checkLeaveOverlap returns leave_overlap if change makes the entry conflict with another on a date on which
// it did not before. Entries that already overlap, as they can after an upgrade or a link, stay editable.
func checkLeaveOverlap(ctx context.Context, tx pgx.Tx, access team.Access, change leaveChange) error {
	leave := change.after
	otherEntries, err := postgres.QueryAll[model.Leave](ctx, tx,
		selectLeave+` AND membership_id = $4 AND id <> $5 AND end_date >= $6 AND start_date <= $7 ORDER BY start_date, id`,
		access.TeamID, access.IsManager(), access.MembershipID, leave.MembershipID, leave.ID, leave.StartDate, leave.EndDate)
	if err != nil {
		return fmt.Errorf("list overlapping leave of membership %s: %w", leave.MembershipID, err)
	}
	index := slices.IndexFunc(otherEntries, change.addsConflictWith)
	if index < 0 {
		return nil
	}
	other := otherEntries[index]
	overlapError := apperror.New(model.ErrorCodeLeaveOverlap,
		"the dates overlap %s %s leave %s from %s to %s", other.Status, other.Type, other.ID, other.StartDate, other.EndDate)
	overlapError.Leave = &other
	return overlapError
}

func (c leaveChange) addsConflictWith(other model.Leave) bool {
	for date := other.StartDate; !date.After(other.EndDate); date = date.AddDays(1) {
		isConflicting := func(leave model.Leave) bool {
			return areExclusive(leave, other) && !date.Before(leave.StartDate) && !date.After(leave.EndDate)
		}
		if isConflicting(c.after) && (c.isCreation() || !isConflicting(c.before)) {
			return true
		}
	}
	return false
}

// areExclusive reports whether two entries may not share a date. Sick leave may overlap the other types.
func areExclusive(first, second model.Leave) bool {
	return first.Status != model.LeaveStatusDeclined && second.Status != model.LeaveStatusDeclined &&
		(first.Type == model.LeaveTypeSick) == (second.Type == model.LeaveTypeSick)
}
