package apitest

import (
	"encoding/json"
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"

	"evenrota/internal/model"
)

// Response is a response that has been read and validated.
type Response struct {
	Status int
	Header http.Header
	Body   []byte

	t testing.TB
}

// Decode requires expectedStatus and returns the JSON body.
func Decode[Body any](response *Response, expectedStatus int) Body {
	response.t.Helper()
	response.RequireStatus(expectedStatus)
	var body Body
	require.NoError(response.t, json.Unmarshal(response.Body, &body))
	return body
}

// RequireStatus stops the test unless the response has expectedStatus.
func (r *Response) RequireStatus(expectedStatus int) {
	r.t.Helper()
	require.Equal(r.t, expectedStatus, r.Status, "body: %s", r.Body)
}

// RequireError stops the test unless the response is the expected error, which it returns.
func (r *Response) RequireError(expectedStatus int, expectedCode model.ErrorCode) model.ErrorBody {
	r.t.Helper()
	actual := Decode[model.ErrorResponse](r, expectedStatus).Error
	require.Equal(r.t, expectedCode, actual.Code, actual.Message)
	return actual
}

// RequireFieldError stops the test unless the response says that only expectedField failed, on expectedRule.
func (r *Response) RequireFieldError(expectedField, expectedRule string) {
	r.t.Helper()
	actual := r.RequireError(http.StatusUnprocessableEntity, model.ErrorCodeValidationFailed)
	require.Len(r.t, actual.FieldErrors, 1, actual.Message)
	require.Equal(r.t, expectedField, actual.FieldErrors[0].Field)
	require.Equal(r.t, expectedRule, actual.FieldErrors[0].Rule)
}

// RequireLimitError stops the test unless the response names the expected limit.
func (r *Response) RequireLimitError(expectedName model.ExceededLimitName, expectedMaximum int) {
	r.t.Helper()
	actual := r.RequireError(http.StatusUnprocessableEntity, model.ErrorCodeLimitExceeded)
	require.Equal(r.t, &model.ExceededLimit{Name: expectedName, Maximum: expectedMaximum}, actual.Limit)
}

// SendConcurrently calls send requestCount times at once, and counts the responses by status.
func SendConcurrently(requestCount int, send func(index int) *Response) map[int]int {
	responses := make([]*Response, requestCount)
	var waitGroup sync.WaitGroup
	for index := range responses {
		waitGroup.Go(func() { responses[index] = send(index) })
	}
	waitGroup.Wait()

	countsByStatus := map[int]int{}
	for _, response := range responses {
		countsByStatus[response.Status]++
	}
	return countsByStatus
}
