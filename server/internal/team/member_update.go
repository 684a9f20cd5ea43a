package team

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"evenrota/internal/apperror"
	"evenrota/internal/model"
	"evenrota/internal/patch"
	"evenrota/internal/postgres"
)

// UpdateMember changes the fields that are present in update, or returns stale_record.
func (s *Service) UpdateMember(ctx context.Context, userID, teamID, membershipID uuid.UUID, update model.MemberUpdate) (model.Member, error) {
	return RunLocked(ctx, s, userID, teamID, ManagersOnly, func(tx pgx.Tx, access Access) (model.Member, error) {
		member, err := GetMember(ctx, tx, teamID, membershipID)
		if err != nil {
			return model.Member{}, err
		}
		updated, err := applyMemberUpdate(ctx, tx, member, update)
		if err != nil {
			return model.Member{}, err
		}
		if updated.DisplayName != member.DisplayName && member.UserID != nil {
			return model.Member{}, apperror.NewInvalidField("displayName", "read_only", "")
		}
		if updated.Role != member.Role && !member.Active {
			return model.Member{}, apperror.New(model.ErrorCodeInactiveMember, "role cannot change: membership %s has status %s", membershipID, member.Status)
		}
		_, err = tx.Exec(ctx, `
			UPDATE memberships SET display_name = $2, role = $3, contract = $4, weekly_hours_target = $5,
				fixed_days = $6, pattern_id = $7, pattern_offset_days = $8, works_shifts = $9, row_hidden = $10
			WHERE id = $1`,
			membershipID, updated.DisplayName, updated.Role, updated.Contract, updated.WeeklyHoursTarget,
			updated.FixedDays, updated.PatternID, updated.PatternOffsetDays, updated.WorksShifts, updated.RowHidden)
		if err != nil {
			return model.Member{}, postgres.MapConstraint(err, map[string]error{
				"memberships_pattern_fkey":        apperror.NewInvalidField("patternId", "unknown_id", ""),
				"memberships_manager_has_account": apperror.New(model.ErrorCodeAccountRequired, "role manager requires an account, and membership %s has none", membershipID),
			})
		}
		return updated, CheckManagerRemains(ctx, tx, access)
	})
}

// applyMemberUpdate returns member with the fields of update, and with the values that follow from them.
func applyMemberUpdate(ctx context.Context, tx pgx.Tx, member model.Member, update model.MemberUpdate) (model.Member, error) {
	slices.Sort(update.FixedDays)
	updated, err := patch.Apply(member, update)
	if err != nil {
		return model.Member{}, err
	}
	if update.PatternID.IsNull() {
		updated.PatternOffsetDays = 0
	}
	if isPromotion := member.Role == model.RoleStaff && updated.Role == model.RoleManager; isPromotion && update.WorksShifts == nil {
		updated.WorksShifts, err = postgres.QueryValue[bool](ctx, tx, `SELECT EXISTS (SELECT FROM assignments WHERE membership_id = $1)`, member.ID)
		if err != nil {
			return model.Member{}, fmt.Errorf("look up assignments of membership %s: %w", member.ID, err)
		}
	}
	updated.WorksShifts = updated.WorksShifts || updated.Role == model.RoleStaff || updated.WeeklyHoursTarget > 0
	updated.RowHidden = updated.RowHidden && !updated.WorksShifts
	return updated, nil
}
