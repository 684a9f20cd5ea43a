package team

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"evenrota/internal/apperror"
	"evenrota/internal/model"
	"evenrota/internal/postgres"
)

const selectMembers = `
	SELECT m.id, m.team_id, m.user_id, m.display_name, u.email, m.role, m.contract, m.weekly_hours_target,
		m.fixed_days, m.pattern_id, m.pattern_offset_days, m.works_shifts, m.row_hidden, m.status, m.active, m.joined_on,
		m.user_id IS NOT NULL AND m.name_before_link IS NOT NULL AS linked,
		m.user_id IS NULL
			AND NOT EXISTS (SELECT FROM membership_links WHERE team_id = m.team_id AND membership_id = m.id)
			AND NOT EXISTS (SELECT FROM publications WHERE team_id = m.team_id AND assigned_membership_ids @> ARRAY[m.id]) AS deletable
	FROM memberships m LEFT JOIN users u ON u.id = m.user_id
	WHERE m.team_id = $1`

// GetMember returns an active or inactive member of the team, or not_found. It does not authorize.
func GetMember(ctx context.Context, db postgres.Querier, teamID, membershipID uuid.UUID) (model.Member, error) {
	member, err := postgres.QueryOne[model.Member](ctx, db, selectMembers+` AND m.id = $2`, teamID, membershipID)
	return member, postgres.MapNoRows(err, apperror.NewNotFound("member"))
}

// ListMembers returns the active and inactive members by name.
func (s *Service) ListMembers(ctx context.Context, userID, teamID uuid.UUID) ([]model.Member, error) {
	if _, err := s.Authorize(ctx, userID, teamID, ManagersOnly); err != nil {
		return nil, err
	}
	return postgres.QueryAll[model.Member](ctx, s.pool, selectMembers+` ORDER BY lower(m.display_name), m.id`, teamID)
}

// ListColleagues returns what staff may know of the active members, by name.
func (s *Service) ListColleagues(ctx context.Context, userID, teamID uuid.UUID) ([]model.Colleague, error) {
	if _, err := s.Authorize(ctx, userID, teamID, AnyMember); err != nil {
		return nil, err
	}
	return postgres.QueryAll[model.Colleague](ctx, s.pool, `
		SELECT id, display_name, role, user_id IS NOT NULL AS has_account FROM memberships
		WHERE team_id = $1 AND active ORDER BY lower(display_name), id`, teamID)
}

// CreateMembers adds staff who have no account, all or none, and returns them in the given order.
// An entry whose id is already in the team returns the existing member.
func (s *Service) CreateMembers(ctx context.Context, userID, teamID uuid.UUID, creations []model.MemberCreation) ([]model.Member, error) {
	var (
		ids          []uuid.UUID
		displayNames []string
		contracts    []model.Contract
		hoursTargets []float64
	)
	for index, creation := range creations {
		id := model.GetOrDefault(creation.ID, uuid.New())
		if slices.Contains(ids, id) {
			return nil, apperror.NewInvalidField(fmt.Sprintf("members[%d].id", index), "unique", "")
		}
		ids = append(ids, id)
		displayNames = append(displayNames, creation.DisplayName)
		contracts = append(contracts, model.GetOrDefault(creation.Contract, model.ContractFullTime))
		hoursTargets = append(hoursTargets, model.GetOrDefault(creation.WeeklyHoursTarget, 0))
	}

	return RunLocked(ctx, s, userID, teamID, ManagersOnly, func(tx pgx.Tx, access Access) ([]model.Member, error) {
		_, err := tx.Exec(ctx, `
			INSERT INTO memberships (team_id, joined_on, id, display_name, contract, weekly_hours_target)
			SELECT $1, $2, * FROM unnest($3::uuid[], $4::text[], $5::text[], $6::float8[])
			ON CONFLICT (id) DO NOTHING`, teamID, access.Today(), ids, displayNames, contracts, hoursTargets)
		if err != nil {
			return nil, fmt.Errorf("insert members: %w", err)
		}
		members, err := postgres.QueryAll[model.Member](ctx, tx,
			selectMembers+` AND m.id = ANY($2) ORDER BY array_position($2, m.id)`, teamID, ids)
		if err != nil {
			return nil, fmt.Errorf("read inserted members: %w", err)
		}
		if len(members) < len(ids) {
			return nil, apperror.NewIDConflict()
		}
		return members, CheckMemberLimit(ctx, tx, teamID)
	})
}
