package membership

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"evenrota/internal/apperror"
	"evenrota/internal/availability"
	"evenrota/internal/calendar"
	"evenrota/internal/civil"
	"evenrota/internal/model"
	"evenrota/internal/notification"
	"evenrota/internal/postgres"
	"evenrota/internal/roster"
	"evenrota/internal/shiftrequest"
	"evenrota/internal/team"
)

// Link gives the name-only membership the account, role and records of the joiner's membership, and
// deletes the latter. A repeat changes nothing.
func (s *Service) Link(ctx context.Context, userID, teamID, nameOnlyID, joinedID uuid.UUID) (model.Member, error) {
	return team.RunLocked(ctx, s.teams, userID, teamID, team.ManagersOnly, func(tx pgx.Tx, access team.Access) (model.Member, error) {
		nameOnlyMember, err := team.GetMember(ctx, tx, access, nameOnlyID)
		if err != nil {
			return model.Member{}, err
		}
		isRepeat, err := postgres.QueryValue[bool](ctx, tx,
			`SELECT EXISTS (SELECT FROM membership_links WHERE joined_membership_id = $1 AND membership_id = $2)`, joinedID, nameOnlyID)
		if err != nil || isRepeat {
			return nameOnlyMember, err
		}
		joiner, err := team.GetMember(ctx, tx, access, joinedID)
		if apperror.HasCode(err, model.ErrorCodeNotFound) {
			return model.Member{}, apperror.NewInvalidField("joinedMembershipId", "unknown_id", "")
		}
		if err != nil {
			return model.Member{}, err
		}
		if err := validateLink(nameOnlyMember, joiner); err != nil {
			return model.Member{}, err
		}
		linkedMember, err := linkAccount(ctx, tx, access, nameOnlyID, joiner)
		if err != nil {
			return model.Member{}, err
		}
		messages, err := roster.BuildLinkMessages(ctx, tx, access, linkedMember)
		if err != nil {
			return model.Member{}, err
		}
		return linkedMember, notification.Store(ctx, tx, access.Now, messages)
	})
}

func validateLink(nameOnlyMember, joiner model.Member) error {
	switch {
	case !nameOnlyMember.Active || nameOnlyMember.UserID != nil:
		return apperror.New(model.ErrorCodeInvalidLink, "membershipId %s is not an active member without an account", nameOnlyMember.ID)
	case !joiner.Active || joiner.UserID == nil || joiner.Linked:
		return apperror.New(model.ErrorCodeInvalidLink, "joinedMembershipId %s is not an active, unlinked member with an account", joiner.ID)
	default:
		return nil
	}
}

func linkAccount(ctx context.Context, tx pgx.Tx, access team.Access, nameOnlyID uuid.UUID, joiner model.Member) (model.Member, error) {
	if err := roster.CheckLinkCollisions(ctx, tx, access, nameOnlyID, joiner); err != nil {
		return model.Member{}, err
	}
	if err := roster.DeleteAcknowledgmentsOfUnseenShifts(ctx, tx, access, nameOnlyID, joiner.ID); err != nil {
		return model.Member{}, err
	}
	assignmentDates, err := roster.ListAssignedDates(ctx, tx, joiner.ID)
	if err != nil {
		return model.Member{}, fmt.Errorf("list assignments of membership %s: %w", joiner.ID, err)
	}
	recordIDs, err := availability.ListRecordIDs(ctx, tx, joiner.ID)
	if err != nil {
		return model.Member{}, fmt.Errorf("list availability and leave of membership %s: %w", joiner.ID, err)
	}
	if err := insertLink(ctx, tx, nameOnlyID, joiner.ID, assignmentDates, recordIDs); err != nil {
		return model.Member{}, fmt.Errorf("insert link to membership %s: %w", nameOnlyID, err)
	}

	move := roster.AccountMove{SourceID: joiner.ID, DestinationID: nameOnlyID, JoinedID: joiner.ID, AssignmentDates: assignmentDates}
	if err := moveRecords(ctx, tx, access, move, recordIDs, []uuid.UUID{}); err != nil {
		return model.Member{}, err
	}
	if err := mergeMemberships(ctx, tx, access, nameOnlyID, joiner); err != nil {
		return model.Member{}, err
	}
	return team.GetMember(ctx, tx, access, nameOnlyID)
}

// insertLink records what Unlink needs in order to separate the two members again.
func insertLink(ctx context.Context, tx pgx.Tx, nameOnlyID, joinedID uuid.UUID, assignmentDates []civil.Date, accountRecordIDs []uuid.UUID) error {
	nameOnlyRequestIDs, err := shiftrequest.ListRequestIDs(ctx, tx, nameOnlyID)
	if err != nil {
		return err
	}
	_, err = tx.Exec(ctx, `
		INSERT INTO membership_links (joined_membership_id, team_id, membership_id, user_id,
			joined_row, name_only_row, moved_assignment_dates, account_record_ids, name_only_request_ids,
			joined_skill_ids, name_only_skill_ids)
		SELECT joiner.id, joiner.team_id, name_only.id, joiner.user_id, to_jsonb(joiner), to_jsonb(name_only), $3, $4, $5,
			ARRAY(SELECT skill_id FROM member_skills WHERE membership_id = $2),
			ARRAY(SELECT skill_id FROM member_skills WHERE membership_id = $1)
		FROM memberships name_only, memberships joiner WHERE name_only.id = $1 AND joiner.id = $2`,
		nameOnlyID, joinedID, assignmentDates, accountRecordIDs, nameOnlyRequestIDs)
	return err
}

// mergeMemberships replaces the two memberships with the name-only one.
func mergeMemberships(ctx context.Context, tx pgx.Tx, access team.Access, nameOnlyID uuid.UUID, joiner model.Member) error {
	_, err := tx.Exec(ctx, `
		WITH joiner AS (DELETE FROM memberships WHERE id = $2 RETURNING *)
		UPDATE memberships m SET
			user_id = joiner.user_id,
			role = joiner.role,
			display_name = joiner.display_name,
			name_before_link = m.display_name,
			joined_on = LEAST(m.joined_on, joiner.joined_on)
		FROM joiner WHERE m.id = $1`, nameOnlyID, joiner.ID)
	if err != nil {
		return fmt.Errorf("merge memberships into %s: %w", nameOnlyID, err)
	}
	member, err := team.GetMember(ctx, tx, access, nameOnlyID)
	if err != nil {
		return err
	}
	return team.SaveMember(ctx, tx, access, mergeSettings(member, joiner))
}

// moveRecords moves what belongs to an account. recordIDs are its availability ranges and leave entries.
// excludedRequestIDs are the source's shift requests that an earlier account made.
func moveRecords(ctx context.Context, tx pgx.Tx, access team.Access, move roster.AccountMove, recordIDs, excludedRequestIDs []uuid.UUID) error {
	if err := roster.MoveRecords(ctx, tx, access, move); err != nil {
		return err
	}
	if err := availability.MoveRecords(ctx, tx, recordIDs, move.DestinationID); err != nil {
		return err
	}
	if err := shiftrequest.MoveRequests(ctx, tx, move.SourceID, move.DestinationID, excludedRequestIDs); err != nil {
		return err
	}
	if err := notification.MoveSubject(ctx, tx, move.SourceID, move.DestinationID); err != nil {
		return err
	}
	return calendar.MoveFeed(ctx, tx, move.SourceID, move.DestinationID)
}
