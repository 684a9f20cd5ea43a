package roster

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"evenrota/internal/apperror"
	"evenrota/internal/model"
	"evenrota/internal/postgres"
	"evenrota/internal/team"
)

// boundaryDayCount is how far the app's rules look into the neighbouring rosters.
const boundaryDayCount = 28

const selectRosters = `
	WITH recipients AS (SELECT m.id FROM memberships m WHERE m.team_id = $1 AND ` + isRecipient + `)
	SELECT r.id, r.team_id, r.start_date, r.end_date, r.weeks, r.status, r.version, r.revision, r.change_count, r.has_setup_edit,
		p.id AS publication_id, p.published_at,
		(SELECT count(*) FROM recipients) AS recipient_count,
		(SELECT count(*) FILTER (WHERE membership_id IN (SELECT id FROM recipients))
			FROM acknowledgments WHERE publication_id = p.id) AS acknowledged_count
	FROM rosters r LEFT JOIN publications p ON p.roster_id = r.id AND p.version = r.version
	WHERE r.team_id = $1`

// listedRoster is a row of selectRosters.
type listedRoster struct {
	model.RosterDetail
	HasSetupEdit bool
}

// loadDetail recounts the changes of a roster with an unpublished Setup edit, which no longer changes
// the shifts that have started since it was made.
func (r listedRoster) loadDetail(ctx context.Context, db postgres.Querier, access team.Access) (model.RosterDetail, error) {
	if !r.HasSetupEdit {
		return r.RosterDetail, nil
	}
	roster, err := getRosterRow(ctx, db, r.ID)
	if err != nil {
		return model.RosterDetail{}, err
	}
	state, err := computeState(ctx, db, access, roster)
	r.Status, r.ChangeCount = state.Status, state.ChangeCount
	return r.RosterDetail, err
}

// List returns the team's rosters by start date. Of those that end before the filter's StartDate it returns
// only the last, which tells the caller where the earlier ones continue.
func (s *Service) List(ctx context.Context, userID, teamID uuid.UUID, filter model.ListRostersParams) ([]model.Roster, error) {
	access, err := s.teams.Authorize(ctx, userID, teamID, team.ManagersOnly)
	if err != nil {
		return nil, err
	}
	rows, err := postgres.QueryAll[listedRoster](ctx, s.pool, selectRosters+`
		AND r.end_date >= coalesce((SELECT max(end_date) FROM rosters WHERE team_id = $1 AND end_date < $2), '-infinity')
		ORDER BY r.end_date`, teamID, filter.StartDate)
	if err != nil {
		return nil, fmt.Errorf("list rosters of team %s: %w", teamID, err)
	}
	rosters := make([]model.Roster, len(rows))
	for index, row := range rows {
		detail, err := row.loadDetail(ctx, s.pool, access)
		if err != nil {
			return nil, err
		}
		rosters[index] = detail.Roster
	}
	return rosters, nil
}

// Get returns a roster with its working copy and the assignments on either side of it.
func (s *Service) Get(ctx context.Context, userID, rosterID uuid.UUID) (model.RosterDetail, error) {
	roster, access, err := s.authorizeRoster(ctx, userID, rosterID)
	if err != nil {
		return model.RosterDetail{}, err
	}
	row, err := postgres.QueryOne[listedRoster](ctx, s.pool, selectRosters+` AND r.id = $2`, roster.TeamID, rosterID)
	if err != nil {
		return model.RosterDetail{}, postgres.MapNoRows(err, errRosterNotFound)
	}
	detail, err := row.loadDetail(ctx, s.pool, access)
	if err != nil {
		return model.RosterDetail{}, err
	}
	assignments, err := postgres.QueryAll[model.Assignment](ctx, s.pool, selectAssignments+`
		WHERE roster_id IN (SELECT id FROM rosters WHERE team_id = $1 AND end_date >= $2 AND start_date <= $3)
			AND date BETWEEN $2 AND $3
		ORDER BY date, membership_id`,
		roster.TeamID, roster.StartDate.AddDays(-boundaryDayCount), roster.EndDate.AddDays(boundaryDayCount))
	if err != nil {
		return model.RosterDetail{}, fmt.Errorf("list assignments of roster %s: %w", rosterID, err)
	}
	detail.Assignments, detail.BoundaryAssignments = []model.Assignment{}, []model.Assignment{}
	for _, assignment := range assignments {
		if roster.includesDate(assignment.Date) {
			detail.Assignments = append(detail.Assignments, assignment)
		} else {
			detail.BoundaryAssignments = append(detail.BoundaryAssignments, assignment)
		}
	}
	if detail.FrozenShifts, err = loadNearbyFrozenShifts(ctx, s.pool, access, roster); err != nil {
		return model.RosterDetail{}, err
	}
	detail.DayNotes, err = listDayNotes(ctx, s.pool, rosterID)
	return detail, err
}

// Create adds an empty draft. A repeat with the same id returns that roster.
func (s *Service) Create(ctx context.Context, userID, teamID uuid.UUID, creation model.RosterCreation) (model.Roster, error) {
	rosterID := model.GetOrDefault(creation.ID, uuid.New())
	return team.RunLocked(ctx, s.teams, userID, teamID, team.ManagersOnly, func(tx pgx.Tx, access team.Access) (model.Roster, error) {
		_, err := tx.Exec(ctx, `
			INSERT INTO rosters (id, team_id, start_date, weeks) VALUES ($1, $2, $3, $4)
			ON CONFLICT (id) DO NOTHING`, rosterID, teamID, creation.StartDate, creation.Weeks)
		if err != nil {
			return model.Roster{}, postgres.MapConstraint(err, map[string]error{
				"rosters_no_overlap": apperror.New(model.ErrorCodeRosterOverlap,
					"startDate %s with weeks %d overlaps another roster", creation.StartDate, creation.Weeks),
			})
		}
		if err := checkPlannedWeekLimit(ctx, tx, access); err != nil {
			return model.Roster{}, err
		}
		row, err := postgres.QueryOne[listedRoster](ctx, tx, selectRosters+` AND r.id = $2`, teamID, rosterID)
		return row.Roster, postgres.MapNoRows(err, apperror.NewIDConflict(rosterID))
	})
}

// Delete deletes a roster that was never published.
func (s *Service) Delete(ctx context.Context, userID, teamID, rosterID uuid.UUID) error {
	return team.ExecLocked(ctx, s.teams, userID, teamID, team.ManagersOnly, func(tx pgx.Tx, _ team.Access) error {
		version, err := postgres.QueryValue[int](ctx, tx, `SELECT version FROM rosters WHERE team_id = $1 AND id = $2`, teamID, rosterID)
		if err != nil {
			return postgres.MapNoRows(err, errRosterNotFound)
		}
		if version > 0 {
			return apperror.New(model.ErrorCodeRosterAlreadyPublished, "a roster with version %d cannot be deleted", version)
		}
		_, err = tx.Exec(ctx, `DELETE FROM rosters WHERE id = $1`, rosterID)
		return err
	})
}
