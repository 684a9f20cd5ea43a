package setup

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"evenrota/internal/apperror"
	"evenrota/internal/model"
	"evenrota/internal/patch"
	"evenrota/internal/postgres"
	"evenrota/internal/shiftrequest"
	"evenrota/internal/team"
)

// ListSkills returns the skills in the team's order, to any member.
func (s *Service) ListSkills(ctx context.Context, userID, teamID uuid.UUID) ([]model.Skill, error) {
	if _, err := s.teams.Authorize(ctx, userID, teamID, team.AnyMember); err != nil {
		return nil, err
	}
	return team.ListSkills(ctx, s.pool, teamID)
}

// CreateSkill adds a skill. A repeat with the same id overwrites that skill.
func (s *Service) CreateSkill(ctx context.Context, userID, teamID uuid.UUID, creation model.SkillCreation) (model.Skill, error) {
	skill := model.Skill{ID: model.GetOrDefault(creation.ID, uuid.New()), Name: creation.Name}
	return skill, team.ExecLocked(ctx, s.teams, userID, teamID, team.ManagersOnly, func(tx pgx.Tx, _ team.Access) error {
		if err := team.SaveSkill(ctx, tx, teamID, skill); err != nil {
			return err
		}
		if _, err := tx.Exec(ctx, `DELETE FROM member_skills WHERE team_id = $1 AND skill_id = $2`, teamID, skill.ID); err != nil {
			return fmt.Errorf("remove the holders of skill %s: %w", skill.ID, err)
		}
		return addSkillHolders(ctx, tx, teamID, skill.ID, creation.MembershipIDs)
	})
}

// CreateSkills returns a skill for each name, and adds those that the team lacks.
func (s *Service) CreateSkills(ctx context.Context, userID, teamID uuid.UUID, names []string) ([]model.Skill, error) {
	return team.RunLocked(ctx, s.teams, userID, teamID, team.ManagersOnly, func(tx pgx.Tx, _ team.Access) ([]model.Skill, error) {
		return team.EnsureSkills(ctx, tx, teamID, names)
	})
}

// UpdateSkill renames a skill, and gives it to or takes it from members, all or none.
func (s *Service) UpdateSkill(ctx context.Context, userID, teamID, skillID uuid.UUID, update model.SkillUpdate) (model.Skill, error) {
	return team.RunLocked(ctx, s.teams, userID, teamID, team.ManagersOnly, func(tx pgx.Tx, access team.Access) (model.Skill, error) {
		skill, err := getSkill(ctx, tx, teamID, skillID)
		if err != nil {
			return model.Skill{}, err
		}
		if skill, err = patch.Apply(skill, update); err != nil {
			return model.Skill{}, err
		}
		if err := team.SaveSkill(ctx, tx, teamID, skill); err != nil {
			return model.Skill{}, err
		}
		_, err = tx.Exec(ctx, `DELETE FROM member_skills WHERE skill_id = $1 AND membership_id = ANY ($2)`, skillID, update.RemovedMembershipIDs)
		if err != nil {
			return model.Skill{}, fmt.Errorf("remove holders of skill %s: %w", skillID, err)
		}
		if err := addSkillHolders(ctx, tx, teamID, skillID, update.AddedMembershipIDs); err != nil {
			return model.Skill{}, err
		}
		return skill, shiftrequest.LapseUnneededClaims(ctx, tx, access)
	})
}

// UpdateSkillOrder puts order.SkillIDs first, or returns stale_record. The other skills follow in their present order.
func (s *Service) UpdateSkillOrder(ctx context.Context, userID, teamID uuid.UUID, order model.SkillOrder) error {
	return team.ExecLocked(ctx, s.teams, userID, teamID, team.ManagersOnly, func(tx pgx.Tx, _ team.Access) error {
		storedIDs, err := postgres.QueryColumn[uuid.UUID](ctx, tx, `SELECT id FROM skills WHERE team_id = $1 ORDER BY position`, teamID)
		if err != nil {
			return fmt.Errorf("list skills of team %s: %w", teamID, err)
		}
		if _, err := patch.Apply(model.SkillOrder{SkillIDs: storedIDs}, order); err != nil {
			return err
		}
		_, err = tx.Exec(ctx, `
			UPDATE skills SET position = ordered.position
			FROM (
				SELECT id, row_number() OVER (ORDER BY array_position($2, id), position) AS position FROM skills WHERE team_id = $1
			) ordered
			WHERE skills.id = ordered.id`, teamID, order.SkillIDs)
		return err
	})
}

// DeleteSkill takes a skill off members and shift types, and deletes it.
func (s *Service) DeleteSkill(ctx context.Context, userID, teamID, skillID uuid.UUID) error {
	return team.ExecLocked(ctx, s.teams, userID, teamID, team.ManagersOnly, func(tx pgx.Tx, access team.Access) error {
		if _, err := getSkill(ctx, tx, teamID, skillID); err != nil {
			return err
		}
		if err := removeSkillReferences(ctx, tx, teamID, skillID); err != nil {
			return err
		}
		if _, err := tx.Exec(ctx, `DELETE FROM skills WHERE id = $1`, skillID); err != nil {
			return fmt.Errorf("delete skill %s: %w", skillID, err)
		}
		return shiftrequest.LapseUnneededClaims(ctx, tx, access)
	})
}

func getSkill(ctx context.Context, tx pgx.Tx, teamID, skillID uuid.UUID) (model.Skill, error) {
	skill, err := postgres.QueryOne[model.Skill](ctx, tx, `SELECT id, name FROM skills WHERE team_id = $1 AND id = $2`, teamID, skillID)
	return skill, postgres.MapNoRows(err, apperror.NewNotFound("skill %s", skillID))
}

func addSkillHolders(ctx context.Context, tx pgx.Tx, teamID, skillID uuid.UUID, membershipIDs []uuid.UUID) error {
	_, err := tx.Exec(ctx, `INSERT INTO member_skills (team_id, skill_id, membership_id) SELECT $1, $2, unnest($3::uuid[]) ON CONFLICT DO NOTHING`,
		teamID, skillID, membershipIDs)
	return postgres.MapConstraint(err, map[string]error{"member_skills_membership_fkey": apperror.NewNotFound("member")})
}
