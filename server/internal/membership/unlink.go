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
	JoinedSkillIDs       []uuid.UUID
	NameOnlySkillIDs     []uuid.UUID
}

// Unlink reverses Link and returns the name-only member. The account gets its former membership back,
// with its work settings, the shifts published under its id, and the leave, availability and shift requests
// that it brought or entered itself. What managers entered while it was linked stays with the name-only member.
func (s *Service) Unlink(ctx context.Context, userID, teamID, membershipID uuid.UUID) (model.Member, error) {
	return team.RunLocked(ctx, s.teams, userID, teamID, team.ManagersOnly, func(tx pgx.Tx, access team.Access) (model.Member, error) {
		if err := unlinkAccount(ctx, tx, access, membershipID); err != nil {
			return model.Member{}, err
		}
		return team.GetMember(ctx, tx, access, membershipID)
	})
}

func unlinkAccount(ctx context.Context, tx pgx.Tx, access team.Access, membershipID uuid.UUID) error {
	member, err := team.GetMember(ctx, tx, access, membershipID)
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
		RETURNING joined_membership_id, joined_row, name_only_row, moved_assignment_dates, account_record_ids, name_only_request_ids,
			joined_skill_ids, name_only_skill_ids`,
		member.UserID, access.TeamID)
	if err != nil {
		return fmt.Errorf("delete link of membership %s: %w", member.ID, err)
	}
	if err := splitMembership(ctx, tx, access, member, link); err != nil {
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

// splitMembership reverses mergeMemberships.
func splitMembership(ctx context.Context, tx pgx.Tx, access team.Access, member model.Member, link linkRow) error {
	joiner, err := decodeMemberBeforeLink(ctx, tx, link.JoinedRow, link.JoinedSkillIDs)
	if err != nil {
		return fmt.Errorf("decode joined_row of membership %s: %w", member.ID, err)
	}
	nameOnlyMember, err := decodeMemberBeforeLink(ctx, tx, link.NameOnlyRow, link.NameOnlySkillIDs)
	if err != nil {
		return fmt.Errorf("decode name_only_row of membership %s: %w", member.ID, err)
	}
	joiner.DisplayName, joiner.Role = member.DisplayName, member.Role
	member.DisplayName, member.Role = nameOnlyMember.DisplayName, model.RoleStaff

	if err := team.SaveMember(ctx, tx, access, splitSettings(member, nameOnlyMember, joiner)); err != nil {
		return err
	}
	_, err = tx.Exec(ctx, `UPDATE memberships SET user_id = NULL, name_before_link = NULL, joined_on = $2 WHERE id = $1`,
		member.ID, nameOnlyMember.JoinedOn)
	if err != nil {
		return fmt.Errorf("detach account from membership %s: %w", member.ID, err)
	}
	_, err = tx.Exec(ctx, `INSERT INTO memberships (id, team_id, user_id, display_name, joined_on) VALUES ($1, $2, $3, $4, $5)`,
		joiner.ID, access.TeamID, member.UserID, joiner.DisplayName, joiner.JoinedOn)
	if err != nil {
		return postgres.MapConstraint(err, map[string]error{"memberships_pkey": apperror.NewIDConflict(joiner.ID)})
	}
	return team.SaveMember(ctx, tx, access, joiner)
}

// decodeMemberBeforeLink reads a row that insertLink stored. It omits the pattern, skills and shift types
// that have been deleted since.
func decodeMemberBeforeLink(ctx context.Context, tx pgx.Tx, row json.RawMessage, skillIDs []uuid.UUID) (model.Member, error) {
	return postgres.QueryOne[model.Member](ctx, tx, `
		SELECT m.id, m.display_name, m.joined_on, m.contract, m.terms, m.rules, m.start_date, m.end_date, m.phone,
			p.id AS pattern_id, m.pattern_offset_days, m.works_shifts IS NOT FALSE AS works_shifts,
			ARRAY(SELECT id FROM skills WHERE team_id = m.team_id AND id = ANY ($2)) AS skill_ids,
			to_jsonb(ARRAY(
				SELECT shift_limit FROM jsonb_array_elements(m.shift_limits) shift_limit
				JOIN shift_types s ON s.id = (shift_limit ->> 'shiftTypeId')::uuid AND NOT s.archived
			)) AS shift_limits
		FROM jsonb_populate_record(NULL::memberships, $1) m LEFT JOIN patterns p ON p.id = m.pattern_id`, row, skillIDs)
}
