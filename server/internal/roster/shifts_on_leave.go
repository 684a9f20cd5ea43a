package roster

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"evenrota/internal/model"
	"evenrota/internal/postgres"
)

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
