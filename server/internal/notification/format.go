package notification

import "evenrota/internal/civil"

// FormatDate renders a date for a message: "Mon 1 Feb".
func FormatDate(date civil.Date) string {
	return date.Format("Mon 2 Jan")
}

// FormatDateRange renders inclusive dates for a message: "Mon 1 Feb", "1–7 Feb", "25 Jan – 7 Feb" or
// "27 Dec 2027 – 2 Jan 2028".
func FormatDateRange(start, end civil.Date) string {
	startYear, startMonth, _ := start.MidnightUTC().Date()
	endYear, endMonth, _ := end.MidnightUTC().Date()
	switch {
	case start == end:
		return FormatDate(start)
	case startYear != endYear:
		return start.Format("2 Jan 2006") + " – " + end.Format("2 Jan 2006")
	case startMonth != endMonth:
		return start.Format("2 Jan") + " – " + end.Format("2 Jan")
	default:
		return start.Format("2") + "–" + end.Format("2 Jan")
	}
}
