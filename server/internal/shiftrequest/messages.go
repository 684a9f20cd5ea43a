package shiftrequest

import (
	"context"
	"slices"

	"github.com/jackc/pgx/v5"

	"evenrota/internal/model"
	"evenrota/internal/notification"
	"evenrota/internal/roster"
	"evenrota/internal/team"
)

// storeAndNotify ends a member's action. It writes the request with store, and replaces the unread messages
// about it with ones that tell the other parties, and whoever acts next, of its new status.
func storeAndNotify(
	ctx context.Context, tx pgx.Tx, access team.Access, request shiftRequest,
	store func(ctx context.Context, tx pgx.Tx, request shiftRequest) error,
) (model.ShiftRequest, error) {
	recipients, err := notification.ListRecipients(ctx, tx, request.TeamID)
	if err != nil {
		return model.ShiftRequest{}, err
	}
	var possibleTakers []notification.Recipient
	if request.isOpenOffer() {
		if possibleTakers, err = filterPossibleTakers(ctx, tx, access, request, recipients); err != nil {
			return model.ShiftRequest{}, err
		}
	}
	request.IsNobodyFree = request.isOpenOffer() && len(possibleTakers) == 0
	if err := store(ctx, tx, request); err != nil {
		return model.ShiftRequest{}, err
	}

	needsManager := request.Status == model.ShiftRequestStatusAccepted || request.IsNobodyFree
	var messages []notification.Message
	for _, recipient := range recipients {
		isConcerned := request.isParty(recipient.MembershipID) || (needsManager && recipient.IsManager) || slices.Contains(possibleTakers, recipient)
		if isConcerned && recipient.MembershipID != access.MembershipID {
			messages = append(messages, newMessage(request, recipient, composeActionText(request, access.DisplayName, recipient.MembershipID)))
		}
	}
	if err := notification.Retract(ctx, tx, request.ID); err != nil {
		return model.ShiftRequest{}, err
	}
	return request.toModel(access.Now), notification.Store(ctx, tx, access.Now, messages)
}

// filterPossibleTakers drops the caller, those who work, are on leave or have agreed to another request on
// the offer's date, and those who cannot work its shift.
func filterPossibleTakers(
	ctx context.Context, tx pgx.Tx, access team.Access, offer shiftRequest, recipients []notification.Recipient,
) ([]notification.Recipient, error) {
	published, err := loadPublishedSchedule(ctx, tx, offer.TeamID, offer.Date)
	if err != nil {
		return nil, err
	}
	membershipIDsOnLeave, err := roster.ListMembersOnLeave(ctx, tx, offer.TeamID, offer.Date)
	if err != nil {
		return nil, err
	}
	committedMembershipIDs, err := listCommittedMembers(ctx, tx, offer, access.Now)
	if err != nil {
		return nil, err
	}
	return slices.DeleteFunc(slices.Clone(recipients), func(recipient notification.Recipient) bool {
		_, isWorking := published.findShift(recipient.MembershipID, offer.Date)
		return isWorking || recipient.MembershipID == access.MembershipID ||
			slices.Contains(membershipIDsOnLeave, recipient.MembershipID) ||
			slices.Contains(committedMembershipIDs, recipient.MembershipID) ||
			!recipient.WorksShifts ||
			!published.profilesByID[recipient.MembershipID].canWorkShift(offer.listTransfers()[0], published.currentCover.ShiftTypes)
	}), nil
}

// composeOutcomeMessages tells the parties of a request that has completed or lapsed.
func composeOutcomeMessages(ctx context.Context, tx pgx.Tx, request shiftRequest) ([]notification.Message, error) {
	recipients, err := notification.ListRecipients(ctx, tx, request.TeamID)
	if err != nil {
		return nil, err
	}
	var messages []notification.Message
	for _, recipient := range recipients {
		if request.isParty(recipient.MembershipID) {
			messages = append(messages, newMessage(request, recipient, composeOutcomeText(request, recipient.MembershipID)))
		}
	}
	return messages, nil
}

func newMessage(request shiftRequest, recipient notification.Recipient, text messageText) notification.Message {
	return notification.Message{
		UserID:    recipient.UserID,
		TeamID:    request.TeamID,
		Kind:      model.NotificationKindShiftRequest,
		Title:     text.title,
		Body:      text.body,
		SubjectID: &request.ID,
		SkipEmail: request.Status == model.ShiftRequestStatusWithdrawn,
	}
}
