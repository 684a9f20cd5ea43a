package team

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"evenrota/internal/apperror"
	"evenrota/internal/civil"
	"evenrota/internal/model"
	"evenrota/internal/postgres"
	"evenrota/internal/terms"
)

const skillIDsColumn = `ARRAY(SELECT skill_id FROM member_skills WHERE membership_id = m.id ORDER BY skill_id) AS skill_ids`

const selectMembers = `
	SELECT m.id, m.team_id, m.user_id, m.display_name, u.email, m.role, m.contract, m.terms, ` + skillIDsColumn + `,
		m.shift_limits, m.rules, m.start_date, m.end_date, m.phone, m.left_on,
		m.pattern_id, m.pattern_offset_days, m.works_shifts, m.row_hidden, m.status, m.active, m.joined_on,
		m.user_id IS NOT NULL AND m.name_before_link IS NOT NULL AS linked,
		published.id IS NOT NULL AS has_published_shifts,
		m.user_id IS NULL AND joined_ids = '{}' AND published.id IS NULL AS deletable
	FROM memberships m LEFT JOIN users u ON u.id = m.user_id
	CROSS JOIN LATERAL (
		SELECT ARRAY(SELECT joined_membership_id FROM membership_links WHERE team_id = m.team_id AND membership_id = m.id) AS joined_ids
	) links
	LEFT JOIN LATERAL (
		SELECT id FROM publications WHERE team_id = m.team_id AND assigned_membership_ids && (m.id || joined_ids) LIMIT 1
	) published ON true
	WHERE m.team_id = $1`

// queryMembers appends clauses to selectMembers. Their parameters start at $2.
func queryMembers(ctx context.Context, db postgres.Querier, access Access, clauses string, arguments ...any) ([]model.Member, error) {
	members, err := postgres.QueryAll[model.Member](ctx, db, selectMembers+clauses, append([]any{access.TeamID}, arguments...)...)
	if err != nil {
		return nil, fmt.Errorf("read members of team %s: %w", access.TeamID, err)
	}
	for index := range members {
		member := &members[index]
		current := terms.GetOnDate(member.Terms, access.Today())
		member.WeeklyHoursTarget, member.FixedDays, member.HourlyRate = current.WeeklyHoursTarget, current.FixedDays, current.HourlyRate
	}
	return members, nil
}

// GetMember returns an active or inactive member of access's team, or not_found. It does not check the caller's role.
func GetMember(ctx context.Context, db postgres.Querier, access Access, membershipID uuid.UUID) (model.Member, error) {
	members, err := queryMembers(ctx, db, access, ` AND m.id = $2`, membershipID)
	if err != nil {
		return model.Member{}, err
	}
	if len(members) == 0 {
		return model.Member{}, apperror.NewNotFound("member %s", membershipID)
	}
	return members[0], nil
}

// ListMembers returns the active and inactive members of access's team by name. It does not check the caller's role.
func ListMembers(ctx context.Context, db postgres.Querier, access Access) ([]model.Member, error) {
	return queryMembers(ctx, db, access, ` ORDER BY lower(m.display_name), m.id`)
}

// ListMembers returns the active and inactive members by name, to a manager.
func (s *Service) ListMembers(ctx context.Context, userID, teamID uuid.UUID) ([]model.Member, error) {
	access, err := s.Authorize(ctx, userID, teamID, ManagersOnly)
	if err != nil {
		return nil, err
	}
	return ListMembers(ctx, s.pool, access)
}

// HasEmploymentEnded reports whether member's end date is before today.
func HasEmploymentEnded(member model.Member, today civil.Date) bool {
	return member.EndDate != nil && member.EndDate.Before(today)
}

// ListColleagues returns what staff may know of the active members, by name.
func (s *Service) ListColleagues(ctx context.Context, userID, teamID uuid.UUID) ([]model.Colleague, error) {
	if _, err := s.Authorize(ctx, userID, teamID, AnyMember); err != nil {
		return nil, err
	}
	return postgres.QueryAll[model.Colleague](ctx, s.pool, `
		SELECT id, display_name, role, user_id IS NOT NULL AS has_account, `+skillIDsColumn+` FROM memberships m
		WHERE team_id = $1 AND active ORDER BY lower(display_name), id`, teamID)
}

// CreateMembers adds staff who have no account, all or none, and returns them in the given order.
// An entry whose id is already in the team returns the existing member. The caller's own entry gives
// them its settings if they have no phone or terms yet, since a staff table also lists its manager.
func (s *Service) CreateMembers(ctx context.Context, userID, teamID uuid.UUID, batch model.MemberCreationBatch) ([]model.Member, error) {
	var (
		ids          []uuid.UUID
		displayNames []string
		contracts    []model.Contract
		phones       []*string
		histories    [][]model.Terms
	)
	for index, creation := range batch.Members {
		id := model.GetOrDefault(creation.ID, uuid.New())
		if slices.Contains(ids, id) {
			return nil, apperror.NewInvalidField(fmt.Sprintf("members[%d].id", index), "unique", "")
		}
		ids = append(ids, id)
		displayNames = append(displayNames, creation.DisplayName)
		phones = append(phones, creation.Phone)
		contracts = append(contracts, model.GetOrDefault(creation.Contract, model.ContractFullTime))
		history := terms.NewHistory(model.GetOrDefault(creation.WeeklyHoursTarget, 0))
		history[0].HourlyRate = creation.HourlyRate
		histories = append(histories, history)
	}

	return RunLocked(ctx, s, userID, teamID, ManagersOnly, func(tx pgx.Tx, access Access) ([]model.Member, error) {
		if err := adoptCurrency(ctx, tx, teamID, batch.Currency); err != nil {
			return nil, err
		}
		_, err := tx.Exec(ctx, `
			INSERT INTO memberships (team_id, joined_on, id, display_name, contract, phone, terms)
			SELECT $1, $2, * FROM ROWS FROM (unnest($3::uuid[], $4::text[], $5::text[], $6::text[]), jsonb_array_elements($7))
			ON CONFLICT (id) DO UPDATE SET contract = EXCLUDED.contract, phone = EXCLUDED.phone, terms = EXCLUDED.terms,
				works_shifts = memberships.works_shifts OR (EXCLUDED.terms->0->'weeklyHoursTarget')::numeric > 0, row_hidden = false
			WHERE memberships.id = $8 AND memberships.phone IS NULL AND memberships.terms = $9`,
			teamID, access.Today(), ids, displayNames, contracts, phones, histories, access.MembershipID, terms.NewHistory(0))
		if err != nil {
			return nil, fmt.Errorf("insert members into team %s: %w", teamID, err)
		}
		if err := addSkillsByName(ctx, tx, teamID, ids, batch.Members); err != nil {
			return nil, err
		}
		members, err := queryMembers(ctx, tx, access, ` AND m.id = ANY($2) ORDER BY array_position($2, m.id)`, ids)
		if err != nil {
			return nil, err
		}
		if len(members) < len(ids) {
			return nil, apperror.NewIDConflict(ids...)
		}
		return members, CheckMemberLimit(ctx, tx, teamID)
	})
}

// addSkillsByName gives each of membershipIDs the SkillNames of the creation at its index. It creates
// everyone's first skill before any second one, because the grid groups people by the team's order of skills.
func addSkillsByName(ctx context.Context, tx pgx.Tx, teamID uuid.UUID, membershipIDs []uuid.UUID, creations []model.MemberCreation) error {
	var (
		holderIDs            []uuid.UUID
		names, distinctNames []string
	)
	for nameIndex := range maximumSkillsPerTeam {
		for index, creation := range creations {
			if nameIndex >= len(creation.SkillNames) {
				continue
			}
			name := creation.SkillNames[nameIndex]
			holderIDs, names = append(holderIDs, membershipIDs[index]), append(names, name)
			if !slices.Contains(distinctNames, name) {
				distinctNames = append(distinctNames, name)
			}
		}
	}
	if _, err := EnsureSkills(ctx, tx, teamID, distinctNames); err != nil {
		return err
	}
	_, err := tx.Exec(ctx, `
		INSERT INTO member_skills (team_id, membership_id, skill_id)
		SELECT $1, holder.id, s.id FROM unnest($2::uuid[], $3::text[]) holder (id, skill_name)
		JOIN skills s ON s.team_id = $1 AND lower(s.name) = lower(holder.skill_name)
		ON CONFLICT DO NOTHING`, teamID, holderIDs, names)
	return postgres.MapConstraint(err, map[string]error{"member_skills_membership_fkey": apperror.NewIDConflict(membershipIDs...)})
}
