package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"evenrota/internal/civil"
	"evenrota/internal/model"
)

func (h *handlers) ListSpecialDates(c *gin.Context, teamID uuid.UUID, filter model.ListSpecialDatesParams) {
	specialDates, err := h.Setup.ListSpecialDates(c.Request.Context(), getUserID(c), teamID, filter)
	respondWithJSON(c, http.StatusOK, model.SpecialDateList{SpecialDates: specialDates}, err)
}

func (h *handlers) UpdateSpecialDate(c *gin.Context, teamID uuid.UUID, date civil.Date) {
	var update model.SpecialDateUpdate
	if !bindBody(c, &update) {
		return
	}
	// The date is stored, so it has the range of a date in a body.
	if err := validateBody(model.SpecialDate{Date: date}); err != nil {
		respondWithError(c, err)
		return
	}
	specialDate, err := h.Setup.UpdateSpecialDate(c.Request.Context(), getUserID(c), teamID, date, update)
	respondWithJSON(c, http.StatusOK, specialDate, err)
}

func (h *handlers) DeleteSpecialDate(c *gin.Context, teamID uuid.UUID, date civil.Date) {
	respondNoContent(c, h.Setup.DeleteSpecialDate(c.Request.Context(), getUserID(c), teamID, date))
}
