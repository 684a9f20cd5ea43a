package httpapi

import (
	_ "embed"
	"html/template"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/gin-gonic/gin/render"
	"github.com/google/uuid"
)

//go:embed unsubscribe.gohtml
var unsubscribePageSource string

var unsubscribePage = template.Must(template.New("unsubscribe").Parse(unsubscribePageSource))

// GetUnsubscribePage changes nothing, because mail scanners follow links.
func (h *handlers) GetUnsubscribePage(c *gin.Context, _ uuid.UUID) {
	c.Render(http.StatusOK, render.HTML{Template: unsubscribePage, Data: gin.H{"isUnsubscribed": false}})
}

func (h *handlers) Unsubscribe(c *gin.Context, token uuid.UUID) {
	if err := h.Notifications.Unsubscribe(c.Request.Context(), token); err != nil {
		respondWithError(c, err)
		return
	}
	c.Render(http.StatusOK, render.HTML{Template: unsubscribePage, Data: gin.H{"isUnsubscribed": true}})
}
