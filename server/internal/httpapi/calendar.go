package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
)

func (h *handlers) CreateCalendarFeed(c *gin.Context, teamID uuid.UUID) {
	feed, err := h.Calendars.CreateFeed(c.Request.Context(), getUserID(c), teamID)
	respondWithJSON(c, http.StatusOK, feed, err)
}

func (h *handlers) RevokeCalendarFeed(c *gin.Context, teamID uuid.UUID) {
	respondNoContent(c, h.Calendars.RevokeOwnFeed(c.Request.Context(), getUserID(c), teamID))
}

func (h *handlers) GetCalendar(c *gin.Context, feedToken string) {
	document, err := h.Calendars.RenderFeed(c.Request.Context(), feedToken)
	if err != nil {
		respondWithError(c, err)
		return
	}
	c.Data(http.StatusOK, "text/calendar; charset=utf-8", []byte(document))
}
