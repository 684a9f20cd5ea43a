package shiftrequest

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"evenrota/internal/apperror"
	"evenrota/internal/model"
	"evenrota/internal/team"
)

// transition is a step of the state machine that changes no roster.
type transition struct {
	status model.ShiftRequestStatus
	// isAllowed authorizes the caller by their role and their part in the request.
	isAllowed func(request shiftRequest, access team.Access) bool
	// apply, if set, runs the step's own checks and changes before the status changes.
	apply func(ctx context.Context, tx pgx.Tx, access team.Access, request *shiftRequest) error
}

// Accept takes an offer or agrees to a swap. Of two colleagues who accept at once, the second gets
// shift_request_closed.
func (s *Service) Accept(ctx context.Context, userID, teamID, requestID uuid.UUID) (model.ShiftRequest, error) {
	return s.runTransition(ctx, userID, teamID, requestID, transition{
		status: model.ShiftRequestStatusAccepted,
		isAllowed: func(request shiftRequest, access team.Access) bool {
			return isOfferedToCaller(request, access) || request.isColleague(access.MembershipID)
		},
		apply: applyAcceptance,
	})
}

// Reopen lets the taker of an offer back out, which opens the offer to colleagues again.
func (s *Service) Reopen(ctx context.Context, userID, teamID, requestID uuid.UUID) (model.ShiftRequest, error) {
	return s.runTransition(ctx, userID, teamID, requestID, transition{
		status:    model.ShiftRequestStatusOpen,
		isAllowed: isOfferedToCaller,
		apply: func(_ context.Context, _ pgx.Tx, access team.Access, request *shiftRequest) error {
			if err := checkColleague(*request, &access.MembershipID); err != nil {
				return err
			}
			request.Colleague = nil
			return nil
		},
	})
}

// Decline ends a pending request, for a manager or for the colleague of a swap. expectedColleagueID may be nil.
func (s *Service) Decline(ctx context.Context, userID, teamID, requestID uuid.UUID, expectedColleagueID *uuid.UUID) (model.ShiftRequest, error) {
	return s.runTransition(ctx, userID, teamID, requestID, transition{
		status: model.ShiftRequestStatusDeclined,
		isAllowed: func(request shiftRequest, access team.Access) bool {
			return access.IsManager() || (request.Kind == model.ShiftRequestKindSwap && request.isColleague(access.MembershipID))
		},
		apply: func(_ context.Context, _ pgx.Tx, _ team.Access, request *shiftRequest) error {
			return checkColleague(*request, expectedColleagueID)
		},
	})
}

// Withdraw ends the caller's own pending request.
func (s *Service) Withdraw(ctx context.Context, userID, teamID, requestID uuid.UUID) (model.ShiftRequest, error) {
	return s.runTransition(ctx, userID, teamID, requestID, transition{
		status: model.ShiftRequestStatusWithdrawn,
		isAllowed: func(request shiftRequest, access team.Access) bool {
			return request.Requester.ID == access.MembershipID
		},
	})
}

// runTransition returns a request that has already taken the step unchanged, so a retry is safe.
func (s *Service) runTransition(ctx context.Context, userID, teamID, requestID uuid.UUID, step transition) (model.ShiftRequest, error) {
	return team.RunLocked(ctx, s.teams, userID, teamID, team.AnyMember, func(tx pgx.Tx, access team.Access) (model.ShiftRequest, error) {
		request, err := lockVisibleRequest(ctx, tx, access, requestID)
		switch {
		case err != nil:
			return model.ShiftRequest{}, err
		case !step.isAllowed(request, access):
			return model.ShiftRequest{}, apperror.New(model.ErrorCodeForbidden, "the caller cannot set shift request %s to %s", requestID, step.status)
		case isRepeat(request, access, step.status):
			return request.toModel(access.Now), nil
		case !request.canBecome(step.status):
			return model.ShiftRequest{}, newClosedError(request)
		}

		if step.apply != nil {
			if err := step.apply(ctx, tx, access, &request); err != nil {
				return model.ShiftRequest{}, err
			}
		}
		request.Status, request.UpdatedAt = step.status, access.Now.UTC()
		return storeAndNotify(ctx, tx, access, request, updateRequest)
	})
}

// lockVisibleRequest returns a request as it stands now. Offers are visible to the whole team, and swaps
// and claims only to their parties and the managers.
func lockVisibleRequest(ctx context.Context, tx pgx.Tx, access team.Access, requestID uuid.UUID) (shiftRequest, error) {
	request, err := lockRequest(ctx, tx, access.TeamID, requestID)
	if err != nil {
		return shiftRequest{}, err
	}
	if request.Kind != model.ShiftRequestKindOffer && !access.IsManager() && !request.isParty(access.MembershipID) {
		return shiftRequest{}, errRequestNotFound
	}
	return request.lapseIfStarted(access.Now), nil
}

func isOfferedToCaller(request shiftRequest, access team.Access) bool {
	return request.Kind == model.ShiftRequestKindOffer && request.Requester.ID != access.MembershipID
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
	if err := published.checkCanWork(*request, access.MembershipID); err != nil {
		return err
	}
	if err := checkCallerIsFree(ctx, tx, access, *request); err != nil {
		return err
	}
	return consumeRateLimit(ctx, tx, access)
}

// checkColleague rejects an action meant for an offer's former taker. A nil expectedID matches any colleague.
func checkColleague(request shiftRequest, expectedID *uuid.UUID) error {
	if expectedID == nil || request.isColleague(*expectedID) {
		return nil
	}
	return apperror.New(model.ErrorCodeShiftRequestClosed, "membership %s is not the colleague of shift request %s", expectedID, request.ID)
}

func newClosedError(request shiftRequest) error {
	return apperror.New(model.ErrorCodeShiftRequestClosed, "status %s of shift request %s does not allow this operation", request.Status, request.ID)
}
