package roster

import (
	"fmt"
	"strings"

	"github.com/google/uuid"

	"evenrota/internal/model"
	"evenrota/internal/notification"
)

// maximumNamedChanges keeps a message short enough for a phone's notification. The app lists every change.
const maximumNamedChanges = 7

// buildPublishMessages returns a message for each staff member, and for each manager whose own shifts
// changed. All of members have an account.
func buildPublishMessages(members []model.Member, version int, published comparison) []notification.Message {
	snapshot := published.workingCopy
	period := notification.FormatDateRange(snapshot.StartDate, snapshot.EndDate)
	title, shiftChanges := "Roster updated: "+period, published.changes.ShiftChanges
	if version == 1 {
		title, shiftChanges = "New roster: "+period, compareShifts(model.Snapshot{}, snapshot)
	}
	changesByMembershipID := groupChangesByMember(shiftChanges)
	shiftsByCell := IndexShifts(snapshot)

	var messages []notification.Message
	for _, member := range members {
		ownChanges := changesByMembershipID[member.ID]
		if member.Role == model.RoleManager && len(ownChanges) == 0 {
			continue
		}
		message := notification.Message{
			UserID: *member.UserID, TeamID: member.TeamID, Kind: model.NotificationKindRosterPublished, Title: title,
		}
		if version == 1 {
			message.Body = summarizeShifts(ownChanges)
		} else {
			message.Body = describeOwnChanges(ownChanges, published) + describeNoteChanges(member.ID, shiftsByCell, published)
		}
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

func describeOwnChanges(ownChanges []model.ShiftChange, published comparison) string {
	var lines []string
	for _, change := range ownChanges[:min(len(ownChanges), maximumNamedChanges)] {
		lines = append(lines, notification.FormatDate(change.Date)+": "+describeChange(change.Before, change.After))
	}
	if unnamedCount := len(ownChanges) - maximumNamedChanges; unnamedCount > 0 {
		lines = append(lines, fmt.Sprintf("And %d more in My Shifts.", unnamedCount))
	}
	if published.changes.TimeZoneChanged {
		lines = append(lines, fmt.Sprintf("Shift times are now in the %s time zone.", strings.ReplaceAll(published.workingCopy.TimeZone, "_", " ")))
	}
	if len(lines) == 0 {
		return "Your shifts are unchanged."
	}
	return strings.Join(lines, "\n")
}

// describeNoteChanges returns a further line about changed notes on the days that a member works, or "".
func describeNoteChanges(membershipID uuid.UUID, shiftsByCell map[Cell]*model.ShiftSummary, published comparison) string {
	var dates []string
	for _, change := range published.changes.DayNoteChanges {
		if _, isWorking := shiftsByCell[Cell{membershipID, change.Date}]; isWorking {
			dates = append(dates, notification.FormatDate(change.Date))
		}
	}
	if len(dates) == 0 {
		return ""
	}
	return "\nThe day's note has changed for " + strings.Join(dates, ", ") + "."
}

func describeChange(before, after *model.ShiftSummary) string {
	switch {
	case before == nil:
		return describeShift(*after) + " added"
	case after == nil:
		return before.Name + " removed"
	case before.Name == after.Name:
		return before.Name + " is now " + describeTimes(*after)
	// Without the times, a shift type that was both renamed and retimed would read as only renamed.
	case before.ShiftTypeID == after.ShiftTypeID && describeTimes(*before) != describeTimes(*after):
		return before.Name + " is now " + describeShift(*after)
	default:
		return before.Name + " is now " + after.Name
	}
}

func describeShift(shift model.ShiftSummary) string {
	return shift.Name + " " + describeTimes(shift)
}

func describeTimes(shift model.ShiftSummary) string {
	return notification.FormatTimeRange(shift.Start, shift.End)
}

// mergeMessagesByUser keeps each user's first message and adds the bodies of their other messages to it.
func mergeMessagesByUser(messages []notification.Message) []notification.Message {
	var merged []notification.Message
	indexesByUserID := map[uuid.UUID]int{}
	for _, message := range messages {
		if index, exists := indexesByUserID[message.UserID]; exists {
			merged[index].Body += "\n" + message.Body
		} else {
			indexesByUserID[message.UserID] = len(merged)
			merged = append(merged, message)
		}
	}
	return merged
}
