package api_test

import (
	"testing"

	"backsoon/server/dev/testserver"
)

func TestMain(m *testing.M) { testserver.Main(m) }
