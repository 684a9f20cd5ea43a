package httpapi

import (
	"encoding"
	"encoding/json"
	"fmt"
	"reflect"
	"strings"

	gojson "github.com/goccy/go-json"

	"evenrota/internal/apperror"
)

// checkStructure returns the error for the first value in content that does not decode as valueType, or
// that is required and absent. encoding/json names no path when a date or an id fails to parse, and
// reads an absent value as zero, so that a misspelled shiftTypeId would clear a cell.
//
// content must be valid JSON. The faster goccy/go-json splits its arrays and objects, and encoding/json
// decides whether a scalar decodes.
func checkStructure(content json.RawMessage, valueType reflect.Type, path string) error {
	switch kind := valueType.Kind(); {
	case string(content) == "null" && kind != reflect.Pointer && kind != reflect.Slice && kind != reflect.Map:
		return newStructureError(path, "required")
	case kind == reflect.Slice:
		return checkItems(content, valueType.Elem(), path)
	case kind == reflect.Struct && !valueType.Implements(reflect.TypeFor[encoding.TextMarshaler]()):
		return checkProperties(content, valueType, path)
	case json.Unmarshal(content, reflect.New(valueType).Interface()) != nil:
		return newStructureError(path, "format")
	default:
		return nil
	}
}

func checkItems(content json.RawMessage, itemType reflect.Type, path string) error {
	var items []json.RawMessage
	if gojson.Unmarshal(content, &items) != nil {
		return newStructureError(path, "format")
	}
	for index, item := range items {
		if err := checkStructure(item, itemType, fmt.Sprintf("%s[%d]", path, index)); err != nil {
			return err
		}
	}
	return nil
}

// checkProperties relies on the generated types, which tag exactly the optional properties with omitempty.
func checkProperties(content json.RawMessage, structType reflect.Type, path string) error {
	var properties map[string]json.RawMessage
	if gojson.Unmarshal(content, &properties) != nil {
		return newStructureError(path, "format")
	}
	for field := range structType.Fields() {
		name := getJSONName(field)
		propertyPath := strings.TrimPrefix(path+"."+name, ".")
		if value, isPresent := properties[name]; isPresent {
			if err := checkStructure(value, field.Type, propertyPath); err != nil {
				return err
			}
		} else if !strings.Contains(field.Tag.Get("json"), ",omitempty") {
			return newStructureError(propertyPath, "required")
		}
	}
	return nil
}

func newStructureError(path, rule string) error {
	if path == "" {
		return errMalformedBody
	}
	return apperror.NewInvalidField(path, rule, "")
}

func getJSONName(field reflect.StructField) string {
	name, _, _ := strings.Cut(field.Tag.Get("json"), ",")
	return name
}
