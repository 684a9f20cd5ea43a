package roster

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"evenrota/internal/civil"
	"evenrota/internal/model"
	"evenrota/internal/postgres"
)

// maximumRecentVersions bounds the snapshots that one read decodes for a member who does not acknowledge.
const maximumRecentVersions = 3

// listComparedVersions returns the versions before version that a member may believe to be current: the one
// that they acknowledged, or else the first, and then the most recent ones, newest first.
func listComparedVersions(acknowledgedVersion *int, version int) []int {
	baseline := model.GetOrDefault(acknowledgedVersion, 1)
	if baseline >= version {
		return nil
	}
	versions := []int{baseline}
	for earlier := version - 1; earlier > baseline && earlier >= version-maximumRecentVersions; earlier-- {
		versions = append(versions, earlier)
	}
	return versions
}

// loadOwnChanges compares one member's part of current, the snapshot of row, with earlierVersions of its roster.
func loadOwnChanges(
	ctx context.Context, db postgres.Querier, membershipID uuid.UUID, row publicationRow, current model.Snapshot, earlierVersions []int,
) (model.RosterChanges, error) {
	var earlierSnapshots []model.Snapshot
	for _, version := range earlierVersions {
		snapshot, err := row.loadEarlierSnapshot(ctx, db, version)
		if err != nil {
			return model.RosterChanges{}, err
		}
		earlierSnapshots = append(earlierSnapshots, FilterByMember(snapshot, membershipID))
	}
	return compareOwnSnapshots(earlierSnapshots, FilterByMember(current, membershipID)), nil
}

// compareOwnSnapshots takes snapshots that are filtered to one member. For each date it keeps the change
// from the first of earlierSnapshots that differs from current. Notes count only on the member's working days.
func compareOwnSnapshots(earlierSnapshots []model.Snapshot, current model.Snapshot) model.RosterChanges {
	shiftChanges, noteChanges, timeZoneChanged := []model.ShiftChange{}, []model.DayNoteChange{}, false
	for _, earlier := range earlierSnapshots {
		changes := compareSnapshots(earlier, current)
		shiftChanges = append(shiftChanges, changes.ShiftChanges...)
		noteChanges = append(noteChanges, filterByWorkingDays(changes.DayNoteChanges, current)...)
		timeZoneChanged = timeZoneChanged || changes.TimeZoneChanged
	}
	return model.RosterChanges{
		ShiftChanges:    keepFirstOfEachDate(shiftChanges, func(change model.ShiftChange) civil.Date { return change.Date }),
		DayNoteChanges:  keepFirstOfEachDate(noteChanges, func(change model.DayNoteChange) civil.Date { return change.Date }),
		TimeZoneChanged: timeZoneChanged,
	}
}

// filterByWorkingDays returns the changes on dates for which ownSnapshot has an assignment.
func filterByWorkingDays(changes []model.DayNoteChange, ownSnapshot model.Snapshot) []model.DayNoteChange {
	return slices.DeleteFunc(slices.Clone(changes), func(change model.DayNoteChange) bool {
		return !slices.ContainsFunc(ownSnapshot.Assignments, func(assignment model.Assignment) bool { return assignment.Date == change.Date })
	})
}

// keepFirstOfEachDate sorts changes by date, in place, and drops all but the first of each date.
func keepFirstOfEachDate[Change any](changes []Change, getDate func(Change) civil.Date) []Change {
	slices.SortStableFunc(changes, func(a, b Change) int { return getDate(a).Compare(getDate(b)) })
	return slices.CompactFunc(changes, func(a, b Change) bool { return getDate(a) == getDate(b) })
}
