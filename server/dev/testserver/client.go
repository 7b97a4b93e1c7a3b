package testserver

import (
	"bytes"
	"encoding/json"
	"errors"
	"io"
	"maps"
	"mime/multipart"
	"net/http"
	"net/http/cookiejar"
	"net/url"
	"strings"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"backsoon/server/internal/api/contract"
	"backsoon/server/internal/model"
)

// Object is a JSON object.
type Object = map[string]any

// Client is one phone or browser. It keeps cookies and follows no redirect.
// Its requests never stop the test, so goroutines may send them.
type Client struct {
	Token    string
	UserID   uuid.UUID
	Email    string
	Password string
	// Header is added to every request.
	Header http.Header

	server  *Server
	cookies http.CookieJar
}

// NewClient returns a client that is not signed in.
func (s *Server) NewClient() *Client {
	cookies, err := cookiejar.New(nil)
	require.NoError(s.t, err)
	return &Client{Header: http.Header{}, server: s, cookies: cookies}
}

// CreateUser signs up a new account, which has no subscription.
func (s *Server) CreateUser() *Client {
	s.t.Helper()
	client := s.NewClient()
	client.Email, client.Password = uuid.NewString()+"@example.com", "correct horse battery"
	response := client.Post("/auth/signup", Object{"email": client.Email, "password": client.Password})
	authentication := Decode[contract.Authentication](response.RequireStatus(http.StatusCreated))
	client.Token, client.UserID = authentication.Token, authentication.User.ID
	return client
}

// CreateSubscriber signs up a new account whose subscription never lapses.
func (s *Server) CreateSubscriber() *Client {
	s.t.Helper()
	client := s.CreateUser()
	_, err := s.Database.Exec("UPDATE users SET subscription_status = $1 WHERE id = $2", model.SubscriptionActive, client.UserID)
	require.NoError(s.t, err)
	return client
}

// ConnectTo returns the same client, with its token and cookies, on another instance.
func (c *Client) ConnectTo(server *Server) *Client {
	client := *c
	client.server = server
	return &client
}

// Get sends a GET request.
func (c *Client) Get(path string) *Response { return c.Send(http.MethodGet, path, nil) }

// Post sends body as JSON.
func (c *Client) Post(path string, body any) *Response { return c.Send(http.MethodPost, path, body) }

// Put sends body as JSON.
func (c *Client) Put(path string, body any) *Response { return c.Send(http.MethodPut, path, body) }

// Delete sends a DELETE request without a body.
func (c *Client) Delete(path string) *Response { return c.Send(http.MethodDelete, path, nil) }

// PostForm sends form as a browser does.
func (c *Client) PostForm(path string, form url.Values) *Response {
	return c.SendRaw(http.MethodPost, path, "application/x-www-form-urlencoded", strings.NewReader(form.Encode()))
}

// UploadPhoto sends content as the child's photo.
func (c *Client) UploadPhoto(childID string, content []byte) *Response {
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	part, err := form.CreateFormFile("photo", "photo.jpg")
	assert.NoError(c.server.t, err)
	_, err = part.Write(content)
	assert.NoError(c.server.t, errors.Join(err, form.Close()))
	return c.SendRaw(http.MethodPut, "/v1/children/"+childID+"/photo", form.FormDataContentType(), &body)
}

// Send sends body as JSON, or no body if it is nil.
func (c *Client) Send(method, path string, body any) *Response {
	if body == nil {
		return c.SendRaw(method, path, "", nil)
	}
	encoded, err := json.Marshal(body)
	assert.NoError(c.server.t, err)
	return c.SendRaw(method, path, "application/json", bytes.NewReader(encoded))
}

// SendRaw sends body as it is. A JSON response that breaks openapi.yaml fails the test.
func (c *Client) SendRaw(method, path, contentType string, body io.Reader) *Response {
	response := &Response{t: c.server.t}
	assert.NoError(c.server.t, c.sendRequest(method, path, contentType, body, response), "%s %s", method, path)
	return response
}

// TrySend is Send for a server that may be gone. A request without an answer has the status 0.
func (c *Client) TrySend(method, path string, body Object) *Response {
	encoded, err := json.Marshal(body)
	assert.NoError(c.server.t, err)
	response := &Response{t: c.server.t}
	if c.sendRequest(method, path, "application/json", bytes.NewReader(encoded), response) != nil {
		response.Status = 0
	}
	return response
}

func (c *Client) sendRequest(method, path, contentType string, body io.Reader, response *Response) error {
	request, err := http.NewRequest(method, c.server.URL+path, body)
	if err != nil {
		return err
	}
	if contentType != "" {
		request.Header.Set("Content-Type", contentType)
	}
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	maps.Copy(request.Header, c.Header)

	httpClient := http.Client{
		Transport:     c.server.transport,
		Jar:           c.cookies,
		CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
	}
	httpResponse, err := httpClient.Do(request)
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
