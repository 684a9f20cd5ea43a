// Package httpapi serves the operations of api/openapi.yaml. A handler binds its input, calls one
// service and responds; the rules are in the services.
package httpapi

import (
	"fmt"
	"log/slog"
	"net/http"
	"time"

	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/klauspost/compress/gzhttp"
	"github.com/klauspost/compress/gzip"
	"github.com/sethvargo/go-limiter"

	"evenrota/internal/apperror"
	"evenrota/internal/auth"
	"evenrota/internal/availability"
	"evenrota/internal/billing"
	"evenrota/internal/calendar"
	"evenrota/internal/membership"
	"evenrota/internal/notification"
	"evenrota/internal/roster"
	"evenrota/internal/setup"
	"evenrota/internal/shiftrequest"
	"evenrota/internal/team"
)

const (
	healthPath       = "/healthz"
	calendarFeedPath = "/calendar-feeds/:feedToken/shifts.ics"
)

// Services are the use cases behind the handlers.
type Services struct {
	Auth          *auth.Service
	Teams         *team.Service
	Setup         *setup.Service
	Rosters       *roster.Service
	Memberships   *membership.Service
	Availability  *availability.Service
	Notifications *notification.Service
	Billing       *billing.Service
	Calendars     *calendar.Service
	ShiftRequests *shiftrequest.Service
}

// Options configure the router.
type Options struct {
	Services Services
	Pool     *pgxpool.Pool
	Logger   *slog.Logger
	// SignInLimiter limits the sign-in requests of each client IP address.
	SignInLimiter  limiter.Store
	RequestTimeout time.Duration
	// TrustedProxies are the addresses or CIDR ranges whose X-Forwarded-For header is believed.
	TrustedProxies []string
	// CORSOrigins are the browser origins that may call the API. The phone app needs none.
	CORSOrigins []string
}

// handlers implements the generated ServerInterface, one file for each resource.
type handlers struct {
	Services
	pool *pgxpool.Pool
}

func init() {
	// The debug mode prints request paths, and a calendar feed's path is a secret.
	gin.SetMode(gin.ReleaseMode)
}

// NewRouter returns the API's HTTP handler.
func NewRouter(options Options) (http.Handler, error) {
	router := gin.New()
	if err := router.SetTrustedProxies(options.TrustedProxies); err != nil {
		return nil, fmt.Errorf("TRUSTED_PROXIES: %w", err)
	}
	// A zstd encoder holds several times the memory of a gzip one.
	compressResponses, err := gzhttp.NewWrapper(gzhttp.CompressionLevel(gzip.BestSpeed), gzhttp.EnableZstd(false))
	if err != nil {
		return nil, fmt.Errorf("configure compression: %w", err)
	}

	router.Use(logRequests(options.Logger))
	if len(options.CORSOrigins) > 0 {
		corsConfig := cors.Config{
			AllowOrigins:  options.CORSOrigins,
			AllowMethods:  []string{http.MethodGet, http.MethodPost, http.MethodPut, http.MethodPatch, http.MethodDelete},
			AllowHeaders:  []string{"Authorization", "Content-Type", idempotencyKeyHeader, "If-None-Match"},
			ExposeHeaders: []string{"Date", "ETag", "Retry-After"},
			MaxAge:        2 * time.Hour,
		}
		if err := corsConfig.Validate(); err != nil {
			return nil, fmt.Errorf("CORS_ORIGINS: %w", err)
		}
		router.Use(cors.New(corsConfig))
	}
	router.Use(recoverFromPanic(), setDefaultHeaders, newDurationLimit(options.RequestTimeout))
	router.NoRoute(func(c *gin.Context) { respondWithError(c, apperror.NewNotFound("route")) })

	limitByIPAddress := newIPAddressLimit(options.SignInLimiter)
	requireSession := newSessionCheck(options.Services.Auth)
	operations := router.Group("", func(c *gin.Context) {
		switch c.FullPath() {
		case healthPath, "/app-store-notifications", calendarFeedPath, "/unsubscribe/:unsubscribeToken":
			c.Next()
		case "/auth/request", "/auth/verify":
			limitByIPAddress(c)
		default:
			requireSession(c)
		}
	})
	operations.Use(attachIdempotencyKey)
	operations.Use(limitBodySize)
	for _, limit := range concurrencyLimits {
		operations.Use(newConcurrencyCheck(limit, options.RequestTimeout-minimumHandlerDuration))
	}
	RegisterHandlersWithOptions(operations, &handlers{Services: options.Services, pool: options.Pool},
		GinServerOptions{ErrorHandler: respondToInvalidParameter})
	return compressResponses(router), nil
}
