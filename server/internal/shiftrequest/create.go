package shiftrequest

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"evenrota/internal/apperror"
	"evenrota/internal/model"
	"evenrota/internal/postgres"
	"evenrota/internal/roster"
	"evenrota/internal/team"
)

// Create checks a request against the published version, never the draft, and stores it. A repeat with
// the same id returns the request as it now stands.
func (s *Service) Create(ctx context.Context, userID, teamID uuid.UUID, creation model.ShiftRequestCreation) (model.ShiftRequest, error) {
	return s.writeRequest(ctx, userID, teamID, team.AnyMember, func(tx pgx.Tx, access team.Access) (shiftRequest, error) {
		request := buildRequest(access, creation)
		existing, err := lockRequest(ctx, tx, teamID, request.ID)
		if err == nil && existing.Requester.ID != access.MembershipID {
			return shiftRequest{}, apperror.NewIDConflict()
		}
		if !apperror.HasCode(err, model.ErrorCodeNotFound) {
			return existing, err
		}

		if request.Kind == model.ShiftRequestKindSwap {
			request.SwapDate = creation.SwapDate
			if request.Colleague, err = getSwapColleague(ctx, tx, access, *creation.ColleagueID); err != nil {
				return shiftRequest{}, err
			}
		}
		return storeNewRequest(ctx, tx, access, request)
	})
}

func buildRequest(access team.Access, creation model.ShiftRequestCreation) shiftRequest {
	status := model.ShiftRequestStatusOpen
	if creation.Kind == model.ShiftRequestKindClaim {
		status = model.ShiftRequestStatusAccepted
	}
	return shiftRequest{ShiftRequest: model.ShiftRequest{
		ID:        model.GetOrDefault(creation.ID, uuid.New()),
		TeamID:    access.TeamID,
		Kind:      creation.Kind,
		Status:    status,
		Requester: model.SnapshotMember{ID: access.MembershipID, DisplayName: access.DisplayName},
		Date:      creation.Date,
		Shift:     model.ShiftSummary{ShiftTypeID: creation.ShiftTypeID},
		CreatedAt: access.Now.UTC(),
		UpdatedAt: access.Now.UTC(),
	}}
}

func getSwapColleague(ctx context.Context, tx pgx.Tx, access team.Access, membershipID uuid.UUID) (*model.SnapshotMember, error) {
	colleague := model.SnapshotMember{ID: membershipID}
	var hasAccount bool
	err := tx.QueryRow(ctx,
		`SELECT display_name, user_id IS NOT NULL FROM memberships WHERE team_id = $1 AND id = $2 AND id <> $3 AND active`,
		access.TeamID, membershipID, access.MembershipID).Scan(&colleague.DisplayName, &hasAccount)
	if err != nil {
		return nil, postgres.MapNoRows(err, apperror.NewInvalidField("colleagueId", "unknown_id", ""))
	}
	if !hasAccount {
		return nil, apperror.New(model.ErrorCodeAccountRequired, "membership %s has no account with which to accept", membershipID)
	}
	return &colleague, nil
}

func storeNewRequest(ctx context.Context, tx pgx.Tx, access team.Access, request shiftRequest) (shiftRequest, error) {
	published, err := loadPublishedSchedule(ctx, tx, access.TeamID, request.Date)
	if err != nil {
		return shiftRequest{}, err
	}
	if request, err = published.resolveShifts(request); err != nil {
		return shiftRequest{}, err
	}
	if !access.Now.Before(request.StartsAt) {
		return shiftRequest{}, apperror.New(model.ErrorCodeShiftUnavailable, "a shift of the request has started")
	}
	if err := checkCallerIsFree(ctx, tx, access, request); err != nil {
		return shiftRequest{}, err
	}
	if err := insertRequest(ctx, tx, request); err != nil {
		return shiftRequest{}, err
	}
	return request, storeActionMessages(ctx, tx, access, request)
}

// checkCallerIsFree refuses a request that the caller cannot agree to: one on a date of another pending
// request that they have agreed to, or one that gives them a shift during their leave. The other party's
// leave is not checked, because the refusal would reveal it.
func checkCallerIsFree(ctx context.Context, tx pgx.Tx, access team.Access, request shiftRequest) error {
	hasOverlap, err := postgres.QueryValue[bool](ctx, tx, `
		SELECT EXISTS (
			SELECT FROM shift_requests
			WHERE roster_id = $1 AND is_pending AND starts_at > $2
				AND (requester_id = $3 OR (colleague_id = $3 AND status <> 'open'))
				AND (date = ANY ($4) OR swap_date = ANY ($4)))`,
		request.RosterID, access.Now, access.MembershipID, request.listDates())
	if err != nil {
		return fmt.Errorf("look up overlapping shift requests: %w", err)
	}
	if hasOverlap {
		return apperror.New(model.ErrorCodeDuplicateShiftRequest, "the caller has a pending request on one of %v", request.listDates())
	}

	for _, change := range request.listChanges() {
		if change.MembershipID != access.MembershipID || change.ShiftTypeID == nil {
			continue
		}
		membershipIDsOnLeave, err := roster.ListMembersOnLeave(ctx, tx, access.TeamID, change.Date)
		if err != nil {
			return err
		}
		if slices.Contains(membershipIDsOnLeave, access.MembershipID) {
			return newCellError(model.ErrorCodeLeaveConflict, "has approved leave", request, change)
		}
	}
	return nil
}
