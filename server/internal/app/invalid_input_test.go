package app_test

import (
	"fmt"
	"maps"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"evenrota/dev/apitest"
	"evenrota/dev/contract"
	"evenrota/internal/model"
)

// absent, as a property's value, leaves the property out.
type absent struct{}

// bodyField is one property or first array item of an example's body.
type bodyField struct {
	path       string
	schema     *openapi3.Schema
	isRequired bool
	value      any
	// sendValue sends the example with another value in this field.
	sendValue func(value any) *apitest.Response
}

// listNestedFields returns the fields inside parent, at every depth.
func listNestedFields(parent bodyField) []bodyField {
	var fields []bodyField
	for _, name := range slices.Sorted(maps.Keys(parent.schema.Properties)) {
		properties := parent.value.(object)
		fields = append(fields, bodyField{
			path: strings.TrimPrefix(parent.path+"."+name, "."), schema: parent.schema.Properties[name].Value,
			isRequired: slices.Contains(parent.schema.Required, name), value: properties[name],
			sendValue: func(value any) *apitest.Response {
				changed := maps.Clone(properties)
				changed[name] = value
				if value == (absent{}) {
					delete(changed, name)
				}
				return parent.sendValue(changed)
			},
		})
	}
	if items, isArray := parent.value.([]any); isArray {
		fields = append(fields, bodyField{
			path: parent.path + "[0]", schema: parent.schema.Items.Value, value: items[0],
			sendValue: func(value any) *apitest.Response { return parent.sendValue(append([]any{value}, items[1:]...)) },
		})
	}
	for _, field := range fields {
		fields = append(fields, listNestedFields(field)...)
	}
	return fields
}

func runForEachBodyField(t *testing.T, test func(*testing.T, bodyField)) {
	t.Parallel()
	f := newFixture(t)
	for _, operation := range listOperations() {
		if operation.BodySchema == nil {
			continue
		}
		request := f.getExample(t, operation)
		sendBody := func(body any) *apitest.Response {
			return f.getPermittedCaller(request.access).Send(operation.Method, operation.BuildPath(request.parameters), body)
		}
		for _, field := range listNestedFields(bodyField{schema: operation.BodySchema, value: request.body, sendValue: sendBody}) {
			t.Run(operation.ID+"/"+field.path, func(t *testing.T) { test(t, field) })
		}
	}
}

// listValuesNearBounds returns a value at each bound of the field's schema, moved outwards by excess.
func listValuesNearBounds(field bodyField, excess int) []any {
	schema := field.schema
	var values []any
	if schema.Min != nil {
		values = append(values, int(*schema.Min)-excess)
	}
	if schema.Max != nil {
		values = append(values, int(*schema.Max)+excess)
	}
	if schema.MinLength > 0 {
		values = append(values, strings.Repeat("a", int(schema.MinLength)-excess))
	}
	if schema.MaxLength != nil {
		values = append(values, strings.Repeat("a", int(*schema.MaxLength)+excess))
	}
	if schema.MinItems > 0 {
		values = append(values, slices.Repeat(field.value.([]any)[:1], int(schema.MinItems)-excess))
	}
	if schema.MaxItems != nil {
		values = append(values, slices.Repeat(field.value.([]any)[:1], int(*schema.MaxItems)+excess))
	}
	return values
}

// getFailedRule returns the rule that the response names for the field at path, or "" if there is none.
func getFailedRule(response *apitest.Response, path string) string {
	if response.Status != http.StatusUnprocessableEntity {
		return ""
	}
	for _, fieldError := range apitest.Decode[model.ErrorResponse](response, response.Status).Error.FieldErrors {
		if fieldError.Field == path {
			return fieldError.Rule
		}
	}
	return ""
}

// boundRules includes required, which is the rule for empty text.
var boundRules = []string{"min", "max", "len", "required"}

func TestValuePastABoundNamesItsField(t *testing.T) {
	runForEachBodyField(t, func(t *testing.T, field bodyField) {
		for _, value := range listValuesNearBounds(field, 1) {
			assert.Contains(t, boundRules, getFailedRule(field.sendValue(value), field.path))
		}
	})
}

func TestValueAtABoundPassesItsRule(t *testing.T) {
	runForEachBodyField(t, func(t *testing.T, field bodyField) {
		for _, value := range listValuesNearBounds(field, 0) {
			response := field.sendValue(value)

			assert.Less(t, response.Status, http.StatusInternalServerError)
			assert.NotContains(t, boundRules, getFailedRule(response, field.path))
			assert.NotEqual(t, http.StatusRequestEntityTooLarge, response.Status, "raise the operation's x-max-body-bytes")
		}
	})
}

func TestOnlyARequiredFieldIsRefusedWhenAbsent(t *testing.T) {
	runForEachBodyField(t, func(t *testing.T, field bodyField) {
		assert.Equal(t, field.isRequired, getFailedRule(field.sendValue(absent{}), field.path) == "required")
	})
}

func TestValueOfTheWrongJSONTypeNamesItsField(t *testing.T) {
	runForEachBodyField(t, func(t *testing.T, field bodyField) {
		var value any = true
		if field.schema.Type.Is(openapi3.TypeBoolean) {
			value = "true"
		}

		assert.Equal(t, "format", getFailedRule(field.sendValue(value), field.path))
	})
}

func TestTextOutsideAFormatPatternOrEnumNamesItsField(t *testing.T) {
	runForEachBodyField(t, func(t *testing.T, field bodyField) {
		if field.schema.Format != "" || field.schema.Pattern != "" || len(field.schema.Enum) > 0 {
			assert.NotEmpty(t, getFailedRule(field.sendValue("24:00"), field.path))
		}
	})
}

func TestNoBodyValueCausesAServerError(t *testing.T) {
	values := []any{
		nil, -1, 0.5, 1 << 31, 1e300, []any{}, []any{nil}, object{},
		"", " ", "\x00", "a\x00b", "\u202e", "' OR 1=1 --", strings.Repeat("\u0344", 60), strings.Repeat("😀", 60),
		"0000-01-01", "1970-01-01", "2199-12-31", "9999-12-31", uuid.Nil, uuid.Max,
	}
	runForEachBodyField(t, func(t *testing.T, field bodyField) {
		for _, value := range values {
			assert.Less(t, field.sendValue(value).Status, http.StatusInternalServerError, "value %.80q", fmt.Sprint(value))
		}
	})
}

func TestEveryOperationRefusesAnUnreadableBody(t *testing.T) {
	f := newFixture(t)
	for body, expectedStatus := range map[apitest.RawBody]int{
		`{"id":`: http.StatusBadRequest,
		apitest.RawBody(strings.Repeat("[", 20_000)):  http.StatusBadRequest,
		apitest.RawBody(strings.Repeat(" ", 2<<20+1)): http.StatusRequestEntityTooLarge,
	} {
		for _, operation := range listOperations() {
			if request := f.getExample(t, operation); operation.BodySchema != nil {
				// Without Expect, the server could close the connection while the client is still sending.
				caller := f.getPermittedCaller(request.access).WithHeader("Expect", "100-continue")

				response := caller.Send(operation.Method, operation.BuildPath(request.parameters), body)

				assert.Equal(t, expectedStatus, response.Status, operation.ID)
			}
		}
	}
}

func TestEveryMalformedParameterIsNamed(t *testing.T) {
	f := newFixture(t)
	// Any text is a well-formed feedToken.
	operations := slices.DeleteFunc(listOperations(), func(operation contract.Operation) bool { return operation.ID == "getCalendar" })

	for _, operation := range operations {
		for _, name := range operation.ListParameterNames() {
			request := f.getExample(t, operation)
			request.parameters[name] = "2027-02-30\x00"

			response := sendExample(f.getPermittedCaller(request.access), operation, request)

			assert.Contains(t, response.RequireError(http.StatusBadRequest, model.ErrorCodeMalformedRequest).Message, name)
		}
	}
}
