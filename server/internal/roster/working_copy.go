package roster

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"evenrota/internal/model"
	"evenrota/internal/postgres"
	"evenrota/internal/shifttype"
	"evenrota/internal/team"
)

// comparison is a roster's working copy with its differences from the latest publication.
type comparison struct {
	// workingCopy is the snapshot that a publish would store.
	workingCopy model.Snapshot
	// changes is empty before the first publish.
	changes model.RosterChanges
}

// GetChanges compares a roster's working copy with its latest publication.
func (s *Service) GetChanges(ctx context.Context, userID, rosterID uuid.UUID) (model.RosterChanges, error) {
	roster, access, err := s.authorizeRoster(ctx, userID, rosterID)
	if err != nil {
		return model.RosterChanges{}, err
	}
	result, err := compareWithPublished(ctx, s.pool, access, roster)
	result.changes.Revision = roster.Revision
	return result.changes, err
}

// LoadWorkingCopy returns a roster's working copy in the form of a snapshot.
func LoadWorkingCopy(ctx context.Context, db postgres.Querier, access team.Access, rosterID uuid.UUID) (model.Snapshot, error) {
	roster, err := getRosterRow(ctx, db, rosterID)
	if err != nil {
		return model.Snapshot{}, err
	}
	return buildSnapshot(ctx, db, roster, access.TimeZone)
}

func compareWithPublished(ctx context.Context, db postgres.Querier, access team.Access, roster rosterRow) (comparison, error) {
	workingCopy, err := buildSnapshot(ctx, db, roster, access.TimeZone)
	if err != nil {
		return comparison{}, err
	}
	if roster.Version == 0 {
		noChanges := model.RosterChanges{ShiftChanges: []model.ShiftChange{}, DayNoteChanges: []model.DayNoteChange{}}
		return comparison{workingCopy, noChanges}, nil
	}
	published, err := loadSnapshot(ctx, db, roster.ID, roster.Version)
	if err != nil {
		return comparison{}, err
	}
	if workingCopy, err = freezeStartedShifts(workingCopy, published, access.Now); err != nil {
		return comparison{}, err
	}
	return comparison{workingCopy, compareSnapshots(published, workingCopy)}, nil
}

// buildSnapshot reads the working copy. It includes an inactive member or an archived shift type only
// if an assignment refers to it.
func buildSnapshot(ctx context.Context, db postgres.Querier, roster rosterRow, timeZone string) (model.Snapshot, error) {
	assignments, err := listAssignments(ctx, db, roster.ID)
	if err != nil {
		return model.Snapshot{}, fmt.Errorf("list assignments of roster %s: %w", roster.ID, err)
	}
	members, err := postgres.QueryAll[model.SnapshotMember](ctx, db, `
		SELECT id, display_name, (SELECT array_agg(skill_id ORDER BY skill_id) FROM member_skills WHERE membership_id = id) AS skill_ids
		FROM memberships
		WHERE team_id = $1 AND (active OR id IN (SELECT membership_id FROM assignments WHERE roster_id = $2))
		ORDER BY lower(display_name), id`, roster.TeamID, roster.ID)
	if err != nil {
		return model.Snapshot{}, fmt.Errorf("list members of team %s: %w", roster.TeamID, err)
	}
	shiftTypes, err := shifttype.List(ctx, db, roster.TeamID)
	if err != nil {
		return model.Snapshot{}, fmt.Errorf("list shift types of team %s: %w", roster.TeamID, err)
	}
	shiftTypes = slices.DeleteFunc(shiftTypes, func(shiftType model.ShiftType) bool {
		return shiftType.Archived && !slices.ContainsFunc(assignments, func(assignment model.Assignment) bool {
			return assignment.ShiftTypeID == shiftType.ID
		})
	})
	dayNotes, err := listDayNotes(ctx, db, roster.ID)
	if err != nil {
		return model.Snapshot{}, fmt.Errorf("list day notes of roster %s: %w", roster.ID, err)
	}
	return model.Snapshot{
		StartDate: roster.StartDate, EndDate: roster.EndDate, Weeks: roster.Weeks, TimeZone: timeZone,
		Members: members, ShiftTypes: shiftTypes, Assignments: assignments, DayNotes: dayNotes,
	}, nil
}
