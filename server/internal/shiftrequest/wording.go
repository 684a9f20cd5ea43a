package shiftrequest

import (
	"fmt"

	"github.com/google/uuid"

	"evenrota/internal/civil"
	"evenrota/internal/model"
	"evenrota/internal/notification"
)

// lapseReason completes the sentence "... has lapsed because".
type lapseReason string

const (
	reasonShiftStarted  lapseReason = "the shift has started"
	reasonPublication   lapseReason = "the roster has changed"
	reasonMemberChanged lapseReason = "the team's members have changed"
)

// messageText is a notification in its reader's words.
type messageText struct {
	title string
	body  string
}

// composeText tells the member readerID about the status that a member's action gave the request.
func composeText(request shiftRequest, actorName string, readerID uuid.UUID) messageText {
	switch request.Status {
	case model.ShiftRequestStatusOpen:
		return composeOpenText(request)
	case model.ShiftRequestStatusAccepted:
		if request.Requester.ID == readerID {
			return composeAcceptedText(request)
		}
		return composeApprovalPromptText(request)
	case model.ShiftRequestStatusApproved:
		return messageText{
			"Shift request approved",
			describeRequest(request, readerID) + " is approved. It takes effect when the roster is next published.",
		}
	case model.ShiftRequestStatusDeclined:
		return messageText{
			"Shift request declined",
			describeRequest(request, readerID) + " was declined by " + actorName + ". No shifts have changed.",
		}
	default:
		return messageText{"Shift request withdrawn", describeRequest(request, readerID) + " was withdrawn. No shifts have changed."}
	}
}

func composeOpenText(request shiftRequest) messageText {
	requesterName, shift := request.Requester.DisplayName, describeShift(request.Shift, request.Date)
	if request.Kind == model.ShiftRequestKindSwap {
		return messageText{
			requesterName + " would like to swap",
			fmt.Sprintf("You would work %s instead of %s.", shift, describeSwapShift(request)),
		}
	}
	return messageText{
		requesterName + " is offering a shift",
		fmt.Sprintf("%s, %s–%s. Can you take it?", shift, request.Shift.Start, request.Shift.End),
	}
}

func composeAcceptedText(request shiftRequest) messageText {
	title := request.Colleague.DisplayName + " can take your shift"
	if request.Kind == model.ShiftRequestKindSwap {
		title = request.Colleague.DisplayName + " agreed to your swap"
	}
	return messageText{
		title,
		describeShift(request.Shift, request.Date) + " is still yours until the change is approved and published.",
	}
}

func composeApprovalPromptText(request shiftRequest) messageText {
	requesterName, shift := request.Requester.DisplayName, describeShift(request.Shift, request.Date)
	var body string
	switch request.Kind {
	case model.ShiftRequestKindOffer:
		body = fmt.Sprintf("%s would like to take %s from %s.", request.Colleague.DisplayName, shift, requesterName)
	case model.ShiftRequestKindSwap:
		body = fmt.Sprintf("%s and %s would like to swap %s for %s.",
			requesterName, request.Colleague.DisplayName, shift, describeSwapShift(request))
	case model.ShiftRequestKindClaim:
		body = fmt.Sprintf("%s would like to work the open %s.", requesterName, shift)
	}
	return messageText{"Shift request to approve", body}
}

func composeLapseText(request shiftRequest, reason lapseReason, readerID uuid.UUID, mustCheckDraft bool) messageText {
	body := fmt.Sprintf("%s has lapsed because %s.", describeRequest(request, readerID), reason)
	if mustCheckDraft {
		body += " It was approved but not published, so check the draft."
	}
	return messageText{"Shift request lapsed", body}
}

// describeRequest names the request at the start of a sentence: "Your offer of Night on Mon 1 Feb".
func describeRequest(request shiftRequest, readerID uuid.UUID) string {
	owner := request.Requester.DisplayName + "'s"
	if request.Requester.ID == readerID {
		owner = "Your"
	}
	shift := describeShift(request.Shift, request.Date)
	switch request.Kind {
	case model.ShiftRequestKindOffer:
		return fmt.Sprintf("%s offer of %s", owner, shift)
	case model.ShiftRequestKindSwap:
		return fmt.Sprintf("%s swap of %s for %s", owner, shift, describeSwapShift(request))
	default:
		return fmt.Sprintf("%s claim for %s", owner, shift)
	}
}

func describeShift(shift model.ShiftSummary, date civil.Date) string {
	return shift.Name + " on " + notification.FormatDate(date)
}

func describeSwapShift(request shiftRequest) string {
	return describeShift(*request.SwapShift, *request.SwapDate)
}
