package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"evenrota/internal/model"
)

func (h *handlers) ListShiftTypes(c *gin.Context, teamID uuid.UUID) {
	shiftTypes, err := h.Setup.ListShiftTypes(c.Request.Context(), getUserID(c), teamID)
	respondWithJSON(c, http.StatusOK, model.ShiftTypeList{ShiftTypes: shiftTypes}, err)
}

func (h *handlers) CreateShiftType(c *gin.Context, teamID uuid.UUID) {
	var creation model.ShiftTypeCreation
	if !bindBody(c, &creation) {
		return
	}
	shiftType, err := h.Setup.CreateShiftType(c.Request.Context(), getUserID(c), teamID, creation)
	respondWithJSON(c, http.StatusCreated, shiftType, err)
}

func (h *handlers) CreateShiftTypes(c *gin.Context, teamID uuid.UUID) {
	var batch model.ShiftTypeCreationBatch
	if !bindBody(c, &batch) {
		return
	}
	shiftTypes, err := h.Setup.CreateShiftTypes(c.Request.Context(), getUserID(c), teamID, batch.ShiftTypes)
	respondWithJSON(c, http.StatusCreated, model.ShiftTypeList{ShiftTypes: shiftTypes}, err)
}

func (h *handlers) UpdateRequiredCounts(c *gin.Context, teamID uuid.UUID) {
	var update model.RequiredCountsUpdate
	if !bindBody(c, &update) {
		return
	}
	respondNoContent(c, h.Setup.UpdateRequiredCounts(c.Request.Context(), getUserID(c), teamID, update))
}

func (h *handlers) UpdateShiftType(c *gin.Context, teamID, shiftTypeID uuid.UUID) {
	var update model.ShiftTypeUpdate
	if !bindBody(c, &update) {
		return
	}
	shiftType, err := h.Setup.UpdateShiftType(c.Request.Context(), getUserID(c), teamID, shiftTypeID, update)
	respondWithJSON(c, http.StatusOK, shiftType, err)
}

func (h *handlers) DeleteShiftType(c *gin.Context, teamID, shiftTypeID uuid.UUID) {
	respondNoContent(c, h.Setup.ArchiveShiftType(c.Request.Context(), getUserID(c), teamID, shiftTypeID))
}

func (h *handlers) ListPatterns(c *gin.Context, teamID uuid.UUID) {
	patterns, err := h.Setup.ListPatterns(c.Request.Context(), getUserID(c), teamID)
	respondWithJSON(c, http.StatusOK, model.PatternList{Patterns: patterns}, err)
}

func (h *handlers) CreatePattern(c *gin.Context, teamID uuid.UUID) {
	var creation model.PatternCreation
	if !bindBody(c, &creation) {
		return
	}
	pattern, err := h.Setup.CreatePattern(c.Request.Context(), getUserID(c), teamID, creation)
	respondWithJSON(c, http.StatusCreated, pattern, err)
}

func (h *handlers) UpdatePattern(c *gin.Context, teamID, patternID uuid.UUID) {
	var update model.PatternUpdate
	if !bindBody(c, &update) {
		return
	}
	pattern, err := h.Setup.UpdatePattern(c.Request.Context(), getUserID(c), teamID, patternID, update)
	respondWithJSON(c, http.StatusOK, pattern, err)
}

func (h *handlers) DeletePattern(c *gin.Context, teamID, patternID uuid.UUID) {
	respondNoContent(c, h.Setup.DeletePattern(c.Request.Context(), getUserID(c), teamID, patternID))
}

func (h *handlers) UpdateMemberPatterns(c *gin.Context, teamID uuid.UUID) {
	var update model.MemberPatternsUpdate
	if !bindBody(c, &update) {
		return
	}
	respondNoContent(c, h.Setup.UpdateMemberPatterns(c.Request.Context(), getUserID(c), teamID, update))
}
