package app_test

import (
	"net/http"

	"github.com/google/uuid"

	"evenrota/dev/contract"
)

func (f *fixture) buildRosterExamples() map[string]example {
	return map[string]example{
		"listRosters":       {access: managersOnly},
		"createRoster":      {access: managersOnly, body: object{"id": uuid.New(), "startDate": "2027-03-01", "weeks": 1}},
		"deleteRoster":      {access: managersOnly, parameters: contract.Parameters{"rosterId": f.draftRosterID}},
		"getRoster":         {access: managersOnly},
		"listAssignments":   {access: managersOnly},
		"updateAssignments": f.buildEditExample(),
		"getRosterChanges":  {access: managersOnly},
		"getRosterHistory":  {access: managersOnly},
	}
}

// buildEditExample uses a roster of its own, whose version no other example changes.
func (f *fixture) buildEditExample() example {
	const date = "2027-04-05"
	buildSickLeave := func(membershipID uuid.UUID) object {
		return object{"id": uuid.New(), "membershipId": membershipID, "startDate": date, "endDate": date}
	}
	roster := f.AddRoster(date, 1)
	membershipIDs := f.AddMembersByName("Ivy", "Joel")
	removedLeave := buildSickLeave(membershipIDs[0])
	f.Manager.Patch(roster.Path("assignments"), object{"addedLeave": removedLeave}).RequireStatus(http.StatusOK)

	return example{access: managersOnly, parameters: contract.Parameters{"rosterId": roster.ID}, body: object{
		"changes":                 []any{object{"membershipId": membershipIDs[0], "date": date, "expectedShiftTypeId": nil, "shiftTypeId": f.Night}},
		"noteChanges":             []any{object{"date": date, "expectedText": "", "text": "Audit"}},
		"addedLeave":              buildSickLeave(membershipIDs[1]),
		"removedLeave":            removedLeave,
		"expectedVersion":         0,
		"allowArchivedShiftTypes": true,
	}}
}
