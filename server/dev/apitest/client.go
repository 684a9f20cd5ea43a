package apitest

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"

	"github.com/stretchr/testify/assert"

	"evenrota/internal/model"
)

// RawBody is a request body that is sent as it is, not encoded as JSON.
type RawBody string

// Client sends requests as one user. Its request methods may be called from any goroutine.
type Client struct {
	// User is the zero value for a client that is signed out.
	User model.User

	server *Server
	header http.Header
}

// NewClient returns a client that is signed out.
func (s *Server) NewClient() *Client {
	return &Client{server: s, header: http.Header{"Content-Type": {"application/json"}}}
}

// WithSession returns a copy of the client that is signed in with session.
func (c *Client) WithSession(session model.Session) *Client {
	client := c.WithHeader("Authorization", "Bearer "+session.Token)
	client.User = session.User
	return client
}

// WithHeader returns a copy of the client that also sends the header.
func (c *Client) WithHeader(name, value string) *Client {
	client := *c
	client.header = c.header.Clone()
	client.header.Set(name, value)
	return &client
}

// WithServer returns a copy of the client that calls another replica.
func (c *Client) WithServer(server *Server) *Client {
	client := *c
	client.server = server
	return &client
}

// Get sends a GET request.
func (c *Client) Get(path string) *Response { return c.Send(http.MethodGet, path, nil) }

// CacheResponse sends a GET request, and returns a function that repeats it with the response's ETag.
func (c *Client) CacheResponse(path string) (revalidate func() *Response) {
	client := c.WithHeader("If-None-Match", c.Get(path).Header.Get("ETag"))
	return func() *Response { return client.Get(path) }
}

// Post sends a POST request. body may be nil.
func (c *Client) Post(path string, body any) *Response { return c.Send(http.MethodPost, path, body) }

// Put sends a PUT request.
func (c *Client) Put(path string, body any) *Response { return c.Send(http.MethodPut, path, body) }

// Patch sends a PATCH request.
func (c *Client) Patch(path string, body any) *Response { return c.Send(http.MethodPatch, path, body) }

// Delete sends a DELETE request.
func (c *Client) Delete(path string) *Response { return c.Send(http.MethodDelete, path, nil) }

// Send sends a request, and fails the test if the response departs from the OpenAPI document.
func (c *Client) Send(method, path string, body any) *Response {
	response := &Response{t: c.server.t}
	assert.NoError(c.server.t, c.fetchResponse(method, path, body, response), "%s %s", method, path)
	return response
}

func (c *Client) fetchResponse(method, path string, body any, response *Response) error {
	content, err := encodeBody(body)
	if err != nil {
		return err
	}
	request, err := http.NewRequestWithContext(c.server.t.Context(), method, c.server.URL+path, bytes.NewReader(content))
	if err != nil {
		return err
	}
	request.Header = c.header.Clone()
	httpResponse, err := c.server.httpServer.Client().Do(request)
	if err != nil {
		return err
	}
	defer httpResponse.Body.Close()

	response.Status, response.Header = httpResponse.StatusCode, httpResponse.Header
	if response.Body, err = io.ReadAll(httpResponse.Body); err != nil {
		return err
	}
	return validateResponse(request, response)
}

func encodeBody(body any) ([]byte, error) {
	switch body := body.(type) {
	case nil:
		return nil, nil
	case RawBody:
		return []byte(body), nil
	default:
		return json.Marshal(body)
	}
}
