package app_test

import (
	"context"
	"net"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evenrota/dev/apitest"
)

func TestMain(m *testing.M) { apitest.RunTests(m) }

// observedListener closes the channel closed when the server stops accepting connections.
type observedListener struct {
	net.Listener
	closed chan struct{}
}

func (l observedListener) Close() error {
	defer close(l.closed)
	return l.Listener.Close()
}

func TestShutdownLetsARequestInProgressFinish(t *testing.T) {
	application := apitest.NewServer(t).Application
	tcpListener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	listener := observedListener{tcpListener, make(chan struct{})}
	ctx, startShutdown := context.WithCancel(t.Context())
	defer startShutdown()
	api := application.Handler
	application.Handler = http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		startShutdown()
		<-listener.closed
		api.ServeHTTP(writer, request)
	})
	serveResult := make(chan error)
	go func() { serveResult <- application.Serve(ctx, listener) }()

	response, err := http.Get("http://" + listener.Addr().String() + "/healthz")

	require.NoError(t, err)
	defer response.Body.Close()
	assert.Equal(t, http.StatusOK, response.StatusCode)
	assert.NoError(t, <-serveResult)
}
