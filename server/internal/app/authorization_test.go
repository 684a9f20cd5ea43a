package app_test

import (
	"fmt"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"evenrota/dev/apitest"
	"evenrota/dev/contract"
	"evenrota/internal/model"
)

func TestEveryOperationRefusesEachCallerWithoutAccessAndChangesNothing(t *testing.T) {
	f := newFixture(t)
	for _, caller := range []struct {
		name           string
		client         *apitest.Client
		access         accessLevel
		expectedStatus int
		expectedCode   model.ErrorCode
	}{
		{"signed out", f.Server.NewClient(), public, http.StatusUnauthorized, model.ErrorCodeUnauthenticated},
		{"non-member", f.nonMember, signedIn, http.StatusNotFound, model.ErrorCodeNotFound},
		{"removed manager", f.removedManager.Client, signedIn, http.StatusNotFound, model.ErrorCodeNotFound},
		{"manager of another team", f.otherTeam.Manager.Client, signedIn, http.StatusNotFound, model.ErrorCodeNotFound},
		{"staff", f.Ada.Client, anyMember, http.StatusForbidden, model.ErrorCodeForbidden},
	} {
		t.Run(caller.name, func(t *testing.T) {
			expectedRows := f.Server.ListAllRows()

			for _, operation := range f.listOperationsAbove(t, caller.access) {
				t.Run(operation.ID, func(t *testing.T) {
					response := sendExample(caller.client, operation, f.getExample(t, operation))

					assert.Equal(t, caller.expectedStatus, response.Status)
					assert.Contains(t, string(response.Body), caller.expectedCode)
				})
			}

			assert.Equal(t, expectedRows, f.Server.ListAllRows())
		})
	}
}

func TestEveryReadSucceedsForTheLeastPrivilegedCallerWithAccess(t *testing.T) {
	f := newFixture(t)
	for _, operation := range listOperations() {
		if operation.Method == http.MethodGet {
			t.Run(operation.ID, func(t *testing.T) { f.assertExampleSucceeds(t, operation) })
		}
	}
}

func TestEveryWriteSucceedsForTheLeastPrivilegedCallerWithAccess(t *testing.T) {
	for _, operation := range listOperations() {
		if operation.Method != http.MethodGet {
			t.Run(operation.ID, func(t *testing.T) {
				t.Parallel()
				newFixture(t).assertExampleSucceeds(t, operation)
			})
		}
	}
}

func TestOperationsOpenToNonMembersNeverMentionTheTeam(t *testing.T) {
	f := newFixture(t)
	// The message about a removal names the team on purpose.
	f.Server.Exec(`DELETE FROM notifications WHERE kind = $1`, model.NotificationKindMemberRemoved)
	operations := slices.DeleteFunc(listOperations(), func(operation contract.Operation) bool {
		return f.getExample(t, operation).access != signedIn || endsAccess[operation.ID]
	})

	for callerName, client := range map[string]*apitest.Client{
		"non-member": f.nonMember, "removed manager": f.removedManager.Client, "manager of another team": f.otherTeam.Manager.Client,
	} {
		for _, operation := range operations {
			t.Run(callerName+"/"+operation.ID, func(t *testing.T) {
				response := sendExample(client, operation, f.getExample(t, operation))

				assert.NotContains(t, string(response.Body), f.ID.String())
			})
		}
	}
}

func TestManagerCannotReachAnotherTeamsIDsThroughTheirOwnTeam(t *testing.T) {
	f := newFixture(t)
	expectedRows := f.Server.ListAllRows()
	expectedStatuses := []int{http.StatusNotFound, http.StatusUnprocessableEntity}

	for _, operation := range listOperations() {
		request := f.getExample(t, operation)
		request.parameters["teamId"] = f.otherTeam.ID
		if slices.Contains(operation.ListParameterNames(), "teamId") && f.containsResourceID(operation, request) {
			t.Run(operation.ID, func(t *testing.T) {
				response := sendExample(f.otherTeam.Manager.Client, operation, request)

				assert.Contains(t, expectedStatuses, response.Status)
			})
		}
	}

	assert.Equal(t, expectedRows, f.Server.ListAllRows())
}

func (f *fixture) assertExampleSucceeds(t *testing.T, operation contract.Operation) {
	t.Helper()
	request := f.getExample(t, operation)

	response := sendExample(f.getPermittedCaller(request.access), operation, request)

	assert.Less(t, response.Status, http.StatusMultipleChoices, "body: %s", response.Body)
}

// listOperationsAbove returns the operations that a caller with the access level may not call.
func (f *fixture) listOperationsAbove(t *testing.T, access accessLevel) []contract.Operation {
	return slices.DeleteFunc(listOperations(), func(operation contract.Operation) bool {
		return f.getExample(t, operation).access <= access
	})
}

// containsResourceID reports whether a request under /teams/{teamId} holds one of the ward's other ids.
func (f *fixture) containsResourceID(operation contract.Operation, request example) bool {
	isInBody := func(id uuid.UUID) bool { return strings.Contains(fmt.Sprint(request.body), id.String()) }
	isResourceParameter := func(name string) bool { return name != "teamId" && strings.HasSuffix(name, "Id") }
	return slices.ContainsFunc(operation.ListParameterNames(), isResourceParameter) ||
		slices.ContainsFunc([]uuid.UUID{f.Ada.MembershipID, f.Morning, f.Evening}, isInBody)
}
