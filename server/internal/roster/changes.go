package roster

import (
	"cmp"
	"slices"

	"github.com/google/uuid"

	"evenrota/internal/civil"
	"evenrota/internal/model"
)

// Cell identifies one member's date in the grid.
type Cell struct {
	MembershipID uuid.UUID
	Date         civil.Date
}

// IndexShifts returns the shift of each filled cell of snapshot.
func IndexShifts(snapshot model.Snapshot) map[Cell]*model.ShiftSummary {
	resolver := NewShiftResolver(snapshot)
	shiftsByCell := make(map[Cell]*model.ShiftSummary, len(snapshot.Assignments))
	for _, assignment := range snapshot.Assignments {
		shiftsByCell[Cell{assignment.MembershipID, assignment.Date}] = new(resolver.Resolve(assignment).GetSummary())
	}
	return shiftsByCell
}

// IsSameShift reports whether a and b are the same to the person who works them.
func IsSameShift(a, b model.ShiftSummary) bool {
	return a.ShiftTypeID == b.ShiftTypeID && a.Name == b.Name && GetTimes(a) == GetTimes(b) && getNote(a.Details) == getNote(b.Details)
}

// FilterByMember returns snapshot with only the assignments of membershipIDs.
func FilterByMember(snapshot model.Snapshot, membershipIDs ...uuid.UUID) model.Snapshot {
	var assignments []model.Assignment
	for _, assignment := range snapshot.Assignments {
		if slices.Contains(membershipIDs, assignment.MembershipID) {
			assignments = append(assignments, assignment)
		}
	}
	snapshot.Assignments = assignments
	return snapshot
}

// compareSnapshots lists the differences that make a roster a draft. Members' names and a shift type's
// other fields, such as its colour, do not count.
func compareSnapshots(before, after model.Snapshot) model.RosterChanges {
	return model.RosterChanges{
		ShiftChanges:    compareShifts(before, after),
		DayNoteChanges:  compareDayNotes(before, after),
		TimeZoneChanged: before.TimeZone != after.TimeZone,
	}
}

func countChanges(changes model.RosterChanges) int {
	changeCount := len(changes.ShiftChanges) + len(changes.DayNoteChanges)
	if changes.TimeZoneChanged {
		changeCount++
	}
	return changeCount
}

// compareShifts returns the added, changed and removed shifts in date order.
func compareShifts(before, after model.Snapshot) []model.ShiftChange {
	shiftsBefore, shiftsAfter := IndexShifts(before), IndexShifts(after)
	changes := []model.ShiftChange{}
	addChange := func(cell Cell) {
		changes = append(changes, model.ShiftChange{
			Kind:         getChangeKind(shiftsBefore[cell], shiftsAfter[cell]),
			MembershipID: cell.MembershipID,
			Date:         cell.Date,
			Before:       shiftsBefore[cell],
			After:        shiftsAfter[cell],
		})
	}
	for cell, shift := range shiftsAfter {
		if previousShift := shiftsBefore[cell]; previousShift == nil || !IsSameShift(*previousShift, *shift) {
			addChange(cell)
		}
	}
	for cell := range shiftsBefore {
		if _, isFilled := shiftsAfter[cell]; !isFilled {
			addChange(cell)
		}
	}
	slices.SortFunc(changes, func(a, b model.ShiftChange) int {
		return cmp.Or(a.Date.Compare(b.Date), model.CompareIDs(a.MembershipID, b.MembershipID))
	})
	return changes
}

func getChangeKind(before, after *model.ShiftSummary) model.ShiftChangeKind {
	switch {
	case before == nil:
		return model.ShiftChangeKindAdded
	case after == nil:
		return model.ShiftChangeKindRemoved
	}
	hasSameParts := slices.Equal(GetTimes(*before).ListParts(), GetTimes(*after).ListParts())
	switch {
	case before.Name != after.Name && !hasSameParts && (before.ShiftTypeID == after.ShiftTypeID || after.Details != nil):
		return model.ShiftChangeKindRedefined
	case before.Name != after.Name:
		return model.ShiftChangeKindReplaced
	case hasSameParts && before.BreakMinutes != after.BreakMinutes:
		return model.ShiftChangeKindBreakChanged
	case hasSameParts && getNote(before.Details) != getNote(after.Details):
		return model.ShiftChangeKindNoteChanged
	default:
		return model.ShiftChangeKindRetimed
	}
}

func compareDayNotes(before, after model.Snapshot) []model.DayNoteChange {
	changes := []model.DayNoteChange{}
	for date := after.StartDate; !date.After(after.EndDate); date = date.AddDays(1) {
		change := model.DayNoteChange{Date: date, Before: getDayNoteText(before, date), After: getDayNoteText(after, date)}
		if change.Before != change.After {
			changes = append(changes, change)
		}
	}
	return changes
}

func getDayNoteText(snapshot model.Snapshot, date civil.Date) string {
	for _, note := range snapshot.DayNotes {
		if note.Date == date {
			return note.Text
		}
	}
	return ""
}

func groupChangesByMember(changes []model.ShiftChange) map[uuid.UUID][]model.ShiftChange {
	changesByMembershipID := map[uuid.UUID][]model.ShiftChange{}
	for _, change := range changes {
		changesByMembershipID[change.MembershipID] = append(changesByMembershipID[change.MembershipID], change)
	}
	return changesByMembershipID
}
