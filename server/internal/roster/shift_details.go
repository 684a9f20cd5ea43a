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
// break that does not fit. An edit that moves shifts or puts them back may keep details that no longer fit their
// shift type, so it is checked only for a start that equals its own end.
func validateDetails(ctx context.Context, db postgres.Querier, access team.Access, roster rosterRow, edit model.RosterEdit) error {
	hasDetails := func(change model.AssignmentChange) bool { return change.ShiftTypeID != nil && change.Details != nil }
	if !slices.ContainsFunc(edit.Changes, hasDetails) {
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
		times := usualShift.ApplyDetails(change.Details)
		if model.GetOrDefault(edit.AllowArchivedShiftTypes, false) {
			if change.Details.Start == nil || change.Details.End == nil {
				continue
			}
			times = times.DropInvalidBreak()
		}
		if err := times.Validate(fmt.Sprintf("changes[%d].details.", index)); err != nil {
			return err
		}
	}
	return nil
}
