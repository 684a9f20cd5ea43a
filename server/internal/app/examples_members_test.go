package app_test

import (
	"github.com/google/uuid"

	"evenrota/dev/contract"
)

func (f *fixture) buildMemberExamples() map[string]example {
	member := object{
		"id": uuid.New(), "displayName": "Ed", "role": "staff", "contract": "casual", "weeklyHoursTarget": 8,
		"fixedDays": []any{1}, "patternId": f.parameters["patternId"], "patternOffsetDays": 0, "worksShifts": true, "rowHidden": false,
		"currency": "EUR", "hourlyRate": 1260, "effectiveDate": "2027-03-01", "startDate": "2027-01-04", "endDate": "2027-12-31", "phone": "07700 900123",
		"skillNames": []any{"Driver"}, "skillIds": []any{f.parameters["skillId"]}, "rules": object{"maxConsecutiveDays": 4},
		"shiftLimits": []any{object{"shiftTypeId": f.parameters["shiftTypeId"], "maxCount": 4}},
	}
	return map[string]example{
		"leaveTeam":             {access: anyMember},
		"listColleagues":        {access: anyMember},
		"listMembers":           {access: managersOnly},
		"createMembers":         {access: managersOnly, body: object{"members": []any{member}}},
		"updateMember":          {access: managersOnly, body: member},
		"removeMember":          {access: managersOnly},
		"deleteMember":          {access: managersOnly},
		"restoreMember":         {access: managersOnly, parameters: contract.Parameters{"membershipId": f.removedManager.MembershipID}},
		"linkMember":            {access: managersOnly, body: object{"joinedMembershipId": f.Ben.MembershipID}},
		"unlinkMember":          {access: managersOnly, parameters: contract.Parameters{"membershipId": f.linkedMembershipID}},
		"listMemberAssignments": {access: managersOnly},
	}
}
