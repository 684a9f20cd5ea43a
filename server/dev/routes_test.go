package main

import (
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
