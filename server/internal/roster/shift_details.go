package roster

import (
	"context"
	"fmt"
	"slices"

	"evenrota/internal/model"
	"evenrota/internal/postgres"
	"evenrota/internal/team"
)

// validateDetails returns validation_failed for the first change whose own times leave an empty shift or a
// break that does not fit. An edit that moves shifts or puts them back is not checked, because a later change
// to a shift type can leave stored details in that state.
func validateDetails(ctx context.Context, db postgres.Querier, access team.Access, roster rosterRow, edit model.RosterEdit) error {
	hasDetails := func(change model.AssignmentChange) bool { return change.ShiftTypeID != nil && change.Details != nil }
	if model.GetOrDefault(edit.AllowArchivedShiftTypes, false) || !slices.ContainsFunc(edit.Changes, hasDetails) {
		return nil
	}
	setup, err := loadRosterSetup(ctx, db, access, roster)
	if err != nil {
		return err
	}
	resolver := NewShiftResolver(setup)
	for index, change := range edit.Changes {
		if !hasDetails(change) {
			continue
		}
		usualShift := resolver.Resolve(model.Assignment{Date: change.Date, ShiftTypeID: *change.ShiftTypeID})
		if err := usualShift.ApplyDetails(change.Details).Validate(fmt.Sprintf("changes[%d].details.", index)); err != nil {
			return err
		}
	}
	return nil
}
