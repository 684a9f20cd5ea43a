package demo

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"net/http"
	"net/http/httptest"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"evenrota/dev/fakes"
	"evenrota/internal/model"
)

// A person is a display name. Their address is the first name at example.com.
type person string

const (
	amara person = "Amara Okafor"
	ben   person = "Ben Carter"
	chloe person = "Chloe Tan"
	dev   person = "Dev Patel"
	elena person = "Elena Rossi"
	farid person = "Farid Haddad"
	grace person = "Grace Lund"
	hana  person = "Hana Novak"
	isla  person = "Isla Murray"
	jonas person = "Jonas Weber"
	kofi  person = "Kofi Mensah"
	lucia person = "Lucia Moreno"
	marco person = "Marco Silva"
	theo  person = "Theo Baptiste"
)

// Anyone in neither list is added by name.
var (
	demoLogins    = []person{amara, elena, marco, nadia, priya}
	otherAccounts = []person{ben, chloe, dev, farid, george, grace, isla, jonas, owen, sam, umar, zoe}
)

// seeder calls the API in process. It keeps the first error and skips every call after it.
type seeder struct {
	ctx     context.Context
	handler http.Handler
	pool    *pgxpool.Pool
	clock   *fakes.Clock
	mailer  *fakes.Mailer
	// now is the real time, at which the demo's history ends.
	now time.Time

	tokensByPerson map[person]string
	err            error
}

// sendRequest decodes the response into result, unless result is nil.
func (s *seeder) sendRequest(caller person, method, path string, body, result any) {
	if s.err != nil {
		return
	}
	var content []byte
	if content, s.err = json.Marshal(body); s.err != nil {
		return
	}
	request := httptest.NewRequestWithContext(s.ctx, method, path, bytes.NewReader(content))
	request.Header.Set("Authorization", "Bearer "+s.tokensByPerson[caller])
	response := httptest.NewRecorder()
	s.handler.ServeHTTP(response, request)

	if response.Code >= http.StatusBadRequest {
		s.err = fmt.Errorf("%s %s as %s: status %d: %s", method, path, caller, response.Code, response.Body)
	} else if result != nil {
		s.err = json.Unmarshal(response.Body.Bytes(), result)
	}
}

func (s *seeder) signInEveryone() {
	s.tokensByPerson = map[person]string{}
	for _, user := range slices.Concat(demoLogins, otherAccounts) {
		firstName, _, _ := strings.Cut(string(user), " ")
		email := strings.ToLower(firstName) + "@example.com"
		var session model.Session
		s.sendRequest(user, http.MethodPost, "/auth/request", model.SignInCodeRequest{Email: email}, nil)
		s.sendRequest(user, http.MethodPost, "/auth/verify", model.SignInVerification{Email: email, Code: s.mailer.GetLatestCode(email)}, &session)
		s.tokensByPerson[user] = session.Token

		// E-mails to the other accounts would bury the sign-in codes in the dev server's output.
		update := model.UserUpdate{DisplayName: new(string(user)), EmailWhenUnread: new(slices.Contains(demoLogins, user))}
		s.sendRequest(user, http.MethodPatch, "/me", update, nil)
	}
}

func (s *seeder) readNotifications(user person, teamID uuid.UUID) {
	var list model.NotificationList
	s.sendRequest(user, http.MethodGet, "/me/notifications", nil, &list)
	ids := []uuid.UUID{}
	for _, notification := range list.Notifications {
		if notification.TeamID == teamID {
			ids = append(ids, notification.ID)
		}
	}
	s.sendRequest(user, http.MethodPost, "/me/notifications/read", model.NotificationSelection{Ids: ids}, nil)
}
