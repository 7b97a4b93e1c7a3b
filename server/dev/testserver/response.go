package testserver

import (
	"encoding/json"
	"errors"
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/stretchr/testify/require"

	"backsoon/server/internal/api/contract"
	"backsoon/server/internal/model"
)

// Response is a response with its whole body.
type Response struct {
	Status int
	Header http.Header
	Body   []byte

	t testing.TB
}

// RequireStatus stops the test unless the response has expectedStatus.
func (r *Response) RequireStatus(expectedStatus int) *Response {
	r.t.Helper()
	require.Equal(r.t, expectedStatus, r.Status, "response body: %.500s", r.Body)
	return r
}

// RequireError stops the test unless the response is the expected refusal, and returns it.
func (r *Response) RequireError(expectedStatus int, expectedCode model.ErrorCode) contract.Error {
	r.t.Helper()
	refusal := Decode[contract.Error](r.RequireStatus(expectedStatus))
	require.Equal(r.t, expectedCode, model.ErrorCode(refusal.Code), "response body: %.500s", r.Body)
	return refusal
}

// DecodeObject returns the body as a JSON object.
func (r *Response) DecodeObject() Object {
	r.t.Helper()
	return Decode[Object](r)
}

// Decode returns the JSON body of response as a T.
func Decode[T any](response *Response) (value T) {
	response.t.Helper()
	require.NoError(response.t, json.Unmarshal(response.Body, &value), "response body: %.500s", response.Body)
	return value
}

var loadContractRouter = sync.OnceValues(func() (routers.Router, error) {
	specification, err := contract.LoadSpecification()
	if err != nil {
		return nil, err
	}
	return gorillamux.NewRouter(specification)
})

// validateResponse checks a JSON response of any operation that openapi.yaml describes.
func validateResponse(request *http.Request, response *Response) error {
	if !strings.HasPrefix(response.Header.Get("Content-Type"), "application/json") {
		return nil
	}
	router, err := loadContractRouter()
	if err != nil {
		return err
	}
	route, _, err := router.FindRoute(request)
	if _, isUndescribed := errors.AsType[*routers.RouteError](err); isUndescribed {
		return nil
	}
	if err != nil {
		return err
	}
	input := &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route},
		Status:                 response.Status,
		Header:                 response.Header,
	}
	return openapi3filter.ValidateResponse(request.Context(), input.SetBodyBytes(response.Body))
}
