package shiftrequest

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"evenrota/internal/apperror"
	"evenrota/internal/model"
	"evenrota/internal/roster"
	"evenrota/internal/team"
)

// transition is a step of the state machine that a member takes.
type transition struct {
	status     model.ShiftRequestStatus
	permission team.Permission
	// isAllowed, if set, narrows permission by the caller's part in the request.
	isAllowed func(request shiftRequest, access team.Access) bool
	// apply, if set, runs the step's own checks and writes before the status changes.
	apply func(ctx context.Context, tx pgx.Tx, access team.Access, request *shiftRequest) error
}

// Accept takes an offer or agrees to a swap. Of two colleagues who accept at once, the second gets
// shift_request_closed.
func (s *Service) Accept(ctx context.Context, userID, teamID, requestID uuid.UUID) (model.ShiftRequest, error) {
	return s.runTransition(ctx, userID, teamID, requestID, transition{
		status:     model.ShiftRequestStatusAccepted,
		permission: team.AnyMember,
		isAllowed: func(request shiftRequest, access team.Access) bool {
			if request.Kind == model.ShiftRequestKindOffer {
				return request.Requester.ID != access.MembershipID
			}
			return request.isColleague(access.MembershipID)
		},
		apply: applyAcceptance,
	})
}

// Approve applies an accepted request to the working copy, through the assignment batch.
func (s *Service) Approve(ctx context.Context, userID, teamID, requestID uuid.UUID) (model.ShiftRequest, error) {
	return s.runTransition(ctx, userID, teamID, requestID, transition{
		status:     model.ShiftRequestStatusApproved,
		permission: team.ManagersOnly,
		apply:      applyApproval,
	})
}

// Decline ends a request, for a manager or for the colleague of an open swap.
func (s *Service) Decline(ctx context.Context, userID, teamID, requestID uuid.UUID) (model.ShiftRequest, error) {
	return s.runTransition(ctx, userID, teamID, requestID, transition{
		status:     model.ShiftRequestStatusDeclined,
		permission: team.AnyMember,
		isAllowed: func(request shiftRequest, access team.Access) bool {
			return access.IsManager() || (request.Kind == model.ShiftRequestKindSwap && request.isColleague(access.MembershipID))
		},
		apply: checkDeclinable,
	})
}

// Withdraw ends the caller's own request before its approval.
func (s *Service) Withdraw(ctx context.Context, userID, teamID, requestID uuid.UUID) (model.ShiftRequest, error) {
	return s.runTransition(ctx, userID, teamID, requestID, transition{
		status:     model.ShiftRequestStatusWithdrawn,
		permission: team.AnyMember,
		isAllowed: func(request shiftRequest, access team.Access) bool {
			return request.Requester.ID == access.MembershipID
		},
	})
}

// runTransition returns a request that has already taken the step unchanged, so a retry is safe.
func (s *Service) runTransition(ctx context.Context, userID, teamID, requestID uuid.UUID, step transition) (model.ShiftRequest, error) {
	return s.writeRequest(ctx, userID, teamID, step.permission, func(tx pgx.Tx, access team.Access) (shiftRequest, error) {
		request, err := lockKnownRequest(ctx, tx, access, requestID)
		switch {
		case err != nil:
			return shiftRequest{}, err
		case step.isAllowed != nil && !step.isAllowed(request, access):
			return shiftRequest{}, apperror.New(model.ErrorCodeForbidden, "the caller cannot set this shift request to %s", step.status)
		case isRepeat(request, access, step.status):
			return request, nil
		case !request.canBecome(step.status):
			return shiftRequest{}, newClosedError(request)
		}

		if step.apply != nil {
			if err := step.apply(ctx, tx, access, &request); err != nil {
				return shiftRequest{}, err
			}
		}
		request.Status, request.UpdatedAt = step.status, access.Now.UTC()
		if err := updateRequest(ctx, tx, request); err != nil {
			return shiftRequest{}, err
		}
		return request, storeActionMessages(ctx, tx, access, request)
	})
}

// lockKnownRequest returns a request as it stands now. Offers are known to the whole team, and swaps and
// claims only to their parties and the managers.
func lockKnownRequest(ctx context.Context, tx pgx.Tx, access team.Access, requestID uuid.UUID) (shiftRequest, error) {
	request, err := lockRequest(ctx, tx, access.TeamID, requestID)
	if err != nil {
		return shiftRequest{}, err
	}
	if request.Kind != model.ShiftRequestKindOffer && !access.IsManager() && !request.isParty(access.MembershipID) {
		return shiftRequest{}, errRequestNotFound
	}
	return request.lapseIfStarted(access.Now), nil
}

func isRepeat(request shiftRequest, access team.Access, status model.ShiftRequestStatus) bool {
	return request.Status == status && (status != model.ShiftRequestStatusAccepted || request.isColleague(access.MembershipID))
}

func applyAcceptance(ctx context.Context, tx pgx.Tx, access team.Access, request *shiftRequest) error {
	request.Colleague = &model.SnapshotMember{ID: access.MembershipID, DisplayName: access.DisplayName}
	published, err := loadPublishedSchedule(ctx, tx, request.TeamID, request.Date)
	if err != nil {
		return err
	}
	if err := published.checkDoubleBooking(*request); err != nil {
		return err
	}
	return checkCallerIsFree(ctx, tx, access, *request)
}

func applyApproval(ctx context.Context, tx pgx.Tx, access team.Access, request *shiftRequest) error {
	draft, err := loadDraftSchedule(ctx, tx, access, request.RosterID)
	if err != nil || draft.hasOutcome(*request) {
		return err
	}
	if err := draft.checkShiftsRemain(*request); err != nil {
		return err
	}
	_, err = roster.ApplyChanges(ctx, tx, access, request.RosterID, request.listChanges())
	return err
}

// checkDeclinable lets a colleague decline only before they accept, and a manager decline an approved
// request only once its change has been taken out of the working copy again.
func checkDeclinable(ctx context.Context, tx pgx.Tx, access team.Access, request *shiftRequest) error {
	if !access.IsManager() && request.Status != model.ShiftRequestStatusOpen {
		return newClosedError(*request)
	}
	if request.Status != model.ShiftRequestStatusApproved {
		return nil
	}
	draft, err := loadDraftSchedule(ctx, tx, access, request.RosterID)
	if err == nil && draft.hasOutcome(*request) {
		return newClosedError(*request)
	}
	return err
}

func newClosedError(request shiftRequest) error {
	return apperror.New(model.ErrorCodeShiftRequestClosed, "status %s does not allow this operation", request.Status)
}
