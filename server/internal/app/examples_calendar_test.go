package app_test

func (f *fixture) buildCalendarExamples() map[string]example {
	return map[string]example{
		"createCalendarFeed": {access: anyMember},
		"revokeCalendarFeed": {access: anyMember},
		"getCalendar":        {access: public},
	}
}
