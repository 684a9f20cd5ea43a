package app_test

import "evenrota/dev/contract"

func (f *fixture) buildPublicationExamples() map[string]example {
	return map[string]example{
		"publishRoster":           {access: managersOnly, body: object{"expectedRevision": 0}, parameters: contract.Parameters{"rosterId": f.draftRosterID}},
		"listLatestPublications":  {access: anyMember},
		"getPublication":          {access: anyMember},
		"acknowledgePublication":  {access: anyMember},
		"getAcknowledgmentReport": {access: managersOnly},
		"sendReminders":           {access: managersOnly},
	}
}
