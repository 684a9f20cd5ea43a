package httpapi

import (
	"bytes"
	"net/http"
	"strings"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/gin-gonic/gin"

	"evenrota/api"
	"evenrota/internal/apperror"
	"evenrota/internal/model"
)

const (
	// defaultBodyLimitBytes applies to each operation without bodyLimitExtension in the OpenAPI document.
	defaultBodyLimitBytes = 32 << 10
	bodyLimitExtension    = "x-max-body-bytes"

	// A decoded object takes up to 70 times the memory of its text, so the byte limit alone is no bound.
	maximumContainerCount = 20_000
	maximumValueCount     = 100_000
)

// bodyDefinition is what the OpenAPI document states about the request body of one operation.
type bodyDefinition struct {
	limitBytes int64
	structure  *openapi3.Schema
}

// route identifies an operation by its method and its path in Gin's syntax.
type route struct{ method, path string }

var indexBodyDefinitions = sync.OnceValue(func() map[route]bodyDefinition {
	pathReplacer := strings.NewReplacer("{", ":", "}", "")
	definitionsByRoute := map[route]bodyDefinition{}
	for path, pathItem := range api.LoadDocument().Paths.Map() {
		for method, operation := range pathItem.Operations() {
			if operation.RequestBody != nil {
				definitionsByRoute[route{method, pathReplacer.Replace(path)}] = newBodyDefinition(operation)
			}
		}
	}
	return definitionsByRoute
})

func newBodyDefinition(operation *openapi3.Operation) bodyDefinition {
	limitBytes, hasLimit := operation.Extensions[bodyLimitExtension].(float64)
	if !hasLimit {
		limitBytes = defaultBodyLimitBytes
	}
	schema := operation.RequestBody.Value.Content.Get("application/json").Schema.Value
	return bodyDefinition{limitBytes: int64(limitBytes), structure: extractStructure(schema)}
}

// getBodyDefinition returns the default limit and no structure for an operation that reads no body.
func getBodyDefinition(c *gin.Context) bodyDefinition {
	if definition, exists := indexBodyDefinitions()[route{c.Request.Method, c.FullPath()}]; exists {
		return definition
	}
	return bodyDefinition{limitBytes: defaultBodyLimitBytes}
}

// limitBodySize refuses a Content-Length above the operation's limit without reading the body, and ends a
// chunked body at that limit.
func limitBodySize(c *gin.Context) {
	limitBytes := getBodyDefinition(c).limitBytes
	if c.Request.ContentLength > limitBytes {
		respondWithError(c, newBodyTooLargeError(limitBytes))
		return
	}
	c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, limitBytes)
}

func newBodyTooLargeError(limitBytes int64) error {
	return apperror.New(model.ErrorCodeBodyTooLarge, "request body exceeds %d bytes", limitBytes)
}

// checkValueCount counts JSON's delimiters, which gives an upper bound without decoding content.
func checkValueCount(content []byte) error {
	containerCount := bytes.Count(content, []byte("{")) + bytes.Count(content, []byte("["))
	if containerCount > maximumContainerCount || bytes.Count(content, []byte(",")) > maximumValueCount {
		return apperror.New(model.ErrorCodeBodyTooLarge,
			"request body exceeds %d objects and arrays, or %d values", maximumContainerCount, maximumValueCount)
	}
	return nil
}
