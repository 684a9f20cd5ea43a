package app_test

func (f *fixture) buildAvailabilityExamples() map[string]example {
	return map[string]example{
		"listAvailability":         {access: anyMember},
		"createAvailability":       {access: anyMember, body: f.buildAvailability()},
		"createAvailabilityRanges": {access: anyMember, body: object{"availability": []any{f.buildAvailability()}}},
		"updateAvailability":       {access: anyMember, body: f.buildAvailability()},
		"deleteAvailability":       {access: anyMember},
		"listLeave":                {access: anyMember},
		"createLeave":              {access: anyMember, body: f.buildLeave()},
		"updateLeave":              {access: managersOnly, body: f.buildLeave()},
		"deleteLeave":              {access: anyMember},
	}
}
