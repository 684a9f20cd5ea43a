package shiftrequest

import (
	"fmt"

	"github.com/google/uuid"

	"evenrota/internal/civil"
	"evenrota/internal/model"
	"evenrota/internal/notification"
	"evenrota/internal/roster"
)

// messageText is a notification in its reader's words.
type messageText struct {
	title string
	body  string
}

// composeActionText tells the member readerID about the status that a member's action gave the request.
func composeActionText(request shiftRequest, actorName string, readerID uuid.UUID) messageText {
	switch request.Status {
	case model.ShiftRequestStatusOpen:
		if request.Requester.ID == readerID {
			return composeReopenedText(request, actorName)
		}
		return composeOpenText(request)
	case model.ShiftRequestStatusAccepted:
		if request.Requester.ID == readerID {
			return composeAcceptedText(request)
		}
		return composeApprovalPromptText(request)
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
	times := roster.DescribeTimes(request.Shift)
	if request.IsNobodyFree {
		return messageText{requesterName + " needs cover", fmt.Sprintf("%s, %s. No colleague is free to take it.", shift, times)}
	}
	return messageText{requesterName + " is offering a shift", fmt.Sprintf("%s, %s. Can you take it?", shift, times)}
}

func composeReopenedText(request shiftRequest, formerTakerName string) messageText {
	nextStep := "Your offer is open again."
	if request.IsNobodyFree {
		nextStep = "Nobody else is free that day, so your manager has been told."
	}
	return messageText{
		formerTakerName + " can no longer take your shift",
		describeShift(request.Shift, request.Date) + " is still yours. " + nextStep,
	}
}

func composeAcceptedText(request shiftRequest) messageText {
	title := request.Colleague.DisplayName + " can take your shift"
	if request.Kind == model.ShiftRequestKindSwap {
		title = request.Colleague.DisplayName + " agreed to your swap"
	}
	return messageText{
		title,
		describeShift(request.Shift, request.Date) + " is still yours until a manager approves the change.",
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

// composeOutcomeText tells the member readerID that the request has completed or lapsed.
func composeOutcomeText(request shiftRequest, readerID uuid.UUID) messageText {
	if request.Status == model.ShiftRequestStatusCompleted {
		return messageText{"Shift request approved", describeRequest(request, readerID) + " is approved."}
	}
	return messageText{
		"Shift request lapsed",
		fmt.Sprintf("%s has lapsed because %s.", describeRequest(request, readerID), describeLapseReason(request, readerID)),
	}
}

// describeLapseReason completes the sentence "... has lapsed because".
func describeLapseReason(request shiftRequest, readerID uuid.UUID) string {
	member := model.GetOrDefault(request.LapseMember, model.SnapshotMember{})
	name := member.DisplayName
	if member.ID == readerID {
		name = "you"
	}
	return map[model.LapseReason]string{
		model.LapseReasonShiftStarted:       "the shift has started",
		model.LapseReasonShiftReassigned:    "the shift went to " + name,
		model.LapseReasonShiftRemoved:       "the shift was taken off the roster",
		model.LapseReasonShiftRetimed:       "the shift's times have changed",
		model.LapseReasonShiftNotNeeded:     "nobody is needed for it any more",
		model.LapseReasonMemberDoubleBooked: name + " got another shift that day",
		model.LapseReasonMemberLeft:         name + " left the team",
		model.LapseReasonMemberUnlinked:     "a manager unlinked " + member.DisplayName + "'s account",
	}[*request.LapseReason]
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
