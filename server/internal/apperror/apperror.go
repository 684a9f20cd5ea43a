// Package apperror defines the one error type whose content reaches clients.
// Any other error is logged and answered with internal_error.
package apperror

import (
	"errors"
	"fmt"
	"math"
	"strings"
	"time"

	"github.com/google/uuid"

	"evenrota/internal/civil"
	"evenrota/internal/model"
)

// Error has a stable code. Package httpapi maps the code to an HTTP status.
type Error struct {
	model.ErrorBody
	// Cause is logged and never sent.
	Cause error
}

func (e *Error) Error() string {
	if e.Cause != nil {
		return fmt.Sprintf("%s: %s: %v", e.Code, e.Message, e.Cause)
	}
	return fmt.Sprintf("%s: %s", e.Code, e.Message)
}

func (e *Error) Unwrap() error { return e.Cause }

// New returns an error whose message is formatted as by fmt.Sprintf.
func New(code model.ErrorCode, format string, arguments ...any) *Error {
	return &Error{ErrorBody: model.ErrorBody{Code: code, Message: fmt.Sprintf(format, arguments...)}}
}

// Wrap reports the failure of a dependency without revealing cause to the client.
func Wrap(cause error, code model.ErrorCode, message string) *Error {
	return &Error{ErrorBody: model.ErrorBody{Code: code, Message: message}, Cause: cause}
}

// HasCode reports whether err is an Error with the given code.
func HasCode(err error, code model.ErrorCode) bool {
	codedError, ok := errors.AsType[*Error](err)
	return ok && codedError.Code == code
}

// NewNotFound reports a resource that does not exist or that the caller may not know about.
func NewNotFound(format string, arguments ...any) *Error {
	return New(model.ErrorCodeNotFound, "%s not found", fmt.Sprintf(format, arguments...))
}

// NewIDConflict reports that one of the client-generated ids belongs to someone else's resource.
func NewIDConflict(ids ...uuid.UUID) *Error {
	return New(model.ErrorCodeIDConflict, "an id in %v is already in use", ids)
}

// NewFieldError describes the rule that the field at a JSON path failed. parameter may be empty.
func NewFieldError(field, rule, parameter string) model.FieldError {
	fieldError := model.FieldError{Field: field, Rule: rule}
	if parameter != "" {
		fieldError.Parameter = &parameter
	}
	return fieldError
}

// NewInvalidField reports one invalid field, described as for NewFieldError.
func NewInvalidField(field, rule, parameter string) *Error {
	return NewInvalidFields([]model.FieldError{NewFieldError(field, rule, parameter)})
}

// NewInvalidFields reports invalid input, with a message that names each field and rule.
func NewInvalidFields(fieldErrors []model.FieldError) *Error {
	descriptions := make([]string, len(fieldErrors))
	for index, fieldError := range fieldErrors {
		descriptions[index] = fieldError.Field + " fails rule " + fieldError.Rule
		if fieldError.Parameter != nil {
			descriptions[index] += "=" + *fieldError.Parameter
		}
	}
	err := New(model.ErrorCodeValidationFailed, "%s", strings.Join(descriptions, "; "))
	err.FieldErrors = fieldErrors
	return err
}

// NewLimitExceeded reports that an operation would take a count past maximum.
func NewLimitExceeded(name model.ExceededLimitName, maximum int) *Error {
	err := New(model.ErrorCodeLimitExceeded, "the limit for %s is %d", name, maximum)
	err.Limit = &model.ExceededLimit{Name: name, Maximum: maximum}
	return err
}

// NewRateLimited tells the client to repeat the request after retryAfter, rounded up to a second.
func NewRateLimited(retryAfter time.Duration) *Error {
	seconds := max(1, int(math.Ceil(retryAfter.Seconds())))
	err := New(model.ErrorCodeRateLimited, "too many requests: retry after %d seconds", seconds)
	err.RetryAfterSeconds = &seconds
	return err
}

// CheckDateRange returns a field error unless startDate to endDate, inclusive, is 1 to maximumDayCount days.
func CheckDateRange(startDate, endDate civil.Date, maximumDayCount int) error {
	if endDate.Before(startDate) {
		return NewInvalidField("endDate", "not_before", "startDate")
	}
	if latestEndDate := startDate.AddDays(maximumDayCount - 1); endDate.After(latestEndDate) {
		return NewInvalidField("endDate", "not_after", latestEndDate.String())
	}
	return nil
}
