package roster

import (
	"fmt"
	"time"

	"github.com/google/uuid"

	"evenrota/internal/civil"
	"evenrota/internal/model"
	"evenrota/internal/shifttype"
)

// Shift is an assignment with its times resolved. It belongs to the date on which it starts.
type Shift struct {
	shifttype.Times

	Date        civil.Date
	ShiftTypeID uuid.UUID
	Name        string
	Category    model.ShiftCategory
	TimeZone    string
	Details     *model.ShiftDetails
}

// Interval is a part of a shift as instants.
type Interval struct {
	StartsAt, EndsAt time.Time
}

// occurrence identifies a shift type on one date.
type occurrence struct {
	date        civil.Date
	shiftTypeID uuid.UUID
}

// ShiftResolver is the only reader of the times in a snapshot's shift types. It matches the app's createShift.
type ShiftResolver struct {
	defaultsByShiftTypeID map[uuid.UUID]Shift
	frozenByOccurrence    map[occurrence]Shift
}

// NewShiftResolver indexes the shift types, time zone and frozen shifts of snapshot.
func NewShiftResolver(snapshot model.Snapshot) ShiftResolver {
	resolver := ShiftResolver{map[uuid.UUID]Shift{}, map[occurrence]Shift{}}
	for _, shiftType := range snapshot.ShiftTypes {
		resolver.defaultsByShiftTypeID[shiftType.ID] = Shift{
			Times: shifttype.GetTimes(shiftType), Name: shiftType.Name, Category: shiftType.Category, TimeZone: snapshot.TimeZone,
		}
	}
	for _, frozen := range snapshot.FrozenShifts {
		times := shifttype.Times{
			Start: frozen.Start, End: frozen.End, BreakMinutes: frozen.BreakMinutes, BreakStart: model.GetOrDefault(frozen.BreakStart, ""),
		}
		resolver.frozenByOccurrence[occurrence{frozen.Date, frozen.ShiftTypeID}] = Shift{
			Times: times, Name: frozen.Name, Category: frozen.Category, TimeZone: frozen.TimeZone,
		}
	}
	return resolver
}

// Resolve applies the details of assignment to its shift type as it is on that date. A break that does not
// fit the result is left out. An assignment with only a date and a shift type gives the usual shift.
func (r ShiftResolver) Resolve(assignment model.Assignment) Shift {
	shift, isFrozen := r.frozenByOccurrence[occurrence{assignment.Date, assignment.ShiftTypeID}]
	if !isFrozen {
		shift = r.defaultsByShiftTypeID[assignment.ShiftTypeID]
	}
	shift.Date, shift.ShiftTypeID, shift.Details = assignment.Date, assignment.ShiftTypeID, assignment.Details
	shift.Times = shift.ApplyDetails(assignment.Details).DropInvalidBreak()
	return shift
}

// ListIntervals returns the instants of each part of the shift.
func (s Shift) ListIntervals() ([]Interval, error) {
	location, err := civil.LoadLocation(s.TimeZone)
	if err != nil {
		return nil, fmt.Errorf("load time zone %q: %w", s.TimeZone, err)
	}
	resolveTime := func(clockTime string) time.Time {
		if clockTime < s.Start {
			return ResolveLocalTime(s.Date.AddDays(1), clockTime, location)
		}
		return ResolveLocalTime(s.Date, clockTime, location)
	}
	var intervals []Interval
	for _, part := range s.ListParts() {
		intervals = append(intervals, Interval{resolveTime(part.Start), resolveTime(part.End)})
	}
	return intervals, nil
}

// GetStartInstant returns the instant at which the shift starts.
func (s Shift) GetStartInstant() (time.Time, error) {
	intervals, err := s.ListIntervals()
	if err != nil {
		return time.Time{}, err
	}
	return intervals[0].StartsAt, nil
}

// GetNote returns the shift's own note, or an empty string.
func (s Shift) GetNote() string {
	return getNote(s.Details)
}

// GetSummary returns the shift as the API shows it.
func (s Shift) GetSummary() model.ShiftSummary {
	summary := model.ShiftSummary{
		ShiftTypeID: s.ShiftTypeID, Name: s.Name, Start: s.Start, End: s.End, BreakMinutes: s.BreakMinutes, Details: s.Details,
	}
	if s.BreakStart != "" {
		summary.BreakStart = new(s.BreakStart)
	}
	return summary
}

// GetTimes returns the times and break of summary as one comparable value.
func GetTimes(summary model.ShiftSummary) shifttype.Times {
	return shifttype.Times{
		Start: summary.Start, End: summary.End, BreakMinutes: summary.BreakMinutes, BreakStart: model.GetOrDefault(summary.BreakStart, ""),
	}
}

func getNote(details *model.ShiftDetails) string {
	return model.GetOrDefault(details, model.ShiftDetails{}).Note
}
