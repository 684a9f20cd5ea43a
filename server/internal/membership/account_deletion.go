package membership

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"evenrota/internal/apperror"
	"evenrota/internal/availability"
	"evenrota/internal/model"
	"evenrota/internal/postgres"
	"evenrota/internal/team"
)

// DeleteAccount leaves every team and erases the user with their sessions, phone numbers, availability and
// untaken leave. The memberships stay without an account, so rosters and timesheets keep the name.
func (s *Service) DeleteAccount(ctx context.Context, userID uuid.UUID) error {
	_, err := s.transactions.Run(ctx, userID, func(tx pgx.Tx) error {
		if err := team.LockUser(ctx, tx, userID); err != nil {
			return err
		}
		if err := s.leaveAllTeams(ctx, tx, userID); err != nil {
			return err
		}
		if err := availability.DeleteRecords(ctx, tx, userID, s.clock.Now()); err != nil {
			return err
		}
		if _, err := tx.Exec(ctx, `
			WITH links AS (UPDATE membership_links SET joined_row = joined_row - 'phone', name_only_row = name_only_row - 'phone' WHERE user_id = $1)
			UPDATE memberships SET phone = NULL WHERE user_id = $1`, userID); err != nil {
			return fmt.Errorf("erase phone numbers of user %s: %w", userID, err)
		}
		if _, err := tx.Exec(ctx, `DELETE FROM users WHERE id = $1`, userID); err != nil {
			return fmt.Errorf("delete user %s: %w", userID, err)
		}
		return nil
	})
	return err
}

// leaveAllTeams locks teams in id order, so that two deletions cannot deadlock. It also locks the teams
// in which the user is inactive, where a manager could otherwise restore them meanwhile.
func (s *Service) leaveAllTeams(ctx context.Context, tx pgx.Tx, userID uuid.UUID) error {
	teamIDs, err := postgres.QueryColumn[uuid.UUID](ctx, tx, `SELECT team_id FROM memberships WHERE user_id = $1 ORDER BY team_id`, userID)
	if err != nil {
		return fmt.Errorf("list teams of user %s: %w", userID, err)
	}
	for _, teamID := range teamIDs {
		access, err := s.teams.LockAndAuthorize(ctx, tx, userID, teamID, team.AnyMember)
		if apperror.HasCode(err, model.ErrorCodeNotFound) {
			continue
		}
		if err != nil {
			return err
		}
		if err := recordDeparture(ctx, tx, access, access.MembershipID, access.DisplayName); err != nil {
			return err
		}
	}
	return nil
}
