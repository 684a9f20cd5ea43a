package notification_test

import (
	"net/http"
	"net/url"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evenrota/dev/apitest"
	"evenrota/internal/model"
)

func (f emailFixture) receiveUnsubscribeURL() string {
	require.NoError(f.t, f.runJobAfter(10*time.Minute))
	return strings.Trim(f.smtp.ListMessages()[0].Header.Get("List-Unsubscribe"), " <>")
}

func isSubscribed(member *apitest.Member) bool {
	return apitest.Decode[model.User](member.Get("/me"), http.StatusOK).EmailWhenUnread
}

func TestOneClickUnsubscribeTurnsOffOnlyTheRecipientsEmails(t *testing.T) {
	fixture := newEmailFixture(t)

	response, err := http.PostForm(fixture.receiveUnsubscribeURL(), url.Values{"List-Unsubscribe": {"One-Click"}})

	require.NoError(t, err)
	defer response.Body.Close()
	assert.Equal(t, http.StatusOK, response.StatusCode)
	assert.False(t, isSubscribed(fixture.member))
	assert.True(t, isSubscribed(fixture.team.Manager))
}

func TestOpeningTheUnsubscribeLinkOnlyAsks(t *testing.T) {
	fixture := newEmailFixture(t)
	path := strings.TrimPrefix(fixture.receiveUnsubscribeURL(), fixture.server.URL)

	response := fixture.server.NewClient().Get(path)

	assert.Contains(t, string(response.Body), `<form method="post">`)
	assert.True(t, isSubscribed(fixture.member))
}

func TestUnknownUnsubscribeTokenIsNotFound(t *testing.T) {
	response := apitest.NewServer(t).NewClient().Post(apitest.JoinPath("unsubscribe", uuid.New()), nil)

	response.RequireError(http.StatusNotFound, model.ErrorCodeNotFound)
}
