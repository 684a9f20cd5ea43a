package membership

import (
	"context"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"evenrota/internal/apperror"
	"evenrota/internal/civil"
	"evenrota/internal/model"
	"evenrota/internal/postgres"
	"evenrota/internal/roster"
	"evenrota/internal/shiftrequest"
	"evenrota/internal/team"
)

// linkRow is a row of the membership_links table.
type linkRow struct {
	JoinedMembershipID   uuid.UUID
	JoinedRow            json.RawMessage
	NameOnlyRow          json.RawMessage
	MovedAssignmentDates []civil.Date
	AccountRecordIDs     []uuid.UUID
	NameOnlyRequestIDs   []uuid.UUID
}

// Unlink reverses Link and returns the name-only member. The account gets its former membership back,
// with its work settings, the shifts published under its id, and the leave, availability and shift requests
// that it brought or entered itself. What managers entered while it was linked stays with the name-only member.
func (s *Service) Unlink(ctx context.Context, userID, teamID, membershipID uuid.UUID) (model.Member, error) {
	err := team.ExecLocked(ctx, s.teams, userID, teamID, team.ManagersOnly, func(tx pgx.Tx, access team.Access) error {
		return unlinkAccount(ctx, tx, access, membershipID)
	})
	if err != nil {
		return model.Member{}, err
	}
	return team.GetMember(ctx, s.pool, teamID, membershipID)
}

func unlinkAccount(ctx context.Context, tx pgx.Tx, access team.Access, membershipID uuid.UUID) error {
	member, err := team.GetMember(ctx, tx, access.TeamID, membershipID)
	if err != nil {
		return err
	}
	if !member.Active || !member.Linked {
		return apperror.New(model.ErrorCodeInvalidLink, "membershipId %s is not an active, linked member", membershipID)
	}
	// The account may have offered shifts that stay with the name-only member.
	if err := shiftrequest.LapseMemberRequests(ctx, tx, member.ID, access.Now); err != nil {
		return err
	}
	link, err := postgres.QueryOne[linkRow](ctx, tx, `
		DELETE FROM membership_links WHERE user_id = $1 AND team_id = $2
		RETURNING joined_membership_id, joined_row, name_only_row, moved_assignment_dates, account_record_ids, name_only_request_ids`,
		member.UserID, access.TeamID)
	if err != nil {
		return fmt.Errorf("delete link: %w", err)
	}
	if err := splitMembership(ctx, tx, member, link); err != nil {
		return err
	}
	move := roster.AccountMove{
		SourceID: member.ID, DestinationID: link.JoinedMembershipID, JoinedID: link.JoinedMembershipID,
		AssignmentDates: link.MovedAssignmentDates,
	}
	if err := moveRecords(ctx, tx, access, move, link.AccountRecordIDs, link.NameOnlyRequestIDs); err != nil {
		return err
	}
	return team.CheckMemberLimit(ctx, tx, access.TeamID)
}

// splitMembership reverses mergeMemberships. A work setting that a manager has changed since the link
// stays with the name-only member, and a pattern that has been deleted is not restored.
func splitMembership(ctx context.Context, tx pgx.Tx, member model.Member, link linkRow) error {
	_, err := tx.Exec(ctx, `
		UPDATE memberships m SET
			user_id = NULL,
			role = 'staff',
			display_name = m.name_before_link,
			name_before_link = NULL,
			contract = COALESCE(NULLIF(m.contract, joiner.contract), former.contract),
			weekly_hours_target = COALESCE(NULLIF(m.weekly_hours_target, joiner.weekly_hours_target), former.weekly_hours_target),
			fixed_days = COALESCE(NULLIF(m.fixed_days, joiner.fixed_days), former.fixed_days),
			pattern_id = CASE WHEN m.pattern_id = joiner.pattern_id THEN p.id ELSE m.pattern_id END,
			pattern_offset_days = CASE WHEN m.pattern_id = joiner.pattern_id THEN former.pattern_offset_days ELSE m.pattern_offset_days END,
			joined_on = former.joined_on
		FROM jsonb_populate_record(NULL::memberships, $2) joiner,
			jsonb_populate_record(NULL::memberships, $3) former LEFT JOIN patterns p ON p.id = former.pattern_id
		WHERE m.id = $1`, member.ID, link.JoinedRow, link.NameOnlyRow)
	if err != nil {
		return fmt.Errorf("detach account: %w", err)
	}
	_, err = tx.Exec(ctx, `
		INSERT INTO memberships (display_name, role, id, team_id, user_id, joined_on,
			contract, weekly_hours_target, fixed_days, pattern_id, pattern_offset_days, works_shifts)
		SELECT $1, $2, joiner.id, joiner.team_id, joiner.user_id, joiner.joined_on,
			joiner.contract, joiner.weekly_hours_target, joiner.fixed_days, p.id, joiner.pattern_offset_days,
			$2 = 'staff' OR joiner.works_shifts
		FROM jsonb_populate_record(NULL::memberships, $3) joiner LEFT JOIN patterns p ON p.id = joiner.pattern_id`,
		member.DisplayName, member.Role, link.JoinedRow)
	return postgres.MapConstraint(err, map[string]error{"memberships_pkey": apperror.NewIDConflict()})
}
