package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"evenrota/internal/model"
)

func (h *handlers) ListPublishedShifts(c *gin.Context, teamID uuid.UUID, filter model.ListPublishedShiftsParams) {
	page, err := h.Rosters.ListPublishedShifts(c.Request.Context(), getUserID(c), teamID, filter)
	respondWithJSON(c, http.StatusOK, page, err)
}
