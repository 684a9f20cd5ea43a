package membership

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"evenrota/internal/apperror"
	"evenrota/internal/calendar"
	"evenrota/internal/model"
	"evenrota/internal/roster"
	"evenrota/internal/shiftrequest"
	"evenrota/internal/team"
)

// Remove ends a membership on a manager's request, or bars someone who left. It replaces the invite code,
// which the member could otherwise use with another account. A repeat changes nothing.
func (s *Service) Remove(ctx context.Context, userID, teamID, membershipID uuid.UUID) error {
	return team.ExecLocked(ctx, s.teams, userID, teamID, team.ManagersOnly, func(tx pgx.Tx, access team.Access) error {
		member, err := team.GetMember(ctx, tx, access, membershipID)
		if err != nil || member.Status == model.MemberStatusRemoved {
			return err
		}
		if _, err := endMembership(ctx, tx, access, membershipID, model.MemberStatusRemoved); err != nil {
			return err
		}
		if err := team.ReplaceInviteCode(ctx, tx, teamID); err != nil || !member.Active {
			return err
		}
		return notifyFormerMember(ctx, tx, access, member, buildRemovalMessage(access))
	})
}

// LeaveTeam ends the caller's own membership.
func (s *Service) LeaveTeam(ctx context.Context, userID, teamID uuid.UUID) error {
	return team.ExecLocked(ctx, s.teams, userID, teamID, team.AnyMember, func(tx pgx.Tx, access team.Access) error {
		return recordDeparture(ctx, tx, access, access.MembershipID, access.DisplayName)
	})
}

// DeleteMember erases a member who has no account and never had a published shift, with all their records.
func (s *Service) DeleteMember(ctx context.Context, userID, teamID, membershipID uuid.UUID) error {
	return team.ExecLocked(ctx, s.teams, userID, teamID, team.ManagersOnly, func(tx pgx.Tx, access team.Access) error {
		member, err := team.GetMember(ctx, tx, access, membershipID)
		if err != nil {
			return err
		}
		if !member.Deletable {
			return apperror.New(model.ErrorCodeMemberInUse, "membership %s has an account, a link or a published shift", membershipID)
		}
		if err := roster.DeleteMemberAssignments(ctx, tx, access, membershipID); err != nil {
			return err
		}
		_, err = tx.Exec(ctx, `DELETE FROM memberships WHERE id = $1`, membershipID)
		return err
	})
}

// recordDeparture gives a member the status left, and tells the managers if that clears any shift.
func recordDeparture(ctx context.Context, tx pgx.Tx, access team.Access, membershipID uuid.UUID, displayName string) error {
	shiftCount, err := endMembership(ctx, tx, access, membershipID, model.MemberStatusLeft)
	if err != nil || shiftCount == 0 {
		return err
	}
	return notifyManagers(ctx, tx, access, buildDepartureMessage(displayName, shiftCount))
}

// endMembership ends access, lapses the member's shift requests, and clears the assignments that have
// not started, whose number it returns.
func endMembership(ctx context.Context, tx pgx.Tx, access team.Access, membershipID uuid.UUID, status model.MemberStatus) (int, error) {
	_, err := tx.Exec(ctx, `
		UPDATE memberships SET status = $2, role = 'staff', works_shifts = true, row_hidden = false,
			left_on = CASE WHEN active THEN $3 ELSE left_on END
		WHERE id = $1`, membershipID, status, access.Today())
	if err != nil {
		return 0, fmt.Errorf("set status of membership %s to %s: %w", membershipID, status, err)
	}
	if err := team.CheckManagerRemains(ctx, tx, access); err != nil {
		return 0, err
	}
	if err := calendar.RevokeFeed(ctx, tx, membershipID); err != nil {
		return 0, err
	}
	if err := shiftrequest.LapseMemberRequests(ctx, tx, membershipID, access.Now); err != nil {
		return 0, err
	}
	return roster.ClearUnstartedAssignments(ctx, tx, access, membershipID)
}
