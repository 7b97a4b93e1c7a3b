package application_test

import (
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/require"

	"backsoon/server/dev/testserver"
)

var malformedBodies = []string{
	"", "null", "[]", "7", `"text"`, "{", `{"a":1}{`, "\xff\xfe", "a=%zz&%00=1", "--x\r\n\r\n--x", strings.Repeat("[", 20_000),
}

var invalidTexts = []string{"", " ", "\x00", "a\r\nb", "'; --", "-1", "99999999999999999999", strings.Repeat("🙂", 5_001)}

// extremeValuesByKind holds JSON values that may pass a schema and still break the code behind it.
var extremeValuesByKind = map[string][]string{
	"uuid":      {`"00000000-0000-0000-0000-000000000000"`, `"urn:uuid:5b0c8f0e-6f0a-4c53-9a51-0d2f6d1c7e44"`},
	"date":      {`"0000-01-01"`, `"9999-12-31"`, `"2027-02-30"`},
	"date-time": {`"0000-01-01T00:00:00+23:59"`, `"9999-12-31T23:59:59.999999999-23:59"`, `"2027-02-30T00:00:00Z"`},
	"number":    {"0", "-1", "1e308", "1e999", "1e-320"},
	"integer":   {"0", "-1", "1.5", "2147483648", "9223372036854775807", "1e30"},
	"string":    {`"\ud800"`},
}

// listInvalidValues returns values to put in place of one with schema, down to its nested fields.
func listInvalidValues(schema *openapi3.Schema, family *testserver.Family) []any {
	values := []any{nil, true, testserver.Object{}, []any{}}
	for _, value := range append(extremeValuesByKind[schema.Format], extremeValuesByKind[schema.Type.Slice()[0]]...) {
		values = append(values, json.RawMessage(value))
	}
	if schema.Type.Is(openapi3.TypeString) {
		for _, text := range invalidTexts {
			values = append(values, text)
		}
	}
	if schema.Items != nil {
		for _, item := range listInvalidValues(schema.Items.Value, family) {
			values = append(values, []any{item, item})
		}
	}
	for name, property := range schema.Properties {
		for _, value := range listInvalidValues(property.Value, family) {
			object := buildObject(schema, family)
			object[name] = value
			values = append(values, object)
		}
	}
	return values
}

func TestNoInvalidFieldCausesAServerError(t *testing.T) {
	server := testserver.Start(t)
	// A create takes the same fields as the update of a collection, whose version would soon be stale.
	isSelected := func(operation operation) bool {
		return operation.hasJSONBody() && (!operation.hasPathID() || operation.getBodySchema().Properties["version"] == nil)
	}

	runOnOperations(t, isSelected, func(t *testing.T, operation operation) {
		family := server.CreateFamily()
		for _, body := range listInvalidValues(operation.getBodySchema(), family) {
			if object, isObject := body.(testserver.Object); isObject && object["version"] == 1 {
				delete(object, "version") // Without it, a singleton is replaced unconditionally.
			}
			response := operation.selectClient(family).Send(operation.method, operation.buildPath(t, family), body)

			requireNoServerError(t, response, fmt.Sprintf("%.60s", body))
		}
		// Whatever was accepted must be readable again.
		requireNoServerError(t, family.Parent.Get("/v1/account/export"), "export")
		requireNoServerError(t, family.Sitter.Get(family.CardPath), "card")
	})
}

func TestEveryMalformedBodyIsRefused(t *testing.T) {
	family := testserver.Start(t).CreateFamily()
	contentTypes := []string{"application/json", "application/x-www-form-urlencoded", "multipart/form-data; boundary=x", ""}

	runOnOperations(t, operation.hasBody, func(t *testing.T, operation operation) {
		for _, contentType := range contentTypes {
			for _, body := range malformedBodies {
				response := operation.selectClient(family).SendRaw(operation.method, operation.buildPath(t, family), contentType, strings.NewReader(body))

				require.Equal(t, 4, response.Status/100, "status %d for %s %.20q", response.Status, contentType, body)
			}
		}
	})
}

func TestEveryOversizedBodyAnswers413(t *testing.T) {
	family := testserver.Start(t).CreateFamily()
	body := `{"text": "` + strings.Repeat("x", 256<<10) + `"}`

	runOnOperations(t, operation.hasJSONBody, func(t *testing.T, operation operation) {
		readers := map[string]io.Reader{"with a length": strings.NewReader(body), "chunked": io.MultiReader(strings.NewReader(body))}
		for name, reader := range readers {
			response := operation.selectClient(family).SendRaw(operation.method, operation.buildPath(t, family), "application/json", reader)

			require.Equal(t, http.StatusRequestEntityTooLarge, response.Status, name)
		}
	})
}

func TestNoInvalidParameterCausesAServerError(t *testing.T) {
	family := testserver.Start(t).CreateFamily()
	hasParameters := func(operation operation) bool {
		return strings.Contains(operation.path, "{") || len(operation.Parameters) > 0
	}

	runOnOperations(t, hasParameters, func(t *testing.T, operation operation) {
		for _, text := range []string{" ", "\x00", "\xff", "'; --", "-1", "99999999999999999999", "0000-01-01T00:00:00+23:59", strings.Repeat("x", 2_000)} {
			paths := []string{strings.NewReplacer("{id}", url.PathEscape(text), "{token}", url.PathEscape(text)).Replace(operation.path)}
			for _, parameter := range operation.Parameters {
				paths = append(paths, operation.buildPath(t, family)+"?"+url.Values{parameter.Value.Name: {text}}.Encode())
			}
			for _, path := range paths {
				requireNoServerError(t, operation.send(operation.selectClient(family), path, operation.buildBody(family)), path)
			}
		}
	})
}
