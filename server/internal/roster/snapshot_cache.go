package roster

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	lru "github.com/hashicorp/golang-lru/v2"

	"evenrota/internal/model"
	"evenrota/internal/postgres"
	"evenrota/internal/shifttype"
)

// cachedSnapshotCount bounds the cache at about 20 MB, for rosters of 200 members and four weeks.
const cachedSnapshotCount = 64

// snapshotsByPublicationID needs no invalidation, because a stored snapshot never changes. lru.New fails
// only for a size below 1.
var snapshotsByPublicationID, _ = lru.New[uuid.UUID, model.Snapshot](cachedSnapshotCount)

// loadStoredSnapshot is the only reader of stored snapshots. The caller may modify the lists of the result.
func loadStoredSnapshot(ctx context.Context, db postgres.Querier, publicationID uuid.UUID) (model.Snapshot, error) {
	if snapshot, isCached := snapshotsByPublicationID.Get(publicationID); isCached {
		return cloneSnapshot(snapshot), nil
	}
	snapshot, err := postgres.QueryValue[model.Snapshot](ctx, db, `SELECT snapshot FROM publications WHERE id = $1`, publicationID)
	if err != nil {
		return model.Snapshot{}, fmt.Errorf("read snapshot of publication %s: %w", publicationID, postgres.MapNoRows(err, errPublicationNotFound))
	}
	shifttype.FillDefaults(snapshot.ShiftTypes)
	snapshotsByPublicationID.Add(publicationID, snapshot)
	return cloneSnapshot(snapshot), nil
}

func cloneSnapshot(snapshot model.Snapshot) model.Snapshot {
	snapshot.Members = slices.Clone(snapshot.Members)
	snapshot.Assignments = slices.Clone(snapshot.Assignments)
	snapshot.DayNotes = slices.Clone(snapshot.DayNotes)
	snapshot.FrozenShifts = slices.Clone(snapshot.FrozenShifts)
	snapshot.ShiftTypes = slices.Clone(snapshot.ShiftTypes)
	for index, shiftType := range snapshot.ShiftTypes {
		snapshot.ShiftTypes[index].RequiredCounts = slices.Clone(shiftType.RequiredCounts)
		snapshot.ShiftTypes[index].SkillMinimums = slices.Clone(shiftType.SkillMinimums)
	}
	return snapshot
}
