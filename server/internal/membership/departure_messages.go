package membership

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"

	"evenrota/internal/model"
	"evenrota/internal/notification"
	"evenrota/internal/team"
)

// storeDepartureMessages tells the managers that the caller has left, with shiftCount shifts to cover.
func storeDepartureMessages(ctx context.Context, tx pgx.Tx, access team.Access, shiftCount int) error {
	recipients, err := notification.ListRecipients(ctx, tx, access.TeamID)
	if err != nil {
		return err
	}
	body := fmt.Sprintf("Their %d upcoming shifts were cleared. Check the cover in Roster.", shiftCount)
	if shiftCount == 1 {
		body = "Their 1 upcoming shift was cleared. Check the cover in Roster."
	}
	var messages []notification.Message
	for _, recipient := range recipients {
		if recipient.IsManager {
			messages = append(messages, notification.Message{
				UserID: recipient.UserID, TeamID: access.TeamID, Kind: model.NotificationKindMemberLeft,
				Title: access.DisplayName + " left the team", Body: body,
			})
		}
	}
	return notification.Store(ctx, tx, access.Now, messages)
}
