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

// UpdateMember changes the fields that are present in update.
func (s *Service) UpdateMember(ctx context.Context, userID, teamID, membershipID uuid.UUID, update model.MemberUpdate) (model.Member, error) {
	return RunLocked(ctx, s, userID, teamID, ManagersOnly, func(tx pgx.Tx, access Access) (model.Member, error) {
		member, err := GetMember(ctx, tx, teamID, membershipID)
		if err != nil {
			return model.Member{}, err
		}
		if isPromotion(member, update) && update.WorksShifts == nil {
			member.WorksShifts, err = postgres.QueryValue[bool](ctx, tx,
				`SELECT EXISTS (SELECT FROM assignments WHERE membership_id = $1)`, membershipID)
			if err != nil {
				return model.Member{}, fmt.Errorf("look up assignments of membership %s: %w", membershipID, err)
			}
		}
		updated := applyMemberUpdate(member, update)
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

func isPromotion(member model.Member, update model.MemberUpdate) bool {
	return member.Role == model.RoleStaff && model.GetOrDefault(update.Role, member.Role) == model.RoleManager
}

func applyMemberUpdate(member model.Member, update model.MemberUpdate) model.Member {
	member.DisplayName = model.GetOrDefault(update.DisplayName, member.DisplayName)
	member.Role = model.GetOrDefault(update.Role, member.Role)
	member.Contract = model.GetOrDefault(update.Contract, member.Contract)
	member.WeeklyHoursTarget = model.GetOrDefault(update.WeeklyHoursTarget, member.WeeklyHoursTarget)
	member.PatternOffsetDays = model.GetOrDefault(update.PatternOffsetDays, member.PatternOffsetDays)
	if update.FixedDays != nil {
		member.FixedDays = slices.Clone(update.FixedDays)
		slices.Sort(member.FixedDays)
	}
	if update.PatternID.IsNull() {
		member.PatternID, member.PatternOffsetDays = nil, 0
	} else if update.PatternID.IsSpecified() {
		member.PatternID = new(update.PatternID.MustGet())
	}
	member.WorksShifts = member.Role == model.RoleStaff || member.WeeklyHoursTarget > 0 ||
		model.GetOrDefault(update.WorksShifts, member.WorksShifts)
	member.RowHidden = !member.WorksShifts && model.GetOrDefault(update.RowHidden, member.RowHidden)
	return member
}
