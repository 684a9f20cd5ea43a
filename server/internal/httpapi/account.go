package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"evenrota/internal/model"
)

func (h *handlers) RequestSignInCode(c *gin.Context) {
	var request model.SignInCodeRequest
	if !bindBody(c, &request) {
		return
	}
	respondNoContent(c, h.Auth.RequestCode(c.Request.Context(), request.Email))
}

func (h *handlers) VerifySignInCode(c *gin.Context) {
	var verification model.SignInVerification
	if !bindBody(c, &verification) {
		return
	}
	session, err := h.Auth.VerifyCode(c.Request.Context(), verification.Email, verification.Code)
	respondWithJSON(c, http.StatusOK, session, err)
}

func (h *handlers) SignOut(c *gin.Context) {
	respondNoContent(c, h.Auth.SignOut(c.Request.Context(), getSessionID(c)))
}

func (h *handlers) GetUser(c *gin.Context) {
	user, err := h.Auth.GetUser(c.Request.Context(), getUserID(c))
	respondWithJSON(c, http.StatusOK, user, err)
}

func (h *handlers) UpdateUser(c *gin.Context) {
	var update model.UserUpdate
	if !bindBody(c, &update) {
		return
	}
	user, err := h.Auth.UpdateUser(c.Request.Context(), getUserID(c), update)
	respondWithJSON(c, http.StatusOK, user, err)
}
