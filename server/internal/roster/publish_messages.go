package roster

import (
	"fmt"
	"math"
	"strings"

	"github.com/google/uuid"

	"evenrota/internal/civil"
	"evenrota/internal/model"
	"evenrota/internal/notification"
)

const (
	// maximumNamedChanges keeps a message short enough for a phone's notification. My Shifts lists every change.
	maximumNamedChanges = 7
	// allChanges replaces maximumNamedChanges for a roster that has ended, which My Shifts drops.
	allChanges = math.MaxInt

	unchangedText = "Your shifts are unchanged."
)

// buildPublishMessages returns a message for each staff member, and for each manager whose own shifts
// changed. All of members have an account.
func buildPublishMessages(members []model.Member, rosterID uuid.UUID, version int, published comparison, today civil.Date) []notification.Message {
	snapshot := published.workingCopy
	period := notification.FormatDateRange(snapshot.StartDate, snapshot.EndDate)
	title, shiftChanges := "Roster updated: "+period, published.changes.ShiftChanges
	if version == 1 {
		title, shiftChanges = "New roster: "+period, compareShifts(model.Snapshot{}, snapshot)
	}
	changesByMembershipID := groupChangesByMember(shiftChanges)
	namedChangeLimit := maximumNamedChanges
	if snapshot.EndDate.Before(today) {
		namedChangeLimit = allChanges
	}

	var messages []notification.Message
	for _, member := range members {
		ownChanges := changesByMembershipID[member.ID]
		if member.Role == model.RoleManager && len(ownChanges) == 0 {
			continue
		}
		message := notification.Message{
			UserID: *member.UserID, TeamID: member.TeamID, Kind: model.NotificationKindRosterPublished, Title: title, SubjectID: &rosterID,
		}
		if version == 1 {
			message.Body = summarizeShifts(ownChanges)
		} else {
			message.Body = describeOwnChanges(model.RosterChanges{
				ShiftChanges:    ownChanges,
				DayNoteChanges:  filterByWorkingDays(published.changes.DayNoteChanges, FilterByMember(snapshot, member.ID)),
				TimeZoneChanged: published.changes.TimeZoneChanged,
			}, snapshot.TimeZone, namedChangeLimit)
		}
		message.SkipEmail = message.Body == unchangedText
		messages = append(messages, message)
	}
	return messages
}

func summarizeShifts(addedShifts []model.ShiftChange) string {
	if len(addedShifts) == 0 {
		return "You have no shifts in this roster."
	}
	firstShift := notification.FormatDate(addedShifts[0].Date) + ": " + describeShift(*addedShifts[0].After)
	if len(addedShifts) == 1 {
		return "You have 1 shift, on " + firstShift
	}
	return fmt.Sprintf("You have %d shifts, starting %s", len(addedShifts), firstShift)
}

// describeOwnChanges writes one member's changes, a line each, and counts the shift changes past namedChangeLimit.
func describeOwnChanges(changes model.RosterChanges, timeZone string, namedChangeLimit int) string {
	var lines []string
	for _, change := range changes.ShiftChanges[:min(len(changes.ShiftChanges), namedChangeLimit)] {
		lines = append(lines, notification.FormatDate(change.Date)+": "+describeChange(change))
	}
	if unnamedCount := len(changes.ShiftChanges) - namedChangeLimit; unnamedCount > 0 {
		lines = append(lines, fmt.Sprintf("And %d more in My Shifts.", unnamedCount))
	}
	if changes.TimeZoneChanged {
		lines = append(lines, fmt.Sprintf("Shift times are now in the %s time zone.", strings.ReplaceAll(timeZone, "_", " ")))
	}
	if len(lines) == 0 {
		lines = append(lines, unchangedText)
	}

	var noteDates []string
	for _, change := range changes.DayNoteChanges {
		noteDates = append(noteDates, notification.FormatDate(change.Date))
	}
	if len(noteDates) > 0 {
		lines = append(lines, "The day's note has changed for "+strings.Join(noteDates, ", ")+".")
	}
	return strings.Join(lines, "\n")
}

func describeChange(change model.ShiftChange) string {
	clauses := []string{describeKind(change)}
	if change.After == nil {
		return clauses[0]
	}
	before, after := model.GetOrDefault(change.Before, model.ShiftSummary{}), *change.After
	if before.ShiftTypeID == after.ShiftTypeID && after.BreakStart == nil && before.BreakMinutes != after.BreakMinutes {
		clauses = append(clauses, describeBreak(after.BreakMinutes))
	}
	switch note := getNote(after.Details); {
	case note == getNote(before.Details):
	case note == "":
		clauses = append(clauses, "note removed")
	default:
		clauses = append(clauses, "note “"+note+"”")
	}
	return strings.Join(clauses, ", ")
}

func describeBreak(breakMinutes int) string {
	if breakMinutes == 0 {
		return "no unpaid break"
	}
	return fmt.Sprintf("unpaid break now %d min", breakMinutes)
}

func describeKind(change model.ShiftChange) string {
	switch change.Kind {
	case model.ShiftChangeKindAdded:
		return describeShift(*change.After) + " added"
	case model.ShiftChangeKindRemoved:
		return change.Before.Name + " removed"
	case model.ShiftChangeKindRetimed:
		return change.Before.Name + " is now " + DescribeTimes(*change.After)
	case model.ShiftChangeKindRedefined:
		return change.Before.Name + " is now " + describeShift(*change.After)
	case model.ShiftChangeKindBreakChanged, model.ShiftChangeKindNoteChanged:
		return change.After.Name
	default:
		return change.Before.Name + " is now " + change.After.Name
	}
}

func describeShift(shift model.ShiftSummary) string {
	return shift.Name + " " + DescribeTimes(shift)
}

// DescribeTimes writes the times of each part of shift for a message.
func DescribeTimes(shift model.ShiftSummary) string {
	var ranges []string
	for _, part := range GetTimes(shift).ListParts() {
		ranges = append(ranges, notification.FormatTimeRange(part.Start, part.End))
	}
	return strings.Join(ranges, ", ")
}

// mergeMessagesByUser keeps each user's first message and adds the bodies of their other messages to it.
func mergeMessagesByUser(messages []notification.Message) []notification.Message {
	var merged []notification.Message
	indexesByUserID := map[uuid.UUID]int{}
	for _, message := range messages {
		if index, exists := indexesByUserID[message.UserID]; exists {
			merged[index].Body += "\n" + message.Body
			merged[index].SkipEmail = merged[index].SkipEmail && message.SkipEmail
		} else {
			indexesByUserID[message.UserID] = len(merged)
			merged = append(merged, message)
		}
	}
	return merged
}
