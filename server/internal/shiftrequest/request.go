// Package shiftrequest lets members offer, swap and claim published shifts.
//
// A request moves through one state machine:
//
//	open ──accept──▶ accepted ──approve──▶ completed
//	  ▲────reopen───────┘
//
// A claim starts as accepted. A pending request can also end as declined, withdrawn or lapsed. Approval
// publishes the change, so a shift stays with its owner for as long as its request is pending.
package shiftrequest

import (
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"

	"evenrota/internal/civil"
	"evenrota/internal/model"
	"evenrota/internal/roster"
)

// nextStatuses is the state machine. A status without an entry is final.
var nextStatuses = map[model.ShiftRequestStatus][]model.ShiftRequestStatus{
	model.ShiftRequestStatusOpen: {
		model.ShiftRequestStatusAccepted, model.ShiftRequestStatusDeclined, model.ShiftRequestStatusWithdrawn,
		model.ShiftRequestStatusCompleted, model.ShiftRequestStatusLapsed,
	},
	model.ShiftRequestStatusAccepted: {
		model.ShiftRequestStatusOpen, model.ShiftRequestStatusDeclined, model.ShiftRequestStatusWithdrawn,
		model.ShiftRequestStatusCompleted, model.ShiftRequestStatusLapsed,
	},
}

// transfer is one shift that a request hands over. An open shift has no owner, and an offer that nobody has
// taken has no recipient.
type transfer struct {
	model.ShiftSummary

	date             civil.Date
	owner, recipient *model.SnapshotMember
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

func (r shiftRequest) isOpenOffer() bool {
	return r.Kind == model.ShiftRequestKindOffer && r.Status == model.ShiftRequestStatusOpen
}

// getParty requires that membershipID is the requester's or the colleague's.
func (r shiftRequest) getParty(membershipID uuid.UUID) *model.SnapshotMember {
	if r.isColleague(membershipID) {
		return r.Colleague
	}
	return &r.Requester
}

// listTransfers returns the transfer of Shift, and for a swap also that of SwapShift.
func (r shiftRequest) listTransfers() []transfer {
	switch r.Kind {
	case model.ShiftRequestKindClaim:
		return []transfer{{r.Shift, r.Date, nil, &r.Requester}}
	case model.ShiftRequestKindOffer:
		return []transfer{{r.Shift, r.Date, &r.Requester, r.Colleague}}
	default:
		return []transfer{{r.Shift, r.Date, &r.Requester, r.Colleague}, {*r.SwapShift, *r.SwapDate, r.Colleague, &r.Requester}}
	}
}

func (r shiftRequest) withHolders(getHolder func(shift transfer) *model.SnapshotMember) shiftRequest {
	transfers := r.listTransfers()
	r.Holder = getHolder(transfers[0])
	if r.Kind == model.ShiftRequestKindSwap {
		r.SwapHolder = getHolder(transfers[1])
	}
	return r
}

func (r shiftRequest) hasSameTimes(other shiftRequest) bool {
	return r.StartsAt.Equal(other.StartsAt) && slices.EqualFunc(r.listTransfers(), other.listTransfers(), func(a, b transfer) bool {
		return roster.GetTimes(a.ShiftSummary) == roster.GetTimes(b.ShiftSummary)
	})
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

// lapse returns the request as lapsed. member is the one whom reason concerns, or nil.
func (r shiftRequest) lapse(reason model.LapseReason, member *model.SnapshotMember) shiftRequest {
	r.Status, r.LapseReason, r.LapseMember = model.ShiftRequestStatusLapsed, &reason, member
	return r
}

// lapseIfStarted returns the request as it stands at now, which the scheduled job stores up to a minute later.
func (r shiftRequest) lapseIfStarted(now time.Time) shiftRequest {
	if r.isPending() && !now.Before(r.StartsAt) {
		r.UpdatedAt = r.StartsAt
		return r.lapse(model.LapseReasonShiftStarted, nil)
	}
	return r
}

// listChanges returns the assignment batch that carries the request out. An offer without a taker has
// only the requester's half.
func (r shiftRequest) listChanges() []model.AssignmentChange {
	var changes []model.AssignmentChange
	// In a swap on one date, each cell both gives and receives a shift.
	findOrAddChange := func(member *model.SnapshotMember, date civil.Date) *model.AssignmentChange {
		for index, change := range changes {
			if change.MembershipID == member.ID && change.Date == date {
				return &changes[index]
			}
		}
		changes = append(changes, model.AssignmentChange{MembershipID: member.ID, Date: date})
		return &changes[len(changes)-1]
	}
	for _, shift := range r.listTransfers() {
		if shift.owner != nil {
			change := findOrAddChange(shift.owner, shift.date)
			change.ExpectedShiftTypeID, change.ExpectedDetails = &shift.ShiftTypeID, nullable.NewNullNullable[model.ShiftDetails]()
			if shift.Details != nil {
				change.ExpectedDetails.Set(*shift.Details)
			}
		}
		if shift.recipient != nil {
			change := findOrAddChange(shift.recipient, shift.date)
			change.ShiftTypeID, change.Details = &shift.ShiftTypeID, shift.Details
		}
	}
	return changes
}

func toModels(requests []shiftRequest, now time.Time) []model.ShiftRequest {
	results := make([]model.ShiftRequest, len(requests))
	for index, request := range requests {
		results[index] = request.toModel(now)
	}
	return results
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
