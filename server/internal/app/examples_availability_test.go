package app_test

func (f *fixture) buildAvailabilityExamples() map[string]example {
	laterLeave := f.buildLeave()
	laterLeave["startDate"], laterLeave["endDate"] = sunday, sunday
	return map[string]example{
		"listAvailability":         {access: anyMember},
		"createAvailability":       {access: anyMember, body: f.buildAvailability()},
		"createAvailabilityRanges": {access: anyMember, body: object{"availability": []any{f.buildAvailability()}}},
		"updateAvailability":       {access: anyMember, body: f.buildAvailability()},
		"deleteAvailability":       {access: anyMember},
		"listDateAvailability":     {access: anyMember},
		"updateDateAvailability":   {access: anyMember, body: f.buildDateUpdate(f.buildDateValue("preferred"), f.buildDateValue("undesired"))},
		"listLeave":                {access: anyMember},
		"createLeave":              {access: anyMember, body: laterLeave},
		"updateLeave":              {access: managersOnly, body: f.buildLeave()},
		"deleteLeave":              {access: anyMember},
	}
}

func (f *fixture) buildDateValue(kind string) object {
	return object{"kind": kind, "shiftTypeIds": []any{f.Morning}}
}

func (f *fixture) buildDateUpdate(expectedValue, value object) object {
	return object{
		"membershipId": f.Ada.MembershipID, "value": value, "dates": []any{object{"date": thursday, "expectedValue": expectedValue}},
	}
}
