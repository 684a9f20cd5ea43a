package availability

import (
	"fmt"
	"strings"

	"evenrota/internal/model"
	"evenrota/internal/notification"
)

// describeLeaveChange returns what a member reads about a manager's change to their leave.
func describeLeaveChange(managerName string, change leaveChange) (title, body string) {
	previous, leave := change.before, change.after
	wasApproved := previous.Status == model.LeaveStatusApproved
	switch {
	case wasApproved && leave.Status == model.LeaveStatusRequested:
		return "Leave no longer approved",
			fmt.Sprintf("%s took back the approval of your leave for %s. It is a request again.", managerName, formatLeaveDates(previous))
	case wasApproved && leave.Status == model.LeaveStatusDeclined:
		return describeDecision(managerName, string(leave.Status), previous)
	case wasApproved:
		title, body = "Leave changed", fmt.Sprintf("%s changed your leave to %s.", managerName, formatLeaveDates(leave))
	case leave.Status == model.LeaveStatusRequested:
		title, body = "Leave request changed", fmt.Sprintf("%s changed your leave to a request for %s.", managerName, formatLeaveDates(leave))
	default:
		title, body = describeDecision(managerName, string(leave.Status), leave)
	}
	if removedDates := formatRemovedDates(change); removedDates != "" {
		body += fmt.Sprintf(" It no longer includes %s.", removedDates)
	}
	return title, body
}

func describeDecision(managerName, decision string, leave model.Leave) (title, body string) {
	return "Leave " + decision, fmt.Sprintf("%s %s your leave for %s.", managerName, decision, formatLeaveDates(leave))
}

func formatLeaveDates(leave model.Leave) string {
	return notification.FormatDateRange(leave.StartDate, leave.EndDate)
}

// formatRemovedDates returns the dates that change takes out of the leave, or "" if there are none.
func formatRemovedDates(change leaveChange) string {
	if change.isCreation() {
		return ""
	}
	previous, leave := change.before, change.after
	if leave.EndDate.Before(previous.StartDate) || leave.StartDate.After(previous.EndDate) {
		return formatLeaveDates(previous)
	}
	var dateRanges []string
	if previous.StartDate.Before(leave.StartDate) {
		dateRanges = append(dateRanges, notification.FormatDateRange(previous.StartDate, leave.StartDate.AddDays(-1)))
	}
	if previous.EndDate.After(leave.EndDate) {
		dateRanges = append(dateRanges, notification.FormatDateRange(leave.EndDate.AddDays(1), previous.EndDate))
	}
	return strings.Join(dateRanges, " or ")
}
