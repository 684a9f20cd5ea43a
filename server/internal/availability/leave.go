package availability

import (
	"context"
	"fmt"
	"strconv"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"evenrota/internal/apperror"
	"evenrota/internal/model"
	"evenrota/internal/patch"
	"evenrota/internal/postgres"
	"evenrota/internal/team"
)

const (
	hoursPerDay                  = 24
	maximumLeaveDays             = 400
	maximumLeaveEntriesPerMember = 1000
	maximumListedLeaveEntries    = 10_000

	selectLeave = `SELECT id, membership_id, start_date, end_date, type, status, coalesce(hours, 0) AS hours, has_custom_hours
		FROM leave_entries` + whereVisibleToCaller
)

// ListLeave returns the leave that the caller may see, by start date. An undecided request needs an answer
// whatever its dates, so the filter's dates do not apply to it.
func (s *Service) ListLeave(ctx context.Context, userID, teamID uuid.UUID, filter model.ListLeaveParams) ([]model.Leave, error) {
	access, err := s.authorizeMemberFilter(ctx, userID, teamID, filter.MembershipID)
	if err != nil {
		return nil, err
	}
	entries, err := postgres.QueryAll[model.Leave](ctx, s.pool, selectLeave+`
			AND ($4::uuid IS NULL OR membership_id = $4)
			AND (status = 'requested' OR (end_date >= coalesce($5, '-infinity'::date) AND start_date <= coalesce($6, 'infinity'::date)))
		ORDER BY start_date, id LIMIT $7`,
		teamID, access.IsManager(), access.MembershipID, filter.MembershipID, filter.StartDate, filter.EndDate, maximumListedLeaveEntries+1)
	if len(entries) > maximumListedLeaveEntries {
		return nil, apperror.NewLimitExceeded(model.ExceededLimitNameListedLeaveEntries, maximumListedLeaveEntries)
	}
	return entries, err
}

// CreateLeave records a manager's entry or a staff member's request. A repeat with the same id updates
// the entry, except that staff get a decided entry back unchanged.
func (s *Service) CreateLeave(ctx context.Context, userID, teamID uuid.UUID, creation model.LeaveCreation) (model.Leave, error) {
	return s.writeLeave(ctx, userID, teamID, team.AnyMember, func(tx pgx.Tx, access team.Access) (leaveChange, error) {
		leave, err := buildLeave(access, creation)
		if err != nil {
			return leaveChange{}, err
		}
		if err := checkOwner(ctx, tx, access, leave.MembershipID); err != nil {
			return leaveChange{}, err
		}
		previous, err := getLeave(ctx, tx, access, leave.ID)
		if apperror.HasCode(err, model.ErrorCodeNotFound) {
			return leaveChange{after: leave}, trackLinkedAccountRecords(ctx, tx, access, leave.MembershipID, leave.ID)
		}
		if !isEditable(previous, access) {
			leave = previous
		}
		return leaveChange{before: previous, after: leave}, err
	})
}

// UpdateLeave changes the fields that are present. Approval leaves the member's shifts in place, where
// they block publishing until a manager clears them.
func (s *Service) UpdateLeave(ctx context.Context, userID, teamID, leaveID uuid.UUID, update model.LeaveUpdate) (model.Leave, error) {
	return s.writeLeave(ctx, userID, teamID, team.ManagersOnly, func(tx pgx.Tx, access team.Access) (leaveChange, error) {
		previous, err := getLeave(ctx, tx, access, leaveID)
		if err != nil {
			return leaveChange{}, err
		}
		if update.Hours != nil {
			update.HasCustomHours = new(true)
		}
		leave, err := patch.Apply(previous, update)
		return leaveChange{before: previous, after: leave}, err
	})
}

// DeleteLeave deletes an entry. Staff can only withdraw a request that has not been decided.
func (s *Service) DeleteLeave(ctx context.Context, userID, teamID, leaveID uuid.UUID) error {
	return team.ExecLocked(ctx, s.teams, userID, teamID, team.AnyMember, func(tx pgx.Tx, access team.Access) error {
		leave, err := getLeave(ctx, tx, access, leaveID)
		if err != nil {
			return err
		}
		if !isEditable(leave, access) {
			return apperror.New(model.ErrorCodeForbidden, "deleting leave with status %s requires the manager role", leave.Status)
		}
		return deleteLeave(ctx, tx, access, leave)
	})
}

func deleteLeave(ctx context.Context, tx pgx.Tx, access team.Access, leave model.Leave) error {
	if _, err := tx.Exec(ctx, `DELETE FROM leave_entries WHERE id = $1`, leave.ID); err != nil {
		return fmt.Errorf("delete leave %s: %w", leave.ID, err)
	}
	if err := storeCancellationMessage(ctx, tx, access, leave); err != nil {
		return err
	}
	return markAnsweredRequestsRead(ctx, tx, access, leave)
}

// leaveChange is a write to one entry. before is the zero value for a new entry.
type leaveChange struct {
	before model.Leave
	after  model.Leave
}

func (c leaveChange) isCreation() bool { return c.before.Status == "" }

func (c leaveChange) hasNewDates() bool {
	return c.after.StartDate != c.before.StartDate || c.after.EndDate != c.before.EndDate
}

// writeLeave stores the change that prepareChange returns under the team's lock, with its messages.
func (s *Service) writeLeave(
	ctx context.Context, userID, teamID uuid.UUID, permission team.Permission,
	prepareChange func(tx pgx.Tx, access team.Access) (leaveChange, error),
) (model.Leave, error) {
	var change leaveChange
	err := team.ExecLocked(ctx, s.teams, userID, teamID, permission, func(tx pgx.Tx, access team.Access) (err error) {
		if change, err = prepareChange(tx, access); err != nil {
			return err
		}
		if change.after.Hours, err = saveLeave(ctx, tx, teamID, change); err != nil {
			return err
		}
		if err := checkLeaveOverlap(ctx, tx, access, change); err != nil {
			return err
		}
		if err := checkLeaveEntryLimit(ctx, tx, change); err != nil {
			return err
		}
		if err := storeLeaveMessages(ctx, tx, access, change); err != nil {
			return err
		}
		return markAnsweredRequestsRead(ctx, tx, access, change.before)
	})
	if err != nil {
		return model.Leave{}, err
	}
	return change.after, nil
}

// checkLeaveEntryLimit refuses only a new entry, so that a member who is above the limit can still be answered.
func checkLeaveEntryLimit(ctx context.Context, tx pgx.Tx, change leaveChange) error {
	if !change.isCreation() {
		return nil
	}
	return team.CheckLimit(ctx, tx, model.ExceededLimitNameLeaveEntries, maximumLeaveEntriesPerMember,
		`SELECT count(*) FROM leave_entries WHERE membership_id = $1`, change.after.MembershipID)
}

func buildLeave(access team.Access, creation model.LeaveCreation) (model.Leave, error) {
	defaultStatus := model.LeaveStatusRequested
	if access.IsManager() {
		defaultStatus = model.LeaveStatusApproved
	}
	leave := model.Leave{
		ID:             model.GetOrDefault(creation.ID, uuid.New()),
		MembershipID:   creation.MembershipID,
		StartDate:      creation.StartDate,
		EndDate:        creation.EndDate,
		Type:           creation.Type,
		Status:         model.GetOrDefault(creation.Status, defaultStatus),
		Hours:          model.GetOrDefault(creation.Hours, 0),
		HasCustomHours: creation.Hours != nil,
	}
	if leave.HasCustomHours && !access.IsManager() {
		return model.Leave{}, apperror.NewInvalidField("hours", "read_only", "")
	}
	if !isEditable(leave, access) {
		return model.Leave{}, apperror.New(model.ErrorCodeForbidden, "status %s requires the manager role", leave.Status)
	}
	return leave, nil
}

func isEditable(leave model.Leave, access team.Access) bool {
	return access.IsManager() || leave.Status == model.LeaveStatusRequested
}

func getLeave(ctx context.Context, tx pgx.Tx, access team.Access, leaveID uuid.UUID) (model.Leave, error) {
	leave, err := postgres.QueryOne[model.Leave](ctx, tx, selectLeave+` AND id = $4`,
		access.TeamID, access.IsManager(), access.MembershipID, leaveID)
	return leave, postgres.MapNoRows(err, apperror.NewNotFound("leave"))
}

func validateLeave(change leaveChange) error {
	leave := change.after
	dayCount := leave.EndDate.DaysSince(leave.StartDate) + 1
	switch {
	case dayCount < 1:
		return apperror.NewInvalidField("endDate", "not_before", "startDate")
	case dayCount > maximumLeaveDays:
		return apperror.NewLimitExceeded(model.ExceededLimitNameLeaveDays, maximumLeaveDays)
	// Unchanged hours are not checked, so that shortening always succeeds.
	case leave.Hours != change.before.Hours && leave.Hours > float64(dayCount*hoursPerDay):
		return apperror.NewInvalidField("hours", "max", strconv.Itoa(dayCount*hoursPerDay))
	default:
		return nil
	}
}

// saveLeave validates the entry, inserts or updates it, and returns its stored hours. Default hours are
// computed again only if the dates change. It returns id_conflict if the id belongs to another member.
func saveLeave(ctx context.Context, tx pgx.Tx, teamID uuid.UUID, change leaveChange) (float64, error) {
	if err := validateLeave(change); err != nil {
		return 0, err
	}
	leave := change.after
	keepsHours := !change.hasNewDates() && !change.before.HasCustomHours && !leave.HasCustomHours
	hours, err := postgres.QueryValue[float64](ctx, tx, `
		INSERT INTO leave_entries (id, team_id, membership_id, start_date, end_date, type, status, has_custom_hours, hours)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8, CASE WHEN $8 THEN $9 ELSE get_default_leave_hours($3, $4, $5) END)
		ON CONFLICT (id) DO UPDATE
		SET start_date = excluded.start_date, end_date = excluded.end_date, type = excluded.type, status = excluded.status,
			has_custom_hours = excluded.has_custom_hours, hours = CASE WHEN $10 THEN leave_entries.hours ELSE excluded.hours END
		WHERE leave_entries.membership_id = excluded.membership_id
		RETURNING coalesce(hours, 0)`,
		leave.ID, teamID, leave.MembershipID, leave.StartDate, leave.EndDate, leave.Type, leave.Status,
		leave.HasCustomHours, leave.Hours, keepsHours)
	return hours, postgres.MapNoRows(err, apperror.NewIDConflict(leave.ID))
}
