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

func (h *handlers) SubmitRenewal(c *gin.Context) {
	var receipt model.Receipt
	if !bindBody(c, &receipt) {
		return
	}
	respondNoContent(c, h.Billing.ApplyReceipt(c.Request.Context(), receipt))
}

func (h *handlers) ReceiveAppStoreNotification(c *gin.Context) {
	var notification model.AppStoreNotification
	if !bindBody(c, &notification) {
		return
	}
	respondNoContent(c, h.Billing.ApplyAppStoreNotification(c.Request.Context(), notification.SignedPayload))
}
