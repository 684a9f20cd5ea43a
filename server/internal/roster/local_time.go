package roster

import (
	"time"

	"evenrota/internal/civil"
)

// ResolveLocalTime returns the instant at which the clock in location reads clockTime, a valid HH:mm,
// on date. A skipped time moves forward by the gap and a repeated time takes its first occurrence,
// neither of which time.Date guarantees.
func ResolveLocalTime(date civil.Date, clockTime string, location *time.Location) time.Time {
	timeOfDay, _ := time.Parse("15:04", clockTime)
	wallClock := date.MidnightUTC().Add(time.Duration(timeOfDay.Hour()*60+timeOfDay.Minute()) * time.Minute)

	offsetBefore := getUTCOffset(wallClock.AddDate(0, 0, -1), location)
	offsetAfter := getUTCOffset(wallClock.AddDate(0, 0, 1), location)
	for _, offset := range []time.Duration{offsetBefore, offsetAfter} {
		if instant := wallClock.Add(-offset); getUTCOffset(instant, location) == offset {
			return instant
		}
	}
	return wallClock.Add(-offsetBefore)
}

func getUTCOffset(instant time.Time, location *time.Location) time.Duration {
	_, offsetSeconds := instant.In(location).Zone()
	return time.Duration(offsetSeconds) * time.Second
}
