package app_test

import "github.com/google/uuid"

func (f *fixture) buildNotificationExamples() map[string]example {
	return map[string]example{
		"registerPushToken":     {access: signedIn, body: object{"token": "push-token-1"}},
		"listNotifications":     {access: signedIn},
		"markNotificationsRead": {access: signedIn, body: object{"ids": []any{uuid.New()}}},
	}
}
