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
	friday    = "2027-02-05"
)

var acceptedRequestCreatorsByKind = map[string]func(ward fixture) model.ShiftRequest{
	"offer": fixture.createAcceptedOffer,
	"swap":  fixture.createAcceptedSwap,
	"claim": func(ward fixture) model.ShiftRequest { return ward.createClaim(ward.Cai) },
}

func TestMain(m *testing.M) { apitest.RunTests(m) }

// fixture is a ward with a published week: Ada has Night on Monday, Ben has Morning on Tuesday, Cai has no
// shift, and Evening has one gap on Tuesday and one on Wednesday.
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

func (f fixture) createAcceptedSwap() model.ShiftRequest {
	return f.runAction(f.Ben, "accept", f.createSwap())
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

func (f fixture) sendApprovals(requests ...model.ShiftRequest) *apitest.Response {
	var batch model.ShiftRequestApprovalBatch
	for _, request := range requests {
		batch.Approvals = append(batch.Approvals, model.ShiftRequestApproval{ID: request.ID})
	}
	return f.Manager.Post(f.Path("shift-requests", "approve"), batch)
}

func (f fixture) listRequests(caller *apitest.Member) []model.ShiftRequest {
	f.t.Helper()
	return apitest.Decode[model.ShiftRequestOverview](caller.Get(f.Path("shift-requests")), http.StatusOK).ShiftRequests
}

func (f fixture) getRequest(request model.ShiftRequest) model.ShiftRequest {
	f.t.Helper()
	requests := f.listRequests(f.Manager)
	index := slices.IndexFunc(requests, func(listed model.ShiftRequest) bool { return listed.ID == request.ID })
	require.NotEqual(f.t, -1, index, "request %s is not listed", request.ID)
	return requests[index]
}

func (f fixture) getStatus(request model.ShiftRequest) model.ShiftRequestStatus {
	return f.getRequest(request).Status
}

// getName returns "" for nil.
func getName(member *model.SnapshotMember) string {
	return model.GetOrDefault(member, model.SnapshotMember{}).DisplayName
}

func (f fixture) listPublishedAssignments() []model.Assignment {
	return f.ListLatestPublications(f.Ada)[0].Snapshot.Assignments
}

func (f fixture) updateShiftType(shiftTypeID uuid.UUID, update model.ShiftTypeUpdate) {
	f.Manager.Patch(f.Path("shift-types", shiftTypeID), update).RequireStatus(http.StatusOK)
}

func (f fixture) deleteShiftType(shiftTypeID uuid.UUID) {
	f.Manager.Delete(f.Path("shift-types", shiftTypeID)).RequireStatus(http.StatusNoContent)
}

// reassignMondayToCai gives Ada's Night on Monday to Cai in the draft.
func (f fixture) reassignMondayToCai() {
	f.Roster.Clear(f.Ada.MembershipID, monday)
	f.Roster.Assign(f.Cai.MembershipID, monday, f.Night)
}

func (f fixture) getLastMessageBody(member *apitest.Member) string {
	messages := f.Server.Pushes.ListMessages(member.User.ID)
	return messages[len(messages)-1].Body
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
