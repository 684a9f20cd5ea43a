package httpapi

import (
	"context"
	"fmt"
	"log/slog"
	"net/netip"
	"runtime/debug"
	"strings"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
	"github.com/sethvargo/go-limiter"

	"evenrota/internal/apperror"
	"evenrota/internal/auth"
)

// ipv6SubnetBits is the prefix that one subscriber controls, and so the unit of the IPv6 rate limit.
const ipv6SubnetBits = 64

type callerKey struct{}

// logRequests records the route pattern and never the path, query, headers or body, which can hold secrets.
func logRequests(logger *slog.Logger) gin.HandlerFunc {
	return func(c *gin.Context) {
		startedAt := time.Now()
		c.Next()

		level := slog.LevelInfo
		attributes := []slog.Attr{
			slog.String("method", c.Request.Method),
			slog.String("route", c.FullPath()),
			slog.Int("status", c.Writer.Status()),
			slog.Float64("durationMs", float64(time.Since(startedAt).Microseconds())/1000),
		}
		if _, isSignedIn := c.Get(callerKey{}); isSignedIn {
			attributes = append(attributes, slog.String("userId", getUserID(c).String()))
		}
		if serverError := c.Errors.Last(); serverError != nil {
			level = slog.LevelError
			attributes = append(attributes, slog.String("error", serverError.Error()))
		}
		logger.LogAttrs(c.Request.Context(), level, "request", attributes...)
	}
}

// recoverFromPanic gives Gin no writer, because Gin's own report includes the request's path.
func recoverFromPanic() gin.HandlerFunc {
	return gin.CustomRecoveryWithWriter(nil, func(c *gin.Context, recovered any) {
		respondWithError(c, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
	})
}

// setDefaultHeaders keeps responses out of the phone's HTTP cache, which signing out would not erase.
func setDefaultHeaders(c *gin.Context) {
	c.Header("Cache-Control", "no-store")
	c.Header("X-Content-Type-Options", "nosniff")
}

func newDurationLimit(requestTimeout time.Duration) gin.HandlerFunc {
	return func(c *gin.Context) {
		ctx, cancel := context.WithTimeout(c.Request.Context(), requestTimeout)
		defer cancel()
		c.Request = c.Request.WithContext(ctx)
		c.Next()
	}
}

func newIPAddressLimit(store limiter.Store) gin.HandlerFunc {
	return func(c *gin.Context) {
		key := c.ClientIP()
		if address, err := netip.ParseAddr(key); err == nil && address.Unmap().Is6() {
			key = netip.PrefixFrom(address, ipv6SubnetBits).Masked().String()
		}
		_, _, resetUnixNanoseconds, isAllowed, err := store.Take(c.Request.Context(), key)
		if err != nil {
			respondWithError(c, fmt.Errorf("take rate limit token: %w", err))
		} else if !isAllowed {
			respondWithError(c, apperror.NewRateLimited(time.Until(time.Unix(0, int64(resetUnixNanoseconds)))))
		}
	}
}

func newSessionCheck(authService *auth.Service) gin.HandlerFunc {
	return func(c *gin.Context) {
		scheme, token, _ := strings.Cut(c.GetHeader("Authorization"), " ")
		if !strings.EqualFold(scheme, "Bearer") {
			token = ""
		}
		caller, err := authService.Authenticate(c.Request.Context(), token)
		if err != nil {
			respondWithError(c, err)
			return
		}
		c.Set(callerKey{}, caller)
	}
}

func getUserID(c *gin.Context) uuid.UUID {
	return c.MustGet(callerKey{}).(auth.Caller).UserID
}

func getSessionID(c *gin.Context) uuid.UUID {
	return c.MustGet(callerKey{}).(auth.Caller).SessionID
}
