package app_test

func (f *fixture) buildSpecialDateExamples() map[string]example {
	specialDate := object{"name": "Open day", "isPublicHoliday": true, "requiredCounts": []any{object{"shiftTypeId": f.Morning, "count": 2}}}
	return map[string]example{
		"listSpecialDates":  {access: anyMember},
		"updateSpecialDate": {access: managersOnly, body: specialDate},
		"deleteSpecialDate": {access: managersOnly},
	}
}
