package roster

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"

	"evenrota/internal/civil"
	"evenrota/internal/model"
	"evenrota/internal/postgres"
	"evenrota/internal/shifttype"
)

const historyDayCount = 12 * civil.DaysPerWeek

// The fragments refer to a publication p and its roster r.
const (
	presentColumns  = presentMembersColumn + `, ` + presentSetupColumn
	snapshotColumns = `p.snapshot AS snapshot_json, ` + presentColumns
	// fromLatestVersions takes the team id as $1.
	fromLatestVersions = `
		FROM rosters r JOIN publications p ON p.roster_id = r.id AND p.version = r.version
		WHERE r.team_id = $1`
	selectLatestVersions = `SELECT p.roster_id, p.version, p.published_at, ` + snapshotColumns + fromLatestVersions
)

// publicationRow is a publication as it is stored. Its embedded Snapshot field is not filled.
type publicationRow struct {
	model.Publication
	SnapshotJSON []byte
	// IsStaff is false for a manager, who acknowledges nothing.
	IsStaff bool
	// The values of presentColumns. The stored snapshot never changes, so readers apply them.
	PresentMembersJSON, PresentSetupJSON []byte
}

// decodeSnapshot is the only decoder of stored snapshots. It resolves their members to present memberships.
func (p publicationRow) decodeSnapshot() (model.Snapshot, error) {
	var snapshot model.Snapshot
	if err := json.Unmarshal(p.SnapshotJSON, &snapshot); err != nil {
		return model.Snapshot{}, fmt.Errorf("decode version %d of roster %s: %w", p.Version, p.RosterID, err)
	}
	shifttype.FillDefaults(snapshot.ShiftTypes)
	if err := resolveSetup(&snapshot, p.PresentSetupJSON); err != nil {
		return model.Snapshot{}, err
	}
	if err := resolveMembers(&snapshot, p.PresentMembersJSON); err != nil {
		return model.Snapshot{}, err
	}
	return snapshot, nil
}

func loadSnapshot(ctx context.Context, db postgres.Querier, rosterID uuid.UUID, version int) (model.Snapshot, error) {
	row, err := postgres.QueryOne[publicationRow](ctx, db,
		`SELECT p.roster_id, p.version, `+snapshotColumns+` FROM publications p WHERE p.roster_id = $1 AND p.version = $2`,
		rosterID, version)
	if err != nil {
		// A read holds no lock, so the team may have been deleted since its previous statement.
		return model.Snapshot{}, fmt.Errorf("read snapshot of version %d: %w", version, postgres.MapNoRows(err, errPublicationNotFound))
	}
	return row.decodeSnapshot()
}

// FindPublishedSnapshot returns the id and latest snapshot of the roster that includes date, or
// pgx.ErrNoRows if no published roster does.
func FindPublishedSnapshot(ctx context.Context, db postgres.Querier, teamID uuid.UUID, date civil.Date) (uuid.UUID, model.Snapshot, error) {
	row, err := postgres.QueryOne[publicationRow](ctx, db,
		selectLatestVersions+` AND $2 BETWEEN r.start_date AND r.end_date`, teamID, date)
	if err != nil {
		return uuid.Nil, model.Snapshot{}, err
	}
	snapshot, err := row.decodeSnapshot()
	return row.RosterID, snapshot, err
}

// PublishedVersion is the latest publication of one roster.
type PublishedVersion struct {
	RosterID    uuid.UUID
	Version     int
	PublishedAt time.Time
	Snapshot    model.Snapshot
}

// ListPublishedVersions returns the latest version of each roster that ends on or after startDate, in date order.
func ListPublishedVersions(ctx context.Context, db postgres.Querier, teamID uuid.UUID, startDate civil.Date) ([]PublishedVersion, error) {
	rows, err := postgres.QueryAll[publicationRow](ctx, db,
		selectLatestVersions+` AND r.end_date >= $2 ORDER BY r.end_date`, teamID, startDate)
	if err != nil {
		return nil, fmt.Errorf("list published versions: %w", err)
	}
	versions := make([]PublishedVersion, len(rows))
	for index, row := range rows {
		snapshot, err := row.decodeSnapshot()
		if err != nil {
			return nil, err
		}
		versions[index] = PublishedVersion{row.RosterID, row.Version, row.PublishedAt, snapshot}
	}
	return versions, nil
}

// GetHistory returns the latest snapshots of the 12 weeks before a roster, in date order, and a year's holiday counts.
func (s *Service) GetHistory(ctx context.Context, userID, rosterID uuid.UUID) (model.RosterHistory, error) {
	roster, _, err := s.authorizeRoster(ctx, userID, rosterID)
	if err != nil {
		return model.RosterHistory{}, err
	}
	history := model.RosterHistory{StartDate: roster.StartDate.AddDays(-historyDayCount), EndDate: roster.StartDate.AddDays(-1)}
	rows, err := postgres.QueryAll[publicationRow](ctx, s.pool,
		selectLatestVersions+` AND r.end_date BETWEEN $2 AND $3 ORDER BY r.end_date`,
		roster.TeamID, history.StartDate, history.EndDate)
	if err != nil {
		return model.RosterHistory{}, fmt.Errorf("list earlier snapshots: %w", err)
	}
	history.Snapshots = make([]model.Snapshot, len(rows))
	for index, row := range rows {
		if history.Snapshots[index], err = row.decodeSnapshot(); err != nil {
			return model.RosterHistory{}, err
		}
	}
	history.HolidayCounts, err = countHolidayShifts(ctx, s.pool, roster.TeamID, history.EndDate)
	return history, err
}
