package roster

import (
	"github.com/google/uuid"

	"evenrota/internal/civil"
	"evenrota/internal/model"
)

// CountOpenSlots returns how many more people a shift type requires on date. An archived shift type
// requires nobody.
func CountOpenSlots(snapshot model.Snapshot, date civil.Date, shiftTypeID uuid.UUID) int {
	openCount := 0
	for _, shiftType := range snapshot.ShiftTypes {
		if shiftType.ID == shiftTypeID && !shiftType.Archived {
			openCount = shiftType.RequiredCounts[date.Weekday()]
		}
	}
	for _, assignment := range snapshot.Assignments {
		if assignment.Date == date && assignment.ShiftTypeID == shiftTypeID {
			openCount--
		}
	}
	return max(openCount, 0)
}
