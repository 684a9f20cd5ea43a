package membership

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"evenrota/internal/model"
	"evenrota/internal/shiftrequest"
	"evenrota/internal/team"
)

// Update changes the fields that are present in update. A new skill can close a gap, whose claims then lapse.
func (s *Service) Update(ctx context.Context, userID, teamID, membershipID uuid.UUID, update model.MemberUpdate) (model.Member, error) {
	return team.RunLocked(ctx, s.teams, userID, teamID, team.ManagersOnly, func(tx pgx.Tx, access team.Access) (model.Member, error) {
		member, err := team.UpdateMember(ctx, tx, access, membershipID, update)
		if err != nil || update.SkillIDs == nil {
			return member, err
		}
		return member, shiftrequest.LapseUnneededClaims(ctx, tx, access)
	})
}
