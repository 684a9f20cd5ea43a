package app_test

import "evenrota/dev/contract"

func (f *fixture) buildShiftRequestExamples() map[string]example {
	acceptedOffer := contract.Parameters{"shiftRequestId": f.acceptedOfferID, "expectedColleagueId": f.Ben.MembershipID}
	openOfferID := createResource(f.Ben, f.Path("shift-requests"), object{"kind": "offer", "date": sunday, "shiftTypeId": f.Morning})
	return map[string]example{
		"listShiftRequests":        {access: anyMember},
		"createShiftRequest":       {access: anyMember, body: f.buildSwap(tuesday, f.Ben, wednesday)},
		"acceptShiftRequest":       {access: anyMember},
		"approveShiftRequest":      {access: managersOnly, parameters: acceptedOffer},
		"approveShiftRequests":     {access: managersOnly, body: object{"approvals": []any{object{"id": f.acceptedOfferID, "expectedColleagueId": f.Ben.MembershipID}}}},
		"declineShiftRequest":      {access: anyMember, parameters: contract.Parameters{"expectedColleagueId": f.Ada.MembershipID}},
		"reopenShiftRequest":       {access: anyMember, parameters: contract.Parameters{"shiftRequestId": openOfferID}},
		"listLapsingShiftRequests": {access: managersOnly},
		"withdrawShiftRequest":     {access: anyMember, parameters: acceptedOffer},
	}
}
