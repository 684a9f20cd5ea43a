package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"evenrota/internal/model"
)

func (h *handlers) ListShiftRequests(c *gin.Context, teamID uuid.UUID) {
	requests, err := h.ShiftRequests.List(c.Request.Context(), getUserID(c), teamID)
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

func (h *handlers) ApproveShiftRequest(c *gin.Context, teamID, shiftRequestID uuid.UUID) {
	request, err := h.ShiftRequests.Approve(c.Request.Context(), getUserID(c), teamID, shiftRequestID)
	respondWithJSON(c, http.StatusOK, request, err)
}

func (h *handlers) DeclineShiftRequest(c *gin.Context, teamID, shiftRequestID uuid.UUID) {
	request, err := h.ShiftRequests.Decline(c.Request.Context(), getUserID(c), teamID, shiftRequestID)
	respondWithJSON(c, http.StatusOK, request, err)
}

func (h *handlers) WithdrawShiftRequest(c *gin.Context, teamID, shiftRequestID uuid.UUID) {
	request, err := h.ShiftRequests.Withdraw(c.Request.Context(), getUserID(c), teamID, shiftRequestID)
	respondWithJSON(c, http.StatusOK, request, err)
}
