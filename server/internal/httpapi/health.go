package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"evenrota/internal/model"
)

func (h *handlers) GetHealth(c *gin.Context) {
	respondWithJSON(c, http.StatusOK, model.Health{Status: "ok"}, h.pool.Ping(c.Request.Context()))
}
