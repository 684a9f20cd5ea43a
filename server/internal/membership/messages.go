package membership

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"

	"evenrota/internal/model"
	"evenrota/internal/notification"
	"evenrota/internal/team"
)

// buildJoinMessage tells managers that the caller has joined, and got restoredShiftCount shifts back.
func buildJoinMessage(access team.Access, restoredShiftCount int) notification.Message {
	message := notification.Message{
		Kind: model.NotificationKindMemberJoined, Title: access.DisplayName + " joined the team",
		Body: "They used the invite code. If you don’t know them, remove them in Staff.",
	}
	if restoredShiftCount > 0 {
		message.Body = formatShiftOutcome(restoredShiftCount, "put back")
	}
	return message
}

// buildDepartureMessage tells managers that a member has left, with clearedShiftCount shifts to cover.
func buildDepartureMessage(displayName string, clearedShiftCount int) notification.Message {
	return notification.Message{
		Kind: model.NotificationKindMemberLeft, Title: displayName + " left the team",
		Body: formatShiftOutcome(clearedShiftCount, "cleared"),
	}
}

// buildInviteCodeMessage tells managers that a member's end date has replaced the invite code.
func buildInviteCodeMessage(displayName string) notification.Message {
	return notification.Message{
		Kind: model.NotificationKindMemberLeft, Title: "The invite code has changed",
		Body: displayName + "’s last day has passed, so the old code no longer works. The new one is in Staff.",
	}
}

func buildRemovalMessage(access team.Access) notification.Message {
	return notification.Message{
		Kind: model.NotificationKindMemberRemoved, Title: "You were removed from " + access.TeamName,
		Body: "You no longer have shifts there or see its rosters. If that’s a mistake, ask a manager to restore you.",
	}
}

func buildEndDateMessage(access team.Access) notification.Message {
	return notification.Message{
		Kind: model.NotificationKindMemberRemoved, Title: "You’ve finished at " + access.TeamName,
		Body: "Your last day has passed, so you no longer see its rosters. If that’s a mistake, ask a manager to restore you.",
	}
}

func buildRestorationMessage(access team.Access) notification.Message {
	return notification.Message{
		Kind: model.NotificationKindMemberJoined, Title: "You’re back in " + access.TeamName,
		Body: "A manager restored you to the team. Check My Shifts.",
	}
}

func formatShiftOutcome(shiftCount int, outcome string) string {
	if shiftCount == 1 {
		return fmt.Sprintf("Their 1 upcoming shift was %s. Check the cover in Roster.", outcome)
	}
	return fmt.Sprintf("Their %d upcoming shifts were %s. Check the cover in Roster.", shiftCount, outcome)
}

// notifyManagers stores a copy of message for each manager.
func notifyManagers(ctx context.Context, tx pgx.Tx, access team.Access, message notification.Message) error {
	recipients, err := notification.ListRecipients(ctx, tx, access.TeamID)
	if err != nil {
		return err
	}
	var messages []notification.Message
	for _, recipient := range recipients {
		if recipient.IsManager {
			message.UserID, message.TeamID = recipient.UserID, access.TeamID
			messages = append(messages, message)
		}
	}
	return notification.Store(ctx, tx, access.Now, messages)
}

// notifyMember stores message for a member who has an account and is not the caller.
func notifyMember(ctx context.Context, tx pgx.Tx, access team.Access, member model.Member, message notification.Message) error {
	if member.UserID == nil || member.ID == access.MembershipID {
		return nil
	}
	message.UserID, message.TeamID, message.SubjectID = *member.UserID, access.TeamID, &member.ID
	return notification.Store(ctx, tx, access.Now, []notification.Message{message})
}

// notifyFormerMember is notifyMember with a warning for someone who pays for the team's Pro plan. member
// has the role from before the membership ended.
func notifyFormerMember(ctx context.Context, tx pgx.Tx, access team.Access, member model.Member, message notification.Message) error {
	paysForPro, err := team.IsPayingForPro(ctx, tx, access, member)
	if err != nil {
		return err
	}
	if paysForPro {
		message.Body += "\nIf you pay for its Pro plan, that renews until you cancel it in the App Store or Google Play."
	}
	return notifyMember(ctx, tx, access, member, message)
}
