package roster

import (
	"context"
	"fmt"
	"maps"
	"slices"

	"github.com/google/uuid"

	"evenrota/internal/civil"
	"evenrota/internal/model"
	"evenrota/internal/postgres"
)

// approvedLeave holds the leave that blocks assignments, by membership id.
type approvedLeave map[uuid.UUID][]model.Leave

// ListMembersOnLeave returns the ids of the members whose leave blocks a shift that starts on date.
func ListMembersOnLeave(ctx context.Context, db postgres.Querier, teamID uuid.UUID, date civil.Date) ([]uuid.UUID, error) {
	leave, err := loadApprovedLeave(ctx, db, teamID, date, date)
	return slices.Collect(maps.Keys(leave)), err
}

func loadApprovedLeave(ctx context.Context, db postgres.Querier, teamID uuid.UUID, startDate, endDate civil.Date) (approvedLeave, error) {
	entries, err := postgres.QueryAll[model.Leave](ctx, db, `
		SELECT id, membership_id, start_date, end_date FROM leave_entries
		WHERE team_id = $1 AND status = 'approved' AND end_date >= $2 AND start_date <= $3`, teamID, startDate, endDate)
	if err != nil {
		return nil, fmt.Errorf("list approved leave of team %s: %w", teamID, err)
	}
	leave := approvedLeave{}
	for _, entry := range entries {
		leave[entry.MembershipID] = append(leave[entry.MembershipID], entry)
	}
	return leave, nil
}

func (l approvedLeave) includesCell(cell Cell) bool {
	return slices.ContainsFunc(l[cell.MembershipID], func(entry model.Leave) bool {
		return !cell.Date.Before(entry.StartDate) && !cell.Date.After(entry.EndDate)
	})
}

func (l approvedLeave) deleteEntry(membershipID, leaveID uuid.UUID) {
	l[membershipID] = slices.DeleteFunc(l[membershipID], func(entry model.Leave) bool { return entry.ID == leaveID })
}

// checkLeaveConflicts returns leave_conflict if leave was approved over assignments of workingCopy.
func checkLeaveConflicts(ctx context.Context, db postgres.Querier, teamID uuid.UUID, workingCopy model.Snapshot) error {
	leave, err := loadApprovedLeave(ctx, db, teamID, workingCopy.StartDate, workingCopy.EndDate)
	if err != nil {
		return err
	}
	namesByID := make(map[uuid.UUID]string, len(workingCopy.Members))
	for _, member := range workingCopy.Members {
		namesByID[member.ID] = member.DisplayName
	}
	var cells []model.ConflictingCell
	for _, assignment := range workingCopy.Assignments {
		if leave.includesCell(Cell{assignment.MembershipID, assignment.Date}) {
			cells = append(cells, model.ConflictingCell{
				MembershipID: assignment.MembershipID, DisplayName: namesByID[assignment.MembershipID], Date: assignment.Date,
			})
		}
	}
	return newCellsError(model.ErrorCodeLeaveConflict, cells)
}

// RemoveShiftsOnLeave deletes from versions, which are in date order, the assignments that leave has been
// approved over since their publish.
func RemoveShiftsOnLeave(ctx context.Context, db postgres.Querier, teamID uuid.UUID, versions []PublishedVersion) error {
	if len(versions) == 0 {
		return nil
	}
	leave, err := loadApprovedLeave(ctx, db, teamID, versions[0].Snapshot.StartDate, versions[len(versions)-1].Snapshot.EndDate)
	if err != nil {
		return err
	}
	for index, version := range versions {
		versions[index].Snapshot.Assignments = slices.DeleteFunc(version.Snapshot.Assignments, func(assignment model.Assignment) bool {
			return leave.includesCell(Cell{assignment.MembershipID, assignment.Date})
		})
	}
	return nil
}
