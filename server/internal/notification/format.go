package notification

import (
	"regexp"
	"strconv"
	"strings"
	"time"

	"evenrota/internal/civil"
)

// A stored text holds each year and clock time as a placeholder, which renderText resolves for its reader.
// The delimiters are control characters, which no name can contain, so users' own text is never rewritten.
const (
	placeholderStart = "\x02"
	placeholderEnd   = "\x03"
)

var placeholderPattern = regexp.MustCompile(placeholderStart + `[\d:]+` + placeholderEnd)

// FormatDate writes a date into a message. It reads "Mon 1 Feb", or "Mon 3 Jan 2028" outside the current year.
func FormatDate(date civil.Date) string {
	return date.Format("Mon 2 Jan") + formatYear(date)
}

// FormatDateRange writes inclusive dates into a message: "Mon 1 Feb", "1–7 Feb", "25 Jan – 7 Feb" or
// "27 Dec 2027 – 2 Jan 2028". Outside the current year, each form ends with the year.
func FormatDateRange(start, end civil.Date) string {
	startYear, startMonth, _ := start.MidnightUTC().Date()
	endYear, endMonth, _ := end.MidnightUTC().Date()
	switch {
	case start == end:
		return FormatDate(start)
	case startYear != endYear:
		return start.Format("2 Jan 2006") + " – " + end.Format("2 Jan 2006")
	case startMonth != endMonth:
		return start.Format("2 Jan") + " – " + end.Format("2 Jan") + formatYear(end)
	default:
		return start.Format("2") + "–" + end.Format("2 Jan") + formatYear(end)
	}
}

// FormatTime writes an HH:mm time into a message. It reads "19:30" or "7:30 pm", by the reader's clock.
func FormatTime(clockTime string) string {
	return placeholderStart + clockTime + placeholderEnd
}

// FormatTimeRange writes two HH:mm times into a message: "07:00–15:30" or "7 am–3:30 pm".
func FormatTimeRange(start, end string) string {
	return FormatTime(start) + "–" + FormatTime(end)
}

func formatYear(date civil.Date) string {
	return placeholderStart + date.Format("2006") + placeholderEnd
}

// reader holds what decides how a user sees years and times.
type reader struct {
	currentYear     int
	uses12HourClock bool
}

func (s *Service) newReader(uses12HourClock bool) reader {
	return reader{currentYear: s.clock.Now().Year(), uses12HourClock: uses12HourClock}
}

func (r reader) renderText(text string) string {
	return placeholderPattern.ReplaceAllStringFunc(text, func(placeholder string) string {
		value := strings.Trim(placeholder, placeholderStart+placeholderEnd)
		if clockTime, err := time.Parse("15:04", value); err == nil {
			return r.renderTime(clockTime)
		}
		if value == strconv.Itoa(r.currentYear) {
			return ""
		}
		return " " + value
	})
}

func (r reader) renderTime(clockTime time.Time) string {
	switch {
	case !r.uses12HourClock:
		return clockTime.Format("15:04")
	case clockTime.Minute() == 0:
		return clockTime.Format("3 pm")
	default:
		return clockTime.Format("3:04 pm")
	}
}
