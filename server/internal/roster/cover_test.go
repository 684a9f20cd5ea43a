package roster_test

import (
	"encoding/json"
	"os"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evenrota/dev/apitest"
	"evenrota/internal/civil"
	"evenrota/internal/model"
	"evenrota/internal/roster"
)

type gapVector struct {
	Name           string
	RequiredCount  int
	SpecialCount   *int
	Minimums       map[string]int
	AssignedSkills [][]string
	Skills         []string
	Expected       int
}

func toSkillIDs(names ...string) []uuid.UUID {
	skillIDs := make([]uuid.UUID, len(names))
	for index, name := range names {
		skillIDs[index] = uuid.NewSHA1(uuid.Nil, []byte(name))
	}
	return skillIDs
}

func (v gapVector) buildCover(date civil.Date) (model.Snapshot, model.ShiftType) {
	shiftType := model.ShiftType{ID: uuid.New(), RequiredCounts: slices.Repeat([]int{v.RequiredCount}, civil.DaysPerWeek)}
	for name, count := range v.Minimums {
		shiftType.SkillMinimums = append(shiftType.SkillMinimums, model.SkillMinimum{SkillID: toSkillIDs(name)[0], Count: count})
	}
	var snapshot model.Snapshot
	for _, names := range v.AssignedSkills {
		member := model.SnapshotMember{ID: uuid.New(), SkillIDs: toSkillIDs(names...)}
		snapshot.Members = append(snapshot.Members, member)
		snapshot.Assignments = append(snapshot.Assignments, model.Assignment{MembershipID: member.ID, Date: date, ShiftTypeID: shiftType.ID})
	}
	if v.SpecialCount != nil {
		snapshot.SpecialDates = []model.SpecialDate{
			{Date: date, RequiredCounts: []model.SpecialDateCount{{ShiftTypeID: shiftType.ID, Count: *v.SpecialCount}}},
		}
	}
	return snapshot, shiftType
}

func TestFillableGapsMatchTheSharedVectors(t *testing.T) {
	content, err := os.ReadFile("../../testdata/fillable-gap-vectors.json")
	require.NoError(t, err)
	var vectors []gapVector
	require.NoError(t, json.Unmarshal(content, &vectors))
	require.NotEmpty(t, vectors)
	for _, vector := range vectors {
		t.Run(vector.Name, func(t *testing.T) {
			date := apitest.ParseDate(monday)
			snapshot, shiftType := vector.buildCover(date)

			actual := roster.CountFillableGaps(snapshot, date, shiftType, toSkillIDs(vector.Skills...))

			assert.Equal(t, vector.Expected, actual)
		})
	}
}
