package availability

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"

	"evenrota/internal/model"
	"evenrota/internal/notification"
	"evenrota/internal/team"
)

// composeLeaveMessages tells the managers about a member's own request, and a member about a decision.
// Nobody is told of their own action. The text omits the leave's type, because it reaches lock screens
// and e-mail.
func composeLeaveMessages(ctx context.Context, tx pgx.Tx, access team.Access, change leaveChange) ([]notification.Message, error) {
	previous, leave := change.before, change.after
	if leave.Status == previous.Status && leave.StartDate == previous.StartDate && leave.EndDate == previous.EndDate {
		return nil, nil
	}
	recipients, err := notification.ListRecipients(ctx, tx, access.TeamID)
	if err != nil {
		return nil, err
	}

	isDecided := leave.Status != model.LeaveStatusRequested
	var messages []notification.Message
	for _, recipient := range recipients {
		switch {
		case recipient.MembershipID == access.MembershipID:
			continue
		case isDecided && recipient.MembershipID == leave.MembershipID:
			messages = append(messages, composeDecisionMessage(access, leave, recipient))
		case !isDecided && leave.MembershipID == access.MembershipID && recipient.IsManager:
			messages = append(messages, composeRequestMessage(access, leave, recipient))
		}
	}
	return messages, nil
}

func composeRequestMessage(access team.Access, leave model.Leave, manager notification.Recipient) notification.Message {
	return notification.Message{
		UserID:       manager.UserID,
		TeamID:       access.TeamID,
		Kind:         model.NotificationKindLeaveRequested,
		Title:        "Leave request",
		Body:         fmt.Sprintf("%s requested leave for %s.", access.DisplayName, notification.FormatDateRange(leave.StartDate, leave.EndDate)),
		MembershipID: &leave.MembershipID,
	}
}

func composeDecisionMessage(access team.Access, leave model.Leave, member notification.Recipient) notification.Message {
	return notification.Message{
		UserID: member.UserID,
		TeamID: access.TeamID,
		Kind:   model.NotificationKindLeaveDecided,
		Title:  fmt.Sprintf("Leave %s", leave.Status),
		Body: fmt.Sprintf("%s %s your leave for %s.",
			access.DisplayName, leave.Status, notification.FormatDateRange(leave.StartDate, leave.EndDate)),
	}
}
