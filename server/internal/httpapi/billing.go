package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"evenrota/internal/model"
)

func (h *handlers) SubmitReceipt(c *gin.Context, teamID uuid.UUID) {
	var receipt model.Receipt
	if !bindBody(c, &receipt) {
		return
	}
	detail, err := h.Billing.SubmitReceipt(c.Request.Context(), getUserID(c), teamID, receipt)
	respondWithJSON(c, http.StatusOK, detail, err)
}
