// Package card serves the caregiver's web card.
package card

import (
	"backsoon/server/internal/api"
	"backsoon/server/internal/config"
	"backsoon/server/internal/service"
)

// RegisterRoutes adds the routes under /c/ and the document routes.
func RegisterRoutes(*api.Router, *service.Service, config.Config) {}
