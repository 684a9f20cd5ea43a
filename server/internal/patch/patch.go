// Package patch applies the body of a PATCH to a stored record, and detects a write from a stale form.
// It works on JSON properties, so a field needs only the same JSON name in the record and in its update.
package patch

import (
	"encoding/json"
	"errors"
	"fmt"
	"maps"
	"reflect"
	"slices"
	"strings"

	"evenrota/internal/apperror"
	"evenrota/internal/model"
)

const expectedProperty = "expected"

// Apply returns stored with each field that is present in update, a generated update struct. A list or
// an object is replaced whole. The update's expected property is checked as by CheckExpected.
// The caller must have read stored in the transaction that writes the result.
func Apply[Record any](stored Record, update any) (Record, error) {
	var updated Record
	changes := getPresentFields(update)
	expected, _ := changes[expectedProperty].(model.FieldValues)
	delete(changes, expectedProperty)
	if err := CheckExpected(stored, changes, expected); err != nil {
		return updated, err
	}

	var values model.FieldValues
	if err := convertJSON(stored, &values); err != nil {
		return updated, err
	}
	maps.Copy(values, changes)
	err := convertJSON(values, &updated)
	return updated, err
}

// CheckExpected returns stale_record, with the stored values, if a property of stored equals neither its
// value in expected nor its value in changes. Changes that are all in place pass, so a retry succeeds.
// stored and changes must encode as JSON objects.
func CheckExpected(stored, changes any, expected model.FieldValues) error {
	var storedValues, changedValues model.FieldValues
	if err := errors.Join(convertJSON(stored, &storedValues), convertJSON(changes, &changedValues)); err != nil {
		return err
	}
	if len(listDifferingNames(changedValues, storedValues)) == 0 {
		return nil
	}
	staleNames := slices.DeleteFunc(listDifferingNames(expected, storedValues), func(name string) bool {
		value, isChanged := changedValues[name]
		return isChanged && reflect.DeepEqual(value, storedValues[name])
	})
	if len(staleNames) == 0 {
		return nil
	}
	err := apperror.New(model.ErrorCodeStaleRecord, "the stored values of %q differ from expected", staleNames)
	err.Current = storedValues
	return err
}

func listDifferingNames(values, storedValues model.FieldValues) []string {
	return slices.DeleteFunc(slices.Sorted(maps.Keys(values)), func(name string) bool {
		return reflect.DeepEqual(values[name], storedValues[name])
	})
}

// getPresentFields returns the non-nil fields of update by JSON name. json.Marshal would omit an empty list.
func getPresentFields(update any) model.FieldValues {
	values := model.FieldValues{}
	for field, value := range reflect.ValueOf(update).Fields() {
		if !value.IsZero() {
			name, _, _ := strings.Cut(field.Tag.Get("json"), ",")
			values[name] = value.Interface()
		}
	}
	return values
}

func convertJSON(source, target any) error {
	content, err := json.Marshal(source)
	if err != nil {
		return fmt.Errorf("encode %T: %w", source, err)
	}
	if err := json.Unmarshal(content, target); err != nil {
		return fmt.Errorf("decode %T into %T: %w", source, target, err)
	}
	return nil
}
