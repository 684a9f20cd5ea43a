package roster

import (
	"context"
	"time"

	"github.com/google/uuid"

	"evenrota/internal/apperror"
	"evenrota/internal/civil"
	"evenrota/internal/model"
	"evenrota/internal/postgres"
	"evenrota/internal/team"
)

// publicationColumns describes a publication p for the member whose id is $2. Of the leave entries that start
// on one date of the roster, own_leave keeps the longest, so it has at most one entry for each date.
const publicationColumns = `p.id, p.roster_id, p.team_id, p.version, p.published_at, p.published_by,
	(SELECT acknowledged_at FROM acknowledgments WHERE publication_id = p.id AND membership_id = $2) AS acknowledged_at,
	(SELECT version FROM publications JOIN acknowledgments ON publication_id = id
		WHERE roster_id = p.roster_id AND membership_id = $2 ORDER BY version DESC LIMIT 1) AS acknowledged_version,
	EXISTS (SELECT FROM memberships WHERE id = $2 AND role = 'staff') AS is_staff,
	(SELECT COALESCE(json_agg(own), '[]') FROM (
		SELECT DISTINCT ON (GREATEST(l.start_date, roster.start_date))
			l.id, l.membership_id AS "membershipId", l.start_date AS "startDate", l.end_date AS "endDate", l.type, l.status,
			coalesce(l.hours, 0) AS hours, l.has_custom_hours AS "hasCustomHours"
		FROM leave_entries l JOIN rosters roster ON l.start_date <= roster.end_date AND l.end_date >= roster.start_date
		WHERE roster.id = p.roster_id AND l.membership_id = $2 AND l.status = 'approved'
		ORDER BY GREATEST(l.start_date, roster.start_date), l.end_date DESC, l.id
	) own) AS own_leave`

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
		`SELECT `+publicationColumns+`, `+presentColumns+` FROM publications p WHERE p.roster_id = $1 AND p.version = $3`,
		rosterID, membershipID, version)
	if err != nil {
		return model.Publication{}, postgres.MapNoRows(err, errPublicationNotFound)
	}
	return buildPublication(ctx, db, membershipID, row)
}

// buildPublication adds to row its snapshot, and the changes that a member has yet to acknowledge.
func buildPublication(ctx context.Context, db postgres.Querier, membershipID uuid.UUID, row publicationRow) (model.Publication, error) {
	snapshot, err := row.loadSnapshot(ctx, db)
	if err != nil {
		return model.Publication{}, err
	}
	publication := row.Publication
	publication.Snapshot = snapshot
	var comparedVersions []int
	if row.IsStaff {
		comparedVersions = listComparedVersions(row.AcknowledgedVersion, row.Version)
	}
	changes, err := loadOwnChanges(ctx, db, membershipID, row, snapshot, comparedVersions)
	publication.OwnChanges, publication.OwnNoteChanges = changes.ShiftChanges, changes.DayNoteChanges
	publication.TimeZoneChanged = changes.TimeZoneChanged
	return publication, err
}
