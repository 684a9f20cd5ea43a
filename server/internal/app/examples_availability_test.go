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
		"updateDateAvailability":   {access: anyMember, body: f.buildDateAvailabilityUpdate()},
		"listLeave":                {access: anyMember},
		"createLeave":              {access: anyMember, body: laterLeave},
		"updateLeave":              {access: managersOnly, body: f.buildLeave()},
		"deleteLeave":              {access: anyMember},
	}
}

func (f *fixture) buildDateAvailabilityUpdate() object {
	return object{
		"membershipId": f.Ada.MembershipID,
		"value":        object{"kind": "undesired", "shiftTypeIds": []any{f.Morning}},
		"dates":        []any{object{"date": thursday}},
	}
}
