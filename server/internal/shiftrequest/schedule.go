package shiftrequest

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"evenrota/internal/apperror"
	"evenrota/internal/civil"
	"evenrota/internal/model"
	"evenrota/internal/postgres"
	"evenrota/internal/roster"
	"evenrota/internal/team"
)

// schedule is a roster's snapshot or working copy, indexed for checking requests against it.
type schedule struct {
	rosterID     uuid.UUID
	snapshot     model.Snapshot
	location     *time.Location
	shiftsByCell map[roster.Cell]*model.ShiftSummary
}

func newSchedule(rosterID uuid.UUID, snapshot model.Snapshot) (schedule, error) {
	location, err := civil.LoadLocation(snapshot.TimeZone)
	if err != nil {
		return schedule{}, fmt.Errorf("load the snapshot's time zone: %w", err)
	}
	return schedule{rosterID, snapshot, location, roster.IndexShifts(snapshot)}, nil
}

func loadPublishedSchedule(ctx context.Context, tx pgx.Tx, teamID uuid.UUID, date civil.Date) (schedule, error) {
	rosterID, snapshot, err := roster.FindPublishedSnapshot(ctx, tx, teamID, date)
	if err != nil {
		return schedule{}, postgres.MapNoRows(err, newShiftUnavailableError(date))
	}
	return newSchedule(rosterID, snapshot)
}

func loadDraftSchedule(ctx context.Context, tx pgx.Tx, access team.Access, rosterID uuid.UUID) (schedule, error) {
	workingCopy, err := roster.LoadWorkingCopy(ctx, tx, access, rosterID)
	if err != nil {
		return schedule{}, err
	}
	return newSchedule(rosterID, workingCopy)
}

// resolveShifts returns the request with its roster, shifts and start as this schedule has them. It
// returns shift_unavailable or double_booking if the request cannot be carried out on this schedule.
func (s schedule) resolveShifts(request shiftRequest) (shiftRequest, error) {
	shift, isFound := s.findShift(request.Requester.ID, request.Date)
	if request.Kind == model.ShiftRequestKindClaim {
		shift, isFound = s.findOpenShift(request.Shift.ShiftTypeID, request.Date)
	}
	if !isFound || shift.ShiftTypeID != request.Shift.ShiftTypeID {
		return shiftRequest{}, newShiftUnavailableError(request.Date)
	}
	request.RosterID, request.Shift = s.rosterID, shift
	request.StartsAt = roster.ResolveLocalTime(request.Date, shift.Start, s.location)

	if request.Kind == model.ShiftRequestKindSwap {
		swapShift, isFound := s.findShift(request.Colleague.ID, *request.SwapDate)
		if !isFound {
			return shiftRequest{}, newShiftUnavailableError(*request.SwapDate)
		}
		if *request.SwapDate == request.Date && swapShift == shift {
			return shiftRequest{}, apperror.NewInvalidField("swapDate", "different", "date")
		}
		request.SwapShift = &swapShift
		if swapStartsAt := roster.ResolveLocalTime(*request.SwapDate, swapShift.Start, s.location); swapStartsAt.Before(request.StartsAt) {
			request.StartsAt = swapStartsAt
		}
	}
	return request, s.checkDoubleBooking(request)
}

func (s schedule) checkDoubleBooking(request shiftRequest) error {
	for _, change := range request.listChanges() {
		if _, isFilled := s.findShift(change.MembershipID, change.Date); isFilled && change.ExpectedShiftTypeID == nil {
			return newCellError(model.ErrorCodeDoubleBooking, "already has a published shift", request, change)
		}
	}
	return nil
}

// checkShiftsRemain returns an error if a shift that the request hands over may have gone to someone else.
// The assignment batch cannot tell: it counts no open slots, and clearing an empty cell is a no-op.
func (s schedule) checkShiftsRemain(request shiftRequest) error {
	if request.Kind == model.ShiftRequestKindClaim && roster.CountOpenSlots(s.snapshot, request.Date, request.Shift.ShiftTypeID) == 0 {
		return newShiftUnavailableError(request.Date)
	}
	for _, change := range request.listChanges() {
		if _, isFilled := s.findShift(change.MembershipID, change.Date); !isFilled && change.ExpectedShiftTypeID != nil {
			return newCellError(model.ErrorCodeStaleAssignment, "no longer has a shift", request, change)
		}
	}
	return nil
}

// isApplicable reports whether the request can be carried out with the shifts that it was made for.
func (s schedule) isApplicable(request shiftRequest) bool {
	current, err := s.resolveShifts(request)
	return err == nil &&
		current.Shift == request.Shift &&
		(request.SwapShift == nil || *current.SwapShift == *request.SwapShift) &&
		current.StartsAt.Equal(request.StartsAt)
}

// hasOutcome reports whether each cell of the request holds what the request asks for.
func (s schedule) hasOutcome(request shiftRequest) bool {
	if request.Kind == model.ShiftRequestKindOffer && request.Colleague == nil {
		return false
	}
	return !slices.ContainsFunc(request.listChanges(), func(change model.AssignmentChange) bool {
		shift, _ := s.findShift(change.MembershipID, change.Date)
		return shift.ShiftTypeID != model.GetOrDefault(change.ShiftTypeID, uuid.Nil)
	})
}

func (s schedule) findShift(membershipID uuid.UUID, date civil.Date) (model.ShiftSummary, bool) {
	shift, isFound := s.shiftsByCell[roster.Cell{MembershipID: membershipID, Date: date}]
	return model.GetOrDefault(shift, model.ShiftSummary{}), isFound
}

func (s schedule) findOpenShift(shiftTypeID uuid.UUID, date civil.Date) (model.ShiftSummary, bool) {
	for _, shiftType := range s.snapshot.ShiftTypes {
		if shiftType.ID == shiftTypeID && roster.CountOpenSlots(s.snapshot, date, shiftTypeID) > 0 {
			return model.ShiftSummary{ShiftTypeID: shiftType.ID, Name: shiftType.Name, Start: shiftType.Start, End: shiftType.End}, true
		}
	}
	return model.ShiftSummary{}, false
}

func (s schedule) hasAnyShift(membershipID uuid.UUID) bool {
	return slices.ContainsFunc(s.snapshot.Assignments, func(assignment model.Assignment) bool {
		return assignment.MembershipID == membershipID
	})
}

func newShiftUnavailableError(date civil.Date) error {
	return apperror.New(model.ErrorCodeShiftUnavailable, "the requested shift on %s is not available", date)
}

func newCellError(code model.ErrorCode, problem string, request shiftRequest, change model.AssignmentChange) error {
	party := request.Requester
	if request.isColleague(change.MembershipID) {
		party = *request.Colleague
	}
	err := apperror.New(code, "membership %s %s on %s", party.ID, problem, change.Date)
	err.Cells = []model.ConflictingCell{{MembershipID: party.ID, DisplayName: party.DisplayName, Date: change.Date}}
	return err
}
