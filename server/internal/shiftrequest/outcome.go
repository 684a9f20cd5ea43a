package shiftrequest

import (
	"slices"

	"evenrota/internal/model"
)

// reconcileRequest returns a pending request as it stands once next is published with changes:
// completed if next holds its outcome, lapsed if next prevents it, and otherwise still pending.
func reconcileRequest(request shiftRequest, next schedule, changes []model.ShiftChange) shiftRequest {
	if next.hasOutcome(request) {
		request.Status = model.ShiftRequestStatusCompleted
		return request.withHolders(func(shift transfer) *model.SnapshotMember { return shift.recipient })
	}
	request = request.withHolders(func(shift transfer) *model.SnapshotMember { return findHolder(shift, next, changes) })
	for _, shift := range request.listTransfers() {
		holder := findHolder(shift, next, changes)
		switch {
		case next.isAvailable(shift):
			continue
		case holder != nil:
			return request.lapse(model.LapseReasonShiftReassigned, holder)
		case shift.owner != nil:
			return request.lapse(model.LapseReasonShiftRemoved, nil)
		default:
			return request.lapse(model.LapseReasonShiftNotNeeded, nil)
		}
	}
	if change, isFound := next.findDoubleBooking(request); isFound {
		return request.lapse(model.LapseReasonMemberDoubleBooked, request.getParty(change.MembershipID))
	}
	// A shift that only has a new name stays the same shift.
	current, err := next.resolveShifts(request)
	if err != nil || !current.hasSameTimes(request) {
		return request.lapse(model.LapseReasonShiftRetimed, nil)
	}
	return current
}

// findHolder returns the owner of shift if next leaves it with them, or else a member who gained that shift
// through changes, or nil. An open shift that still has a gap has no holder.
func findHolder(shift transfer, next schedule, changes []model.ShiftChange) *model.SnapshotMember {
	if next.isAvailable(shift) {
		return shift.owner
	}
	for _, change := range changes {
		wasHeld := change.Before != nil && change.Before.ShiftTypeID == shift.ShiftTypeID
		if change.Date == shift.date && !wasHeld && next.isHeldBy(shift, change.MembershipID) {
			index := slices.IndexFunc(next.snapshot.Members, func(member model.SnapshotMember) bool { return member.ID == change.MembershipID })
			return &next.snapshot.Members[index]
		}
	}
	return nil
}
