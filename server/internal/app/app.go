// Package app assembles the server from its dependencies. The production entry, the dev entry and the
// tests differ only in the dependencies that they pass.
package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/sethvargo/go-limiter"
	"github.com/sethvargo/go-limiter/memorystore"

	"evenrota/internal/auth"
	"evenrota/internal/availability"
	"evenrota/internal/billing"
	"evenrota/internal/calendar"
	"evenrota/internal/clock"
	"evenrota/internal/httpapi"
	"evenrota/internal/mail"
	"evenrota/internal/membership"
	"evenrota/internal/notification"
	"evenrota/internal/roster"
	"evenrota/internal/setup"
	"evenrota/internal/shiftrequest"
	"evenrota/internal/team"
	"evenrota/internal/transaction"
)

// RateLimits protect sign-in codes and invite codes from guessing, and mailboxes from flooding.
type RateLimits struct {
	EmailAddress auth.RateLimits
	// SignInRequestsPerIPAddress counts code requests and verifications in each IPAddressWindow, on each replica.
	SignInRequestsPerIPAddress uint64
	IPAddressWindow            time.Duration
	FailedJoinsPerHour         int
}

// ProductionRateLimits allow 60 people behind one IP address five sign-in requests each.
var ProductionRateLimits = RateLimits{
	EmailAddress: auth.RateLimits{
		CodeRequestInterval:  30 * time.Second,
		CodeRequestsPerHour:  10,
		AttemptsPerCode:      5,
		FailedAttemptsPerDay: 20,
	},
	SignInRequestsPerIPAddress: 300,
	IPAddressWindow:            10 * time.Minute,
	FailedJoinsPerHour:         10,
}

// Timeouts keep a slow request or a stalled team from holding the server's resources.
type Timeouts struct {
	Request time.Duration
	// Lock limits a write's wait in its team's queue, and each wait for a row lock.
	Lock time.Duration
}

// ProductionTimeouts are below the app's 10 s, so the app receives an error before it gives up.
var ProductionTimeouts = Timeouts{Request: 9 * time.Second, Lock: 3 * time.Second}

// Dependencies are everything that the server takes from outside.
type Dependencies struct {
	Pool            *pgxpool.Pool
	Clock           clock.Clock
	Logger          *slog.Logger
	Mailer          mail.Mailer
	PushSender      notification.PushSender
	ReceiptVerifier billing.ReceiptVerifier

	// PublicURL is the address at which clients reach the server, without a trailing slash.
	PublicURL string
	JWTSecret []byte
	// CodeHashCost is bcrypt's cost parameter for sign-in codes.
	CodeHashCost   int
	RateLimits     RateLimits
	Timeouts       Timeouts
	TrustedProxies []string
	CORSOrigins    []string
}

// Application is the assembled server.
type Application struct {
	Services httpapi.Services
	Handler  http.Handler

	logger        *slog.Logger
	signInLimiter limiter.Store
}

// New assembles the server. The caller closes it.
func New(dependencies Dependencies) (*Application, error) {
	signInLimiter, err := memorystore.New(&memorystore.Config{
		Tokens:        dependencies.RateLimits.SignInRequestsPerIPAddress,
		Interval:      dependencies.RateLimits.IPAddressWindow,
		SweepInterval: dependencies.RateLimits.IPAddressWindow,
		SweepMinTTL:   2 * dependencies.RateLimits.IPAddressWindow,
	})
	if err != nil {
		return nil, fmt.Errorf("create sign-in limiter: %w", err)
	}
	application := &Application{Services: newServices(dependencies), logger: dependencies.Logger, signInLimiter: signInLimiter}
	application.Handler, err = httpapi.NewRouter(httpapi.Options{
		Services:       application.Services,
		Pool:           dependencies.Pool,
		Logger:         dependencies.Logger,
		SignInLimiter:  signInLimiter,
		RequestTimeout: dependencies.Timeouts.Request,
		TrustedProxies: dependencies.TrustedProxies,
		CORSOrigins:    dependencies.CORSOrigins,
	})
	if err != nil {
		return nil, errors.Join(err, application.Close())
	}
	return application, nil
}

// Close stops the rate limiter's background work. The pool stays open.
func (a *Application) Close() error {
	return a.signInLimiter.Close(context.Background())
}

func newServices(dependencies Dependencies) httpapi.Services {
	pool, clock := dependencies.Pool, dependencies.Clock
	notifications := notification.NewService(pool, clock, dependencies.PushSender, dependencies.Mailer, dependencies.PublicURL)
	transactions := transaction.NewRunner(pool, notifications, dependencies.Timeouts.Lock)
	teams := team.NewService(pool, clock, transactions, dependencies.RateLimits.FailedJoinsPerHour)
	rosters := roster.NewService(pool, teams, shiftrequest.ReconcileWithPublication)
	return httpapi.Services{
		Auth: auth.NewService(pool, clock, dependencies.Mailer, auth.Config{
			JWTSecret:    dependencies.JWTSecret,
			CodeHashCost: dependencies.CodeHashCost,
			RateLimits:   dependencies.RateLimits.EmailAddress,
		}),
		Teams:         teams,
		Setup:         setup.NewService(pool, teams),
		Rosters:       rosters,
		Memberships:   membership.NewService(pool, clock, teams, transactions),
		Notifications: notifications,
		Availability:  availability.NewService(pool, teams),
		Billing:       billing.NewService(pool, clock, teams, dependencies.ReceiptVerifier),
		Calendars:     calendar.NewService(pool, clock, teams, dependencies.PublicURL),
		ShiftRequests: shiftrequest.NewService(pool, clock, teams, transactions, rosters),
	}
}
