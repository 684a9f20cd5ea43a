package app_test

import (
	"github.com/google/uuid"

	"evenrota/dev/contract"
)

func (f *fixture) buildNotificationExamples() map[string]example {
	unsubscribeToken := uuid.New()
	f.Server.Exec(`UPDATE users SET unsubscribe_token = $2 WHERE id = $1`, f.Ada.User.ID, unsubscribeToken)
	return map[string]example{
		"registerPushToken":     {access: signedIn, body: object{"token": "push-token-1"}},
		"getUnsubscribePage":    {access: public, parameters: contract.Parameters{"unsubscribeToken": unsubscribeToken}},
		"unsubscribe":           {access: public, parameters: contract.Parameters{"unsubscribeToken": unsubscribeToken}},
		"listNotifications":     {access: signedIn},
		"markNotificationsRead": {access: signedIn, body: object{"ids": []any{uuid.New()}}},
	}
}
