package roster

import (
	"context"
	"crypto/sha256"
	"encoding/json"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"evenrota/internal/model"
	"evenrota/internal/postgres"
	"evenrota/internal/team"
)

const (
	// fromCurrentVersions selects the published rosters that end on or after $3, or else the last one.
	fromCurrentVersions = fromLatestVersions + `
		AND r.end_date >= LEAST($3, (SELECT max(end_date) FROM rosters WHERE team_id = $1 AND version > 0))
		ORDER BY r.end_date`
	selectCurrentMetadata     = `SELECT ` + publicationColumns + `, ` + presentColumns + fromCurrentVersions
	selectCurrentPublications = `SELECT ` + publicationColumns + `, ` + snapshotColumns + fromCurrentVersions
)

// LatestPublications is the result of a conditional read.
type LatestPublications struct {
	ETag string
	// Publications is nil if the caller's copy is current.
	Publications []model.Publication
}

// ListLatestPublications returns the latest version of each roster that ended yesterday or later, or of
// the last published roster if there is none. It reads no snapshot if ifNoneMatch lists the current ETag.
func (s *Service) ListLatestPublications(ctx context.Context, userID, teamID uuid.UUID, ifNoneMatch string) (LatestPublications, error) {
	access, err := s.teams.Authorize(ctx, userID, teamID, team.AnyMember)
	if err != nil {
		return LatestPublications{}, err
	}
	if ifNoneMatch != "" {
		_, etag, err := queryCurrentVersions(ctx, s.pool, access, selectCurrentMetadata)
		if err != nil || strings.Contains(ifNoneMatch, etag) {
			return LatestPublications{ETag: etag}, err
		}
	}
	rows, etag, err := queryCurrentVersions(ctx, s.pool, access, selectCurrentPublications)
	if err != nil {
		return LatestPublications{}, err
	}
	publications := make([]model.Publication, len(rows))
	for index, row := range rows {
		if publications[index], err = buildPublication(ctx, s.pool, access.MembershipID, row); err != nil {
			return LatestPublications{}, err
		}
	}
	return LatestPublications{ETag: etag, Publications: publications}, nil
}

// queryCurrentVersions returns the rows of sql with their ETag. A snapshot never changes, so the
// other columns determine the response.
func queryCurrentVersions(ctx context.Context, db postgres.Querier, access team.Access, sql string) ([]publicationRow, string, error) {
	rows, err := postgres.QueryAll[publicationRow](ctx, db, sql, access.TeamID, access.MembershipID, access.Today().AddDays(-1))
	if err != nil {
		return nil, "", fmt.Errorf("list latest publications: %w", err)
	}
	inputs := []any{access.MembershipID}
	for _, row := range rows {
		inputs = append(inputs, row.ID, row.PublishedBy, row.AcknowledgedAt, row.AcknowledgedVersion, row.IsStaff, row.OwnLeave,
			row.PresentMembersJSON, row.PresentSetupJSON)
	}
	inputsJSON, err := json.Marshal(inputs)
	return rows, fmt.Sprintf(`"%x"`, sha256.Sum256(inputsJSON)), err
}
