package app_test

import "github.com/google/uuid"

func (f *fixture) buildSetupExamples() map[string]example {
	pattern := object{"id": uuid.New(), "name": "Evenings", "cycle": []any{f.Evening, nil}, "anchorDate": monday}
	shiftType := object{
		"id": uuid.New(), "name": "Late", "start": "12:00", "end": "20:00", "colour": "sky", "category": "evening",
		"unpopular": true, "requiredCounts": []any{1, 1, 1, 1, 1, 1, 1}, "requiredSkillId": f.parameters["skillId"],
		"skillMinimums": []any{object{"skillId": f.parameters["skillId"], "count": 1}},
	}
	countsChange := object{
		"shiftTypeId": f.Morning, "requiredCounts": shiftType["requiredCounts"], "requiredSkillId": nil, "skillMinimums": shiftType["skillMinimums"],
	}
	patternChange := object{"membershipId": f.Ada.MembershipID, "patternId": f.parameters["patternId"], "offsetDays": 0}
	return map[string]example{
		"listShiftTypes":       {access: managersOnly},
		"createShiftType":      {access: managersOnly, body: shiftType},
		"createShiftTypes":     {access: managersOnly, body: object{"shiftTypes": []any{shiftType}}},
		"updateRequiredCounts": {access: managersOnly, body: object{"changes": []any{countsChange}}},
		"updateShiftType":      {access: managersOnly, body: shiftType},
		"deleteShiftType":      {access: managersOnly},
		"listPatterns":         {access: managersOnly},
		"createPattern":        {access: managersOnly, body: pattern},
		"updatePattern":        {access: managersOnly, body: pattern},
		"updateMemberPatterns": {access: managersOnly, body: object{"changes": []any{patternChange}}},
		"deletePattern":        {access: managersOnly},
	}
}
