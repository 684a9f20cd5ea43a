package httpapi

import (
	"context"
	"errors"
	"net/http"
	"strconv"
	"strings"

	"github.com/gin-gonic/gin"

	"evenrota/internal/apperror"
	"evenrota/internal/model"
	"evenrota/internal/roster"
)

// statusClientClosedRequest is nginx's status for a client that disconnected. It appears only in the log.
const statusClientClosedRequest = 499

// getHTTPStatus is the one mapping from error codes to HTTP.
func getHTTPStatus(code model.ErrorCode) int {
	switch code {
	case model.ErrorCodeMalformedRequest:
		return http.StatusBadRequest
	case model.ErrorCodeUnauthenticated, model.ErrorCodeInvalidCode:
		return http.StatusUnauthorized
	case model.ErrorCodeQuotaExceeded:
		return http.StatusPaymentRequired
	case model.ErrorCodeForbidden, model.ErrorCodeRemovedFromTeam:
		return http.StatusForbidden
	case model.ErrorCodeNotFound, model.ErrorCodeInvalidInviteCode:
		return http.StatusNotFound
	case model.ErrorCodeBodyTooLarge:
		return http.StatusRequestEntityTooLarge
	case model.ErrorCodeValidationFailed, model.ErrorCodeLimitExceeded,
		model.ErrorCodeInvalidReceipt, model.ErrorCodeExpiredReceipt:
		return http.StatusUnprocessableEntity
	case model.ErrorCodeRateLimited:
		return http.StatusTooManyRequests
	case model.ErrorCodeInternalError:
		return http.StatusInternalServerError
	case model.ErrorCodeMailUnavailable, model.ErrorCodeStoreUnavailable, model.ErrorCodeTeamBusy:
		return http.StatusServiceUnavailable
	default:
		// Every other code is a business rule that refuses the request in the current state.
		return http.StatusConflict
	}
}

// respondWithJSON sends err if there is one, and body as JSON otherwise.
func respondWithJSON(c *gin.Context, status int, body any, err error) {
	if err != nil {
		respondWithError(c, err)
		return
	}
	c.JSON(status, body)
}

// respondIfModified sends err if there is one, and otherwise result's ETag with its body or status 304.
func respondIfModified[Body any](c *gin.Context, result roster.ConditionalResult[Body], err error) {
	if err != nil {
		respondWithError(c, err)
		return
	}
	// The tag is weak because the compressed and the plain response share it.
	c.Header("ETag", "W/"+result.ETag)
	if result.Body == nil {
		c.Status(http.StatusNotModified)
		return
	}
	c.JSON(http.StatusOK, result.Body)
}

// respondNoContent sends err if there is one, and status 204 otherwise.
func respondNoContent(c *gin.Context, err error) {
	if err != nil {
		respondWithError(c, err)
		return
	}
	c.Status(http.StatusNoContent)
}

// respondWithError ends the request. The text of an error that is not an apperror.Error goes only to the log.
func respondWithError(c *gin.Context, err error) {
	if errors.Is(c.Request.Context().Err(), context.Canceled) && errors.Is(err, context.Canceled) {
		c.AbortWithStatus(statusClientClosedRequest)
		return
	}
	codedError, ok := errors.AsType[*apperror.Error](err)
	if !ok {
		codedError = apperror.New(model.ErrorCodeInternalError, "the server could not complete the request")
	}
	status := getHTTPStatus(codedError.Code)
	if status >= http.StatusInternalServerError {
		_ = c.Error(err)
	}
	if codedError.RetryAfterSeconds != nil {
		c.Header("Retry-After", strconv.Itoa(*codedError.RetryAfterSeconds))
	}
	c.AbortWithStatusJSON(status, model.ErrorResponse{Error: codedError.ErrorBody})
}

// respondToInvalidParameter keeps the part of the generated error that names the parameter, and drops the parser's text.
func respondToInvalidParameter(c *gin.Context, err error, _ int) {
	summary, _, _ := strings.Cut(err.Error(), ":")
	respondWithError(c, apperror.New(model.ErrorCodeMalformedRequest, "%s", summary))
}
