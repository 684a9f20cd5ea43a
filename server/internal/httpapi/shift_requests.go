package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"evenrota/internal/model"
)

func (h *handlers) ListShiftRequests(c *gin.Context, teamID uuid.UUID) {
	overview, err := h.ShiftRequests.List(c.Request.Context(), getUserID(c), teamID)
	respondWithJSON(c, http.StatusOK, overview, err)
}

func (h *handlers) ListLapsingShiftRequests(c *gin.Context, rosterID uuid.UUID) {
	requests, err := h.ShiftRequests.ListLapsing(c.Request.Context(), getUserID(c), rosterID)
	respondWithJSON(c, http.StatusOK, model.ShiftRequestList{ShiftRequests: requests}, err)
}

func (h *handlers) CreateShiftRequest(c *gin.Context, teamID uuid.UUID) {
	var creation model.ShiftRequestCreation
	if !bindBody(c, &creation) {
		return
	}
	request, err := h.ShiftRequests.Create(c.Request.Context(), getUserID(c), teamID, creation)
	respondWithJSON(c, http.StatusCreated, request, err)
}

func (h *handlers) AcceptShiftRequest(c *gin.Context, teamID, shiftRequestID uuid.UUID) {
	request, err := h.ShiftRequests.Accept(c.Request.Context(), getUserID(c), teamID, shiftRequestID)
	respondWithJSON(c, http.StatusOK, request, err)
}

func (h *handlers) ReopenShiftRequest(c *gin.Context, teamID, shiftRequestID uuid.UUID) {
	request, err := h.ShiftRequests.Reopen(c.Request.Context(), getUserID(c), teamID, shiftRequestID)
	respondWithJSON(c, http.StatusOK, request, err)
}

func (h *handlers) ApproveShiftRequest(c *gin.Context, teamID, shiftRequestID uuid.UUID, params model.ApproveShiftRequestParams) {
	approvals := []model.ShiftRequestApproval{{ID: shiftRequestID, ExpectedColleagueID: params.ExpectedColleagueID}}
	requests, err := h.ShiftRequests.Approve(c.Request.Context(), getUserID(c), teamID, approvals)
	if err != nil {
		respondWithError(c, err)
		return
	}
	respondWithJSON(c, http.StatusOK, requests[0], nil)
}

func (h *handlers) ApproveShiftRequests(c *gin.Context, teamID uuid.UUID) {
	var batch model.ShiftRequestApprovalBatch
	if !bindBody(c, &batch) {
		return
	}
	requests, err := h.ShiftRequests.Approve(c.Request.Context(), getUserID(c), teamID, batch.Approvals)
	respondWithJSON(c, http.StatusOK, model.ShiftRequestList{ShiftRequests: requests}, err)
}

func (h *handlers) DeclineShiftRequest(c *gin.Context, teamID, shiftRequestID uuid.UUID, params model.DeclineShiftRequestParams) {
	request, err := h.ShiftRequests.Decline(c.Request.Context(), getUserID(c), teamID, shiftRequestID, params.ExpectedColleagueID)
	respondWithJSON(c, http.StatusOK, request, err)
}

func (h *handlers) WithdrawShiftRequest(c *gin.Context, teamID, shiftRequestID uuid.UUID) {
	request, err := h.ShiftRequests.Withdraw(c.Request.Context(), getUserID(c), teamID, shiftRequestID)
	respondWithJSON(c, http.StatusOK, request, err)
}
