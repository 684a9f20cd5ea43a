package roster

import (
	"github.com/google/uuid"

	"evenrota/internal/civil"
	"evenrota/internal/model"
)

// CountGaps returns how many more people a shift type requires on date. An archived shift type
// requires nobody.
func CountGaps(snapshot model.Snapshot, date civil.Date, shiftTypeID uuid.UUID) int {
	gapCount := 0
	for _, shiftType := range snapshot.ShiftTypes {
		if shiftType.ID == shiftTypeID && !shiftType.Archived {
			gapCount = shiftType.RequiredCounts[date.Weekday()]
		}
	}
	for _, assignment := range snapshot.Assignments {
		if assignment.Date == date && assignment.ShiftTypeID == shiftTypeID {
			gapCount--
		}
	}
	return max(gapCount, 0)
}
