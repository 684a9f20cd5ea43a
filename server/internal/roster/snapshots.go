package roster

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"evenrota/internal/civil"
	"evenrota/internal/model"
	"evenrota/internal/postgres"
)

// The fragments refer to a publication p and its roster r.
const (
	presentColumns = presentMembersColumn + `, ` + presentSetupColumn
	// fromLatestVersions takes the team id as $1.
	fromLatestVersions = `
		FROM rosters r JOIN publications p ON p.roster_id = r.id AND p.version = r.version
		WHERE r.team_id = $1`
	selectLatestVersions = `SELECT p.id, p.roster_id, p.version, p.published_at, ` + presentColumns + fromLatestVersions
)

// publicationRow is a publication without its snapshot.
type publicationRow struct {
	model.Publication
	// IsStaff is false for a manager, who acknowledges nothing.
	IsStaff bool
	// The values of presentColumns. The stored snapshot never changes, so readers apply them.
	PresentMembers []presentMember
	PresentSetup   presentSetup
}

// loadSnapshot returns the stored snapshot with the team's present members, skills and special dates.
func (p publicationRow) loadSnapshot(ctx context.Context, db postgres.Querier) (model.Snapshot, error) {
	snapshot, err := loadStoredSnapshot(ctx, db, p.ID)
	if err != nil {
		return model.Snapshot{}, err
	}
	resolveSetup(&snapshot, p.PresentSetup)
	resolveMembers(&snapshot, p.PresentMembers)
	return snapshot, nil
}

// loadEarlierSnapshot is loadSnapshot for an earlier version of the same roster.
func (p publicationRow) loadEarlierSnapshot(ctx context.Context, db postgres.Querier, version int) (model.Snapshot, error) {
	id, err := postgres.QueryValue[uuid.UUID](ctx, db, `SELECT id FROM publications WHERE roster_id = $1 AND version = $2`, p.RosterID, version)
	if err != nil {
		return model.Snapshot{}, fmt.Errorf("find version %d of roster %s: %w", version, p.RosterID, postgres.MapNoRows(err, errPublicationNotFound))
	}
	p.ID = id
	return p.loadSnapshot(ctx, db)
}

func getPublicationRow(ctx context.Context, db postgres.Querier, rosterID uuid.UUID, version int) (publicationRow, error) {
	row, err := postgres.QueryOne[publicationRow](ctx, db,
		`SELECT p.id, p.roster_id, `+presentColumns+` FROM publications p WHERE p.roster_id = $1 AND p.version = $2`,
		rosterID, version)
	if err != nil {
		// A read holds no lock, so the team may have been deleted since its previous statement.
		return publicationRow{}, fmt.Errorf("read version %d of roster %s: %w", version, rosterID, postgres.MapNoRows(err, errPublicationNotFound))
	}
	return row, nil
}

func loadSnapshot(ctx context.Context, db postgres.Querier, rosterID uuid.UUID, version int) (model.Snapshot, error) {
	row, err := getPublicationRow(ctx, db, rosterID, version)
	if err != nil {
		return model.Snapshot{}, err
	}
	return row.loadSnapshot(ctx, db)
}

// FindPublishedSnapshot returns the id and latest snapshot of the roster that includes date, or
// pgx.ErrNoRows if no published roster does.
func FindPublishedSnapshot(ctx context.Context, db postgres.Querier, teamID uuid.UUID, date civil.Date) (uuid.UUID, model.Snapshot, error) {
	row, err := postgres.QueryOne[publicationRow](ctx, db,
		selectLatestVersions+` AND $2 BETWEEN r.start_date AND r.end_date`, teamID, date)
	if err != nil {
		return uuid.Nil, model.Snapshot{}, err
	}
	snapshot, err := row.loadSnapshot(ctx, db)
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
	return queryPublishedVersions(ctx, db, teamID, `r.end_date >= $2`, startDate)
}

// queryLatestVersionRows takes a condition on the roster r, whose parameters start at $2.
func queryLatestVersionRows(ctx context.Context, db postgres.Querier, teamID uuid.UUID, condition string, arguments ...any) ([]publicationRow, error) {
	rows, err := postgres.QueryAll[publicationRow](ctx, db,
		selectLatestVersions+` AND `+condition+` ORDER BY r.end_date`, append([]any{teamID}, arguments...)...)
	if err != nil {
		return nil, fmt.Errorf("list published versions of team %s: %w", teamID, err)
	}
	return rows, nil
}

// queryPublishedVersions is queryLatestVersionRows with the snapshots.
func queryPublishedVersions(ctx context.Context, db postgres.Querier, teamID uuid.UUID, condition string, arguments ...any) ([]PublishedVersion, error) {
	rows, err := queryLatestVersionRows(ctx, db, teamID, condition, arguments...)
	if err != nil {
		return nil, err
	}
	versions := make([]PublishedVersion, len(rows))
	for index, row := range rows {
		snapshot, err := row.loadSnapshot(ctx, db)
		if err != nil {
			return nil, err
		}
		versions[index] = PublishedVersion{row.RosterID, row.Version, row.PublishedAt, snapshot}
	}
	return versions, nil
}
