// Package shiftrequest lets members offer, swap and claim published shifts.
//
// A request moves through one state machine:
//
//	open ──accept──▶ accepted ──approve──▶ approved ──publish──▶ completed
//
// A claim starts as accepted. A pending request can also end as declined, withdrawn or lapsed. Only
// approval touches the working copy, so a shift stays with its owner until a version is published.
package shiftrequest

import (
	"slices"
	"time"

	"github.com/google/uuid"

	"evenrota/internal/civil"
	"evenrota/internal/model"
)

// nextStatuses is the state machine. A status without an entry is final.
var nextStatuses = map[model.ShiftRequestStatus][]model.ShiftRequestStatus{
	model.ShiftRequestStatusOpen: {
		model.ShiftRequestStatusAccepted, model.ShiftRequestStatusDeclined, model.ShiftRequestStatusWithdrawn,
		model.ShiftRequestStatusCompleted, model.ShiftRequestStatusLapsed,
	},
	model.ShiftRequestStatusAccepted: {
		model.ShiftRequestStatusApproved, model.ShiftRequestStatusDeclined, model.ShiftRequestStatusWithdrawn,
		model.ShiftRequestStatusCompleted, model.ShiftRequestStatusLapsed,
	},
	model.ShiftRequestStatusApproved: {
		model.ShiftRequestStatusDeclined, model.ShiftRequestStatusCompleted, model.ShiftRequestStatusLapsed,
	},
}

// shiftRequest is a row of shift_requests with the names of its parties.
type shiftRequest struct {
	model.ShiftRequest

	// StartsAt is the start of the request's earliest shift.
	StartsAt time.Time
}

func (r shiftRequest) isPending() bool {
	return len(nextStatuses[r.Status]) > 0
}

func (r shiftRequest) isColleague(membershipID uuid.UUID) bool {
	return r.Colleague != nil && r.Colleague.ID == membershipID
}

func (r shiftRequest) isParty(membershipID uuid.UUID) bool {
	return r.Requester.ID == membershipID || r.isColleague(membershipID)
}

func (r shiftRequest) listDates() []civil.Date {
	if r.SwapDate == nil {
		return []civil.Date{r.Date}
	}
	return []civil.Date{r.Date, *r.SwapDate}
}

func (r shiftRequest) canBecome(status model.ShiftRequestStatus) bool {
	return slices.Contains(nextStatuses[r.Status], status)
}

// lapseIfStarted returns the request as it stands at now, which the scheduled job stores up to a minute later.
func (r shiftRequest) lapseIfStarted(now time.Time) shiftRequest {
	if r.isPending() && !now.Before(r.StartsAt) {
		r.Status, r.UpdatedAt = model.ShiftRequestStatusLapsed, r.StartsAt
	}
	return r
}

// listChanges returns the assignment batch that carries the request out. An offer without a taker has
// only the requester's half.
func (r shiftRequest) listChanges() []model.AssignmentChange {
	shiftTypeID := &r.Shift.ShiftTypeID
	if r.Kind == model.ShiftRequestKindClaim {
		return []model.AssignmentChange{{MembershipID: r.Requester.ID, Date: r.Date, ShiftTypeID: shiftTypeID}}
	}
	requesterChange := model.AssignmentChange{MembershipID: r.Requester.ID, Date: r.Date, ExpectedShiftTypeID: shiftTypeID}
	if r.Colleague == nil {
		return []model.AssignmentChange{requesterChange}
	}
	colleagueChange := model.AssignmentChange{MembershipID: r.Colleague.ID, Date: r.Date, ShiftTypeID: shiftTypeID}
	if r.Kind == model.ShiftRequestKindOffer {
		return []model.AssignmentChange{requesterChange, colleagueChange}
	}

	swapShiftTypeID := &r.SwapShift.ShiftTypeID
	if *r.SwapDate == r.Date {
		requesterChange.ShiftTypeID = swapShiftTypeID
		colleagueChange.ExpectedShiftTypeID = swapShiftTypeID
		return []model.AssignmentChange{requesterChange, colleagueChange}
	}
	return []model.AssignmentChange{
		requesterChange,
		colleagueChange,
		{MembershipID: r.Colleague.ID, Date: *r.SwapDate, ExpectedShiftTypeID: swapShiftTypeID},
		{MembershipID: r.Requester.ID, Date: *r.SwapDate, ShiftTypeID: swapShiftTypeID},
	}
}

// toModel returns the request as the API shows it at now.
func (r shiftRequest) toModel(now time.Time) model.ShiftRequest {
	result := r.lapseIfStarted(now).ShiftRequest
	result.Changes = []model.AssignmentChange{}
	if result.Status == model.ShiftRequestStatusAccepted {
		result.Changes = r.listChanges()
	}
	return result
}
