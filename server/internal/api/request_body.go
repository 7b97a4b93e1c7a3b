package api

import (
	"bytes"
	"encoding/json"
	"errors"
	"io"
	"net/http"
	"net/url"
	"strconv"
	"strings"

	"github.com/labstack/echo/v5"

	"backsoon/server/internal/model"
)

const (
	maximumBodyByteCount = 256 << 10
	bodyKey              = "body"
)

var errBodyTooLarge = model.NewError(model.CodePayloadTooLarge, "This is too much to save at once. The limit is 256 KB.")

// GetBody returns the request's raw body.
func GetBody(c *echo.Context) []byte {
	body, _ := c.Get(bodyKey).([]byte)
	return body
}

// DecodeBody decodes the JSON body. Unlike Echo's Bind, it never mixes in path or query values.
func DecodeBody[T any](c *echo.Context) (value T, err error) {
	err = json.Unmarshal(GetBody(c), &value)
	if typeError, isTypeError := errors.AsType[*json.UnmarshalTypeError](err); isTypeError && typeError.Field != "" {
		return value, model.NewFieldError(typeError.Field, invalidValueMessage)
	}
	if err != nil {
		return value, errUnreadableRequest
	}
	return value, nil
}

// bufferBody reads the body up to its limit, and refuses text that PostgreSQL cannot store.
func bufferBody(c *echo.Context) error {
	request := c.Request()
	problems := model.FieldErrors{}
	checkFormText(problems, request.URL.RawQuery)
	if request.ContentLength == 0 {
		return problems.ToError()
	}

	body, err := io.ReadAll(http.MaxBytesReader(c.Response(), request.Body, maximumBodyByteCount))
	if isBodyTooLarge(err) {
		return errBodyTooLarge
	}
	if err != nil {
		// The connection stalled or broke, and a 5xx tells the client to send it again.
		return model.ErrUnavailable
	}
	request.Body = io.NopCloser(bytes.NewReader(body))
	c.Set(bodyKey, body)

	if strings.HasPrefix(request.Header.Get(echo.HeaderContentType), echo.MIMEApplicationForm) {
		checkFormText(problems, string(body))
	}
	checkJSONText(problems, body)
	return problems.ToError()
}

func isBodyTooLarge(err error) bool {
	_, isTooLarge := errors.AsType[*http.MaxBytesError](err)
	return isTooLarge
}

func checkFormText(problems model.FieldErrors, encodedForm string) {
	// ParseQuery returns the pairs that it could read, which are all that a handler will see.
	form, _ := url.ParseQuery(encodedForm)
	for field, values := range form {
		for _, value := range values {
			checkDecodedText(problems, field, value)
		}
	}
}

// checkJSONText leaves malformed JSON to the validator.
func checkJSONText(problems model.FieldErrors, body []byte) {
	var document any
	// JSON has only this way to write NUL, so most bodies need no second parse.
	if bytes.Contains(body, []byte(`\u0000`)) && json.Unmarshal(body, &document) == nil {
		checkDecodedText(problems, "", document)
	}
}

func checkDecodedText(problems model.FieldErrors, path string, value any) {
	switch typed := value.(type) {
	case string:
		if !model.IsStorableText(typed) {
			problems.Add(strings.TrimPrefix(path, "."), model.UnsupportedTextMessage)
		}
	case []any:
		for index, element := range typed {
			checkDecodedText(problems, path+"."+strconv.Itoa(index), element)
		}
	case map[string]any:
		for key, element := range typed {
			checkDecodedText(problems, path+"."+key, element)
		}
	}
}
