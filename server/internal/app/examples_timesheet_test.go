package app_test

func buildTimesheetExamples() map[string]example {
	return map[string]example{"listPublishedShifts": {access: managersOnly}}
}
