package app_test

import "github.com/google/uuid"

func (f *fixture) buildSetupExamples() map[string]example {
	pattern := object{"id": uuid.New(), "name": "Evenings", "cycle": []any{f.Evening, nil}, "anchorDate": monday}
	shiftType := object{
		"id": uuid.New(), "name": "Late", "start": "12:00", "end": "20:00", "colour": "sky", "category": "evening",
		"unpopular": true, "requiredCounts": []any{1, 1, 1, 1, 1, 1, 1},
	}
	return map[string]example{
		"listShiftTypes":  {access: managersOnly},
		"createShiftType": {access: managersOnly, body: shiftType},
		"updateShiftType": {access: managersOnly, body: shiftType},
		"deleteShiftType": {access: managersOnly},
		"listPatterns":    {access: managersOnly},
		"createPattern":   {access: managersOnly, body: pattern},
		"updatePattern":   {access: managersOnly, body: pattern},
		"deletePattern":   {access: managersOnly},
	}
}
