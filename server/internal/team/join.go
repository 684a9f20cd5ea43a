package team

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"evenrota/internal/apperror"
	"evenrota/internal/civil"
	"evenrota/internal/model"
	"evenrota/internal/postgres"
)

const (
	failedJoinWindow = time.Hour
	// unnamedMemberName is shown until the user enters a name. Colleagues must not see the e-mail address instead.
	unnamedMemberName = "New member"
)

// JoinHook runs in the transaction of a join, under the team's lock, with the new member's access.
type JoinHook func(tx pgx.Tx, access Access) error

// Join makes the user a staff member of the team that has the invite code, and calls onJoin. For an
// active member it does neither.
func (s *Service) Join(ctx context.Context, userID uuid.UUID, typedCode string, onJoin JoinHook) (model.Team, error) {
	inviteCode := normalizeInviteCode(typedCode)
	queueID, err := postgres.QueryValue[uuid.UUID](ctx, s.pool,
		`SELECT COALESCE((SELECT id FROM teams WHERE invite_code = $1), $2)`, inviteCode, userID)
	if err != nil {
		return model.Team{}, fmt.Errorf("find team by invite code: %w", err)
	}
	// An unknown code leaves teamID nil without an error, so that the failed attempt is committed.
	var teamID *uuid.UUID
	_, err = s.transactions.Run(ctx, queueID, func(tx pgx.Tx) error {
		if err := LockUser(ctx, tx, userID); err != nil {
			return err
		}
		if err := s.checkFailedJoinLimit(ctx, tx, userID); err != nil {
			return err
		}
		team, err := postgres.QueryOne[model.Team](ctx, tx,
			`SELECT id, time_zone FROM teams WHERE invite_code = $1 FOR NO KEY UPDATE`, inviteCode)
		if errors.Is(err, pgx.ErrNoRows) {
			_, err = tx.Exec(ctx, `INSERT INTO failed_joins (user_id, attempted_at) VALUES ($1, $2)`, userID, s.clock.Now())
			return err
		}
		if err != nil {
			return fmt.Errorf("lock team by invite code: %w", err)
		}
		teamID = &team.ID
		return s.addMembership(ctx, tx, userID, team, onJoin)
	})
	if err != nil {
		return model.Team{}, err
	}
	if teamID == nil {
		return model.Team{}, apperror.New(model.ErrorCodeInvalidInviteCode, "no team has this invite code")
	}
	detail, err := s.Get(ctx, userID, *teamID)
	return detail.Team, err
}

// LockUser serializes changes to the set of a user's teams. Take it before any team's lock.
func LockUser(ctx context.Context, tx pgx.Tx, userID uuid.UUID) error {
	err := tx.QueryRow(ctx, `SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE`, userID).Scan()
	return postgres.MapNoRows(err, apperror.New(model.ErrorCodeUnauthenticated, "the account was deleted"))
}

func (s *Service) checkFailedJoinLimit(ctx context.Context, tx pgx.Tx, userID uuid.UUID) error {
	windowStart := s.clock.Now().Add(-failedJoinWindow)
	attemptTimes, err := postgres.QueryColumn[time.Time](ctx, tx,
		`SELECT attempted_at FROM failed_joins WHERE user_id = $1 AND attempted_at > $2 ORDER BY attempted_at`,
		userID, windowStart)
	if err != nil {
		return fmt.Errorf("list failed joins of user %s: %w", userID, err)
	}
	if len(attemptTimes) >= s.failedJoinsPerHour {
		return apperror.NewRateLimited(attemptTimes[0].Sub(windowStart))
	}
	return nil
}

func (s *Service) addMembership(ctx context.Context, tx pgx.Tx, userID uuid.UUID, team model.Team, onJoin JoinHook) error {
	member, err := postgres.QueryOne[model.Member](ctx, tx,
		`SELECT status, end_date FROM memberships WHERE user_id = $1 AND team_id = $2`, userID, team.ID)
	if err != nil && !errors.Is(err, pgx.ErrNoRows) {
		return fmt.Errorf("read membership status of user %s: %w", userID, err)
	}
	if member.Status == model.MemberStatusActive {
		return nil
	}
	now, err := s.getLocalTime(team.TimeZone)
	if err != nil {
		return err
	}
	if member.Status == model.MemberStatusRemoved || HasEmploymentEnded(member, civil.DateOf(now)) {
		return apperror.New(model.ErrorCodeRemovedFromTeam, "a member with status removed or a past endDate cannot rejoin by invite code")
	}
	if err := s.activateMembership(ctx, tx, userID, team.ID, team.TimeZone, model.RoleStaff); err != nil {
		return err
	}
	access, err := s.readAccess(ctx, tx, userID, team.ID, AnyMember)
	if err != nil {
		return err
	}
	return onJoin(tx, access)
}

// activateMembership creates the user's membership, or reactivates the one that they left.
func (s *Service) activateMembership(ctx context.Context, tx pgx.Tx, userID, teamID uuid.UUID, timeZone string, role model.Role) error {
	now, err := s.getLocalTime(timeZone)
	if err != nil {
		return err
	}
	_, err = tx.Exec(ctx, `
		INSERT INTO memberships (user_id, team_id, role, works_shifts, joined_on, display_name)
		SELECT id, $2, $3, $3 = 'staff', $4, COALESCE(NULLIF(display_name, ''), $5) FROM users WHERE id = $1
		ON CONFLICT (user_id, team_id) DO UPDATE SET status = 'active', left_on = NULL, role = excluded.role`,
		userID, teamID, role, civil.DateOf(now), unnamedMemberName)
	if err != nil {
		return fmt.Errorf("activate membership of user %s: %w", userID, err)
	}
	if err := CheckTeamLimit(ctx, tx, userID); err != nil {
		return err
	}
	return CheckMemberLimit(ctx, tx, teamID)
}
