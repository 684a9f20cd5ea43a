package calendar

import (
	"fmt"
	"slices"
	"strings"
	"unicode"

	ics "github.com/arran4/golang-ical"
	"github.com/google/uuid"

	"evenrota/internal/civil"
	"evenrota/internal/roster"
)

// refreshInterval is a hint. Some calendar apps refresh only once a day.
const refreshInterval = "PT1H"

// partSuffixes tell apart the UIDs of a split shift's events. The first keeps the UID of the unsplit shift.
var partSuffixes = []string{"", "-2"}

type feedOwner struct {
	MembershipID uuid.UUID
	TeamID       uuid.UUID
	TeamName     string
}

func renderCalendar(owner feedOwner, versions []roster.PublishedVersion) (string, error) {
	calendar := ics.NewCalendar()
	calendar.SetProductId("-//Evenrota//Shifts//EN")
	calendar.SetName(owner.TeamName + " shifts")
	calendar.SetRefreshInterval(refreshInterval)
	calendar.SetXPublishedTTL(refreshInterval)
	addUTCTimeZone(calendar)
	for _, version := range versions {
		if err := addShiftEvents(calendar, owner, version); err != nil {
			return "", err
		}
	}
	return calendar.Serialize(ics.WithNewLineWindows), nil
}

// addUTCTimeZone keeps the feed of a member without shifts valid: RFC 5545 requires at least one component.
func addUTCTimeZone(calendar *ics.Calendar) {
	observance := calendar.AddTimezone("UTC").AddStandard()
	observance.AddProperty(ics.ComponentPropertyDtStart, "19700101T000000")
	observance.AddProperty(ics.ComponentProperty(ics.PropertyTzoffsetfrom), "+0000")
	observance.AddProperty(ics.ComponentProperty(ics.PropertyTzoffsetto), "+0000")
}

// addShiftEvents adds an event for each part of the owner's shifts in one roster. A UID stands for a cell
// and SEQUENCE is the roster's version, so a changed shift updates its event.
func addShiftEvents(calendar *ics.Calendar, owner feedOwner, version roster.PublishedVersion) error {
	snapshot := roster.FilterByMember(version.Snapshot, owner.MembershipID)
	resolver := roster.NewShiftResolver(snapshot)
	dayNotesByDate := make(map[civil.Date]string, len(snapshot.DayNotes))
	for _, note := range snapshot.DayNotes {
		dayNotesByDate[note.Date] = note.Text
	}

	for _, assignment := range snapshot.Assignments {
		shift := resolver.Resolve(assignment)
		intervals, err := shift.ListIntervals()
		if err != nil {
			return err
		}
		for index, interval := range intervals {
			event := calendar.AddEvent(fmt.Sprintf("%s-%s%s@evenrota", shift.Date, owner.MembershipID, partSuffixes[index]))
			event.SetDtStampTime(version.PublishedAt)
			event.SetSequence(version.Version)
			event.SetStartAt(interval.StartsAt)
			event.SetEndAt(interval.EndsAt)
			event.SetSummary(shift.Name + " · " + owner.TeamName)
			if description := describeShift(shift, dayNotesByDate[shift.Date]); description != "" {
				event.SetDescription(removeControlCharacters(description))
			}
		}
	}
	return nil
}

func describeShift(shift roster.Shift, dayNote string) string {
	lines := []string{shift.GetNote(), dayNote}
	if shift.BreakMinutes > 0 && shift.BreakStart == "" {
		lines = append(lines, fmt.Sprintf("Unpaid break: %d min", shift.BreakMinutes))
	}
	return strings.Join(slices.DeleteFunc(lines, func(line string) bool { return line == "" }), "\n")
}

// removeControlCharacters keeps only tab and line feed, as iCalendar text can hold no other.
func removeControlCharacters(text string) string {
	return strings.Map(func(character rune) rune {
		if unicode.IsControl(character) && character != '\n' && character != '\t' {
			return -1
		}
		return character
	}, text)
}
