package httpapi

import (
	"regexp"

	"github.com/gin-gonic/gin"

	"evenrota/internal/apperror"
	"evenrota/internal/idempotency"
	"evenrota/internal/model"
)

const idempotencyKeyHeader = "Idempotency-Key"

var idempotencyKeyPattern = regexp.MustCompile(`^[\w:-]{1,64}$`)

// attachIdempotencyKey passes a signed-in request's Idempotency-Key to its transaction. The app can repeat
// a request days after losing its response, when applying it again would revert later changes.
func attachIdempotencyKey(c *gin.Context) {
	value := c.GetHeader(idempotencyKeyHeader)
	if _, isSignedIn := c.Get(callerKey{}); value == "" || !isSignedIn {
		return
	}
	if !idempotencyKeyPattern.MatchString(value) {
		respondWithError(c, apperror.New(model.ErrorCodeMalformedRequest, "%s must match %s", idempotencyKeyHeader, idempotencyKeyPattern))
		return
	}
	key := idempotency.Key{SessionID: getSessionID(c), Value: value}
	c.Request = c.Request.WithContext(idempotency.WithKey(c.Request.Context(), key))
}
