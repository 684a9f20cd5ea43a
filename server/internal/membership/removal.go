package membership

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"evenrota/internal/apperror"
	"evenrota/internal/availability"
	"evenrota/internal/calendar"
	"evenrota/internal/model"
	"evenrota/internal/postgres"
	"evenrota/internal/roster"
	"evenrota/internal/shiftrequest"
	"evenrota/internal/team"
)

// Values of memberships.status. Only someone who left can rejoin by invite code.
const (
	statusLeft    = "left"
	statusRemoved = "removed"
)

// Remove ends a membership on a manager's request. A repeat changes nothing.
func (s *Service) Remove(ctx context.Context, userID, teamID, membershipID uuid.UUID) error {
	return team.ExecLocked(ctx, s.teams, userID, teamID, team.ManagersOnly, func(tx pgx.Tx, access team.Access) error {
		return endMembership(ctx, tx, access, membershipID, statusRemoved)
	})
}

// LeaveTeam ends the caller's own membership.
func (s *Service) LeaveTeam(ctx context.Context, userID, teamID uuid.UUID) error {
	return team.ExecLocked(ctx, s.teams, userID, teamID, team.AnyMember, func(tx pgx.Tx, access team.Access) error {
		return endMembership(ctx, tx, access, access.MembershipID, statusLeft)
	})
}

// DeleteAccount leaves every team and erases the user with their sessions, leave and availability.
// The memberships stay without an account, so rosters keep the name.
func (s *Service) DeleteAccount(ctx context.Context, userID uuid.UUID) error {
	_, err := s.transactions.Run(ctx, userID, func(tx pgx.Tx) error {
		if err := team.LockUser(ctx, tx, userID); err != nil {
			return err
		}
		if err := s.leaveAllTeams(ctx, tx, userID); err != nil {
			return err
		}
		if err := availability.DeleteRecords(ctx, tx, userID); err != nil {
			return err
		}
		if _, err := tx.Exec(ctx, `DELETE FROM users WHERE id = $1`, userID); err != nil {
			return fmt.Errorf("delete user: %w", err)
		}
		return nil
	})
	return err
}

// Restore makes an inactive member active again, as staff. For an active member it changes nothing.
func (s *Service) Restore(ctx context.Context, userID, teamID, membershipID uuid.UUID) (model.Member, error) {
	return team.RunLocked(ctx, s.teams, userID, teamID, team.ManagersOnly, func(tx pgx.Tx, _ team.Access) (model.Member, error) {
		_, err := tx.Exec(ctx, `UPDATE memberships SET status = 'active' WHERE team_id = $1 AND id = $2`, teamID, membershipID)
		if err != nil {
			return model.Member{}, fmt.Errorf("activate membership: %w", err)
		}
		member, err := team.GetMember(ctx, tx, teamID, membershipID)
		if err != nil {
			return model.Member{}, err
		}
		if member.UserID != nil {
			if err := team.CheckTeamLimit(ctx, tx, *member.UserID); err != nil {
				return model.Member{}, err
			}
		}
		return member, team.CheckMemberLimit(ctx, tx, teamID)
	})
}

// leaveAllTeams locks teams in id order, so that two deletions cannot deadlock. It also locks the teams
// in which the user is inactive, where a manager could otherwise restore them meanwhile.
func (s *Service) leaveAllTeams(ctx context.Context, tx pgx.Tx, userID uuid.UUID) error {
	teamIDs, err := postgres.QueryColumn[uuid.UUID](ctx, tx, `SELECT team_id FROM memberships WHERE user_id = $1 ORDER BY team_id`, userID)
	if err != nil {
		return fmt.Errorf("list the user's teams: %w", err)
	}
	for _, teamID := range teamIDs {
		err := s.endOwnMembership(ctx, tx, userID, teamID)
		if err != nil && !apperror.HasCode(err, model.ErrorCodeNotFound) {
			return err
		}
	}
	return nil
}

func (s *Service) endOwnMembership(ctx context.Context, tx pgx.Tx, userID, teamID uuid.UUID) error {
	access, err := s.teams.LockAndAuthorize(ctx, tx, userID, teamID, team.AnyMember)
	if err != nil {
		return err
	}
	return endMembership(ctx, tx, access, access.MembershipID, statusLeft)
}

// endMembership ends access, deletes the assignments that have not started, and lapses the member's
// shift requests.
func endMembership(ctx context.Context, tx pgx.Tx, access team.Access, membershipID uuid.UUID, status string) error {
	result, err := tx.Exec(ctx, `
		UPDATE memberships SET status = $3, role = 'staff', works_shifts = true, row_hidden = false WHERE team_id = $1 AND id = $2`,
		access.TeamID, membershipID, status)
	if err != nil {
		return fmt.Errorf("deactivate membership: %w", err)
	}
	if result.RowsAffected() == 0 {
		return apperror.NewNotFound("member")
	}
	if err := team.CheckManagerRemains(ctx, tx, access.TeamID); err != nil {
		return err
	}
	shiftCount, err := roster.DeleteUnstartedAssignments(ctx, tx, access, membershipID)
	if err != nil {
		return err
	}
	if err := calendar.RevokeFeed(ctx, tx, membershipID); err != nil {
		return err
	}
	err = shiftrequest.LapseMemberRequests(ctx, tx, membershipID, access.Now)
	if err != nil || status != statusLeft || shiftCount == 0 {
		return err
	}
	return storeDepartureMessages(ctx, tx, access, shiftCount)
}
