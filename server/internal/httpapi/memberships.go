package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"evenrota/internal/model"
)

func (h *handlers) RemoveMember(c *gin.Context, teamID, membershipID uuid.UUID) {
	respondNoContent(c, h.Memberships.Remove(c.Request.Context(), getUserID(c), teamID, membershipID))
}

func (h *handlers) DeleteMember(c *gin.Context, teamID, membershipID uuid.UUID) {
	respondNoContent(c, h.Memberships.DeleteMember(c.Request.Context(), getUserID(c), teamID, membershipID))
}

func (h *handlers) RestoreMember(c *gin.Context, teamID, membershipID uuid.UUID) {
	member, err := h.Memberships.Restore(c.Request.Context(), getUserID(c), teamID, membershipID)
	respondWithJSON(c, http.StatusOK, member, err)
}

func (h *handlers) LeaveTeam(c *gin.Context, teamID uuid.UUID) {
	respondNoContent(c, h.Memberships.LeaveTeam(c.Request.Context(), getUserID(c), teamID))
}

func (h *handlers) LinkMember(c *gin.Context, teamID, membershipID uuid.UUID) {
	var link model.MemberLink
	if !bindBody(c, &link) {
		return
	}
	member, err := h.Memberships.Link(c.Request.Context(), getUserID(c), teamID, membershipID, link.JoinedMembershipID)
	respondWithJSON(c, http.StatusOK, member, err)
}

func (h *handlers) UnlinkMember(c *gin.Context, teamID, membershipID uuid.UUID) {
	member, err := h.Memberships.Unlink(c.Request.Context(), getUserID(c), teamID, membershipID)
	respondWithJSON(c, http.StatusOK, member, err)
}

func (h *handlers) DeleteUser(c *gin.Context) {
	respondNoContent(c, h.Memberships.DeleteAccount(c.Request.Context(), getUserID(c)))
}
