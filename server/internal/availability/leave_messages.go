package availability

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"

	"evenrota/internal/model"
	"evenrota/internal/notification"
	"evenrota/internal/postgres"
	"evenrota/internal/team"
)

// storeLeaveMessages tells the managers about a member's own request, and a member about a manager's change
// to the status or dates. Nobody is told of their own action. The text omits the leave's type, because it
// reaches lock screens and e-mail.
func storeLeaveMessages(ctx context.Context, tx pgx.Tx, access team.Access, change leaveChange) error {
	previous, leave := change.before, change.after
	if leave.Status == previous.Status && !change.hasNewDates() {
		return nil
	}
	recipients, err := notification.ListRecipients(ctx, tx, access.TeamID)
	if err != nil {
		return err
	}

	isDecided := leave.Status != model.LeaveStatusRequested
	var messages []notification.Message
	for _, recipient := range recipients {
		switch {
		case recipient.MembershipID == access.MembershipID:
			continue
		case (isDecided || !change.isCreation()) && recipient.MembershipID == leave.MembershipID:
			title, body := describeLeaveChange(access.DisplayName, change)
			messages = append(messages, composeDecisionMessage(access, recipient, title, body))
		case !isDecided && leave.MembershipID == access.MembershipID && recipient.IsManager:
			messages = append(messages, composeRequestMessage(access, leave, recipient))
		}
	}
	return notification.Store(ctx, tx, access.Now, messages)
}

// storeCancellationMessage tells a member that someone else has deleted their approved or requested leave.
func storeCancellationMessage(ctx context.Context, tx pgx.Tx, access team.Access, leave model.Leave) error {
	if leave.Status == model.LeaveStatusDeclined || leave.MembershipID == access.MembershipID {
		return nil
	}
	recipients, err := notification.ListRecipients(ctx, tx, access.TeamID)
	for _, recipient := range recipients {
		if recipient.MembershipID == leave.MembershipID {
			title, body := describeDecision(access.DisplayName, "cancelled", leave)
			return notification.Store(ctx, tx, access.Now, []notification.Message{composeDecisionMessage(access, recipient, title, body)})
		}
	}
	return err
}

// markAnsweredRequestsRead follows a write to the entry previous. Once a member has no undecided
// request, managers need no e-mail about one.
func markAnsweredRequestsRead(ctx context.Context, tx pgx.Tx, access team.Access, previous model.Leave) error {
	if previous.Status != model.LeaveStatusRequested {
		return nil
	}
	hasRequest, err := postgres.QueryValue[bool](ctx, tx,
		`SELECT EXISTS (SELECT FROM leave_entries WHERE membership_id = $1 AND status = 'requested')`, previous.MembershipID)
	if err != nil || hasRequest {
		return err
	}
	return notification.MarkLeaveRequestsRead(ctx, tx, previous.MembershipID, access.Now)
}

func composeRequestMessage(access team.Access, leave model.Leave, manager notification.Recipient) notification.Message {
	return notification.Message{
		UserID:       manager.UserID,
		TeamID:       access.TeamID,
		Kind:         model.NotificationKindLeaveRequested,
		Title:        "Leave request",
		Body:         fmt.Sprintf("%s requested leave for %s.", access.DisplayName, formatLeaveDates(leave)),
		MembershipID: &leave.MembershipID,
	}
}

func composeDecisionMessage(access team.Access, member notification.Recipient, title, body string) notification.Message {
	return notification.Message{UserID: member.UserID, TeamID: access.TeamID, Kind: model.NotificationKindLeaveDecided, Title: title, Body: body}
}
