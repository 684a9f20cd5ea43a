package team

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"evenrota/internal/apperror"
	"evenrota/internal/civil"
	"evenrota/internal/model"
	"evenrota/internal/postgres"
	"evenrota/internal/transaction"
)

// Permission says which active members may perform an operation.
type Permission int

// The zero value is the stricter permission.
const (
	ManagersOnly Permission = iota
	AnyMember
)

var errTeamNotFound = apperror.NewNotFound("team")

// Access is the caller's active membership with its team, as read for the current request.
type Access struct {
	TeamID       uuid.UUID
	TeamName     string
	TimeZone     string
	ProUntil     *civil.Date
	UserID       uuid.UUID
	MembershipID uuid.UUID
	DisplayName  string
	Role         model.Role
	// Now is the time of the request. Its location is the team's time zone.
	Now time.Time
}

// Today returns the current date in the team's time zone.
func (a Access) Today() civil.Date { return civil.DateOf(a.Now) }

// IsPro reports whether the team's Pro plan includes today.
func (a Access) IsPro() bool { return getPlan(a.ProUntil, a.Today()) == model.PlanPro }

// IsManager reports whether the caller manages the team.
func (a Access) IsManager() bool { return a.Role == model.RoleManager }

// Authorize starts a read. It returns not_found unless the user is an active member of the team,
// and forbidden if their role lacks the permission.
func (s *Service) Authorize(ctx context.Context, userID, teamID uuid.UUID, permission Permission) (Access, error) {
	return s.readAccess(ctx, s.pool, userID, teamID, permission)
}

// LockAndAuthorize locks the team's row until tx ends, then authorizes as Authorize does. Every write
// to a team takes this lock first, so the writes of one team are serialized.
func (s *Service) LockAndAuthorize(ctx context.Context, tx pgx.Tx, userID, teamID uuid.UUID, permission Permission) (Access, error) {
	if _, err := tx.Exec(ctx, `SELECT FROM teams WHERE id = $1 FOR NO KEY UPDATE`, teamID); err != nil {
		return Access{}, fmt.Errorf("lock team %s: %w", teamID, err)
	}
	// A second statement gets a new snapshot, which includes a role change by the lock's previous holder.
	return s.readAccess(ctx, tx, userID, teamID, permission)
}

// CommitLocked runs operation through transaction.Runner, in a transaction that starts with LockAndAuthorize.
func CommitLocked(
	ctx context.Context, teams *Service, userID, teamID uuid.UUID, permission Permission,
	operation func(tx pgx.Tx, access Access) error,
) (transaction.Outcome, error) {
	return teams.transactions.Run(ctx, teamID, func(tx pgx.Tx) error {
		access, err := teams.LockAndAuthorize(ctx, tx, userID, teamID, permission)
		if err != nil {
			return err
		}
		return operation(tx, access)
	})
}

// RunLocked is CommitLocked for a caller that needs the result of operation.
func RunLocked[Result any](
	ctx context.Context, teams *Service, userID, teamID uuid.UUID, permission Permission,
	operation func(tx pgx.Tx, access Access) (Result, error),
) (Result, error) {
	var result Result
	err := ExecLocked(ctx, teams, userID, teamID, permission, func(tx pgx.Tx, access Access) (err error) {
		result, err = operation(tx, access)
		return err
	})
	return result, err
}

// ExecLocked is CommitLocked for a caller that needs only the error.
func ExecLocked(
	ctx context.Context, teams *Service, userID, teamID uuid.UUID, permission Permission,
	operation func(tx pgx.Tx, access Access) error,
) error {
	_, err := CommitLocked(ctx, teams, userID, teamID, permission, operation)
	return err
}

func (s *Service) readAccess(ctx context.Context, db postgres.Querier, userID, teamID uuid.UUID, permission Permission) (Access, error) {
	access, err := postgres.QueryOne[Access](ctx, db, `
		SELECT m.team_id, t.name AS team_name, t.time_zone, t.pro_until,
			m.user_id, m.id AS membership_id, m.display_name, m.role
		FROM memberships m JOIN teams t ON t.id = m.team_id
		WHERE m.user_id = $1 AND m.team_id = $2 AND m.active`, userID, teamID)
	if err != nil {
		return Access{}, postgres.MapNoRows(err, errTeamNotFound)
	}
	if permission == ManagersOnly && !access.IsManager() {
		return Access{}, apperror.New(model.ErrorCodeForbidden, "the operation requires the manager role")
	}
	access.Now, err = s.getLocalTime(access.TimeZone)
	return access, err
}

func (s *Service) getLocalTime(timeZone string) (time.Time, error) {
	location, err := civil.LoadLocation(timeZone)
	if err != nil {
		return time.Time{}, fmt.Errorf("load time zone %q: %w", timeZone, err)
	}
	return s.clock.Now().In(location), nil
}
