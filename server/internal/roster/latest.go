package roster

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"evenrota/internal/model"
	"evenrota/internal/postgres"
	"evenrota/internal/team"
)

// selectCurrentPublications selects the published rosters that end on or after $3, or else the last one.
const selectCurrentPublications = `SELECT ` + publicationColumns + `, ` + presentColumns + fromLatestVersions + `
	AND r.end_date >= LEAST($3, (SELECT max(end_date) FROM rosters WHERE team_id = $1 AND version > 0))
	ORDER BY r.end_date`

// ListLatestPublications returns the latest version of each roster that ended yesterday or later, or of
// the last published roster if there is none. It reads no snapshot if ifNoneMatch lists the current ETag.
func (s *Service) ListLatestPublications(
	ctx context.Context, userID, teamID uuid.UUID, ifNoneMatch string,
) (ConditionalResult[model.PublicationList], error) {
	access, err := s.teams.Authorize(ctx, userID, teamID, team.AnyMember)
	if err != nil {
		return ConditionalResult[model.PublicationList]{}, err
	}
	rows, err := postgres.QueryAll[publicationRow](ctx, s.pool, selectCurrentPublications, teamID, access.MembershipID, access.Today().AddDays(-1))
	if err != nil {
		return ConditionalResult[model.PublicationList]{}, fmt.Errorf("list latest publications of team %s: %w", teamID, err)
	}
	// A publication's id determines its snapshot.
	return loadIfModified(ifNoneMatch, []any{access.MembershipID, rows}, func() (model.PublicationList, error) {
		publications := make([]model.Publication, len(rows))
		for index, row := range rows {
			if publications[index], err = buildPublication(ctx, s.pool, access.MembershipID, row); err != nil {
				return model.PublicationList{}, err
			}
		}
		return model.PublicationList{Publications: publications}, nil
	})
}
