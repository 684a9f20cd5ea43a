package patch_test

import (
	"testing"

	"github.com/oapi-codegen/nullable"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evenrota/internal/apperror"
	"evenrota/internal/model"
	"evenrota/internal/patch"
)

type rules struct {
	RestHours *int `json:"restHours,omitempty"`
	DayCount  *int `json:"dayCount,omitempty"`
}

type record struct {
	Name  string  `json:"name"`
	Hours float64 `json:"hours"`
	Days  []int   `json:"days"`
	Phone *string `json:"phone"`
	Rules rules   `json:"rules"`
}

type recordUpdate struct {
	Name     *string                   `json:"name,omitempty"`
	Hours    *float64                  `json:"hours,omitempty"`
	Days     []int                     `json:"days,omitempty"`
	Phone    nullable.Nullable[string] `json:"phone,omitempty"`
	Rules    *rules                    `json:"rules,omitempty"`
	Expected model.FieldValues         `json:"expected,omitempty"`
}

func buildRecord() record {
	return record{Name: "Ada", Hours: 37.5, Days: []int{1, 2}, Phone: new("0123"), Rules: rules{RestHours: new(11)}}
}

func TestApplyChangesOnlyThePresentFields(t *testing.T) {
	for name, test := range map[string]struct {
		update       recordUpdate
		changeRecord func(*record)
	}{
		"text":       {recordUpdate{Name: new("Ben")}, func(r *record) { r.Name = "Ben" }},
		"zero":       {recordUpdate{Hours: new(0.0)}, func(r *record) { r.Hours = 0 }},
		"empty list": {recordUpdate{Days: []int{}}, func(r *record) { r.Days = []int{} }},
		"null":       {recordUpdate{Phone: nullable.NewNullNullable[string]()}, func(r *record) { r.Phone = nil }},
		"object":     {recordUpdate{Rules: &rules{DayCount: new(5)}}, func(r *record) { r.Rules = rules{DayCount: new(5)} }},
	} {
		t.Run(name, func(t *testing.T) {
			expected := buildRecord()
			test.changeRecord(&expected)

			actual, err := patch.Apply(buildRecord(), test.update)

			require.NoError(t, err)
			assert.Equal(t, expected, actual)
		})
	}
}

func TestApplyLeavesTheStoredRecordUnchanged(t *testing.T) {
	stored := buildRecord()

	_, err := patch.Apply(stored, recordUpdate{Days: []int{5, 6}, Phone: nullable.NewNullableWithValue("0456")})

	require.NoError(t, err)
	assert.Equal(t, buildRecord(), stored)
}

func TestApplyAcceptsAnUpdateThatOverwritesNothingUnseen(t *testing.T) {
	for name, update := range map[string]recordUpdate{
		"matching values": {Name: new("Ben"), Expected: model.FieldValues{
			"name": "Ada", "hours": 37.5, "days": []any{1.0, 2.0}, "rules": map[string]any{"restHours": 11.0},
		}},
		"whole update in place": {Name: new("Ada"), Expected: model.FieldValues{"name": "Al", "hours": 8.0}},
		"one field in place":    {Name: new("Ada"), Hours: new(8.0), Expected: model.FieldValues{"name": "Al", "hours": 37.5}},
	} {
		t.Run(name, func(t *testing.T) {
			_, err := patch.Apply(buildRecord(), update)

			assert.NoError(t, err)
		})
	}
}

func TestApplyReturnsTheCurrentValuesOnAMismatch(t *testing.T) {
	for name, expected := range map[string]model.FieldValues{
		"text":   {"name": "Al"},
		"null":   {"phone": nil},
		"list":   {"days": []any{1.0}},
		"object": {"rules": map[string]any{"restHours": 12.0}},
	} {
		t.Run(name, func(t *testing.T) {
			_, err := patch.Apply(buildRecord(), recordUpdate{Name: new("Ben"), Expected: expected})

			var actual *apperror.Error
			require.ErrorAs(t, err, &actual)
			assert.Equal(t, model.ErrorCodeStaleRecord, actual.Code)
			assert.Equal(t, "Ada", actual.Current["name"])
		})
	}
}
