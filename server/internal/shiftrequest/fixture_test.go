package shiftrequest_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"evenrota/dev/apitest"
	"evenrota/internal/model"
)

const (
	monday    = "2027-02-01"
	tuesday   = "2027-02-02"
	wednesday = "2027-02-03"
)

var acceptedRequestCreatorsByKind = map[string]func(ward fixture) model.ShiftRequest{
	"offer": fixture.createAcceptedOffer,
	"swap":  func(ward fixture) model.ShiftRequest { return ward.runAction(ward.Ben, "accept", ward.createSwap()) },
	"claim": func(ward fixture) model.ShiftRequest { return ward.createClaim(ward.Cai) },
}

func TestMain(m *testing.M) { apitest.RunTests(m) }

// fixture is a ward with a published week: Ada has Night on Monday, Ben has Morning on Tuesday, Cai has no
// shift, and Evening has one open slot on Tuesday and one on Wednesday.
type fixture struct {
	*apitest.Ward
	Cai *apitest.Member

	t *testing.T
}

func newFixture(t *testing.T) fixture {
	t.Helper()
	ward := apitest.NewWard(t)
	cai := ward.AddStaff("Cai")
	ward.Manager.Patch(ward.Path("shift-types", ward.Evening), model.ShiftTypeUpdate{RequiredCounts: []int{0, 0, 1, 1, 0, 0, 0}}).
		RequireStatus(http.StatusOK)
	ward.Roster.Assign(ward.Ada.MembershipID, monday, ward.Night)
	ward.Roster.Assign(ward.Ben.MembershipID, tuesday, ward.Morning)
	ward.Roster.Publish()
	return fixture{ward, cai, t}
}

func buildCreation(kind model.ShiftRequestKind, date string, shiftTypeID uuid.UUID) model.ShiftRequestCreation {
	return model.ShiftRequestCreation{ID: new(uuid.New()), Kind: kind, Date: apitest.ParseDate(date), ShiftTypeID: shiftTypeID}
}

// buildOffer offers Ada's Night on Monday.
func (f fixture) buildOffer() model.ShiftRequestCreation {
	return buildCreation(model.ShiftRequestKindOffer, monday, f.Night)
}

// buildSwap exchanges Ada's Night on Monday for a colleague's shift on swapDate.
func (f fixture) buildSwap(colleagueID uuid.UUID, swapDate string) model.ShiftRequestCreation {
	creation := buildCreation(model.ShiftRequestKindSwap, monday, f.Night)
	creation.ColleagueID, creation.SwapDate = &colleagueID, new(apitest.ParseDate(swapDate))
	return creation
}

func (f fixture) buildClaim(date string) model.ShiftRequestCreation {
	return buildCreation(model.ShiftRequestKindClaim, date, f.Evening)
}

func (f fixture) sendCreation(caller *apitest.Member, creation model.ShiftRequestCreation) *apitest.Response {
	return caller.Post(f.Path("shift-requests"), creation)
}

func (f fixture) createRequest(caller *apitest.Member, creation model.ShiftRequestCreation) model.ShiftRequest {
	f.t.Helper()
	return apitest.Decode[model.ShiftRequest](f.sendCreation(caller, creation), http.StatusCreated)
}

func (f fixture) createOffer() model.ShiftRequest {
	return f.createRequest(f.Ada, f.buildOffer())
}

// createAcceptedOffer returns Ada's offer, taken by Ben.
func (f fixture) createAcceptedOffer() model.ShiftRequest {
	return f.runAction(f.Ben, "accept", f.createOffer())
}

func (f fixture) createApprovedOffer() model.ShiftRequest {
	return f.runAction(f.Manager, "approve", f.createAcceptedOffer())
}

// createSwap proposes Ada's Monday for Ben's Tuesday.
func (f fixture) createSwap() model.ShiftRequest {
	return f.createRequest(f.Ada, f.buildSwap(f.Ben.MembershipID, tuesday))
}

// createClaim claims Wednesday's open Evening.
func (f fixture) createClaim(caller *apitest.Member) model.ShiftRequest {
	return f.createRequest(caller, f.buildClaim(wednesday))
}

func (f fixture) sendAction(caller *apitest.Member, action string, request model.ShiftRequest) *apitest.Response {
	return caller.Post(f.Path("shift-requests", request.ID, action), nil)
}

func (f fixture) runAction(caller *apitest.Member, action string, request model.ShiftRequest) model.ShiftRequest {
	f.t.Helper()
	return apitest.Decode[model.ShiftRequest](f.sendAction(caller, action, request), http.StatusOK)
}

func (f fixture) listRequests(caller *apitest.Member) []model.ShiftRequest {
	f.t.Helper()
	return apitest.Decode[model.ShiftRequestList](caller.Get(f.Path("shift-requests")), http.StatusOK).ShiftRequests
}

func (f fixture) getStatus(request model.ShiftRequest) model.ShiftRequestStatus {
	f.t.Helper()
	requests := f.listRequests(f.Manager)
	index := slices.IndexFunc(requests, func(listed model.ShiftRequest) bool { return listed.ID == request.ID })
	require.NotEqual(f.t, -1, index, "request %s is not listed", request.ID)
	return requests[index].Status
}

func (f fixture) listPublishedAssignments() []model.Assignment {
	return f.ListLatestPublications(f.Ada)[0].Snapshot.Assignments
}

// undoApprovedOffer gives Monday's Night back to Ada in the draft.
func (f fixture) undoApprovedOffer() {
	f.Roster.Clear(f.Ben.MembershipID, monday)
	f.Roster.Assign(f.Ada.MembershipID, monday, f.Night)
}

// listMessages returns the member's messages about requests as "title: body", oldest first.
func (f fixture) listMessages(member *apitest.Member) []string {
	var texts []string
	for _, message := range f.Server.Pushes.ListMessages(member.User.ID) {
		if message.Kind == model.NotificationKindShiftRequest {
			texts = append(texts, message.Title+": "+message.Body)
		}
	}
	return texts
}
