package roster

import (
	"slices"

	"github.com/google/uuid"

	"evenrota/internal/model"
	"evenrota/internal/team"
)

// presentSetupColumn is the presentSetup of a publication p.
const presentSetupColumn = `json_build_object(
	'skills', (SELECT json_agg(json_build_object('id', id, 'name', name) ORDER BY position) FROM skills WHERE team_id = p.team_id),
	'specialDates', (
		SELECT json_agg(` + team.SpecialDateJSON + ` ORDER BY d.date)
		FROM special_dates d JOIN rosters period ON d.date BETWEEN period.start_date AND period.end_date
		WHERE d.team_id = p.team_id AND period.id = p.roster_id
	)
) AS present_setup`

// presentSetup is the part of a team's setup that applies to its snapshots without a publish.
type presentSetup struct {
	Skills       []model.Skill       `json:"skills"`
	SpecialDates []model.SpecialDate `json:"specialDates"`
}

// resolveSetup gives a decoded snapshot the team's present skills and special dates, and takes deleted
// skills off its shift types.
func resolveSetup(snapshot *model.Snapshot, setup presentSetup) {
	snapshot.Skills, snapshot.SpecialDates = setup.Skills, setup.SpecialDates
	isDeleted := func(skillID uuid.UUID) bool {
		return !slices.ContainsFunc(setup.Skills, func(skill model.Skill) bool { return skill.ID == skillID })
	}
	for index := range snapshot.ShiftTypes {
		shiftType := &snapshot.ShiftTypes[index]
		if shiftType.RequiredSkillID != nil && isDeleted(*shiftType.RequiredSkillID) {
			shiftType.RequiredSkillID = nil
		}
		shiftType.SkillMinimums = slices.DeleteFunc(shiftType.SkillMinimums, func(minimum model.SkillMinimum) bool { return isDeleted(minimum.SkillID) })
	}
}
