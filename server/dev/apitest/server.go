package apitest

import (
	"log/slog"
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"evenrota/dev/fakes"
	"evenrota/dev/localdb"
	"evenrota/internal/app"
	"evenrota/internal/civil"
	"evenrota/internal/notification"
	"evenrota/internal/postgres"
)

// StartTime is where each test's clock starts: the Monday before 1 February 2027.
var StartTime = ParseTime("2027-01-25T09:00:00Z")

// Option replaces dependencies before the server is assembled.
type Option func(*app.Dependencies)

// WithQueryHook calls hook before each statement that the server runs. Server.Pool bypasses it.
func WithQueryHook(t testing.TB, hook localdb.QueryHook) Option {
	return func(dependencies *app.Dependencies) {
		config := dependencies.Pool.Config()
		config.ConnConfig.Tracer = hook
		dependencies.Pool = openPool(t, config)
	}
}

// WithLockTimeout sets how long a write waits for its team's lock.
func WithLockTimeout(timeout time.Duration) Option {
	return func(dependencies *app.Dependencies) { dependencies.Timeouts.Lock = timeout }
}

// Server is one running instance, with the production rate limits. Scheduled jobs do not run:
// a test calls them through Services.
type Server struct {
	*app.Application
	URL    string
	Pool   *pgxpool.Pool
	Clock  *fakes.Clock
	Mailer *fakes.Mailer
	Pushes *fakes.PushSender

	t            testing.TB
	httpServer   *httptest.Server
	dependencies app.Dependencies
}

// NewServer starts a server on an empty database. Server errors appear in the test's log.
func NewServer(t testing.TB, options ...Option) *Server {
	t.Helper()
	return startServer(t, acquirePool(t), options...)
}

func startServer(t testing.TB, pool *pgxpool.Pool, options ...Option) *Server {
	t.Helper()
	server := &Server{t: t, Pool: pool, Clock: fakes.NewClock(StartTime), Mailer: &fakes.Mailer{}}
	server.Pushes = fakes.NewPushSender(notification.NewDatabasePushSender(server.Pool))
	server.dependencies = app.Dependencies{
		Pool:            server.Pool,
		Clock:           server.Clock,
		Logger:          slog.New(slog.NewTextHandler(t.Output(), &slog.HandlerOptions{Level: slog.LevelWarn})),
		Mailer:          server.Mailer,
		PushSender:      server.Pushes,
		ReceiptVerifier: &fakes.ReceiptVerifier{Clock: server.Clock},
		JWTSecret:       []byte("a secret that signs only test sessions"),
		CodeHashCost:    bcrypt.MinCost,
		RateLimits:      app.ProductionRateLimits,
		// Long enough that no result depends on the machine's speed.
		Timeouts: app.Timeouts{Request: 2 * time.Minute, Lock: time.Minute},
	}
	for _, option := range options {
		option(&server.dependencies)
	}
	server.startListening()
	return server
}

// StartReplica starts a second instance with its own pool, on the same database, clock and fakes.
func (s *Server) StartReplica() *Server {
	s.t.Helper()
	replica := *s
	replica.Pool = openPool(s.t, s.Pool.Config())
	replica.dependencies.Pool = replica.Pool
	replica.startListening()
	return &replica
}

// Exec runs a statement, to arrange a state that the API cannot reach quickly.
func (s *Server) Exec(sql string, arguments ...any) {
	s.t.Helper()
	_, err := s.Pool.Exec(s.t.Context(), sql, arguments...)
	require.NoError(s.t, err)
}

// CountRows returns the number of rows in a table.
func (s *Server) CountRows(tableName string) int {
	s.t.Helper()
	rowCount, err := postgres.QueryValue[int](s.t.Context(), s.Pool, "SELECT count(*) FROM "+tableName)
	require.NoError(s.t, err)
	return rowCount
}

// ListAllRows returns the whole content of the database, for comparing before and after a request.
func (s *Server) ListAllRows() []string {
	s.t.Helper()
	rows, err := localdb.ListAllRows(s.t.Context(), s.Pool)
	require.NoError(s.t, err)
	return rows
}

func (s *Server) startListening() {
	s.t.Helper()
	s.httpServer = httptest.NewUnstartedServer(nil)
	s.t.Cleanup(s.httpServer.Close)
	s.URL = "http://" + s.httpServer.Listener.Addr().String()
	s.dependencies.PublicURL = s.URL

	application, err := app.New(s.dependencies)
	require.NoError(s.t, err)
	s.t.Cleanup(func() { require.NoError(s.t, application.Close()) })
	s.Application = application
	s.httpServer.Config.Handler = application.Handler
	s.httpServer.Start()
	// With the default of zero, the client ignores its Expect header and sends the body at once.
	s.httpServer.Client().Transport.(*http.Transport).ExpectContinueTimeout = time.Minute
}

func openPool(t testing.TB, config *pgxpool.Config) *pgxpool.Pool {
	t.Helper()
	pool, err := postgres.OpenPool(t.Context(), config)
	require.NoError(t, err)
	t.Cleanup(pool.Close)
	return pool
}

// ParseDate reads a YYYY-MM-DD literal, and panics if it is invalid.
func ParseDate(text string) civil.Date {
	date, err := civil.ParseDate(text)
	if err != nil {
		panic(err)
	}
	return date
}

// ParseTime reads an RFC 3339 literal, and panics if it is invalid.
func ParseTime(text string) time.Time {
	instant, err := time.Parse(time.RFC3339, text)
	if err != nil {
		panic(err)
	}
	return instant
}
