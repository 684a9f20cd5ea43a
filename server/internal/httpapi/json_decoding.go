package httpapi

import (
	"encoding"
	"encoding/json"
	"reflect"
	"strconv"
	"strings"

	gojson "github.com/goccy/go-json"

	"evenrota/internal/apperror"
)

// decodeValue stores content in target, and returns the error for the first value that does not decode, or
// that is required and absent. json.Unmarshal names no path when a date or an id fails to parse, and
// reads an absent value as zero, so that a misspelled shiftTypeId would clear a cell.
//
// content must be valid JSON. The faster goccy/go-json splits its arrays and objects, and encoding/json
// decodes its scalars.
func decodeValue(content json.RawMessage, target reflect.Value, path string) error {
	isNull := string(content) == "null"
	switch kind := target.Kind(); {
	case isNull && (kind == reflect.Pointer || kind == reflect.Slice):
		return nil
	// The only map is nullable.Nullable, which records a null.
	case isNull && kind != reflect.Map:
		return newStructureError(path, "required")
	case kind == reflect.Slice:
		return decodeItems(content, target, path)
	case kind == reflect.Struct && !target.Type().Implements(reflect.TypeFor[encoding.TextMarshaler]()):
		return decodeProperties(content, target, path)
	default:
		return decodeScalar(content, target, path)
	}
}

func decodeItems(content json.RawMessage, target reflect.Value, path string) error {
	var items []json.RawMessage
	if gojson.Unmarshal(content, &items) != nil {
		return newStructureError(path, "format")
	}
	// The slice grows with each valid item, so a long array of invalid ones reserves no memory for them.
	target.Set(reflect.MakeSlice(target.Type(), 0, 0))
	for index, item := range items {
		target.Grow(1)
		target.SetLen(index + 1)
		if err := decodeValue(item, target.Index(index), path+"["+strconv.Itoa(index)+"]"); err != nil {
			return err
		}
	}
	return nil
}

// decodeProperties relies on the generated types, which tag exactly the optional properties with omitempty.
func decodeProperties(content json.RawMessage, target reflect.Value, path string) error {
	var properties map[string]json.RawMessage
	if gojson.Unmarshal(content, &properties) != nil {
		return newStructureError(path, "format")
	}
	for field, fieldValue := range target.Fields() {
		name := getJSONName(field)
		propertyPath := strings.TrimPrefix(path+"."+name, ".")
		if value, isPresent := properties[name]; isPresent {
			if err := decodeValue(value, fieldValue, propertyPath); err != nil {
				return err
			}
		} else if !strings.Contains(field.Tag.Get("json"), ",omitempty") {
			return newStructureError(propertyPath, "required")
		}
	}
	return nil
}

func decodeScalar(content json.RawMessage, target reflect.Value, path string) error {
	if json.Unmarshal(content, target.Addr().Interface()) != nil {
		return newStructureError(path, "format")
	}
	if value := reflect.Indirect(target); value.Kind() == reflect.String {
		value.SetString(normalizeText(value.String()))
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
