package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"evenrota/internal/model"
)

func (h *handlers) ListTeams(c *gin.Context) {
	teams, err := h.Teams.List(c.Request.Context(), getUserID(c))
	respondWithJSON(c, http.StatusOK, model.TeamList{Teams: teams}, err)
}

func (h *handlers) CreateTeam(c *gin.Context) {
	var creation model.TeamCreation
	if !bindBody(c, &creation) {
		return
	}
	team, err := h.Teams.Create(c.Request.Context(), getUserID(c), creation)
	respondWithJSON(c, http.StatusCreated, team, err)
}

func (h *handlers) JoinTeam(c *gin.Context) {
	var request model.JoinRequest
	if !bindBody(c, &request) {
		return
	}
	team, err := h.Memberships.Join(c.Request.Context(), getUserID(c), request.Code)
	respondWithJSON(c, http.StatusOK, team, err)
}

func (h *handlers) GetTeam(c *gin.Context, teamID uuid.UUID) {
	team, err := h.Teams.Get(c.Request.Context(), getUserID(c), teamID)
	respondWithJSON(c, http.StatusOK, team, err)
}

func (h *handlers) UpdateTeam(c *gin.Context, teamID uuid.UUID) {
	var update model.TeamUpdate
	if !bindBody(c, &update) {
		return
	}
	team, err := h.Setup.UpdateTeam(c.Request.Context(), getUserID(c), teamID, update)
	respondWithJSON(c, http.StatusOK, team, err)
}

func (h *handlers) DeleteTeam(c *gin.Context, teamID uuid.UUID) {
	respondNoContent(c, h.Teams.Delete(c.Request.Context(), getUserID(c), teamID))
}

func (h *handlers) RegenerateInviteCode(c *gin.Context, teamID uuid.UUID) {
	team, err := h.Teams.RegenerateInviteCode(c.Request.Context(), getUserID(c), teamID)
	respondWithJSON(c, http.StatusOK, team, err)
}
