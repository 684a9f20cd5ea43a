// Command dev runs the server for development and end-to-end tests, with fake mail and billing,
// raised rate limits and demo data.
package main

import (
	"cmp"
	"context"
	"errors"
	"flag"
	"fmt"
	"log"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"syscall"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"golang.org/x/crypto/bcrypt"

	"evenrota/dev/demo"
	"evenrota/dev/fakes"
	"evenrota/dev/localdb"
	"evenrota/internal/app"
	"evenrota/internal/auth"
	"evenrota/internal/clock"
	"evenrota/internal/mail"
	"evenrota/internal/notification"
	"evenrota/internal/postgres"
)

// raisedRateLimits let demo logins and end-to-end tests sign in again and again.
var raisedRateLimits = app.RateLimits{
	EmailAddress: auth.RateLimits{
		CodeRequestsPerHour:  10_000,
		AttemptsPerCode:      app.ProductionRateLimits.EmailAddress.AttemptsPerCode,
		FailedAttemptsPerDay: 10_000,
	},
	SignInRequestsPerIPAddress: 100_000,
	IPAddressWindow:            time.Minute,
	FailedJoinsPerHour:         10_000,
}

var (
	useTemporaryDatabase = flag.Bool("temporary-database", false, "create a database and drop it at exit")
	webDirectory         = flag.String("web-directory", "", "also serve the web export in this `directory`")
)

// console prints to the terminal that the server shares with Expo.
var console = log.New(os.Stdout, "[server] ", 0)

func main() {
	flag.Parse()
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM, syscall.SIGHUP)
	err := runWithDatabase(ctx)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runWithDatabase(ctx context.Context) error {
	if !*useTemporaryDatabase {
		database, err := localdb.EnsureDevelopment(ctx)
		if err != nil {
			return err
		}
		return serveAPI(ctx, database)
	}
	database, err := localdb.CreateTemporary(ctx)
	if err != nil {
		return err
	}
	return errors.Join(serveAPI(ctx, database), localdb.Drop(context.WithoutCancel(ctx), database))
}

func serveAPI(ctx context.Context, database *pgxpool.Config) error {
	listener, err := net.Listen("tcp", cmp.Or(os.Getenv("HTTP_ADDRESS"), ":8080"))
	if err != nil {
		return fmt.Errorf("HTTP_ADDRESS: %w", err)
	}
	if err := postgres.Migrate(database.ConnConfig); err != nil {
		return err
	}
	pool, err := postgres.OpenPool(ctx, database)
	if err != nil {
		return err
	}
	defer pool.Close()

	mailer := &fakes.Mailer{OnSend: func(message mail.Message) { console.Printf("mail to %s: %s", message.To, message.Subject) }}
	pushSender := fakes.NewPushSender(notification.NewDatabasePushSender(pool))
	dependencies := app.Dependencies{
		Pool:            pool,
		Clock:           clock.System{},
		Logger:          slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: slog.LevelWarn})),
		Mailer:          mailer,
		PushSender:      pushSender,
		ReceiptVerifier: &fakes.ReceiptVerifier{Clock: clock.System{}},
		PublicURL:       publicURLPlaceholder,
		JWTSecret:       []byte("a secret that signs only development sessions"),
		CodeHashCost:    bcrypt.MinCost,
		RateLimits:      raisedRateLimits,
		Timeouts:        app.ProductionTimeouts,
		CORSOrigins:     []string{"*"},
	}
	if err := demo.Seed(ctx, dependencies); err != nil {
		return err
	}
	application, err := app.New(dependencies)
	if err != nil {
		return err
	}
	defer application.Close()
	application.Handler = addDevRoutes(application.Handler, mailer, pushSender, *webDirectory)

	console.Printf("ready at http://localhost:%d; sign-in codes are printed here", listener.Addr().(*net.TCPAddr).Port)
	return application.Serve(ctx, listener)
}
