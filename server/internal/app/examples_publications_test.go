package app_test

import "evenrota/dev/contract"

func (f *fixture) buildPublicationExamples() map[string]example {
	draft := f.AddRoster("2027-02-15", 1)
	revision := draft.Assign(f.Ben.MembershipID, "2027-02-15", f.Morning).Revision
	return map[string]example{
		"publishRoster":           {access: managersOnly, body: object{"expectedRevision": revision}, parameters: contract.Parameters{"rosterId": draft.ID}},
		"listLatestPublications":  {access: anyMember},
		"getPublication":          {access: anyMember},
		"acknowledgePublication":  {access: anyMember},
		"getAcknowledgmentReport": {access: managersOnly},
		"sendReminders":           {access: managersOnly},
	}
}
