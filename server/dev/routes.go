package main

import (
	"maps"
	"net/http"
	"net/http/httptest"
	"os"
	"path"
	"path/filepath"
	"strings"

	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"evenrota/dev/fakes"
)

// publicURLPlaceholder stands for the dev server's address, which is localhost for a browser and the
// computer's network address for a phone.
const publicURLPlaceholder = "http://request-host.invalid"

// addDevRoutes puts the /dev routes, and the files of webDirectory unless it is empty, in front of the API.
func addDevRoutes(api http.Handler, mailer *fakes.Mailer, pushSender *fakes.PushSender, webDirectory string) http.Handler {
	handlers := devHandlers{mailer, pushSender}
	devRouter := gin.New()
	corsConfig := cors.DefaultConfig()
	corsConfig.AllowAllOrigins = true
	corsConfig.AddAllowHeaders("Authorization")
	devRouter.Use(cors.New(corsConfig))
	devRouter.GET("/dev/mail", handlers.getLatestMail)
	devRouter.GET("/dev/pushes", handlers.listPushes)
	devRouter.PUT("/dev/push-failure", handlers.setPushFailure)
	fileServer := http.FileServer(http.Dir(webDirectory))

	return http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		switch {
		case strings.HasPrefix(request.URL.Path, "/dev/"):
			devRouter.ServeHTTP(writer, request)
		case request.Method == http.MethodPost && strings.HasSuffix(request.URL.Path, "/calendar-feed"):
			serveWithRequestHost(api, writer, request)
		case webDirectory != "" && hasFile(webDirectory, request.URL.Path):
			fileServer.ServeHTTP(writer, request)
		default:
			api.ServeHTTP(writer, request)
		}
	})
}

// serveWithRequestHost replaces publicURLPlaceholder in the response with the address that the client used.
func serveWithRequestHost(api http.Handler, writer http.ResponseWriter, request *http.Request) {
	request.Header.Del("Accept-Encoding")
	response := httptest.NewRecorder()
	api.ServeHTTP(response, request)
	maps.Copy(writer.Header(), response.Header())
	writer.WriteHeader(response.Code)
	_, _ = strings.NewReplacer(publicURLPlaceholder, "http://"+request.Host).WriteString(writer, response.Body.String())
}

func hasFile(directory, urlPath string) bool {
	_, err := os.Stat(filepath.Join(directory, path.Clean("/"+urlPath)))
	return err == nil
}

type devHandlers struct {
	mailer     *fakes.Mailer
	pushSender *fakes.PushSender
}

// getLatestMail serves only example.com, so that others on the network cannot read the code of a real address.
func (h devHandlers) getLatestMail(c *gin.Context) {
	address := strings.ToLower(strings.TrimSpace(c.Query("to")))
	messages := h.mailer.ListMessages(address)
	if !strings.HasSuffix(address, "@example.com") || len(messages) == 0 {
		c.Status(http.StatusNotFound)
		return
	}
	latest := messages[len(messages)-1]
	c.JSON(http.StatusOK, gin.H{"subject": latest.Subject, "text": latest.RenderText()})
}

func (h devHandlers) listPushes(c *gin.Context) {
	userID, err := uuid.Parse(c.Query("userId"))
	if err != nil {
		c.String(http.StatusBadRequest, "userId: %v", err)
		return
	}
	pushes := []gin.H{}
	for _, message := range h.pushSender.ListMessages(userID) {
		pushes = append(pushes, gin.H{"title": message.Title, "body": message.Body})
	}
	c.JSON(http.StatusOK, gin.H{"pushes": pushes})
}

func (h devHandlers) setPushFailure(c *gin.Context) {
	var body struct {
		TeamID  uuid.UUID `json:"teamId" binding:"required"`
		Enabled bool      `json:"enabled"`
	}
	if err := c.ShouldBindJSON(&body); err != nil {
		c.String(http.StatusBadRequest, "%v", err)
		return
	}
	h.pushSender.SetFailing(body.TeamID, body.Enabled)
	c.Status(http.StatusNoContent)
}
