package roster

import (
	"slices"

	"github.com/google/uuid"

	"evenrota/internal/civil"
	"evenrota/internal/model"
)

// CountFillableGaps counts the people with skillIDs that a shift type could use on date: for a skill of theirs
// that is short, or for the head count that the skills they lack do not account for.
func CountFillableGaps(snapshot model.Snapshot, date civil.Date, shiftType model.ShiftType, skillIDs []uuid.UUID) int {
	requiredCount := getRequiredCount(shiftType, date, snapshot.SpecialDates)
	isAssigned := map[uuid.UUID]bool{}
	for _, assignment := range snapshot.Assignments {
		if assignment.Date == date && assignment.ShiftTypeID == shiftType.ID {
			isAssigned[assignment.MembershipID] = true
		}
	}
	heldSkillGapCount, otherSkillGapCount := 0, 0
	for _, minimum := range shiftType.SkillMinimums {
		gapCount := min(minimum.Count, requiredCount)
		for _, member := range snapshot.Members {
			if isAssigned[member.ID] && slices.Contains(member.SkillIDs, minimum.SkillID) {
				gapCount--
			}
		}
		if slices.Contains(skillIDs, minimum.SkillID) {
			heldSkillGapCount = max(heldSkillGapCount, gapCount)
		} else {
			otherSkillGapCount = max(otherSkillGapCount, gapCount)
		}
	}
	return max(heldSkillGapCount, requiredCount-len(isAssigned)-otherSkillGapCount)
}

// getRequiredCount prefers a special date's own number to the weekday's. An archived shift type needs nobody.
func getRequiredCount(shiftType model.ShiftType, date civil.Date, specialDates []model.SpecialDate) int {
	if shiftType.Archived {
		return 0
	}
	for _, specialDate := range specialDates {
		for _, entry := range specialDate.RequiredCounts {
			if specialDate.Date == date && entry.ShiftTypeID == shiftType.ID {
				return entry.Count
			}
		}
	}
	return shiftType.RequiredCounts[date.Weekday()]
}
