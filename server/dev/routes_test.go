package main

import (
	"fmt"
	"net/http"
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evenrota/dev/fakes"
	"evenrota/internal/mail"
)

func TestMailRouteServesOnlyExampleAddresses(t *testing.T) {
	mailer := &fakes.Mailer{}
	handler := addDevRoutes(http.NotFoundHandler(), mailer, nil, "")
	for address, expectedStatus := range map[string]int{
		"amara@example.com":      http.StatusOK,
		"amara@example.org":      http.StatusNotFound,
		"amara@mail.example.com": http.StatusNotFound,
	} {
		require.NoError(t, mailer.Send(t.Context(), mail.Message{To: address}))

		assert.HTTPStatusCode(t, handler.ServeHTTP, http.MethodGet, "/dev/mail", url.Values{"to": {address}}, expectedStatus)
	}
}

func TestCalendarFeedAddressHasTheHostThatTheClientUsed(t *testing.T) {
	api := http.HandlerFunc(func(writer http.ResponseWriter, _ *http.Request) {
		fmt.Fprintf(writer, `{"url":"%s/shifts.ics"}`, publicURLPlaceholder)
	})
	handler := addDevRoutes(api, nil, nil, "")

	actual := assert.HTTPBody(handler.ServeHTTP, http.MethodPost, "http://laptop.example:8080/teams/1/calendar-feed", nil)

	assert.JSONEq(t, `{"url":"http://laptop.example:8080/shifts.ics"}`, actual)
}
