// Package clock is the server's source of the current time.
package clock

import "time"

// Clock returns the current time. Queries take the time as a parameter and never call now().
type Clock interface {
	Now() time.Time
}

// System is the operating system's clock.
type System struct{}

// Now returns the time in UTC at PostgreSQL's precision, so that it reads back unchanged.
func (System) Now() time.Time {
	return time.Now().UTC().Truncate(time.Microsecond)
}
