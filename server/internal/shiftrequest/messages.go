package shiftrequest

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"evenrota/internal/model"
	"evenrota/internal/notification"
	"evenrota/internal/roster"
	"evenrota/internal/team"
)

// storeActionMessages tells the other parties, and whoever acts next, that the caller gave the request
// its current status.
func storeActionMessages(ctx context.Context, tx pgx.Tx, access team.Access, request shiftRequest) error {
	recipients, err := listActionRecipients(ctx, tx, request)
	if err != nil {
		return err
	}
	var messages []notification.Message
	for _, recipient := range recipients {
		if recipient.MembershipID != access.MembershipID {
			messages = append(messages, newMessage(request, recipient, composeText(request, access.DisplayName, recipient.MembershipID)))
		}
	}
	return notification.Store(ctx, tx, access.Now, messages)
}

func listActionRecipients(ctx context.Context, tx pgx.Tx, request shiftRequest) ([]notification.Recipient, error) {
	recipients, err := notification.ListRecipients(ctx, tx, request.TeamID)
	if err != nil {
		return nil, err
	}
	if request.Kind == model.ShiftRequestKindOffer && request.Status == model.ShiftRequestStatusOpen {
		return filterPossibleTakers(ctx, tx, request, recipients)
	}
	return slices.DeleteFunc(recipients, func(recipient notification.Recipient) bool {
		isApprover := recipient.IsManager && request.Status == model.ShiftRequestStatusAccepted
		return !isApprover && !request.isParty(recipient.MembershipID)
	}), nil
}

// filterPossibleTakers drops those who work or are on leave on the offer's date, and managers who work no shifts.
func filterPossibleTakers(ctx context.Context, tx pgx.Tx, offer shiftRequest, recipients []notification.Recipient) ([]notification.Recipient, error) {
	published, err := loadPublishedSchedule(ctx, tx, offer.TeamID, offer.Date)
	if err != nil {
		return nil, err
	}
	membershipIDsOnLeave, err := roster.ListMembersOnLeave(ctx, tx, offer.TeamID, offer.Date)
	if err != nil {
		return nil, err
	}
	return slices.DeleteFunc(recipients, func(recipient notification.Recipient) bool {
		_, isWorking := published.findShift(recipient.MembershipID, offer.Date)
		return isWorking ||
			slices.Contains(membershipIDsOnLeave, recipient.MembershipID) ||
			(recipient.IsManager && !published.hasAnyShift(recipient.MembershipID))
	}), nil
}

// composeLapseMessages tells the parties of requests that still have their pending status. Managers are
// told when an approved change stays behind in the working copy.
func composeLapseMessages(ctx context.Context, tx pgx.Tx, requests []shiftRequest, reason lapseReason) ([]notification.Message, error) {
	recipientsByTeamID := map[uuid.UUID][]notification.Recipient{}
	var messages []notification.Message
	for _, request := range requests {
		if _, isLoaded := recipientsByTeamID[request.TeamID]; !isLoaded {
			recipients, err := notification.ListRecipients(ctx, tx, request.TeamID)
			if err != nil {
				return nil, err
			}
			recipientsByTeamID[request.TeamID] = recipients
		}
		isLeftInDraft := request.Status == model.ShiftRequestStatusApproved && reason != reasonPublication
		for _, recipient := range recipientsByTeamID[request.TeamID] {
			mustCheckDraft := isLeftInDraft && recipient.IsManager
			if mustCheckDraft || request.isParty(recipient.MembershipID) {
				text := composeLapseText(request, reason, recipient.MembershipID, mustCheckDraft)
				messages = append(messages, newMessage(request, recipient, text))
			}
		}
	}
	return messages, nil
}

func newMessage(request shiftRequest, recipient notification.Recipient, text messageText) notification.Message {
	return notification.Message{
		UserID: recipient.UserID,
		TeamID: request.TeamID,
		Kind:   model.NotificationKindShiftRequest,
		Title:  text.title,
		Body:   text.body,
	}
}
