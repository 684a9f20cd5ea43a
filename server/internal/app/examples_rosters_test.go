package app_test

import (
	"github.com/google/uuid"

	"evenrota/dev/contract"
)

func (f *fixture) buildRosterExamples() map[string]example {
	change := object{"membershipId": f.Ben.MembershipID, "date": thursday, "expectedShiftTypeId": nil, "shiftTypeId": f.Night}
	return map[string]example{
		"listRosters":       {access: managersOnly},
		"createRoster":      {access: managersOnly, body: object{"id": uuid.New(), "startDate": "2027-03-01", "weeks": 1}},
		"deleteRoster":      {access: managersOnly, parameters: contract.Parameters{"rosterId": f.draftRosterID}},
		"getRoster":         {access: managersOnly},
		"listAssignments":   {access: managersOnly},
		"updateAssignments": {access: managersOnly, body: object{"changes": []any{change}}},
		"setDayNote":        {access: managersOnly, body: object{"text": "Audit"}},
		"getRosterChanges":  {access: managersOnly},
		"getRosterHistory":  {access: managersOnly},
	}
}
