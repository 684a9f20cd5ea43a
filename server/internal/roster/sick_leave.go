package roster

import (
	"context"

	"github.com/jackc/pgx/v5"

	"evenrota/internal/apperror"
	"evenrota/internal/availability"
	"evenrota/internal/model"
	"evenrota/internal/team"
)

// prepareLeaveAddition expects that the member has no approved sick leave on the added dates.
func prepareLeaveAddition(ctx context.Context, tx pgx.Tx, access team.Access, _ rosterRow, edit model.RosterEdit) (editPart, error) {
	if edit.AddedLeave == nil {
		return absentPart, nil
	}
	leave := *edit.AddedLeave
	overlappingLeave, err := availability.ListOverlappingSickLeave(ctx, tx, access.TeamID, leave)
	if err != nil {
		return editPart{}, err
	}
	isStored, err := availability.HasLeave(ctx, tx, access.TeamID, leave.ID)
	part := editPart{
		isInPlace: availability.ContainsSickLeave(overlappingLeave, leave),
		write:     func() error { return availability.AddSickLeave(ctx, tx, access, leave) },
	}
	if isStored || len(overlappingLeave) > 0 {
		part.conflict = apperror.New(model.ErrorCodeStaleSickLeave,
			"addedLeave from %s to %s is already recorded for membershipId %s", leave.StartDate, leave.EndDate, leave.MembershipID)
	}
	return part, err
}

// prepareLeaveRemoval expects the entry to be as it was added.
func prepareLeaveRemoval(ctx context.Context, tx pgx.Tx, access team.Access, _ rosterRow, edit model.RosterEdit) (editPart, error) {
	if edit.RemovedLeave == nil {
		return absentPart, nil
	}
	leave := *edit.RemovedLeave
	overlappingLeave, err := availability.ListOverlappingSickLeave(ctx, tx, access.TeamID, leave)
	if err != nil {
		return editPart{}, err
	}
	isStored, err := availability.HasLeave(ctx, tx, access.TeamID, leave.ID)
	part := editPart{
		isInPlace: !isStored,
		write:     func() error { return availability.RemoveSickLeave(ctx, tx, access, leave.ID) },
	}
	if !availability.ContainsSickLeave(overlappingLeave, leave) {
		part.conflict = apperror.New(model.ErrorCodeStaleSickLeave, "removedLeave with id %s has been changed or deleted", leave.ID)
	}
	return part, err
}
