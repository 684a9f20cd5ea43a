package shiftrequest_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"evenrota/dev/apitest"
	"evenrota/internal/model"
)

func TestRequestApprovedInRelease1IsPublishedByApprovingItAgain(t *testing.T) {
	server := apitest.NewUpgradedServer(t)
	manager := server.ResumeSession("Amara")

	response := manager.Post(server.WardPath("shift-requests", server.ShiftRequests["ApprovedSwap"], "approve"), nil)

	assert.Equal(t, model.ShiftRequestStatusCompleted, apitest.Decode[model.ShiftRequest](response, http.StatusOK).Status)
	roster := apitest.Decode[model.RosterDetail](manager.Get(apitest.JoinPath("rosters", server.Rosters["Current"])), http.StatusOK)
	assert.Equal(t, 4, roster.Version)
	assert.Equal(t, 2, roster.ChangeCount, "Jo's Night and the note stay unpublished")
}

func TestRequestsOfRelease1GainTheirHolders(t *testing.T) {
	server := apitest.NewUpgradedServer(t)

	overview := apitest.Decode[model.ShiftRequestOverview](server.ResumeSession("Amara").Get(server.WardPath("shift-requests")), http.StatusOK)

	requestsByID := map[uuid.UUID]model.ShiftRequest{}
	for _, request := range overview.ShiftRequests {
		requestsByID[request.ID] = request
	}
	swap, offer := requestsByID[server.ShiftRequests["ApprovedSwap"]], requestsByID[server.ShiftRequests["CompletedOffer"]]
	assert.Equal(t, &swap.Requester, swap.Holder)
	assert.Equal(t, swap.Colleague, swap.SwapHolder)
	assert.Equal(t, offer.Colleague, offer.Holder)
}
