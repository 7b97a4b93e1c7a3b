// Package card serves the caregiver's web card, its preview and the paper documents.
// A handler reads a model.CardView from the service, builds a page from it and renders a template.
package card

import (
	"net/http"

	"backsoon/server/internal/api"
	"backsoon/server/internal/config"
	"backsoon/server/internal/service"
)

// handlers holds what the handler methods of this package share.
type handlers struct {
	service     *service.Service
	config      config.Config
	crossOrigin *http.CrossOriginProtection
	pages       *pageCache
}

// RegisterRoutes adds the routes under /c/ and the document routes.
func RegisterRoutes(router *api.Router, service *service.Service, settings config.Config) {
	h := &handlers{service: service, config: settings, crossOrigin: http.NewCrossOriginProtection(), pages: newPageCache()}

	router.Handle(http.MethodPost, "/v1/documents/card-preview", h.renderCardPreview)
	router.Handle(http.MethodPost, "/v1/documents/print", h.renderPrintDocument)

	router.Echo.GET("/c/service-worker.js", serveServiceWorker)
	router.Echo.GET("/c/assets/:hash/:name", serveAsset)

	for path, handler := range map[string]linkHandler{
		"":                 h.openCard,
		"/content":         h.getContent,
		"/offline":         h.getOfflineCopy,
		"/emergency-sheet": h.downloadEmergencySheet,
		"/photos/:childId": h.getPhoto,
		// A browser that kept a form's address, or a sitter who added a slash, still reaches the card.
		"/*": redirectToCard,
	} {
		router.Echo.Match([]string{http.MethodGet, http.MethodHead}, "/c/:token"+path, h.serveLink(withNeutralPage(handler)))
	}

	for path, handler := range map[string]linkHandler{
		"/open":                     h.submitOpen,
		"/pin":                      h.submitPIN,
		"/log":                      h.submitEntry,
		"/entries/:entryId/retract": h.submitRetraction,
		"/check-in":                 h.submitCheckIn,
	} {
		router.Echo.POST("/c/:token"+path, h.serveLink(handler))
	}
}
