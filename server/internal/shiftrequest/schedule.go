package shiftrequest

import (
	"context"
	"fmt"
	"reflect"
	"slices"
	"time"

	"github.com/google/uuid"

	"evenrota/internal/apperror"
	"evenrota/internal/civil"
	"evenrota/internal/model"
	"evenrota/internal/postgres"
	"evenrota/internal/roster"
	"evenrota/internal/shifttype"
	"evenrota/internal/team"
)

// schedule is a roster's snapshot or working copy, indexed for checking requests against it.
type schedule struct {
	rosterID     uuid.UUID
	snapshot     model.Snapshot
	resolver     roster.ShiftResolver
	shiftsByCell map[roster.Cell]*model.ShiftSummary
	profilesByID map[uuid.UUID]workProfile
	// currentCover has the snapshot's assignments with the present shift types, special dates and skills, because
	// a change to the people needed takes no publish.
	currentCover model.Snapshot
}

func loadSchedule(ctx context.Context, db postgres.Querier, teamID, rosterID uuid.UUID, snapshot model.Snapshot) (schedule, error) {
	var err error
	cover := model.Snapshot{Assignments: snapshot.Assignments}
	if cover.ShiftTypes, err = shifttype.List(ctx, db, teamID); err != nil {
		return schedule{}, err
	}
	if cover.SpecialDates, err = team.ListSpecialDates(ctx, db, teamID, &snapshot.StartDate, &snapshot.EndDate); err != nil {
		return schedule{}, err
	}
	profiles, err := postgres.QueryAll[workProfile](ctx, db, selectWorkProfiles, teamID)
	if err != nil {
		return schedule{}, fmt.Errorf("list work profiles of team %s: %w", teamID, err)
	}
	profilesByID := make(map[uuid.UUID]workProfile, len(profiles))
	for _, profile := range profiles {
		profilesByID[profile.ID] = profile
		cover.Members = append(cover.Members, model.SnapshotMember{ID: profile.ID, SkillIDs: profile.SkillIDs})
	}
	return schedule{rosterID, snapshot, roster.NewShiftResolver(snapshot), roster.IndexShifts(snapshot), profilesByID, cover}, nil
}

func loadPublishedSchedule(ctx context.Context, db postgres.Querier, teamID uuid.UUID, date civil.Date) (schedule, error) {
	rosterID, snapshot, err := roster.FindPublishedSnapshot(ctx, db, teamID, date)
	if err != nil {
		return schedule{}, postgres.MapNoRows(err, newShiftUnavailableError(date))
	}
	return loadSchedule(ctx, db, teamID, rosterID, snapshot)
}

func loadDraftSchedule(ctx context.Context, db postgres.Querier, access team.Access, rosterID uuid.UUID) (schedule, error) {
	workingCopy, err := roster.LoadWorkingCopy(ctx, db, access, rosterID)
	if err != nil {
		return schedule{}, err
	}
	return loadSchedule(ctx, db, access.TeamID, rosterID, workingCopy)
}

// resolveShifts returns the request with its roster, shifts and start as this schedule has them. It
// returns shift_unavailable or double_booking if the request cannot be carried out on this schedule.
func (s schedule) resolveShifts(request shiftRequest) (shiftRequest, error) {
	shift, isFound := s.findShift(request.Requester.ID, request.Date)
	if request.Kind == model.ShiftRequestKindClaim {
		shift, isFound = s.findOpenShift(request.listTransfers()[0])
	}
	if !isFound || shift.ShiftTypeID != request.Shift.ShiftTypeID {
		return shiftRequest{}, newShiftUnavailableError(request.Date)
	}
	request.RosterID, request.Shift = s.rosterID, shift

	if request.Kind == model.ShiftRequestKindSwap {
		swapShift, isFound := s.findShift(request.Colleague.ID, *request.SwapDate)
		if !isFound {
			return shiftRequest{}, newShiftUnavailableError(*request.SwapDate)
		}
		if *request.SwapDate == request.Date && roster.IsSameShift(swapShift, shift) {
			return shiftRequest{}, apperror.NewInvalidField("swapDate", "different", "date")
		}
		request.SwapShift = &swapShift
	}
	var err error
	if request.StartsAt, err = s.findEarliestStart(request.listTransfers()); err != nil {
		return shiftRequest{}, err
	}
	return request, s.checkDoubleBooking(request)
}

func (s schedule) findEarliestStart(transfers []transfer) (time.Time, error) {
	shifts := make([]roster.Shift, len(transfers))
	for index, shift := range transfers {
		shifts[index] = s.resolver.Resolve(model.Assignment{Date: shift.date, ShiftTypeID: shift.ShiftTypeID, Details: shift.Details})
	}
	return roster.FindEarliestStart(shifts)
}

// findDoubleBooking returns the first change of request that expects an empty cell and finds a shift.
func (s schedule) findDoubleBooking(request shiftRequest) (model.AssignmentChange, bool) {
	for _, change := range request.listChanges() {
		if _, isFilled := s.findShift(change.MembershipID, change.Date); isFilled && change.ExpectedShiftTypeID == nil {
			return change, true
		}
	}
	return model.AssignmentChange{}, false
}

func (s schedule) checkDoubleBooking(request shiftRequest) error {
	if change, isFound := s.findDoubleBooking(request); isFound {
		return newCellError(model.ErrorCodeDoubleBooking, "already has a shift", request.getParty(change.MembershipID), change.Date)
	}
	return nil
}

// checkShiftsRemain returns an error unless each shift of request is still available to its recipient.
func (s schedule) checkShiftsRemain(request shiftRequest) error {
	for _, shift := range request.listTransfers() {
		switch {
		case s.isAvailable(shift):
			continue
		case shift.owner == nil:
			return newShiftUnavailableError(shift.date)
		default:
			return newCellError(model.ErrorCodeStaleAssignment, "no longer has the shift", shift.owner, shift.date)
		}
	}
	return s.checkDoubleBooking(request)
}

// isAvailable reports whether the owner still holds shift, or an open shift still has a gap.
func (s schedule) isAvailable(shift transfer) bool {
	if shift.owner != nil {
		return s.isHeldBy(shift, shift.owner.ID)
	}
	_, isFound := s.findOpenShift(shift)
	return isFound
}

func (s schedule) isHeldBy(shift transfer, membershipID uuid.UUID) bool {
	heldShift, _ := s.findShift(membershipID, shift.date)
	return heldShift.ShiftTypeID == shift.ShiftTypeID
}

// hasOutcome reports whether each cell of the request holds what the request asks for.
func (s schedule) hasOutcome(request shiftRequest) bool {
	if request.isOpenOffer() {
		return false
	}
	return !slices.ContainsFunc(request.listChanges(), func(change model.AssignmentChange) bool {
		shift, _ := s.findShift(change.MembershipID, change.Date)
		// Only their details tell apart two shifts of one type and date.
		needsDetails := reflect.DeepEqual(change.ShiftTypeID, change.ExpectedShiftTypeID)
		return shift.ShiftTypeID != model.GetOrDefault(change.ShiftTypeID, uuid.Nil) ||
			needsDetails && !reflect.DeepEqual(shift.Details, change.Details)
	})
}

func (s schedule) findShift(membershipID uuid.UUID, date civil.Date) (model.ShiftSummary, bool) {
	shift, isFound := s.shiftsByCell[roster.Cell{MembershipID: membershipID, Date: date}]
	return model.GetOrDefault(shift, model.ShiftSummary{}), isFound
}

// findOpenShift returns the shift of claim if it has a gap that the claimant can fill.
func (s schedule) findOpenShift(claim transfer) (model.ShiftSummary, bool) {
	isClaimedType := func(shiftType model.ShiftType) bool { return shiftType.ID == claim.ShiftTypeID }
	index := slices.IndexFunc(s.currentCover.ShiftTypes, isClaimedType)
	if index < 0 || !slices.ContainsFunc(s.snapshot.ShiftTypes, isClaimedType) {
		return model.ShiftSummary{}, false
	}
	skillIDs := s.profilesByID[claim.recipient.ID].SkillIDs
	shift := s.resolver.Resolve(model.Assignment{Date: claim.date, ShiftTypeID: claim.ShiftTypeID})
	return shift.GetSummary(), roster.CountFillableGaps(s.currentCover, claim.date, s.currentCover.ShiftTypes[index], skillIDs) > 0
}

func newShiftUnavailableError(date civil.Date) error {
	return apperror.New(model.ErrorCodeShiftUnavailable, "the requested shift on %s is not available", date)
}

func newCellError(code model.ErrorCode, problem string, party *model.SnapshotMember, date civil.Date) error {
	err := apperror.New(code, "membership %s %s on %s", party.ID, problem, date)
	err.Cells = []model.ConflictingCell{{MembershipID: party.ID, DisplayName: party.DisplayName, Date: date}}
	return err
}
