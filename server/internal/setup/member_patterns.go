package setup

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"evenrota/internal/apperror"
	"evenrota/internal/model"
	"evenrota/internal/patch"
	"evenrota/internal/postgres"
	"evenrota/internal/team"
)

// UpdateMemberPatterns sets the duty patterns of several members, all or none. A member whose pattern
// changes gets the offset 0, unless the change has one.
func (s *Service) UpdateMemberPatterns(ctx context.Context, userID, teamID uuid.UUID, update model.MemberPatternsUpdate) error {
	return team.ExecLocked(ctx, s.teams, userID, teamID, team.ManagersOnly, func(tx pgx.Tx, _ team.Access) error {
		storedPatternIDs, err := postgres.QueryValue[map[uuid.UUID]*uuid.UUID](ctx, tx,
			`SELECT jsonb_object_agg(id, pattern_id) FROM memberships WHERE team_id = $1`, teamID)
		if err != nil {
			return fmt.Errorf("read member patterns of team %s: %w", teamID, err)
		}
		changedPatternIDs := map[uuid.UUID]*uuid.UUID{}
		for _, change := range update.Changes {
			changedPatternIDs[change.MembershipID] = change.PatternID
		}
		if err := patch.CheckExpected(storedPatternIDs, changedPatternIDs, update.Expected); err != nil {
			return err
		}

		for index, change := range update.Changes {
			if _, isMember := storedPatternIDs[change.MembershipID]; !isMember {
				return apperror.NewInvalidField(fmt.Sprintf("changes[%d].membershipId", index), "unknown_id", "")
			}
			_, err := tx.Exec(ctx, `
				UPDATE memberships
				SET pattern_id = $2, pattern_offset_days = COALESCE($3, CASE WHEN pattern_id = $2 THEN pattern_offset_days ELSE 0 END)
				WHERE id = $1`, change.MembershipID, change.PatternID, change.OffsetDays)
			if err != nil {
				return postgres.MapConstraint(err, map[string]error{
					"memberships_pattern_fkey": apperror.New(model.ErrorCodeNotFound, "pattern %s not found", change.PatternID),
				})
			}
		}
		return nil
	})
}
