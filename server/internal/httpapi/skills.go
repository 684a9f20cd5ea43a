package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"evenrota/internal/model"
)

func (h *handlers) ListSkills(c *gin.Context, teamID uuid.UUID) {
	skills, err := h.Setup.ListSkills(c.Request.Context(), getUserID(c), teamID)
	respondWithJSON(c, http.StatusOK, model.SkillList{Skills: skills}, err)
}

func (h *handlers) CreateSkill(c *gin.Context, teamID uuid.UUID) {
	var creation model.SkillCreation
	if !bindBody(c, &creation) {
		return
	}
	skill, err := h.Setup.CreateSkill(c.Request.Context(), getUserID(c), teamID, creation)
	respondWithJSON(c, http.StatusCreated, skill, err)
}

func (h *handlers) CreateSkills(c *gin.Context, teamID uuid.UUID) {
	var batch model.SkillCreationBatch
	if !bindBody(c, &batch) {
		return
	}
	skills, err := h.Setup.CreateSkills(c.Request.Context(), getUserID(c), teamID, batch.Names)
	respondWithJSON(c, http.StatusCreated, model.SkillList{Skills: skills}, err)
}

func (h *handlers) UpdateSkill(c *gin.Context, teamID, skillID uuid.UUID) {
	var update model.SkillUpdate
	if !bindBody(c, &update) {
		return
	}
	skill, err := h.Setup.UpdateSkill(c.Request.Context(), getUserID(c), teamID, skillID, update)
	respondWithJSON(c, http.StatusOK, skill, err)
}

func (h *handlers) UpdateSkillOrder(c *gin.Context, teamID uuid.UUID) {
	var order model.SkillOrder
	if !bindBody(c, &order) {
		return
	}
	respondNoContent(c, h.Setup.UpdateSkillOrder(c.Request.Context(), getUserID(c), teamID, order))
}

func (h *handlers) DeleteSkill(c *gin.Context, teamID, skillID uuid.UUID) {
	respondNoContent(c, h.Setup.DeleteSkill(c.Request.Context(), getUserID(c), teamID, skillID))
}
