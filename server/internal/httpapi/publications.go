package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"evenrota/internal/model"
)

func (h *handlers) PublishRoster(c *gin.Context, rosterID uuid.UUID) {
	var request model.PublishRequest
	if !bindBody(c, &request) {
		return
	}
	result, err := h.Rosters.Publish(c.Request.Context(), getUserID(c), rosterID, request.ExpectedRevision)
	respondWithJSON(c, http.StatusOK, result, err)
}

func (h *handlers) ListLatestPublications(c *gin.Context, teamID uuid.UUID, params model.ListLatestPublicationsParams) {
	latest, err := h.Rosters.ListLatestPublications(c.Request.Context(), getUserID(c), teamID, model.GetOrDefault(params.IfNoneMatch, ""))
	respondIfModified(c, latest, err)
}

func (h *handlers) GetPublication(c *gin.Context, publicationID uuid.UUID) {
	publication, err := h.Rosters.GetPublication(c.Request.Context(), getUserID(c), publicationID)
	respondWithJSON(c, http.StatusOK, publication, err)
}

func (h *handlers) AcknowledgePublication(c *gin.Context, publicationID uuid.UUID) {
	acknowledgment, err := h.Rosters.Acknowledge(c.Request.Context(), getUserID(c), publicationID)
	respondWithJSON(c, http.StatusOK, acknowledgment, err)
}

func (h *handlers) GetAcknowledgmentReport(c *gin.Context, publicationID uuid.UUID) {
	report, err := h.Rosters.GetAcknowledgmentReport(c.Request.Context(), getUserID(c), publicationID)
	respondWithJSON(c, http.StatusOK, report, err)
}

func (h *handlers) SendReminders(c *gin.Context, publicationID uuid.UUID) {
	result, err := h.Rosters.SendReminders(c.Request.Context(), getUserID(c), publicationID)
	respondWithJSON(c, http.StatusOK, result, err)
}
