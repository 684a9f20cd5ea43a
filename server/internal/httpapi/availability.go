package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"evenrota/internal/model"
)

func (h *handlers) ListAvailability(c *gin.Context, teamID uuid.UUID) {
	weeklyRanges, err := h.Availability.ListRanges(c.Request.Context(), getUserID(c), teamID)
	respondWithJSON(c, http.StatusOK, model.AvailabilityList{Availability: weeklyRanges}, err)
}

func (h *handlers) CreateAvailability(c *gin.Context, teamID uuid.UUID) {
	var creation model.AvailabilityCreation
	if !bindBody(c, &creation) {
		return
	}
	weeklyRange, err := h.Availability.CreateRange(c.Request.Context(), getUserID(c), teamID, creation)
	respondWithJSON(c, http.StatusCreated, weeklyRange, err)
}

func (h *handlers) CreateAvailabilityRanges(c *gin.Context, teamID uuid.UUID) {
	var batch model.AvailabilityCreationBatch
	if !bindBody(c, &batch) {
		return
	}
	weeklyRanges, err := h.Availability.CreateRanges(c.Request.Context(), getUserID(c), teamID, batch.Availability)
	respondWithJSON(c, http.StatusCreated, model.AvailabilityList{Availability: weeklyRanges}, err)
}

func (h *handlers) UpdateAvailability(c *gin.Context, teamID, availabilityID uuid.UUID) {
	var update model.AvailabilityUpdate
	if !bindBody(c, &update) {
		return
	}
	weeklyRange, err := h.Availability.UpdateRange(c.Request.Context(), getUserID(c), teamID, availabilityID, update)
	respondWithJSON(c, http.StatusOK, weeklyRange, err)
}

func (h *handlers) DeleteAvailability(c *gin.Context, teamID, availabilityID uuid.UUID) {
	respondNoContent(c, h.Availability.DeleteRange(c.Request.Context(), getUserID(c), teamID, availabilityID))
}

func (h *handlers) ListLeave(c *gin.Context, teamID uuid.UUID, filter model.ListLeaveParams) {
	leave, err := h.Availability.ListLeave(c.Request.Context(), getUserID(c), teamID, filter)
	respondWithJSON(c, http.StatusOK, model.LeaveList{Leave: leave}, err)
}

func (h *handlers) CreateLeave(c *gin.Context, teamID uuid.UUID) {
	var creation model.LeaveCreation
	if !bindBody(c, &creation) {
		return
	}
	leave, err := h.Availability.CreateLeave(c.Request.Context(), getUserID(c), teamID, creation)
	respondWithJSON(c, http.StatusCreated, leave, err)
}

func (h *handlers) UpdateLeave(c *gin.Context, teamID, leaveID uuid.UUID) {
	var update model.LeaveUpdate
	if !bindBody(c, &update) {
		return
	}
	leave, err := h.Availability.UpdateLeave(c.Request.Context(), getUserID(c), teamID, leaveID, update)
	respondWithJSON(c, http.StatusOK, leave, err)
}

func (h *handlers) DeleteLeave(c *gin.Context, teamID, leaveID uuid.UUID) {
	respondNoContent(c, h.Availability.DeleteLeave(c.Request.Context(), getUserID(c), teamID, leaveID))
}

func (h *handlers) ListDateAvailability(c *gin.Context, teamID uuid.UUID, filter model.ListDateAvailabilityParams) {
	entries, err := h.Availability.ListDates(c.Request.Context(), getUserID(c), teamID, filter)
	respondWithJSON(c, http.StatusOK, model.DateAvailabilityList{DateAvailability: entries}, err)
}

func (h *handlers) UpdateDateAvailability(c *gin.Context, teamID uuid.UUID) {
	var update model.DateAvailabilityUpdate
	if !bindBody(c, &update) {
		return
	}
	respondNoContent(c, h.Availability.UpdateDates(c.Request.Context(), getUserID(c), teamID, update))
}
