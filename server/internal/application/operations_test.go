package application_test

import (
	"maps"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/require"

	"backsoon/server/dev/testserver"
	"backsoon/server/internal/api/contract"
)

func TestMain(m *testing.M) { testserver.Main(m) }

// operation is one entry of openapi.yaml. The tests of this package run on
// every operation, so a new route is covered as soon as it is described.
type operation struct {
	*openapi3.Operation
	method string
	path   string
}

// runOnOperations runs a subtest for each operation that isSelected accepts.
func runOnOperations(t *testing.T, isSelected func(operation) bool, run func(*testing.T, operation)) {
	specification, err := contract.LoadSpecification()
	require.NoError(t, err)
	selectedCount := 0
	for _, path := range slices.Sorted(maps.Keys(specification.Paths.Map())) {
		for method, definition := range specification.Paths.Value(path).Operations() {
			if candidate := (operation{definition, method, path}); isSelected(candidate) {
				selectedCount++
				t.Run(definition.OperationID, func(t *testing.T) { run(t, candidate) })
			}
		}
	}
	require.NotZero(t, selectedCount)
}

func (o operation) needsToken() bool { return o.Security == nil }
func (o operation) hasPathID() bool  { return strings.Contains(o.path, "{id}") }
func (o operation) hasBody() bool    { return o.RequestBody != nil }

func (o operation) hasJSONBody() bool {
	return o.hasBody() && o.RequestBody.Value.Content["application/json"] != nil
}

func (o operation) getBodySchema() *openapi3.Schema {
	return o.RequestBody.Value.Content["application/json"].Schema.Value
}

// getPathID returns the id of family's member of the collection that the path names.
func (o operation) getPathID(t *testing.T, family *testserver.Family) string {
	collectionPath, _, hasID := strings.Cut(o.path, "/{id}")
	if hasID {
		require.Contains(t, family.IDs, collectionPath, "CreateFamily must create a member of this collection")
	}
	return family.IDs[collectionPath]
}

func (o operation) buildPath(t *testing.T, family *testserver.Family) string {
	return strings.NewReplacer("{id}", o.getPathID(t, family), "{token}", family.Link.Token).Replace(o.path)
}

func (o operation) selectClient(family *testserver.Family) *testserver.Client {
	if o.needsToken() {
		return family.Parent
	}
	return family.Sitter
}

// buildBody returns the smallest valid body for family, or nil if the operation takes no JSON.
func (o operation) buildBody(family *testserver.Family) testserver.Object {
	if !o.hasJSONBody() {
		return nil
	}
	return buildObject(o.getBodySchema(), family)
}

func buildObject(schema *openapi3.Schema, family *testserver.Family) testserver.Object {
	knownValues := testserver.Object{
		"email": "other." + family.Parent.Email, "password": family.Parent.Password, "currentPassword": family.Parent.Password,
		"phone": "202-555-0143", "pin": testserver.FamilyPIN, "planId": "monthly", "timestamp": "2027-03-01T12:00:00Z",
		"childId": family.IDs["/v1/children"], "medicineId": family.MedicineID,
	}
	object := testserver.Object{}
	for _, name := range schema.Required {
		if value, isKnown := knownValues[name]; isKnown {
			object[name] = value
		} else if options := schema.Properties[name].Value.Enum; len(options) > 0 {
			object[name] = options[0]
		} else {
			object[name] = "valid text"
		}
	}
	if schema.Properties["version"] != nil {
		object["version"] = 1
	}
	return object
}

// send makes the operation's request to path, with a photo or body where it takes one.
func (o operation) send(client *testserver.Client, path string, body testserver.Object) *testserver.Response {
	switch {
	case o.hasJSONBody():
		return client.Send(o.method, path, body)
	case o.hasBody():
		return client.UploadPhoto(strings.Split(path, "/")[3], testserver.EncodeSmallPhoto())
	default:
		return client.Send(o.method, path, nil)
	}
}

func requireNoServerError(t *testing.T, response *testserver.Response, description string) {
	t.Helper()
	require.Less(t, response.Status, http.StatusInternalServerError, "%.200s", description)
}
