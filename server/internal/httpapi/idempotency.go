package httpapi

import (
	"context"
	"net/http"
	"regexp"

	"github.com/gin-gonic/gin"

	"evenrota/internal/apperror"
	"evenrota/internal/auth"
	"evenrota/internal/model"
)

const idempotencyKeyHeader = "Idempotency-Key"

var idempotencyKeyPattern = regexp.MustCompile(`^[\w:-]{1,64}$`)

// newIdempotencyCheck refuses a request whose Idempotency-Key has already succeeded in its session. The app
// can repeat a request days after losing its response, when applying it again would revert later changes.
func newIdempotencyCheck(authService *auth.Service) gin.HandlerFunc {
	return func(c *gin.Context) {
		key := c.GetHeader(idempotencyKeyHeader)
		if _, isSignedIn := c.Get(callerKey{}); key == "" || !isSignedIn {
			return
		}
		if !idempotencyKeyPattern.MatchString(key) {
			respondWithError(c, apperror.New(model.ErrorCodeMalformedRequest, "%s must match %s", idempotencyKeyHeader, idempotencyKeyPattern))
			return
		}
		if err := authService.CheckIdempotencyKey(c.Request.Context(), getSessionID(c), key); err != nil {
			respondWithError(c, err)
			return
		}

		c.Next()
		if c.Writer.Status() >= http.StatusBadRequest {
			return
		}

		// A disconnect cancels the request's context, and is when the key is needed.
		ctx, cancel := context.WithTimeout(context.WithoutCancel(c.Request.Context()), requestTimeout)
		defer cancel()
		if err := authService.RecordIdempotencyKey(ctx, getSessionID(c), key); err != nil {
			_ = c.Error(err)
		}
	}
}
