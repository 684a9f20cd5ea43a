package team

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"evenrota/internal/apperror"
	"evenrota/internal/model"
	"evenrota/internal/postgres"
)

// The checks in this file run after a write, in its locked transaction, which their error rolls back.

const (
	maximumMembersPerTeam = 200
	// maximumMembershipsPerTeam counts former members too.
	maximumMembershipsPerTeam = 2000
	maximumTeamsPerUser       = 50
)

// CheckLimit returns limit_exceeded if the result of countQuery is above maximum.
func CheckLimit(ctx context.Context, tx pgx.Tx, name model.ExceededLimitName, maximum int, countQuery string, arguments ...any) error {
	rowCount, err := postgres.QueryValue[int](ctx, tx, countQuery, arguments...)
	if err != nil {
		return fmt.Errorf("count %s: %w", name, err)
	}
	if rowCount > maximum {
		return apperror.NewLimitExceeded(name, maximum)
	}
	return nil
}

// CheckMemberLimit returns limit_exceeded if the team has too many active members, or too many in all.
func CheckMemberLimit(ctx context.Context, tx pgx.Tx, teamID uuid.UUID) error {
	err := CheckLimit(ctx, tx, model.ExceededLimitNameMembers, maximumMembershipsPerTeam,
		`SELECT count(*) FROM memberships WHERE team_id = $1`, teamID)
	if err != nil {
		return err
	}
	return CheckLimit(ctx, tx, model.ExceededLimitNameMembers, maximumMembersPerTeam,
		`SELECT count(*) FROM memberships WHERE team_id = $1 AND active`, teamID)
}

// CheckTeamLimit returns limit_exceeded if the user is active in too many teams.
func CheckTeamLimit(ctx context.Context, tx pgx.Tx, userID uuid.UUID) error {
	return CheckLimit(ctx, tx, model.ExceededLimitNameTeams, maximumTeamsPerUser,
		`SELECT count(*) FROM memberships WHERE user_id = $1 AND active`, userID)
}

// CheckManagerRemains returns last_manager if the team has no active manager.
func CheckManagerRemains(ctx context.Context, tx pgx.Tx, access Access) error {
	hasManager, err := postgres.QueryValue[bool](ctx, tx,
		`SELECT EXISTS (SELECT FROM memberships WHERE team_id = $1 AND active AND role = 'manager')`, access.TeamID)
	if err != nil {
		return fmt.Errorf("look up managers of team %s: %w", access.TeamID, err)
	}
	if !hasManager {
		return apperror.New(model.ErrorCodeLastManager, "team %q would have no manager", access.TeamName)
	}
	return nil
}
