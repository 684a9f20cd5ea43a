package roster

import (
	"flag"
	"fmt"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"evenrota/internal/civil"
	"evenrota/internal/model"
	"evenrota/internal/shifttype"
)

// The week includes London's spring clock change.
var propertyStartDate = civil.NewDate(2027, time.March, 24)

var (
	clockTimes = rapid.Map(rapid.IntRange(0, 47), func(index int) string { return fmt.Sprintf("%02d:%02d", index/2, index%2*30) })
	timeZones  = rapid.SampledFrom([]string{"Europe/London", "Asia/Kolkata", "Pacific/Kiritimati", "Pacific/Pago_Pago"})
)

func drawShiftType(t *rapid.T, id uuid.UUID) model.ShiftType {
	start := clockTimes.Draw(t, "start")
	shiftType := model.ShiftType{
		ID:           id,
		Name:         rapid.SampledFrom([]string{"Early", "Late"}).Draw(t, "name"),
		Start:        start,
		End:          clockTimes.Filter(func(end string) bool { return end != start }).Draw(t, "end"),
		BreakMinutes: rapid.SampledFrom([]int{0, 30, 180}).Draw(t, "breakMinutes"),
		BreakStart:   rapid.Ptr(clockTimes, true).Draw(t, "breakStart"),
		Category:     rapid.SampledFrom([]model.ShiftCategory{model.ShiftCategoryNight, model.ShiftCategoryOther}).Draw(t, "category"),
	}
	if shifttype.GetTimes(shiftType).Validate("") != nil {
		shiftType.BreakMinutes, shiftType.BreakStart = 0, nil
	}
	return shiftType
}

func drawSnapshot(t *rapid.T) model.Snapshot {
	snapshot := model.Snapshot{
		StartDate:  propertyStartDate,
		EndDate:    propertyStartDate.AddDays(civil.DaysPerWeek - 1),
		TimeZone:   timeZones.Draw(t, "timeZone"),
		ShiftTypes: []model.ShiftType{drawShiftType(t, uuid.UUID{1}), drawShiftType(t, uuid.UUID{2})},
	}
	details := rapid.Ptr(rapid.Map(clockTimes, func(start string) model.ShiftDetails { return model.ShiftDetails{Start: &start} }), true)
	for _, membershipID := range []uuid.UUID{{3}, {4}} {
		for dayIndex := range rapid.IntRange(1, civil.DaysPerWeek).Draw(t, "dayCount") {
			snapshot.Assignments = append(snapshot.Assignments, model.Assignment{
				MembershipID: membershipID,
				Date:         propertyStartDate.AddDays(dayIndex),
				ShiftTypeID:  rapid.SampledFrom(snapshot.ShiftTypes).Draw(t, "shiftType").ID,
				Details:      details.Draw(t, "details"),
			})
		}
	}
	return snapshot
}

func requireStartedShiftsUnchanged(t *rapid.T, before, after model.Snapshot, now time.Time) {
	changes := compareShifts(before, after)
	for _, assignment := range before.Assignments {
		expected := NewShiftResolver(before).Resolve(assignment)
		startsAt, err := expected.GetStartInstant()
		require.NoError(t, err)
		if startsAt.After(now) {
			continue
		}
		require.Equal(t, expected, NewShiftResolver(after).Resolve(assignment))
		require.False(t, slices.ContainsFunc(changes, func(change model.ShiftChange) bool {
			return change.MembershipID == assignment.MembershipID && change.Date == assignment.Date
		}), "the started shift on %s is listed as a change", assignment.Date)
	}
}

func TestNoSequenceOfSetupEditsAndPublishesChangesAStartedShift(t *testing.T) {
	// Pass -rapid.seed to try other sequences.
	if seed := flag.Lookup("rapid.seed").Value; seed.String() == "0" {
		require.NoError(t, seed.Set("1"))
	}
	rapid.Check(t, func(t *rapid.T) {
		published := drawSnapshot(t)
		workingCopy, now := published, propertyStartDate.AddDays(-1).MidnightUTC()
		t.Repeat(map[string]func(*rapid.T){
			"advance the clock": func(t *rapid.T) {
				now = now.Add(time.Duration(rapid.IntRange(1, 60).Draw(t, "halfHourCount")) * 30 * time.Minute)
			},
			"edit a shift type": func(t *rapid.T) {
				index := rapid.IntRange(0, 1).Draw(t, "index")
				workingCopy.ShiftTypes = slices.Clone(workingCopy.ShiftTypes)
				workingCopy.ShiftTypes[index] = drawShiftType(t, workingCopy.ShiftTypes[index].ID)
			},
			"change the time zone": func(t *rapid.T) { workingCopy.TimeZone = timeZones.Draw(t, "timeZone") },
			"publish": func(t *rapid.T) {
				next, err := freezeStartedShifts(workingCopy, published, now)
				require.NoError(t, err)
				requireStartedShiftsUnchanged(t, published, next, now)
				published = next
			},
		})
	})
}
