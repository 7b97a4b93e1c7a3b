package api_test

import (
	"io"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"net/netip"
	"net/url"
	"strings"
	"testing"

	"github.com/labstack/echo/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"backsoon/server/dev/testserver"
	"backsoon/server/internal/api"
	"backsoon/server/internal/config"
	"backsoon/server/internal/model"
)

func TestUnknownPathAndMethodUseTheErrorSchema(t *testing.T) {
	client := testserver.Start(t).NewClient()

	client.Get("/v1/unknown").RequireError(http.StatusNotFound, model.CodeNotFound)
	client.Delete("/v1/guide").RequireError(http.StatusMethodNotAllowed, model.CodeMethodNotAllowed)
}

func TestOnlyReadinessDependsOnTheDatabase(t *testing.T) {
	server := testserver.Start(t)
	client := server.NewClient()
	client.Get("/readyz").RequireStatus(http.StatusOK)

	require.NoError(t, server.Application.Store.Close())

	client.Get("/readyz").RequireError(http.StatusServiceUnavailable, model.CodeUnavailable)
	client.Get("/healthz").RequireStatus(http.StatusOK)
}

func TestDatabaseFailureDoesNotSignTheUserOut(t *testing.T) {
	server := testserver.Start(t)
	parent := server.CreateUser()

	require.NoError(t, server.Application.Store.Close())

	assert.NotContains(t, parent.Get("/v1/me").RequireError(http.StatusInternalServerError, model.CodeInternal).Message, "sql")
}

func TestResponsesAreNotCached(t *testing.T) {
	assert.Equal(t, "no-store", testserver.Start(t).CreateUser().Get("/v1/guide").Header.Get("Cache-Control"))
}

func TestOversizedBodyAnswers413WithOrWithoutALength(t *testing.T) {
	parent := testserver.Start(t).CreateSubscriber()
	body := `{"address":"` + strings.Repeat("a", 256<<10) + `"}`

	// MultiReader hides the length, so the client sends chunks.
	for _, reader := range []io.Reader{strings.NewReader(body), io.MultiReader(strings.NewReader(body))} {
		parent.SendRaw(http.MethodPut, "/v1/household", "application/json", reader).
			RequireError(http.StatusRequestEntityTooLarge, model.CodePayloadTooLarge)
	}
}

func TestMalformedBodyIsRefused(t *testing.T) {
	parent := testserver.Start(t).CreateSubscriber()
	for _, body := range []string{"", "{", "null", "[]", `"text"`, "{} {}", `{"version":1e99}`, strings.Repeat("[", 20_000)} {
		parent.SendRaw(http.MethodPut, "/v1/household", "application/json", strings.NewReader(body)).
			RequireError(http.StatusBadRequest, model.CodeInvalidRequest)
	}
}

func TestJSONIsReadUnderAnyContentType(t *testing.T) {
	parent := testserver.Start(t).CreateSubscriber()
	for _, contentType := range []string{"", "text/plain", "application/x-www-form-urlencoded"} {
		parent.SendRaw(http.MethodPost, "/v1/children", contentType, strings.NewReader(`{"name":"Mia"}`)).RequireStatus(http.StatusCreated)
	}
}

func TestFieldNameInAnotherCaseCannotSkipValidation(t *testing.T) {
	parent := testserver.Start(t).CreateSubscriber()
	for _, body := range []string{
		`{"name":"Mia","WEIGHTUNIT":"stone"}`,
		`{"name":"Mia","medicines":[{"name":"A","MinimumIntervalHours":-1}]}`,
	} {
		parent.SendRaw(http.MethodPost, "/v1/children", "application/json", strings.NewReader(body)).
			RequireError(http.StatusBadRequest, model.CodeInvalidRequest)
	}
}

func TestUnstorableTextIsRefusedInFormsAndQueries(t *testing.T) {
	client := testserver.Start(t).NewClient()
	for _, text := range []string{"a\x00b", "a\xffb"} {
		form := url.Values{"text": {text}}
		for _, response := range []*testserver.Response{client.Get("/healthz?" + form.Encode()), client.PostForm("/auth/login", form)} {
			assert.Contains(t, response.RequireError(http.StatusBadRequest, model.CodeInvalidRequest).Fields, "text")
		}
	}
}

func TestRequestLogHoldsRoutePatternsAndNoInput(t *testing.T) {
	server := testserver.Start(t)
	parent := server.CreateSubscriber()
	parent.Get("/v1/children/secret-path?note=secret-query")
	parent.Get("/secret-unknown-path")
	parent.Put("/v1/household", testserver.Object{"alarmCode": []any{"secret-body"}})
	server.Stop()

	logs := server.GetLogs()
	assert.Contains(t, logs, `"route":"/v1/children/:id"`)
	for _, secret := range []string{"secret", parent.Token, parent.Email, parent.Password} {
		assert.NotContains(t, logs, secret)
	}
}

func TestPanicAnswers500(t *testing.T) {
	router, err := api.NewRouter(nil, config.Config{}, slog.New(slog.DiscardHandler))
	require.NoError(t, err)
	router.Echo.GET("/panic", func(*echo.Context) error { panic("programming error") })
	recorder := httptest.NewRecorder()

	router.Echo.ServeHTTP(recorder, httptest.NewRequest(http.MethodGet, "/panic", nil))

	assert.Equal(t, http.StatusInternalServerError, recorder.Code)
	assert.NotContains(t, recorder.Body.String(), "programming error")
}

func TestForwardedAddressIsBelievedOnlyFromATrustedProxy(t *testing.T) {
	request := httptest.NewRequest(http.MethodGet, "/", nil)
	request.RemoteAddr = "127.0.0.2:4000"
	request.Header.Set("X-Forwarded-For", "127.0.9.1, 127.0.9.2")

	for expected, trustedProxies := range map[string][]netip.Prefix{
		"127.0.0.2": nil,
		"127.0.9.2": {netip.MustParsePrefix("127.0.0.0/24")},
	} {
		router, err := api.NewRouter(nil, config.Config{TrustedProxies: trustedProxies}, slog.New(slog.DiscardHandler))
		require.NoError(t, err)

		assert.Equal(t, expected, router.Echo.IPExtractor(request))
	}
}

func FuzzChildBodyNeverAnswers5xx(f *testing.F) {
	f.Add(`{"name":"Mia","weight":12.5,"weightUnit":"kg","birthDate":"2023-03-01","medicines":[{"name":"a\u0000"}]}`)
	f.Add(`{"name":"Mia","medicines":[{"name":"A","maximumDosesPerDay":4}],"version":1}`)
	server := testserver.Start(f)
	token := server.CreateSubscriber().Token
	f.Fuzz(func(t *testing.T, body string) {
		request := httptest.NewRequest(http.MethodPost, "/v1/children", strings.NewReader(body))
		request.Header.Set("Authorization", "Bearer "+token)
		request.Header.Set("Content-Type", "application/json")
		recorder := httptest.NewRecorder()

		server.Application.Router.Echo.ServeHTTP(recorder, request)

		require.Less(t, recorder.Code, http.StatusInternalServerError)
	})
}
