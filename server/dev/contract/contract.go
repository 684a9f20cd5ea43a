// Package contract lists the operations of api/openapi.yaml, so that tests cover every one.
package contract

import (
	"fmt"
	"net/url"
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

// BuildPath fills the template's placeholders. It ignores parameters that the operation does not have.
func (o Operation) BuildPath(parameters Parameters) string {
	path := o.PathTemplate
	for name, value := range parameters {
		path = strings.ReplaceAll(path, "{"+name+"}", url.PathEscape(fmt.Sprint(value)))
	}
	return path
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
