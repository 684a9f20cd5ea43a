// Package demo fills an empty development database with three teams that show every feature.
// It acts through the API with a clock that it moves through the past months, so the data obeys every rule.
package demo

import (
	"context"
	"errors"
	"fmt"
	"time"

	"evenrota/dev/fakes"
	"evenrota/internal/app"
	"evenrota/internal/civil"
	"evenrota/internal/notification"
	"evenrota/internal/postgres"
)

const (
	timeZone        = "Europe/London"
	weeksInRoster   = 4
	daysInRoster    = weeksInRoster * civil.DaysPerWeek
	pastRosterCount = 3
)

// Seed creates the demo teams, dated from the current time of dependencies.Clock, unless the database has a user.
func Seed(ctx context.Context, dependencies app.Dependencies) error {
	pool := dependencies.Pool
	hasUser, err := postgres.QueryValue[bool](ctx, pool, `SELECT EXISTS (SELECT FROM users)`)
	if err != nil || hasUser {
		return err
	}
	location, err := civil.LoadLocation(timeZone)
	if err != nil {
		return err
	}

	now := dependencies.Clock.Now().In(location)
	clock, mailer := fakes.NewClock(now), &fakes.Mailer{}
	dependencies.Clock, dependencies.Mailer = clock, mailer
	dependencies.PushSender = notification.NewDatabasePushSender(pool)
	application, err := app.New(dependencies)
	if err != nil {
		return err
	}
	defer application.Close()

	s := &seeder{ctx: ctx, handler: application.Handler, pool: pool, clock: clock, mailer: mailer, now: now}
	s.signInEveryone()
	s.seedWard()
	s.seedCafe()
	s.seedCareHome()
	if s.err != nil {
		// Partial data would stop the next start from seeding again.
		_, cleanupErr := pool.Exec(context.WithoutCancel(ctx), `TRUNCATE users, teams, sign_in_codes CASCADE`)
		return fmt.Errorf("seed demo data: %w", errors.Join(s.err, cleanupErr))
	}
	return nil
}

// getDate returns a weekday of a week. Weeks start on Monday, the current rosters start with week 1, and today is in week 2.
func (s *seeder) getDate(weekNumber int, weekday time.Weekday) civil.Date {
	today := civil.DateOf(s.now)
	return today.AddDays((weekNumber-2)*civil.DaysPerWeek + countDaysFromMonday(weekday) - countDaysFromMonday(today.Weekday()))
}

func (s *seeder) getHistoryStartDate() civil.Date {
	return s.getDate(1, time.Monday).AddDays(-pastRosterCount * daysInRoster)
}

// setClockToDate moves the clock to the middle of a morning.
func (s *seeder) setClockToDate(date civil.Date) {
	s.clock.Set(date.MidnightUTC().Add(10*time.Hour + 20*time.Minute))
}

func countDaysFromMonday(weekday time.Weekday) int {
	return (int(weekday-time.Monday) + civil.DaysPerWeek) % civil.DaysPerWeek
}
