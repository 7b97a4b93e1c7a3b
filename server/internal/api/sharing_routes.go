package api

import "net/http"

func registerSharingRoutes(router *Router, h *handlers) {
	router.Handle(http.MethodGet, "/v1/share-links", h.listShareLinks)
	router.Handle(http.MethodPost, "/v1/share-links", h.createShareLink)
	router.Handle(http.MethodGet, "/v1/share-links/{id}", h.getShareLink)
	router.Handle(http.MethodPut, "/v1/share-links/{id}", h.updateShareLink)
	router.Handle(http.MethodPost, "/v1/share-links/{id}/revoke", h.revokeShareLink)
	router.Handle(http.MethodPost, "/v1/share-links/{id}/unlock", h.unlockShareLink)

	router.Handle(http.MethodGet, "/v1/live-status", h.getLiveStatus)
	router.Handle(http.MethodGet, "/v1/events", h.subscribeToEvents)
	router.Handle(http.MethodGet, "/v1/sessions", h.listCareSessions)
	router.Handle(http.MethodGet, "/v1/sessions/{id}", h.getCareSession)
	router.Handle(http.MethodPut, "/v1/sessions/{id}", h.updateCareSession)
	router.Handle(http.MethodPost, "/v1/sessions/{id}/end", h.endCareSession)

	router.Handle(http.MethodGet, "/v1/sessions/{id}/entries", h.listLogEntries)
	router.Handle(http.MethodPost, "/v1/sessions/{id}/entries", h.createParentNote)
	router.Handle(http.MethodPost, "/v1/entries/{id}/retract", h.retractLogEntry)
	router.Handle(http.MethodPost, "/v1/entries/{id}/acknowledge", h.acknowledgeIncident)

	router.Handle(http.MethodPost, "/v1/doses", h.createDose)
	router.Handle(http.MethodPost, "/v1/doses/{id}/retract", h.retractDose)

	router.Handle(http.MethodGet, "/v1/sitters/{id}/timesheet", h.getTimesheet)
	router.Handle(http.MethodGet, "/v1/sitters/{id}/timesheet.csv", h.exportTimesheet)
}
