// Package contract lists the operations of api/openapi.yaml, so that tests cover every one.
package contract

import (
	"fmt"
	"net/url"
	"slices"
	"strings"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"

	"evenrota/api"
)

// Operation is one method on one path.
type Operation struct {
	ID     string
	Method string
	// PathTemplate has a placeholder such as {teamId} for each path and query parameter.
	PathTemplate string
	// BodySchema is nil for an operation without a request body.
	BodySchema *openapi3.Schema
}

// Parameters are the values of path and query parameters, by name.
type Parameters map[string]any

// IndexOperations returns every operation by its operationId.
var IndexOperations = sync.OnceValue(func() map[string]Operation {
	operationsByID := map[string]Operation{}
	for path, item := range api.LoadDocument().Paths.Map() {
		for method, definition := range item.Operations() {
			operation := Operation{ID: definition.OperationID, Method: method, PathTemplate: path + buildQueryTemplate(definition)}
			if definition.RequestBody != nil {
				operation.BodySchema = definition.RequestBody.Value.Content.Get("application/json").Schema.Value
			}
			operationsByID[operation.ID] = operation
		}
	}
	return operationsByID
})

// BuildPath fills the template's placeholders, and omits each query parameter that has no value. It ignores
// parameters that the operation does not have.
func (o Operation) BuildPath(parameters Parameters) string {
	target := o.PathTemplate
	for name, value := range parameters {
		target = strings.ReplaceAll(target, "{"+name+"}", url.PathEscape(fmt.Sprint(value)))
	}
	path, query, _ := strings.Cut(target, "?")
	pairs := slices.DeleteFunc(strings.Split(query, "&"), func(pair string) bool { return strings.HasSuffix(pair, "}") })
	return strings.TrimSuffix(path+"?"+strings.Join(pairs, "&"), "?")
}

// ListParameterNames returns the names of the template's placeholders.
func (o Operation) ListParameterNames() []string {
	var names []string
	for _, remainder := range strings.Split(o.PathTemplate, "{")[1:] {
		name, _, _ := strings.Cut(remainder, "}")
		names = append(names, name)
	}
	return names
}

func buildQueryTemplate(definition *openapi3.Operation) string {
	var pairs []string
	for _, parameter := range definition.Parameters {
		if parameter.Value.In == openapi3.ParameterInQuery {
			pairs = append(pairs, fmt.Sprintf("%[1]s={%[1]s}", parameter.Value.Name))
		}
	}
	return strings.TrimSuffix("?"+strings.Join(pairs, "&"), "?")
}
