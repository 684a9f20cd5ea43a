package roster

import (
	"context"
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
func (s *Service) GetPublication(ctx context.Context, userID, publicationID uuid.UUID) (model.Publication, error) {
	status, access, err := s.authorizePublication(ctx, userID, publicationID, team.AnyMember)
	if err != nil {
		return model.Publication{}, err
	}
	return loadPublication(ctx, s.pool, access.MembershipID, status.RosterID, status.Version)
}

func loadPublication(ctx context.Context, db postgres.Querier, membershipID, rosterID uuid.UUID, version int) (model.Publication, error) {
	row, err := postgres.QueryOne[publicationRow](ctx, db,
		`SELECT `+publicationColumns+`, `+snapshotColumns+` FROM publications p WHERE p.roster_id = $1 AND p.version = $3`,
		rosterID, membershipID, version)
	if err != nil {
		return model.Publication{}, postgres.MapNoRows(err, errPublicationNotFound)
	}
	return buildPublication(ctx, db, membershipID, row)
}

// buildPublication decodes row, and adds a member's changes since the last version that they acknowledged.
func buildPublication(ctx context.Context, db postgres.Querier, membershipID uuid.UUID, row publicationRow) (model.Publication, error) {
	snapshot, err := row.decodeSnapshot()
	if err != nil {
		return model.Publication{}, err
	}
	publication := row.Publication
	publication.Snapshot = snapshot
	ownChanges, err := compareWithAcknowledged(ctx, db, membershipID, publication)
	if err != nil {
		return model.Publication{}, fmt.Errorf("compare with the acknowledged version: %w", err)
	}
	publication.OwnChanges, publication.TimeZoneChanged = ownChanges.ShiftChanges, ownChanges.TimeZoneChanged
	return publication, nil
}

// compareWithAcknowledged compares publication with the last version that a member acknowledged, and keeps
// only that member's shift changes.
func compareWithAcknowledged(
	ctx context.Context, db postgres.Querier, membershipID uuid.UUID, publication model.Publication,
) (model.RosterChanges, error) {
	if publication.AcknowledgedVersion == nil || *publication.AcknowledgedVersion >= publication.Version {
		return model.RosterChanges{ShiftChanges: []model.ShiftChange{}}, nil
	}
	acknowledged, err := loadSnapshot(ctx, db, publication.RosterID, *publication.AcknowledgedVersion)
	if err != nil {
		return model.RosterChanges{}, err
	}
	return compareSnapshots(FilterByMember(acknowledged, membershipID), FilterByMember(publication.Snapshot, membershipID)), nil
}
