package app_test

import "net/http"

func (f *fixture) buildAccountExamples() map[string]example {
	const email = "amara@example.com"
	f.Server.NewClient().Post("/auth/request", object{"email": email}).RequireStatus(http.StatusNoContent)
	return map[string]example{
		"requestSignInCode": {access: public, body: object{"email": "elena@example.com"}},
		"verifySignInCode":  {access: public, body: object{"email": email, "code": f.Server.Mailer.GetLatestCode(email)}},
		"signOut":           {access: signedIn},
		"getUser":           {access: signedIn},
		"updateUser":        {access: signedIn, body: object{"displayName": "Jo", "emailWhenUnread": false}},
		"deleteUser":        {access: signedIn},
	}
}
