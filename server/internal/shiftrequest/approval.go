package shiftrequest

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"evenrota/internal/apperror"
	"evenrota/internal/model"
	"evenrota/internal/roster"
	"evenrota/internal/team"
)

// Approve applies accepted requests of one roster to its working copy, and publishes their changes alone
// as one version. It skips a request that is already completed, so a retry publishes nothing.
func (s *Service) Approve(ctx context.Context, userID, teamID uuid.UUID, approvals []model.ShiftRequestApproval) ([]model.ShiftRequest, error) {
	return team.RunLocked(ctx, s.teams, userID, teamID, team.ManagersOnly, func(tx pgx.Tx, access team.Access) ([]model.ShiftRequest, error) {
		requests, err := lockApprovalRequests(ctx, tx, access, approvals)
		if err != nil {
			return nil, err
		}
		if err := s.publishRequests(ctx, tx, access, requests); err != nil {
			return nil, err
		}
		// ReconcileWithPublication has completed the stored requests.
		requests, err = lockApprovalRequests(ctx, tx, access, approvals)
		return toModels(requests, access.Now), err
	})
}

func lockApprovalRequests(ctx context.Context, tx pgx.Tx, access team.Access, approvals []model.ShiftRequestApproval) ([]shiftRequest, error) {
	requests := make([]shiftRequest, len(approvals))
	for index, approval := range approvals {
		request, err := lockVisibleRequest(ctx, tx, access, approval.ID)
		if err != nil {
			return nil, err
		}
		if err := checkColleague(request, approval.ExpectedColleagueID); err != nil {
			return nil, err
		}
		requests[index] = request
		if request.RosterID != requests[0].RosterID {
			return nil, apperror.NewInvalidField(fmt.Sprintf("approvals[%d].id", index), "within_roster", "")
		}
	}
	return requests, nil
}

func (s *Service) publishRequests(ctx context.Context, tx pgx.Tx, access team.Access, requests []shiftRequest) error {
	var changes []model.AssignmentChange
	for _, request := range requests {
		if request.Status == model.ShiftRequestStatusCompleted {
			continue
		}
		if request.Status != model.ShiftRequestStatusAccepted {
			return newClosedError(request)
		}
		if err := applyToWorkingCopy(ctx, tx, access, request); err != nil {
			return err
		}
		changes = append(changes, request.listChanges()...)
	}
	if len(changes) == 0 {
		return nil
	}
	return s.rosters.PublishChanges(ctx, tx, access, requests[0].RosterID, changes)
}

func applyToWorkingCopy(ctx context.Context, tx pgx.Tx, access team.Access, request shiftRequest) error {
	draft, err := loadDraftSchedule(ctx, tx, access, request.RosterID)
	if err != nil || draft.hasOutcome(request) {
		return err
	}
	if err := draft.checkShiftsRemain(request); err != nil {
		return err
	}
	_, err = roster.ApplyChanges(ctx, tx, access, request.RosterID, request.listChanges())
	return err
}
