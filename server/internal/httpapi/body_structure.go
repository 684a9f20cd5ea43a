package httpapi

import (
	"bytes"
	"encoding"
	"encoding/json"
	"fmt"
	"reflect"
	"strings"

	"evenrota/internal/apperror"
)

// decodeStructure is json.Unmarshal with an error for the first value that does not decode, or that is
// required and absent. encoding/json names no path when a date or an id fails to parse, and reads an
// absent value as zero, so that a misspelled shiftTypeId would clear a cell.
func decodeStructure(content []byte, target any) error {
	var document any
	decoder := json.NewDecoder(bytes.NewReader(content))
	decoder.UseNumber()
	if decoder.Decode(&document) != nil {
		return errMalformedBody
	}
	checker := structureChecker{hasDecodeError: json.Unmarshal(content, target) != nil}
	err := checker.checkValue(document, reflect.TypeOf(target).Elem(), "")
	if err == nil && checker.hasDecodeError {
		return errMalformedBody
	}
	return err
}

// structureChecker compares an untyped JSON value with a Go type.
type structureChecker struct {
	// hasDecodeError enables the slow search for the scalar that failed to decode.
	hasDecodeError bool
}

func (c structureChecker) checkValue(value any, valueType reflect.Type, path string) error {
	switch kind := valueType.Kind(); {
	case value == nil && kind != reflect.Pointer && kind != reflect.Slice && kind != reflect.Map:
		return newStructureError(path, "required")
	case value == nil:
		return nil
	case kind == reflect.Slice:
		return c.checkItems(value, valueType.Elem(), path)
	case kind == reflect.Struct && !valueType.Implements(reflect.TypeFor[encoding.TextMarshaler]()):
		return c.checkProperties(value, valueType, path)
	case c.hasDecodeError && !isDecodable(value, valueType):
		return newStructureError(path, "format")
	default:
		return nil
	}
}

func (c structureChecker) checkItems(value any, itemType reflect.Type, path string) error {
	items, isArray := value.([]any)
	if !isArray {
		return newStructureError(path, "format")
	}
	for index, item := range items {
		if err := c.checkValue(item, itemType, fmt.Sprintf("%s[%d]", path, index)); err != nil {
			return err
		}
	}
	return nil
}

// checkProperties relies on the generated types, which tag exactly the optional properties with omitempty.
func (c structureChecker) checkProperties(value any, structType reflect.Type, path string) error {
	properties, isObject := value.(map[string]any)
	if !isObject {
		return newStructureError(path, "format")
	}
	for field := range structType.Fields() {
		name := getJSONName(field)
		propertyPath := strings.TrimPrefix(path+"."+name, ".")
		if property, isPresent := properties[name]; isPresent {
			if err := c.checkValue(property, field.Type, propertyPath); err != nil {
				return err
			}
		} else if !strings.Contains(field.Tag.Get("json"), ",omitempty") {
			return newStructureError(propertyPath, "required")
		}
	}
	return nil
}

func isDecodable(value any, valueType reflect.Type) bool {
	content, err := json.Marshal(value)
	return err == nil && json.Unmarshal(content, reflect.New(valueType).Interface()) == nil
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
