package calendar

import (
	"fmt"
	"strings"
	"unicode"

	ics "github.com/arran4/golang-ical"
	"github.com/google/uuid"

	"evenrota/internal/civil"
	"evenrota/internal/roster"
)

// refreshInterval is a hint. Some calendar apps refresh only once a day.
const refreshInterval = "PT1H"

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

// addShiftEvents adds the owner's shifts in one roster. A UID stands for a cell and SEQUENCE is the
// roster's version, so a changed shift updates its event.
func addShiftEvents(calendar *ics.Calendar, owner feedOwner, version roster.PublishedVersion) error {
	snapshot := version.Snapshot
	location, err := civil.LoadLocation(snapshot.TimeZone)
	if err != nil {
		return fmt.Errorf("load the snapshot's time zone: %w", err)
	}
	shiftsByCell := roster.IndexShifts(roster.FilterByMember(snapshot, owner.MembershipID))
	notesByDate := make(map[civil.Date]string, len(snapshot.DayNotes))
	for _, note := range snapshot.DayNotes {
		notesByDate[note.Date] = note.Text
	}

	for date := snapshot.StartDate; !date.After(snapshot.EndDate); date = date.AddDays(1) {
		shift, hasShift := shiftsByCell[roster.Cell{MembershipID: owner.MembershipID, Date: date}]
		if !hasShift {
			continue
		}
		startsAt, endsAt := roster.ResolveShift(date, shift.Start, shift.End, location)
		event := calendar.AddEvent(fmt.Sprintf("%s-%s@evenrota", date, owner.MembershipID))
		event.SetDtStampTime(version.PublishedAt)
		event.SetSequence(version.Version)
		event.SetStartAt(startsAt)
		event.SetEndAt(endsAt)
		event.SetSummary(shift.Name + " · " + owner.TeamName)
		if note, hasNote := notesByDate[date]; hasNote {
			event.SetDescription(removeControlCharacters(note))
		}
	}
	return nil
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
