package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"evenrota/internal/model"
)

func (h *handlers) UpdateWorkingRules(c *gin.Context, teamID uuid.UUID) {
	var update model.WorkingRulesUpdate
	if !bindBody(c, &update) {
		return
	}
	rules, err := h.Setup.UpdateWorkingRules(c.Request.Context(), getUserID(c), teamID, update)
	respondWithJSON(c, http.StatusOK, rules, err)
}
