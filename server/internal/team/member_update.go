package team

import (
	"context"
	"fmt"
	"slices"
	"strconv"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"evenrota/internal/apperror"
	"evenrota/internal/civil"
	"evenrota/internal/model"
	"evenrota/internal/patch"
	"evenrota/internal/postgres"
	"evenrota/internal/terms"
)

const maximumTermsPerMember = 100

// UpdateMember changes the fields that are present in update, or returns stale_record. tx holds the team's lock.
func UpdateMember(ctx context.Context, tx pgx.Tx, access Access, membershipID uuid.UUID, update model.MemberUpdate) (model.Member, error) {
	member, err := GetMember(ctx, tx, access, membershipID)
	if err != nil {
		return model.Member{}, err
	}
	if err := checkShiftLimits(ctx, tx, member, update.ShiftLimits); err != nil {
		return model.Member{}, err
	}
	if err := adoptCurrency(ctx, tx, access.TeamID, update.Currency); err != nil {
		return model.Member{}, err
	}
	updated, err := applyMemberUpdate(ctx, tx, member, update, access.Today())
	if err != nil {
		return model.Member{}, err
	}
	if err := validateMemberUpdate(member, updated); err != nil {
		return model.Member{}, err
	}
	if err := SaveMember(ctx, tx, access, updated); err != nil {
		return model.Member{}, err
	}
	if err := CheckManagerRemains(ctx, tx, access); err != nil {
		return model.Member{}, err
	}
	return GetMember(ctx, tx, access, membershipID)
}

// SaveMember stores every field of member that a manager can change. Of the dated fields it stores only Terms.
func SaveMember(ctx context.Context, tx pgx.Tx, access Access, member model.Member) error {
	hasTarget := terms.GetOnDate(member.Terms, access.Today()).WeeklyHoursTarget > 0 || member.Terms[len(member.Terms)-1].WeeklyHoursTarget > 0
	worksShifts := member.WorksShifts || member.Role == model.RoleStaff || hasTarget
	sortShiftLimits(member.ShiftLimits)
	_, err := tx.Exec(ctx, `
		WITH removed_skills AS (DELETE FROM member_skills WHERE membership_id = $1 AND skill_id <> ALL ($3)),
		added_skills AS (
			INSERT INTO member_skills (membership_id, team_id, skill_id) SELECT $1, $2, unnest($3) ON CONFLICT DO NOTHING
		)
		UPDATE memberships SET display_name = $4, role = $5, contract = $6, terms = $7, pattern_id = $8, pattern_offset_days = $9,
			works_shifts = $10, row_hidden = $11, shift_limits = $12, rules = $13, start_date = $14, end_date = $15, phone = $16
		WHERE id = $1`,
		member.ID, access.TeamID, member.SkillIDs, member.DisplayName, member.Role, member.Contract, member.Terms,
		member.PatternID, member.PatternOffsetDays, worksShifts, member.RowHidden && !worksShifts,
		member.ShiftLimits, member.Rules, member.StartDate, member.EndDate, member.Phone)
	if err != nil {
		return postgres.MapConstraint(err, map[string]error{
			"member_skills_skill_fkey":        apperror.NewInvalidField("skillIds", "unknown_id", ""),
			"memberships_pattern_fkey":        apperror.NewInvalidField("patternId", "unknown_id", ""),
			"memberships_manager_has_account": apperror.New(model.ErrorCodeAccountRequired, "role manager requires an account, and membership %s has none", member.ID),
		})
	}
	return fillMissingLeaveHours(ctx, tx, member.ID)
}

// fillMissingLeaveHours gives the default hours to leave that was entered while the member had no hours target.
func fillMissingLeaveHours(ctx context.Context, tx pgx.Tx, membershipID uuid.UUID) error {
	_, err := tx.Exec(ctx, `
		UPDATE leave_entries SET hours = get_default_leave_hours(membership_id, start_date, end_date)
		WHERE membership_id = $1 AND hours IS NULL`, membershipID)
	if err != nil {
		return fmt.Errorf("fill the leave hours of membership %s: %w", membershipID, err)
	}
	return nil
}

// checkShiftLimits requires each of limits to name a shift type in use.
func checkShiftLimits(ctx context.Context, tx pgx.Tx, member model.Member, limits []model.ShiftLimit) error {
	shiftTypeIDs, err := postgres.QueryColumn[uuid.UUID](ctx, tx, `SELECT id FROM shift_types WHERE team_id = $1 AND NOT archived`, member.TeamID)
	if err != nil {
		return fmt.Errorf("list shift types of team %s: %w", member.TeamID, err)
	}
	for index, limit := range limits {
		if !slices.Contains(shiftTypeIDs, limit.ShiftTypeID) {
			return apperror.NewInvalidField(fmt.Sprintf("shiftLimits[%d].shiftTypeId", index), "unknown_id", "")
		}
	}
	return nil
}

// applyMemberUpdate returns member with the fields of update, and with the values that follow from them.
func applyMemberUpdate(ctx context.Context, tx pgx.Tx, member model.Member, update model.MemberUpdate, today civil.Date) (model.Member, error) {
	slices.Sort(update.FixedDays)
	slices.SortFunc(update.SkillIDs, model.CompareIDs)
	sortShiftLimits(update.ShiftLimits)
	if update.EffectiveDate != nil {
		// update.Expected is compared with the values that the change replaces.
		replaced := terms.GetOnDate(member.Terms, *update.EffectiveDate)
		member.WeeklyHoursTarget, member.FixedDays, member.HourlyRate = replaced.WeeklyHoursTarget, replaced.FixedDays, replaced.HourlyRate
	}
	updated, err := patch.Apply(member, update)
	if err != nil {
		return model.Member{}, err
	}
	updated.Terms = applyTermsUpdate(updated, update, today)
	if update.PatternID.IsNull() {
		updated.PatternOffsetDays = 0
	}
	if isPromotion := member.Role == model.RoleStaff && updated.Role == model.RoleManager; isPromotion && update.WorksShifts == nil {
		updated.WorksShifts, err = postgres.QueryValue[bool](ctx, tx, `SELECT EXISTS (SELECT FROM assignments WHERE membership_id = $1)`, member.ID)
		if err != nil {
			return model.Member{}, fmt.Errorf("look up assignments of membership %s: %w", member.ID, err)
		}
	}
	return updated, nil
}

// applyTermsUpdate returns updated.Terms with updated's value of each dated field that is present in update.
func applyTermsUpdate(updated model.Member, update model.MemberUpdate, today civil.Date) []model.Terms {
	history := updated.Terms
	values := model.Terms{WeeklyHoursTarget: updated.WeeklyHoursTarget, FixedDays: updated.FixedDays, HourlyRate: updated.HourlyRate}
	applyField := func(field terms.Field, isPresent bool) {
		if isPresent && update.EffectiveDate != nil {
			history = terms.Change(history, field, values, *update.EffectiveDate)
		} else if isPresent {
			history = terms.Correct(history, field, values, today)
		}
	}
	applyField(terms.WeeklyHoursTarget, update.WeeklyHoursTarget != nil)
	applyField(terms.FixedDays, update.FixedDays != nil)
	applyField(terms.HourlyRate, update.HourlyRate.IsSpecified())
	return history
}

func validateMemberUpdate(member, updated model.Member) error {
	switch {
	case updated.DisplayName != member.DisplayName && member.UserID != nil:
		return apperror.NewInvalidField("displayName", "read_only", "")
	case updated.Role != member.Role && !member.Active:
		return apperror.New(model.ErrorCodeInactiveMember, "role cannot change: membership %s has status %s", member.ID, member.Status)
	case !HasOrderedDates(updated):
		return apperror.NewInvalidField("endDate", "not_before", updated.StartDate.String())
	case len(updated.Terms) > max(maximumTermsPerMember, len(member.Terms)):
		return apperror.NewInvalidField("effectiveDate", "max", strconv.Itoa(maximumTermsPerMember))
	default:
		return nil
	}
}

// HasOrderedDates reports whether member's end date, if any, is not before their start date.
func HasOrderedDates(member model.Member) bool {
	return member.StartDate == nil || member.EndDate == nil || !member.EndDate.Before(*member.StartDate)
}

func sortShiftLimits(limits []model.ShiftLimit) {
	slices.SortFunc(limits, func(first, second model.ShiftLimit) int {
		return model.CompareIDs(first.ShiftTypeID, second.ShiftTypeID)
	})
}
