package httpapi

import (
	"fmt"
	"net/http"
	"net/http/httptest"
	"sync/atomic"
	"testing"
	"testing/synctest"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"evenrota/internal/auth"
)

const queueTimeout = 8 * time.Second

// blockingRouter applies concurrencyLimits to handlers that return only when the test ends.
type blockingRouter struct {
	*gin.Engine
	startedCount atomic.Int64
}

func runWithBlockingRouter(t *testing.T, test func(*testing.T, *blockingRouter)) {
	synctest.Test(t, func(t *testing.T) {
		router := &blockingRouter{Engine: gin.New()}
		router.Use(func(c *gin.Context) {
			if userID := uuid.MustParse(c.GetHeader("User-Id")); userID != uuid.Nil {
				c.Set(callerKey{}, auth.Caller{UserID: userID})
			}
		})
		for _, limit := range concurrencyLimits {
			router.Use(newConcurrencyCheck(limit, queueTimeout))
		}
		for _, path := range []string{"/teams/:teamId", calendarFeedPath, healthPath} {
			router.Any(path, func(*gin.Context) {
				router.startedCount.Add(1)
				<-t.Context().Done()
			})
		}
		test(t, router)
	})
}

// startRequest returns once the request is in its handler or in a queue. uuid.Nil is signed out.
func (r *blockingRouter) startRequest(userID uuid.UUID, method, path string, contentLength int64) *httptest.ResponseRecorder {
	request, response := httptest.NewRequest(method, path, nil), httptest.NewRecorder()
	request.Header.Set("User-Id", userID.String())
	request.ContentLength = contentLength
	go r.ServeHTTP(response, request)
	synctest.Wait()
	return response
}

func (r *blockingRouter) startRead(userID uuid.UUID, path string) *httptest.ResponseRecorder {
	return r.startRequest(userID, http.MethodGet, path, 0)
}

func TestBurstRunsALimitedNumberOfRequestsAtOnce(t *testing.T) {
	const largeBodyBytes = defaultBodyLimitBytes + 1
	userID := uuid.New()
	newTeamPath := func() string { return fmt.Sprint("/teams/", uuid.New()) }
	for _, burst := range []struct {
		name          string
		startRequest  func(*blockingRouter)
		expectedCount int64
	}{
		{"reads by one user", func(r *blockingRouter) { r.startRead(userID, newTeamPath()) }, 4},
		{"reads of one team", func(r *blockingRouter) { r.startRead(uuid.New(), "/teams/ward") }, 2},
		{"reads of many teams", func(r *blockingRouter) { r.startRead(uuid.New(), newTeamPath()) }, 8},
		{"calendar feeds", func(r *blockingRouter) { r.startRead(uuid.Nil, "/calendar-feeds/"+uuid.NewString()+"/shifts.ics") }, 2},
		{"health checks", func(r *blockingRouter) { r.startRead(uuid.Nil, healthPath) }, 20},
		{"large bodies from one user", func(r *blockingRouter) { r.startRequest(userID, http.MethodPost, newTeamPath(), largeBodyBytes) }, 1},
		{"large bodies from many users", func(r *blockingRouter) { r.startRequest(uuid.New(), http.MethodPost, newTeamPath(), largeBodyBytes) }, 3},
		{"small bodies", func(r *blockingRouter) { r.startRequest(userID, http.MethodPost, "/teams/ward", defaultBodyLimitBytes) }, 20},
	} {
		t.Run(burst.name, func(t *testing.T) {
			runWithBlockingRouter(t, func(t *testing.T, router *blockingRouter) {
				for range 20 {
					burst.startRequest(router)
				}

				assert.Equal(t, burst.expectedCount, router.startedCount.Load())
			})
		})
	}
}

func TestOneTeamsBurstDoesNotQueueAnotherTeamsRead(t *testing.T) {
	runWithBlockingRouter(t, func(t *testing.T, router *blockingRouter) {
		for range 199 {
			router.startRead(uuid.New(), "/teams/ward")
		}
		expectedCount := router.startedCount.Load() + 1

		router.startRead(uuid.New(), "/teams/cafe")

		assert.Equal(t, expectedCount, router.startedCount.Load())
	})
}

func TestRequestThatWaitsForTheQueueTimeoutIsToldToRetry(t *testing.T) {
	runWithBlockingRouter(t, func(t *testing.T, router *blockingRouter) {
		for range 2 {
			router.startRead(uuid.New(), "/teams/ward")
		}

		response := router.startRead(uuid.New(), "/teams/ward")
		time.Sleep(queueTimeout)
		synctest.Wait()

		assert.Equal(t, http.StatusTooManyRequests, response.Code)
		assert.Equal(t, "1", response.Header().Get("Retry-After"))
	})
}
