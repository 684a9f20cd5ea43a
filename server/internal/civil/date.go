// Package civil provides a calendar date that is independent of any time zone.
package civil

import (
	"cmp"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5/pgtype"
)

// DaysPerWeek is the length of a roster week.
const DaysPerWeek = 7

const (
	secondsPerDay = 24 * 60 * 60
	// unixEpochDayNumber is the number of days from 0001-01-01 to 1970-01-01.
	unixEpochDayNumber = 719162
)

// Date is a day of the Gregorian calendar. It is comparable, reads and writes YYYY-MM-DD as text,
// and maps to PostgreSQL's date type. The zero value is 0001-01-01.
type Date struct {
	dayNumber int
}

// NewDate returns the given day. Values outside their ranges are normalized, as in time.Date.
func NewDate(year int, month time.Month, day int) Date {
	unixSeconds := time.Date(year, month, day, 0, 0, 0, 0, time.UTC).Unix()
	return Date{int(unixSeconds/secondsPerDay) + unixEpochDayNumber}
}

// DateOf returns the day on which instant falls in the instant's own location.
func DateOf(instant time.Time) Date {
	return NewDate(instant.Date())
}

// ParseDate reads a date in the form YYYY-MM-DD.
func ParseDate(text string) (Date, error) {
	midnight, err := time.Parse(time.DateOnly, text)
	if err != nil {
		return Date{}, fmt.Errorf("parse date: %w", err)
	}
	return DateOf(midnight), nil
}

// MidnightUTC returns the start of the day in UTC. It is not an instant in a team's time zone.
func (d Date) MidnightUTC() time.Time {
	return time.Unix(int64(d.dayNumber-unixEpochDayNumber)*secondsPerDay, 0).UTC()
}

// AddDays returns the date dayCount days later, or earlier if dayCount is negative.
func (d Date) AddDays(dayCount int) Date { return Date{d.dayNumber + dayCount} }

// DaysSince returns the signed number of days from other to d.
func (d Date) DaysSince(other Date) int { return d.dayNumber - other.dayNumber }

// Before reports whether d is earlier than other.
func (d Date) Before(other Date) bool { return d.dayNumber < other.dayNumber }

// After reports whether d is later than other.
func (d Date) After(other Date) bool { return d.dayNumber > other.dayNumber }

// Compare returns -1, 0 or +1 as d is earlier than, equal to or later than other.
func (d Date) Compare(other Date) int { return cmp.Compare(d.dayNumber, other.dayNumber) }

// Weekday returns the day of the week, with Sunday as 0.
func (d Date) Weekday() time.Weekday { return d.MidnightUTC().Weekday() }

// Format renders the date with a layout of package time.
func (d Date) Format(layout string) string { return d.MidnightUTC().Format(layout) }

// String returns YYYY-MM-DD.
func (d Date) String() string { return d.Format(time.DateOnly) }

// MarshalText implements encoding.TextMarshaler.
func (d Date) MarshalText() ([]byte, error) {
	return d.MidnightUTC().AppendFormat(make([]byte, 0, len(time.DateOnly)), time.DateOnly), nil
}

// UnmarshalText implements encoding.TextUnmarshaler.
func (d *Date) UnmarshalText(text []byte) (err error) {
	*d, err = ParseDate(string(text))
	return err
}

// Bind implements oapi-codegen's runtime.Binder, which reads query parameters.
func (d *Date) Bind(text string) error { return d.UnmarshalText([]byte(text)) }

// DateValue implements pgtype.DateValuer.
func (d Date) DateValue() (pgtype.Date, error) {
	return pgtype.Date{Time: d.MidnightUTC(), Valid: true}, nil
}

// ScanDate implements pgtype.DateScanner. A nullable column needs a *Date destination.
func (d *Date) ScanDate(value pgtype.Date) error {
	if !value.Valid {
		return errors.New("cannot scan NULL into civil.Date")
	}
	*d = DateOf(value.Time)
	return nil
}
