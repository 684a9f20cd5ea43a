package app

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/robfig/cron/v3"
)

const jobTimeout = 10 * time.Minute

// A job runs on every replica, so it is idempotent.
type job struct {
	name     string
	schedule string
	run      func(context.Context) error
}

func (a *Application) listJobs() []job {
	return []job{
		{"retry failed pushes", "* * * * *", a.Services.Notifications.RetryPushes},
		{"email unread notifications", "* * * * *", a.Services.Notifications.EmailUnread},
		{"lapse started shift requests", "* * * * *", a.Services.ShiftRequests.LapseStartedRequests},
		{"end expired memberships", "* * * * *", a.Services.Memberships.EndExpired},
		{"delete expired codes and sessions", "5 * * * *", a.Services.Auth.DeleteExpired},
		{"delete old failed joins and publish usage", "10 * * * *", a.Services.Teams.DeleteExpired},
		{"delete old notifications", "15 3 * * *", a.Services.Notifications.DeleteExpired},
		{"recheck subscriptions", "20 * * * *", a.Services.Billing.RecheckSubscriptions},
	}
}

// newScheduler returns a scheduler that has not started. Cancelling ctx cancels the running jobs.
func (a *Application) newScheduler(ctx context.Context) (*cron.Cron, error) {
	cronLogger := cron.PrintfLogger(slog.NewLogLogger(a.logger.Handler(), slog.LevelError))
	// Recover is the inner wrapper: SkipIfStillRunning would skip a job forever after its panic.
	scheduler := cron.New(cron.WithLocation(time.UTC), cron.WithChain(cron.SkipIfStillRunning(cronLogger), cron.Recover(cronLogger)))
	for _, job := range a.listJobs() {
		_, err := scheduler.AddFunc(job.schedule, func() {
			jobContext, cancel := context.WithTimeout(ctx, jobTimeout)
			defer cancel()
			if err := job.run(jobContext); err != nil && ctx.Err() == nil {
				a.logger.Error("job failed", "job", job.name, "error", err)
			}
		})
		if err != nil {
			return nil, fmt.Errorf("schedule job %q: %w", job.name, err)
		}
	}
	return scheduler, nil
}
