// Package shifttype reads shift types, and holds the rules for a shift's times and a shift type's label.
// The app has the same rules, and both test them against the vectors in server/testdata.
package shifttype

import (
	"fmt"
	"time"

	"evenrota/internal/apperror"
	"evenrota/internal/model"
)

const (
	minutesPerHour = 60
	minutesPerDay  = 24 * minutesPerHour
)

// Times are the wall-clock times of a shift, as valid HH:mm. An End before Start is on the next day.
type Times struct {
	Start, End   string
	BreakMinutes int
	// BreakStart is empty unless the shift is split.
	BreakStart string
}

// Part is an unbroken stretch of a shift.
type Part struct {
	Start, End string
}

// GetTimes returns the times that the shifts of shiftType have by default.
func GetTimes(shiftType model.ShiftType) Times {
	return Times{shiftType.Start, shiftType.End, shiftType.BreakMinutes, model.GetOrDefault(shiftType.BreakStart, "")}
}

// ApplyDetails overrides each field that is present in details, which may be nil.
func (t Times) ApplyDetails(details *model.ShiftDetails) Times {
	if details == nil {
		return t
	}
	t.Start, t.End = model.GetOrDefault(details.Start, t.Start), model.GetOrDefault(details.End, t.End)
	t.BreakMinutes = model.GetOrDefault(details.BreakMinutes, t.BreakMinutes)
	if details.BreakStart.IsSpecified() {
		t.BreakStart, _ = details.BreakStart.Get()
	}
	return t
}

// Validate returns validation_failed for an empty shift or a break that does not fit. The name of the
// error's field starts with fieldPrefix.
func (t Times) Validate(fieldPrefix string) error {
	switch {
	case t.Start == t.End:
		return apperror.NewInvalidField(fieldPrefix+"end", "different", "start")
	case t == t.DropInvalidBreak():
		return nil
	case t.BreakStart == "":
		return apperror.NewInvalidField(fieldPrefix+"breakMinutes", "within_shift", "")
	default:
		return apperror.NewInvalidField(fieldPrefix+"breakStart", "within_shift", "")
	}
}

// DropInvalidBreak removes a break that leaves no time to work: on each side of it, if it has a start.
func (t Times) DropInvalidBreak() Times {
	withoutBreak := Times{Start: t.Start, End: t.End}
	if t.BreakMinutes == 0 || t.BreakStart == t.Start {
		return withoutBreak
	}
	minutesToBreakEnd := t.BreakMinutes
	if t.BreakStart != "" {
		minutesToBreakEnd += countMinutes(t.Start, t.BreakStart)
	}
	if minutesToBreakEnd >= t.GetSpanMinutes() {
		return withoutBreak
	}
	return t
}

// GetSpanMinutes returns the wall-clock length, with the break.
func (t Times) GetSpanMinutes() int {
	return countMinutes(t.Start, t.End)
}

// GetPaidMinutes returns the wall-clock length, without the break.
func (t Times) GetPaidMinutes() int {
	return t.GetSpanMinutes() - t.BreakMinutes
}

// ListParts returns one part, or two for a split shift.
func (t Times) ListParts() []Part {
	if t.BreakStart == "" {
		return []Part{{t.Start, t.End}}
	}
	breakEnd := (getMinuteOfDay(t.BreakStart) + t.BreakMinutes) % minutesPerDay
	return []Part{{t.Start, t.BreakStart}, {fmt.Sprintf("%02d:%02d", breakEnd/minutesPerHour, breakEnd%minutesPerHour), t.End}}
}

// countMinutes returns (end − start) mod 24 hours.
func countMinutes(start, end string) int {
	return (getMinuteOfDay(end) - getMinuteOfDay(start) + minutesPerDay) % minutesPerDay
}

func getMinuteOfDay(clockTime string) int {
	timeOfDay, _ := time.Parse("15:04", clockTime)
	return timeOfDay.Hour()*minutesPerHour + timeOfDay.Minute()
}
