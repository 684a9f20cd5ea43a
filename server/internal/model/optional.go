// Package model holds the API's request and response types, generated from api/openapi.yaml.
package model

// GetOrDefault returns the value of an optional field, or defaultValue if the field is absent.
func GetOrDefault[Value any](field *Value, defaultValue Value) Value {
	if field == nil {
		return defaultValue
	}
	return *field
}
