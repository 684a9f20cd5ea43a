package app_test

import (
	"maps"
	"net/http"
	"path"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"evenrota/dev/apitest"
	"evenrota/dev/contract"
	"evenrota/internal/model"
)

// The dates of apitest.Ward's roster.
const (
	monday    = "2027-02-01"
	tuesday   = "2027-02-02"
	wednesday = "2027-02-03"
	thursday  = "2027-02-04"
	sunday    = "2027-02-07"
)

type object = map[string]any

// accessLevel says who may call an operation.
type accessLevel int

const (
	public accessLevel = iota
	signedIn
	anyMember
	managersOnly
)

// example is a request that succeeds on a new fixture for every caller who has its access level.
type example struct {
	access accessLevel
	body   object
	// parameters replace those of fixture.parameters.
	parameters contract.Parameters
}

// fixture is a ward that has one of every resource, with an example for each operation.
type fixture struct {
	*apitest.Ward
	nonMember             *apitest.Client
	removedManager        *apitest.Member
	otherTeam             *apitest.Team
	parameters            contract.Parameters
	examplesByOperationID map[string]example

	// The resources that only some examples use.
	linkedMembershipID, draftRosterID, acceptedOfferID uuid.UUID
}

func listOperations() []contract.Operation {
	var operations []contract.Operation
	for _, operationID := range slices.Sorted(maps.Keys(contract.IndexOperations())) {
		operations = append(operations, contract.IndexOperations()[operationID])
	}
	return operations
}

func createResource(member *apitest.Member, path string, body object) uuid.UUID {
	return apitest.Decode[struct{ ID uuid.UUID }](member.Post(path, body), http.StatusCreated).ID
}

func newFixture(t *testing.T, options ...apitest.Option) *fixture {
	t.Helper()
	ward := apitest.NewWard(t, options...)
	f := &fixture{
		Ward: ward, nonMember: ward.Server.CreateUser("Sam"), removedManager: ward.AddManager("Rae"), otherTeam: ward.Server.CreateTeam(),
	}
	ward.RemoveMember(f.removedManager.MembershipID)
	nameOnlyIDs := ward.AddMembersByName("Cy", "Di")
	ward.Manager.Post(ward.Path("members", nameOnlyIDs[1], "link"), object{"joinedMembershipId": ward.AddStaff("Di").MembershipID}).
		RequireStatus(http.StatusOK)

	ward.Roster.Assign(ward.Ada.MembershipID, monday, ward.Morning)
	ward.Roster.Assign(ward.Ada.MembershipID, tuesday, ward.Morning)
	ward.Roster.Assign(ward.Ben.MembershipID, wednesday, ward.Morning)
	ward.Roster.Assign(ward.Ben.MembershipID, sunday, ward.Morning)
	publicationID := ward.Roster.Publish().ID
	requestsPath := ward.Path("shift-requests")
	offerID := createResource(ward.Ada, requestsPath, object{"kind": "offer", "date": monday, "shiftTypeId": ward.Morning})
	ward.Ben.Post(ward.Path("shift-requests", offerID, "accept"), nil).RequireStatus(http.StatusOK)
	ward.Ada.Patch(ward.Path("date-availability"), f.buildDateUpdate(nil, f.buildDateValue("preferred"))).RequireStatus(http.StatusNoContent)
	feed := apitest.Decode[model.CalendarFeed](ward.Ada.Post(ward.Path("calendar-feed"), nil), http.StatusOK)

	f.parameters = contract.Parameters{
		"teamId":         ward.ID,
		"membershipId":   nameOnlyIDs[0],
		"shiftTypeId":    ward.Night,
		"patternId":      ward.AddPattern("Mornings", &ward.Morning).ID,
		"skillId":        ward.AddSkill("Nurse"),
		"availabilityId": createResource(ward.Ada, ward.Path("availability"), f.buildAvailability()),
		"leaveId":        createResource(ward.Ada, ward.Path("leave"), f.buildLeave()),
		"rosterId":       ward.Roster.ID,
		"publicationId":  publicationID,
		"shiftRequestId": createResource(ward.Ben, requestsPath, f.buildSwap(wednesday, ward.Ada, tuesday)),
		"feedToken":      path.Base(path.Dir(feed.URL)),
		"date":           monday,
		"startDate":      monday,
		"endDate":        thursday,
	}
	f.linkedMembershipID = nameOnlyIDs[1]
	f.draftRosterID = ward.AddRoster("2027-02-08", 1).ID
	f.acceptedOfferID = offerID
	f.examplesByOperationID = f.buildExamples()
	return f
}

func (f *fixture) buildAvailability() object {
	return object{"id": uuid.New(), "membershipId": f.Ada.MembershipID, "weekday": 1, "from": "09:00", "to": "12:00", "kind": "unavailable"}
}

func (f *fixture) buildLeave() object {
	return object{
		"id": uuid.New(), "membershipId": f.Ada.MembershipID, "startDate": thursday, "endDate": thursday, "type": "sick", "status": "requested",
	}
}

func (f *fixture) buildSwap(date string, colleague *apitest.Member, swapDate string) object {
	return object{
		"id": uuid.New(), "kind": "swap", "date": date, "shiftTypeId": f.Morning, "colleagueId": colleague.MembershipID, "swapDate": swapDate,
	}
}

// getExample returns the operation's example with all its parameters, and stops the test if there is none.
func (f *fixture) getExample(t *testing.T, operation contract.Operation) example {
	t.Helper()
	result, exists := f.examplesByOperationID[operation.ID]
	require.True(t, exists, "operation %s has no entry in buildExamples", operation.ID)
	parameters := maps.Clone(f.parameters)
	maps.Copy(parameters, result.parameters)
	result.parameters = parameters
	return result
}

// getPermittedCaller returns the least privileged caller who has the access level.
func (f *fixture) getPermittedCaller(access accessLevel) *apitest.Client {
	return map[accessLevel]*apitest.Client{
		public: f.Server.NewClient(), signedIn: f.nonMember, anyMember: f.Ada.Client, managersOnly: f.Manager.Client,
	}[access]
}

func sendExample(caller *apitest.Client, operation contract.Operation, request example) *apitest.Response {
	if operation.BodySchema == nil {
		return caller.Send(operation.Method, operation.BuildPath(request.parameters), nil)
	}
	return caller.Send(operation.Method, operation.BuildPath(request.parameters), request.body)
}
