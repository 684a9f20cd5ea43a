package app_test

import "github.com/google/uuid"

func (f *fixture) buildTeamExamples() map[string]example {
	team := object{"id": uuid.New(), "name": "Ward 4", "timeZone": "Europe/Paris"}
	update := object{"name": "Ward 4", "timeZone": "Europe/Paris", "currency": "EUR", "weeklyBudget": 150000}
	return map[string]example{
		"listTeams":            {access: signedIn},
		"createTeam":           {access: signedIn, body: team},
		"joinTeam":             {access: signedIn, body: object{"code": f.otherTeam.InviteCode}},
		"getTeam":              {access: anyMember},
		"updateTeam":           {access: managersOnly, body: update},
		"deleteTeam":           {access: managersOnly},
		"regenerateInviteCode": {access: managersOnly},
		"submitReceipt":        {access: managersOnly, body: object{"store": "app_store", "token": "dev-receipt:1"}},
	}
}
