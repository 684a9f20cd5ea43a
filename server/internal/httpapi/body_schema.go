package httpapi

import (
	"errors"
	"fmt"
	"regexp"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"

	"evenrota/internal/apperror"
	"evenrota/internal/civil"
)

var (
	// stringFormats uses the parsers of the generated types, so a value that passes also decodes.
	stringFormats = openapi3.WithStringFormatValidators(map[string]openapi3.StringFormatValidator{
		"date": openapi3.NewCallbackValidator(func(text string) error { return new(civil.Date).UnmarshalText([]byte(text)) }),
		"uuid": openapi3.NewCallbackValidator(uuid.Validate),
	})
	arrayIndexPattern = regexp.MustCompile(`\.(\d+)`)
)

// extractStructure copies the types, formats, required properties and maxItems of schema, with its allOf
// merged in. It omits the rules for values, which validateBody checks with their own rule names.
func extractStructure(schema *openapi3.Schema) *openapi3.Schema {
	structure := &openapi3.Schema{
		Type: schema.Type, Format: schema.Format, Nullable: schema.Nullable, Required: schema.Required, MaxItems: schema.MaxItems,
	}
	if schema.Items != nil {
		structure.WithItems(extractStructure(schema.Items.Value))
	}
	for name, property := range schema.Properties {
		structure.WithProperty(name, extractStructure(property.Value))
	}
	for _, reference := range schema.AllOf {
		part := extractStructure(reference.Value)
		structure.Type, structure.Required = part.Type, slices.Concat(structure.Required, part.Required)
		for name, property := range part.Properties {
			structure.WithPropertyRef(name, property)
		}
	}
	return structure
}

// checkStructure returns a field error for the first value in body that departs from structure.
// json.Unmarshal alone would read an absent property as zero, and name no path for an invalid date or id.
func checkStructure(body map[string]any, structure *openapi3.Schema) error {
	err := structure.VisitJSON(body, stringFormats)
	failure, ok := errors.AsType[*openapi3.SchemaError](err)
	if !ok {
		return err
	}
	path := arrayIndexPattern.ReplaceAllString(strings.Join(failure.JSONPointer(), "."), "[$1]")
	switch failure.SchemaField {
	case "required", "nullable":
		return apperror.NewInvalidField(path, "required", "")
	case "maxItems":
		return apperror.NewInvalidField(path, "max", fmt.Sprint(*failure.Schema.MaxItems))
	default:
		return apperror.NewInvalidField(path, "format", "")
	}
}
