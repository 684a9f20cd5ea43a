package app_test

func buildWorkingRuleOverrides() object {
	return object{
		"minRestHours": 10.5, "minRestHoursAfterNights": 48, "maxConsecutiveDays": 5, "maxConsecutiveNights": 3, "maxHoursInSevenDays": 48,
		"maxShiftHours": 12, "maxWeekendsInFour": 3, "minConsecutiveDays": 2, "minConsecutiveDaysOff": nil,
	}
}

func buildWorkingRuleExamples() map[string]example {
	return map[string]example{"updateWorkingRules": {access: managersOnly, body: object{"rules": buildWorkingRuleOverrides()}}}
}
