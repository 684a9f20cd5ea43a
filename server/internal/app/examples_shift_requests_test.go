package app_test

import "evenrota/dev/contract"

func (f *fixture) buildShiftRequestExamples() map[string]example {
	acceptedOffer := contract.Parameters{"shiftRequestId": f.acceptedOfferID}
	return map[string]example{
		"listShiftRequests":    {access: anyMember},
		"createShiftRequest":   {access: anyMember, body: f.buildSwap(tuesday, f.Ben, wednesday)},
		"acceptShiftRequest":   {access: anyMember},
		"approveShiftRequest":  {access: managersOnly, parameters: acceptedOffer},
		"declineShiftRequest":  {access: anyMember},
		"withdrawShiftRequest": {access: anyMember, parameters: acceptedOffer},
	}
}
