package app_test

import (
	"log/slog"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evenrota/internal/app"
)

func TestLogHoldsNoSecretOfAnySuccessfulOrFailedOperation(t *testing.T) {
	logFile, err := os.Create(filepath.Join(t.TempDir(), "server.log"))
	require.NoError(t, err)
	defer logFile.Close()
	f := newFixture(t, func(dependencies *app.Dependencies) {
		dependencies.Logger = slog.New(slog.NewJSONHandler(logFile, nil))
	})
	sendEveryExample := func() {
		for _, operation := range listOperations() {
			if request := f.getExample(t, operation); !endsAccess[operation.ID] {
				sendExample(f.getPermittedCaller(request.access), operation, request)
			}
		}
	}

	sendEveryExample()
	f.Server.Pool.Close()
	sendEveryExample()

	content, err := os.ReadFile(logFile.Name())
	require.NoError(t, err)
	require.Contains(t, string(content), `"route":"/auth/verify","status":200`)
	require.Contains(t, string(content), `"route":"/calendar-feeds/:feedToken/shifts.ics","status":500`)
	for name, secret := range map[string]any{
		"sign-in code":         f.examplesByOperationID["verifySignInCode"].body["code"],
		"invite code":          f.examplesByOperationID["joinTeam"].body["code"],
		"push token":           f.examplesByOperationID["registerPushToken"].body["token"],
		"receipt":              f.examplesByOperationID["submitReceipt"].body["token"],
		"feed token":           f.parameters["feedToken"],
		"session token prefix": "eyJ[^ ]+",
		"e-mail domain":        "example.com",
	} {
		assert.NotRegexp(t, `(^|[^\w.])`+secret.(string)+`\b`, string(content), name)
	}
}
