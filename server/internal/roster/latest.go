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

// selectCurrentPublications selects the published rosters that end on or after $3, or else the last one.
const selectCurrentPublications = `SELECT ` + publicationColumns + `, ` + presentColumns + fromLatestVersions + `
	AND r.end_date >= LEAST($3, (SELECT max(end_date) FROM rosters WHERE team_id = $1 AND version > 0))
	ORDER BY r.end_date`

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
	rows, err := postgres.QueryAll[publicationRow](ctx, s.pool, selectCurrentPublications, teamID, access.MembershipID, access.Today().AddDays(-1))
	if err != nil {
		return LatestPublications{}, fmt.Errorf("list latest publications of team %s: %w", teamID, err)
	}
	etag, err := computeETag(access.MembershipID, rows)
	if err != nil || strings.Contains(ifNoneMatch, etag) {
		return LatestPublications{ETag: etag}, err
	}
	publications := make([]model.Publication, len(rows))
	for index, row := range rows {
		if publications[index], err = buildPublication(ctx, s.pool, access.MembershipID, row); err != nil {
			return LatestPublications{}, err
		}
	}
	return LatestPublications{ETag: etag, Publications: publications}, nil
}

// computeETag needs no snapshot, because a publication's id determines it.
func computeETag(membershipID uuid.UUID, rows []publicationRow) (string, error) {
	content, err := json.Marshal([]any{membershipID, rows})
	return fmt.Sprintf(`"%x"`, sha256.Sum256(content)), err
}
