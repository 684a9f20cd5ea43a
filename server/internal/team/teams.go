package team

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"evenrota/internal/apperror"
	"evenrota/internal/civil"
	"evenrota/internal/model"
	"evenrota/internal/postgres"
)

const (
	// teamColumns takes the user as $1 and the current time as $2.
	teamColumns = `t.id, t.name, t.time_zone, t.pro_until, t.created_at, t.rules, m.id AS membership_id, m.role, m.works_shifts,
		(SELECT count(*) FROM memberships WHERE team_id = t.id AND active) AS member_count,
		m.role = 'manager' AND NOT EXISTS (
			SELECT FROM memberships WHERE team_id = t.id AND active AND role = 'manager' AND id <> m.id
		) AS only_manager, ` + paysForProColumn
	fromTeamsOfUser = ` FROM teams t JOIN memberships m ON m.team_id = t.id AND m.user_id = $1 AND m.active`
)

// List returns the teams in which the user is an active member, by name.
func (s *Service) List(ctx context.Context, userID uuid.UUID) ([]model.Team, error) {
	teams, err := postgres.QueryAll[model.Team](ctx, s.pool,
		`SELECT `+teamColumns+fromTeamsOfUser+` ORDER BY lower(t.name), t.id`, userID, s.clock.Now())
	if err != nil {
		return nil, fmt.Errorf("list teams of user %s: %w", userID, err)
	}
	for index, team := range teams {
		now, err := s.getLocalTime(team.TimeZone)
		if err != nil {
			return nil, err
		}
		teams[index].Plan = getPlan(team.ProUntil, civil.DateOf(now))
	}
	return teams, nil
}

// Get returns a team. Only a manager receives its invite code, quota, currency and budget.
func (s *Service) Get(ctx context.Context, userID, teamID uuid.UUID) (model.TeamDetail, error) {
	access, err := s.Authorize(ctx, userID, teamID, AnyMember)
	if err != nil {
		return model.TeamDetail{}, err
	}
	detail, err := postgres.QueryOne[model.TeamDetail](ctx, s.pool,
		`SELECT t.invite_code, t.currency, t.weekly_budget, `+teamColumns+fromTeamsOfUser+` WHERE t.id = $3`, userID, access.Now, teamID)
	if err != nil {
		return model.TeamDetail{}, postgres.MapNoRows(err, errTeamNotFound)
	}
	detail.Plan = getPlan(detail.ProUntil, access.Today())
	if !access.IsManager() {
		return model.TeamDetail{Team: detail.Team}, nil
	}
	quota, err := GetQuota(ctx, s.pool, access)
	detail.Quota = &quota
	return detail, err
}

// Create makes the user the manager of a new team. A repeat with the same id returns that team. Until the
// team has a roster, the repeat also overwrites its settings, so that a form which was edited after a lost
// response saves what it shows.
func (s *Service) Create(ctx context.Context, userID uuid.UUID, creation model.TeamCreation) (model.TeamDetail, error) {
	teamID := model.GetOrDefault(creation.ID, uuid.New())
	_, err := s.transactions.Run(ctx, userID, func(tx pgx.Tx) error {
		if err := LockUser(ctx, tx, userID); err != nil {
			return err
		}
		isRepeat, err := postgres.QueryValue[bool](ctx, tx,
			`SELECT EXISTS (SELECT`+fromTeamsOfUser+` WHERE t.id = $2 AND m.role = 'manager')`, userID, teamID)
		if err != nil {
			return err
		}
		if isRepeat {
			_, err := tx.Exec(ctx,
				`UPDATE teams SET name = $2, time_zone = $3 WHERE id = $1 AND NOT EXISTS (SELECT FROM rosters WHERE team_id = $1)`,
				teamID, creation.Name, creation.TimeZone)
			return err
		}
		inviteCode, err := generateUnusedInviteCode(ctx, tx)
		if err != nil {
			return err
		}
		_, err = tx.Exec(ctx, `INSERT INTO teams (id, name, time_zone, invite_code, created_at) VALUES ($1, $2, $3, $4, $5)`,
			teamID, creation.Name, creation.TimeZone, inviteCode, s.clock.Now())
		if err != nil {
			return postgres.MapConstraint(err, map[string]error{"teams_pkey": apperror.NewIDConflict(teamID)})
		}
		return s.activateMembership(ctx, tx, userID, teamID, creation.TimeZone, model.RoleManager)
	})
	if err != nil {
		return model.TeamDetail{}, err
	}
	return s.Get(ctx, userID, teamID)
}

// Delete deletes a team and, through the foreign keys, all its data.
func (s *Service) Delete(ctx context.Context, userID, teamID uuid.UUID) error {
	return ExecLocked(ctx, s, userID, teamID, ManagersOnly, func(tx pgx.Tx, _ Access) error {
		_, err := tx.Exec(ctx, `DELETE FROM teams WHERE id = $1`, teamID)
		return err
	})
}
