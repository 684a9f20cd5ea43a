package httpapi

import (
	"cmp"
	"context"
	"errors"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"

	"evenrota/internal/apperror"
	"evenrota/internal/concurrency"
)

// minimumHandlerDuration is the part of the request timeout that a request may not spend in a queue.
const minimumHandlerDuration = time.Second

// concurrencyLimit bounds the requests in progress for which appliesTo is true and getKey is equal.
type concurrencyLimit struct {
	appliesTo    func(*gin.Context) bool
	getKey       func(*gin.Context) string
	requestCount int64
}

// concurrencyLimits bound the memory of a burst, as a waiting request holds almost none. The narrower
// limits come first, so that one user or team never holds all of the server's permits. Other writes need
// no entry: they work inside a transaction, which the size of the connection pool limits.
var concurrencyLimits = []concurrencyLimit{
	{isRead, getCallerKey, 4},
	{isRead, getTeamKey, 2},
	{isRead, getServerKey, 8},
	{hasLargeBody, getCallerKey, 1},
	{hasLargeBody, getServerKey, 3},
}

// isRead excludes the health check, as a proxy takes a replica out of service when that check is slow.
func isRead(c *gin.Context) bool {
	return c.Request.Method == http.MethodGet && c.FullPath() != healthPath
}

// hasLargeBody takes a chunked body, whose ContentLength is -1, to be as large as its operation allows.
func hasLargeBody(c *gin.Context) bool {
	if c.Request.ContentLength < 0 {
		return getBodyDefinition(c).limitBytes > defaultBodyLimitBytes
	}
	return c.Request.ContentLength > defaultBodyLimitBytes
}

// getCallerKey treats all signed-out callers of a route, such as calendar apps, as one.
func getCallerKey(c *gin.Context) string {
	if _, isSignedIn := c.Get(callerKey{}); isSignedIn {
		return getUserID(c).String()
	}
	return c.FullPath()
}

// getTeamKey uses the roster or publication of a path that does not name its team.
func getTeamKey(c *gin.Context) string {
	return cmp.Or(c.Param("teamId"), c.Param("rosterId"), c.Param("publicationId"), getCallerKey(c))
}

func getServerKey(*gin.Context) string { return "" }

// newConcurrencyCheck queues the requests above limit, and refuses one that waits for queueTimeout.
func newConcurrencyCheck(limit concurrencyLimit, queueTimeout time.Duration) gin.HandlerFunc {
	limiter := concurrency.NewLimiter[string](limit.requestCount)
	return func(c *gin.Context) {
		if !limit.appliesTo(c) {
			return
		}
		release, err := limiter.Acquire(c.Request.Context(), limit.getKey(c), queueTimeout)
		if errors.Is(err, concurrency.ErrTimeout) || errors.Is(err, context.DeadlineExceeded) {
			err = apperror.NewRateLimited(time.Second)
		}
		if err != nil {
			respondWithError(c, err)
			return
		}
		defer release()
		c.Next()
	}
}
