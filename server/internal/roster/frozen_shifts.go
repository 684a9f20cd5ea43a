package roster

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"evenrota/internal/civil"
	"evenrota/internal/model"
	"evenrota/internal/postgres"
	"evenrota/internal/shifttype"
	"evenrota/internal/team"
)

// Setup never rewrites the past. Where the team's present setup differs from a roster's latest version, each
// occurrence of a shift type that has started is frozen as that version has it. Every version stores its frozen
// shifts and so passes them to the next. No assignment is written, so no edit can lose them.

// setupChange is an occurrence that the present setup defines differently from the latest version.
type setupChange struct {
	published Shift
	// startsAt is the earliest of its published start, its new start and the starts of its published shifts.
	startsAt time.Time
}

// listSetupChanges compares published with the shift types and time zone of setup.
func listSetupChanges(setup, published model.Snapshot) ([]setupChange, error) {
	setupResolver, publishedResolver := NewShiftResolver(setup), NewShiftResolver(published)
	isAssigned := map[uuid.UUID]bool{}
	editedShifts := map[occurrence][]Shift{}
	for _, assignment := range published.Assignments {
		isAssigned[assignment.ShiftTypeID] = true
		if key := (occurrence{assignment.Date, assignment.ShiftTypeID}); assignment.Details != nil {
			editedShifts[key] = append(editedShifts[key], publishedResolver.Resolve(assignment))
		}
	}

	var changes []setupChange
	for date := published.StartDate; !date.After(published.EndDate); date = date.AddDays(1) {
		for _, shiftType := range setup.ShiftTypes {
			usual := model.Assignment{Date: date, ShiftTypeID: shiftType.ID}
			before, after := publishedResolver.Resolve(usual), setupResolver.Resolve(usual)
			if !isAssigned[shiftType.ID] {
				// A change to a shift type that nobody works takes no publish, so its published times may be outdated.
				before = after
				before.TimeZone = published.TimeZone
			}
			if before == after {
				continue
			}
			startsAt, err := FindEarliestStart(append(editedShifts[occurrence{date, shiftType.ID}], before, after))
			if err != nil {
				return nil, err
			}
			changes = append(changes, setupChange{before, startsAt})
		}
	}
	return changes, nil
}

// FindEarliestStart requires at least one shift.
func FindEarliestStart(shifts []Shift) (time.Time, error) {
	instants := make([]time.Time, len(shifts))
	for index, shift := range shifts {
		var err error
		if instants[index], err = shift.GetStartInstant(); err != nil {
			return time.Time{}, err
		}
	}
	return slices.MinFunc(instants, time.Time.Compare), nil
}

func listFrozenShifts(changes []setupChange, now time.Time) []model.FrozenShift {
	var frozenShifts []model.FrozenShift
	for _, change := range changes {
		if shift := change.published; !change.startsAt.After(now) {
			frozenShifts = append(frozenShifts, model.FrozenShift{
				Date: shift.Date, ShiftTypeID: shift.ShiftTypeID, Name: shift.Name, Category: shift.Category, TimeZone: shift.TimeZone,
				Start: shift.Start, End: shift.End, BreakMinutes: shift.BreakMinutes, BreakStart: shift.GetSummary().BreakStart,
			})
		}
	}
	return frozenShifts
}

// freezeStartedShifts returns workingCopy with its frozen shifts. It keeps the published time zone if no
// shift is left to take a new one.
func freezeStartedShifts(workingCopy, published model.Snapshot, now time.Time) (model.Snapshot, error) {
	changes, err := listSetupChanges(workingCopy, published)
	if err != nil {
		return model.Snapshot{}, err
	}
	workingCopy.FrozenShifts = listFrozenShifts(changes, now)
	resolver := NewShiftResolver(workingCopy)
	if !slices.ContainsFunc(workingCopy.Assignments, func(assignment model.Assignment) bool {
		return resolver.Resolve(assignment).TimeZone == workingCopy.TimeZone
	}) {
		workingCopy.TimeZone = published.TimeZone
	}
	return workingCopy, nil
}

// loadRosterSetup returns a snapshot with only what resolves the shifts of a roster's working copy.
func loadRosterSetup(ctx context.Context, db postgres.Querier, access team.Access, roster rosterRow) (model.Snapshot, error) {
	shiftTypes, err := shifttype.List(ctx, db, roster.TeamID)
	if err != nil {
		return model.Snapshot{}, fmt.Errorf("list shift types: %w", err)
	}
	setup := model.Snapshot{TimeZone: access.TimeZone, ShiftTypes: shiftTypes}
	// The date in the published time zone can be up to two days ahead of today.
	if roster.Version == 0 || roster.StartDate.After(access.Today().AddDays(2)) {
		return setup, nil
	}
	published, err := loadSnapshot(ctx, db, roster.ID, roster.Version)
	if err != nil {
		return model.Snapshot{}, err
	}
	changes, err := listSetupChanges(setup, published)
	setup.FrozenShifts = listFrozenShifts(changes, access.Now)
	return setup, err
}

// loadNearbyFrozenShifts returns the frozen shifts of a roster, and those of the roster in the week before
// it, whose times the rules on rest and hours also read.
func loadNearbyFrozenShifts(ctx context.Context, db postgres.Querier, access team.Access, roster rosterRow) ([]model.FrozenShift, error) {
	rosters, err := postgres.QueryAll[rosterRow](ctx, db, `
		SELECT id, team_id, start_date, version FROM rosters
		WHERE team_id = $1 AND version > 0 AND end_date BETWEEN $2 AND $3 ORDER BY end_date`,
		roster.TeamID, roster.StartDate.AddDays(-civil.DaysPerWeek), roster.EndDate)
	if err != nil {
		return nil, fmt.Errorf("list nearby published rosters: %w", err)
	}
	var frozenShifts []model.FrozenShift
	for _, nearbyRoster := range rosters {
		setup, err := loadRosterSetup(ctx, db, access, nearbyRoster)
		if err != nil {
			return nil, err
		}
		frozenShifts = append(frozenShifts, setup.FrozenShifts...)
	}
	return frozenShifts, nil
}
