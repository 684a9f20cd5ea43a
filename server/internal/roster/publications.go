package roster

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"

	"evenrota/internal/apperror"
	"evenrota/internal/civil"
	"evenrota/internal/model"
	"evenrota/internal/postgres"
	"evenrota/internal/team"
)

// publicationColumns describes a publication p for the member whose id is $2.
const publicationColumns = `p.id, p.roster_id, p.team_id, p.version, p.published_at, p.published_by,
	(SELECT acknowledged_at FROM acknowledgments WHERE publication_id = p.id AND membership_id = $2) AS acknowledged_at,
	(SELECT version FROM publications JOIN acknowledgments ON publication_id = id
		WHERE roster_id = p.roster_id AND membership_id = $2 ORDER BY version DESC LIMIT 1) AS acknowledged_version`

var errPublicationNotFound = apperror.NewNotFound("publication")

// Publication is model.Publication with its snapshot left as JSON.
type Publication struct {
	model.Publication
	Snapshot json.RawMessage `json:"snapshot,omitempty"`
}

// publicationStatus is a publication without its snapshot.
type publicationStatus struct {
	TeamID        uuid.UUID
	RosterID      uuid.UUID
	StartDate     civil.Date
	EndDate       civil.Date
	Version       int
	LatestVersion int
	PublishedAt   time.Time
	RemindedAt    *time.Time
}

func getPublicationStatus(ctx context.Context, db postgres.Querier, publicationID uuid.UUID) (publicationStatus, error) {
	status, err := postgres.QueryOne[publicationStatus](ctx, db, `
		SELECT p.team_id, p.roster_id, r.start_date, r.end_date, p.version, r.version AS latest_version,
			p.published_at, p.reminded_at
		FROM publications p JOIN rosters r ON r.id = p.roster_id WHERE p.id = $1`, publicationID)
	return status, postgres.MapNoRows(err, errPublicationNotFound)
}

// authorizePublication starts a read by a member of the publication's team.
func (s *Service) authorizePublication(
	ctx context.Context, userID, publicationID uuid.UUID, permission team.Permission,
) (publicationStatus, team.Access, error) {
	status, err := getPublicationStatus(ctx, s.pool, publicationID)
	if err != nil {
		return publicationStatus{}, team.Access{}, err
	}
	access, err := s.teams.Authorize(ctx, userID, status.TeamID, permission)
	return status, access, err
}

// GetPublication returns any version of a roster to a member of its team.
func (s *Service) GetPublication(ctx context.Context, userID, publicationID uuid.UUID) (Publication, error) {
	status, access, err := s.authorizePublication(ctx, userID, publicationID, team.AnyMember)
	if err != nil {
		return Publication{}, err
	}
	return loadPublication(ctx, s.pool, access.MembershipID, status.RosterID, status.Version)
}

func loadPublication(ctx context.Context, db postgres.Querier, membershipID, rosterID uuid.UUID, version int) (Publication, error) {
	row, err := postgres.QueryOne[publicationRow](ctx, db,
		`SELECT `+publicationColumns+`, `+snapshotColumns+` FROM publications p WHERE p.roster_id = $1 AND p.version = $3`,
		rosterID, membershipID, version)
	if err != nil {
		return Publication{}, postgres.MapNoRows(err, errPublicationNotFound)
	}
	return buildPublication(ctx, db, membershipID, row)
}

func buildPublication(ctx context.Context, db postgres.Querier, membershipID uuid.UUID, row publicationRow) (Publication, error) {
	ownChanges, err := compareWithAcknowledged(ctx, db, membershipID, row)
	if err != nil {
		return Publication{}, fmt.Errorf("compare with the acknowledged version: %w", err)
	}
	row.OwnChanges, row.TimeZoneChanged = ownChanges.ShiftChanges, ownChanges.TimeZoneChanged
	snapshotJSON, err := row.getSnapshotJSON()
	return Publication{row.Publication, snapshotJSON}, err
}

// compareWithAcknowledged compares row with the last version that a member acknowledged, and keeps only
// that member's shift changes.
func compareWithAcknowledged(ctx context.Context, db postgres.Querier, membershipID uuid.UUID, row publicationRow) (model.RosterChanges, error) {
	if row.AcknowledgedVersion == nil || *row.AcknowledgedVersion >= row.Version {
		return model.RosterChanges{ShiftChanges: []model.ShiftChange{}}, nil
	}
	acknowledged, err := loadSnapshot(ctx, db, row.RosterID, *row.AcknowledgedVersion)
	if err != nil {
		return model.RosterChanges{}, err
	}
	current, err := row.decodeSnapshot()
	if err != nil {
		return model.RosterChanges{}, err
	}
	return compareSnapshots(FilterByMember(acknowledged, membershipID), FilterByMember(current, membershipID)), nil
}
