package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"evenrota/internal/model"
)

func (h *handlers) ListColleagues(c *gin.Context, teamID uuid.UUID) {
	colleagues, err := h.Teams.ListColleagues(c.Request.Context(), getUserID(c), teamID)
	respondWithJSON(c, http.StatusOK, model.ColleagueList{Colleagues: colleagues}, err)
}

func (h *handlers) ListMembers(c *gin.Context, teamID uuid.UUID) {
	members, err := h.Teams.ListMembers(c.Request.Context(), getUserID(c), teamID)
	respondWithJSON(c, http.StatusOK, model.MemberList{Members: members}, err)
}

func (h *handlers) CreateMembers(c *gin.Context, teamID uuid.UUID) {
	var batch model.MemberCreationBatch
	if !bindBody(c, &batch) {
		return
	}
	members, err := h.Teams.CreateMembers(c.Request.Context(), getUserID(c), teamID, batch)
	respondWithJSON(c, http.StatusCreated, model.MemberList{Members: members}, err)
}

func (h *handlers) UpdateMember(c *gin.Context, teamID, membershipID uuid.UUID) {
	var update model.MemberUpdate
	if !bindBody(c, &update) {
		return
	}
	member, err := h.Memberships.Update(c.Request.Context(), getUserID(c), teamID, membershipID, update)
	respondWithJSON(c, http.StatusOK, member, err)
}
