package membership

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"evenrota/internal/model"
	"evenrota/internal/notification"
	"evenrota/internal/roster"
	"evenrota/internal/team"
)

// Join makes the user a staff member of the team that has the invite code, and tells its managers.
// Someone who had left gets their cleared assignments back. For an active member it changes nothing.
func (s *Service) Join(ctx context.Context, userID uuid.UUID, typedCode string) (model.Team, error) {
	return s.teams.Join(ctx, userID, typedCode, func(tx pgx.Tx, access team.Access) error {
		shiftCount, err := roster.RestoreClearedAssignments(ctx, tx, access, access.MembershipID)
		if err != nil {
			return err
		}
		return notifyManagers(ctx, tx, access, buildJoinMessage(access, shiftCount))
	})
}

// Restore makes an inactive member active again, as staff and with their cleared assignments. It removes
// an end date that has passed. For an active member it changes nothing.
func (s *Service) Restore(ctx context.Context, userID, teamID, membershipID uuid.UUID) (model.Member, error) {
	return team.RunLocked(ctx, s.teams, userID, teamID, team.ManagersOnly, func(tx pgx.Tx, access team.Access) (model.Member, error) {
		member, err := team.GetMember(ctx, tx, access, membershipID)
		if err != nil || member.Active {
			return member, err
		}
		if err := restoreMember(ctx, tx, access, member); err != nil {
			return model.Member{}, err
		}
		return team.GetMember(ctx, tx, access, membershipID)
	})
}

func restoreMember(ctx context.Context, tx pgx.Tx, access team.Access, member model.Member) error {
	_, err := tx.Exec(ctx, `
		UPDATE memberships SET status = 'active', left_on = NULL, end_date = CASE WHEN end_date >= $2 THEN end_date END
		WHERE id = $1`, member.ID, access.Today())
	if err != nil {
		return fmt.Errorf("activate membership %s: %w", member.ID, err)
	}
	if member.UserID != nil {
		if err := team.CheckTeamLimit(ctx, tx, *member.UserID); err != nil {
			return err
		}
	}
	if err := team.CheckMemberLimit(ctx, tx, access.TeamID); err != nil {
		return err
	}
	if _, err := roster.RestoreClearedAssignments(ctx, tx, access, member.ID); err != nil {
		return err
	}
	if err := notification.Retract(ctx, tx, member.ID); err != nil {
		return err
	}
	return notifyMember(ctx, tx, access, member, buildRestorationMessage(access))
}
