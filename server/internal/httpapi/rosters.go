package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"evenrota/internal/model"
)

func (h *handlers) ListRosters(c *gin.Context, teamID uuid.UUID, filter model.ListRostersParams) {
	rosters, err := h.Rosters.List(c.Request.Context(), getUserID(c), teamID, filter)
	respondWithJSON(c, http.StatusOK, model.RosterList{Rosters: rosters}, err)
}

func (h *handlers) CreateRoster(c *gin.Context, teamID uuid.UUID) {
	var creation model.RosterCreation
	if !bindBody(c, &creation) {
		return
	}
	roster, err := h.Rosters.Create(c.Request.Context(), getUserID(c), teamID, creation)
	respondWithJSON(c, http.StatusCreated, roster, err)
}

func (h *handlers) DeleteRoster(c *gin.Context, teamID, rosterID uuid.UUID) {
	respondNoContent(c, h.Rosters.Delete(c.Request.Context(), getUserID(c), teamID, rosterID))
}

func (h *handlers) GetRoster(c *gin.Context, rosterID uuid.UUID) {
	detail, err := h.Rosters.Get(c.Request.Context(), getUserID(c), rosterID)
	respondWithJSON(c, http.StatusOK, detail, err)
}

func (h *handlers) ListAssignments(c *gin.Context, rosterID uuid.UUID) {
	assignments, err := h.Rosters.ListAssignments(c.Request.Context(), getUserID(c), rosterID)
	respondWithJSON(c, http.StatusOK, model.AssignmentList{Assignments: assignments}, err)
}

func (h *handlers) ListMemberAssignments(c *gin.Context, teamID, membershipID uuid.UUID, params model.ListMemberAssignmentsParams) {
	assignments, err := h.Rosters.ListMemberAssignments(c.Request.Context(), getUserID(c), teamID, membershipID, params.StartDate, params.EndDate)
	respondWithJSON(c, http.StatusOK, model.AssignmentList{Assignments: assignments}, err)
}

func (h *handlers) UpdateAssignments(c *gin.Context, rosterID uuid.UUID) {
	var edit model.RosterEdit
	if !bindBody(c, &edit) {
		return
	}
	result, err := h.Rosters.ApplyEdit(c.Request.Context(), getUserID(c), rosterID, edit)
	respondWithJSON(c, http.StatusOK, result, err)
}

func (h *handlers) GetRosterChanges(c *gin.Context, rosterID uuid.UUID) {
	changes, err := h.Rosters.GetChanges(c.Request.Context(), getUserID(c), rosterID)
	respondWithJSON(c, http.StatusOK, changes, err)
}

func (h *handlers) GetRosterHistory(c *gin.Context, rosterID uuid.UUID, params model.GetRosterHistoryParams) {
	history, err := h.Rosters.GetHistory(c.Request.Context(), getUserID(c), rosterID, model.GetOrDefault(params.IfNoneMatch, ""))
	respondIfModified(c, history, err)
}
