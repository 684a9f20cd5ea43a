package app_test

func buildBillingExamples() map[string]example {
	return map[string]example{
		"submitRenewal":               {access: signedIn, body: object{"store": "app_store", "token": "dev-receipt:1"}},
		"receiveAppStoreNotification": {access: public, body: object{"signedPayload": "dev-receipt:1"}},
	}
}
