package shiftrequest

import (
	"context"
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
	return team.RunLocked(ctx, s.teams, userID, teamID, team.AnyMember, func(tx pgx.Tx, access team.Access) (model.ShiftRequest, error) {
		request := buildRequest(access, creation)
		existing, err := lockRequest(ctx, tx, teamID, request.ID)
		if err == nil && existing.Requester.ID != access.MembershipID {
			return model.ShiftRequest{}, apperror.NewIDConflict(request.ID)
		}
		if !apperror.HasCode(err, model.ErrorCodeNotFound) {
			return existing.toModel(access.Now), err
		}

		if request.Kind == model.ShiftRequestKindSwap {
			request.SwapDate = creation.SwapDate
			if request.Colleague, err = getSwapColleague(ctx, tx, access, *creation.ColleagueID); err != nil {
				return model.ShiftRequest{}, err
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

func storeNewRequest(ctx context.Context, tx pgx.Tx, access team.Access, request shiftRequest) (model.ShiftRequest, error) {
	published, err := loadPublishedSchedule(ctx, tx, access.TeamID, request.Date)
	if err != nil {
		return model.ShiftRequest{}, err
	}
	if request, err = published.resolveShifts(request); err != nil {
		return model.ShiftRequest{}, err
	}
	if !access.Now.Before(request.StartsAt) {
		return model.ShiftRequest{}, apperror.New(model.ErrorCodeShiftUnavailable, "a shift of the request started at %s", request.StartsAt)
	}
	if err := published.checkCanWork(request, access.MembershipID); err != nil {
		return model.ShiftRequest{}, err
	}
	if err := checkCallerIsFree(ctx, tx, access, request); err != nil {
		return model.ShiftRequest{}, err
	}
	if err := consumeRateLimit(ctx, tx, access); err != nil {
		return model.ShiftRequest{}, err
	}
	request = request.withHolders(func(shift transfer) *model.SnapshotMember { return shift.owner })
	return storeAndNotify(ctx, tx, access, request, insertRequest)
}

// checkCallerIsFree rejects a request that the caller cannot agree to: one on a date of another pending
// request that they have agreed to, or one that gives them a shift during their leave. The other party's
// leave is not checked, because the error would reveal it.
func checkCallerIsFree(ctx context.Context, tx pgx.Tx, access team.Access, request shiftRequest) error {
	committedMembershipIDs, err := listCommittedMembers(ctx, tx, request, access.Now)
	if err != nil {
		return err
	}
	if slices.Contains(committedMembershipIDs, access.MembershipID) {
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
			return newCellError(model.ErrorCodeLeaveConflict, "has approved leave", request.getParty(access.MembershipID), change.Date)
		}
	}
	return nil
}
