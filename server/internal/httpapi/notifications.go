package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"evenrota/internal/model"
)

func (h *handlers) RegisterPushToken(c *gin.Context) {
	var update model.PushTokenUpdate
	if !bindBody(c, &update) {
		return
	}
	respondNoContent(c, h.Notifications.RegisterPushToken(c.Request.Context(), getSessionID(c), update.Token))
}

func (h *handlers) ListNotifications(c *gin.Context) {
	notifications, err := h.Notifications.List(c.Request.Context(), getUserID(c))
	respondWithJSON(c, http.StatusOK, model.NotificationList{Notifications: notifications}, err)
}

func (h *handlers) MarkNotificationsRead(c *gin.Context) {
	var selection model.NotificationSelection
	if !bindBody(c, &selection) {
		return
	}
	respondNoContent(c, h.Notifications.MarkRead(c.Request.Context(), getUserID(c), selection.Ids))
}
