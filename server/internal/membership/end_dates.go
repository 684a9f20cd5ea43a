package membership

import (
	"context"
	"errors"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"evenrota/internal/model"
	"evenrota/internal/roster"
	"evenrota/internal/team"
)

// EndExpired gives the status left to each member whose end date has passed and whose last published
// shift is over. A team's only manager stays until it has another.
func (s *Service) EndExpired(ctx context.Context) error {
	teamIDs, err := s.teams.ListIDsWithEndingMembers(ctx)
	if err != nil {
		return fmt.Errorf("list teams with members at their end date: %w", err)
	}
	for _, teamID := range teamIDs {
		err = errors.Join(err, s.teams.ExecLockedAsTeam(ctx, teamID, func(tx pgx.Tx, access team.Access) error {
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
	hasUnfinishedShift, err := findMembersWithUnfinishedShifts(ctx, tx, access)
	if err != nil {
		return err
	}
	for index, member := range members {
		hasOtherManager := slices.ContainsFunc(members, func(other model.Member) bool {
			return other.Active && other.Role == model.RoleManager && other.ID != member.ID
		})
		if !member.Active || !team.HasEmploymentEnded(member, access.Today()) || hasUnfinishedShift[member.ID] || !hasOtherManager {
			continue
		}
		members[index].Active = false
		if err := recordDeparture(ctx, tx, access, member.ID, member.DisplayName); err != nil {
			return err
		}
		if err := notifyMember(ctx, tx, access, member, buildEndDateMessage(access)); err != nil {
			return err
		}
	}
	return nil
}

// findMembersWithUnfinishedShifts returns the set of memberships with a published shift that ends after access.Now.
func findMembersWithUnfinishedShifts(ctx context.Context, tx pgx.Tx, access team.Access) (map[uuid.UUID]bool, error) {
	versions, err := roster.ListPublishedVersions(ctx, tx, access.TeamID, access.Today().AddDays(-1))
	if err != nil {
		return nil, err
	}
	membershipIDs := map[uuid.UUID]bool{}
	for _, version := range versions {
		resolver := roster.NewShiftResolver(version.Snapshot)
		for _, assignment := range version.Snapshot.Assignments {
			intervals, err := resolver.Resolve(assignment).ListIntervals()
			if err != nil {
				return nil, err
			}
			if intervals[len(intervals)-1].EndsAt.After(access.Now) {
				membershipIDs[assignment.MembershipID] = true
			}
		}
	}
	return membershipIDs, nil
}
