package membership

import (
	"context"
	"errors"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"evenrota/internal/civil"
	"evenrota/internal/model"
	"evenrota/internal/postgres"
	"evenrota/internal/roster"
	"evenrota/internal/team"
)

// EndExpired gives the status left to each member whose end date has passed and whose last published
// shift is over. A team's only manager stays until it has another.
func (s *Service) EndExpired(ctx context.Context) error {
	// No time zone is more than a day ahead of UTC.
	teamIDs, err := postgres.QueryColumn[uuid.UUID](ctx, s.pool,
		`SELECT DISTINCT team_id FROM memberships WHERE active AND end_date <= $1`, civil.DateOf(s.clock.Now().UTC()))
	if err != nil {
		return fmt.Errorf("list teams with members at their end date: %w", err)
	}
	for _, teamID := range teamIDs {
		err = errors.Join(err, s.teams.ExecLockedWithoutCaller(ctx, teamID, func(tx pgx.Tx, access team.Access) error {
			return endExpiredMemberships(ctx, tx, access)
		}))
	}
	return err
}

func endExpiredMemberships(ctx context.Context, tx pgx.Tx, access team.Access) error {
	members, err := team.ListMembers(ctx, tx, access)
	if err != nil {
		return err
	}
	for index, member := range members {
		isOtherManager := func(other model.Member) bool {
			return other.Active && other.Role == model.RoleManager && other.ID != member.ID
		}
		if !member.Active || !team.HasEmploymentEnded(member, access.Today()) || !slices.ContainsFunc(members, isOtherManager) {
			continue
		}
		hasShift, err := hasUnfinishedPublishedShift(ctx, tx, access, member.ID)
		if err != nil {
			return err
		}
		if hasShift {
			continue
		}
		members[index].Active = false
		if err := endExpiredMembership(ctx, tx, access, member); err != nil {
			return err
		}
	}
	return nil
}

// endExpiredMembership replaces the invite code if the member has joined with it, as a removal does.
func endExpiredMembership(ctx context.Context, tx pgx.Tx, access team.Access, member model.Member) error {
	if err := recordDeparture(ctx, tx, access, member.ID, member.DisplayName); err != nil || member.UserID == nil {
		return err
	}
	if err := team.ReplaceInviteCode(ctx, tx, access.TeamID); err != nil {
		return err
	}
	if err := notifyManagers(ctx, tx, access, buildInviteCodeMessage(member.DisplayName)); err != nil {
		return err
	}
	return notifyFormerMember(ctx, tx, access, member, buildEndDateMessage(access))
}

func hasUnfinishedPublishedShift(ctx context.Context, tx pgx.Tx, access team.Access, membershipID uuid.UUID) (bool, error) {
	versions, err := roster.ListPublishedVersions(ctx, tx, access.TeamID, access.Today().AddDays(-1))
	if err != nil {
		return false, err
	}
	for _, version := range versions {
		resolver := roster.NewShiftResolver(version.Snapshot)
		for _, assignment := range version.Snapshot.Assignments {
			if assignment.MembershipID != membershipID {
				continue
			}
			intervals, err := resolver.Resolve(assignment).ListIntervals()
			if err != nil {
				return false, err
			}
			if intervals[len(intervals)-1].EndsAt.After(access.Now) {
				return true, nil
			}
		}
	}
	return false, nil
}
