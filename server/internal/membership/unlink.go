package membership

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"evenrota/internal/apperror"
	"evenrota/internal/civil"
	"evenrota/internal/model"
	"evenrota/internal/notification"
	"evenrota/internal/postgres"
	"evenrota/internal/roster"
	"evenrota/internal/shiftrequest"
	"evenrota/internal/team"
)

// linkRow is a row of the membership_links table.
type linkRow struct {
	JoinedMembershipID   uuid.UUID
	JoinedOn             civil.Date
	MovedAssignmentDates []civil.Date
	MovedRecordIDs       []uuid.UUID
}

// Unlink reverses Link and returns the name-only member. The account gets its former membership id
// back, and with it the shifts published under that id and the records that Link moved.
func (s *Service) Unlink(ctx context.Context, userID, teamID, membershipID uuid.UUID) (model.Member, error) {
	err := s.commitAndNotify(ctx, func(tx pgx.Tx) ([]notification.Message, error) {
		access, err := s.teams.LockAndAuthorize(ctx, tx, userID, teamID, team.ManagersOnly)
		if err != nil {
			return nil, err
		}
		return unlinkAccount(ctx, tx, access, membershipID)
	})
	if err != nil {
		return model.Member{}, err
	}
	return team.GetMember(ctx, s.pool, teamID, membershipID)
}

func unlinkAccount(ctx context.Context, tx pgx.Tx, access team.Access, membershipID uuid.UUID) ([]notification.Message, error) {
	member, err := team.GetMember(ctx, tx, access.TeamID, membershipID)
	if err != nil {
		return nil, err
	}
	if !member.Active || !member.Linked {
		return nil, apperror.New(model.ErrorCodeInvalidLink, "membershipId must be an active, linked member")
	}
	// The account may have offered shifts that stay with the name-only member.
	messages, err := shiftrequest.LapseMemberRequests(ctx, tx, member.ID, access.Now)
	if err != nil {
		return nil, err
	}
	link, err := postgres.QueryOne[linkRow](ctx, tx, `
		DELETE FROM membership_links WHERE user_id = $1 AND team_id = $2
		RETURNING joined_membership_id, joined_on, moved_assignment_dates, moved_record_ids`, member.UserID, access.TeamID)
	if err != nil {
		return nil, fmt.Errorf("delete link: %w", err)
	}
	if err := splitMembership(ctx, tx, member, link); err != nil {
		return nil, err
	}
	move := roster.AccountMove{
		SourceID: member.ID, DestinationID: link.JoinedMembershipID, JoinedID: link.JoinedMembershipID,
		AssignmentDates: link.MovedAssignmentDates,
	}
	if err := moveRecords(ctx, tx, access, move, link.MovedRecordIDs); err != nil {
		return nil, err
	}
	return messages, team.CheckMemberLimit(ctx, tx, access.TeamID)
}

func splitMembership(ctx context.Context, tx pgx.Tx, member model.Member, link linkRow) error {
	_, err := tx.Exec(ctx, `
		UPDATE memberships SET user_id = NULL, role = 'staff', display_name = name_before_link, name_before_link = NULL
		WHERE id = $1`, member.ID)
	if err != nil {
		return fmt.Errorf("detach account: %w", err)
	}
	_, err = tx.Exec(ctx, `
		INSERT INTO memberships (id, team_id, user_id, display_name, role, joined_on) VALUES ($1, $2, $3, $4, $5, $6)`,
		link.JoinedMembershipID, member.TeamID, member.UserID, member.DisplayName, member.Role, link.JoinedOn)
	return postgres.MapConstraint(err, map[string]error{"memberships_pkey": apperror.NewIDConflict()})
}
