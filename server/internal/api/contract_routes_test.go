package api_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"backsoon/server/dev/testserver"
	"backsoon/server/internal/api/contract"
)

func TestEveryOperationOfTheContractHasARoute(t *testing.T) {
	specification, err := contract.LoadSpecification()
	require.NoError(t, err)
	routes := testserver.Start(t).Application.Router.Echo.Router().Routes()

	for path, pathItem := range specification.Paths.Map() {
		for method := range pathItem.Operations() {
			_, err := routes.FindByMethodPath(method, strings.NewReplacer("{", ":", "}", "").Replace(path))
			assert.NoError(t, err, "%s %s", method, path)
		}
	}
}
